// Builds a release of the app and installs it on a connected phone. With `--debug` the app runs from Metro instead.
import { readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { ROOT, run } from '../project';
import { firstReleaseAppId, firstReleaseKeystore } from './first-release';
import { androidIdentity, iosIdentity } from './identity';
import { dropEndingProfiles } from './profiles';
import { androidSdk, buildProblems, processorSettings, runArguments } from './tools';

/** Outside the checkout, so that a new clone can still update the installed app. */
const IDENTITY_FOLDER = path.join(homedir(), '.aligner-tracker');

const [platform, ...options] = process.argv.slice(2);
const computer = { project: ROOT, home: homedir(), system: process.platform, env: process.env };
const inherited = platform === 'ios' ? firstReleaseAppId(ROOT) : firstReleaseKeystore(ROOT);
// With options, the builder may mean an emulator that is not running yet.
const isForConnectedPhone = options.length === 0;

const problems = buildProblems(platform, computer, isForConnectedPhone);
if (inherited && !process.env.EXPO_PUBLIC_API_URL) {
  problems.push(
    'This updates release 1.0.0, which did not store its server on the phone. Set EXPO_PUBLIC_API_URL to the address ' +
      'that you built it with (http://localhost:3333 if you gave none).',
  );
}
if (problems.length > 0) {
  console.error(['Nothing was built. Mend this, and run the command again:', ...problems].join('\n- '));
  process.exit(1);
}

function iosSettings(): NodeJS.ProcessEnv {
  const identity = iosIdentity(IDENTITY_FOLDER, process.env.IOS_APP_ID || inherited);
  dropEndingProfiles(homedir(), identity.IOS_APP_ID, Date.now());
  return { ...process.env, ...identity };
}

function androidSettings(): NodeJS.ProcessEnv {
  const isForStore = process.env.ANDROID_STORE_BUILD === '1';
  return {
    ...androidIdentity(IDENTITY_FOLDER, inherited),
    ...(isForConnectedPhone && !isForStore && processorSettings(computer)),
    ...process.env,
    // Gradle does not look in the usual places by itself.
    ANDROID_HOME: androidSdk(computer),
  };
}

const env = platform === 'ios' ? iosSettings() : androidSettings();

// Prebuild copies Expo and React Native into `dependencies`, from where everyone who installs the server would get them.
const packageFile = path.join(ROOT, 'package.json');
const original = readFileSync(packageFile);
try {
  const template = require.resolve('expo/template.tgz');
  run('expo', ['prebuild', '--platform', platform, '--no-install', '--template', template], { env });
} finally {
  writeFileSync(packageFile, original);
}
run('expo', runArguments(platform, options), { env });
