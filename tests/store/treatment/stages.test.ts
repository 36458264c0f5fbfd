import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { calendarDays, describeCalendarDay } from '@/lib/domain/stats/calendar-days';
import { addCareEvent, changeCareEvent } from '@/lib/domain/plan/care-events';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import { planFormSchema, planFormValues } from '@/lib/domain/plan/plan-form';
import { stageId } from '@/lib/domain/records/plan';
import { planOf } from '@/lib/domain/records/settings';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';
import { alignerList } from '@/lib/domain/treatment/aligner-list';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { goalAsTyped, suggestedReach } from '@/lib/domain/treatment/edits/series-form';
import {
  confirmChange,
  likelyStartsOn,
  markStarted,
  moveStart,
  unmarkStarted,
} from '@/lib/domain/treatment/edits/marks';
import { setWearDays } from '@/lib/domain/treatment/edits/moves';
import { buildTreatment } from '@/lib/domain/treatment/treatment';
import { wearViewOf } from '@/lib/domain/wear/view';

import { wornBetween } from '../../support/records';
import { TestDevice } from '../support/device';
import { dayIn, editPlan, january, make, onDate, PLAN, progressIn, setUp, treatmentIn } from '../support/treatment';

const firstSeries = (device) => treatmentIn(device).series[0];
const daysOf = (device) => firstSeries(device).stints.map(({ wearDays }) => wearDays);
const startsOf = (device) => firstSeries(device).stints.map(({ startDate }) => startDate);
const aligner = (device, number) => firstSeries(device).stints[number - 1];
const setDays = (device, number, days) => make(device, setWearDays(aligner(device, number), days));
const offers = (device, day, today = day) => likelyStartsOn(firstSeries(device), january(day), january(today));

describe('setup', () => {
  test('writes the plan and every stage as one change', async () => {
    const device = await setUp(1);
    const stages = [1, 2, 3].map((number) => device.records.Stage.get(stageId(device.userId, number)).data);
    assert.deepEqual(
      stages.map(({ startDate, wearDays }) => [startDate, wearDays]),
      [1, 8, 15].map((day) => [january(day), 7]),
    );
    assert.equal(device.pendingChanges, 1);
  });

  test('a new default from now on applies only to unedited stages that have not begun', async () => {
    const device = await setUp(9, { alignerCount: 5 });
    await setDays(device, 4, 5);
    await editPlan(device, { defaultDays: 10 });
    assert.deepEqual(daysOf(device), [7, 7, 10, 5, 10]);
    await editPlan(device, { defaultDays: 5 });
    await editPlan(device, { defaultDays: 14 });
    assert.deepEqual(daysOf(device), [7, 7, 14, 5, 14]);
  });

  test("a new default keeps a begun stage that has no record, and another client's edit", async () => {
    const device = await TestDevice.withPlan({ now: '2027-01-02T12:00Z', plan: PLAN });
    await device.perform(() => [{ entity: 'Stage', id: stageId(device.userId, 3), data: { number: 3, wearDays: 9 } }]);
    await editPlan(device, { defaultDays: 10 });
    assert.deepEqual(daysOf(device), [7, 10, 9]);
  });

  test('changing the count keeps stage edits, and stages that come back take the default of the day', async () => {
    const device = await setUp(1, { alignerCount: 4 });
    await setDays(device, 3, 12);
    await editPlan(device, { alignerCount: 2 });
    await editPlan(device, { defaultDays: 10 });
    await editPlan(device, { alignerCount: 5 });
    assert.deepEqual(daysOf(device), [7, 10, 12, 10, 10]);
  });

  test('an edit saves only what was touched, and shifting dates rewrites no stage', async () => {
    const device = await setUp(9);
    await editPlan(device, { outLimitMin: 30 });
    const stages = device.records.Stage;
    await editPlan(device, { startDate: january(3) });
    assert.equal(planOf(device.records).outLimitMin, 30);
    assert.deepEqual(startsOf(device), [3, 10, 17].map(january));
    assert.equal(device.records.Stage, stages);
  });

  test('a new goal applies from today', async () => {
    const device = await setUp(9);
    await editPlan(device, { dailyGoalMin: 1290 });
    assert.deepEqual(planOf(device.records).goalHistory, [{ before: january(9), goalMin: 1320 }]);
  });

  test('a goal can be back-dated, to a day or to the start', async () => {
    const device = await setUp(9);
    const goals = () => [1, 4, 5, 9].map((day) => dayIn(device, january(day)).goalMs / HOUR);
    await editPlan(device, { dailyGoalMin: 1260 });
    await editPlan(device, { dailyGoalMin: 1200 }, { goalFrom: january(5) });
    assert.deepEqual(goals(), [22, 22, 20, 20]);
    await editPlan(device, {}, { goalFrom: january(1) });
    assert.deepEqual(goals(), [20, 20, 20, 20]);
  });

  test('new days on the first aligner are suggested as a correction, which reaches every unedited, unmarked one', async () => {
    const device = await setUp(2, { alignerCount: 4, defaultDays: 14 });
    assert.equal(suggestedReach(treatmentIn(device), firstSeries(device)).daysReach, 'correction');
    await editPlan(device, { defaultDays: 7 }, { daysReach: 'correction' });
    assert.deepEqual(daysOf(device), [7, 7, 7, 7]);

    await make(onDate(device, january(20)), markStarted(2, january(9)));
    await setDays(device, 4, 9);
    assert.equal(suggestedReach(treatmentIn(device), firstSeries(device)).daysReach, 'from-now');
    await editPlan(device, { defaultDays: 10 }, { daysReach: 'correction' });
    assert.deepEqual(daysOf(device), [7, 10, 10, 9]);
  });

  test('the start cannot move past a marked change', async () => {
    const device = await setUp(9);
    await make(device, markStarted(2, january(6)));
    await assert.rejects(editPlan(device, { startDate: january(6) }), /before the day you marked for aligner 2/);
  });
});

