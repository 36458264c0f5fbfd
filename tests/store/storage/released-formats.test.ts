// Each fixture is what a released app wrote. None is ever regenerated: a new format adds a fixture and a migration.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';

import { currentBreak } from '@/lib/domain/alerts/overrun';
import { openArchive } from '@/lib/domain/backup/archive';
import { readDocument } from '@/lib/domain/backup/document';
import { ENTITIES } from '@/lib/domain/records/entities';
import { NO_PAUSES } from '@/lib/domain/steps';
import { toIso } from '@/lib/domain/time/units';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { adoptRecords } from '@/lib/store/adopt';
import { STORAGE_KEYS } from '@/lib/store/keys';

import first from '../../fixtures/device-store-1.json';
import second from '../../fixtures/device-store-2.json';
import estimates from '../../fixtures/device-store-2-estimates.json';
import third from '../../fixtures/device-store-3.json';
import { generateHistory } from '../../support/history';
import { MemoryStorage } from '../../support/memory-storage';
import { FIXTURE } from '../../support/photos';
import { tapIn, tapOut } from '../../support/taps';
import { patch } from '../support/device';
import { MemoryServer } from '../support/memory-server';
import { comparable, Phone } from '../support/phone';
import { treatmentIn } from '../support/treatment';

const USER_ID = JSON.parse(first.entries.account).id;
const PLAN_KEY = `Plan ${USER_ID}`;

function phoneWith({ entries, userId = USER_ID }) {
  const storage = Object.assign(new MemoryStorage(), { values: new Map(Object.entries(entries)) });
  return new Phone({ userId, storage, now: '2026-06-11T18:00Z' });
}

const planOn = (phone) => phone.records.Plan.get(phone.userId).data;

test('a device store of format 1 opens whole, counts from the first log, and can be written to', async () => {
  const phone = await phoneWith(first).restart();
  const { id, data } = phone.records.history.sessions[0];
  const upgraded = (key, fields) => ({
    [key]: { ...first.records[key], ...fields, updatedAt: toIso(Date.parse(first.records[key].updatedAt) + 1) },
  });
  assert.deepEqual(await phone.contents(), {
    ...first.records,
    ...upgraded(PLAN_KEY, { countFrom: 'first-log' }),
    ...upgraded(`WearSession ${id}`, { wornUntilUtc: data.endUtc }),
  });
  for (const key of Object.keys(first.records)) assert.ok(phone.records[key.split(' ')[0]].rows().length > 0, key);
  const { pulledOnce, damaged, cursor } = phone.store.snapshot.sync;
  assert.deepEqual([phone.pendingChanges, pulledOnce, damaged, typeof cursor], [2, true, false, 'string']);

  await phone.perform(tapOut());
  assert.deepEqual((await phone.restart()).times, ['08:00-10:00', '10:15-13:00', '13:30-18:00']);
});

for (const edit of [{ outLimitMin: 30 }, { countFrom: 'plan-start' }]) {
  test(`a device that upgrades late keeps another’s edit of ${Object.keys(edit)}`, async () => {
    const server = new MemoryServer(USER_ID);
    const { updatedAt, ...data } = first.records[PLAN_KEY];
    server.push({ entity: 'Plan', id: USER_ID, updatedAt, data });
    const other = await phoneWith({ entries: {} }).at('15:00').restart();
    await server.sync(other);
    await other.perform(patch('Plan', USER_ID, edit));
    await server.sync(other);
    const late = await phoneWith(first).restart();
    for (const phone of [late, other]) {
      await server.sync(phone);
      assert.deepEqual(planOn(phone), { ...data, countFrom: 'first-log', ...edit });
    }
  });
}

test('what the upgrade filled in outlasts a server or an export from before it', async () => {
  const { updatedAt, ...data } = first.records[PLAN_KEY];
  const oldPlan = { entity: 'Plan', id: USER_ID, updatedAt, deleted: false, data };
  const phone = await phoneWith(first).restart();
  for (const epoch of ['first', 'restored']) {
    const server = Object.assign(new MemoryServer(USER_ID), { epoch });
    server.push(oldPlan);
    await server.sync(phone);
    assert.deepEqual([planOn(phone).countFrom, server.held.get(PLAN_KEY).data.countFrom], ['first-log', 'first-log']);
  }
  await adoptRecords(phone.store, { ownerId: USER_ID, records: [oldPlan] }, 'own');
  assert.deepEqual([planOn(phone).countFrom, phone.pendingChanges], ['first-log', 0]);
});

test('format 1 opens on a full disk, and is upgraded with the first write that succeeds', async () => {
  const phone = phoneWith(first);
  phone.storage.entriesBeforeFailure = 0;
  assert.deepEqual([(await phone.restart()).times.length, planOn(phone).countFrom], [3, undefined]);
  phone.storage.entriesBeforeFailure = Infinity;
  await phone.perform(tapOut());
  assert.equal(planOn(await phone.restart()).countFrom, 'first-log');
});

test('a long history in format 1 moves to the archive', async () => {
  const phone = phoneWith(first);
  const { changes, sessionCount } = generateHistory({ days: 100, now: Date.parse('2026-06-01') });
  const records = changes.slice(0, -2).map(({ entity, id, data }) => [entity, id, '2026-06-01T00:00:00.000Z', data]);
  phone.storage.values.set(`${STORAGE_KEYS.shardPrefix(USER_ID)}5`, JSON.stringify({ format: 1, records }));
  await (await phone.restart()).store.archiveOldRecords();
  assert.equal((await phone.coldStart()).store.snapshot.isWhole, false);
  assert.equal((await phone.restart()).times.length, sessionCount - 1 + 3);
});

