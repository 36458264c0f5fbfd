import { Platform } from 'react-native';

import { changeOutLimit } from '@/lib/domain/alerts/break-edits';

import { tapOut } from '../../support/taps';
import { system } from '../support/fakes/@notifee/react-native';
import { disk } from '../support/fakes/@react-native-async-storage/async-storage';
import { atLunch, heardWhileClosed } from './lunch';
import { today } from './phone';

const IS_ANDROID = Platform.OS === 'android';

describe('from the alert, with the app closed', () => {
  async function alerted() {
    const phone = await atLunch();
    await heardWhileClosed(phone, '13:02');
    phone.kill();
    return phone;
  }

  test('"Back in" is saved and synced once, though it runs twice', async () => {
    const phone = await alerted();
    await Promise.all([phone.press('Back in'), phone.press('Back in')]);
    expect([await heardWhileClosed(phone), phone.server.mailDue]).toEqual([['13:00'], []]);
    await phone.open();
    expect(phone.sessions).toEqual(['08:00-12:00', '13:02-']);
  });

  test('"Snooze" moves the alert, its follow-ups and the mail once, though it runs twice', async () => {
    const phone = await alerted();
    await phone.press('Snooze 10 m');
    await heardWhileClosed(phone, '13:05');
    await phone.press('Snooze 10 m');
    expect(await heardWhileClosed(phone)).toEqual(['13:00', '13:12', '13:27', '13:42', '13:57']);
    expect(phone.server.mailDue).toEqual(['13:12']);
  });

  test('an app that was in the background does not overwrite the button', async () => {
    const phone = await atLunch();
    phone.onScreen = false;
    phone.app.setAppState('background');
    await phone.waitUntil('13:02');
    await phone.press('Back in');
    await phone.open();
    await phone.perform(changeOutLimit(90));
    expect([phone.sessions, await heardWhileClosed(phone)]).toEqual([['08:00-12:00', '13:02-'], ['13:00']]);
  });

  test('an old button does nothing to a later break, or to the next account', async () => {
    const phone = await alerted();
    await phone.press('Back in');
    await phone.waitUntil('13:30');
    await phone.perform(tapOut());
    await phone.press('Back in');
    expect(phone.sessions).toEqual(['08:00-12:00', '13:02-13:30']);

    await phone.app.signOut();
    await phone.press('Back in');
    await phone.signIn();
    await phone.perform(tapOut(today('12:00')));
    await phone.press('Back in');
    expect([phone.sessions, phone.heard]).toEqual([['12:00-12:00'], ['13:00']]);
  });

  test('a button that could not be saved says so, and the follow-ups go on', async () => {
    const phone = await alerted();
    disk.writesLeft = 0;
    await phone.press('Back in');
    // On iOS the button has opened the app, which says it on screen.
    const { title } = IS_ANDROID ? system.sounded.at(-1).notification : phone.report;
    expect(title).toBe('Your tap at 13:02 is not saved yet');
    expect(await heardWhileClosed(phone, '13:20')).toEqual(
      IS_ANDROID ? ['13:00', '13:02', '13:15'] : ['13:00', '13:15'],
    );
    disk.writesLeft = Infinity;
    await phone.open();
    expect(phone.sessions).toEqual(['08:00-12:00', '13:02-']);
  });

  test('a tap opens the Dashboard', async () => {
    const phone = await alerted();
    await phone.press();
    expect(phone.app.useTappedRoute.getState()).toBe('/');
  });
});
