import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';

export interface ChipState {
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type ChipStore = StoreApi<ChipState>;

export function createChipStore(_services: Services): ChipStore {
  return createStore<ChipState>(() => ({ endFlow: () => {} }));
}
