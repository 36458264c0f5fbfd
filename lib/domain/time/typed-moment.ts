import { addDays, type LocalDate } from './dates';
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

export type ReadMoment = { instant: Instant; problem?: undefined } | { instant?: undefined; problem: string };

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

/** A new time, on whichever date puts it nearest to what the form opened with and not after `latest`. */
export function retimed(moment: TypedMoment, minuteOfDay: number, zone: Zone, latest: Instant): TypedMoment {
  const opened = wallTimeAt(Math.min(moment.original, latest), zone).date;
  const distance = (date: LocalDate): number => {
    const instant = instantAt({ date, minuteOfDay }, zone);
    return instant > latest ? Infinity : Math.abs(instant - moment.original);
  };
  const dates = [-1, 0, 1].map((days) => addDays(opened, days));
  const date = dates.reduce((best, other) => (distance(other) < distance(best) ? other : best));
  return retyped(moment, { date, minuteOfDay }, zone);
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
    ? { problem: `${time} does not exist on ${day} in ${formatZone(zone)}, because the clocks went forward.` }
    : { problem: `${time} happened twice on ${day}, because the clocks went back. Choose which one you mean.` };
}
