import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator, sql } from 'kysely';

import { SetupError } from '../settings';
import type { Database } from './database';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
const fromZero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

// Ids are random, so a push writes a page of their index for nearly every record. As bytes, three times as many fit.
// The few kinds that the server looks up by name keep an index like the one that PostgreSQL has for them all.
const SHORT_RECORD_KEYS = `
  alter table records rename to records_001;
  create table "records" (
    user_id text not null, entity text not null, id text not null, stamp bigint not null, deleted integer not null,
    moment bigint, body text not null, primary key (user_id, stamp));
  insert into records select * from records_001 order by user_id, stamp;
  drop table records_001;
  create index "records_by_id" on "records" (unhex(substr(user_id, 1, 8)), unhex(id, '-'));
  create index "records_by_entity" on "records" (user_id, entity, id)
    where entity = 'Photo' or entity = 'Stage' or entity = 'Plan' or entity = 'Profile' or entity = 'ReminderSettings';
  create index "records_by_moment" on "records" (user_id, entity, moment) where moment is not null`;

/**
 * A released migration is never edited: add another after it.
 * On SQLite, `rewriteTable` may have given an index's name a suffix, so drop one by both names.
 */
function migrationsFor({ sqlite }: Database): Record<string, Migration> {
  // Keys compare byte by byte on both engines, which is also the quickest order.
  const key = sqlite ? sql`text` : sql`text collate "C"`;
  return {
    '001-first-release': {
      async up({ schema }: Kysely<unknown>) {
        const statements = [
          schema
            .createTable('users')
            .addColumn('id', key, primary)
            .addColumn('email', key, (column) => column.notNull().unique())
            .addColumn('email_verified', 'integer', required)
            .addColumn('password_hash', 'text')
            .addColumn('created_at', 'bigint', required)
            .addColumn('last_stamp', 'bigint', required)
            .addColumn('gap_from', 'bigint', fromZero)
            .addColumn('gap_to', 'bigint', fromZero)
            .addColumn('restore_noticed_at', 'bigint', fromZero)
            .addColumn('record_count', 'integer', fromZero)
            .addColumn('mail_due_at', 'bigint')
            .addColumn('mail_leased_until', 'bigint', fromZero),
          schema
            .createIndex('users_by_mail_due')
            .on('users')
            .column('mail_due_at')
            .where('mail_due_at', 'is not', null),
          schema
            .createTable('records')
            .addColumn('user_id', key, required)
            .addColumn('entity', key, required)
            .addColumn('id', key, required)
            .addColumn('stamp', 'bigint', required)
            .addColumn('deleted', 'integer', required)
            .addColumn('moment', 'bigint')
            .addColumn('body', 'text', required)
            .addPrimaryKeyConstraint('records_key', ['user_id', 'entity', 'id']),
          schema.createIndex('records_by_stamp').on('records').columns(['user_id', 'stamp']),
          schema
            .createIndex('records_by_moment')
            .on('records')
            .columns(['user_id', 'entity', 'moment'])
            .where('moment', 'is not', null),
          schema
            .createTable('sign_ins')
            .addColumn('id', key, primary)
            .addColumn('user_id', key, required)
            .addColumn('generation', 'integer', required)
            .addColumn('expires_at', 'bigint', required),
          schema.createIndex('sign_ins_by_user').on('sign_ins').column('user_id'),
          schema
            .createTable('codes')
            .addColumn('address_hash', key, primary)
            .addColumn('code_hash', 'text', required)
            .addColumn('expires_at', 'bigint', required),
          schema
            .createTable('throttles')
            .addColumn('key', key, primary)
            .addColumn('count', 'integer', required)
            .addColumn('resets_at', 'bigint', required),
          schema.createTable('deleted_accounts').addColumn('id_hash', key, primary),
          schema
            .createTable('mail_log')
            .addColumn('user_id', key, required)
            .addColumn('key', key, required)
            .addColumn('state', 'text', required)
            .addColumn('attempts', 'integer', required)
            .addColumn('at', 'bigint', required)
            .addPrimaryKeyConstraint('mail_log_key', ['user_id', 'key']),
          schema
            .createTable('media')
            .addColumn('user_id', key, required)
            .addColumn('media_key', key, required)
            .addColumn('size', 'integer', required)
            .addPrimaryKeyConstraint('media_key', ['user_id', 'media_key']),
          schema.createTable('server_values').addColumn('name', key, primary).addColumn('value', 'text', required),
        ];
        for (const statement of statements) await statement.execute();
      },
    },
    '002-replaced-sign-ins': {
      up: ({ schema }: Kysely<unknown>) => schema.alterTable('sign_ins').addColumn('replaces', key).execute(),
    },
    '003-short-record-keys': {
      up: async () => void sqlite?.exec(SHORT_RECORD_KEYS),
    },
  };
}

export async function migrate(database: Database): Promise<void> {
  const { db, sqlite } = database;
  const provider = { getMigrations: async () => migrationsFor(database) };
  // Kysely wraps migrations in a transaction on PostgreSQL only, and a crash must not leave half a schema.
  sqlite?.exec('begin immediate');
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (sqlite?.inTransaction) sqlite.exec(error ? 'rollback' : 'commit');
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new SetupError('The database was written by a newer release. Install that release, or restore a backup.');
  }
  if (error) throw error;
}
