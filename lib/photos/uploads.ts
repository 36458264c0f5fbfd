import { create } from 'zustand';

import { photoFiles } from '@/lib/device/storage/photo-files';
import { t } from '@/lib/domain/language';
import { notUploaded, uploadedIn } from '@/lib/domain/photos/uploads';
import type { UploadState } from '@/lib/domain/records/photos';
import type { RecordStore } from '@/lib/store/record-store';
import { ApiError } from '@/lib/sync/http';

import { readKeyring } from './keyring';
import { uploadCiphertext } from './media';
import { opensWith } from './vault';

interface Uploads {
  /** The photos that the server may lack, as of the last pass. */
  states: Readonly<Record<string, Exclude<UploadState, 'synced'>>>;
  /** Why the last upload failed. */
  problem: string | null;
}

export const NO_UPLOADS: Uploads = { states: {}, problem: null };
export const useUploads = create<Uploads>(() => NO_UPLOADS);

export async function photosToUpload(store: RecordStore): Promise<string[]> {
  const held = await photoFiles.ids(store.snapshot.records.userId);
  return notUploaded(store.snapshot.records, held, store.snapshot.sync.epoch);
}

/** Removes the bytes of photos that have a tombstone. A record that is merely missing may be on its way, or in a damaged shard. */
export async function removeDeletedPhotos(store: RecordStore): Promise<void> {
  const { userId } = store.snapshot.records;
  const held = await photoFiles.ids(userId);
  let deleted: string[] = [];
  await store.transactOnRecent((draft) => {
    deleted = held.filter((id) => draft.stored('Photo', id)?.deleted);
    draft.apply(
      deleted.map((id) => uploadedIn(id).set(null)),
      'app',
    );
  });
  // A restore may have brought one back meanwhile.
  for (const id of deleted) if (!store.snapshot.records.Photo.get(id)) await photoFiles.remove(userId, id);
}

/** A photo's bytes are sent only after its record, since deleting the record is what deletes them on the server. */
function isReady({ snapshot: { records, pending, sync } }: RecordStore, id: string): boolean {
  return sync.epoch !== null && Boolean(records.Photo.get(id)) && !pending.some((record) => record.id === id);
}

async function upload(store: RecordStore, id: string): Promise<void> {
  const { records, sync } = store.snapshot;
  const photo = records.Photo.get(id)!;
  const ciphertext = await photoFiles.read(records.userId, id);
  if (!ciphertext) return;
  const keyring = await readKeyring(records.userId).catch(() => ({}));
  await uploadCiphertext(records.userId, id, ciphertext, await opensWith(keyring, photo, ciphertext));
  await store.performOnRecent(
    ({ Photo }) => (Photo.get(id)?.updatedAt === photo.updatedAt ? [uploadedIn(id).set(sync.epoch)] : []),
    'app',
  );
}

/** Tries each photo that is ready, once, and reports as it goes. */
export async function uploadPhotos(store: RecordStore, before: Uploads, report: (now: Uploads) => void): Promise<void> {
  const ids = await photosToUpload(store);
  const states: Record<string, Uploads['states'][string]> = {};
  for (const id of ids) states[id] = before.states[id] === 'failed' ? 'failed' : 'local';
  let problem = Object.values(states).includes('failed') ? before.problem : null;
  const publish = (): void => report({ states: { ...states }, problem });

  for (const id of ids) {
    if (!isReady(store, id)) continue;
    states[id] = 'uploading';
    publish();
    try {
      await upload(store, id);
      delete states[id];
    } catch (error) {
      states[id] = 'failed';
      problem = error instanceof ApiError ? error.message : t('The upload did not finish.');
      // With no connection or no room, the rest would only fail in the same way.
      if (error instanceof ApiError && (error.status === null || error.code === 'quota_exceeded')) break;
    }
  }
  if (!Object.values(states).includes('failed')) problem = null;
  publish();
}
