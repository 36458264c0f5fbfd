import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';
import { alignerList } from '@/lib/domain/treatment/aligner-list';
import { alignerAnswers } from '@/lib/domain/treatment/answers';
import { addTimeOff, endTimeOff } from '@/lib/domain/treatment/counting-edits';
import { markStarted, unmarkStarted } from '@/lib/domain/treatment/marks';
import { goBack, keepUntil, nowOn, setSkipped, stillWaiting } from '@/lib/domain/treatment/moves';
import { asksToEndPause, keepPause } from '@/lib/domain/plan/pause-question';
import { asksWhatIsNext } from '@/lib/domain/treatment/progress';
import { nextChangeSentence, standingInWords, widerPicture } from '@/lib/domain/treatment/progress-wording';
import { addSeries, changeSeries, removeSeries } from '@/lib/domain/treatment/series-edits';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import { whatIsWorn } from '@/lib/domain/treatment/wording';
import { pressedAt } from '@/lib/domain/wear/taps/taps';

import { dayIn, editPlan, january, make, onDate, progressIn, runOf, setUp, treatmentIn } from '../support/treatment';

const sentenceIn = (device) => nextChangeSentence(treatmentIn(device), NEUTRAL_CONVENTIONS);
function askedIn(device) {
  const { due } = progressIn(device);
  return due && { number: due.to.number, date: due.date };
}
const standingIn = (device) => standingInWords(treatmentIn(device), progressIn(device), NEUTRAL_CONVENTIONS);
const wornIn = (device, first, last) =>
  eachDate(first, last).map((date) => [whatIsWorn(dayIn(device, date)), dayIn(device, date).goalMs]);

describe('joining under way', () => {
  const joining = { number: 14, since: january(3), knowsStart: false };

  test('on 14 of 36 since 3 January, aligner 15 is due on the 10th, and earlier dates are estimates', async () => {
    const device = await setUp(6, { alignerCount: 36 }, joining);
    assert.equal(sentenceIn(device), 'Aligner 14 of 36 is in. Aligner 15 is due on Sunday 10 January.');
    assert.equal(treatmentIn(device).startDate, '2026-10-04');
    assert.equal(
      dayIn(device).series.stints.findLastIndex(({ estimated }) => estimated),
      12,
    );
    assert.equal(device.pendingChanges, 1);
  });

  test('a known start shares its days among the earlier aligners', async () => {
    const device = await setUp(
      6,
      { alignerCount: 5, startDate: '2026-12-04' },
      { ...joining, number: 4, knowsStart: true },
    );
    assert.equal(runOf(device), '1@12-04 2@12-14 3@12-24 4@01-03 5@01-10');
  });

  test('a wearer who is past the days of their aligner is still on it, and is asked until they answer', async () => {
    const device = await setUp(20, { alignerCount: 36 }, joining);
    assert.equal(sentenceIn(device), 'Aligner 14 of 36 is in. Aligner 15 was due on Sunday 10 January.');
    assert.deepEqual(askedIn(device), { number: 15, date: january(10) });
    assert.equal(askedIn(onDate(device, january(23))).number, 15);
    assert.equal(dayIn(device, january(20)).aligner.number, 14);
  });

  test('joining on a change day asks about it, and leaves the wearer on the aligner that they named', async () => {
    const device = await setUp(10, { alignerCount: 36 }, joining);
    assert.equal(sentenceIn(device), 'Aligner 14 of 36 is in. Aligner 15 is due today.');
  });

  test('a late joiner can answer by starting the next, keeping theirs, naming it or correcting the days', async () => {
    for (const [answer, sentence] of [
      [(device) => make(device, markStarted(15, january(20))), /15 of 36 is in.* 27 January/],
      [(device) => make(device, keepUntil(progressIn(device).current, january(25))), /14 of 36 is in.* 25 January/],
      [(device) => make(device, nowOn(14, january(3))), /14 of 36 is in.* 21 January/],
      [(device) => editPlan(device, { defaultDays: 21 }, { daysReach: 'correction' }), /14 of 36 is in.* 24 January/],
    ]) {
      const device = await setUp(20, { alignerCount: 36 }, joining);
      await answer(device);
      assert.match(sentenceIn(device), sentence);
      assert.equal(askedIn(device), null);
    }
  });
});

