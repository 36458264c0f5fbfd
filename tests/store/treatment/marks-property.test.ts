import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { Refusal } from '@/lib/domain/records/records';
import { undoable } from '@/lib/domain/records/undo';
import { addDays } from '@/lib/domain/time/dates';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, SECOND } from '@/lib/domain/time/units';
import { alignerList, folded } from '@/lib/domain/treatment/aligner-list';
import { alignerAnswers } from '@/lib/domain/treatment/edits/answers';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { fixedStarts, markStarted, moveStart, unmarkStarted } from '@/lib/domain/treatment/edits/marks';
import { setSkipped, setWearDays } from '@/lib/domain/treatment/edits/moves';
import { foldedInWords, listedInWords, standingInWords } from '@/lib/domain/treatment/progress-wording';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';

import { household } from '../support/phone';
import { editPlan, progressIn, runOf, storedMarksIn, treatmentIn } from '../support/treatment';

/** Each gives its move and, if the wearer states a start in it, that start. Some have nothing to act on. */
const MOVES = {
  answer({ progress, today, index, number, date, namesDate }) {
    const answers = alignerAnswers(progress, today);
    const { kind, label, move, suggestedDate } = answers[index % answers.length];
    if (kind === 'keep' || kind === 'skip') return [move(null, number)];
    const named = kind === 'other' ? number : Number(/\d+/.exec(label));
    // A date that the sheet fills in counts as the wearer's only where it is today.
    const stated = namesDate ? date : suggestedDate(number) === today && today;
    return [move(namesDate ? date : null, number), stated && `${named}@${stated}`];
  },
  mark: ({ number, date }) => [markStarted(number, date), `${number}@${date}`],
  moveMark: ({ marked, date }) => marked && [moveStart(marked, date), `${marked.number}@${date}`],
  unmark: ({ marked }) => marked && [unmarkStarted(marked)],
  putBack: ({ number }) => [setSkipped(number, false)],
  setDays: ({ progress, number }) => [setWearDays(progress.current, number)],
};

function assertNoNegativeLength(phone) {
  const [treatment, progress] = [treatmentIn(phone), progressIn(phone)];
  const list = alignerList(treatment, progress.series);
  const words = [
    standingInWords(treatment, progress, NEUTRAL_CONVENTIONS),
    ...list.map((aligner) => listedInWords(aligner, treatment.today, NEUTRAL_CONVENTIONS)),
    ...folded(list).map((run) => foldedInWords(run, treatment.today, NEUTRAL_CONVENTIONS)),
    ...Object.values(progress).filter((value) => typeof value === 'number'),
  ];
  assert.doesNotMatch(words.join(' '), /-\d|NaN|Infinity/);
}

test('no order of moves on two devices stores a mark that the wearer did not make', async (t) => {
  const anyStep = fc.record({
    phone: fc.nat(1),
    deed: fc.constantFrom('answer', 'answer', 'answer', 'answer', 'sync', 'undo', 'pause', ...Object.keys(MOVES)),
    silentDays: fc.constantFrom(0, 0, 0, 1, 4, 16),
    daysAgo: fc.nat(12),
    namesDate: fc.boolean(),
    index: fc.nat(59),
    number: fc.integer({ min: 1, max: 14 }),
  });
  let marksSeen = 0;
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 12, maxLength: 24 }), async (steps) => {
    const { phones, settle, at, clock } = await household(t, 2);
    const startDate = addDays(treatmentIn(phones[0]).today, -25);
    await editPlan(phones[0], { startDate, alignerCount: 14, defaultDays: 7 }, { daysReach: 'correction' });
    await settle();
    const stated = new Set();
    const undos = [];

    async function live({ deed, daysAgo, ...step }) {
      const phone = phones[step.phone];
      const [{ today }, progress] = [treatmentIn(phone), progressIn(phone)];
      const date = addDays(today, -daysAgo);
      if (deed === 'sync') return settle(step.index % 2 ? phones : phones.toReversed());
      if (deed === 'pause') return phone.perform(addTimeOff({ kind: 'pause', from: date, to: addDays(date, 5) }));
      if (deed === 'undo') return undos[step.phone] && phone.perform(undos[step.phone]);
      const marks = fixedStarts(progress.series).slice(1);
      const [move, start] =
        MOVES[deed]({ ...step, progress, today, date, marked: marks[step.index % marks.length] }) ?? [];
      if (!move) return;
      const { edit, undo } = undoable(saveMove(phone.userId, move));
      await phone.perform(edit);
      stated.add(start);
      undos[step.phone] = undo;
    }

    for (const step of [...steps, { deed: 'sync', phone: 0, silentDays: 0, daysAgo: 0 }]) {
      at(clock.now + SECOND + step.silentDays * DAY);
      await live(step).catch((error) => assert.ok(error instanceof Refusal, error));
      for (const phone of phones) {
        for (const mark of storedMarksIn(phone)) assert.ok(stated.has(mark), `Nobody marked ${mark}`);
        assertNoNegativeLength(phone);
      }
    }
    assert.equal(runOf(phones[0]), runOf(phones[1]));
    marksSeen += storedMarksIn(phones[0]).length;
  });
  await fc.assert(property, { seed: 26, numRuns: Number(process.env.SIMULATION_RUNS ?? 30), endOnFailure: true });
  assert.ok(marksSeen > 0);
});
