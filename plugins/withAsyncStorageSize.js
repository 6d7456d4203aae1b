const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = '200';

/** Raises AsyncStorage's 6 MB limit on Android, which the case cache and the outbox would exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });
};
