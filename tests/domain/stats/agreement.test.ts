import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { barsIn, chartOf, rollingAverageOn } from '@/lib/domain/stats/bars';
import { breakHabits } from '@/lib/domain/stats/breaks';
import { trackedRange } from '@/lib/domain/stats/paging';
import { reportCsv } from '@/lib/domain/stats/report-csv';
import { spokenBar } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { formatDuration, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, toIso } from '@/lib/domain/time/units';
import { averageBetween } from '@/lib/domain/wear/averages';
import { describeDay } from '@/lib/domain/wear/day';
import { outlookOf } from '@/lib/domain/wear/outlook';
import { dayTotals } from '@/lib/domain/wear/totals';
import { wearView } from '@/lib/domain/wear/view';

import { historyOf, LIMITS, reportOf } from './histories';

const RUNS = { seed: 4, numRuns: 80 };
/** The histories run through the autumn clock changes of Europe and America. */
const ORIGIN = Date.parse('2026-10-15T00:00:00Z');
const sum = (values) => values.reduce((total, value) => total + value, 0);

const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland');
const steps = fc.record({
  gapMs: fc.oneof(
    { arbitrary: fc.integer({ min: -HOUR, max: 2 * HOUR }), weight: 9 },
    { arbitrary: fc.nat(3 * DAY), weight: 1 },
  ),
  lengthMs: fc.nat(23 * HOUR),
  zone: zones,
});

const views = fc
  .record({
    steps: fc.array(steps, { minLength: 1, maxLength: 60, size: 'max' }),
    isOpen: fc.boolean(),
    nowAfterMs: fc.integer({ min: -DAY, max: 2 * DAY }),
    startDay: fc.integer({ min: -5, max: 10 }),
    deviceZone: zones,
    fixedTz: fc.option(zones, { freq: 2 }),
  })
  .map(({ steps: list, isOpen, nowAfterMs, startDay, deviceZone, fixedTz }) => {
    let end = ORIGIN;
    const sessions = list.map(({ gapMs, lengthMs, zone }, index) => {
      const start = end + gapMs;
      end = start + lengthMs;
      const endUtc = isOpen && index === list.length - 1 ? null : toIso(end);
      return { startUtc: toIso(start), endUtc, startTz: zone, source: 'manual' };
    });
    const plan = {
      startDate: addDays('2026-10-15', startDay),
      dailyGoalMin: 1320,
      goalHistory: [{ before: '2026-10-28', goalMin: 1080 }],
      tzMode: fixedTz ? 'fixed' : 'device',
      fixedTz,
    };
    return wearView(historyOf(sessions), plan, end + nowAfterMs, deviceZone);
  });

test('a day reads the same in the ring, the log, the chart and the report', () => {
  const property = fc.property(views, (view) => {
    const range = trackedRange(view);
    const rows = reportCsv(reportOf(view, range.first, range.last))
      .split('\r\n')
      .slice(1);
    const ring = outlookOf(view).day;
    barsIn(view, range, 'day', 1).forEach((bar, index) => {
      const log = describeDay(view, bar.first);
      const [date, , worn] = rows[index].split(',');
      assert.deepEqual([date, worn], [log.date, formatDuration(log.wornMs)]);
      assert.ok(spokenBar(bar, 'day', NEUTRAL_CONVENTIONS).includes(`: ${worn},`));
      assert.deepEqual([bar.wornMs, bar.met], [sum(log.sessions.map(({ wornMs }) => wornMs)), log.met]);
      if (date === ring.date) assert.equal(ring.wornMs, bar.wornMs);
    });
  });
  fc.assert(property, RUNS);
});

test('each week and month bar agrees with its days', () => {
  const property = fc.property(views, fc.constantFrom('week', 'month'), fc.nat(6), (view, grain, firstWeekday) => {
    const range = trackedRange(view);
    const periods = barsIn(view, range, grain, firstWeekday);
    const daysByPeriod = periods.map((period) => barsIn(view, period, 'day', firstWeekday));
    assert.deepEqual(daysByPeriod.flat(), barsIn(view, range, 'day', firstWeekday));
    periods.forEach((period, index) => {
      const counted = daysByPeriod[index].filter(({ first }) => first >= view.plan.startDate && first < view.today);
      const wornMs = sum(counted.map((day) => day.wornMs));
      assert.equal(period.wornMs, counted.length > 0 ? wornMs / counted.length : null);
      assert.equal(period.met, counted.length > 0 && wornMs >= sum(counted.map(({ goalMs }) => goalMs)));
    });
  });
  fc.assert(property, RUNS);
});

test('the average line reads as the 7-day card did on the morning after each day', () => {
  const property = fc.property(views, fc.integer({ min: -10, max: 30 }), (view, offset) => {
    const range = { first: addDays('2026-10-15', offset), last: addDays('2026-10-28', offset) };
    const { bars, averages, overall } = chartOf(view, range, 'day', 1);
    assert.deepEqual(
      averages,
      bars.map(({ first }) => rollingAverageOn(view, first)),
    );
    assert.deepEqual(overall, averageBetween(view, range.first, range.last));
  });
  fc.assert(property, RUNS);
});

test('the breaks of a range are those of its days, and its hours add up to theirs', () => {
  const property = fc.property(views, (view) => {
    const { first, last } = trackedRange(view);
    const days = dayTotals(view, first, last);
    const whole = breakHabits(view, days, LIMITS);
    const parts = days.map((day) => breakHabits(view, [day], LIMITS));
    assert.equal(whole.count, sum(parts.map(({ count }) => count)));
    assert.equal(
      Math.round(sum(whole.outByHour) * whole.loggedDays),
      sum(parts.flatMap(({ outByWeekday }) => outByWeekday)),
    );
  });
  fc.assert(property, RUNS);
});
