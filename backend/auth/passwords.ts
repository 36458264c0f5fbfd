import { timingSafeEqual } from 'node:crypto';

import { hash, hashRaw, verify } from '@node-rs/argon2';

import type { SignInReply, SignUp } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { KEY_DERIVATION, type PasswordCheck } from '@/lib/domain/photos/passphrase';
import { serialQueue } from '@/lib/domain/serial-queue';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { User } from '../db/schema';
import { accountUser, createUser, findUsersKnownAs, lockUser, updateUser } from '../db/users';
import { HttpError } from '../http/errors';
import { checkInvite } from './invites';
import { endEverySignIn, lockSignedInUser, startSignIn } from './sign-ins';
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

/** The first of these accounts that has this password. A miss counts against the address. */
export async function ownerOfPassword(
  context: Context,
  email: string,
  password: string,
  users: User[],
): Promise<User | undefined> {
  await spendTry(context, 'wrongPasswords', email);
  const candidates = users.filter((user) => user.password_hash);
  // An unknown address takes as long to refuse as a known one.
  if (candidates.length === 0) await hashPassword(password);
  for (const user of candidates) {
    if (!(await inLane(() => verify(user.password_hash!, password.normalize('NFKC'))))) continue;
    await refundTry(context, 'wrongPasswords', email);
    return user;
  }
  return undefined;
}

/** Reads `$argon2id$v=19$m=19456,t=2,p=1$<salt>$<digest>`. */
function partsOfHash({ password_hash: stored }: User): { costs: number[]; salt: Buffer; digest: Buffer } {
  if (!stored) throw new HttpError(404, 'no_password', t('This account has no password.'));
  const [costs, salt, digest] = stored.split('$').slice(-3);
  return {
    costs: costs.match(/\d+/g)!.map(Number),
    salt: Buffer.from(salt, 'base64'),
    digest: Buffer.from(digest, 'base64'),
  };
}

/** What a device needs to hash a text as the password was. */
export function passwordRecipe(user: User): { saltB64: string; memoryKiB: number; passes: number; lanes: number } {
  const { costs, salt } = partsOfHash(user);
  return { saltB64: salt.toString('base64'), memoryKiB: costs[0], passes: costs[1], lanes: costs[2] };
}

/** Whether a recovery passphrase, which the server never sees, is the password. A miss counts as a wrong password. */
export async function isPassword(context: Context, user: User, check: PasswordCheck): Promise<boolean> {
  const { digest } = partsOfHash(user);
  const { email } = accountUser(user);
  await spendTry(context, 'wrongPasswords', email);
  const { memoryKiB: memoryCost, passes: timeCost, lanes: parallelism } = KEY_DERIVATION;
  const salt = Buffer.from(check.saltB64, 'base64');
  // All in one lane, since each takes 64 MB.
  const expected = await LANES[0](() => hashRaw(digest, { memoryCost, timeCost, parallelism, salt }));
  const offered = Buffer.from(check.digestB64, 'base64');
  const isSame = offered.length === expected.length && timingSafeEqual(offered, expected);
  if (isSame) await refundTry(context, 'wrongPasswords', email);
  return isSame;
}

export async function signUp(context: Context, { email, password, invite }: SignUp): Promise<SignInReply> {
  checkInvite(context, invite);
  const passwordHash = await hashPassword(password);
  return startSignIn(context, async (transaction) => {
    const user = await createUser(transaction, email, passwordHash, context.now());
    if (user) return user;
    const message = t('That address already has an account. Sign in instead, with its password or an emailed code.');
    throw new HttpError(409, 'email_taken', message);
  });
}

export async function logIn(context: Context, email: string, password: string): Promise<SignInReply> {
  const refusal = new HttpError(401, 'wrong_credentials', t('That email address and password do not match.'));
  const found = await ownerOfPassword(context, email, password, await findUsersKnownAs(context, email));
  if (!found) throw refusal;
  return startSignIn(context, async (transaction) => {
    const user = await lockUser(transaction, found.id);
    // The password may have been changed while it was being checked.
    if (user?.password_hash !== found.password_hash) throw refusal;
    return user;
  });
}

/** Ends every other sign-in, and replaces the caller's. */
export async function setPassword(context: Context, bearer: Bearer, password: string): Promise<SignInReply> {
  const passwordHash = await hashPassword(password);
  async function change(transaction: Database): Promise<User> {
    await lockSignedInUser(transaction, bearer);
    await endEverySignIn(transaction, bearer.userId, bearer.signInId);
    return updateUser(transaction, bearer.userId, { password_hash: passwordHash });
  }
  return startSignIn(context, change, bearer.signInId);
}
