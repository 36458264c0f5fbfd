import type { TimeOff } from '../records/time-off';
import { type DayNumber, type LocalDate, toDayNumber } from '../time/dates';

/** Paused days, from `start` up to but not including `end`. */
export interface PausedDays {
  start: DayNumber;
  end: DayNumber;
}

/** In order, with overlaps joined. A pause with no end counts up to today, so later changes move a day each day. */
export function pausedDaysOf(timeOff: readonly TimeOff[], today: LocalDate): PausedDays[] {
  const pauses = timeOff
    .filter(({ kind }) => kind === 'pause')
    .map(({ from, to }) => ({ start: toDayNumber(from), end: toDayNumber(to ?? today) + 1 }))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
  const joined: PausedDays[] = [];
  for (const pause of pauses) {
    const last = joined.at(-1);
    if (last && pause.start <= last.end) last.end = Math.max(last.end, pause.end);
    else joined.push(pause);
  }
  return joined;
}

/** The first unpaused day that has `days` unpaused days between `start` and itself. */
export function afterWearing(start: DayNumber, days: number, pauses: readonly PausedDays[]): DayNumber {
  let day = start + days;
  for (const pause of pauses) {
    if (pause.start <= day && pause.end > start) day += pause.end - Math.max(pause.start, start);
  }
  return day;
}

/** From `from` up to but not including `until`. It is 0 if they are the wrong way round. */
export function unpausedDays({ pauses }: { pauses: readonly PausedDays[] }, from: LocalDate, until: LocalDate): number {
  const [start, end] = [toDayNumber(from), toDayNumber(until)];
  return pauses.reduce(
    (days, pause) => days - Math.max(0, Math.min(end, pause.end) - Math.max(start, pause.start)),
    Math.max(0, end - start),
  );
}
