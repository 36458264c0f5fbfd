import { type Edit, type Occasion, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import type { Notification } from '../records/reminders';
import type { Records } from '../records/table';
import { fromIso, type Instant, MINUTE, toIso } from '../time/units';
import { dateAt } from '../time/zones';
import { wearState } from './history';

type RemovalRecords = Pick<Records, 'userId' | 'history' | 'Plan' | 'Notification'>;

/** The break that is running now. */
export interface Removal {
  /** The session that it ended, which is also the id of its Notification. */
  sessionId: string;
  outAt: Instant;
  limitMin: number;
  /** When the limit runs out, whatever has been snoozed. */
  limitAt: Instant;
  /** When to alert: the limit, or the end of a snooze if that is later. */
  alertAt: Instant;
  /** Null when nobody is to be alerted, as after filling in an earlier day. */
  notification: Notification | null;
}

/** Worked out from state alone: the end of the latest session plus the limit. Null while the aligners are in. */
export function currentRemoval({ userId, history, Plan, Notification: notifications }: RemovalRecords): Removal | null {
  const state = wearState(history);
  const plan = Plan.get(userId)?.data;
  if (state.side !== 'out' || !plan) return null;
  const stored = notifications.get(state.session.id)?.data;
  const notification = stored && stored.state !== 'cancelled' ? stored : null;
  const limitMin = notification?.limitMin ?? plan.outLimitMin;
  const limitAt = state.since + limitMin * MINUTE;
  const alertAt = Math.max(limitAt, notification?.snoozedUntil ? fromIso(notification.snoozedUntil) : limitAt);
  return { sessionId: state.session.id, outAt: state.since, limitMin, limitAt, alertAt, notification };
}

/** Who is to alert for a removal that has no live Notification, if anyone. */
function startOfAlert(
  before: Removal | null,
  after: Removal,
  records: Records,
  occasion: Occasion | null,
): Pick<Notification, 'deviceId' | 'limitMin' | 'snoozedUntil'> | null {
  const stored = records.Notification.get(after.sessionId)?.data;
  // A mend can hand the running break to another session. The device that tapped Out keeps the alert.
  if (before?.notification && before.outAt === after.outAt) return before.notification;
  if (!occasion || (before?.sessionId === after.sessionId && before.outAt === after.outAt)) return null;

  const { now, deviceZone, deviceId } = occasion;
  const state = wearState(records.history);
  const tapped = state.side === 'out' && Boolean(state.session.data.outEventId);
  const fillsInAnEarlierDay = !tapped && dateAt(after.outAt - 1, deviceZone) < dateAt(now, deviceZone);
  if (fillsInAnEarlierDay) return null;
  // Undoing an In resumes the same break, with its snooze or its own limit. Any other Out is a new one.
  const resumes = stored?.outAtUtc === toIso(after.outAt);
  return { deviceId, limitMin: resumes ? stored.limitMin : null, snoozedUntil: resumes ? stored.snoozedUntil : null };
}

/**
 * Keeps the overrun Notification, which the server mails from, in step with the records.
 * It follows every write. `occasion` is null for records that came from another device.
 */
export function settleOverrun(before: Removal | null, records: Records, occasion: Occasion | null): Change[] {
  const after = currentRemoval(records);
  const changes: Change[] = [];
  const ended = before && before.sessionId !== after?.sessionId && records.Notification.get(before.sessionId);
  if (ended && ended.data.state === 'scheduled') {
    changes.push({ entity: 'Notification', id: ended.id, data: { ...ended.data, state: 'cancelled' } });
  }
  if (!after) return changes;

  const alert = after.notification ?? startOfAlert(before, after, records, occasion);
  if (!alert) return changes;
  const { deviceId, limitMin, snoozedUntil } = alert;
  const limitAt = after.outAt + (limitMin ?? after.limitMin) * MINUTE;
  const fireAtUtc = toIso(Math.max(limitAt, snoozedUntil ? fromIso(snoozedUntil) : limitAt));
  if (after.notification?.fireAtUtc === fireAtUtc) return changes;
  const outAtUtc = toIso(after.outAt);
  const data = { kind: 'overrun', state: 'scheduled', fireAtUtc, outAtUtc, deviceId, limitMin, snoozedUntil } as const;
  return [...changes, { entity: 'Notification', id: after.sessionId, data }];
}

function changeRemoval(change: (now: Instant) => Pick<Notification, 'limitMin' | 'snoozedUntil'>): Edit {
  return (records, { now, deviceId }) => {
    const removal = currentRemoval(records);
    if (!removal) throw new Refusal('Your aligners are already in.');
    const started = { kind: 'overrun', state: 'scheduled', fireAtUtc: toIso(removal.alertAt), deviceId } as const;
    const data = { ...(removal.notification ?? started), outAtUtc: toIso(removal.outAt), ...change(now) };
    return [{ entity: 'Notification', id: removal.sessionId, data }];
  };
}

export function snoozeOverrun(minutes: number): Edit {
  return changeRemoval((now) => ({ snoozedUntil: toIso(now + minutes * MINUTE) }));
}

/** A limit for this break only; null goes back to the plan's. */
export function limitThisBreak(limitMin: number | null): Edit {
  return changeRemoval(() => ({ limitMin, snoozedUntil: null }));
}