test('a device store of format 2 opens whole, archive included, and can be written to', async () => {
  const phone = await (await phoneWith(second).coldStart()).coldStart();
  assert.deepEqual([phone.store.snapshot.isWhole, phone.pendingChanges], [false, 2]);
  assert.deepEqual(await phone.contents(), second.records);
  await phone.perform(tapOut());
  assert.equal((await phone.restart()).times.at(-1), '08:00-18:00');
});

function assertTotals({ view }, totals) {
  const dates = new Set(totals.map(([date]) => date));
  const days = dayTotals(view, totals[0][0], totals.at(-1)[0]).filter(({ date }) => dates.has(date));
  assert.deepEqual(
    days.map(({ date, wornMs, kind, notCounted }) => [date, wornMs, kind, notCounted]),
    totals,
  );
}

test('a store in which 2.0.0 kept answers, edits and an import gives the totals that 2.0.0 gave', async () => {
  const { now, zone, totals } = estimates;
  assertTotals(await Object.assign(phoneWith(estimates), { zone }).at(now).restart(), totals);
});

const atThirdsTime = (entries) => Object.assign(phoneWith({ ...third, entries }), { zone: third.zone }).at(third.now);

test('a device store of format 3 opens whole, with its notes, imports, running break and unsynced changes', async () => {
  const phone = await atThirdsTime(third.entries).coldStart();
  assert.deepEqual([phone.store.snapshot.isWhole, phone.pendingChanges], [false, 2]);
  assert.equal(toIso(currentBreak(phone.records).alertAt), '2026-06-11T11:45:00.000Z');
  assert.deepEqual(await phone.contents(), third.records);
  for (const entity of ENTITIES) assert.ok(phone.records[entity].rows().length > 0, entity);
  const kinds = new Set(phone.records.WearNote.rows().map(({ data }) => data.kind));
  assert.deepEqual(kinds, new Set(['typed', 'imported', 'answered', 'confirmed', 'assumed']));
  assertTotals(phone, third.totals);

  await phone.perform(tapIn());
  assert.equal((await phone.restart()).times.at(-1), '11:20-');
});

const fileOf = (name) => new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures', name)));

for (const [name, open, recordsOf] of [
  ['backup-1.zip', openArchive, (bytes) => unzipSync(bytes)['records.json']],
  ['export-1.0.0.json', readDocument, (bytes) => bytes],
  ['export-3.0.0-departures.json', readDocument, (bytes) => bytes],
] as const) {
  test(`${name} restores each of its records, with every field as it was written`, async () => {
    const file = await open(fileOf(name), NO_PAUSES);
    const phone = await phoneWith({ entries: {}, userId: file.ownerId }).at(toIso(file.madeAt)).restart();
    await adoptRecords(phone.store, file, 'own');
    const written = JSON.parse(strFromU8(recordsOf(fileOf(name)))).records;
    assert.deepEqual([file.faults, await phone.contents()], [[], comparable(written)]);
  });
}

test('a backup that 3.0.0 made restores every record, and holds the photo', async () => {
  const [backup, phone] = [await openArchive(fileOf('backup-3.0.0.zip'), NO_PAUSES), await atThirdsTime({}).restart()];
  await adoptRecords(phone.store, backup, 'own');
  assert.deepEqual([backup.faults, await phone.contents()], [[], third.records]);
  assertTotals(phone, third.totals);
  const photos = [];
  await backup.eachPhoto(backup.photoIds, (id, ciphertext) => photos.push([id, Buffer.from(ciphertext)]), NO_PAUSES);
  assert.deepEqual(photos, [[FIXTURE.photo.id, FIXTURE.photo.ciphertext]]);
});

test('a JSON export that 3.0.0 made restores every record that was not deleted', async () => {
  const [file, phone] = [await readDocument(fileOf('export-3.0.0.json'), NO_PAUSES), await atThirdsTime({}).restart()];
  await adoptRecords(phone.store, file, 'own');
  const live = Object.entries(third.records).filter(([, { updatedAt, ...data }]) => Object.keys(data).length > 0);
  assert.deepEqual([file.faults, await phone.contents()], [[], Object.fromEntries(live)]);
  assertTotals(phone, third.totals);
});

test('a join, a skip, a step back, a hold and a snooze that 3.0.0 stored still mean what they did', async () => {
  const file = await readDocument(fileOf('export-3.0.0-departures.json'), NO_PAUSES);
  const phone = await phoneWith({ entries: {}, userId: file.ownerId }).at(toIso(file.madeAt)).restart();
  await adoptRecords(phone.store, file, 'own');
  const [aligners, retainers] = treatmentIn(phone).series;
  assert.equal(
    aligners.stints.map(({ number, startDate }) => `${number}@${startDate.slice(5)}`).join(' '),
    '1@12-27 2@01-03 3@01-13 5@01-20 6@01-27 3@01-28 5@02-08 6@02-15 7@02-22 8@03-01',
  );
  assert.deepEqual([retainers.startDate, retainers.startMarked], ['2027-03-24', true]);
  assert.equal(toIso(currentBreak(phone.records).alertAt), '2027-03-25T13:16:00.000Z');
});
