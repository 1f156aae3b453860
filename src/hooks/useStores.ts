import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '../store/appStores';
import type { ChipState } from '../store/chip/chipStore';
import type { CoverState } from '../store/cover/coverStore';
import type { SettingsState } from '../store/settings/settingsStore';
import type { ValidationsState } from '../store/validations/validationsStore';
import type { VerifyState } from '../store/verify/verifyStore';

export const StoresContext = createContext<AppStores | undefined>(undefined);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

export function useChipStore<Slice>(selector: (state: ChipState) => Slice): Slice {
  return useStore(useStores().chip, selector);
}

export function useCoverStore<Slice>(selector: (state: CoverState) => Slice): Slice {
  return useStore(useStores().cover, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settings, selector);
}

export function useValidationsStore<Slice>(selector: (state: ValidationsState) => Slice): Slice {
  return useStore(useStores().validations, selector);
}

export function useVerifyStore<Slice>(selector: (state: VerifyState) => Slice): Slice {
  return useStore(useStores().verify, selector);
}
