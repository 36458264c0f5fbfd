import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE } from '@/lib/domain/time/units';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { tapIn, tapOut } from '../../support/taps';

import { TestDevice } from '../support/device';

const care = (id, note) => () => [
  { entity: 'CareEvent', id, data: note === null ? null : { type: 'other', date: '2026-06-11', note } },
];
const notesOf = (device) =>
  device.records.CareEvent.rows()
    .map(({ data }) => data.note)
    .sort();
const everythingStored = (device) => [...device.storage.values.values()].join();

async function withCareEvents(count) {
  const device = await TestDevice.withPlan();
  const ids = Array.from({ length: count }, () => randomUUID());
  await device.perform(() => ids.flatMap((id, index) => care(id, `note ${index}`)()));
  return { device, ids };
}

test('records and their pending marks survive a restart, and one tap is one change', async () => {
  const device = await TestDevice.withPlan();
  await device.at('08:00').perform(tapIn());
  await device.at('13:00').perform(tapOut());
  await device.restart();
  assert.deepEqual([device.times, device.pendingChanges], [['08:00-13:00'], 3]);
});

test('a stamp is later than the one before it, though the clock went back', async () => {
  const { device, ids } = await withCareEvents(1);
  const before = device.records.CareEvent.get(ids[0]).updatedAt;
  await device.at('06:00').perform(care(ids[0], 'later'));
  assert.ok(device.records.CareEvent.get(ids[0]).updatedAt > before);
});

test('a tombstone keeps no content, in any shard', async () => {
  const { device, ids } = await withCareEvents(300);
  await device.perform(care(ids[7], null));
  assert.doesNotMatch(everythingStored(device), /"note 7"/);
  assert.equal(notesOf(await device.restart()).length, 299);
});

test('a record outside its limits is refused and nothing of the edit is saved', async () => {
  const device = await TestDevice.withPlan();
  const edit = () => [...care(randomUUID(), 'fine')(), ...care(randomUUID(), 'x'.repeat(2001))()];
  await assert.rejects(device.perform(edit), /at most 2000 characters/);
  assert.deepEqual(notesOf(await device.restart()), []);
});

test('a tap writes a bounded amount, however long the history', async () => {
  const device = await TestDevice.withPlan();
  let untilSaved;
  device.store.subscribe(() => (untilSaved = device.storage.bytesWritten));
  for (let tap = 0; tap < 2000; tap += 1) {
    device.now += 90 * MINUTE;
    device.storage.bytesWritten = 0;
    await device.perform(tap % 2 === 0 ? tapIn() : tapOut());
    assert.ok(untilSaved < 100_000, `the tap: ${untilSaved}`);
    await device.store.archiveOldRecords();
    assert.ok(device.storage.bytesWritten < 250_000, `with archiving: ${device.storage.bytesWritten}`);
  }
  assert.ok(everythingStored(device).length > 800_000);
});

test('a shard of the longest notes stays under the 2 MB that Android can read', async () => {
  const device = await TestDevice.withPlan();
  await device.perform(() => Array.from({ length: 300 }, () => care(randomUUID(), '\u0001'.repeat(2000))()[0]));
  assert.ok([...device.storage.values.values()].every((value) => Buffer.byteLength(value) < 2_000_000));
});

for (const entries of [0, 1, 2]) {
  test(`a write cut after ${entries} entries is reported, and leaves the record whole`, async () => {
    const { device, ids } = await withCareEvents(300);
    device.storage.entriesBeforeFailure = entries;
    await assert.rejects(device.perform(care(ids[0], 'edited')), /full/);
    device.storage.entriesBeforeFailure = Infinity;
    await device.perform(care(randomUUID(), 'next'));
    await device.restart();
    assert.equal(device.records.CareEvent.get(ids[0]).data.note, entries === 0 ? 'note 0' : 'edited');
    assert.equal(notesOf(device).length, 301);
    assert.equal(everythingStored(device).split(ids[0]).length, 2);
  });
}

test('a failed read is not an empty store', async () => {
  const { device } = await withCareEvents(3);
  const before = everythingStored(device);
  device.storage.readsFail = true;
  await assert.rejects(device.perform(tapIn()), /I\/O/);
  await assert.rejects(device.restart(), /I\/O/);
  assert.equal(everythingStored(device), before);
});

test('a damaged shard is reported and never written over, and the rest opens', async () => {
  const { device } = await withCareEvents(300);
  const newest = `${STORAGE_KEYS.shardPrefix(device.userId)}3`;
  const garbled = device.storage.values.get(newest).slice(0, 500);
  device.storage.values.set(newest, garbled);
  await device.restart();
  assert.deepEqual([notesOf(device).length, device.store.snapshot.sync.damaged], [256, true]);
  await device.perform(tapIn());
  assert.equal(device.storage.values.get(newest), garbled);
  assert.equal((await device.restart()).times.length, 1);
});

test('a store from a newer release is left alone', async () => {
  const { device } = await withCareEvents(1);
  device.storage.values.set(`${STORAGE_KEYS.shardPrefix(device.userId)}9`, '{"format":99}');
  await assert.rejects(device.restart(), /newer version/);
});

test('two tabs writing at once lose nothing, and each sees the other’s', async () => {
  const first = await TestDevice.withPlan();
  const second = await new TestDevice({ userId: first.userId, storage: first.storage }).restart();
  await Promise.all(
    Array.from({ length: 400 }, (_, index) => [first, second][index % 2].perform(care(randomUUID(), `n${index}`))),
  );
  await first.perform(tapIn());
  await second.at('13:00').perform(tapOut());
  await first.store.refresh();
  for (const tab of [first, second]) assert.deepEqual([notesOf(tab).length, tab.times], [400, ['12:00-13:00']]);
  assert.equal(first.store.snapshot.sync.deviceId, second.store.snapshot.sync.deviceId);
});

test('one wearer’s records are not another’s', async () => {
  const { device } = await withCareEvents(2);
  const other = await new TestDevice({ storage: device.storage }).restart();
  assert.deepEqual([notesOf(other), other.pendingChanges], [[], 0]);
});

test('a tab writes nothing after another has wiped the wearer', async () => {
  const device = await TestDevice.withPlan();
  await device.storage.removePrefix(STORAGE_KEYS.wearerPrefix(device.userId));
  await assert.rejects(device.perform(tapIn()), /signed out/);
  assert.equal(everythingStored(device), '');
});
