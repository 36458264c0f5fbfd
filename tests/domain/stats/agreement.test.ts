import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { calendarDays } from '@/lib/domain/stats/calendar-days';
import { barsIn, chartOf, rollingAverageOn } from '@/lib/domain/stats/periods/bars';
import { breaksPerDay } from '@/lib/domain/stats/breaks/wording';
import { sharesOf } from '@/lib/domain/stats/figures/verdicts';
import { breakHabits, breaksLine, countOverLimit } from '@/lib/domain/stats/breaks/breaks';
import { comparisonOf, hitRate } from '@/lib/domain/stats/figures/comparison';
import { trackedRange } from '@/lib/domain/stats/periods/paging';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { reportPage } from '@/lib/domain/stats/report/page';
import { rhythmOf } from '@/lib/domain/stats/breaks/rhythm';
import { spokenBar } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { formatDuration, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE, toIso } from '@/lib/domain/time/units';
import { dayTotalOn } from '@/lib/domain/wear/days/totals';
import { averageBetween, lastCompleteDate } from '@/lib/domain/wear/days/averages';
import { describeDay } from '@/lib/domain/wear/days/day';
import { outlookOf } from '@/lib/domain/wear/days/outlook';

import { LIMITS, reportOf, rowsOf, viewOfCase, wordsOf } from './histories';

const RUNS = { seed: 4, numRuns: 80, endOnFailure: true };
/** The histories run through the autumn clock changes of Europe and America. */
const ORIGIN = Date.parse('2026-10-15T00:00:00Z');
const sum = (values) => values.reduce((total, value) => total + value, 0);

const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland');
const dates = fc.nat(35).map((day) => addDays('2026-10-15', day));
const daysOff = fc
  .tuple(fc.constantFrom('pause', 'untracked'), dates, fc.option(fc.nat(5)))
  .map(([kind, from, days]) => ({ kind, from, to: days === null ? null : addDays(from, days) }));
const laterSeries = fc.record({
  kind: fc.constantFrom('aligners', 'retainer', 'night-retainer'),
  startDate: dates,
  nightsPerWeek: fc.constantFrom(3, 7),
});
const steps = fc.record({
  gapMs: fc.oneof(
    { arbitrary: fc.integer({ min: -HOUR, max: 2 * HOUR }), weight: 9 },
    { arbitrary: fc.nat(3 * DAY), weight: 1 },
    { arbitrary: fc.nat(MINUTE), weight: 1 },
  ),
  lengthMs: fc.nat(25 * HOUR),
  origin: fc.constantFrom(
    { source: 'manual' },
    { source: 'manual', estimated: true },
    ...Array(3).fill({ source: 'toggle', outEventId: 'out' }),
  ),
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
    countFrom: fc.constantFrom('plan-start', 'first-log'),
    series: fc.array(laterSeries, { maxLength: 2 }),
    timeOff: fc.array(daysOff, { maxLength: 2 }),
  })
  .map(({ steps: list, isOpen, nowAfterMs, startDay, deviceZone, fixedTz, countFrom, series, timeOff }) => {
    let end = ORIGIN;
    const sessions = list.map(({ gapMs, lengthMs, zone, origin }, index) => {
      const start = end + gapMs;
      end = start + lengthMs;
      const endUtc = isOpen && index === list.length - 1 ? null : toIso(end);
      return { startUtc: toIso(start), endUtc, startTz: zone, ...origin };
    });
    const plan = {
      startDate: addDays('2026-10-15', startDay),
      dailyGoalMin: 1320,
      goalHistory: [{ before: '2026-10-28', goalMin: 1080 }],
      tzMode: fixedTz ? 'fixed' : 'device',
      fixedTz,
      countFrom,
    };
    return viewOfCase({ sessions, plan, series, timeOff, now: toIso(end + nowAfterMs), deviceTz: deviceZone });
  });

test('a day reads the same in the ring, the log, the chart and the report', () => {
  const property = fc.property(views, (view) => {
    const range = trackedRange(view);
    const rows = rowsOf(reportCsv(reportOf(view, range.first, range.last)));
    const ring = outlookOf(view).day;
    barsIn(view, range, 'day', 1).forEach((bar, index) => {
      const log = describeDay(view, bar.first);
      const [date, worn] = [rows[index].Date, rows[index].Worn || (log.notCounted && formatDuration(0))];
      assert.deepEqual([date, worn], [log.date, formatDuration(log.wornMs)]);
      assert.ok(spokenBar(bar, 'day', NEUTRAL_CONVENTIONS).includes(`: ${worn},`));
      assert.deepEqual([bar.wornMs, bar.met], [sum(log.sessions.map(({ wornMs }) => wornMs)), log.met]);
      if (date === ring.date) assert.equal(ring.wornMs, bar.wornMs);
    });
  });
  fc.assert(property, RUNS);
});

