import { pow } from '@noble/curves/abstract/modular.js';
import { bytesToNumberBE, concatBytes, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { hashes, type HashName } from './hashes';

const MIN_PKCS1_PADDING_BYTE_COUNT = 8;
const PSS_TRAILER = 0xbc;
const PSS_PREFIX_BYTE_COUNT = 8;

export interface RsaPublicKey {
  modulus: bigint;
  exponent: bigint;
}

export interface PssParameters {
  hashName: HashName;
  maskHashName: HashName;
  saltLength: number;
}

function getModulusBitCount({ modulus }: RsaPublicKey): number {
  const digits = modulus.toString(16);
  return (digits.length - 1) * 4 + parseInt(digits[0], 16).toString(2).length;
}

export function getModulusByteCount(key: RsaPublicKey): number {
  return Math.ceil(getModulusBitCount(key) / 8);
}

/** RSAVP1 (RFC 8017 §5.2.2). Returns `undefined` if `signature` is not below the modulus. */
export function recoverRepresentative(
  key: RsaPublicKey,
  signature: Uint8Array,
): bigint | undefined {
  // One surplus byte allows for a sign octet; more could exceed Hermes's BigInt size.
  if (signature.length > getModulusByteCount(key) + 1) return undefined;
  const value = bytesToNumberBE(signature);
  return value < key.modulus ? pow(value, key.exponent, key.modulus) : undefined;
}

/** EMSA-PKCS1-v1_5 (RFC 8017 §9.2). Returns `undefined` if `digestInfo` does not fit. */
function padPkcs1(digestInfo: Uint8Array, byteCount: number): Uint8Array | undefined {
  const paddingByteCount = byteCount - digestInfo.length - 3;
  if (paddingByteCount < MIN_PKCS1_PADDING_BYTE_COUNT) return undefined;
  const padding = new Uint8Array(paddingByteCount).fill(0xff);
  return concatBytes(Uint8Array.of(0, 1), padding, Uint8Array.of(0), digestInfo);
}

/**
 * RSASSA-PKCS1-v1_5 (RFC 8017 §8.2.2). The whole block is rebuilt and compared, never parsed, which
 * leaves no room for forgeries against a small exponent. `digestInfos` are the accepted encodings.
 */
export function verifyPkcs1(
  key: RsaPublicKey,
  digestInfos: readonly Uint8Array[],
  signature: Uint8Array,
): boolean {
  const representative = recoverRepresentative(key, signature);
  return digestInfos.some((digestInfo) => {
    const expected = padPkcs1(digestInfo, getModulusByteCount(key));
    return expected !== undefined && bytesToNumberBE(expected) === representative;
  });
}

/** RSASSA-PSS (RFC 8017 §8.1.2 and §9.1.2). */
export function verifyPss(
  key: RsaPublicKey,
  { hashName, maskHashName, saltLength }: PssParameters,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const hash = hashes[hashName];
  const bitCount = getModulusBitCount(key) - 1;
  const byteCount = Math.ceil(bitCount / 8);
  const blockLength = byteCount - hash.outputLen - 1;
  const representative = recoverRepresentative(key, signature);
  if (representative === undefined || representative >> BigInt(bitCount) !== 0n) return false;

  const encoded = numberToBytesBE(representative, byteCount);
  if (blockLength <= saltLength || encoded[byteCount - 1] !== PSS_TRAILER) return false;

  const digest = encoded.subarray(blockLength, byteCount - 1);
  const block = generateMask(maskHashName, digest, blockLength).map(
    (maskByte, index) => maskByte ^ encoded[index],
  );
  block[0] &= 0xff >> (8 * byteCount - bitCount);
  const saltOffset = blockLength - saltLength;
  if (bytesToNumberBE(block.subarray(0, saltOffset)) !== 1n) return false;

  const prefix = new Uint8Array(PSS_PREFIX_BYTE_COUNT);
  return equalBytes(digest, hash(concatBytes(prefix, hash(message), block.subarray(saltOffset))));
}

/** MGF1 (RFC 8017 §B.2.1). */
function generateMask(hashName: HashName, seed: Uint8Array, byteCount: number): Uint8Array {
  const hash = hashes[hashName];
  const blocks = Array.from({ length: Math.ceil(byteCount / hash.outputLen) }, (_, counter) =>
    hash(concatBytes(seed, numberToBytesBE(counter, 4))),
  );
  return concatBytes(...blocks).subarray(0, byteCount);
}
