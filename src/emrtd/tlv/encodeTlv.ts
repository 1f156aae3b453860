import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { asn1Tags } from './tags';

/** Encodes one data object with a minimal definite length; `valueParts` are concatenated. */
export function encodeTlv(tag: number, ...valueParts: Uint8Array[]): Uint8Array {
  const value = concatBytes(...valueParts);
  return concatBytes(numberToVarBytesBE(tag), encodeLength(value.length), value);
}

export function encodeSequence(...children: Uint8Array[]): Uint8Array {
  return encodeTlv(asn1Tags.sequence, ...children);
}

/** Encodes a non-negative INTEGER. */
export function encodeInteger(value: number | bigint): Uint8Array {
  const magnitude = numberToVarBytesBE(value);
  const signOctet = new Uint8Array(magnitude[0] >= 0x80 ? 1 : 0);
  return encodeTlv(asn1Tags.integer, signOctet, magnitude);
}

export function encodeOid(oid: string): Uint8Array {
  return encodeTlv(asn1Tags.oid, encodeOidValue(oid));
}

/** The content octets of a dotted `oid`, as MSE:Set AT carries them. */
export function encodeOidValue(oid: string): Uint8Array {
  const [firstArc, secondArc, ...otherArcs] = oid.split('.').map(Number);
  return Uint8Array.from([firstArc * 40 + secondArc, ...otherArcs].flatMap(encodeArc));
}

function encodeArc(arc: number): number[] {
  const bytes = [arc % 128];
  for (let rest = Math.floor(arc / 128); rest > 0; rest = Math.floor(rest / 128)) {
    bytes.unshift(0x80 | (rest % 128));
  }
  return bytes;
}

function encodeLength(length: number): Uint8Array {
  const bytes = numberToVarBytesBE(length);
  return length < 0x80 ? bytes : Uint8Array.of(0x80 | bytes.length, ...bytes);
}
