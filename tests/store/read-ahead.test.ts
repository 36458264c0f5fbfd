import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readingAhead } from '../../web/read-ahead';
import { MemoryStorage } from '../support/memory-storage';

function storageHolding(values) {
  const storage = new MemoryStorage();
  storage.values = new Map(Object.entries(values));
  return storage;
}

test('the account and its records come from the one early read, and later reads from storage', async () => {
  const storage = storageHolding({ account: 'a', 'wearer.a.header': '1', 'wearer.b.header': '2' });
  const ahead = readingAhead(storage);
  storage.readsFail = true;
  assert.deepEqual(await ahead.read(['account', 'missing']), ['a', null]);
  assert.deepEqual([...(await ahead.readPrefix('wearer.a.'))], [['wearer.a.header', '1']]);
  await assert.rejects(ahead.read(['account']), /disk/);
});

const CHANGES = {
  'a write': (ahead) => ahead.write([['account', null]]),
  'a wipe': (ahead) => ahead.removePrefix('account'),
  "another tab's write": (_, storage, tellOthers) => storage.write([['account', null]]).then(tellOthers),
};

for (const [name, change] of Object.entries(CHANGES)) {
  test(`${name} is seen by the next read`, async () => {
    let tellOthers;
    const storage = Object.assign(storageHolding({ account: 'a' }), { watch: (listener) => (tellOthers = listener) });
    const ahead = readingAhead(storage);
    await change(ahead, storage, tellOthers);
    assert.deepEqual(await ahead.read(['account']), [null]);
  });
}

test('a failed early read is an error and not an empty store, and can be tried again', async () => {
  const storage = Object.assign(storageHolding({ account: 'a' }), { readsFail: true });
  const ahead = readingAhead(storage);
  await assert.rejects(ahead.read(['account']), /disk/);
  storage.readsFail = false;
  assert.deepEqual(await ahead.read(['account']), ['a']);
});
