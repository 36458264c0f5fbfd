import { type Migration, Migrator } from 'kysely';

import { SetupError } from '../../settings';
import type { Database } from '../database';
import { undoRewriteNames } from '../rewrite';
import { firstRelease, replacedSignIns, shortRecordKeys } from './release-1';
import { addressProofs, recordBytes, uniqueRecordKeys } from './release-2';

/** A released migration is never edited: add another after it. */
export const MIGRATIONS: Record<string, (database: Database) => Promise<void>> = {
  '001-first-release': firstRelease,
  '002-replaced-sign-ins': replacedSignIns,
  '003-short-record-keys': shortRecordKeys,
  '004-unique-record-keys': uniqueRecordKeys,
  '005-record-bytes': recordBytes,
  '006-address-proofs': addressProofs,
};

export async function migrate({ db, sqlite }: Database, all = MIGRATIONS): Promise<void> {
  const migrations = Object.entries(all).map(([name, run]): [string, Migration] => [
    name,
    {
      up(transaction) {
        if (sqlite) undoRewriteNames(sqlite);
        return run({ db: transaction, sqlite });
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  // Kysely wraps migrations in a transaction on PostgreSQL only, and a crash must not leave half a schema.
  sqlite?.exec('begin immediate');
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (sqlite?.inTransaction) sqlite.exec(error ? 'rollback' : 'commit');
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new SetupError('The database was written by a newer release. Install that release, or restore a backup.');
  }
  if (error) throw error;
}
