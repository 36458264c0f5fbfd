import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '@/lib/domain/records/context';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { happenedAt } from '@/lib/domain/wear/earlier';
import { addBreak, closeBreak, deleteSession } from '@/lib/domain/wear/edits';
import { buildHistory, wearState } from '@/lib/domain/wear/history';
import { mendSessions } from '@/lib/domain/wear/mend';
import { tapIn, tapOut, undoLastTap } from '@/lib/domain/wear/taps';
import { startSyncLoop } from '@/lib/sync/loop';

import { seededRandom } from '../support/random';
import { comparable, household } from './support/phone';

/** SIMULATION_RUNS=500 searches further than the quick run does. */
const RUNS = Number(process.env.SIMULATION_RUNS ?? 6);
const STEPS = 120;
const FATES = ['deliver', 'deliver', 'deliver', 'deliver', 'drop', 'lose-reply', 'repeat'];

function anyRepair(phone, random) {
  const session = random.pick(phone.records.history.slice(-4));
  const earlier = phone.now - Math.round(random.between(1, 90)) * MINUTE;
  const repairs = [
    undoLastTap,
    happenedAt(random.pick(['in', 'out']), earlier, NEUTRAL_CONVENTIONS),
    addBreak({ from: earlier - 20 * MINUTE, to: earlier }),
  ];
  return random.pick(session ? [...repairs, closeBreak(session.id), deleteSession(session.id)] : repairs);
}

const mendsDue = (phone) => mendSessions(phone.records, 0, () => false);

/** Three phones tap through offline spells, skewed clocks, spoilt requests and restarts in the middle of a write. */
async function simulate(t, seed, withRepairs) {
  const random = seededRandom(seed);
  const { phones, wearer, clock, at, settle } = await household(t, 3, { newId: random.id });
  const loops = new Map();
  const startLoop = (phone) => {
    const { store, send } = phone;
    loops.set(
      phone,
      startSyncLoop({ store, send, now: () => phone.now, isOpen: () => false, onOutcome: () => undefined }),
    );
  };
  const offline = new Set();
  for (const phone of phones) {
    phone.skew = random.pick([0, 0, 90, -90, 600, -600]) * 1000;
    phone.network = async () => (offline.has(phone) ? 'drop' : random.pick(FATES));
    startLoop(phone);
  }
  t.after(() => loops.forEach((loop) => loop.stop()));

  const taps = [];
  for (let step = 0; step < STEPS; step += 1) {
    at(clock.now + Math.round(random.between(1, 120) * MINUTE));
    const phone = random.pick(phones);
    if (random.chance(0.25) && !offline.delete(phone)) offline.add(phone);
    if (random.chance(0.5)) await loops.get(phone).syncNow();

    const crashes = random.chance(0.12);
    if (crashes) phone.storage.entriesBeforeFailure = random.pick([0, 1, 2, 3]);
    const tap = wearState(phone.records.history).side === 'in' ? tapOut() : tapIn();
    const edit = withRepairs && random.chance(0.35) ? anyRepair(phone, random) : tap;
    let changes = [];
    await phone
      .perform((records, occasion) => (changes = edit(records, occasion)))
      .then(
        () => taps.push(...changes.filter(({ entity }) => entity === 'WearEvent')),
        (error) => assert.ok(error instanceof Refusal || /disk is full/.test(error.message), error),
      );
    if (!crashes) assert.deepEqual(mendsDue(phone), [], 'a later pull would alter what the wearer just did');
    await loops.get(phone).syncNow();
    if (crashes) {
      loops.get(phone).stop();
      phone.storage.entriesBeforeFailure = Infinity;
      startLoop(await phone.restart());
      await loops.get(phone).syncNow();
    }
  }

  for (const phone of phones) {
    loops.get(phone).stop();
    phone.network = async () => 'deliver';
  }
  await settle();
  const onServer = comparable(await wearer.records());
  for (const phone of phones) {
    assert.deepEqual(phone.store.snapshot.pending, []);
    assert.deepEqual(mendsDue(phone), []);
    assert.deepEqual(phone.records.history, buildHistory(phone.records.WearSession.rows()));
    assert.deepEqual(await (await phone.restart()).contents(), onServer);
  }
  return { records: phones[0].records, taps };
}

for (let seed = 1; seed <= RUNS; seed += 1) {
  test(`three phones end identical and lose no tap (seed ${seed})`, async (t) => {
    const { records, taps } = await simulate(t, seed, false);
    assert.ok(taps.length > STEPS / 2);
    for (const { id } of taps) assert.ok(records.WearEvent.get(id), 'a saved tap is missing');

    const events = records.WearEvent.rows();
    const outs = events
      .filter(({ data }) => data.kind === 'out')
      .sort((a, b) => a.data.atUtc.localeCompare(b.data.atUtc));
    for (const { id, data } of events.filter((event) => event.data.kind === 'in')) {
      const { startUtc, endUtc, outEventId } = records.WearSession.get(id).data;
      // On a clock that runs behind, an Out is moved up to the very start of the session that it ends.
      const firstOut = outs.find((out) => out.data.atUtc > startUtc || out.id === outEventId);
      assert.deepEqual([startUtc, endUtc ?? null], [data.atUtc, firstOut?.data.atUtc ?? null]);
    }
  });

  test(`three phones end identical after undos and edits by hand (seed ${seed})`, async (t) => {
    const { records } = await simulate(t, 1000 + seed, true);
    assert.ok(records.history.some(({ data }) => data.editedAt));
  });
}
