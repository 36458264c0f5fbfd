import type { ReminderSettings } from '../records/reminders';
import { addDays, type LocalDate } from '../time/dates';
import { formatDate } from '../time/format';
import { treatmentOn } from '../treatment/day';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName, daysAheadInWords } from '../treatment/wording';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

export type ChangeSettings = Pick<ReminderSettings, 'changeLeadDays' | 'changeMinuteOfDay'>;

export interface UpcomingChange {
  series: TreatmentSeries;
  number: number;
  date: LocalDate;
}

/** The unmarked changes from a date on, in order. Those behind a pause with no end have no date yet, and are left out. */
export function upcomingChanges(treatment: Treatment, from: LocalDate): UpcomingChange[] {
  return treatment.series.flatMap((series) =>
    series.stretches
      .slice(1)
      .filter(({ startMarked, startDate }) => !startMarked && startDate >= from)
      .filter(({ startDate }) => !treatmentOn(treatment, startDate).paused)
      .map(({ number, startDate }) => ({ series, number, date: startDate })),
  );
}

function reminderOf(id: string, dueDate: LocalDate, minuteOfDay: number, changes: UpcomingChange[]): PlannedReminder {
  const [{ series, number, date }] = changes;
  return {
    id,
    kind: 'change_due',
    dueDate,
    minuteOfDay,
    namesTheDay: true,
    ...(date === dueDate && { change: { seriesId: series.id, number, date } }),
    wording: (conventions) => ({
      title: `Change to ${alignerName(series, number).toLowerCase()} ${daysAheadInWords(dueDate, date)}`,
      body: changes
        .map((change) => {
          const aligner = `${alignerName(change.series, change.number)} of ${change.series.alignerCount}`;
          return `${aligner} starts on ${formatDate(change.date, 'long', conventions)}.`;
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
