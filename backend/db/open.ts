import { mkdirSync } from 'node:fs';

import { type Settings, SetupError } from '../settings';
import { type Database, openPostgres, openSqlite, sqliteFileIn } from './database';
import { migrate } from './migrations';

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase(
  { DATA_DIR, DATABASE_URL }: Settings,
  onError: (error: Error) => void,
  sqliteFile = sqliteFileIn(DATA_DIR),
): Promise<Database> {
  let database: Database | undefined;
  let setting = 'DATA_DIR';
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    if (DATABASE_URL) setting = 'DATABASE_URL';
    database = DATABASE_URL ? openPostgres(DATABASE_URL, onError) : openSqlite(sqliteFile);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.db.destroy();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database cannot be opened: ${message || code}. Check ${setting}.`);
  }
}
