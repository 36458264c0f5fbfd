import { setTimeout } from 'node:timers/promises';

import { SECOND } from '@/lib/domain/time/units';
import { endEverySignIn } from '../auth/sign-ins';
import { ADDRESS_LIMITS, addressKey } from '../auth/throttle';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { lockUser, sha256 } from '../db/users';

/** Enough for a household's database. In a larger one the erasing goes on after the reply. */
const ERASURE_WAIT = 5 * SECOND;

/** Leaves only a hash of the id, by which the wearer's other devices learn that the account has gone. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { eraser } = context;
  const email = await inTransaction(context, async (transaction) => {
    const { db } = transaction;
    const user = await lockUser(transaction, userId);
    if (!user) return null;
    const limits = Object.keys(ADDRESS_LIMITS) as (keyof typeof ADDRESS_LIMITS)[];
    const throttleKeys = limits.map((limit) => addressKey(context, limit, user.email));
    await endEverySignIn(transaction, userId);
    await eraser.mark(transaction, userId);
    await db.deleteFrom('mail_log').where('user_id', '=', userId).execute();
    await db.deleteFrom('codes').where('address_hash', '=', context.tokens.digest('address', user.email)).execute();
    await db.deleteFrom('throttles').where('key', 'in', throttleKeys).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await db
      .insertInto('deleted_accounts')
      .values({ id_hash: sha256(userId) })
      .execute();
    return user.email;
  });
  if (email) await context.mailer.forget(email);
  await context.sweepMedia(userId);
  const erased = eraser.removeRecords(userId).then(eraser.erase, eraser.erase);
  await Promise.race([erased, setTimeout(ERASURE_WAIT, undefined, { ref: false })]);
}
