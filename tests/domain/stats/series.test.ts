import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bandSpans } from '@/lib/domain/stats/chart/band';
import { barsIn } from '@/lib/domain/stats/periods/bars';
import { coverageLine, periodLines } from '@/lib/domain/stats/figures/basis';
import { layOutChart } from '@/lib/domain/stats/chart/layout';
import { blankCaptions } from '@/lib/domain/stats/chart/shapes';
import { comparisonOf } from '@/lib/domain/stats/figures/comparison';
import { seriesToChoose, trackedRange } from '@/lib/domain/stats/periods/paging';
import { reportPage } from '@/lib/domain/stats/report/page';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { distanceFromGoal } from '@/lib/domain/stats/wording';
import { addDays, eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR } from '@/lib/domain/time/units';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { describeDay } from '@/lib/domain/wear/days/day';
import { headlineOf, spareTimeLine } from '@/lib/domain/wear/days/outlook-wording';
import { outlookOf, outTimeLeftMs } from '@/lib/domain/wear/days/outlook';
import { dayTotals } from '@/lib/domain/wear/days/totals';

import { days, reportOf, session, viewOf, wordsOf } from './histories';

const REFINEMENTS = { kind: 'aligners', startDate: '2026-06-08', alignerCount: 3, defaultDays: 5, dailyGoalMin: 1200 };
const NIGHTS = { kind: 'night-retainer', startDate: '2026-06-18' };
const night = (date) => session(`${date} 22:30`, `${addDays(date, 1)} 07:00`);
const SESSIONS = [
  ...days('2026-06-01', [...Array(7).fill(22), ...Array(10).fill(21)]),
  ...eachDate('2026-06-18', '2026-06-21').map(night),
];
const viewAt = (now, more) => viewOf(SESSIONS, now, { series: [REFINEMENTS, NIGHTS], ...more });
const summary = ({ days: counted, averageMs, byNight }) => [counted.length, averageMs / HOUR, byNight];
const view = viewAt('2026-06-22 15:00');

test('a later series changes no day before it', () => {
  const before = (of) => dayTotals(of, '2026-05-30', '2026-06-07');
  assert.deepEqual(before(view), before(viewOf(SESSIONS, '2026-06-22 15:00')));
});

test('averages and streaks run across series, each day held to its own goal', () => {
  assert.deepEqual(summary(trailingAverage(viewAt('2026-06-10 09:00'), 4)), [4, 21.5, false]);
  assert.equal(streaksOf(view).current.length, 20);
});

test('narrowed to a finished series, the figures are those of its last days', () => {
  const choices = seriesToChoose(view);
  assert.deepEqual(
    choices.map(({ name }) => name),
    ['Aligners', 'Refinements', 'Night retainers'],
  );
  const narrowed = { ...view, onlySeries: choices[1] };
  assert.deepEqual(trackedRange(narrowed), { first: '2026-06-08', last: '2026-06-17' });
  assert.deepEqual(summary(trailingAverage(narrowed, 30)), [10, 21, false]);
  assert.equal(streaksOf(narrowed).best.length, 10);
  const standings = (first, last, grain) => barsIn(narrowed, { first, last }, grain, 1).map(({ standing }) => standing);
  assert.deepEqual(standings('2026-06-07', '2026-06-08', 'day'), ['not-counted', 'met']);
  assert.deepEqual(standings('2026-06-01', '2026-06-30', 'month'), ['met']);
});

test('there is no series to choose until a second has begun', () => {
  assert.deepEqual(seriesToChoose(viewAt('2026-06-07 09:00')), []);
});

test('a night runs from noon to noon, has its evening’s date, and is never averaged with full days', () => {
  assert.deepEqual(
    dayTotals(view, '2026-06-17', '2026-06-22').map(({ wornMs }) => wornMs / HOUR),
    [21, 8.5, 8.5, 8.5, 8.5, 0],
  );
  const { current, previous } = comparisonOf(view, 7);
  assert.deepEqual([summary(current), previous], [[3, 8.5, true], null]);
  const [week] = barsIn(view, { first: '2026-06-15', last: '2026-06-21' }, 'week', 1);
  assert.deepEqual([week.wornMs / HOUR, week.goalMs / HOUR], [21, 20]);
  assert.ok(periodLines(view, week, 'week').includes('3 nights left out, as nights and full days are never mixed'));
  assert.match(
    wordsOf(reportPage(reportOf(view, '2026-06-08', '2026-06-21'))),
    /Daily average 21 h 00 m .* Nightly average 8 h 30 m/,
  );
});

