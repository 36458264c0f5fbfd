import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarDays } from '@/lib/domain/stats/calendar-days';
import { breakHabits } from '@/lib/domain/stats/breaks/breaks';
import { hitRate } from '@/lib/domain/stats/figures/comparison';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { mainFinding, sharesLine, sharesOf } from '@/lib/domain/stats/figures/verdicts';
import { barsIn } from '@/lib/domain/stats/periods/bars';
import { distanceFromGoal } from '@/lib/domain/stats/wording';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { goalTone } from '@/lib/domain/wear/days/goal';

import { days, session, viewOf } from './histories';

function summaryOf(view) {
  const month = trailingAverage(view, 30);
  return [hitRate(month), sharesLine(sharesOf(view, month)), mainFinding(view, month, breakHabits(view, month.days))];
}

test('close runs from 95% of the goal to the last moment before it', () => {
  const [goal, close] = [22 * HOUR, 20 * HOUR + 54 * MINUTE];
  assert.deepEqual(
    [0, close - 1, close, goal - 1, goal, 25 * HOUR].map((worn) => goalTone(worn, goal)),
    ['under', 'under', 'close', 'close', 'met', 'met'],
  );
});

test('a month just short of the goal is close, and still has no day met', () => {
  const view = viewOf(days('2026-06-01', Array(30).fill(21.75)), '2026-07-01 00:00');
  const [month] = barsIn(view, { first: '2026-06-01', last: '2026-06-30' }, 'month', 1);
  assert.deepEqual([month.standing, month.met, streaksOf(view).best], ['close', false, []]);
  assert.deepEqual(summaryOf(view).slice(0, 2), [0, '30 close']);
});

test('days with no log are told apart from days under the goal, and lead the finding when they are the most', () => {
  assert.deepEqual(summaryOf(viewOf(days('2026-06-01', [22, 0, 0, 18, 22]), '2026-06-06 00:00')), [
    40,
    '2 met · 1 under · 2 not logged',
    '2 days count as zero until you fill them in.',
  ]);
});

test('an evening Out whose In came next morning leads the finding, as it may be a forgotten tap', () => {
  const sessions = [session('2026-06-01 00:00', '2026-06-01 19:00'), session('2026-06-02 07:00', '2026-06-02 23:00')];
  const finding = (source) => summaryOf(viewOf([{ ...sessions[0], source }, sessions[1]], '2026-06-03 00:00'))[2];
  assert.equal(finding('toggle'), 'One long break counts as time out until you check it.');
  assert.match(finding('manual'), /^When you were short/);
});

test('a day that a flight east made too short says so, stays in the hit rate, and breaks no streak', () => {
  const sessions = [
    session('2026-06-01 00:00', '2026-06-01 23:00', 'America/New_York'),
    session('2026-06-01 23:30', '2026-06-02 10:00', 'America/New_York'),
    session('2026-06-02 16:30', '2026-06-03 12:00'),
    session('2026-06-03 12:30', '2026-06-04 08:00'),
  ];
  const view = viewOf(sessions, '2026-06-04 08:00');
  const [flown] = barsIn(view, { first: '2026-06-02', last: '2026-06-02' }, 'day', 1);
  assert.deepEqual(
    [flown.wornMs / HOUR, distanceFromGoal(flown)],
    [17.5, 'Travel made this day too short for the goal'],
  );
  assert.deepEqual(
    streaksOf(view).current.map(({ date }) => date),
    ['2026-06-01', '2026-06-03'],
  );
  assert.deepEqual(summaryOf(view), [66, '2 met · 1 travelling', 'Only travel kept you from your goal.']);
  assert.deepEqual(
    calendarDays(view, [], '2026-06-01', '2026-06-04').map(({ verdict }) => verdict),
    ['met', 'travel', 'met', null],
  );
});
