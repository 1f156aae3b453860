import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import type { ChipStore } from '../chip/chipStore';
export interface VerifyState {
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type VerifyStore = StoreApi<VerifyState>;

export function createVerifyStore(_services: Services, _chipStore: ChipStore): VerifyStore {
  return createStore<VerifyState>(() => ({ endFlow: () => {} }));
}
