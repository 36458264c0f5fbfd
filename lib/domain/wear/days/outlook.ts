/** How today stands and how it is likely to end: the ring, the forecast and the out time that is left. */
import { lengthOf, type Span } from '../../time/spans';
import { HOUR } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { habitsBefore } from '../timeline/habits';
import { shownState, type WearState } from '../timeline/state';
import { mealAt } from '../timeline/usual';
import type { WearView } from '../view';
import { describeDay, runningDate, type WearDay } from './day';
import { edgesOf } from './edges';
import { type DayTotal, dayTotalOn } from './totals';

/** A usual break that has not come this long after its time is taken to have been skipped. */
const LATEST_MEAL = 1.5 * HOUR;
/** A break earlier than this before a usual one was something else, such as a snack before dinner. */
const EARLIEST_MEAL = 1.5 * HOUR;

export interface Forecast {
  /** The usual breaks that are still to come today. */
  ahead: Span[];
  /** Today's total if the aligners are in from now on, but for those. */
  wornMs: number;
}

export interface Outlook {
  state: WearState;
  /** The day that the ring shows. */
  day: WearDay;
  /** The open session's zone, while it is on another date than the device. */
  foreignZone: Zone | null;
  /** The day that the forecast is for. It is `day`, unless there is a `foreignZone`. */
  current: DayTotal;
  /** Its total if the aligners are in from now to its end. */
  reachableMs: number;
  /** Out time that still leaves the goal in reach. Negative once it does not. */
  spareMs: number;
  /** Null until the wearer has habits to go by. */
  forecast: Forecast | null;
  /** After a flight: the open session's zone, and the total that its clock leaves `current` if no tap comes. */
  withoutTap: { zone: Zone; wornMs: number } | null;
  /** Tracking began part of the way through this day. */
  isFirstDay: boolean;
}

/**
 * After a flight, the open session still counts by the old zone's clock, but the next tap will move to the device's.
 * So the rest of the day is measured by the device's clock already, and that tap changes no forecast.
 */
function reachableOn({ treatment, now, fixedZone, deviceZone }: WearView, { date, wornMs }: DayTotal): number {
  return wornMs + Math.max(0, edgesOf(treatment, date, fixedZone ?? deviceZone).to - now);
}

/**
 * How much longer the aligners can be out today with the goal still in reach, which is negative once it is not.
 * Null when there is nothing to run out of: the goal is met, wear goes by nights, or the day is off.
 */
export function outTimeLeftMs(view: WearView): number | null {
  const current = dayTotalOn(view, view.currentDate);
  if (current.met || current.byNight || treatmentOn(view.treatment, current.date).notCounted) return null;
  return reachableOn(view, current) - current.goalMs;
}

/** The usual breaks of a day that none of its own breaks accounts for, in order. */
export function usualBreaksLeft(view: WearView, day: WearDay): Span[] {
  const meals = day.byNight ? [] : habitsBefore(view, day.from).breaksOn(day.date, day.endZone);
  const starts = day.breaks.map(({ from }) => from);
  // In its first minute the running break is not yet among the day's, and that is just when the wearer looks.
  const state = shownState(view);
  if (state.side === 'out') starts.push(state.since);
  const taken = starts.map((start) =>
    mealAt(
      meals.filter(({ from }) => from - start <= EARLIEST_MEAL),
      'out',
      start,
    ),
  );
  return meals.filter((meal) => !taken.includes(meal));
}

/** At 17:00, with 1 h 50 m out so far and a usual dinner of 50 minutes, the day is heading for 21 h 20 m. */
function forecastOf(view: WearView, day: WearDay, reachableMs: number): Forecast | null {
  const { now, treatment } = view;
  if (day.byNight || treatmentOn(treatment, day.date).notCounted || !habitsBefore(view, day.from).areKnown) return null;
  const ahead = usualBreaksLeft(view, day)
    .filter(({ from }) => now < from + LATEST_MEAL)
    .map(({ from, to }) => ({ from: Math.max(from, now), to: Math.min(day.to, to + Math.max(0, now - from)) }))
    .filter(({ from, to }) => from < to);
  return { ahead, wornMs: Math.max(day.wornMs, reachableMs - lengthOf(ahead)) };
}

function totalWithoutTap(view: WearView, state: WearState, current: DayTotal): Outlook['withoutTap'] {
  if (state.side !== 'in' || view.fixedZone) return null;
  const { zone } = state.session;
  const { from, to } = edgesOf(view.treatment, current.date, zone);
  if (to === edgesOf(view.treatment, current.date, view.deviceZone).to) return null;
  return { zone, wornMs: current.wornMs + Math.max(0, to - Math.max(from, view.now)) };
}

export function outlookOf(view: WearView): Outlook {
  const { date, foreignZone } = runningDate(view);
  const day = describeDay(view, date);
  const current = foreignZone ? dayTotalOn(view, view.currentDate) : day;
  const reachableMs = reachableOn(view, current);
  const state = shownState(view);
  const withoutTap = totalWithoutTap(view, state, current);
  const isFirstDay = (view.history.sessions[0]?.from ?? Infinity) > day.from;
  const forecast = foreignZone || withoutTap || state.side === 'none' ? null : forecastOf(view, day, reachableMs);
  const spareMs = reachableMs - current.goalMs;
  return { state, day, foreignZone, current, reachableMs, spareMs, forecast, withoutTap, isFirstDay };
}
