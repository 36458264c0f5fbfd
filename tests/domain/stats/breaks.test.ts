import assert from 'node:assert/strict';
import { test } from 'node:test';

import { breakLimits } from '@/lib/domain/wear/days/out-limits';
import { weekdaysThatStandOut } from '@/lib/domain/stats/breaks/patterns';
import { habitsBasis, outByPartChart, outByWeekdayChart } from '@/lib/domain/stats/breaks/wording';
import { breakHabits, breaksLine, countOverLimit } from '@/lib/domain/stats/breaks/breaks';
import { mainFinding } from '@/lib/domain/stats/figures/verdicts';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { rhythmOf } from '@/lib/domain/stats/breaks/rhythm';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE, toIso } from '@/lib/domain/time/units';
import { averageOf, countedDays } from '@/lib/domain/wear/days/averages';
import { describeDay } from '@/lib/domain/wear/days/day';

import { seededRandom } from '../../support/random';
import { at, LIMITS, reportOf, rowsOf, session, viewOf, withBreaks } from './histories';

const habitsOf = (view) => breakHabits(view, countedDays(view, '2026-01-01', view.today));
const lineOn = (view, date) => breaksLine(describeDay(view, date), NEUTRAL_CONVENTIONS);
/** The first of the days is a Monday. */
const viewOver = (length, breaksOn) =>
  viewOf(
    withBreaks(
      '2026-06-01',
      Array.from({ length }, (_, day) => breaksOn(day)),
    ),
    '2026-09-01 09:00',
  );
const habitsOver = (length, breaksOn) => habitsOf(viewOver(length, breaksOn));
const weekdayFinding = (habits) => outByWeekdayChart(habits, NEUTRAL_CONVENTIONS).finding;
const minutesByPart = (habits) => outByPartChart(habits).entries.map(({ ms }) => ms / MINUTE);

const USUAL = ['08:00-08:35', '18:30-19:30'];
const MEALS = [
  session('2026-06-01 00:00', '2026-06-01 07:45'),
  session('2026-06-01 08:15', '2026-06-01 12:00'),
  session('2026-06-01 13:00', '2026-06-01 23:00'),
  session('2026-06-02 00:30', '2026-06-03 08:00'),
];
const meals = viewOf(MEALS, '2026-06-03 08:00');

test('a break is counted whole, on the day that it began and in the part of the day that holds its middle', () => {
  const habits = habitsOf(meals);
  assert.deepEqual(
    [habits.breaks.length, habits.medianMs / MINUTE, countOverLimit(habits, LIMITS), habits.days.length],
    [3, 60, 1, 2],
  );
  assert.deepEqual(minutesByPart(habits), [15, 30, 0, 0, 45]);
});

test('a break across midnight is one break on the screen and in the spreadsheet', () => {
  const lines = ['2026-06-01', '2026-06-02'].map((date) => lineOn(meals, date));
  assert.deepEqual(lines, ['3 breaks, longest 1 h 30 m', '30 m out from the night before']);
  assert.deepEqual(
    rowsOf(reportCsv(reportOf(meals, '2026-06-01', '2026-06-02'))).map((row) => row.Breaks),
    ['3', '0'],
  );
});

test('a fumble of seconds is not worn time, and is no break', () => {
  const sessions = withBreaks('2026-06-01', [['09:00-09:00', '10:00-10:00', '12:00-12:40']]);
  for (const index of [1, 2]) sessions[index].startUtc = toIso(Date.parse(sessions[index].startUtc) + 2000);
  const view = viewOf(sessions, '2026-06-02 00:00');
  const [habits, day] = [habitsOf(view), describeDay(view, '2026-06-01')];
  assert.deepEqual([habits.breaks.length, habits.medianMs, day.breaks.length], [1, 40 * MINUTE, 1]);
  assert.deepEqual([lineOn(view, day.date), day.wornMs], ['1 break of 40 m', 1400 * MINUTE - 4000]);
});

