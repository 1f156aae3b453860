import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';

export interface CoverState {
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type CoverStore = StoreApi<CoverState>;

export function createCoverStore(_services: Services): CoverStore {
  return createStore<CoverState>(() => ({ endFlow: () => {} }));
}
