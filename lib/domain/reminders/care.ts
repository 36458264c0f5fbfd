/** When a toothbrush or a cleaning is next due, and the appointments ahead. An event anchors nothing before its date. */
import { byCareTime, CARE_LABELS, careTypeOf } from '../plan/care-events';
import type { CareEvent } from '../records/care';
import type { ReminderSettings } from '../records/reminders';
import { addDays, addMonths, daysBetween, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { type Conventions, formatDate, formatMinuteOfDay } from '../time/format';
import { DAY, HOUR, MINUTE } from '../time/units';
import { afterWearing, pausedDaysOf } from '../treatment/pauses';
import type { Treatment } from '../treatment/treatment';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

export type DatedCare = Pick<CareEvent, 'type' | 'date' | 'minuteOfDay' | 'done'>;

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
  return {
    lastDone,
    dueDate: add(lastDone ?? treatment.startDate, settings[setting]),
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
  const names = events.map(careTypeOf).map((type) => (type === 'other' ? 'Appointment' : CARE_LABELS[type]()));
  return [...new Set(names)]
    .sort()
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(' and ');
}

/** How long before an appointment's time its second reminder comes: enough to get there. */
const APPOINTMENT_LEAD = HOUR;

function morningBefore(date: LocalDate, events: readonly DatedCare[]): PlannedReminder {
  const dueDate = addDays(date, -1);
  const time = [...events].sort(byCareTime).find(({ minuteOfDay }) => minuteOfDay != null)?.minuteOfDay;
  const wording: PlannedReminder['wording'] = (conventions) => {
    const day = formatDate(date, 'long', conventions);
    return {
      title: `${appointmentName(events)} tomorrow`,
      body:
        time == null
          ? `It is in your calendar for ${day}.`
          : `It is in your calendar for ${day} at ${formatMinuteOfDay(time, conventions)}.`,
    };
  };
  const id = `appointment-${dueDate}`;
  return { id, kind: 'appointment', dueDate, minuteOfDay: REMINDER_MINUTE_OF_DAY, namesTheDay: true, wording };
}

/** Before an appointment at 00:30, this falls on the evening before. */
function shortlyBefore(date: LocalDate, time: number, events: readonly DatedCare[]): PlannedReminder {
  const minute = time - APPOINTMENT_LEAD / MINUTE;
  return {
    id: `appointment-${date}-${time}`,
    kind: 'appointment',
    dueDate: minute < 0 ? addDays(date, -1) : date,
    minuteOfDay: minute < 0 ? minute + DAY / MINUTE : minute,
    namesTheDay: false,
    holdsForMs: APPOINTMENT_LEAD,
    wording: (conventions) => ({
      title: `${appointmentName(events)} at ${formatMinuteOfDay(time, conventions)}`,
      body: 'Your appointment is coming up.',
    }),
  };
}

/** One on the morning before each date that has appointments, and one shortly before each time that is given. */
export function appointmentReminders(careEvents: readonly DatedCare[], from: LocalDate): PlannedReminder[] {
  const ahead = careEvents.filter(({ date, done }) => date >= from && !done);
  return [...new Set(ahead.map(({ date }) => date))].flatMap((date) => {
    const events = ahead.filter((event) => event.date === date);
    const times = [...new Set(events.flatMap(({ minuteOfDay }) => minuteOfDay ?? []))];
    const at = (time: number): DatedCare[] => events.filter(({ minuteOfDay }) => minuteOfDay === time);
    return [morningBefore(date, events), ...times.map((time) => shortlyBefore(date, time, at(time)))];
  });
}

/** Something booked for today or later. With no time, elastics or a toothbrush dated today are a note of something done. */
export function isAppointment({ type, date, minuteOfDay, done }: DatedCare, today: LocalDate): boolean {
  if (date !== today) return date > today;
  return !done && (minuteOfDay != null || (type !== 'elastics' && type !== 'toothbrush'));
}

/** Today shows an appointment from the day before. */
export function isNearAppointment(event: DatedCare, today: LocalDate): boolean {
  return isAppointment(event, today) && event.date <= addDays(today, 1);
}

/** `Checkup tomorrow`, `Checkup today at 15:40`. For one that is near. */
export function nearAppointmentTitle(event: DatedCare, today: LocalDate, conventions: Conventions): string {
  const [name, isToday] = [appointmentName([event]), event.date === today];
  if (event.minuteOfDay == null) return isToday ? `${name} today` : `${name} tomorrow`;
  const time = formatMinuteOfDay(event.minuteOfDay, conventions);
  return isToday ? `${name} today at ${time}` : `${name} tomorrow at ${time}`;
}