test('a break is held to a limit of its own, or else to the one that the plan had then', () => {
  const own = { rows: () => [{ data: { limitMin: 120, outAtUtc: MEALS[2].endUtc } }] };
  assert.equal(countOverLimit(habitsOf(meals), breakLimits({ outLimitMin: 60 }, own)), 0);
  const lowered = { outLimitMin: 30, limitHistory: [{ until: toIso(at('2026-06-03 07:00')), limitMin: 60 }] };
  assert.equal(countOverLimit(habitsOf(meals), breakLimits(lowered, { rows: () => [] })), 1);
});

test('the gaps of estimated days are no breaks, and those days are in no divisor', () => {
  const sessions = withBreaks('2026-06-01', [USUAL, USUAL]).map((data, index) => ({ ...data, estimated: index > 2 }));
  const habits = habitsOf(viewOf(sessions, '2026-06-03 00:00'));
  assert.deepEqual([habits.breaks.length, habits.days.length], [2, 1]);
});

test('a break with an estimated end is counted and marked, and is never over the limit', () => {
  const sessions = withBreaks('2026-06-01', [['08:00-08:30', '12:30-13:05', '19:00-20:10']]);
  const view = viewOf(
    sessions.map((data, index) => ({ ...data, estimated: index === 3 })),
    '2026-06-02 00:00',
  );
  assert.equal(lineOn(view, '2026-06-01'), '3 breaks, longest 1 h 10 m · 1 estimated');
  assert.equal(
    habitsBasis(habitsOf(view), LIMITS),
    'You took 3 breaks in 1 day, and never went over your limit. One break has estimated times.',
  );
  assert.equal(rowsOf(reportCsv(reportOf(view, '2026-06-01', '2026-06-01')))[0].Breaks, '3');
  const [{ pieces }] = rhythmOf(view, { first: '2026-06-01', last: '2026-06-01' });
  assert.equal(pieces.filter(({ kind }) => kind === 'break').length, 3);
});

test('a tapped break that follows estimated wear is a real one', () => {
  const [filled, tapped] = withBreaks('2026-06-01', [['08:00-08:35']]);
  assert.equal(
    habitsOf(viewOf([{ ...filled, estimated: true, outEventId: 'out' }, tapped], '2026-06-02 00:00')).breaks.length,
    1,
  );
});

test('times of day follow the clock of the place, in the figures and in the rhythm view', () => {
  const zone = 'Asia/Kolkata';
  const sessions = [session('2026-06-01 00:00', '2026-06-01 12:00', zone), session('2026-06-01 12:45', null, zone)];
  const view = viewOf(sessions, '2026-06-02 08:00');
  assert.deepEqual(minutesByPart(habitsOf(view)), [0, 45, 0, 0, 0]);
  const [{ pieces }] = rhythmOf(view, { first: '2026-05-20', last: '2026-06-01' });
  assert.deepEqual(
    pieces.map(({ kind, from, to }) => [kind, from * 24, to * 24]),
    [
      ['tapped', 0, 12],
      ['tapped', 12.75, 24],
      ['break', 12, 12.75],
    ],
  );
});

test('a gap that spans unlogged days is missing data, not a break', () => {
  const view = viewOf([...MEALS.slice(0, 3), session('2026-06-05 09:00', null)], '2026-06-06 08:00');
  const habits = habitsOf(view);
  assert.deepEqual(
    [habits.breaks.length, countOverLimit(habits, LIMITS), habits.unloggedGaps, habits.days.length],
    [2, 0, 1, 2],
  );
  assert.equal(lineOn(view, '2026-06-01'), '2 breaks, longest 1 h');
  assert.equal(lineOn(view, '2026-06-03'), null);
});

test('an unlogged day of 23 hours is missing data as well', () => {
  const sessions = [session('2026-03-28 00:00', '2026-03-29 00:00'), session('2026-03-30 00:00', null)];
  const habits = habitsOf(viewOf(sessions, '2026-03-31 08:00', { startDate: '2026-03-28' }));
  assert.deepEqual([habits.breaks.length, habits.unloggedGaps], [0, 1]);
});

