import assert from 'node:assert/strict';
import { test } from 'node:test';

import { snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { pressEdit } from '@/lib/domain/outside/press';
import { eachDate } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { describeDay, runningDate } from '@/lib/domain/wear/days/day';
import { breakDoubt } from '@/lib/domain/wear/days/labels';
import { happenedAt } from '@/lib/domain/wear/edits/earlier';
import { deleteSession, moveBreak, removeBreak, saveSession } from '@/lib/domain/wear/edits/log-edits';
import {
  acceptAssumption,
  addMissingTap,
  missingTapToOffer,
  removeAssumption,
} from '@/lib/domain/wear/questions/missing-tap';
import { wordMissingTap } from '@/lib/domain/wear/questions/wording';
import { tapSide, undoLastTap } from '@/lib/domain/wear/taps/taps';

import { tapIn, tapOut } from '../../support/taps';
import { patch, TestDevice } from '../support/device';
import { FRIDAY, lastTappedAt, WEEKDAY } from '../support/habitual';
import { household } from '../support/phone';

const offer = (device) => missingTapToOffer(device.view);
const offered = (device) => Object.values(wordMissingTap(device.view, offer(device), NEUTRAL_CONVENTIONS));
const mailTimes = (device) =>
  device.records.Notification.rows().flatMap(({ data }) =>
    data.state === 'scheduled' ? data.fireAtUtc.slice(11, 16) : [],
  );

async function tapped(lastFaithful, ...taps) {
  const device = await lastTappedAt(lastFaithful);
  for (const [side, time] of taps.map((tap) => tap.split(' '))) await device.at(time).perform(tapSide(side));
  return device;
}

test('a second Out has its own alert at once, and the In after lunch is assumed and marked', async () => {
  const device = await tapped('12:30', 'out 19:00');
  assert.deepEqual([device.worn.slice(-2), mailTimes(device)], [['07:50-12:30', '~13:05-19:00'], ['20:00']]);
  assert.deepEqual(offered(device), ['No In after 12:30', 'Counted as back in at 13:05, as usual.']);
  assert.deepEqual(describeDay(device.at('19:10').view, FRIDAY).breaks.map(breakDoubt), [null, 'end estimated', null]);
  await device.perform(acceptAssumption(offer(device)));
  assert.deepEqual([offer(device), device.worn.at(-1), mailTimes(device)], [null, '~13:05-19:00', ['20:00']]);
});

test('the usual snack between two Outs is assumed too', async () => {
  const weekday = [...WEEKDAY.slice(0, 4), '16:00', '16:15', ...WEEKDAY.slice(4)];
  const device = await lastTappedAt('12:30', { weekday });
  await device.at('19:00').perform(tapOut());
  assert.deepEqual(device.worn.slice(-2), ['~13:05-16:00', '~16:15-19:00']);
});

test('an In and an Out within a minute, as a widget’s one button needs, are a second Out', async () => {
  const device = await tapped('12:30', 'in 19:00:00', 'out 19:00:05');
  assert.deepEqual([device.worn.slice(-2), mailTimes(device)], [['~13:05-19:00', '19:00-19:00'], ['20:00']]);
});

test('a second In assumes the usual break before it', async () => {
  const device = await tapped('07:50', 'in 13:05');
  assert.deepEqual(device.worn.slice(-2), ['~07:50-12:30', '13:05-']);
  assert.deepEqual(offered(device), ['No Out before 13:05', 'Counted as out from 12:30, as usual.']);
});

for (const [side, faithful, shown] of [
  ['out', '12:30', '07:50-12:30'],
  ['in', '07:50', '07:50-'],
]) {
  test(`the guess after a second ${side} goes when that tap is undone, or when the wearer removes it`, async () => {
    const device = await tapped(faithful, `${side} 15:00`);
    await device.perform(undoLastTap);
    assert.deepEqual([device.worn.at(-1), device.records.WearNote.rows()], [shown, []]);
    await device.perform(tapSide(side));
    await device.perform(removeAssumption(offer(device)));
    assert.deepEqual([device.worn.some((spell) => spell.startsWith('~')), offer(device)], [false, null]);
  });
}

test('two taps within ten minutes are one, and where the usual break does not fit the app only asks', async () => {
  const device = await tapped('12:30', 'out 12:39');
  assert.deepEqual([offer(device), mailTimes(device)], [null, ['13:30']]);
  await device.at('12:55').perform(tapOut());
  assert.deepEqual([device.worn.at(-1), mailTimes(device)], ['07:50-12:30', ['13:55']]);
  assert.equal(offered(device)[0], 'When did they go back in?');
});

test('no In is assumed before a snooze has run out', async () => {
  const device = await tapped('12:30');
  await device.at('13:31').perform(snoozeOverrun(30));
  await device.at('19:00').perform(tapOut());
  assert.equal(device.worn.at(-1), '~14:01-19:00');
});

test('a time given for the missing tap takes the guess’s place, and keeps the alert', async () => {
  const device = await tapped('12:30', 'out 19:00');
  const inAt = (time) => device.perform(addMissingTap(offer(device), device.instant(time), NEUTRAL_CONVENTIONS));
  await assert.rejects(inAt('19:00'), /between 12:30 and 19:00/);
  await inAt('13:20');
  assert.deepEqual([device.worn.at(-1), offer(device), mailTimes(device)], ['13:20-19:00', null, ['20:00']]);
});

test('a second Out can be moved earlier, and an estimated break can be moved in the log', async () => {
  const device = await tapped('12:30', 'out 19:00');
  await device.at('19:01').perform(happenedAt('out', device.instant('18:45'), NEUTRAL_CONVENTIONS));
  assert.deepEqual([device.worn.at(-1), mailTimes(device)], ['~13:05-18:45', ['19:45']]);
  await device.perform(
    moveBreak(device.instant('12:30'), { from: device.instant('12:30'), to: device.instant('13:30') }),
  );
  assert.deepEqual([device.worn.at(-1), offer(device)], ['~13:30-18:45', null]);
});

test('a guess does not drift as the habits change', async () => {
  const device = await tapped('12:30', 'out 19:00', 'in 20:00');
  const worn = device.worn.at(-2);
  for (const date of eachDate('2026-06-01', '2026-06-05')) {
    const [from, to] = ['12:30', '14:30'].map((time) => Date.parse(`${date}T${time}Z`));
    await device.perform(moveBreak(from, { from, to }));
  }
  assert.equal(device.worn.at(-2), worn);
});

test('the real In replaces the guess when sync brings it, and the alert stays where it was', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [a, b] = phones;
  for (const [time, phone, side] of [
    ['08:00', a, 'in'],
    ['12:30', a, 'out'],
    ['13:40', b, 'in'],
    ['19:00', a, 'out'],
  ]) {
    at(time);
    await phone.perform(tapSide(side));
    if (time === '12:30') await settle();
  }
  assert.equal(a.worn.at(-1), '~13:00-19:00');
  await settle();
  for (const phone of phones) {
    assert.deepEqual(
      [phone.worn.at(-1), phone.records.WearNote.rows(), mailTimes(phone)],
      ['13:40-19:00', [], ['20:00']],
    );
    assert.equal(currentBreak(phone.records).notification.deviceId, a.store.snapshot.sync.deviceId);
  }
});

