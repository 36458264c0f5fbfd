/** One date in full: its total with the sessions and breaks behind it, for the log, the timelines and Today. */
import { sessionsWithin } from '../../records/history/sessions';
import { addDays, laterOf, type LocalDate } from '../../time/dates';
import { lengthOf, overlapOf, type Span } from '../../time/spans';
import { DAY } from '../../time/units';
import { dateAt, instantsAt, wallTimeAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { beginsANight, type Grounds } from '../timeline/facts';
import { type Spell, wearWithin } from '../timeline/spells';
import { shownState } from '../timeline/state';
import type { WearView } from '../view';
import { type Break, gapsBetween } from './breaks';
import { edgesOf, reachOf, wearDateAt } from './edges';
import { daysFrom, eachPiece } from './pieces';
import { type DayTotal, dayTotalOn, kindOfWear } from './totals';

/** Until this time of day, the ring of a wearer of night retainers shows the night that is over. */
export const EVENING_MINUTE = 18 * 60;

export interface DaySession {
  spell: Spell;
  /** Its share of this day's total. */
  wornMs: number;
}

interface WornPiece extends Span {
  kind: ReturnType<typeof kindOfWear>;
  grounds: Grounds;
  /** Sets its date and time of day. */
  zone: Zone;
}

interface DayBreak extends Break {
  /** The part that falls on this day. */
  onDay: Span;
}

/** Its span is the day as it was lived, which travel or a clock change makes longer or shorter than 24 hours. */
export interface WearDay extends DayTotal, Span {
  startZone: Zone;
  endZone: Zone;
  oddLength: 'travel' | 'clock-change' | null;
  worn: WornPiece[];
  sessions: DaySession[];
  breaks: DayBreak[];
  outMs: number;
  /** Time in the midst of a travel day that another zone puts on another date. */
  elsewhereMs: number;
}

/** A session that began in this very instant, or on a clock that is ahead, has no wear yet and is listed all the same. */
function daySessions(view: WearView, date: LocalDate, worn: Span[]): DaySession[] {
  const { treatment, fixedZone, now } = view;
  return wearWithin(view, reachOf(date)).flatMap((spell) => {
    const shares = worn.map((piece) => overlapOf(piece, spell));
    const wornMs = lengthOf(shares.filter(({ from, to }) => from < to));
    const isAhead = spell.from >= now && wearDateAt(treatment, spell.from, fixedZone ?? spell.zone) === date;
    return wornMs > 0 || isAhead ? [{ spell, wornMs }] : [];
  });
}

export function describeDay(view: WearView, date: LocalDate): WearDay {
  const worn: WornPiece[] = [];
  eachPiece(view, daysFrom(view, date, date), (_day, from, to, stretch) => {
    const { side, grounds, zone } = stretch;
    if (side === 'in')
      worn.push({ from, to, kind: kindOfWear(stretch, view.now), grounds, zone: view.fixedZone ?? zone });
  });

  const zones: (Span & { zone: Zone })[] = [...worn];
  let outMs = 0;
  const gaps = gapsBetween(view, date, date).map((gap) => {
    const onDay = overlapOf(gap, edgesOf(view.treatment, date, gap.zone));
    onDay.to = Math.max(onDay.from, onDay.to);
    zones.push({ ...onDay, zone: gap.zone });
    outMs += onDay.to - onDay.from;
    return { ...gap, onDay };
  });

  zones.sort((a, b) => a.from - b.from);
  const elsewhereMs = zones.slice(1).reduce((sum, { from }, index) => sum + Math.max(0, from - zones[index].to), 0);
  const startZone = zones[0]?.zone ?? view.fixedZone ?? view.deviceZone;
  const endZone = zones.at(-1)?.zone ?? startZone;
  const { from, to: endInStartZone } = edgesOf(view.treatment, date, startZone);
  const { to } = edgesOf(view.treatment, date, endZone);
  const oddLength = to - from === DAY ? null : to === endInStartZone ? 'clock-change' : 'travel';
  const breaks = gaps.filter(({ kind }) => kind !== 'fumble');
  const sessions = daySessions(view, date, worn);
  const total = dayTotalOn(view, date);
  return { ...total, from, to, startZone, endZone, oddLength, worn, sessions, breaks, outMs, elsewhereMs };
}

/** The wear that can be drawn against the clock. An imported total is laid in the timeline at times that nobody gave. */
export function timedWear({ worn }: WearDay): WornPiece[] {
  return worn.filter(({ grounds }) => grounds !== 'imported-total');
}

/** Where every sixth hour falls along `length` of time from the day's start, from 0 to 1. A travel day has only its ends. */
export function hourMarks(day: WearDay, length = day.to - day.from): { hour: number; position: number }[] {
  const firstHour = day.byNight ? 12 : 0;
  const inner = day.oddLength === 'travel' ? [] : [6, 12, 18].map((hours) => firstHour + hours);
  const marks = inner.flatMap((hours) => {
    const [date, hour] = [addDays(day.date, Math.floor(hours / 24)), hours % 24];
    return instantsAt({ date, minuteOfDay: hour * 60 }, day.startZone)
      .slice(0, 1)
      .map((instant) => ({ hour, position: (instant - day.from) / length }));
  });
  const last = { hour: day.byNight ? 12 : 24, position: (day.to - day.from) / length };
  return [{ hour: firstHour, position: 0 }, ...marks, last];
}

/**
 * The date that the ring shows, which is the one that wear is counting towards. It comes with the open session's zone
 * when that has another date than the device. With night retainers it is last night until the evening.
 */
export function runningDate(view: WearView): { date: LocalDate; foreignZone: Zone | null } {
  const { treatment, now, today, currentDate, fixedZone, deviceZone } = view;
  const state = shownState(view);
  if (state.side === 'in') {
    const { since, session } = state;
    const zone = fixedZone ?? session.zone;
    const isAsleep = beginsANight(view, since, zone);
    const date = wearDateAt(treatment, isAsleep ? since : now, zone);
    return { date, foreignZone: date === currentDate || isAsleep ? null : zone };
  }
  const lastNight = addDays(today, -1);
  const isDaytime = wallTimeAt(now, fixedZone ?? deviceZone).minuteOfDay < EVENING_MINUTE;
  const showsLastNight =
    isDaytime &&
    [lastNight, today].every((date) => treatmentOn(treatment, date).byNight) &&
    dayTotalOn(view, today).wornMs === 0;
  return { date: showsLastNight ? lastNight : currentDate, foreignZone: null };
}

/** The latest date worth opening: today, or later where travel or a wrong clock has put wear there. */
export function lastLogDate({ history, now, fixedZone, today }: WearView): LocalDate {
  // After a flight west, an earlier session can reach a later date than the newest does.
  return sessionsWithin(history, now - 2 * DAY, Infinity)
    .map(({ from, to, zone }) => dateAt(to === Infinity ? Math.max(now, from) : to, fixedZone ?? zone))
    .reduce(laterOf, today);
}
