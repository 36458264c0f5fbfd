import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate, setTimeout } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { backUp } from '@/backend/db/backup';
import { sqliteFileIn } from '@/backend/db/database';
import { migrate, MIGRATIONS } from '@/backend/db/migrations';
import { tidy } from '@/backend/housekeeping';

import { POSTGRESQL, skipWithoutPostgres, SQLITE, temporaryFolder } from './support';
import { careEvent, NOON } from './support/records';
import { everyFile, everyRow } from './support/stored';

const NOTE = 'a private note';
const STAYERS_RECORDS = 1401;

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
  // SQLite leaves a stale copy only now and then. This makes sure of one, in a page that only the stayer uses.
  const [moved, { sqlite }] = [careEvent(NOTE.repeat(60)), server.context];
  const padding = () => Array.from({ length: 100 }, () => careEvent('next door'));
  await stayer.push([...padding(), moved, ...padding()]);
  sqlite.pragma('secure_delete = OFF');
  await stayer.push([careEvent('next door', NOON + 1, moved.id)]);
  sqlite.pragma('secure_delete = ON');
  const traces = () => [leaver.id, leaver.email, NOTE].filter((trace) => everyFile(settings.DATA_DIR).includes(trace));
  return { settings, server, leaver, stayer, traces };
}

test('the rows go at once, other wearers keep what they write meanwhile, and housekeeping clears the last traces', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  let deleted = false;
  const deletion = leaver.call('DELETE', '/account').finally(() => (deleted = true));
  let served = 0;
  for (; !deleted; served += 1) await stayer.push([careEvent('meanwhile')]);
  await deletion;
  assert.ok(!(await everyRow(server)).includes(leaver.id));
  await tidy(server.context);
  assert.deepEqual([(await stayer.records()).length, traces()], [STAYERS_RECORDS + served, []]);
});

const shapeOf = ({ context }) =>
  context.sqlite
    .prepare("select type, tbl_name, substr(sql, instr(sql, '(')), sql like 'create unique%' from sqlite_schema")
    .raw()
    .all()
    .sort();

test('while the last traces are cleared, a wearer is served between steps and every change is kept', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  const [shape, wanted] = [shapeOf(server), new Map((await stayer.records()).map((row) => [row.id, row.data.note]))];
  const ids = [...wanted.keys()];
  await leaver.call('DELETE', '/account');
  assert.ok(traces().includes(NOTE));

  let [isCleared, served] = [false, 0];
  const clearing = tidy(server.context).finally(() => (isCleared = true));
  for (; !isCleared; served += 1) {
    // One new record, and one edit that may fall before or after the place that the copy has reached.
    const events = [careEvent('new'), careEvent(`edit ${served}`, NOON + 1 + served, ids[(served * 499) % ids.length])];
    await stayer.push(events);
    for (const { id, data } of events) wanted.set(id, data.note);
  }
  await clearing;
  assert.ok(served > 10);
  assert.deepEqual(new Map((await stayer.records()).map(({ id, data }) => [id, data.note])), wanted);
  assert.deepEqual([traces(), shapeOf(server)], [[], shape]);
  assert.equal(server.context.sqlite.pragma('integrity_check', { simple: true }), 'ok');
});

/** Resolves when the records are partly copied. */
async function midCopy({ context: { sqlite } }) {
  const copying = sqlite.prepare("select 1 from sqlite_temp_schema where tbl_name = 'records'");
  while (!copying.get()) await setImmediate();
}

test('an account that is deleted during the clearing stays deleted, and the next one clears it', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  await (await server.signUp()).call('DELETE', '/account');
  const clearing = tidy(server.context);
  await midCopy(server);
  await leaver.call('DELETE', '/account');
  await clearing;
  assert.ok(!(await everyRow(server)).includes(leaver.id));
  await tidy(server.context);
  assert.deepEqual([(await stayer.records()).length, traces()], [STAYERS_RECORDS, []]);
});

test('a stop does not wait for the clearing, which the next start does again', async (t) => {
  const { settings, server, leaver, stayer, traces } = await neighbours(t);
  await leaver.call('DELETE', '/account');
  server.startBackgroundWork();
  await midCopy(server);
  await server.close();
  assert.deepEqual([traces().includes(NOTE), server.printed.join().includes('Housekeeping')], [true, false]);

  const restarted = await SQLITE.start(t, { now: () => NOON, settings });
  await tidy(restarted.context);
  assert.deepEqual([(await restarted.adopt(stayer).records()).length, traces()], [STAYERS_RECORDS, []]);
});

