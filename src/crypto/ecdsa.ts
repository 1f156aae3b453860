import { ecdsa, type WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { concatBytes } from '@noble/curves/utils.js';

import type { Curve } from './curves';
import { hashes, type HashName } from './hashes';

/** A signature of this curve has both halves this much shorter than the order once in 2^48. */
const SMALLER_CURVE_MARGIN_BIT_COUNT = 24;

export interface EcPublicKey {
  curve: Curve;
  point: WeierstrassPoint<bigint>;
}

export interface EcdsaSignature {
  r: bigint;
  s: bigint;
}

export function verifyEcdsa(
  { curve, point }: EcPublicKey,
  hashName: HashName,
  message: Uint8Array,
  { r, s }: EcdsaSignature,
): boolean {
  if (!curve.Fn.isValidNot0(r) || !curve.Fn.isValidNot0(s)) return false;
  // Skips the point arithmetic when a key is tried against a signature from a smaller curve.
  if ((r | s) >> BigInt(curve.Fn.BITS - SMALLER_CURVE_MARGIN_BIT_COUNT) === 0n) return false;

  const signature = concatBytes(curve.Fn.toBytes(r), curve.Fn.toBytes(s));
  // Issuers do not normalise s, so half of all real signatures are high-S.
  return ecdsa(curve, hashes[hashName]).verify(signature, message, point.toBytes(false), {
    lowS: false,
  });
}
