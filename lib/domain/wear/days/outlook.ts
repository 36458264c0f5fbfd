/** How today stands and how it can still end: the ring, the headline and the out time that is left. */
import { formatBriefDuration, formatZone } from '../../time/format';
import { HOUR, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { countOf } from '../../wording';
import { describeDay, runningDate, type WearDay } from './day';
import { edgesOf } from './edges';
import { type WearState, wearState } from '../../records/history/history';
import { type DayTotal, dayTotalOn } from './totals';
import type { WearView } from '../view';

export interface Outlook {
  state: WearState;
  /** The day that wear is counting towards, which the ring shows. */
  day: WearDay;
  /** The open session's zone, while it is on another date than the device. */
  foreignZone: Zone | null;
  /** The day that the forecast is for. It is `day`, unless there is a `foreignZone`. */
  current: DayTotal;
  /** Its total if the aligners are in from now to its end. */
  reachableMs: number;
  /** Out time that still leaves the goal in reach. Negative once it does not. */
  spareMs: number;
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
  return wornMs + Math.max(0, edgesOf(treatment, date, fixedZone ?? deviceZone).end - now);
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

function totalWithoutTap(view: WearView, state: WearState, current: DayTotal): Outlook['withoutTap'] {
  if (state.side !== 'in' || view.fixedZone) return null;
  const { zone } = state.session;
  const { start, end } = edgesOf(view.treatment, current.date, zone);
  if (end === edgesOf(view.treatment, current.date, view.deviceZone).end) return null;
  return { zone, wornMs: current.wornMs + Math.max(0, end - Math.max(start, view.now)) };
}

export function outlookOf(view: WearView): Outlook {
  const { date, foreignZone } = runningDate(view);
  const day = describeDay(view, date);
  const current = dayTotalOn(view, view.currentDate);
  const reachableMs = reachableOn(view, current);
  const state = wearState(view.history);
  return {
    state,
    day,
    foreignZone,
    current,
    reachableMs,
    spareMs: reachableMs - current.goalMs,
    withoutTap: totalWithoutTap(view, state, current),
    isFirstDay: (view.history[0]?.start ?? Infinity) > day.start,
  };
}

function goalInWords(goalMs: number): string {
  return goalMs % HOUR === 0 ? countOf(goalMs / HOUR, 'hour') : formatBriefDuration(goalMs);
}

function nightHeadline({ state, current, spareMs }: Outlook): string {
  if (current.met) return 'The night’s goal is met.';
  if (state.side === 'out') return 'Out until bedtime.';
  return spareMs < 0 ? 'Every hour still counts.' : 'In for the night.';
}

export function headlineOf(outlook: Outlook, isOverLimit: boolean): string {
  const { state, current, spareMs, isFirstDay, withoutTap } = outlook;
  if (current.notCounted === 'pause') return 'Tracking is paused.';
  if (state.side === 'none') return 'Ready when you are.';
  if (isOverLimit && !current.byNight) return 'Time to put them back in.';
  if (current.notCounted === 'untracked') return 'A day off from the figures.';
  if (current.byNight) return nightHeadline(outlook);
  if (current.met) return 'Today’s goal is met.';
  if (state.side === 'out') return 'Taking a break.';
  if (spareMs < 0) return isFirstDay ? 'Your first day is under way.' : 'Every hour still counts.';
  if (withoutTap && withoutTap.wornMs < current.goalMs) return 'Today’s goal is within reach.';
  return `On course for your ${goalInWords(current.goalMs)}.`;
}

/** Nobody sleeps until noon to reach a goal, and a day off has none to reach. */
function hasForecast({ byNight, notCounted }: DayTotal): boolean {
  return !byNight && notCounted !== 'pause' && notCounted !== 'untracked';
}

export function spareTimeLine({ state, day, current, spareMs, reachableMs }: Outlook): string {
  const { met, byNight, notCounted, goalMs, wornMs } = current;
  if (notCounted === 'pause') return 'Paused days are not counted';
  if (notCounted === 'untracked') return 'Today is not counted';
  if (byNight) {
    const leftMs = Math.ceil((goalMs - wornMs) / MINUTE) * MINUTE;
    return met ? 'Goal met for the night' : `${formatBriefDuration(leftMs)} to the night’s goal`;
  }
  if (met) return 'Goal met for today';
  if (state.side === 'out' && day.wornMs === 0) return 'Nothing logged today';
  // During a break the timer's card holds the one countdown, so this counts up.
  if (state.side === 'out') return `${formatBriefDuration(day.outMs)} out so far today`;
  if (spareMs < 0) return `${formatBriefDuration(reachableMs)} still possible today`;
  return spareMs < MINUTE ? 'No out time left today' : `${formatBriefDuration(spareMs)} of out time left`;
}

function countsByLine(zone: Zone): string {
  return `Wear counts by ${formatZone(zone)} time until your next tap.`;
}

/** Empty where there is no forecast to give. */
export function reachLine({ state, current, reachableMs, foreignZone, withoutTap }: Outlook): string {
  if (foreignZone) {
    const here = `After it, the ring shows today here: ${formatBriefDuration(current.wornMs)} so far.`;
    return `${countsByLine(foreignZone)} ${here}`;
  }
  if (!hasForecast(current)) return '';
  if (withoutTap) {
    return `${countsByLine(withoutTap.zone)} Without one, today reaches ${formatBriefDuration(withoutTap.wornMs)}.`;
  }
  const condition = state.side === 'in' ? 'Kept in' : state.side === 'out' ? 'Back in now' : 'In now';
  return `${condition}, today reaches ${formatBriefDuration(reachableMs)}.`;
}
