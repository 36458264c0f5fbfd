// The migrations that release 1.0.0 ran.
import type { Database } from '../database';
import { fromZero, keyType, primary, required } from './columns';

export async function firstRelease(database: Database): Promise<void> {
  const { schema } = database.db;
  const key = keyType(database);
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
    schema.createIndex('users_by_mail_due').on('users').column('mail_due_at').where('mail_due_at', 'is not', null),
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
}

export async function replacedSignIns(database: Database): Promise<void> {
  await database.db.schema.alterTable('sign_ins').addColumn('replaces', keyType(database)).execute();
}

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

export async function shortRecordKeys({ sqlite }: Database): Promise<void> {
  sqlite?.exec(SHORT_RECORD_KEYS);
}
