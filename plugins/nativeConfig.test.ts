import { execFileSync } from 'node:child_process';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const config = JSON.parse(output);
  ios = { ...config.ios, ...config._internal.modResults.ios, locales: config.locales };
  android = config._internal.modResults.android;
});

function listUsageKeys(plist) {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

describe('iOS', () => {
  test('the NFC entitlement allows tags and PACE polling, and not NDEF', () => {
    expect(ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual([
      'TAG',
      'PACE',
    ]);
  });

  test('the eMRTD application identifier is listed', () => {
    const key = 'com.apple.developer.nfc.readersession.iso7816.select-identifiers';

    expect(ios.infoPlist[key]).toEqual(['A0000002471001']);
  });

  test('every usage text is our own', () => {
    const usageKeys = listUsageKeys(ios.infoPlist).filter(
      (key) => key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(usageKeys.map((key) => [key, ios.infoPlist[key]]))).toEqual(
      ios.locales.en.ios,
    );
  });

  test('every usage text is translated into Spanish', () => {
    expect(listUsageKeys(ios.locales.es.ios)).toEqual(listUsageKeys(ios.locales.en.ios));
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the barcode scanner library is left out', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});

describe('Android', () => {
  test('only the permissions in use are requested', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('cloud backup and device transfer are off', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
  });

  test('a device without NFC can install the app', () => {
    expect(android.manifest.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.nfc', 'android:required': 'false' },
    });
  });

  test('ML Kit is left out', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.camera.barcode-scanner-enabled',
      value: 'false',
    });
  });
});
