import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { signInReplySchema } from '@/lib/domain/account/account';
import { stageId } from '@/lib/domain/records/plan';
import { planOf } from '@/lib/domain/records/settings';
import { readKeyring, setPassphrase } from '@/lib/photos/keyring';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { openAsJpeg, savePhoto } from '@/lib/photos/vault';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { useTracker } from '@/lib/store/state';
import { requestCode, signInWithCode, signInWithPassword, signOut, signUp, verifyAddress } from '@/lib/sync/account';
import { chooseServer } from '@/lib/sync/choose-server';
import { join } from '@/lib/sync/joining';
import { currentServer, senderTo } from '@/lib/sync/senders';
import { beginSignIn, endSignIn, syncNow } from '@/lib/sync/signed-in';

import { PASSPHRASE } from '../support/photos';
import { setUpChanges, wornBetween } from '../support/records';
import { connectToServer, server, signInOnline } from './support/server';
import { records, seed, signIn } from './support/wearer';

const PASSWORD = 'clear trays all day';
const store = () => useTracker.getState().account.store;
const newAddress = () => `wearer-${randomUUID().slice(0, 8)}@example.com`;
const isHeld = async (userId) => (await keyValue.readPrefix(STORAGE_KEYS.wearerPrefix(userId))).size > 0;

async function codeFor(email) {
  await requestCode(email);
  return /^Subject: .*(\d{6})/m.exec(server.mailTo(email).at(-1))[1];
}

function signUpElsewhere(email) {
  const request = {
    method: 'POST',
    url: '/auth/signup',
    data: { email, password: PASSWORD },
    reply: signInReplySchema,
  };
  return senderTo(currentServer())(request);
}

/** An account with a plan, a session and a photo, of which the server knows nothing. The device has found that out. */
async function loseAccount() {
  const user = { id: randomUUID(), email: newAddress(), emailVerified: false, hasPassword: true };
  await beginSignIn({ user, accessToken: 'access', refreshToken: 'refresh' });
  await seed([
    ...setUpChanges(user.id, { brand: 'Lost', alignerCount: 3 }, Date.now(), 'UTC'),
    wornBetween('2027-01-06T08:00Z', '2027-01-06T10:30Z'),
  ]);
  await setPassphrase(store(), PASSPHRASE);
  const photo = { jpeg: Uint8Array.from(Buffer.from('a smile')), width: 3, height: 4, clues: { exif: {} } };
  await savePhoto(store(), photo);
  connectToServer();
  await syncNow();
  await jest.advanceTimersByTimeAsync(0);
  expect(useTracker.getState()).toMatchObject({ phase: 'signed-out', signedOutBecause: 'expired' });
  return user;
}

test('a code for the same address puts every record and photo back on the server', async () => {
  const lost = await loseAccount();
  await expect(signInWithPassword(lost.email, PASSWORD)).rejects.toThrow(/do not match.*Sign in with a code/);
  await expect(signUp(lost.email, PASSWORD)).rejects.toThrow(/Sign in with a code/);

  await signInWithCode(lost.email, await codeFor(lost.email));
  await join();
  await syncNow();
  await flushPhotoUploads();
  const { userId } = records();
  expect(store().snapshot.pending).toEqual([]);
  expect(await server.records('Plan')).toMatchObject([{ id: userId, data: { brand: 'Lost' } }]);
  const stageIds = (await server.records('Stage')).map(({ id }) => id);
  expect(stageIds.sort()).toEqual([1, 2, 3].map((number) => stageId(userId, number)).sort());
  expect(await server.records('WearSession')).toHaveLength(1);

  const [photo] = await server.records('Photo');
  expect((await server.call('GET', `/media/${photo.id}`)).status).toBe(200);
  expect(Buffer.from(await openAsJpeg(store(), await readKeyring(userId), photo)).toString()).toBe('a smile');
  expect([await isHeld(lost.id), await photoFiles.ids(lost.id), await readKeyring(lost.id)]).toEqual([false, [], {}]);
});

test('another address gets none of them, and they stay on the device', async () => {
  const [lost, email] = [await loseAccount(), newAddress()];
  await signInWithCode(email, await codeFor(email));
  await syncNow();
  expect((await server.call('GET', '/sync/pull')).body.records).toEqual([]);
  await signOut();
  expect(await isHeld(lost.id)).toBe(true);
});

test('a new account at that address gets them only once it has proved the address, and the wearer chooses the plan', async () => {
  const { email } = await loseAccount();
  await signUpElsewhere(email);
  await signInWithPassword(email, PASSWORD);
  await jest.advanceTimersByTimeAsync(1000);
  await server.push(setUpChanges(records().userId, { brand: 'Later' }, Date.now(), 'UTC'));
  await syncNow();
  expect([records().WearSession.rows(), await server.records('WearSession')]).toEqual([[], []]);

  await verifyAddress(email, await codeFor(email));
  const { ownerId, own, incoming } = await join();
  expect([planOf(own).brand, planOf(incoming).brand]).toEqual(['Later', 'Lost']);
  await join([{ ownerId, keepPlan: 'incoming' }]);
  await syncNow();
  expect(await server.records('WearSession')).toHaveLength(1);
  expect(await server.records('Plan')).toMatchObject([{ data: { brand: 'Lost' } }]);
  expect(await server.records('Stage')).toHaveLength(3);
});

test('what is saved in the open account just before they move in is kept too', async () => {
  const { email } = await loseAccount();
  await signUpElsewhere(email);
  await signInWithPassword(email, PASSWORD);
  await syncNow();

  let saving;
  const { setItem } = AsyncStorage;
  const slowDisk = jest.spyOn(AsyncStorage, 'setItem').mockImplementation(async (key, value) => {
    if (!saving && value.includes('arrivals')) {
      saving = seed([wornBetween('2027-01-06T11:00Z', '2027-01-06T11:30Z')]);
      await jest.advanceTimersByTimeAsync(0);
    }
    return setItem(key, value);
  });
  await verifyAddress(email, await codeFor(email));
  await join();
  await saving;
  slowDisk.mockRestore();
  expect(records().WearSession.rows()).toHaveLength(2);
});

test('the records of an account that was deleted meanwhile are wiped, and never come back', async () => {
  const { id, email } = await signInOnline();
  await server.call('DELETE', '/account');
  await endSignIn(id, 'expired');
  expect(await isHeld(id)).toBe(true);

  await signInWithCode(email, await codeFor(email));
  await join();
  await syncNow();
  expect([await server.records('Plan'), await isHeld(id)]).toEqual([[], false]);
});

test('a wearer whose server has gone for good chooses another, and their records come along', async () => {
  const formerId = await signIn({ brand: 'Mine' });
  await seed([wornBetween('2027-01-06T08:00Z', '2027-01-06T10:30Z')]);
  await chooseServer('https://new.example');
  connectToServer();

  await signUp(newAddress(), PASSWORD);
  await syncNow();
  expect([planOf(records()), await server.records('WearSession')]).toEqual([null, []]);
  await signOut();

  await signUp('wearer@example.com', PASSWORD);
  await join();
  await syncNow();
  expect(await server.records('Plan')).toMatchObject([{ data: { brand: 'Mine' } }]);
  expect(await server.records('WearSession')).toHaveLength(1);
  expect(await isHeld(formerId)).toBe(false);
});

test('choosing another server after the sign-in has ended opens nothing', async () => {
  const { id, email } = await loseAccount();
  await chooseServer('https://new.example');
  await signInWithCode(email, await codeFor(email));
  await join();
  await syncNow();
  expect([planOf(records()), await server.records('WearSession'), await isHeld(id)]).toEqual([null, [], true]);
});
