// Random edits in the log, on histories with forgotten taps, answers and imports.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importWear } from '@/lib/domain/import/edit';
import { Refusal } from '@/lib/domain/records/records';
import { undoable } from '@/lib/domain/records/undo';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, MINUTE, toIso } from '@/lib/domain/time/units';
import { addBreak, deleteSession, moveBreak, removeBreak, saveSession } from '@/lib/domain/wear/edits/log-edits';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { tapSide } from '@/lib/domain/wear/taps/taps';
import { spellsAround } from '@/lib/domain/wear/timeline/spells';
import { timelineBetween } from '@/lib/domain/wear/timeline/timeline';

import { seededRandom } from '../../support/random';
import { TestDevice } from '../support/device';

const START = Date.parse('2026-06-10T00:00Z');
/** Every time is a multiple of this, so that edges often meet. */
const STEP = 10 * MINUTE;
const RUNS = 40 * Number(process.env.SIMULATION_RUNS ?? 4);

const steps = (random, least, most) => Math.round(random.between(least, most)) * STEP;
const timelineOf = ({ view }) => timelineBetween(view, START - DAY, view.now + 1);
const clock = (time) => (Number.isFinite(time) ? toIso(time).slice(8, 16) : '');
const spanInWords = ({ from, to, side, grounds = '' }) => `${clock(from)}-${clock(to)} ${side} ${grounds}`;
const inWords = (device) => timelineOf(device).map(spanInWords);
const at = (spans, time) => spans.findLast(({ from, to }) => from <= time && time < to);

async function livedIn(random) {
  const device = await TestDevice.withPlan({ now: toIso(START), newId: random.id });
  for (let tap = 0; tap < 7; tap += 1) {
    const side = tap % 2 ? 'out' : 'in';
    device.now += random.chance(0.1) ? steps(random, 100, 200) : steps(random, 2, side === 'in' ? 8 : 60);
    if (!random.chance(0.25)) await device.perform(tapSide(side));
  }
  const imported = { side: 'in', from: START, to: Math.min(device.now, START + steps(random, 10, 200)) } as const;
  if (random.chance(0.3)) await device.perform(importWear({ totals: [], parts: [imported] }, 'wear.csv').edits);
  const forgotten = forgottenToAskAbout(device.view);
  if (forgotten && random.chance(0.6)) await device.perform(answerForgotten(forgotten, 'usual'));
  return device;
}

/** An edit, and what it says of which time. Of two spans that overlap, the later holds. */
function randomEdit(random, view) {
  const spells = spellsAround(view, START, view.now + 1);
  const worn = random.pick(spells.filter(({ side }) => side === 'in'));
  const gap = random.pick(spells.filter(({ side }, index) => side === 'out' && spells[index - 1]?.side === 'in'));
  const from = START + steps(random, 0, (view.now - START) / STEP);
  const anywhere = { from, to: from + steps(random, 1, 12) };
  const whole = ({ from, to }) => ({ from, to });
  const nudged = ({ from, to }) => ({ from: from + steps(random, -6, 6), to: to + steps(random, -6, 6) });
  const save = (id, span) => saveSession({ id, from: span.from, to: span.to }, NEUTRAL_CONVENTIONS, true);
  const [isIn, isOut] = ['in', 'out'].map((side) => (span) => ({ ...span, side }));
  const [newWear, newGap] = [worn && random.pick([nudged(worn), anywhere]), gap && nudged(gap)];
  return random.pick(
    [
      ['add wear', save(null, anywhere), isIn(anywhere)],
      ['add a break', addBreak(anywhere), isOut(anywhere)],
      worn && ['move wear', save(worn.id, newWear), isOut(whole(worn)), isIn(newWear)],
      worn && ['delete wear', deleteSession(worn.id), isOut(whole(worn))],
      gap && ['move a break', moveBreak(gap.from, newGap), isIn(whole(gap)), isOut(newGap)],
      gap && ['remove a break', removeBreak(gap.from), isIn(whole(gap))],
    ].filter(Boolean),
  );
}

test('after an edit in the log, its time reads as typed and all other time as before, until it is undone', async () => {
  let saved = 0;
  for (let seed = 1; seed <= RUNS; seed += 1) {
    const random = seededRandom(seed);
    const device = await livedIn(random);
    for (let turn = 0; turn < 3; turn += 1) {
      device.now += 2 * STEP;
      const [name, change, ...typed] = randomEdit(random, device.view);
      const [before, wordsBefore] = [timelineOf(device), inWords(device)];
      const { edit, undo } = undoable(change);
      const refusal = await device.perform(edit).catch((error) => error);
      if (refusal instanceof Refusal) continue;
      assert.ifError(refusal);
      saved += 1;

      const after = timelineOf(device);
      for (let time = START - DAY; time < device.now; time += STEP) {
        const [expected, actual] = [at(typed, time) ?? at(before, time), at(after, time)];
        if ((expected.side === 'in') === (actual.side === 'in')) continue;
        const story = [typed.map(spanInWords), wordsBefore, inWords(device)].map((list) => list.join(', '));
        assert.fail(
          `Seed ${seed}: “${name}” is wrong at ${toIso(time)}. Typed, before and after:\n${story.join('\n')}`,
        );
      }
      if (random.chance(0.7)) continue;
      await device.perform(undo);
      assert.deepEqual(inWords(device), wordsBefore, `Seed ${seed}: undoing “${name}”`);
    }
  }
  assert.ok(saved > RUNS);
});
