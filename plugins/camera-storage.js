const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9 = '28';

/** Up to Android 9 the image picker will not open the camera without this permission. Later phones never see it. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const { $: permission } = android.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    Object.assign(permission, { 'android:maxSdkVersion': ANDROID_9, 'tools:replace': 'android:maxSdkVersion' });
    return android;
  });
