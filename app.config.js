const TIME_SENSITIVE = { 'com.apple.developer.usernotifications.time-sensitive': true };

/** Adds to app.json what depends on the builder's Apple account. A free one cannot sign Time Sensitive alerts. */
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    bundleIdentifier: process.env.IOS_APP_ID || config.ios.bundleIdentifier,
    entitlements: process.env.IOS_TIME_SENSITIVE === '1' ? TIME_SENSITIVE : {},
  },
});
