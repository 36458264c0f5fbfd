import type { Language } from '@/lib/domain/language/languages';
import type { Row } from '@/lib/domain/records/entities';
import type { Plan } from '@/lib/domain/records/plan';
import type { ReminderSettings } from '@/lib/domain/records/reminders';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

import type { Tables } from '../db/schema';
import type { Letter } from './letters';

/** Someone with a verified address and email turned on. */
export interface Recipient {
  userId: string;
  plan: Plan | null;
  settings: ReminderSettings;
  /** Where the app was last used, if it has said. */
  zone: Zone | null;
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
