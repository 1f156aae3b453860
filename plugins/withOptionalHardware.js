const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.nfc',
];

/** Lets devices without these features install the app: covering and the log need neither. */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !FEATURE_NAMES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...FEATURE_NAMES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' },
      })),
    ];
    return mod;
  });
};
