// A restore, an import or a first pull pauses between its steps. Whatever happens in a pause, nothing may be lost.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { currentBreak } from '@/lib/domain/alerts/overrun';
import { DAY, HOUR } from '@/lib/domain/time/units';
import { tapSide } from '@/lib/domain/wear/taps/taps';
import { adoptRecords, belongingsIn } from '@/lib/store/adopt';
import { STORAGE_KEYS } from '@/lib/store/keys';

import { generateHistory } from '../../support/history';
import { TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const source = (async () => {
  const device = await TestDevice.withPlan();
  await device.perform(() => generateHistory({ days: 15, now: device.now - DAY }).changes);
  return belongingsIn(device.store);
})();

/** Restores a history to a new phone once for each pause, and runs `inPause` in that one. */
async function inEachPause(inPause, check) {
  const backup = await source;
  const wanted = backup.records.filter(({ entity }) => entity === 'WearSession').map(({ id }) => id);
  const restoredTo = ({ records }) => wanted.filter((id) => records.WearSession.get(id)).length / wanted.length;
  for (let pause = 0; ; pause += 1) {
    const phone = await TestDevice.withPlan({ userId: backup.ownerId });
    let steps = 0;
    const onStep = async () => (steps++ === pause ? inPause(phone) : undefined);
    const error = await adoptRecords(phone.store, backup, 'own', onStep).catch((thrown) => thrown);
    if (steps <= pause) return assert.ok(pause > 20);
    await check(phone, error, restoredTo);
  }
}

test('an Out is saved with its alert though the pause never ends, and the restore follows it', async () => {
  let tapped;
  await inEachPause(
    (phone) => {
      tapped = phone.store.performOnRecent(tapSide('out'));
      return new Promise(() => undefined);
    },
    async (phone, error, restoredTo) => {
      await tapped;
      await phone.restart();
      assert.deepEqual([error, restoredTo(phone)], [undefined, 1]);
      assert.equal(currentBreak(phone.records).alertAt, phone.now + HOUR);
    },
  );
});

test('a tap in another tab is kept, and so is the restore', async () => {
  await inEachPause(
    async ({ userId, storage }) => (await new TestDevice({ userId, storage }).restart()).perform(tapSide('out')),
    async (phone, error, restoredTo) => {
      await phone.store.refresh();
      assert.deepEqual([error, restoredTo(phone)], [undefined, 1]);
      assert.equal(currentBreak(phone.records).alertAt, phone.now + HOUR);
    },
  );
});

test('a restore that is cancelled adds all or nothing, in memory as in storage', async () => {
  await inEachPause(
    () => Promise.reject(new Error('Cancelled.')),
    async (phone, error, restoredTo) => {
      assert.equal(restoredTo(phone), error ? 0 : 1);
      assert.equal(restoredTo(await phone.restart()), error ? 0 : 1);
    },
  );
});

test('a sign-out in another tab leaves nothing behind', async () => {
  await inEachPause(
    ({ userId, storage }) => storage.removePrefix(STORAGE_KEYS.wearerPrefix(userId)),
    async ({ store, storage }) => {
      await store.close();
      assert.deepEqual([...storage.values.keys()], []);
    },
  );
});

test('a later pull is short, so it neither pauses nor starts again for a tap', async (t) => {
  const phone = await TestDevice.withPlan();
  const server = new MemoryServer(phone.userId);
  await server.sync(phone);
  const writes = t.mock.method(phone.store, 'transactOnRecent');
  await server.sync(phone);
  assert.deepEqual(
    writes.mock.calls.map(({ arguments: [, onStep] }) => onStep),
    [undefined],
  );
});
