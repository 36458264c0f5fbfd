import { photoFiles } from '@/lib/device/storage/photo-files';
import type { Backup } from '@/lib/domain/backup/archive';
import { bringBack, type Missing, missingFrom } from '@/lib/domain/backup/bring-back';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import { NO_PAUSES, type OnStep, partOf } from '@/lib/domain/steps';
import { uploadedIn } from '@/lib/domain/photos/uploads';
import { readKeyring } from '@/lib/photos/keyring';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { opensWith } from '@/lib/photos/vault';
import { adoptRecords, type PlanToKeep } from '@/lib/store/adopt';
import type { RecordStore } from '@/lib/store/record-store';

import { compareWithStore } from './document';
import { countBackup } from './make';

interface RestoreChoices {
  keepPlan: PlanToKeep;
  bringsBackDeleted: boolean;
}

export interface Restored {
  /** What the backup holds and the wearer still does not. */
  skipped: Missing;
  repairedPhotos: number;
}

/** Stores those of the photos that this device lacks. */
async function addLacking(userId: string, backup: Backup, ids: string[], onStep: OnStep): Promise<void> {
  const held = new Set(await photoFiles.ids(userId));
  const lacking = ids.filter((id) => !held.has(id));
  await backup.eachPhoto(lacking, (id, ciphertext) => photoFiles.write(userId, id, ciphertext), onStep);
}

/**
 * Replaces each copy that does not open with one that does, and answers which. Only its key can tell which of two
 * copies is sound, since a backup may have been made after the damage. So a locked photo stays as it is.
 */
async function repairDamaged(store: RecordStore, backup: Backup, ids: string[], onStep: OnStep): Promise<string[]> {
  const { userId, Photo } = store.snapshot.records;
  const keyring = await readKeyring(userId).catch(() => ({}));
  const repaired: string[] = [];
  async function repair(id: string, fromBackup: Uint8Array): Promise<void> {
    const [photo, own] = [Photo.get(id), await photoFiles.read(userId, id).catch(() => null)];
    if (!photo || (own && (await opensWith(keyring, photo, own))) || !(await opensWith(keyring, photo, fromBackup)))
      return;
    await photoFiles.write(userId, id, fromBackup);
    repaired.push(id);
  }
  await backup.eachPhoto(ids, repair, onStep);
  return repaired;
}

/**
 * Merges a backup into the store. The photos' bytes go first, and show nowhere until the records follow in one write,
 * so a restore that is cancelled or runs out of room adds nothing.
 */
export async function restoreBackup(
  store: RecordStore,
  backup: Backup,
  { keepPlan, bringsBackDeleted }: RestoreChoices,
  onStep: OnStep,
): Promise<Restored> {
  const { userId } = store.snapshot.records;
  const { toMerge, canComeBack, cannotComeBack } = await compareWithStore(store, backup, partOf(onStep, 0, 0.2));
  const held = new Set(await photoFiles.ids(userId));
  const present = backup.photoIds.filter((id) => held.has(id));
  const lacking = backup.photoIds.filter((id) => !held.has(id));
  const wantedBack = bringsBackDeleted ? canComeBack : [];
  const returning = wantedBack.filter(({ entity }) => entity === 'Photo').map(({ id }) => id);

  const repaired = await repairDamaged(store, backup, present, partOf(onStep, 0.2, 0.4));
  try {
    await addLacking(userId, backup, lacking, partOf(onStep, 0.4, 0.8));
    await onStep(0.8);
    // The server may lack any of these, or hold a damaged copy, whatever it was once known to have.
    await store.perform(() => [...lacking, ...repaired, ...returning].map((id) => uploadedIn(id).set(null)), 'app');
    await adoptRecords(store, { ...backup, records: toMerge }, keepPlan, partOf(onStep, 0.8, 1));
    await store.perform(wantedBack.map(bringBack));
    // Until that write these had a tombstone, so the clearing up after deleted photos may have taken their bytes again.
    await addLacking(userId, backup, returning, NO_PAUSES);
  } finally {
    // A write that fails part-way may have stored some records, which only storage can say.
    await store.refresh();
    // After a merge, a photo without a record is one that the wearer has deleted since the backup.
    for (const id of lacking) if (!store.snapshot.records.Photo.get(id)) await photoFiles.remove(userId, id);
  }
  // New bytes under records that were here already are no change that the upload queue would notice.
  void flushPhotoUploads();

  const { records } = store.snapshot;
  // On a new phone, the file that holds everything is the last backup, so the wearer is not asked for one at once.
  if (LAST_BACKUP.read(records) === null && records.Photo.rows().length === backup.photoIds.length)
    await countBackup(store, backup.madeAt);
  const skipped = missingFrom(
    store.snapshot.records,
    store.occasion,
    [...canComeBack, ...cannotComeBack],
    backup.photoIds,
  );
  return { skipped, repairedPhotos: repaired.length };
}