test('a week in which one tap in seven is forgotten, and nothing is answered, keeps its average', async () => {
  const device = await lastTappedAt('20:00');
  const faithful = await lastTappedAt('20:00');
  let count = 0;
  for (const date of eachDate('2026-06-13', '2026-06-21')) {
    for (const [index, time] of WEEKDAY.entries()) {
      const tap = index % 2 ? tapIn() : tapOut();
      await faithful.at(`${date}T${time}Z`).perform(tap);
      if (++count % 7 !== 0) await device.at(`${date}T${time}Z`).perform(tap);
    }
  }
  const [shown, real] = [device, faithful].map(({ view }) => trailingAverage(view, 7).averageMs / MINUTE);
  assert.ok(Math.abs(shown - real) <= 15, `${shown} against ${real}`);
});

test('after a flight, a second In begins a session in the new zone and assumes no break', async () => {
  const device = await tapped('13:05');
  device.zone = 'America/Los_Angeles';
  assert.equal(runningDate(device.at('2026-06-13T02:00Z').view).foreignZone, 'UTC');
  await device.perform(tapIn());
  assert.deepEqual([device.worn.slice(-2), offer(device)], [['13:05-02:00', '02:00-'], null]);
  assert.deepEqual(runningDate(device.view), { date: FRIDAY, foreignZone: null });
});

