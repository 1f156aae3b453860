import { parseArgs } from 'node:util';

import { resolveArgumentPath, runCommand } from '../support/command';
import { activeAuthenticationRunners } from './activeAuthenticationRunners';
import { dataGroupRunners } from './dataGroupRunners';
import { protocolRunners } from './protocolRunners';
import { requestRunners } from './requestRunners';
import { runVectors } from './runVectors';
import { signedFileRunners } from './signedFileRunners';
import { simulatedReadRunner } from './simulatedReadRunner';

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run conformance -- <directory>');

  const results = await runVectors(resolveArgumentPath(positionals[0]), [
    ...protocolRunners,
    simulatedReadRunner,
    ...signedFileRunners,
    ...dataGroupRunners,
    ...activeAuthenticationRunners,
    ...requestRunners,
  ]);
  for (const { label, failure } of results) {
    console.log(failure === undefined ? `pass ${label}` : `FAIL ${label}: ${failure}`);
  }
  const failedCount = results.filter(({ failure }) => failure !== undefined).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
});
