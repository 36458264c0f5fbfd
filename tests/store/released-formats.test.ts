import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ENTITIES } from '@/lib/domain/records/entities';
import { KEPT_LONG_SESSION } from '@/lib/domain/wear/long-session';
import { tapOut } from '@/lib/domain/wear/taps';
import { STORAGE_KEYS } from '@/lib/store/keys';

import { entries, records } from '../fixtures/device-store-1.json';
import { MemoryStorage } from '../support/memory-storage';
import { Phone } from './support/phone';

// The fixture is what a released app wrote. It is never regenerated: a new format adds a fixture and a migration.
test('a device store of format 1 opens whole, and can be written to', async () => {
  const storage = new MemoryStorage();
  storage.values = new Map(Object.entries(entries));
  const userId = JSON.parse(storage.values.get(STORAGE_KEYS.account)).id;
  const phone = await new Phone({ userId, storage, now: '2026-06-11T18:00Z' }).restart();

  assert.deepEqual(await phone.contents(), records);
  for (const entity of ENTITIES) assert.ok(phone.records[entity].rows().length > 0, entity);
  assert.equal(KEPT_LONG_SESSION.read(phone.records), phone.records.history[0].id);
  const { pulledOnce, damaged, cursor } = phone.store.snapshot.sync;
  assert.deepEqual([phone.pendingChanges, pulledOnce, damaged, typeof cursor], [2, true, false, 'string']);

  await phone.perform(tapOut());
  assert.deepEqual((await phone.restart()).times, ['08:00-10:00', '10:15-13:00', '13:30-18:00']);
});
