import { concatBytes } from '@noble/hashes/utils.js';

import { CLA_CHAINING, instructions } from '../../src/emrtd/iso7816/apdu';
import { securityTemplateTags } from '../../src/emrtd/iso7816/authenticationCommands';
import { chipFiles } from '../../src/emrtd/iso7816/chipFiles';
import { SHORT_ID_FLAG } from '../../src/emrtd/iso7816/readBinary';
import { selectionModes } from '../../src/emrtd/iso7816/select';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { findTlv, readTlvList } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, respondWithStatus } from './apduCodec';
import type { ChipProfile, Interceptor, ReceivedCommand } from './chipProfile';

type CommandFilter = (command: ReceivedCommand) => boolean;

const MAX_SHORT_SIGNATURE_LENGTH = 231;
const STATUS_INCONSISTENT_LENGTH = 0x6a87;

export function hasInstruction(name: keyof typeof instructions): CommandFilter {
  return ({ ins }) => ins === instructions[name];
}

/** Matches a SELECT of the file and a read by its short identifier. */
export function accessesFile(shortId: number): CommandFilter {
  return ({ ins, p1, data }) =>
    ins === instructions.select
      ? p1 === selectionModes.elementaryFile && data[1] === shortId
      : ins === instructions.readBinary && p1 === SHORT_ID_FLAG + shortId;
}

export function interceptCommands(matches: CommandFilter, intercept: Interceptor): ChipProfile {
  return {
    intercept: (command, respond) =>
      matches(command) ? intercept(command, respond) : respond(command),
  };
}

export function refuseCommands(matches: CommandFilter, status: number): ChipProfile {
  return interceptCommands(matches, () => respondWithStatus(status));
}

const isRead = hasInstruction('readBinary');
const isInternalAuthenticate = hasInstruction('internalAuthenticate');

const isMasterFileSelection: CommandFilter = ({ ins, p1 }) =>
  ins === instructions.select && p1 === selectionModes.masterFile;

const isTokenStep: CommandFilter = ({ cla, ins, isProtected }) =>
  ins === instructions.generalAuthenticate && !(cla & CLA_CHAINING) && !isProtected;

/** Changes the response to a READ BINARY whose Le passes the end of the file. */
function interceptReadsPastEnd(alter: (data: Uint8Array) => ReturnType<Interceptor>): ChipProfile {
  return interceptCommands(isRead, async (command, respond) => {
    const response = await respond(command);
    const isPastEnd = response.data.length > 0 && response.data.length < (command.le ?? 0);
    return isPastEnd ? alter(response.data) : response;
  });
}

/** Behaviour reported of issued documents. docs/chip.md says how the reader handles each. */
export const deviations = {
  refusesMasterFileSelection: (status: number) => refuseCommands(isMasterFileSelection, status),

  ignoresEmptyMasterFileSelection: (): ChipProfile => ({
    startsInApplication: true,
    requiresMasterFileForPace: true,
    ...interceptCommands(
      (command) => isMasterFileSelection(command) && command.data.length === 0,
      () => respondWithData(),
    ),
  }),

  refusesCardAccess: (status: number) =>
    refuseCommands(accessesFile(chipFiles.cardAccess.shortId), status),

  requiresParameterId: () =>
    refuseCommands(
      ({ ins, data, isProtected }) =>
        ins === instructions.manageSecurityEnvironment &&
        !isProtected &&
        !findTlv(readTlvList(data), securityTemplateTags.reference),
      STATUS_INCONSISTENT_LENGTH,
    ),

  refusesPaceToken: () => refuseCommands(isTokenStep, statusWords.authenticationFailed),

  reportsWrongKeyAs: (status: number): ChipProfile => ({
    async intercept(command, respond) {
      const response = await respond(command);
      return response.status === statusWords.authenticationFailed
        ? respondWithStatus(status)
        : response;
    },
  }),

  warnsAtEndOfFile: () =>
    interceptReadsPastEnd((data) => ({ data, status: statusWords.endOfFile })),

  sendsSurplusBytes: () =>
    interceptCommands(isRead, async (command, respond) => {
      const { data, status } = await respond({ ...command, le: (command.le ?? 0) + 1 });
      if (data.length === 0) return { data, status };
      return data.length > (command.le ?? 0)
        ? respond(command)
        : { data: concatBytes(data, Uint8Array.of(0xff, 0xff, 0)), status: statusWords.endOfFile };
    }),

  refusesReadsPastEnd: (status: number): ChipProfile => ({
    endsSessionOnError: true,
    ...interceptReadsPastEnd(() => respondWithStatus(status)),
  }),

  limitsReadLength: (maxLength: number, status: number) =>
    refuseCommands(
      (command) => isRead(command) && command.isProtected && (command.le ?? 0) > maxLength,
      status,
    ),

  refusesProtectedExtendedLength: (status: number): ChipProfile => ({
    endsSessionOnError: true,
    ...refuseCommands(({ isExtended, isProtected }) => isExtended && isProtected, status),
  }),

  refusesExtendedAuthentication: (): ChipProfile => ({
    endsSessionOnError: true,
    ...refuseCommands(
      ({ ins, isExtended }) => ins === instructions.generalAuthenticate && isExtended,
      statusWords.wrongLength,
    ),
  }),

  truncatesShortSignature: () =>
    interceptCommands(
      (command) => isInternalAuthenticate(command) && !command.isExtended,
      async (command, respond) =>
        respondWithData((await respond(command)).data.subarray(0, MAX_SHORT_SIGNATURE_LENGTH)),
    ),

  omitsExtendedSignature: () =>
    interceptCommands(
      (command) => isInternalAuthenticate(command) && command.isExtended,
      () => respondWithData(),
    ),
};
