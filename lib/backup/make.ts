import { photoFiles } from '@/lib/device/storage/photo-files';
import type { HandOver, SharedFile } from '@/lib/device/files/share-file';
import { writeArchive } from '@/lib/domain/backup/archive';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import type { OnStep } from '@/lib/domain/steps';
import { type Instant, toIso } from '@/lib/domain/time/units';
import { offsetAt, type Zone } from '@/lib/domain/time/zones';
import { downloadCiphertext } from '@/lib/photos/media';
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
function backupName(now: Instant, zone: Zone): string {
  const [date, time] = toIso(now + offsetAt(now, zone)).split(/[T.]/);
  return `aligner-tracker-backup-${date}-${time.replace(/:/g, '')}.zip`;
}

export interface MadeBackup {
  name: string;
  madeAt: Instant;
  photosLeftOut: number;
  /** An unconfirmed file does not count as a backup until the wearer says that it was saved. */
  outcome: Awaited<ReturnType<HandOver>>;
}

/** Puts off the reminder to make another. */
export async function countBackup(store: RecordStore, madeAt: Instant): Promise<void> {
  // The backup exists even if a full device cannot note its date.
  await store.perform(() => [LAST_BACKUP.set(madeAt)], 'app').catch(() => undefined);
}

export async function makeBackup(
  store: RecordStore,
  handOver: HandOver,
  onStep: OnStep,
  signal: AbortSignal,
): Promise<MadeBackup> {
  const { now, deviceZone } = store.occasion;
  const made = { name: backupName(now, deviceZone), madeAt: now, photosLeftOut: 0 };
  const content: SharedFile['content'] = async (append) => {
    const document = await documentOf(store, onStep);
    made.madeAt = document.madeAt;
    made.photosLeftOut = await writeArchive(
      { document, readPhoto: photoReader(document.ownerId, signal) },
      append,
      onStep,
    );
  };
  const outcome = await handOver({ name: made.name, mimeType: 'application/zip', content });
  if (outcome === 'saved') await countBackup(store, made.madeAt);
  return { ...made, outcome };
}
