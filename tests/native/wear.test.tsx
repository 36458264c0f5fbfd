import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { perform, useTracker } from '@/lib/store/state';
import { beginSignIn, endSignIn } from '@/lib/sync/signed-in';

import { generateHistory } from '../support/history';
import { wornBetween } from '../support/records';
import { tapOut } from '../support/taps';
import { setAppState } from './support/app-state';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { pick } from './support/pick';
import { openApp, settle } from './support/screens';
import { records, seed, signIn } from './support/wearer';

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

/** Closes the store and opens it from what the phone's storage holds. */
async function reopenStore(whileClosed = () => undefined) {
  const { user } = useTracker.getState().account;
  await endSignIn(user.id, 'expired');
  whileClosed();
  await beginSignIn({ user, accessToken: 'access', refreshToken: 'refresh' });
}

test('In, two minutes, Out shows in the ring and the log', async () => {
  await signIn();
  await openApp('/');
  await press('wear-in');
  await settle(2 * MINUTE);
  await press('wear-out');
  expect(screen.getByTestId('today-worn')).toHaveTextContent('0 h 02 m');
  expect(screen.getByTestId('wear-out')).toBeChecked();
  expect(screen.getByTestId('sync-badge')).toHaveTextContent('2 pending changes');

  fireEvent.press(screen.getByRole('link', { name: 'Wear log' }));
  await settle();
  expect(screen.getByTestId('session-row')).toHaveTextContent(/12:00 – 12:02.*0 h 02 m/);
});

test('the log gives an imported total no clock times', async () => {
  await signIn();
  const span = { fromUtc: '2027-01-04T00:00:00.000Z', toUtc: '2027-01-07T00:00:00.000Z', zone: 'UTC' };
  const [made, importId] = [{ ...span, madeUtc: span.toUtc }, randomUUID()];
  const totals = [['2027-01-05', 21 * HOUR]];
  await seed([
    { entity: 'WearImport', id: importId, data: { ...made, name: 'days.csv' } },
    { entity: 'WearNote', id: randomUUID(), data: { ...made, kind: 'imported', importId, parts: [], totals } },
  ]);
  await openApp('/log/2027-01-05');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/^Total onlyImported21 h 00 m/);
});

test('the log adds a session by the phone’s pickers, and refuses one that overlaps it', async () => {
  await signIn();
  await openApp('/log/2027-01-05');
  for (const [start, end] of [
    ['10:00', '12:00'],
    ['11:00', '13:00'],
  ]) {
    await press('add-wear');
    await pick('Start time', start);
    await pick('End time', end);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await settle();
  }
  expect(screen.getByText(/overlaps the session on Tue 5 Jan, 10:00 – 12:00/)).toBeOnTheScreen();
  expect(records().history.sessions).toHaveLength(1);
});

test('an In forgotten last night is put right by the phone’s time picker', async () => {
  await signIn();
  await seed([wornBetween('2027-01-05T14:00Z', '2027-01-05T22:30Z')]);
  await openApp('/');
  await press('repair-tap');
  await pick('Exact In time', '23:00');
  await press('save-in-time');
  expect(screen.getByText('In since Tue 23:00')).toBeOnTheScreen();
});

test('the Dashboard is right after days in the background', async () => {
  await signIn();
  await seed([wornBetween('2027-01-06T08:00Z', null)]);
  await openApp('/');
  setAppState('background');
  jest.setSystemTime(Date.now() + 69 * HOUR);
  act(() => setAppState('active'));
  await settle();
  expect(screen.getByTestId('today-worn')).toHaveTextContent('9 h 00 m');
  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});

test('a tap on a full phone says that it was not saved', async () => {
  await signIn();
  await openApp('/');
  disk.fill();
  await press('wear-in');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('wear-in')).not.toBeChecked();
});

test('a damaged shard is reported, and the rest opens', async () => {
  const userId = await signIn();
  await seed(generateHistory({ days: 30, now: Date.now(), seed: 2 }).changes);
  const whole = records().history.sessions.length;
  await reopenStore(() => disk.overwrite(`${STORAGE_KEYS.shardPrefix(userId)}2`, '{"format":1,"rec'));
  await openApp('/');
  expect(records().history.sessions.length).toBeGreaterThan(whole / 2);
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(screen.getByTestId('wear-in')).toBeChecked();
});

test('30,000 sessions fit the phone’s storage limits and open again', async () => {
  await signIn();
  const { changes, sessionCount } = generateHistory({ sessions: 30_000, now: Date.now(), seed: 5 });
  await seed(changes);
  await perform(tapOut());
  await reopenStore();
  expect(sessionCount).toBeGreaterThanOrEqual(30_000);
  expect(records().history.sessions).toHaveLength(sessionCount);
}, 120_000);
