import type { TFunction } from 'i18next';

import type { Claim, RequestedClaim } from '../../services/claims/claim';

/** The interpolation values of a claim's text. */
export function getClaimValues(claim: RequestedClaim): { param: string } {
  return { param: 'param' in claim ? String(claim.param) : '' };
}

/** For example, "Age ≥ 18". */
export function formatClaim(t: TFunction, claim: RequestedClaim): string {
  return t(`verify.claims.${claim.kind}`, getClaimValues(claim));
}

/** For example, "Age ≥ 18: yes". */
export function formatClaimResult(t: TFunction, claim: Claim): string {
  return `${formatClaim(t, claim)}: ${t(claim.result ? 'verify.claims.yes' : 'verify.claims.no')}`;
}