test('a dinner across two clock hours is the longest time out, and equal days make no claim about a weekday', () => {
  const week = habitsOver(7, () => USUAL);
  assert.equal(outByPartChart(week).finding, 'You are out the most in the evening, for 1 h a day.');
  assert.equal(weekdayFinding(week), 'Too few days to compare weekdays.');
  assert.equal(weekdayFinding(habitsOver(28, () => USUAL)), 'No weekday stands out week after week.');
});

test('one long evening is no habit', () => {
  const habits = habitsOver(28, (day) => ['08:00-08:30', day === 9 ? '17:00-23:00' : '18:30-19:00']);
  assert.equal(outByPartChart(habits).finding, 'You were out the most in the evening, but only because of one day.');
  assert.equal(weekdayFinding(habits), 'No weekday stands out week after week.');
});

test('a weekday or a weekend that is longer every week is named', () => {
  const longOn = (...weekdays) =>
    weekdayFinding(habitsOver(28, (day) => [weekdays.includes(day % 7) ? '18:00-20:00' : '18:30-19:30']));
  assert.equal(longOn(4), 'You are out the most on Fridays: 2 h, against 1 h on other days.');
  assert.equal(longOn(5, 6), 'You are out the most at weekends: 2 h, against 1 h on other days.');
});

test('months of chance scatter seldom make a claim about a weekday', () => {
  const random = seededRandom(12);
  const month = () =>
    Array.from({ length: 7 }, () => Array.from({ length: 4 }, () => random.between(60, 180) * MINUTE));
  const claims = Array.from({ length: 1000 }, month).filter((samples) => weekdaysThatStandOut(samples).length > 0);
  assert.ok(claims.length < 30, `${claims.length} of 1000`);
});

test('the cut that would close the gap is the smallest that wins half of the missed days', () => {
  const dinners = ['19:00', '19:42', '19:44', '19:45', '21:30'];
  const finding = (length, breaksOn) => {
    const view = viewOver(length, breaksOn);
    return mainFinding(view, averageOf(countedDays(view, '2026-06-01', `2026-06-${length}`)), habitsOf(view));
  };
  assert.equal(
    finding(15, (day) => ['08:00-08:30', `18:00-${dinners[day % 5]}`]),
    '15 m less out in the evening would have met your goal on 9 more days.',
  );
  assert.equal(
    finding(10, () => USUAL),
    'You met your goal every day.',
  );
  assert.equal(
    finding(10, () => ['12:00-18:00']),
    'When you were short, it was usually by 4 h.',
  );
});

test('the time of day with the longest bar is named, however much its days scatter', () => {
  const habits = habitsOver(30, (day) => ['12:30-13:09', `18:00-${['18:20', '18:35', '19:59'][day % 3]}`]);
  assert.deepEqual(minutesByPart(habits), [0, 39, 0, 58, 0]);
  assert.equal(outByPartChart(habits).finding, 'You are out the most in the evening, for 58 m a day.');
  assert.equal(
    outByPartChart(habitsOver(7, () => ['12:30-13:09', '18:00-18:41'])).finding,
    'You are out about as long in the evening as around midday.',
  );
});

test('an Out at bedtime with no In by morning is not yesterday’s longest break', () => {
  const sessions = [session('2026-06-01 00:00', '2026-06-01 12:00'), session('2026-06-01 12:40', '2026-06-01 22:20')];
  const view = viewOf(sessions, '2026-06-02 07:10');
  assert.equal(lineOn(view, '2026-06-01'), '1 break of 40 m · Out since 22:20');
  assert.equal(habitsOf(view).medianMs, 40 * MINUTE);
});

test('with too few days to find a pattern, none is denied either', () => {
  const longMondays = habitsOver(14, (day) => [day % 7 === 0 ? '17:00-21:00' : '18:30-19:00']);
  assert.equal(weekdayFinding(longMondays), 'Too few days to compare weekdays.');
  assert.equal(outByPartChart(habitsOver(2, () => ['17:00-21:00'])).finding, 'Too few days to compare times of day.');
});
