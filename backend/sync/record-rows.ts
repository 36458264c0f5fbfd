import { CompiledQuery, type SelectQueryBuilder, sql } from 'kysely';

import type { Entity, EntityData, Row } from '@/lib/domain/records/entities';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import type { Database } from '../db/database';
import type { RecordRow, Tables, User } from '../db/schema';

export const STILL_OPEN = Number.MAX_SAFE_INTEGER;

export type RecordKey = Pick<RecordRow, 'user_id' | 'entity' | 'id'>;
type BodyQuery = SelectQueryBuilder<Tables, 'records', { body: string }>;

function momentOf({ entity, deleted, data }: SyncRecord): Instant | null {
  if (deleted) return null;
  if (entity === 'WearSession') {
    const { endUtc } = data as EntityData<'WearSession'>;
    return endUtc ? fromIso(endUtc) : STILL_OPEN;
  }
  if (entity === 'CareEvent') return fromIso((data as EntityData<'CareEvent'>).date);
  if (entity !== 'Notification') return null;
  const { kind, state, fireAtUtc } = data as EntityData<'Notification'>;
  return kind === 'overrun' && state === 'scheduled' ? fromIso(fireAtUtc) : null;
}

export function rowOf(userId: string, record: SyncRecord, stamp: Instant): RecordRow {
  const { entity, id, deleted } = record;
  const body = JSON.stringify(record);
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

// Pushes are the hot path, so each engine gets its quickest form: SQLite runs one prepared statement in a loop,
// and PostgreSQL takes each column as an array, in one round trip.

/** The stored JSON for each key, in the keys' order. */
export async function readBodies({ db, sqlite }: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (sqlite) {
    const read = sqlite.statement('select body from records where user_id = ? and entity = ? and id = ?').pluck();
    return keys.map((key) => (read.get(key.user_id, key.entity, key.id) as string | undefined) ?? null);
  }
  const { rows } = await sql<{ body: string | null }>`
    select (select body from records where (user_id, entity, id) = (k.user_id, k.entity, k.id)) as body
    from unnest(${keys.map((key) => key.user_id)}::text[], ${keys.map((key) => key.entity)}::text[],
      ${keys.map((key) => key.id)}::text[]) with ordinality as k(user_id, entity, id, place)
    order by place`.execute(db);
  return rows.map(({ body }) => body);
}

const RECORD_COLUMNS = ['user_id', 'entity', 'id', 'stamp', 'deleted', 'moment', 'body'] as const;
const INSERT = `insert into records (${RECORD_COLUMNS})`;
const OR_REPLACE = `on conflict (user_id, entity, id) do update
  set stamp = excluded.stamp, deleted = excluded.deleted, moment = excluded.moment, body = excluded.body`;
const USER_COLUMNS = ['last_stamp', 'gap_from', 'gap_to', 'record_count', 'mail_due_at', 'id'] as const;
const UPDATE_USERS = 'update users set (last_stamp, gap_from, gap_to, record_count, mail_due_at) =';

/** Saves rows, no two with one key, and what writing them changed about their users. */
export async function writeRows({ db, sqlite }: Database, rows: RecordRow[], users: User[]): Promise<void> {
  if (sqlite) {
    const write = sqlite.statement(`${INSERT} values (?, ?, ?, ?, ?, ?, ?) ${OR_REPLACE}`);
    for (const row of rows) write.run(RECORD_COLUMNS.map((column) => row[column]));
    const update = sqlite.statement(`${UPDATE_USERS} (?, ?, ?, ?, ?) where id = ?`);
    for (const user of users) update.run(USER_COLUMNS.map((column) => user[column]));
    return;
  }
  const statement = `
    with written as (
      ${INSERT} select * from unnest($1::text[], $2::text[], $3::text[], $4::int8[], $5::int[], $6::int8[], $7::text[])
      ${OR_REPLACE})
    ${UPDATE_USERS} (u.last_stamp, u.gap_from, u.gap_to, u.record_count, u.mail_due_at)
    from unnest($8::int8[], $9::int8[], $10::int8[], $11::int[], $12::int8[], $13::text[]) as u(${USER_COLUMNS})
    where users.id = u.id`;
  const columns = [
    ...RECORD_COLUMNS.map((column) => rows.map((row) => row[column])),
    ...USER_COLUMNS.map((column) => users.map((user) => user[column])),
  ];
  await db.executeQuery(CompiledQuery.raw(statement, columns));
}
