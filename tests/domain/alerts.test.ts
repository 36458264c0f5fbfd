import assert from 'node:assert/strict';
import { test } from 'node:test';

import { breakLimitChoices } from '@/lib/domain/alerts/break-limits';
import { isWorthRaising } from '@/lib/domain/alerts/reach';

test('the limits offered for a break are still ahead, distinct, and include the one in force', () => {
  const offered = (...state) => breakLimitChoices(...state).map(({ name, minutes }) => `${name} ${minutes}`);
  assert.deepEqual(offered(60, 60, 0), ['Coffee 20', 'Usual 60', 'Dinner 120']);
  assert.deepEqual(offered(60, 120, 20), ['Usual 60', 'Dinner 120']);
  assert.deepEqual(offered(120, 120, 0), ['Coffee 20', 'Usual 120']);
  assert.deepEqual(offered(60, 45, 30), ['Set to 45', 'Usual 60', 'Dinner 120']);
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
