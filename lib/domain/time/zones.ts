import moment from 'moment-timezone';

import { firstIndexWhere } from '../search';
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from './dates';
import type { Span } from './spans';
import { DAY, type Instant, MINUTE } from './units';

/** An IANA name, or a fixed offset such as `GMT+06:00`, which some Android phones report. */
export type Zone = string;

/** A date and a time of day, in minutes after 00:00, as a clock on the wall shows them. */
export interface WallTime {
  date: LocalDate;
  minuteOfDay: number;
}

interface ZoneRules {
  isKnown: boolean;
  offsetAt: (instant: Instant) => number;
  dayStarts: Map<DayNumber, Instant>;
}

const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(0\d|1[0-4]):([0-5]\d)$/;
const IANA_NAME = /^[A-Za-z][\w+/-]*$/;
const AREA_AND_PLACE = /^[A-Z][A-Za-z]+(\/[A-Z][\w+-]*){1,2}$/;
const rulesByZone = new Map<Zone, ZoneRules>();

function offsetLookup(zone: Zone): ZoneRules['offsetAt'] | null {
  const fixed = FIXED_OFFSET.exec(zone);
  if (fixed) {
    const offset = (fixed[1] === '-' ? -1 : 1) * (Number(fixed[2]) * 60 + Number(fixed[3])) * MINUTE;
    return () => offset;
  }
  // moment-timezone keeps zones in a plain object, where `__proto__` and `constructor` find something else.
  const named = IANA_NAME.test(zone) && zone.toLowerCase() !== 'constructor' ? moment.tz.zone(zone) : null;
  if (!named) return null;
  // A history asks about one summer or winter thousands of times in a row, so the last one is tried first.
  const { untils, offsets } = named;
  let index = 0;
  return (instant) => {
    if (instant >= untils[index] || instant < untils[index - 1])
      index = Math.min(
        firstIndexWhere(untils, (until) => until > instant),
        untils.length - 1,
      );
    return 0 - Math.round(offsets[index] * MINUTE);
  };
}

/** A zone that is newer than this release's data is read as UTC, so its lengths of time stay right. */
function rulesOf(zone: Zone): ZoneRules {
  let rules = rulesByZone.get(zone);
  if (!rules) {
    const offsetAt = offsetLookup(zone);
    rules = { isKnown: offsetAt !== null, offsetAt: offsetAt ?? (() => 0), dayStarts: new Map() };
    rulesByZone.set(zone, rules);
  }
  return rules;
}

export function isKnownZone(zone: string): boolean {
  return rulesByZone.get(zone)?.isKnown ?? offsetLookup(zone) !== null;
}

/** Known, or named as a zone in newer data would be. */
export function isZoneName(name: string): boolean {
  return AREA_AND_PLACE.test(name) || isKnownZone(name);
}

export function zoneNames(): Zone[] {
  return moment.tz.names();
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(instant: Instant, zone: Zone): number {
  return rulesOf(zone).offsetAt(instant);
}

export function dayNumberAt(instant: Instant, zone: Zone): DayNumber {
  return Math.floor((instant + offsetAt(instant, zone)) / DAY);
}

export function dateAt(instant: Instant, zone: Zone): LocalDate {
  return fromDayNumber(dayNumberAt(instant, zone));
}

export function wallTimeAt(instant: Instant, zone: Zone): WallTime {
  const wall = instant + offsetAt(instant, zone);
  const day = Math.floor(wall / DAY);
  return { date: fromDayNumber(day), minuteOfDay: Math.floor((wall - day * DAY) / MINUTE) };
}

/**
 * `wall` is a clock's reading, written as if it were UTC. The offsets a day before and a day after are the only two
 * that it can have, and each is kept if the zone really has it then. In London, 01:30 on the last Sunday of October
 * is both 00:30 and 01:30 UTC, and on the last Sunday of March it is neither.
 */
function instantsShowing(wall: number, { offsetAt: offsetOf }: ZoneRules): Instant[] {
  const before = offsetOf(wall - DAY);
  const after = offsetOf(wall + DAY);
  const candidates = before === after ? [wall - before] : [wall - before, wall - after];
  return candidates.filter((instant) => instant + offsetOf(instant) === wall);
}

function firstInstantFrom(wall: number, rules: ZoneRules): Instant {
  return instantsShowing(wall, rules)[0] ?? wall - rules.offsetAt(wall - DAY);
}

function wallMs({ date, minuteOfDay }: WallTime): number {
  return toDayNumber(date) * DAY + minuteOfDay * MINUTE;
}

/** Earliest first. None when the clocks skipped that time, and two when they repeated it. */
export function instantsAt(wall: WallTime, zone: Zone): Instant[] {
  return instantsShowing(wallMs(wall), rulesOf(zone));
}

/** For times that nobody typed: the first of a repeated time, and a skipped one moved forward. */
export function instantAt(wall: WallTime, zone: Zone): Instant {
  return firstInstantFrom(wallMs(wall), rulesOf(zone));
}

export function startOfDayNumber(day: DayNumber, zone: Zone): Instant {
  const rules = rulesOf(zone);
  let start = rules.dayStarts.get(day);
  if (start === undefined) {
    start = firstInstantFrom(day * DAY, rules);
    rules.dayStarts.set(day, start);
  }
  return start;
}

/** The half-open span of time that has this date in the zone: 23 or 25 hours on a clock change. */
export function dayBounds(date: LocalDate, zone: Zone): Span {
  const day = toDayNumber(date);
  return { from: startOfDayNumber(day, zone), to: startOfDayNumber(day + 1, zone) };
}

export function fixedOffsetZone(minutesAheadOfUtc: number): Zone {
  return `GMT${moment.utc(0).utcOffset(minutesAheadOfUtc).format('Z')}`;
}

/** The part of a plan that says whose midnight ends a day. */
interface ZoneMode {
  tzMode: string;
  fixedTz?: Zone | null;
}

export function fixedZoneOf(plan: ZoneMode | null): Zone | null {
  return (plan?.tzMode === 'fixed' && plan.fixedTz) || null;
}

export function todayFor(plan: ZoneMode | null, now: Instant, deviceZone: Zone): LocalDate {
  return dateAt(now, fixedZoneOf(plan) ?? deviceZone);
}
