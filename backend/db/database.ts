import { Socket } from 'node:net';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { type Insertable, Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import pg from 'pg';

import { SECOND } from '@/lib/domain/time/units';
import type { Db, Tables } from './schema';

export interface Database {
  db: Db;
  /** The connection under `db`, or null on PostgreSQL. */
  sqlite: Sqlite.Database | null;
}

const MAX_PREPARED_STATEMENTS = 500;
/** A longer statement lists many rows. It is seldom run twice, and takes much memory to keep. */
const MAX_PREPARED_LENGTH = 2000;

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
      if (text.length <= MAX_PREPARED_LENGTH) prepared.set(text, statement);
    }
    return statement;
  }
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } });
  return { db: new Kysely({ dialect }), sqlite };
}

/** A connection that a firewall drops is never closed, so without a limit its query would wait for ever. */
function socketThatGivesUp(patience: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(patience, () => socket.destroy(new Error('The database did not answer in time.')));
}

/** `patience` is how long a connection may stay silent, in milliseconds. */
export function openPostgres(connectionString: string, patience: number, onError: (error: Error) => void): Database {
  // Instants and counts are far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    stream: () => socketThatGivesUp(patience),
    // An unused connection is silent too, so it is closed before that would count as a fault.
    idleTimeoutMillis: patience / 2,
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
  return db.transaction().execute(async (transaction) => {
    // A server that vanishes must not keep its wearers' rows locked. PgBouncer refuses this as a connection setting.
    if (!sqlite) await sql`set local idle_in_transaction_session_timeout = '30s'`.execute(transaction);
    return work({ db: transaction, sqlite });
  });
}

/** Adds the row, or replaces the one that has the same values in the `key` columns. */
export async function putRow<Name extends keyof Tables>(
  { db }: Pick<Database, 'db'>,
  table: Name,
  key: (keyof Tables[Name] & string)[],
  row: Insertable<Tables[Name]>,
): Promise<void> {
  const insert = db.insertInto(table).values(row as never);
  await insert.onConflict((conflict) => conflict.columns(key as never).doUpdateSet(row as never)).execute();
}
