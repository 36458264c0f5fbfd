import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { limitThisBreak } from '@/lib/domain/alerts/break-edits';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { undoable } from '@/lib/domain/records/undo';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { addBreak, deleteSession, moveBreak, removeBreak } from '@/lib/domain/wear/edits/log-edits';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { wordForgotten } from '@/lib/domain/wear/questions/wording';
import { reverseLastTap } from '@/lib/domain/wear/taps/taps';
import { wearState } from '@/lib/domain/wear/timeline/state';

import { tapIn, tapOut } from '../../support/taps';
import { FRIDAY, lastTappedAt, MONDAY } from '../support/habitual';
import { household } from '../support/phone';

const question = (device) => forgottenToAskAbout(device.view, currentBreak(device.records)?.alertAt);
const answer = (device, choice) => device.perform(answerForgotten(question(device), choice));
const wording = (device) => wordForgotten(device.view, question(device), NEUTRAL_CONVENTIONS);
const alertOf = (device) => currentBreak(device.records).notification.fireAtUtc.slice(0, 16);
const weekend = ({ view }) =>
  dayTotals(view, FRIDAY, MONDAY).map(({ wornMs, kind, notCounted }) => `${wornMs / MINUTE} ${notCounted ?? kind}`);

const OUTCOMES = [
  ['Out', '19:00', 'usual', ['1325 tapped', '1260 estimated', '1260 estimated', '580 estimated'], 'in'],
  ['Out', '19:00', 'worn', ['1385 tapped', '1440 estimated', '1440 estimated', '600 estimated'], 'in'],
  ['Out', '19:00', 'not-worn', ['1085 tapped', '0 empty', '0 empty', '0 empty'], 'out'],
  ['Out', '19:00', 'uncounted', ['1325 tapped', '0 untracked', '0 untracked', '580 estimated'], 'in'],
  ['In', '13:05', 'usual', ['1325 tapped', '1260 estimated', '1260 estimated', '580 estimated'], 'in'],
  ['In', '13:05', 'worn', ['1385 tapped', '1440 tapped', '1440 tapped', '600 tapped'], 'in'],
  ['In', '13:05', 'not-worn', ['1085 tapped', '0 empty', '0 empty', '0 empty'], 'out'],
  ['In', '13:05', 'uncounted', ['1325 tapped', '0 untracked', '0 untracked', '580 estimated'], 'in'],
];

for (const [left, lastTime, choice, days, side] of OUTCOMES) {
  test(`${left} left from Friday to Monday takes the one answer “${choice}”, which can be undone`, async () => {
    const device = (await lastTappedAt(lastTime)).at(`${MONDAY}T10:00Z`);
    const before = weekend(device);
    const { edit, undo } = undoable(answerForgotten(question(device), choice));
    await device.perform(edit);
    assert.deepEqual([weekend(device), wearState(device.records.history).side], [days, side]);
    assert.equal(question(device.at('12:30')), null);
    await device.at('10:00').perform(undo);
    assert.deepEqual(weekend(device), before);
    assert.ok(question(device));
  });

  test(`after ${left} on Friday and Out on Monday, “${choice}” leaves Monday’s break and alert running`, async () => {
    const device = await lastTappedAt(lastTime);
    await device.at(`${MONDAY}T10:00Z`).perform(tapOut());
    assert.equal(alertOf(device), `${MONDAY}T11:00`);
    await answer(device.at('10:01'), choice);
    assert.deepEqual([weekend(device), alertOf(device), question(device)], [days, `${MONDAY}T11:00`, null]);
  });
}

