import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { alignerList, folded } from '@/lib/domain/treatment/aligner-list';
import { foldedInWords } from '@/lib/domain/treatment/progress-wording';
import { addSeries } from '@/lib/domain/treatment/edits/series-edits';
import { wornOnDay } from '@/lib/domain/treatment/wording';

import { dayIn, january, joinerOn, onDate, treatmentIn } from '../support/treatment';

test('long runs of aligners are folded on each side of the current one', async () => {
  const device = await joinerOn(january(6));
  const rows = () =>
    folded(alignerList(treatmentIn(device), treatmentIn(device).series[0])).map((run) =>
      [run[0].number, run.length].join('+'),
    );
  assert.deepEqual(rows(), ['1+11', '12+1', '13+1', '14+1', '15+1', '16+1', '17+20']);
  await device.perform(addSeries({ kind: 'retainer', startDate: january(6) }));
  assert.deepEqual(rows(), ['1+14', '15+22']);
});

test('a day and a folded run say when their aligner is only a guess', async () => {
  const device = await joinerOn(january(6));
  assert.deepEqual(
    [2, 3, 10].map((day) => wornOnDay(dayIn(device, january(day)))),
    ['Aligner 13 of 36 · estimated', 'Aligner 14 of 36', 'Aligner 15 of 36 · by the plan'],
  );
  const earlierRow = (treatment) =>
    foldedInWords(folded(alignerList(treatment, treatment.series[0]))[0], treatment.today, NEUTRAL_CONVENTIONS);
  assert.equal(earlierRow(treatmentIn(device)), 'Done');
  assert.equal(earlierRow(treatmentIn(onDate(device, '2027-02-10'))), 'Done, by the plan');
});
