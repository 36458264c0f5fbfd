import type { Database } from '../database';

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
