// What a backup, an export and a restore read from the store.
import type { Backup } from '@/lib/domain/backup/archive';
import { type Missing, missingFrom } from '@/lib/domain/backup/bring-back';
import { documentLines, type RecordsDocument } from '@/lib/domain/backup/document';
import { compareVersions, type SyncRecord } from '@/lib/domain/records/sync-record';
import { flatMapInSteps, type OnStep } from '@/lib/domain/steps';
import type { RecordStore } from '@/lib/store/record-store';

/** Tombstones included, so that merging it into an older copy brings nothing back that was deleted. */
export function documentOf(store: RecordStore, onStep?: OnStep): Promise<RecordsDocument> {
  return store.transact(async (draft, onWorkStep) => {
    const records = (await draft.everySyncedRecord(onWorkStep)) as SyncRecord[];
    return { madeAt: draft.now, ownerId: draft.records.userId, records };
  }, onStep);
}

/** The JSON export, for a wearer who has no server to make it. */
export async function recordsDocument(store: RecordStore): Promise<string> {
  const document = await documentOf(store);
  const lines = documentLines({ ...document, records: document.records.filter(({ deleted }) => !deleted) });
  return Array.from(lines, ({ content }) => content).join('');
}

/** How a backup differs from what the wearer has now. */
interface Differences extends Missing {
  /** The backup's records that the store does not hold in that very version. Only these need merging. */
  toMerge: SyncRecord[];
}

export async function compareWithStore(
  store: RecordStore,
  { records, photoIds }: Backup,
  onStep: OnStep,
): Promise<Differences> {
  // Only a draft shows tombstones.
  const { toMerge, deletedSince } = await store.transact(async (draft, onWorkStep) => {
    const deleted: SyncRecord[] = [];
    function ifNew(record: SyncRecord): SyncRecord | [] {
      const own = draft.stored(record.entity, record.id);
      if (own?.deleted && !record.deleted) deleted.push(record);
      return own && compareVersions(own, record) === 0 ? [] : record;
    }
    return { toMerge: await flatMapInSteps(records, ifNew, onWorkStep), deletedSince: deleted };
  }, onStep);
  return { toMerge, ...missingFrom(store.snapshot.records, store.occasion, deletedSince, photoIds) };
}
