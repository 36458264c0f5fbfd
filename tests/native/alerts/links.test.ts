import { Platform } from 'react-native';

import { setUpChanges } from '../../support/records';
import { disk } from '../support/fakes/@react-native-async-storage/async-storage';
import { iconMenu } from '../support/fakes/expo-quick-actions';
import { Phone } from './phone';

test('a link that starts the app records its tap, says so and sets the alert', async () => {
  const phone = await Phone.wearing();
  phone.kill();
  expect(await phone.followLink('alignertracker://out')).toBe('/');
  expect(phone.report).toMatchObject({ kind: 'saved', message: 'Out recorded at 12:00' });
  expect([phone.sessions, phone.server.mailDue]).toEqual([['08:00-12:00'], ['13:00']]);
  phone.kill();
  await phone.waitUntil('13:01');
  expect(phone.heard).toEqual(['13:00']);
});

test('a sticker that is read twice toggles once, and toggles back later', async () => {
  const phone = await Phone.wearing();
  await phone.followLink('alignertracker://toggle');
  await phone.waitUntil('12:00:02');
  await phone.followLink('alignertracker://toggle');
  expect(phone.sessions).toEqual(['08:00-12:00']);
  phone.kill();
  await phone.waitUntil('12:30');
  await phone.followLink('AlignerTracker:///Toggle/');
  expect(phone.sessions).toEqual(['08:00-12:00', '12:30-']);
});

test('any other link is left to the router', async () => {
  const phone = await Phone.wearing();
  expect(await phone.followLink('alignertracker://more/out')).toBe('alignertracker://more/out');
  expect(phone.sessions).toEqual(['08:00-']);
});

test('taps made while storage cannot be read outlast the app, and are saved with their own times', async () => {
  const phone = await Phone.wearing();
  disk.readsFail = true;
  for (const time of ['12:10', '12:40']) {
    phone.kill();
    await phone.waitUntil(time);
    await phone.followLink('alignertracker://toggle');
    expect(phone.report.title).toBe(`Your tap at ${time} is not saved yet`);
  }
  phone.kill();
  await phone.waitUntil('14:00');
  disk.readsFail = false;
  await phone.open();
  expect(phone.sessions).toEqual(['08:00-12:10', '12:40-']);
});

describe('before there is a plan', () => {
  async function tappedInWithoutPlan() {
    const phone = await Phone.wearing();
    await phone.app.signOut();
    await phone.signIn(null);
    await phone.followLink('alignertracker://in');
    expect([phone.report.body, phone.sessions]).toEqual(['It will be added when you have set up your plan.', []]);
    return phone;
  }

  test('a tap waits for one', async () => {
    const phone = await tappedInWithoutPlan();
    await phone.waitUntil('12:02');
    await phone.perform(({ userId }) => setUpChanges(userId, {}, Date.now(), 'UTC'));
    expect(phone.sessions).toEqual(['12:00-']);
  });

  test('a waiting tap never reaches the next account, nor does one made while signed out', async () => {
    const phone = await tappedInWithoutPlan();
    await phone.app.signOut();
    await phone.followLink('alignertracker://out');
    expect(phone.report.title).toBe('Your tap at 12:00 was not saved');
    await phone.signIn();
    expect(phone.sessions).toEqual([]);
  });
});

if (Platform.OS === 'ios') {
  test('the icon’s shortcuts work on a closed app and an open one', async () => {
    const phone = await Phone.wearing();
    phone.kill();
    iconMenu.choose('out');
    await phone.open();
    await phone.waitUntil('12:02');
    iconMenu.choose('in');
    await phone.open();
    expect(phone.sessions).toEqual(['08:00-12:00', '12:02-']);
  });
}
