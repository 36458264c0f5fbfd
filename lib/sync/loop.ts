import { coalescing } from '@/lib/domain/serial-queue';
import { type Instant, SECOND } from '@/lib/domain/time/units';
import type { RecordStore } from '@/lib/store/record-store';
import type { SyncOutcome } from '@/lib/store/state';

import { awaitingPush, exchange } from './exchange';
import { ApiError, type Send } from './http';
import { requeueRefused } from './merge';

const POLL_INTERVAL = 20 * SECOND;
const FIRST_RETRY = SECOND;

interface SyncLoop {
  /** Resolves after an exchange that began after this call. It never rejects. */
  syncNow(): Promise<SyncOutcome>;
  /** Offers the server again what it has refused, if anything. */
  retryRefused(): void;
  stop(): void;
}

interface SyncLoopOptions {
  store: RecordStore;
  send: Send;
  now(): Instant;
  /** Polling pauses while this is false; a queue is still retried. */
  isOpen(): boolean;
  onOutcome(outcome: SyncOutcome): void;
}

/** Syncs at once, after each write and every 20 seconds, and retries a failure with backoff. */
export function startSyncLoop({ store, send, now, isOpen, onOutcome }: SyncLoopOptions): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function waitForNextTurn(): void {
    const backoff = FIRST_RETRY * 2 ** (failures - 1) * (0.75 + Math.random() / 2);
    const delay = failures > 0 ? Math.min(backoff, POLL_INTERVAL) : POLL_INTERVAL;
    timer = setTimeout(() => (isOpen() || awaitingPush(store).length > 0 ? void syncNow() : waitForNextTurn()), delay);
  }

  const syncNow = coalescing(async (): Promise<SyncOutcome> => {
    if (stopped) return 'offline';
    clearTimeout(timer);
    const outcome = await exchange(store, send, now).then(
      (): SyncOutcome => 'online',
      (error: unknown): SyncOutcome => (error instanceof ApiError ? 'offline' : 'storage-failed'),
    );
    failures = outcome === 'online' ? 0 : failures + 1;
    if (!stopped) {
      onOutcome(outcome);
      waitForNextTurn();
    }
    return outcome;
  });

  let seen = store.snapshot;
  const unsubscribe = store.subscribe((snapshot) => {
    // The reload after a failed write also gives new records, and syncing on that would spin while the disk is full.
    const wasWritten = snapshot.records !== seen.records && snapshot.revision !== seen.revision;
    seen = snapshot;
    if (wasWritten && awaitingPush(store).length > 0) void syncNow();
  });
  function retryRefused(): void {
    const { pending, hasUnreadPending } = store.snapshot;
    // If this fails, they stay refused.
    if (hasUnreadPending || pending.length > awaitingPush(store).length)
      store.transact(requeueRefused).then(syncNow, () => undefined);
  }
  // The account may have more room by now, or the server may have been updated.
  retryRefused();
  void syncNow();

  return {
    syncNow,
    retryRefused,
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
