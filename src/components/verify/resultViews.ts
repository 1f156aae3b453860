import type { DeliveryState } from '../../services/answer/deliveryState';
import type { FlowOutcome } from '../../store/verify/verifyFlow';
import type { MessageView } from './messageView';

export const resultViews = {
  sending: { icon: 'spinner' },
  retrying: { icon: 'spinner' },
  queued: { icon: 'wifi-off', tone: 'warning' },
  completed: { icon: 'success-mark', tone: 'success' },
  rejected: { icon: 'store-remove-outline', tone: 'danger' },
  redirected: { icon: 'directions-fork', tone: 'danger' },
  unreachable: { icon: 'server-network-off', tone: 'danger' },
  not_sent: { icon: 'database-alert-outline', tone: 'danger' },
  delivery_unknown: { icon: 'help-circle-outline', tone: 'warning' },
  expired: { icon: 'clock-alert-outline', tone: 'warning' },
  expired_after_post: { icon: 'clock-alert-outline', tone: 'warning' },
  declined: { icon: 'hand-back-left-outline', tone: 'primary' },
  refusal_pending: { icon: 'hand-back-left-outline', tone: 'primary' },
  refusal_sent: { icon: 'hand-back-left-outline', tone: 'primary' },
  refusal_failed: { icon: 'hand-back-left-outline', tone: 'primary' },
  tampered: { icon: 'shield-alert-outline', tone: 'danger' },
  face_mismatch: { icon: 'account-alert-outline', tone: 'danger' },
} satisfies Record<string, MessageView>;

export type ResultName = keyof typeof resultViews;

export function isInProgress(name: ResultName | DeliveryState['status']): boolean {
  return name === 'sending' || name === 'retrying' || name === 'queued';
}

/** The results after which the same link can succeed, with the label of the button that reopens it. */
export const retryLabelKeys: Partial<
  Record<ResultName, 'common.tryAgain' | 'verify.result.useAnotherDocument'>
> = {
  unreachable: 'common.tryAgain',
  not_sent: 'common.tryAgain',
  tampered: 'verify.result.useAnotherDocument',
};

function getAnswerResultName(delivery: DeliveryState): ResultName {
  if (delivery.status === 'failed') return delivery.reason;
  return delivery.status === 'expired' && delivery.wasPosted
    ? 'expired_after_post'
    : delivery.status;
}

export function getResultName(outcome: FlowOutcome): ResultName {
  if (outcome.kind === 'answered') return getAnswerResultName(outcome.delivery);
  if (outcome.kind !== 'refused') return outcome.kind;
  if (isInProgress(outcome.delivery.status)) return 'refusal_pending';
  return outcome.delivery.status === 'completed' ? 'refusal_sent' : 'refusal_failed';
}
