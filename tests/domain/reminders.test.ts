import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { changeEvents, changeEventsFile } from '@/lib/domain/plan/change-events';
import { stageSchedule } from '@/lib/domain/plan/schedule';
import { DEFAULT_REMINDER_SETTINGS } from '@/lib/domain/records/settings';
import { wantedReminders } from '@/lib/domain/reminders/wanted';
import { DAY, toIso } from '@/lib/domain/time/units';
import { wallTimeAt } from '@/lib/domain/time/zones';

const PLAN = { startDate: '2027-01-01', alignerCount: 3, defaultDays: 7, tzMode: 'device' };

function wanted({
  plan,
  settings,
  stages = [],
  careEvents = [],
  zone = 'UTC',
  after = '2027-01-01T12:00Z',
  limit = 40,
}) {
  const sources = {
    plan: { ...PLAN, ...plan },
    stages,
    careEvents,
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
  };
  return wantedReminders(sources, zone, new Date(after).getTime(), limit);
}

const ofKind = (kind, options) => wanted(options).filter((reminder) => reminder.kind === kind);
const datesOf = (kind, options) => ofKind(kind, options).map(({ dueDate }) => dueDate);

test('a change gives a notice and a due alert at 09:00, each naming the aligner and the date', () => {
  const [notice, due] = ofKind('change_due', { settings: { changeLeadDays: 2 }, zone: 'Europe/Berlin' });
  assert.deepEqual([notice.fireAt, due.fireAt].map(toIso), ['2027-01-06T08:00:00.000Z', '2027-01-08T08:00:00.000Z']);
  assert.deepEqual([notice.title, due.title], ['Change to aligner 2 in 2 days', 'Change to aligner 2 today']);
  for (const { body } of [notice, due]) assert.equal(body, 'Aligner 2 of 3 starts on Friday 8 January.');
});

test('a lead of 0 gives the due alert alone', () => {
  assert.deepEqual(datesOf('change_due', { settings: { changeLeadDays: 0 } }), ['2027-01-08', '2027-01-15']);
});

test('a due alert and the next notice that share a morning are one reminder', () => {
  const reminders = ofKind('change_due', { settings: { changeLeadDays: 7 } });
  assert.equal(reminders.length, 2);
  assert.equal(reminders[0].title, 'Change to aligner 2 today');
  assert.match(reminders[0].body, /^Aligner 2 .* 8 January\. Aligner 3 .* 15 January\.$/);
});

test('a marked change needs no reminder, and moves the next', () => {
  const stages = [{ number: 1, wearDays: 7, changedAt: '2027-01-06T07:00:00.000Z', changedOn: '2027-01-06' }];
  assert.deepEqual(datesOf('change_due', { stages, after: '2027-01-06T07:00Z' }), ['2027-01-12', '2027-01-13']);
});

test("six hours east, a reminder keeps its id and fires at 09:00 there, even with the plan's zone fixed", () => {
  const plan = { tzMode: 'fixed', fixedTz: 'UTC' };
  const [[home], [away]] = [wanted({ plan }), wanted({ plan, zone: 'Asia/Dhaka' })];
  assert.equal(away.id, home.id);
  assert.equal(toIso(away.fireAt), '2027-01-07T03:00:00.000Z');
});

test('care counts from the plan start, then from the latest event of its own kind, and recurs', () => {
  assert.deepEqual(datesOf('toothbrush', {}).slice(0, 2), ['2027-04-01', '2027-06-30']);
  assert.equal(datesOf('cleaning', {})[0], '2027-07-01');
  const careEvents = [
    { type: 'toothbrush', date: '2026-12-20' },
    { type: 'toothbrush', date: '2026-11-01' },
    { type: 'checkup', date: '2026-12-31' },
  ];
  assert.equal(datesOf('toothbrush', { careEvents })[0], '2027-03-20');
  assert.equal(datesOf('toothbrush', { careEvents, after: '2027-03-20T09:00Z' })[0], '2027-06-18');
});

test('months are added from the anchor', () => {
  const careEvents = [{ type: 'cleaning', date: '2026-08-31' }];
  assert.deepEqual(datesOf('cleaning', { careEvents }).slice(0, 2), ['2027-02-28', '2027-08-31']);
});

test('asking again from any reminder gives exactly the rest, at 09:00, with no id twice', () => {
  const cases = fc.record({
    plan: fc.record({ alignerCount: fc.integer({ min: 1, max: 200 }), defaultDays: fc.integer({ min: 1, max: 60 }) }),
    settings: fc.record({
      changeLeadDays: fc.integer({ min: 0, max: 7 }),
      toothbrushCycleDays: fc.integer({ min: 1, max: 365 }),
      cleaningCycleMonths: fc.integer({ min: 1, max: 24 }),
    }),
    zone: fc.constantFrom('America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe', 'GMT+06:00'),
    after: fc.integer({ min: -30 * DAY, max: 1500 * DAY }).map((ms) => Date.parse(PLAN.startDate) + ms),
  });
  const property = fc.property(cases, fc.nat(38), (options, index) => {
    const all = wanted(options);
    assert.equal(new Set(all.map(({ id }) => id)).size, 40);
    for (const { fireAt, dueDate } of all) {
      assert.ok(fireAt > options.after);
      assert.deepEqual(wallTimeAt(fireAt, options.zone), { date: dueDate, minuteOfDay: 540 });
    }
    const after = all[index].fireAt;
    const rest = all.filter(({ fireAt }) => fireAt > after);
    assert.deepEqual(wanted({ ...options, after, limit: rest.length }), rest);
  });
  fc.assert(property, { seed: 9, numRuns: 100 });
});

test('the calendar file has one all-day event for each change, under ids that survive a shift', () => {
  const planId = '0b0e6f0c-55f1-4a55-9d3e-6a1f0c7e2b11';
  const fileFor = (stages) =>
    changeEventsFile(changeEvents(stageSchedule(PLAN, stages)), planId, Date.parse('2027-01-02'));
  const [before, after] = [fileFor([]), fileFor([{ number: 2, wearDays: 10 }])];
  assert.deepEqual(after.match(/^DT.*/gm).slice(3), [
    'DTSTAMP:20270102T000000Z',
    'DTSTART;VALUE=DATE:20270118',
    'DTEND;VALUE=DATE:20270119',
  ]);
  assert.deepEqual(after.match(/^UID.*/gm), before.match(/^UID.*/gm));
  assert.ok(after.split('\r\n').every((line) => line.length <= 75 && !line.includes('\n')));
});
