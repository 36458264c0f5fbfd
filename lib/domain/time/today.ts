import type { LocalDate } from './dates';
import type { Instant } from './units';
import { dateAt, type Zone } from './zones';

/** The part of a plan that says whose midnight ends a day. */
export interface ZoneMode {
  tzMode: string;
  fixedTz?: Zone | null;
}

export function fixedZoneOf(plan: ZoneMode | null): Zone | null {
  return (plan?.tzMode === 'fixed' && plan.fixedTz) || null;
}

export function todayFor(plan: ZoneMode | null, now: Instant, deviceZone: Zone): LocalDate {
  return dateAt(now, fixedZoneOf(plan) ?? deviceZone);
}
