import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';
import { addTimeOff, asksToEndPause, endTimeOff, keepPause } from '@/lib/domain/plan/time-off';
import { saveAnswer } from '@/lib/domain/treatment/edits/answers';
import { markStarted } from '@/lib/domain/treatment/edits/marks';
import { keepUntil, nowOn, stillWaiting } from '@/lib/domain/treatment/edits/moves';
import { asksWhatIsNext, justFinished } from '@/lib/domain/treatment/progress';
import { nextChangeSentence, widerPicture } from '@/lib/domain/treatment/progress-wording';
import { addSeries, changeSeries, removeSeries } from '@/lib/domain/treatment/edits/series-edits';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import { whatIsWorn } from '@/lib/domain/treatment/wording';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { pressedAt } from '@/lib/domain/wear/taps/taps';

import { dayIn, editPlan, january, make, onDate, progressIn, runOf, setUp, treatmentIn } from '../support/treatment';

const sentenceIn = (device) => nextChangeSentence(treatmentIn(device), NEUTRAL_CONVENTIONS);
const wornIn = (device, first, last) =>
  eachDate(first, last).map((date) => [whatIsWorn(dayIn(device, date)), dayIn(device, date).goalMs]);

describe('what comes next', () => {
  const REFINEMENTS = {
    kind: 'aligners',
    startDate: '2027-02-12',
    alignerCount: 18,
    defaultDays: 10,
    dailyGoalMin: 1260,
  };

  test('wear past the end belongs to the last aligner, and Today asks again two weeks after "Still waiting"', async () => {
    const device = await setUp(21);
    const asksOn = (date) => asksWhatIsNext(treatmentIn(onDate(device, date)), progressIn(device));
    assert.deepEqual([january(21), january(22)].map(asksOn), [false, true]);
    await make(device, stillWaiting);
    assert.deepEqual(['2027-02-04', '2027-02-05'].map(asksOn), [false, true]);
    assert.equal(whatIsWorn(dayIn(device)), 'Aligner 3 of 3');
    await device.perform(addSeries(REFINEMENTS));
    assert.equal(asksOn('2027-02-05'), false);
  });

  test('refinements have their own numbers, days and goal, and change nothing before them', async () => {
    const device = await setUp(9);
    await make(device, markStarted(2, january(4)));
    const before = wornIn(device, january(1), '2027-02-11');
    await device.perform(addSeries(REFINEMENTS));
    assert.deepEqual(wornIn(device, january(1), '2027-02-11'), before);
    assert.deepEqual(wornIn(device, '2027-02-21', '2027-02-22'), [
      ['Refinement aligner 1 of 18', 21 * HOUR],
      ['Refinement aligner 2 of 18', 21 * HOUR],
    ]);
  });

  test('a series can be back-dated and removed, and takes its stages with it', async () => {
    const device = await setUp(30);
    await device.perform(addSeries(REFINEMENTS));
    await assert.rejects(device.perform(addSeries(REFINEMENTS)), /Refinements already begin on that day/);
    const { id } = treatmentIn(device).series[1];
    const startOn = (startDate) =>
      device.perform(changeSeries(id, REFINEMENTS, { ...REFINEMENTS, startDate }, { goalFrom: january(30) }));
    await assert.rejects(startOn('2026-12-31'), /before your plan starts/);
    await startOn(january(1));
    assert.equal(whatIsWorn(dayIn(device, january(1))), 'Refinement aligner 1 of 18');
    await startOn(january(10));
    assert.equal(whatIsWorn(dayIn(device)), 'Refinement aligner 3 of 18');
    await device.perform(removeSeries(id));
    assert.equal(runOf(device), '1@01-01 2@01-08 3@01-15');
    assert.equal(device.records.Stage.rows().length, 3);
  });

  test('night retainers go by nights with no overrun alert, and full-time ones by days', async () => {
    const device = await setUp(30);
    await device.perform(addSeries({ kind: 'retainer', startDate: january(22) }));
    await device.perform(addSeries({ kind: 'night-retainer', startDate: january(29), nightsPerWeek: 3 }));
    const facts = (day) => [whatIsWorn(day), day.goalMs / HOUR, day.byNight, day.overrunAlerts, day.nightsPerWeek];
    assert.deepEqual(facts(dayIn(device, january(28))), ['Retainers', 22, false, true, 7]);
    assert.deepEqual(facts(dayIn(device)), ['Night retainers', 8, true, false, 3]);
    assert.equal(progressIn(device), null);
  });
});

