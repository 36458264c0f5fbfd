import { changeReminderSettings } from '@/lib/domain/records/settings';
import { perform } from '@/lib/store/state';
import { requestCode, verifyAddress } from '@/lib/sync/account';
import { syncNow } from '@/lib/sync/signed-in';
import { tapIn, tapOut } from '../../support/taps';

import { runAlerts } from '../support/alerts';
import { system } from '../support/fakes/@notifee/react-native';
import { server, signInOnline } from '../support/server';

test('the buttons on the alert hold back the real server’s mail, and silence brings it', async () => {
  runAlerts();
  const { email } = await signInOnline();
  await requestCode(email);
  await verifyAddress(email, /^Subject: .*(\d{6})/m.exec(server.mailTo(email)[0])[1]);
  await perform(changeReminderSettings({ emailOn: true, followUpsOn: false }));

  /** Answers how many alerts and overrun mails there have been by then. */
  async function countsAt(time) {
    jest.setSystemTime(Date.parse(`2027-01-06T${time}Z`));
    await system.fireDueAlarms();
    return [system.sounded.length, server.mailTo(email).length - 1];
  }
  async function tap(edit) {
    await perform(edit);
    await syncNow();
  }
  const press = (button) => system.press(system.sounded.at(-1).notification, button);
  system.wakeApp = async () => false;

  await tap(tapIn());
  await countsAt('12:30');
  await tap(tapOut());
  expect(await countsAt('13:30')).toEqual([1, 0]);
  await press('Back in');
  expect(await countsAt('14:00')).toEqual([1, 0]);

  await tap(tapOut());
  expect(await countsAt('15:00')).toEqual([2, 0]);
  await press('Snooze 10 m');
  expect(await countsAt('15:06')).toEqual([2, 0]);
  expect(await countsAt('15:14')).toEqual([3, 0]);
  expect(await countsAt('15:15')).toEqual([3, 1]);

  await syncNow();
  await press('Snooze 10 m');
  expect(await countsAt('15:31')).toEqual([4, 1]);
});
