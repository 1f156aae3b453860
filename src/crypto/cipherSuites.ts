import { cbc, cmac } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { computeRetailMac, DES_BLOCK_SIZE, runTripleDesCbc } from './des';
import { hashes, type HashName } from './hashes';
import { addPadding } from './padding';

export type CipherName = '3DES' | 'AES-128' | 'AES-192' | 'AES-256';

/** A block cipher in CBC mode with its MAC and key derivation (Doc 9303-11 §9.7, §9.8). */
export interface CipherSuite {
  name: CipherName;
  blockSize: number;
  keyLength: number;
  keyDerivationHash: HashName;
  /** `data` is a whole number of blocks; `iv` is zero when absent. */
  encrypt(key: Uint8Array, data: Uint8Array, iv?: Uint8Array): Uint8Array;
  decrypt(key: Uint8Array, data: Uint8Array, iv?: Uint8Array): Uint8Array;
  /** The MAC of secure messaging and BAC, which pads `data` first. */
  computeMac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** The MAC of a PACE token, for which AES-CMAC takes `data` unpadded. */
  computeTokenMac(key: Uint8Array, data: Uint8Array): Uint8Array;
}

export const MAC_LENGTH = 8;
const AES_BLOCK_SIZE = 16;

const keyCounters = { encryption: 1, mac: 2, password: 3 };

function computeDesMac(key: Uint8Array, data: Uint8Array): Uint8Array {
  return computeRetailMac(key, addPadding(data, DES_BLOCK_SIZE));
}

function computeAesMac(key: Uint8Array, data: Uint8Array): Uint8Array {
  return cmac(data, key).subarray(0, MAC_LENGTH);
}

function createAesSuite(
  name: CipherName,
  keyLength: number,
  keyDerivationHash: HashName,
): CipherSuite {
  const zeroIv = new Uint8Array(AES_BLOCK_SIZE);
  return {
    name,
    blockSize: AES_BLOCK_SIZE,
    keyLength,
    keyDerivationHash,
    encrypt: (key, data, iv = zeroIv) => cbc(key, iv, { disablePadding: true }).encrypt(data),
    decrypt: (key, data, iv = zeroIv) => cbc(key, iv, { disablePadding: true }).decrypt(data),
    computeMac: (key, data) => computeAesMac(key, addPadding(data, AES_BLOCK_SIZE)),
    computeTokenMac: computeAesMac,
  };
}

function createTripleDesSuite(): CipherSuite {
  const zeroIv = new Uint8Array(DES_BLOCK_SIZE);
  return {
    name: '3DES',
    blockSize: DES_BLOCK_SIZE,
    keyLength: 16,
    keyDerivationHash: 'sha1',
    encrypt: (key, data, iv = zeroIv) => runTripleDesCbc('encrypt', key, iv, data),
    decrypt: (key, data, iv = zeroIv) => runTripleDesCbc('decrypt', key, iv, data),
    computeMac: computeDesMac,
    computeTokenMac: computeDesMac,
  };
}

export const cipherSuites: Record<CipherName, CipherSuite> = {
  '3DES': createTripleDesSuite(),
  'AES-128': createAesSuite('AES-128', 16, 'sha1'),
  'AES-192': createAesSuite('AES-192', 24, 'sha256'),
  'AES-256': createAesSuite('AES-256', 32, 'sha256'),
};

/** Doc 9303-11 §9.7.1. DES ignores parity bits, so they are not adjusted. */
export function deriveKey(
  suite: CipherSuite,
  secret: Uint8Array,
  purpose: keyof typeof keyCounters,
): Uint8Array {
  const counter = Uint8Array.of(0, 0, 0, keyCounters[purpose]);
  return hashes[suite.keyDerivationHash](concatBytes(secret, counter)).subarray(0, suite.keyLength);
}
