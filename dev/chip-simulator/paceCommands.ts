import { invert } from '@noble/curves/abstract/modular.js';
import { bitLen, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { computeSharedSecret, generateKeyPair } from '../../src/crypto/keyAgreementGroup';
import { addPadding } from '../../src/crypto/padding';
import type { ChipKey } from '../../src/emrtd/chipRead';
import type { ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { securityTemplateTags } from '../../src/emrtd/iso7816/authenticationCommands';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { listPaceInfos, parseSecurityInfos } from '../../src/emrtd/lds/securityInfos';
import { mapGeneric, mapIntegrated } from '../../src/emrtd/pace/mapping';
import {
  computeCamIv,
  computeToken,
  derivePasswordKey,
  paceTags,
  passwordReferences,
} from '../../src/emrtd/pace/paceMessages';
import { resolvePaceSuite, type PaceSuite } from '../../src/emrtd/pace/paceSuite';
import {
  deriveSecureSession,
  type SecureSession,
} from '../../src/emrtd/secure-messaging/secureSession';
import { encodeOidValue, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { findTlv, requireTlv, type Tlv } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, StatusError } from './apduCodec';
import { requirePublicKey, respondWithStep } from './authenticationSteps';
import type { AuthenticationStep, ChipState } from './chipState';

interface PaceRun {
  state: ChipState;
  suite: PaceSuite;
  mappingPrivateKey?: bigint;
}

/** MSE:Set AT for PACE. Tag 84 may be left out only when the protocol has one parameter set. */
export function startPace(state: ChipState, template: Tlv[]): ResponseApdu {
  const { cardAccess } = state.contents;
  if (!cardAccess) throw new StatusError(statusWords.instructionNotSupported);
  if (state.profile.requiresMasterFileForPace && state.directory !== 'master') {
    throw new StatusError(statusWords.conditionsNotSatisfied);
  }

  const protocol = requireTlv(template, securityTemplateTags.protocol).value;
  const parameterId = findTlv(template, securityTemplateTags.reference)?.value[0];
  const matches = listPaceInfos(parseSecurityInfos(cardAccess)).filter(
    (info) =>
      equalBytes(encodeOidValue(info.oid), protocol) &&
      (parameterId === undefined || parameterId === info.parameterId),
  );
  const suite = matches.length === 1 && resolvePaceSuite(matches[0]);
  if (!suite) throw new StatusError(statusWords.wrongData);

  state.nextAuthenticationStep = createNonceStep({ state, suite }, getPassword(state, template));
  return respondWithData();
}

function getPassword({ contents }: ChipState, template: Tlv[]): ChipKey {
  const [reference] = requireTlv(template, securityTemplateTags.passwordType).value;
  if (reference === passwordReferences.mrz) return contents.mrzKey;
  if (reference === passwordReferences.can && contents.can)
    return { kind: 'can', can: contents.can };
  throw new StatusError(statusWords.referenceNotFound);
}

function createNonceStep(run: PaceRun, password: ChipKey): AuthenticationStep {
  const { state, suite } = run;
  return async () => {
    const nonce = state.randomBytes(suite.cipher.keyLength > 16 ? 32 : 16);
    const encryptedNonce = suite.cipher.encrypt(derivePasswordKey(suite.cipher, password), nonce);
    state.nextAuthenticationStep = createMappingStep(run, nonce);
    return respondWithStep(encodeTlv(paceTags.encryptedNonce, encryptedNonce));
  };
}

function createMappingStep(run: PaceRun, nonce: Uint8Array): AuthenticationStep {
  const { state, suite } = run;
  const { group } = suite;
  return async (dataObjects) => {
    if (suite.mapping === 'integrated') {
      const terminalNonce = requireTlv(dataObjects, paceTags.terminalMapping).value;
      if (terminalNonce.length !== suite.cipher.keyLength)
        throw new StatusError(statusWords.wrongData);
      const generator = await mapIntegrated(suite, nonce, terminalNonce);
      state.nextAuthenticationStep = createKeyAgreementStep(run, generator);
      return respondWithStep(encodeTlv(paceTags.chipMapping));
    }
    const terminalKey = await requirePublicKey(group, dataObjects, paceTags.terminalMapping);
    const { privateKey, publicKey } = await generateKeyPair(
      group,
      group.generator,
      state.randomBytes,
    );
    const generator = await mapGeneric(group, nonce, privateKey, terminalKey);
    state.nextAuthenticationStep = createKeyAgreementStep(
      { ...run, mappingPrivateKey: privateKey },
      generator,
    );
    return respondWithStep(encodeTlv(paceTags.chipMapping, publicKey));
  };
}

function createKeyAgreementStep(run: PaceRun, generator: Uint8Array): AuthenticationStep {
  const { state, suite } = run;
  const { group, cipher } = suite;
  return async (dataObjects) => {
    const terminalKey = await requirePublicKey(group, dataObjects, paceTags.terminalPublicKey);
    const { privateKey, publicKey } = await generateKeyPair(group, generator, state.randomBytes);
    const session = deriveSecureSession(
      cipher,
      await computeSharedSecret(group, privateKey, terminalKey),
    );

    state.nextAuthenticationStep = async (tokenObjects) => {
      const terminalToken = requireTlv(tokenObjects, paceTags.terminalToken).value;
      if (!equalBytes(terminalToken, computeToken(suite, session, publicKey))) {
        throw new StatusError(statusWords.authenticationFailed);
      }
      state.nextSession = session;
      const token = encodeTlv(paceTags.chipToken, computeToken(suite, session, terminalKey));
      return respondWithStep(token, ...encodeCamProof(run, session));
    };
    return respondWithStep(encodeTlv(paceTags.chipPublicKey, publicKey));
  };
}

/** CA_IC = SK_IC⁻¹ · SK_Map,IC mod n (Doc 9303-11 §4.4.3.5.1). */
function encodeCamProof(
  { state, suite, mappingPrivateKey }: PaceRun,
  session: SecureSession,
): Uint8Array[] {
  const staticKey = state.contents.chipAuthenticationPrivateKey;
  if (suite.mapping !== 'chip_authentication' || !staticKey || !mappingPrivateKey) return [];
  const { cipher, group } = suite;
  const scalar = (invert(staticKey, group.order) * mappingPrivateKey) % group.order;
  const plaintext = addPadding(
    numberToBytesBE(scalar, Math.ceil(bitLen(group.order) / 8)),
    cipher.blockSize,
  );
  const ciphertext = cipher.encrypt(session.encryptionKey, plaintext, computeCamIv(session));
  return [encodeTlv(paceTags.chipAuthenticationData, ciphertext)];
}
