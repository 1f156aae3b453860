import {
  CLA_SECURE_MESSAGING,
  instructions,
  MAX_EXTENDED_LE,
  MAX_SHORT_LE,
  type ResponseApdu,
} from '../../src/emrtd/iso7816/apdu';
import { statusWords, SW1_BYTES_REMAINING } from '../../src/emrtd/iso7816/statusWords';
import { MalformedDataError } from '../../src/emrtd/tlv/malformedDataError';
import type { NfcTransport } from '../../src/ports/nfc';
import type { RandomBytes } from '../../src/ports/random';
import { decodeCommand, encodeResponse, respondWithStatus, StatusError } from './apduCodec';
import type { ChipContents, ChipProfile, ReceivedCommand } from './chipProfile';
import { protectResponse, unprotectCommand } from './chipSecureMessaging';
import type { ChipState } from './chipState';
import { dispatchCommand } from './dispatchCommand';

/** Something that can lie on the simulated reader. */
export interface SimulatedTag {
  requiredPolling?: ChipProfile['requiredPolling'];
  /** Enters the field, with no state left from an earlier connection. */
  powerUp(): NfcTransport;
}

/** An eMRTD chip with real access control: it releases its files only under BAC or PACE. */
export function createSimulatedChip(
  contents: ChipContents,
  randomBytes: RandomBytes,
  profile: ChipProfile = {},
): SimulatedTag {
  return {
    requiredPolling: profile.requiredPolling,
    powerUp() {
      const directory = profile.startsInApplication ? 'application' : 'master';
      const state: ChipState = { contents, profile, randomBytes, directory };
      return { transceive: async (bytes) => encodeResponse(await processApdu(state, bytes)) };
    },
  };
}

/** An ISO 14443-4 card without the eMRTD application. */
export function createBankCard(): SimulatedTag {
  return {
    powerUp: () => ({
      transceive: async ([, ins]) =>
        encodeResponse(
          respondWithStatus(
            ins === instructions.select
              ? statusWords.fileNotFound
              : statusWords.instructionNotSupported,
          ),
        ),
    }),
  };
}

function convertToResponse(error: unknown): ResponseApdu {
  if (error instanceof StatusError) return respondWithStatus(error.status);
  if (error instanceof MalformedDataError) return respondWithStatus(statusWords.wrongData);
  throw error;
}

async function processApdu(state: ChipState, bytes: Uint8Array): Promise<ResponseApdu> {
  try {
    const command = decodeCommand(bytes);
    if (command.isExtended && state.profile.refusesExtendedLength) {
      throw new StatusError(statusWords.wrongLength);
    }
    const pendingResponse = command.ins === instructions.getResponse && state.remainingResponse;
    return splitResponse(state, command, pendingResponse || (await processCommand(state, command)));
  } catch (error) {
    // An error below the command layer ends secure messaging and any protocol run.
    state.session = undefined;
    state.nextAuthenticationStep = undefined;
    return convertToResponse(error);
  }
}

async function processCommand(
  state: ChipState,
  wireCommand: ReceivedCommand,
): Promise<ResponseApdu> {
  // A plain command ends secure messaging (Doc 9303-11 §9.8.3).
  const isProtected = (wireCommand.cla & CLA_SECURE_MESSAGING) === CLA_SECURE_MESSAGING;
  if (!isProtected) state.session = undefined;
  const command = isProtected ? unprotectCommand(state.session, wireCommand) : wireCommand;

  const { intercept, endsSessionOnError } = state.profile;
  const respond = (received: ReceivedCommand): Promise<ResponseApdu> =>
    dispatchCommand(state, received).catch(convertToResponse);
  const response = await (intercept ? intercept(command, respond) : respond(command));
  if (
    endsSessionOnError &&
    response.status > statusWords.authenticationFailed &&
    response.status !== statusWords.success
  ) {
    throw new StatusError(response.status);
  }

  const { session, nextSession } = state;
  state.session = nextSession ?? session;
  state.nextSession = undefined;
  return session ? protectResponse(session, command.ins, response) : response;
}

function splitResponse(
  state: ChipState,
  { isExtended }: ReceivedCommand,
  response: ResponseApdu,
): ResponseApdu {
  const maxLength =
    state.profile.maxResponseLength ?? (isExtended ? MAX_EXTENDED_LE : MAX_SHORT_LE);
  const remainingData = response.data.subarray(maxLength);
  state.remainingResponse =
    remainingData.length > 0 ? { ...response, data: remainingData } : undefined;
  if (!state.remainingResponse) return response;
  return {
    data: response.data.subarray(0, maxLength),
    status:
      (SW1_BYTES_REMAINING << 8) + (Math.min(remainingData.length, MAX_SHORT_LE) % MAX_SHORT_LE),
  };
}
