import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../support/command';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { collectLicences } from './collectLicences';

const OUTPUT_PATH = 'assets/licences.json';

runCommand(() => {
  const licenceFile = collectLicences();
  const json = `${JSON.stringify(licenceFile, null, 2)}\n`;
  writeFileSync(path.join(PROJECT_DIRECTORY, OUTPUT_PATH), json);
  console.log(`Wrote ${licenceFile.entries.length} licences to ${OUTPUT_PATH}`);
});
