import assert from 'node:assert/strict';
import { test } from 'node:test';

import { stageSchedule } from '@/lib/domain/plan/schedule';
import { wearByAligner } from '@/lib/domain/stats/aligners';
import { breaksLine } from '@/lib/domain/stats/break-wording';
import { breakHabits } from '@/lib/domain/stats/breaks';
import { averageChangeMs, comparisonOf, hitRate, hitRateChange } from '@/lib/domain/stats/comparison';
import { streaksOf } from '@/lib/domain/stats/streaks';
import { coverageLine } from '@/lib/domain/stats/wording';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { fromIso, HOUR, MINUTE, wholeMinutes } from '@/lib/domain/time/units';
import { describeDay } from '@/lib/domain/wear/day';
import { dayTotals } from '@/lib/domain/wear/totals';
import { wearView } from '@/lib/domain/wear/view';

import cases from '../../fixtures/wear.json';
import { days, historyOf, LIMITS, PLAN, session, viewOf } from './histories';

const week = (hours) => Array(7).fill(hours);
const coverage = (view) => coverageLine(view, comparisonOf(view, 7).current, 7, NEUTRAL_CONVENTIONS);
const habitsOf = (view, first, last, limits = LIMITS) => breakHabits(view, dayTotals(view, first, last), limits);
const minutesByIndex = (list) => Object.fromEntries(list.flatMap((ms, index) => (ms ? [[index, ms / MINUTE]] : [])));

test('the cards match every worked history', () => {
  for (const { name, sessions, plan, now, deviceTz, expected } of cases) {
    const view = wearView(historyOf(sessions.filter(({ deleted }) => !deleted)), plan, fromIso(now), deviceTz);
    for (const length of [7, 30]) {
      const { days: counted, averageMs, metDays } = comparisonOf(view, length).current;
      const averageMin = averageMs === null ? null : wholeMinutes(averageMs);
      assert.deepEqual({ countedDays: counted.length, averageMin, metDays }, expected[`last${length}`], name);
    }
  }
});

test('a card is compared with the period before it', () => {
  const comparison = comparisonOf(
    viewOf(days('2026-06-01', [...week(21), 22, 22, ...week(21).slice(2)]), '2026-06-15 09:00'),
    7,
  );
  assert.equal(averageChangeMs(comparison), 17 * MINUTE);
  assert.equal(hitRate(comparison.current), 28);
  assert.equal(hitRateChange(comparison), 28);
});

test('days from before tracking began are not something to compare with', () => {
  const comparison = comparisonOf(viewOf(days('2026-06-07', [22, ...week(22)]), '2026-06-15 09:00'), 7);
  assert.deepEqual([averageChangeMs(comparison), hitRateChange(comparison)], [null, null]);
});

test('a figure that is missing or rests on few days says why', () => {
  assert.equal(coverage(viewOf([], '2026-05-20 09:00')), 'Your plan starts on 1 Jun');
  assert.equal(
    coverage(viewOf(days('2026-06-01', [4]), '2026-06-01 09:00')),
    'Starts tomorrow, once today is complete',
  );
  assert.equal(coverage(viewOf(days('2026-06-01', [22, 22]), '2026-06-03 09:00')), 'Your first 2 days');
  assert.equal(
    coverage(viewOf(days('2026-07-01', [4]), '2026-07-01 09:00')),
    '0 of 7 days logged · today counts from tomorrow',
  );
  assert.equal(
    coverage(viewOf(days('2026-07-01', [22]), '2026-07-02 09:00')),
    '1 of 7 days logged · 22 h 00 m on logged days',
  );
  assert.equal(coverage(viewOf(days('2026-07-01', week(22)), '2026-07-08 09:00')), null);
});

test('today extends a streak once met, and never ends one', () => {
  const history = days('2026-06-01', [22, 22, 22, 21, 22, 23]);
  const { current, best } = streaksOf(viewOf(history, '2026-06-06 09:00'));
  assert.deepEqual(current, { first: '2026-06-05', last: '2026-06-05', length: 1 });
  assert.deepEqual(best, { first: '2026-06-01', last: '2026-06-03', length: 3 });
  assert.equal(streaksOf(viewOf(history, '2026-06-06 22:30')).current.length, 2);
  assert.equal(streaksOf(viewOf(history, '2026-06-08 09:00')).current, null);
});

test('each aligner averages its own complete days', () => {
  const view = viewOf(days('2026-06-08', [...week(20), 23, 22, 5]), '2026-06-17 09:00');
  const wear = wearByAligner(view, stageSchedule(PLAN, []), { first: PLAN.startDate, last: view.today });
  assert.deepEqual(
    wear.map(({ number, wornMs, standing }) => [number, wornMs / HOUR, standing]),
    [
      [2, 20, 'missed'],
      [3, 22.5, 'running'],
    ],
  );
});

const MEALS = [
  session('2026-06-01 00:00', '2026-06-01 07:45'),
  session('2026-06-01 08:15', '2026-06-01 12:00'),
  session('2026-06-01 13:00', '2026-06-01 23:00'),
  session('2026-06-02 00:30', '2026-06-03 08:00'),
];

test('breaks are counted on the day they began, and timed by the hours they cover', () => {
  const habits = habitsOf(viewOf(MEALS, '2026-06-03 08:00'), '2026-06-01', '2026-06-02');
  assert.deepEqual([habits.count, habits.medianMs / MINUTE, habits.overLimit, habits.loggedDays], [3, 60, 1, 2]);
  assert.deepEqual(minutesByIndex(habits.outByHour), { 0: 15, 7: 7.5, 8: 7.5, 12: 30, 23: 30 });
  assert.deepEqual(minutesByIndex(habits.outByWeekday), { 1: 150, 2: 30 });
});

test('a break with a limit of its own is held to that limit', () => {
  const limits = { ...LIMITS, notifications: new Map([['s2', { data: { limitMin: 120 } }]]) };
  assert.equal(habitsOf(viewOf(MEALS, '2026-06-03 08:00'), '2026-06-01', '2026-06-02', limits).overLimit, 0);
});

test('hours follow the clock of the place, in a half-hour zone too', () => {
  const zone = 'Asia/Kolkata';
  const sessions = [session('2026-06-01 00:00', '2026-06-01 12:40', zone), session('2026-06-01 13:10', null, zone)];
  const { outByHour } = habitsOf(viewOf(sessions, '2026-06-02 08:00'), '2026-06-01', '2026-06-01');
  assert.deepEqual(minutesByIndex(outByHour), { 12: 20, 13: 10 });
});

test('a gap that spans unlogged days is missing data, not a break', () => {
  const view = viewOf([...MEALS.slice(0, 3), session('2026-06-05 09:00', null)], '2026-06-06 08:00');
  const habits = habitsOf(view, '2026-06-01', '2026-06-05');
  assert.deepEqual([habits.count, habits.overLimit, habits.unloggedGaps, habits.loggedDays], [2, 0, 1, 2]);
  assert.equal(breaksLine(describeDay(view, '2026-06-01')), '2 breaks, longest 1 h');
  assert.equal(breaksLine(describeDay(view, '2026-06-03')), null);
});

test('an unlogged day of 23 hours is missing data as well', () => {
  const sessions = [session('2026-03-28 00:00', '2026-03-29 00:00'), session('2026-03-30 00:00', null)];
  const habits = habitsOf(viewOf(sessions, '2026-03-31 08:00'), '2026-03-28', '2026-03-30');
  assert.deepEqual([habits.count, habits.unloggedGaps], [0, 1]);
});
