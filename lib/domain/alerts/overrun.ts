/**
 * The break that is running now, and the `Notification` record that stands for its alert.
 *
 * The break itself is worked out from the taps. The record adds what they cannot say: which device alerts, a snooze,
 * and a limit chosen for this break alone. The server mails from it, so `settleOverrun` updates it after every write.
 */
import type { Change, Row } from '../records/entities';
import type { Plan } from '../records/plan';
import type { Notification } from '../records/reminders';
import { planOf } from '../records/settings';
import type { Edit, Occasion, Records } from '../records/records';
import { todayFor } from '../time/zones';
import { DAY, fromIso, type Instant, MINUTE, toIso } from '../time/units';
import { wearState } from '../wear/timeline/state';

type BreakRecords = Pick<Records, 'userId' | 'history' | 'Plan' | 'Notification'>;

/** The part of the record that cannot be worked out again. */
type AlertChoices = Pick<Notification, 'deviceId' | 'limitMin' | 'snoozedUntil'>;

interface Deadlines {
  limitMin: number;
  /** When the limit runs out, whatever has been snoozed. */
  limitAt: Instant;
  /** When to alert: the limit, or the end of a snooze if that is later. */
  alertAt: Instant;
}

export interface RunningBreak extends Deadlines {
  /** The id of its Notification: that of the session that it ended, or of its Out if that was a second one. */
  id: string;
  outAt: Instant;
  /** Null when nobody is to be alerted, as after filling in an earlier day. */
  notification: Notification | null;
}

/** Each deletion rewrites a stored shard, so a tap does only a few. */
const DELETIONS_PER_OUT = 8;

function deadlinesOf(outAt: Instant, plan: Plan, choices: AlertChoices | null): Deadlines {
  const limitMin = choices?.limitMin ?? plan.outLimitMin;
  const limitAt = outAt + limitMin * MINUTE;
  const snoozeEnd = choices?.snoozedUntil ? fromIso(choices.snoozedUntil) : limitAt;
  return { limitMin, limitAt, alertAt: Math.max(limitAt, snoozeEnd) };
}

/** Null while the aligners are in. */
export function currentBreak(records: BreakRecords): RunningBreak | null {
  const state = wearState(records.history);
  const plan = planOf(records);
  if (state.side !== 'out' || !plan) return null;
  const { since: outAt, session, secondOutId: id = session.id } = state;
  const stored = records.Notification.get(id)?.data;
  const notification = stored && stored.state !== 'cancelled' ? stored : null;
  return { id, outAt, ...deadlinesOf(outAt, plan, notification), notification };
}

function beganWithATap({ id }: RunningBreak, records: Records): boolean {
  const session = records.WearSession.get(id)?.data;
  if (!session) return true;
  const event = session.outEventId && records.WearEvent.get(session.outEventId)?.data;
  return Boolean(session.outEventId) && !(event && event.kind === 'out' && event.source === 'manual');
}

/** What this break had before an In cancelled it. An Out that was undone leaves the same id with another time. */
function choicesBeforeCancelling({ id, outAt }: RunningBreak, records: Records): AlertChoices | null {
  const stored = records.Notification.get(id)?.data;
  return stored?.outAtUtc === toIso(outAt) ? stored : null;
}

/** The wearer is filling in the log for a past day, which says nothing about where the aligners are now. */
function wasTypedForAnEarlierDay(running: RunningBreak, records: Records, { now, deviceZone }: Occasion): boolean {
  const dateAt = (instant: Instant): string => todayFor(planOf(records), instant, deviceZone);
  return !beganWithATap(running, records) && dateAt(running.outAt - 1) < dateAt(now);
}

