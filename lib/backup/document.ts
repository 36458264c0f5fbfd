import { documentLines, type RecordsDocument } from '@/lib/domain/backup/document';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { OnStep } from '@/lib/domain/steps';
import type { Instant } from '@/lib/domain/time/units';
import type { RecordStore } from '@/lib/store/record-store';
import type { StoredRecord } from '@/lib/store/stored-record';

/** Tombstones included, so that merging it into an older copy brings nothing back that was deleted. */
export async function documentOf(store: RecordStore, onStep?: OnStep): Promise<RecordsDocument> {
  let stored!: StoredRecord[];
  let madeAt!: Instant;
  await store.transact((draft) => void ([stored, madeAt] = [draft.everyRecord(), draft.now]));
  await onStep?.(0);
  const records = stored.filter(({ entity }) => entity !== 'Local') as SyncRecord[];
  return { madeAt, ownerId: store.snapshot.records.userId, records };
}

/** The JSON export, for a wearer who has no server to make it. */
export async function recordsDocument(store: RecordStore): Promise<string> {
  const document = await documentOf(store);
  const lines = documentLines({ ...document, records: document.records.filter(({ deleted }) => !deleted) });
  return Array.from(lines, ({ content }) => content).join('');
}
