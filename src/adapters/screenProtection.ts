import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../ports/screenProtection';

const APP_SWITCHER_KEY = 'app-switcher';
const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // Android takes its snapshot before JavaScript learns of the switch, so FLAG_SECURE stays set.
  return isHidden
    ? preventScreenCaptureAsync(APP_SWITCHER_KEY)
    : allowScreenCaptureAsync(APP_SWITCHER_KEY);
}

export function createScreenProtection(): ScreenProtection {
  return {
    blockCapture: preventScreenCaptureAsync,
    allowCapture: allowScreenCaptureAsync,
    setAppSwitcherHidden,
  };
}
