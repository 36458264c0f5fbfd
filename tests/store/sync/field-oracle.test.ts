// Three phones edit the same records over weeks, stale and on a bad network. The oracle knows nothing of the merge:
// it is a notebook in which each edit is written down in the order in which it really happened.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeRecord } from '@/lib/domain/records/changed-fields';
import { changeReminderSettings, DEFAULT_REMINDER_SETTINGS, reminderSettingsOf } from '@/lib/domain/records/settings';
import { DAY, HOUR, MINUTE } from '@/lib/domain/time/units';
import { exchange } from '@/lib/sync/exchange';

import { seededRandom } from '../../support/random';
import { patch, PLAN, TestDevice } from '../support/device';
import { MemoryServer } from '../support/memory-server';

const SEEDS = Number(process.env.SIMULATION_RUNS ?? 100);
const STEPS = 60;
const EXPENSE = { amountMinor: 100, currency: 'EUR', category: 'other', date: '2026-06-11' };
/** Few values, so that an edit often goes back to an earlier one or equals another phone's. */
const VALUES = {
  Plan: { alignerCount: [24, 30, 36], dailyGoalMin: [1200, 1320], outLimitMin: [30, 45, 60] },
  ReminderSettings: { emailOn: [true, false], pushOn: [true, false], changeLeadDays: [0, 1, 2] },
  Expense: { amountMinor: [100, 200, 300], category: ['other', 'checkup'], note: [null, 'a', 'b'] },
};
const LOST = new Error('No reply.');
const withoutBlanks = (data) => data && Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null));

async function live(seed) {
  const random = seededRandom(seed);
  const userId = random.id();
  const server = new MemoryServer(userId);
  let now = Date.parse('2026-06-11T07:00Z');
  const phones = [];
  for (const skew of [0, 3 * DAY, -5 * HOUR])
    phones.push(Object.assign(await new TestDevice({ userId, newId: random.id }).restart(), { skew, now: now + skew }));
  const notebook = [
    { entity: 'Plan', id: userId, truth: { ...PLAN } },
    { entity: 'ReminderSettings', id: userId, truth: { ...DEFAULT_REMINDER_SETTINGS } },
    ...[1, 2, 3].map(() => ({ entity: 'Expense', id: random.id(), truth: { ...EXPENSE } })),
  ];
  const shownOn = ({ records }, { entity, id }) =>
    entity === 'ReminderSettings' ? reminderSettingsOf(records) : (records[entity].get(id)?.data ?? null);

  async function edit(phone) {
    now += Math.round(random.between(MINUTE, random.chance(0.1) ? 7 * DAY : HOUR));
    for (const each of phones) each.now = now + each.skew;
    const page = random.pick(notebook);
    const { entity, id } = page;
    const shown = shownOn(phone, page);
    if (!shown) return;
    if (entity === 'Expense' && random.chance(0.15)) {
      await phone.perform(patch(entity, id, null));
      page.truth = null;
      return;
    }
    // A form may have been open since this phone's last edit of the record, and through the pulls in between.
    const opened = (entity !== 'ReminderSettings' && random.chance(0.3) && phone.forms?.[entity + id]) || shown;
    const name = random.pick(Object.keys(VALUES[entity]));
    const fields = { [name]: random.pick(VALUES[entity][name]) };
    if ([opened, shown].some((data) => (data[name] ?? null) === fields[name])) return;
    await phone.perform(
      entity === 'ReminderSettings'
        ? changeReminderSettings(fields)
        : changeRecord(entity, id, opened, { ...opened, ...fields }),
    );
    phone.forms = { ...phone.forms, [entity + id]: shownOn(phone, page) };
    page.truth &&= { ...page.truth, ...fields };
  }

  function sync(phone, trouble = 0) {
    const send = async (request) => {
      if (random.chance(trouble)) throw LOST;
      if (random.chance(trouble)) await sync(random.pick(phones.filter((other) => other !== phone)));
      const reply = server.answer(request, now);
      if (random.chance(trouble)) await edit(phone);
      if (random.chance(trouble)) throw LOST;
      return reply;
    };
    return exchange(phone.store, send, () => phone.now).catch((error) => assert.equal(error, LOST));
  }

  for (const phone of phones) await sync(phone);
  for (const { entity, id, truth } of notebook)
    if (entity !== 'ReminderSettings') await phones[0].perform(patch(entity, id, truth));
  for (const phone of phones) await sync(phone);

  for (let step = 0; step < STEPS; step += 1) {
    const phone = random.pick(phones);
    if (random.chance(0.05)) await phone.restart();
    await (random.chance(phone === phones[2] ? 0.9 : 0.6) ? edit(phone) : sync(phone, 0.15));
  }
  for (const phone of [...phones, ...phones]) await sync(phone);

  for (const phone of phones) {
    assert.deepEqual(phone.store.snapshot.pending, [], `seed ${seed}`);
    for (const page of notebook)
      assert.deepEqual({ seed, data: withoutBlanks(shownOn(phone, page)) }, { seed, data: withoutBlanks(page.truth) });
  }
}

test(`every field ends as it was last edited, and every deletion stands, over ${SEEDS} seeds`, async () => {
  for (let seed = 1; seed <= SEEDS; seed += 1) await live(seed);
});
