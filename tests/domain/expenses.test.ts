import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { formatAmount } from '@/lib/domain/money/amounts';
import { blankExpense, typedExpenseSchema } from '@/lib/domain/money/expense-form';
import {
  addExpense,
  formatShare,
  newestFirst,
  sharesByCategory,
  startingCurrency,
  totalsByCurrency,
} from '@/lib/domain/money/expenses';
import { currencyOfRegion } from '@/lib/domain/money/regions';
import { EXPENSE_CATEGORIES, MAX_AMOUNT_MINOR } from '@/lib/domain/records/expenses';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

const row = (category, amountMinor, currency = 'EUR', date = '2027-01-05') => ({
  id: `${category} ${amountMinor}`,
  updatedAt: '2027-01-06T10:00:00.000Z',
  data: { category, amountMinor, currency, date },
});
const shown = (rows, currency = 'EUR') => sharesByCategory(rows, currency).map(({ share }) => formatShare(share));

test('3000, 200 and 300 are 85.7%, 5.7% and 8.6%', () => {
  assert.deepEqual(shown([row('retainer', 300), row('aligners', 3000), row('checkup', 200)]), [
    '85.7%',
    '5.7%',
    '8.6%',
  ]);
});

test('thirds still add up to 100', () => {
  assert.deepEqual(shown([row('aligners', 1), row('checkup', 1), row('other', 1)]), ['33.4%', '33.3%', '33.3%']);
});

test('one category is the whole, and none is no pie', () => {
  assert.deepEqual(shown([row('other', 5), row('other', 7)]), ['100.0%']);
  assert.deepEqual(shown([]), []);
});

test('shares add up to 100 and each is within a tenth of its true value', () => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }));
  const rows = fc.array(
    fc.tuple(fc.constantFrom(...EXPENSE_CATEGORIES), amounts).map(([category, amount]) => row(category, amount)),
    { minLength: 1, maxLength: 40 },
  );
  fc.assert(
    fc.property(rows, (expenses) => {
      const shares = sharesByCategory(expenses, 'EUR');
      const [{ totalMinor: whole }] = totalsByCurrency(expenses);
      assert.equal(
        shares.reduce((sum, { share }) => sum + share, 0),
        1000,
      );
      for (const { share, totalMinor } of shares) assert.ok(Math.abs(share - (totalMinor / whole) * 1000) < 1);
    }),
    { seed: 857 },
  );
});

test('currencies are never added together', () => {
  const rows = [row('aligners', 3_000_000_000, 'IDR'), row('checkup', 200, 'USD'), row('other', 600, 'USD')];
  assert.deepEqual(totalsByCurrency(rows), [
    { currency: 'USD', totalMinor: 800, count: 2 },
    { currency: 'IDR', totalMinor: 3_000_000_000, count: 1 },
  ]);
  assert.deepEqual(shown(rows, 'USD'), ['25.0%', '75.0%']);
});

const refund = (category, amountMinor) => ({ data: { ...row(category, amountMinor).data, refund: true } });

test('a refund is taken off its category and the total, and shares are of the categories above 0', () => {
  const rows = [row('aligners', 3000), refund('aligners', 1500), row('checkup', 500), refund('other', 200)];
  assert.equal(totalsByCurrency(rows)[0].totalMinor, 1800);
  assert.deepEqual(sharesByCategory(rows, 'EUR'), [
    { category: 'aligners', totalMinor: 1500, share: 750 },
    { category: 'checkup', totalMinor: 500, share: 250 },
    { category: 'other', totalMinor: -200, share: null },
  ]);
});

test('refunds alone have no shares, and a total below 0', () => {
  const rows = [refund('aligners', 5)];
  assert.equal(sharesByCategory(rows, 'EUR')[0].share, null);
  assert.equal(formatAmount(totalsByCurrency(rows)[0].totalMinor, 'EUR', NEUTRAL_CONVENTIONS), '−0.05 EUR');
});

test("instalments keep the first one's day of the month wherever a month has it", () => {
  const changes = addExpense(row('aligners', 100, 'EUR', '2027-01-31').data, 4)(null, { newId: () => 'id' });
  assert.deepEqual(
    changes.map(({ data }) => data.date.slice(5)),
    ['01-31', '02-28', '03-31', '04-30'],
  );
});

test('the number of payments is read only while the expense repeats', () => {
  const read = (repeats, instalments) =>
    typedExpenseSchema(NEUTRAL_CONVENTIONS).safeParse({
      ...blankExpense('EUR', '2027-01-05'),
      amount: '1',
      repeats,
      instalments,
    });
  assert.deepEqual([read(true, '５').data.instalments, read(false, 'x').data.instalments], [5, 1]);
  for (const typed of ['', '1', '61', '2.5']) assert.match(read(true, typed).error.issues[0].message, /from 2 to 60/);
});

test('the list starts with the latest date', () => {
  const rows = ['2026-12-31', '2027-01-02', '2027-01-01'].map((date) => row('other', 1, 'EUR', date));
  assert.deepEqual(
    newestFirst(rows).map(({ data }) => data.date),
    ['2027-01-02', '2027-01-01', '2026-12-31'],
  );
});

test("the first expense starts in the device's currency, when it has a known one", () => {
  assert.deepEqual(['JPY', 'XXX', null].map(startingCurrency), ['JPY', 'USD', 'USD']);
});

test('a region has its own currency or a shared one, and a continent has none', () => {
  const expected = {
    GB: 'GBP',
    JP: 'JPY',
    CH: 'CHF',
    LI: 'CHF',
    DE: 'EUR',
    BG: 'EUR',
    EC: 'USD',
    SN: 'XOF',
    419: null,
  };
  for (const [region, code] of Object.entries(expected)) assert.equal(currencyOfRegion(region), code);
});
