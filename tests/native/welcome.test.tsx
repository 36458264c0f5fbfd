import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { secrets } from '@/lib/device/storage/secrets';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';
import { BUILT_IN_SERVER } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';
import { requestCode, signInWithCode, signOut } from '@/lib/sync/account';
import { chooseServer } from '@/lib/sync/choose-server';
import { tokenVault } from '@/lib/sync/senders';
import { endSignIn, resumeSession, syncNow } from '@/lib/sync/signed-in';

import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { attemptedCalls } from './support/network';
import { currentPath, openApp, settle } from './support/screens';
import { connectToServer, server, signInOnline } from './support/server';
import { restart, signIn } from './support/wearer';

const PASSWORD = 'clear trays all day';
const latestCodeTo = (email) => /^Subject: .*(\d{6})/m.exec(server.mailTo(email).at(-1))[1];

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle(1);
}

async function enter(email, password, button = 'sign-in') {
  fireEvent.changeText(screen.getByTestId('email'), email);
  fireEvent.changeText(screen.getByTestId('password'), password);
  await press(button);
}

async function signInByCode(email, link = 'use-code') {
  fireEvent.changeText(screen.getByTestId('email'), email);
  await press(link);
  fireEvent.changeText(screen.getByTestId('code-0'), latestCodeTo(email));
  await settle(1);
}

async function openSignedOut(route = '/') {
  connectToServer();
  await chooseServer(BUILT_IN_SERVER);
  await openApp(route);
}

/** An account that has a plan and has acknowledged the notice, and of which this phone holds nothing. */
async function accountFromAnotherPhone() {
  const { email } = await signInOnline();
  await signOut();
  return email;
}

test('a new wearer passes the notice once, and is then offered Plan Setup', async () => {
  await openSignedOut('/stats');
  expect(currentPath()).toBe('/welcome');
  await press('mode-sign-up');
  await enter(' New.Wearer@Example.com ', PASSWORD, 'sign-up');
  expect(currentPath()).toBe('/welcome');
  expect(screen.getByText('new.wearer@example.com')).toBeOnTheScreen();
  await press('verify-later');
  await press('disclaimer-accept');
  expect(currentPath()).toBe('/setup');
  expect((await server.records('Profile'))[0].data.disclaimerAckAt).toMatch(/^2027-01-06T12:00/);

  await press('close-setup');
  await settle(60_000);
  expect(currentPath()).toBe('/');
  expect(screen.getByText('Set up your plan')).toBeOnTheScreen();
});

test('a wrong password keeps what was typed, and the right one skips the notice and Plan Setup', async () => {
  const email = await accountFromAnotherPhone();
  await openSignedOut();
  await enter(email, 'not the password');
  expect(screen.getByTestId('sign-in-error')).toHaveTextContent(/do not match/);
  expect(screen.getByTestId('email')).toHaveDisplayValue(email);
  expect(screen.getByTestId('password')).toHaveDisplayValue('not the password');

  await enter(email, PASSWORD);
  expect(currentPath()).toBe('/');
  expect(screen.getByTestId('wear-in')).toBeOnTheScreen();
});

test.each([
  ['autofilled', (code) => [code]],
  ['pasted with a space', (code) => [`${code.slice(0, 3)} ${code.slice(3)}`]],
  ['typed in Arabic-Indic digits', (code) => [...code].map((digit) => String.fromCharCode(0x660 + Number(digit)))],
])('a forgotten password is replaced after a code that is %s', async (_, entriesFor) => {
  const email = await accountFromAnotherPhone();
  await openSignedOut();
  fireEvent.changeText(screen.getByTestId('email'), email);
  await press('forgot-password');
  const [, code] = server
    .mailTo(email)
    .at(-1)
    .match(/^Subject: .*?(\d{6})/m);
  // A phone would cut an autofilled code down to the cell's limit.
  expect(screen.getByTestId('code-0').props.maxLength).toBeUndefined();
  for (const [cell, text] of entriesFor(code).entries()) fireEvent.changeText(screen.getByTestId(`code-${cell}`), text);
  await settle(1);

  fireEvent.changeText(screen.getByTestId('new-password'), 'a fresh password');
  await press('save-password');
  expect(currentPath()).toBe('/');
  expect((await server.call('POST', '/auth/login', { email, password: 'a fresh password' })).status).toBe(200);
});

test('a new password that is saved over 15 minutes after its code asks for another, and is then saved', async () => {
  const email = await accountFromAnotherPhone();
  await openSignedOut();
  await signInByCode(email, 'forgot-password');
  fireEvent.changeText(screen.getByTestId('new-password'), 'a fresh password');
  await settle(16 * 60_000);
  await press('save-password');

  await press('send-code');
  fireEvent.changeText(screen.getByTestId('code-0'), latestCodeTo(email));
  await settle(1);
  await settle(1);
  expect(currentPath()).toBe('/');
  expect((await server.call('POST', '/auth/login', { email, password: 'a fresh password' })).status).toBe(200);
});

test('after signing out, a code and the password both still work, and other devices stay signed in', async () => {
  const { id, email } = await signInOnline();
  const logIn = async () => (await server.call('POST', '/auth/login', { email, password: PASSWORD })).body;
  const otherDevice = await logIn();
  await signOut();
  // This phone's proof must come from its sign-in, as the account was made on another.
  await secrets.remove(SECRET_NAMES.deviceProofs);
  await openSignedOut();
  await enter(email, PASSWORD);
  await press('tab-more');
  fireEvent.press(screen.getByText('Account'));
  await settle(1);
  for (const testID of ['sign-out', 'confirm-yes']) await press(testID);
  await signInByCode(email);
  expect(screen.getByTestId('wear-in')).toBeOnTheScreen();
  expect((await logIn()).user).toMatchObject({ id, emailVerified: true });
  const { body } = await server.callWith(otherDevice.accessToken, 'GET', '/sync/pull');
  expect(body.records.filter(({ entity, deleted }) => entity === 'Plan' && !deleted)).toHaveLength(1);
});

