/**
 * Storage says whose records are open: an account's, those of a wearer without one, or nobody's. Each function here
 * changes storage and then follows it, one at a time, so a restart or another tab arrives at the same state.
 */
import { askToKeepStorage } from '@/lib/device/storage/keep-storage';
import { keyValue } from '@/lib/device/storage/key-value';
import { newId } from '@/lib/device/crypto/random';
import type { AccountUser, SignInReply } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { serialQueue } from '@/lib/domain/serial-queue';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { followLanguage } from '@/lib/store/language';
import {
  homeOf,
  keepDeviceProof,
  type SavedOwner,
  savedOwner,
  saveHome,
  saveOwner,
  takeOwnDeviceId,
  wipeWearer,
} from '@/lib/store/owners';
import { type SignIn, type SyncOutcome, useTracker } from '@/lib/store/state';

import type { SignInEnd } from './authorized';
import { connect, type OpenPhase } from './connection';
import { earlierAccountsOf } from './held-accounts';
import { ApiError, type ApiRequest } from './http';
import { requeueRefused } from './merge';
import { currentServer, forgetTokens, tokenVault } from './senders';

const inTurn = serialQueue();

function showUnreadable({ message }: Error): void {
  useTracker.setState({ phase: 'unreadable', account: null, problem: message });
}

function showNobody(isJoining: boolean, signedOutBecause: SignInEnd | null): void {
  useTracker.setState(
    isJoining ? { phase: 'joining', account: null } : { phase: 'signed-out', account: null, signedOutBecause },
  );
}

async function followOwner(owner: SavedOwner, phase: OpenPhase): Promise<void> {
  const { account, phase: phaseBefore } = useTracker.getState();
  if (account?.records.userId !== owner.id || 'arrivals' in owner) {
    await account?.close();
    return connect(owner, phase, (reason) => void endSignIn(owner.id, reason)).catch(showUnreadable);
  }
  const user = 'email' in owner ? owner : null;
  const isSameUser = JSON.stringify(user) === JSON.stringify(account.user);
  const signIn: SignIn = { phase, account: isSameUser ? account : { ...account, user } };
  if (phase !== phaseBefore || !isSameUser) useTracker.setState(signIn);
  // A verified address has a larger quota, so what the server refused may now fit.
  if (user?.emailVerified && !account.user?.emailVerified) await account.store.transact(requeueRefused);
  await account.store.refresh();
}

async function followStorage(): Promise<void> {
  const keys = [STORAGE_KEYS.account, STORAGE_KEYS.joining, STORAGE_KEYS.server];
  // Nothing is worded before the records are open or have failed to open, so either outcome waits for the language.
  const language = followLanguage();
  const [owner, joining, server] = await keyValue.read(keys).finally(() => language);
  const { account, phase } = useTracker.getState();
  if (server && !account?.link) useTracker.setState({ server });
  if (owner) return followOwner(JSON.parse(owner), joining ? 'joining' : 'signed-in');
  await account?.close();
  // A wearer who is signed out already may still be reading why.
  if (joining || phase !== 'signed-out') showNobody(Boolean(joining), null);
}

/** Opens the saved records, if there are any. Safe to call again, as a notification handler does with the app closed. */
export function resumeSession(): Promise<void> {
  return inTurn(followStorage).catch((error: Error) => {
    if (!useTracker.getState().account) showUnreadable(error);
  });
}

keyValue.watch(resumeSession);

/** Runs `write`, which changes what storage says of the sign-in, and then makes the state match. */
export async function changeSignIn(write: () => Promise<unknown>): Promise<void> {
  await inTurn(write);
  await resumeSession();
}

export function startWithoutAccount(): Promise<void> {
  void askToKeepStorage();
  const owner: SavedOwner = { id: newId(), deviceOnly: true };
  // Guarded, or a second tab would strand the records that the first has begun.
  return changeSignIn(() =>
    keyValue.write([[STORAGE_KEYS.account, JSON.stringify(owner)]], [STORAGE_KEYS.account, null]),
  );
}

/** An account that may have records to take along is not opened yet: `joining.ts` carries on from here. */
async function saveUser(user: AccountUser, server: string): Promise<void> {
  const owner = await savedOwner();
  const bringsRecords = (owner && 'deviceOnly' in owner) || (await earlierAccountsOf(user, server)).length > 0;
  await keyValue.write([[bringsRecords ? STORAGE_KEYS.joining : STORAGE_KEYS.account, JSON.stringify(user)]]);
}

/** Keeps the tokens and the user from a reply, with the server that gave them. */
export function beginSignIn(reply: SignInReply, server = currentServer()): Promise<void> {
  const { user, accessToken, refreshToken, deviceProof } = reply;
  void askToKeepStorage();
  return changeSignIn(async () => {
    await saveHome(user, { server, deviceProof });
    if (useTracker.getState().account?.user?.id !== user.id) await takeOwnDeviceId(user.id);
    await tokenVault.write({ userId: user.id, accessToken, refreshToken });
    await saveUser(user, server);
  });
}

/** Keeps what the server now says of the account that is open. */
export function rememberUser(user: AccountUser): Promise<void> {
  return changeSignIn(async () => {
    const known = useTracker.getState().account?.user;
    if (known?.id !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
    if ((await savedOwner())?.id !== user.id) return;
    const home = await homeOf(user);
    await saveHome(user, home);
    await saveUser(user, home.server);
  });
}

/** An expired sign-in keeps the records for the wearer's return. Signing out, or deletion, wipes them. */
export function endSignIn(ownerId: string, reason: SignInEnd | 'chosen'): Promise<void> {
  return inTurn(async () => {
    const { account, phase } = useTracker.getState();
    if (account?.records.userId !== ownerId) return;
    const { user } = account;
    await account.close();
    if (user && reason === 'chosen') await homeOf(user).then(keepDeviceProof, () => undefined);
    try {
      // The wipe goes first: if it is cut short, the wearer is still signed in and can finish it.
      if (reason !== 'expired') await wipeWearer(ownerId);
    } finally {
      // A tab that slept may find someone else's records open. Nothing else leads to those of a wearer without an account.
      const owner = await savedOwner().catch(() => null);
      if (owner && owner.id !== ownerId) void resumeSession();
      else await Promise.allSettled([saveOwner(null), forgetTokens()]);
      showNobody(phase === 'joining', reason === 'chosen' ? null : reason);
    }
  });
}

/** Sends as the wearer who is signed in. Work that outlasts a call passes `userId`, so it cannot reach the next account. */
export function sendSignedIn<Reply>(request: ApiRequest<Reply>, userId?: string): Promise<Reply> {
  const { account } = useTracker.getState();
  if (account?.link && (userId === undefined || userId === account.records.userId)) return account.link.send(request);
  return Promise.reject(new ApiError(null, 'signed_out', t('This needs a server. Sign in to continue.')));
}

export function syncNow(): Promise<SyncOutcome> {
  return useTracker.getState().account?.link?.syncNow() ?? Promise.resolve('offline');
}
