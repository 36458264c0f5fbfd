/** Care events that are still to come: how they are named, and their reminders. */
import { formatList, type Phrase, t } from '../language';
import { byCareTime, CARE_LABELS, careTypeOf } from '../plan/care-events';
import type { CareEvent, CareType } from '../records/care';
import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatDate, formatMinuteOfDay } from '../time/format';
import { DAY, HOUR, MINUTE } from '../time/units';
import { type PlannedReminder, REMINDER_MINUTE_OF_DAY } from './reminder';

export type DatedCare = Pick<CareEvent, 'type' | 'date' | 'minuteOfDay' | 'done'>;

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
  return { id, kind: 'appointment', dueDate, minuteOfDay: REMINDER_MINUTE_OF_DAY, holdsFor: 'its-date', wording };
}

/** Before an appointment at 00:30, this falls on the evening before. */
function shortlyBefore(date: LocalDate, time: number, events: readonly DatedCare[]): PlannedReminder {
  const minute = time - APPOINTMENT_LEAD / MINUTE;
  return {
    id: `appointment-${date}-${time}`,
    kind: 'appointment',
    dueDate: minute < 0 ? addDays(date, -1) : date,
    minuteOfDay: minute < 0 ? minute + DAY / MINUTE : minute,
    holdsFor: APPOINTMENT_LEAD,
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
