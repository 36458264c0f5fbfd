import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { backUp } from '@/backend/db/backup';
import { SECRET_FILE } from '@/backend/db/identity';
import { MAX_ACCOUNT_BYTES } from '@/backend/sync/apply';
import { SECOND } from '@/lib/domain/time/units';

import { onBothEngines, SQLITE, temporaryFolder } from './support';
import { careEvent, NOON, record, steppedClock } from './support/records';

onBothEngines('an account that is full', (engine) => {
  test('takes no more bytes until something is deleted or the address is confirmed', async (t) => {
    const server = await engine.start(t, { now: () => NOON });
    const wearer = await server.signUp();
    await server.context.db
      .updateTable('users')
      .set({ record_bytes: MAX_ACCOUNT_BYTES.unconfirmed - 8000 })
      .execute();
    const [first, second, third] = [1, 2, 3].map(() => careEvent('歯'.repeat(2000)));
    const statuses = async (...records) => (await wearer.push(records)).map(({ status }) => status);

    assert.deepEqual(await statuses(first, second, careEvent('short')), ['applied', 'rejected', 'applied']);
    assert.match((await wearer.push([second]))[0].message, /50 MB .* Confirm your email address/);
    assert.deepEqual(await statuses(record('CareEvent', first.id, NOON + 1, null), second, third), [
      'applied',
      'applied',
      'rejected',
    ]);
    await wearer.call('POST', '/auth/otp/verify', { email: wearer.email, code: await server.codeFor(wearer.email) });
    assert.deepEqual(await statuses(third), ['applied']);
  });
});

test('a server with no room to write is unhealthy until it has some', async (t) => {
  const clock = steppedClock();
  const server = await SQLITE.start(t, { now: clock.now });
  server.context.sqlite.exec('vacuum').pragma('max_page_count = 1');
  assert.equal((await server.call('GET', '/health')).status, 503);
  server.context.sqlite.pragma('max_page_count = 100000');
  clock.advance(SECOND);
  assert.equal((await server.call('GET', '/health')).status, 200);
});

test('a backup that fails halfway leaves nothing', async (t) => {
  const { context, dataDir } = await SQLITE.start(t, { settings: await SQLITE.storage() });
  rmSync(path.join(dataDir, SECRET_FILE));
  mkdirSync(path.join(dataDir, SECRET_FILE));
  const empty = temporaryFolder();
  for (const folder of [path.join(empty, 'new'), empty]) {
    await assert.rejects(backUp(context, context.settings, folder), /The backup failed/);
    assert.deepEqual([existsSync(empty), readdirSync(empty)], [true, []]);
  }
});
