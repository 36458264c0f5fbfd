import type { Database } from '../database';
import { fromZero, keyType } from './columns';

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
