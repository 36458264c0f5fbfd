import type { Occasion } from '@/lib/domain/records/context';
import { buildTreatment, type Treatment } from '@/lib/domain/treatment/treatment';

import type { Database } from './db/database';
import { readLive } from './sync/record-rows';

/** The same treatment that the wearer's devices work out. Null until there is a plan. */
export async function readTreatment(
  database: Database,
  userId: string,
  moment: Pick<Occasion, 'now' | 'deviceZone'>,
): Promise<Treatment | null> {
  const [plan] = await readLive(database, userId, 'Plan');
  if (!plan) return null;
  const stages = await readLive(database, userId, 'Stage');
  const series = await readLive(database, userId, 'Series');
  const timeOff = await readLive(database, userId, 'TimeOff');
  return buildTreatment({ planId: userId, plan: plan.data, stages, series, timeOff }, moment);
}
