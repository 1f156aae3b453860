import { numberToVarBytesBE } from '@noble/curves/utils.js';

import { encodeTlv } from '../tlv/encodeTlv';
import { readTlv } from '../tlv/readTlv';
import { instructions, type Channel, type ResponseApdu } from './apdu';

export const SHORT_ID_FLAG = 0x80;
export const OFFSET_TAG = 0x54;
export const DISCRETIONARY_DATA_TAG = 0x53;

/** The first offset that does not fit P1-P2. */
const EVEN_INSTRUCTION_OFFSET_LIMIT = 0x8000;

export interface ReadRequest {
  offset: number;
  /** The most file bytes to request. */
  length: number;
  /** Selects the file in the same command; only for offset 0. */
  shortId?: number;
}

/** Shortens `length` so that an even READ BINARY stops at 32 KB and an odd one's Le fits `maxLe`. */
export function fitReadLength(offset: number, length: number, maxLe: number): number {
  return offset < EVEN_INSTRUCTION_OFFSET_LIMIT
    ? Math.min(length, maxLe, EVEN_INSTRUCTION_OFFSET_LIMIT - offset)
    : Math.min(length, maxLe - getWrapperLength(maxLe));
}

function getWrapperLength(valueLength: number): number {
  if (valueLength < 0x80) return 2;
  return valueLength < 0x100 ? 3 : 4;
}

/** Doc 9303-10 §3.6.3.2: the odd instruction carries the offset in DO 54 and the data in DO 53. */
export async function readBinary(
  channel: Channel,
  { offset, length, shortId }: ReadRequest,
): Promise<ResponseApdu> {
  if (offset < EVEN_INSTRUCTION_OFFSET_LIMIT) {
    const p1 = shortId === undefined ? offset >> 8 : SHORT_ID_FLAG | shortId;
    return channel.transmit({
      cla: 0,
      ins: instructions.readBinary,
      p1,
      p2: offset & 0xff,
      le: length,
    });
  }
  const { data, status } = await channel.transmit({
    cla: 0,
    ins: instructions.readBinaryOdd,
    p1: 0,
    p2: 0,
    data: encodeTlv(OFFSET_TAG, numberToVarBytesBE(offset)),
    le: length + getWrapperLength(length),
  });
  return { data: data.length > 0 ? readTlv(data, DISCRETIONARY_DATA_TAG).value : data, status };
}
