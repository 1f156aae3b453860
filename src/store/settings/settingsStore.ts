import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';

export interface SettingsState {}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(_services: Services): SettingsStore {
  return createStore<SettingsState>(() => ({}));
}
