import { equalBytes } from '@noble/curves/utils.js';

import { computeSharedSecret, generateKeyPair } from '../../crypto/keyAgreementGroup';
import { removePadding } from '../../crypto/padding';
import type { RandomBytes } from '../../ports/random';
import type { CamProof } from '../chip-auth/camProof';
import type { ChipKey } from '../chipRead';
import { requireKeyAccepted, requireSuccess, type Channel } from '../iso7816/apdu';
import {
  DYNAMIC_AUTHENTICATION_TAG,
  securityTemplateTags,
  sendGeneralAuthenticate,
  setSecurityEnvironment,
} from '../iso7816/authenticationCommands';
import { ChipError } from '../iso7816/chipError';
import { formatStatus, isStatusAmong, statusWords } from '../iso7816/statusWords';
import type { TransferSettings } from '../iso7816/transferSettings';
import { deriveSecureSession, type SecureSession } from '../secure-messaging/secureSession';
import { encodeOidValue, encodeTlv } from '../tlv/encodeTlv';
import { findTlv, readChildren, readTlv, requireTlv, type Tlv } from '../tlv/readTlv';
import { mapGeneric, mapIntegrated } from './mapping';
import {
  computeCamIv,
  computeToken,
  derivePasswordKey,
  paceTags,
  passwordReferences,
} from './paceMessages';
import type { PaceSuite } from './paceSuite';

export interface PaceOptions {
  channel: Channel;
  settings: TransferSettings;
  suite: PaceSuite;
  key: ChipKey;
  randomBytes: RandomBytes;
}

export interface PaceResult {
  session: SecureSession;
  /** Present after Chip Authentication Mapping, unless the chip left it out. */
  camProof?: CamProof;
}

/** Password Authenticated Connection Establishment (Doc 9303-11 §4.4). */
export async function performPace(options: PaceOptions): Promise<PaceResult> {
  const { suite, randomBytes } = options;
  const { group, cipher } = suite;
  await selectSuite(options);
  const { generator, chipMappingKey } = await mapNonce(options, await requestNonce(options));

  const { privateKey, publicKey } = await generateKeyPair(group, generator, randomBytes);
  const chipKey = await exchangeKeys(
    options,
    paceTags.terminalPublicKey,
    paceTags.chipPublicKey,
    publicKey,
  );
  const session = deriveSecureSession(
    cipher,
    await computeSharedSecret(group, privateKey, chipKey),
  );

  const reply = await exchangeToken(options, computeToken(suite, session, chipKey));
  if (
    !equalBytes(
      requireTlv(reply, paceTags.chipToken).value,
      computeToken(suite, session, publicKey),
    )
  ) {
    throw new ChipError('secure_channel_error', "The chip's PACE token is invalid");
  }
  const authenticationData =
    suite.mapping === 'chip_authentication' ? decryptAuthenticationData(session, reply) : undefined;
  return {
    session,
    camProof: chipMappingKey && authenticationData && { group, chipMappingKey, authenticationData },
  };
}

/** The parameter identifier is always sent: some chips refuse or pick another curve without it. */
async function selectSuite({ channel, settings, suite, key }: PaceOptions): Promise<void> {
  const response = await setSecurityEnvironment(channel, settings, 'pace', [
    encodeTlv(securityTemplateTags.protocol, encodeOidValue(suite.oid)),
    encodeTlv(securityTemplateTags.passwordType, Uint8Array.of(passwordReferences[key.kind])),
    encodeTlv(securityTemplateTags.reference, Uint8Array.of(suite.parameterId)),
  ]);
  const { status } = response;
  if (
    key.kind === 'can' &&
    isStatusAmong(status, statusWords.referenceNotFound, statusWords.wrongData)
  ) {
    throw new ChipError('can_not_supported', `MSE:Set AT returned status ${formatStatus(status)}`);
  }
  requireSuccess(response, 'MSE:Set AT');
}

function readReply(data: Uint8Array): Tlv[] {
  return readChildren(readTlv(data), DYNAMIC_AUTHENTICATION_TAG);
}

async function sendStep(
  { channel, settings }: PaceOptions,
  ...dataObjects: Uint8Array[]
): Promise<Tlv[]> {
  const response = await sendGeneralAuthenticate(channel, settings, {
    dataObjects,
    isLastStep: false,
  });
  return readReply(requireSuccess(response, 'GENERAL AUTHENTICATE'));
}

async function exchangeToken(
  { channel, settings }: PaceOptions,
  token: Uint8Array,
): Promise<Tlv[]> {
  const dataObjects = [encodeTlv(paceTags.terminalToken, token)];
  const response = await sendGeneralAuthenticate(channel, settings, {
    dataObjects,
    isLastStep: true,
  });
  return readReply(requireKeyAccepted(response, 'GENERAL AUTHENTICATE'));
}

async function requestNonce(options: PaceOptions): Promise<Uint8Array> {
  const { cipher } = options.suite;
  const { value } = requireTlv(await sendStep(options), paceTags.encryptedNonce);
  if (value.length === 0 || value.length % cipher.blockSize !== 0) {
    throw new ChipError('malformed_data', `Encrypted PACE nonce has ${value.length} bytes`);
  }
  return cipher.decrypt(derivePasswordKey(cipher, options.key), value);
}

async function exchangeKeys(
  options: PaceOptions,
  terminalTag: number,
  chipTag: number,
  publicKey: Uint8Array,
): Promise<Uint8Array> {
  const reply = await sendStep(options, encodeTlv(terminalTag, publicKey));
  const chipKey = await options.suite.group.validatePublicKey(requireTlv(reply, chipTag).value);
  if (!chipKey || equalBytes(chipKey, publicKey)) {
    throw new ChipError(
      'secure_channel_error',
      "The chip's PACE key is invalid or equals the terminal's",
    );
  }
  return chipKey;
}

async function mapNonce(
  options: PaceOptions,
  nonce: Uint8Array,
): Promise<{ generator: Uint8Array; chipMappingKey?: Uint8Array }> {
  const { suite, randomBytes } = options;
  if (suite.mapping === 'integrated') {
    const terminalNonce = randomBytes(suite.cipher.keyLength);
    await sendStep(options, encodeTlv(paceTags.terminalMapping, terminalNonce));
    return { generator: await mapIntegrated(suite, nonce, terminalNonce) };
  }
  const { group } = suite;
  const { privateKey, publicKey } = await generateKeyPair(group, group.generator, randomBytes);
  const chipMappingKey = await exchangeKeys(
    options,
    paceTags.terminalMapping,
    paceTags.chipMapping,
    publicKey,
  );
  return { generator: await mapGeneric(group, nonce, privateKey, chipMappingKey), chipMappingKey };
}

function decryptAuthenticationData(session: SecureSession, reply: Tlv[]): Uint8Array | undefined {
  const { suite, encryptionKey } = session;
  const ciphertext = findTlv(reply, paceTags.chipAuthenticationData)?.value;
  if (!ciphertext || ciphertext.length % suite.blockSize !== 0) return undefined;
  return removePadding(suite.decrypt(encryptionKey, ciphertext, computeCamIv(session)));
}
