import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { describeDay } from '@/lib/domain/wear/days/day';
import { happenedAt, happenedInTurn } from '@/lib/domain/wear/edits/earlier';
import { addBreak, moveBreak, removeBreak, saveSession } from '@/lib/domain/wear/edits/log-edits';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { findWear, keepingUntouched } from '@/lib/domain/wear/edits/session-check';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';

import { tapIn, tapOut } from '../../support/taps';
import { apart } from '../support/apart';
import { household } from '../support/phone';

apart(
  'a tap survives an edit by hand that had not seen it',
  async ({ a, b, does }) => {
    await does('13:00', b, tapOut());
    const [{ id, from: start }] = a.records.history.sessions;
    await does('15:00', a, saveSession({ id, from: start, to: a.instant('14:00') }, NEUTRAL_CONVENTIONS));
  },
  ['08:00-13:00'],
);

apart(
  'an edit by hand overrules a tap that it had seen',
  async ({ a, b, does, settle }) => {
    await does('13:00', b, tapOut());
    await settle();
    const [{ id, from: start }] = a.records.history.sessions;
    await does('15:00', a, saveSession({ id, from: start, to: a.instant('14:00') }, NEUTRAL_CONVENTIONS));
  },
  ['08:00-14:00'],
);

apart(
  'a corrected Out keeps its correction, and a break that its phone had not seen',
  async ({ a, b, does }) => {
    await does('13:00', b, tapOut());
    await does('13:45', b, tapIn());
    await does('15:00', a, tapOut());
    await does('15:01', a, happenedAt('out', a.instant('14:55'), NEUTRAL_CONVENTIONS));
    await does('15:20', a, tapIn());
  },
  ['08:00-13:00', '13:45-14:55', '15:20-'],
);

apart(
  'a break added by hand does not cut short the tapped one that it lies in',
  async ({ a, b, does }) => {
    await does('12:00', a, tapOut());
    await does('14:00', a, tapIn());
    await does('15:00', b, addBreak({ from: b.instant('12:30'), to: b.instant('13:00') }));
  },
  ['08:00-12:00', '14:00-'],
);

apart(
  'wear added by hand gives way to a break that its phone had not seen',
  async ({ a, b, does, settle }) => {
    await does('09:00', a, tapOut());
    await settle();
    await does('13:00', a, tapOut());
    await does('13:30', a, tapIn());
    await b.at('17:00').addSession('09:30', '16:00');
  },
  ['08:00-09:00', '09:30-13:00', '13:30-'],
);

apart(
  'a later tap keeps an edit that its phone had not seen',
  async ({ a, b, does }) => {
    await does('09:00', a, happenedAt('in', a.instant('07:30'), NEUTRAL_CONVENTIONS));
    await does('16:00', b, tapOut());
  },
  ['07:30-16:00'],
);

apart(
  'a break that was entered as two forgotten taps stays after a later Out elsewhere',
  async ({ a, b, does }) => {
    await does('13:00', a, happenedInTurn({ in: a.instant('12:30'), out: a.instant('12:00') }, NEUTRAL_CONVENTIONS));
    await does('16:00', b, tapOut());
  },
  ['08:00-12:00', '12:30-16:00'],
);

apart(
  'a break that was closed by hand stays closed after a later Out elsewhere',
  async ({ a, b, does }) => {
    await does('13:00', a, tapOut());
    await does('13:30', a, tapIn());
    await does('14:00', a, removeBreak(a.records.history.sessions[0].to));
    await does('16:00', b, tapOut());
  },
  ['08:00-16:00'],
);

apart(
  'a form that changes the start keeps an Out that arrived while it was open',
  async ({ a, b, does, settle }) => {
    const opened = findWear(a.view, a.records.history.sessions[0].id);
    await does('13:00', b, tapOut());
    await settle();
    const typed = { id: opened.id, from: a.instant('07:30'), to: opened.to };
    await does('13:01', a, saveSession(keepingUntouched(a.view, opened, typed), NEUTRAL_CONVENTIONS));
  },
  ['07:30-13:00'],
);

apart(
  '“I wore them” covers the break that its phone had seen, and not a later Out elsewhere',
  async ({ a, b, does, settle }) => {
    await does('12:00', a, tapOut());
    await settle();
    await does('12:30', b, tapIn());
    await does('13:00', b, tapOut());
    await does('14:00', a, removeBreak(a.records.history.sessions[0].to));
  },
  ['08:00-12:30', '12:30-13:00'],
  ({ b }) => assert.equal(currentBreak(b.records).outAt, b.instant('13:00')),
);

