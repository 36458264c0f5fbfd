import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { Refusal } from '@/lib/domain/records/context';
import { stageId } from '@/lib/domain/records/plan';
import { undoable } from '@/lib/domain/records/undo';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, SECOND } from '@/lib/domain/time/units';
import { alignerList, folded } from '@/lib/domain/treatment/aligner-list';
import { alignerAnswers } from '@/lib/domain/treatment/answers';
import { addTimeOff, endTimeOff } from '@/lib/domain/treatment/counting-edits';
import { newSeriesFormValues, seriesFormSchema } from '@/lib/domain/treatment/forms';
import { fixedStarts, markStarted, moveStart, unmarkStarted } from '@/lib/domain/treatment/marks';
import { goBack, keepUntil, nowOn, setSkipped, setWearDays } from '@/lib/domain/treatment/moves';
import { effectsOf, marksLost, treatmentAfter } from '@/lib/domain/treatment/preview';
import { foldedInWords, listedInWords, standingInWords } from '@/lib/domain/treatment/progress-wording';
import { addSeries } from '@/lib/domain/treatment/series-edits';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import { wornOnDay } from '@/lib/domain/treatment/wording';

import { household } from '../support/phone';
import {
  dayIn,
  editPlan,
  january,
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

/** On 14 of 36 since 3 January, and silent since the 6th. */
async function joinerOn(date, details = {}) {
  const joining = { number: 14, since: january(3), knowsStart: false };
  return onDate(await setUp(6, { alignerCount: 36, ...details }, joining), date);
}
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
  const after = treatmentAfter(edit(device.records, occasion), device.records, occasion);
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
      'Aligner 14 will have had 37 days, not 7.',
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
    seriesFormSchema.parse(newSeriesFormValues(treatmentIn(device), kind, NEUTRAL_CONVENTIONS)).details;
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

test('long runs of aligners are folded on each side of the current one', async () => {
  const device = await joinerOn(january(6));
  const rows = () =>
    folded(alignerList(treatmentIn(device), treatmentIn(device).series[0])).map((run) =>
      [run[0].number, run.length].join('+'),
    );
  assert.deepEqual(rows(), ['1+11', '12+1', '13+1', '14+1', '15+1', '16+1', '17+20']);
  await device.perform(addSeries({ kind: 'retainer', startDate: january(6) }));
  assert.deepEqual(rows(), ['1+14', '15+22']);
});

test('a day and a folded run say when their aligner is only a guess', async () => {
  const device = await joinerOn(january(6));
  assert.deepEqual(
    [2, 3, 10].map((day) => wornOnDay(dayIn(device, january(day)))),
    ['Aligner 13 of 36 · estimated', 'Aligner 14 of 36', 'Aligner 15 of 36 · by the plan'],
  );
  const earlierRow = (treatment) =>
    foldedInWords(folded(alignerList(treatment, treatment.series[0]))[0], treatment.today, NEUTRAL_CONVENTIONS);
  assert.equal(earlierRow(treatmentIn(device)), 'Done');
  assert.equal(earlierRow(treatmentIn(onDate(device, '2027-02-10'))), 'Done, by the plan');
});

/** Each gives its move and, if the wearer states a start in it, that start. Some have nothing to act on. */
const MOVES = {
  answer({ progress, today, index, number, date, namesDate }) {
    const answers = alignerAnswers(progress, today);
    const { kind, label, move, suggestedDate } = answers[index % answers.length];
    if (kind === 'keep' || kind === 'skip') return [move(null, number)];
    const named = kind === 'other' ? number : Number(/\d+/.exec(label));
    // A date that the sheet fills in counts as the wearer's only where it is today.
    const stated = namesDate ? date : suggestedDate(number) === today && today;
    return [move(namesDate ? date : null, number), stated && `${named}@${stated}`];
  },
  mark: ({ number, date }) => [markStarted(number, date), `${number}@${date}`],
  moveMark: ({ marked, date }) => marked && [moveStart(marked, date), `${marked.number}@${date}`],
  unmark: ({ marked }) => marked && [unmarkStarted(marked)],
  putBack: ({ number }) => [setSkipped(number, false)],
  setDays: ({ progress, number }) => [setWearDays(progress.current, number)],
};

function assertNoNegativeLength(phone) {
  const [treatment, progress] = [treatmentIn(phone), progressIn(phone)];
  const list = alignerList(treatment, progress.series);
  const words = [
    standingInWords(treatment, progress, NEUTRAL_CONVENTIONS),
    ...list.map((aligner) => listedInWords(aligner, treatment.today, NEUTRAL_CONVENTIONS)),
    ...folded(list).map((run) => foldedInWords(run, treatment.today, NEUTRAL_CONVENTIONS)),
    ...Object.values(progress).filter((value) => typeof value === 'number'),
  ];
  assert.doesNotMatch(words.join(' '), /-\d|NaN|Infinity/);
}

test('no order of moves on two devices stores a mark that the wearer did not make', async (t) => {
  const anyStep = fc.record({
    phone: fc.nat(1),
    deed: fc.constantFrom('answer', 'answer', 'answer', 'answer', 'sync', 'undo', 'pause', ...Object.keys(MOVES)),
    silentDays: fc.constantFrom(0, 0, 0, 1, 4, 16),
    daysAgo: fc.nat(12),
    namesDate: fc.boolean(),
    index: fc.nat(59),
    number: fc.integer({ min: 1, max: 14 }),
  });
  let marksSeen = 0;
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 12, maxLength: 24 }), async (steps) => {
    const { phones, settle, at, clock } = await household(t, 2);
    const startDate = addDays(treatmentIn(phones[0]).today, -25);
    await editPlan(phones[0], { startDate, alignerCount: 14, defaultDays: 7 }, { daysReach: 'correction' });
    await settle();
    const stated = new Set();
    const undos = [];

    async function live({ deed, daysAgo, ...step }) {
      const phone = phones[step.phone];
      const [{ today }, progress] = [treatmentIn(phone), progressIn(phone)];
      const date = addDays(today, -daysAgo);
      if (deed === 'sync') return settle(step.index % 2 ? phones : phones.toReversed());
      if (deed === 'pause') return phone.perform(addTimeOff({ kind: 'pause', from: date, to: addDays(date, 5) }));
      if (deed === 'undo') return undos[step.phone] && phone.perform(undos[step.phone]);
      const marks = fixedStarts(progress.series).slice(1);
      const [move, start] =
        MOVES[deed]({ ...step, progress, today, date, marked: marks[step.index % marks.length] }) ?? [];
      if (!move) return;
      const { edit, undo } = undoable(saveMove(phone.userId, move));
      await phone.perform(edit);
      stated.add(start);
      undos[step.phone] = undo;
    }

    for (const step of [...steps, { deed: 'sync', phone: 0, silentDays: 0, daysAgo: 0 }]) {
      at(clock.now + SECOND + step.silentDays * DAY);
      await live(step).catch((error) => assert.ok(error instanceof Refusal, error));
      for (const phone of phones) {
        for (const mark of storedMarksIn(phone)) assert.ok(stated.has(mark), `Nobody marked ${mark}`);
        assertNoNegativeLength(phone);
      }
    }
    assert.equal(runOf(phones[0]), runOf(phones[1]));
    marksSeen += storedMarksIn(phones[0]).length;
  });
  await fc.assert(property, { seed: 26, numRuns: Number(process.env.SIMULATION_RUNS ?? 30), endOnFailure: true });
  assert.ok(marksSeen > 0);
});
