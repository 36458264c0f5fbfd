import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import appConfig from '../../app.config';
import { expo } from '../../app.json';
import { dropEndingProfiles } from '../../scripts/phone/profiles';
import { buildProblems, processorSettings } from '../../scripts/phone/tools';
import { ROOT } from '../../scripts/project';
import { scratchFolder } from '../support/copy-project';

const homes = scratchFolder();
const ADB = 'Library/Android/sdk/platform-tools/adb';
const adbWith = (...lines) =>
  `[ "$1" = devices ] && printf 'List of devices attached\\n${lines.join('\\n')}\\n' || echo "$2"`;
const READY = {
  'bin/javac': 'echo javac 17.0.15',
  'bin/xcodebuild': 'true',
  'bin/pod': 'echo 1.16.2',
  'bin/security': `echo '1) 0A1B "Apple Development: wearer@example.org (TEAM)"'`,
  [ADB]: adbWith('arm64-v8a\\tdevice'),
};

/** A Mac whose programs are these shell scripts. Each phone's serial number doubles as the name of its processor. */
function macWith(programs = {}, env = {}) {
  const home = mkdtempSync(path.join(homes, 'home-'));
  for (const [file, script] of Object.entries({ ...READY, ...programs })) {
    if (script === null) continue;
    mkdirSync(path.dirname(path.join(home, file)), { recursive: true });
    writeFileSync(path.join(home, file), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }
  return { project: '/work/app', home, system: 'darwin', env: { PATH: path.join(home, 'bin'), ...env } };
}

test('a computer that has everything is told nothing', () => {
  for (const platform of ['ios', 'android']) assert.deepEqual(buildProblems(platform, macWith(), true), []);
  assert.deepEqual(buildProblems('android', macWith({ 'bin/javac': 'echo javac 23 >&2' }), true), []);
});

for (const [platform, computer, named] of [
  ['android', () => macWith({ 'bin/javac': 'echo javac 24.0.1' }), /^JDK 24 cannot/],
  ['android', () => macWith({ 'bin/javac': 'echo javac 1.8.0_392 >&2' }), /^JDK 8 cannot/],
  ['android', () => macWith({ 'bin/javac': null }), /no JDK on the PATH/],
  ['android', () => macWith({}, { JAVA_HOME: homes }), /no JDK in JAVA_HOME/],
  ['android', () => macWith({ [ADB]: null }), /Android SDK was not found/],
  ['android', () => macWith({}, { ANDROID_HOME: homes }), /Android SDK was not found/],
  ['android', () => macWith({ [ADB]: adbWith() }), /No phone is connected/],
  ['android', () => macWith({ [ADB]: adbWith('R58M\\tunauthorized') }), /does not trust this computer/],
  ['android', () => macWith({}, { ANDROID_KEYSTORE: path.join(homes, 'lost') }), /no such file/],
  ['android', () => ({ ...macWith(), project: '/My Apps/app' }), /path has a space/],
  ['ios', () => ({ ...macWith(), project: '/My Apps/app' }), /path has a space/],
  ['ios', () => ({ ...macWith(), system: 'linux' }), /needs a Mac/],
  ['ios', () => macWith({ 'bin/xcodebuild': 'exit 69' }), /Xcode is not ready/],
  ['ios', () => macWith({ 'bin/pod': null }), /CocoaPods is missing/],
  ['ios', () => macWith({ 'bin/security': 'echo 0 valid identities found' }), /no signing certificate/],
]) {
  test(`before an ${platform} build: ${named.source}`, () => {
    const [problem, ...others] = buildProblems(platform, computer(), true);
    assert.match(problem, named);
    assert.deepEqual(others, []);
  });
}

test('the key of 1.0.0 can be named before prebuild has written it', () => {
  assert.deepEqual(buildProblems('android', macWith({}, { ANDROID_KEYSTORE: 'debug.keystore' }), true), []);
});

test('an emulator needs no phone and no certificate', () => {
  const computer = macWith({ [ADB]: adbWith(), 'bin/security': null });
  for (const platform of ['ios', 'android']) assert.deepEqual(buildProblems(platform, computer, false), []);
});

test('the command names every problem at once, and makes nothing', () => {
  const { home, env } = macWith({ 'bin/javac': 'echo javac 25', [ADB]: null });
  const options = { cwd: ROOT, env: { ...env, HOME: home }, encoding: 'utf8' };
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', 'scripts/phone/index.ts', 'android'],
    options,
  );
  assert.match(stderr, /\n- JDK 25 .*\n- The Android SDK/);
  assert.deepEqual([status, readdirSync(home)], [1, ['bin']]);
});

test('only the processors of the connected phones are compiled for, and all of them when in doubt', () => {
  const compiled = (...lines) => Object.values(processorSettings(macWith({ [ADB]: adbWith(...lines) })));
  assert.deepEqual(compiled('arm64-v8a\\tdevice', 'arm64-v8a\\tdevice', 'x86\\toffline'), ['arm64-v8a']);
  assert.deepEqual(compiled('armeabi-v7a\\tdevice', 'x86_64\\tdevice'), ['armeabi-v7a,x86_64']);
  assert.deepEqual([compiled(), compiled('riscv64\\tdevice')], [[], []]);
});

test('a build on day 6 of a free Apple ID drops its own profiles, so that Xcode fetches new ones', () => {
  const home = scratchFolder();
  const folder = path.join(home, 'Library/Developer/Xcode/UserData/Provisioning Profiles');
  mkdirSync(folder, { recursive: true });
  for (const [name, id, ends, isManaged = true] of [
    ['app', 'app.mine', '2027-01-11'],
    ['widgets', 'app.mine.widgets', '2027-01-11'],
    ['made today', 'app.mine', '2027-01-17'],
    ['another app', 'app.mine.other', '2027-01-11'],
    ['made by hand', 'app.mine', '2027-01-11', false],
  ]) {
    const text = `0\x82<key>IsXcodeManaged</key>\n\t<${isManaged}/><key>application-identifier</key>
      <string>A1B2C3D4E5.${id}</string><key>ExpirationDate</key>\n\t<date>${ends}T09:00:00Z</date>\xa0`;
    writeFileSync(path.join(folder, name), text, 'latin1');
  }
  dropEndingProfiles(home, 'app.mine', Date.parse('2027-01-10T12:00Z'));
  assert.deepEqual(readdirSync(folder).sort(), ['another app', 'made by hand', 'made today']);
});

test('a team that Expo saved in app.json does not stop Xcode from renewing a profile', () => {
  const config = { ...expo, ios: { ...expo.ios, appleTeamId: 'A1B2C3D4E5' } };
  assert.equal(appConfig({ config }).ios.appleTeamId, undefined);
});

test('each later version has a higher build number', () => {
  const numbers = ['2.0.0', '2.0.10', '2.11.0', '3.0.0-beta.1'].map(
    (version) => appConfig({ config: { ...expo, version } }).android.versionCode,
  );
  assert.deepEqual(numbers, [2_000_000, 2_000_010, 2_011_000, 3_000_000]);
});

test('a build for Google Play leaves exact alarms for the wearer to allow', (t) => {
  process.env.ANDROID_STORE_BUILD = '1';
  t.after(() => delete process.env.ANDROID_STORE_BUILD);
  assert.deepEqual(
    appConfig({ config: expo }).android.permissions.filter((name) => name.includes('ALARM')),
    ['android.permission.SCHEDULE_EXACT_ALARM'],
  );
});