describe('the setup form', () => {
  const opened = planFormValues(null, january(1), 'Europe/Berlin', NEUTRAL_CONVENTIONS);
  const read = (typed) => planFormSchema.safeParse({ ...opened, alignerCount: '3', defaultDays: '7', ...typed });

  test('is valid as it opens, and counts from the first log', () =>
    assert.deepEqual(read({}).data.details, { ...PLAN, countFrom: 'first-log' }));

  test('reads a goal in hours and a brand of its own', () => {
    for (const dailyGoalMin of ['21,5', '21.5', '２１．５'])
      assert.equal(read({ dailyGoalMin }).data.details.dailyGoalMin, 1290);
    assert.equal(read({ brandChoice: 'Other', otherBrand: ' In-house ' }).data.details.brand, 'In-house');
    assert.equal(read({ brandChoice: 'Other' }).data.details.brand, 'Other');
  });

  test('gives the range of what it refuses', () => {
    assert.match(read({ alignerCount: '201' }).error.issues[0].message, /1 to 200/);
    assert.match(read({ defaultDays: '7.5' }).error.issues[0].message, /1 to 60/);
    assert.match(read({ dailyGoalMin: '25' }).error.issues[0].message, /1 to 24 hours/);
    assert.match(read({ outLimitMin: '' }).error.issues[0].message, /1 to 720/);
  });

  test('shows every goal so that it reads back untouched', () => {
    for (let dailyGoalMin = 60; dailyGoalMin <= 1440; dailyGoalMin += 1) {
      const typed = goalAsTyped(dailyGoalMin, { decimalSeparator: ',' });
      assert.equal(read({ dailyGoalMin: typed }).data.details.dailyGoalMin, dailyGoalMin);
    }
  });

  test('checks the current aligner only when the wearer is under way, and names the field at fault', () => {
    const fault = (typed) => read({ underWay: true, ...typed }).error?.issues[0].path[0];
    assert.equal(read({ currentNumber: 'x' }).data.joining, null);
    assert.equal(fault({ currentNumber: '' }), 'currentNumber');
    assert.equal(fault({ currentNumber: '4' }), 'alignerCount');
    assert.equal(fault({ currentNumber: '3', knowsStart: true, startDate: '2026-12-31' }), 'startDate');
    assert.equal(fault({ currentNumber: ' ３ ' }), undefined);
  });
});

