import { useSettingsStore } from '../useStores';

export function useIsLocked(): boolean {
  return useSettingsStore((state) => state.isLocked);
}
