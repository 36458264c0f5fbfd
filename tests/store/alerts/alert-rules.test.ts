import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { changeOutLimit, limitThisBreak } from '@/lib/domain/alerts/break-edits';
import { countdownOf } from '@/lib/domain/alerts/countdown';
import { breakLimits } from '@/lib/domain/wear/days/out-limits';
import { wantedAlerts } from '@/lib/domain/alerts/wanted';
import { glanceOf } from '@/lib/domain/outside/glance';
import { pressEdit } from '@/lib/domain/outside/press';
import { changeReminderSettings, planOf } from '@/lib/domain/records/settings';
import { NEUTRAL_CONVENTIONS as conventions } from '@/lib/domain/time/format';
import { HOUR, toIso } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { addBreak } from '@/lib/domain/wear/edits/log-edits';
import { gapsBetween } from '@/lib/domain/wear/days/breaks';
import { currentBreak, forgetFinishedAlerts } from '@/lib/domain/alerts/overrun';
import { wearViewOf } from '@/lib/domain/wear/view';
import { tapIn, tapOut } from '../../support/taps';

import { TestDevice } from '../support/device';

const viewOf = ({ records, now, zone }) => wearViewOf(records, now, zone);

function alertsOn({ store, records, now, zone }, prefix) {
  const all = wantedAlerts({ records, deviceId: store.snapshot.sync.deviceId, now, zone, conventions });
  return all.filter(({ id }) => id.startsWith(prefix));
}

const timesOf = (device, prefix) => alertsOn(device, prefix).map(({ fireAt }) => toIso(fireAt).slice(8, 16));

/** In since the evening before 11 June, then these taps in turn, beginning with an Out. */
async function afterTaps(...times) {
  const device = await TestDevice.withPlan({ now: '2026-06-10T20:00Z' });
  await device.perform(tapIn());
  device.at('2026-06-11T00:00Z');
  for (const [index, time] of times.entries()) await device.at(time).perform(index % 2 === 0 ? tapOut() : tapIn());
  return device;
}

const startSeries = (kind, startDate) => () => [
  { entity: 'Series', id: randomUUID(), data: { kind, startDate, dailyGoalMin: 480 } },
];

describe('finished breaks', () => {
  const limitsOn = (device) =>
    gapsBetween(viewOf(device), '2026-06-11', '2026-06-11').map(
      breakLimits(planOf(device.records), device.records.Notification),
    );

  test('keep their limit when the plan’s is lowered, while the running one takes the new limit', async () => {
    const device = await afterTaps('08:00', '08:45', '12:00');
    await device.at('12:10').perform(changeOutLimit(30));
    assert.deepEqual(limitsOn(device), [60, 30]);
    await device.at('12:20').perform(tapIn());
    await device.perform(changeOutLimit(90));
    assert.deepEqual(limitsOn(device), [60, 30]);
  });

  test('keep a chosen limit for good, also when the session before is split', async () => {
    const device = await afterTaps('18:00');
    await device.perform(limitThisBreak(120));
    await device.at('19:40').perform(tapIn());
    await device.perform(addBreak({ from: device.instant('12:00'), to: device.instant('13:10') }));
    await device.at('21:00').perform(tapOut());
    await device.at('21:10').perform(tapIn());
    await device.at('2026-07-11T12:00Z').perform(forgetFinishedAlerts);
    assert.deepEqual([limitsOn(device), device.records.Notification.rows().length], [[60, 120, 60], 1]);
  });

  test('leave no Notification after a day', async () => {
    const device = await afterTaps();
    for (let tap = 0; tap < 81; tap += 1) {
      device.now += tap % 2 === 0 ? 7.5 * HOUR : 0.5 * HOUR;
      await device.perform(tap % 2 === 0 ? tapOut() : tapIn());
    }
    const states = device.records.Notification.rows().map(({ data }) => data.state);
    assert.deepEqual(states.sort(), ['cancelled', 'cancelled', 'cancelled', 'scheduled']);
  });
});

