const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A ceiling, not an allocation. The default of 6 MB is a few seasons of records. */
const MEGABYTES = 1024;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES),
    );
    return mod;
  });
