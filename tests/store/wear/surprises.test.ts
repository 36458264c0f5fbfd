import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { happenedAt, happenedInTurn } from '@/lib/domain/wear/edits/earlier';
import { addBreak, deleteSession, moveBreak } from '@/lib/domain/wear/edits/log-edits';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { addMissingTap, missingTapToOffer } from '@/lib/domain/wear/questions/missing-tap';
import { tapSide, undoLastTap } from '@/lib/domain/wear/taps/taps';

import { TestDevice } from '../support/device';

const iso = (time) => `2026-06-11T${time}:00.000Z`;
const at = (time) => Date.parse(iso(time));
const event = (kind, time, id = randomUUID()) => ({
  entity: 'WearEvent',
  id,
  data: { kind, atUtc: iso(time), zone: 'UTC' },
});
const session = (start, end, fields, id = randomUUID()) => ({
  entity: 'WearSession',
  id,
  data: { startUtc: iso(start), endUtc: end && iso(end), startTz: 'UTC', source: 'toggle', ...fields },
});

async function tapped(...taps) {
  const device = await TestDevice.withPlan({ now: iso('00:00') });
  for (const [side, time] of taps.map((tap) => tap.split(' '))) await device.at(time).perform(tapSide(side));
  return device;
}

describe('a break added by hand takes only its own time', () => {
  test('from a session in which 1.0.0 closed a tapped break', async () => {
    const device = (await tapped()).at('20:00');
    const first = event('in', '08:00');
    const joined = session('08:00', null, { editedAt: iso('14:00') }, first.id);
    await device.perform(() => [first, event('out', '12:00'), event('in', '13:00'), joined]);
    await device.perform(addBreak({ from: at('11:55'), to: at('12:20') }));
    assert.deepEqual(device.times, ['08:00-11:55', '12:20-']);
  });

  test('when it starts at the very Out that 1.0.0 overruled', async () => {
    const device = (await tapped()).at('20:00');
    const joined = session('08:00', null, { editedAt: iso('14:00') });
    await device.perform(() => [event('out', '12:00'), event('in', '13:00'), joined]);
    await device.perform(addBreak({ from: at('12:00'), to: at('12:20') }));
    assert.deepEqual(device.times, ['08:00-12:00', '12:20-']);
  });

  test('from a session that overlaps another, both sent through the API', async () => {
    const device = (await tapped()).at('20:00');
    await device.perform(() => [session('08:00', '18:00'), session('10:00', '12:00')]);
    await device.perform(addBreak({ from: at('08:30'), to: at('09:00') }));
    assert.deepEqual(device.times, ['08:00-08:30', '09:00-18:00']);
  });
});

test('an Out and an In typed for a forgotten snack leave the later lunch alone', async () => {
  const device = await tapped('in 08:00', 'out 12:30', 'in 13:00');
  await device.at('14:00').perform(happenedInTurn({ out: at('10:00'), in: at('10:15') }, NEUTRAL_CONVENTIONS));
  assert.deepEqual(device.times, ['08:00-10:00', '10:15-12:30', '13:00-']);
});

test('“I took them out earlier” never shortens the last break', async () => {
  const device = await tapped('in 08:00', 'out 12:30', 'in 13:00');
  const earlier = (times) => device.perform(happenedInTurn(times, NEUTRAL_CONVENTIONS));
  await assert.rejects(earlier({ out: at('12:45') }), /already out from 12:30/);
  await earlier({ out: at('12:35'), in: at('12:55') });
  assert.deepEqual(device.times, ['08:00-12:35', '12:55-']);
});

test('undo takes back the last In alone, and then the one before with its double', async () => {
  const device = await tapped('in 08:00', 'out 12:00', 'in 12:05', 'in 12:06', 'in 12:40');
  await device.perform(undoLastTap);
  assert.deepEqual([device.worn, missingTapToOffer(device.view)], [['08:00-12:00', '12:05-'], null]);
  await device.perform(undoLastTap);
  assert.deepEqual(device.worn, ['08:00-12:00']);
});

test('a missing In runs up to the second Out, past the taps of a deleted session', async () => {
  const device = await tapped('in 08:00', 'out 12:00', 'in 14:00', 'out 14:10');
  await device.perform(deleteSession(device.records.history.sessions[1].id));
  await device.at('19:00').perform(tapSide('out'));
  const missing = missingTapToOffer(device.view);
  await device.perform(addMissingTap(missing, at('12:30'), NEUTRAL_CONVENTIONS));
  assert.deepEqual(device.times, ['08:00-12:00', '12:30-19:00']);
});

test('an Out tapped twice and then moved earlier does not cut short the wear that follows', async () => {
  const device = await tapped('in 08:00', 'out 13:00', 'out 13:01');
  await device.perform(happenedAt('out', at('12:00'), NEUTRAL_CONVENTIONS));
  await device.at('19:00').perform(tapSide('out'));
  const missing = missingTapToOffer(device.view);
  await device.perform(addMissingTap(missing, at('12:30'), NEUTRAL_CONVENTIONS));
  assert.deepEqual(device.times, ['08:00-12:00', '12:30-19:00']);
});

test('a long break whose missing tap was typed is not asked about', async () => {
  for (const [taps, time, worn] of [
    [['in 01:00', 'in 19:00'], '13:00', ['01:00-13:00', '19:00-']],
    [['in 01:00', 'out 08:00', 'out 19:00'], '13:00', ['01:00-08:00', '13:00-19:00']],
  ]) {
    const device = await tapped(...taps);
    await device.perform(addMissingTap(missingTapToOffer(device.view), at(time), NEUTRAL_CONVENTIONS));
    assert.deepEqual([device.worn, forgottenToAskAbout(device.view)], [worn, null]);
  }
});

test('nor is a long break that was typed in any other way', async () => {
  for (const edit of [
    addBreak({ from: at('02:00'), to: at('07:00') }),
    moveBreak(at('12:00'), { from: at('08:00'), to: at('12:30') }),
    happenedAt('out', at('08:00'), NEUTRAL_CONVENTIONS),
    happenedInTurn({ out: at('13:00'), in: at('18:00') }, NEUTRAL_CONVENTIONS),
  ]) {
    const device = await tapped('in 01:00', 'out 12:00', 'in 12:30');
    await device.at('19:00').perform(edit);
    assert.equal(forgottenToAskAbout(device.view), null, device.worn.join());
  }
});
