import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { runArguments } from '../../scripts/phone/arguments';
import { androidIdentity, iosIdentity } from '../../scripts/phone/identity';
import { scratchFolder } from '../support/copy-project';

const command = (platform, ...options) => runArguments(platform, options).join(' ');

test('the phone commands install a release on a connected phone, unless asked for a debug build', () => {
  assert.equal(command('ios'), 'run:ios --configuration Release --no-bundler --device');
  assert.equal(command('android'), 'run:android --variant release --no-bundler --device');
  assert.equal(command('android', '-d', 'Pixel'), 'run:android --variant release --no-bundler -d Pixel');
  assert.equal(command('ios', '--debug', '--port', '8082'), 'run:ios --port 8082');
});

test('each builder gets an iOS app id of their own, and keeps it', () => {
  const folder = scratchFolder();
  const identity = iosIdentity(folder);
  assert.match(identity.IOS_APP_ID, /^app\.alignertracker\.[a-z][a-z\d]+$/);
  assert.deepEqual(iosIdentity(folder), identity);
  assert.notDeepEqual(iosIdentity(scratchFolder()), identity);
});

test('an Android key is made once, where only the builder can read it', () => {
  process.env.JAVA_HOME = scratchFolder();
  mkdirSync(path.join(process.env.JAVA_HOME, 'bin'));
  writeFileSync(path.join(process.env.JAVA_HOME, 'bin/keytool'), '#!/bin/sh\necho key >> "$3"\n', { mode: 0o755 });

  const folder = path.join(scratchFolder(), 'identity');
  const identity = androidIdentity(folder);
  assert.deepEqual(androidIdentity(folder), identity);
  assert.equal(readFileSync(identity.ANDROID_KEYSTORE, 'utf8'), 'key\n');
  assert.match(identity.ANDROID_KEY_PASSWORD, /^\w{48}$/);
  assert.equal(statSync(folder).mode & 0o777, 0o700);
});
