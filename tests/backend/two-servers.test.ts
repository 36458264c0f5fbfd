import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';

import { openPostgres } from '@/backend/db/database';
import { HOUR, MINUTE, toIso } from '@/lib/domain/time/units';

import { moveTo, POSTGRESQL, signUpThrough, skipWithoutPostgres, temporaryFolder } from './support';
import { skipWithoutS3, startBucket } from './support/bucket';
import { spawnServer } from './support/process';
import { careEvent, record } from './support/records';
import { startSmtp } from './support/smtp';

describe('two processes on one PostgreSQL and one bucket', { skip: skipWithoutPostgres || skipWithoutS3 }, () => {
  const endings = [];
  let smtp, bucket, servers, db;

  before(async () => {
    const { DATABASE_URL } = await POSTGRESQL.storage();
    [smtp, bucket] = await Promise.all([startSmtp({ after: (end) => endings.push(end) }), startBucket()]);
    // Started together on an empty database, and with no folder in common.
    const settings = { DATABASE_URL, SMTP_URL: smtp.url, ...bucket.settings };
    endings.push(bucket.stop);
    servers = await Promise.all([1, 2].map(() => spawnServer({ ...settings, DATA_DIR: temporaryFolder() })));
    ({ db } = openPostgres(DATABASE_URL, MINUTE, assert.fail));
    endings.unshift(...servers.map((server) => server.stop), () => db.destroy());
  });
  after(async () => {
    for (const end of endings) await end();
  });

  async function wearerOnBoth() {
    const wearer = await signUpThrough(servers[0].call);
    return [wearer, moveTo(servers[1].call, wearer)];
  }

  test('share sign-ins, records, the epoch, photos and deletion', async () => {
    const [here, there] = await wearerOnBoth();
    const [event, photo] = [careEvent('note', Date.now()), `/media/${randomUUID()}`];
    await Promise.all([here.push([event]), there.push([event]), here.call('PUT', photo, Buffer.from('ciphertext'))]);
    const pulls = [await here.pull(), await there.pull()];
    assert.deepEqual([pulls[1].records, pulls[1].next, pulls[1].epoch], [[event], pulls[0].next, pulls[0].epoch]);
    assert.equal((await there.call('GET', photo)).body, 'ciphertext');

    await there.call('DELETE', '/account');
    assert.deepEqual([(await here.call('GET', photo)).status, readdirSync(bucket.folder)], [410, []]);
  });

  test('share rate limits', async () => {
    const guess = (_, turn) =>
      servers[turn % 2].call('POST', '/auth/otp/verify', { email: 'a@example.com', code: '000000' });
    const statuses = (await Promise.all(Array.from({ length: 8 }, guess))).map(({ status }) => status);
    assert.deepEqual(statuses.sort(), [401, 401, 401, 401, 401, 429, 429, 429]);
  });

  test('send each mail once, by themselves', async () => {
    const wearers = await Promise.all(Array.from({ length: 40 }, (_, turn) => signUpThrough(servers[turn % 2].call)));
    const [now, outAtUtc] = [Date.now(), toIso(Date.now() - HOUR)];
    const overrun = { kind: 'overrun', state: 'scheduled', outAtUtc, fireAtUtc: toIso(now - 6 * MINUTE) };
    for (const { id, push } of wearers) {
      await push([record('ReminderSettings', id, now, { emailOn: true }), record('Notification', id, now, overrun)]);
    }
    // All fall due at one moment, so that both servers reach for the same ones.
    await db.updateTable('users').set({ email_verified: 1, mail_due_at: now }).execute();
    while (smtp.received.length < wearers.length) await smtp.next('mail');
    assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
    assert.deepEqual(smtp.received.map(({ to }) => to.text).sort(), wearers.map(({ email }) => email).sort());
  });
});
