import { formatNumber, t } from '../language';
import { changeRecord } from '../records/changed-fields';
import type { Edit } from '../records/records';
import type { Row } from '../records/entities';
import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/expenses';
import { knownOr } from '../records/fields';
import { addMonths, type LocalDate } from '../time/dates';
import { CURRENCY_CODES } from './currencies';

export type ExpenseRow = Row<'Expense'>;

/** Shares are counted in tenths of a per cent. */
export const WHOLE_SHARE = 1000;

export interface CurrencyTotal {
  currency: string;
  totalMinor: number;
  count: number;
}

export interface CategoryShare {
  category: ExpenseCategory;
  /** Less refunds, so it can be 0 or below. */
  totalMinor: number;
  /** Null unless the total is above 0. */
  share: number | null;
}

/** A category from a later release is shown as Other. */
export function categoryOf({ category }: Expense): ExpenseCategory {
  return knownOr(EXPENSE_CATEGORIES, category, 'other');
}

/** It is listed, but counts as spent only from its date. */
export function isUpcoming({ date }: Expense, today: LocalDate): boolean {
  return date > today;
}

/** Below 0 for a refund. */
export function signedAmount({ amountMinor, refund }: Expense): number {
  return refund ? -amountMinor : amountMinor;
}

/** Each instalment is an expense of its own. Months count from the first, so 31 January gives 28 February and 31 March. */
export function addExpense(expense: Expense, instalments = 1): Edit {
  return (_, { newId }) =>
    Array.from({ length: instalments }, (_, months) => ({
      entity: 'Expense',
      id: newId(),
      data: { ...expense, date: addMonths(expense.date, months) },
    }));
}

/** `opened` is the expense as it was when the form opened. */
export function changeExpense({ id, data: opened }: ExpenseRow, edited: Expense): Edit {
  return changeRecord('Expense', id, { ...opened, category: categoryOf(opened) }, edited);
}

export function newestFirst(rows: readonly ExpenseRow[]): ExpenseRow[] {
  const keyOf = ({ data, updatedAt, id }: ExpenseRow): string => data.date + updatedAt + id;
  return [...rows].sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
}

/** The most used currency first. Amounts in different currencies are never added together. */
export function totalsByCurrency(rows: readonly ExpenseRow[]): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const { data } of rows) {
    const { currency } = data;
    const { totalMinor, count } = totals.get(currency) ?? { totalMinor: 0, count: 0 };
    totals.set(currency, { currency, totalMinor: totalMinor + signedAmount(data), count: count + 1 });
  }
  return [...totals.values()].sort((a, b) => b.count - a.count || (a.currency < b.currency ? -1 : 1));
}

/** The currency of a wearer's first expense, until they choose another. */
export function startingCurrency(deviceCurrency: string | null): string {
  return CURRENCY_CODES.find((code) => code === deviceCurrency) ?? 'USD';
}

/** Rounds each share down and gives what is left to the largest remainders, so that they add up to the whole. */
function apportion(amounts: number[]): number[] {
  const sum = amounts.reduce((total, amount) => total + BigInt(amount), BigInt(0));
  const scaled = amounts.map((amount) => BigInt(amount) * BigInt(WHOLE_SHARE));
  const shares = scaled.map((amount) => Number(amount / sum));
  const left = WHOLE_SHARE - shares.reduce((total, share) => total + share, 0);
  const byRemainder = [...scaled.keys()].sort((a, b) => Number((scaled[b] % sum) - (scaled[a] % sum)) || a - b);
  for (const index of byRemainder.slice(0, left)) shares[index] += 1;
  return shares;
}

/** The categories used in this currency, in their usual order. Shares are of those that come to more than 0. */
export function sharesByCategory(rows: readonly ExpenseRow[], currency: string): CategoryShare[] {
  const used = EXPENSE_CATEGORIES.flatMap((category) => {
    const own = rows.filter(({ data }) => data.currency === currency && categoryOf(data) === category);
    const totalMinor = own.reduce((total, { data }) => total + signedAmount(data), 0);
    return own.length > 0 ? { category, totalMinor } : [];
  });
  const spent = used.filter(({ totalMinor }) => totalMinor > 0);
  const shares = apportion(spent.map(({ totalMinor }) => totalMinor));
  return used.map((entry) => ({ ...entry, share: shares[spent.indexOf(entry)] ?? null }));
}

/** `85.7%`. */
export function formatShare(share: number): string {
  return t('{percent}%', { percent: formatNumber(share / 10, 1) });
}
