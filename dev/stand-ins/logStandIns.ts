import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationOutcome } from '../../src/ports/deviceAuthenticator';
import type { ScreenProtection } from '../../src/ports/screenProtection';
import type { Services } from '../../src/ports/services';
import { openEncryptedStore } from '../../src/services/storage/encryptedStore';
import { createValidationLog } from '../../src/services/validations/createValidationLog';
import { addSampleRows, SAMPLE_ROW_COUNT } from '../specimens/sampleValidations';
import {
  createSecureStorageStandIn,
  eraseKeystore,
  type StorageFaults,
} from './secureStorageStandIn';
import type { StandInContext } from './standInContext';
import { createTemporaryFilesStandIn, getFiles, type FileMap } from './temporaryFilesStandIn';

const PROMPT_DURATION_MS = 600;
/** The key is read once, at launch, so a keystore failure is requested for the next launch. */
const KEYSTORE_FAILURE_REQUEST_KEY = 'scenario/failKeystore';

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
  /** These two take effect at the next launch. */
  requestKeystoreFailure(): void;
  loseKey(): void;
  addSampleRows(rowCount?: number): Promise<void>;
  /** Adds a row and overwrites its stored value. */
  addUnreadableRow(storedValue: string): Promise<void>;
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
    isKeystoreFailing: disk.getItem(KEYSTORE_FAILURE_REQUEST_KEY) !== null,
    areWritesFailing: false,
    isMemoryOnly: false,
    authenticationOutcome: 'succeeded',
    promptMessages: [],
    captureBlockKeys: [],
    isAppSwitcherHidden: false,
  }));
  disk.removeItem(KEYSTORE_FAILURE_REQUEST_KEY);
  const secureStorage = createSecureStorageStandIn(disk, scenario.getState);
  const validationLog = createValidationLog({ secureStorage, clock, randomBytes });
  const files = getFiles(disk);

  async function authenticate(promptMessage: string): Promise<AuthenticationOutcome> {
    scenario.setState((state) => ({ promptMessages: [...state.promptMessages, promptMessage] }));
    if (hasLatency) await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    return scenario.getState().authenticationOutcome;
  }

  return {
    scenario,
    files,
    requestKeystoreFailure: () => disk.setItem(KEYSTORE_FAILURE_REQUEST_KEY, 'true'),
    loseKey: () => eraseKeystore(disk),
    addSampleRows: (rowCount = SAMPLE_ROW_COUNT) => addSampleRows(validationLog, rowCount),
    async addUnreadableRow(storedValue) {
      const { locator } = await validationLog.addValidation({ type: 'cover', status: 'completed' });
      const store = await openEncryptedStore(secureStorage, randomBytes);
      store.setValue(`row/${locator}`, storedValue);
    },
    services: {
      secureStorage,
      validationLog,
      deviceAuthenticator: { authenticate },
      screenProtection: createScreenProtectionStandIn(scenario),
      temporaryFiles: createTemporaryFilesStandIn(files),
    },
  };
}
