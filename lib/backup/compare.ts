import type { RecordsDocument } from '@/lib/domain/backup/document';
import { type OnStep, piecesOf } from '@/lib/domain/steps';
import { compareVersions, type SyncRecord } from '@/lib/domain/records/sync-record';
import type { RecordStore } from '@/lib/store/record-store';

const RECORDS_IN_A_STEP = 100;

/** How a backup differs from what the wearer has now. */
export interface Differences {
  /** The backup's records that the store does not hold in that very version. Only these need merging. */
  toMerge: SyncRecord[];
  /** Those of them that have been deleted since. */
  deletedSince: SyncRecord[];
}

export async function compareWithStore(
  store: RecordStore,
  { records }: RecordsDocument,
  onStep: OnStep,
): Promise<Differences> {
  const differences: Differences = { toMerge: [], deletedSince: [] };
  for (const { content, done } of piecesOf(records, RECORDS_IN_A_STEP)) {
    // Only a draft shows tombstones. Work that writes nothing is run once.
    await store.transact((draft) => {
      for (const record of content) {
        const own = draft.stored(record.entity, record.id);
        if (own && compareVersions(own, record) === 0) continue;
        differences.toMerge.push(record);
        if (own?.deleted && !record.deleted) differences.deletedSince.push(record);
      }
    });
    await onStep(done);
  }
  return differences;
}
