import NfcManager, {
  NfcError as libraryErrors,
  NfcTech,
  type RegisterTagEventOpts,
} from 'react-native-nfc-manager';

import { NfcError, type NfcFailure } from '../ports/nfc';

const failuresByErrorClass = [
  [libraryErrors.UserCancel, 'cancelled'],
  [libraryErrors.RadioDisabled, 'nfc_disabled'],
  [libraryErrors.Timeout, 'no_tag'],
] as const;

function getPollingFailure(error: unknown): NfcFailure {
  return (
    failuresByErrorClass.find(([errorClass]) => error instanceof errorClass)?.[1] ?? 'nfc_busy'
  );
}

/** Polls until a tag is found or `signal` aborts. Android returns `null` if it cannot connect. */
export async function requestIsoDep(
  options: RegisterTagEventOpts,
  signal: AbortSignal,
): Promise<NfcTech | null> {
  if (signal.aborted) throw new NfcError('cancelled');
  let isPolling = true;
  let cancellation: Promise<void> | undefined;
  async function cancelPolling(): Promise<void> {
    // Android registers the request in several steps and ignores a cancellation that comes first.
    while (isPolling) await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });
  }
  const handleAbort = (): void => {
    cancellation = cancelPolling();
  };

  signal.addEventListener('abort', handleAbort);
  try {
    return await NfcManager.requestTechnology(NfcTech.IsoDep, options);
  } catch (error) {
    throw new NfcError(getPollingFailure(error));
  } finally {
    isPolling = false;
    signal.removeEventListener('abort', handleAbort);
    await cancellation;
  }
}

/** The library takes and returns plain arrays; the response ends with its status word. */
export async function transceiveIsoDep(command: Uint8Array): Promise<Uint8Array> {
  return Uint8Array.from(await NfcManager.isoDepHandler.transceive(Array.from(command)));
}
