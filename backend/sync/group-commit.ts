import { setImmediate } from 'node:timers/promises';

import type { PushResult, SyncRecord } from '@/lib/domain/records/sync-record';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { lockUsers } from '../db/users';
import { applyWrites } from './apply';

/** Keeps one transaction short, so that a toggle never waits long behind someone's first sync. */
const MAX_GROUP_RECORDS = 2000;

/** Resolves once the records are on the disk, or with null when the user no longer exists. */
export type Commit = (userId: string, records: SyncRecord[]) => Promise<PushResult[] | null>;

interface Waiting {
  userId: string;
  records: SyncRecord[];
  resolve(results: PushResult[] | null): void;
  reject(error: unknown): void;
}

/** Pushes that arrive together share one transaction, and so one wait for the disk. */
export function groupCommit(context: Context): Commit {
  const queue: Waiting[] = [];
  let draining = false;

  function takeGroup(): Waiting[] {
    let records = 0;
    const end = queue.findIndex((push) => (records += push.records.length) > MAX_GROUP_RECORDS);
    return queue.splice(0, end === -1 ? queue.length : end);
  }

  async function commitGroup(group: Waiting[]): Promise<void> {
    const resultsOf = await inTransaction(context, async (transaction) => {
      const locked = await lockUsers(transaction, 'id', [...new Set(group.map(({ userId }) => userId))]);
      const users = new Map(locked.map((user) => [user.id, user]));
      const pushes = group.filter(({ userId }) => users.has(userId));
      const writes = pushes.map(({ userId, records }) => ({ user: users.get(userId)!, records }));
      const results = await applyWrites(context, transaction, writes);
      return new Map(pushes.map((push, index) => [push, results[index]]));
    });
    for (const push of group) push.resolve(resultsOf.get(push) ?? null);
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      await setImmediate();
      const group = takeGroup();
      await commitGroup(group).catch((error: unknown) => group.forEach((push) => push.reject(error)));
    }
    draining = false;
  }

  return (userId, records) =>
    new Promise((resolve, reject) => {
      if (records.length === 0) return resolve([]);
      queue.push({ userId, records, resolve, reject });
      if (!draining) void drain();
    });
}
