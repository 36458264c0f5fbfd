import { t } from '../../language';
import { type Conventions, formatDate } from '../../time/format';
import { type Instant, MINUTE } from '../../time/units';
import { dateAt, type Zone } from '../../time/zones';
import { foreignZoneName, sessionTimes } from '../days/labels';
import { isEstimate, LEFT_RUNNING } from '../timeline/facts';
import { type Spell, wearWithin } from '../timeline/spells';
import type { WearView } from '../view';

export const inTheFuture = (): string => t('That time is in the future. Wear can be logged up to now.');

export interface SessionTimes {
  /** A spell's id, or null for a new session. */
  id: string | null;
  start: Instant;
  /** Infinity for "still in". */
  end: Instant;
  /** Left out, a session keeps its zone and a new one takes the device's. */
  zone?: Zone;
}

type SessionCheck =
  | { problem: 'overlap' | 'order' | 'future'; message: string }
  /** The times to save, which may have snapped to a neighbour. A long one needs confirming. */
  | { problem: null; start: Instant; end: Instant; isLong: boolean };

/** The spell of wear with this id, as it stands now. */
export function findWear(view: WearView, id: string): Spell | undefined {
  const start = view.history.sessions.findLast((session) => session.id === id)?.start ?? Number(id);
  const [glimpsed] = Number.isNaN(start) ? [] : wearWithin(view, start, start + 1);
  return glimpsed && wearWithin(view, start, Math.max(start + 1, Math.min(glimpsed.end, view.now)))[0];
}

function overlapMessage(other: Spell, deviceZone: Zone, conventions: Conventions): string {
  const date = dateAt(other.start, other.zone);
  const zone = foreignZoneName(other.zone, deviceZone);
  const day = formatDate(date, 'withWeekday', conventions);
  const span = sessionTimes(other, date, conventions);
  const times = zone ? `${span} (${zone})` : span;
  return t('This overlaps the session on {day}, {times}. Change the times, or edit that session.', { day, times });
}

/** Checks overlap, then order, then the future, then length. Typed times take the place of an estimate. */
export function checkSession(view: WearView, times: SessionTimes, conventions: Conventions): SessionCheck {
  const { now, deviceZone } = view;
  let { start, end } = times;
  const others = start < end ? wearWithin(view, start, Math.min(end, Math.max(start, now) + LEFT_RUNNING.in)) : [];
  for (const other of others) {
    if (other.id === times.id || isEstimate(other.grounds)) continue;
    // Forms show whole minutes and taps keep seconds, so edges that look alike may clash by less than a minute.
    if (other.end - times.start < MINUTE) start = Math.max(start, other.end);
    else if (times.end - other.start < MINUTE) end = Math.min(end, other.start);
    else return { problem: 'overlap', message: overlapMessage(other, deviceZone, conventions) };
  }
  if (end <= start) return { problem: 'order', message: t('The end must be after the start.') };
  if ((end === Infinity ? times.start : end) > now) return { problem: 'future', message: inTheFuture() };
  return { problem: null, start, end, isLong: (end === Infinity ? now : end) - start > LEFT_RUNNING.in };
}

/** A time that the form left alone takes whatever another device has made of it since the form opened. */
export function keepingUntouched(view: WearView, opened: Spell, typed: SessionTimes): SessionTimes {
  const current = findWear(view, opened.id) ?? opened;
  return {
    ...typed,
    start: typed.start === opened.start ? current.start : typed.start,
    end: typed.end === opened.end ? current.end : typed.end,
  };
}
