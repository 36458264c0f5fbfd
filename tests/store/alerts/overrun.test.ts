import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { limitThisBreak, snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { wantedAlerts } from '@/lib/domain/alerts/wanted';
import { pressEdit } from '@/lib/domain/outside/press';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE, toIso } from '@/lib/domain/time/units';
import { addBreak, removeBreak, saveSession } from '@/lib/domain/wear/edits/log-edits';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';
import { tapIn, tapOut } from '../../support/taps';

import { PLAN, TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const clock = (instant) => toIso(instant).slice(11, 16);

const pressAlertButton = (action, mark) => (records, occasion) =>
  pressEdit({ action, at: occasion.now, mark })(records, occasion);

function alertsOn(device) {
  const { records, sync } = device.store.snapshot;
  const { now, zone } = device;
  return wantedAlerts({ records, deviceId: sync.deviceId, now, zone, conventions: NEUTRAL_CONVENTIONS });
}

const overrunsOn = (device) => alertsOn(device).filter(({ kind }) => kind === 'overrun');
const alertTimes = (device) => overrunsOn(device).flatMap(({ fireAt }) => (fireAt > device.now ? clock(fireAt) : []));

/** What the server would mail from. */
const mailTimes = (device) =>
  device.records.Notification.rows().flatMap(({ data }) =>
    data.state === 'scheduled' ? data.fireAtUtc.slice(11, 16) : [],
  );

const setLimit = (outLimitMin) => (records) => [{ entity: 'Plan', id: records.userId, data: { ...PLAN, outLimitMin } }];

function endLastSessionAt(device, end) {
  const { id, from: start } = device.records.history.sessions.at(-1);
  return device.perform(saveSession({ id, from: start, to: device.instant(end) }, NEUTRAL_CONVENTIONS, true));
}

async function wearing(options) {
  const device = await TestDevice.withPlan(options);
  await device.perform(changeReminderSettings({ followUpsOn: false }));
  await device.at('08:00').perform(tapIn());
  return device;
}

async function outAt(time) {
  const device = await wearing();
  await device.at(time).perform(tapOut());
  return device;
}

async function pull(device, from) {
  device.server = from.server ??= new MemoryServer(from.userId);
  await from.server.sync(from);
  await from.server.sync(device);
}

async function secondDevice(first) {
  const second = await new TestDevice({ userId: first.userId, now: toIso(first.now) }).restart();
  await pull(second, first);
  return second;
}

function assertDue(device, times) {
  assert.deepEqual({ alerts: alertTimes(device), mail: mailTimes(device) }, { alerts: times, mail: times });
}

describe('one device', () => {
  test('Out at 12:00 and the limit changed from 60 to 30 at 12:10 gives one alert at 12:30, and In at 12:20 none', async () => {
    const device = await outAt('12:00');
    assertDue(device, ['13:00']);
    assert.ok(device.records.Notification.get(device.records.history.sessions[0].id));
    await device.at('12:10').perform(setLimit(30));
    assertDue(device, ['12:30']);
    await device.at('12:20').perform(tapIn());
    assertDue(device, []);
  });

  test('Out from a new plan alerts', async () => {
    const device = await TestDevice.withPlan();
    await device.perform(tapOut());
    assert.deepEqual(alertTimes(device), ['13:00', '13:15', '13:30', '13:45']);
  });

  test('a limit for one break outranks the plan, and is gone at the next', async () => {
    const device = await outAt('12:00');
    await device.perform(limitThisBreak(120));
    await device.perform(setLimit(30));
    assertDue(device, ['14:00']);
    await device.at('12:40').perform(tapIn());
    await device.at('15:00').perform(tapOut());
    assertDue(device, ['15:30']);
  });

  test('a snooze moves the alert, and never to before the limit', async () => {
    const device = await outAt('12:00');
    await device.at('13:02').perform(snoozeOverrun(10));
    assertDue(device, ['13:12']);
    await device.perform(setLimit(90));
    assertDue(device, ['13:30']);
  });

  test('an undone Out takes its snooze with it, and an undone In brings it back', async () => {
    const device = await outAt('12:00');
    await device.at('13:02').perform(snoozeOverrun(30));
    await device.at('13:05').perform(tapIn());
    await device.perform(undoLastTap);
    assertDue(device, ['13:32']);
    await device.perform(undoLastTap);
    assertDue(device, []);
    await device.at('13:10').perform(tapOut(device.instant('12:20')));
    assertDue(device, ['13:20']);
  });

  test('moving the Out of a snoozed break keeps the record true', async () => {
    const device = await outAt('12:00');
    await device.at('13:02').perform(snoozeOverrun(30));
    await endLastSessionAt(device, '11:50');
    assertDue(device, ['13:32']);
    assert.equal(currentBreak(device.records).notification.outAtUtc, toIso(device.instant('11:50')));
  });

  test('splitting the last session keeps the break and its own limit, and "I wore them" ends it', async () => {
    const device = await outAt('12:00');
    await device.perform(limitThisBreak(20));
    await device.perform(addBreak({ from: device.instant('09:00'), to: device.instant('09:30') }));
    assertDue(device, ['12:20']);
    await device.perform(removeBreak(device.instant('12:00')));
    assertDue(device, []);
  });

  test('a deadline already past keeps only the follow-ups still ahead', async () => {
    const device = await wearing();
    await device.perform(changeReminderSettings({ followUpsOn: true }));
    await device.at('13:20').perform(tapOut(device.instant('12:00')));
    assert.deepEqual(alertTimes(device), ['13:30', '13:45']);
  });

  test('with push off nothing is wanted on the device, and mail is still due', async () => {
    const device = await outAt('12:00');
    await device.perform(changeReminderSettings({ pushOn: false }));
    assert.deepEqual([alertsOn(device), mailTimes(device)], [[], ['13:00']]);
  });

  test('a button acts once, and only on its own break and account', async () => {
    const device = await outAt('12:00');
    const [{ mark }] = overrunsOn(device);
    await device.at('13:01').perform(pressAlertButton('back-in', { ...mark, userId: randomUUID() }));
    await device.perform(pressAlertButton('snooze', mark));
    await device.at('13:04').perform(pressAlertButton('snooze', mark));
    assertDue(device, ['13:11']);
    await device.perform(pressAlertButton('back-in', mark));
    await device.at('15:00').perform(tapOut());
    await device.at('15:05').perform(pressAlertButton('back-in', mark));
    assert.deepEqual(device.times, ['08:00-12:00', '13:04-15:00']);
  });
});

describe('around midnight', () => {
  test('filling in yesterday alerts and mails nobody, even within the limit', async () => {
    const device = await TestDevice.withPlan({ now: '2026-06-12T00:10Z' });
    await device.addSession('2026-06-11T08:00Z', '2026-06-12T00:00Z');
    assertDue(device, []);
    await device.perform(addBreak({ from: Date.parse('2026-06-11T12:00Z'), to: Date.parse('2026-06-11T13:00Z') }));
    await device.perform(setLimit(90));
    assertDue(device, []);
  });

  test('in fixed mode, yesterday is the fixed zone’s', async () => {
    const plan = { tzMode: 'fixed', fixedTz: 'Asia/Tokyo' };
    const device = await TestDevice.withPlan({ now: '2026-06-11T15:10Z', plan });
    await device.addSession('08:00', '14:50');
    assertDue(device, []);
  });

  test('filling in the rest of yesterday does not revive the alert of its last Out', async () => {
    const device = await outAt('20:00');
    await endLastSessionAt(device.at('2026-06-12T00:20Z'), '2026-06-11T23:59Z');
    assertDue(device, []);
  });

  test('correcting a running break, or back-dating the Out, across midnight keeps the alert', async () => {
    const corrected = await outAt('23:30');
    await endLastSessionAt(corrected.at('2026-06-12T00:05Z'), '2026-06-11T23:40Z');
    assertDue(corrected, ['00:40']);

    const backDated = await wearing();
    await backDated.at('2026-06-12T00:10Z').perform(tapOut(Date.parse('2026-06-11T23:55Z')));
    assertDue(backDated, ['00:55']);
  });
});

describe('two devices', () => {
  test('only the device that recorded the Out alerts, whichever one snoozes or ends the break', async () => {
    const phone = await outAt('12:00');
    const tablet = await secondDevice(phone);
    await tablet.at('13:01').perform(snoozeOverrun(10));
    await pull(phone.at('13:01'), tablet);
    assert.deepEqual([alertTimes(phone), alertTimes(tablet)], [['13:11'], []]);
    await tablet.at('13:05').perform(tapIn());
    await pull(phone, tablet);
    assertDue(phone, []);
  });

  test('when both tapped Out and one undoes it, the other keeps its alert', async () => {
    const phone = await wearing();
    const tablet = await secondDevice(phone);
    await tablet.at('12:00').perform(tapOut());
    await phone.at('12:01').perform(tapOut());
    await tablet.at('12:02').perform(undoLastTap);
    await pull(phone, tablet);
    assertDue(phone, ['13:01']);
  });

  for (const order of ['A', 'B']) {
    test(`an Out that a mend hands to a later session keeps its alert and mail when ${order} pulls first`, async () => {
      const a = await wearing();
      const b = await secondDevice(a);
      await a.at('13:00').perform(tapOut());
      await a.at('13:30').perform(tapIn());
      await b.at('16:00').perform(tapOut());
      const [first, second] = order === 'A' ? [a.at('16:01'), b] : [b, a.at('16:01')];
      await pull(first, second);
      assert.equal(currentBreak(first.records).notification.fireAtUtc, toIso(a.instant('17:00')));
      await pull(second, first);
      assertDue(b, ['17:00']);
      assert.deepEqual([alertTimes(a), mailTimes(a)], [[], ['17:00']]);
    });
  }

  test('after any taps, snoozes and pulls, at most one device alerts, at the time that the server holds', async () => {
    const edits = [tapIn(), tapOut(), tapOut(), undoLastTap, snoozeOverrun(30), limitThisBreak(45), setLimit(20), null];
    const steps = fc.array(fc.tuple(fc.nat(1), fc.nat(edits.length - 1), fc.integer({ min: 1, max: 20 })), {
      maxLength: 25,
      size: 'max',
    });
    const property = fc.asyncProperty(steps, async (script) => {
      const first = await wearing();
      const devices = [first, await secondDevice(first)];
      for (const [who, what, minutes] of script) {
        for (const device of devices) device.now += minutes * MINUTE;
        if (edits[what])
          await devices[who].perform(edits[what]).catch((error) => assert.match(error.message, /already in|no tap/));
        else await pull(devices[who], devices[1 - who]);
      }
      for (const who of [0, 1, 0, 1, 0, 1]) await pull(devices[who], devices[1 - who]);

      const [removal, other] = devices.map(({ records }) => currentBreak(records));
      assert.deepEqual(removal, other);
      const alerting = devices.filter((device) => overrunsOn(device).length > 0);
      assert.equal(alerting.length, removal?.notification ? 1 : 0);
      if (removal?.notification) assert.equal(removal.notification.fireAtUtc, toIso(overrunsOn(alerting[0])[0].fireAt));
    });
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });
});
