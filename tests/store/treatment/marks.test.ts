import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { stageId } from '@/lib/domain/records/plan';
import { undoable } from '@/lib/domain/records/undo';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';
import { alignerList } from '@/lib/domain/treatment/aligner-list';
import { alignerAnswers } from '@/lib/domain/treatment/edits/answers';
import { addTimeOff, endTimeOff } from '@/lib/domain/plan/time-off';
import { seriesFormSchema, seriesFormValues } from '@/lib/domain/treatment/edits/series-form';
import { markStarted, moveStart, unmarkStarted } from '@/lib/domain/treatment/edits/marks';
import { goBack, keepUntil, nowOn, setSkipped } from '@/lib/domain/treatment/edits/moves';
import { effectsOf, marksLost, treatmentAfter } from '@/lib/domain/treatment/edits/preview';
import { addSeries } from '@/lib/domain/treatment/edits/series-edits';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';

import {
  dayIn,
  editPlan,
  january,
  joinerOn,
  make,
  onDate,
  progressIn,
  runOf,
  setUp,
  storedMarksIn,
  treatmentIn,
} from '../support/treatment';

const FIVE_WEEKS_LATE = '2027-02-09';
const JOINING_MARK = '14@2027-01-03';

const sinceJoining = (device) => runOf(device).replace(/^.*?(?=14@01-03)/, '');
const answer = (device, kind, date = null, number = NaN) =>
  alignerAnswers(progressIn(device), treatmentIn(device).today)
    .find((offered) => offered.kind === kind)
    .move(date, number);

function effectsIn(device, edit) {
  const occasion = {
    now: device.now,
    deviceZone: device.zone,
    newId: () => device.userId.replace(/^.{8}/, 'ffffffff'),
  };
  const after = treatmentAfter(device.records, edit(device.records, occasion), occasion);
  return [effectsOf, marksLost].flatMap((describeAll) => describeAll(treatmentIn(device), after));
}

describe('only the wearer marks a change', () => {
  test('going back to 13 while 15 is unanswered leaves 14 in until then', async () => {
    const device = await joinerOn(january(12));
    await make(device, answer(device, 'back'));
    assert.match(sinceJoining(device), /^14@01-03 13@01-12 14@01-19 15@01-26/);
    assert.deepEqual(storedMarksIn(device), ['13@2027-01-12', JOINING_MARK]);
  });

  test('going back after silent weeks keeps the aligners between as the plan had them, and can be moved', async () => {
    const device = await joinerOn(FIVE_WEEKS_LATE);
    await make(device, answer(device, 'back'));
    assert.match(sinceJoining(device), /^14@01-03 15@01-10 16@01-17 17@01-24 18@01-31 17@02-09 18@02-16/);
    assert.deepEqual(storedMarksIn(device), [JOINING_MARK, '17@2027-02-09']);
    await make(device, moveStart(progressIn(device).current, '2027-02-05'));
    assert.match(sinceJoining(device), /17@01-24 18@01-31 17@02-05 18@02-12/);
  });

  test('"I am on 14" after five silent weeks says first what it will do, marks nothing, and is undone whole', async () => {
    const device = await joinerOn(FIVE_WEEKS_LATE);
    const before = runOf(device);
    const { edit, undo } = undoable(saveMove(device.userId, answer(device, 'other', null, 14)));
    assert.deepEqual(effectsIn(device, edit), [
      'Aligner 14 will have had 37 days so far, not 7.',
      'Aligners 15 to 19 will no longer count as worn.',
    ]);
    await device.perform(edit);
    assert.match(sinceJoining(device), /^14@01-03 15@02-10/);
    assert.deepEqual([storedMarksIn(device), progressIn(device).due], [[JOINING_MARK], null]);
    await device.perform(undo);
    assert.equal(runOf(device), before);
  });

  test("naming the plan's own aligner answers the question and stores no start, and can be corrected", async () => {
    const device = await joinerOn(FIVE_WEEKS_LATE);
    await make(device, nowOn(19, null));
    assert.deepEqual([storedMarksIn(device), progressIn(device).due], [[JOINING_MARK], null]);
    await make(device, nowOn(16, null));
    assert.match(sinceJoining(device), /^14@01-03 15@01-10 16@01-17 17@02-10/);
    assert.equal(progressIn(onDate(device, '2027-02-10')).due.to.number, 17);
  });

  test('starts that an earlier release stored unasked open as they were, and one answer replaces them', async () => {
    const device = await joinerOn(FIVE_WEEKS_LATE);
    const stage = (number, fields) => ({
      entity: 'Stage',
      id: stageId(device.userId, number),
      data: { planId: device.userId, number, wearDays: 7, changedAt: '2027-02-09T12:00:00.000Z', ...fields },
    });
    await device.perform(() => [
      stage(14, { changedOn: january(10), restartedOn: [FIVE_WEEKS_LATE] }),
      stage(15, { changedOn: january(17) }),
    ]);
    assert.match(sinceJoining(device), /^14@01-03 15@01-10 16@01-17 14@02-09 15@02-16/);
    assert.ok(
      effectsIn(device, saveMove(device.userId, nowOn(14, january(3)))).includes(
        'Aligners 14 to 16 will lose the start that you marked.',
      ),
    );
    await make(device, nowOn(14, january(3)));
    assert.deepEqual(storedMarksIn(device), [JOINING_MARK]);
    assert.match(sinceJoining(device), /^14@01-03 15@02-10/);
  });

  test('going back on the day of a mistaken mark only removes that mark', async () => {
    const device = await joinerOn(january(8));
    await make(device, markStarted(15, january(8)));
    await make(device, goBack(progressIn(device).current, 14, january(8)));
    assert.deepEqual(storedMarksIn(device), [JOINING_MARK]);
    assert.match(sinceJoining(device), /^14@01-03 15@01-10/);
  });

  test("a joiner's own start can be moved but not removed", async () => {
    const device = await joinerOn(january(6));
    await assert.rejects(make(device, unmarkStarted(progressIn(device).current)), /moved but not removed/);
    await make(device, moveStart(progressIn(device).current, january(4)));
    assert.deepEqual(storedMarksIn(device), ['14@2027-01-04']);
  });

  test('an aligner that was passed over has no days until the wearer says when they wore it', async () => {
    const device = await joinerOn(january(12));
    await make(device, setSkipped(15, true));
    await make(device, markStarted(16, january(12)));
    await assert.rejects(make(device, setSkipped(15, false)), /already started aligner 16/);
    await make(device, markStarted(15, january(9)));
    assert.match(sinceJoining(device), /^14@01-03 15@01-09 16@01-12/);

    const early = await joinerOn(january(8));
    await make(early, markStarted(16, january(8)));
    assert.match(sinceJoining(early), /^14@01-03 16@01-08/);
  });

  test("correcting a joiner's days estimates their past again, unless they gave its start", async () => {
    const device = await joinerOn(january(6), { defaultDays: 14 });
    await editPlan(device, { defaultDays: 7 }, { daysReach: 'correction' });
    assert.equal(treatmentIn(device).startDate, '2026-10-04');
    assert.ok(alignerList(treatmentIn(device), dayIn(device).series).every(({ days }) => days === 7));
    await editPlan(device, { startDate: '2026-10-01' });
    await editPlan(device, { defaultDays: 10 }, { daysReach: 'correction' });
    assert.equal(treatmentIn(device).startDate, '2026-10-01');
  });
});

