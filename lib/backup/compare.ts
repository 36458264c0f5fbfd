import type { Backup } from '@/lib/domain/backup/archive';
import { type Missing, missingFrom } from '@/lib/domain/backup/bring-back';
import { type OnStep, piecesOf } from '@/lib/domain/steps';
import { compareVersions, type SyncRecord } from '@/lib/domain/records/sync-record';
import type { RecordStore } from '@/lib/store/record-store';

const RECORDS_IN_A_STEP = 100;

/** How a backup differs from what the wearer has now. */
interface Differences extends Missing {
  /** The backup's records that the store does not hold in that very version. Only these need merging. */
  toMerge: SyncRecord[];
}

export async function stillMissing(store: RecordStore, deleted: SyncRecord[], photoIds: string[]): Promise<Missing> {
  let missing!: Missing;
  await store.perform((records, occasion) => {
    missing = missingFrom(records, occasion, deleted, photoIds);
    return [];
  });
  return missing;
}

export async function compareWithStore(
  store: RecordStore,
  { records, photoIds }: Backup,
  onStep: OnStep,
): Promise<Differences> {
  const toMerge: SyncRecord[] = [];
  const deletedSince: SyncRecord[] = [];
  for (const { content, done } of piecesOf(records, RECORDS_IN_A_STEP)) {
    // Only a draft shows tombstones. Work that writes nothing is run once.
    await store.transact((draft) => {
      for (const record of content) {
        const own = draft.stored(record.entity, record.id);
        if (own && compareVersions(own, record) === 0) continue;
        toMerge.push(record);
        if (own?.deleted && !record.deleted) deletedSince.push(record);
      }
    });
    await onStep(done);
  }
  return { toMerge, ...(await stillMissing(store, deletedSince, photoIds)) };
}
