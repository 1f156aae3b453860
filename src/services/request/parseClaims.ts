import { z } from 'zod';

import type { RequestedClaim } from '../claims/claim';
import { LinkRejectionError } from './linkRejection';
import { parseOrReject, requestedClaimSchemas } from './linkSchemas';

const claimListSchema = z.array(z.object({ kind: z.string(), param: z.unknown().optional() }));
type UncheckedClaim = z.infer<typeof claimListSchema>[number];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new LinkRejectionError('malformed_claims');
  }
}

function parseClaim({ kind, param }: UncheckedClaim): RequestedClaim {
  switch (kind) {
    case 'age_over': {
      const age = typeof param === 'string' && /^\s*\d+\s*$/.test(param) ? Number(param) : param;
      return parseOrReject(requestedClaimSchemas.age_over, { kind, param: age }, 'invalid_age');
    }
    case 'name_match':
      return parseOrReject(requestedClaimSchemas.name_match, { kind, param }, 'invalid_name');
    case 'holder':
      return { kind };
    default:
      throw new LinkRejectionError('unknown_claim');
  }
}

/** Takes the decoded `claims` and `needsSelfie` parameters; either may be absent or empty. */
export function parseClaims(claimsText?: string, needsSelfieText?: string): RequestedClaim[] {
  const claimList = parseJson(claimsText || '[]');
  const claims = parseOrReject(claimListSchema, claimList, 'malformed_claims').map(parseClaim);
  const needsSelfie = parseOrReject(z.stringbool(), needsSelfieText || 'false', 'malformed_claims');

  const kinds = new Set(claims.map((claim) => claim.kind));
  if (kinds.size < claims.length) throw new LinkRejectionError('repeated_claim');
  if (needsSelfie && !kinds.has('holder')) claims.push({ kind: 'holder' });
  if (claims.length === 0) throw new LinkRejectionError('no_claims');
  return claims;
}