apart(
  'an In on both phones reads as one session, which is edited as one',
  async ({ a, b, does, settle }) => {
    await does('12:00', a, tapOut());
    await settle();
    await does('13:00', a, tapIn());
    await does('13:05', b, tapIn());
    await does('16:00', b, tapOut());
  },
  ['08:00-12:00', '13:00-16:00', '13:05-16:00'],
  async ({ a, b, settle }) => {
    assert.deepEqual(a.worn, ['08:00-12:00', '13:00-16:00']);
    const { id, from } = describeDay(a.view, '2026-06-11').sessions[1].spell;
    await a.perform(saveSession({ id, from, to: a.instant('15:30') }, NEUTRAL_CONVENTIONS));
    await settle();
    assert.deepEqual(b.times, ['08:00-12:00', '13:00-15:30']);
  },
);

apart(
  'two breaks that were added to one typed session both stand',
  async ({ a, b, does, settle }) => {
    await does('08:01', a, undoLastTap);
    await a.at('17:00').addSession('06:00', '16:00');
    await settle();
    await does('17:10', a, addBreak({ from: a.instant('08:00'), to: a.instant('08:30') }));
    await does('17:20', b, addBreak({ from: b.instant('13:00'), to: b.instant('13:30') }));
  },
  ['06:00-08:00', '08:30-13:00', '13:30-16:00'],
);

for (const [first, second] of [
  ['12:30', '12:45'],
  ['12:45', '12:30'],
  ['13:20', '12:45'],
  ['12:45', '13:20'],
]) {
  apart(
    `an Out that is moved to ${first} on one phone and then to ${second} on the other is at ${second}`,
    async ({ a, b, does, settle }) => {
      await does('13:00', a, tapOut());
      await does('13:40', a, tapIn());
      await settle();
      const moveTo = (time) => moveBreak(a.instant('13:00'), { from: a.instant(time), to: a.instant('13:40') });
      await does('14:00', a, moveTo(first));
      await does('14:05', b, moveTo(second));
    },
    [`08:00-${second}`, '13:40-'],
  );
}

apart(
  'an In that is moved back past a break on the other phone is still true at its own time',
  async ({ a, b, does }) => {
    await does('12:00', a, tapOut());
    await does('12:30', b, tapIn());
    await does('15:00', b, tapOut());
    await does('15:20', a, tapIn());
    await does('15:21', a, happenedAt('in', a.instant('12:30'), NEUTRAL_CONVENTIONS));
  },
  ['08:00-12:00', '12:30-15:00', '12:30-15:00', '15:20-'],
  ({ b }) => assert.deepEqual([b.worn, currentBreak(b.records)], [['08:00-12:00', '12:30-15:00', '15:20-'], null]),
);

apart(
  'a lunch that both phones tapped and one corrected is one break',
  async ({ a, b, does }) => {
    await does('12:00', a, tapOut());
    await does('12:01', b, tapOut());
    await does('12:40', a, tapIn());
    await does('12:41', b, tapIn());
    await does('13:10', a, moveBreak(a.instant('12:00'), { from: a.instant('12:00'), to: a.instant('13:00') }));
  },
  ['08:00-12:00', '13:00-'],
);

test('a session with no events, or whose end another client changed, stands as it is', async (t) => {
  const { phones, wearer, at, settle } = await household(t, 1);
  const [phone] = phones;
  at('08:00');
  await phone.perform(tapIn());
  at('13:00');
  await phone.perform(tapOut());
  await settle();
  at('18:00');
  const [{ id, data }] = phone.records.history.sessions;
  const session = (sessionId, fields) => ({
    entity: 'WearSession',
    id: sessionId,
    updatedAt: '2026-06-11T18:00:00Z',
    data: fields,
  });
  const eventless = {
    startUtc: '2026-06-11T12:00:00Z',
    endUtc: '2026-06-11T17:00:00Z',
    startTz: 'UTC',
    source: 'toggle',
  };
  await wearer.push([
    session(id, { ...data, endUtc: '2026-06-11T14:00:00Z' }),
    session(crypto.randomUUID(), eventless),
  ]);
  await settle();
  assert.deepEqual(phone.times, ['08:00-14:00', '12:00-17:00']);
});
