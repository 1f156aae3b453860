import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';

import type { RandomBytes } from '../ports/random';

/**
 * A Diffie-Hellman group in additive notation. Elements are in their wire encoding: an uncompressed
 * point, or an unsigned integer without leading zeros.
 */
export interface KeyAgreementGroup {
  kind: 'dh' | 'ecdh';
  generator: Uint8Array;
  /** The exclusive upper bound of private keys: the group order, where it is known. */
  order: bigint;
  /** The field's modulus. */
  prime: bigint;
  /** Returns the canonical encoding of a peer's key, or `undefined` if it is not a valid element. */
  validatePublicKey(publicKey: Uint8Array): Promise<Uint8Array | undefined>;
  /** Yields to the event loop first, so consecutive calls do not form one long block. */
  multiply(element: Uint8Array, scalar: bigint): Promise<Uint8Array>;
  add(left: Uint8Array, right: Uint8Array): Uint8Array;
  /** Maps a field element to the group (Doc 9303-11 §4.4.3.3.2). */
  mapFieldElement(fieldElement: bigint): Promise<Uint8Array>;
  /** The x-coordinate or the integer, left-padded to the field's length. */
  encodeSharedSecret(element: Uint8Array): Uint8Array;
}

export interface KeyPair {
  privateKey: bigint;
  publicKey: Uint8Array;
}

/** 64 surplus bits make the modular bias negligible (FIPS 186-5 §A.2.1). */
const SURPLUS_RANDOM_BYTE_COUNT = 8;

export async function generateKeyPair(
  group: KeyAgreementGroup,
  generator: Uint8Array,
  randomBytes: RandomBytes,
): Promise<KeyPair> {
  const byteCount = Math.ceil(bitLen(group.order) / 8) + SURPLUS_RANDOM_BYTE_COUNT;
  const privateKey = bytesToNumberBE(randomBytes(byteCount)) % group.order;
  return { privateKey, publicKey: await group.multiply(generator, privateKey) };
}

export async function computeSharedSecret(
  group: KeyAgreementGroup,
  privateKey: bigint,
  peerPublicKey: Uint8Array,
): Promise<Uint8Array> {
  return group.encodeSharedSecret(await group.multiply(peerPublicKey, privateKey));
}
