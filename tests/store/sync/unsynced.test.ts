import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addExpense } from '@/lib/domain/money/expenses';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import { changeProfile } from '@/lib/domain/records/settings';
import { describeRefused, describeUnsynced, unsyncedChangeCount } from '@/lib/sync/unsynced';
import { tapIn, tapOut } from '../../support/taps';

import { TestDevice } from '../support/device';

const EXPENSE = { amountMinor: 100, currency: 'EUR', category: 'other', date: '2026-06-11' };

test('names each kind of unsynced record, and leaves out the upkeep that goes with it', async () => {
  const device = await TestDevice.withPlan();
  await device.at('08:00').perform(tapIn());
  await device.at('11:00').perform(tapOut());
  await device.store.perform(changeProfile({ zone: 'UTC' }), 'app');
  for (let count = 0; count < 3; count += 1) await device.perform(addExpense(EXPENSE));
  await device.perform(deleteRecord('Expense', device.records.Expense.rows()[0].id));
  assert.deepEqual(describeUnsynced(device.store.snapshot.pending, 0), [
    '1 treatment plan',
    '1 wear session',
    '2 expenses',
    'the deletion of 1 expense',
  ]);
});

test('a photo that is not uploaded counts once, whether or not its record has synced', () => {
  assert.deepEqual(describeUnsynced([], 0), []);
  assert.deepEqual(describeUnsynced([], 2), ['2 photos']);
  assert.deepEqual(describeUnsynced([{ entity: 'Photo', pending: { change: 4 } }], 2), ['2 photos']);
});

test('records waiting to refill a restored server count, though the badge leaves them out', () => {
  assert.deepEqual(describeUnsynced([{ entity: 'CareEvent', pending: { change: 0 } }], 0), ['1 care event']);
});

test('refusals with one reason share a line', () => {
  const expense = (refusal) => ({ entity: 'Expense', pending: { change: 1, refusal } });
  assert.deepEqual(describeRefused([expense('Too many.'), expense(undefined), expense('Too many.')]), [
    '2 expenses: Too many.',
  ]);
});

test('the badge counts a photo once until its bytes are uploaded', () => {
  const pending = [{ entity: 'Photo', id: 'new', pending: { change: 4 } }];
  assert.deepEqual([unsyncedChangeCount(pending, ['new']), unsyncedChangeCount(pending, ['new', 'failed'])], [1, 2]);
  assert.deepEqual([unsyncedChangeCount([], ['failed']), unsyncedChangeCount([], [])], [1, 0]);
});
