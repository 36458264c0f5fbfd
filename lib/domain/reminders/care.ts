/** When a toothbrush or a cleaning is next due, and the appointments ahead. An event anchors nothing before its date. */
import { formatList, type Phrase, sentences, t } from '../language';
import { byCareTime, CARE_LABELS, careTypeOf } from '../plan/care-events';
import type { CareEvent, CareType } from '../records/care';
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
      const date = formatDate(anchor, 'withYear', conventions);
      const since = event ? last(date) : t('Your plan started on {date}.', { date });
      return {
        title: title(),
        body: sentences(since, t('Add it to the calendar when it is done, and the count starts again.')),
      };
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

/** In the order in which they are listed. An appointment of no particular type comes before them all. */
const LATER_IN_A_LIST: Record<Exclude<CareType, 'other'>, Phrase> = {
  checkup: () => t('checkup', { context: 'not first in a list' }),
  cleaning: () => t('dental cleaning', { context: 'not first in a list' }),
  elastics: () => t('elastics', { context: 'not first in a list' }),
  toothbrush: () => t('new toothbrush', { context: 'not first in a list' }),
};

/** `Checkup`, `Checkup and dental cleaning`. */
export function appointmentName(events: readonly DatedCare[]): string {
  const types = new Set(events.map(careTypeOf));
  const named = (Object.keys(LATER_IN_A_LIST) as (keyof typeof LATER_IN_A_LIST)[]).filter((type) => types.has(type));
  const first = types.has('other') ? t('Appointment') : CARE_LABELS[named.shift()!]();
  return formatList([first, ...named.map((type) => LATER_IN_A_LIST[type]())]);
}

/** How long before an appointment's time its second reminder comes: enough to get there. */
const APPOINTMENT_LEAD = HOUR;

function morningBefore(date: LocalDate, events: readonly DatedCare[]): PlannedReminder {
  const dueDate = addDays(date, -1);
  const time = [...events].sort(byCareTime).find(({ minuteOfDay }) => minuteOfDay != null)?.minuteOfDay;
  const wording: PlannedReminder['wording'] = (conventions) => {
    const day = formatDate(date, 'long', conventions);
    return {
      title: t('{appointment} tomorrow', { appointment: appointmentName(events) }),
      body:
        time == null
          ? t('It is in your calendar for {date}.', { date: day })
          : t('It is in your calendar for {date} at {time}.', {
              date: day,
              time: formatMinuteOfDay(time, conventions),
            }),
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
      title: t('{appointment} at {time}', {
        appointment: appointmentName(events),
        time: formatMinuteOfDay(time, conventions),
      }),
      body: t('Your appointment is coming up.'),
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
  if (event.minuteOfDay == null)
    return isToday
      ? t('{appointment} today', { appointment: name })
      : t('{appointment} tomorrow', { appointment: name });
  const time = formatMinuteOfDay(event.minuteOfDay, conventions);
  return isToday
    ? t('{appointment} today at {time}', { appointment: name, time })
    : t('{appointment} tomorrow at {time}', { appointment: name, time });
}
