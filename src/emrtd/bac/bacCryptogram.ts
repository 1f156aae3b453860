import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { cipherSuites, deriveKey, MAC_LENGTH } from '../../crypto/cipherSuites';
import { deriveSecureSession, type SecureSession } from '../secure-messaging/secureSession';

export const BAC_NONCE_LENGTH = 8;
export const BAC_KEY_SHARE_LENGTH = 16;
export const BAC_CRYPTOGRAM_LENGTH = 2 * BAC_NONCE_LENGTH + BAC_KEY_SHARE_LENGTH + MAC_LENGTH;

const suite = cipherSuites['3DES'];

/** The random values that one side contributes (Doc 9303-11 §4.3.1). */
export interface BacContribution {
  nonce: Uint8Array;
  keyShare: Uint8Array;
}

export function encryptBacCryptogram(
  keySeed: Uint8Array,
  { nonce, keyShare }: BacContribution,
  peerNonce: Uint8Array,
): Uint8Array {
  const plaintext = concatBytes(nonce, peerNonce, keyShare);
  const ciphertext = suite.encrypt(deriveKey(suite, keySeed, 'encryption'), plaintext);
  return concatBytes(ciphertext, suite.computeMac(deriveKey(suite, keySeed, 'mac'), ciphertext));
}

/** Returns the peer's values, or `undefined` if the MAC is wrong or `ownNonce` is not echoed. */
export function decryptBacCryptogram(
  keySeed: Uint8Array,
  cryptogram: Uint8Array,
  ownNonce: Uint8Array,
): BacContribution | undefined {
  if (cryptogram.length !== BAC_CRYPTOGRAM_LENGTH) return undefined;
  const ciphertext = cryptogram.subarray(0, -MAC_LENGTH);
  const expectedMac = suite.computeMac(deriveKey(suite, keySeed, 'mac'), ciphertext);
  if (!equalBytes(cryptogram.subarray(-MAC_LENGTH), expectedMac)) return undefined;

  const plaintext = suite.decrypt(deriveKey(suite, keySeed, 'encryption'), ciphertext);
  const echoedNonce = plaintext.subarray(BAC_NONCE_LENGTH, 2 * BAC_NONCE_LENGTH);
  if (!equalBytes(echoedNonce, ownNonce)) return undefined;
  return {
    nonce: plaintext.subarray(0, BAC_NONCE_LENGTH),
    keyShare: plaintext.subarray(2 * BAC_NONCE_LENGTH),
  };
}

export function deriveBacSession(chip: BacContribution, terminal: BacContribution): SecureSession {
  const secret = chip.keyShare.map((byte, index) => byte ^ terminal.keyShare[index]);
  const counter = concatBytes(chip.nonce.subarray(-4), terminal.nonce.subarray(-4));
  return deriveSecureSession(suite, secret, bytesToNumberBE(counter));
}
