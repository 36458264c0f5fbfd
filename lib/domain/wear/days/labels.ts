import { daysBetween, type LocalDate } from '../../time/dates';
import {
  type Conventions,
  formatBriefDuration,
  formatDate,
  formatMinuteOfDay,
  formatTime,
  formatZone,
} from '../../time/format';
import { DAY, type Instant, MINUTE } from '../../time/units';
import { dateAt, offsetAt, wallTimeAt, type Zone } from '../../time/zones';
import { countOf } from '../../wording';
import { type Break, isListed } from './breaks';
import type { WearDay } from './day';
import type { Grounds } from '../timeline/facts';
import type { Spell } from '../timeline/spells';
import { wasEditedInFirstRelease } from '../../records/history/old-formats';

export const TAP_NAMES = { in: 'In', out: 'Out' };

export type Meal = 'breakfast' | 'lunch' | 'snack' | 'dinner';

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Between meals',
  dinner: 'Dinner',
};

/** Each meal's hours run from the one before it up to this minute of the day. */
const MEALS_UNTIL: [Meal, number][] = [
  ['snack', 5 * 60],
  ['breakfast', 10.5 * 60],
  ['lunch', 14.5 * 60],
  ['snack', 17 * 60],
  ['dinner', 21.5 * 60],
];

/** What a break at this time of day is most likely for. */
export function mealOf(at: Instant, zone: Zone): Meal {
  const { minuteOfDay } = wallTimeAt(at, zone);
  return MEALS_UNTIL.find(([, until]) => minuteOfDay < until)?.[0] ?? 'snack';
}

/** The time alone on `date`; with its weekday within a week of it, and with its date beyond that. */
export function timeSeenFrom(date: LocalDate, instant: Instant, zone: Zone, conventions: Conventions): string {
  const own = dateAt(instant, zone);
  const time = formatTime(instant, zone, conventions);
  if (own === date) return time;
  return `${formatDate(own, Math.abs(daysBetween(date, own)) < 7 ? 'weekday' : 'short', conventions)} ${time}`;
}

/** `Sun 21:40 – 07:30`, in the zone that the session was recorded in. */
export function sessionTimes(
  { start, end, zone }: Pick<Spell, 'start' | 'end' | 'zone'>,
  date: LocalDate,
  conventions: Conventions,
): string {
  const until = end === Infinity ? 'still in' : timeSeenFrom(date, end, zone, conventions);
  return `${timeSeenFrom(date, start, zone, conventions)} – ${until}`;
}

/** `Berlin time`, or null where the device is in the same zone. */
export function foreignZoneName(zone: Zone, deviceZone: Zone): string | null {
  return zone === deviceZone ? null : `${formatZone(zone)} time`;
}

const ORIGINS: Partial<Record<Grounds, string>> = {
  typed: 'Added by hand',
  imported: 'Imported',
  'imported-total': 'Imported total, with estimated times',
  answered: 'Estimated',
  assumed: 'Estimated',
};

/** Null for wear that was simply tapped. */
export function sessionOrigin({ grounds, session }: Spell): string | null {
  const isEdited = session && (session.data.edited || wasEditedInFirstRelease(session.data));
  if (session?.data.source === 'manual' && grounds !== 'answered') return 'Added by hand';
  return ORIGINS[grounds] ?? (isEdited ? 'Edited' : null);
}

/** Which of a break's times nobody tapped or typed, or null if both are known. */
export function breakDoubt({ kind, startIsKnown, endIsKnown }: Break): string | null {
  if (kind !== 'estimated') return null;
  if (startIsKnown === endIsKnown) return 'estimated';
  return startIsKnown ? 'end estimated' : 'start estimated';
}

/** Why a day is not 24 hours long, or null when it is. */
export function oddLengthNote({ oddLength, start, end, startZone, endZone, elsewhereMs }: WearDay): string | null {
  if (!oddLength) return null;
  const length = `This day is ${formatBriefDuration(end - start)} long`;
  if (oddLength === 'travel') {
    const elsewhere = elsewhereMs >= MINUTE ? ` ${formatBriefDuration(elsewhereMs)} of it counts on another date.` : '';
    return `${length}, with travel from ${formatZone(startZone)} to ${formatZone(endZone)} time.${elsewhere}`;
  }
  const wentBack = offsetAt(start - DAY, startZone) > offsetAt(end, startZone);
  return `${length}, as the clocks go ${wentBack ? 'back' : 'forward'}.`;
}

/** An axis label: `18`, or `6 PM`. */
export function hourLabel(hour: number, conventions: Conventions): string {
  return conventions.uses24Hours ? String(hour) : formatMinuteOfDay(hour * 60, conventions).replace(':00', '');
}

/** What a screen reader says for a day's timeline. */
export function spokenTimeline({ wornMs, breaks }: WearDay, conventions: Conventions): string {
  const spoken = breaks
    .filter(isListed)
    .map(
      ({ onDay, zone }) => `${formatTime(onDay.from, zone, conventions)} to ${formatTime(onDay.to, zone, conventions)}`,
    );
  const out = spoken.length === 0 ? 'No breaks.' : `${countOf(spoken.length, 'break')}: ${spoken.join(', ')}.`;
  return `Timeline. Worn ${formatBriefDuration(wornMs)}. ${out}`;
}
