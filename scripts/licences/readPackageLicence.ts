import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '../../src/services/settings/licences';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { createStandardText } from './licenceText';

const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.[cm]?js$)/i;
const SOURCE_FILE_PATTERN = /^(?!node_modules|dist).*\.(md|js|ts)$/;
const COPYRIGHT_LINE_PATTERN = /^[ */]*(Copyright .*)$/m;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

/** Credits the declared author, without claiming a copyright that the package does not state. */
function getAuthorLine({ name, author }: Manifest): string {
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  return authorName ? `${name}, by ${authorName}` : name;
}

function findCopyrightLine(directory: string): string | undefined {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => SOURCE_FILE_PATTERN.test(filePath))
    .sort()
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
    .map((text) => COPYRIGHT_LINE_PATTERN.exec(text)?.[1])
    .find((line) => line !== undefined);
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
  const notice = findCopyrightLine(directory) ?? getAuthorLine(manifest);
  return { name, spdxId, text: createStandardText(spdxId, notice) };
}
