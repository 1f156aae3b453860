import { concatBytes, equalBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { hashes, type HashName } from './hashes';
import { recoverRepresentative, type RsaPublicKey } from './rsa';

export const PARTIAL_RECOVERY_HEADER = 0x6a;

/** The implicit SHA-1 trailer, then the explicit ones with the identifiers of ISO/IEC 10118-3. */
export const iso9796Trailers: readonly { hashName: HashName; bytes: Uint8Array }[] = [
  { hashName: 'sha1', bytes: Uint8Array.of(0xbc) },
  { hashName: 'sha1', bytes: Uint8Array.of(0x33, 0xcc) },
  { hashName: 'sha224', bytes: Uint8Array.of(0x38, 0xcc) },
  { hashName: 'sha256', bytes: Uint8Array.of(0x34, 0xcc) },
  { hashName: 'sha384', bytes: Uint8Array.of(0x36, 0xcc) },
  { hashName: 'sha512', bytes: Uint8Array.of(0x35, 0xcc) },
];

export interface RecoveredMessage {
  hashName: HashName;
  /** M1, the part of the message that the signature carries. */
  recoveredPart: Uint8Array;
}

/**
 * ISO/IEC 9796-2 digital signature scheme 1 with partial recovery. `clearPart` is M2, the part of
 * the message that the verifier knows. Returns `undefined` for an invalid signature.
 */
export function verifyIso9796(
  key: RsaPublicKey,
  clearPart: Uint8Array,
  signature: Uint8Array,
): RecoveredMessage | undefined {
  const value = recoverRepresentative(key, signature);
  if (value === undefined) return undefined;
  // A signer may send min(s, n − s). Every representative is even and n is odd.
  const representative = value % 2n === 0n ? value : key.modulus - value;
  return verifyIso9796Representative(numberToVarBytesBE(representative), clearPart);
}

/** `representative` is header, M1, digest and trailer, without leading zero bytes. */
export function verifyIso9796Representative(
  representative: Uint8Array,
  clearPart: Uint8Array,
): RecoveredMessage | undefined {
  const trailer = iso9796Trailers.find(({ bytes }) =>
    equalBytes(representative.subarray(-bytes.length), bytes),
  );
  if (!trailer || representative[0] !== PARTIAL_RECOVERY_HEADER) return undefined;

  const hash = hashes[trailer.hashName];
  const body = representative.subarray(1, -trailer.bytes.length);
  const recoveredPart = body.subarray(0, -hash.outputLen);
  const isValid = equalBytes(
    body.subarray(-hash.outputLen),
    hash(concatBytes(recoveredPart, clearPart)),
  );
  return isValid ? { hashName: trailer.hashName, recoveredPart } : undefined;
}
