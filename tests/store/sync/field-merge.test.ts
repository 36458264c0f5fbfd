import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { changeRecord } from '@/lib/domain/records/changed-fields';
import { stageId } from '@/lib/domain/records/plan';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { DAY, toIso } from '@/lib/domain/time/units';
import { setWearDays } from '@/lib/domain/treatment/edits/moves';
import { withStages } from '@/lib/domain/treatment/edits/series-edits';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';

import { patch, PLAN } from '../support/device';
import { household } from '../support/phone';

const EXPENSE = { amountMinor: 1000, currency: 'EUR', category: 'other', date: '2026-06-11', note: 'first' };
const ID = randomUUID();
const expense = (fields) => patch('Expense', ID, fields);

async function withExpense(t, count = 2) {
  const home = await household(t, count);
  await home.phones[0].perform(expense(EXPENSE));
  await home.settle();
  const editAt = (time, phone, edit) => (home.at(time), phone.perform(edit));
  /** Every phone has these values, or no such record for null, and nothing left to send. */
  const assertAll = (entity, id, expected) => {
    for (const phone of home.phones) {
      const data = phone.records[entity].get(id)?.data;
      const found = data && Object.fromEntries(Object.keys(expected ?? {}).map((name) => [name, data[name] ?? null]));
      assert.deepEqual([found ?? null, phone.store.snapshot.pending], [expected, []]);
    }
  };
  /** Changes the server's copy as a program that knows only the plain API would. */
  const pushPlainly = async (time, fields) => {
    home.at(time);
    const held = (await home.wearer.records()).find(({ id }) => id === ID);
    await home.wearer.push([{ ...held, updatedAt: toIso(home.clock.now), data: { ...held.data, ...fields } }]);
  };
  return { ...home, editAt, assertAll, pushPlainly };
}

for (const [first, order] of [
  ['earlier', (phones) => phones],
  ['later', (phones) => phones.toReversed()],
] as const) {
  describe(`when the ${first} edit syncs first`, () => {
    test('edits to different fields of the plan both stand', async (t) => {
      const { phones, wearer, editAt, settle, assertAll } = await withExpense(t);
      await editAt('10:00', phones[0], patch('Plan', wearer.id, { alignerCount: 30, dailyGoalMin: 1200 }));
      await editAt('11:00', phones[1], patch('Plan', wearer.id, { outLimitMin: 30 }));
      await settle(order(phones));
      assertAll('Plan', wearer.id, { alignerCount: 30, dailyGoalMin: 1200, outLimitMin: 30 });
    });

    test('the later edit of one field wins, also when it clears the field', async (t) => {
      const { phones, editAt, settle, assertAll } = await withExpense(t);
      await editAt('10:00', phones[0], expense({ note: 'second' }));
      await editAt('11:00', phones[1], expense({ note: undefined }));
      await editAt('12:00', phones[0], expense({ amountMinor: 2000 }));
      await settle(order(phones));
      assertAll('Expense', ID, { note: null, amountMinor: 2000 });
    });

    test('the defaults in a first setting or stage undo nothing', async (t) => {
      const { phones, wearer, editAt, settle, assertAll } = await withExpense(t);
      const stage = stageId(wearer.id, 1);
      await editAt('10:00', phones[0], changeReminderSettings({ pushOn: false }));
      await editAt('10:00', phones[0], patch('Stage', stage, { number: 1, wearDays: 10, daysEdited: true }));
      await editAt('11:00', phones[1], changeReminderSettings({ changeLeadDays: 3 }));
      await editAt(
        '11:00',
        phones[1],
        patch('Stage', stage, { number: 1, wearDays: 7, daysEdited: false, changedOn: '2026-01-09' }),
      );
      await settle(order(phones));
      assertAll('ReminderSettings', wearer.id, { pushOn: false, changeLeadDays: 3 });
      assertAll('Stage', stage, { wearDays: 10, daysEdited: true, changedOn: '2026-01-09' });
    });

    test('days set for one aligner outlast a later correction of the default', async (t) => {
      const { phones, wearer, editAt, settle, assertAll } = await withExpense(t);
      const withDefault = (defaultDays) =>
        withStages({ entity: 'Plan', id: wearer.id, data: { ...PLAN, defaultDays } }, 'correction');
      await phones[0].perform(withDefault(7));
      await settle();
      await editAt('10:00', phones[0], saveMove(wearer.id, setWearDays({ number: 2 }, 10)));
      await editAt('11:00', phones[1], withDefault(14));
      await settle(order(phones));
      assertAll('Stage', stageId(wearer.id, 2), { wearDays: 10, daysEdited: true });
      assertAll('Stage', stageId(wearer.id, 3), { wearDays: 14, daysEdited: false });
    });

    test('a deletion beats a later edit that had not seen it', async (t) => {
      const { phones, editAt, settle, assertAll } = await withExpense(t);
      await editAt('10:00', phones[0], expense(null));
      await editAt('11:00', phones[1], expense({ note: 'too late' }));
      await settle(order(phones));
      assertAll('Expense', ID, null);
    });

    test('a deletion that was undone before it synced changes nothing', async (t) => {
      const { phones, editAt, settle, assertAll } = await withExpense(t);
      await editAt('10:00', phones[0], expense({ note: 'second' }));
      await editAt('11:00', phones[1], expense(null));
      await editAt('11:01', phones[1], expense(EXPENSE));
      await settle(order(phones));
      assertAll('Expense', ID, { ...EXPENSE, note: 'second' });
    });

    test('of two edits that cannot both stand, the later does', async (t) => {
      const { phones, editAt, settle, assertAll } = await withExpense(t);
      const hour = (number) => `2026-06-11T0${number}:00:00.000Z`;
      const session = (fields) => patch('WearSession', ID, fields);
      await phones[0].perform(session({ startUtc: hour(1), endUtc: hour(6), startTz: 'UTC', source: 'manual' }));
      await settle();
      await editAt('10:00', phones[0], session({ startUtc: hour(5) }));
      await editAt('11:00', phones[1], session({ endUtc: hour(2) }));
      await settle(order(phones));
      assertAll('WearSession', ID, { startUtc: hour(1), endUtc: hour(2) });
    });
  });
}

