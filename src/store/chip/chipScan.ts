import type { ChipKey } from '../../emrtd/chipRead';
import type { ChipReadAttemptOptions, ChipReadFailure } from '../../ports/chipReader';
import type { Services } from '../../ports/services';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { ChipEvent } from './chipFlow';
import type { ChipJob } from './chipJob';
import { inspectRead } from './inspectRead';

export type SheetMessages = Pick<
  ChipReadAttemptOptions,
  'getSheetMessage' | 'getSheetFailureMessage'
>;

export interface ScanRequest {
  key: ChipKey;
  documentType: KeyDocumentType;
  sheetMessages: SheetMessages;
}

/** The attempts to read one document with one key. */
export interface ChipScan {
  /** Never rejects: the outcome is dispatched as an event. */
  runAttempt(): Promise<void>;
  /** Ends the running attempt. Nothing is dispatched afterwards. */
  cancel(): void;
}

function createFailureEvent(failure: ChipReadFailure, key: ChipKey): ChipEvent {
  if (failure === 'wrong_key') {
    return { type: 'key_rejected', rejection: key.kind === 'can' ? 'wrong_can' : 'wrong_details' };
  }
  if (failure === 'can_not_supported') return { type: 'key_rejected', rejection: failure };
  return { type: 'failed', failure };
}

export function createChipScan(
  services: Services,
  job: ChipJob,
  { key, documentType, sheetMessages }: ScanRequest,
  dispatchEvent: (event: ChipEvent) => void,
): ChipScan {
  const controller = new AbortController();
  const { signal } = controller;
  const readOptions =
    job.purpose === 'read'
      ? { key, needsPortrait: true }
      : { key, needsPortrait: job.needsPortrait, activeAuthChallenge: job.activeAuthChallenge };
  const session = services.chipReader.createSession(readOptions);
  let hasFoundTag = false;
  let usesPacePolling = false;

  function reportEvent(event: ChipEvent): void {
    if (!signal.aborted) dispatchEvent(event);
  }

  /** iOS finds some ID cards only with PACE polling and others only without, so attempts alternate. */
  function updatePolling(failure: ChipReadFailure): void {
    const isTagUndetected = !hasFoundTag && (failure === 'no_tag' || failure === 'cancelled');
    if (isTagUndetected && documentType === 'national_id') usesPacePolling = !usesPacePolling;
  }

  async function readAndInspect(): Promise<ChipEvent | undefined> {
    const outcome = await session.runAttempt({
      signal,
      ...sheetMessages,
      usesPacePolling,
      onProgress: (progress) => {
        hasFoundTag ||= progress.stage !== 'connecting';
        reportEvent({ type: 'progressed', ...progress });
      },
    });
    if (signal.aborted) return undefined;
    if (outcome.status === 'failed') {
      updatePolling(outcome.failure);
      return createFailureEvent(outcome.failure, key);
    }
    reportEvent({ type: 'progressed', stage: 'checking', fraction: 1 });
    return inspectRead(services, outcome.chipRead, job);
  }

  return {
    async runAttempt() {
      const event = signal.aborted ? undefined : await readAndInspect();
      if (event) reportEvent(event);
    },
    cancel: () => controller.abort(),
  };
}
