const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_NAME = 'no_extraction';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = STORAGE_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`);
const rulesXml = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${exclusions.join('')}</cloud-backup>
  <device-transfer>${exclusions.join('')}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH_ANCHOR = '    let delegate = ReactNativeDelegate()\n';
const excludeStorageSwift = `    // The log must not leave the device in a backup. MMKV keeps it in Documents/mmkv.
    var storageUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var storageValues = URLResourceValues()
    storageValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storageUrl, withIntermediateDirectories: true)
    try? storageUrl.setResourceValues(storageValues)

`;

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
function withExtractionRules(config) {
  const configWithFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_NAME}.xml`), rulesXml);
      return mod;
    },
  ]);
  return withAndroidManifest(configWithFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
}

function withExcludedStorageDirectory(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(excludeStorageSwift)) return mod;
    if (!contents.includes(LAUNCH_ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line "${LAUNCH_ANCHOR.trim()}" to insert before`);
    }
    mod.modResults.contents = contents.replace(LAUNCH_ANCHOR, excludeStorageSwift + LAUNCH_ANCHOR);
    return mod;
  });
}

/** Keeps the app's data out of cloud backups and device transfers on both platforms. */
module.exports = function withBackupExclusion(config) {
  return withExcludedStorageDirectory(withExtractionRules(config));
};
