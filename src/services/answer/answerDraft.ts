import type { Claim, ClaimKind } from '../claims/claim';
import type { InspectedDocument } from '../document/inspectedDocument';
import type { VerificationRequest } from '../request/verificationRequest';
import type { ApprovedAnswer } from './answerPayload';

/** A document that passed its checks well enough to be sent. */
export type SendableDocument = InspectedDocument &
  Pick<ApprovedAnswer, 'passiveAuth' | 'chipAuthenticity'>;

/** Everything that an answer can contain, fixed when Consent opens so that it sends what it shows. */
export interface AnswerDraft extends Pick<ApprovedAnswer, 'evaluatedOn' | 'documentExpired'> {
  request: VerificationRequest;
  locator: string;
  document: SendableDocument;
  /** The approved claims with their results. */
  claims: Claim[];
}

export type Evidence = 'answers_only' | 'with_proof';

/** Whether DG1 can be offered as proof, or why not. */
export type ProofAvailability = 'available' | 'would_reveal_declined' | 'nothing_to_prove';

/** A doubt about the document that the holder has to confirm before sending. */
export type DocumentWarning = 'unknown_issuer' | 'chip_check_incomplete';

export function isSendable(document: InspectedDocument): document is SendableDocument {
  return document.passiveAuth !== 'tampered' && document.chipAuthenticity !== 'failed';
}

function isInDg1({ kind }: { kind: ClaimKind }): boolean {
  return kind !== 'holder';
}

export function getProofAvailability({ request, claims }: AnswerDraft): ProofAvailability {
  const dg1Claims = claims.filter(isInDg1);
  if (!dg1Claims.some((claim) => claim.result)) return 'nothing_to_prove';
  const hasDeclinedClaim = dg1Claims.length < request.claims.filter(isInDg1).length;
  return hasDeclinedClaim ? 'would_reveal_declined' : 'available';
}

export function listDocumentWarnings({ document }: AnswerDraft): DocumentWarning[] {
  const warnings: DocumentWarning[] = [];
  if (document.passiveAuth === 'unknown_issuer') warnings.push('unknown_issuer');
  if (document.chipAuthenticity === 'incomplete') warnings.push('chip_check_incomplete');
  return warnings;
}
