import { type Edit, type Occasion, Refusal } from '../records/context';
import type { Change, Row } from '../records/entities';
import type { Plan } from '../records/plan';
import type { Notification } from '../records/reminders';
import { planOf } from '../records/settings';
import type { Records } from '../records/table';
import { fromIso, type Instant, MINUTE, toIso } from '../time/units';
import { wearState } from './history';
import { todayFor } from './view';

type BreakRecords = Pick<Records, 'userId' | 'history' | 'Plan' | 'Notification'>;

/** Who alerts for a break, and what the wearer has chosen for that break alone. */
type Terms = Pick<Notification, 'deviceId' | 'limitMin' | 'snoozedUntil'>;

/** The break that is running now. */
export interface RunningBreak {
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

function deadlines(
  outAt: Instant,
  plan: Plan,
  terms: Terms | null,
): Pick<RunningBreak, 'limitMin' | 'limitAt' | 'alertAt'> {
  const limitMin = terms?.limitMin ?? plan.outLimitMin;
  const limitAt = outAt + limitMin * MINUTE;
  return { limitMin, limitAt, alertAt: Math.max(limitAt, terms?.snoozedUntil ? fromIso(terms.snoozedUntil) : limitAt) };
}

/** Worked out from state alone: the end of the latest session plus the limit. Null while the aligners are in. */
export function currentBreak(records: BreakRecords): RunningBreak | null {
  const state = wearState(records.history);
  const plan = planOf(records);
  if (state.side !== 'out' || !plan) return null;
  const stored = records.Notification.get(state.session.id)?.data;
  const notification = stored && stored.state !== 'cancelled' ? stored : null;
  const { since: outAt, session } = state;
  return { sessionId: session.id, outAt, ...deadlines(outAt, plan, notification), notification };
}

/** The record of this very Out, even if cancelled. An earlier Out that was undone had the same id. */
function storedFor({ sessionId, outAt }: RunningBreak, records: Records): Notification | null {
  const stored = records.Notification.get(sessionId)?.data;
  return stored?.outAtUtc === toIso(outAt) ? stored : null;
}

function isTapped({ sessionId }: RunningBreak, records: Records): boolean {
  return Boolean(records.WearSession.get(sessionId)?.data.outEventId);
}

function fillsInAnEarlierDay(removal: RunningBreak, records: Records, { now, deviceZone }: Occasion): boolean {
  if (isTapped(removal, records)) return false;
  const plan = planOf(records);
  return todayFor(plan, removal.outAt - 1, deviceZone) < todayFor(plan, now, deviceZone);
}

function termsAfterWrite(
  before: RunningBreak | null,
  after: RunningBreak,
  records: Records,
  occasion: Occasion,
): Terms | null {
  const sameSession = before?.sessionId === after.sessionId;
  // Splitting or merging sessions can hand the running break to another one.
  if (before?.outAt === after.outAt) return sameSession ? after.notification : before.notification;

  const corrected = sameSession ? after.notification : null;
  if (fillsInAnEarlierDay(after, records, occasion)) {
    // Correcting a running break across midnight keeps its alert. Only reviving one that is spent is filling in.
    const revives = before !== null && before.alertAt <= occasion.now && after.outAt > before.outAt;
    return revives ? null : corrected;
  }
  if (corrected) return corrected;
  // Undoing an In resumes the same break, with its snooze or its own limit. Any other Out is a new one.
  return { ...storedFor(after, records), deviceId: occasion.deviceId };
}

/** A mend can hand another device's Out to a later session than the one that device closed. It keeps the alert. */
function strandedAlert({ outAt, notification }: RunningBreak, records: Records): Row<'Notification'> | undefined {
  if (notification) return undefined;
  const outAtUtc = toIso(outAt);
  return records.Notification.rows().find(({ data }) => data.state === 'scheduled' && data.outAtUtc === outAtUtc);
}

/** A tapped Out that still stands gets its alert back when the tap that cancelled it was undone on another device. */
function termsAfterPull(before: RunningBreak | null, after: RunningBreak, records: Records): Terms | null {
  if (after.notification || !isTapped(after, records)) return after.notification;
  const isSameBreak = before?.sessionId === after.sessionId || before?.outAt === after.outAt;
  return storedFor(after, records) ?? (isSameBreak ? before.notification : null);
}

/**
 * Keeps the overrun Notification, which the server mails from, in step with the records.
 * It follows every write. `occasion` is null for records that came from another device.
 */
export function settleOverrun(before: RunningBreak | null, records: Records, occasion: Occasion | null): Change[] {
  const cancel = (id: string | undefined): Change[] => {
    const row = id ? records.Notification.get(id) : undefined;
    return row ? [{ entity: 'Notification', id: row.id, data: { ...row.data, state: 'cancelled' } }] : [];
  };
  const after = currentBreak(records);
  const ended = before?.sessionId === after?.sessionId ? [] : cancel(before?.sessionId);
  if (!after) return ended;

  const stranded = occasion ? undefined : strandedAlert(after, records);
  const terms = occasion
    ? termsAfterWrite(before, after, records, occasion)
    : (stranded?.data ?? termsAfterPull(before, after, records));
  if (!terms) return [...ended, ...cancel(after.sessionId)];

  const { deviceId, limitMin, snoozedUntil } = terms;
  const fireAtUtc = toIso(deadlines(after.outAt, planOf(records)!, terms).alertAt);
  const outAtUtc = toIso(after.outAt);
  const live = after.notification;
  if (terms === live && live.fireAtUtc === fireAtUtc && (live.outAtUtc ?? outAtUtc) === outAtUtc) return ended;
  const data = { kind: 'overrun', state: 'scheduled', fireAtUtc, outAtUtc, deviceId, limitMin, snoozedUntil } as const;
  return [...ended, ...cancel(stranded?.id), { entity: 'Notification', id: after.sessionId, data }];
}

function changeCurrentBreak(change: (now: Instant) => Terms): Edit {
  return (records, { now, deviceId }) => {
    const removal = currentBreak(records);
    if (!removal) throw new Refusal('Your aligners are already in.');
    const started = { kind: 'overrun', state: 'scheduled', fireAtUtc: toIso(removal.alertAt), deviceId } as const;
    const data = { ...(removal.notification ?? started), outAtUtc: toIso(removal.outAt), ...change(now) };
    return [{ entity: 'Notification', id: removal.sessionId, data }];
  };
}

export function snoozeOverrun(minutes: number): Edit {
  return changeCurrentBreak((now) => ({ snoozedUntil: toIso(now + minutes * MINUTE) }));
}

/** A limit for this break only; null goes back to the plan's. */
export function limitThisBreak(limitMin: number | null): Edit {
  return changeCurrentBreak(() => ({ limitMin, snoozedUntil: null }));
}

/** The limit for every break that has none of its own, the running one included. */
export function changeOutLimit(outLimitMin: number): Edit {
  return (records) => {
    const plan = planOf(records);
    if (!plan) throw new Refusal('Set up your plan first.');
    return [{ entity: 'Plan', id: records.userId, data: { ...plan, outLimitMin } }];
  };
}
