// The sessions in order of time, in a form that can be searched, and whether the aligners are in or out.
import type { Row } from '../entities';
import type { WearSession } from '../wear';
import { firstIndexWhere } from '../../search';
import { fromIso, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { firstOut, outsEnding } from '../../wear/first-out';
import { mergeSorted } from './merge-sort';

/** A WearSession with its times read, and placed among the others. */
export interface Session {
  readonly id: string;
  readonly data: WearSession;
  readonly zone: Zone;
  readonly start: Instant;
  /** Infinity while still in. A session stored as open ends at the first Out after its start. */
  readonly end: Instant;
  /** The part that no earlier session covers. Neither time decreases along the history, which allows a binary search. */
  readonly countedFrom: Instant;
  readonly countedTo: Instant;
}

/** Every live session, in order of start. */
export type WearHistory = readonly Session[];

export const NO_HISTORY: WearHistory = [];

type SessionRow = Pick<Row<'WearSession'>, 'id' | 'data'>;
type Draft = { -readonly [Key in keyof Session]: Session[Key] };

function draftOf({ id, data }: SessionRow): Draft {
  const start = fromIso(data.startUtc);
  const end = data.endUtc ? fromIso(data.endUtc) : Infinity;
  return { id, data, zone: data.startTz, start, end, countedFrom: start, countedTo: end };
}

/** Sessions can be read before they are mended, by the server too, so an open one is ended here by the same rule. */
function endOpenSessions(drafts: Draft[]): void {
  const open = drafts.filter(({ end }) => end === Infinity);
  if (open.length === 0) return;
  const outs = outsEnding(drafts.filter(({ end }) => end > open[0].start));
  for (const draft of open) draft.end = firstOut(draft.data, outs)?.at ?? Infinity;
}

export function buildHistory(rows: readonly SessionRow[]): WearHistory {
  const drafts = mergeSorted(rows.map(draftOf), (a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
  endOpenSessions(drafts);
  let reach = -Infinity;
  for (const draft of drafts) {
    draft.countedFrom = draft.start > reach ? draft.start : reach;
    if (draft.end > reach) reach = draft.end;
    draft.countedTo = reach;
  }
  return drafts;
}

/** Works out only the sessions from the earliest changed one on, so a tap costs the same on any history. */
export function reviseHistory(history: WearHistory, removed: SessionRow[], added: SessionRow[]): WearHistory {
  let earliest = Infinity;
  for (const { data } of [...removed, ...added]) earliest = Math.min(earliest, fromIso(data.startUtc));
  let cut = firstIndexWhere(history, ({ countedTo }) => countedTo >= earliest);
  while (cut > 0 && cut < history.length && history[cut - 1].countedTo > history[cut].start) cut -= 1;

  const removedIds = new Set(removed.map(({ id }) => id));
  const kept = history.slice(cut).filter(({ id }) => !removedIds.has(id));
  return history.slice(0, cut).concat(buildHistory([...kept, ...added]));
}

/** Sessions that share some time with the half-open stretch, zero-length ones inside it included. */
export function sessionsWithin(history: WearHistory, from: Instant, to: Instant): Session[] {
  const first = firstIndexWhere(history, ({ countedTo }) => countedTo > from);
  const last = firstIndexWhere(history, ({ start }) => start >= to);
  return history.slice(first, last).filter(({ end }) => end > from);
}

export type WearState =
  | { side: 'none' }
  /** `session` is the earliest that is still open. */
  | { side: 'in'; since: Instant; session: Session }
  /** `session` is the one that the Out ended. */
  | { side: 'out'; since: Instant; session: Session };

export function wearState(history: WearHistory): WearState {
  const reach = history.at(-1)?.countedTo;
  if (reach === undefined) return { side: 'none' };
  const session = history[firstIndexWhere(history, ({ countedTo }) => countedTo === reach)];
  return reach === Infinity ? { side: 'in', since: session.start, session } : { side: 'out', since: reach, session };
}

/** An Out with no wear before it leaves a session of no length, only to mark when the break began. */
export function isOutMarker(session: Session): boolean {
  return session.end === session.start;
}
