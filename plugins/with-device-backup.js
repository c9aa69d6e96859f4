const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/** @type {ConfigPlugin} */
function withIosBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

/** @type {ConfigPlugin} */
function withAndroidBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'true';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** @type {ConfigPlugin} */
function withAndroidBackupRules(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await fs.cp(
        path.join(__dirname, 'android-backup-rules'),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
}

/**
 * Includes AsyncStorage in the operating system's backup, so that data survives a move to a new
 * phone. On Android the rules cover device transfer and encrypted cloud backup, and only the
 * `database` domain: the session token is in `sharedpref` and is never copied.
 *
 * @type {ConfigPlugin}
 */
module.exports = function withDeviceBackup(config) {
  return withPlugins(config, [withIosBackup, withAndroidBackupAttributes, withAndroidBackupRules]);
};
