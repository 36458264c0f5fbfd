import type { CareEvent } from '@/lib/domain/records/care';
import { withDefaultSettings } from '@/lib/domain/records/settings';
import { RECURRING_CARE } from '@/lib/domain/reminders/care';
import { upcomingReminders } from '@/lib/domain/reminders/upcoming';
import { DAY, type Instant } from '@/lib/domain/time/units';
import { treatmentOn } from '@/lib/domain/treatment/day';

import type { LiveRecords } from '../sync/record-rows';
import type { Recipient, WantedMail } from './wanted-mail';

const REMINDER_LATENESS = DAY;
/** Five reminders on each of two days can be due together. One more says when to look again. */
const REMINDERS_AHEAD = 11;
/** Reaches back past yesterday in every zone. */
const RECENT = 3 * DAY;

/** The events from a few days ago onwards, and the latest earlier one of each kind that recurs. */
async function readCareEvents(records: LiveRecords, now: Instant): Promise<CareEvent[]> {
  const events = await records.all('CareEvent', (query) => query.where('moment', '>=', now - RECENT));
  for (const type of RECURRING_CARE) {
    const known = events.filter(({ data }) => data.type === type).length;
    events.push(...(await records.latest('CareEvent', known + 1, { type })).slice(known));
  }
  return events.map(({ data }) => data);
}

/** The same reminders that the device shows, for as long as their words are true. */
export async function wantedReminderMail(recipient: Recipient, now: Instant): Promise<WantedMail[]> {
  const { records } = recipient;
  // A client that sends no Profile still names a zone on each session.
  const zone =
    recipient.zone ??
    (await records.only('Plan'))?.fixedTz ??
    (await records.latest('WearSession', 1)).at(0)?.data.startTz ??
    'UTC';
  const treatment = await records.treatment(now, zone);
  if (!treatment) return [];

  const settings = withDefaultSettings(recipient.settings);
  const careEvents = await readCareEvents(records, now);
  // During a pause, not even a reminder that came due before it is mailed.
  const after = treatmentOn(treatment, treatment.today).paused ? now : now - REMINDER_LATENESS;
  return upcomingReminders({ treatment, settings, careEvents }, zone, after, REMINDERS_AHEAD)
    .filter(({ expiresAt }) => expiresAt > now)
    .map(({ id, fireAt, expiresAt, title, body }) => ({
      key: id,
      dueAt: fireAt,
      lateness: expiresAt - fireAt,
      letter: { subject: title, paragraphs: [body] },
    }));
}
