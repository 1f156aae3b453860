import { parseArgs } from 'node:util';

import { resolveArgumentPath, runCommand } from '../support/command';
import { importMasterLists } from './importMasterLists';
import { BUNDLED_TRUST_LIST_PATH } from './trustListFile';
import { releaseTrustPolicy } from './trustPolicy';

runCommand(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length === 0) {
    throw new Error('Usage: npm run trust:import -- <list.ml>... [--output <file>]');
  }
  const report = importMasterLists({
    listPaths: positionals.map(resolveArgumentPath),
    outputPath: resolveArgumentPath(values.output ?? BUNDLED_TRUST_LIST_PATH),
    policy: releaseTrustPolicy,
  });
  console.log(report.join('\n'));
});
