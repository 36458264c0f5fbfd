/** When a toothbrush or a cleaning is next due, and the appointments ahead. An event anchors nothing before its date. */
import { CARE_LABELS, careTypeOf } from '../plan/care-events';
import type { CareEvent } from '../records/care';
import type { ReminderSettings } from '../records/reminders';
import { addDays, addMonths, daysBetween, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { formatDate } from '../time/format';
import { afterWearing, pausedDaysOf } from '../treatment/pauses';
import type { Treatment } from '../treatment/treatment';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

type DatedCare = Pick<CareEvent, 'type' | 'date'>;

export interface CareSources {
  treatment: Treatment;
  careEvents: readonly DatedCare[];
  settings: Pick<ReminderSettings, 'toothbrushCycleDays' | 'cleaningCycleMonths'>;
}

const RECURRING = {
  toothbrush: {
    title: 'Time for a new toothbrush',
    last: 'You last replaced it',
    setting: 'toothbrushCycleDays',
    add: addDays,
    longestUnitDays: 1,
  },
  cleaning: {
    title: 'Time for a dental cleaning',
    last: 'Your last cleaning was',
    setting: 'cleaningCycleMonths',
    add: addMonths,
    longestUnitDays: 31,
  },
} as const;

export type RecurringCare = keyof typeof RECURRING;
export const RECURRING_CARE = Object.keys(RECURRING) as RecurringCare[];

function datesOf(kind: RecurringCare, careEvents: readonly DatedCare[]): LocalDate[] {
  return careEvents.flatMap(({ type, date }) => (type === kind ? date : [])).sort();
}

export interface CareOutlook {
  /** Before today when it is overdue. */
  dueDate: LocalDate;
  /** Null when none is recorded, and the count runs from the plan start. */
  lastDone: LocalDate | null;
  bookedFor: LocalDate | null;
}

export function careOutlook(kind: RecurringCare, { treatment, careEvents, settings }: CareSources): CareOutlook {
  const { add, setting } = RECURRING[kind];
  const dates = datesOf(kind, careEvents);
  const lastDone = dates.findLast((date) => date <= treatment.today) ?? null;
  return {
    lastDone,
    dueDate: add(lastDone ?? treatment.startDate, settings[setting]),
    bookedFor: dates.find((date) => date > treatment.today) ?? null,
  };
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
  const pauses = pausedDaysOf(treatment.timeOff, treatment.today);
  const firstDay = toDayNumber(from);
  const searchFrom = fromDayNumber(Math.min(firstDay, pauses.find(({ end }) => end >= firstDay)?.start ?? firstDay));
  const dates = datesOf(kind, careEvents);
  const anchors = [dates.findLast((date) => date <= from), ...dates.filter((date) => date > from)];

  const reminders = new Map<LocalDate, PlannedReminder>();
  anchors.forEach((event, index) => {
    const [anchor, nextAnchor] = [event ?? treatment.startDate, anchors[index + 1]];
    const wording: PlannedReminder['wording'] = (conventions) => {
      const since = `${event ? last : 'Your plan started'} on ${formatDate(anchor, 'withYear', conventions)}.`;
      return { title, body: `${since} Add it to the calendar when it is done, and the count starts again.` };
    };
    let cycles = Math.max(1, Math.floor(daysBetween(anchor, searchFrom) / (cycle * longestUnitDays)));
    for (; reminders.size < limit; cycles += 1) {
      // From the anchor and not from the cycle before, or a short month would pull all later ones back.
      const dueDate = fromDayNumber(afterWearing(toDayNumber(add(anchor, cycles * cycle)), 0, pauses));
      if (nextAnchor && dueDate >= nextAnchor) return;
      if (dueDate < from) continue;
      const id = `${kind}-${dueDate}`;
      reminders.set(dueDate, { id, kind, dueDate, minuteOfDay: REMINDER_MINUTE_OF_DAY, namesTheDay: false, wording });
    }
  });
  return [...reminders.values()];
}

/** `Checkup`, `Checkup and dental cleaning`. */
export function appointmentName(events: readonly DatedCare[]): string {
  const names = events.map(careTypeOf).map((type) => (type === 'other' ? 'Appointment' : CARE_LABELS[type]));
  return [...new Set(names)]
    .sort()
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(' and ');
}

/** One on the morning before each date that has care events. */
export function appointmentReminders(careEvents: readonly DatedCare[], from: LocalDate): PlannedReminder[] {
  const ahead = careEvents.filter(({ date }) => date > from);
  return [...new Set(ahead.map(({ date }) => date))].map((date) => ({
    id: `appointment-${addDays(date, -1)}`,
    kind: 'appointment',
    dueDate: addDays(date, -1),
    minuteOfDay: REMINDER_MINUTE_OF_DAY,
    namesTheDay: true,
    wording: (conventions) => ({
      title: `${appointmentName(ahead.filter((event) => event.date === date))} tomorrow`,
      body: `It is in your calendar for ${formatDate(date, 'long', conventions)}.`,
    }),
  }));
}

/** Today shows an event from the day before. Elastics or a toothbrush dated today are a note of something already done. */
export function isNearAppointment({ type, date }: DatedCare, today: LocalDate): boolean {
  return date === today ? type !== 'elastics' && type !== 'toothbrush' : date > today && date === addDays(today, 1);
}