test('a backup holds nothing of a deleted account that an unfinished clearing had copied', async (t) => {
  const { server, leaver, stayer } = await neighbours(t);
  const [stopping, DATA_DIR] = [new AbortController(), temporaryFolder()];
  await (await server.signUp()).call('DELETE', '/account');
  const clearing = assert.rejects(tidy(server.context, stopping.signal), { name: 'AbortError' });
  await midCopy(server);
  const copied = server.context.sqlite.prepare('select 1 from rewrite_spare where user_id = ?');
  while (!copied.get(leaver.id)) await setImmediate();
  stopping.abort();
  await clearing;
  await leaver.call('DELETE', '/account');

  await backUp(server.context, server.context.settings, DATA_DIR);
  assert.ok(!everyFile(DATA_DIR).includes(leaver.id));
  const restored = await SQLITE.start(t, { now: () => NOON, settings: { DATA_DIR } });
  assert.equal((await restored.adopt(stayer).records()).length, STAYERS_RECORDS);
});

test('a later migration finds the schema as it was, after a clearing and after one that was cut short', async (t) => {
  const { server, leaver, stayer } = await neighbours(t);
  const { sqlite } = server.context;
  const names = () => sqlite.prepare('select name from sqlite_schema order by name').pluck().all();
  const [before, stopping] = [[names(), shapeOf(server)], new AbortController()];
  await leaver.call('DELETE', '/account');
  await tidy(server.context);
  await (await server.signUp()).call('DELETE', '/account');
  const clearing = assert.rejects(tidy(server.context, stopping.signal), { name: 'AbortError' });
  await midCopy(server);
  stopping.abort();
  await clearing;
  assert.ok(names().includes('rewrite_spare') && names().includes('records_key_2'));

  let found;
  await migrate(server.context, { ...MIGRATIONS, later: async () => void (found = [names(), shapeOf(server)]) });
  assert.deepEqual([found, (await stayer.records()).length], [before, STAYERS_RECORDS]);
});

test('a clearing that fills the disk gives its room back to the wearers', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  const { sqlite } = server.context;
  await leaver.call('DELETE', '/account');
  sqlite.exec('vacuum');
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + 150}`);
  await assert.rejects(tidy(server.context));
  const saved = await stayer.push(Array.from({ length: 500 }, () => careEvent('after it')));
  assert.deepEqual(new Set(saved.map(({ status }) => status)), new Set(['applied']));
  sqlite.pragma('max_page_count = 1000000');
  await tidy(server.context);
  assert.deepEqual([(await stayer.records()).length, traces()], [STAYERS_RECORDS + 500, []]);
});

test('the clearing waits while a backup reads the database', async (t) => {
  const { settings, server, leaver, traces } = await neighbours(t);
  const reader = new Sqlite(sqliteFileIn(settings.DATA_DIR), { readonly: true });
  await leaver.call('DELETE', '/account');
  reader.exec('begin; select count(*) from users');
  const clearing = tidy(server.context);
  assert.equal(await Promise.race([clearing, setTimeout(1500, 'waiting')]), 'waiting');
  reader.close();
  await clearing;
  assert.deepEqual(traces(), []);
});

test('what another program writes during the clearing is kept', async (t) => {
  const { settings, server, leaver, stayer } = await neighbours(t);
  const other = new Sqlite(sqliteFileIn(settings.DATA_DIR));
  t.after(() => other.close());
  await leaver.call('DELETE', '/account');
  const clearing = assert.rejects(tidy(server.context), /Another program/);
  await midCopy(server);
  other.exec("update records set body = replace(body, 'next door', 'mended')");
  await clearing;
  await tidy(server.context);
  assert.deepEqual(new Set((await stayer.records()).map(({ data }) => data.note)), new Set(['mended']));
});

test('the next start finishes an erasure that failed', async (t) => {
  const { settings, server, leaver, stayer, traces } = await neighbours(t);
  server.context.sqlite.exec("create temp trigger fail before delete on records begin select raise(abort, 'no'); end");
  assert.equal((await leaver.call('DELETE', '/account')).status, 200);
  assert.match(server.printed.join(), /could not be erased yet/);
  await server.close();
  assert.ok(traces().includes(NOTE));

  const restarted = await SQLITE.start(t, { now: () => NOON, settings });
  await tidy(restarted.context);
  assert.deepEqual([(await restarted.adopt(stayer).records()).length, traces()], [STAYERS_RECORDS, []]);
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
  assert.ok((await everyRow(server)).includes(NOTE));

  await sql`drop trigger stall on records`.execute(db);
  await tidy(server.context);
  assert.ok(!(await everyRow(server)).includes(leaver.id));
});
