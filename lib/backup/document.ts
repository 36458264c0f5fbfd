import { documentLines, type RecordsDocument } from '@/lib/domain/backup/document';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { OnStep } from '@/lib/domain/steps';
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
