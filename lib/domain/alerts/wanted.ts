import { chewieTimer, chewieTimerEnd } from '../chewies/timer';
import { stagesIn } from '../plan/schedule';
import { planOf, reminderSettingsOf } from '../records/settings';
import type { Records } from '../records/table';
import { type Reminder, wantedReminders } from '../reminders/wanted';
import { type Conventions, formatBriefDuration, formatTime } from '../time/format';
import { DAY, HOUR, type Instant, MINUTE } from '../time/units';
import { dateAt, type Zone } from '../time/zones';
import { currentBreak, type RunningBreak } from '../wear/overrun';
import type { Alert } from './alert';
import { testAlertAt } from './edits';

export const FOLLOW_UPS = { count: 3, minutesApart: 15 } as const;
/** With an overrun, its follow-ups, a chewie timer and a test alert, this stays under Android's 50 pending triggers and iOS's 64. */
const MAX_REMINDERS = 40;
/** An open page renews its list each hour, so it needs only those from yesterday to the next few mornings. */
export const REMINDERS_WHILE_OPEN = 10;

export interface AlertSituation {
  records: Records;
  deviceId: string;
  now: Instant;
  zone: Zone;
  conventions: Conventions;
}

function breakAlerts(removal: RunningBreak, { records, now, zone, conventions }: AlertSituation): Alert[] {
  const { outAt, limitAt, alertAt } = removal;
  const { followUpsOn, shadeTimerOn } = reminderSettingsOf(records);
  const mark = { userId: records.userId, outAt, alertAt };
  // Times of day and not "for 1 h", which an alert that the system delivers late would get wrong.
  const body = `Out since ${formatTime(outAt, zone, conventions)}. Your limit is ${formatBriefDuration(limitAt - outAt)}.`;

  const series = Array.from({ length: followUpsOn ? 1 + FOLLOW_UPS.count : 1 }, (_, step): Alert => {
    const fireAt = alertAt + step * FOLLOW_UPS.minutesApart * MINUTE;
    const title = step === 0 ? 'Time to put your aligners back in' : 'Are your aligners still out?';
    return { id: `overrun-${outAt}-${fireAt}`, kind: 'overrun', fireAt, title, body, mark };
  });
  const notOvertaken = series.filter((_, step) => (series[step + 1]?.fireAt ?? Infinity) > now);
  const timer: Alert = { id: 'out-timer', kind: 'timer', fireAt: outAt, title: 'Aligners out', body, mark };
  return shadeTimerOn ? [...notOvertaken, timer] : notOvertaken;
}

function testAlerts({ records, now }: AlertSituation): Alert[] {
  const fireAt = testAlertAt.read(records);
  if (fireAt === null || Math.abs(now - fireAt) > HOUR) return [];
  const body = 'An alert like this one comes when your aligners stay out past your limit.';
  return [{ id: `test-${fireAt}`, kind: 'overrun', fireAt, title: 'Test alert', body }];
}

function chewieAlerts({ records }: AlertSituation): Alert[] {
  const fireAt = chewieTimerEnd(chewieTimer.read(records));
  if (fireAt === null) return [];
  const [title, body] = ['Chewie session finished', 'Your timer has ended.'];
  return [{ id: `chewie-${fireAt}`, kind: 'reminder', fireAt, title, body, route: '/more/chewies' }];
}

/** A change is marked on the Dashboard, and care is added in the calendar. */
function alertOf({ id, kind, fireAt, title, body }: Reminder): Alert {
  return { id, kind: 'reminder', fireAt, title, body, route: kind === 'change_due' ? '/' : '/calendar' };
}

let remembered: { inputs: unknown[]; alerts: Alert[] } | undefined;

/** A tap changes none of the inputs, so it does not pay for forty reminders' dates and wording again. */
function reminderAlerts({ records, now, zone, conventions }: AlertSituation, count: number): Alert[] {
  const plan = planOf(records);
  if (!plan) return [];
  const settings = reminderSettingsOf(records);
  const after = now - (now % HOUR) - DAY;
  const today = dateAt(now, zone);
  const inputs = [plan, settings, records.Stage, records.CareEvent, zone, conventions, after, today, count];
  if (!remembered?.inputs.every((input, index) => input === inputs[index])) {
    const careEvents = records.CareEvent.rows().map(({ data }) => data);
    const sources = { plan, settings, stages: stagesIn(records.Stage), careEvents };
    const alerts = wantedReminders(sources, zone, after, count, conventions)
      // A change's title says "today" or "tomorrow", which is wrong once its morning's date is over.
      .filter(({ kind, dueDate }) => kind !== 'change_due' || dueDate >= today)
      .map(alertOf);
    remembered = { inputs, alerts };
  }
  return remembered.alerts;
}

/**
 * Every notification that this device should have waiting or on show, the most urgent first.
 * The running break's latest alert and the last day's reminders stay in the list after their time:
 * they may be on show, or still on their way.
 */
export function wantedAlerts(situation: AlertSituation, reminderCount = MAX_REMINDERS): Alert[] {
  const { records, deviceId } = situation;
  if (!reminderSettingsOf(records).pushOn) return [];
  const removal = currentBreak(records);
  const overrun = removal?.notification?.deviceId === deviceId ? breakAlerts(removal, situation) : [];
  return [
    ...overrun,
    ...testAlerts(situation),
    ...chewieAlerts(situation),
    ...reminderAlerts(situation, reminderCount),
  ];
}
