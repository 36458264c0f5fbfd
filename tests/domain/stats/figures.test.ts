import assert from 'node:assert/strict';
import { test } from 'node:test';

import { leastWornLine, wearByAligner } from '@/lib/domain/stats/figures/aligners';
import { coverageLine, doubtLine } from '@/lib/domain/stats/figures/basis';
import { changeLine, comparisonOf, hitRate } from '@/lib/domain/stats/figures/comparison';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR, wholeMinutes } from '@/lib/domain/time/units';
import { dayTotals } from '@/lib/domain/wear/days/totals';

import countedCases from '../../fixtures/counted-days.json';
import cases from '../../fixtures/wear.json';
import { days, PLAN, session, viewOf, viewOfCase } from './histories';

const FIRST_LOG = { startDate: '2026-01-01', countFrom: 'first-log' };
const week = (hours) => Array(7).fill(hours);
const tapped = (start, end) => ({ ...session(start, end), source: 'toggle' });
const coverage = (view) => coverageLine(view, comparisonOf(view, 7).current, 7, NEUTRAL_CONVENTIONS);
const datesOf = (streak) => streak.map(({ date }) => date.slice(8));
const alignersOf = (view) => wearByAligner(view, { first: PLAN.startDate, last: view.today });

test('the cards match every worked history', () => {
  for (const { name, expected, ...history } of [...cases, ...countedCases]) {
    const view = viewOfCase(history);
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
  assert.equal(changeLine(comparison), '17 m more than before');
  assert.equal(hitRate(comparison.current), 28);
  assert.equal(hitRate(comparison.previous), 0);
});

test('days from before tracking began are not something to compare with', () => {
  const comparison = comparisonOf(viewOf(days('2026-06-07', [22, ...week(22)]), '2026-06-15 09:00'), 7);
  assert.deepEqual([changeLine(comparison), comparison.previous], [null, null]);
});

test('a figure that is missing or rests on few days says why', () => {
  assert.equal(coverage(viewOf([], '2026-05-20 09:00')), 'Your plan starts on 1 Jun');
  assert.equal(
    coverage(viewOf(days('2026-06-01', [4]), '2026-06-01 09:00')),
    'Starts tomorrow, once today is complete',
  );
  assert.equal(coverage(viewOf(days('2026-06-01', [22, 22]), '2026-06-03 09:00')), '2 days since you began');
  assert.equal(
    coverage(viewOf(days('2026-07-01', [4]), '2026-07-01 09:00')),
    '0 of 7 days logged · today counts from tomorrow',
  );
  assert.equal(coverage(viewOf(days('2026-07-01', [22]), '2026-07-02 09:00')), '1 of 7 days logged');
  assert.equal(coverage(viewOf(days('2026-07-01', week(22)), '2026-07-08 09:00')), null);
});

test('today extends a streak once met, and never ends one', () => {
  const history = days('2026-06-01', [22, 22, 22, 21, 22, 23]);
  const { current, best } = streaksOf(viewOf(history, '2026-06-06 09:00'));
  assert.deepEqual(datesOf(current), ['05']);
  assert.deepEqual(datesOf(best), ['01', '02', '03']);
  assert.equal(streaksOf(viewOf(history, '2026-06-06 22:30')).current.length, 2);
  assert.equal(streaksOf(viewOf(history, '2026-06-08 09:00')).current.length, 0);
});

test('each aligner averages its own complete days', () => {
  const view = viewOf(days('2026-06-08', [...week(20), 23, 22, 5]), '2026-06-17 09:00', { countFrom: 'first-log' });
  const wear = alignersOf(view);
  assert.deepEqual(
    wear.map(({ number, wornMs, standing }) => [number, wornMs / HOUR, standing]),
    [
      [2, 20, 'under'],
      [3, 22.5, 'running'],
    ],
  );
});

test('the least-worn aligner is named, and none is among equals', () => {
  const line = (hours) =>
    leastWornLine(alignersOf(viewOf(days('2026-06-01', hours.flatMap(week)), '2026-06-22 09:00')));
  assert.equal(line([22, 20.5, 21]), 'Least worn: Aligner 2, at 20 h 30 m a day.');
  assert.equal(
    line([22, 0, 21]),
    'Least worn: Aligner 3, at 21 h 00 m a day. This leaves out days with no wear logged.',
  );
  assert.equal(line([21, 22, 21]), 'Least worn: Aligner 1 and Aligner 3, at 21 h 00 m a day.');
  assert.equal(line([22, 22, 22]), null);
});

test('two unlogged days do not make a well-worn aligner the least worn', () => {
  const view = viewOf(days('2026-06-01', [...week(21), 23, 23, 0, 0, 23, 23, 23]), '2026-06-15 09:00');
  assert.match(leastWornLine(alignersOf(view)), /^Least worn: Aligner 1, at 21 h 00 m a day\. This leaves out/);
});

test('an aligner that was gone back to averages both of its stints, and the last keeps the days after the plan', () => {
  const stages = [{ number: 1, wearDays: 7, changedAt: '2026-06-08T08:00:00.000Z', restartedOn: ['2026-06-15'] }];
  const view = viewOf(days('2026-06-01', [22, 21, 20, 23, 19].flatMap(week)), '2026-07-06 09:00', {
    stages,
    alignerCount: 2,
  });
  assert.deepEqual(
    alignersOf(view).map(({ number, wornMs, average }) => [number, wornMs / HOUR, average.days.length]),
    [
      [1, 21, 14],
      [2, 21, 21],
    ],
  );
});

test('a comparison needs at least half of the days of the period before', () => {
  const changeAfter = (count) =>
    changeLine(
      comparisonOf(viewOf(days('2026-06-01', Array(46).fill(22)).slice(46 - count), '2026-07-17 09:00', FIRST_LOG), 30),
    );
  assert.deepEqual([31, 44, 45].map(changeAfter), [null, null, 'Same as before']);
});

test('a first tap counts its day only if the goal was still in reach', () => {
  const from = (time) => viewOf([tapped(`2026-06-01 ${time}`, null)], '2026-06-01 23:00', FIRST_LOG);
  assert.deepEqual([from('02:00').countedFrom, from('02:01').countedFrom], ['2026-06-01', '2026-06-02']);
  assert.equal(coverage(from('15:00')), 'Starts once your first full day is complete');
});

test('counting from the first log never begins before the plan, and with no wear counts no day', () => {
  assert.equal(viewOf(days('2025-12-01', [22]), '2026-06-01 09:00', FIRST_LOG).countedFrom, '2026-01-01');
  assert.equal(comparisonOf(viewOf([], '2026-06-01 09:00', FIRST_LOG), 30).current.averageMs, null);
});

test('a day is tapped, estimated when most of it was filled in, unconfirmed or empty', () => {
  const filled = (start, end) => ({ ...session(start, end), estimated: true });
  const sessions = [
    tapped('2026-06-01 00:00', '2026-06-01 14:00'),
    filled('2026-06-01 15:00', '2026-06-02 14:00'),
    tapped('2026-06-02 15:00', '2026-06-02 23:00'),
    tapped('2026-06-04 01:00', null),
  ];
  const view = viewOf(sessions, '2026-06-05 09:00');
  assert.deepEqual(
    dayTotals(view, '2026-06-01', '2026-06-04').map(({ kind }) => kind),
    ['tapped', 'estimated', 'empty', 'unconfirmed'],
  );
  assert.equal(coverage(view), '3 of 4 days logged · 1 day unconfirmed');
  assert.equal(coverage(viewOf(sessions, '2026-06-03 09:00')), '2 days since you began · 1 day estimated');
});

test('a streak made by an In left running says that it is unconfirmed, up to the wearer’s answer', () => {
  const left = tapped('2026-06-01 00:00', null);
  const doubts = (data) => doubtLine(streaksOf(viewOf([data], '2026-06-22 09:00')).current);
  assert.equal(doubts(left), '21 unconfirmed');
  assert.equal(doubts({ ...left, wornUntilUtc: '2026-06-20T10:00:00.000Z' }), '2 unconfirmed');
  assert.equal(doubts({ ...left, wornUntilUtc: '2026-06-22T06:00:00.000Z' }), null);
});

test('days off neither extend nor break a streak, and the card says how many days are left', () => {
  const timeOff = [{ kind: 'untracked', from: '2026-06-05', to: '2026-06-06' }];
  const view = viewOf(days('2026-06-01', [20, 20, 22, 22, 0, 23, 22, 22]), '2026-06-09 09:00', { timeOff });
  assert.deepEqual(datesOf(streaksOf(view).current), ['03', '04', '07', '08']);
  assert.equal(coverage(view), '5 of 7 days counted');
});

test('before the first tap, the cards do not promise a figure for tomorrow', () => {
  assert.equal(coverage(viewOf([], '2026-06-01 15:00', FIRST_LOG)), 'Starts once your first full day is complete');
});

test('an aligner that a range cuts is least worn only within that range', () => {
  const view = viewOf(days('2026-06-01', [23, 23, 23, 23, 23, 23, 20, ...week(21)]), '2026-06-15 09:00');
  assert.equal(
    leastWornLine(wearByAligner(view, { first: '2026-06-07', last: '2026-06-14' })),
    'Least worn: Aligner 1, at 20 h 00 m a day in this range.',
  );
});
