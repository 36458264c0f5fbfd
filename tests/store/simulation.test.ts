import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '@/lib/domain/records/context';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE, toIso } from '@/lib/domain/time/units';
import { happenedAt } from '@/lib/domain/wear/edits/earlier';
import { addBreak, closeBreak, deleteSession } from '@/lib/domain/wear/edits/log-edits';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { buildHistory, wearState } from '@/lib/domain/records/history/history';
import { mendSessions } from '@/lib/domain/wear/taps/mend';
import { correctMistimedTaps, mistimedTaps, tapSide, undoLastTap } from '@/lib/domain/wear/taps/taps';

import { seededRandom } from '../support/random';
import { comparable, household } from './support/phone';

/** SIMULATION_RUNS=1000 searches further than the quick run does, and SIMULATION_FROM sets the first seed. */
const FIRST_SEED = Number(process.env.SIMULATION_FROM ?? 1);
const RUNS = Number(process.env.SIMULATION_RUNS ?? 5);
const FATES = ['deliver', 'deliver', 'deliver', 'deliver', 'drop', 'lose-reply', 'repeat'];
const DAYS_LIVED = 21;
const CLOCK_ERROR = 90_000;

const mendsDue = (phone) => mendSessions(phone.records, 0, () => false);
const shownOn = (phone) => wearState(phone.records.history);

