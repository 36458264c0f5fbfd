import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wantedAlerts } from '@/lib/domain/alerts/wanted';
import { pressEdit } from '@/lib/domain/outside/press';
import { eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { describeDay } from '@/lib/domain/wear/days/day';
import { outlookOf } from '@/lib/domain/wear/days/outlook';
import { headlineOf, ringLabel, spareTimeLine } from '@/lib/domain/wear/days/outlook-wording';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { saveSession } from '@/lib/domain/wear/edits/log-edits';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { wordForgotten } from '@/lib/domain/wear/questions/wording';
import { shownState } from '@/lib/domain/wear/timeline/state';

import { tapIn, tapOut } from '../../support/taps';
import { TestDevice } from '../support/device';

const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;
const nights = ({ view }, first, last) =>
  dayTotals(view, june(first), june(last)).map((day) => `${day.wornMs / MINUTE} ${day.notCounted ?? day.kind}`);
const question = ({ view }) => forgottenToAskAbout(view);
const addSeries =
  (data) =>
  (_, { newId }) => [{ entity: 'Series', id: newId(), data }];

function ring({ view }) {
  const outlook = outlookOf(view);
  return `${ringLabel(view, outlook, NEUTRAL_CONVENTIONS)} ${outlook.day.wornMs / MINUTE}`;
}

async function onNights(startDate, more) {
  const device = await TestDevice.withPlan({ now: '2026-05-30T00:00Z' });
  await device.perform(addSeries({ kind: 'night-retainer', startDate, dailyGoalMin: 480, ...more }));
  return device;
}

/** In from 22:00 to 06:30 on the nights of the 8th to the 11th. */
async function sleeper() {
  const device = await onNights(june(1));
  for (const day of [8, 9, 10, 11]) {
    await device.at(`${june(day)}T22:00Z`).perform(tapIn());
    await device.at(`${june(day + 1)}T06:30Z`).perform(tapOut());
  }
  return device;
}

test('a sleep from 08:00 to 16:00 is one night, and the ring does not reset at noon', async () => {
  const device = await onNights(june(1));
  await device.at(`${june(12)}T08:00Z`).perform(tapIn());
  assert.equal(ring(device.at('13:00')), 'Tonight 300');
  await device.at('16:00').perform(tapOut());
  assert.deepEqual([nights(device, 11, 12), ring(device)], [['480 tapped', '0 empty'], 'Last night 480']);
});

test('a night joins the average only once its sleep has ended, or is assumed to have', async () => {
  const device = await sleeper();
  await device.at('22:00').perform(tapIn());
  const averageAt = (time) => {
    const { days, sumMs } = trailingAverage(device.at(`${june(13)}T${time}Z`).view, 4);
    return [days.at(-1).date, sumMs / 4 / MINUTE];
  };
  assert.deepEqual(
    [averageAt('13:00'), averageAt('14:01')],
    [
      [june(11), 510],
      [june(12), 510],
    ],
  );
});

test('a wearer who always wakes at 07:00 is assumed to, however their bedtime varies', async () => {
  const device = await onNights(june(1));
  for (const [day, bedtime] of [
    [8, '22:00'],
    [9, '23:45'],
  ]) {
    await device.at(`${june(day)}T${bedtime}Z`).perform(tapIn());
    await device.at(`${june(day + 1)}T07:00Z`).perform(tapOut());
  }
  await device.at('23:00').perform(tapIn());
  assert.deepEqual(nights(device.at(`${june(11)}T18:00Z`), 10, 10), ['480 estimated']);
});

test('by day the ring shows last night, and from the evening tonight', async () => {
  const device = await sleeper();
  assert.deepEqual([ring(device.at('15:00')), ring(device.at('20:00'))], ['Last night 510', 'Tonight 0']);
});

test('one tap a night is enough: the usual waking is assumed, and the next reminder still comes', async () => {
  const device = await sleeper();
  await device.at('22:15').perform(tapIn());
  const { records, sync } = device.store.snapshot;
  const situation = {
    records,
    deviceId: sync.deviceId,
    now: device.now,
    zone: 'UTC',
    conventions: NEUTRAL_CONVENTIONS,
  };
  assert.equal(wantedAlerts(situation).find(({ id }) => id.startsWith('bedtime')).id, `bedtime-${june(13)}`);

  assert.equal(shownState(device.at(`${june(13)}T15:00Z`).view).side, 'out');
  for (const day of [13, 14])
    await device.at(`${june(day)}T22:00Z`).perform(pressEdit({ action: 'toggle', at: device.now }));
  device.at(`${june(15)}T15:00Z`);
  assert.deepEqual(
    [nights(device, 12, 14), question(device)],
    [['495 estimated', '510 estimated', '510 estimated'], null],
  );
  assert.equal(ring(device), 'Last night 510');

  const { id, from } = describeDay(device.view, june(13)).sessions[0].spell;
  await device.perform(saveSession({ id, from, to: Date.parse(`${june(14)}T08:00Z`) }, NEUTRAL_CONVENTIONS));
  assert.deepEqual(nights(device, 12, 14), ['495 estimated', '600 estimated', '510 estimated']);
});

for (const [choice, night] of [
  ['usual', '510 estimated'],
  ['not-worn', '0 empty'],
]) {
  test(`a night with no tap is one question, answered “${choice}”`, async () => {
    const device = await sleeper();
    assert.equal(question(device.at(`${june(13)}T02:00Z`)), null);
    device.at('09:00');
    assert.equal(wordForgotten(device.view, question(device), NEUTRAL_CONVENTIONS).title, 'Wore them last night?');
    await device.perform(answerForgotten(question(device), choice));
    assert.deepEqual([nights(device, 12, 12), question(device.at('21:00'))], [[night], null]);
    assert.equal(shownState(device.view).side, 'out');
  });
}

test('the nights after an In that was left running are asked about, and filled in as nights', async () => {
  const device = await sleeper();
  await device.at('22:00').perform(tapIn());
  device.at(`${june(15)}T15:00Z`);
  assert.deepEqual(nights(device, 12, 14), ['510 estimated', '0 empty', '0 empty']);
  await device.perform(answerForgotten(question(device), 'usual'));
  assert.deepEqual(nights(device, 12, 15), ['510 estimated', '510 estimated', '510 estimated', '0 empty']);
  assert.equal(question(device), null);
});

test('a lone Out in the morning assumes the usual bedtime', async () => {
  const device = await sleeper();
  await device.at(`${june(13)}T06:20Z`).perform(tapOut());
  assert.deepEqual(nights(device, 12, 12), ['500 estimated']);
});

test('at three nights a week, the first four empty nights of each week are not counted, or asked about', async () => {
  const device = await onNights(june(1), { nightsPerWeek: 3 });
  for (const day of [2, 4, 6, 9]) await device.at(`${june(day + 1)}T09:00Z`).addSession(`${june(day)}T23:00Z`, '07:00');
  assert.equal(question(device.at(`${june(12)}T13:00Z`)), null);
  device.at(`${june(15)}T13:00Z`);
  const off = '0 night-off';
  assert.deepEqual(nights(device, 8, 14), [off, '480 tapped', off, off, off, '0 empty', '0 empty']);
  assert.deepEqual(nights(device, 12, 13), [off, '0 empty']);
  assert.equal(trailingAverage(device.view, 7).averageMs / MINUTE, 160);
});

test('the day of a switch, either way, shows its wear and is not counted, and no minute is in two totals', async () => {
  const device = await onNights(june(10));
  await device.perform(addSeries({ kind: 'retainer', startDate: june(12), dailyGoalMin: 1320 }));
  const taps = ['09T20:00', '10T11:30', '10T22:00', '11T06:00', '11T22:00', '12T07:00', '12T08:00', '13T01:00'];
  for (const [index, time] of taps.entries())
    await device.at(`2026-06-${time}Z`).perform(index % 2 ? tapOut() : tapIn());
  device.at(`${june(13)}T02:00Z`);
  assert.deepEqual(nights(device, 9, 13), ['240 tapped', '1170 switch', '540 tapped', '960 switch', '60 tapped']);
  for (const date of eachDate(june(9), june(13))) {
    const { outMs, breaks } = describeDay(device.view, date);
    assert.ok(outMs >= 0 && breaks.every(({ onDay }) => onDay.to >= onDay.from), date);
  }
});

test('the morning of a changeover meets no night’s goal, and its total is not called today’s on the next day', async () => {
  const device = await onNights(june(13));
  const words = () => [ring(device), headlineOf(outlookOf(device.view), false), spareTimeLine(outlookOf(device.view))];
  await device.at(`${june(12)}T19:50Z`).perform(tapIn());
  await device.at(`${june(13)}T09:30Z`).perform(tapOut());
  assert.deepEqual(words(), ['Worn today 570', 'Out until bedtime.', 'Changeover day, not counted']);
  await device.at('22:30').perform(tapIn());
  device.at(`${june(14)}T08:00Z`);
  assert.deepEqual(words(), ['Sat 13 Jun 1140', 'In for the night.', 'Changeover day, not counted']);
});
