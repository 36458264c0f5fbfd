// Writes and reads a note: what something other than the taps says about a span of time.
import type { Edit, Occasion } from '../../records/records';
import { type Note, notesWithin, type WearHistory } from '../../records/history/history';
import type { NotePart, WearNote } from '../../records/wear';
import { overlapOf, type Span, spansLeft } from '../../time/spans';
import { fromIso, toIso } from '../../time/units';
import type { Zone } from '../../time/zones';
import { LEFT_RUNNING } from './facts';

export interface Part extends Span {
  side: NotePart[0];
}

/** A span that is on one side, but for the others, which are on the other side. */
export function partsAround(whole: Span, side: 'in' | 'out', others: Span[]): Part[] {
  const main = spansLeft(whole, others);
  const otherSide = side === 'in' ? 'out' : 'in';
  return [
    ...main.map((span): Part => ({ ...span, side })),
    ...spansLeft(whole, main).map((span): Part => ({ ...span, side: otherSide })),
  ].sort((a, b) => a.from - b.from);
}

export function partsLeft(parts: Part[], taken: Span[]): Part[] {
  return parts.flatMap((part) => spansLeft(part, taken).map((span) => ({ ...part, ...span })));
}

export function partsWithin(parts: Part[], span: Span): Part[] {
  return parts.map((part) => ({ ...part, ...overlapOf(part, span) })).filter(({ from, to }) => from < to);
}

export function packParts(parts: Part[]): NotePart[] {
  return parts.map(({ side, from, to }) => [side, toIso(from), toIso(to)]);
}

const partsRead = new WeakMap<WearNote, Part[]>();

/** An import has thousands, so they are read only when their days are looked at. */
export function partsOf({ data }: Note): Part[] {
  let parts = partsRead.get(data);
  if (!parts) {
    parts = data.parts.map(([side, from, to]) => ({ side, from: fromIso(from), to: fromIso(to) }));
    partsRead.set(data, parts);
  }
  return parts;
}

/**
 * When a note about this span is made. It goes by the server's clock, so that "the later one stands" holds between
 * devices, and comes after every note that it replaces, even if this clock has been put back since.
 */
export function madeUtcOf(history: WearHistory, { from, to }: Span, { now, clockOffset = 0 }: Occasion): string {
  const replaced = notesWithin(history, from, to);
  return toIso(replaced.reduce((at, { data }) => Math.max(at, fromIso(data.madeUtc) + 1), now + clockOffset));
}

/** Adds a note that holds these parts, which are in order. None if they are all empty. */
export function newNote(kind: WearNote['kind'], allParts: Part[], zone: Zone): Edit {
  return ({ history }, occasion) => {
    const parts = allParts.filter(({ from, to }) => from < to);
    if (parts.length === 0) return [];
    const span = { from: parts[0].from, to: parts[parts.length - 1].to };
    const times = { fromUtc: toIso(span.from), toUtc: toIso(span.to), madeUtc: madeUtcOf(history, span, occasion) };
    return [{ entity: 'WearNote', id: occasion.newId(), data: { kind, ...times, zone, parts: packParts(parts) } }];
  };
}

/**
 * Whoever types that they came out at 23:00, before an In at 06:45, need not be asked if they were out so long.
 * Nor is a waking assumed in long wear that was typed.
 */
export function vouchedIfLong(typed: Part, zone: Zone): Edit {
  const isLong = typed.to - typed.from > (typed.side === 'in' ? LEFT_RUNNING.night : LEFT_RUNNING.out);
  return newNote('confirmed', isLong ? [typed] : [], zone);
}
