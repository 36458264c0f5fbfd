const { readdirSync } = require('node:fs');
const path = require('node:path');

const TIME_SENSITIVE = { 'com.apple.developer.usernotifications.time-sensitive': true };
/** Granted at install, so the first alert is on time. Google Play keeps it for alarm clocks and calendars. */
const EXACT_ALARMS_AT_INSTALL = 'android.permission.USE_EXACT_ALARM';

/** 3.1.4 is build 3001004, so each release counts as an update of the last. */
function buildNumberOf(version) {
  const [major, minor, patch] = version.split('.').map((part) => parseInt(part, 10));
  return major * 1_000_000 + minor * 1000 + patch;
}

/** Permission texts, shortcuts and the widget's name in each language, as `npm run messages` wrote them. */
const LOCALES = Object.fromEntries(
  readdirSync(path.join(__dirname, 'locales/native')).map((file) => [
    path.parse(file).name,
    `./locales/native/${file}`,
  ]),
);

/** Adds to app.json what follows from the version, and what depends on who builds the app. */
module.exports = ({ config }) => ({
  ...config,
  locales: LOCALES,
  ios: {
    ...config.ios,
    buildNumber: String(buildNumberOf(config.version)),
    bundleIdentifier: process.env.IOS_APP_ID || config.ios.bundleIdentifier,
    // A free Apple ID cannot sign this.
    entitlements: process.env.IOS_TIME_SENSITIVE === '1' ? TIME_SENSITIVE : {},
    // Expo saves the chosen team in app.json, and with a team there it no longer lets Xcode renew a profile.
    appleTeamId: undefined,
  },
  android: {
    ...config.android,
    versionCode: buildNumberOf(config.version),
    permissions: [
      ...config.android.permissions,
      ...(process.env.ANDROID_STORE_BUILD === '1' ? [] : [EXACT_ALARMS_AT_INSTALL]),
    ],
  },
});
