// The copy that a phone's own backup or transfer makes, as it really arrives, with the old phone still in use.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { documentOf } from '@/lib/backup/document';
import { restoreBackup } from '@/lib/backup/restore';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import { breakAlertedHere } from '@/lib/domain/alerts/wear-alerts';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { planOf } from '@/lib/domain/records/settings';
import { situationNow } from '@/lib/alerts/scheduler';
import { readKeyring, setPassphrase, unlockKeys } from '@/lib/photos/keyring';
import { openAsJpeg, savePhoto } from '@/lib/photos/vault';
import { SECRET_NAMES } from '@/lib/store/keys';
import { heldAccounts } from '@/lib/store/owners';
import { perform, useTracker } from '@/lib/store/state';
import { signInWithPassword, signOut } from '@/lib/sync/account';
import { join } from '@/lib/sync/joining';
import { tokenVault } from '@/lib/sync/senders';
import { endSignIn, resumeSession, startWithoutAccount, syncNow } from '@/lib/sync/signed-in';

import { PASSPHRASE } from '../support/photos';
import { setUpChanges, wornBetween } from '../support/records';
import { tapIn, tapOut } from '../support/taps';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { AFTER_FIRST_UNLOCK, keystore } from './support/fakes/expo-secure-store';
import { currentPath, openApp, settle } from './support/screens';
import { connectToServer, server, signInOnline } from './support/server';
import { records, signOutAfterThisTest } from './support/wearer';

const PASSWORD = 'clear trays all day';
const alertsHere = () => breakAlertedHere(situationNow()) !== null;
const pass = (minutes) => jest.advanceTimersByTimeAsync(minutes * 60_000);

const thisPhone = () => ({ values: new Map(disk.values), keys: new Map(keystore.entries) });

/** Android's keystore stays behind. An iPhone's comes along only in an encrypted backup, less what is for it alone. */
function copyOfThisPhone({ withKeychain = Platform.OS === 'ios' } = {}) {
  const keys = [...keystore.entries].filter(([, { accessible }]) => withKeychain && accessible === AFTER_FIRST_UNLOCK);
  return { values: new Map(disk.values), keys: new Map(keys) };
}

/** Starts the app on that phone, and answers the one that was in hand. */
async function pickUp({ values, keys }) {
  const putDown = thisPhone();
  for (const key of ['account', 'joining']) disk.overwrite(key, undefined);
  await resumeSession();
  for (const key of [...disk.values.keys()]) disk.overwrite(key, undefined);
  for (const [key, value] of values) disk.overwrite(key, value);
  keystore.entries = new Map(keys);
  await resumeSession();
  await pass(0);
  return putDown;
}

async function wearWithoutAccount() {
  signOutAfterThisTest();
  await startWithoutAccount();
  const { userId } = records();
  await perform(() => [
    ...setUpChanges(userId, { brand: 'Own' }, Date.now(), 'UTC'),
    wornBetween('2026-01-06T08:00Z', '2026-01-06T10:30Z'),
  ]);
  return userId;
}

test.each([true, false])('without an account the history opens at once (keychain: %s)', async (hasKeychain) => {
  const userId = await wearWithoutAccount();
  await perform(tapIn());
  await pass(5);
  await perform(tapOut());
  await secrets.write(SECRET_NAMES.photoKeys(userId), '{"id":"key"}');
  const withKeychain = hasKeychain && Platform.OS === 'ios';

  await pickUp(copyOfThisPhone({ withKeychain }));
  await useTracker.getState().account.store.whenWhole();
  expect([planOf(records()).brand, records().WearSession.rows().length, alertsHere()]).toEqual(['Own', 2, true]);
  expect(await secrets.read(SECRET_NAMES.photoKeys(userId))).toBe(withKeychain ? '{"id":"key"}' : null);
});

test('a photo that came without its key opens with the passphrase, and one left out of a cloud backup says so', async () => {
  const userId = await wearWithoutAccount();
  const store = () => useTracker.getState().account.store;
  const open = async () => openAsJpeg(store(), await readKeyring(userId), records().Photo.rows()[0]);
  await savePhoto(store(), { jpeg: Uint8Array.of(7, 8), width: 3, height: 4, clues: { exif: {} } });
  await setPassphrase(store(), PASSPHRASE);

  await pickUp(copyOfThisPhone({ withKeychain: false }));
  await expect(open()).rejects.toMatchObject({ obstacle: 'locked' });
  await unlockKeys(store(), PASSPHRASE);
  expect([...(await open())]).toEqual([7, 8]);
  await photoFiles.removeAll(userId);
  await expect(open()).rejects.toMatchObject({ obstacle: 'elsewhere' });
});

