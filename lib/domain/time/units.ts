/** Milliseconds since the Unix epoch. Records hold the same instant as an ISO string in UTC. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Noon, in minutes after midnight. */
export const NOON_MINUTE = 12 * 60;

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function fromIso(iso: string): Instant {
  return Date.parse(iso);
}

/** Durations are summed in milliseconds and rounded down once, here. */
export function wholeMinutes(ms: number): number {
  return Math.floor(ms / MINUTE);
}
