import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventsSince, NO_EVENTS, reviseEventLog } from '@/lib/domain/records/history/events';
import { buildHistory } from '@/lib/domain/records/history/history';
import { piecesOf } from '@/lib/domain/steps';
import { addDays } from '@/lib/domain/time/dates';
import { DAY, HOUR, toIso } from '@/lib/domain/time/units';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { forgetFinishedAlerts } from '@/lib/domain/alerts/overrun';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { SHARD_CAPACITY } from '@/lib/store/shards';
import { exchange } from '@/lib/sync/exchange';

import { generateHistory } from '../../support/history';
import { MemoryStorage } from '../../support/memory-storage';
import { asSyncRecords, wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { patch, TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const PLAN = { startDate: '2023-01-01', countFrom: 'first-log' };

async function withHistory(days, seed = 1) {
  const device = await TestDevice.withPlan({ plan: PLAN });
  await device.perform(() => generateHistory({ days, now: device.now, seed }).changes);
  await device.store.archiveOldRecords();
  return device;
}

const recentFigures = ({ view }) => [
  dayTotals(view, addDays(view.today, -31), view.today),
  trailingAverage(view, 7),
  trailingAverage(view, 30),
];
const archiveKeys = ({ storage }) => [...storage.values.keys()].filter((key) => key.includes('.archive.'));
const copiesOf = ({ storage }, text) => [...storage.values.values()].join().split(text).length - 1;

test('a cold start and a tap read as much with two years as with three months', async () => {
  const read = [];
  for (const days of [90, 730]) {
    const device = await withHistory(days);
    const sessions = device.times.length;
    device.storage.bytesRead = 0;
    await (await device.coldStart()).store.performOnRecent(tapOut());
    read.push(device.storage.bytesRead);
    assert.deepEqual([(await device.restart()).times.length, device.times.at(-1).slice(-6)], [sessions, '-12:00']);
  }
  assert.ok(read[1] < read[0] * 1.3, String(read));
});

test('deleting a year of finished alerts does not slow the next start', async () => {
  const device = await withHistory(365);
  const readAtStart = async () => {
    await device.store.archiveOldRecords();
    device.storage.bytesRead = 0;
    return (await device.coldStart()).storage.bytesRead;
  };
  const before = await readAtStart();
  await device.perform(forgetFinishedAlerts);
  assert.ok((await readAtStart()) < before * 1.2);
});

test('the recent shards stay small for a wearer who only ever taps a widget', async () => {
  const device = await withHistory(90);
  const sessions = device.times.length;
  await device.coldStart();
  for (let tap = 0; tap < 400; tap += 1) {
    device.now += 6 * HOUR;
    await device.store.performOnRecent(tap % 2 === 0 ? tapOut() : tapIn());
  }
  assert.equal(device.store.snapshot.isWhole, false);
  assert.ok((await device.coldStart()).times.length < 120);
  assert.equal((await device.restart()).times.length, sessions + 200);
});

test('the last 30 days read the same before the archive as after it, whenever the app is opened', async () => {
  const device = await withHistory(200);
  const start = device.now;
  for (const days of [0, 1, 10, 34, 36, 400, -1, -60]) {
    device.now = start + days * DAY;
    const early = recentFigures(await device.coldStart());
    assert.equal(device.store.snapshot.isWhole, days < 0, `${days} days on`);
    assert.deepEqual(early, recentFigures(await device.restart()), `${days} days on`);
  }
});

test('an old session that was never closed does not look open for want of the archive', async () => {
  const device = await withHistory(200);
  await device.store.transact((draft) =>
    draft.put(asSyncRecords([wornBetween('2026-02-01T03:00Z', null)], device.now)),
  );
  assert.deepEqual(recentFigures(await device.coldStart()), recentFigures(await device.restart()));
});

test('an archive that is sorted read by read gives the history of its records, in whatever order they lie', async () => {
  const device = await TestDevice.withPlan({ plan: PLAN });
  await device.perform(() => generateHistory({ days: 200, now: device.now }).changes.reverse());
  await device.store.archiveOldRecords();
  const [oldest] = device.records.history.sessions;
  await device.coldStart();
  // The archive keeps its copy, since it is unread.
  const moved = { entity: 'WearSession', id: oldest.id, data: { ...oldest.data, startTz: 'Asia/Tokyo' } };
  await device.store.performOnRecent(() => [moved]);
  await device.store.whenWhole();

  const { history, events, WearSession, WearEvent } = device.records;
  assert.deepEqual(history, buildHistory(WearSession.rows()));
  assert.deepEqual(eventsSince(events, 0), eventsSince(reviseEventLog(NO_EVENTS, [], WearEvent.rows()), 0));
  assert.equal(history.sessions[0].zone, 'Asia/Tokyo');
});

test('an edit waits for the archive, and leaves no old copy in it', async () => {
  const device = await withHistory(100);
  const { id } = device.records.history.sessions[0];
  await (await device.coldStart()).perform(patch('WearSession', id, { startTz: 'Asia/Tokyo' }));
  assert.equal((await device.restart()).records.history.sessions[0].zone, 'Asia/Tokyo');
  assert.equal(copiesOf(device, `"WearSession","${id}"`), 1);
});

test('archived changes are pushed; after that an exchange reads the archive only when it brings news', async () => {
  const device = await withHistory(100);
  const [server, { id }] = [new MemoryServer(device.userId), device.records.history.sessions[0]];
  await server.sync(await device.coldStart());
  await device.store.archiveOldRecords();
  const other = await new TestDevice({ userId: device.userId }).restart();
  await server.sync(other);
  assert.deepEqual(other.times, device.times);

  await (await device.coldStart()).store.performOnRecent(tapOut());
  await server.sync(device);
  assert.deepEqual([device.store.snapshot.isWhole, device.pendingChanges], [false, 0]);

  await other.at('12:30').perform(patch('WearSession', id, { startTz: 'Asia/Tokyo' }));
  for (const each of [other, device]) await server.sync(each);
  assert.deepEqual([device.times, device.records.history.sessions[0].zone], [other.times, 'Asia/Tokyo']);
});

test('a move to the archive that is cut short at any point loses nothing, and is finished later', async () => {
  for (let entries = 0, wasCut = true; wasCut; entries += 1) {
    const device = await TestDevice.withPlan({ now: '2026-01-01T00:00Z' });
    await device.perform(() => generateHistory({ days: 70, now: device.instant('2026-06-11T12:00Z') }).changes);
    await device.store.archiveOldRecords();
    const [{ times }, { id }] = [device, device.records.history.sessions[0]];
    device.at('2026-06-11T12:00Z').storage.entriesBeforeFailure = entries;
    await device.store.archiveOldRecords();
    wasCut = device.storage.entriesBeforeFailure < 0;
    device.storage.entriesBeforeFailure = Infinity;
    await (await device.coldStart()).store.archiveOldRecords();
    assert.ok((await device.coldStart()).times.length < times.length);
    assert.deepEqual((await device.restart()).times, times, `cut after ${entries}`);
    await device.perform(tapOut());
    assert.equal(copiesOf(device, `"WearSession","${id}"`), 1);
  }
});

test('without its header the archive is still found, and still pushed', async () => {
  const device = await withHistory(100);
  const { times } = device;
  device.storage.values.set(STORAGE_KEYS.header(device.userId), '{"for');
  assert.equal((await device.coldStart()).store.snapshot.hasUnreadPending, true);
  assert.deepEqual((await device.restart()).times, times);
});

test('a damaged archive shard is reported, and its records come back from the server', async () => {
  const device = await withHistory(100);
  const [server, { times }] = [new MemoryServer(device.userId), device];
  await server.sync(device);
  await device.store.archiveOldRecords();
  device.storage.values.set(archiveKeys(device)[0], '\0');
  assert.equal((await device.restart()).store.snapshot.sync.damaged, true);
  await server.sync(device);
  assert.deepEqual((await device.restart()).times, times);
  assert.notEqual(device.store.snapshot.sync.cursor, null);
});

test('a failed read of the archive is not an empty one, and can be tried again', async () => {
  const device = await withHistory(100);
  const { times } = device;
  (await device.coldStart()).storage.readsFail = true;
  await assert.rejects(device.store.whenWhole(), /I\/O/);
  assert.equal(device.store.snapshot.isWhole, false);
  device.storage.readsFail = false;
  await device.store.whenWhole();
  assert.deepEqual(device.times, times);
});

test('a tab keeps its whole history while another archives it', async () => {
  const first = await TestDevice.withPlan();
  const second = await new TestDevice({ userId: first.userId, storage: first.storage }).restart();
  const { changes, sessionCount } = generateHistory({ days: 200, now: first.now });
  await first.perform(() => changes);
  await Promise.all([second.perform(tapOut()), first.store.archiveOldRecords()]);
  await second.store.archiveOldRecords();
  for (const tab of [first, second]) await tab.store.refresh();
  assert.deepEqual([second.times.length, archiveKeys(first).length > 0], [sessionCount, true]);
  assert.deepEqual([first.times, (await first.restart()).times], [second.times, second.times]);
});

test('a shard that is nearly emptied keeps its last records, wherever the write is cut', async () => {
  for (const entries of [0, 1, 2]) {
    const device = await TestDevice.withPlan();
    const events = (note) =>
      ids.map((id) => ({ entity: 'CareEvent', id, data: { type: 'other', date: '2026-06-11', note } }));
    const ids = Array.from({ length: SHARD_CAPACITY }, device.newId);
    await device.perform(() => events('first').slice(1));
    device.storage.entriesBeforeFailure = entries;
    await assert.rejects(device.perform(() => events('second')));
    assert.ok((await device.restart()).records.Plan.get(device.userId), `cut after ${entries}`);
  }
});

test('a push that is cut short does not make every later start read the archive', async () => {
  const device = await withHistory(100);
  const server = new MemoryServer(device.userId);
  const { storage } = device;
  storage.write = (entries) =>
    MemoryStorage.prototype.write.call(storage, entries.slice(0, -1)).then(() => assert.fail('killed'));
  await assert.rejects(server.sync(device), /killed/);
  delete storage.write;
  await server.sync(await device.coldStart());
  await device.store.archiveOldRecords();
  await server.sync(await device.coldStart());
  assert.deepEqual([device.store.snapshot.isWhole, device.pendingChanges], [false, 0]);
});

test('a cold start assumes the same wakings as the whole history, though their habit is over five weeks old', async () => {
  const device = await TestDevice.withPlan({ now: '2026-01-01T22:00Z' });
  const series = { kind: 'night-retainer', startDate: '2026-01-01', dailyGoalMin: 480 };
  await device.perform((_, { newId }) => [{ entity: 'Series', id: newId(), data: series }]);
  for (let night = 0; night < 140; night += 1) {
    await device.perform(tapIn());
    device.now += 10 * HOUR;
    if (night % 20 === 0) await device.perform(tapOut());
    device.now += 14 * HOUR;
    if (night < 100) continue;
    await device.store.archiveOldRecords();
    const whole = recentFigures(device);
    assert.deepEqual(recentFigures(await device.coldStart()), whole, `night ${night}`);
  }
  assert.equal((await device.coldStart()).store.snapshot.isWhole, false);
});

test('a first pull archives each page before the next, so the following start reads little', async () => {
  const device = await new TestDevice().restart();
  const records = asSyncRecords(generateHistory({ days: 365, now: device.now }).changes, device.now);
  const pages = [...piecesOf(records, 2000)];
  const recentShards = [];
  const send = async () => {
    recentShards.push((await device.storage.keysUnder(STORAGE_KEYS.shardPrefix(device.userId))).length);
    const { content, done } = pages.shift();
    return {
      records: content,
      next: toIso(pages.length),
      hasMore: done < 1,
      epoch: 'first',
      serverTime: toIso(device.now),
    };
  };
  await exchange(device.store, send, () => device.now);
  assert.ok(recentShards.length > 2 && Math.max(...recentShards) < 6, String(recentShards));
});
