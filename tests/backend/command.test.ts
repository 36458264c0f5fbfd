import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { readSettings, SETTING_HELP } from '@/backend/settings';

import { version } from '../../package.json';
import { freePort, moveTo, signUpThrough, SQLITE, temporaryFolder } from './support';
import { runCommand, spawnServer } from './support/process';
import { careEvent } from './support/records';

test('with nothing set, the server is private to this machine', () => {
  const { PORT, HOST, DATA_DIR, TRUST_PROXY } = readSettings({ PORT: '', SMTP_URL: ' ' });
  assert.deepEqual([PORT, HOST, DATA_DIR, TRUST_PROXY], [3333, '127.0.0.1', path.resolve('data'), undefined]);
});

test('each wrong setting is named, and its value is not repeated', () => {
  const wrong = {
    PORT: '65536',
    DATABASE_URL: 'mysql://ada:hunter2@db/aligners',
    SMTP_URL: 'ada:hunter2@mail',
    PUBLIC_URL: 'https://example.org/aligners',
    MAIL_FROM: 'Aligners',
    SIGNING_SECRET: 'hunter2',
    TRUST_PROXY: 'true',
    AUTH_REQUESTS_PER_MINUTE: '0',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes('hunter2'),
    );
  }
  assert.throws(() => readSettings({ S3_KEY: 'key' }), /S3_URL and S3_SECRET must be set too/);
});

test('--help names every setting, and neither it nor --version writes anything', async () => {
  const DATA_DIR = temporaryFolder();
  const { status, stdout } = await runCommand(['--help'], { DATA_DIR, PORT: 'wrong' });
  assert.equal(status, 0);
  for (const { name } of SETTING_HELP) assert.match(stdout, new RegExp(`  ${name} +\\w`));
  assert.equal((await runCommand(['--version'], { DATA_DIR })).stdout, `${version}\n`);
  assert.deepEqual(readdirSync(DATA_DIR), []);
});

test('a start that cannot work ends with one line that says why', async (t) => {
  const running = await SQLITE.start(t);
  const file = path.join(temporaryFolder(), 'file');
  writeFileSync(file, '');
  const failures: [string[], object, RegExp][] = [
    [['--port=80'], {}, /is not a command/],
    [['backup', temporaryFolder()], {}, /There is no database in/],
    [[], { PORT: 'eighty' }, /PORT must be a whole number/],
    [[], { PORT: new URL(await running.listen()).port }, /another program is using it/],
    [[], { DATA_DIR: file }, /Check DATA_DIR/],
    [
      [],
      { DATABASE_URL: `postgres://ada:hunter2@127.0.0.1:${await freePort()}/db` },
      /ECONNREFUSED.*Check DATABASE_URL/,
    ],
  ];
  for (const [args, settings, reason] of failures) {
    const { status, stderr } = await runCommand(args, { DATA_DIR: temporaryFolder(), ...settings });
    assert.match(stderr, reason);
    assert.deepEqual([status, stderr.trim().split('\n').length, stderr.includes('hunter2')], [1, 1, false]);
  }
});

test('SIGTERM lets a push finish, and leaves a private folder with one database file', async (t) => {
  const DATA_DIR = path.join(temporaryFolder(), 'data');
  const server = await spawnServer({ DATA_DIR });
  t.after(() => server.stop('SIGKILL'));
  const wearer = await signUpThrough(server.call);
  const event = careEvent('sent during the stop', Date.now());
  const headers = { authorization: `Bearer ${wearer.accessToken}`, 'content-type': 'application/json' };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers: { ...headers, expect: '100-continue' } });
  push.flushHeaders();
  await once(push, 'continue');

  const stopped = server.stop('SIGTERM');
  while ((await server.call('GET', '/health').catch(() => null))?.status === 200) await setTimeout(5);
  const [reply] = await once(push.end(JSON.stringify({ records: [event] })), 'response');
  assert.deepEqual([reply.resume().statusCode, await stopped], [200, 0]);

  assert.deepEqual(readdirSync(DATA_DIR), ['aligner-tracker.db', 'media', 'signing-secret']);
  assert.equal(statSync(DATA_DIR).mode & 0o077, 0);
  const restarted = await SQLITE.start(t, { settings: { DATA_DIR } });
  assert.deepEqual(await moveTo(restarted.call, wearer).records(), [event]);
});
