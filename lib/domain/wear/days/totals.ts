/** Turns the timeline into one total a day. Every card, chart, calendar cell and report reads its days from here. */
import { addDays, type DayNumber, daysBetween, fromDayNumber, type LocalDate, toDayNumber } from '../../time/dates';
import { DAY, type Instant } from '../../time/units';
import { startOfDayNumber, type Zone } from '../../time/zones';
import { type NotCounted, treatmentOn } from '../../treatment/day';
import { isEstimate, LEFT_RUNNING, type Stretch } from '../timeline/facts';
import { timelineBetween } from '../timeline/timeline';
import { isLoaded, type WearView } from '../view';
import { reachOf, startOfWearDay } from './edges';

/**
 * How a day's wear is known. It is `estimated` when most of it was filled in or imported, and `unconfirmed` when any
 * of it comes from an In that was left running for over 24 hours, which the wearer has not answered for.
 */
export type DayKind = 'tapped' | 'estimated' | 'unconfirmed' | 'empty';

export interface DayTotal {
  date: LocalDate;
  wornMs: number;
  goalMs: number;
  met: boolean;
  kind: DayKind;
  /** Why the day is in no figure, or null if it counts. */
  notCounted: NotCounted | null;
  /** The total is that of the night which begins on this date. */
  byNight: boolean;
}

type VisitPiece = (day: DayNumber, from: Instant, to: Instant, stretch: Stretch) => void;

function nightTest({ treatment }: WearView): (day: DayNumber) => boolean {
  const hasNights = treatment.series.some(({ kind }) => kind === 'night-retainer');
  return hasNights ? (day) => treatmentOn(treatment, fromDayNumber(day)).byNight : () => false;
}

/**
 * Cuts wear and unknown time, up to now, into the share of each date. Each instant goes to one date: the one that it
 * has in its stretch's zone, or in the plan's fixed one.
 *
 * With night retainers, a sleep is not cut. It goes whole to the night in which it begins, which runs from noon to
 * noon and has the date of its evening. So 08:00 to 16:00 on the 12th is 8 hours of the night of the 11th.
 */
function eachPiece(view: WearView, firstDay: DayNumber, lastDay: DayNumber, visit: VisitPiece): void {
  const { now, fixedZone } = view;
  const isNight = nightTest(view);
  const reach = reachOf(firstDay, lastDay);
  const limit = Math.min(now, reach.end);
  // Most stretches fall on the same day as the one before, so that day's end is kept from one to the next.
  let zone: Zone | null = null;
  let day = firstDay;
  let dayEnd = -Infinity;
  let sleep: { day: DayNumber; of: Stretch | undefined; to: Instant } | undefined;

  for (const stretch of timelineBetween(view, reach.start, reach.end)) {
    if (stretch.side !== 'in' && stretch.side !== 'unknown') continue;
    let from = stretch.from > reach.start ? stretch.from : reach.start;
    const to = stretch.to < limit ? stretch.to : limit;
    if (zone !== (fixedZone ?? stretch.zone)) {
      zone = fixedZone ?? stretch.zone;
      // The date in any zone is later than this one. The loop below steps up to it.
      day = Math.floor(from / DAY) - 2;
      dayEnd = -Infinity;
    }
    while (from < to) {
      while (dayEnd <= from) {
        day += 1;
        dayEnd = startOfDayNumber(day + 1, zone);
      }
      let own = day;
      let end = to < dayEnd ? to : dayEnd;
      if (isNight(day)) {
        if (isNight(day - 1) && from < startOfWearDay(day, zone, true)) own = day - 1;
        // A sleep that the wearer has lengthened by hand is two stretches.
        if (sleep?.to === from && sleep.of && sleep.of === stretch.partOf) own = sleep.day;
        const isOneSleep = stretch.side === 'in' && to - stretch.from <= LEFT_RUNNING.in;
        end = isOneSleep ? to : Math.min(to, startOfWearDay(own + 1, zone, true));
        sleep = isOneSleep ? { day: own, of: stretch.partOf, to } : undefined;
      }
      if (own >= firstDay && own <= lastDay) visit(own, from, end, stretch);
      from = end;
    }
  }
}

