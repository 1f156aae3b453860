import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { TrustList } from '../../src/services/trust/trustList';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { readJsonFile } from '../support/readJsonFile';

export const BUNDLED_TRUST_LIST_PATH = path.join(PROJECT_DIRECTORY, 'assets/trust/trustList.json');

const trustListSchema = z.object({
  version: z.string(),
  updatedAt: z.iso.datetime(),
  keysByCountry: z.record(z.string(), z.array(z.object({ keyId: z.hex(), publicKey: z.base64() }))),
});

export function readTrustList(filePath: string): TrustList {
  return readJsonFile(filePath, trustListSchema);
}

/** Replaces the file in one step, so that an interrupted run leaves the old list. */
export function writeTrustList(filePath: string, trustList: TrustList): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, `${JSON.stringify(trustList, null, 2)}\n`);
  renameSync(temporaryPath, filePath);
}
