// The migrations that release 2.0.0 added.
import { sql } from 'kysely';

import type { Database } from '../database';
import { fromZero, keyType } from './columns';

// Release 1.0.0 erased an account by copying every table. A copy that was cut short left its triggers, its spare table
// and perhaps the account's records. One that finished left "_2" on the names of the indexes.
const UNIQUE_RECORD_KEYS = `
  drop trigger if exists rewrite_insert;
  drop trigger if exists rewrite_update;
  drop trigger if exists rewrite_delete;
  drop table if exists rewrite_spare;
  delete from records where user_id not in (select id from users);
  drop index if exists records_by_id;
  drop index if exists records_by_id_2;
  drop index if exists records_by_entity;
  drop index if exists records_by_entity_2;
  drop index if exists records_by_moment_2;
  create index if not exists records_by_moment on records (user_id, entity, moment) where moment is not null;
  create unique index records_key on records (user_id, entity, id)`;

/** PostgreSQL has had this key from the start. */
export async function uniqueRecordKeys({ sqlite }: Database): Promise<void> {
  sqlite?.exec(UNIQUE_RECORD_KEYS);
}

export async function recordBytes({ db }: Database): Promise<void> {
  await db.schema.alterTable('users').addColumn('record_bytes', 'bigint', fromZero).execute();
  await sql`
    update users
    set record_bytes = (select coalesce(sum(octet_length(body)), 0) from records where user_id = users.id)`.execute(db);
}

export async function addressProofs(database: Database): Promise<void> {
  const { schema } = database.db;
  await schema.alterTable('sign_ins').addColumn('proved_at', 'bigint', fromZero).execute();
  await schema.alterTable('users').addColumn('former_email', keyType(database)).execute();
  await schema
    .createIndex('users_by_former_email')
    .on('users')
    .column('former_email')
    .where('former_email', 'is not', null)
    .execute();
}
