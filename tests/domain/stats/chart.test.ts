import assert from 'node:assert/strict';
import { test } from 'node:test';

import { barsIn, chartOf, rollingAverageOn } from '@/lib/domain/stats/periods/bars';
import { pageLine } from '@/lib/domain/stats/figures/basis';
import { barCaptions } from '@/lib/domain/stats/chart/shapes';
import { layOutChart } from '@/lib/domain/stats/chart/layout';
import { pageAt, placeOf, trackedRange } from '@/lib/domain/stats/periods/paging';
import { distanceFromGoal, formatRange, spokenBar } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';

import { days, session, viewOf } from './histories';

const MONDAY = 1;
const PLOT = { left: 0, top: 0, width: 300, height: 240 };
const bars = (view, first, last, grain = 'day') => barsIn(view, { first, last }, grain, MONDAY);
const spoken = (bar, grain) => spokenBar(bar, grain, NEUTRAL_CONVENTIONS);

test('the latest page holds 14 days, 12 weeks or 12 months and ends with the running one', () => {
  const tracked = { first: '2025-06-01', last: '2027-01-06' };
  const latest = (tab, firstWeekday = MONDAY) => {
    const { first, last } = pageAt({ tab, opened: false, pagesBack: 0 }, tracked, firstWeekday);
    return [first, last];
  };
  assert.deepEqual(latest('day'), ['2026-12-24', '2027-01-06']);
  assert.deepEqual(latest('week'), ['2026-10-19', '2027-01-10']);
  assert.deepEqual(latest('week', 0), ['2026-10-18', '2027-01-09']);
  assert.deepEqual(latest('month'), ['2026-02-01', '2027-01-31']);
});

test('weeks and months open on no empty slots from before tracking began', () => {
  const tracked = { first: '2026-12-16', last: '2027-01-06' };
  const firstOf = (tab) => pageAt({ tab, opened: false, pagesBack: 0 }, tracked, MONDAY).first;
  assert.deepEqual(['week', 'month'].map(firstOf), ['2026-12-14', '2026-12-01']);
});

test('pages join up and reach back to the first tracked day', () => {
  const tracked = { first: '2024-02-29', last: '2027-01-31' };
  for (const [tab, opened] of [
    ['day', false],
    ['week', false],
    ['month', false],
    ['week', true],
    ['month', true],
  ]) {
    let page = pageAt({ tab, opened, pagesBack: 0 }, tracked, MONDAY);
    assert.equal(page.hasLater, false);
    for (let pagesBack = 1; page.hasEarlier; pagesBack += 1) {
      const earlier = pageAt({ tab, opened, pagesBack }, tracked, MONDAY);
      assert.equal(addDays(earlier.last, 1), page.first);
      page = earlier;
    }
    assert.ok(page.first <= tracked.first && tracked.first <= page.last);
  }
});

test('an opened month shows its days in two halves, so that no bar is too narrow to tap', () => {
  const tracked = { first: '2026-01-01', last: '2027-01-06' };
  const place = placeOf('2026-02-01', { tab: 'month', opened: true }, tracked, MONDAY);
  const halves = [0, 1].map((turns) => pageAt({ ...place, pagesBack: place.pagesBack - turns }, tracked, MONDAY));
  assert.deepEqual(
    halves.map(({ first, last, grain }) => [first, last, grain]),
    [
      ['2026-02-01', '2026-02-15', 'day'],
      ['2026-02-16', '2026-02-28', 'day'],
    ],
  );
});

test('the history reaches wear from before the plan, and a session whose zone is already on tomorrow', () => {
  const sessions = [...days('2026-05-20', [8]), session('2026-06-11 01:00', null, 'Asia/Tokyo')];
  assert.deepEqual(trackedRange(viewOf(sessions, '2026-06-10 20:00')), { first: '2026-05-20', last: '2026-06-11' });
});

test('only a finished, logged day of the plan gets a verdict', () => {
  const view = viewOf(days('2026-05-31', [23, 22, 21, 0, 9]), '2026-06-04 12:00');
  assert.deepEqual(
    bars(view, '2026-05-31', '2026-06-05').map((bar) => spoken(bar, 'day')),
    [
      'Sunday 31 May: 23 h 00 m, before your plan, not counted',
      'Monday 1 June: 22 h 00 m, goal met',
      'Tuesday 2 June: 21 h 00 m, close to goal',
      'Wednesday 3 June: 0 h 00 m, no wear logged',
      'Thursday 4 June: 9 h 00 m, in progress',
      'Friday 5 June: 0 h 00 m, still to come',
    ],
  );
});

test('a week averages its complete days since the plan start', () => {
  const view = viewOf(days('2026-06-01', [5, 5, 22, 23, 21, 0, 24, 20, 3]), '2026-06-09 12:00', {
    startDate: '2026-06-03',
  });
  assert.deepEqual(
    bars(view, '2026-05-25', '2026-06-14', 'week').map((bar) => spoken(bar, 'week')),
    [
      'Week from Monday 25 May: before your plan, not counted',
      'Week from Monday 1 June: 18 h 00 m a day, under goal',
      'Week from Monday 8 June: 20 h 00 m a day, in progress',
    ],
  );
});

test('the goal line steps on the day that the goal changed, and a week is held to its days’ goals', () => {
  const goalHistory = [{ before: '2026-06-03', goalMin: 1200 }];
  const view = viewOf(days('2026-06-01', [20, 20, 22, 22, 22, 22, 22]), '2026-06-08 12:00', { goalHistory });
  assert.equal(layOutChart(bars(view, '2026-06-01', '2026-06-03'), [], PLOT).goalPath, 'M0 40H200V20H300');
  assert.equal(bars(view, '2026-06-01', '2026-06-07', 'week')[0].standing, 'met');
});

