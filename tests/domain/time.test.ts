import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addMonths, eachDate, startOfWeek } from '@/lib/domain/time/dates';
import {
  formatBriefDuration,
  formatDate,
  formatDuration,
  formatStopwatch,
  formatTime,
  NEUTRAL_CONVENTIONS,
} from '@/lib/domain/time/format';
import { happensTwice, momentAt, readMoment, retimed, retyped } from '@/lib/domain/time/typed-moment';
import { HOUR, MINUTE, SECOND, toIso } from '@/lib/domain/time/units';
import { dateAt, dayBounds, fixedOffsetZone, isKnownZone } from '@/lib/domain/time/zones';

const AMERICAN = { ...NEUTRAL_CONVENTIONS, uses24Hours: false, monthFirst: true, firstWeekday: 0 };

test('durations round down once', () => {
  assert.equal(formatDuration(20 * HOUR + 59.9 * SECOND), '20 h 00 m');
  assert.equal(formatDuration(2 * MINUTE), '0 h 02 m');
  assert.deepEqual([36 * MINUTE, 22 * HOUR, 80 * MINUTE].map(formatBriefDuration), ['36 m', '22 h', '1 h 20 m']);
  assert.deepEqual([0, 432 * SECOND, HOUR + 432 * SECOND].map(formatStopwatch), ['0:00', '7:12', '1:07:12']);
});

test('clock style, date order and first weekday follow the device', () => {
  const evening = Date.parse('2027-01-06T18:05Z');
  assert.equal(formatTime(evening, 'Europe/Berlin', NEUTRAL_CONVENTIONS), '19:05');
  assert.equal(formatTime(evening, 'Europe/Berlin', AMERICAN), '7:05 PM');
  assert.equal(formatDate('2027-01-06', 'long', NEUTRAL_CONVENTIONS), 'Wednesday 6 January');
  assert.equal(formatDate('2027-01-06', 'long', AMERICAN), 'Wednesday, January 6');
  assert.deepEqual(
    [1, 0, 6].map((weekday) => startOfWeek('2027-01-06', weekday)),
    ['2027-01-04', '2027-01-03', '2027-01-02'],
  );
});

test('dates step over month ends and leap days', () => {
  assert.deepEqual(eachDate('2028-02-28', '2028-03-01'), ['2028-02-28', '2028-02-29', '2028-03-01']);
  assert.equal(addMonths('2026-08-31', 6), '2027-02-28');
});

test('a fixed offset, as some phones report, is a zone', () => {
  assert.equal(dateAt(Date.parse('2027-01-06T18:00Z'), 'GMT+06:00'), '2027-01-07');
  assert.deepEqual([360, -210, 0].map(fixedOffsetZone), ['GMT+06:00', 'GMT-03:30', 'GMT+00:00']);
  for (const name of ['Mars/Olympus', '', 'constructor', '__proto__', 'GMT+25:00'])
    assert.equal(isKnownZone(name), false, name);
});

test('zone data holds after 2030', () => {
  const { from, to } = dayBounds('2035-03-25', 'Europe/Berlin');
  assert.equal(to - from, 23 * HOUR);
});

test('a typed time that does not exist gets a message', () => {
  const zone = 'America/New_York';
  const typed = retyped(momentAt(Date.parse('2026-03-08T12:00Z'), zone), { minuteOfDay: 150 }, zone);
  assert.deepEqual(readMoment(typed, zone, NEUTRAL_CONVENTIONS), {
    problem: '02:30 does not exist on 8 Mar in New York, because the clocks went forward.',
  });
});

test('a typed time that happens twice waits for the wearer to say which', () => {
  const zone = 'Europe/Berlin';
  const typed = retyped(momentAt(Date.parse('2026-10-25T12:00Z'), zone), { minuteOfDay: 150 }, zone);
  assert.ok(happensTwice(typed, zone));
  assert.match(readMoment(typed, zone, NEUTRAL_CONVENTIONS).problem, /happened twice/);
  const chosen = [0, 1].map((occurrence) =>
    toIso(readMoment({ ...typed, occurrence }, zone, NEUTRAL_CONVENTIONS).instant),
  );
  assert.deepEqual(chosen, ['2026-10-25T00:30:00.000Z', '2026-10-25T01:30:00.000Z']);
});

test('an untouched field keeps its stored instant, even in a repeated hour', () => {
  const zone = 'Europe/Helsinki';
  const read = (moment) => readMoment(moment, zone, NEUTRAL_CONVENTIONS).instant;
  const start = momentAt(Date.parse('2026-10-25T00:05Z'), zone);
  const end = retyped(momentAt(Date.parse('2026-10-25T05:00Z'), zone), { minuteOfDay: 360 }, zone);
  assert.equal(toIso(read(start)), '2026-10-25T00:05:00.000Z');
  assert.equal(formatDuration(read(end) - read(start)), '3 h 55 m');

  const tapped = momentAt(Date.parse('2026-10-25T01:05:42.123Z'), zone);
  const changedBack = retyped(retyped(tapped, { minuteOfDay: 600 }, zone), { minuteOfDay: tapped.minuteOfDay }, zone);
  assert.equal(toIso(read(changedBack)), '2026-10-25T01:05:42.123Z');
});

test('a time on its own takes the latest date that does not put it past the limit', () => {
  const dateOf = (opened, now, hour) =>
    retimed(momentAt(Date.parse(opened), 'UTC'), hour * 60, 'UTC', Date.parse(now)).date;
  assert.equal(dateOf('2026-06-11T07:00Z', '2026-06-11T07:00Z', 23), '2026-06-10');
  assert.equal(dateOf('2026-06-11T07:00Z', '2026-06-11T07:00Z', 6), '2026-06-11');
  assert.equal(dateOf('2026-06-11T07:00Z', '2026-06-11T07:00Z', 8), '2026-06-10');
  assert.equal(dateOf('2026-06-09T23:30Z', '2026-06-10T07:00Z', 1), '2026-06-10');
});
