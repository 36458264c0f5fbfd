import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importWear } from '@/lib/domain/import/edit';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { dayBounds } from '@/lib/domain/time/zones';
import { describeDay } from '@/lib/domain/wear/days/day';
import { dayChanges } from '@/lib/domain/wear/days/changes';
import { happenedAt, happenedInTurn } from '@/lib/domain/wear/edits/earlier';
import { addBreak, removeBreak, deleteSession, saveSession } from '@/lib/domain/wear/edits/log-edits';
import { fillDay, suggestedBreaks } from '@/lib/domain/wear/questions/answers';
import { unloggedWithin } from '@/lib/domain/wear/questions/forgotten';
import { wearState } from '@/lib/domain/wear/timeline/state';
import { zoneAround } from '@/lib/domain/wear/edits/suggestions';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';
import { undoable } from '@/lib/domain/records/undo';
import { tapIn, tapOut } from '../../support/taps';

import { TestDevice } from '../support/device';

const evening = () => TestDevice.withPlan({ now: '2026-06-11T20:00Z' });
const sideOf = (device) => wearState(device.records.history).side;

const stretch = (device, from, to) => ({ from: device.instant(from), to: device.instant(to) });

async function tapped(...times) {
  const device = await evening();
  for (const [index, time] of times.entries()) await device.at(time).perform(index % 2 === 0 ? tapIn() : tapOut());
  return device.at('20:00');
}

test('each tap writes an event, and tapping the chosen side again changes no session', async () => {
  const device = await tapped('08:00', '13:00');
  const before = device.records.history.sessions;
  await device.perform(tapOut());
  assert.equal(device.records.history.sessions, before);
  assert.deepEqual(device.times, ['08:00-13:00']);
  assert.deepEqual(
    device.records.WearEvent.rows().map(({ data }) => data.kind),
    ['in', 'out', 'out'],
  );
});

test('a new plan is neither In nor Out, and an Out from there stays out of the log', async () => {
  const device = await evening();
  assert.equal(sideOf(device), 'none');
  await device.at('12:00').perform(tapOut());
  assert.equal(sideOf(device), 'out');
  assert.deepEqual(describeDay(device.view, '2026-06-11').sessions, []);
  await device.perform(undoLastTap);
  assert.equal(sideOf(device), 'none');
});

test('taps in the same millisecond all count', async () => {
  const device = await evening();
  for (const side of ['in', 'out', 'in', 'out', 'in']) {
    await device.perform(side === 'in' ? tapIn() : tapOut());
    assert.equal(sideOf(device), side);
  }
});

test('a clock that is a little slow never saves an end before its start, nor a start before the last end', async () => {
  const device = await tapped('12:00', '11:57');
  assert.deepEqual(device.times, ['12:00-12:00']);
  await device.at('11:58').perform(tapIn());
  assert.equal(wearState(device.records.history).since, device.instant('12:00'));
});

test('a session takes the device’s zone, even in fixed mode', async () => {
  const device = await TestDevice.withPlan({ zone: 'Asia/Dhaka', plan: { tzMode: 'fixed', fixedTz: 'Europe/Berlin' } });
  await device.perform(tapIn());
  assert.equal(device.records.history.sessions[0].zone, 'Asia/Dhaka');
});

test('undo takes back one tap at a time', async () => {
  const device = await tapped('08:00', '13:00', '13:30');
  await device.perform(undoLastTap);
  assert.deepEqual(device.times, ['08:00-13:00']);
  await device.perform(undoLastTap);
  assert.deepEqual(device.times, ['08:00-']);
  assert.equal(device.records.WearEvent.rows().length, 1);
});

test('a tap can be back-dated, but not past the tap before it', async () => {
  const device = await tapped('08:00');
  await device.perform(tapOut(device.instant('19:30')));
  await device.perform(tapIn(device.instant('19:00')));
  assert.deepEqual(device.times, ['08:00-19:30', '19:30-']);
});

