/** The change, care and appointment reminders that are wanted. The device and the server's mail both use this list. */
import { type Conventions, NEUTRAL_CONVENTIONS } from '../time/format';
import type { Instant } from '../time/units';
import { dateAt, dayBounds, instantAt, type Zone } from '../time/zones';
import { treatmentOn } from '../treatment/day';
import { appointmentReminders } from './appointments';
import { careReminders, type CareSources, RECURRING_CARE } from './care';
import { changeReminders, type ChangeSettings } from './changes';
import type { PlannedReminder, Reminder } from './reminder';

type ReminderSources = CareSources & { settings: ChangeSettings };

function byTime(a: PlannedReminder, b: PlannedReminder): number {
  return a.dueDate === b.dueDate ? a.minuteOfDay - b.minuteOfDay : a.dueDate < b.dueDate ? -1 : 1;
}

/** The next `limit` that fire later than `after`, earliest first, at their times of day in the zone. */
export function upcomingReminders(
  sources: ReminderSources,
  zone: Zone,
  after: Instant,
  limit: number,
  conventions: Conventions = NEUTRAL_CONVENTIONS,
): Reminder[] {
  const { treatment, settings, careEvents } = sources;
  const from = dateAt(after, zone);
  const planned = [
    ...changeReminders(treatment, settings, from),
    // One more than the limit, as the first may have fired earlier that day.
    ...RECURRING_CARE.flatMap((kind) => careReminders(kind, sources, from, limit + 1)),
    ...appointmentReminders(careEvents, from),
  ].sort(byTime);

  const reminders: Reminder[] = [];
  // Every later toothbrush or cleaning shares the first one's wording, so it is worked out once.
  const worded = new Map<PlannedReminder['wording'], Pick<Reminder, 'title' | 'body'>>();
  for (const { id, kind, dueDate, change, minuteOfDay, holdsFor, wording } of planned) {
    if (reminders.length === limit) break;
    const fireAt = instantAt({ date: dueDate, minuteOfDay }, zone);
    if (fireAt <= after || treatmentOn(treatment, dueDate).paused) continue;
    const expiresAt = holdsFor === 'its-date' ? dayBounds(dueDate, zone).to : fireAt + holdsFor;
    if (!worded.has(wording)) worded.set(wording, wording(conventions));
    const { title, body } = worded.get(wording)!;
    reminders.push({ id, kind, dueDate, fireAt, expiresAt, title, body, change });
  }
  return reminders;
}
