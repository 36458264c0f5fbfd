// Brings sessions into line with the taps of every device. Each session ends at the first Out after its start, and an In
// that no session covers starts one. The result depends on the records alone, so every device mends alike.
import type { Change } from '../records/entities';
import type { Records } from '../records/table';
import type { WearSession } from '../records/wear';
import { DAY, fromIso, type Instant, toIso } from '../time/units';
import { CLOCK_SLACK, sessionChange, sessionStartedBy, type Tap, tapsSince, wasPressed } from './events';
import { byTime, firstOut, outsEnding } from './first-out';
import { firstIndexWhere } from './search';
import { withChanges } from './with-changes';

type WasDeleted = (eventId: string) => boolean;

/** False for a session with no events, for an end that another client set, and while its Out has yet to arrive. */
function followsTaps({ WearEvent }: Records, session: WearSession, wasDeleted: WasDeleted): boolean {
  const { endUtc, typedEndUtc, outEventId } = session;
  if (!endUtc || endUtc === typedEndUtc) return true;
  return outEventId ? WearEvent.get(outEventId)?.data.atUtc === endUtc || wasDeleted(outEventId) : false;
}

/**
 * A guess assumes that nobody tapped. It stands up to the first tap that proves otherwise, or not at all if that came
 * within a day, as the stretch was then never forgotten. Null when nothing is left of the session.
 */
function withoutWrongGuess(session: WearSession, pressedLive: Tap[]): WearSession | null {
  if (!session.guessFromUtc || !session.guessToUtc) return session;
  const from = fromIso(session.guessFromUtc);
  const proof = pressedLive[firstIndexWhere(pressedLive, ({ at }) => at > from + CLOCK_SLACK)];
  if (!proof || proof.at >= fromIso(session.guessToUtc) - CLOCK_SLACK) return session;
  if (proof.at - from > DAY && fromIso(session.startUtc) < proof.at) return session;
  if (session.estimated) return null;
  const endUtc = session.endUtc === session.typedEndUtc ? null : session.endUtc;
  return { ...session, endUtc, typedEndUtc: null, guessFromUtc: null, guessToUtc: null, notWornUntilUtc: null };
}

/** Whether a break added by hand ends in the midst of a tapped one that its device had not seen. */
function cutsTappedBreak({ at, data: { resumesUtc } }: Tap, pressed: Tap[]): boolean {
  if (!resumesUtc) return false;
  const next = firstIndexWhere(pressed, (tap) => tap.at >= at);
  const before = pressed[next - 1];
  return before?.side === 'out' && before.at > fromIso(resumesUtc) && pressed[next]?.side === 'in';
}

/** Mends the sessions that are open, or that a change at `disturbedAt` or later can affect. */
export function mendSessions(records: Records, disturbedAt: Instant, wasDeleted: WasDeleted): Change[] {
  const since = disturbedAt - DAY;
  const sessions = records.history.filter(({ countedTo, data }) => countedTo >= since || !data.endUtc);
  const reachesBackTo = sessions.reduce(
    (earliest, { start, data }) => Math.min(earliest, data.guessFromUtc ? fromIso(data.guessFromUtc) : start, start),
    since,
  );
  const nearTaps = tapsSince(records, reachesBackTo);
  const spareIns = nearTaps.filter(({ at, data }) => data.spare && at >= since);
  const resumed = spareIns.flatMap(({ data }) => (data.resumesUtc ? fromIso(data.resumesUtc) : []));
  const taps = resumed.length > 0 ? tapsSince(records, Math.min(reachesBackTo, ...resumed)) : nearTaps;
  const pressed = taps.filter(wasPressed);
  const pressedLive = pressed.filter(({ at, madeAt }) => madeAt <= at);
  const outs = taps.filter(({ side }) => side === 'out');
  const outsAndEnds = [...outs, ...outsEnding(sessions).filter(({ id }) => !id)].sort(byTime);

  function ended(id: string, session: WearSession): WearSession {
    if (!followsTaps(records, session, wasDeleted)) return session;
    // In 1.0.0 an In that was back-dated overruled earlier taps, as an edit did.
    const opening = records.WearEvent.get(id)?.data;
    const editedAt = session.editedAt ?? (opening?.kind === 'in' && !opening.source ? opening.madeAt : null);
    // Between its own two taps, a session gives way only to another tap, and not to a session that merely overlaps it.
    const out = firstOut({ ...session, editedAt }, session.endUtc && !session.edited ? outs : outsAndEnds);
    const { typedEndUtc = null } = session;
    return out && (!typedEndUtc || out.at < fromIso(typedEndUtc))
      ? { ...session, endUtc: toIso(out.at), outEventId: out.id }
      : { ...session, endUtc: typedEndUtc, outEventId: null };
  }

  const outvoted = new Map(spareIns.filter((tap) => cutsTappedBreak(tap, pressed)).map(({ id, at }) => [id, at]));
  const candidates = [
    ...sessions.map(({ id, start, data }) => ({ id, start, data, isStored: true })),
    ...spareIns
      .filter(({ id }) => !records.WearSession.get(id))
      .map(({ id, at, data }) => ({ id, start: at, data: sessionStartedBy(data), isStored: false })),
  ].sort((a, b) => a.start - b.start || Number(b.isStored) - Number(a.isStored) || (a.id < b.id ? -1 : 1));

  const changes: Change[] = [];
  let coveredUntil = -Infinity;
  for (const { id, start, data, isStored } of candidates) {
    if (!isStored && start <= coveredUntil) continue;
    const standing = outvoted.get(id) === start ? null : withoutWrongGuess(data, pressedLive);
    const mended = standing && ended(id, standing);
    if (mended) coveredUntil = Math.max(coveredUntil, mended.endUtc ? fromIso(mended.endUtc) : Infinity);
    if (isStored ? !mended || !isSame(mended, data) : mended) changes.push(sessionChange(id, mended));
  }
  return changes;
}

function isSame(a: WearSession, b: WearSession): boolean {
  return (['endUtc', 'outEventId', 'guessFromUtc'] as const).every((name) => (a[name] ?? null) === (b[name] ?? null));
}

function earliestTimeIn(records: Records, change: Change): Instant {
  if (change.entity !== 'WearSession' && change.entity !== 'WearEvent') return Infinity;
  const versions = [change.data, records[change.entity].get(change.id)?.data];
  return Math.min(
    ...versions.map((data) => (data ? fromIso('startUtc' in data ? data.startUtc : data.atUtc) : Infinity)),
  );
}

/** Changes made on this device, followed by the mends that they call for. */
export function withMends(records: Records, changes: Change[]): Change[] {
  const disturbedAt = changes.reduce(
    (earliest, change) => Math.min(earliest, earliestTimeIn(records, change)),
    Infinity,
  );
  if (disturbedAt === Infinity) return changes;
  const after = withChanges(records, changes);
  const wasDeleted = (id: string): boolean => Boolean(records.WearEvent.get(id)) && !after.WearEvent.get(id);
  return changes.concat(mendSessions(after, disturbedAt, wasDeleted));
}
