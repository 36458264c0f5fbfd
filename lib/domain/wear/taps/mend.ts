/**
 * Brings the stored sessions into line with the taps of every device. The store runs it after each write of wear.
 *
 * Sessions sync by last write wins, which alone would lose taps. Two phones are In from 08:00, and offline. One taps
 * Out at 13:00 and In at 13:30, and the other Out at 16:00. Whichever end the server keeps for the first session, two
 * rules put it right from the three taps:
 *
 * 1. A session ends at the first tap after its start that ends one: an Out, or a second In.
 * 2. An In that no session covers starts one.
 *
 * The result depends on the records alone, so every device mends alike.
 */
import type { Change } from '../../records/entities';
import { notesWithin, type WearHistory } from '../../records/history/history';
import { isOldInWithinEstimate, overruledUntil } from '../../records/history/old-formats';
import { endingOf, endsWithOut } from '../../records/history/sessions';
import type { Edit, Records } from '../../records/records';
import type { WearSession } from '../../records/wear';
import { withChanges } from '../../records/with-changes';
import { firstIndexWhere } from '../../search';
import type { Piece } from '../../steps';
import type { Span } from '../../time/spans';
import { DAY, fromIso, type Instant, toIso } from '../../time/units';
import { assumeMissingTaps, isNewZone } from './assume';
import {
  changesOfSide,
  eventChange,
  pressTimeOf,
  SAME_TAP,
  sessionChange,
  sessionStartedBy,
  type Tap,
  tapsSince,
  weighTaps,
} from './standing';

const SESSIONS_IN_A_SPAN = 50;

/** Tells an event that was undone from one that has yet to arrive. */
type WasDeleted = (eventId: string) => boolean;

/** Whatever can end a session. With no tap, it is an Out known only as the end of a session from the API. */
interface Ender {
  at: Instant;
  tap?: Tap;
}

/** In one millisecond an Out comes first, and then ties go by id, so that every device has the same order. */
function inOrder(a: Ender, b: Ender): number {
  const key = ({ tap }: Ender): string => `${tap?.side === 'in' ? 1 : 0}${tap?.id ?? '~'}`;
  return a.at - b.at || (key(a) < key(b) ? -1 : 1);
}

/** False for a session that was given whole, for an end that another client set, and while its Out is on its way. */
function followsTaps({ WearEvent }: Records, session: WearSession, wasDeleted: WasDeleted): boolean {
  const { endUtc, typedEndUtc, outEventId } = session;
  if (endingOf(session) !== 'tap') return endingOf(session) !== 'given';
  return endUtc === typedEndUtc || WearEvent.get(outEventId!)?.data.atUtc === endUtc || wasDeleted(outEventId!);
}

/** What ends the session that starts here. `changes` are the taps that can prove a missing one. */
function firstEnder(records: Records, id: string, session: WearSession, enders: Ender[], changes: Set<Tap>) {
  const start = fromIso(session.startUtc);
  const overruled = overruledUntil(session, records.WearEvent.get(id)?.data);
  // Between its own two taps, a session gives way only to another tap, and not to a session that merely overlaps it.
  const needsTap = endingOf(session) === 'tap' && !session.edited;
  const ends = ({ at, tap }: Ender): boolean => {
    if (!tap) return !needsTap && at > start && at > overruled;
    // An Out in the very millisecond of the start belongs to the session before, unless this one names it.
    if (tap.side === 'out') return tap.id === session.outEventId || (at > start && tap.madeAt > overruled);
    // Wear that was typed from start to end has no tap missing in it.
    if (at <= start || tap.madeAt <= overruled || session.typedEndUtc) return false;
    return isNewZone(tap, session.startTz) || (changes.has(tap) && at - start > SAME_TAP);
  };
  for (let index = firstIndexWhere(enders, ({ at }) => at >= start); index < enders.length; index += 1) {
    if (ends(enders[index])) return enders[index];
  }
  return undefined;
}

function endedBy(session: WearSession, ender: Ender | undefined): WearSession {
  const { typedEndUtc = null } = session;
  return ender && (!typedEndUtc || ender.at < fromIso(typedEndUtc))
    ? { ...session, endUtc: toIso(ender.at), outEventId: ender.tap?.id ?? null }
    : { ...session, endUtc: typedEndUtc, outEventId: null };
}

function hasSameEnd(a: WearSession, b: WearSession): boolean {
  return (a.endUtc ?? null) === (b.endUtc ?? null) && (a.outEventId ?? null) === (b.outEventId ?? null);
}

/**
 * The sessions that spare Ins would start. An In that was pressed at 13:00 and moved to 12:30 is still true of 13:00,
 * so if another device's Out at 12:45 ends its session, the wear goes on from 13:00. That holds until an edit
 * overrules the press.
 */
function unstartedSessions(records: Records, standing: Tap[], since: Instant): { id: string; data: WearSession }[] {
  return standing
    .filter(({ id, at, data }) => data.spare && at >= since && !records.WearSession.get(id))
    .filter(({ at, data }) => !isOldInWithinEstimate(data, notesWithin(records.history, at, at + 1)))
    .map((tap) => {
      const pressedAt = pressTimeOf(tap);
      const wasMovedEarlier = pressedAt > tap.at && standing.some(({ side, at }) => side === 'in' && at === pressedAt);
      const atUtc = toIso(wasMovedEarlier ? pressedAt : tap.at);
      return { id: tap.id, data: sessionStartedBy({ ...tap.data, atUtc }) };
    });
}

/**
 * Whether the In that began a session has given way. The end of a break that was typed into an estimate can fall on the
 * start of any session, and speaks only for one that it began itself.
 */
