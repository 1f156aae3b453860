import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { assertIntegrity, modelPackages } from './modelSources';

const modelDirectory = path.join(PROJECT_DIRECTORY, 'assets/models');
const documentation = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/models.md'), 'utf8');

test('a tarball with another hash is refused', () => {
  expect(() => assertIntegrity(Uint8Array.of(1), modelPackages.iris)).toThrow(
    /^Integrity of @vladmandic\/human@3.3.6 is sha512-/,
  );
});

test.each(readdirSync(modelDirectory).filter((fileName) => path.extname(fileName)))(
  'docs/models.md has the hash of the bundled %s',
  (fileName) => {
    const bytes = readFileSync(path.join(modelDirectory, fileName));

    expect(documentation).toContain(
      `${createHash('sha256').update(bytes).digest('hex')}  ${fileName}`,
    );
  },
);

test.each(Object.values(modelPackages))(
  'docs/models.md names the source $specifier',
  ({ specifier }) => {
    expect(documentation).toContain(specifier);
  },
);
