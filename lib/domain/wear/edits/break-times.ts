// A break is typed as two times of day. This finds the dates that the wearer means by them.
import { addDays } from '../../time/dates';
import type { Span } from '../../time/spans';
import { momentAt, retyped, type TypedMoment } from '../../time/typed-moment';
import { DAY, type Instant, MINUTE } from '../../time/units';
import { dateAt, instantAt, type Zone } from '../../time/zones';

const DAY_MINUTES = DAY / MINUTE;

interface BreakTimes {
  start: TypedMoment;
  end: TypedMoment;
  isNew: boolean;
  /** Until its end is typed, a new break keeps its length as its start moves. */
  isEndSet: boolean;
}

export function breakTimesOf({ from, to }: Span, zone: Zone, isNew: boolean): BreakTimes {
  return { start: momentAt(from, zone), end: momentAt(to, zone), isNew, isEndSet: !isNew };
}

export function withStart(times: BreakTimes, start: TypedMoment, zone: Zone): BreakTimes {
  if (times.isEndSet) return { ...times, start };
  const minutes = Math.round((times.end.original - times.start.original) / MINUTE);
  return {
    ...times,
    start,
    end: retyped(times.end, { minuteOfDay: (start.minuteOfDay + minutes) % DAY_MINUTES }, zone),
  };
}

function onDate(moment: TypedMoment, date: string, zone: Zone): TypedMoment {
  return moment.date === date ? moment : retyped(moment, { date }, zone);
}

/** An edge that was at 23:45 and is moved to 00:05 has moved by twenty minutes, and not by most of a day. */
function nearOriginal(moment: TypedMoment, zone: Zone): TypedMoment {
  const opened = momentAt(moment.original, zone);
  return onDate(
    moment,
    addDays(opened.date, Math.round((opened.minuteOfDay - moment.minuteOfDay) / DAY_MINUTES)),
    zone,
  );
}

/**
 * A new break begins on the day that is open, and 23:45 to 00:15 ends on the next. In today's log, before 23:45, that
 * can only be last night's.
 */
export function datedBreak(
  { start, end, isNew }: BreakTimes,
  zone: Zone,
  now: Instant,
): Pick<BreakTimes, 'start' | 'end'> {
  if (!isNew) return { start: nearOriginal(start, zone), end: nearOriginal(end, zone) };
  const date = dateAt(start.original, zone);
  const crossesMidnight = start.minuteOfDay - end.minuteOfDay > DAY_MINUTES / 2;
  const isLastNight = crossesMidnight && instantAt({ date, minuteOfDay: start.minuteOfDay }, zone) > now;
  const startDate = isLastNight ? addDays(date, -1) : date;
  return { start: onDate(start, startDate, zone), end: onDate(end, addDays(startDate, Number(crossesMidnight)), zone) };
}