test('an overlap is refused with the other session named, and sessions that only meet are not', async () => {
  const device = await evening();
  await device.addSession('10:00', '12:00');
  await assert.rejects(device.addSession('11:00', '13:00'), /overlaps the session on Thu 11 Jun, 10:00 – 12:00/);
  await assert.rejects(device.addSession('09:00', null), /overlaps/);
  await device.addSession('12:00', '13:00');
  assert.deepEqual(device.times, ['10:00-12:00', '12:00-13:00']);
});

test('a clash of under a minute snaps to the neighbour’s edge', async () => {
  const device = await tapped('08:00', '12:00:40', '12:59:20', '14:00');
  await device.addSession('12:00', '13:00');
  const { from: start, to: end } = device.records.history.sessions[1];
  assert.deepEqual([start, end], [device.instant('12:00:40'), device.instant('12:59:20')]);
});

test('forms check overlap, then order, then the future, then 24 hours', async () => {
  const device = await evening();
  await device.addSession('18:00', '19:00');
  await assert.rejects(device.addSession('18:30', '23:00'), /overlaps/);
  await assert.rejects(device.addSession('23:00', '22:00'), /must be after the start/);
  await assert.rejects(device.addSession('19:00', '2026-06-13T00:00Z'), /future/);
  await assert.rejects(device.addSession('2026-06-09T08:00Z', '2026-06-10T08:01Z'), /over 24 hours/);
  await device.addSession('2026-06-09T08:00Z', '2026-06-10T08:01Z', true);
  assert.equal(device.times.length, 2);
});

test('the newest session can be made “still in”, over a hidden Out', async () => {
  const device = await evening();
  await device.at('12:00').perform(tapOut());
  await device.at('13:00').addSession('10:00', null);
  assert.deepEqual(device.times, ['10:00-']);
  assert.equal(sideOf(device), 'in');
});

test('an edit keeps the session’s zone, and a delete keeps none of its times', async () => {
  const device = await tapped('08:00', '13:00');
  const [{ id, from: start }] = device.records.history.sessions;
  device.zone = 'Asia/Dhaka';
  await device.perform(saveSession({ id, from: start, to: device.instant('12:34') }, NEUTRAL_CONVENTIONS));
  assert.deepEqual([device.times, device.records.history.sessions[0].zone], [['08:00-12:34'], 'UTC']);
  await device.perform(deleteSession(id));
  assert.doesNotMatch(JSON.stringify([device.records.WearSession.rows(), device.records.WearEvent.rows()]), /12:34/);
});

test('a break splits a session, and “I wore them” joins it again', async () => {
  const device = await tapped('08:00');
  await device.perform(addBreak(stretch(device, '12:00', '12:40')));
  assert.deepEqual(device.times, ['08:00-12:00', '12:40-']);
  await assert.rejects(device.perform(addBreak(stretch(device, '12:10', '12:20'))), /already a break/);
  await assert.rejects(device.perform(addBreak(stretch(device, '19:50', '20:20'))), /future/);
  await device.perform(removeBreak(device.records.history.sessions[0].to));
  assert.deepEqual(device.times, ['08:00-']);
});

test('closing a break between two zones keeps each session’s own', async () => {
  const device = await tapped('08:00', '13:00');
  device.zone = 'America/New_York';
  await device.at('14:00').perform(tapIn());
  await device.perform(removeBreak(device.records.history.sessions[0].to));
  assert.deepEqual(device.times, ['08:00-14:00', '14:00-']);
});

test('a missed day is filled in from its breaks, around the wear that it has', async () => {
  const device = await evening();
  await device.addSession('2026-06-09T22:00Z', '2026-06-10T07:00Z');
  const breaks = [
    stretch(device, '2026-06-10T19:00Z', '2026-06-10T20:00Z'),
    stretch(device, '2026-06-10T07:00Z', '2026-06-10T07:30Z'),
  ];
  await device.perform(fillDay(dayBounds('2026-06-10', 'UTC'), breaks, 'UTC'));
  assert.deepEqual(device.worn, ['22:00-07:00', '~07:30-19:00', '~20:00-00:00']);
  assert.equal(describeDay(device.view, '2026-06-10').wornMs, 22.5 * HOUR);
});

