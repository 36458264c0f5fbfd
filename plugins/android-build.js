// What the app needs changed in the template of an Android project.
const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const ANDROID_9 = '28';

// With no key, a release fails on the missing file and a debug build goes ahead.
const OWN_KEY = `
android {
    signingConfigs {
        release {
            storeFile file(System.getenv('ANDROID_KEYSTORE') ?: 'ANDROID_KEYSTORE-is-not-set')
            storePassword System.getenv('ANDROID_KEY_PASSWORD') ?: ''
            keyAlias System.getenv('ANDROID_KEY_ALIAS') ?: ''
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: ''
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

/** Expo's template signs releases with a public key, so anyone could sign an "update" that reads the app's data. */
const withOwnKey = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(OWN_KEY)) gradle.modResults.contents += OWN_KEY;
    return gradle;
  });

const withLargerLimits = (config, { storageMegabytes }) =>
  withGradleProperties(config, (gradle) => {
    const set = (name, value) =>
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, name, value);
    // AsyncStorage refuses to grow past 6 MB. The new size is a ceiling, and reserves nothing.
    set('AsyncStorage_db_size_in_MB', String(storageMegabytes));
    // A release lints every native library, which can exhaust the template's 512 MB of metaspace and fail or hang.
    set('org.gradle.jvmargs', '-Xmx3072m -XX:MaxMetaspaceSize=1536m');
    return gradle;
  });

/** Up to Android 9 the image picker will not open the camera without this permission. Later phones never see it. */
const withCameraStorage = (config) =>
  withAndroidManifest(config, (android) => {
    const { $: permission } = android.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    Object.assign(permission, { 'android:maxSdkVersion': ANDROID_9, 'tools:replace': 'android:maxSdkVersion' });
    return android;
  });

module.exports = (config, options) => withPlugins(config, [withOwnKey, [withLargerLimits, options], withCameraStorage]);
