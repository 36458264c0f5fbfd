import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addCatalog, setLanguage } from '@/lib/domain/language';
import { calendarFile } from '@/lib/domain/plan/calendar-file';
import { changeEvents } from '@/lib/domain/plan/change-events';
import { DEFAULT_REMINDER_SETTINGS } from '@/lib/domain/records/settings';
import { isNearAppointment } from '@/lib/domain/reminders/appointments';
import { nextDates } from '@/lib/domain/reminders/next-dates';
import { upcomingReminders } from '@/lib/domain/reminders/upcoming';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, toIso } from '@/lib/domain/time/units';
import { wallTimeAt } from '@/lib/domain/time/zones';
import { buildTreatment } from '@/lib/domain/treatment/treatment';

const PLAN = { startDate: '2027-01-01', alignerCount: 3, defaultDays: 7, tzMode: 'device' };
const PLAN_ID = '0b0e6f0c-55f1-4a55-9d3e-6a1f0c7e2b11';
const NOON = Date.parse('2027-01-01T12:00Z');

const rows = (all = []) => all.map((data, index) => ({ id: `${index}${PLAN_ID.slice(2)}0`, data }));

function sourcesFor({ plan, settings, stages, series, timeOff, careEvents = [], zone = 'UTC', after = NOON }) {
  const records = {
    planId: PLAN_ID,
    plan: { ...PLAN, ...plan },
    stages: rows(stages),
    series: rows(series),
    timeOff: rows(timeOff),
  };
  const treatment = buildTreatment(records, { now: new Date(after).getTime(), deviceZone: zone });
  return { treatment, careEvents, settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings } };
}

