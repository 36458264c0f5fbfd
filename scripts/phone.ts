import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run } from './project';

const [platform, ...options] = process.argv.slice(2);
const packageFile = path.join(ROOT, 'package.json');
const original = readFileSync(packageFile);

// Prebuild copies Expo and React Native into `dependencies`, from where everyone who installs the server would get them.
try {
  run('expo', ['prebuild', '--platform', platform, '--no-install', '--template', require.resolve('expo/template.tgz')]);
} finally {
  writeFileSync(packageFile, original);
}
run('expo', [`run:${platform}`, ...options]);
