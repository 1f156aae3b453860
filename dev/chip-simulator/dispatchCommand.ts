import { concatBytes } from '@noble/hashes/utils.js';

import { CLA_CHAINING, instructions, type ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import {
  DYNAMIC_AUTHENTICATION_TAG,
  securityTemplates,
} from '../../src/emrtd/iso7816/authenticationCommands';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { readChildren, readTlv, readTlvHeader, readTlvList } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, StatusError } from './apduCodec';
import { handleExternalAuthenticate, handleGetChallenge } from './bacCommands';
import type { ReceivedCommand } from './chipProfile';
import type { ChipState } from './chipState';
import {
  handleInternalAuthenticate,
  handleSetKat,
  startChipAuthentication,
} from './cloneCheckCommands';
import { handleReadBinary, handleSelect } from './fileCommands';
import { startPace } from './paceCommands';

type CommandHandler = (
  state: ChipState,
  command: ReceivedCommand,
) => Promise<ResponseApdu> | ResponseApdu;

const handleSecurityEnvironment: CommandHandler = (state, { p1, p2, data }) => {
  state.nextAuthenticationStep = undefined;
  switch ((p1 << 8) + p2) {
    case securityTemplates.pace:
      return startPace(state, readTlvList(data));
    case securityTemplates.chipAuthentication:
      return startChipAuthentication(state, readTlvList(data));
    case securityTemplates.keyAgreement:
      return handleSetKat(state, readTlvList(data));
    default:
      throw new StatusError(statusWords.wrongParameters);
  }
};

const handleGeneralAuthenticate: CommandHandler = (state, { data }) => {
  const step = state.nextAuthenticationStep;
  state.nextAuthenticationStep = undefined;
  if (!step) throw new StatusError(statusWords.conditionsNotSatisfied);
  return step(readChildren(readTlv(data), DYNAMIC_AUTHENTICATION_TAG));
};

const handlersByInstruction: Partial<Record<number, CommandHandler>> = {
  [instructions.select]: handleSelect,
  [instructions.readBinary]: handleReadBinary,
  [instructions.readBinaryOdd]: handleReadBinary,
  [instructions.getChallenge]: handleGetChallenge,
  [instructions.externalAuthenticate]: handleExternalAuthenticate,
  [instructions.manageSecurityEnvironment]: handleSecurityEnvironment,
  [instructions.generalAuthenticate]: handleGeneralAuthenticate,
  [instructions.internalAuthenticate]: handleInternalAuthenticate,
};

/** PACE sets the chaining bit on whole steps too, so a step is complete when its TLV is. */
function isAwaitingMoreData({ cla, ins, data }: ReceivedCommand): boolean {
  if (!(cla & CLA_CHAINING)) return false;
  if (ins !== instructions.generalAuthenticate) return true;
  const { headerLength, valueLength } = readTlvHeader(data);
  return data.length < headerLength + (valueLength ?? 0);
}

export async function dispatchCommand(
  state: ChipState,
  piece: ReceivedCommand,
): Promise<ResponseApdu> {
  const command = {
    ...piece,
    data: concatBytes(state.chainedData ?? new Uint8Array(), piece.data),
  };
  state.chainedData = isAwaitingMoreData(command) ? command.data : undefined;
  if (state.chainedData) return respondWithData();

  const handler = handlersByInstruction[command.ins];
  if (!handler) throw new StatusError(statusWords.instructionNotSupported);
  return handler(state, command);
}