/** Three phones with skewed clocks, spoilt requests and restarts in the middle of a write. */
async function unreliablePhones(t, random, skews) {
  const home = await household(t, 3, { newId: random.id });
  for (const phone of home.phones) {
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
  /** Checks that they all end alike, and gives the server's records. */
  const reunite = async () => {
    for (const phone of home.phones) phone.network = async () => 'deliver';
    await home.settle();
    const records = await home.wearer.records();
    for (const phone of home.phones) {
      assert.deepEqual(phone.store.snapshot.pending, []);
      assert.deepEqual(mendsDue(phone), []);
      assert.deepEqual(phone.records.history, buildHistory(phone.records.WearSession.rows()));
      assert.deepEqual(await (await phone.restart()).contents(), comparable(records));
    }
    return records;
  };
  return { ...home, trySync, syncOrCrash, reunite };
}

/** What really happened: the aligners were in from the first morning on, but for two meals a day. */
function trueBreaks(random, firstMorning) {
  return Array.from({ length: 2 * DAYS_LIVED }, (_, index) => {
    const meal = firstMorning + Math.floor(index / 2) * DAY + (index % 2 ? 11 : 4) * HOUR;
    const from = meal + Math.round(random.between(0, 120)) * MINUTE;
    return { from, to: from + Math.round(random.between(25, 90)) * MINUTE };
  });
}

/** Each minute in which the stored sessions and the true story differ. It uses none of the app's own rules. */
function untrueMinutes(records, breaks, from, to) {
  const minutes = (to - from) / MINUTE;
  const paint = (line, start, end, value) =>
    line.fill(value, Math.max(0, Math.ceil((start - from) / MINUTE)), Math.max(0, Math.ceil((end - from) / MINUTE)));
  const [stored, truth] = [new Array(minutes).fill('out'), new Array(minutes).fill('in')];
  for (const { entity, deleted, data } of records) {
    if (entity !== 'WearSession' || deleted) continue;
    paint(stored, Date.parse(data.startUtc), data.endUtc ? Date.parse(data.endUtc) : to, 'in');
  }
  for (const gap of breaks) paint(truth, gap.from, gap.to, 'out');
  for (const edge of [from, ...breaks.flatMap(Object.values)])
    paint(truth, edge - CLOCK_ERROR, edge + CLOCK_ERROR, null);
  return truth.flatMap((side, index) =>
    side && side !== stored[index] ? `${toIso(from + index * MINUTE)} ${side}` : [],
  );
}

async function liveTrueStory(t, seed) {
  const random = seededRandom(seed);
  const { phones, clock, at, settle, trySync, syncOrCrash, reunite } = await unreliablePhones(t, random, [
    0,
    CLOCK_ERROR,
    -CLOCK_ERROR,
  ]);
  const firstMorning = clock.now + HOUR;
  const breaks = trueBreaks(random, firstMorning);

  const pickUp = async (time) => {
    at(time);
    // The third is a tablet, which mostly lies in a drawer.
    const phone = random.chance(0.12) ? phones[2] : random.pick(phones.slice(0, 2));
    if (time >= phone.offlineUntil && random.chance(0.2))
      phone.offlineUntil = time + random.pick([0.2, 1, 3, 16]) * DAY;
    if (random.chance(0.3)) await trySync(phone);
    return phone;
  };
  const act = async (phone, time, edit) => {
    at(time);
    await phone.perform(edit);
    if (random.chance(0.4)) await syncOrCrash(phone);
  };

  /** The tap may reach the other phones before the wearer has said when it really was. */
  async function tapOnWrongClock(phone, side) {
    const wasReset = phone.records.history.length > 1 && random.chance(0.4);
    const error = (wasReset ? -400 : 3) * DAY;
    phone.now += error;
    await phone.perform(tapSide(side));
    phone.now -= error;
    if (random.chance(0.5)) await trySync(phone);
    await phone.perform(correctMistimedTaps(-error));
  }

  /** The wearer taps what they did, whatever side that phone shows. */
  async function logEdge(side, time) {
    const phone = await pickUp(time);
    if (random.chance(0.04) && mistimedTaps(phone.records, phone.now).length === 0) return tapOnWrongClock(phone, side);
    if (random.chance(0.12) && shownOn(phone).side !== side) {
      at(time + 8 * MINUTE);
      await phone.perform(tapSide(side));
      return act(phone, time + 9 * MINUTE, happenedAt(side, time, NEUTRAL_CONVENTIONS));
    }
    await act(phone, time, tapSide(side));
    if (random.chance(0.1)) await act(await pickUp(time + 6 * MINUTE), clock.now, tapSide(side));
  }

  const showsInSince = (phone, time) => shownOn(phone).side === 'in' && shownOn(phone).since < time;

  async function slipAndMend(phone, time) {
    await phone.perform(tapSide('out'));
    if (random.chance(0.5)) return act(phone, time + MINUTE, undoLastTap);
    const { id } = shownOn(phone).session;
    at(time + 10 * MINUTE);
    await phone.perform(tapSide('in'));
    await act(phone, time + 11 * MINUTE, closeBreak(id));
  }

  for (const phone of phones) phone.network = async () => 'deliver';
  await act(phones[0], firstMorning, tapSide('in'));
  await settle();
  for (const phone of phones) phone.network = async () => random.pick(FATES);

  for (const gap of breaks) {
    const byHand = random.chance(0.12) && (await pickUp(gap.to + 20 * MINUTE));
    if (byHand && showsInSince(byHand, gap.from)) {
      await act(byHand, clock.now, addBreak(gap));
      continue;
    }
    await logEdge('out', gap.from);
    await logEdge('in', gap.to);

    const phone = random.pick(phones);
    at(gap.to + HOUR);
    const forgotten = forgottenToAskAbout(phone.records, phone.view);
    if (forgotten?.isRunning && forgotten.to - forgotten.from > 2 * DAY && random.chance(0.15)) {
      // A stale device is wrong to think that nothing was tapped, and may be used for days before it learns so.
      await act(phone, clock.now, answerForgotten(forgotten, random.pick(['usual', 'worn', 'not-worn', 'uncounted'])));
    } else if (showsInSince(phone, gap.from) && random.chance(0.15)) {
      await act(phone, clock.now, addBreak({ from: gap.from + 10 * MINUTE, to: gap.to }));
    } else if (shownOn(phone).side === 'in' && random.chance(0.1)) {
      await slipAndMend(phone, clock.now);
    }
  }
  at(firstMorning + DAYS_LIVED * DAY);
  const records = await reunite();
  const daysLeftOut = records.filter(({ entity, deleted }) => entity === 'TimeOff' && !deleted);
  assert.deepEqual(daysLeftOut, []);
  const untrue = untrueMinutes(records, breaks, firstMorning, clock.now);
  assert.equal(untrue.length, 0, `${untrue.length} minutes are untrue, from ${untrue[0]} to ${untrue.at(-1)}`);
}

function anyEdit(phone, random) {
  const session = random.pick(phone.records.history.slice(-4));
  const earlier = phone.now - Math.round(random.between(1, 90)) * MINUTE;
  const forgotten = forgottenToAskAbout(phone.records, phone.view);
  if (random.chance(0.6)) return tapSide(random.pick(['in', 'out']));
  return random.pick([
    undoLastTap,
    happenedAt(random.pick(['in', 'out']), earlier, NEUTRAL_CONVENTIONS),
    addBreak({ from: earlier - 20 * MINUTE, to: earlier }),
    ...(session ? [closeBreak(session.id), deleteSession(session.id)] : []),
    ...(forgotten ? [answerForgotten(forgotten, random.pick(['usual', 'worn', 'not-worn']))] : []),
  ]);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed += 1) {
  test(`three weeks logged across stale phones end as they really were (seed ${seed})`, (t) => liveTrueStory(t, seed));

  test(`three phones end identical after any taps, undos and edits by hand (seed ${seed})`, async (t) => {
    const random = seededRandom(seed);
    const { phones, clock, at, syncOrCrash, reunite } = await unreliablePhones(t, random, [0, 90e3, 600e3, -600e3]);
    for (let step = 0; step < 80; step += 1) {
      at(clock.now + Math.round(random.between(1, 120) * MINUTE));
      const phone = random.pick(phones);
      if (random.chance(0.15)) phone.offlineUntil = clock.now + 12 * HOUR;
      const wasMended = mendsDue(phone).length === 0;
      await phone.perform(anyEdit(phone, random)).catch((error) => assert.ok(error instanceof Refusal, error));
      if (wasMended) assert.deepEqual(mendsDue(phone), [], 'a later pull would alter what the wearer just did');
      await syncOrCrash(phone);
    }
    await reunite();
    assert.ok(phones[0].records.history.length > 0);
  });
}
