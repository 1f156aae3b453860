import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { runCommand } from '../support/command';
import { listJsonSchemas } from './jsonSchemas';

runCommand(async () => {
  for (const { filePath, schema } of listJsonSchemas()) {
    const options = { ...(await resolveConfig(filePath)), filepath: filePath };
    await writeFile(filePath, await format(JSON.stringify(schema), options));
    console.log(`Wrote ${filePath}`);
  }
});
