import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { MAX_RECORDS_PER_ACCOUNT } from '@/backend/sync/apply';
import { MAX_PULL_RECORDS } from '@/backend/sync/pull';
import { MAX_PUSH_BYTES } from '@/backend/sync/routes';
import { compareVersions } from '@/lib/domain/records/sync-record';
import { HOUR, MINUTE, toIso } from '@/lib/domain/time/units';

import { onBothEngines } from './support';
import { careEvent, NOON, record, steppedClock } from './support/records';

const statuses = (results) => results.map(({ status, code }) => code ?? status);
const many = (count, note = 'note') => Array.from({ length: count }, () => careEvent(note));

onBothEngines('sync', (engine) => {
  async function start(t) {
    const clock = steppedClock();
    const server = await engine.start(t, { now: clock.now });
    return { clock, server, wearer: await server.signUp() };
  }

  test('a new account pulls nothing, with a cursor that later writes follow', async (t) => {
    const { wearer } = await start(t);
    const first = await wearer.pull();
    assert.deepEqual([first.records, first.hasMore, first.serverTime], [[], false, toIso(NOON)]);
    const event = careEvent('🦷 مرحبا "quoted" <b>\\{a,b}</b>\u2028\'; --');
    assert.deepEqual(await wearer.push([event]), [{ entity: 'CareEvent', id: event.id, status: 'applied' }]);
    const second = await wearer.pull(first.next);
    assert.deepEqual([second.records, second.epoch], [[event], first.epoch]);
    assert.deepEqual((await wearer.pull(second.next)).records, []);
  });

  test('line breaks and empty texts in one record shift no other, whether it is new or replaced', async (t) => {
    const { wearer } = await start(t);
    const added = ['one\ntwo\r\n', '', '\\n', 'last'].map((note) => careEvent(note));
    const gone = record('Expense', randomUUID(), NOON, null);
    await wearer.push([gone, ...added]);
    const stored = await wearer.records();
    assert.deepEqual(
      stored.map(({ id }) => id),
      [gone, ...added].map(({ id }) => id),
    );
    assert.match(stored[1].data['note'], /^one\ntwo/);
    const edited = careEvent('a\n\nb', NOON + 1, added[1].id);
    assert.deepEqual(statuses(await wearer.push([careEvent('late', NOON - 1, added[0].id), edited])), [
      'stale',
      'applied',
    ]);
    assert.deepEqual(await wearer.records(), [...stored.filter(({ id }) => id !== edited.id), edited]);
  });

  test('the last write wins, a repeat is applied, and a loser is told the winner', async (t) => {
    const { wearer } = await start(t);
    const newer = careEvent('newer');
    await wearer.push([newer]);
    const { next } = await wearer.pull();
    assert.deepEqual(statuses(await wearer.push([newer])), ['applied']);
    assert.deepEqual(await wearer.push([careEvent('older', NOON - 1, newer.id)]), [
      { entity: 'CareEvent', id: newer.id, status: 'stale', record: newer },
    ]);
    assert.deepEqual((await wearer.pull(next)).records, []);
  });

  test('a push that names its base replaces only that version, and a plain one dates only what it changed', async (t) => {
    const { wearer } = await start(t);
    const first = careEvent('first');
    const editTimes = { whole: first.updatedAt, fields: { note: toIso(NOON + 2) } };
    const second = { ...careEvent('second', NOON + 2, first.id), editTimes };
    assert.deepEqual(statuses(await wearer.push([{ ...first, base: null }])), ['applied']);
    for (const base of [null, toIso(NOON - 1)])
      assert.deepEqual(await wearer.push([{ ...second, base }]), [
        { entity: 'CareEvent', id: first.id, status: 'stale', record: first },
      ]);
    for (let repeat = 0; repeat < 2; repeat += 1)
      assert.deepEqual(statuses(await wearer.push([{ ...second, base: first.updatedAt }])), ['applied']);
    assert.deepEqual(await wearer.records(), [second]);

    const plain = careEvent('plain', NOON + 3, first.id);
    await wearer.push([{ ...plain, editTimes }]);
    const dated = { ...editTimes, fields: { note: plain.updatedAt } };
    assert.deepEqual(await wearer.records(), [{ ...plain, editTimes: dated }]);
  });

  test('a tie ends the same in either order, in one push or two', async (t) => {
    const { wearer } = await start(t);
    const pairs = Array.from({ length: 4 }, () => randomUUID()).map((id) => [
      careEvent('a', NOON, id),
      careEvent('b', NOON, id),
    ]);
    assert.ok(compareVersions(pairs[0][1], pairs[0][0]) > 0);
    assert.deepEqual(statuses(await wearer.push(pairs[0])), ['stale', 'applied']);
    assert.deepEqual(statuses(await wearer.push(pairs[1].toReversed())), ['applied', 'stale']);
    for (const version of [...pairs[2], ...pairs[3].toReversed()]) await wearer.push([version]);
    assert.deepEqual(
      await wearer.records(),
      pairs.map(([, winner]) => winner),
    );
  });

  test('a tombstone keeps no content, and an older write does not undo it', async (t) => {
    const { wearer } = await start(t);
    const event = careEvent('private');
    await wearer.push([event]);
    await wearer.push([{ ...event, deleted: true }]);
    assert.deepEqual(statuses(await wearer.push([event])), ['stale']);
    assert.deepEqual(await wearer.records(), [record('CareEvent', event.id, NOON, null)]);
  });

  test('a write made offline reaches a device that pulled in between', async (t) => {
    const { wearer, clock } = await start(t);
    const offline = careEvent('written at noon');
    clock.advance(HOUR);
    await wearer.push([careEvent('other', clock.now())]);
    const { next } = await wearer.pull();
    clock.advance(HOUR);
    await wearer.push([offline]);
    assert.deepEqual((await wearer.pull(next)).records, [offline]);
  });

  test("nothing is missed when the server's clock goes back", async (t) => {
    const { wearer, clock } = await start(t);
    await wearer.push(many(1));
    const { next, epoch } = await wearer.pull();
    clock.advance(-HOUR);
    const event = careEvent('later', clock.now());
    await wearer.push([event]);
    const after = await wearer.pull(next);
    assert.deepEqual([after.records, after.epoch], [[event], epoch]);
  });

  test('refused records say why and do not block the others', async (t) => {
    const { wearer } = await start(t);
    const good = careEvent('just in time', NOON + 5 * MINUTE);
    const results = await wearer.push([
      careEvent('ahead', NOON + 5 * MINUTE + 1),
      careEvent('nul \0'),
      null,
      good,
      record('Profile', randomUUID(), NOON, {}),
      record('not a name', randomUUID(), NOON, {}),
    ]);
    const invalid = 'invalid_record';
    assert.deepEqual(statuses(results), ['stamp_ahead', invalid, invalid, 'applied', invalid, invalid]);
    assert.match((results[1] as any).message, /^note: /);
    assert.deepEqual(await wearer.records(), [good]);
  });

  test('an id in capitals is the same record, and is echoed as it was sent', async (t) => {
    const { wearer } = await start(t);
    const event = careEvent('one');
    const results = await wearer.push([event, { ...event, id: event.id.toUpperCase() }]);
    assert.equal(results[1].id, event.id.toUpperCase());
    assert.deepEqual(await wearer.records(), [event]);
  });

  test('two accounts with the same record id never meet', async (t) => {
    const { wearer, server } = await start(t);
    const other = await server.signUp();
    const own = careEvent('mine');
    const theirs = careEvent('theirs', NOON + 1, own.id);
    await Promise.all([wearer.push([own]), other.push([{ ...theirs, userId: wearer.id }])]);
    assert.deepEqual(statuses(await other.push([record('Profile', wearer.id, NOON, {})])), ['invalid_record']);
    assert.deepEqual([await wearer.records(), await other.records()], [[own], [theirs]]);
  });

  test('pages hold each record once, and are compressed on request', async (t) => {
    const { wearer } = await start(t);
    const events = many(MAX_PULL_RECORDS + 1);
    for (let at = 0; at < events.length; at += 1000) await wearer.push(events.slice(at, at + 1000));
    const page = await wearer.pull();
    assert.deepEqual([page.records.length, page.hasMore], [MAX_PULL_RECORDS, true]);
    assert.deepEqual(await wearer.records(), events);
    const zipped = await wearer.call('GET', '/sync/pull', undefined, { 'accept-encoding': 'gzip, br' });
    assert.deepEqual(JSON.parse(gunzipSync(zipped.bytes).toString()), page);
  });

  test('a pull can ask for smaller pages', async (t) => {
    const { wearer } = await start(t);
    const events = many(3);
    await wearer.push(events);
    const { body: first } = await wearer.call('GET', '/sync/pull?limit=2');
    assert.deepEqual([first.records, first.hasMore], [events.slice(0, 2), true]);
    assert.deepEqual((await wearer.pull(first.next)).records, events.slice(2));
    for (const limit of ['0', '1.5', 'all', MAX_PULL_RECORDS + 1])
      assert.equal((await wearer.call('GET', `/sync/pull?limit=${limit}`)).status, 400);
  });

  test('a full push of the longest notes fits, and comes back in shorter pages', async (t) => {
    const { wearer } = await start(t);
    const events = many(1000, '歯'.repeat(2000));
    await wearer.push(events);
    assert.equal((await wearer.pull()).hasMore, true);
    assert.deepEqual(await wearer.records(), events);
  });

  test('a push just past a limit is refused and changes nothing', async (t) => {
    const { wearer } = await start(t);
    const tooMany = await wearer.call('POST', '/sync/push', { records: many(1001) });
    assert.deepEqual([tooMany.status, tooMany.body.message], [400, 'Push at most 1000 records at a time.']);
    const padded = (size) => Buffer.from(JSON.stringify({ records: [] }).padEnd(size));
    const json = { 'content-type': 'application/json' };
    assert.equal((await wearer.call('POST', '/sync/push', padded(MAX_PUSH_BYTES), json)).status, 200);
    const tooLarge = await wearer.call('POST', '/sync/push', padded(MAX_PUSH_BYTES + 1), json);
    assert.deepEqual([tooLarge.status, tooLarge.body.code], [413, 'too_large']);
    assert.deepEqual(await wearer.records(), []);
  });

  test('a full account refuses new records, and still takes edits', async (t) => {
    const { wearer, server } = await start(t);
    await server.context.db
      .updateTable('users')
      .set({ record_count: MAX_RECORDS_PER_ACCOUNT - 1 })
      .execute();
    const [last, extra] = many(2);
    assert.deepEqual(statuses(await wearer.push([last, extra])), ['applied', 'too_many_records']);
    assert.deepEqual(statuses(await wearer.push([careEvent('edited', NOON + 1, last.id)])), ['applied']);
  });

  async function onTwoServers(t) {
    const settings = await engine.storage();
    const servers = [await engine.start(t, { settings })];
    // Two SQLite connections in one process would wait on each other, so there both sides are one server.
    servers.push(engine.name === 'PostgreSQL' ? await engine.start(t, { settings }) : servers[0]);
    const first = await servers[0].signUp();
    return { db: servers[0].context.db, devices: servers.map((server) => server.adopt(first)) };
  }

  test('new records that two servers take at once are kept and counted once, in their later version', async (t) => {
    const { db, devices } = await onTwoServers(t);
    const ids = Array.from({ length: 20 }, () => randomUUID());
    const note = 'a \\n, "quotes", {braces}, \u0001 and 🦷';
    for (const id of ids) {
      const versions = [careEvent('earlier', Date.now() - MINUTE, id), careEvent(note, Date.now(), id)];
      const [, later] = await Promise.all(versions.map((version, at) => devices[at].push([version])));
      assert.deepEqual(statuses(later), ['applied']);
    }
    const kept = (await devices[0].records()).map(({ id, data }) => [id, data.note]);
    assert.deepEqual(
      kept,
      ids.map((id) => [id, note]),
    );
    const bodies = await db.selectFrom('records').select('body').execute();
    assert.deepEqual(await db.selectFrom('users').select(['record_count', 'record_bytes']).execute(), [
      { record_count: ids.length, record_bytes: Buffer.byteLength(bodies.map(({ body }) => body).join('')) },
    ]);
  });

  test('pulls miss nothing while two servers take pushes at once', async (t) => {
    const { devices } = await onTwoServers(t);
    const events = many(400).map((event) => ({ ...event, updatedAt: toIso(Date.now()) }));

    let pushing = true;
    const lanes = Array.from({ length: 8 }, async (_, lane) => {
      for (let at = lane * 50; at < (lane + 1) * 50; at += 2) await devices[lane % 2].push(events.slice(at, at + 2));
    });
    const pushed = Promise.all(lanes).finally(() => (pushing = false));
    const seen = [];
    const epochs = new Set();
    for (let turn = 0, since, last = false; !last; turn += 1) {
      await setImmediate();
      last = !pushing;
      const page = await devices[turn % 2].pull(since);
      seen.push(...page.records.map(({ id }) => id));
      epochs.add(page.epoch);
      since = page.next;
    }
    await pushed;
    assert.deepEqual(seen.sort(), events.map(({ id }) => id).sort());
    assert.equal(epochs.size, 1);
  });
});
