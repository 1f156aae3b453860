import { randomBytes, randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import type { RequestedClaim } from '../../src/services/claims/claim';
import { buildRequestLink } from '../../src/services/request/buildRequestLink';
import { parseRequestLink } from '../../src/services/request/parseRequestLink';

const USAGE =
  'Usage: npm run request:create -- --business <name> --callback <url> [--age-over N] [--name <name>] [--holder] [--expires-in <minutes>]';
const NONCE_BYTE_COUNT = 16;
const MAX_LIFETIME_MINUTE_COUNT = 366 * 24 * 60;

const options = {
  business: { type: 'string' },
  callback: { type: 'string' },
  'age-over': { type: 'string' },
  name: { type: 'string' },
  holder: { type: 'boolean' },
  'expires-in': { type: 'string', default: '15' },
} as const;

function computeExpiry(minutesText: string, now: Date): string {
  const minuteCount = Number(minutesText);
  if (!(minuteCount > 0 && minuteCount <= MAX_LIFETIME_MINUTE_COUNT)) {
    throw new Error(
      `--expires-in must be a number of minutes above 0 and at most ${MAX_LIFETIME_MINUTE_COUNT}, got "${minutesText}"`,
    );
  }
  return new Date(now.getTime() + minuteCount * 60_000).toISOString();
}

/** Builds a link with a new `requestId` and nonce from the command-line arguments `args`. */
export function createLink(args: string[], now: Date): string {
  const { values } = parseArgs({ args, options });
  if (values.business === undefined || values.callback === undefined) throw new Error(USAGE);

  const claims: RequestedClaim[] = [];
  if (values['age-over'] !== undefined) {
    claims.push({ kind: 'age_over', param: Number(values['age-over']) });
  }
  if (values.name !== undefined) claims.push({ kind: 'name_match', param: values.name });
  if (values.holder) claims.push({ kind: 'holder' });
  if (claims.length === 0) throw new Error('Give at least one of --age-over, --name and --holder');

  const link = buildRequestLink({
    requestId: randomUUID(),
    businessName: values.business,
    callbackUrl: values.callback,
    nonce: randomBytes(NONCE_BYTE_COUNT).toString('hex'),
    claims,
    expiresAt: computeExpiry(values['expires-in'], now),
  });
  // Throws the cause if the app would reject the link.
  parseRequestLink(link);
  return link;
}
