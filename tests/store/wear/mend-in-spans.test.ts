// A restore or a first pull mends a long history span by span. That must give what one mend of all of it would.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '@/lib/domain/records/records';
import { withChanges } from '@/lib/domain/records/with-changes';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE } from '@/lib/domain/time/units';
import { happenedAt } from '@/lib/domain/wear/edits/earlier';
import { addBreak } from '@/lib/domain/wear/edits/log-edits';
import { mendWear, spansToMend } from '@/lib/domain/wear/taps/mend';
import { tapSide, undoLastTap } from '@/lib/domain/wear/taps/taps';
import { adoptRecords, belongingsIn } from '@/lib/store/adopt';

import { seededRandom } from '../../support/random';
import { TestDevice } from '../support/device';
import { mendsDue, SEEDS } from '../support/simulation';

/** Two phones that never met, with taps that were forgotten, undone and corrected, and weeks with none. */
async function livedApart(random) {
  const first = await TestDevice.withPlan({ newId: random.id });
  const phones = [first, await TestDevice.withPlan({ userId: first.userId, newId: random.id })];
  for (let [step, now] = [0, first.now]; step < 400; step += 1) {
    now += Math.round(random.chance(0.01) ? random.between(2, 20) * DAY : random.between(0, 6) * HOUR);
    const earlier = now - Math.round(random.between(1, 90)) * MINUTE;
    const side = random.pick(['in', 'out']);
    const byHand = [
      undoLastTap,
      happenedAt(side, earlier, NEUTRAL_CONVENTIONS),
      addBreak({ from: earlier - 20 * MINUTE, to: earlier }),
    ];
    await Object.assign(random.pick(phones), { now })
      .perform(random.chance(0.8) ? tapSide(side) : random.pick(byHand))
      .catch((error) => assert.ok(error instanceof Refusal, error));
  }
  return phones;
}

/** A guess goes by the habits before it, which earlier spans have since put right. So only its two taps are compared. */
function wearIn({ history: { sessions, notes } }) {
  return [
    sessions.map(({ id, data }) => [id, data.startUtc, data.endUtc ?? null, data.outEventId ?? null]),
    notes.map(({ id, from, to }) => [id, from, to]),
  ];
}

for (const seed of SEEDS) {
  test(`two histories that are mended in spans end as one mend leaves them (seed ${seed})`, async () => {
    const [phone, other] = await livedApart(seededRandom(seed));
    const [own, incoming] = [await belongingsIn(phone.store), await belongingsIn(other.store)];
    const all = [...own.records, ...incoming.records];
    const deleted = new Set(all.filter((each) => each.deleted && each.entity === 'WearEvent').map(({ id }) => id));
    const wasDeleted = (id) => deleted.has(id);
    const wear = incoming.records.filter((each) => !each.deleted && each.entity.startsWith('Wear'));
    const joined = withChanges(phone.records, wear as any);
    const mends = mendWear(joined, -Infinity, wasDeleted);
    const expected = wearIn(withChanges(joined, mends));
    assert.ok(mends.length > 20 && [...spansToMend(joined.history, -Infinity)].length > 2);

    let mended = joined;
    const edges = [-Infinity, ...joined.history.sessions.map(({ from }) => from), Infinity];
    for (const [index, until] of edges.slice(1).entries())
      mended = withChanges(mended, mendWear(mended, edges[index], wasDeleted, until));
    assert.deepEqual(wearIn(mended), expected, 'with a span for each session');

    await adoptRecords(phone.store, incoming, 'own');
    assert.deepEqual([wearIn(phone.records), mendsDue(phone)], [expected, []]);
  });
}
