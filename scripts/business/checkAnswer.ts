import type { Answer } from '../../src/services/answer/answerPayload';
import { getLocalDate, isDocumentExpired } from '../../src/services/document/mrzDates';
import {
  isRequestExpired,
  type VerificationRequest,
} from '../../src/services/request/verificationRequest';
import type { TrustStore } from '../../src/services/trust/trustStore';
import { AnswerRejectionError } from './answerRejection';
import { assertClaimsRequested, checkClaims, type ClaimFinding } from './checkClaims';
import { checkEvidence, type VerifiedEvidence } from './checkEvidence';

export type AnswerWarning =
  'replayable' | 'document_expired' | 'chip_check_incomplete' | 'link_expired';

export interface AnswerReport {
  /** Absent for a refusal. */
  evidence?: VerifiedEvidence;
  findings: ClaimFinding[];
  warnings: AnswerWarning[];
  /** Whether every requested claim is true and proved by the issuer. */
  isProved: boolean;
}

interface CheckOptions {
  request: VerificationRequest;
  answer: Answer;
  trustStore: TrustStore;
  now: Date;
}

function assertSameRequest(request: VerificationRequest, answer: Answer): void {
  for (const field of ['nonce', 'requestId'] as const) {
    if (answer[field] !== request[field]) {
      throw new AnswerRejectionError('request_mismatch', `the answer's ${field} is not the link's`);
    }
  }
}

function isProvedTrue({ result, basis }: ClaimFinding): boolean {
  return result === true && (basis === 'proved' || basis === 'proved_truncated');
}

/** Rejects with `AnswerRejectionError` when `answer` is forged, altered or for another request. */
export async function checkAnswer({
  request,
  answer,
  trustStore,
  now,
}: CheckOptions): Promise<AnswerReport> {
  assertSameRequest(request, answer);
  if (answer.outcome === 'refused') return { findings: [], warnings: [], isProved: false };

  assertClaimsRequested(request.claims, answer.claims);
  const evidence = await checkEvidence(request, answer, trustStore);
  const findings = checkClaims(request.claims, answer.claims, evidence, now);

  const { mrz, isBoundToRequest } = evidence;
  const warnings: AnswerWarning[] = [];
  if (!isBoundToRequest) warnings.push('replayable');
  if (mrz ? isDocumentExpired(mrz, getLocalDate(now)) : answer.documentExpired) {
    warnings.push('document_expired');
  }
  if (answer.chipAuthenticity === 'incomplete') warnings.push('chip_check_incomplete');
  if (isRequestExpired(request, now)) warnings.push('link_expired');

  return { evidence, findings, warnings, isProved: findings.every(isProvedTrue) };
}
