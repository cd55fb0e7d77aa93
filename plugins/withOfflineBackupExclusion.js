const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// The directory `documents/offline` of src/offline/offlinePaths.js.
const DIRECTORY_NAME = 'offline';

// On Android, expo-file-system's document directory is the backup domain "file".
const EXCLUDE_ELEMENT = `<exclude domain="file" path="${DIRECTORY_NAME}" />`;

// Android 12 and later read dataExtractionRules; earlier versions read fullBackupContent.
const ANDROID_RULES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'offline_backup_rules',
    xml: `<full-backup-content>${EXCLUDE_ELEMENT}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'offline_data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ELEMENT}</cloud-backup>
  <device-transfer>${EXCLUDE_ELEMENT}</device-transfer>
</data-extraction-rules>`,
  },
];

// The flag applies to everything inside the directory, which the app never deletes.
const SWIFT_SOURCE = `    do {
      var offlineDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("${DIRECTORY_NAME}", isDirectory: true)
      try FileManager.default.createDirectory(at: offlineDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try offlineDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding offlineDirectory from backups failed: %@", error.localizedDescription)
    }`;

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { resourceName, xml } of ANDROID_RULES) {
    const content = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
    await writeFile(path.join(directory, `${resourceName}.xml`), content);
  }
  return config;
}

function setRuleAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of ANDROID_RULES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

function insertSwiftSource(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: SWIFT_SOURCE,
    tag: 'offline-backup-exclusion',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '    //',
  }).contents;
  return config;
}

/** Keeps offline areas out of iCloud and Android backups; expo-file-system has no API for this. */
module.exports = function withOfflineBackupExclusion(config) {
  const configWithRuleFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAppDelegate(
    withAndroidManifest(configWithRuleFiles, setRuleAttributes),
    insertSwiftSource,
  );
};
