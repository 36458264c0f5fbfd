import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import moment from 'moment-timezone';

import { addDays } from '@/lib/domain/time/dates';
import { clockLength, formatDuration } from '@/lib/domain/time/format';
import { HOUR, MINUTE, toIso, wholeMinutes } from '@/lib/domain/time/units';
import { goalMinOn, withGoal } from '@/lib/domain/treatment/goals';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { describeDay, hourMarks, lastLogDate, runningDate } from '@/lib/domain/wear/days/day';
import { percentOfGoal } from '@/lib/domain/wear/days/goal';
import { buildHistory, reviseHistory } from '@/lib/domain/records/history/history';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import { dayTotals } from '@/lib/domain/wear/days/totals';

import countedCases from '../fixtures/counted-days.json';
import cases from '../fixtures/wear.json';
import { viewOfCase as viewOf } from './stats/histories';

const rowsOf = (sessions) =>
  sessions.filter(({ deleted }) => !deleted).map((data, index) => ({ id: `s${index}`, data }));
const caseNamed = (name) => viewOf(cases.find((candidate) => candidate.name === name));

for (const { name, expected, ...history } of [...cases, ...countedCases]) {
  test(`worked history: ${name}`, () => {
    const view = viewOf(history);
    const days = dayTotals(view, addDays(view.today, -60), addDays(view.today, 2)).filter(({ wornMs }) => wornMs > 0);
    const summary = (length) => {
      const { days: counted, averageMs, metDays } = trailingAverage(view, length);
      return { countedDays: counted.length, averageMin: averageMs === null ? null : wholeMinutes(averageMs), metDays };
    };
    const wornMinByDay = Object.fromEntries(days.map(({ date, wornMs }) => [date, wholeMinutes(wornMs)]));
    assert.deepEqual({ today: view.today, wornMinByDay, last7: summary(7), last30: summary(30) }, expected);
  });
}

test('a day is as long as it really is, and says why', () => {
  const berlin = describeDay(caseNamed('a 25-hour day worn throughout'), '2026-10-25');
  assert.equal(formatDuration(berlin.wornMs), '25 h 00 m');
  assert.equal(oddLengthNote(berlin), 'This day is 25 h long, as the clocks go back.');
  assert.deepEqual(hourMarks(berlin)[1], { hour: 6, position: 7 / 25 });

  const newYork = caseNamed('a 23-hour day between two ordinary ones');
  assert.equal(oddLengthNote(describeDay(newYork, '2026-03-08')), 'This day is 23 h long, as the clocks go forward.');
  assert.equal(oddLengthNote(describeDay(newYork, '2026-03-09')), null);

  const flight = describeDay(caseNamed('flying west makes a long day'), '2026-06-10');
  assert.equal(oddLengthNote(flight), 'This day is 29 h long, with travel from London to New York time.');
  assert.equal(flight.outMs, 30 * MINUTE);
});

test('the percentage rounds down, so a minute short is 99%, and stops at 100', () => {
  assert.equal(percentOfGoal(22 * HOUR - MINUTE, 22 * HOUR), 99);
  assert.equal(percentOfGoal(22 * HOUR, 22 * HOUR), 100);
  assert.equal(percentOfGoal(23 * HOUR, 22 * HOUR), 100);
});

test('a length agrees with the clock times beside it, unless it is very short', () => {
  const length = (from, to) =>
    formatDuration(clockLength(...[from, to].map((time) => Date.parse(`2026-06-01T${time}Z`))));
  assert.equal(length('12:30:40', '19:00:10'), '6 h 30 m');
  assert.equal(length('12:00:50', '12:03:05'), '0 h 02 m');
});

test('the running day is the open session’s while its zone is on another date', () => {
  const sessions = [{ startUtc: '2026-06-10T20:00:00.000Z', endUtc: null, startTz: 'Europe/London', source: 'toggle' }];
  const plan = { startDate: '2026-06-01', dailyGoalMin: 1320, tzMode: 'device' };
  const landed = { sessions, plan, now: '2026-06-11T01:00Z', deviceTz: 'America/New_York' };
  assert.deepEqual(runningDate(viewOf(landed)), { date: '2026-06-11', foreignZone: 'Europe/London' });
  const fixed = { ...plan, tzMode: 'fixed', fixedTz: 'America/Chicago' };
  assert.deepEqual(runningDate(viewOf({ ...landed, plan: fixed })), { date: '2026-06-10', foreignZone: null });
});

