import type { Language } from '@/lib/domain/language/languages';
import type { Row } from '@/lib/domain/records/entities';
import type { ReminderSettings } from '@/lib/domain/records/reminders';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

import type { Tables } from '../db/schema';
import type { LiveRecords } from '../sync/record-rows';
import type { Letter } from './letters';

export const OVERRUN_GRACE = 5 * MINUTE;

/** Someone with a verified address and email turned on. */
export interface Recipient {
  records: LiveRecords;
  settings: ReminderSettings;
  /** Where the app was last used, if it has said. */
  zone?: Zone | null;
  language: Language;
  log: Tables['mail_log'][];
}

export interface WantedMail {
  /** Its name in the mail log. */
  key: string;
  dueAt: Instant;
  /** How long after `dueAt` it is still worth sending. */
  lateness: number;
  /** Null when the records may yet call for a mail, and are only to be looked at again at `dueAt`. */
  letter: Letter | null;
  /** The record to mark as sent or failed. */
  notification?: Row<'Notification'>;
}

const REMINDER_SOURCES = new Set<SyncRecord['entity']>([
  'Plan',
  'Stage',
  'Series',
  'TimeOff',
  'CareEvent',
  'Profile',
  'ReminderSettings',
]);

/** The earliest that a write could make a mail due. Whether it does is judged then, from the records as they stand. */
export function mailDueAfter(entity: SyncRecord['entity'], moment: Instant | null, now: Instant): Instant {
  if (REMINDER_SOURCES.has(entity)) return now;
  return entity === 'Notification' && moment !== null ? moment + OVERRUN_GRACE : Infinity;
}
