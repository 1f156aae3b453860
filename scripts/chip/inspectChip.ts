import { parseArgs } from 'node:util';

import { createBundledTrustStore } from '../../src/services/trust/trustStore';
import { resolveArgumentPath, runCommand } from '../support/command';
import { readJsonFile } from '../support/readJsonFile';
import { chipFilesSchema, inspectChipFiles } from './inspectChipFiles';

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run chip:inspect -- <file.json>');

  const input = readJsonFile(resolveArgumentPath(positionals[0]), chipFilesSchema);
  const report = await inspectChipFiles(input, createBundledTrustStore()).catch((error: Error) => {
    throw new Error(`Cannot judge the security object or DG1: ${error.message}`);
  });
  console.log(JSON.stringify(report));
});
