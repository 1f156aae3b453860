import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';

import { NfcError, type Nfc, type NfcConnection, type NfcConnectOptions } from '../ports/nfc';
import { requestIsoDep, transceiveIsoDep } from './nfcSession';

/** Android polls without end; this matches the limit that iOS imposes. */
const POLLING_TIMEOUT_MS = 60_000;
/** A chip can compute for several seconds during PACE, and the default timeout is under one. */
const TRANSCEIVE_TIMEOUT_MS = 10_000;
const ISO_DEP_CLASS_NAME = 'android.nfc.tech.IsoDep';

const readerModeOptions = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  // Keeps the system's presence check out of the pauses in which the reader computes keys.
  readerModeDelay: 5000,
};

export function createAndroidNfc(): Nfc {
  // The library closes the tag at once but leaves reader mode a second later, so that the system
  // does not dispatch a document that is still there. Only the next connection waits for that.
  let readerModeExit = Promise.resolve();
  async function closeSession(): Promise<void> {
    readerModeExit = NfcManager.cancelTechnologyRequest();
  }

  return {
    async getAvailability() {
      if (await NfcManager.isEnabled()) return 'ready';
      return (await NfcManager.isSupported(NfcTech.IsoDep)) ? 'disabled' : 'unsupported';
    },
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
    async connect(options) {
      await readerModeExit;
      if (!(await NfcManager.isEnabled())) throw new NfcError('nfc_disabled');
      try {
        return { ...(await openConnection(options)), close: closeSession };
      } catch (error) {
        await closeSession();
        throw error instanceof NfcError ? error : new NfcError('tag_lost');
      }
    },
  };
}

async function pollWithTimeout(signal: AbortSignal): Promise<NfcTech | null> {
  const polling = new AbortController();
  const stopPolling = (): void => polling.abort();
  const timer = setTimeout(stopPolling, POLLING_TIMEOUT_MS);
  if (signal.aborted) stopPolling();
  signal.addEventListener('abort', stopPolling);
  try {
    return await requestIsoDep(readerModeOptions, polling.signal);
  } catch (error) {
    if (!polling.signal.aborted) throw error;
    throw new NfcError(signal.aborted ? 'cancelled' : 'no_tag');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', stopPolling);
  }
}

async function openConnection({
  signal,
}: NfcConnectOptions): Promise<Omit<NfcConnection, 'close'>> {
  if (!(await pollWithTimeout(signal))) {
    const tag = await NfcManager.getTag();
    throw new NfcError(
      tag?.techTypes?.includes(ISO_DEP_CLASS_NAME) ? 'tag_lost' : 'not_a_document',
    );
  }
  await NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS);
  return {
    maxTransceiveLength: await NfcManager.getMaxTransceiveLength(),
    // The library reports every failure, tag loss included, as the same untyped error.
    transceive: (command) =>
      transceiveIsoDep(command).catch(() => Promise.reject(new NfcError('tag_lost'))),
    // Android has no system sheet.
    setSheetMessage: () => undefined,
  };
}
