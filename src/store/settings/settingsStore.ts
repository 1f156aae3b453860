import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationFailure } from '../../ports/deviceAuthenticator';
import type { Services } from '../../ports/services';
import { readAppLockSetting, writeAppLockSetting } from '../../services/settings/appLockSetting';

export type ActionFailure = AuthenticationFailure | 'not_saved';
export type ActionOutcome = 'succeeded' | ActionFailure;

export interface SettingsState {
  isAppLockEnabled: boolean;
  isLocked: boolean;
  isAuthenticating: boolean;
  /** Why the last `unlock` since the app came to the foreground failed. */
  unlockFailure?: AuthenticationFailure;
  unlock(promptMessage: string): Promise<void>;
  relock(): void;
  /** Authenticates in both directions, so a lock that the holder cannot open is never enabled. */
  setAppLock(isEnabled: boolean, promptMessage: string): Promise<ActionOutcome>;
  clearAllData(promptMessage: string): Promise<ActionOutcome>;
}

export type SettingsStore = StoreApi<SettingsState>;

type SettingsServices = Pick<
  Services,
  'deviceAuthenticator' | 'secureStorage' | 'temporaryFiles' | 'validationLog'
>;

export function createSettingsStore(services: SettingsServices): SettingsStore {
  const { deviceAuthenticator, secureStorage, temporaryFiles, validationLog } = services;
  const isEnabledAtLaunch = readAppLockSetting(secureStorage);

  return createStore<SettingsState>((set, get) => {
    async function runAuthenticated(
      promptMessage: string,
      runAction: () => Promise<void> | void,
    ): Promise<ActionOutcome> {
      if (get().isAuthenticating) return 'cancelled';
      set({ isAuthenticating: true });
      const outcome = await deviceAuthenticator.authenticate(promptMessage);
      set({ isAuthenticating: false });
      return outcome === 'succeeded' ? runWrite(runAction) : outcome;
    }

    async function deleteAllData(): Promise<void> {
      await Promise.all([
        validationLog.clearLog(),
        temporaryFiles.wipeExports(),
        temporaryFiles.wipeCache(),
      ]);
    }

    return {
      isAppLockEnabled: isEnabledAtLaunch,
      isLocked: isEnabledAtLaunch,
      isAuthenticating: false,
      async unlock(promptMessage) {
        if (get().isAuthenticating) return;
        set({ isAuthenticating: true });
        const outcome = await deviceAuthenticator.authenticate(promptMessage);
        const unlockFailure = outcome === 'succeeded' ? undefined : outcome;
        set({ isAuthenticating: false, isLocked: unlockFailure !== undefined, unlockFailure });
      },
      // Android's passcode screen sends the app to the background before the prompt resolves, so
      // a successful prompt still ends unlocked.
      relock: () => set({ isLocked: get().isAppLockEnabled, unlockFailure: undefined }),
      setAppLock: (isEnabled, promptMessage) =>
        runAuthenticated(promptMessage, () => {
          writeAppLockSetting(secureStorage, isEnabled);
          set({ isAppLockEnabled: isEnabled, isLocked: false, unlockFailure: undefined });
        }),
      clearAllData: (promptMessage) =>
        get().isAppLockEnabled
          ? runAuthenticated(promptMessage, deleteAllData)
          : runWrite(deleteAllData),
    };
  });
}

async function runWrite(write: () => Promise<void> | void): Promise<ActionOutcome> {
  try {
    await write();
    return 'succeeded';
  } catch {
    return 'not_saved';
  }
}
