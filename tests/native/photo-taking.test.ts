import { addPhotosFrom, useUnsaved } from '@/lib/photos/intake';
import { countPhotosNotUploaded } from '@/lib/photos/sync';
import { signOut } from '@/lib/sync/account';

import { decrypt, PASSPHRASE, unwrapKey } from '../support/photos';
import { setAppState } from './support/app-state';
import { fileSystem } from './support/fakes/expo-file-system';
import { unreleased } from './support/fakes/expo-image-manipulator';
import { picker, shootWhileClosed, shootWhileKilled } from './support/fakes/expo-image-picker';
import { records, signIn } from './support/wearer';
import { addPhoto, pass, picture, startOnline, store, storedFiles } from './support/photos';

const SMILE = { pixels: 'a smile', width: 10, height: 10 };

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
    expect(String(await picture(id))).toContain('first');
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
    expect(String(await picture(photo.id))).toContain('a smile');
  });

  test('that was given up while the app was killed leaves nothing', async () => {
    shootWhileKilled(null);
    await startOnline();
    expect([records().Photo.rows(), storedFiles()]).toEqual([[], []]);
  });
});
