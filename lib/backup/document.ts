import { documentLines, type RecordsDocument } from '@/lib/domain/backup/document';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { RecordStore } from '@/lib/store/record-store';

/** Tombstones included, so that merging it into an older copy brings nothing back that was deleted. */
export async function documentOf(store: RecordStore): Promise<RecordsDocument> {
  let document!: RecordsDocument;
  await store.transact((draft) => {
    document = { madeAt: draft.now, ownerId: draft.records.userId, records: draft.everySyncedRecord() as SyncRecord[] };
  });
  return document;
}

/** The JSON export, for a wearer who has no server to make it. */
export async function recordsDocument(store: RecordStore): Promise<string> {
  const document = await documentOf(store);
  const lines = documentLines({ ...document, records: document.records.filter(({ deleted }) => !deleted) });
  return Array.from(lines, ({ content }) => content).join('');
}
