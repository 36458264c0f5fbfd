// Runs the test files that it is given in this one process, so that they load the app and the server only once.
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, describe } from 'node:test';

const FILE_TIMEOUT_MS = 20 * 60_000;
const load = createRequire(__filename);

// A suite for each file keeps its hooks to itself.
for (const file of process.argv.slice(2)) {
  describe(path.relative('.', file), { timeout: FILE_TIMEOUT_MS }, () => void load(path.resolve(file)));
}

// A test that fails with a server still running would otherwise keep the whole run waiting.
after(() => {
  setTimeout(() => {
    console.error('The tests have ended, but one of them left something running.');
    process.exit(1);
  }, 60_000).unref();
});
