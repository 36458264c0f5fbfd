import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { limitThisBreak } from '@/lib/domain/alerts/break-edits';
import { eachDate, weekdayOf } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/treatment/counting-edits';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { wordForgotten } from '@/lib/domain/wear/questions/wording';
import { wearState } from '@/lib/domain/records/history/history';
import {
  addMissingTap,
  dismissRepeats,
  likelyTime,
  missingTapToAskAbout,
} from '@/lib/domain/wear/questions/missing-tap';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { undoable } from '@/lib/domain/records/undo';
import { tapIn, tapOut } from '../support/taps';

import { TestDevice } from './support/device';

/** 22 h 05 m on a weekday, and 21 h at the weekend. */
const WEEKDAY = ['07:30', '07:50', '12:30', '13:05', '19:00', '20:00'];
const WEEKEND = ['10:00', '11:00', '19:00', '21:00'];
const [FRIDAY, MONDAY] = ['2026-06-12', '2026-06-15'];

const question = (device) => forgottenToAskAbout(device.records, device.view);
const missingTap = (device) => missingTapToAskAbout(device.records, device.view);
const answer = (device, choice) => device.perform(answerForgotten(question(device), choice));
const weekend = ({ view }) =>
  dayTotals(view, FRIDAY, MONDAY).map(({ wornMs, kind, notCounted }) => `${wornMs / MINUTE} ${notCounted ?? kind}`);

/** Taps faithfully from Monday 1 June until that time on Friday the 12th. */
async function lastTappedAt(lastTime) {
  const device = await TestDevice.withPlan({ now: '2026-06-01T00:00Z' });
  await device.perform(tapIn());
  for (const date of eachDate('2026-06-01', FRIDAY)) {
    for (const [index, time] of (weekdayOf(date) % 6 ? WEEKDAY : WEEKEND).entries()) {
      if (date < FRIDAY || time <= lastTime)
        await device.at(`${date}T${time}Z`).perform(index % 2 ? tapIn() : tapOut());
    }
  }
  return device;
}

const OUTCOMES = [
  ['Out', '19:00', 'usual', ['1325 tapped', '1260 estimated', '1260 estimated', '580 estimated'], 'in'],
  ['Out', '19:00', 'worn', ['1385 tapped', '1440 estimated', '1440 estimated', '600 estimated'], 'in'],
  ['Out', '19:00', 'not-worn', ['1085 tapped', '0 empty', '0 empty', '0 empty'], 'out'],
  ['Out', '19:00', 'uncounted', ['1085 untracked', '0 untracked', '0 untracked', '0 untracked'], 'out'],
  ['In', '13:05', 'usual', ['1325 tapped', '1260 estimated', '1260 estimated', '580 estimated'], 'in'],
  ['In', '13:05', 'worn', ['1385 tapped', '1440 tapped', '1440 tapped', '600 tapped'], 'in'],
  ['In', '13:05', 'not-worn', ['1085 tapped', '0 empty', '0 empty', '0 empty'], 'out'],
  ['In', '13:05', 'uncounted', ['1385 untracked', '1440 untracked', '1440 untracked', '600 untracked'], 'in'],
];

for (const [left, lastTime, choice, days, side] of OUTCOMES) {
  test(`${left} left from Friday to Monday takes the one answer “${choice}”, which can be undone`, async () => {
    const device = (await lastTappedAt(lastTime)).at(`${MONDAY}T10:00Z`);
    const before = weekend(device);
    const { edit, undo } = undoable(answerForgotten(question(device), choice));
    await device.perform(edit);
    assert.deepEqual([weekend(device), wearState(device.records.history).side], [days, side]);
    assert.equal(question(device.at('18:00')), null);
    await device.at('10:00').perform(undo);
    assert.deepEqual(weekend(device), before);
    assert.ok(question(device));
  });
}

