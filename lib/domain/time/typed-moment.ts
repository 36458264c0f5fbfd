import { t } from '../language';
import { addDays } from './dates';
import { type Conventions, formatDate, formatMinuteOfDay, formatZone } from './format';
import type { Instant } from './units';
import { instantAt, instantsAt, type WallTime, wallTimeAt, type Zone } from './zones';

/** A date and time in a form. */
export interface TypedMoment extends WallTime {
  /** Which of the two is meant, on a night when the clocks go back. */
  occurrence: number | null;
  /** What the form opened with. A field that still shows it keeps it, to the millisecond. */
  original: Instant;
}

type ReadMoment = { instant: Instant; problem?: undefined } | { instant?: undefined; problem: string };

export function momentAt(instant: Instant, zone: Zone): TypedMoment {
  const wall = wallTimeAt(instant, zone);
  const [, second] = instantsAt(wall, zone);
  return { ...wall, occurrence: second === undefined ? null : Number(instant >= second), original: instant };
}

/** A new date or time forgets which occurrence was chosen, so that it is never guessed. */
export function retyped(moment: TypedMoment, change: Partial<WallTime>, zone: Zone): TypedMoment {
  const changed = { ...moment, ...change, occurrence: null };
  const opened = momentAt(moment.original, zone);
  return changed.date === opened.date && changed.minuteOfDay === opened.minuteOfDay ? opened : changed;
}

/** A new time, on the last date that does not put it after `latest`. In the morning, 23:00 means last night. */
export function retimed(moment: TypedMoment, minuteOfDay: number, zone: Zone, latest: Instant): TypedMoment {
  const { date } = wallTimeAt(latest, zone);
  const isPast = instantAt({ date, minuteOfDay }, zone) <= latest;
  return retyped(moment, { date: isPast ? date : addDays(date, -1), minuteOfDay }, zone);
}

export function happensTwice(moment: WallTime, zone: Zone): boolean {
  return instantsAt(moment, zone).length === 2;
}

export function readMoment(moment: TypedMoment, zone: Zone, conventions: Conventions): ReadMoment {
  const opened = momentAt(moment.original, zone);
  const { date, minuteOfDay, occurrence } = moment;
  if (date === opened.date && minuteOfDay === opened.minuteOfDay && occurrence === opened.occurrence) {
    return { instant: moment.original };
  }
  const instants = instantsAt(moment, zone);
  if (instants.length === 1) return { instant: instants[0] };
  if (instants.length === 2 && occurrence !== null) return { instant: instants[occurrence] };

  const [time, day] = [formatMinuteOfDay(minuteOfDay, conventions), formatDate(date, 'short', conventions)];
  return instants.length === 0
    ? {
        problem: t('{time} does not exist on {day} in {zone}, because the clocks went forward.', {
          time,
          day,
          zone: formatZone(zone),
        }),
      }
    : {
        problem: t('{time} happened twice on {day}, because the clocks went back. Choose which one you mean.', {
          time,
          day,
        }),
      };
}

/**
 * From an evening to a morning, both typed with today's date, can only mean the night that has just ended.
 * At 08:00, 23:00 to 07:00 is last night, as 23:00 has not come. At 23:30 it still is, as the two lie over six hours
 * apart. At 15:00, 14:00 to 13:00 is more likely a slip, and is left for the form to ask about.
 */
export function startsLastNight(start: WallTime, end: WallTime, zone: Zone, now: Instant): boolean {
  const { date: today, minuteOfDay } = wallTimeAt(now, zone);
  const isEvening = start.minuteOfDay > minuteOfDay || start.minuteOfDay - end.minuteOfDay > 6 * 60;
  return start.date === today && end.date === today && end.minuteOfDay < start.minuteOfDay && isEvening;
}
