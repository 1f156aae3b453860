import { numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { deriveKey, type CipherSuite } from '../../crypto/cipherSuites';
import { addPadding, removePadding } from '../../crypto/padding';
import { encodeTlv } from '../tlv/encodeTlv';
import { findTlv, type Tlv } from '../tlv/readTlv';

/** The keys and counter of one secure messaging session (Doc 9303-11 §9.8). */
export interface SecureSession {
  suite: CipherSuite;
  encryptionKey: Uint8Array;
  macKey: Uint8Array;
  sendSequenceCounter: bigint;
}

export const secureMessagingTags = {
  /** The cryptogram of an odd instruction, which has no padding indicator. */
  tlvCryptogram: 0x85,
  cryptogram: 0x87,
  mac: 0x8e,
  le: 0x97,
  status: 0x99,
} as const;

const PADDING_INDICATOR = 0x01;

export function deriveSecureSession(
  suite: CipherSuite,
  secret: Uint8Array,
  sendSequenceCounter = 0n,
): SecureSession {
  return {
    suite,
    encryptionKey: deriveKey(suite, secret, 'encryption'),
    macKey: deriveKey(suite, secret, 'mac'),
    sendSequenceCounter,
  };
}

function encodeCounter({ suite, sendSequenceCounter }: SecureSession): Uint8Array {
  return numberToBytesBE(BigInt.asUintN(suite.blockSize * 8, sendSequenceCounter), suite.blockSize);
}

function computeIv(session: SecureSession): Uint8Array | undefined {
  const { suite, encryptionKey } = session;
  return suite.name === '3DES' ? undefined : suite.encrypt(encryptionKey, encodeCounter(session));
}

export function computeSessionMac(session: SecureSession, ...parts: Uint8Array[]): Uint8Array {
  return session.suite.computeMac(session.macKey, concatBytes(encodeCounter(session), ...parts));
}

/** Returns DO 87, or DO 85 if `instruction` is odd. */
export function encodeCryptogram(
  session: SecureSession,
  instruction: number,
  data: Uint8Array,
): Uint8Array {
  const { suite, encryptionKey } = session;
  const ciphertext = suite.encrypt(
    encryptionKey,
    addPadding(data, suite.blockSize),
    computeIv(session),
  );
  return instruction & 1
    ? encodeTlv(secureMessagingTags.tlvCryptogram, ciphertext)
    : encodeTlv(secureMessagingTags.cryptogram, Uint8Array.of(PADDING_INDICATOR), ciphertext);
}

/** Decrypts DO 87 or DO 85. Returns no bytes if there is neither, and `undefined` if it is invalid. */
export function decryptCryptogram(
  session: SecureSession,
  dataObjects: Tlv[],
): Uint8Array | undefined {
  const { suite, encryptionKey } = session;
  const ciphertext =
    findTlv(dataObjects, secureMessagingTags.cryptogram)?.value.subarray(1) ??
    findTlv(dataObjects, secureMessagingTags.tlvCryptogram)?.value;
  if (!ciphertext?.length) return new Uint8Array();
  if (ciphertext.length % suite.blockSize !== 0) return undefined;
  return removePadding(suite.decrypt(encryptionKey, ciphertext, computeIv(session)));
}
