import assert from 'node:assert/strict';
import { test } from 'node:test';

import { breakLimitChoices } from '@/lib/domain/alerts/break-edits';
import { isWorthRaising } from '@/lib/domain/alerts/reach';

test('the limits offered for a break are still ahead, distinct, and include the one in force', () => {
  assert.deepEqual(breakLimitChoices(60, 60, 0), [20, 60, 120]);
  assert.deepEqual(breakLimitChoices(60, 120, 20), [60, 120]);
  assert.deepEqual(breakLimitChoices(120, 120, 0), [20, 120]);
  assert.deepEqual(breakLimitChoices(60, 45, 30), [45, 60, 120]);
});

test('the ask waits for a break, a refusal does not, and putting one problem off hides no other', () => {
  assert.equal(isWorthRaising('unasked', false, null, 0), false);
  assert.equal(isWorthRaising('unasked', true, null, 0), true);
  assert.equal(isWorthRaising('denied', false, null, 0), true);

  const putOff = { problem: 'inexact', until: 100 };
  assert.equal(isWorthRaising('inexact', true, putOff, 99), false);
  assert.equal(isWorthRaising('inexact', true, putOff, 100), true);
  assert.equal(isWorthRaising('denied', true, putOff, 99), true);
});
