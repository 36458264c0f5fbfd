// Plain JavaScript with no imports from packages, because it runs before any is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const root = new URL('..', import.meta.url);

function packagesIn(lockFile) {
  const location = new URL(lockFile, root);
  return existsSync(location) ? JSON.parse(readFileSync(location, 'utf8')).packages : {};
}

function matchesLockFile() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([name, { version, optional }]) => name === '' || optional || installed[name]?.version === version,
  );
}

/** SQLite is the one package that is compiled for a single major version of Node. */
function sqliteLoads() {
  try {
    createRequire(root)('better-sqlite3')(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

function npm(...args) {
  // Where this Node has its own headers, SQLite is compiled with them: npm's settings may name another Node's.
  const nodeFolder = path.resolve(process.execPath, '../..');
  const hasHeaders = existsSync(path.join(nodeFolder, 'include/node/node.h'));
  const env = { ...process.env, ...(hasHeaders && { npm_config_nodedir: nodeFolder }) };
  // The flags undo what NODE_ENV=production, or an outer `npm install --global`, would pass down.
  const flags = ['--include=dev', '--global=false', '--prefix=.', '--dry-run=false'];
  const { status } = spawnSync('npm', [...args, ...flags], { cwd: root, env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (!matchesLockFile()) {
  console.log('Installing packages. The first time takes a few minutes.');
  npm('ci');
} else if (!sqliteLoads()) {
  console.log(`Building SQLite for Node ${process.version}. This can take a minute or two.`);
  npm('rebuild', 'better-sqlite3');
}
await import('./patch.mjs');
