import { base64 } from '@scure/base';

import type { ChipRead } from '../../emrtd/chipRead';
import type { VerificationRequest } from '../request/verificationRequest';
import { getProofAvailability, type AnswerDraft, type Evidence } from './answerDraft';
import { ANSWER_VERSION, type ApprovedAnswer, type RefusedAnswer } from './answerPayload';

type Proof = Pick<ApprovedAnswer, 'dataGroups' | 'activeAuthSignature'>;

function buildProof({ dataGroups, cloneCheck }: ChipRead): Proof {
  const dg1 = dataGroups.get(1);
  const dg15 = dataGroups.get(15);
  if (!dg1) throw new Error('chipRead.dataGroups has no DG1');
  if (!dg15 || cloneCheck.method !== 'active_authentication') {
    return { dataGroups: { 1: base64.encode(dg1) } };
  }
  return {
    dataGroups: { 1: base64.encode(dg1), 15: base64.encode(dg15) },
    activeAuthSignature: base64.encode(cloneCheck.signature),
  };
}

/** Adds the proof only when `evidence` asks for it and `draft` allows it. */
export function buildAnswer(draft: AnswerDraft, evidence: Evidence): ApprovedAnswer {
  const { request, document } = draft;
  const hasProof = evidence === 'with_proof' && getProofAvailability(draft) === 'available';
  return {
    version: ANSWER_VERSION,
    outcome: 'approved',
    requestId: request.requestId,
    nonce: request.nonce,
    locator: draft.locator,
    evaluatedOn: draft.evaluatedOn,
    claims: draft.claims,
    passiveAuth: document.passiveAuth,
    chipAuthenticity: document.chipAuthenticity,
    documentExpired: draft.documentExpired,
    sod: base64.encode(document.chipRead.sod),
    ...(hasProof && buildProof(document.chipRead)),
  };
}

export function buildRefusal({ requestId, nonce }: VerificationRequest): RefusedAnswer {
  return { version: ANSWER_VERSION, outcome: 'refused', requestId, nonce };
}
