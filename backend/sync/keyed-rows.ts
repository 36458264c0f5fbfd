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
 * PostgreSQL is slow to plan thousands of parameters, and an array's every quote mark must be escaped. So each column
 * goes as one text, with a line for each row and an empty line for null. No key, and no record's JSON, has a line break.
 */
function asTable<Row>({ sqlite }: Database, types: Record<keyof Row, string>, rows: Row[]): RawBuilder<unknown> {
  const columns = columnsOf(types);
  if (sqlite) return sql`values ${sql.join(rows.map((row) => sql`(${sql.join(columns.map((name) => row[name]))})`))}`;
  const arrays = columns.map((name) => {
    const lines = rows.map((row) => row[name]).join('\n');
    return sql`string_to_array(${lines}, chr(10), '')::${sql.raw(types[name])}[]`;
  });
  return sql`select * from unnest(${sql.join(arrays)})`;
}

/** The stored JSON for each key, in the keys' order. */
export async function readBodies(database: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  const wanted = asTable(
    database,
    { place: 'integer', ...KEY },
    keys.map(({ user_id, entity, id }, place) => ({ place, user_id, entity, id })),
  );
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
