import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { hideFromRecentApps } from '@/lib/device/images/screen-privacy';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { unlockKeys } from '@/lib/photos/keyring';
import { useTracker } from '@/lib/store/state';

import { newPhotoKey, PASSPHRASE, sealedPhoto } from '../support/photos';
import { setAppState } from './support/app-state';
import { cipherLog } from './support/fakes/expo-crypto';
import { fileSystem } from './support/fakes/expo-file-system';
import { picker } from './support/fakes/expo-image-picker';
import { appWindow } from './support/fakes/expo-screen-capture';
import { keystore } from './support/fakes/expo-secure-store';
import { shareSheet } from './support/fakes/expo-sharing';
import { derivations } from './support/fakes/react-native-quick-crypto';
import { openApp, settle } from './support/screens';
import { records, seed, signIn } from './support/wearer';

const textOf = (image) => Buffer.from(image.props.source.uri.split(',')[1], 'base64').toString();
const pictures = () => screen.UNSAFE_queryAllByType(Image);

async function press(element) {
  fireEvent.press(element);
  await settle(10);
  // One derivation may lead to another.
  for (const derivation of derivations) {
    await act(() => derivation);
    await settle(10);
  }
}

async function shoot() {
  picker.chosen = [{ pixels: 'a smile', width: 300, height: 400 }];
  await press(screen.getByTestId('take-photo'));
  await settle(1000);
}

async function setPassphrase(repeated = PASSPHRASE) {
  fireEvent.changeText(screen.getByTestId('passphrase'), PASSPHRASE);
  fireEvent.changeText(screen.getByTestId('passphrase-again'), repeated);
  await press(screen.getByTestId('set-passphrase'));
}

async function openGallery({ count = 0, unlocked = true } = {}) {
  const userId = await signIn();
  if (count > 0) {
    const key = await newPhotoKey('an earlier passphrase');
    const photos = Array.from({ length: count }, (_, index) =>
      sealedPhoto(Buffer.from(`photo ${index + 1}`), key, {
        stageNumber: 1 + Math.floor(index / 15),
        takenAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
      }),
    );
    await seed([key.change, ...photos.map(({ change }) => change)]);
    for (const { id, ciphertext } of photos) await photoFiles.write(userId, id, ciphertext);
    if (unlocked) await unlockKeys(useTracker.getState().account.store, 'an earlier passphrase');
  }
  await openApp('/more/gallery');
  await settle(100);
}

test('the first photo is stored at once, asks for a passphrase typed twice, and is shown without a cache', async () => {
  await openGallery();
  await shoot();
  await setPassphrase('seven quiet heroes');
  expect(screen.getByText(/The two passphrases differ/)).toBeTruthy();
  expect([fileSystem.files.size, records().PhotoKey.rows()]).toEqual([1, []]);
  await setPassphrase();
  await waitFor(() => expect(pictures()).toHaveLength(1));
  expect(textOf(pictures()[0])).toContain('a smile');
  expect(pictures()[0].props.cachePolicy).toBe('none');
  expect(screen.getByText('Aligner 1')).toBeTruthy();
});

test('on iOS, the passphrase sheet waits for the picker to slide away', async () => {
  await openGallery();
  picker.chosen = [{ pixels: 'a smile', width: 300, height: 400 }];
  await press(screen.getByTestId('import-photos'));
  await settle(480);
  expect(screen.queryByTestId('passphrase') === null).toBe(Platform.OS === 'ios');
  await settle(500);
  expect(screen.getByTestId('passphrase')).toBeOnTheScreen();
});

test('closing the passphrase sheet keeps the photo, and the gallery goes on asking', async () => {
  await openGallery();
  await shoot();
  await press(screen.getByTestId('sheet-close'));
  expect([screen.queryByTestId('passphrase'), pictures().map(textOf)]).toEqual([
    null,
    [expect.stringContaining('a smile')],
  ]);
  await press(screen.getByText('Add passphrase'));
  await setPassphrase();
  expect([screen.queryByTestId('photos-unprotected'), records().PhotoKey.rows().length]).toEqual([null, 1]);
});