describe('stages', () => {
  test('ten days for stage 2 of 3 starts stage 3 on day 17 and moves completion by three days', async () => {
    const device = await setUp(1);
    await setDays(device, 2, 10);
    assert.deepEqual(startsOf(device), [1, 8, 18].map(january));
    assert.equal(progressIn(device).completion, january(25));
  });

  test('days out of range are refused with the range, and change nothing', async () => {
    const device = await setUp(1);
    for (const days of [0, 61, 1.5]) await assert.rejects(setDays(device, 2, days), /from 1 to 60/);
    assert.deepEqual(daysOf(device), [7, 7, 7]);
  });

  test('the 12th offers aligners 2 and 3; marking 2 moves 3 to the 19th, keeps the days, and can be undone', async () => {
    const device = await setUp(12);
    assert.deepEqual(offers(device, 12), [2, 3]);
    await make(device, markStarted(2, january(12)));
    assert.deepEqual(startsOf(device), [1, 12, 19].map(january));
    assert.deepEqual(daysOf(device), [7, 7, 7]);
    assert.equal(device.records.Stage.get(stageId(device.userId, 1)).data.changedOn, january(12));
    assert.deepEqual(offers(device, 12), []);
    await make(device, unmarkStarted(aligner(device, 2)));
    assert.deepEqual(startsOf(device), [1, 8, 15].map(january));
  });

  test('only possible changes are offered', async () => {
    const device = await setUp(30);
    assert.deepEqual(
      [1, 2, 8, 15, 30, 31].map((day) => offers(device, day, 30)),
      [[], [2], [2, 3], [2, 3], [2, 3], []],
    );
  });

  test('marks in the future or out of order are refused', async () => {
    const device = await setUp(14);
    await assert.rejects(make(device, markStarted(3, january(15))), /before it has happened/);
    await assert.rejects(make(device, markStarted(2, january(1))), /must start after aligner 1/);
    await assert.rejects(make(device, markStarted(4, january(14))), /not in your plan/);
    await make(device, markStarted(3, january(12)));
    await assert.rejects(make(device, markStarted(2, january(12))), /Aligner 3 had already been started/);
  });

  test('an aligner can be marked however late, and later ones follow it', async () => {
    const device = await setUp(6, { startDate: '2026-12-22', alignerCount: 6 });
    assert.deepEqual(offers(device, 6), [2, 3, 4]);
    await make(device, markStarted(2, january(6)));
    assert.deepEqual(startsOf(device).slice(1, 3), [6, 13].map(january));
  });

  test('a finished aligner shows the days that it really had, and a mark moves between its neighbours', async () => {
    const device = await setUp(20, { alignerCount: 5 });
    for (const [number, day] of [
      [2, 6],
      [3, 16],
      [4, 18],
    ])
      await make(device, markStarted(number, january(day)));
    const listed = () =>
      alignerList(treatmentIn(device), firstSeries(device)).map(({ status, days }) => `${status} ${days}`);
    assert.deepEqual(listed(), ['done 5', 'done 10', 'done 2', 'now 7', 'ahead 7']);
    await make(device, moveStart(aligner(device, 3), january(12)));
    assert.deepEqual(listed().slice(1, 3), ['done 6', 'done 6']);
    await assert.rejects(make(device, moveStart(aligner(device, 3), january(18))), /must start before aligner 4/);
  });

  test('a change stays due until it is marked', async () => {
    const device = await setUp(8);
    const isDueOn = (day) => progressIn(onDate(device, january(day))).due !== null;
    assert.deepEqual([1, 7, 22, 8, 14].map(isDueOn), [false, false, false, true, true]);
    await make(device, markStarted(2, january(8)));
    assert.equal(isDueOn(14), false);
  });

  test("a reminder's button marks the change once, however often it is delivered", async () => {
    const device = await setUp(10);
    const change = { seriesId: device.userId, number: 2, date: january(8) };
    for (const day of [9, 10]) await device.perform(confirmChange(change, january(day)));
    assert.deepEqual(startsOf(device), [1, 9, 16].map(january));
  });

  test("a mark that holds only an instant is dated in the plan's zone, or else the device's", () => {
    const stages = [{ data: { number: 1, wearDays: 7, changedAt: '2027-01-12T02:00:00.000Z' } }];
    const secondStart = (plan) =>
      buildTreatment({ planId: 'plan', plan, stages }, { now: 0, deviceZone: 'America/New_York' }).series[0].stints[1]
        .startDate;
    assert.equal(secondStart(PLAN), january(11));
    assert.equal(secondStart({ ...PLAN, tzMode: 'fixed', fixedTz: 'Asia/Tokyo' }), january(12));
  });

  test('progress is held between the start and the completion', async () => {
    const device = await setUp(1);
    const figures = (today) => {
      const { current, daysCompleted, daysRemaining, percent, phase } = progressIn(onDate(device, today));
      return [current.number, daysCompleted, daysRemaining, percent, phase];
    };
    assert.deepEqual(figures('2026-12-01'), [1, 0, 21, 0, 'upcoming']);
    assert.deepEqual(figures(january(8)), [2, 7, 14, 33, 'under-way']);
    assert.deepEqual(figures('2027-06-01'), [3, 21, 0, 100, 'finished']);
  });
});

