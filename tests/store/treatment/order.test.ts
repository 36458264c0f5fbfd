import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { Refusal } from '@/lib/domain/records/records';
import { SERIES_KINDS } from '@/lib/domain/records/series';
import { TIME_OFF_KINDS } from '@/lib/domain/records/time-off';
import { changeRecord } from '@/lib/domain/records/changed-fields';
import { addDays, eachDate } from '@/lib/domain/time/dates';
import { SECOND } from '@/lib/domain/time/units';
import { alignerAnswers } from '@/lib/domain/treatment/edits/answers';
import { addTimeOff, endTimeOff } from '@/lib/domain/plan/time-off';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { setWearDays } from '@/lib/domain/treatment/edits/moves';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import { addSeries, changeSeries, removeSeries } from '@/lib/domain/treatment/edits/series-edits';
import { buildTreatment } from '@/lib/domain/treatment/treatment';

import { household } from '../support/phone';
import { editPlan, make, PLAN, progressIn, treatmentIn } from '../support/treatment';

const TODAY = '2026-06-11';
const DATES = eachDate(addDays(TODAY, -70), addDays(TODAY, 70));

const dateWithin = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const small = fc.integer({ min: 1, max: 9 });
const anySeries = fc.record({
  kind: fc.constantFrom(...SERIES_KINDS),
  startDate: dateWithin(-50, 50),
  alignerCount: small,
  defaultDays: small,
  dailyGoalMin: fc.constantFrom(null, 480, 1200),
  startCanSlip: fc.boolean(),
});
const anyTimeOff = fc.record({
  kind: fc.constantFrom(...TIME_OFF_KINDS),
  from: dateWithin(-40, 20),
  to: fc.option(dateWithin(-30, 40)),
});

/** Checks by a plain search that one series and one stint hold each date, and gives the answers. */
function answersOf(treatment) {
  const progress = alignerProgress(treatment);
  assert.ok(!progress || (progress.percent >= 0 && progress.percent <= 100));
  return DATES.map((date) => {
    const { series, aligner, notCounted, ...rest } = treatmentOn(treatment, date);
    const holding = (all) => all.filter(({ startDate, until }) => startDate <= date && (!until || date < until));
    if (date < treatment.startDate) return notCounted;
    assert.deepEqual(
      holding(treatment.series).map(({ id }) => id),
      [series.id],
    );
    assert.deepEqual(
      holding(treatment.series.flatMap(({ stints }) => stints)),
      series.kind === 'aligners' ? [aligner] : [],
    );
    assert.ok((aligner?.number ?? 0) <= series.alignerCount);
    assert.equal(
      notCounted !== null,
      treatment.timeOff.some(({ from, to }) => from <= date && (!to || date <= to)),
    );
    return JSON.stringify([date, series.name, aligner?.number, notCounted, rest]);
  });
}

