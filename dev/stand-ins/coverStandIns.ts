import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { StandInContext } from './standInContext';

export interface CoverScenario {}

export interface CoverStandIns {
  scenario: StoreApi<CoverScenario>;
  services: Pick<Services, 'textDetector' | 'photoPicker' | 'pdfPrinter' | 'fonts' | 'shareSheet'>;
}

export function createCoverStandIns(_context: StandInContext): CoverStandIns {
  const scenario = createStore<CoverScenario>(() => ({}));
  return { scenario, services: {} as CoverStandIns['services'] };
}
