const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const LIMITS = '-Xmx3072m -XX:MaxMetaspaceSize=1536m';

/** A release lints every native library, which can exhaust the template's 512 MB of metaspace and fail or hang the build. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'org.gradle.jvmargs', LIMITS);
    return gradle;
  });
