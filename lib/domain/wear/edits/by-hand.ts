/**
 * Writes times that the wearer has typed.
 *
 * Tapped or typed wear is stored as sessions, so an edit of it rewrites those. It overrules the taps on this device that
 * it contradicts, and no others, so a tap that arrives later from another device still counts. Estimated time has no
 * sessions, so an edit of it is only the note that `as-typed.ts` lays on top of the estimate.
 */
import type { Change } from '../../records/entities';
import { editCopyId, retyped } from '../../records/history/old-formats';
import { isOutMarker, type Session, sessionsWithin } from '../../records/history/sessions';
import type { Edit, Records } from '../../records/records';
import type { Side, WearSession } from '../../records/wear';
import { inSequence } from '../../records/with-changes';
import type { Span } from '../../time/spans';
import { type Instant, toIso } from '../../time/units';
import { eventChange, overrule, pressTimeOf, quieten, sessionChange, type Tap, tapsSince } from '../taps/standing';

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

/** The stored sessions that make up the wear at an instant. Sync can leave several that overlap. */
export function sessionsAt({ history }: Records, at: Instant): Session[] {
  let run = sessionsWithin(history, at, at + 1);
  for (let count = 0; run.length > count;) {
    count = run.length;
    run = sessionsWithin(history, run[0].from, Math.max(...run.map(({ to }) => to)));
  }
  return run;
}

export function spanOf(run: Session[]): Span {
  return { from: run[0].from, to: Math.max(...run.map(({ to }) => to)) };
}

/** What becomes of a tap that this device had, within the time that is rewritten. */
function verdictOn(tap: Tap, replaced: Session[], pieces: Piece[], endsEarlierWear: boolean): Change[] {
  const { side, at } = tap;
  if (pieces.some(({ from, to }) => (side === 'in' ? from : to) === at)) return [];
  // A second In both ends one session and starts the next. With the next one deleted, it must still end the first.
  if (endsEarlierWear && !pieces.some(({ from }) => from < at))
    return [eventChange(tap.id, { ...tap.data, spare: null })];
  const isWorn = pieces.some(({ from, to }) => from < at && at < to);
  // A break that was typed into an estimate stays, as the estimate does.
  if (isWorn && tap.data.source === 'estimate' && replaced.some(({ from, to }) => from < at && at < to)) return [];
  if (isWorn !== (side === 'in')) return pieces.some(({ from }) => from === at) ? [] : [overrule(tap)];
  // The tap is still true of its moment. If another device's tap cuts the new session, the wear goes on from this In.
  const isEdgeOfOld = side === 'out' && !tap.wasPressed && replaced.some(({ to }) => to === at);
  return [isEdgeOfOld ? overrule(tap) : quieten(tap)];
}

