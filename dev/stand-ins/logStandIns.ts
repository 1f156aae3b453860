import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { StandInContext } from './standInContext';

export interface LogScenario {}

export interface LogStandIns {
  scenario: StoreApi<LogScenario>;
  services: Pick<
    Services,
    | 'secureStorage'
    | 'validationLog'
    | 'deviceAuthenticator'
    | 'screenProtection'
    | 'temporaryFiles'
  >;
}

export function createLogStandIns(_context: StandInContext): LogStandIns {
  const scenario = createStore<LogScenario>(() => ({}));
  return { scenario, services: {} as LogStandIns['services'] };
}
