import type { LocalDate } from '../time/dates';
import type { Conventions } from '../time/format';
import type { Instant } from '../time/units';
import type { PlannedChange } from '../treatment/edits/marks';

export const REMINDER_MINUTE_OF_DAY = 9 * 60;

export type ReminderKind = 'change_due' | 'toothbrush' | 'cleaning' | 'appointment';

export interface Reminder {
  /** Made of the kind and the due date, so a change of zone or of time moves a reminder and does not replace it. */
  id: string;
  kind: ReminderKind;
  /** The date on which it fires. */
  dueDate: LocalDate;
  fireAt: Instant;
  /** It is not given from this time on: its "today" or "tomorrow" would be untrue, or it is a day late. */
  expiresAt: Instant;
  title: string;
  body: string;
  /** Only on the alert of the change day itself. */
  change?: PlannedChange;
}

/** A reminder before it has a zone. Its words wait until it is known to be wanted, as formatting dates is slow. */
export interface PlannedReminder extends Pick<Reminder, 'id' | 'kind' | 'dueDate' | 'change'> {
  minuteOfDay: number;
  /** How long after it fires its words are true. Those that say "today" or "tomorrow" hold only on its own date. */
  holdsFor: number | 'its-date';
  wording(conventions: Conventions): Pick<Reminder, 'title' | 'body'>;
}
