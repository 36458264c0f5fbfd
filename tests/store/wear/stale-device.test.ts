import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE } from '@/lib/domain/time/units';
import { happenedAt } from '@/lib/domain/wear/edits/earlier';
import { addBreak } from '@/lib/domain/wear/edits/log-edits';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { addMissingTap, missingTapToOffer } from '@/lib/domain/wear/questions/missing-tap';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { tapIn, tapOut } from '../../support/taps';

import { household } from '../support/phone';

const STALE_EDITS = {
  'adds a break': [(b) => addBreak({ from: b.now - 5 * DAY - 3 * HOUR, to: b.now - 5 * DAY - 2.5 * HOUR }), 1079],
  'answers “My usual days”': [(b) => answerForgotten(forgottenToAskAbout(b.view), 'usual'), 1080],
  'answers “Not worn”': [(b) => answerForgotten(forgottenToAskAbout(b.view), 'not-worn'), 1080],
  'answers “Worn throughout”': [(b) => answerForgotten(forgottenToAskAbout(b.view), 'worn'), 1080],
  'leaves the days out': [(b) => answerForgotten(forgottenToAskAbout(b.view), 'uncounted'), 1080],
};

for (const [name, [editOn, averageMin]] of Object.entries(STALE_EDITS)) {
  test(`forty days of 18 hours and a running alert stand when a stale tablet ${name}`, async (t) => {
    const { phones, clock, at, settle } = await household(t, 2);
    const [a, b] = phones;
    at('08:00');
    await a.perform(tapIn());
    await settle();
    for (let tap = 0; tap < 79; tap += 1) {
      at(clock.now + (tap % 2 ? 6 : 18) * HOUR);
      await a.perform(tap % 2 ? tapIn() : tapOut());
    }
    await a.sync();
    const { alertAt } = currentBreak(a.records);
    at(clock.now + 10 * MINUTE);
    await b.perform(editOn(b));
    await settle([b, a]);
    for (const { view } of phones) {
      const days = dayTotals(view, addDays(view.today, -30), addDays(view.today, -1)).filter((day) => !day.notCounted);
      assert.equal(days.reduce((sum, { wornMs }) => sum + wornMs, 0) / 30 / MINUTE, averageMin);
    }
    const { fireAtUtc, deviceId } = currentBreak(a.records).notification;
    assert.deepEqual([Date.parse(fireAtUtc), deviceId], [alertAt, a.store.snapshot.sync.deviceId]);
  });
}

test('a time given for a missing In gives way to the In that another phone had', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [a, b] = phones;
  await a.perform(tapIn());
  at('12:00');
  await a.perform(tapOut());
  await settle();
  at('13:15');
  await a.perform(tapIn());
  at('18:00');
  await b.perform(tapOut());
  await b.perform(addMissingTap(missingTapToOffer(b.view), b.instant('12:30'), NEUTRAL_CONVENTIONS));
  await settle();
  for (const phone of phones) assert.deepEqual(phone.times, ['07:00-12:00', '13:15-18:00']);
});

test('a guess that was edited still gives way to tapped breaks, and the edits stand', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [a, b] = phones;
  await a.perform(tapIn());
  await settle();
  for (const [index, time] of ['11T12:00', '11T13:00', '12T12:50', '12T14:00'].entries()) {
    at(Date.parse(`2026-06-${time}Z`));
    await a.perform(index % 2 ? tapIn() : tapOut());
  }
  at(Date.parse('2026-06-12T18:00Z'));
  await b.perform(answerForgotten(forgottenToAskAbout(b.view), 'usual'));
  await b.perform(tapOut());
  await b.perform(addBreak({ from: b.instant('10:00'), to: b.instant('10:20') }));
  await b.perform(happenedAt('out', b.instant('17:55'), NEUTRAL_CONVENTIONS));
  await settle();
  for (const phone of phones)
    assert.deepEqual(phone.worn, ['07:00-12:00', '13:00-10:00', '10:20-12:50', '14:00-17:55']);
});