/** The wear of each date from `first` to `last`, piece by piece. */
export function eachWornPiece(view: WearView, first: LocalDate, last: LocalDate, visit: VisitPiece): void {
  eachPiece(view, toDayNumber(first), toDayNumber(last), (day, from, to, stretch) => {
    if (stretch.side === 'in') visit(day, from, to, stretch);
  });
}

export function kindOfWear({ grounds, from, to }: Stretch, now: Instant): Exclude<DayKind, 'empty'> {
  if (grounds === 'running' && Math.min(to, now) - from > LEFT_RUNNING.in) return 'unconfirmed';
  return isEstimate(grounds) ? 'estimated' : 'tapped';
}

function kindOf(wornMs: number, estimatedMs: number, unconfirmedMs: number): DayKind {
  if (wornMs === 0) return 'empty';
  if (unconfirmedMs > 0) return 'unconfirmed';
  return estimatedMs * 2 > wornMs ? 'estimated' : 'tapped';
}

function totalsBetween(view: WearView, first: LocalDate, last: LocalDate): DayTotal[] {
  const { treatment, countedFrom, currentDate, now } = view;
  const [firstDay, lastDay] = [toDayNumber(first), toDayNumber(last)];
  const worn = new Array<number>(lastDay - firstDay + 1).fill(0);
  const [estimated, unconfirmed, unknown] = [worn.slice(), worn.slice(), worn.slice()];
  eachPiece(view, firstDay, lastDay, (day, from, to, stretch) => {
    if (stretch.side === 'unknown') return void (unknown[day - firstDay] += to - from);
    worn[day - firstDay] += to - from;
    if (stretch.grounds === 'tapped') return;
    const kind = kindOfWear(stretch, now);
    if (kind !== 'tapped') (kind === 'estimated' ? estimated : unconfirmed)[day - firstDay] += to - from;
  });

  let wasByNight = treatmentOn(treatment, addDays(first, -1)).byNight;
  return worn.map((wornMs, index) => {
    const date = fromDayNumber(firstDay + index);
    const day = treatmentOn(treatment, date, countedFrom);
    const { goalMs, byNight } = day;
    const met = wornMs >= goalMs;
    let { notCounted } = day;
    // With so much of it unknown the goal was out of reach, so the day would count as missed for want of data.
    if (!notCounted && !met && date < currentDate && unknown[index] > DAY - goalMs) notCounted = 'untracked';
    if (!notCounted && byNight !== wasByNight && date > treatment.startDate) notCounted = 'switch';
    wasByNight = byNight;
    const kind = kindOf(wornMs, estimated[index], unconfirmed[index]);
    return { date, wornMs, goalMs, met, kind, notCounted, byNight };
  });
}

/** How many days into its week a night is. With fewer than seven nights a week, weeks run from the series' start. */
function placeInWeek({ treatment }: WearView, date: LocalDate): number {
  const { series, nightsPerWeek } = treatmentOn(treatment, date);
  return nightsPerWeek < 7 ? daysBetween(series.startDate, date) % 7 : 0;
}

/** Told to wear them three nights a week, a wearer has four off: the first four in each week that have no wear. */
function markNightsOff(view: WearView, totals: DayTotal[]): void {
  let nightsOff = 0;
  for (const total of totals.filter(({ byNight }) => byNight)) {
    if (placeInWeek(view, total.date) === 0) nightsOff = 0;
    const allowed = 7 - treatmentOn(view.treatment, total.date).nightsPerWeek;
    if (total.wornMs > 0 || total.date >= view.currentDate || nightsOff >= allowed) continue;
    nightsOff += 1;
    total.notCounted ??= 'night-off';
  }
}

/** One total for each date from `first` to `last`, both included. */
export function dayTotals(view: WearView, first: LocalDate, last: LocalDate): DayTotal[] {
  if (last < first) return [];
  const weekStart = addDays(first, -placeInWeek(view, first));
  const from = isLoaded(view, weekStart) ? weekStart : first;
  const totals = totalsBetween(view, from, last);
  markNightsOff(view, totals);
  return from === first ? totals : totals.slice(daysBetween(from, first));
}

/** A first afternoon is in no average, but the ring still fills towards the goal on it. */
export function reasonForNoGoal({ notCounted }: DayTotal): NotCounted | null {
  return notCounted === 'before-first-log' || notCounted === 'before-start' ? null : notCounted;
}

export function dayTotalOn(view: WearView, date: LocalDate): DayTotal {
  return dayTotals(view, date, date)[0];
}