describe('a series added ahead', () => {
  async function withRetainersOn(day) {
    const device = await setUp(16);
    await device.perform(addSeries({ kind: 'retainer', startDate: january(day) }));
    return device;
  }
  const retainersStart = (device) => treatmentIn(device).series[1].startDate;
  const pause = (from, to) => addTimeOff({ kind: 'pause', from: january(from), to: to && january(to) });

  test('moves only as far as a pause or a hold makes the aligners run on', async () => {
    for (const [planned, moved] of [
      [22, 25],
      [24, 25],
      [28, 28],
    ]) {
      const device = await withRetainersOn(planned);
      await device.perform(pause(17, 19));
      assert.equal(retainersStart(device), january(moved));
      await make(device, keepUntil(progressIn(device).current, january(30)));
      assert.equal(retainersStart(device), january(30));
    }
  });

  test('waits out a pause with no end', async () => {
    const device = await withRetainersOn(22);
    await device.perform(pause(20));
    assert.equal(whatIsWorn(dayIn(onDate(device, january(28)))), 'Aligner 3 of 3');
    assert.deepEqual(widerPicture(treatmentIn(device), dayIn(device).series, NEUTRAL_CONVENTIONS), [
      'Retainers start after the pause',
    ]);
    await device.perform(endTimeOff);
    assert.equal(retainersStart(device), january(30));
  });

  test('keeps a date that was chosen to cut the aligners short', async () => {
    const device = await withRetainersOn(20);
    await device.perform(pause(17, 18));
    assert.equal(retainersStart(device), january(20));
  });

  test('gives way to a wearer who says which aligner is still in, and the alerts come back', async () => {
    for (const [number, since, run, waitsUntil] of [
      [2, null, '1@01-01 2@01-08 3@01-26', '2027-02-02'],
      [3, null, '1@01-01 2@01-08 3@01-15', january(28)],
      [3, january(24), '1@01-01 2@01-08 3@01-24', january(31)],
    ]) {
      const device = await setUp(2);
      await device.perform(addSeries({ kind: 'night-retainer', startDate: january(22) }));
      assert.equal(dayIn(onDate(device, january(25))).overrunAlerts, false);
      await device.perform(saveAnswer(device.userId, nowOn(number, since)));
      assert.deepEqual([runOf(device), retainersStart(device), dayIn(device).overrunAlerts], [run, waitsUntil, true]);
    }
  });

  test("leaves a finish on Today for 30 days while it is only the plan's guess", async () => {
    const device = await withRetainersOn(22);
    const isShownOn = (date) => justFinished(treatmentIn(onDate(device, date))) !== undefined;
    assert.deepEqual(['2027-02-20', '2027-02-21'].map(isShownOn), [true, false]);
  });

  test('once begun, is not moved by a correction of the aligners before it', async () => {
    for (const correct of [
      (device) => editPlan(device, { alignerCount: 9 }),
      (device) => device.perform(saveMove(device.userId, markStarted(3, january(21)))),
    ]) {
      const device = await withRetainersOn(22);
      await device.perform(pause(17, 19));
      await correct(onDate(device, january(30)));
      assert.equal(retainersStart(device), january(25));
    }
  });
});

describe('time off', () => {
  test('pauses move later changes by the days that they cover, and untracked days move nothing', async () => {
    const device = await setUp(2);
    for (const [kind, from, to] of [
      ['untracked', 2, 3],
      ['pause', 9, 11],
      ['pause', 11, 12],
    ]) {
      await device.perform(addTimeOff({ kind, from: january(from), to: january(to) }));
    }
    assert.equal(runOf(device), '1@01-01 2@01-08 3@01-19');
    assert.deepEqual(
      [3, 4, 12, 13].map((day) => dayIn(device, january(day))).map((day) => [day.notCounted, day.overrunAlerts]),
      [
        ['untracked', true],
        [null, true],
        ['pause', false],
        [null, true],
      ],
    );
  });

  test('a pause with no end holds the aligner, and each In offers to end it', async () => {
    const device = await setUp(5);
    const asks = () => asksToEndPause(treatmentIn(device), device.records);
    await device.perform(pressedAt('in', device.now));
    await device.at('13:00').perform([addTimeOff({ kind: 'pause', from: january(5) }), keepPause]);
    assert.equal(asks(), false);
    await device.perform(pressedAt('out', device.now));

    assert.equal(sentenceIn(onDate(device, january(25))), 'Aligner 1 of 3 is in. Aligner 2 is due after the pause.');
    await device.perform(pressedAt('in', device.now));
    assert.equal(asks(), true);
    await device.perform(endTimeOff);
    assert.equal(asks(), false);
    assert.equal(runOf(device), '1@01-01 2@01-28 3@02-04');
  });

  test('a pause that ends too late for the goal leaves that day out, and raises no question', async () => {
    for (const [time, notCounted] of [
      ['18:00', 'untracked'],
      ['01:00', null],
    ]) {
      const device = await setUp(2);
      await device.perform(pressedAt('in', device.now));
      await device.at('21:00').perform([addTimeOff({ kind: 'pause', from: january(2) }), pressedAt('out', device.now)]);
      await device.at(`${january(9)}T${time}Z`).perform([pressedAt('in', device.now), endTimeOff]);
      assert.deepEqual([dayIn(device).notCounted, dayIn(device).overrunAlerts], [notCounted, true]);
      assert.equal(dayIn(device, january(10)).notCounted, null);
      assert.equal(forgottenToAskAbout(device.view), null);
      assert.equal(runOf(device), '1@01-01 2@01-15 3@01-22');
    }
  });
});

test("the whole treatment's length says so when a joiner's start is only an estimate", async () => {
  const device = await setUp(10, {}, { number: 3, since: january(3), knowsStart: false });
  await device.perform(addSeries({ kind: 'retainer', startDate: january(10) }));
  assert.deepEqual(widerPicture(treatmentIn(device), dayIn(device).series, NEUTRAL_CONVENTIONS), [
    'Whole treatment: 21 days since 20 Dec 2026 · estimated',
  ]);
});
