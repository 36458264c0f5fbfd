import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { ROOT } from '../../scripts/project';
import { Account } from '../browser/support/account';
import { BuiltServer } from '../browser/support/server';
import { copyProject, scratchFolder } from '../support/copy-project';
import { wornBetween } from '../support/records';

// Where npm has to compile SQLite, optimising it would be most of this test's time.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };
const execute = (cwd, command, ...args) => promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity });

async function install(source) {
  const project = scratchFolder();
  writeFileSync(path.join(project, 'package.json'), '{ "private": true }');
  await execute(project, 'npm', 'install', '--prefer-offline', source);
  assert.ok(!existsSync(path.join(project, 'node_modules/react-native')), 'it brings none of the build tools');
  return path.join(project, 'node_modules/.bin/aligner-tracker');
}

async function expectWebApp(server) {
  const page = await (await fetch(`${server.url}/stats`, { headers: { accept: 'text/html' } })).text();
  assert.match(page, /<title>Aligner Tracker<\/title>/);
  const worker = await (await fetch(`${server.url}/sw.js`)).text();
  const files = JSON.parse(worker.match(/files:(\[.*?"\])/)[1]);
  assert.ok(files.some((file) => file.endsWith('.js')));
  for (const file of files.filter((name) => name !== '/')) {
    const response = await fetch(server.url + file);
    assert.equal(response.status, 200, file);
    assert.notEqual(await response.text(), page, file);
  }
}

/** Between them these load every library that the package leaves outside its bundle. */
async function expectApi(server) {
  const account = await Account.signUp(server.url);
  await account.seed([wornBetween('2026-01-05T10:00Z', '2026-01-05T12:00Z')]);
  assert.equal((await account.records('WearSession')).length, 1);

  await account.call('/auth/otp/request', { email: account.email });
  const frame = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const body = new FormData();
  for (const name of ['1.jpg', '2.jpg']) body.append('frame', new Blob([frame], { type: 'image/jpeg' }), name);
  const headers = { authorization: `Bearer ${account.accessToken}` };
  const video = await fetch(`${server.url}/timelapse?fps=2`, { method: 'POST', headers, body });
  assert.equal(video.headers.get('content-type'), 'video/mp4');
  assert.equal(readdirSync(path.join(server.dataDir, 'outbox')).length, 1);
}

async function expectWorkingCommand(t, command) {
  assert.match((await execute(scratchFolder(), command, '--help')).stdout, /DATA_DIR/);
  const server = await BuiltServer.launch({}, command);
  t.after(() => server.dispose());
  await expectWebApp(server);
  await expectApi(server);
  assert.equal(await server.stop(), 0);
}

// Side by side, as each keeps about one core busy.
describe('outside the checkout, the aligner-tracker command serves the app', { concurrency: true }, () => {
  test('when installed from the tarball', async (t) => {
    const folder = scratchFolder();
    const { stdout } = await execute(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder);
    await expectWorkingCommand(t, await install(path.join(folder, stdout.trim())));
  });

  test('when installed from Git', async (t) => {
    const repository = copyProject();
    const git = (...args) =>
      execute(repository, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args);
    await git('init');
    await git('add', '--all');
    await git('commit', '--no-verify', '--no-gpg-sign', '--message', 'Everything');
    await expectWorkingCommand(t, await install(`git+file://${repository}`));
  });
});
