import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import { planOf } from '@/lib/domain/records/settings';
import { SECRET_NAMES } from '@/lib/store/keys';
import { moveIn } from '@/lib/store/move-in';
import { heldAccounts, openStore } from '@/lib/store/owners';
import { perform, useTracker } from '@/lib/store/state';
import { signInWithPassword, signOut } from '@/lib/sync/account';
import { giveUpJoining, join } from '@/lib/sync/joining';
import { currentServer, senderTo, tokenVault } from '@/lib/sync/senders';
import { endSignIn, resumeSession, startWithoutAccount, syncNow } from '@/lib/sync/signed-in';

import { setUpChanges, wornBetween } from '../support/records';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { keystore } from './support/fakes/expo-secure-store';
import { shareSheet } from './support/fakes/expo-sharing';
import { attemptedCalls } from './support/network';
import { currentPath, openApp, settle } from './support/screens';
import { connectToServer, server, signInOnline } from './support/server';
import { records, restart } from './support/wearer';

const PASSWORD = 'clear trays all day';

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle(1);
}

/** The bytes stand in for a photo's ciphertext, and the text for its key. */
async function liveWithoutAccount() {
  await startWithoutAccount();
  const [{ userId }, photoId] = [records(), randomUUID()];
  await perform(() => [
    ...setUpChanges(userId, { brand: 'Own', alignerCount: 3 }, Date.now(), 'UTC'),
    wornBetween('2026-01-06T08:00Z', '2026-01-06T10:30Z'),
    wornBetween('2027-01-06T08:00Z', '2027-01-06T10:30Z'),
  ]);
  await photoFiles.write(userId, photoId, new Uint8Array([1, 2, 3]));
  await secrets.write(SECRET_NAMES.photoKeys(userId), '{"id":"key"}');
  return { userId, photoId };
}

async function accountWithPlan() {
  const { email } = await signInOnline({ brand: 'Other', alignerCount: 5 });
  await signOut();
  return email;
}

test('four taps lead from first launch to the first In, and nothing calls the network', async () => {
  connectToServer();
  await resumeSession();
  await openApp('/');
  for (const testID of ['start-local', 'disclaimer-accept', 'save-plan', 'wear-in']) await press(testID);
  expect(records().WearSession.rows()).toHaveLength(1);
  expect(screen.getByTestId('sync-badge')).toHaveTextContent(/this device only/);

  await settle(60_000);
  await press('tab-more');
  fireEvent.press(screen.getByText('Account'));
  await settle(1);
  await press('export');
  expect(JSON.parse(shareSheet.shared[0].bytes.toString()).records).toContainEqual(
    expect.objectContaining({ entity: 'WearSession' }),
  );
  await press('open-sign-in');
  expect(currentPath()).toBe('/welcome');
  await press('start-local');
  await press('erase-device');
  await press('confirm-yes');
  expect([currentPath(), [...disk.values.keys()], attemptedCalls]).toEqual(['/welcome', [], []]);
});

test('a sign-in takes every record, photo and key along, at whichever write the app is killed', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills += 1) {
    const email = await accountWithPlan();
    const { userId: ownerId, photoId } = await liveWithoutAccount();
    const signInAndChoose = async () => {
      const { account, phase } = useTracker.getState();
      if (!account.user && phase !== 'joining') await signInWithPassword(email, PASSWORD);
      await join([{ ownerId, keepPlan: 'incoming' }]);
    };
    disk.writesLeft = kills;
    await signInAndChoose().catch(() => undefined);
    wasKilled = disk.writesLeft < 0;
    disk.writesLeft = Infinity;
    await restart();
    await signInAndChoose();

    await syncNow();
    const { userId } = records();
    expect(await server.records('Plan')).toMatchObject([{ id: userId, data: { brand: 'Own' } }]);
    expect([(await server.records('Stage')).length, (await server.records('WearSession')).length]).toEqual([3, 2]);
    expect([...(await photoFiles.read(userId, photoId))]).toEqual([1, 2, 3]);
    expect(await secrets.read(SECRET_NAMES.photoKeys(userId))).toBe('{"id":"key"}');
    expect([...disk.values, ...keystore.entries.keys()].join()).not.toContain(ownerId);
    await signOut();
  }
  expect(kills).toBeGreaterThan(10);
}, 120_000);

test('a sign-in that loses the network can be tried again or given up, and moves nothing until the plan is chosen', async () => {
  const email = await accountWithPlan();
  const { userId } = await liveWithoutAccount();
  await signInWithPassword(email, PASSWORD);
  connectivity.set(false);
  await restart();
  await openApp('/');
  await settle(1);
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();

  connectivity.set(true);
  await press('retry-joining');
  expect(screen.getByTestId('plan-choice')).toHaveTextContent(/On this deviceOwn, 3 aligners.*In your accountOther, 5/);
  await press('give-up-joining');
  expect([currentPath(), records().userId, planOf(records()).brand]).toEqual(['/', userId, 'Own']);
  expect([...disk.values].join()).not.toContain(email);
  expect(await tokenVault.read()).toBeNull();
});