test('after a late flight west, the log reaches the date that the old zone had begun, and says so', () => {
  const sessions = [
    { startUtc: '2026-06-10T12:00:00.000Z', endUtc: '2026-06-11T01:00:00.000Z', startTz: 'Europe/London' },
    { startUtc: '2026-06-11T01:20:00.000Z', endUtc: null, startTz: 'America/New_York' },
  ];
  const plan = { startDate: '2026-06-01', dailyGoalMin: 1320, tzMode: 'device' };
  const view = viewOf({ sessions, plan, now: '2026-06-11T02:00Z', deviceTz: 'America/New_York' });
  assert.deepEqual([view.today, lastLogDate(view)], ['2026-06-10', '2026-06-11']);
  assert.match(oddLengthNote(describeDay(view, '2026-06-10')), /New York time\. 2 h of it counts on another date\.$/);
});

test('a new goal applies from today, however often it changes that day', () => {
  let goals = withGoal({ dailyGoalMin: 1320 }, 1200, '2026-06-10');
  goals = withGoal(goals, 1260, '2026-06-10');
  goals = withGoal(goals, 1380, '2026-06-20');
  const hours = ['2026-06-09', '2026-06-10', '2026-06-19', '2026-06-20'].map((date) => goalMinOn(goals, date) / 60);
  assert.deepEqual(hours, [22, 21, 21, 23]);
  assert.equal(withGoal(goals, 1260, '2026-06-20').goalHistory.length, 1);
});

const SEEDED = { seed: 20270106, numRuns: 300 };
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
/** Each begins a few days before a clock change in one of the zones. */
const ORIGINS = ['2026-03-05', '2026-03-26', '2026-04-02', '2026-09-03', '2026-10-01', '2026-10-22', '2026-10-29'];

const anyZone = fc.constantFrom(...ZONES);
const anyCase = fc
  .record({
    origin: fc.constantFrom(...ORIGINS),
    fixedTz: fc.option(anyZone, { freq: 2 }),
    deviceTz: anyZone,
    nowAfter: fc.integer({ min: 0, max: 10 * 1440 }),
    spans: fc.array(
      fc.record({
        after: fc.integer({ min: 0, max: 7 * 48 }).map((halfHours) => halfHours * 30 * MINUTE),
        length: fc.option(fc.oneof(fc.integer({ min: 0, max: 30 * HOUR }), fc.constantFrom(0, HOUR, 4 * HOUR)), {
          freq: 12,
        }),
        editedAfter: fc.option(fc.integer({ min: 0, max: 30 * HOUR }), { freq: 2 }),
        startTz: anyZone,
        source: fc.constantFrom('toggle', 'manual'),
      }),
      { maxLength: 25, size: 'max' },
    ),
  })
  .map(({ origin, fixedTz, deviceTz, nowAfter, spans }) => ({
    first: addDays(origin, -2),
    last: addDays(origin, 13),
    now: toIso(Date.parse(origin) + nowAfter * MINUTE),
    deviceTz,
    plan: { startDate: origin, dailyGoalMin: 1320, tzMode: fixedTz ? 'fixed' : 'device', fixedTz },
    sessions: spans.map(({ after, length, editedAfter, startTz, source }) => {
      const start = Date.parse(origin) + after;
      const [endUtc, editedAt] = [length, editedAfter].map((ms) => (ms === null ? null : toIso(start + ms)));
      return { startUtc: toIso(start), endUtc, editedAt, startTz, source };
    }),
  }));

const totalsOf = (history) => dayTotals(viewOf(history), history.first, history.last);

