import { deliveryLimits } from '../../config/limits';
import type { CallbackOutcome } from '../../ports/callbackClient';
import type { Services } from '../../ports/services';
import {
  getRemainingMs,
  isRequestExpired,
  type VerificationRequest,
} from '../request/verificationRequest';
import type { DeliveryOutcome, DeliveryProgress } from './deliveryState';

export type DeliveryPorts = Pick<Services, 'callbackClient' | 'clock' | 'network'>;

export interface DeliveryOptions {
  request: VerificationRequest;
  /** Serialised once, so that every attempt sends identical bytes. */
  body: string;
  signal: AbortSignal;
  /** Awaited before each wait and each POST. `false` forbids the POST that would follow. */
  recordProgress: (progress: DeliveryProgress) => Promise<boolean>;
}

/** Connectivity events can be missed while the app is suspended, so the state is also polled. */
const OFFLINE_POLL_INTERVAL_MS = 5000;

/** Resolves after `delayMs`, when `signal` aborts, or when `network` reports a connection. */
function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
  network?: DeliveryPorts['network'],
): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMs);
    const unsubscribe = network?.subscribe((isOnline) => isOnline && endWait());
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      clearTimeout(timer);
      unsubscribe?.();
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}

/** Returns `undefined` when the attempt can be retried. */
function getFinalOutcome(outcome: CallbackOutcome): DeliveryOutcome | undefined {
  if (outcome.kind !== 'response' || outcome.status >= 500) return undefined;
  if (outcome.status >= 400) return { status: 'failed', reason: 'rejected' };
  if (outcome.status >= 300) return { status: 'failed', reason: 'redirected' };
  return outcome.status >= 200 ? { status: 'completed' } : undefined;
}

/**
 * Posts `body` until the callback decides, the retries run out or the request expires. Resolves to
 * `undefined` when `signal` aborts first.
 */
export async function deliverAnswer(
  { callbackClient, clock, network }: DeliveryPorts,
  { request, body, signal, recordProgress }: DeliveryOptions,
): Promise<DeliveryOutcome | undefined> {
  let retryNumber = 0;
  let wasPosted = false;

  while (!signal.aborted) {
    const isOnline = await network.isOnline();
    if (isRequestExpired(request, clock.getNow())) return { status: 'expired', wasPosted };
    if (!isOnline) {
      const delayMs = Math.min(OFFLINE_POLL_INTERVAL_MS, getRemainingMs(request, clock.getNow()));
      const wait = waitForDelay(delayMs, signal, network);
      await Promise.all([wait, recordProgress({ status: 'queued' })]);
      continue;
    }

    const canPost = await recordProgress(
      retryNumber === 0 ? { status: 'sending' } : { status: 'retrying', retryNumber },
    );
    if (signal.aborted) break;
    if (!canPost) return { status: 'failed', reason: wasPosted ? 'delivery_unknown' : 'not_sent' };

    wasPosted = true;
    const attempt = await callbackClient.send(request.callbackUrl, body, signal);
    const outcome = getFinalOutcome(attempt);
    if (outcome) return outcome;
    // An attempt that failed because the connection was lost uses no retry.
    if (signal.aborted || (attempt.kind !== 'response' && !(await network.isOnline()))) continue;

    const delayMs = deliveryLimits.retryDelaysMs.at(retryNumber);
    if (delayMs === undefined) return { status: 'failed', reason: 'unreachable' };
    retryNumber += 1;
    await recordProgress({ status: 'retrying', retryNumber });
    await waitForDelay(delayMs, signal);
  }
  return undefined;
}
