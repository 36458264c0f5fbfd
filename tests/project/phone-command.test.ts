import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { runArguments } from '../../scripts/phone/tools';
import { firstReleaseAppId, firstReleaseKeystore } from '../../scripts/phone/first-release';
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

test('an Android key is made once, where only the builder can read it', (t) => {
  process.env.JAVA_HOME = scratchFolder();
  t.after(() => delete process.env.JAVA_HOME);
  mkdirSync(path.join(process.env.JAVA_HOME, 'bin'));
  writeFileSync(path.join(process.env.JAVA_HOME, 'bin/keytool'), '#!/bin/sh\necho key >> "$3"\n', { mode: 0o755 });

  const folder = path.join(scratchFolder(), 'identity');
  const identity = androidIdentity(folder);
  assert.deepEqual(androidIdentity(folder), identity);
  assert.equal(readFileSync(identity.ANDROID_KEYSTORE, 'utf8'), 'key\n');
  assert.match(identity.ANDROID_KEY_PASSWORD, /^\w{48}$/);
  assert.equal(statSync(folder).mode & 0o777, 0o700);
});

const projects = scratchFolder();

function projectWith(files) {
  const project = mkdtempSync(path.join(projects, 'project-'));
  for (const [file, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(project, file)), { recursive: true });
    writeFileSync(path.join(project, file), text);
  }
  return project;
}

test('an iPhone build of 1.0.0 hands its app id to every later build', () => {
  const idIn = (text) => firstReleaseAppId(projectWith({ 'ios/AlignerTracker.xcodeproj/project.pbxproj': text }));
  assert.equal(idIn('PRODUCT_BUNDLE_IDENTIFIER = app.alignertracker;'), 'app.alignertracker');
  assert.equal(idIn('PRODUCT_BUNDLE_IDENTIFIER = "org.my-own.id";'), 'org.my-own.id');
  assert.equal(idIn('ExpoWidgetsTarget PRODUCT_BUNDLE_IDENTIFIER = "app.alignertracker";'), undefined);
  assert.equal(firstReleaseAppId(scratchFolder()), undefined);

  const folder = scratchFolder();
  iosIdentity(folder);
  iosIdentity(folder, 'app.alignertracker');
  assert.deepEqual(iosIdentity(folder), { IOS_APP_ID: 'app.alignertracker' });
});

test('an Android build of 1.0.0 hands its key to every later build, each of which says that it is public', (context) => {
  const warn = context.mock.method(console, 'warn', () => undefined);
  const built = (gradle) => projectWith({ 'android/app/build.gradle': gradle, 'android/app/debug.keystore': 'old' });
  assert.equal(firstReleaseKeystore(built("System.getenv('ANDROID_KEYSTORE')")), undefined);
  assert.equal(firstReleaseKeystore(scratchFolder()), undefined);

  const [project, folder] = [built('android {}'), scratchFolder()];
  androidIdentity(folder, firstReleaseKeystore(project));
  rmSync(project, { recursive: true });
  const { ANDROID_KEYSTORE, ...access } = androidIdentity(folder);
  assert.equal(readFileSync(ANDROID_KEYSTORE, 'utf8'), 'old');
  assert.deepEqual(access, { ANDROID_KEY_ALIAS: 'androiddebugkey', ANDROID_KEY_PASSWORD: 'android' });
  assert.equal(warn.mock.callCount(), 2);
});
