import {
  bitLen,
  bytesToNumberBE,
  numberToBytesBE,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';

import type { DhParameters } from './dhParameters';
import type { KeyAgreementGroup } from './keyAgreementGroup';
import { createReducer } from './modularReduction';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Without q, private keys have 256 bits: twice the strength of a 3072-bit modulus. */
const DEFAULT_PRIVATE_KEY_BOUND = 1n << 256n;
const EXPONENT_BITS_PER_SLICE = 128;

/** Square and multiply, in slices, so that a 2048-bit exponent does not block the thread. */
async function computePower(base: bigint, exponent: bigint, modulus: bigint): Promise<bigint> {
  const bits = exponent.toString(2);
  const reduce = createReducer(modulus);
  let result = 1n;
  for (let index = 0; index < bits.length; index++) {
    if (index % EXPONENT_BITS_PER_SLICE === 0) await yieldToEventLoop();
    result = reduce(result * result);
    if (bits[index] === '1') result = reduce(result * base);
  }
  return result;
}

export function createDhGroup({ p, g, q }: DhParameters): KeyAgreementGroup {
  const order = q ?? DEFAULT_PRIVATE_KEY_BOUND;
  return {
    kind: 'dh',
    generator: numberToVarBytesBE(g),
    order,
    prime: p,
    /** RFC 2631 §2.1.5. */
    async validatePublicKey(publicKey) {
      const y = bytesToNumberBE(publicKey);
      const isValid = y > 1n && y < p - 1n && (!q || (await computePower(y, q, p)) === 1n);
      return isValid ? numberToVarBytesBE(y) : undefined;
    },
    multiply: async (element, scalar) =>
      numberToVarBytesBE(await computePower(bytesToNumberBE(element), scalar, p)),
    add: (left, right) => numberToVarBytesBE((bytesToNumberBE(left) * bytesToNumberBE(right)) % p),
    mapFieldElement: async (fieldElement) =>
      numberToVarBytesBE(await computePower(fieldElement, (p - 1n) / order, p)),
    encodeSharedSecret: (element) =>
      numberToBytesBE(bytesToNumberBE(element), Math.ceil(bitLen(p) / 8)),
  };
}
