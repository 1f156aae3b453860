import { existsSync, statSync } from 'node:fs';

import { readInputFile } from '../support/readJsonFile';
import { describeMerge } from './describeMerge';
import { verifyMasterList, type MasterList } from './masterList';
import { mergeCertificates } from './mergeCertificates';
import { BUNDLED_TRUST_LIST_PATH, readTrustList, writeTrustList } from './trustListFile';
import type { TrustPolicy } from './trustPolicy';

export interface ImportOptions {
  listPaths: readonly string[];
  /** Extended if it holds a list. A new or empty file starts as a copy of the bundled list. */
  outputPath: string;
  policy: TrustPolicy;
}

/** Returns the report's lines. Every list is verified before anything is written. */
export function importMasterLists({ listPaths, outputPath, policy }: ImportOptions): string[] {
  const masterLists = listPaths.map((listPath) => readMasterList(listPath, policy));
  const hasOutput = existsSync(outputPath) && statSync(outputPath).size > 0;
  const current = readTrustList(hasOutput ? outputPath : BUNDLED_TRUST_LIST_PATH);
  const result = mergeCertificates(current, masterLists, policy);
  writeTrustList(outputPath, result.trustList);
  return [
    ...masterLists.map(
      ({ certificates, date, rootName }, index) =>
        `Verified ${listPaths[index]}: ${certificates.length} certificates, signed ${date} under the root of ${rootName}`,
    ),
    ...describeMerge(result),
    `Wrote ${outputPath}`,
  ];
}

function readMasterList(listPath: string, policy: TrustPolicy): MasterList {
  const bytes = readInputFile(listPath);
  if (bytes.toString('latin1', 0, 2) === 'PK') {
    throw new Error(`${listPath} is a ZIP archive: extract it and pass the .ml file`);
  }
  try {
    return verifyMasterList(bytes, policy);
  } catch (error) {
    throw new Error(
      `${listPath} is not a valid signed master list, so nothing was written: ${(error as Error).message}`,
    );
  }
}
