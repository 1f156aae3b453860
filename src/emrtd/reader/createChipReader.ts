import type {
  ChipReadAttemptOptions,
  ChipReader,
  ChipReadFailure,
  ChipReadOptions,
  ChipReadOutcome,
  ChipReadProgress,
  ChipReadSession,
} from '../../ports/chipReader';
import { NfcError, type Nfc, type NfcConnection, type NfcTransport } from '../../ports/nfc';
import type { RandomBytes } from '../../ports/random';
import { applyPhoneLimit } from '../iso7816/transferSettings';
import { readConnectedChip } from './readConnectedChip';
import { getReadFailure } from './readFailure';
import { updateReadFraction } from './readProgress';
import { createReadState, type ReadState } from './readState';

interface SessionDependencies {
  nfc: Nfc;
  randomBytes: RandomBytes;
  options: ChipReadOptions;
}

export function createChipReader(nfc: Nfc, randomBytes: RandomBytes): ChipReader {
  return {
    getAvailability: () => nfc.getAvailability(),
    openNfcSettings: () => nfc.openSettings(),
    createSession: (options) => createSession({ nfc, randomBytes, options }),
  };
}

function createSession(dependencies: SessionDependencies): ChipReadSession {
  let state = createReadState(dependencies.options);
  return {
    async runAttempt(attempt) {
      const outcome = await runAttempt(dependencies, state, attempt);
      if (outcome.status === 'read' || !canResumeAfter(outcome.failure, state)) {
        state = createReadState(dependencies.options);
      }
      return outcome;
    },
  };
}

function canResumeAfter(failure: ChipReadFailure, state: ReadState): boolean {
  switch (failure) {
    case 'cancelled':
    case 'nfc_disabled':
    case 'nfc_busy':
    case 'no_tag':
    case 'tag_lost':
    case 'secure_channel_error':
      return true;
    case 'not_a_document':
      return state.access !== undefined;
    default:
      return false;
  }
}

async function runAttempt(
  { nfc, randomBytes, options }: SessionDependencies,
  state: ReadState,
  attempt: ChipReadAttemptOptions,
): Promise<ChipReadOutcome> {
  const { signal, usesPacePolling, onProgress, getSheetMessage } = attempt;
  let connection: NfcConnection | undefined;
  let sheetMessage = '';

  function publishProgress(progress: ChipReadProgress): void {
    onProgress(progress);
    const message = getSheetMessage(progress);
    if (message !== sheetMessage) connection?.setSheetMessage(message);
    sheetMessage = message;
  }

  try {
    if (signal.aborted) throw new NfcError('cancelled');
    publishProgress({ stage: 'connecting', fraction: state.reportedFraction });
    connection = await nfc.connect({ signal, sheetMessage, usesPacePolling });
    applyPhoneLimit(state.settings, connection.maxTransceiveLength);
    const chipRead = await readConnectedChip({
      transport: makeCancellable(connection, signal),
      options,
      state,
      randomBytes,
      reportProgress: (stage) => publishProgress({ stage, fraction: updateReadFraction(state) }),
    });
    if (signal.aborted) throw new NfcError('cancelled');
    publishProgress({ stage: 'reading', fraction: 1 });
    await connection.close();
    return { status: 'read', chipRead };
  } catch (error) {
    const failure = signal.aborted ? 'cancelled' : getReadFailure(error);
    await connection?.close(attempt.getSheetFailureMessage?.(failure));
    return { status: 'failed', failure };
  }
}

/** Rejects as soon as `signal` aborts, without waiting for the chip or for its timeout. */
function makeCancellable(transport: NfcTransport, signal: AbortSignal): NfcTransport {
  return {
    transceive: (command) =>
      new Promise((resolve, reject) => {
        const handleAbort = (): void => reject(new NfcError('cancelled'));
        if (signal.aborted) return handleAbort();
        signal.addEventListener('abort', handleAbort);
        transport
          .transceive(command)
          .then(resolve, reject)
          .finally(() => signal.removeEventListener('abort', handleAbort));
      }),
  };
}
