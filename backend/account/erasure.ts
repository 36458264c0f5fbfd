// Clears the database of a deleted account. Its records go at once, and SQLite overwrites each with zeros. Stale
// copies can stay in the spare room of pages that are still in use, so the tables are rewritten within the hour.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { type Database, putRow } from '../db/database';
import { rewriteTables } from '../db/rewrite';

const REWRITE_MARK = 'erasure_due';
const markOf = (userId: string) => `erasure_due ${userId}` as const;
const RECORDS_PER_STEP = 1000;

/** Within the transaction that deletes the account, so that a crash cannot lose the work that is left. */
export function markForErasure(transaction: Database, userId: string): Promise<void> {
  return putRow(transaction, 'server_values', ['name'], { name: markOf(userId), value: userId });
}

/** The journal holds old copies of pages too. False while a backup is reading it, which is not waited for. */
function emptyJournal({ db }: Database, sqlite: Sqlite.Database): Promise<boolean> {
  return db.connection().execute(async () => {
    const patience = sqlite.pragma('busy_timeout', { simple: true });
    sqlite.pragma('busy_timeout = 0');
    try {
      return sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0;
    } finally {
      sqlite.pragma(`busy_timeout = ${patience}`);
    }
  });
}

/** In steps, and after the account's own row has gone, so that other wearers' pushes are not held up. */
export async function eraseRecords(database: Database, userId: string): Promise<void> {
  const { db, sqlite } = database;
  const someStamps = db.selectFrom('records').select('stamp').where('user_id', '=', userId).limit(RECORDS_PER_STEP);
  const step = db.deleteFrom('records').where('user_id', '=', userId).where('stamp', 'in', someStamps);
  while ((await step.executeTakeFirst()).numDeletedRows > 0n) await setImmediate();
  if (sqlite) await putRow(database, 'server_values', ['name'], { name: REWRITE_MARK, value: randomUUID() });
  await db.deleteFrom('server_values').where('name', '=', markOf(userId)).execute();
  if (sqlite) await emptyJournal(database, sqlite);
}

/** Finishes any erasure that was cut short. Then one rewrite serves every deletion before it. */
export async function finishErasures(database: Database, signal?: AbortSignal): Promise<void> {
  const { db, sqlite } = database;
  const marks = db.selectFrom('server_values').selectAll();
  for (const { value } of await marks.where('name', 'like', markOf('%')).execute()) await eraseRecords(database, value);

  const mark = await marks.where('name', '=', REWRITE_MARK).executeTakeFirst();
  if (!sqlite || !mark) return;
  await rewriteTables(database, signal);
  // A deletion in the meantime has changed the mark's value, and gets the next rewrite.
  if (await emptyJournal(database, sqlite))
    await db
      .deleteFrom('server_values')
      .where((row) => row.and(mark))
      .execute();
}