test('whatever records sync brings, in whatever order, every date has exactly one answer', () => {
  const dates = fc.uniqueArray(dateWithin(-60, 30), { maxLength: 2 }).map((all) => all.sort());
  const anyStage = fc.record({
    planId: fc.constantFrom('plan', '0', '1'),
    number: small,
    wearDays: small,
    changedAt: fc.option(fc.constant('set'), { freq: 2 }),
    changedOn: dateWithin(-60, 0),
    skipped: fc.boolean(),
    keptUntil: dates,
    restartedOn: dates,
    stillInOn: fc.option(dateWithin(-60, 0), { freq: 2 }),
  });
  const rows = (all) => all.map((list) => list.map((data, index) => ({ id: String(index), data })));
  const anySources = fc.record({
    planId: fc.constant('plan'),
    plan: fc
      .record({ startDate: dateWithin(-60, 5), alignerCount: small, joinedNumber: small })
      .map((drawn) => ({ ...PLAN, ...drawn })),
    stages: rows(fc.uniqueArray(anyStage, { selector: ({ planId, number }) => planId + number })),
    series: rows(fc.array(anySeries, { maxLength: 3 })),
    timeOff: rows(fc.array(anyTimeOff, { maxLength: 3 })),
  });
  const answersFrom = (sources) => answersOf(buildTreatment(sources, { now: Date.parse(TODAY), deviceZone: 'UTC' }));
  const property = fc.property(anySources, (sources) => {
    const reversed = ['stages', 'series', 'timeOff'].map((name) => [name, sources[name].toReversed()]);
    assert.deepEqual(answersFrom({ ...sources, ...Object.fromEntries(reversed) }), answersFrom(sources));
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});

/** What a wearer can do to their treatment, given a phone and some drawn values. */
const DEEDS = {
  answer(phone, { index, number, date }) {
    const progress = progressIn(phone);
    if (!progress) return;
    const answers = alignerAnswers(progress, TODAY);
    const { kind, suggestedDate, move } = answers[index % answers.length];
    return make(phone, move(kind === 'keep' ? addDays(suggestedDate(), number) : date, number));
  },
  changeDays: (phone, { number }) => editPlan(phone, { defaultDays: number }, { daysReach: 'correction' }),
  changeGoal: (phone, { number, date }) => editPlan(phone, { dailyGoalMin: 1200 + number }, { goalFrom: date }),
  addSeries: (phone, { series }) => phone.perform(addSeries(series)),
  changeSeries(phone, { series, index, date }) {
    const row = phone.records.Series.get(treatmentIn(phone).series.at(-1).id);
    const field = Object.keys(series)[index % 5];
    const reach = { daysReach: 'from-now', goalFrom: date };
    return row && phone.perform(changeSeries(row.id, row.data, { ...row.data, [field]: series[field] }, reach));
  },
  removeSeries(phone) {
    const { id, isPlan } = treatmentIn(phone).series.at(-1);
    return isPlan || phone.perform(removeSeries(id));
  },
  addTimeOff: (phone, { timeOff }) => phone.perform(addTimeOff(timeOff)),
  changeTimeOff(phone, { timeOff, index }) {
    const [entry, field] = [treatmentIn(phone).timeOff[0], Object.keys(timeOff)[index % 3]];
    return entry && phone.perform(changeRecord('TimeOff', entry.id, entry, { [field]: timeOff[field] }));
  },
  endTimeOff: (phone) => phone.perform(endTimeOff),
};

test("two offline phones' edits give every date one answer, the same whichever syncs first", async (t) => {
  const anyStep = fc.record({
    phone: fc.nat(1),
    deed: fc.constantFrom('answer', 'answer', 'answer', ...Object.keys(DEEDS)),
    index: fc.nat(14),
    number: small,
    date: dateWithin(-8, 0),
    series: anySeries,
    timeOff: anyTimeOff,
  });
  async function lived(steps, firstToSync) {
    let made = 0;
    const newId = () => `00000000-0000-4000-8000-${String((made += 1)).padStart(12, '0')}`;
    const { phones, settle, at, clock } = await household(t, 2, { newId });
    await editPlan(phones[0], { startDate: addDays(TODAY, -60) });
    await phones[0].perform(
      addSeries({ kind: 'aligners', startDate: addDays(TODAY, -25), alignerCount: 9, defaultDays: 7 }),
    );
    await phones[0].perform(addTimeOff({ kind: 'pause', from: addDays(TODAY, -20), to: addDays(TODAY, -18) }));
    await settle();
    for (const step of steps) {
      at(clock.now + SECOND);
      try {
        await DEEDS[step.deed](phones[step.phone], step);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    await settle([phones[firstToSync], phones[1 - firstToSync]]);
    const [one, other] = phones.map((phone) => answersOf(treatmentIn(phone)));
    assert.deepEqual(one, other);
    assert.deepEqual(
      phones.map(({ pendingChanges }) => pendingChanges),
      [0, 0],
    );
    return one;
  }
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 14 }), async (steps) => {
    assert.deepEqual(await lived(steps, 0), await lived(steps, 1));
  });
  await fc.assert(property, { seed: 16, numRuns: 10, endOnFailure: true });
});

test('a later default leaves the days that another offline phone gave an aligner that had no record', async (t) => {
  const stintsIn = (phone) => treatmentIn(phone).series[0].stints;
  const correctDays = (phone, defaultDays) => editPlan(phone, { defaultDays }, { daysReach: 'correction' });
  for (const firstToSync of [0, 1]) {
    const { phones, settle, at } = await household(t, 2);
    at('07:01');
    await make(phones[0], setWearDays(stintsIn(phones[0])[1], 5));
    at('07:02');
    await correctDays(phones[1], 10);
    await settle([phones[firstToSync], phones[1 - firstToSync]]);
    for (const phone of phones) {
      assert.deepEqual(
        stintsIn(phone)
          .slice(0, 3)
          .map(({ wearDays }) => wearDays),
        [10, 5, 10],
      );
    }
  }
});
