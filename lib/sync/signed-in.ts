/**
 * Storage says whose records are open: an account's, those of a wearer without one, or nobody's. Each function here
 * changes storage and then follows it, one at a time, so a restart or another tab arrives at the same state.
 */
import { askToKeepStorage } from '@/lib/device/storage/keep-storage';
import { keyValue } from '@/lib/device/storage/key-value';
import { newId } from '@/lib/device/crypto/random';
import { secrets } from '@/lib/device/storage/secrets';
import type { AccountUser, SignInReply } from '@/lib/domain/account';
import { serialQueue } from '@/lib/domain/serial-queue';
import { keepDeviceProof } from '@/lib/store/device-proofs';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';
import { moveIn } from '@/lib/store/move-in';
import { homeOf, openStore, type SavedOwner, savedOwner, saveHome, saveOwner } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';
import { wipeWearer } from '@/lib/store/wipe';

import { authorizedSender, type SignInEnd, type TokenVault } from './authorized';
import { type Connection, connectToAccount, connectToDeviceOnly } from './connection';
import { earlierAccountsOf } from './held-accounts';
import { ApiError, type ApiRequest } from './http';
import type { SyncOutcome } from './loop';
import { requeueRefused } from './merge';
import { currentServer, senderTo } from './senders';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse((await secrets.read(SECRET_NAMES.tokens)) ?? 'null'),
  async write(tokens, deviceProof) {
    await secrets.write(SECRET_NAMES.tokens, JSON.stringify(tokens));
    // A sign-in from 1.0.0 gets its proof only with a refresh.
    const user = useTracker.getState().account?.user;
    if (deviceProof && user && connection?.ownerId === tokens.userId) {
      const home = await homeOf(user);
      if (!home.deviceProof) await saveHome(user, { ...home, deviceProof });
    }
  },
};

const inTurn = serialQueue();
let connection: Connection | null = null;

async function connect(owner: SavedOwner): Promise<Connection> {
  const store = await openStore(owner.id);
  if ('deviceOnly' in owner) return connectToDeviceOnly(store);
  const { arrivals = [], ...user } = owner;
  await moveIn(store, user, arrivals).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });
  const { server } = await homeOf(user);
  useTracker.setState({ server });
  const onEnd = (reason: SignInEnd): void => void endSignIn(user.id, reason);
  return connectToAccount(store, user, authorizedSender(senderTo(server), user.id, tokenVault, onEnd));
}

async function disconnect(): Promise<void> {
  await connection?.close();
  connection = null;
}

async function followOwner(owner: SavedOwner | null): Promise<void> {
  const { account } = useTracker.getState();
  if (owner && account && owner.id === connection?.ownerId && !('arrivals' in owner)) {
    if ('email' in owner && JSON.stringify(owner) !== JSON.stringify(account.user))
      useTracker.setState({ account: { ...account, user: owner } });
    // A verified address has a larger quota, so what the server refused may now fit.
    if ('email' in owner && owner.emailVerified && !account.user?.emailVerified)
      await account.store.transact(requeueRefused);
    return account.store.refresh();
  }
  await disconnect();
  if (owner) connection = await connect(owner);
  else useTracker.setState({ phase: 'signed-out', account: null });
}

async function followStorage(): Promise<void> {
  const keys = [STORAGE_KEYS.account, STORAGE_KEYS.joining, STORAGE_KEYS.server];
  const [owner, joining, server] = await keyValue.read(keys);
  if (joining) useTracker.setState({ isJoining: true });
  if (server && !connection?.send) useTracker.setState({ server });
  await followOwner(JSON.parse(owner ?? 'null'));
  // Only now, so that Welcome stays up until the records have moved.
  if (!joining && useTracker.getState().isJoining) useTracker.setState({ isJoining: false });
}

/** Opens the saved records, if there are any. Safe to call again, as a notification handler does with the app closed. */
export function resumeSession(): Promise<void> {
  return inTurn(followStorage).catch((error: Error) => {
    if (!connection) useTracker.setState({ phase: 'unreadable', account: null, problem: error.message });
  });
}

keyValue.watch(resumeSession);

/** Runs `write`, which changes what storage says of the sign-in, and then makes the state match. */
export async function changeSignIn(write: () => Promise<unknown>): Promise<void> {
  await inTurn(write);
  await resumeSession();
}

export function startWithoutAccount(): Promise<void> {
  askToKeepStorage();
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
  askToKeepStorage();
  return changeSignIn(async () => {
    await saveHome(user, { server, deviceProof });
    await tokenVault.write({ userId: user.id, accessToken, refreshToken });
    await saveUser(user, server);
  });
}

/** Keeps what the server now says of the account that is open. */
export function rememberUser(user: AccountUser): Promise<void> {
  return changeSignIn(async () => {
    const known = useTracker.getState().account?.user;
    if (connection?.ownerId !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
    if ((await savedOwner())?.id !== user.id) return;
    const home = await homeOf(user);
    await saveHome(user, home);
    await saveUser(user, home.server);
  });
}

/** An expired sign-in keeps the records for the wearer's return. Signing out, or deletion, wipes them. */
export function endSignIn(ownerId: string, reason: SignInEnd | 'chosen'): Promise<void> {
  return inTurn(async () => {
    if (connection?.ownerId !== ownerId) return;
    const user = useTracker.getState().account?.user;
    await disconnect();
    if (user && reason === 'chosen') await homeOf(user).then(keepDeviceProof, () => undefined);
    try {
      // The wipe goes first: if it is cut short, the wearer is still signed in and can finish it.
      if (reason !== 'expired') await wipeWearer(ownerId);
    } finally {
      // A tab that slept may find someone else's records open. Nothing else leads to those of a wearer without an account.
      const owner = await savedOwner().catch(() => null);
      if (owner && owner.id !== ownerId) void resumeSession();
      else await Promise.allSettled([saveOwner(null), secrets.remove(SECRET_NAMES.tokens)]);
      useTracker.setState({
        phase: 'signed-out',
        account: null,
        signedOutBecause: reason === 'chosen' ? null : reason,
      });
    }
  });
}

/** Sends as the wearer who is signed in. Work that outlasts a call passes `userId`, so it cannot reach the next account. */
export function sendSignedIn<Reply>(request: ApiRequest<Reply>, userId?: string): Promise<Reply> {
  if (connection?.send && (userId === undefined || userId === connection.ownerId)) return connection.send(request);
  return Promise.reject(new ApiError(null, 'signed_out', 'This needs a server. Sign in to continue.'));
}

export function syncNow(): Promise<SyncOutcome> {
  return connection?.syncNow?.() ?? Promise.resolve('offline');
}
