import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import appConfig from '../../app.config';
import { expo } from '../../app.json';
import { dependencies, devDependencies } from '../../package.json';
import { ROOT, run } from '../../scripts/project';
import { APP_ID, prebuiltProject } from '../support/prebuild';
// Its tests run in this process, so that one prebuild serves both files.
import './prebuilt-widgets';

describe('the native projects that prebuild writes', () => {
  let copy;
  const read = (file) => readFileSync(path.join(copy, file), 'utf8');
  const gradleProperty = (name) => read('android/gradle.properties').match(`\n${name}=(.*)`)?.[1];
  const readPlist = (file) => JSON.parse(JSON.stringify(plist.parse(read(`ios/${file}`))));
  let manifest;

  before(async () => {
    copy = prebuiltProject();
    const file = path.join(copy, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
  });

  test('Gradle has room for the lint of a release', () => {
    assert.equal(gradleProperty('org.gradle.jvmargs'), '-Xmx3072m -XX:MaxMetaspaceSize=1536m');
  });

  const permissions = (isWanted) =>
    manifest['uses-permission']
      .filter(({ $ }) => isWanted($))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android asks for these permissions and no others', () => {
    assert.deepEqual(
      permissions((entry) => entry['tools:node'] !== 'remove' && !entry['android:maxSdkVersion']),
      [
        'CAMERA',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'READ_CALENDAR',
        'SCHEDULE_EXACT_ALARM',
        'USE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_CALENDAR',
      ],
    );
  });

  test('Android asks for storage only up to version 9, whose camera needs it', () => {
    assert.deepEqual(
      permissions((entry) => entry['android:maxSdkVersion'] === '28'),
      ['WRITE_EXTERNAL_STORAGE'],
    );
  });

  test('no library can bring back the microphone, reading storage or drawing over other apps', () => {
    const removed = permissions((entry) => entry['tools:node'] === 'remove');
    for (const name of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW'])
      assert.ok(removed.includes(name), name);
  });

  const RECORDS = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'].map((name) => `database/${name}`);
  const rulesIn = (file) => XML.readXMLAsync({ path: path.join(copy, 'android/app/src/main/res', `${file}.xml`) });
  const places = (rules, flags?) =>
    rules.filter(({ $ }) => $.requireFlags === flags).map(({ $ }) => `${$.domain}/${$.path}`);

  test("Android's transfer takes records and photos, and its cloud the records alone, end-to-end encrypted", async () => {
    const [{ $: application }] = manifest.application;
    assert.deepEqual(
      ['allowBackup', 'dataExtractionRules', 'fullBackupContent'].map((name) => application[`android:${name}`]),
      ['true', '@xml/transfer_rules', '@xml/backup_rules'],
    );
    const rules = (await rulesIn('xml/transfer_rules'))['data-extraction-rules'];
    const [[cloud], [transfer]] = [rules['cloud-backup'], rules['device-transfer']];
    assert.equal(cloud.$.disableIfNoEncryptionCapabilities, 'true');
    assert.deepEqual([places(cloud.include), places(transfer.include)], [RECORDS, [...RECORDS, 'file/photos']]);
  });

  test('Android 9 to 11 does the same, and an older one, which cannot encrypt a backup, takes nothing', async () => {
    const included = (await rulesIn('xml-v28/backup_rules'))['full-backup-content']['include'];
    assert.deepEqual(
      [undefined, 'clientSideEncryption', 'deviceToDeviceTransfer'].map((flags) => places(included, flags)),
      [[], RECORDS, [...RECORDS, 'file/photos']],
    );
    const older = (await rulesIn('xml/backup_rules'))['full-backup-content'];
    assert.deepEqual(places(older['exclude']), ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.']);
  });

  test('those rules name the database that AsyncStorage uses', () => {
    const library = 'node_modules/@react-native-async-storage/async-storage/android/src/main/java';
    const supplier = read(`${library}/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`);
    assert.match(supplier, /DATABASE_NAME = "RKStorage"/);
    assert.equal(gradleProperty('AsyncStorage_useNextStorage'), undefined);
  });

  test("an iPhone's backup takes the records", () => {
    assert.equal(readPlist('AlignerTracker/Info.plist').RCTAsyncStorageExcludeFromBackup, false);
  });

  test('AsyncStorage has room for ten times the longest history', () => {
    assert.ok(Number(gradleProperty('AsyncStorage_db_size_in_MB')) >= 300);
  });

  test("Gradle can find Notifee's core library", () => {
    const [{ url }] = JSON.parse(gradleProperty('android.extraMavenRepos'));
    assert.ok(existsSync(path.join(copy, 'android/app', url, 'app/notifee/core')));
  });

  test('the notification icon is a drawable that the shrinker keeps', () => {
    for (const density of ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])
      assert.ok(existsSync(path.join(copy, `android/app/src/main/res/drawable-${density}/notification_icon.png`)));
    assert.match(read('android/app/src/main/res/raw/notification_icon_keep.xml'), /@drawable\/notification_icon/);
  });

  test("iOS explains each permission in the app's own words, and has no microphone", () => {
    const usage = Object.entries(readPlist('AlignerTracker/Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(usage.map(([key]) => key.slice('NS'.length, -'UsageDescription'.length)).sort(), [
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
      'PhotoLibraryAdd',
      // expo-calendar crashes at start without these two.
      'Reminders',
      'RemindersFullAccess',
    ]);
    for (const [key, wording] of usage) assert.match(wording, /^Aligner Tracker /, key);
  });

  test('a free Apple ID can sign the app and its widgets, whose one entitlement is the group that they share', () => {
    for (const target of ['AlignerTracker', 'ExpoWidgetsTarget']) {
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
        'com.apple.security.application-groups': [`group.${APP_ID}`],
      });
    }
    const ids = read('ios/AlignerTracker.xcodeproj/project.pbxproj').match(
      /(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g,
    );
    assert.deepEqual([...new Set(ids)].sort(), [APP_ID, `${APP_ID}.widgets`]);
  });

  test('the app and its widgets have the build number of this version', () => {
    const { versionCode } = appConfig({ config: expo }).android;
    assert.match(read('android/app/build.gradle'), new RegExp(`versionCode ${versionCode}\\b`));
    for (const target of ['AlignerTracker', 'ExpoWidgetsTarget'])
      assert.equal(readPlist(`${target}/Info.plist`).CFBundleVersion, String(versionCode));
  });

  test('iOS starts the app from a scene, which it requires from version 27', () => {
    const { UISceneConfigurations } = readPlist('AlignerTracker/Info.plist').UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    assert.doesNotMatch(read('ios/AlignerTracker/AppDelegate.swift'), /startReactNative/);
  });

  test("an Android release is signed with the builder's key", () => {
    const gradle = read('android/app/build.gradle');
    assert.equal(gradle.match(/(?<=signingConfig signingConfigs\.)\w+/g).at(-1), 'release');
    assert.match(gradle, /release \{\s+storeFile file\(System.getenv\('ANDROID_KEYSTORE'\)/);
  });

  test('releases leave it to the app to say which servers may use plain HTTP', () => {
    assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
    // iOS ignores this key if NSAllowsLocalNetworking stands beside it.
    assert.deepEqual(readPlist('AlignerTracker/Info.plist').NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
  });
});

test('the iOS app has the project’s own id unless its builder chooses one', () => {
  delete process.env.IOS_APP_ID;
  assert.equal(appConfig({ config: expo }).ios.bundleIdentifier, 'app.alignertracker');
});

test('a paid Apple account can ask for Time Sensitive alerts', (t) => {
  process.env.IOS_TIME_SENSITIVE = '1';
  t.after(() => delete process.env.IOS_TIME_SENSITIVE);
  assert.deepEqual(appConfig({ config: expo }).ios.entitlements, {
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

for (const [platform, expoPlatform, notForIt] of [
  // Android uses neither. expo-widgets would bring an old WorkManager, whose classes clash with Notifee's and fail the build.
  ['android', 'android', ['expo-quick-actions', 'expo-widgets']],
  ['ios', 'apple', ['expo-status-bar', 'react-native-android-widget']],
]) {
  test(`autolinking finds every library with native code for ${platform}, devDependencies included`, () => {
    const ask = (...args) => JSON.parse(run('expo-modules-autolinking', [...args, '--json'], { stdio: 'pipe' }));
    const linked = [
      ...ask('resolve', '--platform', expoPlatform).modules.map(({ packageName }) => packageName),
      ...Object.keys(ask('react-native-config', '--platform', platform).dependencies),
    ];
    const native = Object.keys({ ...dependencies, ...devDependencies }).filter((name) =>
      ['build.gradle', 'build.gradle.kts'].some((file) =>
        existsSync(path.join(ROOT, 'node_modules', name, 'android', file)),
      ),
    );
    assert.ok(native.includes('@notifee/react-native'));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      notForIt,
    );
  });
}
