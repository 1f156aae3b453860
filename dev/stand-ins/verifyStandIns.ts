import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { StandInContext } from './standInContext';

export interface VerifyScenario {}

export interface VerifyStandIns {
  scenario: StoreApi<VerifyScenario>;
  services: Pick<Services, 'callbackClient' | 'network' | 'links'>;
}

export function createVerifyStandIns(_context: StandInContext): VerifyStandIns {
  const scenario = createStore<VerifyScenario>(() => ({}));
  return { scenario, services: {} as VerifyStandIns['services'] };
}
