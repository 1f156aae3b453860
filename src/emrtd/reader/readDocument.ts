import { equalBytes } from '@noble/curves/utils.js';

import type { ChipRead } from '../chipRead';
import { ChipError } from '../iso7816/chipError';
import { chipFiles, dataGroupNumbers } from '../iso7816/chipFiles';
import { downloadFile, FileRefusedError } from '../iso7816/downloadFile';
import { FileDownload } from '../iso7816/fileDownload';
import { SHORT_CHUNK_LENGTH } from '../iso7816/transferSettings';
import { parseSod } from '../lds/sod';
import { checkForClone } from './checkForClone';
import { needsPersonalDetails } from './needsPersonalDetails';
import { finishDownload, readDataGroup, type ReadContext } from './readState';

/** Reads the start of EF.SOD again, which holds DG1's hash, and compares it with what is held. */
export async function confirmSameDocument({ channel, state }: ReadContext): Promise<void> {
  const expectedBytes = state.sod.getBytes().subarray(0, SHORT_CHUNK_LENGTH);
  const download = new FileDownload(chipFiles.sod);
  await downloadFile(channel, state.settings, download, { endOffset: expectedBytes.length });
  if (!equalBytes(download.getBytes().subarray(0, expectedBytes.length), expectedBytes)) {
    throw new ChipError('different_document', 'EF.SOD differs from the partial read');
  }
}

/** Reads what the job needs. Every step skips what `context.state` already holds. */
export async function readDocument(context: ReadContext): Promise<ChipRead> {
  const { state, options } = context;
  const { mrz, portrait, personalDetails } = dataGroupNumbers;

  const sod = await finishDownload(context, state.sod);
  // DG1 is read even when it is not listed, so that passive authentication can say so.
  const listedNumbers = new Set([mrz, ...parseSod(sod).dataGroupHashes.keys()]);
  for (const expectedNumber of [...state.dataGroups.keys()]) {
    if (!listedNumbers.has(expectedNumber)) state.dataGroups.delete(expectedNumber);
  }

  const dg1 = await readDataGroup(context, mrz);
  if (listedNumbers.has(personalDetails) && needsPersonalDetails(dg1)) {
    await readPersonalDetails(context);
  }
  if (options.needsPortrait && listedNumbers.has(portrait)) await readDataGroup(context, portrait);
  // Last, because a refusal ends the session and Chip Authentication can switch to the slower 3DES.
  const cloneCheck = await checkForClone(context, listedNumbers);

  const dataGroups = new Map<number, Uint8Array>();
  for (const [dataGroupNumber, download] of state.dataGroups) {
    if (download.isComplete) dataGroups.set(dataGroupNumber, download.getBytes());
  }
  return { sod, dataGroups, cardAccess: state.access?.cardAccess, cloneCheck };
}

/** DG11 is optional: without it, names and ages are judged from DG1 alone. */
async function readPersonalDetails(context: ReadContext): Promise<void> {
  if (context.state.isPersonalDetailsRefused) return;
  try {
    await readDataGroup(context, dataGroupNumbers.personalDetails);
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    context.state.isPersonalDetailsRefused = true;
  }
}
