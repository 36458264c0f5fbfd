import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { changeOutLimit, limitThisBreak } from '@/lib/domain/alerts/break-edits';
import { sendTestAlert } from '@/lib/domain/alerts/wanted';
import { runChewieTimer } from '@/lib/domain/chewies/timer';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { toIso } from '@/lib/domain/time/units';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';

import { wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { system } from '../support/fakes/@notifee/react-native';
import { disk } from '../support/fakes/@react-native-async-storage/async-storage';
import { region } from '../support/fakes/expo-localization';
import { atLunch, heardWhileClosed } from './lunch';
import { Phone, today } from './phone';

const IS_ANDROID = Platform.OS === 'android';
const WHOLE_SERIES = ['13:00', '13:15', '13:30', '13:45'];

describe('the alert', () => {
  test('comes with the app closed, loudly, and is followed up three times', async () => {
    const phone = await atLunch();
    expect(phone.server.mailDue).toEqual(['13:00']);
    expect(await heardWhileClosed(phone)).toEqual(WHOLE_SERIES);
    const { body, android, ios } = system.sounded[0].notification;
    expect(body).toBe('Out since 12:00. Your limit is 1 h.');
    if (IS_ANDROID) expect(android).toMatchObject({ style: { text: body }, showTimestamp: true });
    if (IS_ANDROID) expect(system.channels.get(android.channelId)).toMatchObject({ id: 'overrun', importance: 4 });
    else expect(ios).toMatchObject({ sound: 'default', interruptionLevel: 'timeSensitive' });
  });

  test('comes once each time with the app open, replaces the last, and leaves at the In', async () => {
    const phone = await atLunch();
    await phone.waitUntil('13:16');
    expect([phone.heard, system.shown.size]).toEqual([['13:00', '13:15'], 1]);
    await phone.perform(tapIn());
    expect(system.shown.size).toBe(0);
    expect(await heardWhileClosed(phone)).toEqual(['13:00', '13:15']);
  });

  test('has no follow-ups when they are off, and stops when push is switched off', async () => {
    const phone = await atLunch({ followUpsOn: false });
    expect(await heardWhileClosed(phone)).toEqual(['13:00']);
    await phone.open();
    await phone.perform(limitThisBreak(240));
    await phone.perform(changeReminderSettings({ pushOn: false }));
    expect([system.triggers.size, phone.server.mailDue]).toEqual([0, ['16:00']]);
  });

  test('is not lost when its time is a fraction of a second away', async () => {
    const phone = await Phone.wearing();
    jest.setSystemTime(today('12:00:00.100'));
    await phone.perform(tapOut(today('11:00:00.600')));
    expect(await heardWhileClosed(phone, '12:01')).toEqual(['12:00']);
  });

  test('a test alert and the end of a chewie timer come the same way', async () => {
    const phone = await Phone.wearing();
    await phone.perform(sendTestAlert);
    await phone.perform(runChewieTimer);
    expect(await heardWhileClosed(phone)).toEqual(['12:00', '12:05']);
    expect(system.sounded.map(({ notification }) => notification.title)).toEqual([
      'Test alert',
      'Chewie session finished',
    ]);
  });
});

describe('during a break', () => {
  test('the limit is changed', async () => {
    const phone = await atLunch({ followUpsOn: false });
    await phone.waitUntil('12:10');
    await phone.perform(changeOutLimit(30));
    expect([await heardWhileClosed(phone), phone.server.mailDue]).toEqual([['12:30'], ['12:30']]);
  });

  test('the Out is undone', async () => {
    const phone = await atLunch();
    await phone.perform(undoLastTap);
    expect([await heardWhileClosed(phone), phone.server.mailDue]).toEqual([[], []]);
  });

  test('the In is back-dated', async () => {
    const phone = await atLunch();
    await heardWhileClosed(phone, '13:02');
    await phone.open();
    await phone.perform(tapIn(today('12:30')));
    expect([await heardWhileClosed(phone), phone.server.mailDue, system.shown.size]).toEqual([['13:00'], [], 0]);
  });

  test.each([
    ['11:30', ['12:30', '12:45', '13:00', '13:15'], '12:30'],
    ['10:40', ['12:10', '12:25'], '11:40'],
    ['09:00', [], '10:00'],
  ])('the Out is back-dated to %s', async (time, heard, deadline) => {
    const phone = await Phone.wearing();
    await phone.perform(tapOut(today(time)));
    await phone.waitUntil('12:01');
    expect([await heardWhileClosed(phone), phone.server.mailDue]).toEqual([heard, [deadline]]);
  });

  test('another device taps In, seconds before the limit, while this one is open', async () => {
    const phone = await atLunch();
    await phone.waitUntil('12:59:52');
    await phone.changeElsewhere([wornBetween(toIso(Date.now()), null)]);
    await phone.waitUntil('13:20');
    expect([phone.heard, phone.server.mailDue]).toEqual([[], []]);
  });

  test('another device taps In while this one is closed', async () => {
    const phone = await atLunch();
    await heardWhileClosed(phone, '12:30');
    await phone.changeElsewhere([wornBetween(toIso(Date.now()), null)]);
    await phone.waitUntil('13:20');
    // Android runs the app when it shows the first alert. iOS does not, and nothing else can tell it.
    const heard = IS_ANDROID ? ['13:00'] : ['13:00', '13:15'];
    await phone.open();
    expect([await heardWhileClosed(phone), system.shown.size]).toEqual([heard, 0]);
  });

  test('the app is force-stopped and reopened before the limit', async () => {
    const phone = await atLunch();
    phone.forceStop();
    await phone.waitUntil('12:40');
    await phone.open();
    expect(await heardWhileClosed(phone)).toEqual(WHOLE_SERIES);
  });

  test('the app is force-stopped and reopened after the limit', async () => {
    const phone = await atLunch();
    phone.forceStop();
    await phone.waitUntil('13:20');
    await phone.open();
    await phone.waitUntil('13:21');
    expect(await heardWhileClosed(phone)).toEqual(IS_ANDROID ? ['13:30', '13:45'] : WHOLE_SERIES);
  });

  test('storage cannot be read at a start, which cancels nothing', async () => {
    const phone = await atLunch();
    phone.kill();
    disk.readsFail = true;
    await phone.open();
    expect(await heardWhileClosed(phone)).toEqual(WHOLE_SERIES);
  });

  test.each(['Asia/Dhaka', 'America/Chicago'])('the zone changes to %s', async (zone) => {
    const phone = await atLunch();
    region.timeZone = zone;
    await phone.open();
    expect([await heardWhileClosed(phone), phone.server.mailDue]).toEqual([WHOLE_SERIES, ['13:00']]);
  });

  test('the clock is set back after the alert, which does not come again', async () => {
    const phone = await atLunch({ followUpsOn: false });
    await phone.waitUntil('13:01');
    jest.setSystemTime(today('12:50'));
    await phone.waitUntil('13:05');
    expect(phone.heard).toEqual(['13:00']);
  });

  test('the clock is set forward, and the alert follows it', async () => {
    const phone = await atLunch({ followUpsOn: false });
    jest.setSystemTime(today('12:58'));
    await phone.waitUntil('13:05');
    expect(phone.heard).toEqual(['13:00']);
  });

  test('permission is revoked, and then given back', async () => {
    const phone = await atLunch();
    system.permission = 'denied';
    phone.kill();
    await phone.open();
    await phone.waitUntil('13:05');
    expect([phone.heard, phone.server.mailDue]).toEqual([[], ['13:00']]);
    system.permission = 'granted';
    await phone.open();
    expect(await heardWhileClosed(phone)).toEqual(['13:15', '13:30', '13:45']);
  });

  test('a lunch that syncs hours late reaches the server already cancelled', async () => {
    const phone = await Phone.wearing();
    phone.server.reachable = false;
    await phone.perform(tapOut());
    await heardWhileClosed(phone, '13:05');
    await phone.press('Back in');
    await heardWhileClosed(phone, '17:00');
    phone.server.reachable = true;
    await phone.open();
    const states = phone.server.log.filter(({ entity }) => entity === 'Notification').map(({ data }) => data.state);
    expect([phone.heard, states]).toEqual([['13:00'], ['cancelled']]);
  });

  test('the wearer signs out, which leaves nothing on the phone', async () => {
    const phone = await atLunch();
    await phone.waitUntil('13:01');
    await phone.app.signOut();
    await phone.waitUntil('13:02');
    expect([system.triggers.size, system.shown.size]).toEqual([0, 0]);
  });
});

test('the Notifications that an earlier release left after each break are deleted here and on the server', async () => {
  const phone = await Phone.wearing();
  const data = { kind: 'overrun', state: 'cancelled', fireAtUtc: '2026-10-01T13:00:00.000Z' };
  await phone.perform(() => Array.from({ length: 30 }, () => ({ entity: 'Notification', id: randomUUID(), data })));
  phone.kill();
  await phone.open();
  await phone.app.useTracker.getState().account.store.whenWhole();
  await phone.waitUntil('12:00:01');
  const onServer = phone.server.latest().filter(({ entity, deleted }) => entity === 'Notification' && !deleted);
  expect([phone.records.Notification.rows(), onServer]).toEqual([[], []]);
});
