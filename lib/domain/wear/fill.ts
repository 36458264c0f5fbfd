// Fills in wear for time that has none logged.
import { type Edit, Refusal } from '../records/context';
import type { Records } from '../records/table';
import type { Span } from '../time/spans';
import { HOUR, type Instant, toIso } from '../time/units';
import type { Zone } from '../time/zones';
import { manualSession, type Piece, replaceSessions } from './edits/by-hand';
import type { Edges } from './days/edges';
import { CLOCK_SLACK, tapsSince } from './taps/standing';
import { isOutMarker, type Session, sessionsWithin, type WearHistory } from '../records/history/history';
import { inSequence } from '../records/with-changes';

/** A gap up to this long is taken for a real break. A longer one looks like a missed tap. */
export const LONGEST_MEAL = 3 * HOUR;

type WithHistory = { history: WearHistory };

/** The parts of a stretch that are left without the others, in order. */
export function stretchesLeft(whole: Span, removed: Span[]): Span[] {
  const left: Span[] = [];
  let from = whole.from;
  for (const gap of [...removed].sort((a, b) => a.from - b.from)) {
    left.push({ from, to: Math.min(gap.from, whole.to) });
    from = Math.max(from, gap.to);
  }
  return [...left, { from, to: whole.to }].filter((stretch) => stretch.from < stretch.to);
}

export function longest<Item extends Span>(stretches: Item[]): Item | undefined {
  return [...stretches].sort((a, b) => b.to - b.from - (a.to - a.from))[0];
}

/** The parts of a stretch, up to now, that no session covers. */
export function withoutWear({ history }: WithHistory, { from, to }: Span, now: Instant): Span[] {
  const logged = sessionsWithin(history, from, to).filter((session) => !isOutMarker(session));
  const taken = logged.map(({ start, end }) => ({ from: start, to: end }));
  return stretchesLeft({ from, to: Math.min(to, now) }, taken);
}

/** The parts of a day that fall in a gap too long to be a break. */
export function missedOn(records: WithHistory, { start, end }: Edges, now: Instant): Span[] {
  const margin = LONGEST_MEAL + 1;
  return withoutWear(records, { from: start - margin, to: end + margin }, now)
    .filter(({ from, to }) => to - from > LONGEST_MEAL && from < end && to > start)
    .map(({ from, to }) => ({ from: Math.max(from, start), to: Math.min(to, end) }));
}

/** What filling in a day would add: its missed time, but for these breaks. The wear and breaks that it has stay. */
function wearToFill(records: WithHistory, day: Edges, breaks: Span[], now: Instant): Span[] {
  return missedOn(records, day, now).flatMap((missed) => stretchesLeft(missed, breaks));
}

/** Wear that nobody timed. Having asked for it, the wearer is not asked about its length. */
export function estimatedPiece(id: string, stretch: Span, zone: Zone, now: Instant): Piece {
  const wornUntilUtc = toIso(Math.min(stretch.to, now));
  return { id, base: { ...manualSession(stretch.from, zone), estimated: true, wornUntilUtc }, ...stretch };
}

/** The repeated taps that this device has in a stretch, as instants to cut it at. */
export function tapsCutting(records: Records, { from, to }: Span): Span[] {
  return tapsSince(records, from + CLOCK_SLACK).flatMap(({ at }) => (at < to ? { from: at, to: at } : []));
}

/**
 * Saves pieces as a guess at a stretch, which gives way if another device turns out to have taps there.
 * The repeated taps that this device has are kept, and each stretch between two of them is a guess of its own.
 */
export function saveGuess(whole: Span, replaced: Session[], pieces: Piece[]): Edit {
  return (records, occasion) => {
    const cuts = tapsCutting(records, whole);
    const untapped = stretchesLeft(whole, cuts);
    const guessed = pieces.flatMap((piece) =>
      stretchesLeft(piece, cuts).map((part, index): Piece => {
        const { from, to } = untapped.find((stretch) => part.from < stretch.to) ?? whole;
        const base = { ...piece.base, guessFromUtc: toIso(from), guessToUtc: toIso(to) };
        return { id: index === 0 ? piece.id : occasion.newId(), base, ...part };
      }),
    );
    return replaceSessions(replaced, guessed)(records, occasion);
  };
}

/** Wear that reaches the present is still in. */
export function fillWear(day: Edges, breaks: Span[], zone: Zone): Edit {
  return (records, occasion) => {
    const { now, newId } = occasion;
    if (wearToFill(records, day, breaks, now).length === 0) {
      throw new Refusal('There is no time left to fill in on this day.');
    }
    const isNewest = (records.history.at(-1)?.start ?? now) <= now;
    const guesses = missedOn(records, day, now).map((missed) => {
      const pieces = stretchesLeft(missed, breaks).map(({ from, to }) =>
        estimatedPiece(newId(), { from, to: to === now && isNewest ? Infinity : to }, zone, now),
      );
      return saveGuess(missed, [], pieces);
    });
    return inSequence(...guesses)(records, occasion);
  };
}
