import { selfieLimits } from '../../config/limits';
import type { FaceMatchResult } from '../../ports/faceMatcher';
import {
  getProofAvailability,
  listDocumentWarnings,
  type SendableDocument,
} from '../../services/answer/answerDraft';
import type { ClaimKind } from '../../services/claims/claim';
import { evaluateClaim } from '../../services/claims/evaluateClaim';
import { getLocalDate, isDocumentExpired } from '../../services/document/mrzDates';
import type { Admission } from '../../services/request/admitRequest';
import type { ConsentFlow, Session, VerifyFlow } from './verifyFlow';

export function canApproveClaim(session: Session, kind: ClaimKind): boolean {
  return kind !== 'holder' || session.failedSelfieCount < selfieLimits.maxAttemptCount;
}

export function setApproval(session: Session, kind: ClaimKind, isApproved: boolean): Session {
  const approvedClaims = session.request.claims.filter((claim) =>
    claim.kind === kind
      ? isApproved && canApproveClaim(session, kind)
      : session.approvedClaims.includes(claim),
  );
  return { ...session, approvedClaims };
}

export function enterFirstStep(link: string, admission: Admission): VerifyFlow {
  if (admission.status === 'blocked') return { step: 'blocked', link, block: admission.block };
  if (admission.status === 'expired') {
    const { request, row } = admission;
    return {
      step: 'finished',
      link,
      request,
      row,
      outcome: { kind: 'expired' },
      hasLogFailed: !row,
    };
  }
  const { request, row } = admission;
  const failedSelfieCount = row.failedSelfieCount ?? 0;
  const session = { link, request, row, approvedClaims: request.claims, failedSelfieCount };
  return { step: 'review', session: setApproval(session, 'holder', true) };
}

export function enterConsent(
  session: Session,
  document: SendableDocument,
  now: Date,
  faceResult?: FaceMatchResult,
): ConsentFlow {
  const today = getLocalDate(now);
  const facts = { ...document, today, faceResult };
  const draft = {
    request: session.request,
    locator: session.row.locator,
    document,
    claims: session.approvedClaims.map((claim) => ({
      ...claim,
      result: evaluateClaim(claim, facts),
    })),
    evaluatedOn: today,
    documentExpired: isDocumentExpired(document.mrz, today),
  };
  const evidence = getProofAvailability(draft) === 'available' ? undefined : 'answers_only';
  return { step: 'consent', session, draft, evidence, confirmedWarnings: [] };
}

export function hasUnconfirmedWarning({ draft, confirmedWarnings }: ConsentFlow): boolean {
  return listDocumentWarnings(draft).some((warning) => !confirmedWarnings.includes(warning));
}