function hasLostItsIn(id: string, { startUtc }: WearSession, standing: Tap[], givenWay: Tap[]): boolean {
  const isAtStart = ({ side, data }: Tap): boolean => side === 'in' && data.atUtc === startUtc;
  const began = (tap: Tap): boolean => isAtStart(tap) && (tap.data.source !== 'estimate' || tap.id === id);
  return givenWay.some(began) && !standing.some(isAtStart);
}

/**
 * Mending years of wear at once would hold a phone up for a second, so it can be done in these spans, one after another.
 * Each holds a few dozen sessions, and the last has no end. An ordinary write needs only that one.
 */
export function* spansToMend({ sessions }: WearHistory, disturbedAt: Instant): Generator<Piece<Span>> {
  const first = firstIndexWhere(sessions, ({ from }) => from >= disturbedAt);
  for (let from = disturbedAt, next = first + SESSIONS_IN_A_SPAN; from < Infinity; next += SESSIONS_IN_A_SPAN) {
    const to = sessions[next]?.from ?? Infinity;
    yield { content: { from, to }, done: Math.min(1, (next - first) / (sessions.length - first)) };
    from = to;
  }
}

/**
 * Mends the sessions that a change at `disturbedAt` or later can affect, and then the guesses between them.
 * Those that start at `until` or later are left for the next span. Their taps can still end or overrule an earlier
 * one, so it reads on for a week after the first of them.
 */
export function mendWear(records: Records, disturbedAt: Instant, wasDeleted: WasDeleted, until = Infinity): Change[] {
  const since = disturbedAt - DAY;
  const all = records.history.sessions;
  const readUntil = (all[firstIndexWhere(all, ({ from }) => from >= until)]?.countedTo ?? Infinity) + 7 * DAY;
  const stored = all.slice(
    firstIndexWhere(all, ({ countedTo }) => countedTo >= since),
    firstIndexWhere(all, ({ from }) => from >= readUntil),
  );
  const readSince = Math.min(since, stored[0]?.from ?? since) - DAY;
  const { standing, givenWay } = weighTaps(tapsSince(records, readSince, readUntil));
  const changes = new Set(changesOfSide(standing));
  const enders: Ender[] = [
    ...standing.filter(({ side, provesChange }) => side === 'out' || provesChange).map((tap) => ({ at: tap.at, tap })),
    ...stored.filter(({ data }) => endsWithOut(data) && !data.outEventId).map(({ to }) => ({ at: to })),
  ].sort(inOrder);

  const candidates = [
    ...stored.map(({ id, data }) => ({ id, data, isStored: true })),
    ...unstartedSessions(records, standing, since).map((session) => ({ ...session, isStored: false })),
  ]
    .map((candidate) => ({ ...candidate, start: fromIso(candidate.data.startUtc) }))
    .filter(({ start }) => start < until)
    .sort((a, b) => a.start - b.start || Number(b.isStored) - Number(a.isStored) || (a.id < b.id ? -1 : 1));

  const mends: Change[] = [];
  let coveredUntil = -Infinity;
  for (const { id, start, data, isStored } of candidates) {
    if (!isStored && start < coveredUntil) continue;
    // A session goes with the In that began it, when that is undone, unless the wearer has typed its times.
    if (isStored && ((!data.edited && wasDeleted(id)) || hasLostItsIn(id, data, standing, givenWay))) {
      mends.push(sessionChange(id, null));
      continue;
    }
    const follows = followsTaps(records, data, wasDeleted);
    const mended = follows ? endedBy(data, firstEnder(records, id, data, enders, changes)) : data;
    if (!isStored || !hasSameEnd(mended, data)) mends.push(sessionChange(id, mended));
    const opening = isStored ? undefined : standing.find((tap) => tap.id === id);
    // A second In has its own session from now on, so deleting that session through the API is final.
    if (opening?.wasPressed && opening.provesChange) mends.push(eventChange(id, { ...opening.data, spare: null }));
    // A spare In in the very millisecond of an Out was made before it.
    const endsAtOut = mended.outEventId && records.WearEvent.get(mended.outEventId)?.data.kind !== 'in';
    coveredUntil = Math.max(coveredUntil, mended.endUtc ? fromIso(mended.endUtc) + (endsAtOut ? 1 : 0) : Infinity);
  }
  return mends.concat(assumeMissingTaps(withChanges(records, mends), standing, { from: since, to: until }, wasDeleted));
}

/** The earliest moment that a version of a record says anything about, or Infinity if it is not about wear. */
export function timeDisturbedBy(entity: string, data: object | null | undefined): Instant {
  if (!data || (entity !== 'WearSession' && entity !== 'WearEvent' && entity !== 'WearNote')) return Infinity;
  const { startUtc, atUtc, correctsUtc, repeated, toUtc } = data as Record<string, string | undefined>;
  const times = [startUtc, atUtc, correctsUtc, repeated && toUtc];
  return Math.min(...times.map((time) => (time ? fromIso(time) : Infinity)));
}

/** An edit followed by the mend that saving it would bring, for a preview or for a further edit to build on. */
export function mended(edit: Edit): Edit {
  return (records, occasion) => {
    const changes = edit(records, occasion);
    let disturbedAt = Infinity;
    for (const { entity, id, data } of changes) {
      const before = records[entity].get(id)?.data;
      disturbedAt = Math.min(disturbedAt, timeDisturbedBy(entity, data), timeDisturbedBy(entity, before));
    }
    if (disturbedAt === Infinity) return changes;
    const after = withChanges(records, changes);
    const wasDeleted = (id: string): boolean => Boolean(records.WearEvent.get(id)) && !after.WearEvent.get(id);
    return changes.concat(mendWear(after, disturbedAt, wasDeleted));
  };
}
