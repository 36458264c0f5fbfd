import { t } from '../language';
import { type Edit, Refusal } from '../records/records';
import type { Notification } from '../records/reminders';
import { planOf } from '../records/settings';
import { type Instant, MINUTE, toIso } from '../time/units';
import { withOutLimit } from '../wear/days/out-limits';
import { currentBreak } from './overrun';

/** A coffee, and a dinner out. */
const OTHER_LIMITS_MIN = [20, 120];

/** The one-tap limits that are still ahead, shortest first. Each length appears once, and the one in force always does. */
export function breakLimitChoices(usualMin: number, inForceMin: number, minutesOut: number): number[] {
  const lengths = new Set([usualMin, inForceMin, ...OTHER_LIMITS_MIN]);
  return [...lengths].filter((minutes) => minutes > minutesOut).sort((a, b) => a - b);
}

/** The store works out the alert's new time afterwards, through `settleOverrun`. */
function changeRunningBreak(change: (now: Instant) => Pick<Notification, 'limitMin' | 'snoozedUntil'>): Edit {
  return (records, { now, deviceId }) => {
    const running = currentBreak(records);
    if (!running) throw new Refusal(t('Your aligners are already in.'));
    const started = { kind: 'overrun', state: 'scheduled', fireAtUtc: toIso(running.alertAt), deviceId } as const;
    const data = { ...(running.notification ?? started), outAtUtc: toIso(running.outAt), ...change(now) };
    return [{ entity: 'Notification', id: running.id, data }];
  };
}

export function snoozeOverrun(minutes: number): Edit {
  return changeRunningBreak((now) => ({ snoozedUntil: toIso(now + minutes * MINUTE) }));
}

/** A limit for this break only; null goes back to the plan's. */
export function limitThisBreak(limitMin: number | null): Edit {
  return changeRunningBreak(() => ({ limitMin, snoozedUntil: null }));
}

/** The limit for the running break and those to come, unless they are given one of their own. */
export function changeOutLimit(limitMin: number): Edit {
  return (records, { now }) => {
    const plan = planOf(records);
    if (!plan) throw new Refusal(t('Set up your plan first.'));
    return [{ entity: 'Plan', id: records.userId, data: { ...plan, ...withOutLimit(plan, limitMin, now) } }];
  };
}
