import type { Database } from '../database';
import { keyType } from './columns';

export async function replacedSignIns(database: Database): Promise<void> {
  await database.db.schema.alterTable('sign_ins').addColumn('replaces', keyType(database)).execute();
}
