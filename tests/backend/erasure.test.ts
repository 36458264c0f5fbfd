import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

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

test('the rows go at once, other wearers keep what they write meanwhile, and housekeeping clears the last traces', async (t) => {
  const { server, leaver, stayer, traces } = await neighbours(t);
  let deleted = false;
  const deletion = leaver.call('DELETE', '/account').finally(() => (deleted = true));
  let served = 0;
  for (; !deleted; served += 1) await stayer.push([careEvent('meanwhile')]);
  await deletion;
  assert.ok(!(await everyRow(server)).includes(leaver.id));
  await tidy(server.context);
  assert.deepEqual([(await stayer.records()).length, traces()], [1201 + served, []]);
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
  assert.ok((await everyRow(server)).includes(NOTE));

  await sql`drop trigger stall on records`.execute(db);
  await tidy(server.context);
  assert.ok(!(await everyRow(server)).includes(leaver.id));
});