/** Puts `pieces` in the place of some sessions. One of those that no piece continues is deleted. */
export function replaceSessions(sessions: Session[], pieces: Piece[]): Edit {
  return (records, { now, newId }) => {
    // A hidden marker inside the new times would read as an Out.
    const markers = pieces.flatMap(({ from, to }) => sessionsWithin(records.history, from - 1, to).filter(isOutMarker));
    const replaced = [...new Set([...sessions, ...markers])];
    const earliest = Math.min(...replaced.map(({ from }) => from), ...pieces.map(({ from }) => from));
    const latest = Math.max(...replaced.map(({ to }) => to), ...pieces.map(({ to }) => to));
    // An Out at the very start ended what came before, and an In at the very end began what follows.
    const seen = tapsSince(records, earliest).filter(({ side, at }) =>
      side === 'in' ? at < latest : at > earliest && at <= latest,
    );
    // An Out that the old wear ran past had been overruled already, though 1.0.0 did not mark it so.
    const passed = seen.filter(
      ({ side, at, wasPressed }) =>
        side === 'out' && wasPressed && replaced.some(({ from, to }) => from < at && at < to),
    );
    const taps = seen.filter((tap) => !passed.includes(tap));

    const before = sessionsWithin(records.history, earliest - 1, earliest);
    const endsBefore = new Set(before.map(({ data }) => data.outEventId));

    const written = pieces.flatMap(({ id, base, from, to, endsWithOut, resumes }): Change[] => {
      const [startUtc, endUtc] = [toIso(from), to === Infinity ? null : toIso(to)];
      const implied = { zone: base.startTz, source: 'manual', madeAt: toIso(now) } as const;
      const sameEnd = replaced.find(({ to: end }) => end === to)?.data;
      const events: Change[] = [];
      let outEventId = taps.find(({ side, at }) => side === 'out' && at === to)?.id ?? sameEnd?.outEventId;
      if (endUtc && !outEventId && endsWithOut) {
        outEventId = newId();
        events.push(eventChange(outEventId, { kind: 'out', atUtc: endUtc, ...implied }));
      }
      if (resumes !== undefined) {
        const resumesUtc = toIso(resumes);
        events.push(eventChange(id, { kind: 'in', atUtc: startUtc, ...implied, spare: true, resumesUtc }));
      }
      const ending = { endUtc, outEventId, typedEndUtc: outEventId ? sameEnd?.typedEndUtc : endUtc };
      return [...events, sessionChange(id, { ...retyped(base), startUtc, ...ending, edited: true })];
    });

    const copies = replaced
      .map(({ id }) => editCopyId(id))
      .filter((id) => records.WearEvent.get(id)?.data.kind === 'edit');
    const removed = replaced.filter(({ id }) => !pieces.some((piece) => piece.id === id));
    return [
      ...passed.map(overrule),
      ...taps.flatMap((tap) => verdictOn(tap, replaced, pieces, endsBefore.has(tap.id))),
      ...copies.map((id) => eventChange(id, null)),
      ...removed.map(({ id }) => sessionChange(id, null)),
      ...written,
    ];
  };
}

/** Gives a tap another time. The correction names the press, so that of two devices' corrections the later stands. */
function correctTap(tap: Tap, to: Instant): Edit {
  return (_, { now, newId }) => {
    const { side, provesChange, wasPressed, data } = tap;
    const times = { atUtc: toIso(to), madeAt: toIso(now), correctsUtc: toIso(pressTimeOf(tap)) };
    const source = data.source === 'estimate' ? data.source : 'manual';
    const correction = { kind: side, ...times, zone: data.zone, source, provesChange } as const;
    const isStillTrue = wasPressed && to < tap.at;
    return [
      isStillTrue ? quieten(tap) : overrule(tap),
      eventChange(newId(), { ...correction, ...(side === 'in' && { spare: true }) }),
    ];
  };
}

/** Moves the moment at which the aligners went in, or came out. `to` is Infinity to say that they never came out. */
export function moveEdge(side: Side, at: Instant, to: Instant): Edit {
  return (records, occasion) => {
    if (to === at) return [];
    const run = sessionsAt(records, side === 'in' ? at : Math.min(at - 1, occasion.now));
    const marker = sessionsWithin(records.history, at - 1, at + 1).find((s) => isOutMarker(s) && s.from === at);
    const edge = side === 'in' ? 'from' : 'to';
    const sessions = run.length > 0 && spanOf(run)[edge] === at ? run : marker && side === 'out' ? [marker] : [];
    const [tap] =
      at === Infinity || to === Infinity ? [] : tapsSince(records, at).filter((t) => t.at === at && t.side === side);

    // A second In whose wear was deleted only ends the session before it. Correcting it would bring that wear back.
    const isSpent = side === 'in' && sessions.length === 0 && !tap?.data.spare;
    const edits = tap && !isSpent ? [correctTap(tap, to)] : [];
    if (sessions.length > 0) {
      const span = sessions[0] === marker ? { from: to, to } : { ...spanOf(sessions), [edge]: to };
      const piece = { id: sessions[0].id, base: sessions[0].data, ...span, endsWithOut: at === Infinity };
      edits.push(replaceSessions(sessions, [piece]));
    }
    return inSequence(...edits)(records, occasion);
  };
}
