import assert from 'node:assert/strict';

import { bitLen, numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { KeyAgreementGroup } from '../../src/crypto/keyAgreementGroup';
import { verifyCamProof } from '../../src/emrtd/chip-auth/camProof';
import { listStaticChipKeys } from '../../src/emrtd/chip-auth/chipKeys';
import { createTransferSettings } from '../../src/emrtd/iso7816/transferSettings';
import { parseCardSecurity } from '../../src/emrtd/lds/cardSecurity';
import { listPaceInfos, parseSecurityInfos } from '../../src/emrtd/lds/securityInfos';
import { findStandardGroup } from '../../src/emrtd/pace/domainParameters';
import { computePseudoRandom, mapIntegrated } from '../../src/emrtd/pace/mapping';
import { derivePasswordKey } from '../../src/emrtd/pace/paceMessages';
import { listPaceSuites, type PaceSuite } from '../../src/emrtd/pace/paceSuite';
import { performPace, type PaceResult } from '../../src/emrtd/pace/performPace';
import { SecureChannel } from '../../src/emrtd/secure-messaging/secureChannel';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import {
  chipKeySchema,
  cipherSchema,
  createRecordedRandom,
  createReplay,
  describeSessionKeys,
  encodeSessionCounter,
  exchangesSchema,
  formatKey,
} from './createReplay';
import { defineRunner, type VectorRunner } from './vectorRunner';

const paceVectorSchema = z.object({
  oid: z.string(),
  parameterId: z.number(),
  password: chipKeySchema,
  cardAccess: hexBytesSchema,
  cardSecuritySecurityInfos: hexBytesSchema.optional(),
  terminalRandom: z.object({
    mappingPrivateKey: hexBytesSchema.optional(),
    mappingNonce: hexBytesSchema.optional(),
    ephemeralPrivateKey: hexBytesSchema,
  }),
  exchanges: exchangesSchema,
  expected: z.looseObject({}),
});

const mappingVectorSchema = z.object({
  parameterId: z.number(),
  cipher: cipherSchema,
  nonce: hexBytesSchema,
  mappingNonce: hexBytesSchema,
  expected: z.looseObject({}),
});

function encodeFieldElement(group: KeyAgreementGroup, element: bigint): Uint8Array {
  return numberToBytesBE(element, Math.ceil(bitLen(group.prime) / 8));
}

/** Wraps the primitives of `suite` so that they write the protocol's intermediate values to `values`. */
function recordIntermediateValues(suite: PaceSuite, values: Record<string, unknown>): PaceSuite {
  const { group, cipher } = suite;
  return {
    ...suite,
    cipher: {
      ...cipher,
      decrypt(...parameters) {
        const plaintext = cipher.decrypt(...parameters);
        values.nonce ??= plaintext;
        return plaintext;
      },
      computeTokenMac(key, data) {
        return (values[values.terminalToken ? 'chipToken' : 'terminalToken'] =
          cipher.computeTokenMac(key, data));
      },
    },
    group: {
      ...group,
      add(nonceMultiple, agreedElement) {
        values.mappingSharedSecret = agreedElement;
        return (values.mappedGenerator = group.add(nonceMultiple, agreedElement));
      },
      async mapFieldElement(element) {
        values.pseudoRandomModP = encodeFieldElement(group, element);
        return (values.mappedGenerator = await group.mapFieldElement(element));
      },
      encodeSharedSecret: (element) => (values.sharedSecret = group.encodeSharedSecret(element)),
    },
  };
}

async function describeCam(
  { camProof }: PaceResult,
  cardSecurity: Uint8Array,
  securityInfos?: Uint8Array,
): Promise<object> {
  if (!camProof) return {};
  const keys = listStaticChipKeys(
    securityInfos
      ? parseSecurityInfos(securityInfos)
      : parseCardSecurity(cardSecurity).securityInfos,
  );
  return {
    cardSecurity,
    chipAuthenticationData: camProof.authenticationData,
    chipStaticPublicKey: keys[0]?.publicKey,
    chipAuthenticationValid: await verifyCamProof(camProof, keys),
  };
}

async function runPaceVector(vector: z.output<typeof paceVectorSchema>): Promise<void> {
  const { oid, parameterId, password, terminalRandom } = vector;
  const suite = listPaceSuites(listPaceInfos(parseSecurityInfos(vector.cardAccess))).find(
    (candidate) => candidate.oid === oid && candidate.parameterId === parameterId,
  );
  assert(suite, `cardAccess offers no supported suite ${oid} with parameters ${parameterId}`);

  const values = { kPi: formatKey(suite.cipher, derivePasswordKey(suite.cipher, password)) };
  const replay = createReplay(vector.exchanges);
  const { mappingPrivateKey, mappingNonce, ephemeralPrivateKey } = terminalRandom;
  const result = await performPace({
    channel: replay.channel,
    settings: createTransferSettings(),
    suite: recordIntermediateValues(suite, values),
    key: password,
    randomBytes: createRecordedRandom(mappingPrivateKey, mappingNonce, ephemeralPrivateKey),
  });
  const { session } = result;
  const ssc = encodeSessionCounter(session);
  const fileChunks = await replay.finish(new SecureChannel(replay.channel, session));
  assertMatches(
    {
      ...values,
      ...describeSessionKeys(session),
      ssc,
      finalSsc: encodeSessionCounter(session),
      ...(await describeCam(result, concatBytes(...fileChunks), vector.cardSecuritySecurityInfos)),
    },
    vector.expected,
  );
}

async function runMappingVector(vector: z.output<typeof mappingVectorSchema>): Promise<void> {
  const { parameterId, cipher, nonce, mappingNonce } = vector;
  const group = findStandardGroup(parameterId);
  assert(group, `Unknown parameterId ${parameterId}`);
  assertMatches(
    {
      pseudoRandomModP: encodeFieldElement(
        group,
        computePseudoRandom(cipher, group.prime, nonce, mappingNonce),
      ),
      mappedGenerator: await mapIntegrated({ cipher, group }, nonce, mappingNonce),
    },
    vector.expected,
  );
}

export const paceRunners: VectorRunner[] = [
  defineRunner('PACE', paceVectorSchema, runPaceVector),
  defineRunner('Integrated Mapping', mappingVectorSchema, runMappingVector),
];
