import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { StandInContext } from './standInContext';

export interface FaceScenario {}

export interface FaceStandIns {
  scenario: StoreApi<FaceScenario>;
  services: Pick<Services, 'faceMatcher'>;
}

export function createFaceStandIns(_context: StandInContext): FaceStandIns {
  const scenario = createStore<FaceScenario>(() => ({}));
  return { scenario, services: {} as FaceStandIns['services'] };
}