test('a doubtful address is questioned, and one with no account is told so', async () => {
  await openSignedOut();
  fireEvent.changeText(screen.getByTestId('email'), 'ann@gmailcom');
  await press('forgot-password');
  expect(screen.getByText(/Did you mean ann@gmail.com\?/)).toBeOnTheScreen();
  expect(server.mailTo('ann@gmailcom')).toEqual([]);
  await signInByCode('ann@gmailcom', 'forgot-password');
  expect(screen.getByTestId('code-question')).toHaveTextContent(/There is no account for ann@gmailcom/);
});

test('a code for a new address makes an account, which opens on the notice', async () => {
  await openSignedOut();
  await signInByCode('first-code@example.com');
  expect(screen.getByTestId('disclaimer-accept')).toBeOnTheScreen();
});

test('a sign-in from before device proofs gets one by refreshing, so a code alone reopens it', async () => {
  const { id, email } = await signInOnline();
  disk.overwrite(STORAGE_KEYS.home(id), undefined);
  await tokenVault.write({ ...(await tokenVault.read()), accessToken: 'expired' });
  await syncNow();
  await signOut();
  await requestCode(email);
  await signInWithCode(email, latestCodeTo(email));
  expect(useTracker.getState().account.user).toMatchObject({ id, emailVerified: true, hasPassword: true });
});

test('a refused sign-in gets one refresh, Welcome says why, and the tap is sent after the next sign-in', async () => {
  const { id, email } = await signInOnline();
  await openApp('/');
  expect(screen.getByTestId('sync-badge')).toHaveTextContent('Synced');
  await tokenVault.write({ userId: id, accessToken: 'expired', refreshToken: 'revoked' });
  await press('wear-in');
  await settle(5000);
  expect(attemptedCalls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  expect(currentPath()).toBe('/welcome');
  expect(screen.getByTestId('signed-out-reason')).toHaveTextContent(/everything on this device has been kept/);

  await enter(email, PASSWORD);
  await settle(5000);
  expect(await server.records('WearSession')).toHaveLength(1);
});

test('an unreachable server leaves the wearer working, also after a restart', async () => {
  await signIn();
  await restart();
  await openApp('/');
  await press('wear-in');
  await settle(60_000);
  expect(screen.getByTestId('sync-badge')).toHaveTextContent('1 pending change');
  expect(currentPath()).toBe('/');
});

test('storage that cannot be read is not taken for a sign-out, and Retry opens it', async () => {
  const userId = await signIn();
  const saved = disk.values.get('account');
  await endSignIn(userId, 'expired');
  disk.overwrite('account', saved);
  await tokenVault.write({ userId, accessToken: 'access', refreshToken: 'refresh' });
  disk.readsFail = true;
  await resumeSession();
  await openApp('/');
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();

  disk.readsFail = false;
  await press('retry');
  expect(screen.getByTestId('wear-in')).toBeOnTheScreen();
});

test('the notice about damaged storage stays until it is dismissed', async () => {
  await signIn();
  await useTracker.getState().account.store.transact((draft) => {
    draft.sync = { ...draft.sync, damaged: true };
  });
  await openApp('/');
  fireEvent.press(within(screen.getByTestId('storage-damaged')).getByRole('button', { name: 'Dismiss' }));
  await settle(1);
  expect(screen.queryByTestId('storage-damaged')).toBeNull();
});

test("Android's Back returns from the code to sign-in, and does not leave the app", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openSignedOut();
  fireEvent.changeText(screen.getByTestId('email'), 'wearer@example.com');
  listen.mockClear();
  await press('use-code');
  expect(screen.getByTestId('code-0')).toBeOnTheScreen();
  if (Platform.OS !== 'android') return;

  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  await settle(1);
  expect(screen.getByTestId('email')).toHaveDisplayValue('wearer@example.com');
});

test('a mistyped address can still be corrected after a long wait for its mail', async () => {
  await openSignedOut();
  await press('mode-sign-up');
  await enter('pateint@example.com', PASSWORD, 'sign-up');
  jest.setSystemTime(Date.now() + 20 * 60_000);
  await press('correct-address');
  fireEvent.changeText(screen.getByTestId('new-address'), 'patient@example.com');
  await press('send-code');
  fireEvent.changeText(screen.getByTestId('code-0'), latestCodeTo('patient@example.com'));
  await settle(1000);
  fireEvent.changeText(screen.getByTestId('current-password'), PASSWORD);
  await press('prove');
  expect((await server.call('GET', '/account')).body).toMatchObject({
    email: 'patient@example.com',
    emailVerified: true,
  });
  expect(screen.getByTestId('disclaimer-accept')).toBeOnTheScreen();
});

test('a code still opens an unverified account on a phone that its records were removed from', async () => {
  const { id, email } = await signInOnline();
  await endSignIn(id, 'expired');
  await openApp('/');
  await press('remove-held');
  await press('confirm-yes');
  expect([...disk.values.keys()].join()).not.toContain(id);
  await requestCode(email);
  await act(() => signInWithCode(email, latestCodeTo(email)));
  expect(useTracker.getState().account.user.id).toBe(id);
});
