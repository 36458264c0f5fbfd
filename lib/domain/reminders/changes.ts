import { sentences, t } from '../language';
import type { ReminderSettings } from '../records/reminders';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import { type Conventions, formatDate } from '../time/format';
import { treatmentOn } from '../treatment/day';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName } from '../treatment/wording';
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

function changeTitle({ series, number }: UpcomingChange, days: number): string {
  if (number === null) {
    return series.kind === 'night-retainer'
      ? t(
          '{days, plural, =0 {Change to night retainers today} =1 {Change to night retainers tomorrow} other {Change to night retainers in # days}}',
          { days },
        )
      : t(
          '{days, plural, =0 {Change to retainers today} =1 {Change to retainers tomorrow} other {Change to retainers in # days}}',
          { days },
        );
  }
  return series.isPlan
    ? t(
        '{days, plural, =0 {Change to aligner {number} today} =1 {Change to aligner {number} tomorrow} other {Change to aligner {number} in # days}}',
        { days, number },
      )
    : t(
        '{days, plural, =0 {Change to refinement aligner {number} today} =1 {Change to refinement aligner {number} tomorrow} other {Change to refinement aligner {number} in # days}}',
        { days, number },
      );
}

function startSentence(change: UpcomingChange, conventions: Conventions): string {
  const [name, date] = [changeName(change), formatDate(change.date, 'long', conventions)];
  return change.number === null
    ? t('{series} start on {date}.', { series: name, date })
    : t('{aligner} of {count} starts on {date}.', { aligner: name, count: change.series.alignerCount, date });
}

function reminderOf(id: string, dueDate: LocalDate, minuteOfDay: number, changes: UpcomingChange[]): PlannedReminder {
  const [{ series, number, date }] = changes;
  return {
    id,
    kind: 'change_due',
    dueDate,
    minuteOfDay,
    holdsFor: 'its-date',
    // A series begins by its date, so its first day has nothing to mark.
    ...(date === dueDate &&
      number !== null &&
      date > series.startDate && { change: { seriesId: series.id, number, date } }),
    wording: (conventions) => ({
      title: changeTitle(changes[0], daysBetween(dueDate, date)),
      body: sentences(...changes.map((change) => startSentence(change, conventions))),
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
