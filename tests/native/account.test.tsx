import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { photoFiles } from '@/lib/device/storage/photo-files';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { NO_UPLOADS, useUploads } from '@/lib/photos/uploads';
import { chooseLanguage } from '@/lib/store/language';
import { perform, useTracker } from '@/lib/store/state';
import { signInWithPassword } from '@/lib/sync/account';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { setAppState } from './support/app-state';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { fileSystem } from './support/fakes/expo-file-system';
import { keystore } from './support/fakes/expo-secure-store';
import { shareSheet } from './support/fakes/expo-sharing';
import { answerCallsWith } from './support/network';
import { currentPath, openApp, settle } from './support/screens';
import { answerFromServer, server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';

const PASSWORD = 'clear trays all day';
const EXPENSE = { amountMinor: 1250, currency: 'GBP', category: 'other', date: '2027-01-06', note: '🦷 “שלום” <b>' };
const addExpense = () => act(() => perform(() => [{ entity: 'Expense', id: randomUUID(), data: EXPENSE }]));
const exported = () => JSON.parse(shareSheet.shared[0].bytes.toString());

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

/** A photo that this phone took. The bytes stand in for its ciphertext. */
async function addPhoto(userId) {
  const [id, keyId, takenAt] = [randomUUID(), randomUUID(), '2027-01-06T11:00:00.000Z'];
  const key = { wrappedB64: 'AAAA', ivB64: 'AAAA', saltB64: 'AAAA', memoryKiB: 19_456, passes: 2, lanes: 1 };
  const photo = { stageNumber: 1, takenAt, mediaKey: id, ivB64: 'AAAA', width: 4, height: 3, keyId };
  await photoFiles.write(userId, id, new Uint8Array(64).fill(7));
  await perform(() => [
    { entity: 'PhotoKey', id: keyId, data: key },
    { entity: 'Photo', id, data: photo },
  ]);
  return id;
}

/** Opens Account with one expense that cannot be sent. */
async function leaveExpensePending() {
  answerCallsWith(null);
  await addExpense();
  await openApp('/more/account');
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/1 pending change/);
}

async function deleteAccount(password) {
  await press('delete-account');
  await press('confirm-yes');
  fireEvent.changeText(screen.getByTestId('current-password'), password);
  await press('prove');
  await settle(1);
}

/** A sign-out leaves only the proof by which a code reopens an unverified account. */
function expectWiped(except = ['device-proofs']) {
  expect(currentPath()).toBe('/welcome');
  expect([...disk.values.keys(), ...keystore.entries.keys(), ...fileSystem.files.keys()]).toEqual(except);
  expect([...disk.values.values()].join()).not.toMatch(/@example|refreshToken|שלום/);
}

/** A server that takes nothing that it is sent. */
function refuseEveryRecord() {
  const serverTime = new Date().toISOString();
  const messages = { en: 'The account is full.', de: 'Das Konto ist voll.' };
  const refusal = { status: 'rejected', code: 'too_many_records' };
  const replies = {
    '/sync/push': (body, language) => ({
      serverTime,
      results: JSON.parse(body).records.map((sent) => ({ ...sent, ...refusal, message: messages[language] })),
    }),
    '/sync/pull': () => ({ serverTime, records: [], next: serverTime, hasMore: false, epoch: 'first' }),
    '/account/export': () => ({ exportedAt: serverTime, user: { id: records().userId }, records: [] }),
  };
  answerCallsWith(({ url, data, headers }) => ({
    status: 200,
    data: replies[url]?.(data, headers['Accept-Language']) ?? {},
  }));
}

// The photo sync, which clears this at a sign-out, does not run here.
beforeEach(() => useUploads.setState(NO_UPLOADS));

test('More opens Account with no plan', async () => {
  await signIn(null);
  await openApp('/more');
  expect(screen.getByText('Set up your plan')).toBeOnTheScreen();
  expect(screen.queryByText('Chewies')).toBeNull();
  fireEvent.press(screen.getByText('Account'));
  await settle();
  expect(screen.getByTestId('account-address')).toHaveTextContent(/Address not verifiedwearer@example.com/);
});

test('the export is shared as a file, and deletion then leaves nothing on the phone', async () => {
  const { id } = await signInOnline();
  await addPhoto(id);
  await addExpense();
  await openApp('/more/account');
  await press('export');
  expect(shareSheet.shared).toMatchObject([{ name: 'aligner-tracker-2027-01-06.json', mimeType: 'application/json' }]);
  expect(exported().records.find(({ entity }) => entity === 'Expense').data).toEqual(EXPENSE);

  await deleteAccount(PASSWORD);
  expectWiped([]);
});

test('signing out uploads a waiting photo first', async () => {
  const { id } = await signInOnline();
  const photoId = await addPhoto(id);
  await openApp('/more/account');
  await press('sign-out');
  expect(screen.getByTestId('confirm')).toHaveTextContent(/Everything is synced.*recovery passphrase/);
  expect((await server.call('GET', `/media/${photoId}`)).status).toBe(200);
  await press('confirm-yes');
  expectWiped();
});

