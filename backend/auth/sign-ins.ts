import type { FastifyRequest } from 'fastify';

import type { SignInReply } from '@/lib/domain/account';
import { DAY } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { User } from '../db/schema';
import { accountUser, findUser, sha256, wasDeleted } from '../db/users';
import { accountDeleted, type HttpError, signedOut } from '../http/errors';
import { type Bearer, newSeed, type RefreshClaims } from './tokens';

/** Counted from the last refresh. */
export const SIGN_IN_LIFE = 365 * DAY;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that need a bearer token, before any body is read. */
    userId: string;
  }
}

/** A device wipes itself on a 410, so that answer is kept for an account that is known to be deleted. */
export async function refusalFor(database: Database, userId: string): Promise<HttpError> {
  return (await wasDeleted(database, userId)) ? accountDeleted() : signedOut();
}

async function replyFor({ tokens }: Context, user: User, claims: RefreshClaims): Promise<SignInReply> {
  return {
    accessToken: await tokens.signAccess({ userId: user.id, signInId: sha256(claims.seed) }),
    refreshToken: tokens.signRefresh(claims),
    user: accountUser(user),
  };
}

/** The transaction holds the user's lock, so nothing that ends their sign-ins can miss this one. */
export async function startSignIn(context: Context, { db }: Database, user: User): Promise<SignInReply> {
  const seed = newSeed();
  const row = { id: sha256(seed), user_id: user.id, generation: 0, expires_at: context.now() + SIGN_IN_LIFE };
  await db.insertInto('sign_ins').values(row).execute();
  return replyFor(context, user, { userId: user.id, seed, generation: 0 });
}

/** A token works until a later one has been used, so a reply that never arrives costs nothing. */
export async function refreshSignIn(context: Context, refreshToken: string): Promise<SignInReply> {
  const { db, tokens, now } = context;
  const claims = tokens.readRefresh(refreshToken);
  if (!claims) throw signedOut();
  const { numUpdatedRows } = await db
    .updateTable('sign_ins')
    .set({ generation: claims.generation, expires_at: now() + SIGN_IN_LIFE })
    .where('id', '=', sha256(claims.seed))
    .where('generation', '<=', claims.generation)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  const user = numUpdatedRows > 0 && (await findUser(context, 'id', claims.userId));
  if (!user) throw await refusalFor(context, claims.userId);
  return replyFor(context, user, { ...claims, generation: claims.generation + 1 });
}

export async function endSignIn({ db, tokens }: Context, refreshToken: string): Promise<void> {
  const claims = tokens.readRefresh(refreshToken);
  if (claims) await db.deleteFrom('sign_ins').where('id', '=', sha256(claims.seed)).execute();
}

export async function endEverySignIn({ db }: Database, userId: string): Promise<void> {
  await db.deleteFrom('sign_ins').where('user_id', '=', userId).execute();
}

export async function checkSignIn(database: Database, { userId, signInId }: Bearer): Promise<void> {
  const signIn = await database.db.selectFrom('sign_ins').select('id').where('id', '=', signInId).executeTakeFirst();
  if (!signIn) throw await refusalFor(database, userId);
}

/** The sign-in is looked up on every call, so one that has ended stops working at once, on every server. */
export async function authenticate(context: Context, request: FastifyRequest): Promise<Bearer> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const bearer = token && (await context.tokens.readAccess(token));
  if (!bearer) throw signedOut();
  await checkSignIn(context, bearer);
  return bearer;
}
