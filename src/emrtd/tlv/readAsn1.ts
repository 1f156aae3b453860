import { bytesToNumberBE, concatBytes } from '@noble/curves/utils.js';

import { MalformedDataError } from './malformedDataError';
import { expectTag, readChildren, type Tlv } from './readTlv';
import { asn1Tags } from './tags';

const MAX_SMALL_INTEGER_BYTE_COUNT = 4;
/** An 8,192-bit modulus with its sign octet. Hermes throws on a BigInt that is much larger. */
const MAX_INTEGER_BYTE_COUNT = 1025;

export function readSequence(tlv: Tlv | undefined): Tlv[] {
  return readChildren(tlv, asn1Tags.sequence);
}

export function readSet(tlv: Tlv | undefined): Tlv[] {
  return readChildren(tlv, asn1Tags.set);
}

/** Reads an INTEGER as unsigned, because issuers omit the sign octet of moduli and primes. */
export function readInteger(tlv: Tlv | undefined): bigint {
  return readUnsigned(expectTag(tlv, asn1Tags.integer).value);
}

/** Reads big-endian `bytes` as a non-negative number. */
export function readUnsigned(bytes: Uint8Array): bigint {
  if (bytes.length === 0 || bytes.length > MAX_INTEGER_BYTE_COUNT) {
    throw new MalformedDataError(
      `Integer has ${bytes.length} bytes, expected 1 to ${MAX_INTEGER_BYTE_COUNT}`,
    );
  }
  return bytesToNumberBE(bytes);
}

export function readSmallInteger(tlv: Tlv | undefined): number {
  if (expectTag(tlv, asn1Tags.integer).value.length > MAX_SMALL_INTEGER_BYTE_COUNT) {
    throw new MalformedDataError(`INTEGER exceeds ${MAX_SMALL_INTEGER_BYTE_COUNT} bytes`);
  }
  return Number(readInteger(tlv));
}

/** Reads an OCTET STRING in the primitive or the constructed form (X.690 §8.7). */
export function readOctetString(tlv: Tlv | undefined): Uint8Array {
  if (tlv?.tag !== asn1Tags.constructedOctetString) {
    return expectTag(tlv, asn1Tags.octetString).value;
  }
  return concatBytes(...readChildren(tlv, tlv.tag).map(readOctetString));
}

/** Returns the octets of a BIT STRING without its count of unused bits. */
export function readBitString(tlv: Tlv | undefined): Uint8Array {
  const { value } = expectTag(tlv, asn1Tags.bitString);
  if (value.length === 0) throw new MalformedDataError('BIT STRING has no content octets');
  return value.subarray(1);
}

/** Returns the dotted form, such as `2.23.136.1.1.1`. */
export function readOid(tlv: Tlv | undefined): string {
  const { value } = expectTag(tlv, asn1Tags.oid);
  if (value.length === 0 || value[value.length - 1] >= 0x80) {
    throw new MalformedDataError('OBJECT IDENTIFIER is empty or truncated');
  }
  const arcs: number[] = [];
  let arc = 0;
  for (const byte of value) {
    arc = arc * 128 + (byte & 0x7f);
    if (byte < 0x80) {
      arcs.push(arc);
      arc = 0;
    }
  }
  const firstArc = Math.min(Math.floor(arcs[0] / 40), 2);
  return [firstArc, arcs[0] - firstArc * 40, ...arcs.slice(1)].join('.');
}

/** Decodes one character per byte, so that no byte sequence is invalid. */
export function readLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}
