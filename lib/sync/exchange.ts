import { MAX_PUSH_RECORDS, type SyncRecord, syncRecordOf } from '@/lib/domain/records/sync-record';
import { NO_PAUSES, type OnStep } from '@/lib/domain/steps';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import type { Draft } from '@/lib/store/draft';
import { stepsOf } from '@/lib/store/long-work';
import type { RecordStore } from '@/lib/store/record-store';
import type { StoredRecord } from '@/lib/store/stored-record';

import type { Send } from './http';
import { isQuietPull, isQuietPush, mergePullReply, mergePushReply, noteServerClock } from './merge';
import { checkedPage, pullPageSchema, pushReplySchema } from './replies';

/** Merges, mends and restamps each need another push. A queue that is still not empty after this many waits for the next exchange. */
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
  async function callAndSave<Reply extends { serverTime: string }>(
    call: () => Promise<Reply>,
    isQuiet: (draft: Draft, reply: Reply) => boolean,
    merge: (draft: Draft, reply: Reply, onStep: OnStep) => Promise<void>,
    onStep?: OnStep,
  ): Promise<void> {
    const sentAt = now();
    const reply = await call();
    const serverTime = fromIso(reply.serverTime);
    const offset = { least: serverTime - now(), most: serverTime - sentAt };
    const save = (draft: Draft, onSaveStep: OnStep): Promise<void> => {
      noteServerClock(draft, offset);
      return merge(draft, reply, onSaveStep);
    };
    // Most exchanges bring no news, so the one after a widget's tap leaves the archive unread.
    let isSaved = false;
    await store.transactOnRecent(async (draft, onSaveStep) => {
      isSaved = store.snapshot.isWhole || isQuiet(draft, reply);
      if (isSaved) await save(draft, onSaveStep);
    }, onStep);
    if (!isSaved) await store.transact(save, onStep);
  }

  async function push(): Promise<void> {
    if (store.snapshot.hasUnreadPending) await store.whenWhole();
    for (const batch of batchesOf(awaitingPush(store))) {
      const sent = (batch as SyncRecord[]).map(syncRecordOf);
      const records = sent.map((record, index) => ({ ...record, base: batch[index].pending?.base ?? null }));
      const schema = pushReplySchema.refine(({ results }) => results.length === sent.length);
      await callAndSave(
        () => send({ method: 'POST', url: '/sync/push', data: { records }, reply: schema }),
        (draft, reply) => isQuietPush(draft, sent, reply),
        (draft, reply, onStep) => mergePushReply(draft, sent, reply, onStep),
      );
    }
  }

  async function pull(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const { cursor: since, pulledOnce } = store.snapshot.sync;
      const request = { url: '/sync/pull', params: since ? { since } : {}, reply: pullPageSchema };
      // A pause waits for a timer, which may not run in the background. Only a first pull is long enough to need one.
      const pauses = pulledOnce ? NO_PAUSES : stepsOf();
      await callAndSave(
        async () => checkedPage(await send(request), pauses),
        isQuietPull,
        async (draft, reply, onStep) => {
          hasMore = await mergePullReply(draft, since, reply, onStep);
        },
        pauses,
      );
    }
  }

  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    await push();
    await pull();
    if (awaitingPush(store).length === 0 && !store.snapshot.hasUnreadPending) return;
  }
}
