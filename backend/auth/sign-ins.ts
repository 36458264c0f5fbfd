// Starts, refreshes, checks and ends sign-ins. Each is one device's access to an account.
import { randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { SignInReply } from '@/lib/domain/account/account';
import { DAY } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { type Database, inTransaction } from '../db/database';
import type { SignIn, User } from '../db/schema';
import { accountUser, findUser, lockUser, sha256, wasDeleted } from '../db/users';
import { accountDeleted, type HttpError, signedOut } from '../http/errors';
import type { Bearer } from './tokens';

/** Counted from the last refresh. */
export const SIGN_IN_LIFE = 365 * DAY;

const MAX_LOOKUPS_AT_ONCE = 200;

type SignInRow = Pick<SignIn, 'id' | 'replaces'>;
export type FindSignIn = (id: string) => Promise<SignInRow | undefined>;

/**
 * A refresh token is these three with a signature. Its successor differs only in the generation, so two tabs
 * that refresh at once get the same one, and a restored database still knows tokens issued after its backup.
 */
interface RefreshClaims {
  userId: string;
  seed: string;
  generation: number;
}

function readRefreshToken({ tokens }: Context, token: string): RefreshClaims | null {
  const [userId, seed, generation] = tokens.unseal('refresh', token)?.split('.') ?? [];
  return userId ? { userId, seed, generation: Number(generation) } : null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Both are set on routes that need a bearer token, before any body is read. */
    userId: string;
    signInId: string;
  }
}

/** A device wipes itself on a 410, so that answer is kept for an account that is known to be deleted. */
export async function refusalFor(database: Database, userId: string): Promise<HttpError> {
  return (await wasDeleted(database, userId)) ? accountDeleted() : signedOut();
}

export async function signedInUser(database: Database, userId: string): Promise<User> {
  const user = await findUser(database, 'id', userId);
  if (!user) throw await refusalFor(database, userId);
  return user;
}

async function replyFor({ tokens }: Context, user: User, seed: string, generation: number): Promise<SignInReply> {
  return {
    accessToken: await tokens.signAccess({ userId: user.id, signInId: sha256(seed) }),
    refreshToken: tokens.seal('refresh', `${user.id}.${seed}.${generation}`),
    user: accountUser(user),
    deviceProof: user.email_verified ? undefined : tokens.digest('device', user.id),
  };
}

/**
 * `admit` locks the user in the transaction that adds the sign-in, so nothing that ends their sign-ins can miss it.
 * The sign-in that it `replaces` lasts until the new one is first used, so the device is never without one.
 */
export async function startSignIn(
  context: Context,
  admit: (transaction: Database) => Promise<User>,
  replaces: string | null = null,
): Promise<SignInReply> {
  const seed = randomBytes(24).toString('base64url');
  const user = await inTransaction(context, async (transaction) => {
    const admitted = await admit(transaction);
    const row = { id: sha256(seed), user_id: admitted.id, generation: 0, replaces, proved_at: context.now() };
    await transaction.db
      .insertInto('sign_ins')
      .values({ ...row, expires_at: context.now() + SIGN_IN_LIFE })
      .execute();
    return admitted;
  });
  // Signing waits for a thread behind any password hashes, which a transaction must not do.
  return replyFor(context, user, seed, 0);
}

async function endReplaced({ db }: Database, { id, replaces }: SignInRow): Promise<void> {
  if (!replaces) return;
  await db.deleteFrom('sign_ins').where('id', '=', replaces).execute();
  await db.updateTable('sign_ins').set({ replaces: null }).where('id', '=', id).execute();
}

/** A token works until a later one has been used, so a reply that never arrives costs nothing. */
export async function refreshSignIn(context: Context, refreshToken: string): Promise<SignInReply> {
  const { db, now } = context;
  const claims = readRefreshToken(context, refreshToken);
  if (!claims) throw signedOut();
  const signIn = await db
    .updateTable('sign_ins')
    .set({ generation: claims.generation, expires_at: now() + SIGN_IN_LIFE })
    .where('id', '=', sha256(claims.seed))
    .where('generation', '<=', claims.generation)
    .where('expires_at', '>', now())
    .returning(['id', 'replaces'])
    .executeTakeFirst();
  const user = signIn && (await findUser(context, 'id', claims.userId));
  if (!user) throw await refusalFor(context, claims.userId);
  await endReplaced(context, signIn);
  return replyFor(context, user, claims.seed, claims.generation + 1);
}

export async function endSignIn(context: Context, refreshToken: string): Promise<void> {
  const claims = readRefreshToken(context, refreshToken);
  if (!claims) return;
  const ending = context.db.deleteFrom('sign_ins').where('id', '=', sha256(claims.seed));
  for (const signIn of await ending.returning(['id', 'replaces']).execute()) await endReplaced(context, signIn);
}

export async function endEverySignIn({ db }: Database, userId: string, except = ''): Promise<void> {
  await db.deleteFrom('sign_ins').where('user_id', '=', userId).where('id', '!=', except).execute();
}

export function signInFinder({ db }: Database): FindSignIn {
  return batched(async (ids: string[]) => {
    const found = await db.selectFrom('sign_ins').select(['id', 'replaces']).where('id', 'in', ids).execute();
    return ids.map((id) => found.find((signIn) => signIn.id === id));
  }, MAX_LOOKUPS_AT_ONCE);
}

async function checkSignIn(
  database: Database,
  { userId, signInId }: Bearer,
  find = signInFinder(database),
): Promise<void> {
  const signIn = await find(signInId);
  if (!signIn) throw await refusalFor(database, userId);
  await endReplaced(database, signIn);
}

/** Checks the sign-in again under the lock, as it may have ended since the call began. */
export async function lockSignedInUser(transaction: Database, bearer: Bearer): Promise<User> {
  const user = await lockUser(transaction, bearer.userId);
  if (!user) throw await refusalFor(transaction, bearer.userId);
  await checkSignIn(transaction, bearer);
  return user;
}

/** The sign-in is looked up on every call, so one that has ended stops working at once, on every server. */
export async function authenticate(context: Context, request: FastifyRequest): Promise<Bearer> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const bearer = token && (await context.tokens.readAccess(token));
  if (!bearer) throw signedOut();
  await checkSignIn(context, bearer, context.findSignIn);
  return bearer;
}
