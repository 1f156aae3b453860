import { rngAesCtrDrbg128 } from '@noble/ciphers/aes.js';
import { numberToBytesBE } from '@noble/curves/utils.js';

import type { RandomBytes } from '../../src/ports/random';

const SEED_LENGTH = 32;

/** A repeatable generator for tests and benchmarks. */
export function createSeededRandom(seed: number): RandomBytes {
  const generator = rngAesCtrDrbg128(numberToBytesBE(seed, SEED_LENGTH));
  return (length) => generator.randomBytes(length);
}
