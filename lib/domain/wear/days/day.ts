/** One date in full: its total with the sessions and breaks behind it, for the log, the timelines and Today. */
import { addDays, laterOf, type LocalDate, toDayNumber } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
import { dateAt, instantsAt, type Zone } from '../../time/zones';
import { edgesOf, reachOf, wearDateAt } from './edges';
import { type Break, gapsBetween } from './breaks';
import { isOutMarker, type Session, sessionsWithin, wearState } from '../../records/history/history';
import { type DayTotal, dayTotalOn, eachWornPiece } from './totals';
import type { WearView } from '../view';

export interface DaySession {
  session: Session;
  /** Its share of this day's total. */
  wornMs: number;
  /** An earlier session that covers some of the same time. Only sync can bring that about. */
  overlaps: Session | null;
}

export interface DayBreak extends Break {
  /** The part that falls on this day. */
  onDay: Span;
}

export interface WearDay extends DayTotal {
  /** The day as it was lived, which travel or a clock change makes longer or shorter than 24 hours. */
  start: Instant;
  end: Instant;
  startZone: Zone;
  endZone: Zone;
  oddLength: 'travel' | 'clock-change' | null;
  worn: Span[];
  sessions: DaySession[];
  breaks: DayBreak[];
  outMs: number;
  /** Time in the midst of a travel day that another zone puts on another date. */
  elsewhereMs: number;
}

function daySessions(view: WearView, date: LocalDate, shares: Map<Session, number>): DaySession[] {
  const reach = reachOf(toDayNumber(date), toDayNumber(date));
  const nearby = sessionsWithin(view.history, reach.start, reach.end).filter((s) => !isOutMarker(s));
  return nearby.flatMap((session, index) => {
    const zone = view.fixedZone ?? session.zone;
    const { start: ownStart, end } = edgesOf(view.treatment, date, zone);
    // The morning before a first night adds to no total, but its sessions must be listed somewhere.
    const start = Math.min(ownStart, edgesOf(view.treatment, addDays(date, -1), zone).end);
    const until = session.end === Infinity ? Math.max(view.now, session.start + 1) : session.end;
    if (session.start >= end || until <= start) return [];
    const covered = session.countedFrom > session.start;
    const overlaps = covered ? nearby.slice(0, index).find((other) => other.end > session.start) : undefined;
    return [{ session, wornMs: shares.get(session) ?? 0, overlaps: overlaps ?? null }];
  });
}

export function describeDay(view: WearView, date: LocalDate): WearDay {
  const worn: Span[] = [];
  const zones: (Span & { zone: Zone })[] = [];
  const shares = new Map<Session, number>();
  eachWornPiece(view, date, date, (_day, from, to, session) => {
    worn.push({ from, to });
    zones.push({ from, to, zone: view.fixedZone ?? session.zone });
    shares.set(session, to - from);
  });

  let outMs = 0;
  const gaps = gapsBetween(view, date, date).map((gap) => {
    const { start, end } = edgesOf(view.treatment, date, gap.zone);
    const onDay = { from: Math.max(gap.start, start), to: Math.min(gap.end, end) };
    zones.push({ ...onDay, zone: gap.zone });
    outMs += onDay.to - onDay.from;
    return { ...gap, onDay };
  });

  zones.sort((a, b) => a.from - b.from);
  const elsewhereMs = zones.slice(1).reduce((sum, { from }, index) => sum + Math.max(0, from - zones[index].to), 0);
  const startZone = zones[0]?.zone ?? view.fixedZone ?? view.deviceZone;
  const endZone = zones.at(-1)?.zone ?? startZone;
  const { start, end: endInStartZone } = edgesOf(view.treatment, date, startZone);
  const { end } = edgesOf(view.treatment, date, endZone);
  const oddLength = end - start === DAY ? null : end === endInStartZone ? 'clock-change' : 'travel';
  const breaks = gaps.filter(({ kind }) => kind !== 'fumble');
  const sessions = daySessions(view, date, shares);
  const total = dayTotalOn(view, date);
  return { ...total, start, end, startZone, endZone, oddLength, worn, sessions, breaks, outMs, elsewhereMs };
}

/** Where every sixth hour falls along the day or night, from 0 to 1. A travel day has only its ends. */
export function hourMarks(day: WearDay): { hour: number; position: number }[] {
  const firstHour = day.byNight ? 12 : 0;
  const inner = day.oddLength === 'travel' ? [] : [6, 12, 18].map((hours) => firstHour + hours);
  const marks = inner.flatMap((hours) => {
    const [date, hour] = [addDays(day.date, Math.floor(hours / 24)), hours % 24];
    return instantsAt({ date, minuteOfDay: hour * 60 }, day.startZone)
      .slice(0, 1)
      .map((instant) => ({ hour, position: (instant - day.start) / (day.end - day.start) }));
  });
  return [{ hour: firstHour, position: 0 }, ...marks, { hour: day.byNight ? 12 : 24, position: 1 }];
}

/** The date that wear is counting towards now, with the open session's zone when that is not today's date. */
export function runningDate(view: WearView): { date: LocalDate; foreignZone: Zone | null } {
  const state = wearState(view.history);
  if (state.side === 'in' && !view.fixedZone) {
    const date = wearDateAt(view.treatment, view.now, state.session.zone);
    if (date !== view.currentDate) return { date, foreignZone: state.session.zone };
  }
  return { date: view.currentDate, foreignZone: null };
}

/** The latest date worth opening: today, or later where travel or a wrong clock has put wear there. */
export function lastLogDate({ history, now, fixedZone, today }: WearView): LocalDate {
  // After a flight west, an earlier session can reach a later date than the newest does.
  return sessionsWithin(history, now - 2 * DAY, Infinity)
    .map(({ start, end, zone }) => dateAt(end === Infinity ? Math.max(now, start) : end, fixedZone ?? zone))
    .reduce(laterOf, today);
}
