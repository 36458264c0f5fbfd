import { photoFiles } from '@/lib/device/storage/photo-files';
import { startSharedFile } from '@/lib/device/files/share-file';
import { startArchive } from '@/lib/domain/backup/archive';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import type { LocalDate } from '@/lib/domain/time/dates';
import { downloadCiphertext } from '@/lib/photos/media';
import type { RecordStore } from '@/lib/store/record-store';
import { ApiError } from '@/lib/sync/http';

import { documentOf } from './document';
import { type LongWork, stepsOf } from './steps';

/** Reads this device's copy of a photo, or else the server's. Null when neither can be had. */
function photoReader(userId: string, signal: AbortSignal): (id: string) => Promise<Uint8Array | null> {
  let isServerThere = true;
  return async (id) => {
    const own = await photoFiles.read(userId, id);
    if (own || !isServerThere) return own;
    return downloadCiphertext(userId, id, signal).catch((error: unknown) => {
      // Without a connection, each of the others would only wait and fail in the same way.
      isServerThere = error instanceof ApiError && error.status !== null;
      return null;
    });
  };
}

/** Writes a backup and opens the share sheet on it. Answers how many photos had to be left out. */
export async function shareBackup(store: RecordStore, today: LocalDate, work: LongWork): Promise<number> {
  const onStep = stepsOf(work);
  const document = await documentOf(store);
  const photos = document.records.filter(({ entity, deleted }) => entity === 'Photo' && !deleted);
  const readPhoto = photoReader(document.ownerId, work.signal);
  const file = startSharedFile({ name: `aligner-tracker-backup-${today}.zip`, mimeType: 'application/zip' });
  let leftOut = 0;
  try {
    const archive = startArchive(document, file.append);
    for (const [index, { id }] of photos.entries()) {
      await onStep(index / photos.length);
      const ciphertext = await readPhoto(id);
      if (ciphertext) archive.addPhoto(id, ciphertext);
      else leftOut += 1;
    }
    await onStep(1);
    archive.finish();
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.share();
  // The backup is made even if a full device cannot note its date.
  await store.perform(() => [LAST_BACKUP.set(document.madeAt)], 'app').catch(() => undefined);
  return leftOut;
}
