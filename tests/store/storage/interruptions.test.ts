// Months of use with kills, full disks and a second tab. A notebook says what the store must hold at the end.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, toIso } from '@/lib/domain/time/units';

import { seededRandom } from '../../support/random';
import { TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 5);
const STEPS = 60;

const lengthsOn = ({ records }) => new Map(records.ChewieSession.rows().map(({ id, data }) => [id, data.durationSec]));

async function live(seed, { tabCount, faultShare }) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random.next() * limit);
  const tabs = [await TestDevice.withPlan({ newId: random.id })];
  const { userId, storage } = tabs[0];
  while (tabs.length < tabCount) tabs.push(await new TestDevice({ userId, storage, newId: random.id }).restart());
  const server = new MemoryServer(userId);
  /** The lengths that each session may have. A write that failed may or may not stand. */
  const notebook = new Map();

  async function write(tab, ids, durationSec) {
    const startUtc = toIso(tab.now - below(80) * DAY);
    const data = durationSec ? { startUtc, startTz: 'UTC', retroactive: true, durationSec } : null;
    for (const id of ids) notebook.set(id, [...(notebook.get(id) ?? [undefined]), durationSec]);
    await tab.perform(() => ids.map((id) => ({ entity: 'ChewieSession', id, data })));
    for (const id of ids) notebook.set(id, [durationSec]);
  }
  const someIds = () => [...notebook.keys()].filter(below(2) ? () => below(40) === 0 : () => below(40) > 0);
  const writes = [
    (tab) => write(tab, Array.from({ length: 1 + below(150) }, random.id), 1 + below(600)),
    (tab) => write(tab, someIds(), below(4) ? 1 + below(600) : undefined),
  ];
  const others = [
    (tab) => server.sync(tab),
    (tab) => tab.coldStart(),
    ({ store, now }) => {
      const data = { startUtc: toIso(now - DAY), endUtc: toIso(now), startTz: 'UTC', source: 'manual' };
      return store.performOnRecent(() => [{ entity: 'WearSession', id: random.id(), data }]);
    },
  ];

  for (let step = 0; step < STEPS; step += 1) {
    for (const tab of tabs) tab.now += 5 * DAY;
    if (random.next() < faultShare) storage.entriesBeforeFailure = below(10);
    const writer = tabs[below(tabCount)];
    await Promise.all(
      tabs.map(async (tab) => {
        const actions = tab === writer ? [...writes, ...others] : others;
        await actions[below(actions.length)](tab).catch((error) => assert.match(error.message, /full/));
        await tab.store.archiveOldRecords();
      }),
    );
    if (storage.entriesBeforeFailure < 0 && below(2)) await writer.coldStart();
    storage.entriesBeforeFailure = Infinity;
  }

  const [first] = tabs;
  await server.sync(first);
  const newDevice = await new TestDevice({ userId }).restart();
  await server.sync(newDevice);
  const synced = lengthsOn(newDevice);
  for (const [id, lengths] of notebook) assert.ok(lengths.includes(synced.get(id)), `seed ${seed}`);
  for (const tab of tabs) {
    await tab.store.whenWhole();
    await tab.store.refresh();
    assert.deepEqual(lengthsOn(tab), synced, `seed ${seed}`);
  }
  await others[2](first);
  assert.equal((await first.coldStart()).store.snapshot.hasUnreadPending, false, `seed ${seed}`);
  assert.deepEqual(lengthsOn(await first.restart()), synced, `seed ${seed}`);
}

test('a phone whose writes are cut short at random keeps and syncs all that it called saved', async () => {
  for (let seed = 1; seed <= RUNS; seed += 1) await live(seed, { tabCount: 1, faultShare: 0.5 });
});

test('two tabs that write, sync, archive and reopen at once lose nothing', async () => {
  for (let seed = 1; seed <= RUNS; seed += 1) await live(seed, { tabCount: 2, faultShare: 0 });
});
