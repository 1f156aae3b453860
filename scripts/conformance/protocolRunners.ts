import assert from 'node:assert/strict';

import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { cipherSuites } from '../../src/crypto/cipherSuites';
import { getModulusByteCount } from '../../src/crypto/rsa';
import { deriveBacKeySeed, formatMrzInformation } from '../../src/emrtd/bac/mrzKey';
import { performBac } from '../../src/emrtd/bac/performBac';
import { listStaticChipKeys } from '../../src/emrtd/chip-auth/chipKeys';
import { performChipAuthentication } from '../../src/emrtd/chip-auth/performChipAuthentication';
import { requestActiveAuthSignature } from '../../src/emrtd/chip-auth/requestActiveAuthSignature';
import type { MrzKey } from '../../src/emrtd/chipRead';
import { instructions } from '../../src/emrtd/iso7816/apdu';
import { createTransferSettings } from '../../src/emrtd/iso7816/transferSettings';
import { parseDg15 } from '../../src/emrtd/lds/dg15';
import { parseDg14 } from '../../src/emrtd/lds/securityInfos';
import { InvalidMacError, SecureChannel } from '../../src/emrtd/secure-messaging/secureChannel';
import { deriveSecureSession } from '../../src/emrtd/secure-messaging/secureSession';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import {
  createRecordedRandom,
  createReplay,
  describeSessionKeys,
  encodeSessionCounter,
  exchangesSchema,
  formatKey,
  mrzKeySchema,
  sessionSchema,
} from './createReplay';
import { paceRunners } from './paceRunners';
import { defineRunner, type VectorRunner } from './vectorRunner';

const keySeedVectorSchema = z.object({
  password: mrzKeySchema,
  exchanges: z.undefined().optional(),
  expected: z.looseObject({ keySeed: z.string() }),
});

const bacVectorSchema = z.object({
  password: mrzKeySchema,
  terminalRandom: z.object({ rndIfd: hexBytesSchema, kIfd: hexBytesSchema }),
  exchanges: exchangesSchema,
  expected: z.looseObject({}),
});

const chipAuthenticationVectorSchema = z.object({
  initialSession: sessionSchema,
  dg14: hexBytesSchema,
  terminalRandom: z.object({ ephemeralPrivateKey: hexBytesSchema }),
  exchanges: exchangesSchema,
  expected: z.looseObject({}),
});

const activeAuthenticationVectorSchema = z.object({
  initialSession: sessionSchema.optional(),
  dg15: hexBytesSchema.optional(),
  terminalRandom: z.object({ challenge: hexBytesSchema }),
  exchanges: exchangesSchema,
});

function describeMrzKey(key: MrzKey): object {
  const keySeed = deriveBacKeySeed(key);
  const { suite, encryptionKey, macKey } = deriveSecureSession(cipherSuites['3DES'], keySeed);
  return {
    mrzInformation: formatMrzInformation(key),
    keySeed,
    kEnc: formatKey(suite, encryptionKey),
    kMac: formatKey(suite, macKey),
  };
}

async function runBacVector(vector: z.output<typeof bacVectorSchema>): Promise<void> {
  const { password, terminalRandom } = vector;
  const replay = createReplay(vector.exchanges);
  const randomBytes = createRecordedRandom(terminalRandom.rndIfd, terminalRandom.kIfd);
  const session = await performBac(replay.channel, password, randomBytes);
  const ssc = encodeSessionCounter(session);
  const fileChunks = await replay.finish(new SecureChannel(replay.channel, session));
  assertMatches(
    {
      ...describeMrzKey(password),
      ...describeSessionKeys(session),
      ssc,
      finalSsc: encodeSessionCounter(session),
      efCom: concatBytes(...fileChunks),
    },
    vector.expected,
  );
}

async function runChipAuthenticationVector(
  vector: z.output<typeof chipAuthenticationVectorSchema>,
): Promise<void> {
  const [chipKey] = listStaticChipKeys(parseDg14(vector.dg14));
  assert(chipKey, 'dg14 has no supported key');
  const { group } = chipKey;
  const values: Record<string, unknown> = {};
  const recordingGroup: typeof group = {
    ...group,
    async multiply(element, scalar) {
      const product = await group.multiply(element, scalar);
      values.terminalPublicKey ??= product;
      return product;
    },
    encodeSharedSecret: (element) => (values.sharedSecret = group.encodeSharedSecret(element)),
  };

  const replay = createReplay(vector.exchanges);
  const channel = new SecureChannel(replay.channel, vector.initialSession);
  await performChipAuthentication({
    channel,
    settings: createTransferSettings(),
    chipKey: { ...chipKey, group: recordingGroup },
    randomBytes: createRecordedRandom(vector.terminalRandom.ephemeralPrivateKey),
    prefersGeneralAuthenticate: vector.exchanges.some(
      ({ command }) => command[1] === instructions.generalAuthenticate,
    ),
  });
  // The recording's own next command, whichever it is, shows whether the keys agree.
  const chipAuthenticationValid = await replay.finish(channel).then(
    (responses) => responses.length > 0 && channel.isOpen,
    (error: unknown) => (error instanceof InvalidMacError ? false : Promise.reject(error)),
  );
  const finalSsc = encodeSessionCounter(channel.session);
  assertMatches(
    { ...values, ...describeSessionKeys(channel.session), finalSsc, chipAuthenticationValid },
    vector.expected,
  );
}

/** Checks the command and secure messaging; the signature has its own runner. */
async function runActiveAuthenticationVector(
  vector: z.output<typeof activeAuthenticationVectorSchema>,
): Promise<void> {
  const { initialSession, dg15 } = vector;
  const replay = createReplay(vector.exchanges);
  const channel = initialSession
    ? new SecureChannel(replay.channel, initialSession)
    : replay.channel;
  const key = dg15 && parseDg15(dg15);
  await requestActiveAuthSignature({
    channel,
    settings: createTransferSettings(),
    cipher: initialSession?.suite ?? cipherSuites['3DES'],
    challenge: vector.terminalRandom.challenge,
    modulusByteCount: key?.kind === 'rsa' ? getModulusByteCount(key) : undefined,
  });
  await replay.finish(channel);
}

export const protocolRunners: VectorRunner[] = [
  defineRunner('BAC key', keySeedVectorSchema, ({ password, expected }) =>
    assertMatches(describeMrzKey(password), expected),
  ),
  defineRunner('BAC', bacVectorSchema, runBacVector),
  ...paceRunners,
  defineRunner('Chip Authentication', chipAuthenticationVectorSchema, runChipAuthenticationVector),
  defineRunner('AA command', activeAuthenticationVectorSchema, runActiveAuthenticationVector),
];