describe('saying which aligner is in', () => {
  const setUpFive = (today) => setUp(today, { alignerCount: 5 });

  test("on a change day the card says that its number is the plan's, and the answers start from the aligner before", async () => {
    const device = await setUpFive(15);
    assert.equal(standingIn(device), 'By the plan');
    assert.deepEqual(
      alignerAnswers(progressIn(device), january(15)).map(({ label }) => label),
      ['I’ve switched to 3', 'Keep 2 longer', 'Back to 1', 'Skip 3', 'I am on number…'],
    );
  });

  test('keeping one moves the next change to that date, past 60 days too, and answers the question', async () => {
    const device = await setUpFive(15);
    await make(device, keepUntil(progressIn(device).previous, '2027-04-14'));
    assert.equal(runOf(device), '1@01-01 2@01-08 3@04-14 4@04-21 5@04-28');
    assert.equal(askedIn(device), null);
    await assert.rejects(make(device, keepUntil(progressIn(device).current, january(14))), /still to come/);
  });

  test('a skipped aligner has no days, and keeps its place in the list', async () => {
    const device = await setUpFive(10);
    await make(device, setSkipped(3, true));
    assert.equal(runOf(device), '1@01-01 2@01-08 4@01-15 5@01-22');
    assert.equal(alignerList(treatmentIn(device), dayIn(device).series)[2].status, 'skipped');
    await make(device, markStarted(4, january(10)));
    assert.match(sentenceIn(device), /^Aligner 4 of 5 is in, with 3 skipped\./);
  });

  test('going back gives a second stint, and nothing done in it moves the first', async () => {
    const device = await setUpFive(10);
    await make(device, keepUntil(progressIn(device).current, january(17)));
    onDate(device, january(19));
    await make(device, goBack(progressIn(device).current, 2, january(19)));
    assert.equal(runOf(device), '1@01-01 2@01-08 3@01-17 2@01-19 3@01-26 4@02-02 5@02-09');

    await make(device, keepUntil(progressIn(device).current, january(30)));
    assert.match(runOf(device), /^1@01-01 2@01-08 3@01-17 2@01-19 3@01-30 /);
    await make(onDate(device, january(28)), markStarted(3, january(28)));
    assert.match(runOf(device), /^1@01-01 2@01-08 3@01-17 2@01-19 3@01-28 4@02-04/);
    await make(device, unmarkStarted(progressIn(device).current));
    await make(device, setSkipped(3, true));
    assert.match(runOf(device), /^1@01-01 2@01-08 3@01-17 2@01-19 4@01-30/);
  });

  test('"I am on" marks, skips, goes back or keeps, whichever it takes', async () => {
    const after = async (number, since) => {
      const device = await setUpFive(20);
      await make(device, markStarted(2, january(8)));
      await make(device, nowOn(number, since && january(since)));
      assert.equal(progressIn(device).current.number, number);
      assert.equal(askedIn(device), null);
      return runOf(device).replace('1@01-01 ', '');
    };
    assert.equal(await after(3, 18), '2@01-08 3@01-18 4@01-25 5@02-01');
    assert.equal(await after(5, 20), '2@01-08 3@01-15 5@01-20');
    assert.equal(await after(2, null), '2@01-08 3@01-21 4@01-28 5@02-04');
    assert.equal(await after(3, null), '2@01-08 3@01-15 4@01-22 5@01-29');
    assert.equal(await after(2, 19), '2@01-19 3@01-26 4@02-02 5@02-09');
    assert.equal(await after(2, 8), '2@01-08 3@01-21 4@01-28 5@02-04');
    assert.match(await after(1, 20), /^2@01-08 1@01-20 2@01-27/);
    await assert.rejects(after(6, 20), /not in your plan/);
    assert.equal(await after(3, 7), '3@01-07 4@01-21 5@01-28');
    await assert.rejects(after(3, 21), /before it has happened/);
  });

  test('"I am on" the aligner before, said on a change day, keeps the wearer on it', async () => {
    const device = await setUpFive(15);
    await make(device, nowOn(2, january(8)));
    assert.equal(sentenceIn(device), 'Aligner 2 of 5 is in. Aligner 3 is due on Saturday 16 January.');
  });
});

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
});
