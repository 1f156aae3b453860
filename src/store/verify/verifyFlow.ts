import type {
  AnswerDraft,
  DocumentWarning,
  Evidence,
  SendableDocument,
} from '../../services/answer/answerDraft';
import type { EnqueueFailure } from '../../services/answer/deliveryQueue';
import type { DeliveryState } from '../../services/answer/deliveryState';
import type { RequestedClaim } from '../../services/claims/claim';
import type { RequestBlock } from '../../services/request/admitRequest';
import type { VerificationRequest } from '../../services/request/verificationRequest';
import type { Validation } from '../../services/validations/validation';

export type RowReference = Pick<Validation, 'id' | 'locator'>;

/** One attempt to answer a request. */
export interface Session {
  /** The text from which `request` was parsed. */
  link: string;
  request: VerificationRequest;
  row: RowReference;
  /** A subset of `request.claims`, in the same order. */
  approvedClaims: RequestedClaim[];
  /** Includes earlier attempts at the same request. */
  failedSelfieCount: number;
}

export type FlowOutcome =
  | { kind: 'answered'; delivery: DeliveryState }
  /** Cancel on Consent: a refusal is posted. */
  | { kind: 'refused'; delivery: DeliveryState }
  /** The rest post nothing. */
  | { kind: 'declined' | 'expired' | 'tampered' | 'face_mismatch' };

export interface ConsentFlow {
  step: 'consent';
  session: Session;
  draft: AnswerDraft;
  /** Absent until the holder chooses, when there is a choice. */
  evidence?: Evidence;
  confirmedWarnings: DocumentWarning[];
  submission?: 'submitting' | EnqueueFailure;
}

export interface FinishedFlow {
  step: 'finished';
  link: string;
  request: VerificationRequest;
  row?: RowReference;
  outcome: FlowOutcome;
  /** Whether `outcome` could not be written to the log. */
  hasLogFailed: boolean;
}

export type ActiveFlow =
  | { step: 'review'; session: Session }
  | { step: 'chip'; session: Session }
  | { step: 'selfie'; session: Session; document: SendableDocument }
  | ConsentFlow;

/**
 * A link leads to `blocked`, `review` or, when it has expired, `finished`. Then:
 * review → chip → selfie (for a holder claim) → consent → finished.
 * Each of those steps can also return to `review`, which drops the chip data, or finish early.
 */
export type VerifyFlow =
  | { step: 'idle' }
  | { step: 'blocked'; link: string; block: RequestBlock }
  | ActiveFlow
  | FinishedFlow;

export type FlowAtStep<Step extends VerifyFlow['step']> = Extract<VerifyFlow, { step: Step }>;

export function narrowFlow<Step extends VerifyFlow['step']>(
  flow: VerifyFlow,
  step: Step,
): FlowAtStep<Step> | undefined {
  return flow.step === step ? (flow as FlowAtStep<Step>) : undefined;
}

export function isActiveFlow(flow: VerifyFlow): flow is ActiveFlow {
  return 'session' in flow;
}

/** The answer is entering the delivery queue, so the flow can no longer expire or go back. */
export function isSubmitting(flow: VerifyFlow): boolean {
  return flow.step === 'consent' && flow.submission === 'submitting';
}

export function needsSelfie(session: Session): boolean {
  return session.approvedClaims.some((claim) => claim.kind === 'holder');
}

/** Review, chip, the selfie if there is one, and Consent. */
export function countSteps(session: Session): number {
  return needsSelfie(session) ? 4 : 3;
}
