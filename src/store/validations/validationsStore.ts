import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';

export interface ValidationsState {}

export type ValidationsStore = StoreApi<ValidationsState>;

export function createValidationsStore(_services: Services): ValidationsStore {
  return createStore<ValidationsState>(() => ({}));
}
