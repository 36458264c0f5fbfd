// Records an In or an Out. Every tap is saved as an event, also on the side already shown, and the mend does the rest.
import { v5 as uuidv5 } from 'uuid';

import { t } from '../../language';
import type { Change } from '../../records/entities';
import { isOutMarker, sessionsWithin } from '../../records/history/sessions';
import { type Edit, type Occasion, type Records, Refusal } from '../../records/records';
import type { Side, TapEvent } from '../../records/wear';
import { inSequence } from '../../records/with-changes';
import { type Instant, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { wearState } from '../timeline/state';
import { mended } from './mend';
import {
  CLOCK_SLACK,
  eventChange,
  OTHER_SIDE,
  SAME_TAP,
  sessionChange,
  sessionStartedBy,
  type Tap,
  tapsSince,
} from './standing';
import { clearAhead, clockIsBehind, type MistimedTap, setAside, tapsAhead, tapsSetAside, trueNow } from './wrong-clock';

type WearRecords = Pick<Records, 'history' | 'events'>;

interface NewTap {
  id: string;
  side: Side;
  at: Instant;
  madeAt: Instant;
  zone: Zone;
}

/** Puts a tap into the history at its own time, whatever has happened since. */
function record({ id, side, at, madeAt, zone }: NewTap): Edit {
  return ({ history }, { newId }) => {
    const atUtc = toIso(at);
    const event: TapEvent = { kind: side, atUtc, zone, source: 'toggle', provesChange: true };
    if (madeAt !== at) event.madeAt = toIso(madeAt);
    const worn = sessionsWithin(history, at, at + 1);
    const ending = { endUtc: atUtc, outEventId: id };
    let sessions: Change[] = [];

    if (side === 'in' && worn.length > 0) event.spare = true;
    else if (side === 'in') sessions = [sessionChange(id, sessionStartedBy(event))];
    else if (history.sessions.length === 0)
      sessions = [sessionChange(newId(), { ...sessionStartedBy(event), ...ending })];
    else {
      const open = worn.filter(({ to }) => to === Infinity);
      sessions = open.map((session) => sessionChange(session.id, { ...session.data, ...ending }));
    }
    return [eventChange(id, event), ...sessions];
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
    if (clockIsBehind(records, ahead, side, occasion)) return [setAside(id, { side, at, zone })];
    const madeAt = isBackDated ? now : at;
    return inSequence(
      mended(() => clearAhead(records, ahead, occasion)),
      (cleared) => record({ id, side, at: placed(cleared, at, isBackDated, now), madeAt, zone })(cleared, occasion),
    )(records, occasion);
  };
}

/** A tap now, or back-dated to `earlier` but not past the tap before it. */
export function tapSide(side: Side, earlier?: Instant): Edit {
  return tap(side, { at: earlier, isBackDated: earlier !== undefined });
}

/**
 * An In or an Out that the wearer gives by hand, or implies by an answer. `resumes` is the last tap that they knew of
 * before it, so that it can give way if another device turns out to have the real one.
 */
export function impliedTap(side: Side, at: Instant, zone: Zone, resumes: Instant, source: TapEvent['source']): Edit {
  return (_, { now, newId }) => {
    const times = { atUtc: toIso(at), madeAt: toIso(now), resumesUtc: toIso(resumes) };
    return [eventChange(newId(), { kind: side, ...times, zone, source, ...(side === 'in' && { spare: true }) })];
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
export function mistimedTaps(records: WearRecords, clock: Pick<Occasion, 'now' | 'clockOffset'>): MistimedTap[] {
  const ahead = tapsAhead(records, trueNow(clock));
  return ahead.length > 0 ? ahead : tapsSetAside(records);
}

/** Counts the mistimed taps after moving them all by `shiftMs`. Null leaves them out for good. */
export function correctMistimedTaps(shiftMs: number | null): Edit {
  return (records, occasion) => {
    const { newId } = occasion;
    const now = trueNow(occasion);
    const taps = mistimedTaps(records, occasion).map((wrong) => ({ ...wrong, id: wrong.id ?? newId() }));
    const moved = shiftMs === null ? [] : taps.map((wrong) => ({ ...wrong, id: newId(), at: wrong.at + shiftMs }));
    if (moved.some(({ at }) => at > now)) throw new Refusal(t('That time is in the future. Choose one up to now.'));
    const closed = taps.map(({ id, side, at, zone }) =>
      eventChange(id, { kind: 'overruled', side, atUtc: toIso(at), zone }),
    );
    return inSequence(
      mended(() => [...clearAhead(records, [], { ...occasion, now }), ...closed]),
      ...moved.map((press) => mended(record({ ...press, madeAt: now }))),
    )(records, occasion);
  };
}

/** The tap that brought about the present state, unless an edit by hand has overtaken it. */
export function lastTap(records: WearRecords): Tap | null {
  const state = wearState(records.history);
  if (state.side === 'none') return null;
  const id = state.side === 'in' ? state.session.id : (state.secondOutId ?? state.session.data.outEventId);
  const found = tapsSince(records, state.since).find((candidate) => candidate.id === id);
  return found?.at === state.since && found.wasPressed ? found : null;
}

export const undoLastTap: Edit = (records) => {
  const last = lastTap(records);
  if (!last) throw new Refusal(t('There is no tap to undo. You can still change the times in the wear log.'));
  // The same slip made twice, on this device or another, goes too.
  const repeats = tapsSince(records, last.at).filter(
    ({ side, at }) => side === last.side && at - last.at <= SAME_TAP && at > last.at,
  );
  const undone = new Set([last, ...repeats].map(({ id }) => id));
  const emptied = sessionsWithin(records.history, last.at - 1, Infinity).filter(
    (session) =>
      undone.has(session.id) ||
      (isOutMarker(session) && undone.has(session.data.outEventId ?? '') && !records.WearEvent.get(session.id)),
  );
  return [...[...undone].map((id) => eventChange(id, null)), ...emptied.map(({ id }) => sessionChange(id, null))];
};

/** For a toggle link, which goes the wrong way after a forgotten tap: the same moment, but the other side. */
export const reverseLastTap: Edit = (records, occasion) => {
  const undo = mended(undoLastTap);
  const last = lastTap(records);
  if (!last) return undo(records, occasion);
  const { at, madeAt, data } = last;
  const reversed = record({ id: occasion.newId(), side: OTHER_SIDE[last.side], at, madeAt, zone: data.zone });
  return inSequence(undo, reversed)(records, occasion);
};
