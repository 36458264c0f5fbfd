import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import plist from '@expo/plist';

import { WIDGET_NAME } from '@/lib/domain/outside/glance';
import { APP_LINK_ROOT, linkActionOf } from '@/lib/domain/outside/links';

import { APP_ID, prebuiltProject } from '../support/prebuild';

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, part]) => part);

describe('what prebuild writes for taps from outside the app', () => {
  let project;
  before(() => (project = prebuiltProject()));
  const read = (file) => readFileSync(path.join(project, file), 'utf8');
  const android = (file) => read(`android/app/src/main/${file}`);
  const ios = (file) => plist.parse(read(`ios/${file}`));

  test('Android has the widget’s receiver, closed to other apps, with its class, period and fonts', () => {
    const [receiver] = android('AndroidManifest.xml').match(/<receiver.*?<\/receiver>/s);
    assert.match(receiver, new RegExp(`android:name=".widget.${WIDGET_NAME}" android:exported="false"`));
    assert.deepEqual(found(receiver, /<action android:name="(.*?)"/g), [
      'android.appwidget.action.APPWIDGET_UPDATE',
      'app.alignertracker.WIDGET_CLICK',
    ]);
    assert.match(android(`java/app/alignertracker/widget/${WIDGET_NAME}.java`), /extends RNWidgetProvider/);
    assert.match(android(`res/${found(receiver, /resource="@(.*?)"/g)[0]}.xml`), /updatePeriodMillis="1800000"/);
    const fonts = new Set(found(read('components/widgets/AndroidWidget.tsx'), /'(Inter_\w+)'/g));
    const bundled = readdirSync(path.join(project, 'android/app/src/main/assets/fonts'));
    assert.deepEqual(
      bundled,
      [...fonts].sort().map((font) => `${font}.ttf`),
    );
  });

  test('Android’s icon shortcuts and NFC stickers are the app’s links, and an old link is not repeated', () => {
    const manifest = android('AndroidManifest.xml');
    assert.match(manifest, /android.app.shortcuts" android:resource="@xml\/shortcuts"/);
    assert.equal(`${found(manifest, /NDEF_DISCOVERED.*?android:scheme="(.*?)"/gs)}://`, APP_LINK_ROOT);
    const shortcuts = android('res/xml/shortcuts.xml');
    assert.deepEqual(found(shortcuts, /android:data="(.*?)"/g).map(linkActionOf), ['in', 'out']);
    assert.deepEqual(
      found(shortcuts, /@string\/(\w+)/g),
      found(android('res/values/strings.xml'), /"(shortcut_\w+)"/g),
    );
    const activity = android('java/app/alignertracker/MainActivity.kt');
    assert.match(activity, /LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s);
    assert.equal(activity.match(/fun onNewIntent/g).length, 1);
  });

  test('iOS has the widget extension, with every size and the Live Activity', () => {
    const xcode = read('ios/AlignerTracker.xcodeproj/project.pbxproj');
    assert.match(xcode, /com\.apple\.product-type\.app-extension/);
    assert.ok(xcode.includes(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}.widgets"`));
    assert.match(read('ios/Podfile'), /target "ExpoWidgetsTarget"/);
    assert.match(read('ios/ExpoWidgetsTarget/index.swift'), new RegExp(`${WIDGET_NAME}\\(\\)\\s+WidgetLiveActivity`));
    assert.match(
      read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
      /\.systemSmall, \.systemMedium, \.accessoryCircular, \.accessoryRectangular, \.accessoryInline/,
    );
    assert.equal(ios('AlignerTracker/Info.plist').NSSupportsLiveActivities, true);
  });

  test('both iOS targets share one app group, and neither asks for remote push', () => {
    for (const target of ['AlignerTracker', 'ExpoWidgetsTarget']) {
      const entitlements = ios(`${target}/${target}.entitlements`);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
      assert.equal(entitlements['aps-environment'], undefined);
      assert.equal(ios(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier, `group.${APP_ID}`);
    }
  });

  test('the icon on iOS offers In and Out', () => {
    const items = ios('AlignerTracker/Info.plist').UIApplicationShortcutItems;
    assert.deepEqual(
      items.map((item) => linkActionOf(item.UIApplicationShortcutItemType)),
      ['in', 'out'],
    );
  });
});
