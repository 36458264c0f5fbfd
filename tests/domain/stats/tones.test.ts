import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { goalTone } from '@/lib/domain/wear/days/goal';

test('close runs from 95% of the goal to the last moment before it', () => {
  const [goal, close] = [22 * HOUR, 20 * HOUR + 54 * MINUTE];
  assert.deepEqual(
    [0, close - 1, close, goal - 1, goal, 25 * HOUR].map((worn) => goalTone(worn, goal)),
    ['under', 'under', 'close', 'close', 'met', 'met'],
  );
});