test('signing out syncs first when it can, and loses nothing', async () => {
  const { email } = await signInOnline();
  await leaveExpensePending();
  answerFromServer();
  await press('sign-out');
  expect(screen.getByTestId('confirm-yes')).toHaveTextContent('Sign out');
  await press('confirm-yes');
  expectWiped();
  await act(() => signInWithPassword(email, PASSWORD));
  expect(await server.records('Expense')).toMatchObject([{ data: EXPENSE }]);
});

describe('a device with an unsynced expense', () => {
  /** Another device changes the password, which sends this one to Welcome. Answers that device's token. */
  async function forceSignOut() {
    const { email } = await signInOnline();
    await leaveExpensePending();
    const other = (await server.call('POST', '/auth/login', { email, password: PASSWORD })).body;
    const { body } = await server.callWith(other.accessToken, 'POST', '/auth/password', {
      password: 'a better passphrase',
    });
    await returnOnline();
    expect(screen.getByTestId('signed-out-reason')).toHaveTextContent(email, { exact: false });
    screen.unmount();
    return body.accessToken;
  }

  async function returnOnline() {
    answerFromServer();
    act(() => ['background' as const, 'active' as const].forEach(setAppState));
    await settle(1);
  }

  async function reopen() {
    useTracker.setState({ signedOutBecause: null });
    await resumeSession();
    await openApp('/');
    await settle(1);
  }

  test('says whose records it holds once signed out, and removes them after naming the loss', async () => {
    await forceSignOut();
    await reopen();
    await press('remove-held');
    expect(screen.getByTestId('confirm')).toHaveTextContent(/would be lost: • 1 expense/);
    await press('confirm-yes');
    await settle(1);
    expect(screen.queryByTestId('remove-held')).toBeNull();
    expectWiped();
  });

  test('wipes itself when the account is deleted after its sign-in has ended', async () => {
    await server.callWith(await forceSignOut(), 'DELETE', '/account');
    await reopen();
    expect(screen.getByText(/This account has been deleted/)).toBeOnTheScreen();
    expectWiped([]);
  });

  test('cannot bring a deleted account back, even when its address has started again', async () => {
    const { email } = await signInOnline();
    await leaveExpensePending();
    await server.call('DELETE', '/account');
    const { body } = await server.call('POST', '/auth/signup', { email, password: PASSWORD });
    await returnOnline();
    expectWiped([]);
    expect((await server.callWith(body.accessToken, 'GET', '/account/export')).body.records).toEqual([]);
  });
});

test('Sync now tries a failed upload again', async () => {
  const { id } = await signInOnline();
  const photoId = await addPhoto(id);
  await syncNow();
  answerCallsWith(() => ({ status: 500, data: '' }));
  await flushPhotoUploads();
  await openApp('/more/account');
  expect(useUploads.getState().states).toEqual({ [photoId]: 'failed' });
  answerFromServer();
  await press('sync-now');
  expect((await server.call('GET', `/media/${photoId}`)).status).toBe(200);
});

test('offline, signing out names what would be lost, and asks again when that grows', async () => {
  const { id } = await signInOnline();
  connectivity.set(false);
  await addPhoto(id);
  await openApp('/more/account');
  await press('sign-out');
  expect(screen.getByTestId('confirm')).toHaveTextContent(/would be lost: • 1 photo • 1 photo key/);

  await addExpense();
  await press('confirm-yes');
  expect(screen.getByTestId('confirm')).toHaveTextContent(/would be lost: • 1 expense • 1 photo/);
  await press('confirm-yes');
  expectWiped();
});

test('a refused record is shown with its reason, and is in the export', async () => {
  await signIn();
  refuseEveryRecord();
  await addExpense();
  await openApp('/more/account');
  await press('export');
  expect(screen.getByTestId('refused-records')).toHaveTextContent(/1 expense: The account is full\./);
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/1 pending change/);
  expect(exported().unsyncedRecords).toContainEqual(expect.objectContaining({ entity: 'Expense', data: EXPENSE }));
});

test('the reason for a refusal follows a change of language', async () => {
  await signIn();
  refuseEveryRecord();
  await addExpense();
  await openApp('/more/account');
  await act(() => chooseLanguage('de'));
  await settle();
  expect(screen.getByTestId('refused-records')).toHaveTextContent(/1 Ausgabe: Das Konto ist voll\./);
  await act(() => chooseLanguage(null));
});

test("a portal's page does not pass for a deletion", async () => {
  await signIn();
  await seed([{ entity: 'Expense', id: randomUUID(), data: EXPENSE }]);
  answerCallsWith(() => ({ status: 200, data: '<html>Welcome to the hotel</html>' }));
  await openApp('/more/account');
  await deleteAccount(PASSWORD);
  expect(screen.getByText(/did not come from the server/)).toBeOnTheScreen();
  expect(records().Expense.rows()).toHaveLength(1);
});

test('an invite goes to the share sheet as the link that is shown', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await signInOnline();
  await openApp('/more/account');
  await press('invite');
  await settle(1000);
  await press('share-invite');
  expect(share.mock.calls).toEqual([[{ message: expect.stringMatching(/^http\S+\/welcome\?invite=\w+\.[\w-]{43}$/) }]]);
  expect(screen.getByTestId('invite-link')).toHaveTextContent(share.mock.calls[0][0].message);
});
