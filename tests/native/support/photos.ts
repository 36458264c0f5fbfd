import { pickPhotos } from '@/lib/device/photo-picker';
import { createKey, readKeyring } from '@/lib/photos/keyring';
import { runPhotoSync } from '@/lib/photos/sync';
import { savePhoto } from '@/lib/photos/vault';
import { useTracker } from '@/lib/store/state';

import { PASSPHRASE } from '../../support/photos';
import { afterThisTest } from './cleanup';
import { fileSystem } from './fakes/expo-file-system';
import { picker } from './fakes/expo-image-picker';
import { signInOnline } from './server';
import { records } from './wearer';

export const store = () => useTracker.getState().account.store;
export const keyring = () => readKeyring(records().userId);
export const storedFiles = () => [...fileSystem.files.values()].map((bytes) => Buffer.from(bytes));
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export async function addPhoto(pixels = 'a smile', image = {}) {
  picker.chosen = [{ pixels, width: 4032, height: 3024, ...image }];
  const [picked] = await pickPhotos('library');
  if (records().PhotoKey.rows().length === 0) await createKey(store(), PASSPHRASE);
  const earlier = records().Photo.rows();
  await savePhoto(store(), await keyring(), picked);
  await pass();
  return records()
    .Photo.rows()
    .find((row) => !earlier.includes(row));
}

export async function startOnline() {
  const user = await signInOnline();
  afterThisTest(runPhotoSync());
  await pass();
  return user;
}
