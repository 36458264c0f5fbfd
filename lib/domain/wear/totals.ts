import type { Table } from '../records/table';
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { DAY, type Instant, MINUTE } from '../time/units';
import { dayNumberAt, startOfDayNumber, type Zone } from '../time/zones';
import { goalOn } from './goal';
import { firstIndexWhere, isOutMarker, type Session } from './history';
import type { WearView } from './view';

/** The time between two sessions. */
export interface Break {
  start: Instant;
  /** Now, for the break that is still running. */
  end: Instant;
  /** Sets the date and hour of the break: where the aligners went back in, unless the plan fixes a zone. */
  zone: Zone;
  before: Session;
  /** Null while the aligners are still out. */
  after: Session | null;
}

export interface DayTotal {
  date: LocalDate;
  wornMs: number;
  goalMs: number;
  met: boolean;
}

/** Cuts a stretch of time at the zone's midnights. */
export function splitAtMidnights(
  from: Instant,
  to: Instant,
  zone: Zone,
  visit: (day: DayNumber, from: Instant, to: Instant) => void,
): void {
  for (let day = dayNumberAt(from, zone), start = from; start < to; day += 1) {
    const end = Math.min(to, startOfDayNumber(day + 1, zone));
    if (end <= start) continue;
    visit(day, start, end);
    start = end;
  }
}

/** No zone is a whole day from UTC, so this holds every instant that can have one of these dates. */
function reachOf(first: LocalDate, last: LocalDate): { from: Instant; to: Instant } {
  return { from: (toDayNumber(first) - 1) * DAY, to: (toDayNumber(last) + 2) * DAY };
}

/**
 * The one wear calculation. Each instant up to now counts once, for the session that started first,
 * on the date that it has in that session's zone or in the plan's fixed one.
 */
export function eachWornPiece(
  { history, now, fixedZone }: WearView,
  first: LocalDate,
  last: LocalDate,
  visit: (day: DayNumber, from: Instant, to: Instant, session: Session) => void,
): void {
  const [firstDay, lastDay] = [toDayNumber(first), toDayNumber(last)];
  const reach = reachOf(first, last);
  const limit = Math.min(now, reach.to);
  let session: Session;
  const visitInRange = (day: DayNumber, from: Instant, to: Instant): void => {
    if (day >= firstDay && day <= lastDay) visit(day, from, to, session);
  };
  for (let i = firstIndexWhere(history, ({ countedTo }) => countedTo > reach.from); i < history.length; i += 1) {
    session = history[i];
    if (session.countedFrom >= limit) break;
    const from = Math.max(session.countedFrom, reach.from);
    splitAtMidnights(from, Math.min(session.countedTo, limit), fixedZone ?? session.zone, visitInRange);
  }
}

/** One total for each date from `first` to `last`, both included. */
export function dayTotals(view: WearView, first: LocalDate, last: LocalDate): DayTotal[] {
  const firstDay = toDayNumber(first);
  const worn = new Array<number>(Math.max(0, toDayNumber(last) - firstDay + 1)).fill(0);
  eachWornPiece(view, first, last, (day, from, to) => {
    worn[day - firstDay] += to - from;
  });
  return worn.map((wornMs, index) => {
    const date = fromDayNumber(firstDay + index);
    const goalMs = goalOn(view.plan, date);
    return { date, wornMs, goalMs, met: wornMs >= goalMs };
  });
}

/** The date of the earliest session, or null with none. */
export function firstLoggedDate({ history, fixedZone }: WearView): LocalDate | null {
  const session = history.find((candidate) => !isOutMarker(candidate));
  return session ? fromDayNumber(dayNumberAt(session.start, fixedZone ?? session.zone)) : null;
}

/** Whole breaks, in order, that have some of their time on these dates. Time before the first session is no break. */
export function breaksBetween(view: WearView, first: LocalDate, last: LocalDate): Break[] {
  const { history, now, fixedZone, deviceZone } = view;
  const [firstDay, lastDay] = [toDayNumber(first), toDayNumber(last)];
  const reach = reachOf(first, last);
  const breaks: Break[] = [];
  const add = (before: Session, after: Session | null): void => {
    const start = before.countedTo;
    const end = Math.min(after?.start ?? now, now);
    const zone = fixedZone ?? after?.zone ?? deviceZone;
    if (start < end && start < startOfDayNumber(lastDay + 1, zone) && end > startOfDayNumber(firstDay, zone)) {
      breaks.push({ start, end, zone, before, after });
    }
  };

  let index = Math.max(0, firstIndexWhere(history, ({ countedTo }) => countedTo > reach.from) - 1);
  while (index > 0 && history[index].countedFrom === history[index].countedTo) index -= 1;
  let before: Session | undefined = history[index];
  for (index += 1; before && before.countedTo < reach.to; index += 1) {
    const session: Session | undefined = history[index];
    if (session && session.countedFrom === session.countedTo) continue;
    add(before, session ?? null);
    before = session;
  }
  return breaks;
}

/** A gap of a day or more is time that nobody logged. As a break it would swamp every real one. */
export function isUnloggedGap({ start, end, zone }: Break): boolean {
  const firstWholeDay = dayNumberAt(start - 1, zone) + 1;
  return end - start >= DAY || end >= startOfDayNumber(firstWholeDay + 1, zone);
}

export interface OutLimits {
  planLimitMin: number;
  /** A break that was given a limit of its own is held to that one. */
  notifications: Pick<Table<'Notification'>, 'get'>;
}

export function isOverLimit({ start, end, before }: Break, { planLimitMin, notifications }: OutLimits): boolean {
  return end - start > (notifications.get(before.id)?.data.limitMin ?? planLimitMin) * MINUTE;
}
