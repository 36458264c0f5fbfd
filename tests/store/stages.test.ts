import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { calendarDays, describeCalendarDay } from '@/lib/domain/plan/calendar-days';
import { deleteCareEvent, saveCareEvent } from '@/lib/domain/plan/care-events';
import { planFormSchema, planFormValues, touchedFields } from '@/lib/domain/plan/plan-form';
import { stageSchedule, stagesIn, treatmentProgress } from '@/lib/domain/plan/schedule';
import { savePlan, suggestedPlan } from '@/lib/domain/plan/setup';
import { dueChange, markableOn, markStarted, setWearDays, unmarkStarted } from '@/lib/domain/plan/stages';
import { stageId } from '@/lib/domain/records/ids';
import { planOf } from '@/lib/domain/records/settings';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

import { TestDevice } from './support/device';

const PLAN = { ...suggestedPlan('2027-01-01'), alignerCount: 3, defaultDays: 7 };
const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;

async function setUp(today, details = {}) {
  const device = await new TestDevice({ now: `${january(today)}T12:00Z` }).restart();
  await device.perform(savePlan({ ...PLAN, ...details }, []));
  return device;
}

const scheduleOf = ({ records }) => stageSchedule(planOf(records), stagesIn(records.Stage));
const daysOf = (device) => scheduleOf(device).map(({ wearDays }) => wearDays);
const startsOf = (device) => scheduleOf(device).map(({ startDate }) => startDate);
const editPlan = (device, patch) => device.perform(savePlan({ ...PLAN, ...patch }, Object.keys(patch)));
const offers = (device, day, today = day) =>
  markableOn(scheduleOf(device), january(day), january(today)).map(({ number }) => number);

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

  test('a new default applies only to unedited stages that have not begun', async () => {
    const device = await setUp(9, { alignerCount: 5 });
    await device.perform(setWearDays(4, 5));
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
    await device.perform(setWearDays(3, 12));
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

  test('the start cannot move past a marked change', async () => {
    const device = await setUp(9);
    await device.perform(markStarted(2, january(6)));
    await assert.rejects(editPlan(device, { startDate: january(6) }), /before the day you marked for aligner 2/);
  });
});

describe('the setup form', () => {
  const opened = planFormValues(PLAN, 'Europe/Berlin', NEUTRAL_CONVENTIONS);
  const read = (typed) => planFormSchema.safeParse({ ...opened, ...typed });

  test('is valid as it opens', () => assert.deepEqual(read({}).data, PLAN));

  test('reads a goal in hours and a brand of its own', () => {
    for (const dailyGoalMin of ['21,5', '21.5', '２１．５'])
      assert.equal(read({ dailyGoalMin }).data.dailyGoalMin, 1290);
    assert.equal(read({ brandChoice: 'Other', otherBrand: ' In-house ' }).data.brand, 'In-house');
    assert.equal(read({ brandChoice: 'Other' }).data.brand, 'Other');
  });

  test('gives the range of what it refuses', () => {
    assert.match(read({ alignerCount: '201' }).error.issues[0].message, /1 to 200/);
    assert.match(read({ defaultDays: '7.5' }).error.issues[0].message, /1 to 60/);
    assert.match(read({ dailyGoalMin: '25' }).error.issues[0].message, /1 to 24 hours/);
    assert.match(read({ outLimitMin: '' }).error.issues[0].message, /1 to 720/);
  });

  test('shows every goal so that it reads back untouched', () => {
    for (let dailyGoalMin = 60; dailyGoalMin <= 1440; dailyGoalMin += 1) {
      const values = planFormValues({ ...PLAN, dailyGoalMin }, 'UTC', { decimalSeparator: ',' });
      assert.equal(planFormSchema.parse(values).dailyGoalMin, dailyGoalMin);
    }
  });

  test('counts a field as touched only if its meaning changed', () => {
    assert.deepEqual(touchedFields(opened, read({ dailyGoalMin: '22,0', alignerCount: '4' }).data), ['alignerCount']);
  });
});

