import assert from 'node:assert/strict';
import { test } from 'node:test';

import { axisLabels } from '@/lib/domain/stats/chart/axis';
import { periodsIn } from '@/lib/domain/stats/periods/periods';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

function labels(first, last, grain, emsPerSlot) {
  const columns = periodsIn({ first, last }, grain, 1).map((bar, centre) => ({ bar, centre }));
  return axisLabels(columns, grain, emsPerSlot, NEUTRAL_CONVENTIONS).map(({ upper, lower }) =>
    `${upper} ${lower}`.trim(),
  );
}

test('days thin out under large text, and keep the latest', () => {
  assert.deepEqual(labels('2027-01-03', '2027-01-06', 'day', 2), ['3 S', '4 M', '5 T', '6 W']);
  assert.deepEqual(labels('2027-01-03', '2027-01-06', 'day', 1), ['4 M', '6 W']);
});

test('a month or year is named where it begins, unless two would touch', () => {
  assert.deepEqual(labels('2026-12-21', '2027-01-17', 'week', 2), ['21 Dec', '28', '4 Jan', '11']);
  assert.deepEqual(labels('2026-12-01', '2027-02-28', 'month', 1.5), ['D', 'J 2027', 'F']);
});
