// What this wearer usually does, learnt from the four weeks before a moment. Every guess and forecast comes from here.
import { rememberLast } from '../../remember-last';
import { isWeekend, type LocalDate, weekdayOf } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE, NOON_MINUTE } from '../../time/units';
import { instantAt, offsetAt, type Zone } from '../../time/zones';
import { beginsANight, type Evidence, factsBetween, LEFT_RUNNING, type Stretch } from './facts';

/** For a wearer with no habits on record yet. */
export const PLAIN_BREAK = 30 * MINUTE;

export const LEARNT_FROM = 28 * DAY;
/** Breaks that begin within this many minutes of one another are the same meal. */
const MEAL_WINDOW = 150;
/** With breaks on fewer days than this, one odd day would pass for a habit. */
const LEAST_DAYS = 3;
const DAY_MINUTES = DAY / MINUTE;
const SHORTEST_NIGHT = 2 * HOUR;

/** A time of day and a length. */
interface Habit {
  minute: number;
  length: number;
}

interface Seen extends Habit {
  day: number;
}

const THREE_MEALS: Habit[] = [8, 12.5, 19].map((hour) => ({ minute: hour * 60, length: PLAIN_BREAK }));
/** Its minute counts from the noon before. */
const PLAIN_NIGHT: Habit = { minute: 11 * 60, length: 8 * HOUR };

interface Habits {
  /** False while the breaks are only three plain meals. */
  areKnown: boolean;
  /** The breaks that the wearer usually takes on such a date, in order. */
  breaksOn(date: LocalDate, zone: Zone): Span[];
  /** How long a break usually lasts that starts, or ends, at about this time of day. */
  breakLength(edge: 'from' | 'to', at: Instant, zone: Zone): number;
  /** With night retainers, when they are usually in on the night that begins on this date. */
  nightOn(date: LocalDate, zone: Zone): Span;
}

/** Of two in the middle it takes the larger, so that a guess errs towards more time out. */
function middleOf(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

function typicalOf(seen: Habit[]): Habit {
  const length = Math.round(middleOf(seen.map((each) => each.length)) / MINUTE) * MINUTE;
  return { minute: middleOf(seen.map((each) => each.minute)), length };
}

/** The usual waking has a middle of its own. A late bedtime plus the length of a long night is an hour that never was. */
function typicalNightOf(nights: Habit[]): Habit {
  const { minute } = typicalOf(nights);
  const waking = middleOf(nights.map((night) => night.minute + Math.round(night.length / MINUTE)));
  return { minute, length: (waking - minute) * MINUTE };
}

/** `shift` moves the start of the day, so that a night does not fall on both sides of it. */
function seenAt({ from, to, zone }: Span & { zone: Zone }, shift = 0): Seen {
  const wallMinutes = Math.floor((from + offsetAt(from, zone)) / MINUTE) - shift;
  return { day: Math.floor(wallMinutes / DAY_MINUTES), minute: wallMinutes % DAY_MINUTES, length: to - from };
}

/**
 * Finds the meals among breaks that are sorted by time of day. It takes the busiest two and a half hours, then the
 * busiest of what is left, and stops at one that has under half as many breaks as the first. So lunch on 20 days
 * and a snack on 12 are both habits, and a coffee on 5 is none.
 */
function mealsAmong(breaks: Seen[]): Habit[] {
  const meals: Habit[] = [];
  const left = [...breaks];
  for (let most = 0; left.length > 0;) {
    let [first, count] = [0, 0];
    for (let start = 0, end = 0; start < left.length; start += 1) {
      while (end < left.length && left[end].minute - left[start].minute <= MEAL_WINDOW) end += 1;
      if (end - start > count) [first, count] = [start, end - start];
    }
    const meal = left.splice(first, count);
    const days = new Set(meal.map(({ day }) => day)).size;
    most = Math.max(most, days);
    if (days * 2 < most) break;
    meals.push(typicalOf(meal));
  }
  return meals.sort((a, b) => a.minute - b.minute);
}

function dayCount(breaks: Seen[]): number {
  return new Set(breaks.map(({ day }) => day)).size;
}

function learn(evidence: Evidence, before: Instant): Habits {
  const known = factsBetween(evidence, before - LEARNT_FROM, before).filter(
    ({ from, to, grounds }) => from >= before - LEARNT_FROM && to <= before && grounds !== 'running',
  );
  const isByNight = ({ from, zone }: Stretch): boolean => beginsANight(evidence, from, zone);
  const breaks = known
    .filter((stretch) => stretch.side === 'out' && stretch.to - stretch.from >= MINUTE && !isByNight(stretch))
    .map((stretch) => seenAt(stretch))
    .sort((a, b) => a.minute - b.minute);
  const nights = known
    .filter((stretch) => stretch.side === 'in' && stretch.to - stretch.from >= SHORTEST_NIGHT && isByNight(stretch))
    .filter(({ from, to }) => to - from <= LEFT_RUNNING.night)
    .map((stretch) => seenAt(stretch, NOON_MINUTE));

  const areKnown = dayCount(breaks) >= LEAST_DAYS;
  // Day 0 was a Thursday.
  const alikeOn = (day: number): Seen[] => {
    const alike = breaks.filter((seen) => isWeekend((seen.day + 4) % 7) === isWeekend((day + 4) % 7));
    return dayCount(alike) >= 2 ? alike : breaks;
  };
  const [weekday, weekend] = [0, 2].map((day) => (areKnown ? mealsAmong(alikeOn(day)) : THREE_MEALS));
  const spanOf = ({ minute, length }: Habit, date: LocalDate, zone: Zone): Span => {
    const from = instantAt({ date, minuteOfDay: minute }, zone);
    return { from, to: from + length };
  };
  const night = nights.length > 0 ? typicalNightOf(nights) : PLAIN_NIGHT;

  return {
    areKnown,
    breaksOn: (date, zone) => (isWeekend(weekdayOf(date)) ? weekend : weekday).map((meal) => spanOf(meal, date, zone)),
    nightOn: (date, zone) => spanOf({ ...night, minute: night.minute + NOON_MINUTE }, date, zone),
    breakLength(edge, at, zone) {
      const { day, minute } = seenAt({ from: at, to: at, zone });
      const isNear = (seen: Seen): boolean => {
        const apart = Math.abs(seen.minute + (edge === 'to' ? seen.length / MINUTE : 0) - minute);
        return Math.min(apart, DAY_MINUTES - apart) <= MEAL_WINDOW / 2;
      };
      const likeIt = [alikeOn(day).filter(isNear), breaks.filter(isNear), breaks].find(({ length }) => length > 0);
      return likeIt ? typicalOf(likeIt).length : PLAIN_BREAK;
    },
  };
}

/** A wearer who taps once a night needs other habits for each night, and every figure asks for the same ones again. */
const remembered = rememberLast<Map<Instant, Habits>>();

/** Only breaks and nights that have both of their taps count, so no guess ever feeds another. */
export function habitsBefore(evidence: Evidence, before: Instant): Habits {
  const learnt = remembered([evidence.history, evidence.treatment], () => new Map());
  if (!learnt.has(before)) learnt.set(before, learn(evidence, before));
  return learnt.get(before)!;
}