test('filling in keeps a tapped break, starts from the Out that no In followed, and ends still in', async () => {
  const device = await tapped('00:00', '07:30', '08:05', '12:10');
  const breaks = suggestedBreaks(device.view, dayBounds('2026-06-11', 'UTC'), 'UTC');
  assert.deepEqual(breaks, [stretch(device, '12:10', '12:45'), stretch(device, '19:00', '19:30')]);
  await device.perform(fillDay(dayBounds('2026-06-11', 'UTC'), breaks, 'UTC'));
  assert.deepEqual(device.worn, ['00:00-07:30', '08:05-12:10', '~12:45-19:00', '~19:30-20:00', '20:00-']);
});

test('filling in the morning leaves the running break alone', async () => {
  const device = await tapped('12:00', '19:45');
  const today = dayBounds('2026-06-11', 'UTC');
  await device.perform(fillDay(today, [], 'UTC'));
  assert.deepEqual(device.worn, ['~00:00-12:00', '12:00-19:45']);
  assert.deepEqual(unloggedWithin(device.view, today), []);
});

test('moving an In back past the Out before it says how far it can go', async () => {
  const device = await tapped('08:00', '13:00:30', '13:20');
  const putInAt = (time) => device.perform(happenedAt('in', device.instant(time), NEUTRAL_CONVENTIONS));
  await assert.rejects(putInAt('12:50'), /Choose a time after 13:00, when you took them out/);
  await putInAt('13:00');
  assert.deepEqual(device.times, ['08:00-13:00', '13:00-']);
});

test('an In and an Out are repaired in the order that they happened, both or neither', async () => {
  const device = (await tapped('12:00')).at('18:00');
  const repair = (inAt, outAt) =>
    device.perform(happenedInTurn({ in: device.instant(inAt), out: device.instant(outAt) }, NEUTRAL_CONVENTIONS));
  await assert.rejects(repair('19:00', '16:00'), /future/);
  assert.deepEqual(device.times, ['12:00-']);
  await repair('16:30', '16:00');
  assert.deepEqual(device.times, ['12:00-16:00', '16:30-']);
  await repair('16:20', '17:45');
  assert.deepEqual(device.times, ['12:00-16:00', '16:20-17:45']);
});

test('a later time for the In asks when they came out, and erases nothing', async () => {
  const device = (await tapped('2026-06-10T22:00Z')).at('2026-06-11T08:30Z');
  const putIn = happenedAt('in', device.instant('08:00'), NEUTRAL_CONVENTIONS);
  await assert.rejects(device.perform(putIn), /When did they come out/);
  assert.deepEqual(device.times, ['22:00-']);
});

test('after an Out and an In tapped together, an earlier Out moves that break', async () => {
  const device = (await tapped('08:00', '13:00:00', '13:00:02')).at('13:01');
  await device.perform(happenedAt('out', device.instant('12:25'), NEUTRAL_CONVENTIONS));
  assert.deepEqual(device.times, ['08:00-12:25', '13:00-']);
});

test('a day missed in New York is filled in by New York time after a flight to Berlin', async () => {
  const device = await TestDevice.withPlan({ now: '2026-10-18T12:00Z', zone: 'America/New_York' });
  await device.at('2026-10-21T12:00Z').addSession('2026-10-18T12:00Z', '2026-10-19T04:00Z');
  await device.addSession('2026-10-20T04:00Z', '2026-10-21T03:00Z');
  device.zone = 'Europe/Berlin';
  await device.perform(tapIn());
  const zone = zoneAround(device.view, '2026-10-19');
  await device.perform(fillDay(dayBounds('2026-10-19', zone), [], zone));
  const { wornMs, oddLength, kind } = describeDay(device.view, '2026-10-19');
  assert.deepEqual([zone, wornMs, oddLength, kind], ['America/New_York', 24 * HOUR, null, 'estimated']);
});

