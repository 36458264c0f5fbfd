import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

import { SECOND } from '@/lib/domain/time/units';
import type { Db } from './schema';

export type SqliteConnection = Sqlite.Database & {
  /** Like `prepare`, but compiles each text only once. */
  statement(text: string): Sqlite.Statement;
};

export interface Database {
  db: Db;
  /** The connection under `db`, or null on PostgreSQL. */
  sqlite: SqliteConnection | null;
}

const MAX_PREPARED_STATEMENTS = 500;

export function sqliteFileIn(dataDir: string): string {
  return path.join(dataDir, 'aligner-tracker.db');
}

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged, and a deleted one is overwritten.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  // Every call waits while the journal is copied back: too often at the default of 1,000 pages, too long at many more.
  sqlite.pragma('wal_autocheckpoint = 2000');

  const prepared = new Map<string, Sqlite.Statement>();
  function prepare(text: string): Sqlite.Statement {
    let statement = prepared.get(text);
    if (!statement) {
      if (prepared.size >= MAX_PREPARED_STATEMENTS) prepared.clear();
      // Transactions here read and then write, which a plain `begin` cannot do once another process has written.
      statement = sqlite.prepare(text === 'begin' ? 'begin immediate' : text);
      prepared.set(text, statement);
    }
    return statement;
  }
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
  return { db: new Kysely({ dialect }), sqlite: Object.assign(sqlite, { statement: prepare }) };
}

export function openPostgres(connectionString: string, onError: (error: Error) => void): Database {
  // Instants and counts are far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    // A server that vanishes in a transaction must not keep its wearers' rows locked.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // A dropped connection, idle or in use, is an event that would otherwise end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), sqlite: null };
}

/** Runs work whose writes are all kept or all lost. Within it, use only the `Database` that it is given. */
export function inTransaction<Result>(
  { db, sqlite }: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute((transaction) => work({ db: transaction, sqlite }));
}
