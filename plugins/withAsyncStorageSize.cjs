const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's limit on Android from 6 MB to `sizeMb`. */
module.exports = function withAsyncStorageSize(appConfig, { sizeMb }) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb)
    );
    return config;
  });
};
