import { createHash } from 'node:crypto';

import { act, renderHook } from '@testing-library/react-native';

import { useUploadState } from '@/hooks/usePhotos';
import { pickPhotos } from '@/lib/device/photo-picker';
import { SERVER_ADDRESS } from '@/lib/device/server-address';
import { deletePhoto, movePhoto } from '@/lib/domain/photos/edits';
import { createKey, readKeyring, unlockKeys } from '@/lib/photos/keyring';
import { countPhotosNotUploaded, flushPhotoUploads, runPhotoSync } from '@/lib/photos/sync';
import { exportTimelapse } from '@/lib/photos/timelapse';
import { holdUnsaved, useUnsaved } from '@/lib/photos/unsaved';
import { useUploads } from '@/lib/photos/uploads';
import { openAsJpeg, savePhoto } from '@/lib/photos/vault';
import { perform, useTracker } from '@/lib/store/state';
import { signOut } from '@/lib/sync/account';
import { endSignIn, syncNow } from '@/lib/sync/session';

import { decrypt, FIXTURE, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { afterThisTest } from './support/cleanup';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { expoFetch } from './support/fakes/expo/fetch';
import { fileSystem, Paths, putFile } from './support/fakes/expo-file-system';
import { unreleased } from './support/fakes/expo-image-manipulator';
import { picker } from './support/fakes/expo-image-picker';
import { keystore } from './support/fakes/expo-secure-store';
import { answerCallsWith, attemptedCalls } from './support/network';
import { connectToServer, server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';

const store = () => useTracker.getState().account.store;
const keyring = () => readKeyring(records().userId);
const open = async (id) => Buffer.from(await openAsJpeg(store(), await keyring(), records().Photo.get(id)));
const storedFiles = () => [...fileSystem.files.values()].map((bytes) => Buffer.from(bytes));
const uploadCount = () => attemptedCalls.filter((call) => call.startsWith('PUT /media/')).length;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function onServer(id) {
  const { status, bytes } = await server.call('GET', `/media/${id}`);
  return status === 200 ? Buffer.from(bytes) : null;
}

async function addPhoto(pixels = 'a smile', image = {}) {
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

async function startOnline() {
  const user = await signInOnline();
  afterThisTest(runPhotoSync());
  await pass();
  return user;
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

test('a time-lapse is sent from memory, as frames in order', async () => {
  await signIn();
  const photos = [await addPhoto('first'), await addPhoto('second')];
  const filesBefore = storedFiles();
  let sent;
  answerCallsWith((request) => {
    sent = { ...request, files: storedFiles() };
    return { status: 200, data: Uint8Array.from([1, 2, 3]).buffer };
  });
  const order = { photos, frameRate: 6, signal: new AbortController().signal, onProgress: () => undefined };
  expect([...(await exportTimelapse(store(), await keyring(), order))]).toEqual([1, 2, 3]);

  expect(sent).toMatchObject({ url: '/timelapse', params: { fps: 6 }, files: filesBefore });
  const [, boundary] = /^multipart\/form-data; boundary=(.+)/.exec(sent.headers['Content-Type']);
  const [, ...parts] = Buffer.from(sent.data).toString().split(`--${boundary}`);
  expect(parts.pop()).toBe('--\r\n');
  expect(parts.map((part) => JSON.parse(part.split('\r\n\r\n')[1]).pixels)).toEqual(['first', 'second']);
});

describe('a time-lapse too large for base64', () => {
  async function exportLarge(reply) {
    await signIn();
    const photo = await addPhoto('x'.repeat(1024 * 1024));
    expoFetch.reply = reply;
    const order = { photos: Array(17).fill(photo), frameRate: 6, signal: new AbortController().signal };
    return exportTimelapse(store(), await keyring(), { ...order, onProgress: () => undefined });
  }

  test('goes as plain bytes, signed in, and comes back in pieces', async () => {
    expect([...(await exportLarge({ status: 200, pieces: [[1, 2], [3]] }))]).toEqual([1, 2, 3]);
    const [{ url, method, headers, body }] = expoFetch.calls;
    expect([method, url, Math.floor(body.byteLength / 2 ** 20)]).toEqual([
      'POST',
      `${SERVER_ADDRESS}/timelapse?fps=6`,
      17,
    ]);
    expect(headers).toMatchObject({
      Authorization: expect.stringMatching(/^Bearer ./),
      'Content-Type': expect.stringMatching(/^multipart\/form-data; boundary=./),
    });
  });

  test.each([
    ['no connection', null, 'cannot be reached'],
    ['a video cut short', { status: 200, pieces: [[1, 2], new Error('reset')] }, 'cannot be reached'],
    ['a refusal', { status: 429, pieces: [Buffer.from('{"code":"timelapse_busy","message":"Busy."}')] }, 'Busy.'],
  ])('fails with a message on %s', (_, reply, message) => expect(exportLarge(reply)).rejects.toThrow(message));
});
