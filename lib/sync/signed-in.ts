import { askToKeepStorage } from '@/lib/device/keep-storage';
import { keyValue } from '@/lib/device/key-value';
import { isInForeground, onForeground } from '@/lib/device/lifecycle';
import { readZone } from '@/lib/device/locale';
import { onReconnect } from '@/lib/device/network';
import { newId } from '@/lib/device/random';
import { secrets } from '@/lib/device/secrets';
import { SERVER_ADDRESS } from '@/lib/device/server-address';
import type { AccountUser, SignInReply } from '@/lib/domain/account';
import { serialQueue } from '@/lib/domain/serial-queue';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';
import { RecordStore } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';
import { wipeWearer } from '@/lib/store/wipe';

import { authorizedSender, type SignInEnd, type TokenVault } from './authorized';
import { ApiError, createHttp, type Send, senderOver } from './http';
import { startSyncLoop, type SyncLoop, type SyncOutcome } from './loop';
import { reportZone } from './report-zone';

interface Connection {
  user: AccountUser;
  send: Send;
  loop: SyncLoop;
  close(): Promise<void>;
}

let sender: Send | undefined;

/** The HTTP client is made at the first call, so that it does not hold up the first screen. */
export const sendSignedOut: Send = (request) => (sender ??= senderOver(createHttp(SERVER_ADDRESS)))(request);

export const tokenVault: TokenVault = {
  read: async () => JSON.parse((await secrets.read(SECRET_NAMES.tokens)) ?? 'null'),
  write: (tokens) => secrets.write(SECRET_NAMES.tokens, JSON.stringify(tokens)),
};

const inTurn = serialQueue();
let connection: Connection | null = null;

async function connect(user: AccountUser): Promise<Connection> {
  const now = (): number => Date.now();
  const store = await RecordStore.open(user.id, { storage: keyValue, now, zone: readZone, newId });
  const send = authorizedSender(sendSignedOut, user.id, tokenVault, (reason) => void endSignIn(user.id, reason));
  const account = { user, store, ...store.snapshot };
  useTracker.setState({
    phase: 'signed-in',
    account,
    now: now(),
    connection: 'unknown',
    problem: null,
    signedOutBecause: null,
  });

  const unsubscribe = store.subscribe((snapshot) =>
    useTracker.setState(({ account: open }) => ({
      account: { ...open!, ...snapshot },
      ...(snapshot.records !== open!.records && { now: now(), deviceZone: readZone() }),
    })),
  );
  const onOutcome = (outcome: SyncOutcome): void => useTracker.setState({ connection: outcome });
  const loop = startSyncLoop({ store, send, now, isOpen: isInForeground, onOutcome });
  const stops = [unsubscribe, loop.stop, onForeground(loop.syncNow), onReconnect(loop.syncNow), reportZone()];
  return {
    user,
    send,
    loop,
    close() {
      for (const stop of stops) stop();
      return store.close();
    },
  };
}

async function disconnect(): Promise<void> {
  await connection?.close();
  connection = null;
}

/** Makes the state match who storage says is signed in, which another tab may have changed. */
async function followStorage(): Promise<void> {
  const [saved] = await keyValue.read([STORAGE_KEYS.account]);
  const user: AccountUser | null = saved ? JSON.parse(saved) : null;
  const { account } = useTracker.getState();
  if (connection && account && user?.id === connection.user.id) {
    if (saved !== JSON.stringify(account.user)) useTracker.setState({ account: { ...account, user } });
    return account.store.refresh();
  }
  await disconnect();
  if (user) connection = await connect(user);
  else useTracker.setState({ phase: 'signed-out', account: null });
}

/** Opens the saved account, if there is one. Safe to call again, as a notification handler does with the app closed. */
export function resumeSession(): Promise<void> {
  return inTurn(followStorage).catch((error: Error) => {
    if (!connection) useTracker.setState({ phase: 'unreadable', account: null, problem: error.message });
  });
}

keyValue.watch(resumeSession);

/** Keeps the tokens and the user from a reply, and opens that user's records. */
export function beginSignIn({ user, accessToken, refreshToken }: SignInReply): Promise<void> {
  return inTurn(async () => {
    askToKeepStorage();
    await tokenVault.write({ userId: user.id, accessToken, refreshToken });
    await keyValue.write([[STORAGE_KEYS.account, JSON.stringify(user)]]);
    await followStorage();
  });
}

export function rememberUser(user: AccountUser): Promise<void> {
  return inTurn(async () => {
    if (connection?.user.id !== user.id) return;
    await keyValue.write([[STORAGE_KEYS.account, JSON.stringify(user)]]);
    await followStorage();
  });
}

/** An expired sign-in keeps the records for the wearer's return. Signing out, or deletion, wipes them. */
export function endSignIn(userId: string, reason: SignInEnd | 'chosen'): Promise<void> {
  return inTurn(async () => {
    if (connection?.user.id !== userId) return;
    await disconnect();
    try {
      // The wipe goes first: if it is cut short, the wearer is still signed in and can finish it.
      if (reason !== 'expired') await wipeWearer(userId);
    } finally {
      await Promise.allSettled([keyValue.write([[STORAGE_KEYS.account, null]]), secrets.remove(SECRET_NAMES.tokens)]);
      useTracker.setState({
        phase: 'signed-out',
        account: null,
        signedOutBecause: reason === 'chosen' ? null : reason,
      });
    }
  });
}

/** Sends as the wearer who is signed in. Work that outlasts a call passes `userId`, so it cannot reach the next account. */
export function sendSignedIn<Reply>(request: Parameters<Send>[0], userId?: string): Promise<Reply> {
  if (connection && (userId === undefined || userId === connection.user.id)) return connection.send(request);
  return Promise.reject(new ApiError(null, 'signed_out', 'You are signed out. Sign in again to continue.'));
}

export function syncNow(): Promise<SyncOutcome> {
  return connection?.loop.syncNow() ?? Promise.resolve('offline');
}
