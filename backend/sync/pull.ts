import { type Instant, toIso } from '@/lib/domain/time/units';
import { signedInUser } from '../auth/sign-ins';
import type { Context } from '../context';
import type { User } from '../db/schema';

export const MAX_PULL_RECORDS = 5000;
/** Only records with long notes fill a page this way. */
export const MAX_PULL_CHARACTERS = 2_000_000;

/**
 * Whether a cursor is one that this database never issued, which shows that it was put back to an earlier state.
 *
 * A snapshot is taken at 09:00, when a wearer's last stamp is 08:30. Their phone goes on syncing, up to a cursor of
 * 11:00. At 12:00 the snapshot is put back and the server starts. The phone's 11:00 now lies after the last stamp and
 * before the start. Should a tablet write first, the last stamp moves on, but the write notes 08:30 to 12:00 as a gap.
 */
function isFromLostHistory({ startedAt }: Context, user: User, since: Instant): boolean {
  return (since > user.last_stamp && since < startedAt) || (since > user.gap_from && since < user.gap_to);
}

async function epochFor(context: Context, user: User, since: Instant): Promise<string> {
  let noticedAt = user.restore_noticed_at;
  if (isFromLostHistory(context, user, since)) {
    noticedAt = Math.max(context.now(), noticedAt + 1);
    await context.db.updateTable('users').set({ restore_noticed_at: noticedAt }).where('id', '=', user.id).execute();
  }
  return noticedAt ? `${context.epoch}-${noticedAt}` : context.epoch;
}

/** A PullReply, as JSON. */
export async function pull(context: Context, userId: string, since: Instant, limit: number): Promise<string> {
  const user = await signedInUser(context, userId);
  // Stamps follow commit order, so everything up to the last stamp is already there to be read.
  const rows =
    since >= user.last_stamp
      ? []
      : await context.db
          .selectFrom('records')
          .select(['stamp', 'body'])
          .where('user_id', '=', userId)
          .where('stamp', '>', since)
          .where('stamp', '<=', user.last_stamp)
          .orderBy('stamp')
          .limit(limit + 1)
          .execute();

  const bodies: string[] = [];
  for (let characters = 0; bodies.length < Math.min(rows.length, limit);) {
    const { body } = rows[bodies.length];
    bodies.push(body);
    if ((characters += body.length) >= MAX_PULL_CHARACTERS) break;
  }
  const hasMore = bodies.length < rows.length;
  const next = toIso(hasMore ? rows[bodies.length - 1].stamp : user.last_stamp);
  const rest = { next, hasMore, epoch: await epochFor(context, user, since), serverTime: toIso(context.now()) };
  return `{"records":[${bodies.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
