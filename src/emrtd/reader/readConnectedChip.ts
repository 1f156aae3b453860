import type { ChipReadOptions, ChipReadStage } from '../../ports/chipReader';
import type { NfcTransport } from '../../ports/nfc';
import type { RandomBytes } from '../../ports/random';
import type { ChipRead } from '../chipRead';
import { ChipError, SessionEndedError } from '../iso7816/chipError';
import { createPlainChannel } from '../iso7816/plainChannel';
import { openSecureSession, type OpenSession } from './openSecureSession';
import { confirmSameDocument, readDocument } from './readDocument';
import { getReadFailure } from './readFailure';
import type { ReadState } from './readState';

/** One for each fallback of the transfer settings, and two for the clone check. */
const MAX_SECURE_SESSION_COUNT = 8;

export interface ConnectedRead {
  transport: NfcTransport;
  options: ChipReadOptions;
  state: ReadState;
  randomBytes: RandomBytes;
  reportProgress: (stage: ChipReadStage) => void;
}

/** Reads the connected chip, authenticating again whenever it ends secure messaging. */
export async function readConnectedChip(read: ConnectedRead): Promise<ChipRead> {
  const { options, state, randomBytes, reportProgress } = read;
  const onChunk = (): void => reportProgress('reading');
  let isDocumentConfirmed = state.sod.offset === 0;

  reportProgress('authenticating');
  for (let sessionCount = 1; ; sessionCount++) {
    const { channel, camProof } = await establishSession(read, sessionCount === 1);
    const context = { options, state, randomBytes, channel, camProof, onChunk };
    try {
      reportProgress('reading');
      if (!isDocumentConfirmed) await confirmSameDocument(context);
      isDocumentConfirmed = true;
      return await readDocument(context);
    } catch (error) {
      if (!(error instanceof SessionEndedError) || sessionCount === MAX_SECURE_SESSION_COUNT)
        throw error;
    }
  }
}

async function establishSession(
  read: ConnectedRead,
  isNewConnection: boolean,
): Promise<OpenSession> {
  const { transport, options, state, randomBytes } = read;
  try {
    const session = await openSecureSession(
      {
        channel: createPlainChannel(transport),
        settings: state.settings,
        key: options.key,
        randomBytes,
      },
      state.access,
    );
    state.access = session.access;
    return session;
  } catch (error) {
    const failure = getReadFailure(error);
    if (
      state.access &&
      ['wrong_key', 'can_not_supported', 'unsupported_document'].includes(failure)
    ) {
      throw new ChipError(
        isNewConnection ? 'different_document' : 'secure_channel_error',
        'The chip refuses a key and protocol that were accepted before',
      );
    }
    throw error;
  }
}
