import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import type { ChipJob } from './chipJob';

export interface ChipState {
  job: ChipJob;
  /** Ends any current flow and begins one for `job`. The caller then opens the `ChipKey` route. */
  startJob: (job: ChipJob) => void;
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type ChipStore = StoreApi<ChipState>;

export function createChipStore(_services: Services): ChipStore {
  return createStore<ChipState>((set) => ({
    job: { purpose: 'read' },
    startJob: (job) => set({ job }),
    endFlow: () => set({ job: { purpose: 'read' } }),
  }));
}
