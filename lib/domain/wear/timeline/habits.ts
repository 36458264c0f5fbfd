// What this wearer usually does, learnt from the days that they tapped in full. Every guess at a forgotten tap comes from here.
import type { Side } from '../../records/wear';
import { addDays, isWeekend, type LocalDate, weekdayOf } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE, NOON_MINUTE } from '../../time/units';
import { instantAt, wallTimeAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { describeDay, type WearDay } from '../days/day';
import { stretchesLeft } from '../fill';
import { dayTotals } from '../days/totals';
import type { WearView } from '../view';

/** For a wearer with no habits on record yet. */
export const PLAIN_BREAK = 30 * MINUTE;
/** A gap this long between two taps is more likely a forgotten In than a break. */
export const SUSPECT_GAP = 6 * HOUR;

const DAYS_BEFORE = 56;
const DAYS_AFTER = 28;
/** Breaks that begin this near to each other are the same meal. */
const SAME_MEAL = 90 * MINUTE;
const LONGEST_NIGHT = 16 * HOUR;

/** Times out of the mouth, in minutes after the date's midnight. A night's run on into the next date. */
type Pattern = [from: number, to: number][];

const THREE_MEALS: Pattern = [8, 12.5, 19].map((hour) => [hour * 60, hour * 60 + PLAIN_BREAK / MINUTE]);
const PLAIN_NIGHT: Pattern = [
  [12 * 60, 23 * 60],
  [(24 + 7) * 60, (24 + 12) * 60],
];

export interface Habits {
  /** Whether a date's usual times are the wearer's own, and not plain mealtimes. */
  areKnownFor(date: LocalDate): boolean;
  /** When the aligners would usually be out on a date. */
  outsOn(date: LocalDate, zone: Zone): Span[];
  /** How long a break usually lasts that starts, or ends, at about this time of day. */
  breakLength(edge: 'start' | 'end', at: Instant, zone: Zone): number;
}

/** Of two in the middle it takes the larger, so that a guess errs towards more time out. */
function middleOf<Item>(items: Item[], size: (item: Item) => number): Item | undefined {
  return [...items].sort((a, b) => size(a) - size(b))[items.length >> 1];
}

function wasTappedInFull({ byNight, oddLength, wornMs, outMs, breaks }: WearDay): boolean {
  if (oddLength) return false;
  if (byNight) return wornMs < LONGEST_NIGHT;
  const areReal = breaks.length > 0 && breaks.every(({ kind, lengthMs }) => kind === 'break' && lengthMs < SUSPECT_GAP);
  return areReal && wornMs + outMs > DAY - SAME_MEAL;
}

function patternOf({ start, end, worn, byNight }: WearDay): Pattern {
  const minuteOf = (instant: Instant): number => Math.round((instant - start) / MINUTE) + (byNight ? NOON_MINUTE : 0);
  const outs = stretchesLeft({ from: start, to: end }, worn).filter(({ from, to }) => to - from >= MINUTE);
  return outs.map(({ from, to }) => [minuteOf(from), minuteOf(to)]);
}

export function habitsAround(view: WearView, date: LocalDate): Habits {
  const days = dayTotals(view, addDays(date, -DAYS_BEFORE), addDays(date, DAYS_AFTER))
    .filter((total) => total.kind === 'tapped' && !total.notCounted && total.date < view.currentDate)
    .map((total) => describeDay(view, total.date))
    .filter(wasTappedInFull);

  // One real day stands for all, as an average of several would blur their breaks into ones that never happened.
  const typicalOf = (byNight: boolean, atWeekend: boolean): WearDay | undefined => {
    const sameKind = days.filter((day) => day.byNight === byNight);
    const alike = sameKind.filter((day) => isWeekend(weekdayOf(day.date)) === atWeekend);
    return middleOf(alike.length >= 2 ? alike : sameKind, ({ wornMs }) => -wornMs);
  };
  const [byDay, byNight] = [false, true].map((night) => ({
    weekday: typicalOf(night, false),
    weekend: typicalOf(night, true),
  }));
  const typicalDay = (like: LocalDate): WearDay | undefined =>
    (treatmentOn(view.treatment, like).byNight ? byNight : byDay)[isWeekend(weekdayOf(like)) ? 'weekend' : 'weekday'];

  return {
    areKnownFor: (like) => typicalDay(like) !== undefined,
    outsOn(like, zone) {
      const typical = typicalDay(like);
      const plain = treatmentOn(view.treatment, like).byNight ? PLAIN_NIGHT : THREE_MEALS;
      const at = (minuteOfDay: number): Instant => instantAt({ date: like, minuteOfDay }, zone);
      return (typical ? patternOf(typical) : plain).map(([from, to]) => ({ from: at(from), to: at(to) }));
    },
    breakLength(edge, at, zone) {
      const breaks = days.flatMap((day) => day.breaks).filter(({ kind }) => kind === 'break');
      const { minuteOfDay } = wallTimeAt(at, zone);
      const atThatHour = breaks.filter((gap) => {
        const apart = Math.abs(wallTimeAt(gap[edge], gap.zone).minuteOfDay - minuteOfDay) * MINUTE;
        return Math.min(apart, DAY - apart) <= SAME_MEAL;
      });
      return middleOf(atThatHour.length > 0 ? atThatHour : breaks, ({ lengthMs }) => lengthMs)?.lengthMs ?? PLAIN_BREAK;
    },
  };
}

export interface Untapped extends Span {
  /** The dates in this time on which wear is measured by the day, and not by the night. */
  dates: LocalDate[];
  zone: Zone;
  /** The tap at `from`, if there was one. It was for a meal, which is not guessed a second time. */
  beganWith: Side | null;
  /** Likewise for an Out at `to`. */
  endedWithOut?: boolean;
  /** Breaks for which only the Out or only the In was tapped. Each replaces the usual break at that hour. */
  known?: Span[];
}

/** The breaks that a stretch without taps most likely had. */
export function usualBreaksIn(habits: Habits, untapped: Untapped): Span[] {
  const { from, to, dates, zone, beganWith, endedWithOut, known = [] } = untapped;
  const first = beganWith === 'out' ? [breakAround(habits, 'out', from, zone)] : [];
  const others = dates
    .flatMap((date) => habits.outsOn(date, zone))
    .filter((gap) => gap.from >= from + (beganWith ? SAME_MEAL : 0) && gap.to < to)
    .filter((gap) => !endedWithOut || gap.from <= to - SAME_MEAL)
    .filter((gap) => known.every((other) => Math.abs(other.from - gap.from) > SAME_MEAL));
  return [...first, ...known, ...others];
}

/** A break of the usual length that an Out begins, or that an In ends. */
export function breakAround({ breakLength }: Habits, side: Side, at: Instant, zone: Zone): Span {
  return side === 'out'
    ? { from: at, to: at + breakLength('start', at, zone) }
    : { from: at - breakLength('end', at, zone), to: at };
}
