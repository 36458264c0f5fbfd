import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import { planOf } from '@/lib/domain/records/settings';
import { SECRET_NAMES } from '@/lib/store/keys';
import { moveIn } from '@/lib/store/move-in';
import { heldAccounts } from '@/lib/store/owners';
import { perform, useTracker } from '@/lib/store/state';
import { signInWithPassword, signOut } from '@/lib/sync/account';
import { giveUpJoining, join } from '@/lib/sync/joining';
import { endSignIn, resumeSession, startWithoutAccount, syncNow } from '@/lib/sync/signed-in';

import { setUpChanges, wornBetween } from '../support/records';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { keystore } from './support/fakes/expo-secure-store';
import { shareSheet } from './support/fakes/expo-sharing';
import { attemptedCalls } from './support/network';
import { currentPath, openApp, settle } from './support/screens';
import { connectToServer, server, signInOnline } from './support/server';
import { records } from './support/wearer';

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

/** Drops all that is in memory, and opens what storage holds. */
async function restart() {
  const saved = disk.values.get('account');
  disk.overwrite('account', undefined);
  await resumeSession();
  disk.overwrite('account', saved);
  await resumeSession();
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
  expect(keystore.entries.has(SECRET_NAMES.tokens)).toBe(false);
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
