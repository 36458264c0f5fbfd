import type { Plan } from '../records/plan';
import type { LocalDate } from '../time/dates';
import { fixedZoneOf, todayFor } from '../time/today';
import type { Instant } from '../time/units';
import type { Zone } from '../time/zones';
import type { WearHistory } from './history';

export type WearPlan = Pick<Plan, 'startDate' | 'dailyGoalMin' | 'goalHistory' | 'tzMode' | 'fixedTz'>;

/** A history as seen from one moment and one place: all that a wear calculation needs. */
export interface WearView {
  history: WearHistory;
  plan: WearPlan;
  now: Instant;
  deviceZone: Zone;
  /** Sets the edges of every day in fixed mode. Null in device mode, where each session's own zone does. */
  fixedZone: Zone | null;
  today: LocalDate;
}

export { todayFor };

export function wearView(history: WearHistory, plan: WearPlan, now: Instant, deviceZone: Zone): WearView {
  return { history, plan, now, deviceZone, fixedZone: fixedZoneOf(plan), today: todayFor(plan, now, deviceZone) };
}
