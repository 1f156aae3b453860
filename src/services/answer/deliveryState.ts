import type { FailureReason } from '../validations/validation';

export type DeliveryProgress =
  | { status: 'queued' }
  | { status: 'sending' }
  /** `retryNumber` starts at 1, and covers the delay before that retry and the retry itself. */
  | { status: 'retrying'; retryNumber: number };

export type DeliveryOutcome =
  | { status: 'completed' }
  | {
      status: 'failed';
      /** `not_sent` means that the row could not be written, so the POST was not made. */
      reason: Exclude<FailureReason, 'tampered' | 'face_mismatch'>;
    }
  /** `wasPosted`: an attempt before the expiry may have reached the business. */
  | { status: 'expired'; wasPosted: boolean };

export type DeliveryState = DeliveryProgress | DeliveryOutcome;
