import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tapIn } from '../../support/taps';
import { household } from './phone';

/** Both phones are In from 08:00, then go offline. The story must end the same way whichever syncs first. */
export function apart(name, story, expectedTimes, afterwards = (_phones) => undefined) {
  for (const first of ['A', 'B']) {
    test(`${name} (${first} syncs first)`, async (t) => {
      const { phones, at, settle } = await household(t, 2);
      const [a, b] = phones;
      const does = async (time, phone, edit) => {
        at(time);
        await phone.perform(edit);
      };
      await does('08:00', a, tapIn());
      await settle();
      await story({ a, b, does, settle });
      at('18:00');
      await settle(first === 'A' ? [a, b] : [b, a]);
      assert.deepEqual(a.times, expectedTimes);
      assert.deepEqual(await a.contents(), await b.contents());
      assert.deepEqual([a.store.snapshot.pending, b.store.snapshot.pending], [[], []]);
      await afterwards({ a, b, settle });
    });
  }
}
