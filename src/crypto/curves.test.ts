import { secp256k1 } from '@noble/curves/secp256k1.js';

import { standardCurves } from './curveParameters';
import { findCurveByOid, findCurveByParameters, getCurve, resolveExplicitCurve } from './curves';

const parameters = standardCurves.brainpoolP256r1;
const curve = getCurve('brainpoolP256r1');

test('a curve is found by its OID', () => {
  expect(findCurveByOid('1.3.36.3.3.2.8.1.1.7')).toBe(curve);
  expect(findCurveByOid('1.3.132.0.10')).toBeUndefined();
});

test('a curve is found by its explicit parameters', () => {
  expect(findCurveByParameters({ ...parameters })).toBe(curve);
});

test('the same curve with another generator is not the standardised one', () => {
  const { x, y } = curve.BASE.double().toAffine();
  expect(findCurveByParameters({ ...parameters, Gx: x, Gy: y })).toBeUndefined();
});

test('a valid curve that is not standardised can be used', () => {
  const explicitCurve = resolveExplicitCurve(secp256k1.Point.CURVE());
  expect(explicitCurve.BASE.multiply(7n).toHex()).toBe(secp256k1.Point.BASE.multiply(7n).toHex());
});

test.each([
  ['a generator off the curve', { Gy: parameters.Gy + 1n }],
  ['a wrong order', { n: parameters.n + 2n }],
  ['a tiny field', { p: 23n }],
  ['a huge field', { p: 1n << 4096n }],
])('explicit parameters with %s are refused', (_, change) => {
  expect(resolveExplicitCurve({ ...parameters, ...change })).toBeUndefined();
});