describe('no default ends the treatment, and a pause is no progress', () => {
  const suggested = (device, kind) =>
    seriesFormSchema.parse(seriesFormValues(treatmentIn(device), kind, NEUTRAL_CONVENTIONS)).details;
  const pause = (from, to) => addTimeOff({ kind: 'pause', from, to });

  test('retainers and then night retainers, both added ahead as suggested, follow the last aligner', async () => {
    const device = await joinerOn(january(6));
    const before = runOf(device);
    for (const kind of ['retainer', 'night-retainer']) {
      assert.deepEqual(effectsIn(device, addSeries(suggested(device, kind))), []);
      await device.perform(addSeries(suggested(device, kind)));
    }
    assert.deepEqual([runOf(device), dayIn(device).overrunAlerts], [before, true]);
    assert.deepEqual(
      treatmentIn(device).series.map(({ startDate }) => startDate),
      ['2026-10-04', '2027-06-13', '2027-09-11'],
    );
  });

  test('a date that cuts the aligners short says so first', async () => {
    const device = await joinerOn(january(6));
    assert.deepEqual(effectsIn(device, addSeries({ kind: 'night-retainer', startDate: january(6) })), [
      'Aligners 15 to 36 will not be worn.',
    ]);
  });

  test('twenty paused days change none of the figures, with or without an end', async () => {
    for (const to of [january(26), null]) {
      const device = await setUp(7);
      const figures = () => {
        const { percent, daysCompleted, daysRemaining, currentDaysDone, currentDays } = progressIn(device);
        return [percent, daysCompleted, daysRemaining, currentDaysDone, currentDays];
      };
      await device.perform(pause(january(7), to));
      for (const day of [7, 20, 26]) assert.deepEqual(figures(onDate(device, january(day))), [28, 6, 15, 6, 7]);
    }
  });

  test('a pause inside a hold moves it, but one that the wearer already knew of does not', async () => {
    const device = await setUp(5);
    await device.perform(pause(january(2), january(3)));
    await make(device, keepUntil(progressIn(device).current, january(20)));
    assert.equal(progressIn(device).next.startDate, january(20));
    await device.perform(pause(january(10), january(14)));
    assert.equal(progressIn(device).next.startDate, january(25));
  });

  test('a pause also moves a hold as 2.0.0 stored it', async () => {
    const device = await setUp(5);
    await device.perform(pause(january(2), january(3)));
    await make(device, () => [{ number: 1, keptUntil: [january(20)] }]);
    assert.equal(progressIn(device).next.startDate, january(20));
    await device.perform(pause(january(10), january(14)));
    assert.equal(progressIn(device).next.startDate, january(25));
  });

  test('days left out with no end can be ended, and those with one are left alone', async () => {
    const device = await setUp(9);
    await device.perform(addTimeOff({ kind: 'untracked', from: january(3) }));
    await device.perform(addTimeOff({ kind: 'untracked', from: january(20), to: january(21) }));
    await device.perform(endTimeOff);
    assert.deepEqual(
      treatmentIn(device).timeOff.map(({ to }) => to),
      [january(8), january(21)],
    );
  });

  test('a new goal during refinements applies to them and to retainers ahead, but not to nights or the past', async () => {
    const device = await setUp(30);
    const refinements = { kind: 'aligners', alignerCount: 3, defaultDays: 7, dailyGoalMin: 1320 };
    await device.perform(addSeries({ ...refinements, startDate: january(25) }));
    for (const kind of ['retainer', 'night-retainer']) await device.perform(addSeries(suggested(device, kind)));
    await editPlan(device, { dailyGoalMin: 1200 });
    assert.deepEqual(
      [january(20), january(29), january(30), '2027-03-01', '2027-09-01'].map(
        (date) => dayIn(device, date).goalMs / HOUR,
      ),
      [22, 22, 20, 20, 8],
    );
  });
});
