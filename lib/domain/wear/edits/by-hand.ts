// Writes sessions whose times were set by hand. It overrules the taps on this device that disagree with them, and no
// others, so a tap that arrives later from another device still counts.
import type { Edit } from '../../records/context';
import type { Change } from '../../records/entities';
import type { WearSession } from '../../records/wear';
import type { Span } from '../../time/spans';
import { type Instant, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { eventChange, overrule, sessionChange, type Tap, tapsSince, wasPressed } from '../taps/standing';
import { isOutMarker, type Session, sessionsWithin, type WearHistory } from '../../records/history/history';
import { withMends } from '../taps/mend';

/** A session as it is to become. `to` is Infinity for one that is still in. */
export interface Piece extends Span {
  id: string;
  /** Its fields other than the times. */
  base: WearSession;
  /** Its end says that the aligners came out, which also ends a session that only another device knows of. */
  endsWithOut?: boolean;
  /** For the wear after a break that was added: the start of the session that the break was cut from. */
  resumes?: Instant;
}

export function manualSession(from: Instant, zone: Zone): WearSession {
  return { startUtc: toIso(from), startTz: zone, source: 'manual' };
}

/**
 * A session with new times. If an Out ended it, one still does. It stays a guess while it keeps the edge that was guessed:
 * the start of an estimate, or the end given to a tapped session.
 */
export function retimedSession({ id, data, start, end }: Session, stretch: Span): Piece {
  const staysGuess = data.estimated ? stretch.from === start : stretch.to === end;
  const base = staysGuess ? data : { ...data, guessFromUtc: null, guessToUtc: null };
  return { id, base, ...stretch, endsWithOut: !data.endUtc || Boolean(data.outEventId) };
}

/** No Out cuts a closed session from the API, an import or 1.0.0's form, so none cuts a part of one either. */
function standsAsItIs({ from, to, base }: Piece, replaced: Session[]): boolean {
  const whole = replaced.find(({ start, end }) => start <= from && to <= end)?.data;
  return Boolean(whole?.endUtc && !whole.outEventId && !whole.typedEndUtc && !base.guessFromUtc);
}

/** 1.0.0 kept a copy of edited times under the session's id, made into a version 8 UUID. */
function editCopyId(sessionId: string): string {
  return `${sessionId.slice(0, 14)}8${sessionId.slice(15)}`;
}

/** What becomes of a tap that this device had, once `replaced` has given way to `pieces`. */
function verdictOn(tap: Tap, replaced: Session[], pieces: Piece[]): Change[] {
  const { id, at, data } = tap;
  const isKept = (session: Session): boolean => pieces.some((piece) => piece.id === session.id);
  if (tap.side === 'out') {
    if (pieces.some(({ to }) => to === at)) return [];
    const ended = replaced.find((session) => session.data.outEventId === id);
    const wasMoved =
      ended && (wasPressed(tap) ? pieces.some((piece) => piece.id === ended.id && piece.endsWithOut) : true);
    return wasMoved || pieces.some(({ from, to }) => from < at && at < to) ? [overrule(tap)] : [];
  }
  const opened = replaced.find((session) => session.id === id);
  if (pieces.some(({ from, to }) => from <= at && at < to)) {
    if (!opened || isKept(opened)) return [];
    // If an Out from another device cuts the joined session, the wear goes on from where this one began.
    const corrected = opened.start < at && { atUtc: opened.data.startUtc, madeAt: toIso(tap.madeAt) };
    return [eventChange(id, { ...data, ...corrected, spare: true })];
  }
  return opened || (data.spare && replaced.some(({ start, end }) => start <= at && at <= end)) ? [overrule(tap)] : [];
}

/** An Out that a session runs past either ends one that overlaps it, or was overruled by 1.0.0, which marked none. */
function stillEndsAnother(history: WearHistory, at: Instant, replaced: Session[], pieces: Piece[]): boolean {
  const wouldCut = pieces.some((piece) => piece.from < at && at < piece.to && !standsAsItIs(piece, replaced));
  return (
    !wouldCut && sessionsWithin(history, at - 1, at).some((other) => other.end === at && !replaced.includes(other))
  );
}

/** Puts `pieces` in the place of some sessions. One of those that no piece continues is deleted. */
export function replaceSessions(sessions: Session[], pieces: Piece[]): Edit {
  return (records, { now, newId }) => {
    // A hidden marker inside the new times would read as an Out.
    const markers = pieces.flatMap(({ from, to }) => sessionsWithin(records.history, from - 1, to).filter(isOutMarker));
    const replaced = [...new Set([...sessions, ...markers])];
    const earliest = Math.min(now, ...replaced.map(({ start }) => start), ...pieces.map(({ from }) => from));
    const latest = Math.max(...replaced.map(({ end }) => end), ...pieces.map(({ to }) => to));
    const seen = tapsSince(records, earliest).filter(({ at }) => at <= latest);
    const passed = seen.filter(
      ({ side, at }) => side === 'out' && replaced.some(({ start, end }) => start < at && at < end),
    );
    const taps = seen.filter((tap) => !passed.includes(tap));

    const written = pieces.flatMap((piece): Change[] => {
      const { id, base, from, to, endsWithOut, resumes } = piece;
      const [startUtc, endUtc] = [toIso(from), to === Infinity ? null : toIso(to)];
      const implied = { zone: base.startTz, source: 'manual', madeAt: toIso(now) } as const;
      const sameEnd = replaced.find(({ end }) => end === to)?.data;
      const events: Change[] = [];
      let outEventId = taps.find(({ side, at }) => side === 'out' && at === to)?.id;
      if (endUtc && !outEventId && endsWithOut) {
        outEventId = newId();
        events.push(eventChange(outEventId, { kind: 'out', atUtc: endUtc, ...implied }));
      }
      if (resumes !== undefined) {
        events.push(
          eventChange(id, { kind: 'in', atUtc: startUtc, ...implied, spare: true, resumesUtc: toIso(resumes) }),
        );
      }
      const typedEndUtc = standsAsItIs(piece, replaced) ? null : endUtc;
      const ending = { endUtc, outEventId, typedEndUtc: outEventId ? sameEnd?.typedEndUtc : typedEndUtc };
      return [...events, sessionChange(id, { ...base, startUtc, ...ending, edited: true, editedAt: null })];
    });

    const copies = replaced
      .map(({ id }) => editCopyId(id))
      .filter((id) => records.WearEvent.get(id)?.data.kind === 'edit');
    const removed = replaced.filter(({ id }) => !pieces.some((piece) => piece.id === id));
    return withMends(records, [
      ...passed.filter(({ at }) => !stillEndsAnother(records.history, at, replaced, pieces)).map(overrule),
      ...taps.flatMap((tap) => verdictOn(tap, replaced, pieces)),
      ...copies.map((id) => eventChange(id, null)),
      ...removed.map(({ id }) => sessionChange(id, null)),
      ...written,
    ]);
  };
}