test('a repair says what it does to each day that it touches', async () => {
  const device = (await tapped('2026-06-10T20:00Z')).at('2026-06-11T08:00Z');
  const occasion = { now: device.now, deviceZone: 'UTC', newId: () => crypto.randomUUID() };
  const changes = addBreak(stretch(device, '2026-06-10T23:30Z', '00:15'))(device.records, occasion);
  assert.deepEqual(
    dayChanges(device.records, changes, occasion).map((day) => [
      day.date,
      day.before.wornMs / MINUTE,
      day.after.wornMs / MINUTE,
    ]),
    [
      ['2026-06-10', 240, 210],
      ['2026-06-11', 480, 465],
    ],
  );
});

test('every repair is undone whole, taps included, and a tap made since then stands', async () => {
  const repairs = [
    (device) => addBreak(stretch(device, '12:30', '15:00')),
    (device) => addBreak(stretch(device, '16:00', '16:30')),
    (device) => removeBreak(device.records.history.sessions[0].to),
    (device) => deleteSession(device.records.history.sessions[0].id),
    (device) => happenedInTurn({ out: device.instant('17:00'), in: device.instant('17:30') }, NEUTRAL_CONVENTIONS),
    () => fillDay(dayBounds('2026-06-10', 'UTC'), [], 'UTC'),
  ];
  for (const repair of repairs) {
    const device = await tapped('08:00', '13:00', '13:30');
    const { edit, undo } = undoable(repair(device));
    await device.perform(edit);
    assert.notDeepEqual(device.worn, ['08:00-13:00', '13:30-']);
    await device.at('20:30').perform(tapOut());
    await device.perform(undo);
    assert.deepEqual([device.worn, device.records.WearNote.rows()], [['08:00-13:00', '13:30-20:30'], []]);
    assert.deepEqual(
      device.records.WearEvent.rows()
        .map(({ data }) => data.kind)
        .sort(),
      ['in', 'in', 'out', 'out'],
    );
  }
});

test('a session that is moved to another day leaves the sessions in between as they were', async () => {
  const device = await TestDevice.withPlan({ now: '2026-06-10T00:00Z' });
  for (const [index, time] of ['08:00', '12:00', '13:00', '18:00', '19:00', '22:00'].entries())
    await device.at(time).perform(index % 2 ? tapOut() : tapIn());
  const [{ id }] = device.at('2026-06-11T12:00Z').records.history.sessions;
  const times = { id, from: device.instant('07:00'), to: device.instant('11:00') };
  await device.perform(saveSession(times, NEUTRAL_CONVENTIONS));
  assert.deepEqual(device.worn, ['13:00-18:00', '19:00-22:00', '07:00-11:00']);
});

for (const [end, hours] of [
  ['18:00', 18],
  ['23:00', 23],
  [null, 0],
] as const) {
  test(`an imported 21 hours that is ${end ? `ended at ${end}` : 'deleted'} in the log reads ${hours}`, async () => {
    const device = await TestDevice.withPlan();
    const dates = ['2026-06-07', '2026-06-08', '2026-06-09'];
    await device.perform(importWear({ totals: dates.map((date) => [date, 21 * HOUR]), parts: [] }, 'wear.csv').edits);
    const { id, from: start } = describeDay(device.view, dates[1]).sessions[0].spell;
    const shortened = { id, from: start, to: Date.parse(`${dates[1]}T${end}Z`) };
    await device.perform(end ? saveSession(shortened, NEUTRAL_CONVENTIONS) : deleteSession(id));
    assert.deepEqual(
      dates.map((date) => describeDay(device.view, date).wornMs / HOUR),
      [21, hours, 21],
    );
  });
}
