import assert from 'node:assert/strict';

import { buildHistory } from '@/lib/domain/records/history/history';
import { DAY, HOUR, MINUTE } from '@/lib/domain/time/units';
import { mendWear } from '@/lib/domain/wear/taps/mend';

import { comparable, household } from './phone';

/** SIMULATION_RUNS=1000 searches further than the quick run does, and SIMULATION_FROM sets the first seed. */
const FIRST_SEED = Number(process.env.SIMULATION_FROM ?? 1);
export const SEEDS = Array.from({ length: Number(process.env.SIMULATION_RUNS ?? 4) }, (_, index) => FIRST_SEED + index);

export const FATES = ['deliver', 'deliver', 'deliver', 'deliver', 'drop', 'lose-reply', 'repeat'];

export const mendsDue = (phone) => mendWear(phone.records, 0, () => false);

/** What really happened: the aligners were in from the first morning on, but for two meals a day. */
export function trueBreaks(random, firstMorning, days) {
  return Array.from({ length: 2 * days }, (_, index) => {
    const meal = firstMorning + Math.floor(index / 2) * DAY + (index % 2 ? 11 : 4) * HOUR;
    const from = meal + Math.round(random.between(0, 120)) * MINUTE;
    return { from, to: from + Math.round(random.between(25, 90)) * MINUTE };
  });
}

/** Three phones with skewed clocks, spoilt requests and restarts in the middle of a write. */
export async function unreliablePhones(t, random, skews) {
  const home = await household(t, 3, { newId: random.id });
  const { phones } = home;
  for (const phone of phones) {
    Object.assign(phone, { skew: random.pick(skews), offlineUntil: 0, network: async () => random.pick(FATES) });
  }
  const trySync = async (phone) => {
    if (home.clock.now < phone.offlineUntil) return;
    await phone.sync().catch((error) => assert.match(error.message, /No reply|disk is full/));
  };
  const syncOrCrash = async (phone) => {
    if (random.chance(0.9)) return trySync(phone);
    phone.storage.entriesBeforeFailure = random.pick([0, 1, 2]);
    await trySync(phone);
    phone.storage.entriesBeforeFailure = Infinity;
    await (await phone.restart()).store.whenWhole();
  };
  const pickUp = async (time) => {
    home.at(time);
    // The third is a tablet, which mostly lies in a drawer.
    const phone = random.chance(0.12) ? phones[2] : random.pick(phones.slice(0, 2));
    if (time >= phone.offlineUntil && random.chance(0.2))
      phone.offlineUntil = time + random.pick([0.2, 1, 3, 16]) * DAY;
    if (random.chance(0.3)) await trySync(phone);
    return phone;
  };
  /** Checks that they all end alike, and gives the server's records. */
  const reunite = async () => {
    for (const phone of phones) phone.network = async () => 'deliver';
    await home.settle();
    const records = await home.wearer.records();
    for (const phone of phones) {
      const { history, WearSession, WearNote } = phone.records;
      const rebuilt = buildHistory(WearSession.rows(), WearNote.rows());
      assert.deepEqual(phone.store.snapshot.pending, []);
      assert.deepEqual(mendsDue(phone), []);
      assert.deepEqual([history.sessions, history.notes], [rebuilt.sessions, rebuilt.notes]);
      assert.deepEqual(await (await phone.restart()).contents(), comparable(records));
    }
    return records;
  };
  return { ...home, trySync, syncOrCrash, pickUp, reunite };
}