test('after a second passphrase was set elsewhere, that one is asked for, and the first is recognised', async () => {
  await openGallery({ count: 1 });
  jest.setSystemTime(Date.parse('2027-02-03T12:00:00Z'));
  const second = await newPhotoKey();
  await act(() => seed([second.change, sealedPhoto(Buffer.from('newer'), second).change]));
  await press(screen.getByText('Enter passphrase'));
  expect(screen.getByText(/more than one recovery passphrase. Enter the one from (3 Feb|Feb 3)/)).toBeTruthy();
  expect(screen.getByText('I have forgotten it')).toBeTruthy();
  fireEvent.changeText(screen.getByTestId('passphrase'), 'an earlier passphrase');
  await press(screen.getByTestId('unlock'));
  expect(screen.getByText(/the one for the photos that you can already see/)).toBeTruthy();
  fireEvent.changeText(screen.getByTestId('passphrase'), PASSPHRASE);
  await press(screen.getByTestId('unlock'));
  expect(screen.queryByTestId('photos-locked')).toBeNull();
});

test('with a forgotten passphrase, new photos get a new key and the old ones are kept', async () => {
  await openGallery({ count: 1, unlocked: false });
  await shoot();
  await press(screen.getByText('I have forgotten it'));
  await press(screen.getByTestId('confirm-yes'));
  await screen.findByTestId('passphrase');
  await setPassphrase();
  await waitFor(() => expect(records().Photo.rows()).toHaveLength(2));
  expect(records().PhotoKey.rows()).toHaveLength(2);
  expect(screen.getByText('1 photo is locked')).toBeTruthy();
});

test.each([
  ['a full disk', fileSystem, 'isFull'],
  ['a keystore that cannot be read', keystore, 'broken'],
])('a photo that %s kept from being saved can be saved again', async (_, part, fault) => {
  await openGallery({ count: 1 });
  part[fault] = true;
  await shoot();
  expect([screen.queryByTestId('passphrase'), screen.getByText('1 photo not saved')]).toEqual([
    null,
    expect.anything(),
  ]);
  part[fault] = false;
  await press(screen.getByText('Save now'));
  expect([records().Photo.rows().length, records().PhotoKey.rows().length]).toEqual([2, 1]);
});

test("Android's recent apps get no picture of the gallery, and do of other screens", async () => {
  await openGallery({ count: 1 });
  expect(appWindow.isSecure).toBe(Platform.OS === 'android');
  await press(screen.getByTestId('tab-today'));
  expect(appWindow.isSecure).toBe(false);
});

test('the gallery stays out of recent apps when another screen with photos lets go after it has opened', async () => {
  const letGo = hideFromRecentApps();
  await openGallery({ count: 1 });
  letGo();
  expect(appWindow.isSecure).toBe(Platform.OS === 'android');
});

test('a photo is shared as a JPEG named for its date', async () => {
  await openGallery({ count: 1 });
  await press(screen.getByTestId('photo-tile'));
  await press(screen.getByTestId('share-picture'));
  expect(shareSheet.shared).toEqual([
    { name: 'smile-2026-01-01.jpg', mimeType: 'image/jpeg', bytes: Buffer.from('photo 1') },
  ]);
});

test('a lined-up photo is shared as it is framed, and whole again after Reset', async () => {
  await openGallery({ count: 1 });
  await press(screen.getByTestId('photo-tile'));
  for (const name of ['Zoom in', 'Reset']) {
    await press(screen.getByTestId('line-up'));
    await press(screen.getByRole('button', { name }));
    await press(screen.getByTestId('save-framing'));
    await press(screen.getByTestId('share-picture'));
  }
  expect(shareSheet.shared.map(({ bytes }) => bytes.toString())).toEqual(['a view as jpg', 'photo 1']);
});