describe('the calendar', () => {
  const described = ({ records, now, zone }, first, last = first) =>
    calendarDays(wearViewOf(records, now, zone), records.CareEvent.rows(), january(first), january(last)).map(
      describeCalendarDay,
    );

  test("gives each day's hours, share and kind, and no share for a day that is not counted", async () => {
    const device = await setUp(8);
    const worn = (day, until) => wornBetween(`${january(day)}T00:00Z`, `${january(day)}T${until}Z`, 'UTC');
    const filledIn = worn(5, '22:00');
    await device.perform(() => [worn(4, '21:59'), { ...filledIn, data: { ...filledIn.data, estimated: true } }]);
    await device.perform(addTimeOff({ kind: 'untracked', from: january(7), to: january(7) }));
    assert.deepEqual(described(device, 3, 9), [
      [],
      ['21 h 59 m', '99% of goal', 'Close to goal'],
      ['22 h 00 m', '100% of goal', 'Goal met', 'Estimated'],
      ['0% of goal'],
      ['Not counted'],
      ['0% of goal', 'Aligner 2 starts'],
      [],
    ]);
  });

  test('shows care events, whose form saves only what was changed in it', async () => {
    const device = await setUp(8);
    await device.perform(addCareEvent({ type: 'checkup', date: january(9), note: '  ' }));
    assert.deepEqual(described(device, 9), [['Checkup']]);
    const [{ id, data: opened }] = device.records.CareEvent.rows();
    assert.equal(opened.note, null);

    await device.perform(changeCareEvent(id, opened, { ...opened, type: 'whitening', note: 'From elsewhere' }));
    await device.perform(changeCareEvent(id, opened, { ...opened, date: january(10), note: '' }));
    assert.deepEqual(device.records.CareEvent.get(id).data, {
      type: 'whitening',
      date: january(10),
      note: 'From elsewhere',
    });
    assert.deepEqual(described(device, 10), [['Other']]);
    await device.perform(deleteRecord('CareEvent', id));
    assert.deepEqual(described(device, 10), [[]]);
  });
});