test('a 25-hour day is drawn whole', () => {
  const view = viewOf([session('2026-10-24 00:00', '2026-10-26 00:00')], '2026-10-26 12:00');
  const [ordinary, long] = layOutChart(bars(view, '2026-10-24', '2026-10-25'), [], PLOT).columns;
  assert.equal(long.bar.wornMs, 25 * HOUR);
  assert.deepEqual([long.top, long.height, ordinary.height], [0, 240, 230.4]);
});

test('two minutes of wear draw a bar that can be seen, and none draws none', () => {
  const view = viewOf([session('2026-06-01 10:00', '2026-06-01 10:02')], '2026-06-03 12:00');
  const { columns } = layOutChart(bars(view, '2026-06-01', '2026-06-02'), [], PLOT);
  assert.deepEqual(
    columns.map(({ height }) => height),
    [3, 0],
  );
});

test('the rolling average shrinks to the plan’s days and stops at yesterday', () => {
  const view = viewOf(days('2026-06-01', [20, 22, 21, 21, 21, 21, 21, 13, 4]), '2026-06-09 12:00');
  const hoursOn = (date) => rollingAverageOn(view, date) && rollingAverageOn(view, date) / HOUR;
  assert.deepEqual(['2026-05-31', '2026-06-01', '2026-06-02', '2026-06-08', '2026-06-09'].map(hoursOn), [
    null,
    20,
    21,
    20,
    null,
  ]);
});

test('a day that misses by seconds is a minute short', () => {
  const nearly = { ...session('2026-06-01 00:00', null), endUtc: '2026-06-01T19:59:30.000Z' };
  const view = viewOf([nearly, ...days('2026-06-02', [22, 22.5, 10])], '2026-06-04 12:00');
  assert.deepEqual(bars(view, '2026-06-01', '2026-06-04').map(distanceFromGoal), [
    '1 m short of the 22 h goal',
    'Met the 22 h goal',
    '30 m over the 22 h goal',
    'Still in progress, with a goal of 22 h',
  ]);
});

test('a range names its year once it is no longer recent', () => {
  const written = (first, last) => formatRange({ first, last }, '2027-01-06', NEUTRAL_CONVENTIONS);
  assert.equal(written('2026-12-30', '2027-01-05'), '30 Dec – 5 Jan');
  assert.equal(written('2026-01-01', '2026-01-14'), '1 Jan – 14 Jan 2026');
  assert.equal(written('2025-12-30', '2026-01-05'), '30 Dec 2025 – 5 Jan 2026');
});

const closeUpOf = (hours) => {
  const view = viewOf(days('2026-06-01', hours), '2026-06-30 12:00');
  return layOutChart(bars(view, '2026-06-01', addDays('2026-06-01', hours.length - 1)), [], PLOT, true);
};
const hoursOf = ({ ticks }) => ticks.map(({ hours }) => hours);

test('the close-up makes 20 minutes plain, and keeps days far below in proportion and labelled', () => {
  const layout = closeUpOf([22, 21.5, 22, 22.5, 21, 22, 14, 7, 0]);
  const [met, under, , , , , low, lower, none] = layout.columns.map(({ height }) => height);
  assert.deepEqual([hoursOf(layout), layout.lowerFold.hours], [[0, 20, 21, 22, 23, 24], 20]);
  assert.ok(((met - under) * 2) / 3 > PLOT.height * 0.05);
  assert.deepEqual([low, none], [2 * lower, 0]);
  assert.deepEqual(
    barCaptions(layout, 11).map(({ text }) => text),
    ['14h', '7h', '0h'],
  );
});

test('the close-up reaches down to the usual days, and gives way to an even axis when they are far off', () => {
  assert.equal(closeUpOf([18.5, 19, 19.5, 20]).lowerFold.hours, 18);
  assert.deepEqual(hoursOf(closeUpOf([9, 10, 12, 22])), [0, 6, 12, 18, 24]);
});

test('a 30-hour travel day is drawn whole without flattening the others', () => {
  const sessions = [
    session('2026-06-01 02:00', '2026-06-02 20:00'),
    session('2026-06-02 14:00', '2026-06-03 22:00', 'America/New_York'),
    ...days('2026-06-05', [22, 22]),
  ];
  const layout = layOutChart(bars(viewOf(sessions, '2026-06-09 12:00'), '2026-06-01', '2026-06-06'), [], PLOT, true);
  assert.deepEqual([layout.columns[1].bar.wornMs, layout.columns[1].top], [30 * HOUR, 0]);
  assert.deepEqual(hoursOf(layout), [0, 20, 21, 22, 23, 24, 30]);
});

test('a page says what its average rests on', () => {
  const line = (hours, now, plan) => {
    const view = viewOf(days('2026-06-01', hours), now, plan);
    const page = pageAt({ tab: 'day', opened: false, pagesBack: 0 }, trackedRange(view), MONDAY);
    return pageLine(chartOf(view, page, 'day', MONDAY));
  };
  assert.equal(line([4], '2026-06-01 12:00'), 'Nothing to average yet');
  assert.equal(line([22, 21], '2026-06-03 12:00'), 'Average 21 h 30 m a day');
  assert.equal(line([22], '2026-06-03 12:00'), 'Average 11 h 00 m · 1 of 2 days logged');
  assert.equal(line([22], '2026-07-03 12:00'), '0 of 13 days logged');
  const joinedLate = { startDate: '2026-01-01', countFrom: 'first-log' };
  assert.equal(line([22, 21], '2026-06-03 12:00', joinedLate), 'Average 21 h 30 m a day');
  assert.equal(line([13, 0, 13], '2026-06-04 12:00', joinedLate), 'Average 8 h 40 m · 2 of 3 days logged');
});
