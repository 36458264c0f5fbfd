import type { ReminderSettings } from '../records/reminders';
import { addDays, type LocalDate } from '../time/dates';
import { formatDate } from '../time/format';
import { treatmentOn } from '../treatment/day';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName, daysAheadInWords } from '../treatment/wording';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

export type ChangeSettings = Pick<ReminderSettings, 'changeLeadDays' | 'changeMinuteOfDay'>;

interface UpcomingChange {
  series: TreatmentSeries;
  /** Null for the start of retainers. */
  number: number | null;
  date: LocalDate;
}

/** A series that was added ahead begins with a change too. */
function unansweredChanges(series: TreatmentSeries): UpcomingChange[] {
  const { isPlan, startMarked, startDate, until, stints } = series;
  const later = stints
    .slice(1)
    .filter((stint) => !stint.confirmed)
    .map((stint) => ({ series, number: stint.number, date: stint.startDate }));
  if (isPlan || startMarked || startDate === until) return later;
  return [{ series, number: stints.at(0)?.number ?? null, date: startDate }, ...later];
}

/** The unanswered changes from a date on, in order. Those behind a pause with no end have no date yet, and are left out. */
export function upcomingChanges(treatment: Treatment, from: LocalDate): UpcomingChange[] {
  return treatment.series
    .flatMap(unansweredChanges)
    .filter(({ date }) => date >= from && !treatmentOn(treatment, date).paused);
}

/** `Aligner 3`, `Night retainers`. */
export function changeName({ series, number }: UpcomingChange): string {
  return number === null ? series.name : alignerName(series, number);
}

function reminderOf(id: string, dueDate: LocalDate, minuteOfDay: number, changes: UpcomingChange[]): PlannedReminder {
  const [{ series, number, date }] = changes;
  return {
    id,
    kind: 'change_due',
    dueDate,
    minuteOfDay,
    namesTheDay: true,
    // A series begins by its date, so its first day has nothing to mark.
    ...(date === dueDate &&
      number !== null &&
      date > series.startDate && { change: { seriesId: series.id, number, date } }),
    wording: (conventions) => ({
      title: `Change to ${changeName(changes[0]).toLowerCase()} ${daysAheadInWords(dueDate, date)}`,
      body: changes
        .map((change) => {
          const starts = change.number === null ? 'start' : `of ${change.series.alignerCount} starts`;
          return `${changeName(change)} ${starts} on ${formatDate(change.date, 'long', conventions)}.`;
        })
        .join(' '),
    }),
  };
}

/** Each change's advance notice and due alert. A notice that comes at the same time as an alert is part of it. */
export function changeReminders(
  treatment: Treatment,
  { changeLeadDays, changeMinuteOfDay }: ChangeSettings,
  from: LocalDate,
): PlannedReminder[] {
  const changes = upcomingChanges(treatment, from);
  const dueOn = new Map(changes.map((change) => [change.date, change]));
  const noticeOn = new Map(
    changeLeadDays > 0 ? changes.map((change) => [addDays(change.date, -changeLeadDays), change]) : [],
  );
  return [...new Set([...dueOn.keys(), ...noticeOn.keys()])].flatMap((date) => {
    const [id, due, notice] = [`change_due-${date}`, dueOn.get(date), noticeOn.get(date)];
    if (!due) return reminderOf(id, date, REMINDER_MINUTE_OF_DAY, [notice!]);
    if (!notice) return reminderOf(id, date, changeMinuteOfDay, [due]);
    if (changeMinuteOfDay === REMINDER_MINUTE_OF_DAY) return reminderOf(id, date, changeMinuteOfDay, [due, notice]);
    return [
      reminderOf(id, date, changeMinuteOfDay, [due]),
      reminderOf(`${id}-notice`, date, REMINDER_MINUTE_OF_DAY, [notice]),
    ];
  });
}
