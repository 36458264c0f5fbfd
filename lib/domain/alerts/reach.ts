import { type Edit, localValue } from '../records/records';
import { DAY, type Instant } from '../time/units';

/** What the system says about this app's notifications. */
export interface AlertReach {
  /** Android answers alike before it has asked and after a refusal. */
  permission: 'granted' | 'unasked' | 'denied' | 'denied-or-unasked' | 'unsupported';
  /** The overrun alert's own channel, on Android. */
  channelBlocked: boolean;
  exactAlarms: boolean;
  batteryOptimised: boolean;
}

export type ReachProblem = 'unasked' | 'denied' | 'unsupported' | 'channel-blocked' | 'inexact';

export const askedForAlerts = localValue<true>('askedForAlerts');

/** The first thing that stands between an alert and the wearer. */
export function reachProblem(reach: AlertReach, hasAsked: boolean): ReachProblem | null {
  if (reach.permission === 'denied-or-unasked') return hasAsked ? 'denied' : 'unasked';
  if (reach.permission !== 'granted') return reach.permission;
  if (reach.channelBlocked) return 'channel-blocked';
  return reach.exactAlarms ? null : 'inexact';
}

const PUT_OFF_FOR = 7 * DAY;

interface PutOff {
  problem: ReachProblem;
  until: Instant;
}

export const reachPutOff = localValue<PutOff>('reachPutOff');

/** "Not now" quiets one problem on the Dashboard for a week. Reminders Settings always shows it. */
export function putOffProblem(problem: ReachProblem): Edit {
  return (_records, { now }) => [reachPutOff.set({ problem, until: now + PUT_OFF_FOR })];
}

/** A setting that was switched off is news at any time. The rest wait until an alert is ahead, when the reason is plain. */
export function isWorthRaising(
  problem: ReachProblem,
  isAlertAhead: boolean,
  putOff: PutOff | null,
  now: Instant,
): boolean {
  if (putOff?.problem === problem && now < putOff.until) return false;
  return isAlertAhead || problem === 'denied' || problem === 'channel-blocked';
}
