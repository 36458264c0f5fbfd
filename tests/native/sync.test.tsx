import { fireEvent, screen } from '@testing-library/react-native';

import { keyValue } from '@/lib/device/storage/key-value';
import { newId } from '@/lib/device/crypto/random';
import { RecordStore } from '@/lib/store/record-store';
import { syncNow } from '@/lib/sync/signed-in';

import { wornBetween } from '../support/records';
import { setAppState } from './support/app-state';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { openApp, settle } from './support/screens';
import { server, signInOnline } from './support/server';

test('a tap made with no network reaches the server as soon as the network is back', async () => {
  await signInOnline();
  await openApp('/');
  connectivity.set(false);
  fireEvent.press(screen.getByTestId('wear-in'));
  await settle();
  expect(screen.getByTestId('sync-badge')).toHaveTextContent(/1 pending change/);
  expect(await server.records('WearSession')).toHaveLength(0);

  connectivity.set(true);
  await settle();
  expect(screen.getByTestId('sync-badge')).toHaveTextContent(/Synced/);
  expect(await server.records('WearSession')).toHaveLength(1);
});

test("coming to the foreground brings in another device's session", async () => {
  await signInOnline();
  await openApp('/');
  setAppState('background');
  await server.push([wornBetween('2027-01-06T08:00Z', '2027-01-06T10:30Z')]);
  await settle(60_000);
  expect(screen.getByTestId('today-worn')).toHaveTextContent(/^0 h 00 m/);

  setAppState('active');
  await settle();
  expect(screen.getByTestId('today-worn')).toHaveTextContent(/^2 h 30 m/);
});

test('a pull that a full phone could not save is not taken for saved, and arrives once there is room', async () => {
  const { id } = await signInOnline();
  await server.push([wornBetween('2027-01-06T08:00Z', '2027-01-06T10:30Z')]);
  disk.fill();
  expect([await syncNow(), await syncNow()]).toEqual(['storage-failed', 'storage-failed']);

  disk.capacityBytes = Infinity;
  await syncNow();
  disk.forgetUnsaved();
  const reopened = await RecordStore.open(id, { storage: keyValue, now: Date.now, zone: () => 'UTC', newId });
  expect(reopened.snapshot.records.history.sessions).toHaveLength(1);
});
