import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { type Database, inTransaction, type SqliteConnection } from '../db/database';
import { deleteInSteps, dropSpare, emptyJournal, rewriteTable, type Steps } from '../db/rewrite';
import type { Tables } from '../db/schema';

/** Those that say something about a person, with the address first, since a large `records` takes a while. */
const PERSONAL_TABLES = [
  'users',
  'sign_ins',
  'codes',
  'throttles',
  'mail_log',
  'media',
  'records',
] as const satisfies (keyof Tables)[];
const MARK = 'erasure_due';

export interface Eraser {
  /** Within the transaction that deletes the account, so that a crash cannot lose the work that is left. */
  mark(transaction: Database, userId: string): Promise<void>;
  /** After that transaction, as a push that waits for the account's row holds up every push behind it. */
  removeRecords(userId: string): Promise<void>;
  /** Clears the database of what deleted accounts left. It never rejects: what fails is tried again later. */
  erase(): Promise<void>;
  /** Leaves the rest for the next start. */
  stop(): Promise<void>;
}

/** PostgreSQL reuses the space in its own time, so only the records are left to do. Each account has its own mark. */
function postgresEraser({ db }: Database, onError: (error: unknown) => void): Eraser {
  const markOf = (userId: string) => `${MARK} ${userId}` as const;

  async function removeRecords(userId: string): Promise<void> {
    await db.deleteFrom('records').where('user_id', '=', userId).execute();
    await db.deleteFrom('server_values').where('name', '=', markOf(userId)).execute();
  }

  async function removeMarked(): Promise<void> {
    const marks = await db.selectFrom('server_values').select('value').where('name', 'like', markOf('%')).execute();
    for (const { value: userId } of marks) await removeRecords(userId);
  }

  return {
    async mark(transaction, userId) {
      await transaction.db
        .insertInto('server_values')
        .values({ name: markOf(userId), value: userId })
        .execute();
    },
    removeRecords,
    erase: () => removeMarked().catch(onError),
    stop: async () => undefined,
  };
}

function* rewriteEverything(sqlite: SqliteConnection): Steps {
  for (const table of PERSONAL_TABLES) {
    // A crash can have cut `removeRecords` short.
    yield* rewriteTable(sqlite, table, table === 'records' ? 'user_id in (select id from users)' : undefined);
  }
}

export function createEraser(database: Database, onError: (error: unknown) => void): Eraser {
  const { db, sqlite } = database;
  if (!sqlite) return postgresEraser(database, onError);
  let stopped = false;
  let erasing = Promise.resolve();

  /** Rests after each step for as long as it took, so that other calls always have half of the time. */
  async function finish(steps: Steps): Promise<boolean> {
    while (!stopped) {
      const start = performance.now();
      if (await inTransaction(database, async () => steps.next().done)) return true;
      await setTimeout(performance.now() - start);
    }
    return false;
  }

  /** One pass serves every deletion before it. One that comes during it changes the mark, and gets the next. */
  async function eraseIfMarked(connection: SqliteConnection): Promise<void> {
    const mark = await db.selectFrom('server_values').select('value').where('name', '=', MARK).executeTakeFirst();
    if (!mark) return;
    const rewritten = await finish(rewriteEverything(connection)).catch(async (error: unknown) => {
      // On a full disk, the half-made copy has the room that wearers need.
      await finish(dropSpare(connection));
      throw error;
    });
    if (!rewritten || !(await db.connection().execute(async () => emptyJournal(connection)))) return;
    await db.deleteFrom('server_values').where('name', '=', MARK).where('value', '=', mark.value).execute();
  }

  return {
    async mark(transaction) {
      await transaction.db.replaceInto('server_values').values({ name: MARK, value: randomUUID() }).execute();
    },
    removeRecords: async (userId) => void (await finish(deleteInSteps(sqlite, 'records', 'user_id = ?', userId))),
    erase: () => (erasing = erasing.then(() => (stopped ? undefined : eraseIfMarked(sqlite))).catch(onError)),
    stop() {
      stopped = true;
      return erasing;
    },
  };
}
