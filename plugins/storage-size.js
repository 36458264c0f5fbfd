const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** On Android, AsyncStorage refuses to grow past 6 MB. The new size is a ceiling, and reserves nothing. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    gradle.modResults = updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return gradle;
  });
