import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { setFollowUp } from '@/hooks/useEntryStep';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { heldAccounts } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';
import { signInWithCode, signInWithPassword } from '@/lib/sync/account';
import { chooseServer, findServer } from '@/lib/sync/choose-server';
import { join } from '@/lib/sync/joining';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { afterThisTest } from './support/cleanup';
import { answerCallsWith } from './support/network';
import { addPhoto, startOnline } from './support/photos';
import { openApp, settle } from './support/screens';
import { seed, signOutAfterThisTest } from './support/wearer';

const [HOME, OTHER] = ['http://192.168.1.20:3333', 'https://other.example'];

/** Two servers that sign anybody in, and three hosts that are something else. Answers the calls that they get. */
function standInHosts() {
  const calls = [];
  const ids = { [HOME]: randomUUID(), [OTHER]: randomUUID() };
  const strangers = {
    'https://router.example': { status: 200, data: '<html>Router</html>' },
    'https://old.example': { status: 404, data: { code: 'not_found', message: 'There is nothing at this address.' } },
    'https://down.example': { status: 502, data: 'Bad Gateway' },
  };
  signOutAfterThisTest();
  answerCallsWith(({ baseURL, url, data, headers }) => {
    calls.push({ to: baseURL, text: `${url} ${data} ${headers.get('Authorization')}` });
    if (strangers[baseURL]) return strangers[baseURL];
    const id = ids[baseURL];
    if (url === '/auth/server' && id) return { status: 200, data: { product: 'aligner-tracker' } };
    if (!id || !url.startsWith('/auth/')) throw new AxiosError('Network Error');
    const user = { id, email: 'ann@example.com', emailVerified: baseURL === OTHER, hasPassword: true };
    return { status: 200, data: { user, accessToken: `a-${id}`, refreshToken: `r-${id}`, deviceProof: `p-${id}` } };
  });
  return { calls, ids };
}

async function submit(fields, button) {
  for (const [testID, text] of Object.entries(fields)) fireEvent.changeText(screen.getByTestId(testID), text);
  fireEvent.press(screen.getByTestId(button));
  await settle(1000);
}

test('an address is checked before use, and what is wrong is named', async () => {
  const { calls } = standInHosts();
  await expect(findServer('http://other.example')).rejects.toThrow(/only on a home network/);
  useTracker.setState({ server: 'http://other.example' });
  await expect(signInWithPassword('ann@example.com', 'a password')).rejects.toThrow(/only on a home network/);
  expect(calls).toEqual([]);
  expect(await findServer('192.168.1.20')).toBe(HOME);
  await expect(findServer('192.168.1.21')).rejects.toThrow(/Nothing answered at 192.168.1.21\. .*same network/);
  await expect(findServer('typo.example')).rejects.toThrow(/Nothing answered at typo.example.*certificate/);
  await expect(findServer('router.example')).rejects.toThrow(/not an Aligner Tracker server/);
  await expect(findServer('old.example')).rejects.toThrow(/older release/);
  await expect(findServer('down.example')).rejects.toThrow(/has a problem/);
});

test('with no server yet, signing in asks for one, and an invite link gives both server and invite', async () => {
  const { calls } = standInHosts();
  await resumeSession();
  await openApp('/');
  await submit({ email: 'ann@example.com', password: 'clear trays all day' }, 'sign-in');
  expect(calls).toEqual([]);
  await submit({ 'server-address': 'router.example' }, 'use-server');
  expect(screen.getByText(/not an Aligner Tracker server/)).toBeOnTheScreen();
  await submit({ 'server-address': `Join us: ${HOME}/welcome?invite=abc.DEF` }, 'use-server');
  expect(screen.getByTestId('choose-server')).toHaveTextContent(/192.168.1.20:3333/);
  await submit({}, 'sign-up');
  expect(calls).toContainEqual({ to: HOME, text: expect.stringMatching(/^\/auth\/signup .*"invite":"abc.DEF"/) });
});

test("an account's tokens, proof and id never reach another server", async () => {
  const { calls, ids } = standInHosts();
  await chooseServer(HOME);
  await signInWithPassword('ann@example.com', 'clear trays all day');
  await chooseServer(await findServer('other.example'));
  expect(useTracker.getState().phase).toBe('signed-out');
  await signInWithCode('ann@example.com', '123456');
  await expect(join()).rejects.toThrow(/cannot be reached/);

  const sentTo = (server) => calls.flatMap(({ to, text }) => (to === server ? text : [])).join();
  expect(sentTo(OTHER)).toContain(`Bearer a-${ids[OTHER]}`);
  expect(sentTo(OTHER)).not.toContain(ids[HOME]);
  expect(await heldAccounts()).toContainEqual(expect.objectContaining({ id: ids[HOME], server: HOME }));
});

describe('a photo that only the present server holds', () => {
  async function openSheetWithoutPhoto() {
    setFollowUp(null);
    const user = await startOnline();
    const { id } = await addPhoto();
    await syncNow();
    await flushPhotoUploads();
    const ciphertext = await photoFiles.read(user.id, id);
    await photoFiles.remove(user.id, id);
    await seed([{ entity: 'Profile', id: user.id, data: { disclaimerAckAt: new Date().toISOString() } }]);
    await openApp('/more/account');
    await submit({}, 'choose-server');
    return { ciphertext, held: () => photoFiles.read(user.id, id) };
  }

  test('is fetched before the wearer leaves for another', async () => {
    const { ciphertext, held } = await openSheetWithoutPhoto();
    await submit({ 'server-address': OTHER }, 'use-server');
    expect(useTracker.getState()).toMatchObject({ phase: 'signed-out', server: OTHER });
    expect(await held()).toEqual(ciphertext);
  });

  test('may take long, and a wearer who closes the sheet meanwhile stays signed in', async () => {
    await openSheetWithoutPhoto();
    const { server } = useTracker.getState();
    let finish;
    const write = jest.spyOn(photoFiles, 'write').mockReturnValue(new Promise((resolve) => (finish = resolve)));
    afterThisTest(() => write.mockRestore());
    await submit({ 'server-address': OTHER }, 'use-server');
    await submit({}, 'sheet-close');
    await submit({}, 'confirm-yes');
    finish();
    await settle();
    expect(useTracker.getState()).toMatchObject({ server, account: { user: expect.anything() } });
  });

  test('is asked about when it cannot be had, and a no keeps the sign-in', async () => {
    await openSheetWithoutPhoto();
    const { server } = useTracker.getState();
    const write = jest.spyOn(photoFiles, 'write').mockRejectedValue(new Error('The device is full.'));
    afterThisTest(() => write.mockRestore());
    await submit({ 'server-address': OTHER }, 'use-server');
    expect(screen.getByTestId('confirm')).toHaveTextContent(/1 photo is not on this phone/);
    await submit({}, 'confirm-no');
    expect(useTracker.getState()).toMatchObject({ server, account: { user: expect.anything() } });
    await submit({}, 'use-server');
    await submit({}, 'confirm-yes');
    expect(useTracker.getState()).toMatchObject({ phase: 'signed-out', server: OTHER });
  });
});
