import { weierstrass, type WeierstrassPointCons } from '@noble/curves/abstract/weierstrass.js';

import { standardCurves, type CurveName, type CurveParameters } from './curveParameters';
import { createPrimeField } from './modularReduction';

/** noble's point class. Pass it to `ecdsa` for signatures. */
export type Curve = WeierstrassPointCons<bigint>;

const MIN_FIELD_BIT_COUNT = 160;
const MAX_FIELD_BIT_COUNT = 521;
const COMPARED_PARAMETERS = ['p', 'a', 'b', 'Gx', 'Gy', 'n', 'h'] as const;

const curveNames = Object.keys(standardCurves) as CurveName[];
const curvesByName = new Map<CurveName, Curve>();

function createCurve({ p, a, b, Gx, Gy, n, h }: CurveParameters): Curve {
  const curve = weierstrass({ p, a, b, Gx, Gy, n, h }, { Fp: createPrimeField(p) });
  // Window size 1 disables the generator's table, which costs about six multiplications to build.
  curve.BASE.precompute(1);
  return curve;
}

/** Returns a standardised curve, creating it on first use. */
export function getCurve(name: CurveName): Curve {
  const curve = curvesByName.get(name) ?? createCurve(standardCurves[name]);
  curvesByName.set(name, curve);
  return curve;
}

export function findCurveByOid(oid: string): Curve | undefined {
  const name = curveNames.find((candidate) => standardCurves[candidate].oid === oid);
  return name && getCurve(name);
}

/** Returns the standardised curve whose parameters, generator included, all equal `parameters`. */
export function findCurveByParameters(parameters: CurveParameters): Curve | undefined {
  const name = curveNames.find((candidate) =>
    COMPARED_PARAMETERS.every((key) => standardCurves[candidate][key] === parameters[key]),
  );
  return name && getCurve(name);
}

/**
 * Like `findCurveByParameters`, but also accepts a curve that is not standardised. Returns
 * `undefined` if its size is out of range, it is singular or its generator is not of order `n`.
 */
export function resolveExplicitCurve(parameters: CurveParameters): Curve | undefined {
  const standardCurve = findCurveByParameters(parameters);
  if (standardCurve) return standardCurve;

  const hasSupportedSize = [parameters.p, parameters.n].every(
    (value) =>
      value >> BigInt(MIN_FIELD_BIT_COUNT - 1) > 0n && value >> BigInt(MAX_FIELD_BIT_COUNT) === 0n,
  );
  if (!hasSupportedSize) return undefined;
  try {
    const curve = createCurve(parameters);
    return curve.BASE.multiplyUnsafe(parameters.n - 1n).equals(curve.BASE.negate())
      ? curve
      : undefined;
  } catch {
    return undefined;
  }
}
