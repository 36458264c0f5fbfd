import { endEverySignIn } from '../auth/sign-ins';
import { ADDRESS_LIMITS, addressKey } from '../auth/throttle';
import type { Context } from '../context';
import { putRow } from '../db/database';
import { sha256, withUserLocked } from '../db/users';
import { eraseRecords, markForErasure } from './erasure';

/** Leaves only a hash of the id, by which the wearer's other devices learn that the account has gone. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const email = await withUserLocked(context, userId, async (transaction, user) => {
    const { db } = transaction;
    const limits = Object.keys(ADDRESS_LIMITS) as (keyof typeof ADDRESS_LIMITS)[];
    const throttleKeys = limits.map((limit) => addressKey(context, limit, user.email));
    await endEverySignIn(transaction, userId);
    await markForErasure(transaction, userId);
    await db.deleteFrom('mail_log').where('user_id', '=', userId).execute();
    await db.deleteFrom('codes').where('address_hash', '=', context.tokens.digest('address', user.email)).execute();
    await db.deleteFrom('throttles').where('key', 'in', throttleKeys).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await putRow(transaction, 'deleted_accounts', ['id_hash'], { id_hash: sha256(userId) });
    return user.email;
  });
  if (email) await context.mailer.forget(email);
  await context.sweepMedia(userId);
  // The account is gone either way, and housekeeping tries again.
  await eraseRecords(context, userId).catch((err: unknown) =>
    context.log.error({ err }, 'A deleted account could not be erased yet'),
  );
}
