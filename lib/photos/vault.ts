// Encrypts photos into this device's files, and decrypts them from there or from the server.
import { type Sealed, seal, unseal } from '@/lib/device/crypto/cipher';
import { photoFiles } from '@/lib/device/storage/photo-files';
import type { PickedPhoto } from '@/lib/device/images/picked-image';
import { type Picture, unsealPicture } from '@/lib/device/images/picture';
import { newId } from '@/lib/device/crypto/random';
import { type Phrase, t } from '@/lib/domain/language';
import { fromBase64, toBase64 } from '@/lib/domain/photos/bytes';
import { addPhoto } from '@/lib/domain/photos/edits';
import type { PhotoRow } from '@/lib/domain/photos/gallery';
import type { Keyring } from '@/lib/domain/photos/keys';
import { uploadedIn } from '@/lib/domain/photos/uploads';
import type { Table } from '@/lib/domain/records/records';
import type { RecordStore } from '@/lib/store/record-store';
import { isDeviceOnly, useTracker } from '@/lib/store/state';
import { ApiError } from '@/lib/sync/http';

import { keyForNewPhoto } from './keyring';
import { downloadCiphertext } from './media';

/** Why a photo cannot be shown. */
export type Obstacle = 'locked' | 'no-passphrase' | 'not-uploaded' | 'offline' | 'elsewhere' | 'damaged';

export const OBSTACLE_MESSAGES: Record<Obstacle, Phrase> = {
  locked: () => t('This photo is locked. Enter your recovery passphrase in the gallery to see it.'),
  'no-passphrase': () =>
    t('Only the device that took this photo can open it. The gallery says how to open it here too.'),
  'not-uploaded': () => t('This photo has not been uploaded yet. Open the app on the device that took it.'),
  offline: () => t('This photo could not be downloaded. It will appear when the server can be reached.'),
  elsewhere: () => t('This photo is not on this device. Restore a backup that has it, or sign in to its account.'),
  damaged: () => t('This photo has been damaged or altered, so it cannot be opened. Restore a backup that has it.'),
};

export class PhotoUnavailable extends Error {
  constructor(readonly obstacle: Obstacle) {
    super(OBSTACLE_MESSAGES[obstacle]());
  }
}

export function obstacleWithoutKey(photoKeys: Table<'PhotoKey'>, { data }: PhotoRow): Obstacle {
  return photoKeys.get(data.keyId ?? '') ? 'locked' : 'no-passphrase';
}

/** The bytes are stored before the record, so that no record ever names a photo that is not there. */
export async function savePhoto(store: RecordStore, photo: PickedPhoto): Promise<void> {
  const { userId } = store.snapshot.records;
  const { keyId, key } = await keyForNewPhoto(store);
  const { jpeg, width, height, clues } = photo;
  const id = newId();
  const { iv, ciphertext } = await seal(jpeg, key, id);
  await photoFiles.write(userId, id, ciphertext);
  try {
    await store.perform(addPhoto(id, { ivB64: toBase64(iv), keyId, width, height }, clues));
  } catch (error) {
    // A write that fails part-way may have stored the record after all, which only storage can say.
    await store.refresh();
    if (store.snapshot.records.Photo.get(id)) return;
    await photoFiles.remove(userId, id);
    throw error;
  }
}

/** Whether these bytes are known to be the photo, unharmed. Without its key, they are not. */
export async function opensWith(keyring: Keyring, { id, data }: PhotoRow, ciphertext: Uint8Array): Promise<boolean> {
  const key = data.keyId && keyring[data.keyId];
  return Boolean(key && (await unseal({ iv: fromBase64(data.ivB64), ciphertext }, fromBase64(key), id)));
}

type Unseal<Plain> = (sealed: Sealed, key: Uint8Array, boundTo: string) => Promise<Plain | null>;

/** It is marked as uploaded before it is stored, or it would be sent straight back. */
async function keepDownload(store: RecordStore, id: string, ciphertext: Uint8Array): Promise<void> {
  const { records, sync } = store.snapshot;
  await store.perform(() => [uploadedIn(id).set(sync.epoch)], 'app');
  if (store.snapshot.records.Photo.get(id)) await photoFiles.write(records.userId, id, ciphertext);
}

/** Fetches the photos that only the server holds, before it is left. Answers how many could not be had. */
export async function fetchAbsentPhotos(store: RecordStore): Promise<number> {
  const { userId, Photo } = store.snapshot.records;
  const held = new Set(await photoFiles.ids(userId));
  const absent = Photo.rows().filter(({ id }) => !held.has(id));
  for (const [index, { id }] of absent.entries()) {
    try {
      await keepDownload(store, id, await downloadCiphertext(userId, id));
    } catch (error) {
      // With no connection or no room, the rest would only fail in the same way.
      if (!(error instanceof ApiError && error.code === 'media_not_found')) return absent.length - index;
    }
  }
  return 0;
}

/** Tries this device's copy and then the server's, so that either can stand in for the other. */
async function open<Plain>(store: RecordStore, keyring: Keyring, photo: PhotoRow, as: Unseal<Plain>): Promise<Plain> {
  const { id, data } = photo;
  const { records } = store.snapshot;
  const key = data.keyId && keyring[data.keyId];
  if (!key) throw new PhotoUnavailable(obstacleWithoutKey(records.PhotoKey, photo));
  const decrypt = (ciphertext: Uint8Array): Promise<Plain | null> =>
    as({ iv: fromBase64(data.ivB64), ciphertext }, fromBase64(key), id);

  const own = await photoFiles.read(records.userId, id).catch(() => null);
  const fromOwn = own && (await decrypt(own));
  if (fromOwn) return fromOwn;
  if (isDeviceOnly(useTracker.getState())) throw new PhotoUnavailable(own ? 'damaged' : 'elsewhere');

  const fetched = await downloadCiphertext(records.userId, id).catch((error: unknown) => {
    const isMissing = error instanceof ApiError && error.code === 'media_not_found';
    throw new PhotoUnavailable(own ? 'damaged' : isMissing ? 'not-uploaded' : 'offline');
  });
  const fromServer = await decrypt(fetched);
  if (!fromServer) throw new PhotoUnavailable('damaged');

  // A full device still shows it.
  await keepDownload(store, id, fetched).catch(() => undefined);
  return fromServer;
}

export function openAsJpeg(store: RecordStore, keyring: Keyring, photo: PhotoRow): Promise<Uint8Array> {
  return open(store, keyring, photo, unseal);
}

export function openAsPicture(store: RecordStore, keyring: Keyring, photo: PhotoRow): Promise<Picture> {
  return open(store, keyring, photo, unsealPicture);
}
