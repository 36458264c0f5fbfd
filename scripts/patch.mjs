// Applies patches/, each of which holds its reason. A patch is for one version of its package, and any other is an error.
// This is not a `postinstall` script, as that would also run for those who install only the built server.
import { spawnSync } from 'node:child_process';

const command = ['node_modules/patch-package/index.js', '--error-on-fail', '--error-on-warn'];
const { status, stdout, stderr } = spawnSync(process.execPath, command, { cwd: new URL('..', import.meta.url) });
if (status !== 0) {
  console.error(`${stdout}${stderr}`);
  process.exit(1);
}
