import {
  checkRecord,
  MAX_STAMP_AHEAD,
  type PushedRecord,
  type PushReply,
  type PushResult,
  type RefusalCode,
} from '@/lib/domain/records/sync-record';
import { MINUTE, toIso } from '@/lib/domain/time/units';
import { refusalFor } from '../auth/sign-ins';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { inTransaction } from '../db/database';
import { lockUsers } from '../db/users';
import { sweepMedia } from '../media/library';
import { applyWrites, type Outcome } from './apply';

/** Keeps one transaction short, so that a toggle never waits long behind someone's first sync. */
const MAX_GROUP_RECORDS = 2000;
const AHEAD_MESSAGE = `updatedAt is more than ${MAX_STAMP_AHEAD / MINUTE} minutes ahead of the server's clock.`;

interface Push {
  userId: string;
  records: PushedRecord[];
}

/** Resolves once the records are on the disk, or with null when the user no longer exists. */
type Commit = (push: Push) => Promise<Outcome[] | null>;

/** Pushes that arrive together share one transaction, and so one wait for the disk. */
export function groupCommit(context: Context): Commit {
  const commitGroup = (group: Push[]): Promise<(Outcome[] | null)[]> =>
    inTransaction(context, async (transaction) => {
      const locked = await lockUsers(transaction, 'id', [...new Set(group.map(({ userId }) => userId))]);
      const users = new Map(locked.map((user) => [user.id, user]));
      const writes = group.flatMap(({ userId, records }) => {
        const user = users.get(userId);
        return user ? records.map((record) => ({ user, record })) : [];
      });
      const outcomes = await applyWrites(context, transaction, writes);
      return group.map(({ userId, records }) => (users.has(userId) ? outcomes.splice(0, records.length) : null));
    });
  return batched(commitGroup, MAX_GROUP_RECORDS, ({ records }) => records.length);
}

function namesIn(input: unknown): { entity: string; id: string } {
  const { entity, id } = Object(input) as Record<string, unknown>;
  const echo = (value: unknown): string => (typeof value === 'string' ? value.slice(0, 100) : '');
  return { entity: echo(entity), id: echo(id) };
}

function rejection(input: unknown, code: RefusalCode, message: string): PushResult {
  return { ...namesIn(input), status: 'rejected', code, message };
}

/** Answers for each record in turn. One that is refused never blocks the others. */
export async function push(context: Context, commit: Commit, userId: string, inputs: unknown[]): Promise<PushReply> {
  const latestStamp = toIso(context.now() + MAX_STAMP_AHEAD);
  const accepted: PushedRecord[] = [];
  const rejections = inputs.map((input) => {
    const checked = checkRecord(input, userId);
    if (!checked.ok) return rejection(input, 'invalid_record', checked.message);
    if (checked.record.updatedAt > latestStamp) return rejection(input, 'stamp_ahead', AHEAD_MESSAGE);
    accepted.push(checked.record);
    return null;
  });

  const settled = accepted.length > 0 ? await commit({ userId, records: accepted }) : [];
  if (!settled) throw await refusalFor(context, userId);
  if (accepted.some(({ entity, deleted }) => entity === 'Photo' && deleted)) await sweepMedia(context, userId);

  let next = 0;
  const results = rejections.map((rejected, index) => {
    if (rejected) return rejected;
    const outcome = settled[next++];
    return 'noRoom' in outcome
      ? rejection(inputs[index], 'too_many_records', outcome.noRoom())
      : Object.assign(namesIn(inputs[index]), outcome);
  });
  return { results, serverTime: toIso(context.now()) };
}
