import { utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveKey, type CipherSuite } from '../../crypto/cipherSuites';
import { hashMrzKey } from '../bac/mrzKey';
import type { ChipKey } from '../chipRead';
import type { SecureSession } from '../secure-messaging/secureSession';
import { encodeOid, encodeTlv } from '../tlv/encodeTlv';
import type { PaceSuite } from './paceSuite';

/** The data objects of GENERAL AUTHENTICATE (Doc 9303-11 §4.4.5). */
export const paceTags = {
  encryptedNonce: 0x80,
  terminalMapping: 0x81,
  chipMapping: 0x82,
  terminalPublicKey: 0x83,
  chipPublicKey: 0x84,
  terminalToken: 0x85,
  chipToken: 0x86,
  chipAuthenticationData: 0x8a,
} as const;

export const passwordReferences: Record<ChipKey['kind'], number> = { mrz: 1, can: 2 };

const PUBLIC_KEY_TAG = 0x7f49;
const publicValueTags = { dh: 0x84, ecdh: 0x86 };

/** K_π of §9.7.3. */
export function derivePasswordKey(cipher: CipherSuite, key: ChipKey): Uint8Array {
  return deriveKey(cipher, key.kind === 'mrz' ? hashMrzKey(key) : utf8ToBytes(key.can), 'password');
}

/** §4.4.3.4: each side sends the token over the other side's ephemeral `publicKey`. */
export function computeToken(
  { oid, cipher, group }: PaceSuite,
  session: SecureSession,
  publicKey: Uint8Array,
): Uint8Array {
  const publicValue = encodeTlv(publicValueTags[group.kind], publicKey);
  return cipher.computeTokenMac(
    session.macKey,
    encodeTlv(PUBLIC_KEY_TAG, encodeOid(oid), publicValue),
  );
}

/** §4.4.3.5.4: the chip authentication data is encrypted with the IV E(KS_Enc, −1). */
export function computeCamIv({ suite, encryptionKey }: SecureSession): Uint8Array {
  return suite.encrypt(encryptionKey, new Uint8Array(suite.blockSize).fill(0xff));
}
