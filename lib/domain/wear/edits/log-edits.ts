// What the wear log can do to sessions and breaks.
import { type Edit, Refusal } from '../../records/context';
import type { Records } from '../../records/table';
import type { Conventions } from '../../time/format';
import type { Span } from '../../time/spans';
import { toIso } from '../../time/units';
import { manualSession, type Piece, replaceSessions, retimedSession } from './by-hand';
import { isEstimated, LONG_SESSION } from '../certainty';
import { isOutMarker, type Session, sessionsWithin } from '../../records/history/history';
import { checkSession, type SessionTimes } from './session-check';

function findSession({ history }: Records, id: string): Session {
  const session = history.findLast((candidate) => candidate.id === id);
  if (!session) throw new Refusal('That session has been deleted, perhaps on another device.');
  return session;
}

/** Adds a session, or changes the times of one. */
export function saveSession(times: SessionTimes, conventions: Conventions, longIsConfirmed = false): Edit {
  return (records, occasion) => {
    const existing = times.id ? findSession(records, times.id) : null;
    const zone = times.zone ?? existing?.data.startTz ?? occasion.deviceZone;
    if (existing?.start === times.start && existing.end === times.end && existing.data.startTz === zone) return [];
    const check = checkSession(records.history, times, { ...occasion, conventions });
    if (check.problem) throw new Refusal(check.message);
    if (check.isLong && !longIsConfirmed) throw new Refusal('That is over 24 hours. Confirm it to save it.');

    const stretch = { from: check.start, to: check.end };
    const piece = existing
      ? retimedSession(existing, stretch)
      : { id: occasion.newId(), base: manualSession(check.start, zone), ...stretch };
    const base = { ...piece.base, startTz: zone };
    if (check.isLong) base.wornUntilUtc = toIso(Math.min(check.end, occasion.now));
    return replaceSessions(existing ? [existing] : [], [{ ...piece, base }])(records, occasion);
  };
}

export function deleteSession(id: string): Edit {
  return (records, occasion) =>
    records.WearSession.get(id) ? replaceSessions([findSession(records, id)], [])(records, occasion) : [];
}

/** Takes a stretch out of whatever sessions cover it, which splits one that covers it all. */
export function addBreak({ from, to }: Span): Edit {
  return (records, occasion) => {
    if (to <= from) throw new Refusal('The break must end after it starts.');
    if (to > occasion.now) {
      throw new Refusal(
        'That break ends in the future. If they are still out, use “I took them out earlier” on Today.',
      );
    }
    const covering = sessionsWithin(records.history, from, to).filter((session) => !isOutMarker(session));
    if (covering.length === 0) throw new Refusal('No wear is logged at that time, so it is already a break.');

    const pieces = covering.flatMap((session): Piece[] => {
      const before = retimedSession(session, { from: session.start, to: from });
      const after = retimedSession(session, { from: to, to: session.end });
      const left = [before, after].filter((piece) => piece.from < piece.to);
      if (left.length < 2) return left;
      // The break gets taps of its own, so that it outlasts a guess that is withdrawn.
      const endsWithOut = after.endsWithOut || Boolean(session.data.guessFromUtc);
      const resumes = endsWithOut ? session.start : undefined;
      return [
        { ...before, endsWithOut },
        { ...after, base: session.data, id: occasion.newId(), resumes },
      ];
    });
    return replaceSessions(covering, pieces)(records, occasion);
  };
}

function join(first: Session, second: Session): Edit {
  const last = second.end > first.end ? second : first;
  const { id, base, ...piece } = retimedSession(first, { from: Math.min(first.start, second.start), to: last.end });
  const joined = { ...base, notWornUntilUtc: last.data.notWornUntilUtc };
  // Wear that was no guess must not be withdrawn with one.
  if (!second.data.guessFromUtc) joined.guessFromUtc = joined.guessToUtc = null;
  return replaceSessions([first, second], [{ ...piece, id, base: joined, endsWithOut: false }]);
}

/** Makes one session of two that sync left overlapping. */
export function mergeSessions(firstId: string, secondId: string): Edit {
  return (records, occasion) => join(findSession(records, firstId), findSession(records, secondId))(records, occasion);
}

/** "I wore them": the session before a break runs on to the next one, or is still in when there is none. */
export function closeBreak(beforeId: string): Edit {
  return (records, occasion) => {
    const before = findSession(records, beforeId);
    const after = sessionsWithin(records.history, before.end, Infinity).find((session) => !isOutMarker(session));
    if (before.end === Infinity || (after && after.start <= before.end)) return [];
    // A session has one zone and one origin, and one over 24 hours would need confirming, so such pairs only meet.
    const isAlike = after?.zone === before.zone && isEstimated(after) === isEstimated(before);
    if (isAlike && Math.min(after.end, occasion.now) - before.start <= LONG_SESSION) {
      return join(before, after)(records, occasion);
    }
    const longer = retimedSession(before, { from: before.start, to: after?.start ?? Infinity });
    return replaceSessions([before], [{ ...longer, endsWithOut: false }])(records, occasion);
  };
}
