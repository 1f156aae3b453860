import { concatBytes } from '@noble/hashes/utils.js';

import { MAX_EXTENDED_LE, MAX_SHORT_LE, type ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import type { ReceivedCommand } from './chipProfile';

const HEADER_LENGTH = 4;

/** Thrown by a command handler to answer with `status` and no data. */
export class StatusError extends Error {
  constructor(readonly status: number) {
    super(`Command refused with status ${status.toString(16)}`);
    this.name = 'StatusError';
  }
}

export function respondWithStatus(status: number): ResponseApdu {
  return { data: new Uint8Array(), status };
}

export function respondWithData(data: Uint8Array = new Uint8Array()): ResponseApdu {
  return { data, status: statusWords.success };
}

export function decodeLe(field: Uint8Array): number | undefined {
  if (field.length === 0) return undefined;
  return field.length === 1
    ? field[0] || MAX_SHORT_LE
    : (field[0] << 8) + field[1] || MAX_EXTENDED_LE;
}

/** Decodes the four cases of ISO 7816-3 §12.1.3, short and extended. */
export function decodeCommand(bytes: Uint8Array): ReceivedCommand {
  const [cla, ins, p1, p2] = bytes;
  const isExtended = bytes.length >= HEADER_LENGTH + 3 && bytes[HEADER_LENGTH] === 0;
  const fieldLength = isExtended ? 2 : 1;
  const body = bytes.subarray(HEADER_LENGTH + fieldLength - 1);
  const header = { cla, ins, p1, p2, isExtended, isProtected: false };
  if (body.length <= fieldLength) return { ...header, data: new Uint8Array(), le: decodeLe(body) };

  const dataEnd = fieldLength + (isExtended ? (body[0] << 8) + body[1] : body[0]);
  if (body.length !== dataEnd && body.length !== dataEnd + fieldLength) {
    throw new StatusError(statusWords.wrongLength);
  }
  return {
    ...header,
    data: body.subarray(fieldLength, dataEnd),
    le: decodeLe(body.subarray(dataEnd)),
  };
}

export function encodeResponse({ data, status }: ResponseApdu): Uint8Array {
  return concatBytes(data, Uint8Array.of(status >> 8, status));
}