/** The rules read literally: cut time at every edge, and give each piece to the earliest session that covers it. */
function slowTotals({ sessions, now, plan }) {
  const outs = sessions
    .filter(({ source, endUtc }) => source === 'toggle' && endUtc)
    .map(({ endUtc }) => Date.parse(endUtc));
  const spans = rowsOf(sessions)
    .map(({ id, data }) => {
      const start = Date.parse(data.startUtc);
      const end = data.endUtc
        ? Date.parse(data.endUtc)
        : Math.min(...outs.filter((out) => out > Date.parse(data.editedAt ?? data.startUtc)));
      return { id, start, end: Math.min(end, Date.parse(now)), zone: plan.fixedTz ?? data.startTz };
    })
    .sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
  const quarterHours = Array.from({ length: 11 * 96 }, (_, index) => Date.parse(plan.startDate) + index * 15 * MINUTE);
  const edges = [...new Set([...quarterHours, ...spans.flatMap(({ start, end }) => [start, end])])].sort(
    (a, b) => a - b,
  );
  const totals = {};
  edges.slice(0, -1).forEach((from, index) => {
    const owner = spans.find(({ start, end }) => start <= from && from < end);
    const date = owner && moment.tz(from, owner.zone).format('YYYY-MM-DD');
    if (date) totals[date] = (totals[date] ?? 0) + edges[index + 1] - from;
  });
  return totals;
}

test('days add up to the union of the sessions, each instant on its own date', () => {
  const property = fc.property(anyCase, (history) => {
    const worn = totalsOf(history).filter(({ wornMs }) => wornMs > 0);
    assert.deepEqual(Object.fromEntries(worn.map(({ date, wornMs }) => [date, wornMs])), slowTotals(history));
  });
  fc.assert(property, { ...SEEDED, numRuns: 120 });
});

test('the order of the sessions does not matter', () => {
  const property = fc.property(anyCase, ({ sessions }) => {
    assert.deepEqual(buildHistory(rowsOf(sessions).reverse()), buildHistory(rowsOf(sessions)));
  });
  fc.assert(property, SEEDED);
});

test('splitting a session changes nothing', () => {
  const property = fc.property(
    anyCase,
    fc.nat(),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (history, pick, share) => {
      // A later half could lose an overlap to a session in another zone, which rightly moves that time to another date.
      const sessions = history.sessions
        .filter(({ endUtc }) => endUtc)
        .map((session) => ({ ...session, startTz: history.deviceTz }));
      fc.pre(sessions.length > 0);
      const [whole] = sessions.splice(pick % sessions.length, 1);
      const cut = toIso(
        Date.parse(whole.startUtc) + Math.floor((Date.parse(whole.endUtc) - Date.parse(whole.startUtc)) * share),
      );
      const halves = [
        { ...whole, endUtc: cut },
        { ...whole, startUtc: cut },
      ];
      assert.deepEqual(
        totalsOf({ ...history, sessions: [...sessions, ...halves] }),
        totalsOf({ ...history, sessions: [...sessions, whole] }),
      );
    },
  );
  fc.assert(property, SEEDED);
});

test('revising a history gives what building it afresh gives', () => {
  const property = fc.property(anyCase, fc.nat(3), fc.nat(3), ({ sessions }, removeCount, addCount) => {
    const rows = rowsOf(sessions);
    const [removed, added] = [rows.splice(0, removeCount), rows.splice(0, addCount)];
    assert.deepEqual(
      reviseHistory(buildHistory([...rows, ...removed]), {
        sessions: [removed, added],
        notes: [[], []],
        imports: [[], []],
      }),
      buildHistory([...rows, ...added]),
    );
  });
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});

test('a day in full agrees with its total, and wear and breaks fill all tracked time', () => {
  const property = fc.property(anyCase, (history) => {
    const view = viewOf(history);
    let tracked = 0;
    for (const { date, wornMs } of totalsOf(history)) {
      const day = describeDay(view, date);
      assert.equal(day.wornMs, wornMs);
      assert.equal(
        day.sessions.reduce((sum, session) => sum + session.wornMs, 0),
        wornMs,
      );
      tracked += day.wornMs + day.outMs;
    }
    assert.equal(tracked, Math.max(0, view.now - (view.history.sessions[0]?.from ?? Infinity)));
  });
  fc.assert(property, SEEDED);
});
