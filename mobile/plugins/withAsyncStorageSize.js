const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the limit of AsyncStorage's Android database. Years of sessions exceed the default 6 MB. */
module.exports = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
