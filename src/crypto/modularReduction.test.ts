import { mod } from '@noble/curves/abstract/modular.js';
import fc from 'fast-check';

import { standardCurves } from './curveParameters';
import { createReducer } from './modularReduction';

describe('createReducer', () => {
  it('agrees with division for values of either sign and any size', () => {
    fc.assert(
      fc.property(
        fc.bigInt(2n, 1n << 521n),
        fc.bigInt(-(1n << 1200n), 1n << 1200n),
        (modulus, value) => createReducer(modulus)(value) === mod(value, modulus),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('is exact next to multiples of the modulus, where the estimated quotient is not', () => {
    const { p } = standardCurves.brainpoolP256r1;
    const multiples = [-p, -1n, 0n, 1n, p].map((factor) => factor * p);
    const reduce = createReducer(p);
    expect(multiples.map((value) => [value - 1n, value, value + 1n].map(reduce))).toEqual(
      multiples.map(() => [p - 1n, 0n, 1n]),
    );
  });
});