test('of 2.0.0’s taps, only one that is still marked as a repeat implies a missing one', async () => {
  const device = await tapped('12:30');
  const out = (time, more) => ({
    entity: 'WearEvent',
    id: crypto.randomUUID(),
    data: { kind: 'out', atUtc: `${FRIDAY}T${time}:00.000Z`, zone: 'UTC', source: 'toggle', ...more },
  });
  await device.at('20:00').perform(() => [out('15:00')]);
  assert.equal(device.worn.at(-1), '07:50-12:30');
  await device.perform(() => [out('19:00', { repeat: true })]);
  assert.match(device.worn.at(-1), /^~15:\d\d-19:00$/);
});

test('a toggle link that is followed twice within five seconds is one press', async () => {
  const device = await TestDevice.withPlan();
  await device.at('08:00').perform(tapIn());
  for (const time of ['12:00:00', '12:00:02'])
    await device.at(time).perform(pressEdit({ action: 'toggle', at: device.now }));
  assert.deepEqual(device.times, ['08:00-12:00']);
  await device.at('12:00:06').perform(pressEdit({ action: 'toggle', at: device.now }));
  assert.deepEqual(device.times, ['08:00-12:00', '12:00-']);
});

test('an Out that slips in just after a true In, and is taken back at once, covers none of that break', async () => {
  const device = await tapped('12:30', 'in 13:50', 'out 13:50:20', 'in 13:50:25');
  assert.deepEqual([device.worn.slice(-3), offer(device)], [['07:50-12:30', '13:50-13:50', '13:50-'], null]);
});

for (const [name, fields, worn] of [
  ['deletes', null, '07:50-12:30'],
  ['shortens', { endUtc: `${FRIDAY}T17:00:00.000Z` }, '13:05-17:00'],
]) {
  test(`tapped wear that another client ${name} does not come back as a guess`, async () => {
    const device = await lastTappedAt('19:00');
    await device.at('19:10').perform(patch('WearSession', device.records.history.sessions.at(-1).id, fields));
    assert.deepEqual([device.worn.at(-1), mailTimes(device)], [worn, ['20:00']]);
  });
}

/** Ins at 20:00 and 13:05, so that both breakfast and lunch are assumed. */
async function twoBreaksAssumed() {
  const device = await lastTappedAt('00:00');
  await device.at(`${FRIDAY}T13:05Z`).perform(tapIn());
  return device.at('14:00');
}

const typedWear = (device, id, start, end) =>
  saveSession({ id, from: device.instant(start), to: device.instant(end) }, NEUTRAL_CONVENTIONS);

const EDITS_BESIDE_A_GUESS = {
  'removing one assumed break': [(device) => removeBreak(device.instant('12:30')), '~07:50-13:05', '13:05-'],
  'ending an assumed break sooner': [
    (device) => moveBreak(device.instant('12:30'), { from: device.instant('12:30'), to: device.instant('12:50') }),
    '~07:50-12:30',
    '12:50-',
  ],
  'deleting the session that the second In began': [
    (device) => deleteSession(device.records.history.sessions.at(-1).id),
    '~07:50-12:30',
  ],
};
for (const [name, [editOf, ...worn]] of Object.entries(EDITS_BESIDE_A_GUESS)) {
  test(`${name} leaves the rest of the guess as it was`, async () => {
    const device = await twoBreaksAssumed();
    await device.perform(editOf(device));
    assert.deepEqual(device.worn.slice(-1 - worn.length), ['~20:00-07:30', ...worn]);
  });
}

test('wear that is typed between two Outs leaves the guess around it', async () => {
  const device = await tapped('12:30', 'out 19:00');
  await device.perform(typedWear(device, null, '14:00', '15:00'));
  assert.deepEqual([device.worn.at(-1), mailTimes(device)], ['~13:05-19:00', ['20:00']]);
});

test('the session that a second In began stays deleted when the API deletes it', async (t) => {
  const { phones, wearer, at, settle } = await household(t, 1);
  const [phone] = phones;
  for (const [time, side] of [
    ['08:00', 'in'],
    ['13:00', 'in'],
    ['18:00', 'out'],
  ]) {
    at(time);
    await phone.perform(tapSide(side));
  }
  await settle();
  at('19:00');
  const { id } = phone.records.history.sessions[1];
  await wearer.push([{ entity: 'WearSession', id, updatedAt: '2026-06-11T19:00:00Z', deleted: true }]);
  await settle();
  assert.deepEqual([phone.times, phone.worn], [['08:00-13:00'], ['~08:00-12:30']]);
});
