// Builds a release of the app and installs it on a connected phone. With `--debug` the app runs from Metro instead.
import { readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { ROOT, run } from '../project';
import { runArguments } from './arguments';
import { firstReleaseAppId, firstReleaseKeystore } from './first-release';
import { androidIdentity, iosIdentity } from './identity';

/** Outside the checkout, so that a new clone can still update the installed app. */
const IDENTITY_FOLDER = path.join(homedir(), '.aligner-tracker');

const [platform, ...options] = process.argv.slice(2);
const inherited = platform === 'ios' ? firstReleaseAppId(ROOT) : firstReleaseKeystore(ROOT);
if (inherited && !process.env.EXPO_PUBLIC_API_URL) {
  console.error(
    'This updates release 1.0.0, which did not store its server on the phone. Set EXPO_PUBLIC_API_URL to the address\n' +
      'that you built it with (http://localhost:3333 if you gave none), and run this again.',
  );
  process.exit(1);
}
const env =
  platform === 'ios'
    ? { ...process.env, ...iosIdentity(IDENTITY_FOLDER, process.env.IOS_APP_ID || inherited) }
    : { ...androidIdentity(IDENTITY_FOLDER, inherited), ...process.env };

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
