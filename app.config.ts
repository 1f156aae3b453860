import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sigilo';
const BRAND_NAVY = '#002887';
const EMRTD_APPLICATION_ID = 'A0000002471001';

const usageTexts = {
  en: {
    NFCReaderUsageDescription: 'Sigilo reads the chip in your ID card or passport on this phone.',
    NSCameraUsageDescription:
      'Sigilo uses the camera to scan your document or a QR code and to take a selfie. The pictures stay on this phone.',
    NSFaceIDUsageDescription: 'Sigilo uses Face ID to unlock your validations.',
    NSPhotoLibraryAddUsageDescription: 'Sigilo saves the covered copy to your photos.',
    NSPhotoLibraryUsageDescription: 'Sigilo opens only the photo that you pick, to cover it.',
  },
  es: {
    NFCReaderUsageDescription: 'Sigilo lee el chip de tu DNI o pasaporte en este teléfono.',
    NSCameraUsageDescription:
      'Sigilo usa la cámara para escanear tu documento o un código QR y para hacerte un selfi. Las imágenes se quedan en este teléfono.',
    NSFaceIDUsageDescription: 'Sigilo usa Face ID para desbloquear tus validaciones.',
    NSPhotoLibraryAddUsageDescription: 'Sigilo guarda la copia tapada en tus fotos.',
    NSPhotoLibraryUsageDescription: 'Sigilo solo abre la foto que elijas, para taparla.',
  },
};

/** The required-reason APIs that React Native, the Expo modules and MMKV call. */
const accessedApiReasons = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** Declared by the template or by a library for features that the app does not use. */
const unusedAndroidPermissions = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Sigilo',
  slug: 'sigilo',
  scheme: 'sigilo',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: { ios: usageTexts.en }, es: { ios: usageTexts.es } },
  extra: { buildDate: new Date().toISOString() },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.nfc.readersession.formats': ['TAG', 'PACE'] },
    infoPlist: { ...usageTexts.en, CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(accessedApiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundColor: BRAND_NAVY,
    },
    blockedPermissions: unusedAndroidPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BRAND_NAVY },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(usageTexts) }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-local-authentication',
    [
      'react-native-nfc-manager',
      { includeNdefEntitlement: false, selectIdentifiers: [EMRTD_APPLICATION_ID] },
    ],
    './plugins/withBackupExclusion',
    './plugins/withOptionalHardware',
  ],
};

export default config;
