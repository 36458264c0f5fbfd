import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { DAY, type Instant, MINUTE, SECOND } from '@/lib/domain/time/units';

export const OVERRUN_GRACE = 5 * MINUTE;
export const OVERRUN_LATENESS = 30 * MINUTE;
export const REMINDER_LATENESS = DAY;
export const MAX_ATTEMPTS = 15;
/** Each attempt that goes unconfirmed may have arrived, and not every mailbox drops a repeat. */
export const MAX_UNCONFIRMED_ATTEMPTS = 3;

/** Five seconds, doubling, up to a tenth of how late the mail may be. */
export function retryDelay(attempts: number, lateness: number): number {
  return Math.min(5 * SECOND * 2 ** (attempts - 1), lateness / 10);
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
