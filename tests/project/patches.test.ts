// The patched code is never compiled here. These show that the installed sources hold what the app relies on.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../scripts/project';

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

test('Notifee on iOS counts seconds, once, for the key that the app sets', () => {
  const [, key] = read('node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCore.m').match(
    /notification\[@"data"\]\[@"(\w+)"\] != nil[^}]*unTrigger = \[UNTimeIntervalNotificationTrigger[^}]*repeats:NO/,
  );
  assert.match(read('lib/device/alerts/notifications.ts'), new RegExp(`\\{ ${key}: `));
});

test('the Android widget’s picture opens only by an address that holds its secret', () => {
  const folder = 'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';
  const provider = read(`${folder}/RNWidgetImageProvider.java`);
  assert.match(provider, /getQueryParameter\("secret"\).*isEqual.*Access denied.*ParcelFileDescriptor\.open/s);
  assert.match(provider, /appendQueryParameter\("secret", getSecret\(context\)\)/);
});
