// Builds a release of the app and installs it on a connected phone. With `--debug` the app runs from Metro instead.
import { readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

import { ROOT, run } from '../project';
import { runArguments } from './arguments';
import { androidIdentity, iosIdentity } from './identity';

/** Outside the checkout, so that a new clone can still update the installed app. */
const IDENTITY_FOLDER = path.join(homedir(), '.aligner-tracker');

const [platform, ...options] = process.argv.slice(2);
const identityOf = platform === 'ios' ? iosIdentity : androidIdentity;
const env = { ...identityOf(IDENTITY_FOLDER), ...process.env };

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
