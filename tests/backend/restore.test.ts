import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { backUp } from '@/backend/db/backup';
import { sqliteFileIn } from '@/backend/db/database';
import { HOUR } from '@/lib/domain/time/units';

import { onBothEngines, POSTGRESQL, skipWithoutPostgres, SQLITE, temporaryFolder } from './support';
import { syncingDevice } from './support/device';
import { postgresProgram } from './support/postgres';
import { runCommand } from './support/process';
import { careEvent, steppedClock } from './support/records';

/** Two devices that have one note when `backup` runs. They then write more, hours apart, so their tokens rotate. */
async function loseHistory(t, engine, backup) {
  const [clock, settings] = [steppedClock(), await engine.storage()];
  let server = await engine.start(t, { now: clock.now, settings });
  async function restart(whileStopped = () => settings) {
    await server.close();
    clock.advance(HOUR);
    server = await engine.start(t, { now: clock.now, settings: await whileStopped() });
  }
  const call = (...args) => server.call(...(args as ['GET', string]));
  const wearer = await server.signUp();
  const phone = await syncingDevice(wearer, call, clock.now);
  const tablet = await syncingDevice(wearer, call, clock.now);
  async function write(device, change) {
    clock.advance(HOUR);
    await device.perform(() => [change]);
    await device.sync();
  }
  const removed = careEvent('deleted after the backup');
  await write(phone, removed);
  await tablet.sync();

  const restore = await backup({ server, settings, restart });
  await write(phone, careEvent('from the phone'));
  await write(phone, { ...removed, data: null });
  await write(tablet, careEvent('from the tablet'));
  await restart(restore);

  // The first thing that the restored server hears is a push, which takes its stamps past the lost ones.
  await write(phone, careEvent('after the restore'));
  for (const device of [tablet, phone]) await device.sync();
  const expected = ['after the restore', 'from the phone', 'from the tablet'];
  const stored = await server.context.db.selectFrom('records').select('body').where('deleted', '=', 0).execute();
  assert.deepEqual(stored.map((row) => JSON.parse(row.body).data.note).sort(), expected);
  for (const device of [phone, tablet]) {
    assert.deepEqual(
      device.records.CareEvent.rows()
        .map(({ data }) => data.note)
        .sort(),
      expected,
    );
    assert.deepEqual([device.pendingChanges, device.ends], [0, []]);
  }
}

test('devices put back what was lost since `backup` ran', (t) =>
  loseHistory(t, SQLITE, async ({ server }) => {
    const DATA_DIR = temporaryFolder();
    await backUp(server.context, server.context.settings, DATA_DIR);
    return () => ({ DATA_DIR });
  }));

test('devices put back what was lost when an old SQLite file is written over the new', (t) =>
  loseHistory(t, SQLITE, async ({ settings, restart }) => {
    const [file, copy] = [sqliteFileIn(settings.DATA_DIR), path.join(temporaryFolder(), 'copy.db')];
    await restart(() => (copyFileSync(file, copy), settings));
    return () => (copyFileSync(copy, file), settings);
  }));

test('devices put back what was lost since pg_dump ran', { skip: skipWithoutPostgres }, (t) =>
  loseHistory(t, POSTGRESQL, ({ settings }) => {
    const database = ['--dbname', settings.DATABASE_URL];
    const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', ...database]);
    return () => (execFileSync(postgresProgram('pg_restore'), ['--clean', ...database], { input }), settings);
  }),
);

test('a backup serves the same photos and tokens, under a new epoch each time it is restored', async (t) => {
  const settings = await SQLITE.storage();
  const server = await SQLITE.start(t, { settings });
  const wearer = await server.signUp();
  const photo = `/media/${randomUUID()}`;
  await wearer.call('PUT', photo, Buffer.from('ciphertext'));
  const folder = path.join(temporaryFolder(), 'backup');
  assert.equal((await runCommand(['backup', folder], settings)).status, 0);
  assert.match((await runCommand(['backup', folder], settings)).stderr, /is not empty/);

  const epochs = new Set([(await wearer.pull()).epoch]);
  const DATA_DIR = temporaryFolder();
  for (let restores = 0; restores < 2; restores += 1) {
    cpSync(folder, DATA_DIR, { recursive: true });
    const restored = await SQLITE.start(t, { settings: { DATA_DIR } });
    const device = restored.adopt(wearer);
    assert.equal((await device.call('GET', photo)).body, 'ciphertext');
    epochs.add((await device.pull()).epoch);
    await restored.close();
  }
  assert.equal(epochs.size, 3);
});

onBothEngines('the epoch', (engine) => {
  test('outlasts a restart, and changes on `restored`', async (t) => {
    const settings = await engine.storage();
    let wearer, since;
    async function epochOfNextStart() {
      const server = await engine.start(t, { settings });
      wearer ??= await server.signUp();
      const device = server.adopt(wearer);
      await device.push([careEvent('note', Date.now())]);
      const { epoch, next } = await device.pull(since);
      since = next;
      await server.close();
      return epoch;
    }
    const first = await epochOfNextStart();
    assert.equal(await epochOfNextStart(), first);
    assert.equal((await runCommand(['restored'], settings)).status, 0);
    assert.notEqual(await epochOfNextStart(), first);
  });
});
