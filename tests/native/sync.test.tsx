import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { keyValue } from '@/lib/device/storage/key-value';
import { newId } from '@/lib/device/crypto/random';
import { runPhotoSync } from '@/lib/photos/sync';
import { RecordStore } from '@/lib/store/record-store';
import { signOut } from '@/lib/sync/account';
import { beginSignIn, syncNow } from '@/lib/sync/signed-in';

import { wornBetween } from '../support/records';
import { setAppState } from './support/app-state';
import { afterThisTest } from './support/cleanup';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { connectivity } from './support/fakes/@react-native-community/netinfo';
import { answerCallsWith, attemptedCalls } from './support/network';
import { addPhoto, onServer, startOnline, storedFiles } from './support/photos';
import { currentPath, openApp, settle } from './support/screens';
import { answerFromServer, server, signInOnline } from './support/server';
import { restart } from './support/wearer';

const badge = () => screen.getByTestId('sync-badge');

async function returnToApp() {
  act(() => ['background' as const, 'active' as const].forEach(setAppState));
  await settle(1);
}

test('a tap made with no network reaches the server as soon as the network is back', async () => {
  await signInOnline();
  await openApp('/');
  connectivity.set(false);
  fireEvent.press(screen.getByTestId('wear-in'));
  await settle();
  expect(badge()).toHaveTextContent(/1 pending change/);
  expect(await server.records('WearSession')).toHaveLength(0);

  connectivity.set(true);
  await settle();
  expect(badge()).toHaveTextContent(/Synced/);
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

test('while every pull fails, the badge does not say Synced', async () => {
  await signInOnline();
  await openApp('/');
  expect(badge()).toHaveTextContent('Synced');
  answerFromServer((url) => url === '/sync/pull' && { status: 500, data: '' });
  await returnToApp();
  expect(badge()).toHaveTextContent('Not synced');
  answerFromServer();
  await returnToApp();
  expect(badge()).toHaveTextContent('Synced');
});

test('a photo whose upload fails is a pending change until it is uploaded', async () => {
  await startOnline();
  answerFromServer((url) => url.startsWith('/media/') && { status: 503, data: '' });
  await addPhoto();
  await openApp('/');
  await settle(5000);
  expect(attemptedCalls).toContainEqual(expect.stringMatching(/^PUT \/media\//));
  expect(badge()).toHaveTextContent('1 pending change');
  answerFromServer();
  await returnToApp();
  expect(badge()).toHaveTextContent('Synced');
});

test('a corrupt shard that held the plan never offers a new one', async () => {
  await signInOnline({ startDate: '2026-12-07' });
  const [key, shard] = [...disk.values].find(([name, text]) => name.includes('.shard.') && text.includes('Invisalign'));
  disk.overwrite(key, shard.slice(0, 200));
  answerCallsWith(null);
  await restart();
  await openApp('/');
  fireEvent.press(screen.getByTestId('disclaimer-accept'));
  await settle(1);
  expect(screen.getByTestId('storage-damaged')).toBeOnTheScreen();
  expect(screen.getByText(/Your data has not arrived yet/)).toBeOnTheScreen();

  answerFromServer();
  await returnToApp();
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('3');
  expect(currentPath()).toBe('/');
});

test('records from a later release break no screen', async () => {
  await signInOnline();
  const [date, zone] = ['2027-01-06', 'America/New_Town'];
  const record = (entity, data) => ({ entity, id: newId(), data });
  const [plan] = await server.records('Plan');
  await settle(1);
  const { body } = await server.push([
    { ...plan, data: { ...plan.data, countFrom: 'last-scan', lowerArch: { count: 12 } } },
    wornBetween('2027-01-05T06:00Z', '2027-01-05T10:00Z', zone),
    wornBetween('2027-01-06T11:00Z', null, zone),
    record('Expense', { amountMinor: 4200, currency: 'EUR', category: 'whitening', date }),
    record('CareEvent', { type: 'scan', date }),
    record('TimeOff', { kind: 'holiday', from: '2026-01-01', to: '2026-01-02' }),
    record('ChewieSession', {
      startUtc: '2027-01-06T11:00:00.000Z',
      durationSec: 60,
      retroactive: true,
      startTz: zone,
    }),
    record('WearEvent', { kind: 'sensed', degrees: 36 }),
    record('Elastic', { hooks: [3, 14] }),
  ]);
  expect(body.results.map(({ status }) => status)).toEqual(Array(9).fill('applied'));
  await syncNow();
  await restart();
  await openApp('/');
  for (const [route, find] of Object.entries({
    '/': () => screen.getByTestId('today-worn'),
    [`/log/${date}`]: () => screen.getAllByTestId('session-row')[0],
    '/stats': () => screen.getByTestId('average-7'),
    '/calendar': () => screen.getAllByText('6')[0],
    '/more/chewies': () => screen.getByRole('button', { name: 'Start' }),
    '/more/expenses': () => screen.getAllByText(/42\.00/)[0],
  })) {
    act(() => router.navigate(route));
    await settle(1);
    expect([currentPath(), screen.queryByText('Something went wrong')]).toEqual([route, null]);
    expect(find()).toBeOnTheScreen();
  }
});

test('a failed upload is shown, and goes when the connection returns', async () => {
  await signInOnline();
  const { id } = await addPhoto();
  await syncNow();
  answerCallsWith(null);
  afterThisTest(runPhotoSync());
  await openApp('/more/gallery');
  await settle(100);
  expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/Upload failed/);
  expect(screen.getByTestId('upload-problem')).toHaveTextContent(/1 photo not uploaded/);
  act(() => connectivity.set(false));
  answerFromServer();
  act(() => connectivity.set(true));
  await settle(100);
  expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/Synced/);
  expect([screen.queryByTestId('upload-problem'), await onServer(id)]).toEqual([null, storedFiles()[0]]);
});

test('before the first pull, a missing plan is not taken for no plan', async () => {
  const { email } = await signInOnline();
  const { body: session } = await server.call('POST', '/auth/login', { email, password: 'clear trays all day' });
  await signOut();
  answerCallsWith(null);
  await beginSignIn(session);
  await openApp('/');
  fireEvent.press(screen.getByTestId('disclaimer-accept'));
  await settle();
  expect(screen.getByText('Your data has not arrived yet')).toBeOnTheScreen();

  answerFromServer();
  await returnToApp();
  expect(screen.getByTestId('wear-in')).toBeOnTheScreen();
  expect(currentPath()).toBe('/');
});
