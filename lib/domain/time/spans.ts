import { firstIndexWhere } from '../search';
import type { Instant } from './units';

/** The time from `from` up to but not including `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export function lengthOf(spans: Span[]): number {
  return spans.reduce((sum, { from, to }) => sum + to - from, 0);
}

/** The time that both have. It is empty, with `to` no later than `from`, when they do not meet. */
export function overlapOf(a: Span, b: Span): Span {
  return { from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) };
}

/** Those of some spans, in order and none overlapping, that share time with this one. */
export function meeting<Item extends Span>(items: Item[], { from, to }: Span): Item[] {
  const first = firstIndexWhere(items, (item) => item.to > from);
  const end = firstIndexWhere(items, (item) => item.from >= to);
  return items.slice(first, end);
}

/** The parts of a span that are left without the others, in order. */
export function spansLeft(whole: Span, removed: Span[]): Span[] {
  const left: Span[] = [];
  let from = whole.from;
  for (const gap of [...removed].sort((a, b) => a.from - b.from)) {
    left.push({ from, to: Math.min(gap.from, whole.to) });
    from = Math.max(from, gap.to);
  }
  return [...left, { from, to: whole.to }].filter((span) => span.from < span.to);
}

export function longest<Item extends Span>(spans: Item[]): Item | undefined {
  return [...spans].sort((a, b) => b.to - b.from - (a.to - a.from))[0];
}
