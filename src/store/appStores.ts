import type { Services } from '../ports/services';
import { createChipStore, type ChipStore } from './chip/chipStore';
import { createCoverStore, type CoverStore } from './cover/coverStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createValidationsStore, type ValidationsStore } from './validations/validationsStore';
import { createVerifyStore, type VerifyStore } from './verify/verifyStore';

export interface AppStores {
  chip: ChipStore;
  cover: CoverStore;
  settings: SettingsStore;
  validations: ValidationsStore;
  verify: VerifyStore;
}

/** Creates all in-memory state of one run of the app. */
export function createAppStores(services: Services): AppStores {
  const chip = createChipStore(services);
  return {
    chip,
    cover: createCoverStore(services),
    settings: createSettingsStore(services),
    validations: createValidationsStore(services),
    verify: createVerifyStore(services, chip),
  };
}
