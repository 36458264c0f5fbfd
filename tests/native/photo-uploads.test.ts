import { act, renderHook } from '@testing-library/react-native';

import { useUploadState } from '@/hooks/usePhotos';
import { deletePhoto, redatePhoto } from '@/lib/domain/photos/edits';
import { uploadedIn } from '@/lib/domain/photos/uploads';
import { unlockKeys } from '@/lib/photos/keyring';
import { countPhotosNotUploaded, flushPhotoUploads, runPhotoSync } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';
import { perform } from '@/lib/store/state';
import { endSignIn, syncNow } from '@/lib/sync/signed-in';

import { newPhotoKey, PASSPHRASE, sealedPhoto } from '../support/photos';
import { afterThisTest } from './support/cleanup';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { fileSystem, Paths, putFile } from './support/fakes/expo-file-system';
import { answerCallsWith, attemptedCalls } from './support/network';
import { connectToServer, server, signInOnline } from './support/server';
import { records, seed } from './support/wearer';
import { addPhoto, HOTEL_PAGE, onServer, pass, picture, startOnline, store, storedFiles } from './support/photos';

const uploadCount = () => attemptedCalls.filter((call) => call.startsWith('PUT /media/')).length;

test('a photo is not called synced before the upload queue has sent it', async () => {
  await signInOnline();
  const { id } = await addPhoto();
  await syncNow();
  const { result } = renderHook(() => useUploadState(id));
  expect([result.current, await onServer(id)]).toEqual(['local', null]);
  await act(flushPhotoUploads);
  expect([result.current, await onServer(id)]).toEqual(['synced', storedFiles()[0]]);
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
    await expect(picture(id)).rejects.toMatchObject({ obstacle: 'damaged' });
    connectivity.set(true);
    expect(String(await picture(id))).toContain('a smile');
    await flushPhotoUploads();
    expect([storedFiles(), uploadCount()]).toEqual([[await onServer(id)], 1]);
  });

  test("takes a hotel's sign-in page for no connection, and not for damage", async () => {
    await startOnline();
    const { id } = await addPhoto();
    fileSystem.files.clear();
    answerCallsWith(() => HOTEL_PAGE);
    await expect(picture(id)).rejects.toMatchObject({ obstacle: 'offline' });
    connectToServer();
    expect(String(await picture(id))).toContain('a smile');
  });

  test("refuses another photo's bytes and record under its id", async () => {
    await signInOnline();
    const key = await newPhotoKey();
    const [one, other] = ['one', 'other'].map((text) => sealedPhoto(Buffer.from(text), key));
    await seed([key.change, { ...other.change, id: one.id }]);
    await server.call('PUT', `/media/${one.id}`, new Uint8Array(other.ciphertext));
    await unlockKeys(store(), PASSPHRASE);
    await expect(picture(one.id)).rejects.toMatchObject({ obstacle: 'damaged' });
  });
});
