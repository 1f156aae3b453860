import { MAX_SHORT_LE, type Channel } from '../iso7816/apdu';
import { chipFiles, MASTER_FILE_ID } from '../iso7816/chipFiles';
import { downloadFile } from '../iso7816/downloadFile';
import { FileDownload } from '../iso7816/fileDownload';
import { sendSelect } from '../iso7816/select';
import type { TransferSettings } from '../iso7816/transferSettings';
import { isCausedByChip } from './readFailure';

async function tryDownload(
  channel: Channel,
  settings: TransferSettings,
): Promise<Uint8Array | undefined> {
  const download = new FileDownload(chipFiles.cardAccess);
  try {
    await downloadFile(channel, settings, download);
    return download.getBytes();
  } catch (error) {
    if (isCausedByChip(error)) return undefined;
    throw error;
  }
}

/**
 * Reads EF.CardAccess, or returns `undefined` on any refusal. The read doubles as the test for
 * extended length: a refusal costs one command here, but a whole authentication later.
 */
export async function readCardAccess(
  channel: Channel,
  settings: TransferSettings,
): Promise<Uint8Array | undefined> {
  const { usesShortIdentifiers, maxReadLength } = settings;
  try {
    // The status of SELECT MF means nothing: chips refuse it and still serve the file, or accept it
    // without leaving the application that iOS has selected.
    await sendSelect(channel, 'masterFile');
    const cardAccess = await tryDownload(channel, settings);
    if (cardAccess) return cardAccess;
    await sendSelect(channel, 'masterFile', MASTER_FILE_ID);
    return await tryDownload(channel, settings);
  } finally {
    // A missing EF.CardAccess looks like a refused short identifier, and says nothing of other files.
    settings.usesShortIdentifiers = usesShortIdentifiers;
    if (maxReadLength > MAX_SHORT_LE && settings.maxReadLength <= MAX_SHORT_LE) {
      settings.usesExtendedLength = false;
    }
  }
}
