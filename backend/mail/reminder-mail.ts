import { wantedReminders } from '@/lib/domain/reminders/wanted';
import type { Instant } from '@/lib/domain/time/units';

import type { Database } from '../db/database';
import { readLatest, readLive } from '../sync/record-rows';
import { REMINDER_LATENESS } from './timing';
import type { Recipient, WantedMail } from './wanted-mail';

/** Three kinds on each of two mornings can be due together. One more says when to look again. */
const REMINDERS_AHEAD = 7;

/** The same reminders that the device shows, from a day ago onwards. */
export async function wantedReminderMail(
  database: Database,
  recipient: Recipient,
  now: Instant,
): Promise<WantedMail[]> {
  const { userId, plan, settings } = recipient;
  if (!plan) return [];
  const stages = await readLive(database, userId, 'Stage');
  const care = [
    ...(await readLatest(database, userId, 'CareEvent', 1, { type: 'toothbrush' })),
    ...(await readLatest(database, userId, 'CareEvent', 1, { type: 'cleaning' })),
  ];
  // A client that sends no Profile still names a zone on each session.
  const zone =
    recipient.zone ?? plan.fixedTz ?? (await readLatest(database, userId, 'WearSession', 1)).at(0)?.data.startTz;
  const sources = { plan, settings, stages: stages.map(({ data }) => data), careEvents: care.map(({ data }) => data) };
  return wantedReminders(sources, zone ?? 'UTC', now - REMINDER_LATENESS, REMINDERS_AHEAD).map(
    ({ id, fireAt, title, body }) => ({
      key: id,
      dueAt: fireAt,
      lateness: REMINDER_LATENESS,
      letter: { subject: title, paragraphs: [body] },
    }),
  );
}
