import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { isBackupDue, LAST_BACKUP } from '@/lib/domain/backup/reminder';
import { DAY } from '@/lib/domain/time/units';
import { refusePassphraseAsPassword, refusePasswordAsPassphrase } from '@/lib/photos/apart-from-password';
import { addPhotosFrom } from '@/lib/photos/intake';
import { setPassphrase, unlockKeys } from '@/lib/photos/keyring';
import { perform } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

import { decrypt, newPhotoKey, PASSPHRASE, sealedPhoto, unwrapKey } from '../support/photos';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { picker } from './support/fakes/expo-image-picker';
import { derivations } from './support/fakes/react-native-quick-crypto';
import { answerCallsWith } from './support/network';
import { addPhoto, keyring, onServer, pass, startOnline, store } from './support/photos';
import { currentPath, openApp, settle } from './support/screens';
import { server } from './support/server';
import { records, seed, signIn } from './support/wearer';

const PASSWORD = 'clear trays all day';
const NEW_PASSPHRASE = 'nine noisy magpies';

async function press(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await settle(500);
  // One derivation may lead to another.
  for (const derivation of derivations) {
    await act(() => derivation);
    await settle(10);
  }
}

async function enter(passphrase) {
  for (const field of ['passphrase', 'passphrase-again']) fireEvent.changeText(screen.getByTestId(field), passphrase);
  await press('set-passphrase');
}

/** The keys that a new device would get from the server with this passphrase. */
async function keysOnServer(passphrase) {
  const opened = {};
  for (const key of await server.records('PhotoKey'))
    await unwrapKey(key, passphrase).then(
      (bytes) => (opened[key.id] = bytes.toString('base64')),
      () => undefined,
    );
  return opened;
}

describe('a new passphrase', () => {
  test('needs no old one, and replaces it for every photo that this device opens', async () => {
    await startOnline();
    await addPhoto();
    const [other, locked] = [await newPhotoKey('an earlier passphrase'), await newPhotoKey('one that is lost')];
    await seed([other.change, locked.change, sealedPhoto(Buffer.from('a smile'), other).change]);
    await unlockKeys(store(), 'an earlier passphrase');
    const held = await keyring();
    await openApp('/more/account');
    await press('change-passphrase');
    await enter(NEW_PASSPHRASE);
    expect(Object.keys(held)).toHaveLength(2);
    expect([await keysOnServer(NEW_PASSPHRASE), await keysOnServer(PASSPHRASE)]).toEqual([held, {}]);
    expect(records().PhotoKey.get(locked.id).data).toEqual(locked.change.data);
  });

  test('set on two devices leaves a key that the later one opens, though their costs differ', async () => {
    await startOnline();
    const key = await newPhotoKey();
    await server.push([key.change]);
    await syncNow();
    await unlockKeys(store(), PASSPHRASE);
    connectivity.set(false);
    await setPassphrase(store(), NEW_PASSPHRASE);
    await pass(1000);
    const theirs = { ...key.change.data, wrappedB64: 'AAAA', saltB64: 'BBBB', ivB64: 'CCCC' };
    await server.push([{ ...key.change, data: theirs }]);
    connectivity.set(true);
    await syncNow();
    expect(records().PhotoKey.get(key.id).data).toEqual(theirs);
  });

  test('makes a backup due, as the last one needs the old passphrase', async () => {
    await signIn();
    await addPhoto();
    await perform(() => [LAST_BACKUP.set(Date.now())]);
    const isDue = () => isBackupDue(records(), Date.now() + 8 * DAY);
    await pass(1000);
    expect(isDue()).toBe(false);
    await setPassphrase(store(), NEW_PASSPHRASE);
    expect(isDue()).toBe(true);
  });
});

