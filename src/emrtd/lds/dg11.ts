import { hex } from '@scure/base';

import { readLatin1 } from '../tlv/readAsn1';
import { findTlv, readChildren, readTlv } from '../tlv/readTlv';
import { fileTags } from './fileTags';

export const FULL_NAME_TAG = 0x5f0e;
export const FULL_BIRTH_DATE_TAG = 0x5f2b;
const BCD_DATE_BYTE_COUNT = 4;

/** The values of DG11 that the app uses. */
export interface AdditionalDetails {
  /** As stored: `SURNAME<<GIVEN<NAMES`, possibly with national characters. */
  fullName?: string;
  /** YYYYMMDD. */
  fullBirthDate?: string;
}

/** Doc 9303-10 §4.7.11. An empty or irregular value is left out. */
export function parseDg11(file: Uint8Array): AdditionalDetails {
  const elements = readChildren(readTlv(file), fileTags.dg11);
  const name = findTlv(elements, FULL_NAME_TAG)?.value;
  const birthDate = findTlv(elements, FULL_BIRTH_DATE_TAG)?.value;
  return {
    fullName: name?.length ? new TextDecoder().decode(name) : undefined,
    fullBirthDate: birthDate && readFullDate(birthDate),
  };
}

/** The standard prescribes eight ASCII digits; some issuers pack them as BCD. */
function readFullDate(bytes: Uint8Array): string | undefined {
  const digits = bytes.length === BCD_DATE_BYTE_COUNT ? hex.encode(bytes) : readLatin1(bytes);
  return /^\d{8}$/.test(digits) ? digits : undefined;
}
