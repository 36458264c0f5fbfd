import { photoFiles } from '@/lib/device/storage/photo-files';
import type { Backup } from '@/lib/domain/backup/archive';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import { adoptRecords, type PlanToKeep } from '@/lib/store/adopt';
import type { RecordStore } from '@/lib/store/record-store';

import { type LongWork, stepsOf } from './steps';

/**
 * Merges a backup into the store. The photos' bytes go first, and show nowhere until the records follow in one write,
 * so a restore that is cancelled or runs out of room changes nothing.
 */
export async function restoreBackup(
  store: RecordStore,
  backup: Backup,
  keepPlan: PlanToKeep,
  work: LongWork,
): Promise<void> {
  const onStep = stepsOf(work);
  const { userId } = store.snapshot.records;
  const held = new Set(await photoFiles.ids(userId));
  const lacking = backup.photoIds.filter((id) => !held.has(id));
  try {
    await backup.eachPhoto(lacking, (id, ciphertext) => photoFiles.write(userId, id, ciphertext), onStep);
    await onStep(1);
    await adoptRecords(store, backup, keepPlan);
  } finally {
    // A write that fails part-way may have stored some records, which only storage can say.
    await store.refresh();
    // After a merge, a photo without a record is one that the wearer has deleted since the backup.
    for (const id of lacking) if (!store.snapshot.records.Photo.get(id)) await photoFiles.remove(userId, id);
  }
  // On a new phone, the file that holds everything is the last backup, so the wearer is not asked for one at once.
  const { records } = store.snapshot;
  if (LAST_BACKUP.read(records) === null && records.Photo.rows().length === backup.photoIds.length)
    await store.perform(() => [LAST_BACKUP.set(backup.madeAt)], 'app').catch(() => undefined);
}
