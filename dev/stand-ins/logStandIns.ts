import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationOutcome } from '../../src/ports/deviceAuthenticator';
import type { ScreenProtection } from '../../src/ports/screenProtection';
import type { Services } from '../../src/ports/services';
import { createValidationLog } from '../../src/services/validations/createValidationLog';
import { createSecureStorageStandIn, type StorageFaults } from './secureStorageStandIn';
import type { StandInContext } from './standInContext';
import { createTemporaryFilesStandIn, getFiles, type FileMap } from './temporaryFilesStandIn';

const PROMPT_DURATION_MS = 600;

export interface LogScenario extends StorageFaults {
  authenticationOutcome: AuthenticationOutcome;
  /** The message of every authentication prompt so far. */
  promptMessages: string[];
  /** Screen capture is blocked while this is not empty. */
  captureBlockKeys: string[];
  isAppSwitcherHidden: boolean;
}

export interface LogStandIns {
  scenario: StoreApi<LogScenario>;
  files: FileMap;
  services: Pick<
    Services,
    | 'secureStorage'
    | 'validationLog'
    | 'deviceAuthenticator'
    | 'screenProtection'
    | 'temporaryFiles'
  >;
}

type LogContext = Pick<StandInContext, 'disk' | 'clock' | 'randomBytes' | 'hasLatency'>;

function createScreenProtectionStandIn(scenario: StoreApi<LogScenario>): ScreenProtection {
  function listOtherKeys(key: string): string[] {
    return scenario.getState().captureBlockKeys.filter((other) => other !== key);
  }

  return {
    blockCapture: async (key) =>
      scenario.setState({ captureBlockKeys: [...listOtherKeys(key), key] }),
    allowCapture: async (key) => scenario.setState({ captureBlockKeys: listOtherKeys(key) }),
    setAppSwitcherHidden: async (isAppSwitcherHidden) => scenario.setState({ isAppSwitcherHidden }),
  };
}

export function createLogStandIns(context: LogContext): LogStandIns {
  const { disk, clock, randomBytes, hasLatency } = context;
  const scenario = createStore<LogScenario>(() => ({
    isKeystoreFailing: false,
    areWritesFailing: false,
    isMemoryOnly: false,
    authenticationOutcome: 'succeeded',
    promptMessages: [],
    captureBlockKeys: [],
    isAppSwitcherHidden: false,
  }));
  const secureStorage = createSecureStorageStandIn(disk, scenario.getState);
  const files = getFiles(disk);

  async function authenticate(promptMessage: string): Promise<AuthenticationOutcome> {
    scenario.setState((state) => ({ promptMessages: [...state.promptMessages, promptMessage] }));
    if (hasLatency) await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    return scenario.getState().authenticationOutcome;
  }

  return {
    scenario,
    files,
    services: {
      secureStorage,
      validationLog: createValidationLog({ secureStorage, clock, randomBytes }),
      deviceAuthenticator: { authenticate },
      screenProtection: createScreenProtectionStandIn(scenario),
      temporaryFiles: createTemporaryFilesStandIn(files),
    },
  };
}
