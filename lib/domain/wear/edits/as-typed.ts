// Holds an edit by hand to what the wearer typed: that time reads as they said, and the time around it as before.
import type { Edit } from '../../records/records';
import type { Change } from '../../records/entities';
import { type Note, notesWithin } from '../../records/history/history';
import { withChanges } from '../../records/with-changes';
import { overlapOf, type Span } from '../../time/spans';
import { fromIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { mended } from '../taps/mend';
import { factsBetween, type Stretch } from '../timeline/facts';
import { newNote, packParts, type Part, partsLeft, partsOf, partsWithin } from '../timeline/notes';
import { viewForEdit } from '../view';

/** The time that changes sides when a spell is given other times. */
export function partsMoved(side: 'in' | 'out', was: Span, becomes: Span): Part[] {
  const given = partsLeft([{ ...becomes, side }], [was]);
  return [...given, ...partsLeft([{ ...was, side: side === 'in' ? 'out' : 'in' }], [becomes])];
}

function withdrawn(note: Note, retyped: Span[]): Change {
  const parts = packParts(partsLeft(partsOf(note), retyped));
  const data = parts.length > 0 ? { ...note.data, parts, fromUtc: parts[0][1], toUtc: parts.at(-1)![2] } : null;
  return { entity: 'WearNote', id: note.id, data };
}

/** Deleting the wear between two tapped breaks joins them into one long gap. They are no less true for that. */
function breaksLaidOpen(before: Stretch[], after: Stretch[]): Part[] {
  const breaks = before.filter(({ side, grounds }) => side === 'out' && grounds === 'tapped');
  const gaps = after.filter(({ side, grounds }) => side !== 'in' && grounds === 'running');
  return breaks.flatMap((tapped) => gaps.map((gap): Part => ({ side: 'out', ...overlapOf(tapped, gap) })));
}

/**
 * Runs an edit of the sessions, and notes what the wearer typed wherever the sessions alone cannot vouch for it.
 *
 * Time out is always noted. Delete the wear from 08:00 to 18:00, and the ten hours between its neighbours would
 * otherwise be open to any import. Wear is noted only where it is no plain session, as when it lies amid an estimate.
 * Whatever was typed about the same time before is withdrawn, or it would show again if the new session were left
 * running.
 */
export function asTyped(typed: Part[], zone: Zone, edit: Edit): Edit {
  return (records, occasion) => {
    const changes = mended(edit)(records, occasion);
    const parts = partsLeft(typed, [{ from: occasion.now, to: Infinity }]).sort((a, b) => a.from - b.from);
    if (parts.length === 0) return changes;

    const [from, to] = [parts[0].from, parts.at(-1)!.to];
    const edited = withChanges(records, changes);
    const earlier = notesWithin(edited.history, from, to).filter(({ data }) => data.kind === 'typed');
    const [before, after] = [records, edited].map((each) =>
      factsBetween(viewForEdit(each, occasion), from - 1, to + 1),
    );
    const plainWear = after.filter(({ side, grounds }) => side === 'in' && grounds !== 'running');
    const noted = [
      ...parts.flatMap((part) => (part.side === 'in' ? partsLeft([part], plainWear) : part)),
      ...partsLeft(breaksLaidOpen(before, after), [...parts, { from: occasion.now, to: Infinity }]),
    ].sort((a, b) => a.from - b.from);
    return [
      ...changes,
      ...earlier.map((note) => withdrawn(note, parts)),
      ...newNote('typed', noted, zone)(records, occasion),
    ];
  };
}

/**
 * An edit in the log neither makes a guess nor moves one. `edit` must include its mend, as `asTyped` does.
 *
 * With Ins at 08:20 and 13:05, lunch is assumed from 12:30. Change its end to 12:50, and the mend would assume the
 * usual 35 minutes afresh, from 12:15. So each guess that the mend has redone gets back what was assumed before.
 */
export function keepingGuesses(edit: Edit): Edit {
  return (records, occasion) =>
    edit(records, occasion).map((change) => {
      if (change.entity !== 'WearNote' || change.data?.kind !== 'assumed') return change;
      const span = { from: fromIso(change.data.fromUtc), to: fromIso(change.data.toUtc) };
      const guesses = notesWithin(records.history, span.from, span.to).filter(({ data }) => data.kind === 'assumed');
      return { ...change, data: { ...change.data, parts: packParts(partsWithin(guesses.flatMap(partsOf), span)) } };
    });
}