describe('the day’s out time', () => {
  test('ending in 20 minutes, with 26 to the limit, gives one quiet notice and one countdown', async () => {
    const device = await afterTaps('08:00', '09:06', '19:00');
    const countdownAt = (time) => {
      const { endsAt, label } = countdownOf(viewOf(device.at(time)), currentBreak(device.records), device.now);
      return `${(endsAt - device.now) / 60_000} m ${label}`;
    };
    assert.equal(countdownAt('19:34'), '20 m of out time left today');
    assert.deepEqual(
      alertsOn(device, 'out-time').map(({ kind, body }) => [kind, body]),
      [['notice', 'Time out after 19:54 comes off your 22 h goal.']],
    );
    assert.equal(currentBreak(device.records).notification.fireAtUtc, toIso(device.instant('20:00')));
    assert.equal(countdownAt('19:55'), '5 m until your limit');
    assert.deepEqual([timesOf(device, 'out-time'), timesOf(device.at('20:00'), 'out-time')], [['11T19:54'], []]);
  });

  test('gives its notice only from 5 minutes after the Out to 5 minutes before the limit', async () => {
    const noticesByBreakfastEnd = {
      '10:10': [],
      '09:56': [],
      '09:55': ['11T19:05'],
      '09:05': ['11T19:55'],
      '09:04': [],
      '08:30': [],
    };
    for (const [backIn, notices] of Object.entries(noticesByBreakfastEnd)) {
      assert.deepEqual(timesOf(await afterTaps('08:00', backIn, '19:00'), 'out-time'), notices, backIn);
    }
  });

  test('is the next day’s, for a long break across midnight after a goal that was met', async () => {
    const device = await afterTaps('23:30');
    await device.perform(limitThisBreak(180));
    assert.deepEqual(timesOf(device, 'out-time'), ['12T02:00']);
  });
});

describe('the treatment', () => {
  test('a pause silences every alert from its first day, and days that are only not counted do not', async () => {
    const device = await afterTaps('22:40');
    await device.perform(addTimeOff({ kind: 'untracked', from: '2026-06-11', to: '2026-06-11' }));
    await device.perform(addTimeOff({ kind: 'pause', from: '2026-06-12', to: null }));
    assert.deepEqual(timesOf(device, 'overrun'), ['11T23:40', '11T23:55']);
    assert.deepEqual(timesOf(device.at('2026-06-12T10:00Z'), ''), []);
  });

  test('full-time retainers are called that', async () => {
    const device = await afterTaps('12:00');
    await device.perform(startSeries('retainer', '2026-06-01'));
    assert.equal(alertsOn(device, 'overrun')[0].title, 'Time to put your retainers back in');
  });

  test('night retainers get no overrun alert, but a reminder at each bedtime unless they are in', async () => {
    const device = await afterTaps('07:00');
    await device.perform(startSeries('night-retainer', '2026-06-11'));
    await device.perform(addTimeOff({ kind: 'pause', from: '2026-06-12', to: '2026-06-13' }));
    assert.deepEqual(timesOf(device, 'overrun'), []);
    assert.deepEqual(timesOf(device, 'bedtime').slice(0, 3), ['11T22:00', '14T22:00', '15T22:00']);

    await device.perform(changeReminderSettings({ bedtimeMinuteOfDay: 30 }));
    assert.deepEqual(timesOf(device, 'bedtime').slice(0, 2), ['12T00:30', '15T00:30']);
    const [{ mark }] = alertsOn(device, 'bedtime');
    await device.at('23:00').perform(pressEdit({ action: 'in', at: device.now, mark }));
    assert.equal(timesOf(device, 'bedtime')[0], '15T00:30');

    const { title, worn, turnsAt } = glanceOf(viewOf(device.at('2026-06-12T05:00Z')), { conventions });
    assert.deepEqual(
      [title, worn.text, worn.goal, turnsAt],
      ['Retainers in', '13 h 00 m', 'Changeover day, not counted', device.instant('12:00')],
    );
  });
});