test('a comparison is shared as one picture, of which no other copy is made', async () => {
  await openGallery({ count: 2 });
  await press(screen.getByText('Compare'));
  await press(screen.getByTestId('choosing-done'));
  await press(screen.getByTestId('share-picture'));
  expect(shareSheet.shared).toMatchObject([
    { name: 'smile-2026-01-01-and-2026-01-02.jpg', bytes: Buffer.from('a view as jpg') },
  ]);
  expect([...fileSystem.files.keys()].filter((uri) => !/\/(photos|shared)\//.test(uri))).toEqual([]);
});

test('photos are hidden while the system takes its picture for the app switcher', async () => {
  await openGallery({ count: 1 });
  const opacities = ['inactive', 'background', 'active'].map((state) => {
    act(() => setAppState(state));
    return StyleSheet.flatten(pictures()[0].props.style).opacity ?? 1;
  });
  expect(opacities).toEqual([0, 0, 1]);
});

test('of 300 photos only the first screen is decrypted, newest first', async () => {
  await openGallery({ count: 300 });
  expect(pictures().slice(0, 2).map(textOf)).toEqual(['photo 300', 'photo 299']);
  expect(pictures().length).toBeLessThanOrEqual(16);
  expect(cipherLog.decrypted.filter((id) => records().Photo.get(id))).toHaveLength(pictures().length);
});

test('once the list has measured its lines, those in view are decrypted and the next is not', async () => {
  await openGallery({ count: 20 });
  const layOut = (element, y, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 750, height } } });
  layOut(screen.getByTestId('photo-grid'), 0, 700);
  const tiles = screen.getAllByTestId('photo-tile');
  for (const line of [0, 1, 2, 3]) layOut(tiles[4 * line], 200 + 200 * line, 200);
  await settle(100);
  await settle(100);
  expect(pictures().map(textOf)).toEqual(Array.from({ length: 12 }, (_, index) => `photo ${20 - index}`));
});

test('a swipe moves one photo on, and a nudge does not', async () => {
  await openGallery({ count: 3 });
  await press(screen.getAllByTestId('photo-tile')[0]);
  for (const [translationX, position] of [
    [-20, /^1 of 3/],
    [-2000, /^2 of 3/],
  ]) {
    fireGestureHandler(getByGestureTestId('photo-swipe'), [{ state: State.END, translationX, velocityX: 0 }]);
    await settle(500);
    expect(screen.getByTestId('photo-position')).toHaveTextContent(position);
  }
});

test('a photo is dragged, pinched and turned over the one before, and only its framing is saved', async () => {
  await openGallery({ count: 2 });
  const filesBefore = [...fileSystem.files];
  await press(screen.getAllByTestId('photo-tile')[0]);
  await press(screen.getByTestId('line-up'));
  await settle();
  const frame = screen.getByTestId('line-up-frame');
  expect(within(frame).UNSAFE_getAllByType(Image).map(textOf)).toEqual(['photo 2', 'photo 1']);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 400, height: 500 } } });
  for (const [gesture, start, end] of [
    ['pinch', { scale: 1 }, { scale: 2 }],
    ['turn', { rotation: 0 }, { rotation: Math.PI }],
    ['drag', { translationX: 0, translationY: 0 }, { translationX: 100, translationY: 0 }],
  ]) {
    await settle();
    act(() =>
      fireGestureHandler(getByGestureTestId(`line-up-${gesture}`), [{ state: State.BEGAN, ...start }, start, end]),
    );
  }
  await press(screen.getByTestId('save-framing'));
  expect(
    records()
      .Photo.rows()
      .flatMap(({ data }) => data.framing ?? []),
  ).toMatchObject([{ x: expect.closeTo(0.25), zoom: 2, turn: -180 }]);
  expect([...fileSystem.files]).toEqual(filesBefore);
});

test('a time-lapse plays at the chosen rate', async () => {
  await openGallery({ count: 8 });
  await press(screen.getByText('Time-lapse'));
  await press(screen.getByTestId('choosing-done'));
  fireEvent(screen.getByLabelText('Frames a second'), 'valueChange', 5);
  for (const frame of [1, 2, 3, 4, 5, 6, 7, 8, 1]) {
    expect(screen.getByTestId('timelapse-frame')).toHaveTextContent(new RegExp(`^${frame} of 8`));
    await settle(200);
  }
});
