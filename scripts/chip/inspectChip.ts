import { parseArgs } from 'node:util';

import { createBundledTrustStore } from '../../src/services/trust/trustStore';
import { resolveArgumentPath, runCommand } from '../support/command';
import { readJsonFile } from '../support/readJsonFile';
import { chipFilesSchema, inspectChipFiles } from './inspectChipFiles';

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run chip:inspect -- <file.json>');

  const input = readJsonFile(resolveArgumentPath(positionals[0]), chipFilesSchema);
  console.log(JSON.stringify(await inspectChipFiles(input, createBundledTrustStore())));
});
