import assert from 'node:assert/strict';
import { test } from 'node:test';

import { currentBreak } from '@/lib/domain/alerts/overrun';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY, HOUR, MINUTE, toIso } from '@/lib/domain/time/units';
import { saveSession } from '@/lib/domain/wear/edits/log-edits';
import { tapSide } from '@/lib/domain/wear/taps/taps';
import { wearWithin } from '@/lib/domain/wear/timeline/spells';
import { exchange } from '@/lib/sync/exchange';

import { seededRandom } from '../../support/random';
import { TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';
import { SEEDS, trueBreaks } from '../support/simulation';

/** Forgets a tap in five, and corrects some sessions days later, which moves them to a later page than their taps. */
async function livedIn(random, tabletHasSynced) {
  const phone = await TestDevice.withPlan({ newId: random.id });
  const server = new MemoryServer(phone.userId);
  const tablet = await new TestDevice({ userId: phone.userId, now: toIso(phone.now), newId: random.id }).restart();
  if (tabletHasSynced) for (const device of [phone, tablet]) await server.sync(device);
  await phone.perform(tapSide('in'));
  for (const { from, to } of trueBreaks(random, phone.now, 8)) {
    for (const side of ['out', 'in'] as const) {
      phone.now = side === 'out' ? from : to;
      if (!random.chance(0.2)) await phone.perform(tapSide(side));
      await server.sync(phone);
    }
  }
  phone.now += HOUR;
  for (const { id, from, to, session } of wearWithin(phone.view, { from: 0, to: phone.now - DAY })) {
    if (session && random.chance(0.3))
      await phone.perform(saveSession({ id, from: from + 5 * MINUTE, to }, NEUTRAL_CONVENTIONS, true));
  }
  await server.sync(phone);
  tablet.now = phone.now;
  return { phone, tablet, server };
}

/** A sync whose pulls bring a few records each. It is cut off, and begun again, after every few pages. */
async function syncInPages(server, device, random) {
  for (let isDone = false; !isDone;) {
    const send = async (request) => {
      if (random.chance(0.2)) throw new Error('Cut off.');
      const reply = server.answer(request, device.now);
      if (!(reply.records?.length > 5)) return request.reply.parse(reply);
      const records = reply.records.slice(0, 5);
      const last = server.log.indexOf(server.held.get(`${records[4].entity} ${records[4].id}`));
      return request.reply.parse({ ...reply, records, next: toIso(last + 1), hasMore: true });
    };
    isDone = await exchange(device.store, send, () => device.now).then(
      () => true,
      (error) => assert.equal(error.message, 'Cut off.'),
    );
  }
}

for (const seed of new Set([...SEEDS, 16, 17])) {
  for (const pull of ['first', 'later']) {
    test(`a ${pull} pull in pages gives the same wear and guesses, and changes none elsewhere (seed ${seed})`, async () => {
      const random = seededRandom(seed);
      const { phone, tablet, server } = await livedIn(random, pull === 'later');
      const shownOn = (device) => [device.worn, currentBreak(device.records)?.alertAt];
      const expected = shownOn(phone);
      await syncInPages(server, tablet, random);
      for (const device of [phone, tablet]) await server.sync(device);
      assert.deepEqual([shownOn(tablet), shownOn(phone)], [expected, expected]);
    });
  }
}
