/** Shows one owner's store in the app's state and, if they have an account, keeps it in sync. */
import { isInForeground, onForeground } from '@/lib/device/lifecycle/lifecycle';
import { readZone } from '@/lib/device/region/locale';
import { onReconnect } from '@/lib/device/network/network';
import type { AccountUser } from '@/lib/domain/account';
import type { RecordStore } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';

import type { Send } from './http';
import { startSyncLoop, type SyncOutcome } from './loop';
import { reportZone } from './report-zone';

export interface Connection {
  ownerId: string;
  /** Without an account there is neither this nor `syncNow`, so nothing can call the network. */
  send?: Send;
  syncNow?(): Promise<SyncOutcome>;
  close(): Promise<void>;
}

/** Until the store is closed. */
function show(store: RecordStore, user: AccountUser | null): void {
  useTracker.setState({
    phase: 'signed-in',
    account: { user, store, ...store.snapshot },
    now: Date.now(),
    connection: 'unknown',
    problem: null,
    signedOutBecause: null,
  });
  store.subscribe((snapshot) =>
    useTracker.setState(({ account: open }) => ({
      account: { ...open!, ...snapshot },
      ...(snapshot.records !== open!.records && { now: Date.now(), deviceZone: readZone() }),
    })),
  );
}

export async function connectToDeviceOnly(store: RecordStore): Promise<Connection> {
  // Screens wait for a first pull before they offer Plan Setup, and here none will come.
  if (!store.snapshot.sync.pulledOnce)
    await store.transact((draft) => {
      draft.sync = { ...draft.sync, pulledOnce: true };
    });
  show(store, null);
  return { ownerId: store.snapshot.records.userId, close: () => store.close() };
}

export function connectToAccount(store: RecordStore, user: AccountUser, send: Send): Connection {
  show(store, user);
  const onOutcome = (outcome: SyncOutcome): void => useTracker.setState({ connection: outcome });
  const loop = startSyncLoop({ store, send, now: () => Date.now(), isOpen: isInForeground, onOutcome });
  const stops = [loop.stop, onForeground(loop.syncNow), onReconnect(loop.syncNow), reportZone()];
  return {
    ownerId: user.id,
    send,
    syncNow: loop.syncNow,
    close() {
      for (const stop of stops) stop();
      return store.close();
    },
  };
}
