import { changeReminderSettings } from '@/lib/domain/records/settings';
import { tapOut } from '../../support/taps';

import { system } from '../support/fakes/@notifee/react-native';
import { Phone, today } from './phone';

async function outWithoutExactAlarms(settings = { followUpsOn: false }) {
  system.exactAlarms = false;
  const phone = await Phone.wearing({ outLimitMin: 5 });
  await phone.perform(changeReminderSettings(settings));
  await phone.perform(tapOut());
  return phone;
}

test('without exact alarms, a closed app still alerts, late', async () => {
  const phone = await outWithoutExactAlarms();
  phone.kill();
  await phone.waitUntil('13:00');
  expect(phone.heard).toEqual(['12:15']);
});

test('without exact alarms, an open app is punctual and the late alarm does not repeat it', async () => {
  const phone = await outWithoutExactAlarms();
  await phone.waitUntil('12:05:03');
  expect(phone.heard).toEqual(['12:05']);
  phone.kill();
  await phone.waitUntil('13:00');
  expect(phone.heard).toEqual(['12:05']);
});

test('a start after the limit leaves an inexact alarm that is still on its way', async () => {
  const phone = await outWithoutExactAlarms();
  phone.kill();
  await phone.waitUntil('12:08');
  await phone.open();
  await phone.waitUntil('12:20');
  expect(phone.heard).toEqual(['12:15']);
});

test('a clock set past several alerts gives only the latest', async () => {
  Object.assign(system, { inexactDelay: 3_600_000, workDelay: 3_600_000 });
  const phone = await outWithoutExactAlarms({ followUpsOn: true });
  jest.setSystemTime(today('12:40'));
  await phone.waitUntil('12:41');
  expect(phone.heard).toEqual(['12:40']);
});

test('allowing exact alarms during a break makes its alert exact', async () => {
  const phone = await outWithoutExactAlarms();
  system.exactAlarms = true;
  await phone.open();
  phone.kill();
  await phone.waitUntil('13:00');
  expect(phone.heard).toEqual(['12:05']);
});

test('the permission is read at each Out, as an exact alarm would be dropped without it', async () => {
  const phone = await Phone.wearing({ outLimitMin: 5 });
  system.exactAlarms = false;
  await phone.perform(tapOut());
  phone.kill();
  await phone.waitUntil('12:16');
  expect(phone.heard).toEqual(['12:15']);
});

test('the running timer is off by default; switched on, it is silent and its button is the next tap', async () => {
  const phone = await Phone.wearing();
  await phone.perform(tapOut());
  expect(system.shown.size).toBe(0);
  await phone.perform(changeReminderSettings({ shadeTimerOn: true }));
  const [timer] = system.shown.values();
  expect(timer.android).toMatchObject({ ongoing: true, showChronometer: true, timestamp: today('12:00') });

  phone.kill();
  await phone.waitUntil('12:20');
  await phone.press('Back in', timer);
  const [whileIn] = system.shown.values();
  expect(whileIn).toMatchObject({
    title: 'Aligners in',
    body: 'Since Wed 12:20',
    android: { timestamp: today('12:20') },
  });
  phone.kill();
  await phone.waitUntil('12:30');
  await phone.press('Take out', whileIn);
  expect([phone.sessions, system.shown.size, phone.heard]).toEqual([['08:00-12:00', '12:20-12:30'], 1, []]);
});

test('the running timer comes back after a restart, until it is switched off', async () => {
  const phone = await Phone.wearing();
  await phone.perform(changeReminderSettings({ shadeTimerOn: true }));
  phone.restart();
  await phone.waitUntil('12:15');
  expect([...system.shown.values()].map(({ title }) => title)).toEqual(['Aligners in']);
  await phone.perform(changeReminderSettings({ shadeTimerOn: false }));
  phone.kill();
  await phone.waitUntil('13:00');
  expect(system.shown.size).toBe(0);
});

test('when every alarm is missed, one follow-up still comes', async () => {
  system.missesAlarms = true;
  const phone = await Phone.wearing();
  await phone.perform(tapOut());
  phone.kill();
  await phone.waitUntil('13:20');
  expect(phone.heard).toEqual(['13:15']);
});
