/** Where a date's wear begins and ends: midnight to midnight, or with night retainers from its noon to the next. */
import { addDays, type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, type Instant, MINUTE, NOON_MINUTE } from '../../time/units';
import { instantAt, startOfDayNumber, wallTimeAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import type { Treatment } from '../../treatment/treatment';

export function startOfWearDay(day: DayNumber, zone: Zone, byNight: boolean): Instant {
  const midnight = startOfDayNumber(day, zone);
  if (!byNight) return midnight;
  const clocksChange = startOfDayNumber(day + 1, zone) - midnight !== DAY;
  return clocksChange
    ? instantAt({ date: fromDayNumber(day), minuteOfDay: NOON_MINUTE }, zone)
    : midnight + NOON_MINUTE * MINUTE;
}

export function edgesOf(treatment: Treatment, date: LocalDate, zone: Zone): Span {
  const { byNight } = treatmentOn(treatment, date);
  const day = toDayNumber(date);
  return { from: startOfWearDay(day, zone, byNight), to: startOfWearDay(day + 1, zone, byNight) };
}

/** The date that an instant's wear goes to. Between two nights, a morning belongs to the evening before it. */
export function wearDateAt(treatment: Treatment, instant: Instant, zone: Zone): LocalDate {
  const { date, minuteOfDay } = wallTimeAt(instant, zone);
  if (minuteOfDay >= NOON_MINUTE || !treatmentOn(treatment, date).byNight) return date;
  const evening = addDays(date, -1);
  return treatmentOn(treatment, evening).byNight ? evening : date;
}

/** Holds every instant that can belong to these dates, in any zone, by day or by night. */
export function reachOf(first: LocalDate, last = first): Span {
  return { from: (toDayNumber(first) - 1) * DAY, to: (toDayNumber(last) + 3) * DAY };
}
