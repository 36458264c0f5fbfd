import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { RecordRow } from '../db/schema';

export type RecordKey = Pick<RecordRow, 'user_id' | 'entity' | 'id'>;

/** Columns, with their types on PostgreSQL. */
const KEY = { user_id: 'text', entity: 'text', id: 'text' } as const;
const ROW = { ...KEY, stamp: 'bigint', deleted: 'integer', moment: 'bigint', body: 'text' } as const;

const columnsOf = <Row>(types: Record<keyof Row, string>): (keyof Row)[] => Object.keys(types) as (keyof Row)[];

/** PostgreSQL is slow to plan thousands of parameters, so it is given the rows as one array for each column. */
function unnested<Row>(types: Record<keyof Row, string>, rows: Row[]): RawBuilder<unknown> {
  const arrays = columnsOf(types).map((name) => sql`${rows.map((row) => row[name])}::${sql.raw(types[name])}[]`);
  return sql`select * from unnest(${sql.join(arrays)})`;
}

export function nameOf({ user_id, entity, id }: RecordKey): string {
  return `${user_id} ${entity} ${id}`;
}

/** The stored JSON for each key, in the keys' order. */
export async function readBodies({ db, sqlite }: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  const wanted = sqlite
    ? sql`values ${sql.join(keys.map(({ user_id, entity, id }) => sql`(${user_id}, ${entity}, ${id})`))}`
    : unnested(KEY, keys);
  // As a join, because SQLite answers `in` over a list of keys by reading the whole table.
  const { rows } = await sql<RecordKey & { body: string }>`
    with wanted (user_id, entity, id) as (${wanted})
    select user_id, entity, id, body from wanted join records using (user_id, entity, id)`.execute(db);
  const bodies = new Map(rows.map((row) => [nameOf(row), row.body]));
  return keys.map((key) => bodies.get(nameOf(key)) ?? null);
}

/** No two of the rows may have one key. */
export async function upsertRows({ db, sqlite }: Database, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  const insert = db.insertInto('records');
  await (sqlite ? insert.values(rows) : insert.columns(columnsOf<RecordRow>(ROW)).expression(unnested(ROW, rows)))
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'entity', 'id']).doUpdateSet(({ ref }) => ({
        stamp: ref('excluded.stamp'),
        deleted: ref('excluded.deleted'),
        moment: ref('excluded.moment'),
        body: ref('excluded.body'),
      })),
    )
    .execute();
}
