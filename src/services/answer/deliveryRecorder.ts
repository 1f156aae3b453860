import type { Validation, ValidationDraft } from '../validations/validation';
import type { ValidationLog } from '../validations/validationLog';
import type { Answer, ApprovedAnswer } from './answerPayload';
import type { DeliveryOutcome, DeliveryProgress } from './deliveryState';

type Changes = Partial<ValidationDraft>;

/** Keeps one row in step with its delivery. Each method resolves to whether the row is up to date. */
export interface DeliveryRecorder {
  recordProgress(progress: DeliveryProgress): Promise<boolean>;
  recordOutcome(outcome: DeliveryOutcome): Promise<boolean>;
}

function listEvidence(answer: ApprovedAnswer): NonNullable<Validation['evidenceSent']> {
  const evidence: Validation['evidenceSent'] = ['sod'];
  if (answer.dataGroups) evidence.push('dg1');
  if (answer.dataGroups?.[15]) evidence.push('dg15');
  if (answer.activeAuthSignature) evidence.push('active_auth_signature');
  return evidence;
}

/** `claimsSent` is written just before the first POST, so it tells whether one was begun. */
export function getInterruptedChanges(row: Validation): Changes {
  const wasPosted = row.claimsSent !== undefined || row.deliveryPhase === 'sending';
  return {
    status: 'failed',
    deliveryPhase: undefined,
    failureReason: wasPosted ? 'delivery_unknown' : 'not_sent',
  };
}

export function createDeliveryRecorder(
  log: ValidationLog,
  validationId: string,
  answer: Answer,
): DeliveryRecorder {
  let recordedPhase: Validation['deliveryPhase'];

  function writeChanges(changes: Changes): Promise<boolean> {
    return log.updateValidation(validationId, changes).then(Boolean, () => false);
  }

  return {
    async recordProgress(progress) {
      const deliveryPhase = progress.status === 'queued' ? 'queued' : 'sending';
      if (answer.outcome === 'refused' || deliveryPhase === recordedPhase) return true;

      const disclosure = { claimsSent: answer.claims, evidenceSent: listEvidence(answer) };
      const isWritten = await writeChanges({
        status: 'pending',
        deliveryPhase,
        ...(deliveryPhase === 'sending' && disclosure),
      });
      if (isWritten) recordedPhase = deliveryPhase;
      return isWritten;
    },

    async recordOutcome(outcome) {
      if (answer.outcome === 'refused') return true;
      return writeChanges({
        status: outcome.status,
        deliveryPhase: undefined,
        failureReason: outcome.status === 'failed' ? outcome.reason : undefined,
      });
    },
  };
}
