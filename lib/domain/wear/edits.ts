import { type Edit, type Occasion, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import type { Records } from '../records/table';
import type { WearSession } from '../records/wear';
import type { Conventions } from '../time/format';
import { fromIso, toIso } from '../time/units';
import type { Stretch } from './day';
import { isOutMarker, type Session, sessionsWithin } from './history';
import { KEPT_LONG_SESSION } from './long-session';
import { checkSession, LONG_SESSION, type SessionTimes } from './session-check';
import { editEventId, sessionDeletion } from './taps';

function findSession({ history }: Records, id: string): Session {
  const session = history.findLast((candidate) => candidate.id === id);
  if (!session) throw new Refusal('That session has been deleted, perhaps on another device.');
  return session;
}

/** Now, but after every tap and edit that this device knows of, even if its clock runs behind theirs. */
function editTime({ history }: Records, { now }: Occasion, edited: WearSession): string {
  const lastEnd = history.findLast(({ end }) => end !== Infinity)?.end ?? now;
  return toIso(Math.max(now, lastEnd, edited.editedAt ? fromIso(edited.editedAt) + 1 : now));
}

/** Writes times that were set by hand, so that they outrank the taps before them. */
function setByHand(
  records: Records,
  occasion: Occasion,
  id: string,
  base: WearSession,
  { from, to }: Stretch,
): Change[] {
  const [startUtc, endUtc] = [toIso(from), to === Infinity ? null : toIso(to)];
  const editedAt = editTime(records, occasion, base);
  const outEventId = endUtc && endUtc === base.endUtc ? base.outEventId : null;
  const changes: Change[] = [{ entity: 'WearSession', id, data: { ...base, startUtc, endUtc, editedAt, outEventId } }];
  if (records.WearSession.get(id)) {
    changes.push({
      entity: 'WearEvent',
      id: editEventId(id),
      data: { kind: 'edit', atUtc: editedAt, startUtc, endUtc },
    });
  }
  // A hidden marker inside the new times would read as a tapped Out.
  const markers = sessionsWithin(records.history, from - 1, to).filter(
    (other) => isOutMarker(other) && other.id !== id,
  );
  return [...changes, ...markers.flatMap((marker) => sessionDeletion(records, marker.id))];
}

export function addByHand(records: Records, occasion: Occasion, id: string, stretch: Stretch): Change[] {
  const base = { startUtc: toIso(stretch.from), startTz: occasion.deviceZone, source: 'manual' } as const;
  return setByHand(records, occasion, id, base, stretch);
}

/** Adds a session, or changes the times of one. */
export function saveSession(times: SessionTimes, conventions: Conventions, longIsConfirmed = false): Edit {
  return (records, occasion) => {
    const existing = times.id ? findSession(records, times.id) : null;
    if (existing?.start === times.start && existing.end === times.end) return [];
    const check = checkSession(records.history, times, { ...occasion, conventions });
    if (check.problem) throw new Refusal(check.message);
    if (check.isLong && !longIsConfirmed) throw new Refusal('That is over 24 hours. Confirm it to save it.');

    const id = times.id ?? occasion.newId();
    const stretch = { from: check.start, to: check.end };
    const changes = existing
      ? setByHand(records, occasion, id, existing.data, stretch)
      : addByHand(records, occasion, id, stretch);
    const isLatest = check.end >= (records.history.at(-1)?.start ?? -Infinity);
    return check.isLong && isLatest ? [...changes, KEPT_LONG_SESSION.set(id)] : changes;
  };
}

export function deleteSession(id: string): Edit {
  return (records) => sessionDeletion(records, id);
}

/** Takes a stretch out of whatever sessions cover it, which splits one that covers it all. */
export function addBreak({ from, to }: Stretch): Edit {
  return (records, occasion) => {
    if (to <= from) throw new Refusal('The break must end after it starts.');
    if ((to === Infinity ? from : to) > occasion.now) {
      throw new Refusal(
        'That break ends in the future. If they are still out, use “I took them out earlier” on Today.',
      );
    }
    const covering = sessionsWithin(records.history, from, to).filter((session) => !isOutMarker(session));
    if (covering.length === 0) throw new Refusal('No wear is logged at that time, so it is already a break.');

    return covering.flatMap(({ id, data, start, end }) => {
      const pieces = [
        { from: start, to: from },
        { from: to, to: end },
      ].filter((piece) => piece.from < piece.to);
      if (pieces.length === 0) return sessionDeletion(records, id);
      return pieces.flatMap((piece, index) =>
        setByHand(records, occasion, index === 0 ? id : occasion.newId(), data, piece),
      );
    });
  };
}

function joined(records: Records, occasion: Occasion, first: Session, second: Session): Change[] {
  const last = second.end > first.end ? second : first;
  const base = { ...first.data, endUtc: last.data.endUtc, outEventId: last.data.outEventId };
  const stretch = { from: Math.min(first.start, second.start), to: last.end };
  return [...setByHand(records, occasion, first.id, base, stretch), ...sessionDeletion(records, second.id)];
}

/** Makes one session of two that sync left overlapping. */
export function mergeSessions(firstId: string, secondId: string): Edit {
  return (records, occasion) =>
    joined(records, occasion, findSession(records, firstId), findSession(records, secondId));
}

/** "I wore them": the session before a break runs on to the next one, or is still in when there is none. */
export function closeBreak(beforeId: string): Edit {
  return (records, occasion) => {
    const before = findSession(records, beforeId);
    const after = sessionsWithin(records.history, before.end, Infinity).find((session) => !isOutMarker(session));
    if (before.end === Infinity || (after && after.start <= before.end)) return [];
    // One session has one zone, and one over 24 hours would need confirming, so such pairs only meet.
    const staysShort = after && Math.min(after.end, occasion.now) - before.start <= LONG_SESSION;
    if (after?.zone === before.zone && staysShort) return joined(records, occasion, before, after);
    return setByHand(records, occasion, beforeId, before.data, { from: before.start, to: after?.start ?? Infinity });
  };
}
