import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alignerFacts, averageDuring, factsForAlert, finishFacts, stintsOn } from '@/lib/domain/plan/aligner-facts';
import { wearByAligner } from '@/lib/domain/stats/figures/aligners';
import { eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { closeFinish, offersPhoto, unseenFinish } from '@/lib/domain/treatment/invitations';
import { confirmChange, markStarted } from '@/lib/domain/treatment/edits/marks';
import { goBack, nowOn } from '@/lib/domain/treatment/edits/moves';
import { finishedOn } from '@/lib/domain/treatment/progress';
import { addSeries } from '@/lib/domain/treatment/edits/series-edits';
import { pressedAt } from '@/lib/domain/wear/taps/taps';
import { wearViewOf } from '@/lib/domain/wear/view';

import { wornBetween } from '../../support/records';
import { january, make, onDate, progressIn, setUp, treatmentIn } from '../support/treatment';

const viewIn = ({ records, now, zone }) => wearViewOf(records, now, zone);
const planIn = (device) => treatmentIn(device).series[0];
const days = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const wear = (device, numbers, until) =>
  device.perform(() => numbers.map((day) => wornBetween(`${january(day)}T00:00Z`, `${january(day)}T${until}Z`, 'UTC')));
const alertFacts = (device, number, date) =>
  factsForAlert(viewIn(device), { seriesId: device.userId, number, date }, NEUTRAL_CONVENTIONS);

test("change day gives the aligner's average and how far its total was from the goal", async () => {
  for (const [until, title, line] of [
    ['21:31', 'Aligner 1: 21 h 31 m a day', 'Over 10 days, 4 h 50 m less than your goal.'],
    ['22:00', 'Aligner 1: 22 h 00 m a day', 'Over 10 days, right on your goal.'],
    ['22:03', 'Aligner 1: 22 h 03 m a day', 'Over 10 days, 30 m more than your goal.'],
  ]) {
    const device = await setUp(11, { defaultDays: 10 });
    assert.equal(alignerFacts(viewIn(device), planIn(device), 1), null);
    await wear(device, days(1, 10), until);
    assert.deepEqual(alignerFacts(viewIn(device), planIn(device), 1), { title, lines: [line] });
  }
});

test('paused days are left out of the facts, and unlogged ones are named', async () => {
  const device = await setUp(10);
  await device.perform(addTimeOff({ kind: 'pause', from: january(3), to: january(4) }));
  await wear(device, [1, 2, 5, 6, 8, 9], '22:00');
  assert.deepEqual(alignerFacts(viewIn(device), planIn(device), 1).lines, [
    'Over 7 days, 22 h less than your goal.',
    'Nothing is logged on 1 day.',
  ]);
});

test('an aligner that was gone back to has the same one average here as in Stats', async () => {
  const device = await setUp(12);
  await make(device, markStarted(2, january(8)));
  await make(device, goBack(progressIn(device).current, 1, january(12)));
  await wear(onDate(device, january(16)), days(1, 11), '21:00');
  await wear(device, days(12, 15), '23:00');
  const view = viewIn(device);
  assert.deepEqual(
    [1, 2].map((number) => averageDuring(view, stintsOn(planIn(device), number)).averageMs),
    wearByAligner(view, { first: january(1), last: january(16) }).map(({ average }) => average.averageMs),
  );
});

test("the due alert gives an aligner's figures from its second day on, and says when its days are the plan's", async () => {
  const device = await setUp(2);
  await wear(device, [1], '21:00');
  assert.equal(
    alertFacts(device, 2, january(8)),
    'Aligner 1, 1 Jan: 21 h 00 m a day. Over 1 day, 1 h less than your goal.',
  );
  assert.equal(alertFacts(device, 3, january(15)), null);
  await wear(onDate(device, january(14)), days(2, 13), '21:00');
  assert.equal(
    alertFacts(device, 3, january(15)),
    'Aligner 2, 8 Jan to 13 Jan: 21 h 00 m a day. Over 6 days, 6 h less than your goal. Those days are by the plan.',
  );
});

test('the due alert gives the figures of an aligner that has been in for over 30 days', async () => {
  const device = onDate(await setUp(2), '2027-02-01');
  await wear(device, days(1, 31), '22:00');
  await make(device, nowOn(1, null));
  assert.equal(
    alertFacts(device, 2, '2027-02-02'),
    'Aligner 1, 1 Jan to 31 Jan: 22 h 00 m a day. Over 31 days, right on your goal.',
  );
});

test('the due alert gives the recent figures of an aligner whose first days are in the unread archive', async () => {
  const device = onDate(await setUp(2, { defaultDays: 60 }), '2027-03-01');
  const hours = Array.from({ length: 22 }, (_, hour) => String(hour).padStart(2, '0'));
  // Hour by hour, so that the old sessions fill a shard and are archived.
  const hourly = (date) => hours.map((hour) => wornBetween(`${date}T${hour}:00Z`, `${date}T${hour}:55Z`, 'UTC'));
  await device.perform(() => eachDate(january(1), '2027-02-28').flatMap(hourly));
  await device.store.archiveOldRecords();
  assert.match(alertFacts(device, 2, '2027-03-02'), /^Aligner 1, 1 Jan to 28 Feb: 20 h 10 m a day. Over 59 days/);
  await device.coldStart();
  assert.equal(device.store.snapshot.isWhole, false);
  assert.match(alertFacts(device, 2, '2027-03-02'), /^Aligner 1, 2\d Jan to 28 Feb: 20 h 10 m a day. Over 3\d days/);
});

test("a photo is offered on the day of a switch, also one from the alert's button", async () => {
  const device = await setUp(8);
  const isOffered = () => offersPhoto(treatmentIn(device), device.records);
  assert.equal(isOffered(), false);
  await device.perform(confirmChange({ seriesId: device.userId, number: 2, date: january(8) }, january(8)));
  assert.equal(isOffered(), true);
  assert.equal(isOffered(onDate(device, january(9))), false);
});

test('a finish gives the days and the average, and says when it is only the plan that has finished', async () => {
  const device = await setUp(21);
  assert.equal(finishedOn(treatmentIn(device), planIn(device)), null);
  await wear(onDate(device, january(25)), days(1, 24), '21:40');
  const finish = () => {
    const end = finishedOn(treatmentIn(device), planIn(device));
    return finishFacts(treatmentIn(device), planIn(device), end, viewIn(device));
  };
  assert.equal(finish().title, 'By the plan, you have finished all 3.');
  await make(device, nowOn(3, null));
  assert.deepEqual(finish(), {
    title: 'You have finished all 3.',
    lines: ['It took 21 days.', 'You averaged 21 h 40 m a day over 21 counted days.'],
  });
});

test('a finish says when its average rests on days that were left running', async () => {
  const device = await setUp(1);
  await device.perform(pressedAt('in', device.at('00:00').now));
  onDate(device, january(22));
  const { lines } = finishFacts(treatmentIn(device), planIn(device), january(22), viewIn(device));
  assert.deepEqual(lines.slice(1), ['You averaged 24 h 00 m a day over 21 counted days.', '21 days are unconfirmed.']);
});

test('a series that the next one follows at once has its finish on Today for a week, or until it is closed', async () => {
  const device = await setUp(20);
  await make(device, markStarted(3, january(15)));
  await device.perform(addSeries({ kind: 'retainer', startDate: january(22) }));
  const shownOn = (day) => unseenFinish(treatmentIn(onDate(device, january(day))), device.records)?.name;
  assert.deepEqual([21, 22, 28, 29].map(shownOn), [undefined, 'Aligners', 'Aligners', undefined]);
  await device.perform(closeFinish(planIn(device)));
  assert.equal(shownOn(23), undefined);
});
