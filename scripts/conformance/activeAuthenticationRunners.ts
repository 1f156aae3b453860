import { z } from 'zod';

import { verifyIso9796Representative } from '../../src/crypto/iso9796';
import {
  verifyActiveAuthentication,
  type ActiveAuthenticationProof,
} from '../../src/emrtd/active-auth/verifyActiveAuthentication';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';
import { defineRunner, type VectorRunner } from './vectorRunner';

const STATUS_WORD_BYTE_COUNT = 2;

const verdictSchema = z.object({ valid: z.boolean(), digest: z.string().optional() });
const keyShape = { dg15: hexBytesSchema, dg14: hexBytesSchema.optional(), expected: verdictSchema };
const terminalRandomSchema = z.object({ challenge: hexBytesSchema });

const signatureVectorSchema = z.object({
  ...keyShape,
  challenge: hexBytesSchema,
  signature: hexBytesSchema,
});

const sessionVectorSchema = z.object({
  ...keyShape,
  terminalRandom: terminalRandomSchema,
  exchanges: z
    .array(z.object({ response: hexBytesSchema, plainResponse: hexBytesSchema.optional() }))
    .min(1),
});

const representativeVectorSchema = z.object({
  terminalRandom: terminalRandomSchema,
  expected: z.object({
    messageRepresentative: hexBytesSchema,
    recoveredMessage: z.string(),
    digest: z.string(),
  }),
});

function assertVerdict(
  proof: ActiveAuthenticationProof,
  expected: z.output<typeof verdictSchema>,
): void {
  const result = verifyActiveAuthentication(proof);
  // No digest verifies an invalid signature, so there is none to compare.
  const digest = result.isValid ? result.hashName : expected.digest;
  assertMatches({ valid: result.isValid, digest }, expected);
}

export const activeAuthenticationRunners: VectorRunner[] = [
  defineRunner('AA signature', signatureVectorSchema, (vector) =>
    assertVerdict(vector, vector.expected),
  ),

  defineRunner('AA response', sessionVectorSchema, (vector) => {
    const { response, plainResponse = response } = vector.exchanges[vector.exchanges.length - 1];
    const signature = plainResponse.subarray(0, -STATUS_WORD_BYTE_COUNT);
    assertVerdict({ ...vector, ...vector.terminalRandom, signature }, vector.expected);
  }),

  defineRunner('AA representative', representativeVectorSchema, ({ terminalRandom, expected }) => {
    const { messageRepresentative, ...expectedMessage } = expected;
    const message = verifyIso9796Representative(messageRepresentative, terminalRandom.challenge);
    assertMatches(
      { digest: message?.hashName, recoveredMessage: message?.recoveredPart },
      expectedMessage,
    );
  }),
];