describe('the question about a forgotten stretch', () => {
  test('says beforehand what each answer does', async () => {
    const device = (await lastTappedAt('12:30')).at('16:00');
    const { title, answers } = wordForgotten(device.view, question(device), NEUTRAL_CONVENTIONS);
    assert.equal(title, 'No taps since 12:30. What happened?');
    assert.deepEqual(
      answers.map(({ effect }) => effect),
      ['Back in at 13:05', 'Stays as it is', 'Adds 3 h 30 m', '12 Jun'],
    );
  });

  test('waits behind an Out, whose time and alert its answer keeps', async () => {
    const device = await lastTappedAt('13:05');
    await device.at(`${MONDAY}T12:10Z`).perform(tapOut());
    assert.equal(weekend(device)[1], '1440 unconfirmed');
    await answer(device.at('12:11'), 'usual');
    assert.deepEqual(device.times.slice(-2), ['21:00-07:30', '07:50-12:10']);
    assert.equal(currentBreak(device.records).notification.fireAtUtc, `${MONDAY}T13:10:00.000Z`);
  });

  test('outlasts the In that ends the gap, and builds on a lone tap inside it', async () => {
    const device = await lastTappedAt('19:00');
    await device.at('2026-06-14T09:30Z').perform(tapOut());
    await device.at(`${MONDAY}T10:00Z`).perform(tapIn());
    await answer(device, 'usual');
    assert.deepEqual(device.times.slice(-5), ['21:00-09:30', '10:30-19:00', '21:00-07:30', '07:50-10:00', '10:00-']);
  });

  test('keeps the In that was tapped on coming back, when the answer is “Not worn”', async () => {
    const device = await lastTappedAt('13:05');
    await device.at(`${MONDAY}T10:00Z`).perform(tapIn());
    await answer(device.at('10:01'), 'not-worn');
    assert.deepEqual(device.times.slice(-2), ['13:05-19:00', '10:00-']);
    assert.deepEqual([question(device), missingTap(device)], [null, null]);
  });

  test('comes after 24 hours in, and again only after 24 more', async () => {
    const device = await lastTappedAt('13:05');
    assert.equal(question(device.at('2026-06-13T13:05Z')), null);
    await answer(device.at('13:06'), 'worn');
    assert.equal(question(device.at('2026-06-14T13:06Z')), null);
    assert.equal(question(device.at('13:07')).from, Date.parse('2026-06-13T13:06Z'));
  });

  test('leaves alone a long break that was planned, a pause and time off', async () => {
    const dining = await lastTappedAt('19:00');
    await dining.perform(limitThisBreak(240));
    assert.equal(question(dining.at('23:30')), null);
    for (const [kind, lastTime] of [
      ['pause', '19:00'],
      ['untracked', '13:05'],
    ]) {
      const device = await lastTappedAt(lastTime);
      await device.perform(addTimeOff({ kind, from: FRIDAY, to: MONDAY }));
      assert.equal(question(device.at(`${MONDAY}T18:00Z`)), null);
    }
  });
});

describe('a tap on the side already shown', () => {
  const accept = (device, missing = missingTap(device)) =>
    device.perform(addMissingTap(missing, likelyTime(device.view, missing), NEUTRAL_CONVENTIONS));

  test('asks for the Out, and suggests the usual length of a break at that hour', async () => {
    const device = await lastTappedAt('07:50');
    await device.at('13:15').perform(tapIn());
    await accept(device);
    assert.deepEqual([device.times.slice(-2), missingTap(device)], [['07:50-12:40', '13:15-'], null]);
  });

  test('asks for the In, and the answer times the new break from the second Out', async () => {
    const device = await lastTappedAt('07:30');
    await device.at('12:30').perform(tapOut());
    const tooLate = addMissingTap(missingTap(device), device.now, NEUTRAL_CONVENTIONS);
    await assert.rejects(device.perform(tooLate), /between 07:30 and 12:30/);
    await accept(device);
    assert.equal(device.times.at(-1), '07:50-12:30');
    assert.equal(currentBreak(device.records).notification.fireAtUtc, `${FRIDAY}T13:30:00.000Z`);
  });

  test('still asks after later taps', async () => {
    const device = await lastTappedAt('07:30');
    await device.at('12:30').perform(tapOut());
    await device.at('13:00').perform(tapIn());
    await accept(device);
    assert.deepEqual(device.times.slice(-2), ['07:50-12:30', '13:00-']);
  });

  test('asks nothing within two minutes, or once dismissed', async () => {
    const device = await lastTappedAt('07:50');
    await device.at('07:52').perform(tapIn());
    assert.equal(missingTap(device), null);
    await device.at('09:00').perform(tapIn());
    await device.perform(dismissRepeats(missingTap(device)));
    assert.deepEqual([missingTap(device), device.times.at(-1)], [null, '07:50-']);
  });
});

describe('with night retainers', () => {
  async function sleeper() {
    const device = await TestDevice.withPlan({ now: '2026-06-01T00:00Z' });
    const series = { kind: 'night-retainer', startDate: '2026-06-01', dailyGoalMin: 480 };
    await device.perform((_, { newId }) => [{ entity: 'Series', id: newId(), data: series }]);
    for (const date of eachDate('2026-06-08', FRIDAY)) {
      if (date > '2026-06-08') await device.at(`${date}T06:30Z`).perform(tapOut());
      if (date < FRIDAY) await device.at(`${date}T22:00Z`).perform(tapIn());
    }
    return device;
  }

  test('the daytime and a late night are no forgotten tap, and missed nights are filled in as nights', async () => {
    const device = await sleeper();
    assert.equal(question(device.at('2026-06-13T02:00Z')), null);
    await answer(device.at(`${MONDAY}T15:00Z`), 'usual');
    assert.deepEqual(weekend(device), ['510 estimated', '510 estimated', '510 estimated', '0 empty']);
    assert.deepEqual([wearState(device.records.history).side, question(device)], ['out', null]);
  });

  test('an In left running becomes nights, and a lone Out in the morning suggests the usual bedtime', async () => {
    const device = await sleeper();
    await device.at('22:00').perform(tapIn());
    await answer(device.at(`${MONDAY}T15:00Z`), 'usual');
    assert.deepEqual(weekend(device), ['510 tapped', '510 estimated', '510 estimated', '0 empty']);
    await device.at('2026-06-16T06:20Z').perform(tapOut());
    assert.equal(likelyTime(device.view, missingTap(device)), Date.parse(`${MONDAY}T22:00Z`));
  });
});
