import { sql } from 'kysely';

import type { Database } from '../database';
import { fromZero } from './columns';

export async function recordBytes({ db }: Database): Promise<void> {
  await db.schema.alterTable('users').addColumn('record_bytes', 'bigint', fromZero).execute();
  await sql`
    update users
    set record_bytes = (select coalesce(sum(octet_length(body)), 0) from records where user_id = users.id)`.execute(db);
}
