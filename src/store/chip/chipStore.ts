import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import type { KeyForm } from '../../services/chip-key/keyForm';
import type { Validation } from '../../services/validations/validation';
import { applyChipEvent, type ChipEvent, type ChipFlow } from './chipFlow';
import type { ChipJob } from './chipJob';
import { createChipScan, type ChipScan, type ScanRequest } from './chipScan';
import { createReadDraft } from './readDraft';

export interface ChipState {
  job: ChipJob;
  flow: ChipFlow;
  /** Values that replace what Chip key entry holds, each time that they change. */
  keyPrefill: KeyForm | undefined;
  /** Ends any current flow and begins one for `job`. The caller then opens the `ChipKey` route. */
  startJob: (job: ChipJob) => void;
  prefillKey: (form: KeyForm) => void;
  startScan: (request: ScanRequest) => void;
  retryScan: () => void;
  /** Cancels the scan, discards what it has read and returns to key entry. */
  closeScan: () => void;
  /**
   * Logs the finished read of a read job, once however often it is called. Resolves to `undefined`
   * when there is no such read or the row cannot be written; a later call then tries again.
   */
  saveRead: () => Promise<Validation | undefined>;
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type ChipStore = StoreApi<ChipState>;

const initialState = {
  job: { purpose: 'read' },
  flow: { phase: 'idle' },
  keyPrefill: undefined,
} as const;

export function createChipStore(services: Services): ChipStore {
  let scan: ChipScan | undefined;
  let lastAttempt = Promise.resolve();
  let save: Promise<Validation> | undefined;

  return createStore<ChipState>((set, get) => {
    /** Returns whether the current phase took `event`. */
    function dispatchEvent(event: ChipEvent): boolean {
      const flow = applyChipEvent(get().flow, event);
      if (flow === get().flow) return false;
      if (flow.phase === 'entering_key' || flow.phase === 'inspected') discardScan();
      set({ flow });
      return true;
    }

    function discardScan(): void {
      scan?.cancel();
      scan = undefined;
    }

    /** The phone has one NFC session, and a cancelled attempt takes a moment to close it. */
    function queueAttempt(): void {
      lastAttempt = lastAttempt.then(scan?.runAttempt);
    }

    return {
      ...initialState,
      startJob(job) {
        get().endFlow();
        set({ job, flow: { phase: 'entering_key' } });
      },
      prefillKey(keyPrefill) {
        if (get().flow.phase === 'entering_key')
          set({ keyPrefill, flow: { phase: 'entering_key' } });
      },
      startScan(request) {
        if (!dispatchEvent({ type: 'key_submitted', documentType: request.documentType })) return;
        scan = createChipScan(services, get().job, request, dispatchEvent);
        queueAttempt();
      },
      retryScan() {
        if (dispatchEvent({ type: 'retried' })) queueAttempt();
      },
      closeScan: () => void dispatchEvent({ type: 'scan_closed' }),
      async saveRead() {
        const { job, flow } = get();
        if (job.purpose !== 'read' || flow.phase !== 'inspected') return undefined;
        const draft = createReadDraft(flow.document, services.clock.getNow());
        const currentSave = (save ??= services.validationLog.addValidation(draft));
        return currentSave.catch(() => {
          if (save === currentSave) save = undefined;
          return undefined;
        });
      },
      endFlow() {
        void get().saveRead();
        save = undefined;
        discardScan();
        set(initialState);
      },
    };
  });
}
