import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { alignerList } from '@/lib/domain/treatment/aligner-list';
import { alignerAnswers } from '@/lib/domain/treatment/edits/answers';
import { markStarted, unmarkStarted } from '@/lib/domain/treatment/edits/marks';
import { goBack, keepUntil, nowOn, setSkipped } from '@/lib/domain/treatment/edits/moves';
import { nextChangeSentence, standingInWords } from '@/lib/domain/treatment/progress-wording';

import { dayIn, editPlan, january, make, onDate, progressIn, runOf, setUp, treatmentIn } from '../support/treatment';

const sentenceIn = (device) => nextChangeSentence(treatmentIn(device), NEUTRAL_CONVENTIONS);
function askedIn(device) {
  const { due } = progressIn(device);
  return due && { number: due.to.number, date: due.date };
}
const standingIn = (device) => standingInWords(treatmentIn(device), progressIn(device), NEUTRAL_CONVENTIONS);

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
