// npm runs this when it packs the project or installs it from Git, and both need the build.
// It also runs it after a plain install in a checkout, which needs only the patches.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isDependency =
  process.env.npm_config_global === 'true' || realpathSync(process.env.npm_config_local_prefix) !== process.cwd();

// The output goes to stderr, as callers of `npm pack` read the tarball's name from stdout.
if (isPacking || isDependency) execSync('npm run build', { stdio: ['ignore', 2, 2] });
else if (existsSync('node_modules/patch-package')) await import('./patch.mjs');
