// npm runs this when it packs the project or installs it from Git, and both need the build.
// It also runs it after a plain install in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project, npm_config_global: isGlobal } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isDependency = isGlobal === 'true' || realpathSync(project) !== process.cwd();

// The output goes to stderr, as callers of `npm pack` read the tarball's name from stdout.
if (isPacking || isDependency) execSync('npm run build', { stdio: ['ignore', 2, 2] });
