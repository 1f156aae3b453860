import { Field, mod, type IField } from '@noble/curves/abstract/modular.js';
import { bitLen } from '@noble/curves/utils.js';

/** Extra precision of the reciprocal, so that the estimated quotient is almost always exact. */
const GUARD_BIT_COUNT = 32;

/**
 * Returns a function that reduces any integer modulo `modulus`, by Barrett's method: Hermes divides
 * BigInts far more slowly than it multiplies them. An inexact quotient costs one division.
 */
export function createReducer(modulus: bigint): (value: bigint) => bigint {
  const shift = BigInt(2 * bitLen(modulus) + GUARD_BIT_COUNT);
  const reciprocal = (1n << shift) / modulus;
  return (value) => {
    const remainder = value - ((value * reciprocal) >> shift) * modulus;
    return remainder >= 0n && remainder < modulus ? remainder : mod(remainder, modulus);
  };
}

/** noble's prime field, with the operations of point arithmetic reduced by `createReducer`. */
export function createPrimeField(prime: bigint): IField<bigint> {
  const reduce = createReducer(prime);
  return Object.create(Field(prime), {
    add: { value: (left: bigint, right: bigint) => reduce(left + right) },
    sub: { value: (left: bigint, right: bigint) => reduce(left - right) },
    mul: { value: (left: bigint, right: bigint) => reduce(left * right) },
    sqr: { value: (value: bigint) => reduce(value * value) },
  });
}