/** The running break's choices after an edit on this device. Null when it is to alert nobody. */
function choicesAfterEdit(
  before: RunningBreak | null,
  after: RunningBreak,
  records: Records,
  occasion: Occasion,
): AlertChoices | null {
  const isSameId = before?.id === after.id;

  // The same break. If sessions were split or joined, its record is still under the former session's id.
  if (before?.outAt === after.outAt) return isSameId ? after.notification : before.notification;

  // The same break with its Out corrected. Adding wear to yesterday must not set off an alert that has already come.
  if (before && isSameId && after.notification) {
    const wouldAlertAgain = before.alertAt <= occasion.now && after.outAt > before.outAt;
    return wouldAlertAgain && wasTypedForAnEarlierDay(after, records, occasion) ? null : after.notification;
  }

  // A new break, or one that goes on because its In was undone.
  if (wasTypedForAnEarlierDay(after, records, occasion)) return null;
  return { ...choicesBeforeCancelling(after, records), deviceId: occasion.deviceId };
}

/** The running break's choices after a pull, which may have cancelled or deleted the record of an Out that still stands. */
function choicesAfterPull(before: RunningBreak | null, after: RunningBreak, records: Records): AlertChoices | null {
  if (after.notification || !beganWithATap(after, records)) return after.notification;
  const isSameBreak = before?.id === after.id || before?.outAt === after.outAt;
  return choicesBeforeCancelling(after, records) ?? (isSameBreak ? before.notification : null);
}

/** A device that had missed some taps files its alert under an earlier session than the one that its Out really ended. */
function misfiledRecord({ outAt, notification }: RunningBreak, records: Records): Row<'Notification'> | undefined {
  if (notification) return undefined;
  const outAtUtc = toIso(outAt);
  return records.Notification.rows().find(({ data }) => data.state === 'scheduled' && data.outAtUtc === outAtUtc);
}

function cancellation(id: string, running: RunningBreak | null, records: Records): Change[] {
  const stored = records.Notification.get(id)?.data;
  if (!stored) return [];
  // A break that goes on under another id takes its chosen limit along.
  const limitMin = running && stored.outAtUtc === toIso(running.outAt) ? null : stored.limitMin;
  return [{ entity: 'Notification', id, data: { ...stored, limitMin, state: 'cancelled' } }];
}

function scheduling(running: RunningBreak, choices: AlertChoices, records: Records): Change[] {
  const { id, outAt, notification: stored } = running;
  const fireAtUtc = toIso(deadlinesOf(outAt, planOf(records)!, choices).alertAt);
  const outAtUtc = toIso(outAt);
  // Writing it again would turn the server's `sent` back into `scheduled`.
  if (choices === stored && stored.fireAtUtc === fireAtUtc && (stored.outAtUtc ?? outAtUtc) === outAtUtc) return [];
  const { deviceId, limitMin, snoozedUntil } = choices;
  const data = { kind: 'overrun', state: 'scheduled', fireAtUtc, outAtUtc, deviceId, limitMin, snoozedUntil } as const;
  return [{ entity: 'Notification', id, data }];
}

/**
 * Deletes the records of finished breaks after a day, when no Undo will want them back.
 * One with a chosen limit stays, because that is the limit which its break is judged by.
 */
export const forgetFinishedAlerts: Edit = (records, { now }) => {
  const runningId = currentBreak(records)?.id;
  const dayAgo = toIso(now - DAY);
  return records.Notification.rows()
    .filter(({ id, data }) => data.kind === 'overrun' && data.fireAtUtc < dayAgo && !data.limitMin && id !== runningId)
    .map(({ id }) => ({ entity: 'Notification', id, data: null }));
};

/**
 * The changes that make the Notifications agree with the sessions after a write.
 * `before` is the break that was running until that write, and `occasion` is null when the write was a pull.
 */
export function settleOverrun(before: RunningBreak | null, records: Records, occasion: Occasion | null): Change[] {
  const after = currentBreak(records);
  const ended = before && before.id !== after?.id ? cancellation(before.id, after, records) : [];
  if (!after) return ended;

  const misfiled = occasion ? undefined : misfiledRecord(after, records);
  const choices = occasion
    ? choicesAfterEdit(before, after, records, occasion)
    : (misfiled?.data ?? choicesAfterPull(before, after, records));
  return [
    ...ended,
    ...(misfiled ? cancellation(misfiled.id, after, records) : []),
    ...(choices ? scheduling(after, choices, records) : cancellation(after.id, after, records)),
    ...(occasion && !before ? forgetFinishedAlerts(records, occasion).slice(-DELETIONS_PER_OUT) : []),
  ];
}
