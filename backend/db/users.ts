import { createHash, randomUUID } from 'node:crypto';

import type { Updateable } from 'kysely';

import type { AccountUser } from '@/lib/domain/account/account';
import type { Instant } from '@/lib/domain/time/units';
import { type Database, inTransaction } from './database';
import type { Tables, User } from './schema';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function findUser({ db }: Database, by: 'id' | 'email', value: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

/** The address's account, and any that had the address until its owner proved it. */
export function findUsersKnownAs({ db }: Database, email: string): Promise<User[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((row) => row.or({ email, former_email: email }))
    .orderBy('email_verified', 'desc')
    .execute();
}

/**
 * Every change to a wearer's data starts here, so changes take turns and stamps follow commit order.
 * The fixed order prevents deadlock. On SQLite, the transaction already has the whole file.
 */
export function lockUsers({ db, sqlite }: Database, by: 'id' | 'email', values: string[]): Promise<User[]> {
  const query = db.selectFrom('users').selectAll().where(by, 'in', values);
  return (sqlite ? query : query.orderBy('id').forUpdate()).execute();
}

export async function lockUser(transaction: Database, id: string): Promise<User | undefined> {
  return (await lockUsers(transaction, 'id', [id]))[0];
}

/** Runs `work` in a transaction that has locked the user. Answers null, with nothing done, if the account has gone. */
export function withUserLocked<Result>(
  database: Database,
  id: string,
  work: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result | null> {
  return inTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, id);
    return user ? work(transaction, user) : null;
  });
}

/** Undefined when the address already has an account. */
export function createUser(
  { db }: Database,
  email: string,
  passwordHash: string | null,
  now: Instant,
): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      email_verified: 0,
      password_hash: passwordHash,
      created_at: now,
      last_stamp: now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateUser({ db }: Database, id: string, values: Updateable<Tables['users']>): Promise<User> {
  return db.updateTable('users').set(values).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function wasDeleted({ db }: Database, userId: string): Promise<boolean> {
  const query = db.selectFrom('deleted_accounts').selectAll().where('id_hash', '=', sha256(userId));
  return (await query.executeTakeFirst()) !== undefined;
}

export function accountUser({ id, email, email_verified, password_hash, former_email }: User): AccountUser {
  const user = { id, email, emailVerified: email_verified === 1, hasPassword: password_hash !== null };
  return former_email ? { ...user, email: former_email, needsAddress: true } : user;
}
