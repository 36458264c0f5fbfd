// Records an In or an Out. Every tap is saved as an event, also on the side already shown, and the sessions follow from it.
import { v5 as uuidv5 } from 'uuid';

import { type Edit, Refusal } from '../../records/context';
import type { Change } from '../../records/entities';
import type { Records } from '../../records/table';
import type { Side, TapEvent } from '../../records/wear';
import { type Instant, MINUTE, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { CLOCK_SLACK, eventChange, sessionChange, sessionStartedBy, type Tap, tapsSince, wasPressed } from './standing';
import { isOutMarker, sessionsWithin, wearState } from '../../records/history/history';
import { withMends } from './mend';
import { inSequence } from '../../records/with-changes';
import { clearAhead, clockIsBehind, type MistimedTap, setAside, tapsAhead, tapsSetAside } from './wrong-clock';

/** A second tap on the same side within this time is a slip of the thumb, and not a sign of a missing one. */
const SLIP = 2 * MINUTE;

type WearRecords = Pick<Records, 'history' | 'events'>;

interface Press {
  id: string;
  side: Side;
  at: Instant;
  madeAt: Instant;
  zone: Zone;
}

/** Puts a tap into the history at its own time, whatever has happened since. */
function record({ id, side, at, madeAt, zone }: Press): Edit {
  return (records, { newId }) => {
    const atUtc = toIso(at);
    const event: TapEvent = { kind: side, atUtc, zone, source: 'toggle' };
    if (madeAt !== at) event.madeAt = toIso(madeAt);
    const state = wearState(records.history);
    const worn = sessionsWithin(records.history, at, at + 1);
    let sessions: Change[] = [];

    if (side === 'in' && worn.length === 0) {
      sessions = [sessionChange(id, sessionStartedBy(event))];
    } else if (side === 'out' && worn.length > 0) {
      const open = worn.filter(({ end }) => end === Infinity);
      sessions = open.map((session) => sessionChange(session.id, { ...session.data, endUtc: atUtc, outEventId: id }));
    } else if (state.side === 'none') {
      sessions = [sessionChange(newId(), { ...sessionStartedBy(event), endUtc: atUtc, outEventId: id })];
    } else {
      if (side === 'in') event.spare = true;
      if (at - state.since > SLIP && tapsSince(records, at - SLIP).length === 0) event.repeat = true;
    }
    return withMends(records, [eventChange(id, event), ...sessions]);
  };
}

/** A tap made just now goes after the latest one, which a clock that is a little fast may have put ahead of it. */
function placed(records: Records, at: Instant, isBackDated: boolean, now: Instant): Instant {
  const state = wearState(records.history);
  if (state.side === 'none') return at;
  if (isBackDated) return Math.max(at, state.since);
  const latest = Math.max(state.since, tapsSince(records, now).at(-1)?.at ?? -Infinity);
  return latest > now && now - at < CLOCK_SLACK ? latest : at;
}

function tap(side: Side, time: { id?: string; at?: Instant; isBackDated?: boolean }): Edit {
  return (records, occasion) => {
    const { now, deviceZone: zone } = occasion;
    const { id = occasion.newId(), isBackDated = false } = time;
    const at = Math.min(time.at ?? now, now);
    const ahead = tapsAhead(records, now);
    if (clockIsBehind(records, ahead, side, now)) return [setAside(id, { side, at, zone })];
    const madeAt = isBackDated ? now : at;
    return inSequence(
      () => clearAhead(records, ahead, occasion),
      (cleared) => record({ id, side, at: placed(cleared, at, isBackDated, now), madeAt, zone })(cleared, occasion),
    )(records, occasion);
  };
}

/** A tap now, or back-dated to `earlier` but not past the tap before it. */
export function tapSide(side: Side, earlier?: Instant): Edit {
  return tap(side, { at: earlier, isBackDated: earlier !== undefined });
}

/**
 * A tap that should have been made at that time, between two that were. It takes the zone of the session before it, and an
 * In gives way if another device turns out to have the real one.
 */
export function insertTap(side: Side, at: Instant): Edit {
  return (records, occasion) => {
    const before = records.history.findLast(({ start }) => start < at);
    const [id, zone] = [occasion.newId(), before?.zone ?? occasion.deviceZone];
    if (side === 'out' || !before) return record({ id, side, at, madeAt: occasion.now, zone })(records, occasion);
    const byHand = { source: 'manual', madeAt: toIso(occasion.now), resumesUtc: before.data.startUtc } as const;
    return withMends(records, [eventChange(id, { kind: 'in', atUtc: toIso(at), zone, spare: true, ...byHand })]);
  };
}

/** A press outside the app, at its own time however late it arrives. Delivered twice, it counts once. */
export function pressedAt(side: Side, at: Instant): Edit {
  return (records, occasion) => {
    const id = uuidv5(`${side} ${at}`, records.userId);
    return records.WearEvent.get(id) ? [] : tap(side, { id, at })(records, occasion);
  };
}

/** The taps that wait for the wearer to correct them: those in the future first, then those set aside. */
export function mistimedTaps(records: WearRecords, now: Instant): MistimedTap[] {
  const ahead = tapsAhead(records, now);
  return ahead.length > 0 ? ahead : tapsSetAside(records);
}

/** Counts the mistimed taps after moving them all by `shiftMs`. Null leaves them out for good. */
export function correctMistimedTaps(shiftMs: number | null): Edit {
  return (records, occasion) => {
    const { now, newId } = occasion;
    const taps = mistimedTaps(records, now).map((wrong) => ({ ...wrong, id: wrong.id ?? newId() }));
    const moved = shiftMs === null ? [] : taps.map((wrong) => ({ ...wrong, id: newId(), at: wrong.at + shiftMs }));
    if (moved.some(({ at }) => at > now)) throw new Refusal('That time is in the future. Choose one up to now.');
    const closed = taps.map(({ id, side, at, zone }) =>
      eventChange(id, { kind: 'overruled', side, atUtc: toIso(at), zone }),
    );
    return inSequence(
      () => withMends(records, [...clearAhead(records, [], occasion), ...closed]),
      ...moved.map((press) => record({ ...press, madeAt: now })),
    )(records, occasion);
  };
}

/** The tap that brought about the present state, unless an edit by hand has overtaken it. */
export function lastTap(records: WearRecords): Tap | null {
  const state = wearState(records.history);
  if (state.side === 'none') return null;
  const id = state.side === 'in' ? state.session.id : state.session.data.outEventId;
  const found = tapsSince(records, state.since).find((candidate) => candidate.id === id);
  return found?.at === state.since && wasPressed(found) ? found : null;
}

export const undoLastTap: Edit = (records) => {
  const last = lastTap(records);
  if (!last) throw new Refusal('There is no tap to undo. You can still change the times in the wear log.');
  // The same slip made twice, on this device or another, goes too. A tap well after it is one of its own.
  const repeats = tapsSince(records, last.at).filter(
    ({ side, at, data }) => side === last.side && at - last.at <= CLOCK_SLACK && (side === 'out' || data.spare),
  );
  const undone = new Set([last, ...repeats].map(({ id }) => id));
  const emptied = sessionsWithin(records.history, last.at - 1, Infinity).filter(
    (session) =>
      undone.has(session.id) ||
      (isOutMarker(session) && undone.has(session.data.outEventId ?? '') && !records.WearEvent.get(session.id)),
  );
  return withMends(records, [
    ...[...undone].map((id) => eventChange(id, null)),
    ...emptied.map(({ id }) => sessionChange(id, null)),
  ]);
};
