import { createHash } from 'node:crypto';

import { act, renderHook } from '@testing-library/react-native';

import { useUploadState } from '@/hooks/usePhotos';
import { pickPhotos } from '@/lib/device/photo-picker';
import { deletePhoto, movePhoto } from '@/lib/domain/photos/edits';
import { createKey, unlockKeys } from '@/lib/photos/keyring';
import { countPhotosNotUploaded, flushPhotoUploads, runPhotoSync } from '@/lib/photos/sync';
import { holdUnsaved, useUnsaved } from '@/lib/photos/unsaved';
import { useUploads } from '@/lib/photos/uploads';
import { openAsJpeg } from '@/lib/photos/vault';
import { perform } from '@/lib/store/state';
import { signOut } from '@/lib/sync/account';
import { endSignIn, syncNow } from '@/lib/sync/signed-in';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { afterThisTest } from './support/cleanup';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { fileSystem, Paths, putFile } from './support/fakes/expo-file-system';
import { unreleased } from './support/fakes/expo-image-manipulator';
import { picker } from './support/fakes/expo-image-picker';
import { keystore } from './support/fakes/expo-secure-store';
import { answerCallsWith, attemptedCalls } from './support/network';
import { connectToServer, server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';
import { addPhoto, keyring, pass, startOnline, store, storedFiles } from './support/photos';

const open = async (id) => Buffer.from(await openAsJpeg(store(), await keyring(), records().Photo.get(id)));
const uploadCount = () => attemptedCalls.filter((call) => call.startsWith('PUT /media/')).length;

async function onServer(id) {
  const { status, bytes } = await server.call('GET', `/media/${id}`);
  return status === 200 ? Buffer.from(bytes) : null;
}

test('a photo is not called synced before the upload queue has sent it', async () => {
  await signInOnline();
  const { id } = await addPhoto();
  await syncNow();
  const { result } = renderHook(() => useUploadState(id));
  expect([result.current, await onServer(id)]).toEqual(['local', null]);
  await act(flushPhotoUploads);
  expect([result.current, await onServer(id)]).toEqual(['synced', storedFiles()[0]]);
});

describe('taking a photo', () => {
  test('leaves one file, of ciphertext, upright and with its date but not its place', async () => {
    await signIn({ startDate: '2026-12-01' });
    const exif = {
      Orientation: 6,
      DateTimeOriginal: '2026:12:20 08:00:00',
      OffsetTimeOriginal: '+09:00',
      GPSLatitude: 35,
    };
    const { id, data } = await addPhoto('a smile', { exif });
    expect(data).toMatchObject({ stageNumber: 2, takenAt: '2026-12-19T23:00:00.000Z', width: 1080, height: 1440 });
    expect(unreleased.size).toBe(0);

    const [file, ...others] = storedFiles();
    expect([file.includes('a smile'), others]).toEqual([false, []]);
    const key = await unwrapKey(records().PhotoKey.get(data.keyId), PASSPHRASE);
    expect(JSON.parse(decrypt(file, key, data.ivB64, id))).toEqual({ pixels: 'a smile', width: 1080, height: 1440 });
  });

  test('passes over a file that is no image, and leaves no copy of either', async () => {
    picker.chosen = [{ text: 'a list' }, { pixels: 'a smile', width: 10, height: 10 }];
    expect(await pickPhotos('library')).toEqual([null, expect.objectContaining({ width: 10 })]);
    expect([storedFiles(), unreleased.size]).toEqual([[], 0]);
  });

  test('in 10-bit HEIC, as an iPhone keeps some, is taken in', async () => {
    picker.chosen = [{ pixels: 'a smile', width: 10, height: 10, bits: 10 }];
    expect(await pickPhotos('library')).toEqual([expect.objectContaining({ width: 10 })]);
  });

  test('that is not yet saved counts against signing out, and never reaches the next wearer', async () => {
    await startOnline();
    picker.chosen = [{ pixels: 'a smile', width: 10, height: 10 }];
    holdUnsaved(await pickPhotos('camera'));
    expect(await countPhotosNotUploaded()).toBe(1);
    await signOut();
    expect(useUnsaved.getState().photos).toEqual([]);
  });

  test('with the camera refused says what to do', async () => {
    picker.cameraAllowed = false;
    await expect(pickPhotos('camera')).rejects.toThrow("Allow it in your phone's settings");
  });

  test('on a full disk records nothing, and spoils no earlier photo', async () => {
    await signIn();
    const { id } = await addPhoto('first');
    fileSystem.isFull = true;
    await expect(addPhoto('second')).rejects.toThrow('No space');
    expect([records().Photo.rows().length, await countPhotosNotUploaded()]).toEqual([1, 1]);
    expect(String(await open(id))).toContain('first');
  });

  test('cut short by the app closing leaves no copy after the next start', async () => {
    putFile(`${Paths.cache.uri}ImagePicker/left.jpg`, Buffer.from('a smile'));
    afterThisTest(runPhotoSync());
    await pass();
    expect(storedFiles()).toEqual([]);
  });
});

describe('keys', () => {
  test("release 1.0's photo, made in a browser, opens with its passphrase and no other", async () => {
    await signInOnline();
    const { photoKey, photo, passphrase, jpegSha256 } = FIXTURE;
    await server.push([photoKey, photo.change]);
    await syncNow();
    await expect(unlockKeys(store(), PASSPHRASE)).rejects.toThrow('does not unlock');
    await expect(open(photo.id)).rejects.toMatchObject({ obstacle: 'locked' });
    await unlockKeys(store(), passphrase);
    await expect(open(photo.id)).rejects.toMatchObject({ obstacle: 'not-uploaded' });
    await server.call('PUT', `/media/${photo.id}`, new Uint8Array(photo.ciphertext));
    const digest = createHash('sha256').update(await open(photo.id));
    expect(digest.digest('hex')).toBe(jpegSha256);
  });

  test('a keystore that cannot be read never gets a new key', async () => {
    await signIn();
    const { id } = await addPhoto();
    keystore.broken = true;
    await expect(createKey(store(), 'another passphrase')).rejects.toThrow();
    keystore.broken = false;
    expect(records().PhotoKey.rows()).toHaveLength(1);
    expect(String(await open(id))).toContain('a smile');
  });

  test('signing out wipes photos and keys, also a key still being derived', async () => {
    await signIn();
    await addPhoto();
    const late = createKey(store(), 'another passphrase').catch((error) => error.message);
    await signOut();
    expect(await late).toMatch(/signed out/);
    expect([storedFiles(), [...keystore.entries.keys()]]).toEqual([[], []]);
  });
});

describe('uploads', () => {
  test('go from local to uploading to synced, once, and never count as a change', async () => {
    await startOnline();
    const states = [];
    afterThisTest(useUploads.subscribe((uploads) => states.push(Object.values(uploads.states)[0] ?? 'synced')));
    connectivity.set(false);
    const { id, updatedAt } = await addPhoto();
    expect([states.at(-1), await countPhotosNotUploaded()]).toEqual(['local', 1]);
    connectivity.set(true);
    await pass(60_000);
    expect([...new Set(states.slice(states.indexOf('local')))]).toEqual(['local', 'uploading', 'synced']);
    expect([await onServer(id), uploadCount(), await countPhotosNotUploaded()]).toEqual([storedFiles()[0], 1, 0]);
    expect((await server.records('Photo'))[0].updatedAt).toBe(updatedAt);
  });

  test.each([
    ['a server fault', { status: 500, data: '' }],
    ['a full quota', { status: 413, data: { code: 'quota_exceeded', message: 'Your photo storage is full.' } }],
    ["a hotel's sign-in page", { status: 200, data: '<html>Welcome</html>' }],
  ])('fail on %s, and are tried again', async (_, reply) => {
    await signInOnline();
    const { id } = await addPhoto();
    answerCallsWith(() => reply);
    afterThisTest(runPhotoSync());
    await pass();
    expect(useUploads.getState().states).toEqual({ [id]: 'failed' });
    connectToServer();
    await pass(10_000);
    expect([useUploads.getState(), await onServer(id)]).toEqual([{ states: {}, problem: null }, storedFiles()[0]]);
  });

  test('are sent again after the server is restored', async () => {
    await startOnline();
    await addPhoto();
    await store().transact((draft) => (draft.sync = { ...draft.sync, epoch: 'before the restore' }));
    await pass();
    attemptedCalls.length = 0;
    await syncNow();
    await pass();
    expect([uploadCount(), await countPhotosNotUploaded()]).toEqual([1, 0]);
  });

  test("of a copy that has decayed here never replace the server's", async () => {
    await startOnline();
    const { id } = await addPhoto();
    const sound = await onServer(id);
    [...fileSystem.files.values()][0][3] ^= 1;
    await perform(movePhoto(id, 3));
    await pass();
    expect([uploadCount(), await onServer(id)]).toEqual([2, sound]);
  });

  test("another device's deletion removes the bytes here, and a missing record does not", async () => {
    const user = await startOnline();
    const { id } = await addPhoto();
    putFile(`${Paths.document.uri}photos/${user.id}/not-pulled-yet`, Buffer.from('kept'));
    await pass(1000);
    await server.push([{ entity: 'Photo', id, data: null }]);
    await syncNow();
    await pass();
    expect(storedFiles().map(String)).toEqual(['kept']);
  });

  test('a later edit that outranks a deletion brings the bytes back with the record', async () => {
    await startOnline();
    const { id } = await addPhoto();
    connectivity.set(false);
    await pass(1000);
    await server.push([{ entity: 'Photo', id, data: null }]);
    await pass(1000);
    await perform(movePhoto(id, 3));
    connectivity.set(true);
    await pass();
    expect(await onServer(id)).toEqual(storedFiles()[0]);
    await perform(deletePhoto(id));
    await pass();
    expect([await onServer(id), storedFiles()]).toEqual([null, []]);
  });

  test('of a wearer whose sign-in expired are kept, and never go to the next account', async () => {
    const first = await startOnline();
    connectivity.set(false);
    await addPhoto();
    await endSignIn(first.id, 'expired');
    connectivity.set(true);
    await signInOnline();
    await addPhoto('the next wearer');
    await flushPhotoUploads();
    expect([uploadCount(), storedFiles().length, useUploads.getState().states]).toEqual([1, 2, {}]);
  });
});

describe('opening a photo', () => {
  test("takes the server's copy when this one is damaged, and does not send it back", async () => {
    await startOnline();
    const { id } = await addPhoto();
    [...fileSystem.files.values()][0][3] ^= 1;
    connectivity.set(false);
    await expect(open(id)).rejects.toMatchObject({ obstacle: 'damaged' });
    connectivity.set(true);
    expect(String(await open(id))).toContain('a smile');
    await flushPhotoUploads();
    expect([storedFiles(), uploadCount()]).toEqual([[await onServer(id)], 1]);
  });

  test("refuses another photo's bytes and record under its id", async () => {
    await signInOnline();
    const key = await newPhotoKey();
    const [one, other] = ['one', 'other'].map((text) => sealedPhoto(Buffer.from(text), key));
    await seed([key.change, { ...other.change, id: one.id }]);
    await server.call('PUT', `/media/${one.id}`, new Uint8Array(other.ciphertext));
    await unlockKeys(store(), PASSPHRASE);
    await expect(open(one.id)).rejects.toMatchObject({ obstacle: 'damaged' });
  });
});
