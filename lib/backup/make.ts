import { photoFiles } from '@/lib/device/storage/photo-files';
import type { FileLabel, GrowingFile } from '@/lib/device/files/share-file';
import { writeArchive } from '@/lib/domain/backup/archive';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import { type Instant, toIso } from '@/lib/domain/time/units';
import { offsetAt, type Zone } from '@/lib/domain/time/zones';
import { downloadCiphertext } from '@/lib/photos/media';
import { type LongWork, stepsOf } from '@/lib/store/long-work';
import type { RecordStore } from '@/lib/store/record-store';
import { ApiError } from '@/lib/sync/http';

import { documentOf } from './document';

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

/** With the time to the second, so that a backup never takes the place of an earlier one. */
export function backupLabel(now: Instant, zone: Zone): FileLabel {
  const [date, time] = toIso(now + offsetAt(now, zone)).split(/[T.]/);
  return { name: `aligner-tracker-backup-${date}-${time.replace(/:/g, '')}.zip`, mimeType: 'application/zip' };
}

export interface MadeBackup {
  madeAt: Instant;
  photosLeftOut: number;
  /** False when only the wearer can say whether the file was saved. It does not count as a backup until they do. */
  isKnownSaved: boolean;
}

/** Puts off the reminder to make another. */
export async function countBackup(store: RecordStore, madeAt: Instant): Promise<void> {
  // The backup exists even if a full device cannot note its date.
  await store.perform(() => [LAST_BACKUP.set(madeAt)], 'app').catch(() => undefined);
}

/** Writes a backup into the file, and hands that over. */
export async function makeBackup(store: RecordStore, file: GrowingFile, work: LongWork): Promise<MadeBackup> {
  let made: Omit<MadeBackup, 'isKnownSaved'>;
  try {
    const onStep = stepsOf(work);
    const document = await documentOf(store, onStep);
    const source = { document, readPhoto: photoReader(document.ownerId, work.signal) };
    made = { madeAt: document.madeAt, photosLeftOut: await writeArchive(source, file.append, onStep) };
  } catch (error) {
    file.discard();
    throw error;
  }
  const isKnownSaved = await file.handOver();
  if (isKnownSaved) await countBackup(store, made.madeAt);
  return { ...made, isKnownSaved };
}