test('a photo with no passphrase is raised on both phones, and opens once the old one has set one', async () => {
  const userId = await wearWithoutAccount();
  const store = () => useTracker.getState().account.store;
  await savePhoto(store(), { jpeg: Uint8Array.of(7, 8), width: 3, height: 4, clues: { exif: {} } });
  let app = await openApp();
  expect(screen.getByTestId('photo-question')).toHaveTextContent(/Protect your photos/);
  fireEvent.press(screen.getByText('Later'));
  await settle();
  expect(screen.queryByTestId('photo-question')).toBeNull();
  app.unmount();

  const oldPhone = await pickUp(copyOfThisPhone({ withKeychain: false }));
  app = await openApp();
  expect(screen.getByTestId('photo-question')).toHaveTextContent(/Keep the device that took them/);
  fireEvent.press(screen.getByText('Show me how'));
  await settle(1000);
  expect(currentPath()).toBe('/more/gallery');
  expect(screen.getByTestId('photos-stranded')).toHaveTextContent(/1 photo opens only.*make a backup/);
  app.unmount();

  const newPhone = await pickUp(oldPhone);
  app = await openApp('/more/account');
  fireEvent.press(screen.getByTestId('erase-device'));
  await settle(500);
  expect(screen.getByText(/1 photo has no recovery passphrase, and would be lost/)).toBeTruthy();
  fireEvent.press(screen.getByText('Keep my data'));
  await settle(500);
  app.unmount();
  await setPassphrase(store(), PASSPHRASE);
  const backup = { ...(await documentOf(store())), faults: [], photoIds: [], eachPhoto: async () => undefined };
  await pickUp(newPhone);
  await restoreBackup(store(), backup, { keepPlan: 'own' }, async () => undefined);
  await unlockKeys(store(), PASSPHRASE);
  expect([...(await openAsJpeg(store(), await readKeyring(userId), records().Photo.rows()[0]))]).toEqual([7, 8]);
});

test('a cloud copy says that its photos stayed behind, until they are there', async () => {
  const userId = await wearWithoutAccount();
  const { store } = useTracker.getState().account;
  await savePhoto(store, { jpeg: Uint8Array.of(7, 8), width: 3, height: 4, clues: { exif: {} } });
  await setPassphrase(store, PASSPHRASE);
  const [{ id }] = records().Photo.rows();
  const ciphertext = await photoFiles.read(userId, id);
  await photoFiles.removeAll(userId);
  await pickUp(copyOfThisPhone({ withKeychain: false }));

  await openApp();
  fireEvent.press(screen.getByText('Show me how'));
  await settle(1000);
  expect(screen.getByTestId('photos-absent')).toHaveTextContent(/1 photo is not on this device/);
  await photoFiles.write(userId, id, ciphertext);
  await act(() => perform(tapIn()));
  await settle();
  expect(screen.queryByTestId('photos-absent')).toBeNull();
  fireEvent.press(screen.getByTestId('tab-today'));
  await settle(1000);
  expect([currentPath(), screen.queryByTestId('photo-question')]).toEqual(['/', null]);
});

test('both phones of a wearer without an account can join one later, with nothing doubled or lost', async () => {
  const { email } = await signInOnline(null);
  await signOut();
  await wearWithoutAccount();
  let other = copyOfThisPhone();
  for (const day of ['2027-01-04', '2027-01-05']) {
    await perform(() => [wornBetween(`${day}T08:00Z`, `${day}T10:00Z`)]);
    await signInWithPassword(email, PASSWORD);
    expect(await join()).toBeNull();
    await syncNow();
    other = await pickUp(other);
  }
  expect(await server.records('WearSession')).toHaveLength(3);
});

test('a copy of a signed-in phone signs in for itself, catches up from its old cursor, and sends what was waiting', async () => {
  const { id, email } = await signInOnline();
  connectivity.set(false);
  await perform(() => [wornBetween('2027-01-04T08:00Z', '2027-01-04T10:00Z')]);
  const copy = copyOfThisPhone();
  connectivity.set(true);
  await perform(() => [wornBetween('2027-01-05T08:00Z', '2027-01-05T10:00Z')]);
  await syncNow();

  const oldPhone = await pickUp(copy);
  expect([useTracker.getState().phase, await heldAccounts()]).toMatchObject(['signed-out', [{ id, email }]]);
  await signInWithPassword(email, PASSWORD);
  await syncNow();
  expect([records().WearSession.rows().length, useTracker.getState().account.pending]).toEqual([2, []]);
  expect(await server.records('WearSession')).toHaveLength(2);

  await signOut();
  await pickUp(oldPhone);
  expect(await syncNow()).toBe('online');
});

test('each break alerts only on the phone that recorded its Out', async () => {
  const { email } = await signInOnline();
  await perform(tapIn());
  await pass(5);
  await perform(tapOut());
  await syncNow();

  const oldPhone = await pickUp(copyOfThisPhone());
  await signInWithPassword(email, PASSWORD);
  await syncNow();
  expect([currentBreak(records()) !== null, alertsHere()]).toEqual([true, false]);
  for (const tap of [tapIn, tapOut]) {
    await pass(5);
    await perform(tap());
  }
  await syncNow();
  const { outAt } = currentBreak(records());
  expect(alertsHere()).toBe(true);

  await pickUp(oldPhone);
  await syncNow();
  expect([currentBreak(records()).outAt, alertsHere()]).toEqual([outAt, false]);
});

test('a phone that signs in again during a break still alerts for it', async () => {
  const { id, email } = await signInOnline();
  await perform(tapOut());
  await endSignIn(id, 'expired');
  await signInWithPassword(email, PASSWORD);
  expect(alertsHere()).toBe(true);
});

test('tokens that 2.0.0 kept still work, and stay out of a copy once they have been renewed', async () => {
  connectToServer();
  await signInOnline();
  const tokens = await tokenVault.read();
  keystore.entries.clear();
  await secrets.write(SECRET_NAMES.tokens, JSON.stringify({ ...tokens, accessToken: 'expired' }));
  expect(await syncNow()).toBe('online');
  expect(copyOfThisPhone({ withKeychain: true }).keys.size).toBe(0);
});
