import type { AccountUser, SignInReply } from '@/lib/domain/account';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import { MINUTE } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';

import { ApiError } from './http';
import { accountsHeldFor, takeOverLostAccounts } from './lost-account';
import { requeueRefused } from './merge';
import { beginSignIn, endSignIn, rememberUser, sendSignedIn, sendSignedOut, syncNow, tokenVault } from './signed-in';

/** Years of wear are several megabytes. */
const EXPORT_TIMEOUT = 2 * MINUTE;

const RECORDS_ARE_HELD =
  'This device still has the records for that address. Sign in with a code to carry on with them.';

async function signInWith(reply: SignInReply): Promise<void> {
  await takeOverLostAccounts(reply);
  await beginSignIn(reply);
}

async function signInThrough(url: string, data: object): Promise<void> {
  await signInWith(await sendSignedOut<SignInReply>({ method: 'POST', url, data }));
}

export async function signUp(email: string, password: string): Promise<void> {
  // A password proves nothing about the address, so the new account would start without them.
  if ((await accountsHeldFor(email)).length > 0) throw new Error(RECORDS_ARE_HELD);
  await signInThrough('/auth/signup', { email, password });
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  try {
    await signInThrough('/auth/login', { email, password });
  } catch (error) {
    const isWrong = error instanceof ApiError && error.code === 'wrong_credentials';
    if (!isWrong || (await accountsHeldFor(email)).length === 0) throw error;
    throw new ApiError(error.status, error.code, `${error.message} ${RECORDS_ARE_HELD}`);
  }
}

export function signInWithCode(email: string, code: string): Promise<void> {
  return signInThrough('/auth/otp/verify', { email, code });
}

export async function requestCode(email: string): Promise<void> {
  await sendSignedOut({ method: 'POST', url: '/auth/otp/request', data: { email } });
}

/** Proves the address of the wearer who is signed in, who keeps their password. */
export async function verifyAddress(email: string, code: string): Promise<void> {
  await signInWith(await sendSignedIn<SignInReply>({ method: 'POST', url: '/auth/otp/verify', data: { email, code } }));
}

/** Another device may have verified the address or set a password. */
export async function refreshUser(): Promise<AccountUser> {
  const user = await sendSignedIn<AccountUser>({ url: '/account' });
  await rememberUser(user);
  return user;
}

export async function setPassword(password: string): Promise<void> {
  await beginSignIn(await sendSignedIn<SignInReply>({ method: 'POST', url: '/auth/password', data: { password } }));
}

export async function retryRefused(): Promise<void> {
  await useTracker.getState().account?.store.transact(requeueRefused);
  await syncNow();
}

/** The server's copy as JSON text, once this device's changes have reached it. */
export async function exportAccount(): Promise<string> {
  if ((await syncNow()) !== 'online')
    throw new Error(
      'Your latest changes could not be synced, so the export would miss them. Check your connection and try again.',
    );
  const reply = await sendSignedIn<{ records?: SyncRecord[] }>({ url: '/account/export', timeout: EXPORT_TIMEOUT });
  // A reply that was cut short arrives as plain text.
  if (!Array.isArray(reply.records)) throw new Error('The export did not arrive whole. Try again.');
  // Kind by kind and oldest first, for a person to read.
  reply.records.sort((a, b) => ((a.entity === b.entity ? a.updatedAt < b.updatedAt : a.entity < b.entity) ? -1 : 1));
  // Records that the server refused are the wearer's data too.
  const unsynced = useTracker.getState().account?.pending ?? [];
  const unsyncedRecords = unsynced.map(({ entity, id, updatedAt, deleted, data }) => ({
    entity,
    id,
    updatedAt,
    deleted,
    data,
  }));
  return JSON.stringify({ ...reply, ...(unsynced.length > 0 && { unsyncedRecords }) }, null, 2);
}

/** Wipes the device. The caller syncs first and warns of anything that is still pending. */
export async function signOut(): Promise<void> {
  const tokens = await tokenVault.read().catch(() => null);
  const userId = useTracker.getState().account?.user.id;
  if (userId) await endSignIn(userId, 'chosen');
  // Signing out works offline too. The token is gone from the device either way.
  if (tokens)
    sendSignedOut({ method: 'POST', url: '/auth/logout', data: { refreshToken: tokens.refreshToken } }).catch(
      () => undefined,
    );
}

export async function deleteAccount(): Promise<void> {
  const userId = useTracker.getState().account?.user.id;
  const reply = await sendSignedIn<{ deleted?: boolean }>({ method: 'DELETE', url: '/account' });
  // A hotel's sign-in page answers 200 to anything.
  if (!reply.deleted) throw new Error('The reply did not come from the server. Check your connection and try again.');
  if (userId) await endSignIn(userId, 'deleted');
}
