import { deliveryLimits } from '../../config/limits';
import type { Services } from '../../ports/services';
import type { Unsubscribe } from '../../ports/subscription';
import { getRequestKey, type VerificationRequest } from '../request/verificationRequest';
import type { LogChange } from '../validations/validationLog';
import type { Answer } from './answerPayload';
import { deliverAnswer, type DeliveryPorts } from './deliverAnswer';
import { createDeliveryRecorder, getInterruptedChanges } from './deliveryRecorder';
import type { DeliveryState } from './deliveryState';

export interface Delivery {
  request: VerificationRequest;
  answer: Answer;
  /** The request's row. An approved answer updates it; a refusal leaves it `refused`. */
  validationId: string;
  onStateChange: (state: DeliveryState) => void;
}

export type EnqueueFailure = 'queue_full' | 'log_unavailable';

/** Holds answers in memory only, until they are delivered or can no longer be. */
export interface DeliveryQueue {
  /** Resolves once the row is `pending` and delivery has begun, or to why nothing will be posted. */
  enqueue(delivery: Delivery): Promise<EnqueueFailure | undefined>;
  /** Fails the `pending` rows of an earlier run of the app. Does nothing if the log is unavailable. */
  failInterruptedRows(): Promise<void>;
  /** Cancels a delivery when its row is deleted. Unsubscribing cancels every delivery. */
  watchLog(): Unsubscribe;
}

interface Job {
  validationId: string;
  controller: AbortController;
}

export function createDeliveryQueue(
  services: DeliveryPorts & Pick<Services, 'validationLog'>,
): DeliveryQueue {
  const { validationLog } = services;
  const jobsByRequest = new Map<string, Job>();

  function removeJob(requestKey: string, job: Job): void {
    if (jobsByRequest.get(requestKey) === job) jobsByRequest.delete(requestKey);
  }

  async function enqueue(delivery: Delivery): Promise<EnqueueFailure | undefined> {
    const { request, answer, validationId, onStateChange } = delivery;
    const requestKey = getRequestKey(request);
    // A refusal that is still queued must not use up the nonce of the answer that replaces it.
    const previousJob = jobsByRequest.get(requestKey);
    previousJob?.controller.abort();
    if (!previousJob && jobsByRequest.size >= deliveryLimits.maxQueuedAnswerCount) {
      return 'queue_full';
    }

    const job = { validationId, controller: new AbortController() };
    jobsByRequest.set(requestKey, job);
    const recorder = createDeliveryRecorder(validationLog, validationId, answer);
    if (!(await recorder.recordProgress({ status: 'queued' }))) {
      removeJob(requestKey, job);
      return 'log_unavailable';
    }

    void deliverAnswer(services, {
      request,
      body: JSON.stringify(answer),
      signal: job.controller.signal,
      recordProgress: (progress) => {
        onStateChange(progress);
        return recorder.recordProgress(progress);
      },
    }).then(async (outcome) => {
      await recorder.recordOutcome(outcome);
      removeJob(requestKey, job);
      onStateChange(outcome);
    });
    return undefined;
  }

  async function failInterruptedRows(): Promise<void> {
    const activeIds = new Set([...jobsByRequest.values()].map((job) => job.validationId));
    for (const row of await validationLog.listPending()) {
      if (activeIds.has(row.id)) continue;
      await validationLog.updateValidation(row.id, getInterruptedChanges(row));
    }
  }

  function cancelJobs(change: LogChange): void {
    for (const { validationId, controller } of jobsByRequest.values()) {
      const isDeleted = change.kind === 'deleted' && change.id === validationId;
      if (isDeleted || change.kind === 'cleared') controller.abort();
    }
  }

  function watchLog(): Unsubscribe {
    const unsubscribe = validationLog.subscribe(cancelJobs);
    return () => {
      unsubscribe();
      for (const { controller } of jobsByRequest.values()) controller.abort();
    };
  }

  return {
    enqueue,
    failInterruptedRows: () => failInterruptedRows().catch(() => {}),
    watchLog,
  };
}
