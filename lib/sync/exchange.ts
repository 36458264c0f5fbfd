import type { AxiosRequestConfig } from 'axios';

import { MAX_PUSH_RECORDS, type PullReply, type PushReply } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import type { RecordStore } from '@/lib/store/record-store';
import type { StoredRecord } from '@/lib/store/stored-record';

import { ApiError, type Send } from './http';
import { mergePullReply, mergePushReply, noteServerClock, type OffsetBounds } from './merge';

/** Mends and restamps each need another push. A queue that is still not empty after this many waits for the next exchange. */
const MAX_ROUNDS = 4;
/** Keeps a push small enough to finish on a slow connection, even when every record has a long note. */
const MAX_PUSH_CHARACTERS = 500_000;

export function awaitingPush(store: RecordStore): StoredRecord[] {
  return store.snapshot.pending.filter(({ pending }) => !pending?.refusal);
}

function* batchesOf(records: StoredRecord[]): Generator<StoredRecord[]> {
  let batch: StoredRecord[] = [];
  let characters = 0;
  for (const record of records) {
    batch.push(record);
    characters += JSON.stringify(record.data).length;
    if (batch.length < MAX_PUSH_RECORDS && characters < MAX_PUSH_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** Pushes the queue and pulls what is new, until the device and the server agree. */
export async function exchange(store: RecordStore, send: Send, now: () => Instant): Promise<void> {
  async function call<Reply extends { serverTime: string }>(
    request: AxiosRequestConfig,
  ): Promise<[Reply, OffsetBounds]> {
    const sentAt = now();
    const reply = await send<Reply>(request);
    if (typeof reply?.serverTime !== 'string')
      throw new ApiError(200, 'unexpected_reply', 'The reply did not come from the server.');
    const serverTime = fromIso(reply.serverTime);
    return [reply, { least: serverTime - now(), most: serverTime - sentAt }];
  }

  async function push(): Promise<void> {
    for (const batch of batchesOf(awaitingPush(store))) {
      const records = batch.map(({ entity, id, updatedAt, deleted, data }) => ({
        entity,
        id,
        updatedAt,
        deleted,
        data,
      }));
      const [reply, offset] = await call<PushReply>({ method: 'POST', url: '/sync/push', data: { records } });
      await store.transact((draft) => {
        noteServerClock(draft, offset);
        mergePushReply(draft, batch, reply);
      });
    }
  }

  async function pull(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const since = store.snapshot.sync.cursor;
      const [reply, offset] = await call<PullReply>({ url: '/sync/pull', params: since ? { since } : {} });
      await store.transact((draft) => {
        noteServerClock(draft, offset);
        hasMore = mergePullReply(draft, since, reply);
      });
    }
  }

  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    await push();
    await pull();
    if (awaitingPush(store).length === 0) return;
  }
}
