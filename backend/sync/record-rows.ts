// Records as rows of the database, and the reading of those that mail and the export need.
import type { SelectQueryBuilder } from 'kysely';

import type { Entity, EntityData, Row } from '@/lib/domain/records/entities';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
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

/** One wearer's records that are not deleted. */
export class LiveRecords {
  constructor(
    readonly database: Database,
    readonly userId: string,
  ) {}

  async all<E extends Entity>(entity: E, narrow = (query: BodyQuery) => query): Promise<Row<E>[]> {
    const bodies = this.database.db.selectFrom('records').select('body');
    const live = bodies.where((row) => row.and({ user_id: this.userId, entity, deleted: 0 }));
    return (await narrow(live).execute()).map(({ body }) => JSON.parse(body));
  }

  /** For an entity of which a wearer has only one. */
  async only<E extends Entity>(entity: E): Promise<EntityData<E> | undefined> {
    return (await this.all(entity)).at(0)?.data;
  }

  /** The few with the latest moments. `holding` narrows them to those with that field and value. */
  latest<E extends Entity>(entity: E, count: number, holding?: Partial<EntityData<E>>): Promise<Row<E>[]> {
    return this.all(entity, (query) => {
      const matching = holding ? query.where('body', 'like', `%${JSON.stringify(holding).slice(1, -1)}%`) : query;
      return matching.where('moment', '<', STILL_OPEN).orderBy('moment', 'desc').limit(count);
    });
  }

  /** The same treatment that the wearer's devices work out. Null until there is a plan. */
  async treatment(now: Instant, deviceZone: Zone): Promise<Treatment | null> {
    const plan = await this.only('Plan');
    if (!plan) return null;
    const [stages, series, timeOff] = [await this.all('Stage'), await this.all('Series'), await this.all('TimeOff')];
    return buildTreatment({ planId: this.userId, plan, stages, series, timeOff }, { now, deviceZone });
  }
}
