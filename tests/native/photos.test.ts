import { createHash } from 'node:crypto';

import { act, renderHook } from '@testing-library/react-native';

import { useUploadState } from '@/hooks/usePhotos';
import { deletePhoto, redatePhoto } from '@/lib/domain/photos/edits';
import { uploadedIn } from '@/lib/domain/photos/uploads';
import { addPhotosFrom, useUnsaved } from '@/lib/photos/intake';
import { needsPassphrase, setPassphrase, unlockKeys } from '@/lib/photos/keyring';
import { countPhotosNotUploaded, flushPhotoUploads, runPhotoSync } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';
import { openAsJpeg } from '@/lib/photos/vault';
import { perform } from '@/lib/store/state';
import { signOut } from '@/lib/sync/account';
import { endSignIn, syncNow } from '@/lib/sync/signed-in';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { setAppState } from './support/app-state';
import { afterThisTest } from './support/cleanup';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { fileSystem, Paths, putFile } from './support/fakes/expo-file-system';
import { unreleased } from './support/fakes/expo-image-manipulator';
import { picker, shootWhileClosed, shootWhileKilled } from './support/fakes/expo-image-picker';
import { keystore } from './support/fakes/expo-secure-store';
import { answerCallsWith, attemptedCalls } from './support/network';
import { connectToServer, server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';
import { addPhoto, HOTEL_PAGE, keyring, pass, startOnline, store, storedFiles } from './support/photos';

const SMILE = { pixels: 'a smile', width: 10, height: 10 };
const open = async (id) => Buffer.from(await openAsJpeg(store(), await keyring(), records().Photo.get(id)));
const uploadCount = () => attemptedCalls.filter((call) => call.startsWith('PUT /media/')).length;

async function shoot() {
  picker.chosen = [SMILE];
  await addPhotosFrom(store(), 'camera');
  await pass();
  return records().Photo.rows()[0];
}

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

  test('passes over a file that is no image, and leaves no plain copy of either', async () => {
    await signIn();
    picker.chosen = [{ text: 'a list' }, SMILE];
    expect(await addPhotosFrom(store(), 'library')).toEqual({ chosen: 2, saved: 1, unreadable: 1 });
    expect([storedFiles().map((file) => /a list|a smile/.test(file)), unreleased.size]).toEqual([[false], 0]);
  });

  test('in 10-bit HEIC, as an iPhone keeps some, is taken in', async () => {
    await signIn();
    expect((await addPhoto('a smile', { bits: 10 })).data.width).toBe(1440);
  });

  test('from a messenger takes the date in its name', async () => {
    await signIn();
    expect((await addPhoto('a smile', { fileName: 'IMG-20260903-WA0001.jpg' })).data.takenAt).toMatch(/^2026-09-03/);
  });

  test('with the camera refused says what to do', async () => {
    await signIn();
    picker.cameraAllowed = false;
    await expect(addPhotosFrom(store(), 'camera')).rejects.toThrow('Allow it in your phone’s settings');
  });

  test('on a full disk spoils no earlier photo, counts against signing out, and never reaches the next wearer', async () => {
    await startOnline();
    const { id } = await addPhoto('first');
    fileSystem.isFull = true;
    await addPhoto('second');
    expect([records().Photo.rows().length, await countPhotosNotUploaded()]).toEqual([1, 1]);
    expect(String(await open(id))).toContain('first');
    await signOut();
    expect(useUnsaved.getState().photos).toEqual([]);
  });

  test.each([
    ['closed', shootWhileClosed],
    ['killed', shootWhileKilled],
  ])('while Android had %s the app is saved once at the next start', async (_, shootMeanwhile) => {
    setAppState('background');
    shootMeanwhile(SMILE);
    await startOnline();
    expect(records().Photo.rows()).toEqual([]);
    for (const state of ['active', 'background', 'active']) setAppState(state);
    await pass();
    const [photo, ...others] = records().Photo.rows();
    expect([others, storedFiles().map((file) => file.includes('a smile'))]).toEqual([[], [false]]);
    expect(String(await open(photo.id))).toContain('a smile');
  });

  test('that was given up while the app was killed leaves nothing', async () => {
    shootWhileKilled(null);
    await startOnline();
    expect([records().Photo.rows(), storedFiles()]).toEqual([[], []]);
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
    await expect(setPassphrase(store(), 'another passphrase')).rejects.toThrow();
    keystore.broken = false;
    expect(records().PhotoKey.rows()).toHaveLength(1);
    expect(String(await open(id))).toContain('a smile');
  });

  test('a first photo is encrypted and stored before any passphrase, which later wraps the same key', async () => {
    await startOnline();
    const { id, data } = await shoot();
    expect([storedFiles().length, storedFiles()[0].includes('a smile'), records().PhotoKey.rows()]).toEqual([
      1,
      false,
      [],
    ]);
    expect([await onServer(id), await needsPassphrase(store())]).toEqual([storedFiles()[0], true]);
    await setPassphrase(store(), PASSPHRASE);
    const key = await unwrapKey(records().PhotoKey.get(data.keyId), PASSPHRASE);
    expect(String(decrypt(storedFiles()[0], key, data.ivB64, id))).toContain('a smile');
    expect(await needsPassphrase(store())).toBe(false);
  });

  test('a photo with no passphrase counts against signing out while the keystore cannot be read', async () => {
    await startOnline();
    await shoot();
    keystore.broken = true;
    expect(await needsPassphrase(store())).toBe(true);
    keystore.broken = false;
  });

  test("a photo taken before unlocking comes under the account's passphrase", async () => {
    await signIn();
    await seed([(await newPhotoKey()).change]);
    const { data } = await shoot();
    await unlockKeys(store(), PASSPHRASE);
    const key = await unwrapKey(records().PhotoKey.get(data.keyId), PASSPHRASE);
    expect(key.toString('base64')).toBe((await keyring())[data.keyId]);
  });

  test('signing out wipes photos and keys, also a key still being derived', async () => {
    await signIn();
    await addPhoto();
    const late = setPassphrase(store(), 'another passphrase').catch((error) => error.message);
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
    await perform(() => [uploadedIn(id).set(null)]);
    await flushPhotoUploads();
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

  test('an edit that had not seen a deletion brings back neither the photo nor its bytes', async () => {
    await startOnline();
    const { id } = await addPhoto();
    connectivity.set(false);
    await pass(1000);
    await server.push([{ entity: 'Photo', id, data: null }]);
    await pass(1000);
    await perform(redatePhoto(id, '2026-12-24'));
    connectivity.set(true);
    await pass();
    expect([records().Photo.rows(), await onServer(id), storedFiles()]).toEqual([[], null, []]);
  });

  test('deleting a photo deletes its bytes here and on the server', async () => {
    await startOnline();
    const { id } = await addPhoto();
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

  test("takes a hotel's sign-in page for no connection, and not for damage", async () => {
    await startOnline();
    const { id } = await addPhoto();
    fileSystem.files.clear();
    answerCallsWith(() => HOTEL_PAGE);
    await expect(open(id)).rejects.toMatchObject({ obstacle: 'offline' });
    connectToServer();
    expect(String(await open(id))).toContain('a smile');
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
