/** When a toothbrush or a cleaning is next due. An event anchors nothing before its date. */
import { sentences, t } from '../language';
import type { ReminderSettings } from '../records/reminders';
import { addDays, addMonths, daysBetween, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { formatDate } from '../time/format';
import { DAY } from '../time/units';
import { afterWearing } from '../treatment/pauses';
import type { Treatment } from '../treatment/treatment';
import type { DatedCare } from './appointments';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

export interface CareSources {
  treatment: Treatment;
  careEvents: readonly DatedCare[];
  settings: Pick<ReminderSettings, 'toothbrushCycleDays' | 'cleaningCycleMonths'>;
}

const RECURRING = {
  toothbrush: {
    title: () => t('Time for a new toothbrush'),
    last: (date: string) => t('You last replaced it on {date}.', { date, context: 'toothbrush' }),
    setting: 'toothbrushCycleDays',
    add: addDays,
    longestUnitDays: 1,
  },
  cleaning: {
    title: () => t('Time for a dental cleaning'),
    last: (date: string) => t('Your last cleaning was on {date}.', { date }),
    setting: 'cleaningCycleMonths',
    add: addMonths,
    longestUnitDays: 31,
  },
} as const;

type RecurringCare = keyof typeof RECURRING;
export const RECURRING_CARE = Object.keys(RECURRING) as RecurringCare[];

function datesOf(kind: RecurringCare, careEvents: readonly DatedCare[]): LocalDate[] {
  return careEvents.flatMap(({ type, date }) => (type === kind ? date : [])).sort();
}

interface CareOutlook {
  /** Before today when it is overdue. */
  dueDate: LocalDate;
  /** Null when none is recorded, and the count runs from the plan start. */
  lastDone: LocalDate | null;
}

export function careOutlook(kind: RecurringCare, { treatment, careEvents, settings }: CareSources): CareOutlook {
  const { add, setting } = RECURRING[kind];
  const lastDone = datesOf(kind, careEvents).findLast((date) => date <= treatment.today) ?? null;
  return { lastDone, dueDate: add(lastDone ?? treatment.startDate, settings[setting]) };
}

/** The next `limit` from a date on. An ignored one recurs each cycle, and one that falls in a pause comes after it. */
export function careReminders(
  kind: RecurringCare,
  { treatment, careEvents, settings }: CareSources,
  from: LocalDate,
  limit: number,
): PlannedReminder[] {
  const { title, last, add, setting, longestUnitDays } = RECURRING[kind];
  const cycle = settings[setting];
  const { pauses } = treatment;
  const firstDay = toDayNumber(from);
  // One that came due in a pause which reaches `from` is still to be given, so the search begins with that pause.
  const searchFrom = fromDayNumber(Math.min(firstDay, pauses.find(({ end }) => end >= firstDay)?.start ?? firstDay));
  const dates = datesOf(kind, careEvents);
  // The count runs from the latest event, and starts again at each one that is booked ahead.
  const anchors = [dates.findLast((date) => date <= from), ...dates.filter((date) => date > from)];

  const reminders = new Map<LocalDate, PlannedReminder>();
  anchors.forEach((event, index) => {
    const [anchor, nextAnchor] = [event ?? treatment.startDate, anchors[index + 1]];
    const wording: PlannedReminder['wording'] = (conventions) => {
      const date = formatDate(anchor, 'withYear', conventions);
      const since = event ? last(date) : t('Your plan started on {date}.', { date });
      return {
        title: title(),
        body: sentences(since, t('Add it to the calendar when it is done, and the count starts again.')),
      };
    };
    // A month has at most 31 days, so this passes over only cycles that are surely past.
    let cycles = Math.max(1, Math.floor(daysBetween(anchor, searchFrom) / (cycle * longestUnitDays)));
    for (; reminders.size < limit; cycles += 1) {
      // From the anchor and not from the cycle before, or a short month would pull all later ones back.
      const dueDate = fromDayNumber(afterWearing(toDayNumber(add(anchor, cycles * cycle)), 0, pauses));
      if (nextAnchor && dueDate >= nextAnchor) return;
      if (dueDate < from) continue;
      const id = `${kind}-${dueDate}`;
      reminders.set(dueDate, { id, kind, dueDate, minuteOfDay: REMINDER_MINUTE_OF_DAY, holdsFor: DAY, wording });
    }
  });
  return [...reminders.values()];
}
