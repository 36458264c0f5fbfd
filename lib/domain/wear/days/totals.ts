/** Turns sessions into one total a day. Every card, chart, calendar cell and report reads its days from here. */
import { firstIndexWhere } from '../../search';
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../../time/dates';
import { DAY, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { type NotCounted, treatmentOn } from '../../treatment/day';
import { reachOf, startOfWearDay } from './edges';
import type { Session } from '../../records/history/history';
import { confirmedUntil, isEstimated, isUnconfirmed } from '../certainty';
import type { WearView } from '../view';

/**
 * How a day's wear is known. It is `estimated` when most of it was filled in or imported, and `unconfirmed` when any
 * of it comes from a session over 24 hours that the wearer has not answered for.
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

type VisitPiece = (day: DayNumber, from: Instant, to: Instant, session: Session) => void;

/** Dates in a row that all go by days, or all by nights. */
interface Run {
  firstDay: DayNumber;
  lastDay: DayNumber;
  byNight: boolean;
}

function eachPieceOfRun({ history, now, fixedZone }: WearView, run: Run, visit: VisitPiece): void {
  const { firstDay, lastDay, byNight } = run;
  const reach = reachOf(firstDay, lastDay);
  const limit = Math.min(now, reach.end);
  // Most sessions fall on the same day as the one before, so that day's end is kept from one to the next.
  let zone: Zone | null = null;
  let day = firstDay;
  let dayEnd = -Infinity;

  for (let i = firstIndexWhere(history, ({ countedTo }) => countedTo > reach.start); i < history.length; i += 1) {
    const session = history[i];
    if (session.countedFrom >= limit) break;
    let from = session.countedFrom > reach.start ? session.countedFrom : reach.start;
    const to = session.countedTo < limit ? session.countedTo : limit;
    if (zone !== (fixedZone ?? session.zone)) {
      zone = fixedZone ?? session.zone;
      // The date in any zone, by day or by night, is later than this one. The loop below steps up to it.
      day = Math.floor(from / DAY) - 3;
      dayEnd = -Infinity;
    }
    while (from < to) {
      while (dayEnd <= from) {
        day += 1;
        dayEnd = startOfWearDay(day + 1, zone, byNight);
      }
      const end = to < dayEnd ? to : dayEnd;
      if (day >= firstDay && day <= lastDay) visit(day, from, end, session);
      from = end;
    }
  }
}

/**
 * The one wear calculation. Each instant up to now counts once, for the session that started first,
 * on the date that it has in that session's zone or in the plan's fixed one.
 */
export function eachWornPiece(view: WearView, first: LocalDate, last: LocalDate, visit: VisitPiece): void {
  for (const { isPlan, startDate, until } of view.treatment.series) {
    const firstDay = toDayNumber(isPlan || first > startDate ? first : startDate);
    const lastDay = until && until <= last ? toDayNumber(until) - 1 : toDayNumber(last);
    if (firstDay > lastDay) continue;
    const { byNight } = treatmentOn(view.treatment, fromDayNumber(firstDay));
    eachPieceOfRun(view, { firstDay, lastDay, byNight }, visit);
  }
}

/** How the part of a session that ends at `to` is known. */
export function kindOfPiece(session: Session, to: Instant, now: Instant): Exclude<DayKind, 'empty'> {
  if (isUnconfirmed(session, now) && to > confirmedUntil(session)) return 'unconfirmed';
  return isEstimated(session) ? 'estimated' : 'tapped';
}

function kindOf(wornMs: number, estimatedMs: number, unconfirmedMs: number): DayKind {
  if (wornMs === 0) return 'empty';
  if (unconfirmedMs > 0) return 'unconfirmed';
  return estimatedMs * 2 > wornMs ? 'estimated' : 'tapped';
}

/** One total for each date from `first` to `last`, both included. */
export function dayTotals(view: WearView, first: LocalDate, last: LocalDate): DayTotal[] {
  const { treatment, countedFrom, now } = view;
  const firstDay = toDayNumber(first);
  const worn = new Array<number>(Math.max(0, toDayNumber(last) - firstDay + 1)).fill(0);
  const estimated = worn.slice();
  const unconfirmed = worn.slice();
  eachWornPiece(view, first, last, (day, from, to, session) => {
    worn[day - firstDay] += to - from;
    const kind = kindOfPiece(session, to, now);
    if (kind !== 'tapped') (kind === 'estimated' ? estimated : unconfirmed)[day - firstDay] += to - from;
  });
  return worn.map((wornMs, index) => {
    const date = fromDayNumber(firstDay + index);
    const { goalMs, notCounted, byNight } = treatmentOn(treatment, date, countedFrom);
    const kind = kindOf(wornMs, estimated[index], unconfirmed[index]);
    return { date, wornMs, goalMs, met: wornMs >= goalMs, kind, notCounted, byNight };
  });
}

export function dayTotalOn(view: WearView, date: LocalDate): DayTotal {
  return dayTotals(view, date, date)[0];
}
