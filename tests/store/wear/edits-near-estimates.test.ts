// An edit in the log changes the time that was typed, and leaves the estimates around it as they were shown.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importWear, removeImport } from '@/lib/domain/import/edit';
import { HOUR } from '@/lib/domain/time/units';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { addBreak, deleteSession, moveBreak } from '@/lib/domain/wear/edits/log-edits';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { tapSide } from '@/lib/domain/wear/taps/taps';

import { TestDevice } from '../support/device';

const at = (time) => Date.parse(`2026-06-11T${time}Z`);
const span = (from, to) => ({ from: at(from), to: at(to) });

async function tapped(...taps) {
  const device = await TestDevice.withPlan({ now: '2026-06-11T00:00Z' });
  for (const [side, time] of taps.map((tap) => tap.split(' '))) await device.at(time).perform(tapSide(side));
  return device.at('22:00');
}

test('an answer outlasts an edit that brings its two taps within three hours', async () => {
  const device = await tapped('in 08:00', 'out 12:30', 'in 15:45');
  await device.perform(answerForgotten(forgottenToAskAbout(device.view), 'usual'));
  assert.deepEqual(device.worn, ['08:00-12:30', '~13:00-15:15', '15:45-']);
  await device.perform(moveBreak(at('12:30'), span('12:50', '13:00')));
  assert.deepEqual(device.worn, ['08:00-12:50', '13:00-15:15', '15:45-']);
});

test('an answer outlasts edits to both of its taps', async () => {
  const device = await tapped('in 06:00', 'out 08:00', 'in 19:30');
  await device.perform(answerForgotten(forgottenToAskAbout(device.view), 'usual'));
  assert.deepEqual(device.worn, ['06:00-08:00', '~08:30-12:30', '~13:00-19:00', '19:30-']);
  await device.perform(moveBreak(at('08:00'), span('08:10', '08:30')));
  await device.perform(moveBreak(at('19:00'), span('19:00', '19:20')));
  assert.deepEqual(device.worn, ['06:00-08:10', '~08:30-12:30', '~13:00-19:00', '19:20-']);
});

test('moving an assumed break does not bring back the wear that was deleted after it', async () => {
  const device = await tapped('in 13:20', 'in 19:50');
  await device.perform(deleteSession(device.records.history.sessions[1].id));
  await device.perform(moveBreak(at('19:20'), span('18:30', '19:20')));
  assert.deepEqual(device.worn, ['~13:20-18:30', '19:20-19:50']);
});

test('a break from estimated wear into a tapped session keeps the rest of that session', async () => {
  const device = await tapped('in 06:00', 'out 08:00', 'out 12:00', 'in 12:30', 'out 19:00');
  await device.perform(addBreak(span('11:30', '13:00')));
  assert.deepEqual(device.worn, ['06:00-08:00', '~08:30-11:30', '13:00-19:00']);
});

/** Each day from the 1st to the 5th of January, but for the 3rd. The wearer's own taps begin on 11 June. */
async function withOldImport() {
  const device = await tapped('in 08:00');
  const totals = [1, 2, 4, 5].map((day) => [`2026-01-0${day}`, 21 * HOUR] as [string, number]);
  await device.perform(importWear({ totals, parts: [] }, 'wear.csv').edits);
  return device;
}

test('filling in a day that an import lacks leaves the months before the first tap uncounted', async () => {
  const device = await withOldImport();
  const counted = () => dayTotals(device.view, '2026-01-01', '2026-06-10').filter((day) => !day.notCounted);
  assert.equal(counted().length, 4);
  await device.addSession('2026-01-03T00:00Z', '2026-01-03T22:00Z');
  assert.deepEqual(
    counted().map(({ wornMs }) => wornMs / HOUR),
    [21, 21, 22, 21, 21],
  );
});

test('an edit among imported days stores only what was typed, so the rest goes with the import', async () => {
  const device = await withOldImport();
  await device.perform(addBreak({ from: Date.parse('2026-01-02T12:00Z'), to: Date.parse('2026-01-02T13:00Z') }));
  await device.addSession('2026-01-03T10:00Z', '2026-01-03T11:00Z');
  await device.perform(removeImport(device.records.history.imports[0].id));
  assert.deepEqual(device.worn, ['10:00-11:00', '08:00-']);
});
