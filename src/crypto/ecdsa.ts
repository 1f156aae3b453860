import { ecdsa, type WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';
import { concatBytes } from '@noble/curves/utils.js';

import type { Curve } from './curves';
import { hashes, type HashName } from './hashes';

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
  const signature = concatBytes(curve.Fn.toBytes(r), curve.Fn.toBytes(s));
  // Issuers do not normalise s, so half of all real signatures are high-S.
  return ecdsa(curve, hashes[hashName]).verify(signature, message, point.toBytes(false), {
    lowS: false,
  });
}
