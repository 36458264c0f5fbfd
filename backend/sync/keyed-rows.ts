import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { RecordRow } from '../db/schema';

export type RecordKey = Pick<RecordRow, 'user_id' | 'entity' | 'id'>;

export function nameOf({ user_id, entity, id }: RecordKey): string {
  return `${user_id} ${entity} ${id}`;
}

/** The stored JSON for each key, in the keys' order. */
export async function readBodies({ db }: Database, keys: RecordKey[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  // As a join, because SQLite answers `in` over a list of keys by reading the whole table.
  const { rows } = await sql<RecordKey & { body: string }>`
    with wanted (user_id, entity, id) as (
      values ${sql.join(keys.map(({ user_id, entity, id }) => sql`(${user_id}, ${entity}, ${id})`))})
    select user_id, entity, id, body from wanted join records using (user_id, entity, id)`.execute(db);
  const bodies = new Map(rows.map((row) => [nameOf(row), row.body]));
  return keys.map((key) => bodies.get(nameOf(key)) ?? null);
}

/** No two of the rows may have one key. */
export async function upsertRows({ db }: Database, rows: RecordRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('records')
    .values(rows)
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
