// All the evidence of wear that a device holds, kept ready for the timeline and revised with each write.
import { firstIndexWhere } from '../../search';
import { fromIso, type Instant } from '../../time/units';
import type { Row } from '../entities';
import type { WearNote } from '../wear';
import { isOnlyANote, notesInSession } from './old-formats';
import { reviseSessions, type Session, type SessionRow } from './sessions';

type NoteRow = Pick<Row<'WearNote'>, 'id' | 'data'>;
type ImportRow = Pick<Row<'WearImport'>, 'id' | 'data'>;

/** A WearNote with its times read. */
export interface Note {
  readonly id: string;
  readonly data: WearNote;
  readonly from: Instant;
  readonly to: Instant;
}

export interface WearHistory {
  /** In order of start. */
  readonly sessions: readonly Session[];
  /** In order of end. */
  readonly notes: readonly Note[];
  readonly imports: readonly ImportRow[];
  /** The app opens on its recent weeks. Nothing can be said about the time before this until the rest is read. */
  readonly loadedFrom: Instant;
}

export const NO_HISTORY: WearHistory = { sessions: [], notes: [], imports: [], loadedFrom: -Infinity };

/** The versions that a write took away, and those that it left. */
export type Revision<Item> = readonly [removed: readonly Item[], added: readonly Item[]];

interface Revisions {
  sessions: Revision<SessionRow>;
  notes: Revision<NoteRow>;
  imports: Revision<ImportRow>;
}

function notesIn(rows: readonly NoteRow[], sessions: readonly SessionRow[]): Note[] {
  const notes: Note[] = [];
  const add = (id: string, data: WearNote): number =>
    notes.push({ id, data, from: fromIso(data.fromUtc), to: fromIso(data.toUtc) });
  for (const { id, data } of rows) add(id, data);
  for (const { id, data } of sessions) for (const note of notesInSession(data)) add(id, note);
  return notes;
}

function reviseNotes(notes: readonly Note[], removed: Note[], added: Note[]): readonly Note[] {
  const earliest = [...removed, ...added].reduce((first, { to }) => Math.min(first, to), Infinity);
  if (earliest === Infinity) return notes;
  const cut = firstIndexWhere(notes, ({ to }) => to >= earliest);
  // A note can share its id with a session, so the end tells them apart too.
  const gone = new Set(removed.map(({ id, to, data }) => `${id} ${data.kind} ${to}`));
  const kept = notes.slice(cut).filter(({ id, to, data }) => !gone.has(`${id} ${data.kind} ${to}`));
  return notes.slice(0, cut).concat([...kept, ...added].sort((a, b) => a.to - b.to || (a.id < b.id ? -1 : 1)));
}

/** Gives the same history back when nothing in it has changed. */
export function reviseHistory(history: WearHistory, { sessions, notes, imports }: Revisions): WearHistory {
  if ([sessions, notes, imports].every(([removed, added]) => removed.length + added.length === 0)) return history;
  const isSession = ({ data }: SessionRow): boolean => !isOnlyANote(data);
  const [goneImports, newImports] = imports;
  return {
    sessions: reviseSessions(history.sessions, sessions[0].filter(isSession), sessions[1].filter(isSession)),
    notes: reviseNotes(history.notes, notesIn(notes[0], sessions[0]), notesIn(notes[1], sessions[1])),
    imports: [...history.imports.filter(({ id }) => !goneImports.some((gone) => gone.id === id)), ...newImports],
    loadedFrom: history.loadedFrom,
  };
}

export function buildHistory(
  sessions: readonly SessionRow[],
  notes: readonly NoteRow[] = [],
  imports: readonly ImportRow[] = [],
): WearHistory {
  return reviseHistory(NO_HISTORY, { sessions: [[], sessions], notes: [[], notes], imports: [[], imports] });
}

/** The notes that share some time with the half-open span, in order of end. */
export function notesWithin({ notes }: WearHistory, from: Instant, to: Instant): Note[] {
  return notes.slice(firstIndexWhere(notes, (note) => note.to > from)).filter((note) => note.from < to);
}
