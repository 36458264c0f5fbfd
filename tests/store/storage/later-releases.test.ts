import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_UNKNOWN_CHARACTERS } from '@/lib/domain/records/content';
import { checkRecord } from '@/lib/domain/records/sync-record';
import { HOUR } from '@/lib/domain/time/units';
import { dayTotalOn } from '@/lib/domain/wear/days/totals';
import { packShard, unpackShard } from '@/lib/store/stored-record';

import { patch, PLAN } from '../support/device';
import { comparable, household } from '../support/phone';

const ID = randomUUID();
const EXPENSE = { amountMinor: 1000, currency: 'EUR', category: 'other', date: '2026-06-11' };
const SESSION = {
  startUtc: '2026-06-11T01:00:00.000Z',
  endUtc: '2026-06-11T03:00:00.000Z',
  startTz: 'UTC',
  source: 'manual',
};
const record = (entity, data, id = ID) => ({ entity, id, updatedAt: '2026-06-11T07:01:00.000Z', deleted: false, data });

async function afterPulling(t, recordsOf) {
  const home = await household(t, 1);
  for (const result of await home.wearer.push(recordsOf(home.wearer.id)))
    assert.equal(result.status, 'applied', result.message);
  await home.settle();
  home.at('10:00');
  const held = async (entity) => (await home.wearer.records()).find((each) => each.entity === entity).data;
  return { ...home, phone: await home.phones[0].restart(), held };
}

test('unknown fields, at any depth, outlast an edit that knows nothing of them', async (t) => {
  const later = {
    lowerArch: { count: 12 },
    goalHistory: [{ before: '2026-03-01', goalMin: 1200, why: 'attachments' }],
  };
  const { phone, held } = await afterPulling(t, (userId) => [record('Plan', { ...PLAN, ...later }, userId)]);
  const { goalHistory } = phone.records.Plan.get(phone.userId).data;
  await phone.perform(() => [{ entity: 'Plan', id: phone.userId, data: { ...PLAN, goalHistory, outLimitMin: 30 } }]);
  await phone.sync();
  assert.deepEqual(await held('Plan'), { ...PLAN, ...later, outLimitMin: 30 });
});

test('an unknown category is kept through an edit of another field', async (t) => {
  const { phone, held } = await afterPulling(t, () => [record('Expense', { ...EXPENSE, category: 'whitening' })]);
  await phone.perform(patch('Expense', ID, { amountMinor: 2000 }));
  await phone.sync();
  assert.deepEqual(await held('Expense'), { ...EXPENSE, category: 'whitening', amountMinor: 2000 });
});

test('wear in an unknown zone still counts', async (t) => {
  const { phone } = await afterPulling(t, () => [record('WearSession', { ...SESSION, startTz: 'America/New_Town' })]);
  assert.equal(dayTotalOn(phone.view, '2026-06-11').wornMs, 2 * HOUR);
});

test('unknown kinds of record are carried whole, and no table shows them', async (t) => {
  const { phone, wearer } = await afterPulling(t, () => [
    record('Elastic', { hooks: [3, 14] }),
    record('WearEvent', { kind: 'sensed', degrees: 36 }),
  ]);
  assert.deepEqual(await phone.contents(), comparable(await wearer.records()));
  assert.deepEqual([phone.records.WearEvent.rows(), phone.records.WearEvent.get(ID)], [[], undefined]);
});

test('a record that was carried unread is shown once the app can read it', () => {
  const [stored] = unpackShard(packShard([{ ...record('Expense', EXPENSE), unreadable: true }]));
  assert.equal(stored.unreadable, false);
});

test('a value past a limit that a later release raised is shown, and blocks no other edit', async (t) => {
  const [phone] = (await household(t, 1)).phones;
  const [{ send }, note] = [phone, 'x'.repeat(3000)];
  const records = [record('Expense', { ...EXPENSE, note }), record('WearSession', { startUtc: 7 })];
  phone.send = async (request) => ({ ...(await send(request)), records });
  await phone.sync();
  await phone.perform(patch('Expense', ID, { amountMinor: 2000 }));
  assert.deepEqual([phone.records.Expense.get(ID).data, phone.times], [{ ...EXPENSE, amountMinor: 2000, note }, []]);
  await assert.rejects(phone.perform(patch('Expense', ID, { note: `${note}y` })), /at most 2000/);
});

test('plainly invalid data, and unknown data past its cap, is rejected', () => {
  const nested = JSON.parse('['.repeat(50) + ']'.repeat(50));
  const large = 'x'.repeat(MAX_UNKNOWN_CHARACTERS);
  for (const [entity, data, cause] of [
    ['Expense', { ...EXPENSE, category: 7 }, /^category/],
    ['Expense', { ...EXPENSE, category: '<b>' }, /^category/],
    ['Expense', { ...EXPENSE, amountMinor: -5, extra: 1 }, /^amountMinor/],
    ['Expense', { ...EXPENSE, note: 'x'.repeat(2001) }, /^note/],
    ['Expense', { ...EXPENSE, large }, /Unknown fields/],
    ['Expense', { ...EXPENSE, nested }, /Unknown fields/],
    ['WearSession', { ...SESSION, startTz: 'tomorrow' }, /^startTz/],
    ['WearEvent', { kind: 'in' }, /^atUtc/],
    ['WearEvent', { kind: null }, /^kind/],
    ['Elastic', { large }, /Unknown fields/],
    ['Elastic', [], /must be an object/],
    ['Local', { value: 1 }, /^entity/],
  ])
    assert.match(checkRecord(record(entity, data), ID).message ?? 'accepted', cause, entity);
});
