import Constants from 'expo-constants';
import { DeviceType, deviceType, hasPlatformFeatureAsync } from 'expo-device';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Device, DeviceInfo } from '../ports/device';

/** The part of the embedded app config that app.config.ts writes for this adapter. */
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ buildDate: z.iso.datetime() }),
});

export function createDevice(): Device {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  const info: DeviceInfo = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    isTablet: deviceType === DeviceType.TABLET,
    languageTags: getLocales().map((locale) => locale.languageTag),
    appVersion: version,
    buildDate: new Date(extra.buildDate),
  };
  // Android classes an unfolded foldable phone as a tablet. iOS answers false to every feature.
  void hasPlatformFeatureAsync('android.hardware.sensor.hinge_angle').then((isFoldable) => {
    if (isFoldable) info.isTablet = false;
  });
  return { getInfo: () => info, openAppSettings: openSettings };
}