test('the ring keeps last night by day, and a day without the retainers is no break', () => {
  const at = (now) => {
    const outlook = outlookOf(viewAt(now));
    return [outlook.day.date, outlook.day.wornMs / HOUR, headlineOf(outlook, false), spareTimeLine(outlook)];
  };
  assert.deepEqual(at('2026-06-22 11:59'), ['2026-06-21', 8.5, 'The night’s goal is met.', 'Goal met for the night']);
  assert.deepEqual(at('2026-06-22 21:00'), ['2026-06-22', 0, 'Out until bedtime.', 'No wear logged yet']);
  assert.equal(trailingAverage(viewAt('2026-06-22 11:59'), 7).days.length, 2);
  assert.equal(outTimeLeftMs(view), null);
  assert.deepEqual(
    describeDay(view, '2026-06-20').breaks.map(({ kind }) => kind),
    ['off-hours', 'off-hours'],
  );
});

test('the night of a clock change is as long as it really is', () => {
  const autumn = viewOf([session('2026-10-24 06:00', '2026-10-26 06:00')], '2026-10-27 09:00', { series: [NIGHTS] });
  assert.deepEqual(
    dayTotals(autumn, '2026-10-23', '2026-10-25').map(({ wornMs }) => wornMs / HOUR),
    [6, 25, 18],
  );
});

test('a chart marks where a series begins, by day and by month', () => {
  const marks = (first, last, grain) =>
    bandSpans(view.treatment, { first, last }, grain).map(({ names, begins }) => [names[0], begins]);
  assert.deepEqual(marks('2026-06-05', '2026-06-18', 'day'), [
    ['Aligner 1', null],
    ['Refinement aligner 1', 'series'],
    ['Refinement aligner 2', 'aligner'],
    ['Night retainers', 'series'],
  ]);
  assert.deepEqual(marks('2026-05-01', '2026-06-30', 'month'), [
    ['Aligners', null],
    ['Refinements', 'series'],
    ['Night retainers', 'series'],
  ]);
});

test('a chart of days and nights draws each against its own goal, on one line', () => {
  const sessions = [
    ...days('2026-06-16', [21, 22]),
    session('2026-06-18 23:00', '2026-06-19 06:00'),
    ...['2026-06-19', '2026-06-20'].map(night),
  ];
  const bars = barsIn(
    viewOf(sessions, '2026-06-22 15:00', { series: [NIGHTS] }),
    { first: '2026-06-16', last: '2026-06-20' },
    'day',
    1,
  );
  const { columns, ticks, goalPath } = layOutChart(bars, [], { left: 0, top: 0, width: 300, height: 240 }, true);
  const yOf = Object.fromEntries(ticks.map(({ label, y }) => [label, y]));
  assert.deepEqual(Object.keys(yOf), ['−2 h', '−1 h', 'Goal', '+1 h', '+2 h']);
  assert.deepEqual(
    columns.slice(0, 3).map(({ top }) => top),
    [yOf['−1 h'], yOf.Goal, yOf['−1 h']],
  );
  assert.equal(goalPath, `M0 ${yOf.Goal}H300`);

  const withChangeover = bars.with(2, { ...bars[2], wornMs: 30 * HOUR });
  const stretched = layOutChart(withChangeover, [], { left: 0, top: 0, width: 300, height: 240 }, true);
  assert.equal(stretched.ticks.at(-1).label, '+2 h');
});

test('days off are drawn blank, whatever was logged on them, and say why', () => {
  const paused = viewAt('2026-06-22 15:00', { timeOff: [{ kind: 'pause', from: '2026-06-02', to: '2026-06-03' }] });
  const bars = barsIn(paused, { first: '2026-06-01', last: '2026-06-04' }, 'day', 1);
  const layout = layOutChart(bars, [], { left: 0, top: 0, width: 300, height: 240 });
  assert.deepEqual(
    layout.columns.map(({ height }) => height),
    [220, 0, 0, 220],
  );
  assert.deepEqual(blankCaptions(layout, 11), [{ x: 150, y: 233, text: 'Paused' }]);
});

test('a card that is short because of a series gives the date from which it runs', () => {
  const coverage = (of) => coverageLine(of, trailingAverage(of, 30), 30, NEUTRAL_CONVENTIONS);
  assert.equal(coverage(view), '3 nights from 19 Jun');
  assert.deepEqual(
    seriesToChoose(view).map((onlySeries) => coverage({ ...view, onlySeries })),
    ['7 days from 1 Jun', '10 days from 8 Jun', '3 nights from 19 Jun'],
  );
});

test('a month that had two goals calls their mean an average', () => {
  const [month] = barsIn(viewAt('2026-06-15 09:00'), { first: '2026-06-01', last: '2026-06-30' }, 'month', 1);
  assert.equal(distanceFromGoal(month), '30 m over the 21 h average goal');
});
