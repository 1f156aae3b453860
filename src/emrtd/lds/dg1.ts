import { readLatin1 } from '../tlv/readAsn1';
import { readChildren, readTlv, requireTlv } from '../tlv/readTlv';
import { fileTags } from './fileTags';
import type { MrzFields } from './mrzFields';
import { parseMrz } from './parseMrz';

export const MRZ_TAG = 0x5f1f;

/** Returns the concatenated lines of the machine-readable zone. */
export function readDg1Mrz(file: Uint8Array): string {
  return readLatin1(requireTlv(readChildren(readTlv(file), fileTags.dg1), MRZ_TAG).value);
}

export function parseDg1(file: Uint8Array): MrzFields {
  return parseMrz(readDg1Mrz(file));
}
