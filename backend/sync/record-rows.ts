// Records as rows of the database, and the reading of those that mail and the export need.
import type { SelectQueryBuilder } from 'kysely';

import type { Occasion } from '@/lib/domain/records/context';
import type { Entity, EntityData, Row } from '@/lib/domain/records/entities';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import { buildTreatment, type Treatment } from '@/lib/domain/treatment/treatment';
import type { Database } from '../db/database';
import type { RecordRow, Tables } from '../db/schema';

export const STILL_OPEN = Number.MAX_SAFE_INTEGER;

type BodyQuery = SelectQueryBuilder<Tables, 'records', { body: string }>;

function momentOf({ entity, deleted, data }: SyncRecord): Instant | null {
  if (deleted) return null;
  if (entity === 'WearSession') {
    const { endUtc } = data as EntityData<'WearSession'>;
    return endUtc ? fromIso(endUtc) : STILL_OPEN;
  }
  if (entity === 'WearNote') {
    // Of all the notes, only that of a second Out bears on whether a break is running.
    const { repeated, toUtc } = data as EntityData<'WearNote'>;
    return repeated === 'out' ? fromIso(toUtc) : null;
  }
  if (entity === 'CareEvent') return fromIso((data as EntityData<'CareEvent'>).date);
  if (entity !== 'Notification') return null;
  const { kind, state, fireAtUtc } = data as EntityData<'Notification'>;
  return kind === 'overrun' && state === 'scheduled' ? fromIso(fireAtUtc) : null;
}

export function rowOf(userId: string, record: SyncRecord, body: string, stamp: Instant): RecordRow {
  const { entity, id, deleted } = record;
  return { user_id: userId, entity, id, stamp, deleted: deleted ? 1 : 0, moment: momentOf(record), body };
}

/** The query for a wearer's records of one entity that are not deleted. */
export function liveRecords({ db }: Database, userId: string, entity: Entity): BodyQuery {
  return db
    .selectFrom('records')
    .select('body')
    .where((row) => row.and({ user_id: userId, entity, deleted: 0 }));
}

export async function parsed<E extends Entity>(query: BodyQuery): Promise<Row<E>[]> {
  return (await query.execute()).map(({ body }) => JSON.parse(body));
}

export function readLive<E extends Entity>(database: Database, userId: string, entity: E): Promise<Row<E>[]> {
  return parsed(liveRecords(database, userId, entity));
}

/** The few records with the latest moments. `holding` narrows them to those with that field and value. */
export function readLatest<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
  count: number,
  holding?: Partial<EntityData<E>>,
): Promise<Row<E>[]> {
  const query = liveRecords(database, userId, entity)
    .where('moment', '<', STILL_OPEN)
    .$if(holding !== undefined, (all) => all.where('body', 'like', `%${JSON.stringify(holding).slice(1, -1)}%`));
  return parsed(query.orderBy('moment', 'desc').limit(count));
}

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
