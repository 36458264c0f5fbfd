import { hash, verify } from '@node-rs/argon2';

import type { SignInReply } from '@/lib/domain/account';
import { serialQueue } from '@/lib/domain/serial-queue';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { User } from '../db/schema';
import { createUser, findUser, lockUser } from '../db/users';
import { HttpError } from '../http/errors';
import { checkSignIn, endEverySignIn, startSignIn } from './sign-ins';
import { refundTry, spendTry } from './throttle';
import type { Bearer } from './tokens';

/** Each hash takes 19 MB and one of Node's four threads, which files and compression need too. */
const LANES = [serialQueue(), serialQueue()];
let turns = 0;

function inLane<Result>(work: () => Promise<Result>): Promise<Result> {
  return LANES[(turns += 1) % LANES.length](work);
}

/** Argon2id, at the cost that OWASP recommends. NFKC, because keyboards write the same accent in different ways. */
function hashPassword(password: string): Promise<string> {
  return inLane(() => hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));
}

async function matches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return inLane(() => verify(passwordHash, password.normalize('NFKC')));
  // An unknown address takes as long to refuse as a known one.
  await hashPassword(password);
  return false;
}

export async function signUp(context: Context, email: string, password: string): Promise<SignInReply> {
  const passwordHash = await hashPassword(password);
  return startSignIn(context, async (transaction) => {
    const user = await createUser(transaction, email, passwordHash, context.now());
    if (!user) throw new HttpError(409, 'email_taken', 'That address already has an account. Sign in instead.');
    return user;
  });
}

export async function logIn(context: Context, email: string, password: string): Promise<SignInReply> {
  const refusal = new HttpError(401, 'wrong_credentials', 'That email address and password do not match.');
  await spendTry(context, 'wrongPasswords', email);
  const found = await findUser(context, 'email', email);
  if (!(await matches(found?.password_hash, password)) || !found) throw refusal;
  await refundTry(context, 'wrongPasswords', email);
  return startSignIn(context, async (transaction) => {
    const user = await lockUser(transaction, found.id);
    // The password may have been changed or cleared while it was being checked.
    if (user?.password_hash !== found.password_hash) throw refusal;
    return user;
  });
}

/** Ends every other sign-in, and replaces the caller's. */
export async function setPassword(context: Context, bearer: Bearer, password: string): Promise<SignInReply> {
  const passwordHash = await hashPassword(password);
  async function change(transaction: Database): Promise<User> {
    await lockUser(transaction, bearer.userId);
    await checkSignIn(transaction, bearer);
    await endEverySignIn(transaction, bearer.userId, bearer.signInId);
    return transaction.db
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', bearer.userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  }
  return startSignIn(context, change, bearer.signInId);
}
