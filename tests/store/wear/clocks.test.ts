import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE } from '@/lib/domain/time/units';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { wearState } from '@/lib/domain/wear/timeline/state';
import { correctMistimedTaps, mistimedTaps, pressedAt } from '@/lib/domain/wear/taps/taps';
import { dayTotals } from '@/lib/domain/wear/days/totals';

import { wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { TestDevice } from '../support/device';
import { household } from '../support/phone';

const wornMinutes = ({ view }, first, last) => dayTotals(view, first, last).map(({ wornMs }) => wornMs / MINUTE);
const waiting = (device) =>
  mistimedTaps(device.records, { now: device.now, clockOffset: device.store.snapshot.sync.clockOffset }).map(
    ({ side, at }) => [side, at],
  );

async function lunchOn(device, ...days) {
  for (const day of days) {
    await device.at(`2026-06-${day}T13:00Z`).perform(tapOut());
    assert.equal(wearState(device.records.history).since, device.now);
    await device.at('14:00').perform(tapIn());
  }
}

async function wearing() {
  const device = await TestDevice.withPlan({ now: '2026-06-11T00:00Z' });
  await device.perform(tapIn());
  return device;
}

for (const [name, error] of [
  ['ahead', 3 * DAY],
  ['behind', -3 * DAY],
]) {
  test(`an Out on a clock three days ${name} is set aside, moves no later tap, and can be put right`, async () => {
    const device = await wearing();
    const trueTime = device.instant('08:00');
    device.now = trueTime + error;
    await device.perform(tapOut());
    await device.at('2026-06-11T08:30Z').perform(tapIn());
    await lunchOn(device, 11, 12, 13, 14, 15);
    assert.deepEqual(device.worn.slice(0, 3), ['~00:00-08:00', '08:30-13:00', '14:00-13:00']);
    assert.deepEqual(waiting(device), [['out', trueTime + error]]);

    await device.perform(correctMistimedTaps(-error));
    assert.deepEqual(wornMinutes(device, '2026-06-11', '2026-06-14'), [1350, 1380, 1380, 1380]);
    assert.deepEqual([device.worn[0], waiting(device)], ['00:00-08:00', []]);
  });
}

test('a clock that falls days behind leaves the days that it lands in alone', async () => {
  const device = await wearing();
  await lunchOn(device, 11, 12, 13, 14, 15);
  const { history } = device.records;
  await device.at('2026-06-12T19:00Z').perform(tapOut());
  assert.equal(device.records.history, history);
  await device.at('2026-06-15T20:00Z').perform(correctMistimedTaps(null));
  assert.deepEqual([device.records.history, waiting(device)], [history, []]);
});

test('a session in the future with no events holds up no tap, and can be moved to its real day', async () => {
  const device = await TestDevice.withPlan();
  await device.perform(() => [wornBetween('2026-07-11T08:00Z', '2026-07-11T10:00Z')]);
  await device.perform(tapIn());
  await device.at('13:00').perform(tapOut());
  assert.deepEqual(device.times, ['12:00-13:00']);
  await assert.rejects(device.perform(correctMistimedTaps(0)), /future/);
  await device.perform(correctMistimedTaps(-30 * DAY));
  assert.deepEqual(device.times, ['08:00-10:00', '12:00-13:00']);
});

test('presses that arrive late, twice and out of order each count once, at their own time', async () => {
  const device = await wearing();
  const [out, backIn] = [pressedAt('out', device.instant('08:00')), pressedAt('in', device.instant('08:30'))];
  await lunchOn(device, 11);
  for (const press of [backIn, out, out, backIn]) await device.perform(press);
  assert.deepEqual(device.times, ['00:00-08:00', '08:30-13:00', '14:00-']);
  assert.equal(device.records.WearEvent.rows().length, 5);
});

test('an In on a clock that was reset to years ago leaves the whole history alone', async () => {
  const device = await wearing();
  await lunchOn(device, 11, 12, 13);
  const { history } = device.records;
  await device.at('2020-01-01T00:10Z').perform(tapIn());
  assert.equal(device.records.history.sessions.length, history.sessions.length);
  assert.deepEqual(waiting(device.at('2026-06-13T20:00Z')), [['in', Date.parse('2020-01-01T00:10Z')]]);
});

test('a day of taps from a phone whose date is a day ahead holds up no tap on another', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [right, fast] = phones;
  await right.perform(tapIn());
  fast.skew = DAY;
  for (const [index, time] of ['08:00', '08:30', '13:00', '13:30', '21:00', '21:30'].entries()) {
    at(time);
    await settle();
    await fast.perform(index % 2 ? tapIn() : tapOut());
  }
  await settle();
  at('22:00');
  await right.perform(tapOut());
  assert.deepEqual(right.times, ['07:00-22:00']);
  await right.perform(correctMistimedTaps(-DAY));
  assert.deepEqual(right.times, ['07:00-08:00', '08:30-13:00', '13:30-21:00', '21:30-22:00']);
});

test('days guessed while the clock was ahead hold up no tap, and leave none to fix', async () => {
  const device = (await wearing()).at('2026-06-14T06:00Z');
  await device.perform(answerForgotten(forgottenToAskAbout(device.view), 'usual'));
  await device.at('2026-06-11T07:00Z').perform(tapOut());
  assert.deepEqual([device.times, waiting(device)], [['00:00-07:00'], []]);
});

test('a phone that knows from the server that it is slow doubts its own tap, and not the true ones', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [right, slow] = phones;
  slow.skew = -3 * HOUR;
  for (const [time, tap] of [
    ['08:00', tapIn()],
    ['19:00', tapOut()],
    ['20:00', tapIn()],
  ]) {
    at(time);
    await right.perform(tap);
  }
  at('20:30');
  await settle();
  assert.deepEqual(waiting(slow), []);
  await slow.perform(tapOut());
  await settle();
  for (const phone of phones) {
    assert.deepEqual([phone.times, waiting(phone)], [['08:00-19:00', '20:00-'], [['out', right.instant('17:30')]]]);
  }
  await slow.perform(correctMistimedTaps(3 * HOUR));
  await settle();
  assert.deepEqual(right.times, ['08:00-19:00', '20:00-20:30']);
});
