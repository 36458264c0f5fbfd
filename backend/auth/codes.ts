import { randomInt } from 'node:crypto';

import { CODE_LENGTH, type SignInReply } from '@/lib/domain/account';
import { MINUTE } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { createUser, lockUsers } from '../db/users';
import { HttpError } from '../http/errors';
import { codeLetter } from '../mail/letters';
import { endEverySignIn, startSignIn } from './sign-ins';
import { refundTry, spendTry } from './throttle';
import type { Bearer } from './tokens';

export const CODE_LIFE = 10 * MINUTE;

function hashesOf({ tokens }: Context, email: string, code: string): { address_hash: string; code_hash: string } {
  return { address_hash: tokens.digest('address', email), code_hash: tokens.digest('code', `${email} ${code}`) };
}

/** Replaces any earlier code. It is mailed at once and not queued, so that the database never holds it. */
export async function sendCode(context: Context, email: string): Promise<void> {
  await spendTry(context, 'codeRequests', email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = { ...hashesOf(context, email, code), expires_at: context.now() + CODE_LIFE };
  await context.db
    .insertInto('codes')
    .values(row)
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(row))
    .execute();
  const delivery = await context.mailer.send(email, codeLetter(code, CODE_LIFE));
  if (delivery === 'refused') throw new HttpError(400, 'undeliverable', 'Mail cannot be sent to that address.');
  if (delivery === 'deferred') {
    await refundTry(context, 'codeRequests', email);
    throw new HttpError(503, 'mail_unavailable', 'The code could not be sent. Try again in a moment.');
  }
}

/** A right code proves the address, and creates its account if there is none. */
export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
  bearer: Bearer | null,
): Promise<SignInReply> {
  await spendTry(context, 'wrongCodes', email);
  const now = context.now();
  const reply = await startSignIn(context, async (transaction) => {
    const { db } = transaction;
    const { numDeletedRows } = await db
      .deleteFrom('codes')
      .where((row) => row.and(hashesOf(context, email, code)))
      .where('expires_at', '>', now)
      .executeTakeFirst();
    if (numDeletedRows === 0n) {
      throw new HttpError(401, 'wrong_code', 'That code is wrong or has expired. Check it, or ask for a new one.');
    }
    await createUser(transaction, email, null, now);
    const [user] = await lockUsers(transaction, 'email', [email]);
    if (user.email_verified) return user;

    // Whoever set the password may not own the address, unless they are the one proving it.
    const keepsPassword = bearer?.userId === user.id;
    if (!keepsPassword) await endEverySignIn(transaction, user.id);
    const passwordHash = keepsPassword ? user.password_hash : null;
    const proved = { email_verified: 1, password_hash: passwordHash, mail_due_at: now } as const;
    await db.updateTable('users').set(proved).where('id', '=', user.id).execute();
    return { ...user, ...proved };
  });
  await refundTry(context, 'wrongCodes', email);
  return reply;
}
