import { DEFAULT_CHEWIE_PLAN } from '../chewies/timer';
import type { Fields } from './content';
import type { Entity } from './entities';
import { DEFAULT_REMINDER_SETTINGS } from './settings';

/**
 * The values that were in force before a record was first written, or null if nothing stood in for it.
 * Writing them down is no edit, so two devices that each change their first setting undo nothing of each other's.
 */
export function impliedBefore(entity: Entity, written: Fields): Fields | null {
  if (entity === 'ReminderSettings') return DEFAULT_REMINDER_SETTINGS;
  if (entity === 'ChewiePlan') return DEFAULT_CHEWIE_PLAN;
  const { wearDays, daysEdited, startDate } = written;
  return entity === 'Stage' && !daysEdited ? { wearDays, daysEdited, startDate } : null;
}
