import assert from 'node:assert/strict';
import { test } from 'node:test';

import { currentBreak } from '@/lib/domain/alerts/overrun';
import { Refusal } from '@/lib/domain/records/records';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE, toIso } from '@/lib/domain/time/units';
import { gapsBetween } from '@/lib/domain/wear/days/breaks';
import { happenedAt } from '@/lib/domain/wear/edits/earlier';
import { addBreak, deleteSession, moveBreak, removeBreak } from '@/lib/domain/wear/edits/log-edits';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { tapsSince } from '@/lib/domain/wear/taps/standing';
import { correctMistimedTaps, mistimedTaps, tapSide, undoLastTap } from '@/lib/domain/wear/taps/taps';
import { wearWithin } from '@/lib/domain/wear/timeline/spells';
import { wearState } from '@/lib/domain/wear/timeline/state';

import { seededRandom } from '../../support/random';
import { FATES, mendsDue, SEEDS, trueBreaks, unreliablePhones } from '../support/simulation';

const DAYS_LIVED = 21;
const CLOCK_ERROR = 90_000;

const shownOn = (phone) => wearState(phone.records.history);

/** Each minute in which some wear and the true story differ. It uses none of the app's own rules. */
function untrueMinutes(worn, breaks, from, to) {
  const minutes = (to - from) / MINUTE;
  const paint = (line, start, end, value) =>
    line.fill(value, Math.max(0, Math.ceil((start - from) / MINUTE)), Math.max(0, Math.ceil((end - from) / MINUTE)));
  const [stored, truth] = [new Array(minutes).fill('out'), new Array(minutes).fill('in')];
  for (const span of worn) paint(stored, span.from, Math.min(span.to, to), 'in');
  for (const gap of breaks) paint(truth, gap.from, gap.to, 'out');
  for (const edge of [from, ...breaks.flatMap(Object.values)])
    paint(truth, edge - CLOCK_ERROR, edge + CLOCK_ERROR, null);
  return truth.flatMap((side, index) =>
    side && side !== stored[index] ? `${toIso(from + index * MINUTE)} ${side}` : [],
  );
}

async function liveTrueStory(t, seed) {
  const random = seededRandom(seed);
  const home = await unreliablePhones(t, random, [0, CLOCK_ERROR, -CLOCK_ERROR]);
  const { phones, clock, at, settle, trySync, syncOrCrash, reunite, pickUp } = home;
  const firstMorning = clock.now + HOUR;
  const breaks = trueBreaks(random, firstMorning, DAYS_LIVED);

  const act = async (phone, time, edit) => {
    at(time);
    await phone.perform(edit);
    if (random.chance(0.4)) await syncOrCrash(phone);
  };

  /** The tap may reach the other phones before the wearer has said when it really was. */
  async function tapOnWrongClock(phone, side) {
    // With only two taps before it, nothing shows which clock was the wrong one, and the app asks about those instead.
    const wasReset = tapsSince(phone.records, 0).length > 2 && random.chance(0.4);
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
    if (random.chance(0.04) && mistimedTaps(phone.records, phone).length === 0) return tapOnWrongClock(phone, side);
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
    const { since } = shownOn(phone);
    at(time + 10 * MINUTE);
    await phone.perform(tapSide('in'));
    await act(phone, time + 11 * MINUTE, removeBreak(since));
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
    const forgotten = forgottenToAskAbout(phone.view);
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
  const sessions = records
    .filter(({ entity, deleted }) => entity === 'WearSession' && !deleted)
    .map(({ data }) => ({ from: Date.parse(data.startUtc), to: data.endUtc ? Date.parse(data.endUtc) : Infinity }));
  for (const [what, worn] of Object.entries({
    sessions,
    timeline: wearWithin(phones[0].view, { from: 0, to: Infinity }),
  })) {
    const untrue = untrueMinutes(worn, breaks, firstMorning, clock.now);
    assert.equal(
      untrue.length,
      0,
      `${untrue.length} minutes of the ${what} are untrue, from ${untrue[0]} to ${untrue.at(-1)}`,
    );
  }
}

function anyEdit(phone, random) {
  const { view, now } = phone;
  const spell = random.pick(wearWithin(view, { from: now - DAY, to: now }));
  const gap = random.pick(gapsBetween(view, view.today, view.today));
  const earlier = now - Math.round(random.between(1, 90)) * MINUTE;
  const shifted = (instant) => instant + Math.round(random.between(-30, 30)) * MINUTE;
  const forgotten = forgottenToAskAbout(view, currentBreak(phone.records)?.alertAt);
  if (random.chance(0.6)) return tapSide(random.pick(['in', 'out']));
  return random.pick([
    undoLastTap,
    happenedAt(random.pick(['in', 'out']), earlier, NEUTRAL_CONVENTIONS),
    addBreak({ from: earlier - 20 * MINUTE, to: earlier }),
    ...(spell ? [deleteSession(spell.id)] : []),
    ...(gap ? [removeBreak(gap.from)] : []),
    ...(gap ? [moveBreak(gap.from, { from: shifted(gap.from), to: gap.isRunning ? Infinity : shifted(gap.to) })] : []),
    ...(forgotten ? [answerForgotten(forgotten, random.pick(['usual', 'worn', 'not-worn']))] : []),
  ]);
}

for (const seed of SEEDS) {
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
    assert.ok(phones[0].records.history.sessions.length > 0);
  });
}
