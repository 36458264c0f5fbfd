import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { localPushChannel } from '@/lib/alerts/push-channel';
import { sendTestAlert } from '@/lib/domain/alerts/wanted';
import { runChewieTimer } from '@/lib/domain/chewies/timer';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { toIso } from '@/lib/domain/time/units';

import { wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { system } from '../support/fakes/@notifee/react-native';
import { region } from '../support/fakes/expo-localization';
import { Phone } from './phone';

const sounded = () => system.sounded.map(({ at, notification }) => `${toIso(at).slice(5, 16)} ${notification.title}`);
const pendingIds = (prefix) => [...system.triggers.keys()].filter((id) => id.startsWith(prefix));

/** Aligner 2 starts on 8 January. */
const CHANGE_ON_FRIDAY = { startDate: '2027-01-01', defaultDays: 7 };

test('a change gives its notice and its due alert at 09:00, with the app closed', async () => {
  const phone = await Phone.wearing(CHANGE_ON_FRIDAY);
  phone.kill();
  await phone.waitUntil('2027-01-08T10:00Z');
  expect(sounded()).toEqual(['01-07T09:00 Change to aligner 2 tomorrow', '01-08T09:00 Change to aligner 2 today']);
});

test('the due alert can come at bedtime, and its button marks the change once with the app closed', async () => {
  const phone = await Phone.wearing(CHANGE_ON_FRIDAY);
  await phone.perform(changeReminderSettings({ changeMinuteOfDay: 22 * 60 }));
  phone.kill();
  await phone.waitUntil('2027-01-08T22:05Z');
  expect(sounded()).toEqual(['01-07T09:00 Change to aligner 2 tomorrow', '01-08T22:00 Change to aligner 2 today']);
  for (const time of ['2027-01-08T22:06Z', '2027-01-09T00:30Z']) {
    phone.kill();
    await phone.waitUntil(time);
    await phone.press('I’ve switched');
  }
  expect(phone.records.Stage.rows().flatMap(({ data }) => data.changedOn ?? [])).toEqual(['2027-01-08']);
});

test('the due alert gives the facts that were known when the app last ran, and the day that they reach', async () => {
  const phone = await Phone.wearing(CHANGE_ON_FRIDAY);
  await phone.perform(() =>
    [1, 2, 3, 4, 5].map((day) => wornBetween(`2027-01-0${day}T00:00Z`, `2027-01-0${day}T21:00Z`)),
  );
  phone.kill();
  await phone.waitUntil('2027-01-08T10:00Z');
  expect(system.sounded.at(-1).notification.body).toMatch(
    /^Aligner 1, 1 Jan to 5 Jan: 21 h 00 m a day\. Over 5 days, 5 h less than your goal\. Aligner 2 of/,
  );
});

test('the notice that the out time is used up makes no sound, and its button ends the break', async () => {
  const phone = await Phone.wearing();
  await phone.perform(() => [wornBetween('2027-01-06T00:00Z', '2027-01-06T06:20Z')]);
  await phone.perform(tapOut());
  phone.kill();
  await phone.waitUntil('12:21');
  const [notice] = system.shown.values();
  expect([notice.title, phone.heard]).toEqual(['Today’s out time is used up', []]);
  await phone.press('Back in', notice);
  expect(phone.sessions.at(-1)).toBe('12:21-');
});

test('acceptance 11: six hours east, the next change reminder comes at 09:00 there', async () => {
  const phone = await Phone.wearing(CHANGE_ON_FRIDAY);
  region.timeZone = 'Asia/Dhaka';
  await phone.open();
  phone.kill();
  await phone.waitUntil('2027-01-07T10:00Z');
  expect(sounded()).toEqual(['01-07T03:00 Change to aligner 2 tomorrow']);
});

test('a notice that says "tomorrow" leaves at midnight', async () => {
  const phone = await Phone.wearing(CHANGE_ON_FRIDAY);
  for (const [time, shown] of [
    ['2027-01-07T23:50Z', ['change_due-2027-01-07']],
    ['2027-01-08T00:10Z', []],
  ]) {
    phone.kill();
    await phone.waitUntil(time);
    await phone.open();
    expect([...system.shown.keys()]).toEqual(shown);
  }
});

test('a tap opens the screen where the reminder is dealt with', async () => {
  const phone = await Phone.wearing({ alignerCount: 2 });
  await phone.perform(runChewieTimer);
  const opened = [];
  for (const kind of ['change_due', 'toothbrush', 'cleaning', 'chewie']) {
    phone.kill();
    await system.press(system.triggers.get(pendingIds(kind)[0]).notification);
    opened.push(phone.app.useTappedRoute.getState());
  }
  expect(opened).toEqual(['/', '/calendar', '/calendar', '/more/chewies']);
});

test('a care event moves its reminder', async () => {
  const phone = await Phone.wearing({ startDate: '2026-12-01' });
  expect(pendingIds('toothbrush')[0]).toBe('toothbrush-2027-03-01');
  await phone.perform(() => [
    { entity: 'CareEvent', id: randomUUID(), data: { type: 'toothbrush', date: '2027-01-06' } },
  ]);
  expect(pendingIds('toothbrush')[0]).toBe('toothbrush-2027-04-06');
});

test('an 80-tray plan leaves room under the cap for everything else at once', async () => {
  const phone = await Phone.wearing({ alignerCount: 80, defaultDays: 7 });
  await phone.perform(changeReminderSettings({ toothbrushCycleDays: 1 }));
  for (const edit of [tapOut(), runChewieTimer, sendTestAlert]) await phone.perform(edit);
  expect(['overrun', 'chewie', 'test'].map((prefix) => pendingIds(prefix).length)).toEqual([4, 1, 1]);
  expect(system.triggers.size).toBeGreaterThan(40);
  expect(system.triggers.size).toBeLessThanOrEqual(50);
});

test('a tap touches only its own alerts, and an idle minute none', async () => {
  const phone = await Phone.wearing({ alignerCount: 80, defaultDays: 7 });
  const callsFor = async (action) => {
    system.calls = [];
    await action();
    return system.calls.length;
  };
  expect(await callsFor(() => phone.perform(tapOut()))).toBe(Platform.OS === 'android' ? 7 : 5);
  expect(await callsFor(() => phone.waitUntil('12:02'))).toBe(0);
  expect(await callsFor(() => phone.perform(tapIn()))).toBe(1);
});

test('the local push channel has no token, and a real one follows the sign-in and prompts a pull', async () => {
  expect(await localPushChannel.register()).toBeNull();

  const phone = await Phone.wearing();
  const channel = { register: jest.fn(), unregister: jest.fn(), onReceive: jest.fn() };
  jest.requireActual('@/lib/alerts/push-channel').runPushChannel(channel);
  await phone.app.signOut();
  await phone.signIn();
  expect([channel.unregister.mock.calls.length, channel.register.mock.calls.length]).toEqual([1, 1]);

  const id = randomUUID();
  await phone.changeElsewhere([{ entity: 'CareEvent', id, data: { type: 'checkup', date: '2027-01-06' } }]);
  channel.onReceive.mock.calls[0][0]({});
  await phone.waitUntil('12:00:01');
  expect(phone.records.CareEvent.get(id)).toBeDefined();
});
