// The steps that the log's edits share.
import type { Edit } from '../../records/records';
import { notesWithin } from '../../records/history/history';
import { isOutMarker, sessionsWithin } from '../../records/history/sessions';
import { inSequence } from '../../records/with-changes';
import { meeting, overlapOf, type Span, spansLeft } from '../../time/spans';
import { DAY, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { mended } from '../taps/mend';
import { factsBetween, type Stretch } from '../timeline/facts';
import { newNote, type Part, partsLeft, partsWithin } from '../timeline/notes';
import { type Spell, spellsAround } from '../timeline/spells';
import { timelineBetween } from '../timeline/timeline';
import { fromView, type WearView } from '../view';
import { asTyped, keepingGuesses } from './as-typed';
import { moveEdge, type Piece, replaceSessions, sessionsAt } from './by-hand';

/**
 * Stores a span as sessions, but for two kinds of time that can only be noted:
 * - that of a stored session, under an estimated break. A new session would only join that one.
 * - that of a guess or an answer. With Outs at 12:30 and 19:00, a session from 14:00 would turn 12:30 to 14:00 into a
 *   tapped break. Wear that is still going on is stored all the same, since a note cannot change the side.
 */
export function storeWear(span: Span, zone: Zone): Edit {
  return fromView((view, _, { newId }) => {
    const under = sessionsWithin(view.history, span.from, span.to).filter((session) => !isOutMarker(session));
    const around = span.to < Infinity ? timelineBetween(view, span.from - DAY, span.to + DAY) : [];
    const guessed = around.flatMap(({ grounds, partOf }) =>
      partOf && partOf.to < Infinity && (grounds === 'assumed' || grounds === 'answered') ? partOf : [],
    );
    const stored = (free: Span): Edit =>
      replaceSessions(
        [],
        [{ ...free, id: newId(), base: { startUtc: toIso(free.from), startTz: zone, source: 'manual' } }],
      );
    return inSequence(...spansLeft(span, [...under, ...guessed]).map(stored));
  });
}

/** Takes some time out of the stored sessions under a spell of wear. */
export function cutFrom({ from, to, session }: Spell, cut: Span): Edit {
  // A note cannot change the side, so the session under the last part of an estimate has to end.
  if (!session) return cut.to === Infinity ? moveEdge('out', to, cut.from) : () => [];
  return (records, occasion) => {
    const run = sessionsAt(records, from);
    const [{ id, data: base }] = run;
    const before = { id, base, from, to: cut.from, endsWithOut: true };
    const after = { id, base, from: cut.to, to };
    const left: Piece[] = [before, after].filter((piece) => piece.from < piece.to);
    // The break gets an Out and an In of its own, so that it stands beside one that another device adds.
    if (left.length === 2) left[1] = { ...after, id: occasion.newId(), resumes: from };
    return replaceSessions(run, left)(records, occasion);
  };
}

/**
 * A note cannot lie over tapped time, so any that still contradicts the part is rewritten. Imported wear that ends at
 * 12:20 has no tap to move. Lengthened to 12:40, past a tapped Out at 12:30, its last ten minutes become a session.
 */
function overruleTapped(part: Part, zone: Zone): Edit {
  return fromView((view) => {
    const until = Math.min(part.to, view.now);
    const rewrites = spellsAround(view, part.from, until).flatMap((spell) => {
      const clash = overlapOf(part, spell);
      const isFirm = spell.grounds === 'tapped' || (spell.grounds === 'typed' && spell.session);
      if (!isFirm || spell.side === part.side || clash.from >= Math.min(clash.to, until)) return [];
      return part.side === 'in' ? storeWear(clash, zone) : cutFrom(spell, clash);
    });
    return inSequence(...rewrites);
  });
}

/** Whether some time has changed sides, or has lost the guess or answer that spoke for it. A total is meant to move. */
function isDisturbed(was: Stretch, is: Stretch): boolean {
  if (was.grounds === 'imported-total' || is.grounds === 'imported-total') return false;
  const hadNote = was.grounds === 'answered' || was.grounds === 'confirmed' || was.grounds === 'assumed';
  return (was.side === 'in') !== (is.side === 'in') || (hadNote && is.grounds === 'running');
}

/**
 * The time that an edit could disturb: the stretches on either side of what was typed. Before the first tap, that can
 * be ten years of an import. Imported time is at risk only where a new edge comes near it, so the rest is left out.
 */
function timeAtRisk(typed: Part[], view: WearView): Span[] {
  const [from, to] = [Math.min(...typed.map((part) => part.from)), Math.max(...typed.map((part) => part.to))];
  const facts = factsBetween(view, from - 1, to + 1);
  const reach = { from: facts[0].from, to: Math.min(facts.at(-1)!.to, view.now) };
  const notes = notesWithin(view.history, reach.from, reach.to);
  const checked = [{ from: from - DAY, to: to + DAY }, ...notes.filter(({ data }) => data.kind !== 'imported')];
  const safe = notes.filter(({ data }) => data.kind === 'imported').flatMap((note) => spansLeft(note, checked));
  return spansLeft(reach, safe);
}

/**
 * Puts back whatever an edit has changed outside the time that was typed. The wearer has seen that, and left it alone.
 *
 * Take an Out at 12:30, an In at 15:45, and the answer "I forgot to tap", which gives wear from 13:05. Moving the Out to
 * 12:50 leaves under three hours between the taps, so they would be trusted over the answer. That wear becomes a session.
 * An edit can also take away one of the two taps that a guess rests on. The rest of that guess becomes an answer.
 */
function restoringAround(typed: Part[], before: WearView): Edit {
  return fromView((after) => {
    const restores = timeAtRisk(typed, before).flatMap((span) => {
      const shown = timelineBetween(before, span.from, span.to);
      return timelineBetween(after, span.from, span.to).flatMap((is) => {
        const lost = meeting(shown, is).filter((was) => isDisturbed(was, is));
        const asShown = lost.map((was): Part => ({
          side: was.side === 'none' ? 'out' : was.side,
          ...overlapOf(was, is),
        }));
        const parts = partsLeft(partsWithin(asShown, span), typed);
        if (is.grounds !== 'running' && !is.partOf) return parts.map((part) => overruleTapped(part, is.zone));
        return newNote(lost.every(({ grounds }) => grounds === 'confirmed') ? 'confirmed' : 'answered', parts, is.zone);
      });
    });
    return inSequence(...restores);
  });
}

/** `parts` is what the wearer typed, and `edits` are what that does to the stored sessions and taps. */
export function typedInLog(parts: Part[], zone: Zone, ...edits: Edit[]): Edit {
  const steps = [mended(inSequence(...edits)), ...parts.map((part) => overruleTapped(part, zone))];
  const edit = keepingGuesses(asTyped(parts, zone, inSequence(...steps)));
  if (parts.length === 0) return edit;
  return fromView((before) => inSequence(edit, keepingGuesses(mended(restoringAround(parts, before)))));
}
