import { isNameFieldFull } from '../../src/emrtd/lds/isNameFieldFull';
import type { MrzFields } from '../../src/emrtd/lds/mrzFields';
import type { Claim, RequestedClaim } from '../../src/services/claims/claim';
import { evaluateClaim } from '../../src/services/claims/evaluateClaim';
import { getLocalDate, type CalendarDate } from '../../src/services/document/mrzDates';
import { AnswerRejectionError } from './answerRejection';
import type { VerifiedEvidence } from './checkEvidence';

const HOUR_MS = 3_600_000;
/** The earliest and the latest time zone. */
const EXTREME_UTC_OFFSETS_HOURS = [-12, 14];

export type ClaimBasis =
  | 'proved'
  | 'proved_truncated'
  | 'asserted_without_dg1'
  | 'asserted_holder'
  | 'asserted_from_dg11'
  | 'asserted_by_time_zone';

/** `result` and `basis` are absent when the holder declined the claim. */
export interface ClaimFinding {
  claim: RequestedClaim;
  result?: boolean;
  basis?: ClaimBasis;
}

/** Equal for two claims whose names differ only in Unicode normalisation. */
export function formatClaim(claim: RequestedClaim): string {
  return 'param' in claim ? `${claim.kind} ${JSON.stringify(claim.param).normalize()}` : claim.kind;
}

function listCurrentDates(now: Date): CalendarDate[] {
  return EXTREME_UTC_OFFSETS_HOURS.map((offset) =>
    new Date(now.getTime() + offset * HOUR_MS).toISOString().slice(0, 10),
  );
}

/** DG11 can only complete a full name field, or move the birth year to the last century. */
function canDg11Explain(claim: Claim, mrz: MrzFields, today: CalendarDate): boolean {
  if (claim.kind === 'name_match') return isNameFieldFull(mrz);
  const additionalDetails = { fullBirthDate: `19${mrz.birthDate}` };
  return evaluateClaim(claim, { mrz, today, additionalDetails }) === claim.result;
}

function findBasis(
  claim: Claim,
  { mrz, mayHaveUsedDg11 }: VerifiedEvidence,
  now: Date,
): ClaimBasis {
  if (claim.kind === 'holder') return 'asserted_holder';
  if (!mrz) return 'asserted_without_dg1';

  const isConfirmedOn = (today: CalendarDate): boolean =>
    evaluateClaim(claim, { mrz, today }) === claim.result;
  if (isConfirmedOn(getLocalDate(now))) {
    const isTruncated = claim.kind === 'name_match' && claim.result && isNameFieldFull(mrz);
    return isTruncated ? 'proved_truncated' : 'proved';
  }
  if (listCurrentDates(now).some(isConfirmedOn)) return 'asserted_by_time_zone';
  if (mayHaveUsedDg11 && canDg11Explain(claim, mrz, getLocalDate(now))) return 'asserted_from_dg11';

  const detail = `claim ${formatClaim(claim)} has result ${claim.result}, but DG1 gives ${!claim.result}`;
  throw new AnswerRejectionError('contradicted_claim', detail);
}

export function assertClaimsRequested(requestedClaims: RequestedClaim[], claims: Claim[]): void {
  const requestedTexts = requestedClaims.map(formatClaim);
  for (const [index, claim] of claims.entries()) {
    if (!requestedTexts.includes(formatClaim(claim))) {
      throw new AnswerRejectionError(
        'claim_mismatch',
        `claim ${formatClaim(claim)} is not in the link`,
      );
    }
    if (claims.findIndex(({ kind }) => kind === claim.kind) < index) {
      throw new AnswerRejectionError('claim_mismatch', `claim ${claim.kind} is repeated`);
    }
  }
}

/** Recomputes each answered claim from DG1 on the verifier's own date. One finding per requested claim. */
export function checkClaims(
  requestedClaims: RequestedClaim[],
  claims: Claim[],
  evidence: VerifiedEvidence,
  now: Date,
): ClaimFinding[] {
  return requestedClaims.map((requestedClaim) => {
    const claim = claims.find(({ kind }) => kind === requestedClaim.kind);
    if (!claim) return { claim: requestedClaim };
    return { claim: requestedClaim, result: claim.result, basis: findBasis(claim, evidence, now) };
  });
}
