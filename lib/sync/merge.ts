// Saves what the server answered to a push or a pull.
import { isReadable } from '@/lib/domain/records/content';
import { compareVersions, type PushReply, type PushResult, type SyncRecord } from '@/lib/domain/records/sync-record';
import { flatMapInSteps, type OnStep } from '@/lib/domain/steps';
import { fromIso, MINUTE, SECOND, toIso } from '@/lib/domain/time/units';
import type { Draft } from '@/lib/store/draft';
import { isCatchingUp } from '@/lib/store/header';
import { mergeVersions } from '@/lib/store/merge-versions';
import type { StoredRecord } from '@/lib/store/stored-record';

import { checkedRecord, type PullPage } from './replies';

/** A smaller difference is the network's delay and not the clock's. */
const OFFSET_NOISE = 2 * SECOND;

function isHeld(draft: Draft, version: SyncRecord): boolean {
  const own = draft.stored(version.entity, version.id);
  return own !== undefined && compareVersions(own, version) === 0;
}

function merged(draft: Draft, incoming: SyncRecord[], onStep: OnStep): Promise<StoredRecord[]> {
  function keptOf(record: SyncRecord): StoredRecord | [] {
    const isNews = !isHeld(draft, record);
    // Most exchanges bring no news, so the one after a widget's tap leaves the archive unread.
    if (isNews) draft.needArchive();
    const own = draft.stored(record.entity, record.id);
    const unreadable = isNews && !record.deleted && !isReadable(record.entity, record.data);
    const kept = mergeVersions(own, unreadable ? { ...record, unreadable } : record);
    return kept === own ? [] : kept;
  }
  return flatMapInSteps(incoming, keptOf, onStep);
}

/** The server read its clock somewhere between request and reply, so a slow reply only bounds the offset loosely. */
interface OffsetBounds {
  least: number;
  most: number;
}

export function noteServerClock(draft: Draft, { least, most }: OffsetBounds): void {
  const clockOffset = Math.min(Math.max(draft.sync.clockOffset, least), most);
  if (Math.abs(clockOffset - draft.sync.clockOffset) > OFFSET_NOISE) draft.sync = { ...draft.sync, clockOffset };
}

/** For a version that a clock running ahead has stamped. */
function restamped(record: StoredRecord, serverTime: string): StoredRecord {
  const { pending, editTimes } = record;
  const updatedAt = toIso(Math.max(fromIso(serverTime), pending?.base ? fromIso(pending.base) + 1 : 0));
  if (!editTimes) return { ...record, updatedAt };
  const notAhead = (at: string): string => (at > updatedAt ? updatedAt : at);
  const fields = Object.fromEntries(Object.entries(editTimes.fields).map(([name, at]) => [name, notAhead(at)]));
  return { ...record, updatedAt, editTimes: { ...editTimes, whole: notAhead(editTimes.whole), fields } };
}

/** The version of each pushed record that the server now holds. */
function heldByServer(sent: SyncRecord[], results: PushResult[]): SyncRecord[] {
  return results.flatMap((result, index) => {
    if (result.status === 'rejected') return [];
    return result.status === 'stale' ? result.record : sent[index];
  });
}

/** A record stays pending unless the version that the server answered for is still its current one. */
export async function mergePushReply(
  draft: Draft,
  sent: SyncRecord[],
  { results, serverTime }: PushReply,
  onStep: OnStep,
): Promise<void> {
  const refused = results.flatMap((result, index) => {
    const own = draft.stored(sent[index].entity, sent[index].id);
    if (result.status !== 'rejected' || !own?.pending || !isHeld(draft, sent[index])) return [];
    if (result.code === 'stamp_ahead') return restamped(own, serverTime);
    return { ...own, pending: { ...own.pending, refusal: result.message } };
  });
  draft.put(refused);
  await draft.takeIn(await merged(draft, heldByServer(sent, results), onStep), onStep);
}

/** The server was restored from a backup, so it may lack anything: offer it everything, and pull from the start. */
async function startOver(draft: Draft, epoch: string): Promise<void> {
  const acknowledged = (await draft.everySyncedRecord()).filter(({ pending }) => !pending);
  draft.put(acknowledged.map((record) => ({ ...record, pending: { change: 0 } })));
  draft.sync = { ...draft.sync, epoch, cursor: null };
}

/** Answers whether there is more to pull. */
export async function mergePullReply(
  draft: Draft,
  since: string | null,
  { records, next, hasMore, epoch }: PullPage,
  onStep: OnStep,
): Promise<boolean> {
  const { sync, now } = draft;
  // Another tab moved the cursor meanwhile, and this page may no longer follow on from it.
  if (sync.cursor !== since) return true;
  const isLong = hasMore || isCatchingUp(sync);
  if (isLong || sync.epoch !== epoch) draft.needArchive();
  const checked = await flatMapInSteps(records, checkedRecord, onStep);
  if (sync.epoch !== null && sync.epoch !== epoch) {
    await startOver(draft, epoch);
    return true;
  }
  const versions = await merged(draft, checked, onStep);
  await draft.takeIn(versions, onStep, isLong ? (hasMore ? 'earlier' : 'last') : undefined);
  const pulledOnce = sync.pulledOnce || !hasMore;
  const lastSyncIsFresh = sync.lastSyncAt !== null && Math.abs(now - sync.lastSyncAt) < MINUTE;
  if (next !== sync.cursor || isLong || !lastSyncIsFresh) {
    const lastSyncAt = hasMore ? sync.lastSyncAt : now;
    draft.sync = { ...sync, cursor: next, epoch, pulledOnce, isMidPull: hasMore, lastSyncAt };
  }
  return hasMore;
}

/** Puts the records that the server refused back in the queue. */
export async function requeueRefused(draft: Draft): Promise<void> {
  const refused = (await draft.everySyncedRecord()).filter(({ pending }) => pending?.refusal);
  draft.put(refused.map((record) => ({ ...record, pending: { ...record.pending!, refusal: undefined } })));
}
