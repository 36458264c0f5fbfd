import { randomUUID } from 'node:crypto';

import type { Change } from '@/lib/domain/records/entities';
import { type Plan, stageId } from '@/lib/domain/records/plan';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { addDays } from '@/lib/domain/time/dates';
import { fromIso, type Instant, toIso } from '@/lib/domain/time/units';
import { dateAt, type Zone } from '@/lib/domain/time/zones';

export const HOME_ZONE: Zone = 'Europe/London';

const USUAL_PLAN = {
  brand: 'Invisalign',
  alignerCount: 20,
  defaultDays: 14,
  dailyGoalMin: 1320,
  outLimitMin: 60,
  tzMode: 'device',
} as const;

/** A wearer who has accepted the notice and, unless `plan` is null, finished Plan Setup. The plan starts today by default. */
export function setUpChanges(userId: string, plan: Partial<Plan> | null, now: Instant, zone: Zone): Change[] {
  const profile: Change = { entity: 'Profile', id: userId, data: { disclaimerAckAt: toIso(now), zone } };
  if (!plan) return [profile];
  const data: Plan = { ...USUAL_PLAN, startDate: dateAt(now, zone), ...plan };
  const stages = Array.from({ length: data.alignerCount }, (_, index): Change => {
    const startDate = addDays(data.startDate, index * data.defaultDays);
    const stage = { planId: userId, number: index + 1, wearDays: data.defaultDays, startDate };
    return { entity: 'Stage', id: stageId(userId, stage.number), data: stage };
  });
  return [profile, { entity: 'Plan', id: userId, data }, ...stages];
}

/** A session entered by hand, from ISO times with any offset. A null end leaves the aligners in. */
export function wornBetween(start: string, end: string | null, startTz: Zone = HOME_ZONE): Change {
  const [startUtc, endUtc] = [toIso(fromIso(start)), end && toIso(fromIso(end))];
  return { entity: 'WearSession', id: randomUUID(), data: { startUtc, endUtc, startTz, source: 'manual' } };
}

/** The changes as the API takes them. */
export function asSyncRecords(changes: Change[], stamp: Instant): SyncRecord[] {
  const updatedAt = toIso(stamp);
  return changes.flatMap(({ entity, id, data }) =>
    entity === 'Local' ? [] : { entity, id, updatedAt, deleted: !data, data: data ?? {} },
  );
}