test('giving up a sign-in keeps what a forced sign-out had left of that account', async () => {
  const { id, email } = await signInOnline();
  await endSignIn(id, 'expired');
  await liveWithoutAccount();
  await signInWithPassword(email, PASSWORD);
  await giveUpJoining({ hasSynced: false });
  expect(await heldAccounts()).toMatchObject([{ id }]);
});

test('a tab that slept through a sign-out does not strand the records begun since', async () => {
  const { userId } = await liveWithoutAccount();
  const begunSince = disk.values.get('account');
  disk.overwrite('account', undefined);
  await resumeSession();
  const { id } = await signInOnline();

  disk.overwrite('account', begunSince);
  await endSignIn(id, 'expired');
  await resumeSession();
  expect([records().userId, planOf(records()).brand]).toEqual([userId, 'Own']);
});

test('a tab that comes late to a finished move writes nothing that would start it again', async () => {
  const email = await accountWithPlan();
  const arrivals = [{ ownerId: (await liveWithoutAccount()).userId, keepPlan: 'incoming' as const }];
  await signInWithPassword(email, PASSWORD);
  await join(arrivals);
  await syncNow();

  const { store, user } = useTracker.getState().account;
  const write = jest.spyOn(keyValue, 'write');
  await moveIn(store, user, arrivals);
  expect(write).not.toHaveBeenCalled();
  write.mockRestore();
  expect(planOf(records()).brand).toBe('Own');
});

test('however little room is left, a sign-in either finishes or leaves the wearer as they were', async () => {
  let tries = 0;
  for (let isSignedIn = false; !isSignedIn; tries += 1) {
    const email = await accountWithPlan();
    const { userId: ownerId, photoId } = await liveWithoutAccount();
    await signInWithPassword(email, PASSWORD);
    disk.capacityBytes = disk.usedBytes + tries * 400;
    await join([{ ownerId, keepPlan: 'incoming' }]).catch(() => giveUpJoining({ hasSynced: false }));
    await restart();

    const { phase, account } = useTracker.getState();
    expect([phase, planOf(account.records).brand]).toEqual(['signed-in', 'Own']);
    await account.store.whenWhole();
    expect(records().WearSession.rows()).toHaveLength(2);
    expect(await photoFiles.ids(records().userId)).toEqual([photoId]);
    isSignedIn = account.user !== null;
    disk.capacityBytes = Infinity;
    await signOut();
  }
  expect(tries).toBeGreaterThan(3);
}, 120_000);

test('what another tab saves at any moment of the move is kept, or that tab is told that it was not saved', async () => {
  const outcomes = new Set();
  const { write } = keyValue;
  for (let moment = 0, wasReached = true; wasReached; moment += 1) {
    const email = await accountWithPlan();
    const { userId: ownerId } = await liveWithoutAccount();
    const otherTab = await openStore(ownerId);
    await signInWithPassword(email, PASSWORD);
    let [writes, outcome] = [0, null];
    const spy = jest.spyOn(keyValue, 'write').mockImplementation(async (...args) => {
      if (writes++ === moment)
        outcome = await otherTab
          .perform(() => [wornBetween('2027-01-05T08:00Z', '2027-01-05T09:00Z')])
          .then(
            () => 'saved',
            () => 'refused',
          );
      return write(...args);
    });
    await join([{ ownerId, keepPlan: 'incoming' }]);
    spy.mockRestore();
    await syncNow();
    expect(await server.records('WearSession')).toHaveLength(outcome === 'saved' ? 3 : 2);
    outcomes.add(outcome);
    wasReached = outcome !== null;
    await signOut();
  }
  expect([...outcomes]).toEqual(['saved', 'refused', null]);
}, 120_000);

test.each(['no account', 'another account'])(
  'the records of an ended sign-in go when that account is deleted, though the wearer went on with %s',
  async (wayOn) => {
    const { id } = await signInOnline();
    await photoFiles.write(id, randomUUID(), new Uint8Array([1]));
    await secrets.write(SECRET_NAMES.photoKeys(id), '{"id":"key"}');
    const elsewhere = await tokenVault.read();
    await endSignIn(id, 'expired');
    await (wayOn === 'no account' ? liveWithoutAccount() : signInOnline());
    await openApp('/');
    await settle(30_000);
    expect(await photoFiles.ids(id)).toHaveLength(1);

    const headers = { Authorization: `Bearer ${elsewhere.accessToken}` };
    await senderTo(currentServer())({ method: 'DELETE', url: '/account', headers, reply: z.unknown() });
    await settle(30_000);
    expect([...disk.values, ...keystore.entries.keys()].join()).not.toContain(id);
    expect([await photoFiles.ids(id), planOf(records()) !== null]).toEqual([[], true]);
  },
);