function wanted(options) {
  const { zone = 'UTC', after = NOON, limit = 40 } = options;
  return upcomingReminders(sourcesFor(options), zone, new Date(after).getTime(), limit);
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

test('the due alert can come at bedtime, and it alone carries the change to mark', () => {
  const reminders = ofKind('change_due', { settings: { changeLeadDays: 7, changeMinuteOfDay: 22 * 60 } }).slice(0, 2);
  assert.deepEqual(
    reminders.map(({ fireAt, title, change }) => [toIso(fireAt), title, change]),
    [
      ['2027-01-08T09:00:00.000Z', 'Change to aligner 3 in 7 days', undefined],
      ['2027-01-08T22:00:00.000Z', 'Change to aligner 2 today', { seriesId: PLAN_ID, number: 2, date: '2027-01-08' }],
    ],
  );
  assert.notEqual(reminders[0].id, reminders[1].id);
});

test('refinements end the changes of the series before them, and bring their own', () => {
  const series = [{ kind: 'aligners', startDate: '2027-01-10', alignerCount: 2, defaultDays: 10 }];
  assert.deepEqual(
    ofKind('change_due', { series, settings: { changeLeadDays: 0 } }).map(({ body }) => body),
    [
      'Aligner 2 of 3 starts on Friday 8 January.',
      'Refinement aligner 1 of 2 starts on Sunday 10 January.',
      'Refinement aligner 2 of 2 starts on Wednesday 20 January.',
    ],
  );
});

test('retainers added ahead are reminded of, with nothing to mark, and those that the wearer has begun are not', () => {
  const retainers = { kind: 'night-retainer', startDate: '2027-02-01' };
  const told = (entry) =>
    ofKind('change_due', { series: [entry], after: '2027-01-25' }).map(({ title, body, change }) => [
      title,
      body,
      change,
    ]);
  assert.deepEqual(told(retainers), [
    ['Change to night retainers tomorrow', 'Night retainers start on Monday 1 February.', undefined],
    ['Change to night retainers today', 'Night retainers start on Monday 1 February.', undefined],
  ]);
  assert.deepEqual(told({ ...retainers, startMarked: true }), []);
});

test('a pause is silent, moves later changes and puts off the care that fell in it', () => {
  const timeOff = [{ kind: 'pause', from: '2027-01-08', to: '2027-01-12' }];
  const settings = { toothbrushCycleDays: 8 };
  assert.deepEqual(datesOf('change_due', { timeOff }), ['2027-01-13', '2027-01-19', '2027-01-20']);
  for (const after of [NOON, '2027-01-13T08:00Z']) {
    assert.deepEqual(datesOf('toothbrush', { timeOff, settings, after }).slice(0, 2), ['2027-01-13', '2027-01-17']);
  }
  assert.deepEqual(wanted({ timeOff: [{ kind: 'pause', from: '2027-01-03' }], after: '2027-01-05T08:00Z' }), []);
});

test('an event in the future is reminded of the day before, and anchors nothing until its date', () => {
  const careEvents = [
    { type: 'toothbrush', date: '2026-12-20' },
    { type: 'toothbrush', date: '2027-07-01' },
    { type: 'checkup', date: '2027-07-01' },
  ];
  assert.deepEqual(datesOf('toothbrush', { careEvents }).slice(0, 3), ['2027-03-20', '2027-06-18', '2027-09-29']);
  assert.deepEqual(
    ofKind('appointment', { careEvents }).map(({ dueDate, title }) => [dueDate, title]),
    [['2027-06-30', 'Checkup and new toothbrush tomorrow']],
  );
  assert.deepEqual(
    ['06-29', '06-30', '07-01', '07-02'].map((day) => isNearAppointment(careEvents[2], `2027-${day}`)),
    [false, true, true, false],
  );
});

test('an appointment with a time is also reminded of an hour before, and never once it has begun', () => {
  const careEvents = [{ type: 'checkup', date: '2027-01-05', minuteOfDay: 15 * 60 + 40 }];
  const [eve, soon] = ofKind('appointment', { careEvents, zone: 'Europe/Berlin' });
  assert.equal(eve.body, 'It is in your calendar for Tuesday 5 January at 15:40.');
  assert.deepEqual(
    [soon.title, toIso(soon.fireAt), toIso(soon.expiresAt)],
    ['Checkup at 15:40', '2027-01-05T13:40:00.000Z', '2027-01-05T14:40:00.000Z'],
  );
  assert.deepEqual(datesOf('appointment', { careEvents, after: '2027-01-05T08:00Z' }), ['2027-01-05']);
});

test('each reminder has a next date, and care that was not done shows as overdue', () => {
  const careEvents = [
    { type: 'cleaning', date: '2026-06-01' },
    { type: 'toothbrush', date: '2028-01-01' },
    { type: 'checkup', date: '2027-02-03', minuteOfDay: 15 * 60 + 40 },
  ];
  assert.deepEqual(
    nextDates(sourcesFor({ careEvents }), NEUTRAL_CONVENTIONS).map(({ title, when }) => `${title}: ${when}`),
    [
      'Aligner 2: Due 8 Jan',
      'New toothbrush: Due 1 Apr · planned for 1 Jan 2028',
      'Dental cleaning: Overdue since 1 Dec 2026',
      'Checkup: Planned for 3 Feb, 15:40',
    ],
  );
});

test('care that was never recorded is asked about, and not called overdue', () => {
  const dates = nextDates(sourcesFor({ after: '2027-04-20T12:00Z' }), NEUTRAL_CONVENTIONS);
  const toothbrush = dates.find(({ kind }) => kind === 'toothbrush');
  assert.deepEqual([toothbrush.title, toothbrush.overdue], ['Replaced your toothbrush?', undefined]);
});

test('an unanswered change stays the next date', () => {
  const [{ title, when }] = nextDates(sourcesFor({ after: '2027-01-10T12:00Z' }), NEUTRAL_CONVENTIONS);
  assert.deepEqual([title, when], ['Aligner 2', 'Was due 8 Jan']);
});

const fileFor = (options, earlier = [], now = Date.parse('2027-01-02')) =>
  calendarFile(changeEvents(sourcesFor(options).treatment), earlier, PLAN_ID, now);

test('the calendar file has one all-day event for each change, under ids that survive a shift', () => {
  const [before, after] = [fileFor({}).content, fileFor({ stages: [{ number: 2, wearDays: 10 }] }).content];
  assert.deepEqual(after.match(/^DT.*/gm).slice(3), [
    'DTSTAMP:20270102T000000Z',
    'DTSTART;VALUE=DATE:20270118',
    'DTEND;VALUE=DATE:20270119',
  ]);
  assert.deepEqual(after.match(/^UID.*/gm), before.match(/^UID.*/gm));
  assert.ok(after.split('\r\n').every((line) => line.length <= 75 && !line.includes('\n')));
});

test('a calendar file’s text is escaped, and folded by bytes between characters', (context) => {
  const chinese = '更换到第2副牙套😁'.repeat(9);
  addCatalog('zh', { 'Change to aligner {number}': `${chinese};{number}` });
  setLanguage('zh');
  context.after(() => setLanguage('en'));
  const [translated] = changeEvents(sourcesFor({}).treatment);
  const awkward = { key: '3', date: '2027-01-15', title: `a\\b; c, d\r\ne\n${'f'.repeat(160)}` };
  const { content } = calendarFile([translated, awkward], [], PLAN_ID, NOON);

  for (const line of content.split('\r\n')) {
    assert.ok(Buffer.byteLength(line) <= 75, line);
    assert.equal(Buffer.from(line).toString(), line);
  }
  assert.deepEqual(content.replaceAll('\r\n ', '').match(/(?<=^SUMMARY:).*/gm), [
    `${chinese}\\;2`,
    `a\\\\b\\; c\\, d\\ne\\n${'f'.repeat(160)}`,
  ]);
});

test('the calendar file has the start of each kind of retainers', () => {
  const series = [
    { kind: 'retainer', startDate: '2027-01-22' },
    { kind: 'night-retainer', startDate: '2027-04-22' },
  ];
  assert.deepEqual(
    fileFor({ series })
      .content.match(/(?<=^SUMMARY:).*/gm)
      .slice(2),
    ['Change to retainers', 'Change to night retainers'],
  );
});

test('a later calendar file cancels the changes that the plan no longer has', () => {
  const first = fileFor({ plan: { alignerCount: 6 } });
  const { content } = fileFor({}, first.filed, Date.parse('2027-01-02T00:00:20Z'));
  assert.deepEqual(content.match(/^UID.*/gm), first.content.match(/^UID.*/gm));
  assert.equal(content.match(/(?<=^STATUS:).*/gm).join(), 'CONFIRMED,CONFIRMED,CANCELLED,CANCELLED,CANCELLED');
  const sequenceOf = (file) => Number(/SEQUENCE:(\d+)/.exec(file)[1]);
  assert.ok(sequenceOf(content) > sequenceOf(first.content));
});