test('a day that does not count has no figure or verdict on the calendar, the chart or the spreadsheet', () => {
  const property = fc.property(views, (view) => {
    const range = trackedRange(view);
    const rows = rowsOf(reportCsv(reportOf(view, range.first, range.last)));
    const bars = barsIn(view, range, 'day', 1);
    calendarDays(view, [], range.first, range.last).forEach(({ date, percent, verdict }, index) => {
      const { notCounted, outMs, breaks } = describeDay(view, date);
      assert.ok(outMs >= 0 && breaks.every(({ lengthMs }) => lengthMs >= 0));
      assert.equal(bars[index].leftOut, notCounted);
      if (date >= view.currentDate) return;
      assert.equal(rows[index].Counted, notCounted ? 'Not counted' : 'Counted');
      assert.equal(rows[index]['Percent of goal'], String(percent ?? ''));
      assert.equal(percent === null, notCounted !== null);
      if (notCounted) assert.equal(verdict, null);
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
      const complete = daysByPeriod[index].filter(
        ({ first }) => first < view.currentDate && !dayTotalOn(view, first).notCounted,
      );
      const [nights, fullDays] = [true, false].map((kind) => complete.filter(({ byNight }) => byNight === kind));
      const counted = nights.length > fullDays.length ? nights : fullDays;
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

test('the cards, the printed report and the spreadsheet give the same figures', () => {
  const property = fc.property(views, fc.constantFrom(7, 30), (view, length) => {
    const card = comparisonOf(view, length).current;
    const source = reportOf(view, addDays(lastCompleteDate(view), 1 - length), lastCompleteDate(view));
    const page = reportPage(source);
    const says = (text) => assert.ok(wordsOf(page).includes(text), `${text} in ${wordsOf(page)}`);
    const counted = rowsOf(reportCsv(source)).filter((row) => row.Counted === 'Counted');
    const rows = counted.filter((row) => (row.Measured === 'Noon to noon') === card.byNight);
    const loggedAs = (kind) => counted.filter((row) => row['Logged as'] === kind).length;

    assert.doesNotMatch(page, /NaN|undefined|Infinity|null/);
    says(`${length} in all: ${loggedAs('Tapped')} tapped, ${loggedAs('Estimated')} estimated`);
    says(`, ${length - counted.length} left out`);
    assert.deepEqual(
      rows.map((row) => row.Date),
      card.days.map(({ date }) => date),
    );
    if (rows.length === 0) return;

    // Each row is rounded down by itself, so their average can be under a minute lower.
    const lostMinutes = card.averageMs / MINUTE - sum(rows.map((row) => Number(row['Worn minutes']))) / rows.length;
    assert.ok(lostMinutes > -1e-9 && lostMinutes < 1);
    assert.equal(rows.filter((row) => row.Status === 'Goal met').length, card.metDays);
    says(`${card.byNight ? 'Nightly' : 'Daily'} average ${formatDuration(card.averageMs)}`);
    says(`hit rate ${hitRate(card)}% ${card.metDays > 0 ? `${card.metDays} met` : ''}`);
    assert.equal(sum(sharesOf(view, card).map(({ days }) => days)), rows.length);

    const habits = breakHabits(view, card.days);
    const [count, overLimit] = ['Breaks', 'Breaks over limit'].map((name) => sum(rows.map((row) => Number(row[name]))));
    assert.deepEqual([habits.breaks.length, countOverLimit(habits, LIMITS)], [count, overLimit]);
    if (count === 0) return;
    says(`Breaks a day ${breaksPerDay(habits).replace('<', '&#60;')}`);
    says(`Breaks over the limit ${overLimit} of ${count}`);
    for (const row of rows) {
      const onScreen =
        /^(\d+) break/.exec(breaksLine(describeDay(view, row.Date), NEUTRAL_CONVENTIONS) ?? '')?.[1] ?? 0;
      assert.equal(Number(row.Breaks), Number(onScreen));
    }
  });
  fc.assert(property, { ...RUNS, numRuns: 150 });
});

test('the rhythm view keeps every piece within its row', () => {
  const property = fc.property(views, (view) => {
    for (const { from, to } of rhythmOf(view, trackedRange(view)).flatMap(({ pieces }) => pieces)) {
      assert.ok(from >= 0 && from <= to && to <= 1);
    }
  });
  fc.assert(property, RUNS);
});
