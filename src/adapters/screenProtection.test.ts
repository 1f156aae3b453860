import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenProtection } from './screenProtection';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

test('iOS blurs the app switcher and still allows screenshots', async () => {
  Platform.OS = 'ios';
  await createScreenProtection().setAppSwitcherHidden(true);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
});

test('Android sets and clears FLAG_SECURE under a key of its own', async () => {
  Platform.OS = 'android';
  const protection = createScreenProtection();
  await protection.blockCapture('consent');
  await protection.setAppSwitcherHidden(true);
  await protection.setAppSwitcherHidden(false);
  expect(ScreenCapture.preventScreenCaptureAsync.mock.calls).toEqual([
    ['consent'],
    ['app-switcher'],
  ]);
  expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual([['app-switcher']]);
});
