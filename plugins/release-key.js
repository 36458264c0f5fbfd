const { withAppBuildGradle } = require('expo/config-plugins');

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
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(OWN_KEY)) gradle.modResults.contents += OWN_KEY;
    return gradle;
  });
