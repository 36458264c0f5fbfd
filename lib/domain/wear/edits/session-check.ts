import { t } from '../../language';
import { type Conventions, formatDate } from '../../time/format';
import type { Span } from '../../time/spans';
import { MINUTE } from '../../time/units';
import { dateAt, type Zone } from '../../time/zones';
import { foreignZoneName, sessionTimes } from '../days/labels';
import { isEstimate, LEFT_RUNNING } from '../timeline/facts';
import { type Spell, wearWithin } from '../timeline/spells';
import type { WearView } from '../view';

export const inTheFuture = (): string => t('That time is in the future. Wear can be logged up to now.');

/** `to` is Infinity for "still in". */
export interface SessionTimes extends Span {
  /** A spell's id, or null for a new session. */
  id: string | null;
  /** Left out, a session keeps its zone and a new one takes the device's. */
  zone?: Zone;
}

type SessionCheck =
  | { problem: 'overlap' | 'order' | 'future'; message: string }
  /** The times to save, which may have snapped to a neighbour. A long one needs confirming. */
  | { problem: null; span: Span; isLong: boolean };

/** The spell of wear with this id, as it stands now. */
export function findWear(view: WearView, id: string): Spell | undefined {
  const from = view.history.sessions.findLast((session) => session.id === id)?.from ?? Number(id);
  const [glimpsed] = Number.isNaN(from) ? [] : wearWithin(view, { from, to: from + 1 });
  return glimpsed && wearWithin(view, { from, to: Math.max(from + 1, Math.min(glimpsed.to, view.now)) })[0];
}

function overlapMessage(other: Spell, deviceZone: Zone, conventions: Conventions): string {
  const date = dateAt(other.from, other.zone);
  const zone = foreignZoneName(other.zone, deviceZone);
  const day = formatDate(date, 'withWeekday', conventions);
  const span = sessionTimes(other, date, conventions);
  const times = zone ? `${span} (${zone})` : span;
  return t('This overlaps the session on {day}, {times}. Change the times, or edit that session.', { day, times });
}

/** Checks overlap, then order, then the future, then length. Typed times take the place of an estimate. */
export function checkSession(view: WearView, times: SessionTimes, conventions: Conventions): SessionCheck {
  const { now, deviceZone } = view;
  let { from, to } = times;
  const others = from < to ? wearWithin(view, { from, to: Math.min(to, Math.max(from, now) + LEFT_RUNNING.in) }) : [];
  for (const other of others) {
    if (other.id === times.id || isEstimate(other.grounds)) continue;
    // Forms show whole minutes and taps keep seconds, so edges that look alike may clash by less than a minute.
    if (other.to - times.from < MINUTE) from = Math.max(from, other.to);
    else if (times.to - other.from < MINUTE) to = Math.min(to, other.from);
    else return { problem: 'overlap', message: overlapMessage(other, deviceZone, conventions) };
  }
  if (to <= from) return { problem: 'order', message: t('The end must be after the start.') };
  if ((to === Infinity ? times.from : to) > now) return { problem: 'future', message: inTheFuture() };
  return { problem: null, span: { from, to }, isLong: Math.min(to, now) - from > LEFT_RUNNING.in };
}

/** A time that the form left alone takes whatever another device has made of it since the form opened. */
export function keepingUntouched(view: WearView, opened: Spell, typed: SessionTimes): SessionTimes {
  const current = findWear(view, opened.id) ?? opened;
  return {
    ...typed,
    from: typed.from === opened.from ? current.from : typed.from,
    to: typed.to === opened.to ? current.to : typed.to,
  };
}