describe("the account's password", () => {
  test('is refused as a passphrase', async () => {
    await startOnline();
    await addPhoto();
    await openApp('/more/account');
    await press('change-passphrase');
    await enter(` ${PASSWORD}`);
    expect(screen.getByText(/That is your account’s password/)).toBeTruthy();
    expect(await keysOnServer(PASSPHRASE)).toEqual(await keyring());
  });

  test('is compared without sending the passphrase, or the same thing twice, and not at all offline', async () => {
    await startOnline();
    const [recipe, sent] = [await server.call('GET', '/account/password-check'), []];
    expect(Object.keys(recipe.body).sort()).toEqual(['lanes', 'memoryKiB', 'passes', 'saltB64']);
    answerCallsWith(({ data }) => {
      if (data) sent.push(data);
      return { status: 200, data: data ? { isPassword: false } : recipe.body };
    });
    await refusePasswordAsPassphrase(PASSPHRASE);
    await refusePasswordAsPassphrase(PASSPHRASE);
    expect([new Set(sent.map((body) => JSON.parse(body).digestB64)).size, /herons/.test(sent.join())]).toEqual([
      2,
      false,
    ]);
    connectivity.set(false);
    await expect(refusePasswordAsPassphrase(PASSWORD)).resolves.toBeUndefined();
  });

  test('cannot be guessed through that comparison more often than by signing in', async () => {
    await startOnline();
    const guess = { saltB64: Buffer.alloc(16).toString('base64'), digestB64: 'AAAA' };
    const statuses = [];
    while (statuses.length < 11) statuses.push((await server.call('POST', '/account/password-check', guess)).status);
    expect(statuses).toEqual([...Array(10).fill(200), 429]);
  });

  test('cannot be set to the passphrase', async () => {
    await signIn();
    await addPhoto();
    await expect(refusePassphraseAsPassword(PASSPHRASE)).rejects.toThrow('That is your recovery passphrase');
    await expect(refusePassphraseAsPassword(PASSWORD)).resolves.toBeUndefined();
  });
});

describe('signing out with a photo that has no passphrase', () => {
  beforeEach(async () => {
    await startOnline();
    picker.chosen = [{ pixels: 'a smile', width: 10, height: 10 }];
    await addPhotosFrom(store(), 'camera');
    await openApp('/more/account');
    await press('sign-out');
  });

  test('asks for one, and then loses nothing', async () => {
    await enter(NEW_PASSPHRASE);
    expect(screen.getByTestId('confirm')).toHaveTextContent(/Everything is synced/);
    expect(await keysOnServer(NEW_PASSPHRASE)).toEqual(await keyring());
  });

  test('stops if the question is closed, and names the true cause if it is skipped', async () => {
    await press('sheet-close');
    expect([screen.queryByTestId('confirm'), currentPath()]).toEqual([null, '/more/account']);
    await press('sign-out');
    await press('skip-passphrase');
    expect(screen.getByTestId('confirm')).toHaveTextContent(/1 photo has no recovery passphrase/);
    expect(screen.getByTestId('confirm')).not.toHaveTextContent(/server/);
  });
});

test('two devices that each took a first photo offline lose neither', async () => {
  const tiles = (status) => screen.queryAllByLabelText(new RegExp(`, ${status}$`));
  async function unlock(passphrase) {
    fireEvent.changeText(screen.getByTestId('passphrase'), passphrase);
    await press('unlock');
  }
  await startOnline();
  await openApp('/more/gallery');
  expect(screen.getByTestId('gallery-empty')).toBeOnTheScreen();
  act(() => connectivity.set(false));
  picker.chosen = [{ pixels: 'my smile', width: 300, height: 400 }];
  await press('take-photo');
  await settle(1000);
  await enter(PASSPHRASE);
  await settle(100);
  expect(tiles('Waiting to upload')).toHaveLength(1);

  const key = await newPhotoKey(NEW_PASSPHRASE);
  const theirs = sealedPhoto(Buffer.from('their smile'), key);
  await server.push([key.change, theirs.change]);
  await server.call('PUT', `/media/${theirs.id}`, new Uint8Array(theirs.ciphertext));
  act(() => connectivity.set(true));
  await settle(1000);
  expect(tiles('Synced')).toHaveLength(1);
  expect(screen.getByTestId('photos-locked')).toHaveTextContent(/1 photo is locked/);

  fireEvent.press(screen.getByText('Enter passphrase'));
  await unlock(PASSPHRASE);
  expect(screen.getByText(/That passphrase does not unlock these photos/)).toBeOnTheScreen();
  await unlock(`${NEW_PASSPHRASE} `);
  await settle(100);
  const shown = screen.UNSAFE_getAllByType(Image).map(({ props }) => atob(props.source.uri.split(',')[1]));
  expect(shown).toEqual([expect.stringContaining('my smile'), 'their smile']);

  const mine = (await server.records('Photo')).find(({ id }) => id !== theirs.id);
  const myKey = Buffer.from((await keysOnServer(PASSPHRASE))[mine.data.keyId], 'base64');
  expect(String(decrypt(await onServer(mine.id), myKey, mine.data.ivB64, mine.id))).toContain('my smile');
});
