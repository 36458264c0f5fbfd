import assert from 'node:assert/strict';
import { test } from 'node:test';

import { currentBreak } from '@/lib/domain/alerts/overrun';
import { wantedAlerts } from '@/lib/domain/alerts/wanted';
import { importsIn, importWear, removeImport } from '@/lib/domain/import/edit';
import { addDays, eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE, toIso } from '@/lib/domain/time/units';
import { dayTotalOn, dayTotals } from '@/lib/domain/wear/days/totals';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { acceptAssumption, missingTapToOffer, removeAssumption } from '@/lib/domain/wear/questions/missing-tap';
import { tapSide } from '@/lib/domain/wear/taps/taps';
import { spellsAround } from '@/lib/domain/wear/timeline/spells';
import { adoptRecords, belongingsIn } from '@/lib/store/adopt';

import { seededRandom } from '../../support/random';
import { SEEDS, trueBreaks, unreliablePhones } from '../support/simulation';

const DAYS_LIVED = 14;
const LIMIT = HOUR;
const ZONES = ['UTC', 'America/New_York', 'Asia/Tokyo', 'Asia/Kolkata'];

/** The first alerts, and not the follow-ups, that a phone has set for an Out at that time. */
function alertsFor(phone, outAt) {
  const { records, sync } = phone.store.snapshot;
  const situation = { records, deviceId: sync.deviceId, now: phone.now, zone: phone.zone };
  return wantedAlerts({ ...situation, conventions: NEUTRAL_CONVENTIONS }, 0).filter(
    ({ kind, fireAt, mark }) => kind === 'overrun' && mark.outAt === outAt && fireAt === mark.alertAt,
  );
}

async function liveForgetfully(t, seed) {
  const random = seededRandom(seed);
  const { phones, clock, at, syncOrCrash, pickUp, reunite } = await unreliablePhones(t, random, [0]);
  const firstMorning = clock.now + HOUR;
  const forgets = random.pick([0.05, 0.15, 0.3]);
  const answers = random.pick([0, 0.3, 1]);
  const backups = [];

  async function answerSomething(phone) {
    const forgotten = forgottenToAskAbout(phone.view, currentBreak(phone.records)?.alertAt);
    const missing = missingTapToOffer(phone.view);
    if (missing) await phone.perform(random.pick([acceptAssumption, removeAssumption])(missing));
    if (forgotten)
      await phone.perform(answerForgotten(forgotten, random.pick(['usual', 'worn', 'not-worn', 'uncounted'])));
  }

  function importSomething(phone) {
    const days = eachDate(addDays(phone.view.today, -random.pick([2, 8, 30])), addDays(phone.view.today, -1));
    const allDay = { side: 'in', from: phone.now - 5 * DAY, to: phone.now };
    const wear = random.chance(0.5)
      ? { totals: days.map((date) => [date, DAY]), parts: [] }
      : { totals: [], parts: [allDay] };
    const [earlier] = importsIn(phone.records.history);
    return phone.perform(earlier && random.chance(0.3) ? removeImport(earlier.id) : importWear(wear, 'wear.csv').edits);
  }

  /** All that a wearer does between taps, on whichever phone is at hand. */
  async function meanwhile(time) {
    const phone = await pickUp(time);
    if (random.chance(answers)) await answerSomething(phone);
    if (random.chance(0.06)) await importSomething(phone);
    if (random.chance(0.06)) phones[0].zone = phones[1].zone = random.pick(ZONES);
    if (random.chance(0.1)) backups.push({ ...(await belongingsIn(phone.store)), deviceId: undefined });
    if (backups.length > 0 && random.chance(0.08)) await adoptRecords(phone.store, random.pick(backups), 'own');
    if (random.chance(0.4)) await syncOrCrash(phone);
  }

  async function maybeTap(side, time) {
    if (random.chance(forgets)) return false;
    const phone = await pickUp(time);
    await phone.perform(tapSide(side));
    if (random.chance(0.4)) await syncOrCrash(phone);
    return true;
  }

  at(firstMorning);
  await phones[0].perform(tapSide('in'));
  const tappedBreaks = [];
  for (const { from, to } of trueBreaks(random, firstMorning, DAYS_LIVED)) {
    const tappedOut = await maybeTap('out', from);
    await meanwhile(from + 15 * MINUTE);
    if (tappedOut && to - from > LIMIT) {
      at(from + LIMIT - 1);
      const due = phones.flatMap((phone) => alertsFor(phone, from)).map(({ fireAt }) => toIso(fireAt));
      assert.deepEqual(due, [toIso(from + LIMIT)], `the alerts for the Out at ${toIso(from)}`);
    }
    if ((await maybeTap('in', to)) && tappedOut) tappedBreaks.push({ from, to });
    await meanwhile(to + HOUR);
  }

  await reunite();
  const spells = spellsAround(phones[0].view, firstMorning, clock.now);
  for (const { from, to } of tappedBreaks) {
    const covering = spells.filter((spell) => spell.side !== 'out' && spell.from < to && spell.to > from);
    assert.deepEqual(covering, [], `the break from ${toIso(from)} to ${toIso(to)}`);
  }
  assert.ok(tappedBreaks.length > 0);

  const { view } = phones[0];
  const together = dayTotals(view, addDays(view.today, -DAYS_LIVED), view.today);
  // With a copy of the history, nothing that was laid out for the others is reused.
  const alone = together.map(({ date }) => dayTotalOn({ ...view, history: { ...view.history } }, date));
  assert.deepEqual(alone, together, 'a day reads the same whatever was asked before it');
}

for (const seed of SEEDS) {
  test(`a forgetful wearer’s tapped breaks stand, and each overrun alerts once (seed ${seed})`, (t) =>
    liveForgetfully(t, seed));
}