test('an edit that reaches the server between a pull and the next push stands', async (t) => {
  const { phones, editAt, settle, assertAll } = await withExpense(t);
  await editAt('10:00', phones[0], expense({ note: 'second' }));
  await phones[0].sync();
  await editAt('10:30', phones[0], expense({ category: 'checkup' }));
  await editAt('11:00', phones[1], expense({ amountMinor: 2000 }));
  let pushes = 0;
  phones[1].network = async ({ url }) => (url === '/sync/push' && ++pushes === 2 ? phones[0].sync() : 'deliver');
  await phones[1].sync();
  assert.equal(pushes, 3);
  await settle();
  assertAll('Expense', ID, { note: 'second', category: 'checkup', amountMinor: 2000 });
});

test('a form left open saves only what was changed in it, and does not bring back a deleted record', async (t) => {
  const { phones, editAt, settle, assertAll } = await withExpense(t);
  const form = changeRecord('Expense', ID, EXPENSE, { ...EXPENSE, amountMinor: 2000 });
  await editAt('10:00', phones[0], expense({ note: 'second' }));
  await settle();
  await editAt('11:00', phones[1], form);
  await settle();
  assertAll('Expense', ID, { note: 'second', amountMinor: 2000 });
  await editAt('12:00', phones[0], expense(null));
  await settle();
  await assert.rejects(phones[1].perform(form), /has been deleted/);
});

test('a plain write edits the fields that it changed, at its own time', async (t) => {
  const { phones, editAt, settle, assertAll, pushPlainly } = await withExpense(t);
  await editAt('09:00', phones[0], expense({ note: 'second' }));
  await settle();
  await editAt('10:00', phones[0], expense({ note: 'third', amountMinor: 2000 }));
  await pushPlainly('11:00', { note: 'plain', category: 'checkup', date: '2026-06-01' });
  await editAt('12:00', phones[0], expense({ date: '2026-06-02' }));
  await settle();
  assertAll('Expense', ID, { note: 'plain', amountMinor: 2000, category: 'checkup', date: '2026-06-02' });
});

test('a field edited on a clock days ahead does not outrank later edits', async (t) => {
  const { phones, editAt, settle, assertAll } = await withExpense(t);
  phones[0].skew = 3 * DAY;
  await editAt('10:00', phones[0], expense({ note: 'earlier', amountMinor: 2000 }));
  await phones[0].sync();
  await editAt('11:00', phones[1], expense({ note: 'later' }));
  await settle();
  assertAll('Expense', ID, { note: 'later', amountMinor: 2000 });
});

test('an undo stands though the reply to its deletion was lost', async (t) => {
  const { phones, editAt, settle, assertAll } = await withExpense(t);
  await editAt('10:00', phones[0], expense(null));
  phones[0].network = async () => 'lose-reply';
  await assert.rejects(phones[0].sync());
  await phones[1].sync();
  phones[0].network = async () => 'deliver';
  await editAt('10:01', phones[0], expense(EXPENSE));
  await settle();
  assertAll('Expense', ID, EXPENSE);
});

test('a plain write of another field does not make an earlier edit the later one', async (t) => {
  const { phones, editAt, settle, assertAll, pushPlainly } = await withExpense(t);
  await editAt('09:00', phones[0], expense({ note: 'earlier' }));
  await phones[0].sync();
  await editAt('10:00', phones[1], expense({ note: 'later' }));
  await pushPlainly('11:00', { category: 'checkup' });
  await settle();
  assertAll('Expense', ID, { note: 'later', category: 'checkup' });

  const longName = { ['x'.repeat(65)]: 1 };
  await pushPlainly('12:00', longName);
  await settle();
  assertAll('Expense', ID, { note: 'later', ...longName });
});
