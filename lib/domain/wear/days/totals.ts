/** Turns the timeline into one total a day. Every card, chart, calendar cell and report reads its days from here. */
import { addDays, daysBetween, fromDayNumber, type LocalDate } from '../../time/dates';
import { DAY, type Instant } from '../../time/units';
import { type NotCounted, treatmentOn } from '../../treatment/day';
import { isEstimate, LEFT_RUNNING, type Stretch } from '../timeline/facts';
import { isLoaded, type WearView } from '../view';
import { daysFrom, eachPiece, timeLostToTravel } from './pieces';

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
  /**
   * A day that begins at midnight in New York and ends at midnight in Paris has 18 hours, so no wearer could reach 22.
   * It stays in the averages and the hit rate as it is, but it is not called under the goal and breaks no streak.
   */
  isCutShort: boolean;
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
  const days = daysFrom(view, first, last);
  const { firstDay, lastDay } = days;
  const worn = new Array<number>(lastDay - firstDay + 1).fill(0);
  const [estimated, unconfirmed, unknown] = [worn.slice(), worn.slice(), worn.slice()];
  eachPiece(view, days, (day, from, to, stretch) => {
    if (stretch.side === 'unknown') return void (unknown[day - firstDay] += to - from);
    worn[day - firstDay] += to - from;
    if (stretch.grounds === 'tapped') return;
    const kind = kindOfWear(stretch, now);
    if (kind !== 'tapped') (kind === 'estimated' ? estimated : unconfirmed)[day - firstDay] += to - from;
  });

  const lost = timeLostToTravel(view, days);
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
    const isCutShort = wornMs > 0 && !met && DAY - (lost.get(date) ?? 0) < goalMs;
    return { date, wornMs, goalMs, met, kind, notCounted, byNight, isCutShort };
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
