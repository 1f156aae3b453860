import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { StandInContext } from './standInContext';

export interface ChipScenario {}

export interface ChipStandIns {
  scenario: StoreApi<ChipScenario>;
  services: Pick<Services, 'chipReader' | 'trustStore' | 'mrzScanner'>;
}

export function createChipStandIns(_context: StandInContext): ChipStandIns {
  const scenario = createStore<ChipScenario>(() => ({}));
  return { scenario, services: {} as ChipStandIns['services'] };
}
