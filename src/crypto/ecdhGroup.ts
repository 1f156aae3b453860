import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';

import type { Curve } from './curves';
import type { KeyAgreementGroup } from './keyAgreementGroup';
import { yieldToEventLoop } from './yieldToEventLoop';

/** The point encoding of Doc 9303-11 Appendix B.2, defined for p ≡ 3 (mod 4). */
function encodeToPoint(curve: Curve, t: bigint): WeierstrassPoint<bigint> {
  const { Fp } = curve;
  const { a, b, p } = curve.CURVE();
  const alpha = Fp.neg(Fp.sqr(t));
  const x2 = Fp.mul(Fp.neg(Fp.div(b, a)), Fp.add(1n, Fp.inv(Fp.add(alpha, Fp.sqr(alpha)))));
  const h2 = Fp.create(x2 * x2 * x2 + a * x2 + b);
  const inverseRoot = Fp.pow(h2, p - 1n - (p + 1n) / 4n);
  const isSquare = Fp.mul(Fp.sqr(inverseRoot), h2) === 1n;
  const point = isSquare
    ? { x: x2, y: Fp.mul(inverseRoot, h2) }
    : { x: Fp.mul(alpha, x2), y: Fp.create(inverseRoot * t * t * t * h2) };
  return curve.fromAffine(point).clearCofactor();
}

export function createEcdhGroup(curve: Curve): KeyAgreementGroup {
  return {
    kind: 'ecdh',
    generator: curve.BASE.toBytes(false),
    order: curve.Fn.ORDER,
    prime: curve.Fp.ORDER,
    async validatePublicKey(publicKey) {
      try {
        return curve.fromBytes(publicKey).toBytes(false);
      } catch {
        return undefined;
      }
    },
    async multiply(element, scalar) {
      await yieldToEventLoop();
      return curve.fromBytes(element).multiply(curve.Fn.create(scalar)).toBytes(false);
    },
    add: (left, right) => curve.fromBytes(left).add(curve.fromBytes(right)).toBytes(false),
    mapFieldElement: async (fieldElement) => encodeToPoint(curve, fieldElement).toBytes(false),
    encodeSharedSecret: (element) => element.subarray(1, 1 + curve.Fp.BYTES),
  };
}
