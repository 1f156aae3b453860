import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { instructions, MAX_SHORT_LE, type ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { chipFiles, EMRTD_APPLICATION_ID, MASTER_FILE_ID } from '../../src/emrtd/iso7816/chipFiles';
import {
  DISCRETIONARY_DATA_TAG,
  OFFSET_TAG,
  SHORT_ID_FLAG,
} from '../../src/emrtd/iso7816/readBinary';
import { selectionModes } from '../../src/emrtd/iso7816/select';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { readTlv } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, StatusError } from './apduCodec';
import type { ChipContents, ReceivedCommand } from './chipProfile';
import type { ChipState } from './chipState';

const FILE_ID_BASE = 0x0100;
/** DO 87's header, DO 99 and DO 8E. */
const PROTECTED_RESPONSE_OVERHEAD = 18;

/** EF.COM (Doc 9303-10 §4.6.1): LDS version, Unicode version and the data groups' tags. */
function buildCom({ dataGroups }: ChipContents): Uint8Array {
  return encodeTlv(
    0x60,
    encodeTlv(0x5f01, utf8ToBytes('0107')),
    encodeTlv(0x5f36, utf8ToBytes('040000')),
    encodeTlv(
      0x5c,
      Uint8Array.from(dataGroups.values(), (file) => file[0]),
    ),
  );
}

function findFile({ contents, directory }: ChipState, fileId: number): Uint8Array | undefined {
  if (directory === 'master') {
    if (fileId === chipFiles.cardAccess.fileId) return contents.cardAccess;
    return fileId === chipFiles.cardSecurity.fileId ? contents.cardSecurity : undefined;
  }
  if (fileId === chipFiles.sod.fileId) return contents.sod;
  if (fileId === chipFiles.com.fileId) return buildCom(contents);
  return contents.dataGroups.get(fileId - FILE_ID_BASE);
}

function selectFile(state: ChipState, fileId: number): Uint8Array {
  const file = findFile(state, fileId);
  if (!file) throw new StatusError(statusWords.fileNotFound);
  if (!state.session && fileId !== chipFiles.cardAccess.fileId) {
    throw new StatusError(statusWords.securityStatusNotSatisfied);
  }
  state.selectedFileId = fileId;
  return file;
}

export function handleSelect(state: ChipState, { p1, data }: ReceivedCommand): ResponseApdu {
  if (p1 === selectionModes.application) {
    if (!equalBytes(data, EMRTD_APPLICATION_ID)) throw new StatusError(statusWords.fileNotFound);
    Object.assign(state, { directory: 'application', selectedFileId: undefined });
  } else if (data.length === 0 || equalBytes(data, MASTER_FILE_ID)) {
    Object.assign(state, { directory: 'master', selectedFileId: undefined });
  } else {
    selectFile(state, Number(bytesToNumberBE(data)));
  }
  return respondWithData();
}

function locateRead(
  state: ChipState,
  command: ReceivedCommand,
): { fileId?: number; offset: number } {
  const { ins, p1, p2, data } = command;
  if (ins === instructions.readBinaryOdd) {
    const offset = Number(bytesToNumberBE(readTlv(data, OFFSET_TAG).value));
    return { fileId: state.selectedFileId, offset };
  }
  if (p1 < SHORT_ID_FLAG) return { fileId: state.selectedFileId, offset: (p1 << 8) + p2 };
  if (state.profile.refusesShortIdentifiers) throw new StatusError(statusWords.wrongParameters);
  return { fileId: FILE_ID_BASE + p1 - SHORT_ID_FLAG, offset: p2 };
}

/** Le, reduced to what a short APDU can carry under secure messaging. */
function getResponseCapacity(
  { session }: ChipState,
  { le = 0, isExtended }: ReceivedCommand,
): number {
  if (!session || isExtended) return le;
  const { blockSize } = session.suite;
  const blockCount = Math.floor((MAX_SHORT_LE - PROTECTED_RESPONSE_OVERHEAD) / blockSize);
  return Math.min(le, blockCount * blockSize - 1);
}

export function handleReadBinary(state: ChipState, command: ReceivedCommand): ResponseApdu {
  const { fileId, offset } = locateRead(state, command);
  if (fileId === undefined) throw new StatusError(statusWords.noCurrentFile);
  const file = selectFile(state, fileId);
  if (offset >= file.length) throw new StatusError(statusWords.offsetOutsideFile);

  const capacity = getResponseCapacity(state, command);
  if (command.ins === instructions.readBinary) {
    return respondWithData(file.subarray(offset, offset + capacity));
  }
  for (let length = capacity; ; length--) {
    const wrapped = encodeTlv(DISCRETIONARY_DATA_TAG, file.subarray(offset, offset + length));
    if (wrapped.length <= capacity || length <= 0) return respondWithData(wrapped);
  }
}
