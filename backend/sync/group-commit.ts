import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { inTransaction } from '../db/database';
import { lockUsers } from '../db/users';
import { applyWrites, type Outcome } from './apply';

/** Keeps one transaction short, so that a toggle never waits long behind someone's first sync. */
const MAX_GROUP_RECORDS = 2000;

interface Push {
  userId: string;
  records: SyncRecord[];
}

/** Resolves once the records are on the disk, or with null when the user no longer exists. */
export type Commit = (push: Push) => Promise<Outcome[] | null>;

/** Pushes that arrive together share one transaction, and so one wait for the disk. */
export function groupCommit(context: Context): Commit {
  const commitGroup = (group: Push[]): Promise<(Outcome[] | null)[]> =>
    inTransaction(context, async (transaction) => {
      const locked = await lockUsers(transaction, 'id', [...new Set(group.map(({ userId }) => userId))]);
      const users = new Map(locked.map((user) => [user.id, user]));
      const writes = group.flatMap(({ userId, records }) =>
        users.has(userId) ? { user: users.get(userId)!, records } : [],
      );
      const results = await applyWrites(context, transaction, writes);
      return group.map(({ userId }) => (users.has(userId) ? results.shift()! : null));
    });
  return batched(commitGroup, MAX_GROUP_RECORDS, ({ records }) => records.length);
}
