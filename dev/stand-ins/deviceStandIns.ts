import { createStore, type StoreApi } from 'zustand/vanilla';

import packageJson from '../../package.json';
import type { DeviceInfo } from '../../src/ports/device';
import type { HapticPattern } from '../../src/ports/feedback';
import type { LifecycleState } from '../../src/ports/lifecycle';
import type { Services } from '../../src/ports/services';

export interface DeviceScenario extends DeviceInfo {
  lifecycleState: LifecycleState;
  /** Added to the system time. */
  clockOffsetMs: number;
  clipboardText: string;
  playedHaptics: HapticPattern[];
  spokenTexts: string[];
  settingsOpenCount: number;
}

export interface DeviceStandIns {
  scenario: StoreApi<DeviceScenario>;
  services: Pick<Services, 'clipboard' | 'clock' | 'device' | 'feedback' | 'lifecycle'>;
}

export function createDeviceStandIns(): DeviceStandIns {
  const scenario = createStore<DeviceScenario>(() => ({
    platform: 'ios',
    isTablet: false,
    languageTags: ['en-GB'],
    appVersion: packageJson.version,
    buildDate: new Date('2025-01-01T00:00:00Z'),
    lifecycleState: 'active',
    clockOffsetMs: 0,
    clipboardText: '',
    playedHaptics: [],
    spokenTexts: [],
    settingsOpenCount: 0,
  }));
  const { getState, setState, subscribe } = scenario;

  return {
    scenario,
    services: {
      clipboard: {
        readText: async () => getState().clipboardText,
        writeText: async (clipboardText) => setState({ clipboardText }),
      },
      clock: { getNow: () => new Date(Date.now() + getState().clockOffsetMs) },
      device: {
        getInfo: getState,
        openAppSettings: async () =>
          setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
      },
      feedback: {
        playHaptic: (pattern) =>
          setState({ playedHaptics: [...getState().playedHaptics, pattern] }),
        speakText: (text) => setState({ spokenTexts: [...getState().spokenTexts, text] }),
      },
      lifecycle: {
        getState: () => getState().lifecycleState,
        subscribe: (listener) =>
          subscribe(({ lifecycleState }, previous) => {
            if (lifecycleState !== previous.lifecycleState) listener(lifecycleState);
          }),
      },
    },
  };
}
