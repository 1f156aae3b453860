import { concatBytes } from '@noble/hashes/utils.js';
import { CBC, DES, EDE } from 'des.js';

export const DES_BLOCK_SIZE = 8;

const desCbc = CBC.instantiate(DES);
const tripleDesCbc = CBC.instantiate(EDE);

/** Two-key 3DES in CBC mode without padding; `key` has 16 bytes. */
export function runTripleDesCbc(
  type: 'encrypt' | 'decrypt',
  key: Uint8Array,
  iv: Uint8Array,
  data: Uint8Array,
): Uint8Array {
  const threeKeys = concatBytes(key, key.subarray(0, DES_BLOCK_SIZE));
  return Uint8Array.from(
    tripleDesCbc.create({ type, key: threeKeys, iv, padding: false }).final(data),
  );
}

/** ISO 9797-1 MAC algorithm 3 over `paddedData`, which has at least one block. */
export function computeRetailMac(key: Uint8Array, paddedData: Uint8Array): Uint8Array {
  const iv = new Uint8Array(DES_BLOCK_SIZE);
  const leadingBlocks = desCbc
    .create({ type: 'encrypt', key: key.subarray(0, DES_BLOCK_SIZE), iv, padding: false })
    .final(paddedData.subarray(0, -DES_BLOCK_SIZE));
  iv.set(leadingBlocks.slice(-DES_BLOCK_SIZE));
  return runTripleDesCbc('encrypt', key, iv, paddedData.subarray(-DES_BLOCK_SIZE));
}