describe('stages', () => {
  test('ten days for stage 2 of 3 starts stage 3 on day 17 and moves completion by three days', async () => {
    const device = await setUp(1);
    await device.perform(setWearDays(2, 10));
    assert.deepEqual(startsOf(device), [1, 8, 18].map(january));
    assert.equal(treatmentProgress(scheduleOf(device), january(1)).completion, january(25));
  });

  test('days out of range are refused with the range, and change nothing', async () => {
    const device = await setUp(1);
    for (const days of [0, 61, 1.5]) await assert.rejects(device.perform(setWearDays(2, days)), /from 1 to 60/);
    assert.deepEqual(daysOf(device), [7, 7, 7]);
  });

  test('the 12th offers aligners 2 and 3; marking 2 moves 3 to the 19th, keeps the days, and can be undone', async () => {
    const device = await setUp(12);
    assert.deepEqual(offers(device, 12), [2, 3]);
    await device.perform(markStarted(2, january(12)));
    assert.deepEqual(startsOf(device), [1, 12, 19].map(january));
    assert.deepEqual(daysOf(device), [7, 7, 7]);
    assert.equal(device.records.Stage.get(stageId(device.userId, 1)).data.changedOn, january(12));
    assert.deepEqual(offers(device, 12), []);
    await device.perform(unmarkStarted(2));
    assert.deepEqual(startsOf(device), [1, 8, 15].map(january));
  });

  test('only possible changes are offered', async () => {
    const device = await setUp(30);
    assert.deepEqual(
      [1, 2, 8, 15, 30, 31].map((day) => offers(device, day, 30)),
      [[], [2], [2], [3], [3], []],
    );
  });

  test('marks in the future or out of order are refused', async () => {
    const device = await setUp(14);
    await assert.rejects(device.perform(markStarted(3, january(15))), /before it has happened/);
    await assert.rejects(device.perform(markStarted(3, january(8))), /must start after aligner 2/);
    await assert.rejects(device.perform(markStarted(4, january(14))), /not in your plan/);
    await device.perform(markStarted(3, january(12)));
    await assert.rejects(device.perform(markStarted(2, january(12))), /must start before aligner 3/);
  });

  test('a change is due from its day for three days, until it is marked', async () => {
    const device = await setUp(8);
    const dueOn = (day) => dueChange(scheduleOf(device), january(day))?.number;
    assert.deepEqual([1, 7, 8, 10, 11, 22].map(dueOn), [undefined, undefined, 2, 2, undefined, undefined]);
    await device.perform(markStarted(2, january(8)));
    assert.equal(dueOn(9), undefined);
  });

  test("a mark that holds only an instant is dated in the plan's zone, or else the device's", () => {
    const stages = [{ number: 1, wearDays: 7, changedAt: '2027-01-12T02:00:00.000Z' }];
    assert.equal(stageSchedule(PLAN, stages, 'America/New_York')[1].startDate, january(11));
    const fixed = { ...PLAN, tzMode: 'fixed', fixedTz: 'Asia/Tokyo' };
    assert.equal(stageSchedule(fixed, stages, 'America/New_York')[1].startDate, january(12));
  });

  test('progress is held between the start and the completion', () => {
    const figures = (today) => {
      const { current, daysCompleted, daysRemaining, percent, phase } = treatmentProgress(
        stageSchedule(PLAN, []),
        today,
      );
      return [current.number, daysCompleted, daysRemaining, percent, phase];
    };
    assert.deepEqual(figures('2026-12-01'), [1, 0, 21, 0, 'upcoming']);
    assert.deepEqual(figures(january(8)), [2, 7, 14, 33, 'under-way']);
    assert.deepEqual(figures('2027-06-01'), [3, 21, 0, 100, 'finished']);
  });

  test('whatever sync brings, stages stay in order with no gap, and progress stays in range', () => {
    const day = fc.integer({ min: -20, max: 150 }).map((offset) => addDays(PLAN.startDate, offset));
    const stage = fc.record({ wearDays: fc.integer({ min: 1, max: 60 }), changedOn: fc.option(day, { freq: 2 }) });
    const property = fc.property(fc.array(stage, { minLength: 1, maxLength: 8 }), day, (drawn, today) => {
      const stages = drawn.map((it, index) => ({ ...it, number: index + 1, changedAt: it.changedOn && 'set' }));
      const schedule = stageSchedule({ ...PLAN, alignerCount: stages.length }, stages);
      schedule.forEach(({ startDate, endDate, startMarked }, index) => {
        assert.ok(startDate <= endDate);
        assert.equal(startDate, schedule[index - 1]?.endDate ?? PLAN.startDate);
        if (startMarked) assert.equal(startDate, stages[index - 1].changedOn);
      });
      const { percent } = treatmentProgress(schedule, today);
      assert.ok(percent >= 0 && percent <= 100);
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });
});

test('calendar days carry wear, changes and care events', async () => {
  const device = await setUp(8);
  await device.addSession('2027-01-07T00:00Z', '2027-01-07T21:59Z');
  await device.perform(saveCareEvent(null, { type: 'checkup', date: january(9), note: '  ' }));
  const described = (first, last) =>
    calendarDays(device.view, scheduleOf(device), device.records.CareEvent.rows(), first, last).map(
      describeCalendarDay,
    );
  assert.deepEqual(described(january(7), january(9)), [
    ['99% of goal'],
    ['0% of goal', 'Aligner 2 starts'],
    ['Checkup'],
  ]);
  assert.deepEqual(described('2026-12-31', '2026-12-31'), [[]]);

  const [{ id, data }] = device.records.CareEvent.rows();
  assert.equal(data.note, null);
  await device.perform(deleteCareEvent(id));
  assert.deepEqual(described(january(9), january(9)), [[]]);
});
