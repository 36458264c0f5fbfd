import { formatBriefDuration } from '../time/format';
import { HOUR, MINUTE } from '../time/units';
import type { Zone } from '../time/zones';
import { countOf } from '../wording';
import { describeDay, runningDate, type WearDay } from './day';
import { type WearState, wearState } from './history';
import type { WearView } from './view';

/** How the running day stands, and how it can still end. */
export interface Outlook {
  state: WearState;
  day: WearDay;
  /** The open session's zone, while it is on another date than the device. */
  foreignZone: Zone | null;
  /** The day's total if the aligners are in from now to midnight. */
  reachableMs: number;
  /** Out time that still leaves the goal in reach. Negative once it does not. */
  spareMs: number;
  /** Tracking began part of the way through this day. */
  isFirstDay: boolean;
}

export function outlookOf(view: WearView): Outlook {
  const { date, foreignZone } = runningDate(view);
  const day = describeDay(view, date);
  const reachableMs = day.wornMs + Math.max(0, day.end - view.now);
  const isFirstDay = (view.history[0]?.start ?? Infinity) > day.start;
  return {
    state: wearState(view.history),
    day,
    foreignZone,
    reachableMs,
    spareMs: reachableMs - day.goalMs,
    isFirstDay,
  };
}

export function headlineOf({ state, day, spareMs, isFirstDay }: Outlook, isOverLimit: boolean): string {
  if (state.side === 'none') return 'Ready when you are.';
  if (isOverLimit) return 'Time to put them back in.';
  if (day.met) return 'Today’s goal is met.';
  if (state.side === 'out') return 'Taking a break.';
  if (spareMs < 0) return isFirstDay ? 'Your first day is under way.' : 'Every hour still counts.';
  const goal = day.goalMs % HOUR === 0 ? countOf(day.goalMs / HOUR, 'hour') : formatBriefDuration(day.goalMs);
  return `On course for your ${goal}.`;
}

export function spareTimeLine({ state, day, spareMs, reachableMs }: Outlook): string {
  if (day.met) return 'Goal met for today';
  // While they are out, the timer's card says what today can reach.
  if (spareMs < 0 && state.side !== 'out') return `${formatBriefDuration(reachableMs)} still possible today`;
  return spareMs < MINUTE ? 'No out time left today' : `${formatBriefDuration(spareMs)} of out time left`;
}

export function reachLine({ state, reachableMs }: Outlook): string {
  const condition = state.side === 'in' ? 'Kept in' : state.side === 'out' ? 'Back in now' : 'In now';
  return `${condition}, today reaches ${formatBriefDuration(reachableMs)}.`;
}
