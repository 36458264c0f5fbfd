// The stored sessions in order of time, in a form that can be searched. They hold the wear that was tapped or typed.
import { firstIndexWhere } from '../../search';
import { fromIso, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import type { Row } from '../entities';
import type { WearSession } from '../wear';
import { mergeSorted } from './merge-sort';
import { overruledUntil } from './old-formats';

/** A WearSession with its times read, and placed among the others. */
export interface Session {
  readonly id: string;
  readonly data: WearSession;
  readonly zone: Zone;
  readonly from: Instant;
  /** Infinity while still in. A session stored as open ends at the first Out after its start. */
  readonly to: Instant;
  /** The part that no earlier session covers. Neither time decreases along the list, which allows a binary search. */
  readonly countedFrom: Instant;
  readonly countedTo: Instant;
}

export type SessionRow = Pick<Row<'WearSession'>, 'id' | 'data'>;
type Draft = { -readonly [Key in keyof Session]: Session[Key] };

/**
 * How a session ended, which decides what may change that end:
 * - `open`: it has not, and the next tap will end it;
 * - `tap`: the event in `outEventId` ended it, and the end follows that event if it is undone or corrected;
 * - `hand`: the wearer typed the end, and a tap that their device had not seen can still end it sooner;
 * - `given`: it came whole, from the API, and stands as it is.
 */
type Ending = 'open' | 'tap' | 'hand' | 'given';

export function endingOf({ endUtc, outEventId, typedEndUtc }: WearSession): Ending {
  if (!endUtc) return 'open';
  if (outEventId) return 'tap';
  return endUtc === typedEndUtc ? 'hand' : 'given';
}

/** Whether its end says that the aligners came out then. A typed end says only that they were in until then. */
export function endsWithOut(data: WearSession): boolean {
  const ending = endingOf(data);
  return ending === 'tap' || (ending === 'given' && data.source === 'toggle');
}

/** An Out with no wear before it leaves a session of no length, only to mark when the break began. */
export function isOutMarker(session: Session): boolean {
  return session.to === session.from;
}

function draftOf({ id, data }: SessionRow): Draft {
  const from = fromIso(data.startUtc);
  const to = data.endUtc ? fromIso(data.endUtc) : Infinity;
  return { id, data, zone: data.startTz, from, to, countedFrom: from, countedTo: to };
}

/** The server reads sessions that no device has mended yet, so an open one is ended here by any later Out. */
function endOpenSessions(drafts: Draft[]): void {
  const open = drafts.filter(({ to }) => to === Infinity);
  if (open.length === 0) return;
  const outs = drafts.filter(({ to, data }) => to > open[0].from && endsWithOut(data)).map(({ to }) => to);
  for (const draft of open) {
    const after = Math.max(draft.from, overruledUntil(draft.data));
    draft.to = outs.reduce((first, at) => (at > after && at < first ? at : first), Infinity);
  }
}

/** As `draftOf`, without reading the times again. */
function redraft({ id, data, zone, from, to: endSoFar }: Session): Draft {
  const to = data.endUtc ? endSoFar : Infinity;
  return { id, data, zone, from, to, countedFrom: from, countedTo: to };
}

function placeSessions(unsorted: Draft[]): Session[] {
  const drafts = mergeSorted(unsorted, (a, b) => a.from - b.from || (a.id < b.id ? -1 : 1));
  endOpenSessions(drafts);
  let reach = -Infinity;
  for (const draft of drafts) {
    draft.countedFrom = draft.from > reach ? draft.from : reach;
    if (draft.to > reach) reach = draft.to;
    draft.countedTo = reach;
  }
  return drafts;
}

/** Works out only the sessions from the earliest changed one on, so a tap costs the same on any history. */
export function reviseSessions(
  sessions: readonly Session[],
  removed: readonly SessionRow[],
  added: readonly SessionRow[],
): readonly Session[] {
  const drafts = added.map(draftOf);
  if (sessions.length === 0) return placeSessions(drafts);
  const earliest = drafts.concat(removed.map(draftOf)).reduce((first, { from }) => Math.min(first, from), Infinity);
  if (earliest === Infinity) return sessions;
  let cut = firstIndexWhere(sessions, ({ countedTo }) => countedTo >= earliest);
  while (cut > 0 && cut < sessions.length && sessions[cut - 1].countedTo > sessions[cut].from) cut -= 1;

  const removedIds = new Set(removed.map(({ id }) => id));
  const kept = sessions.slice(cut).filter(({ id }) => !removedIds.has(id));
  return sessions.slice(0, cut).concat(placeSessions(kept.map(redraft).concat(drafts)));
}

/** Sessions that share some time with the half-open span, zero-length ones inside it included. */
export function sessionsWithin({ sessions }: { sessions: readonly Session[] }, from: Instant, to: Instant): Session[] {
  const first = firstIndexWhere(sessions, ({ countedTo }) => countedTo > from);
  const last = firstIndexWhere(sessions, (session) => session.from >= to);
  return sessions.slice(first, last).filter((session) => session.to > from);
}
