import { MAX_PUSH_RECORDS, type SyncRecord, syncRecordOf } from '@/lib/domain/records/sync-record';
import type { OnStep } from '@/lib/domain/steps';
import { fromIso, type Instant } from '@/lib/domain/time/units';
import type { Draft } from '@/lib/store/draft';
import { isCatchingUp } from '@/lib/store/header';
import { stepsOf } from '@/lib/store/long-work';
import type { RecordStore } from '@/lib/store/record-store';
import { inBatches, type StoredRecord } from '@/lib/store/stored-record';

import { type ApiRequest, posting, type Send } from './http';
import { mergePullReply, mergePushReply, noteServerClock } from './merge';
import { pullPageSchema, pushReplySchema } from './replies';

/** Merges, mends and restamps each need another push. A queue that is still not empty after this many waits for the next exchange. */
const MAX_ROUNDS = 4;
/** Keeps a push small enough to finish on a slow connection, even when every record has a long note. */
const FULL_PUSH = { records: MAX_PUSH_RECORDS, characters: 500_000 };
/** A page is parsed in one step, and a phone parses this many records within a frame. */
export const RECORDS_IN_A_PAGE = 2000;

export function awaitingPush(store: RecordStore): StoredRecord[] {
  return store.snapshot.pending.filter(({ pending }) => !pending?.refusal);
}

/** Pushes the queue and pulls what is new, until the device and the server agree. */
export async function exchange(store: RecordStore, send: Send, now: () => Instant): Promise<void> {
  async function callAndSave<Reply extends { serverTime: string }, Result>(
    request: ApiRequest<Reply>,
    merge: (draft: Draft, reply: Reply, onStep: OnStep) => Promise<Result>,
    onStep?: OnStep,
  ): Promise<Result> {
    const sentAt = now();
    const reply = await send(request);
    const serverTime = fromIso(reply.serverTime);
    const offset = { least: serverTime - now(), most: serverTime - sentAt };
    return store.transactOnRecent((draft, onSaveStep) => {
      noteServerClock(draft, offset);
      return merge(draft, reply, onSaveStep);
    }, onStep);
  }

  async function push(): Promise<void> {
    if (store.snapshot.hasUnreadPending) await store.whenWhole();
    for (const { content: batch } of inBatches(awaitingPush(store), FULL_PUSH)) {
      const sent = (batch as SyncRecord[]).map(syncRecordOf);
      const records = sent.map((record, index) => ({ ...record, base: batch[index].pending?.base ?? null }));
      const schema = pushReplySchema.refine(({ results }) => results.length === sent.length);
      const request = posting('/sync/push', { records }, schema);
      await callAndSave(request, (draft, reply, onStep) => mergePushReply(draft, sent, reply, onStep));
    }
  }

  async function pull(): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const { sync } = store.snapshot;
      const since = sync.cursor;
      const params = { limit: RECORDS_IN_A_PAGE, ...(since && { since }) };
      const request = { url: '/sync/pull', params, reply: pullPageSchema };
      // A pause waits for a timer, which may not run in the background. Only a long pull needs one.
      const pauses = isCatchingUp(sync) ? stepsOf() : undefined;
      hasMore = await callAndSave(request, (draft, page, onStep) => mergePullReply(draft, since, page, onStep), pauses);
      // Pages come faster than they are archived. An app that was closed after them would next open on years of records.
      if (hasMore) await store.archiveOldRecords();
    }
  }

  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    await push();
    await pull();
    if (awaitingPush(store).length === 0 && !store.snapshot.hasUnreadPending) return;
  }
}
