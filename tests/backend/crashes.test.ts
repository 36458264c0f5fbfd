import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { LEASE } from '@/backend/mail/due-mail';
import { HOUR, MINUTE, toIso } from '@/lib/domain/time/units';

import { seededRandom } from '../support/random';
import { moveTo, onBothEngines, POSTGRESQL, sharedPostgres, signUpThrough, skipWithoutPostgres } from './support';
import { startMailing } from './support/mailbox';
import { spawnServer } from './support/process';
import { careEvent } from './support/records';

const KILLS_ON_EACH_ENGINE = 50;
const photoFor = (key: string) => Buffer.alloc(36 * 1024, key);

onBothEngines('a server that is killed', (engine) => {
  test(`loses nothing that it acknowledged, ${KILLS_ON_EACH_ENGINE} times over`, async (t) => {
    const [settings, random] = [await engine.storage(), seededRandom(9)];
    const pushes: { records: any[]; acknowledged: boolean }[] = [];
    const uploads: { key: string; acknowledged: boolean }[] = [];
    let wearer;

    for (let kills = 0; kills < KILLS_ON_EACH_ENGINE; kills += 1) {
      const server = await spawnServer(settings);
      t.after(() => server.stop('SIGKILL'));
      wearer = wearer ? moveTo(server.call, wearer) : await signUpThrough(server.call);
      let killing = false;
      async function push() {
        const sent = { records: Array.from({ length: 10 }, () => careEvent('note', Date.now())), acknowledged: false };
        pushes.push(sent);
        sent.acknowledged = (await wearer.push(sent.records)).every(({ status }) => status === 'applied');
      }
      async function upload() {
        const sent = { key: randomUUID(), acknowledged: false };
        uploads.push(sent);
        assert.equal((await wearer.call('PUT', `/media/${sent.key}`, photoFor(sent.key))).status, 204);
        sent.acknowledged = true;
      }
      await Promise.all([push(), upload()]);
      const lanes = [push, push, upload].map(async (send) => {
        try {
          while (!killing) await send();
        } catch (error) {
          if (!killing || error instanceof assert.AssertionError) throw error;
        }
      });
      await setTimeout(random.between(1, 30));
      killing = true;
      assert.equal(await server.stop('SIGKILL'), null);
      await Promise.all(lanes);
    }

    const survivor = (await engine.start(t, { settings })).adopt(wearer);
    const kept = new Set((await survivor.records()).map(({ id }) => id));
    for (const { records, acknowledged } of pushes) {
      const count = records.filter(({ id }) => kept.has(id)).length;
      assert.ok(count === records.length || (count === 0 && !acknowledged), 'a push is whole, or was never answered');
    }
    for (const { key, acknowledged } of uploads) {
      const { status, bytes } = await survivor.call('GET', `/media/${key}`);
      assert.ok(bytes.equals(photoFor(key)) || (status === 404 && !acknowledged), 'so is an upload');
    }
    assert.ok(
      [pushes, uploads].every((calls) => calls.some(({ acknowledged }) => !acknowledged)),
      'some were cut short',
    );
  });

  for (const [moment, mode, event] of [
    ['before', 'hold', 'held'],
    ['after', 'mute', 'mail'],
  ] as const) {
    test(`just ${moment} the mail server has a mail sends it once in all`, async (t) => {
      const options = { settings: await engine.storage(), from: Date.now(), plan: { startDate: '2099-01-01' } };
      const { server, save, smtp, settings } = await startMailing(t, engine, options);
      const [outAtUtc, fireAtUtc] = [toIso(Date.now() - HOUR), toIso(Date.now() - 6 * MINUTE)];
      await save('Notification', { kind: 'overrun', state: 'scheduled', outAtUtc, fireAtUtc }, randomUUID());
      await server.close();

      smtp.mode = mode;
      const [doomed] = await Promise.all([spawnServer(settings as any), smtp.next(event)]);
      await doomed.stop('SIGKILL');
      smtp.mode = 'accept';
      const restarted = await engine.start(t, { settings, now: () => Date.now() + LEASE + 1 });
      await restarted.deliverMail();
      await restarted.deliverMail();
      assert.deepEqual(smtp.subjects(), ['Are your aligners back in?']);
    });
  }
});

test(
  'while PostgreSQL is away calls fail without a sign-out, and then work again',
  { skip: skipWithoutPostgres },
  async (t) => {
    const server = await POSTGRESQL.start(t);
    const wearer = await server.signUp();
    const [postgres, name] = [await sharedPostgres(), new URL(server.context.settings.DATABASE_URL).pathname.slice(1)];
    await postgres.query(`alter database ${name} allow_connections false`);
    await postgres.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    for (const url of ['/health', '/sync/pull'])
      assert.equal((await wearer.call('GET', url)).body.code, 'server_error');
    await server.deliverMail();

    await postgres.query(`alter database ${name} allow_connections true`);
    assert.equal((await wearer.push([careEvent('note', Date.now())]))[0].status, 'applied');
  },
);

onBothEngines('a database that cannot be written', (engine) => {
  test('acknowledges nothing, keeps no part of the push, and logs none of it', async (t) => {
    const server = await engine.start(t);
    const wearer = await server.signUp();
    const { db, sqlite } = server.context;
    const records = Array.from({ length: 500 }, () => careEvent('a private note', Date.now()));
    if (sqlite) sqlite.pragma('max_page_count = 1');
    else
      await db.schema
        .alterTable('records')
        .addCheckConstraint('broken', sql`false`)
        .execute();
    assert.equal((await wearer.call('POST', '/sync/push', { records })).status, 500);
    assert.deepEqual(await wearer.records(), []);
    assert.match(server.printed.join(), /A request failed/);
    assert.doesNotMatch(server.printed.join(), /a private note/);

    if (sqlite) sqlite.pragma('max_page_count = 100000');
    else await db.schema.alterTable('records').dropConstraint('broken').execute();
    await wearer.push(records);
    assert.deepEqual(await wearer.records(), records);
  });
});
