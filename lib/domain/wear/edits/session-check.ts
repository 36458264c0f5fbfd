import { type Conventions, formatDate } from '../../time/format';
import { type Instant, MINUTE } from '../../time/units';
import { dateAt, type Zone } from '../../time/zones';
import { LONG_SESSION } from '../certainty';
import { isOutMarker, type Session, sessionsWithin, type WearHistory } from '../../records/history/history';
import { foreignZoneName, sessionTimes } from '../days/labels';

export const IN_THE_FUTURE = 'That time is in the future. Wear can be logged up to now.';

export interface SessionTimes {
  /** Null for a new session. */
  id: string | null;
  start: Instant;
  /** Infinity for "still in". */
  end: Instant;
  /** Left out, a session keeps its zone and a new one takes the device's. */
  zone?: Zone;
}

export interface CheckContext {
  now: Instant;
  deviceZone: Zone;
  conventions: Conventions;
}

export type SessionCheck =
  | { problem: 'overlap' | 'order' | 'future'; message: string }
  /** The times to save, which may have snapped to a neighbour. A long one needs confirming. */
  | { problem: null; start: Instant; end: Instant; isLong: boolean };

function overlapMessage(other: Session, { deviceZone, conventions }: CheckContext): string {
  const date = dateAt(other.start, other.zone);
  const zone = foreignZoneName(other.zone, deviceZone);
  const when = `${formatDate(date, 'withWeekday', conventions)}, ${sessionTimes(other, date, conventions)}`;
  return `This overlaps the session on ${when}${zone ? ` (${zone})` : ''}. Change the times, or edit that session.`;
}

/** Checks overlap, then order, then the future, then length. */
export function checkSession(history: WearHistory, times: SessionTimes, context: CheckContext): SessionCheck {
  let { start, end } = times;
  const others = start < end ? sessionsWithin(history, start, end) : [];
  for (const other of others) {
    if (other.id === times.id || isOutMarker(other)) continue;
    // Forms show whole minutes and taps keep seconds, so edges that look alike may clash by less than a minute.
    if (other.end - times.start < MINUTE) start = Math.max(start, other.end);
    else if (times.end - other.start < MINUTE) end = Math.min(end, other.start);
    else return { problem: 'overlap', message: overlapMessage(other, context) };
  }
  if (end <= start) return { problem: 'order', message: 'The end must be after the start.' };
  if ((end === Infinity ? times.start : end) > context.now) {
    return { problem: 'future', message: IN_THE_FUTURE };
  }
  return { problem: null, start, end, isLong: (end === Infinity ? context.now : end) - start > LONG_SESSION };
}

/** A time that the form left alone takes whatever another device has made of it since the form opened. */
export function keepingUntouched(history: WearHistory, opened: Session, typed: SessionTimes): SessionTimes {
  const current = history.findLast(({ id }) => id === opened.id) ?? opened;
  return {
    ...typed,
    start: typed.start === opened.start ? current.start : typed.start,
    end: typed.end === opened.end ? current.end : typed.end,
  };
}
