import { numberToVarBytesBE } from '@noble/curves/utils.js';

import { cipherSuites } from '../../crypto/cipherSuites';
import { computeSharedSecret, generateKeyPair } from '../../crypto/keyAgreementGroup';
import type { RandomBytes } from '../../ports/random';
import { requireSuccess } from '../iso7816/apdu';
import {
  securityTemplateTags,
  sendGeneralAuthenticate,
  setSecurityEnvironment,
} from '../iso7816/authenticationCommands';
import { ChipError } from '../iso7816/chipError';
import { dataGroupNumbers, getDataGroupFile } from '../iso7816/chipFiles';
import { selectElementaryFile } from '../iso7816/select';
import { formatStatus, statusWords } from '../iso7816/statusWords';
import type { TransferSettings } from '../iso7816/transferSettings';
import { findProtocolCipher } from '../secure-messaging/protocolCipher';
import { InvalidMacError, type SecureChannel } from '../secure-messaging/secureChannel';
import { deriveSecureSession } from '../secure-messaging/secureSession';
import { encodeOidValue, encodeTlv } from '../tlv/encodeTlv';
import { UnsupportedAlgorithmError } from '../x509/unsupportedAlgorithmError';
import type { StaticChipKey } from './chipKeys';

export const EPHEMERAL_KEY_TAG = 0x80;

export interface ChipAuthenticationOptions {
  channel: SecureChannel;
  settings: TransferSettings;
  chipKey: StaticChipKey;
  randomBytes: RandomBytes;
  /** 3DES has two command sequences, and a chip may implement only one. AES has only this one. */
  prefersGeneralAuthenticate: boolean;
}

/**
 * Chip Authentication (Doc 9303-11 §6.2), after which `channel` continues under the new keys. Throws
 * if the chip refuses. It proves nothing until a response verifies: see `confirmSessionKeys`.
 */
export async function performChipAuthentication(options: ChipAuthenticationOptions): Promise<void> {
  const { channel, chipKey, randomBytes } = options;
  const { group, protocolOid } = chipKey;
  const cipher = protocolOid ? findProtocolCipher(protocolOid) : cipherSuites['3DES'];
  if (!cipher) throw new UnsupportedAlgorithmError(`Chip Authentication protocol ${protocolOid}`);

  const { privateKey, publicKey } = await generateKeyPair(group, group.generator, randomBytes);
  if (protocolOid && (cipher.name !== '3DES' || options.prefersGeneralAuthenticate)) {
    await sendKeyByGeneralAuthenticate(options, protocolOid, publicKey);
  } else {
    await sendKeyBySetKat(options, publicKey);
  }
  const secret = await computeSharedSecret(group, privateKey, chipKey.publicKey);
  channel.session = deriveSecureSession(cipher, secret);
}

function encodeKeyReference({ keyId }: StaticChipKey): Uint8Array[] {
  return keyId === undefined
    ? []
    : [encodeTlv(securityTemplateTags.reference, numberToVarBytesBE(keyId))];
}

async function sendKeyBySetKat(
  { channel, settings, chipKey }: ChipAuthenticationOptions,
  publicKey: Uint8Array,
): Promise<void> {
  const response = await setSecurityEnvironment(channel, settings, 'keyAgreement', [
    encodeTlv(securityTemplateTags.ephemeralPublicKey, publicKey),
    ...encodeKeyReference(chipKey),
  ]);
  requireSuccess(response, 'MSE:Set KAT');
}

async function sendKeyByGeneralAuthenticate(
  { channel, settings, chipKey }: ChipAuthenticationOptions,
  protocolOid: string,
  publicKey: Uint8Array,
): Promise<void> {
  const response = await setSecurityEnvironment(channel, settings, 'chipAuthentication', [
    encodeTlv(securityTemplateTags.protocol, encodeOidValue(protocolOid)),
    ...encodeKeyReference(chipKey),
  ]);
  requireSuccess(response, 'MSE:Set AT');
  const step = { dataObjects: [encodeTlv(EPHEMERAL_KEY_TAG, publicKey)], isLastStep: true };
  requireSuccess(await sendGeneralAuthenticate(channel, settings, step), 'GENERAL AUTHENTICATE');
}

/** The proof is implicit: only the key's owner can put a valid MAC on the next response. */
export async function confirmSessionKeys(channel: SecureChannel): Promise<boolean> {
  const { fileId } = getDataGroupFile(dataGroupNumbers.securityInfos);
  try {
    const { status } = await selectElementaryFile(channel, fileId);
    if (channel.isOpen || status === statusWords.secureMessagingIncorrect) return channel.isOpen;
    throw new ChipError(
      'secure_channel_error',
      `SELECT returned unprotected status ${formatStatus(status)}`,
    );
  } catch (error) {
    if (error instanceof InvalidMacError) return false;
    throw error;
  }
}
