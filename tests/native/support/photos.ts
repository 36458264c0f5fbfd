import { addPhotosFrom } from '@/lib/photos/intake';
import { readKeyring, setPassphrase } from '@/lib/photos/keyring';
import { runPhotoSync } from '@/lib/photos/sync';
import { openAsJpeg } from '@/lib/photos/vault';
import { useTracker } from '@/lib/store/state';

import { PASSPHRASE } from '../../support/photos';
import { afterThisTest } from './cleanup';
import { fileSystem } from './fakes/expo-file-system';
import { picker } from './fakes/expo-image-picker';
import { server, signInOnline } from './server';
import { records } from './wearer';

export const store = () => useTracker.getState().account.store;
export const keyring = () => readKeyring(records().userId);
export const storedFiles = () => [...fileSystem.files.values()].map((bytes) => Buffer.from(bytes));
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export async function addPhoto(pixels = 'a smile', image = {}) {
  picker.chosen = [{ pixels, width: 4032, height: 3024, ...image }];
  if (records().PhotoKey.rows().length === 0) await setPassphrase(store(), PASSPHRASE);
  const earlier = records().Photo.rows();
  await addPhotosFrom(store(), 'library');
  await pass();
  return records()
    .Photo.rows()
    .find((row) => !earlier.includes(row));
}

export async function startOnline(plan = {}) {
  const user = await signInOnline(plan);
  afterThisTest(runPhotoSync());
  await pass();
  return user;
}

export const HOTEL_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: Uint8Array.from(Buffer.from('<html>Welcome</html>')).buffer,
};

export const picture = async (id) => Buffer.from(await openAsJpeg(store(), await keyring(), records().Photo.get(id)));

export async function onServer(id) {
  const { status, bytes } = await server.call('GET', `/media/${id}`);
  return status === 200 ? Buffer.from(bytes) : null;
}
