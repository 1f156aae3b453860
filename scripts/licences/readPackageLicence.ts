import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '../../src/services/settings/licences';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { createStandardText } from './licenceText';

const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.[cm]?js$)/i;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function getCopyrightLine({ name, author }: Manifest): string {
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  return `Copyright (c) ${authorName || `the authors of ${name}`}`;
}

/** A package that ships no licence file gets the standard text of the licence that it declares. */
export function readPackageLicence(packagePath: string): Licence {
  const directory = path.join(PROJECT_DIRECTORY, packagePath);
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const manifest = JSON.parse(readText('package.json')) as Manifest;
  const { name, license: spdxId } = manifest;
  const texts = readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .sort()
    .map(readText);
  if (texts.length > 0) return { name, spdxId, text: texts.join('\n\n') };
  if (!spdxId) throw new Error(`${packagePath} has neither a licence file nor a license field`);
  return { name, spdxId, text: createStandardText(spdxId, getCopyrightLine(manifest)) };
}
