import type { WearEvent, WearSession } from '@/lib/domain/records/wear';
import { compareVersions, type PullReply, type PushReply, type SyncRecord } from '@/lib/domain/records/sync-record';
import { fromIso, type Instant, MINUTE, SECOND, toIso } from '@/lib/domain/time/units';
import { mendSessions } from '@/lib/domain/wear/mend';
import { currentBreak, settleOverrun } from '@/lib/domain/wear/overrun';
import type { Draft } from '@/lib/store/draft';
import type { StoredRecord } from '@/lib/store/stored-record';

/** A smaller difference is the network's delay and not the clock's. */
const OFFSET_NOISE = 2 * SECOND;

function earliestWearTime(record: StoredRecord | undefined): Instant {
  if (!record || record.deleted || (record.entity !== 'WearSession' && record.entity !== 'WearEvent')) return Infinity;
  const data = record.data as WearSession | WearEvent;
  return fromIso('startUtc' in data ? data.startUtc : data.atUtc);
}

/** Takes the server's versions that win, then mends what they disturb. */
function takeWinners(draft: Draft, incoming: SyncRecord[]): void {
  const removal = currentBreak(draft.records);
  const taken: StoredRecord[] = [];
  let disturbedSince = Infinity;
  for (const record of incoming) {
    const local = draft.stored(record.entity, record.id);
    const order = local ? compareVersions(record, local) : 1;
    if (order === 0 && local?.pending) taken.push({ ...local, pending: undefined });
    if (order <= 0) continue;
    taken.push(record);
    disturbedSince = Math.min(disturbedSince, earliestWearTime(record), earliestWearTime(local));
  }
  draft.put(taken);
  if (disturbedSince < Infinity) {
    const wasUndone = (eventId: string): boolean => draft.stored('WearEvent', eventId)?.deleted === true;
    draft.apply(mendSessions(draft.records, disturbedSince, wasUndone), 'mend');
  }
  draft.apply(settleOverrun(removal, draft.records, null), 'mend');
}

/** The server read its clock somewhere between request and reply, so a slow reply only bounds the offset loosely. */
export interface OffsetBounds {
  least: number;
  most: number;
}

export function noteServerClock(draft: Draft, { least, most }: OffsetBounds): void {
  const clockOffset = Math.min(Math.max(draft.sync.clockOffset, least), most);
  if (Math.abs(clockOffset - draft.sync.clockOffset) > OFFSET_NOISE) draft.sync = { ...draft.sync, clockOffset };
}

/** A record stays pending unless the version that the server answered for is still its current one. */
export function mergePushReply(draft: Draft, sent: StoredRecord[], { results, serverTime }: PushReply): void {
  const resultOf = new Map(results.map((result) => [`${result.entity} ${result.id}`, result]));
  const updated: StoredRecord[] = [];
  const winners: SyncRecord[] = [];
  for (const version of sent) {
    const result = resultOf.get(`${version.entity} ${version.id}`);
    const local = draft.stored(version.entity, version.id);
    if (!result || !local?.pending) continue;
    if (compareVersions(local, version) !== 0) {
      if (result.status === 'applied')
        updated.push({ ...local, pending: { ...local.pending, base: version.updatedAt } });
    } else if (result.status !== 'rejected') {
      updated.push({ ...local, pending: undefined });
      if (result.status === 'stale') winners.push(result.record);
    } else if (result.code === 'stamp_ahead') {
      const { base } = local.pending;
      updated.push({ ...local, updatedAt: toIso(Math.max(fromIso(serverTime), base ? fromIso(base) + 1 : 0)) });
    } else {
      updated.push({ ...local, pending: { ...local.pending, refusal: result.message } });
    }
  }
  draft.put(updated);
  takeWinners(draft, winners);
}

/** The server was restored from a backup, so it may lack anything: offer it everything, and pull from the start. */
function startOver(draft: Draft, epoch: string): void {
  const acknowledged = draft.everySyncedRecord().filter(({ pending }) => !pending);
  draft.put(acknowledged.map((record) => ({ ...record, pending: { change: 0 } })));
  draft.sync = { ...draft.sync, epoch, cursor: null };
}

/** Answers whether there is more to pull. */
export function mergePullReply(
  draft: Draft,
  since: string | null,
  { records, next, hasMore, epoch }: PullReply,
): boolean {
  // Another tab moved the cursor meanwhile, and this page may no longer follow on from it.
  if (draft.sync.cursor !== since) return true;
  if (draft.sync.epoch !== null && draft.sync.epoch !== epoch) {
    startOver(draft, epoch);
    return true;
  }
  takeWinners(draft, records);
  const { sync, now } = draft;
  const pulledOnce = sync.pulledOnce || !hasMore;
  const lastSyncIsFresh = sync.lastSyncAt !== null && Math.abs(now - sync.lastSyncAt) < MINUTE;
  if (next !== sync.cursor || pulledOnce !== sync.pulledOnce || !lastSyncIsFresh) {
    draft.sync = { ...sync, cursor: next, epoch, pulledOnce, lastSyncAt: hasMore ? sync.lastSyncAt : now };
  }
  return hasMore;
}

/** Puts the records that the server refused back in the queue. */
export function requeueRefused(draft: Draft): void {
  const refused = draft.everySyncedRecord().filter(({ pending }) => pending?.refusal);
  draft.put(refused.map((record) => ({ ...record, pending: { ...record.pending!, refusal: undefined } })));
}
