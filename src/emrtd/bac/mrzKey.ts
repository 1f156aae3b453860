import { utf8ToBytes } from '@noble/hashes/utils.js';

import { hashes } from '../../crypto/hashes';
import type { MrzKey } from '../chipRead';
import { computeCheckDigit } from '../lds/checkDigit';

const DOCUMENT_NUMBER_FIELD_LENGTH = 9;

/** Doc 9303-11 §9.7.2. A short number is padded with fillers; a long one is used whole. */
export function formatMrzInformation({ documentNumber, birthDate, expiryDate }: MrzKey): string {
  return [documentNumber.padEnd(DOCUMENT_NUMBER_FIELD_LENGTH, '<'), birthDate, expiryDate]
    .map((field) => field + computeCheckDigit(field))
    .join('');
}

export function hashMrzKey(key: MrzKey): Uint8Array {
  return hashes.sha1(utf8ToBytes(formatMrzInformation(key)));
}

export function deriveBacKeySeed(key: MrzKey): Uint8Array {
  return hashMrzKey(key).subarray(0, 16);
}
