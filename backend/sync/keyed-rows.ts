// Reads and writes many records by key, in one statement each.
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { RecordRow } from '../db/schema';

export type RecordKey = Pick<RecordRow, 'user_id' | 'entity' | 'id'>;

/** Columns, with their types on PostgreSQL. */
const KEY = { user_id: 'text', entity: 'text', id: 'text' } as const;
const ROW = { ...KEY, stamp: 'bigint', deleted: 'integer', moment: 'bigint', body: 'text' } as const;

const columnsOf = <Row>(types: Record<keyof Row, string>): (keyof Row)[] => Object.keys(types) as (keyof Row)[];

/**
 * A query that gives these rows. Thousands of parameters are slow to build and to plan, so SQLite gets one, as JSON.
 * PostgreSQL is quicker still with a text for each column, which has a line for each row and an empty line for null.
 * No key, and no record's JSON, holds a line break.
 */
function asTable<Row>({ sqlite }: Database, types: Record<keyof Row, string>, rows: Row[]): RawBuilder<unknown> {
  const columns = columnsOf(types);
  if (sqlite) {
    const json = JSON.stringify(rows.map((row) => columns.map((name) => row[name])));
    // Without a `where`, SQLite would take an upsert's `on` for that of a join.
    return sql`select ${sql.raw(columns.map((_, at) => `value ->> ${at}`).join())} from jsonb_each(${json}) where true`;
  }
  const arrays = columns.map((name) => {
    const lines = rows.map((row) => row[name]).join('\n');
    return sql`string_to_array(${lines}, chr(10), '')::${sql.raw(types[name])}[]`;
  });
  return sql`select * from unnest(${sql.join(arrays)})`;
}

/** The stored JSON for each key, in the keys' order. */
export async function readBodies(database: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  const placed = keys.map(({ user_id, entity, id }, place) => ({ place, user_id, entity, id }));
  const wanted = asTable(database, { place: 'integer', ...KEY }, placed);
  // A subquery looks each key up. Given a join or an `in`, the planner may choose to read the whole table instead.
  const { rows } = await sql<{ body: string | null }>`
    with wanted (place, user_id, entity, id) as (${wanted})
    select (select body from records where (user_id, entity, id) = (wanted.user_id, wanted.entity, wanted.id)) as body
    from wanted order by place`.execute(database.db);
  return rows.map(({ body }) => body);
}

/** No two rows may have one key. Where none `mayExist`, as in a first sync or an import, they are saved a quarter sooner. */
export async function saveRows(database: Database, rows: RecordRow[], mayExist: boolean): Promise<void> {
  if (rows.length === 0) return;
  await database.db
    .insertInto('records')
    .columns(columnsOf<RecordRow>(ROW))
    .expression(asTable(database, ROW, rows))
    .$if(mayExist, (query) =>
      query.onConflict((conflict) =>
        conflict.columns(['user_id', 'entity', 'id']).doUpdateSet(({ ref }) => ({
          stamp: ref('excluded.stamp'),
          deleted: ref('excluded.deleted'),
          moment: ref('excluded.moment'),
          body: ref('excluded.body'),
        })),
      ),
    )
    .execute();
}
