import { mkdirSync } from 'node:fs';

import { HOUR, SECOND } from '@/lib/domain/time/units';
import { type Settings, SetupError } from '../settings';
import { type Database, openPostgres, openSqlite, sqliteFileIn } from './database';
import { migrate } from './migrations';

/** On connections of its own, since migrating a large table takes longer than any query may. */
async function migratePostgres(address: string, onError: (error: Error) => void): Promise<void> {
  const database = openPostgres(address, HOUR, onError);
  await migrate(database).finally(() => database.db.destroy());
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase(
  { DATA_DIR, DATABASE_URL, DATABASE_TIMEOUT_SECONDS }: Settings,
  onError: (error: Error) => void,
  sqliteFile = sqliteFileIn(DATA_DIR),
): Promise<Database> {
  let database: Database | undefined;
  let setting = 'DATA_DIR';
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    if (DATABASE_URL) {
      setting = 'DATABASE_URL';
      await migratePostgres(DATABASE_URL, onError);
      return openPostgres(DATABASE_URL, DATABASE_TIMEOUT_SECONDS * SECOND, onError);
    }
    database = openSqlite(sqliteFile);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.db.destroy();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database cannot be opened: ${message || code}. Check ${setting}.`);
  }
}
