const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of AsyncStorage's database on Android, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
