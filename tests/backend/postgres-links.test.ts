import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';

import { findProgram } from '../support/programs';
import { freePort, POSTGRESQL, skipWithout, skipWithoutPostgres, temporaryFolder } from './support';
import { startMailing } from './support/mailbox';
import { owner } from './support/postgres';

const throughPort = (url, port) => Object.assign(new URL(url), { port }).href;

test(
  'a connection that goes silent is logged and replaced, and mail goes on',
  { skip: skipWithoutPostgres },
  async (t) => {
    const { DATABASE_URL } = await POSTGRESQL.storage();
    const sockets = [];
    const relay = createServer((near) => {
      const far = connect(Number(new URL(DATABASE_URL).port), '127.0.0.1');
      near.pipe(far).pipe(near);
      for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const settings = { DATABASE_URL: throughPort(DATABASE_URL, relay.address().port), DATABASE_TIMEOUT_SECONDS: '4' };
    const { server, mailsAt } = await startMailing(t, POSTGRESQL, { settings });
    t.after(() => [relay.close(), sockets.forEach((socket) => socket.destroy())]);

    for (const socket of sockets) socket.unpipe();
    assert.equal(await mailsAt('2027-01-07T08:00Z'), 0);
    assert.match(server.printed.join(), /did not answer in time/);
    assert.equal(await mailsAt('08:01'), 1);
  },
);

const skipWithoutPgBouncer = skipWithoutPostgres || skipWithout('PgBouncer', findProgram('pgbouncer'));

test('the server works behind PgBouncer in transaction mode', { skip: skipWithoutPgBouncer }, async (t) => {
  const [{ DATABASE_URL }, folder, port] = [await POSTGRESQL.storage(), temporaryFolder(), await freePort()];
  const lines = [
    ...['[databases]', `* = host=127.0.0.1 port=${new URL(DATABASE_URL).port} user=aligner`, '[pgbouncer]'],
    ...[
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = transaction',
    ],
  ];
  chmodSync(folder, 0o755);
  writeFileSync(path.join(folder, 'pgbouncer.ini'), lines.join('\n'));
  const bouncer = spawn('pgbouncer', ['pgbouncer.ini'], { ...owner(), cwd: folder });
  t.after(() => bouncer.kill('SIGKILL'));
  await new Promise((resolve, reject) => {
    let log = '';
    bouncer.stderr.on('data', (text) => (log += text).includes('process up') && resolve(log));
    bouncer.on('exit', () => reject(new Error(log)));
  });

  const settings = { DATABASE_URL: throughPort(DATABASE_URL, port) };
  const { wearer, mailsAt } = await startMailing(t, POSTGRESQL, { settings });
  assert.deepEqual([(await wearer.records()).length, await mailsAt('2027-01-07T08:00Z')], [3, 1]);
});
