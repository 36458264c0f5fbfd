import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { RecordRow, User } from '../db/schema';

export type RecordKey = Pick<RecordRow, 'user_id' | 'entity' | 'id'>;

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

// The terms of SQLite's `records_by_id`. A plus sign keeps the planner off a column's other indexes.
const OWNER_BYTES = 'unhex(substr(user_id, 1, 8))';
const ID_BYTES = "unhex(id, '-')";
const HAS_KEY = `${OWNER_BYTES} = unhex(?) and ${ID_BYTES} = unhex(?, '-') and +user_id = ? and +entity = ?`;
const keyValues = ({ user_id, entity, id }: RecordKey): string[] => [user_id.slice(0, 8), id, user_id, entity];

/** The records that are not deleted, in an order that no edit changes. */
export function readLivePage(
  { db, sqlite }: Database,
  after: RecordKey | Pick<RecordKey, 'user_id'>,
  count: number,
): Promise<(RecordKey & { body: string })[]> {
  const { user_id, entity, id } = { entity: '', id: '', ...after };
  const live = db
    .selectFrom('records')
    .select(['user_id', 'entity', 'id', 'body'])
    .where('deleted', '=', 0)
    .limit(count);
  if (!sqlite) {
    return live
      .where(sql<boolean>`user_id = ${user_id} and (entity, id) > (${entity}, ${id})`)
      .orderBy(sql`entity, id`)
      .execute();
  }
  return live
    .where(
      sql<boolean>`${sql.raw(OWNER_BYTES)} = unhex(${user_id.slice(0, 8)}) and ${sql.raw(ID_BYTES)} >= unhex(${id}, '-')`,
    )
    .where(sql<boolean>`+user_id = ${user_id} and (id, +entity) > (${id}, ${entity})`)
    .orderBy(sql.raw(`${ID_BYTES}, entity`))
    .execute();
}

const KEY_COLUMNS = { user_id: 'text', entity: 'text', id: 'text' } as const;

/** The stored JSON for each key, in the keys' order. */
export async function readBodies({ db, sqlite }: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (sqlite) {
    const read = sqlite.statement(`select body from records where ${HAS_KEY}`).pluck();
    return keys.map((key) => (read.get(keyValues(key)) as string | undefined) ?? null);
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
    const add = sqlite.statement(`${INSERT} values (?, ?, ?, ?, ?, ?, ?)`);
    for (const { user_id, entity, id, stamp, deleted, moment, body } of added) {
      add.run(user_id, entity, id, stamp, deleted, moment, body);
    }
    const replace = sqlite.statement(
      `update records set (stamp, deleted, moment, body) = (?, ?, ?, ?) where ${HAS_KEY}`,
    );
    for (const row of replaced) replace.run(row.stamp, row.deleted, row.moment, row.body, keyValues(row));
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
