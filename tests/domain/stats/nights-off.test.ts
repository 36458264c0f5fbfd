import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarDays, describeCalendarDay } from '@/lib/domain/stats/calendar-days';
import { layOutChart } from '@/lib/domain/stats/chart/layout';
import { blankCaptions } from '@/lib/domain/stats/chart/shapes';
import { barsIn, chartOf } from '@/lib/domain/stats/periods/bars';
import { spokenBar } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

import { session, viewOf } from './histories';

const sleeps = ['2026-06-08', '2026-06-11', '2026-06-14', '2026-06-15', '2026-06-18', '2026-06-21'];
const view = viewOf(
  sleeps.map((date) => session(`${date} 22:30`, `${addDays(date, 1)} 07:00`)),
  '2026-06-22 17:00',
  { series: [{ kind: 'night-retainer', startDate: '2026-06-08', nightsPerWeek: 3 }] },
);

test('the average line runs on across nights off, which the chart names', () => {
  const { bars, averages } = chartOf(view, { first: '2026-06-15', last: '2026-06-21' }, 'day', 1);
  const layout = layOutChart(bars, averages, { left: 0, top: 0, width: 350, height: 100 });
  assert.equal(layout.averagePath.replace(/[^ML]/g, ''), 'MLL');
  assert.deepEqual(
    blankCaptions(layout, 10).map(({ text }) => text),
    ['Nights off', 'Nights off'],
  );
});

test('the calendar names a night off, and gives no figure for it or for the night ahead', () => {
  assert.deepEqual(calendarDays(view, [], '2026-06-20', '2026-06-22').map(describeCalendarDay), [
    ['A night off'],
    ['8 h 30 m', '100% of goal', 'Goal met'],
    [],
  ]);
});

test('a screen reader hears once that the changeover is not counted', () => {
  const [bar] = barsIn(view, { first: '2026-06-08', last: '2026-06-08' }, 'day', 1);
  assert.equal(
    spokenBar(bar, 'day', NEUTRAL_CONVENTIONS),
    'Night of Monday 8 June: 8 h 30 m, changeover day, not counted',
  );
});
