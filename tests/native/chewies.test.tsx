import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { runChewieTimer } from '@/lib/domain/chewies/timer';
import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { perform } from '@/lib/store/state';

import { setAppState } from './support/app-state';
import { openApp, settle } from './support/screens';
import { records, signIn } from './support/wearer';

const sessions = () =>
  records()
    .ChewieSession.rows()
    .map(({ data }) => data);
let buzz;

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(async () => {
  buzz = jest.mocked(Haptics.notificationAsync).mockClear();
  await signIn();
});

test('the countdown runs, pauses and signals its end once', async () => {
  await openApp('/more/chewies');
  await press('Start');
  await settle(2 * MINUTE);
  await press('Pause');
  await settle(MINUTE);
  expect(screen.getByTestId('chewie-countdown')).toHaveTextContent('3:00');
  await press('Resume');
  await settle(3 * MINUTE - 1);
  expect(sessions()).toEqual([]);
  await settle(1);
  expect(screen.getByText('Chewie session finished')).toBeOnTheScreen();
  expect(screen.getByTestId('chewie-count')).toHaveTextContent('1 of 3 sessions');
  expect(sessions()).toMatchObject([{ durationSec: 300, retroactive: false }]);
  expect(buzz).toHaveBeenCalledTimes(1);
});

test('after three hours suspended on another screen, it logs the planned length', async () => {
  await perform(runChewieTimer);
  await openApp('/more/expenses');
  setAppState('background');
  jest.setSystemTime(Date.now() + 3 * HOUR);
  await settle();
  expect(buzz).not.toHaveBeenCalled();
  act(() => setAppState('active'));
  await settle();
  expect(sessions()).toMatchObject([{ startUtc: '2027-01-06T12:00:00.000Z', durationSec: 300 }]);
  expect(buzz).toHaveBeenCalledTimes(1);
});

test('a past session is refused while it would end in the future', async () => {
  await openApp('/more/chewies');
  await press('Add past session');
  fireEvent.changeText(screen.getByLabelText('Length in minutes'), '6');
  await press('Save');
  expect(screen.getByText(/would end in the future/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Length in minutes'), '2,5');
  await press('Save');
  expect(screen.getByTestId('chewie-row')).toHaveTextContent(/11:55 · 2 m 30 sPast session/);
});
