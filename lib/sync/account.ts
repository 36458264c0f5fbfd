/** The calls behind Welcome and the Account screen. */
import { z } from 'zod';

import {
  type AccountUser,
  accountUserSchema,
  type CodeReply,
  codeReplySchema,
  type CodeSignIn,
  type IdentityProof,
  signInReplySchema,
  inviteLink,
} from '@/lib/domain/account/account';
import { sentences, t } from '@/lib/domain/language';
import { type SyncRecord, syncRecordOf } from '@/lib/domain/records/sync-record';
import { MINUTE } from '@/lib/domain/time/units';
import { deviceProofsFor } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';

import { accountsHeldFor } from './held-accounts';
import { ApiError, posting, type Send } from './http';
import { requeueRefused } from './merge';
import { currentServer, senderTo, tokenVault } from './senders';
import { beginSignIn, endSignIn, rememberUser, sendSignedIn, syncNow } from './signed-in';

export type CodeOptions = Omit<CodeSignIn, 'email' | 'code' | 'deviceProofs'>;

const recordsAreHeld = (): string =>
  t('This device still has the records for that address. Sign in with a code to carry on with them.');

async function holdsRecordsFor(email: string): Promise<boolean> {
  const server = currentServer();
  return (await accountsHeldFor(email, server)).some((held) => held.server === server);
}

/** A wearer who is signed in already passes `sendSignedIn`, and gets new tokens for the same account. */
async function signInThrough(url: string, data: object, send?: Send): Promise<void> {
  const server = currentServer();
  await beginSignIn(await (send ?? senderTo(server))(posting(url, data, signInReplySchema)), server);
}

export async function signUp(email: string, password: string, invite?: string): Promise<void> {
  // A password proves nothing about the address, so the new account would start without those records.
  if (await holdsRecordsFor(email)) throw new Error(recordsAreHeld());
  await signInThrough('/auth/signup', { email, password, invite });
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  try {
    await signInThrough('/auth/login', { email, password });
  } catch (error) {
    const isWrong = error instanceof ApiError && error.code === 'wrong_credentials';
    if (!isWrong || !(await holdsRecordsFor(email))) throw error;
    throw new ApiError(error.status, error.code, sentences(error.message, recordsAreHeld()));
  }
}

export async function signInWithCode(email: string, code: string, options: CodeOptions = {}): Promise<void> {
  const deviceProofs = await deviceProofsFor(currentServer());
  // An account that the server has lost needs a new one, for its records to move to.
  const existingOnly = options.existingOnly && !(await holdsRecordsFor(email));
  await signInThrough('/auth/otp/verify', { ...options, email, code, deviceProofs, existingOnly });
}

export function requestCode(email: string): Promise<CodeReply> {
  return senderTo(currentServer())(posting('/auth/otp/request', { email }, codeReplySchema));
}

/** Proves the address of the wearer who is signed in. */
export function verifyAddress(email: string, code: string): Promise<void> {
  return signInThrough('/auth/otp/verify', { email, code }, sendSignedIn);
}

/** The server then allows a new password or address, or deletion, for a few minutes. */
export async function proveIdentity(data: IdentityProof): Promise<void> {
  await sendSignedIn(posting('/account/proof', data, z.object({ proved: z.literal(true) })));
}

export async function changeAddress(email: string, code: string): Promise<void> {
  await rememberUser(await sendSignedIn(posting('/account/address', { email, code }, accountUserSchema)));
}

export function setPassword(password: string): Promise<void> {
  return signInThrough('/auth/password', { password }, sendSignedIn);
}

/** Another device may have changed the address or set a password. */
export async function refreshUser(): Promise<AccountUser> {
  const user = await sendSignedIn({ url: '/account', reply: accountUserSchema });
  await rememberUser(user);
  return user;
}

export async function fetchInvite(): Promise<{ link: string; days: number }> {
  const reply = z.object({ invite: z.string(), days: z.number(), publicUrl: z.string().optional() });
  const { invite, days, publicUrl } = await sendSignedIn({ url: '/account/invite', reply });
  return { link: inviteLink(publicUrl ?? currentServer(), invite), days };
}

export async function retryRefused(): Promise<void> {
  await useTracker.getState().account?.store.transact(requeueRefused);
  await syncNow();
}

/** Years of wear are several megabytes. */
const EXPORT_TIMEOUT = 2 * MINUTE;

const exportSchema = z.looseObject({
  exportedAt: z.string(),
  user: z.looseObject({ id: z.string() }),
  records: z.array(z.looseObject({ entity: z.string(), id: z.string(), updatedAt: z.string() })),
});

/** The server's copy as JSON text, once this device's changes have reached it. */
export async function exportAccount(): Promise<string> {
  if ((await syncNow()) !== 'online')
    throw new Error(
      t('Your latest changes could not be synced, so the export would miss them. Check your connection and try again.'),
    );
  const reply = await sendSignedIn({ url: '/account/export', reply: exportSchema, timeout: EXPORT_TIMEOUT });
  // Kind by kind and oldest first, for a person to read.
  reply.records.sort((a, b) => ((a.entity === b.entity ? a.updatedAt < b.updatedAt : a.entity < b.entity) ? -1 : 1));
  // Records that the server refused are the wearer's data too.
  const unsyncedRecords = ((useTracker.getState().account?.pending ?? []) as SyncRecord[]).map(syncRecordOf);
  return JSON.stringify({ ...reply, ...(unsyncedRecords.length > 0 && { unsyncedRecords }) }, null, 2);
}

/** Wipes the records that are open, with or without an account. The caller warns of what would be lost. */
export async function signOut(): Promise<void> {
  const { account } = useTracker.getState();
  if (!account) return;
  const [server, tokens] = [currentServer(), await tokenVault.read().catch(() => null)];
  await endSignIn(account.records.userId, 'chosen');
  // An iPhone's keystore can still hold the tokens of an earlier installation.
  if (tokens?.userId !== account.records.userId) return;
  const request = posting('/auth/logout', { refreshToken: tokens.refreshToken }, z.unknown());
  // Signing out works offline too. The token is gone from the device either way.
  senderTo(server)(request).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  const userId = useTracker.getState().account?.user?.id;
  await sendSignedIn({ method: 'DELETE', url: '/account', reply: z.object({ deleted: z.literal(true) }) });
  if (userId) await endSignIn(userId, 'deleted');
}
