/** Which out limit a break is held to. A finished break keeps the one that it had, whatever the plan says later. */
import type { Plan } from '../../records/plan';
import type { Table } from '../../records/records';
import { firstIndexWhere } from '../../search';
import { fromIso, type Instant, MINUTE, toIso } from '../../time/units';
import type { LimitOfBreak } from './breaks';

type PlanLimits = Pick<Plan, 'outLimitMin' | 'limitHistory'>;

/** The plan's fields after a change of its limit, which remember the old one for the breaks that are over. */
export function withOutLimit({ outLimitMin, limitHistory }: PlanLimits, newLimitMin: number, now: Instant): PlanLimits {
  if (newLimitMin === outLimitMin) return { outLimitMin, limitHistory };
  const ended = { until: toIso(now), limitMin: outLimitMin };
  return { outLimitMin: newLimitMin, limitHistory: [...(limitHistory ?? []), ended] };
}

/**
 * Gives each break's limit in minutes: the one chosen for it alone, or else the plan's as the break ended.
 * A chosen limit is found by its time and not by its id, since splitting or joining sessions changes their ids.
 */
export function breakLimits(plan: PlanLimits, notifications: Pick<Table<'Notification'>, 'rows'>): LimitOfBreak {
  const earlier = (plan.limitHistory ?? []).map(({ until, limitMin }) => ({ until: fromIso(until), limitMin }));
  const chosen = notifications
    .rows()
    .flatMap(({ data: { limitMin, outAtUtc } }) => (limitMin && outAtUtc ? { outAt: fromIso(outAtUtc), limitMin } : []))
    .sort((a, b) => a.outAt - b.outAt);

  return ({ from, to, wornFrom, isRunning }) => {
    const own = chosen[firstIndexWhere(chosen, ({ outAt }) => outAt >= to) - 1];
    // The break's start may have been corrected since, to either side of the Out at which its limit was chosen.
    if (own && own.outAt >= wornFrom && from < own.outAt + own.limitMin * MINUTE) return own.limitMin;
    return (isRunning ? null : earlier.find(({ until }) => to <= until)?.limitMin) ?? plan.outLimitMin;
  };
}
