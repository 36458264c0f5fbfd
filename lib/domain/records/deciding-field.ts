import type { Fields } from './content';

/**
 * The field whose edit time decides which of two versions gives `name` its value. That is nearly always itself. But a
 * new default also writes a stage's days, and must not replace days that the wearer set on another device.
 */
export function decidingField(entity: string, name: string, one: Fields, other: Fields): string {
  const isOwnAgainstDefault = entity === 'Stage' && name === 'wearDays' && !one.daysEdited !== !other.daysEdited;
  return isOwnAgainstDefault ? 'daysEdited' : name;
}
