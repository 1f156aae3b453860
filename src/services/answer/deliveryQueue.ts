import { deliveryLimits } from '../../config/limits';
import type { Services } from '../../ports/services';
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
  /** Not called again once the delivery is cancelled. */
  onStateChange: (state: DeliveryState) => void;
  /** Called when the outcome could not be written to the row. */
  onLogFailure?: () => void;
}

export type EnqueueFailure = 'queue_full' | 'log_unavailable';

/** Holds answers in memory only, until they are delivered, can no longer be or lose their row. */
export interface DeliveryQueue {
  /** Resolves once the row is `pending` and delivery has begun, or to why nothing will be posted. */
  enqueue(delivery: Delivery): Promise<EnqueueFailure | undefined>;
  /** Fails the `pending` rows of an earlier run of the app. Does nothing if the log is unavailable. */
  failInterruptedRows(): Promise<void>;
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
    const { request, answer, validationId, onStateChange, onLogFailure } = delivery;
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
      const isRecorded = !outcome || (await recorder.recordOutcome(outcome));
      removeJob(requestKey, job);
      if (outcome) onStateChange(outcome);
      if (!isRecorded) onLogFailure?.();
    });
    return undefined;
  }

  async function failInterruptedRows(): Promise<void> {
    const pendingRows = await validationLog.listPending();
    const activeIds = new Set([...jobsByRequest.values()].map((job) => job.validationId));
    for (const row of pendingRows) {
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

  validationLog.subscribe(cancelJobs);
  return { enqueue, failInterruptedRows: () => failInterruptedRows().catch(() => {}) };
}
