import type { Fields } from './content';

/** The field whose edit time decides which of two versions gives `name` its value. That is nearly always itself. */
export function decidingField(entity: string, name: string, one: Fields, other: Fields): string {
  // A new default also writes a stage's days, and must not replace days that the wearer set on another device.
  if (entity === 'Stage' && name === 'wearDays' && !one.daysEdited !== !other.daysEdited) return 'daysEdited';
  // The server's `sent` is about the alert's time before it was moved. A cancellation holds for any time.
  if (entity === 'Notification' && name === 'state' && one.fireAtUtc !== other.fireAtUtc)
    return one.state === 'cancelled' || other.state === 'cancelled' ? name : 'fireAtUtc';
  return name;
}
