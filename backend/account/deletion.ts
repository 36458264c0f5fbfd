// Deletes an account. Its records go at once, and SQLite overwrites each with zeros. Stale
// copies can stay in the spare room of pages that are still in use, so the tables are rewritten within the hour.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { endEverySignIn } from '../auth/sign-ins';
import { ADDRESS_LIMITS, addressKey } from '../auth/throttle';
import type { Context } from '../context';
import { type Database, putRow } from '../db/database';
import { rewriteTables } from '../db/rewrite';
import { sha256, withUserLocked } from '../db/users';
import { forgetMailTo } from '../mail/outbox';
import { sweepMedia } from '../media/library';

const REWRITE_MARK = 'erasure_due';
const markOf = (userId: string) => `erasure_due ${userId}` as const;
const RECORDS_PER_STEP = 1000;

/** Leaves only a hash of the id, by which the wearer's other devices learn that the account has gone. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const email = await withUserLocked(context, userId, async (transaction, user) => {
    const { db } = transaction;
    const limits = Object.keys(ADDRESS_LIMITS) as (keyof typeof ADDRESS_LIMITS)[];
    const throttleKeys = limits.map((limit) => addressKey(context, limit, user.email));
    await endEverySignIn(transaction, userId);
    // Within this transaction, so that a crash cannot lose the work that is left.
    await putRow(transaction, 'server_values', ['name'], { name: markOf(userId), value: userId });
    await db.deleteFrom('mail_log').where('user_id', '=', userId).execute();
    await db.deleteFrom('codes').where('address_hash', '=', context.tokens.digest('address', user.email)).execute();
    await db.deleteFrom('throttles').where('key', 'in', throttleKeys).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await putRow(transaction, 'deleted_accounts', ['id_hash'], { id_hash: sha256(userId) });
    return user.email;
  });
  if (email) await forgetMailTo(context.settings, email);
  await sweepMedia(context, userId);
  // The account is gone either way, and housekeeping tries again.
  await eraseRecords(context, userId).catch((err: unknown) =>
    context.log.error({ err }, 'A deleted account could not be erased yet'),
  );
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
async function eraseRecords(database: Database, userId: string): Promise<void> {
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
