import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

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
// and PostgreSQL takes each column as one text, in one round trip.

type Columns<Item> = { [Name in keyof Item]?: 'text' | 'int8' };

/** Items as a PostgreSQL table. A line break parts the values and needs no escaping, as JSON and ids have none. */
function tableOf<Item>(items: Item[], columns: Columns<Item>): RawBuilder<unknown> {
  const arrays = Object.entries(columns).map(([name, type]) => {
    const lines = items.map((item) => item[name as keyof Item]).join('\n');
    return sql`string_to_array(${lines}, e'\n', '')::${sql.raw(`${type}[]`)}`;
  });
  return sql`unnest(${sql.join(arrays)})`;
}

const KEY_COLUMNS = { user_id: 'text', entity: 'text', id: 'text' } as const;

/** The stored JSON for each key, in the keys' order. */
export async function readBodies({ db, sqlite }: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (sqlite) {
    const read = sqlite.statement('select body from records where user_id = ? and entity = ? and id = ?').pluck();
    return keys.map((key) => (read.get(key.user_id, key.entity, key.id) as string | undefined) ?? null);
  }
  // The limit keeps it a look-up for each key, whatever the planner believes of the table's size.
  const { rows } = await sql<{ place: number; body: string }>`
    select place, body
    from ${tableOf(keys, KEY_COLUMNS)} with ordinality as k(user_id, entity, id, place),
      lateral (select body from records where (user_id, entity, id) = (k.user_id, k.entity, k.id) limit 1) as found`.execute(
    db,
  );
  const bodies = Array<string | null>(keys.length).fill(null);
  for (const { place, body } of rows) bodies[place - 1] = body;
  return bodies;
}

const RECORD_COLUMNS = { ...KEY_COLUMNS, stamp: 'int8', deleted: 'int8', moment: 'int8', body: 'text' } as const;
const INSERT = `insert into records (${Object.keys(RECORD_COLUMNS)})`;
const OR_REPLACE = `on conflict (user_id, entity, id) do update
  set stamp = excluded.stamp, deleted = excluded.deleted, moment = excluded.moment, body = excluded.body`;
const USER_COLUMNS = {
  last_stamp: 'int8',
  gap_from: 'int8',
  gap_to: 'int8',
  record_count: 'int8',
  mail_due_at: 'int8',
  id: 'text',
} as const;
const UPDATE_USERS = 'update users set (last_stamp, gap_from, gap_to, record_count, mail_due_at) =';

/** No two rows have one key. `users` are their owners, as writing them has changed them. */
export interface Written {
  added: RecordRow[];
  replaced: RecordRow[];
  users: User[];
}

export async function writeRows({ db, sqlite }: Database, { added, replaced, users }: Written): Promise<void> {
  if (sqlite) {
    const write = sqlite.statement(`${INSERT} values (?, ?, ?, ?, ?, ?, ?) ${OR_REPLACE}`);
    for (const { user_id, entity, id, stamp, deleted, moment, body } of [...added, ...replaced]) {
      write.run(user_id, entity, id, stamp, deleted, moment, body);
    }
    const update = sqlite.statement(`${UPDATE_USERS} (?, ?, ?, ?, ?) where id = ?`);
    for (const { last_stamp, gap_from, gap_to, record_count, mail_due_at, id } of users) {
      update.run(last_stamp, gap_from, gap_to, record_count, mail_due_at, id);
    }
    return;
  }
  await sql`
    with added as (${sql.raw(INSERT)} select * from ${tableOf(added, RECORD_COLUMNS)}),
      replaced as (${sql.raw(INSERT)} select * from ${tableOf(replaced, RECORD_COLUMNS)} ${sql.raw(OR_REPLACE)})
    ${sql.raw(UPDATE_USERS)} (u.last_stamp, u.gap_from, u.gap_to, u.record_count, u.mail_due_at)
    from ${tableOf(users, USER_COLUMNS)} as u(${sql.raw(Object.keys(USER_COLUMNS).join())})
    where users.id = u.id`.execute(db);
}
