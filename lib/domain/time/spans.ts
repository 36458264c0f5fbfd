import type { Instant } from './units';

/** The time from `from` up to but not including `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export function lengthOf(spans: Span[]): number {
  return spans.reduce((sum, { from, to }) => sum + to - from, 0);
}