describe('the question about a forgotten stretch', () => {
  test('about a long break that is still running offers “Still out” first, which keeps the break', async () => {
    const device = (await lastTappedAt('12:30')).at('16:00');
    const { title, answers } = wording(device);
    assert.deepEqual(
      [title, ...answers.map(({ label, effect }) => `${label}: ${effect}`)],
      ['Are they still out?', 'Still out: Since 12:30', 'I forgot to tap: Back in at 13:05'],
    );
    await answer(device, 'not-worn');
    assert.deepEqual([question(device.at('18:30')), alertOf(device)], [null, `${FRIDAY}T13:30`]);
    await device.at('19:00').perform(tapOut());
    assert.equal(device.worn.at(-1), '~16:00-19:00');
  });

  test('is all that an Out and a much later In get, since that may be true', async () => {
    const device = await lastTappedAt('12:30');
    await device.at('19:00').perform(tapIn());
    assert.deepEqual(device.worn.slice(-2), ['07:50-12:30', '19:00-']);
    assert.equal(wording(device).title, 'Were they out from 12:30 to 19:00?');
    await device.perform(reverseLastTap);
    assert.deepEqual([device.worn.slice(-2), alertOf(device)], [['07:50-12:30', '~13:05-19:00'], `${FRIDAY}T20:00`]);
  });

  for (const choice of ['usual', 'worn']) {
    test(`answered “${choice}” leaves a later tapped break alone`, async () => {
      const device = await lastTappedAt('12:30');
      await device.at(`${MONDAY}T19:00Z`).perform(tapOut());
      await device.at('21:00').perform(tapIn());
      await answer(device, choice);
      assert.deepEqual([device.worn.at(-2).slice(-5), device.worn.at(-1)], ['19:00', '21:00-']);
    });
  }

  test('keeps the In that was tapped on coming back, when the answer is that they were out', async () => {
    const device = await lastTappedAt('13:05');
    await device.at(`${MONDAY}T10:00Z`).perform(tapIn());
    await answer(device.at('10:01'), 'not-worn');
    assert.deepEqual([device.worn.slice(-2), question(device)], [['~13:05-19:00', '10:00-'], null]);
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

  test('can be answered in Paris for an Out in New York', async () => {
    const device = await lastTappedAt('13:05');
    device.zone = 'America/New_York';
    await device.at('14:00').perform(tapIn());
    await device.at('23:00').perform(tapOut());
    device.zone = 'Europe/Paris';
    await answer(device.at('2026-06-13T06:00Z'), 'usual');
    assert.deepEqual([question(device), wearState(device.records.history).side], [null, 'in']);
  });

  for (const [first, second, sunday] of [
    ['usual', 'not-worn', '0 empty'],
    ['not-worn', 'usual', '1260 estimated'],
  ]) {
    test(`answered “${first}” on one phone and then “${second}” on another takes the later`, async (t) => {
      const { phones, at, settle } = await household(t, 2);
      await lastTappedAt('19:00', { device: phones[0] });
      at(Date.parse(`${MONDAY}T10:00Z`));
      await settle();
      await answer(phones[0], first);
      at(Date.parse(`${MONDAY}T10:05Z`));
      await answer(phones[1], second);
      await settle();
      for (const phone of phones) assert.equal(weekend(phone)[2], sunday);
    });
  }
});

describe('an edit of an estimate', () => {
  async function filledIn() {
    const device = await lastTappedAt('19:00');
    await device.at('2026-06-14T12:00Z').perform(tapIn());
    await answer(device, 'usual');
    return device;
  }
  const saturday = (time) => Date.parse(`2026-06-13T${time}Z`);
  const spanOf = (from, to) => ({ from: saturday(from), to: saturday(to) });

  for (const [name, edit, minutes] of [
    ['adds a break', addBreak(spanOf('15:00', '15:30')), 1230],
    ['moves a break', moveBreak(saturday('10:00'), spanOf('10:30', '11:15')), 1275],
    ['removes a break', removeBreak(saturday('19:00')), 1380],
    ['deletes wear', deleteSession(String(saturday('11:00'))), 780],
  ]) {
    test(`${name}, and leaves the rest of the estimate as it was`, async () => {
      const device = await filledIn();
      const [friday, , sunday] = weekend(device);
      await device.perform(edit);
      assert.deepEqual(
        [weekend(device).slice(0, 3), question(device)],
        [[friday, `${minutes} estimated`, sunday], null],
      );
    });
  }
});
