import assert from 'node:assert/strict';

import { z } from 'zod';

import { parseMrz } from '../../src/emrtd/lds/parseMrz';
import { evaluateClaim } from '../../src/services/claims/evaluateClaim';
import { LinkRejectionError } from '../../src/services/request/linkRejection';
import { parseClaims } from '../../src/services/request/parseClaims';
import { parseRequestLink } from '../../src/services/request/parseRequestLink';
import { isRequestExpired } from '../../src/services/request/verificationRequest';
import { defineRunner, type VectorRunner } from './vectorRunner';

const claimVectorSchema = z.object({
  mrz: z.array(z.string()),
  today: z.iso.date(),
  claim: z.looseObject({}),
  expected: z.boolean(),
});

const linkVectorSchema = z.object({
  link: z.string(),
  now: z.iso.datetime({ offset: true }),
  expected: z.looseObject({ accepted: z.boolean() }),
});

function readLink(link: string, now: Date): Record<string, unknown> {
  try {
    const request = parseRequestLink(link);
    const claimKinds = request.claims.map((claim) => claim.kind);
    return { ...request, claimKinds, accepted: !isRequestExpired(request, now) };
  } catch (error) {
    if (error instanceof LinkRejectionError) return { accepted: false };
    throw error;
  }
}

export const requestRunners: VectorRunner[] = [
  defineRunner('claim', claimVectorSchema, ({ mrz, today, claim, expected }) => {
    const [requestedClaim] = parseClaims(JSON.stringify([claim]));
    assert.equal(evaluateClaim(requestedClaim, { mrz: parseMrz(mrz.join('')), today }), expected);
  }),

  defineRunner('link', linkVectorSchema, ({ link, now, expected }) => {
    const actual = readLink(link, new Date(now));
    const compared = Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]]));
    assert.deepEqual(compared, expected);
  }),
];
