import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import { sql } from 'kysely';

import { openSqlite, sqliteFileIn } from '@/backend/db/database';
import { dropSpare, rewriteTable } from '@/backend/db/rewrite';
import { tidy } from '@/backend/housekeeping';

import { POSTGRESQL, skipWithoutPostgres, SQLITE } from './support';
import { careEvent, NOON } from './support/records';
import { everyFile, everyRow } from './support/stored';

const NOTE = 'a private note';

/** Two wearers whose rows share pages that have been split and merged. */
async function neighbours(t) {
  const settings = await SQLITE.storage();
  const server = await SQLITE.start(t, { now: () => NOON, settings });
  const [leaver, stayer] = [await server.signUp(), await server.signUp()];
  for (let round = 0; round < 30; round += 1) {
    const events = Array.from({ length: 40 }, () => careEvent(NOTE));
    await leaver.push(events);
    await stayer.push(Array.from({ length: 40 }, () => careEvent('next door')));
    await leaver.push(events.slice(round).map(({ id }) => careEvent(NOTE.repeat(round), NOON + 1, id)));
  }
  // SQLite leaves a stale copy only now and then. This makes sure of one, in a page that stays in use.
  const [moved, { sqlite }] = [careEvent(NOTE.repeat(20)), server.context];
  await leaver.push([moved]);
  await stayer.push([careEvent('next door')]);
  sqlite.pragma('secure_delete = OFF');
  await leaver.push([careEvent('', NOON + 1, moved.id)]);
  sqlite.pragma('secure_delete = ON');
  const traces = () => [leaver.id, leaver.email, NOTE].filter((trace) => everyFile(settings.DATA_DIR).includes(trace));
  return { settings, server, leaver, stayer, traces };
}

test('other wearers are served all through a deletion, and keep what they write', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  let deleted = false;
  const deletion = leaver.call('DELETE', '/account').finally(() => (deleted = true));
  let served = 0;
  for (; !deleted; served += 1) await stayer.push([careEvent('meanwhile')]);
  await deletion;
  await server.context.eraser.erase();
  assert.ok(served >= 10, `${served} pushes`);
  assert.deepEqual([(await stayer.records()).length, traces()], [1201 + served, []]);
});

test('the next start finishes erasing what a stop left', async (t) => {
  const { settings, server, leaver, stayer, traces } = await neighbours(t);
  await server.context.eraser.stop();
  await leaver.call('DELETE', '/account');
  await server.close();
  assert.ok(traces().includes(NOTE));

  const restarted = await SQLITE.start(t, { now: () => NOON, settings });
  await tidy(restarted.context);
  assert.deepEqual([(await restarted.adopt(stayer).records()).length, traces()], [1201, []]);
});

test('with no room for the copy, the rows still go, and the rest follows when there is', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  for (let page = 0; page < 5; page += 1) await stayer.push(Array.from({ length: 1000 }, () => careEvent('more')));
  server.context.sqlite.pragma('max_page_count = 1');
  assert.equal((await leaver.call('DELETE', '/account')).status, 200);
  await server.context.eraser.erase();
  assert.match(server.printed.join(), /could not be erased yet/);
  await stayer.push(Array.from({ length: 100 }, () => careEvent('in the room that was freed')));
  assert.ok(!(await everyRow(server)).includes(leaver.id));

  server.context.sqlite.pragma('max_page_count = 100000');
  await tidy(server.context);
  assert.deepEqual([(await stayer.records()).length, traces()], [6301, []]);
});

test('a table ends as it would have, whatever is written between the steps and wherever they stop', () => {
  const write = fc.record({ key: fc.nat(1200).map(String), value: fc.option(fc.string()) });
  fc.assert(
    fc.property(fc.array(fc.array(write), { size: 'small' }), fc.nat(8), (writesBetweenSteps, firstStop) => {
      const { sqlite } = openSqlite(':memory:');
      sqlite.exec(
        `create table "notes" (key text primary key, value text); create index "by_value" on "notes" (value)`,
      );
      const expected = new Map<string, string>();
      function apply({ key, value }) {
        if (value === null) return [expected.delete(key), sqlite.prepare('delete from notes where key = ?').run(key)];
        expected.set(key, value);
        sqlite
          .statement('insert into notes values (?, ?) on conflict do update set value = excluded.value')
          .run(key, value);
      }
      for (let key = 0; key < 1000; key += 1) apply({ key: String(key), value: 'first' });

      const abandoned = rewriteTable(sqlite, 'notes');
      for (let step = 0; step < firstStop; step += 1) abandoned.next();
      const steps = rewriteTable(sqlite, 'notes');
      while (!steps.next().done) writesBetweenSteps.pop()?.forEach(apply);

      assert.deepEqual(new Map(sqlite.prepare('select * from notes').raw().all() as any), expected);
      assert.equal(dropSpare(sqlite).next().done, true);
      assert.deepEqual(sqlite.prepare('select type from sqlite_schema order by 1').pluck().all(), [
        'index',
        'index',
        'table',
      ]);
      assert.equal(sqlite.pragma('integrity_check', { simple: true }), 'ok');
      sqlite.close();
    }),
    { seed: 2027, numRuns: 30 },
  );
});

test('two servers that erase one file at the same time lose nothing', async (t) => {
  const { settings, server, leaver, stayer, traces } = await neighbours(t);
  await server.context.eraser.stop();
  await leaver.call('DELETE', '/account');
  await server.close();
  const files = [0, 1].map(() => openSqlite(sqliteFileIn(settings.DATA_DIR)).sqlite);
  const [first, second] = files.map((sqlite) => rewriteTable(sqlite, 'records'));
  first.next();
  second.next();
  assert.throws(() => first.next(), /Another process/);
  files.forEach((sqlite) => sqlite.close());

  const restarted = await SQLITE.start(t, { now: () => NOON, settings });
  await tidy(restarted.context);
  assert.deepEqual([(await restarted.adopt(stayer).records()).length, traces()], [1201, []]);
});

test('on PostgreSQL, a slow deletion that is cut short holds up no push', { skip: skipWithoutPostgres }, async (t) => {
  const server = await POSTGRESQL.start(t, { now: () => NOON });
  const [leaver, stayer, { db }] = [await server.signUp(), await server.signUp(), server.context];
  await leaver.push([careEvent(NOTE)]);
  await sql`
    create function stall() returns trigger language plpgsql as 'begin perform pg_sleep(20); return old; end';
    create trigger stall before delete on records for each row execute function stall()`.execute(db);
  const stalled = sql`from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;

  const deletion = leaver.call('DELETE', '/account');
  while ((await sql`select ${stalled}`.execute(db)).rows.length === 0);
  const pushes = [leaver, stayer].map((wearer) => wearer.call('POST', '/sync/push', { records: [careEvent('now')] }));
  assert.deepEqual(
    (await Promise.all(pushes)).map(({ status }) => status),
    [410, 200],
  );

  assert.equal((await sql`select ${stalled}`.execute(db)).rows.length, 1);

  await sql`create or replace function stall() returns trigger language plpgsql as 'begin raise division_by_zero; end'`.execute(
    db,
  );
  await sql`select pg_cancel_backend(pid) ${stalled}`.execute(db);
  assert.equal((await deletion).status, 200);
  await server.context.eraser.erase();
  assert.ok((await everyRow(server)).includes(NOTE));

  await sql`drop trigger stall on records`.execute(db);
  await tidy(server.context);
  assert.ok(!(await everyRow(server)).includes(leaver.id));
});
