// Taps made while a clock was wrong. They keep their time, but are set aside until the wearer says when they really were.
import type { Change } from '../../records/entities';
import type { Occasion, Records } from '../../records/records';
import type { Side } from '../../records/wear';
import { DAY, fromIso, type Instant, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { eventsSetAside } from '../../records/history/events';
import { CLOCK_SLACK, eventChange, sessionChange, tapsSince } from './standing';
import { notesWithin } from '../../records/history/history';
import { isOldEstimate } from '../../records/history/old-formats';
import { isOutMarker, type Session, sessionsWithin } from '../../records/history/sessions';

/** A wearer would hardly tap for longer than this without noticing a wrong date. */
const NOTICED_WITHIN = 2 * DAY;

type WearRecords = Pick<Records, 'history' | 'events'>;

export interface MistimedTap {
  /** Null for the start or end of a session that has no event. */
  id: string | null;
  side: Side;
  at: Instant;
  zone: Zone;
}

function sessionsAhead({ history }: WearRecords, limit: Instant): Session[] {
  return sessionsWithin(history, limit, Infinity).filter(({ from, to }) => from > limit || to !== Infinity);
}

/** The Ins and Outs that are dated later than now, in order. */
export function tapsAhead(records: WearRecords, now: Instant): MistimedTap[] {
  const limit = now + CLOCK_SLACK;
  const taps = tapsSince(records, limit + 1)
    .filter(({ data }) => data.source !== 'answer')
    .map(({ id, side, at, data }) => ({ id, side, at, zone: data.zone }));
  const tapped = new Set(taps.map(({ side, at }) => `${side} ${at}`));
  const edges = sessionsAhead(records, limit).flatMap((session): MistimedTap[] => {
    const { from, to, zone, data } = session;
    if (isOldEstimate(data)) return [];
    const out = { id: null, side: 'out', at: to, zone } as const;
    const ends = taps.some(({ id }) => id === data.outEventId) ? [] : [out];
    return isOutMarker(session) ? ends : [{ id: null, side: 'in', at: from, zone }, ...ends];
  });
  const untapped = edges.filter(({ side, at }) => at > limit && at !== Infinity && !tapped.has(`${side} ${at}`));
  return [...taps, ...untapped].sort((a, b) => a.at - b.at);
}

export function tapsSetAside({ events }: WearRecords): MistimedTap[] {
  return eventsSetAside(events).flatMap(({ id, data }) =>
    data.kind === 'set-aside' ? { id, side: data.side, at: fromIso(data.atUtc), zone: data.zone } : [],
  );
}

/** A device that syncs stamps its records by the server's clock, so an earlier stamp shows that its own ran fast. */
function wereStampedAhead(records: Records, ahead: MistimedTap[], now: Instant): boolean {
  const limit = now + CLOCK_SLACK;
  const rows = [
    ...ahead.map(({ id }) => id && records.WearEvent.get(id)),
    ...sessionsAhead(records, limit).map(({ id }) => records.WearSession.get(id)),
  ];
  return rows.some((row) => row && fromIso(row.updatedAt) > limit);
}

/** The present by the server's clock, on a device that is known to be slow. */
export function trueNow({ now, clockOffset = 0 }: Pick<Occasion, 'now' | 'clockOffset'>): Instant {
  return clockOffset > CLOCK_SLACK ? now + clockOffset : now;
}

/**
 * With taps in the future, either they were made on a fast clock or this one is slow.
 *
 * A device that has synced knows. If its clock says 17:30 and the server's 20:30, an In at 20:00 is not in the future,
 * and the doubt falls on this device's own tap.
 *
 * Otherwise the clock is slow if it puts a tap before the wearer ever began, amid a run of others, or before days of
 * them. A clock that jumps ahead leaves a silence and then a few taps instead.
 */
export function clockIsBehind(records: Records, ahead: MistimedTap[], side: Side, occasion: Occasion): boolean {
  const { now } = occasion;
  if (ahead.length === 0) return false;
  if (ahead[0].at <= trueNow(occasion)) return true;
  if (!wereStampedAhead(records, ahead, now)) return false;
  const plan = records.Plan.get(records.userId);
  const began = Math.min(plan ? fromIso(plan.updatedAt) : -Infinity, records.history.sessions[0]?.from ?? Infinity);
  if (ahead.length <= 2) return side === 'out' && now < began;
  const [first, last] = [ahead[0].at, ahead[ahead.length - 1].at];
  return now < began || last - first > Math.min(first - now, NOTICED_WITHIN);
}

export function setAside(id: string, { side, at, zone }: Omit<MistimedTap, 'id'>): Change {
  return eventChange(id, { kind: 'set-aside', side, atUtc: toIso(at), zone });
}

/** Takes what lies in the future out of the sessions, so that it neither holds up a new tap nor cuts a session later. */
export function clearAhead(records: Records, ahead: MistimedTap[], { now, newId }: Occasion): Change[] {
  const limit = now + CLOCK_SLACK;
  const guesses = notesWithin(records.history, limit, Infinity).filter(({ data }) => data.kind !== 'imported');
  return [
    // What was said of time that has not come yet was said by the wrong clock too.
    ...guesses.map(({ id }): Change => ({ entity: 'WearNote', id, data: null })),
    ...ahead.map((tap) => setAside(tap.id ?? newId(), tap)),
    ...sessionsAhead(records, limit).map(({ id, from, data }) =>
      sessionChange(id, from > limit ? null : { ...data, endUtc: null, outEventId: null, typedEndUtc: null }),
    ),
  ];
}
