// Brings sessions into line with the taps of every device. Each session ends at the first Out after its start, and an In
// that no session covers starts one. The result depends on the records alone, so every device mends alike.
import type { Change } from '../../records/entities';
import type { Records } from '../../records/table';
import type { WearSession } from '../../records/wear';
import { firstIndexWhere } from '../../search';
import { DAY, fromIso, type Instant, toIso } from '../../time/units';
import { pressesSince, sessionChange, sessionStartedBy, type Tap, tapsSince } from './standing';
import { byTime, firstOut, outsEnding } from '../first-out';
import { recountTappedDays, withoutWrongGuess } from '../guesses';
import { withChanges } from '../../records/with-changes';

type WasDeleted = (eventId: string) => boolean;

/** False for a session with no events, for an end that another client set, and while its Out has yet to arrive. */
function followsTaps({ WearEvent }: Records, session: WearSession, wasDeleted: WasDeleted): boolean {
  const { endUtc, typedEndUtc, outEventId } = session;
  if (!endUtc || endUtc === typedEndUtc) return true;
  return outEventId ? WearEvent.get(outEventId)?.data.atUtc === endUtc || wasDeleted(outEventId) : false;
}

/** The Ins that were given by hand in the midst of a tapped break, which that device cannot have seen. */
function insWithinTappedBreaks(records: Records, spareIns: Tap[]): Tap[] {
  const resuming = spareIns.flatMap((tap) => (tap.data.resumesUtc ? { tap, from: fromIso(tap.data.resumesUtc) } : []));
  if (resuming.length === 0) return [];
  const presses = pressesSince(records, Math.min(...resuming.map(({ from }) => from)));
  return resuming.flatMap(({ tap, from }) => {
    const next = firstIndexWhere(presses, ({ at }) => at >= tap.at);
    const [before, after] = [presses[next - 1], presses[next]];
    return before?.kind === 'out' && before.at > from && after?.kind === 'in' && after.at < tap.madeAt ? tap : [];
  });
}

/** Mends the sessions that a change at `disturbedAt` or later can affect. */
export function mendSessions(records: Records, disturbedAt: Instant, wasDeleted: WasDeleted): Change[] {
  const since = disturbedAt - DAY;
  const sessions = records.history.slice(firstIndexWhere(records.history, ({ countedTo }) => countedTo >= since));
  const reachesBackTo = sessions.reduce(
    (earliest, { start, data }) => Math.min(earliest, data.guessFromUtc ? fromIso(data.guessFromUtc) : start, start),
    since,
  );
  const taps = tapsSince(records, reachesBackTo);
  const spareIns = taps.filter(({ at, data }) => data.spare && at >= since);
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

  const outvoted = new Map(insWithinTappedBreaks(records, spareIns).map(({ id, at }) => [id, at]));
  const candidates = [
    ...sessions.map(({ id, start, data }) => ({ id, start, data, isStored: true })),
    ...spareIns
      .filter(({ id }) => !records.WearSession.get(id))
      .map(({ id, at, data }) => ({ id, start: at, data: sessionStartedBy(data), isStored: false })),
  ].sort((a, b) => a.start - b.start || Number(b.isStored) - Number(a.isStored) || (a.id < b.id ? -1 : 1));

  const changes = recountTappedDays(records, since);
  let coveredUntil = -Infinity;
  for (const { id, start, data, isStored } of candidates) {
    if (!isStored && start < coveredUntil) continue;
    const standing = outvoted.get(id) === start ? null : withoutWrongGuess(id, data, taps);
    const mended = standing && ended(id, standing);
    if (mended) coveredUntil = Math.max(coveredUntil, coverEnd(mended));
    if (isStored ? !mended || !isSame(mended, data) : mended) changes.push(sessionChange(id, mended));
  }
  return changes;
}

/** A spare In in the very millisecond of an Out was made before it. */
function coverEnd({ endUtc, outEventId }: WearSession): Instant {
  return endUtc ? fromIso(endUtc) + (outEventId ? 1 : 0) : Infinity;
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
