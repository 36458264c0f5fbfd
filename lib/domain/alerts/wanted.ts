/** Every notification that a device should have, worked out afresh from its records. */
import { chewieTimer, chewieTimerEnd } from '../chewies/timer';
import { sentences, t } from '../language';
import { factsForAlert } from '../plan/aligner-facts';
import { type Edit, localValue } from '../records/records';
import { reminderSettingsOf } from '../records/settings';
import { rememberLast } from '../remember-last';
import type { Reminder } from '../reminders/reminder';
import { upcomingReminders } from '../reminders/upcoming';
import { DAY, HOUR, type Instant, SECOND } from '../time/units';
import { type WearView, wearViewOf } from '../wear/view';
import type { Alert } from './alert';
import type { AlertSituation } from './situation';
import { bedtimeReminders, breakAlertedHere, outTimeNotice, overrunAlerts, shadeTimer } from './wear-alerts';

/** Android allows 50 pending triggers, of which the widget takes one. iOS allows 64. */
const MAX_ALERTS = 49;
const MAX_REMINDERS = 40;
/** An open page renews its list each hour, so it needs only those from yesterday to the next few mornings. */
export const REMINDERS_WHILE_OPEN = 10;

/** Long enough to lock the phone, which is the case worth testing. */
export const TEST_ALERT_DELAY_SECONDS = 5;

const testAlertAt = localValue<Instant>('testAlertAt');

export const sendTestAlert: Edit = (_records, { now }) => [testAlertAt.set(now + TEST_ALERT_DELAY_SECONDS * SECOND)];

function testAlerts({ records, now }: AlertSituation): Alert[] {
  const fireAt = testAlertAt.read(records);
  if (fireAt === null || Math.abs(now - fireAt) > HOUR) return [];
  const body = t('An alert like this one comes when your aligners stay out past your limit.');
  return [{ id: `test-${fireAt}`, kind: 'overrun', fireAt, title: t('Test alert'), body }];
}

function chewieAlerts({ records }: AlertSituation): Alert[] {
  const fireAt = chewieTimerEnd(chewieTimer.read(records));
  if (fireAt === null) return [];
  const [title, body] = [t('Chewie session finished'), t('Your timer has ended.')];
  return [{ id: `chewie-${fireAt}`, kind: 'chewie', fireAt, title, body, route: '/more/chewies' }];
}

/** A change is marked on Today, which also has an appointment's card. Care is added in the calendar. */
function alertOf({ id, kind, fireAt, title, body, change }: Reminder, userId: string): Alert {
  const route = kind === 'change_due' || kind === 'appointment' ? '/' : '/calendar';
  const alert: Alert = { id, kind: 'reminder', fireAt, title, body, route };
  return change ? { ...alert, buttons: 'change', mark: { userId, change } } : alert;
}

const remembered = rememberLast<Reminder[]>();

/** A tap changes none of the inputs, so it does not pay for forty reminders' dates and wording again. */
function reminderAlerts(view: WearView, situation: AlertSituation, count: number): Alert[] {
  const { treatment } = view;
  const { records, now, zone, conventions } = situation;
  const settings = reminderSettingsOf(records);
  const after = now - (now % HOUR) - DAY;
  const inputs = [treatment, settings, records.CareEvent, zone, conventions, after, count];
  const reminders = remembered(inputs, () => {
    const sources = { treatment, settings, careEvents: records.CareEvent.rows().map(({ data }) => data) };
    return upcomingReminders(sources, zone, after, count, conventions);
  });
  return reminders
    .filter(({ expiresAt }) => expiresAt > now)
    .map((due) => {
      const facts = due.change && factsForAlert(view, due.change, conventions);
      return alertOf(facts ? { ...due, body: sentences(facts, due.body) } : due, records.userId);
    });
}

/**
 * Every notification that this device should have waiting or on show, the most urgent first.
 * The running break's latest alert and the last day's reminders stay in the list after their time:
 * they may be on show, or still on their way.
 */
export function wantedAlerts(situation: AlertSituation, reminderCount = MAX_REMINDERS): Alert[] {
  const { records, now, zone } = situation;
  const view = wearViewOf(records, now, zone);
  if (!view || !reminderSettingsOf(records).pushOn) return [];
  const running = breakAlertedHere(situation);
  return [
    ...(running ? [...overrunAlerts(running, view, situation), ...outTimeNotice(running, view, situation)] : []),
    ...shadeTimer(view, situation),
    ...testAlerts(situation),
    ...chewieAlerts(situation),
    ...bedtimeReminders(view, situation),
    ...reminderAlerts(view, situation, reminderCount),
  ].slice(0, MAX_ALERTS);
}
