import type { Database } from '../database';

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
