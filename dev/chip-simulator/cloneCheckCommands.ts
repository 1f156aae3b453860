import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';

import { cipherSuites, type CipherSuite } from '../../src/crypto/cipherSuites';
import { computeSharedSecret } from '../../src/crypto/keyAgreementGroup';
import { listStaticChipKeys, type StaticChipKey } from '../../src/emrtd/chip-auth/chipKeys';
import { EPHEMERAL_KEY_TAG } from '../../src/emrtd/chip-auth/performChipAuthentication';
import type { ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { securityTemplateTags } from '../../src/emrtd/iso7816/authenticationCommands';
import { dataGroupNumbers } from '../../src/emrtd/iso7816/chipFiles';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { parseDg14 } from '../../src/emrtd/lds/securityInfos';
import { findProtocolCipher } from '../../src/emrtd/secure-messaging/protocolCipher';
import { deriveSecureSession } from '../../src/emrtd/secure-messaging/secureSession';
import { encodeOidValue } from '../../src/emrtd/tlv/encodeTlv';
import { findTlv, requireTlv, type Tlv } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, StatusError } from './apduCodec';
import { requirePublicKey, respondWithStep } from './authenticationSteps';
import type { ReceivedCommand } from './chipProfile';
import type { ChipState } from './chipState';

type ChipKeyPair = StaticChipKey & { privateKey: bigint };

function requireSession(state: ChipState): void {
  if (!state.session) throw new StatusError(statusWords.securityStatusNotSatisfied);
}

/** A key that DG14 gives an identifier must be referenced by it. */
function getKeyPair(state: ChipState, template: Tlv[]): ChipKeyPair {
  requireSession(state);
  const { dataGroups, chipAuthenticationPrivateKey: privateKey } = state.contents;
  const dg14 = dataGroups.get(dataGroupNumbers.securityInfos);
  const reference = findTlv(template, securityTemplateTags.reference);
  const keyId = reference && Number(bytesToNumberBE(reference.value));
  const key =
    dg14 && listStaticChipKeys(parseDg14(dg14)).find((candidate) => candidate.keyId === keyId);
  if (!key || !privateKey) throw new StatusError(statusWords.referenceNotFound);
  return { ...key, privateKey };
}

function getCipher({ protocolOid }: ChipKeyPair): CipherSuite {
  return (protocolOid && findProtocolCipher(protocolOid)) || cipherSuites['3DES'];
}

async function agreeOnSession(
  state: ChipState,
  key: ChipKeyPair,
  dataObjects: Tlv[],
  tag: number,
): Promise<void> {
  const terminalKey = await requirePublicKey(key.group, dataObjects, tag);
  const secret = await computeSharedSecret(key.group, key.privateKey, terminalKey);
  state.nextSession = deriveSecureSession(getCipher(key), secret);
}

/** MSE:Set KAT, which is defined only for 3DES. */
export async function handleSetKat(state: ChipState, template: Tlv[]): Promise<ResponseApdu> {
  const key = getKeyPair(state, template);
  if (getCipher(key).name !== '3DES') throw new StatusError(statusWords.wrongParameters);
  await agreeOnSession(state, key, template, securityTemplateTags.ephemeralPublicKey);
  return respondWithData();
}

/** MSE:Set AT for Chip Authentication. */
export function startChipAuthentication(state: ChipState, template: Tlv[]): ResponseApdu {
  const key = getKeyPair(state, template);
  const protocol = requireTlv(template, securityTemplateTags.protocol).value;
  if (!key.protocolOid || !equalBytes(protocol, encodeOidValue(key.protocolOid))) {
    throw new StatusError(statusWords.wrongData);
  }
  state.nextAuthenticationStep = async (dataObjects) => {
    await agreeOnSession(state, key, dataObjects, EPHEMERAL_KEY_TAG);
    return respondWithStep();
  };
  return respondWithData();
}

export function handleInternalAuthenticate(
  state: ChipState,
  { data }: ReceivedCommand,
): ResponseApdu {
  requireSession(state);
  const { signChallenge } = state.contents;
  if (!signChallenge) throw new StatusError(statusWords.instructionNotSupported);
  return respondWithData(signChallenge(data));
}
