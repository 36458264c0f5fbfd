import { changeRecord } from '../records/changed-fields';
import type { Edit } from '../records/context';
import type { Row } from '../records/entities';
import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/expenses';
import { knownOr } from '../records/unknown-values';
import type { LocalDate } from '../time/dates';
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
  totalMinor: number;
  share: number;
}

/** A category from a later release is shown as Other. */
export function categoryOf({ category }: Expense): ExpenseCategory {
  return knownOr(EXPENSE_CATEGORIES, category, 'other');
}

/** It is listed, but counts as spent only from its date. */
export function isUpcoming({ date }: Expense, today: LocalDate): boolean {
  return date > today;
}

export function addExpense(expense: Expense): Edit {
  return (_, { newId }) => [{ entity: 'Expense', id: newId(), data: expense }];
}

/** `opened` is the expense as it was when the form opened. */
export function changeExpense({ id, data: opened }: ExpenseRow, edited: Expense): Edit {
  return changeRecord('Expense', id, { ...opened, category: categoryOf(opened) }, edited);
}

export function deleteExpense(id: string): Edit {
  return () => [{ entity: 'Expense', id, data: null }];
}

export function newestFirst(rows: readonly ExpenseRow[]): ExpenseRow[] {
  const keyOf = ({ data, updatedAt, id }: ExpenseRow): string => data.date + updatedAt + id;
  return [...rows].sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
}

/** The most used currency first. Amounts in different currencies are never added together. */
export function totalsByCurrency(rows: readonly ExpenseRow[]): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const { currency, amountMinor } of rows.map(({ data }) => data)) {
    const { totalMinor, count } = totals.get(currency) ?? { totalMinor: 0, count: 0 };
    totals.set(currency, { currency, totalMinor: totalMinor + amountMinor, count: count + 1 });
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

/** The categories with spending in this currency, in their usual order. */
export function sharesByCategory(rows: readonly ExpenseRow[], currency: string): CategoryShare[] {
  const spent = EXPENSE_CATEGORIES.map((category) => ({
    category,
    totalMinor: rows
      .filter(({ data }) => data.currency === currency && categoryOf(data) === category)
      .reduce((total, { data }) => total + data.amountMinor, 0),
  })).filter(({ totalMinor }) => totalMinor > 0);
  const shares = apportion(spent.map(({ totalMinor }) => totalMinor));
  return spent.map((entry, index) => ({ ...entry, share: shares[index] }));
}

/** `85.7%`. */
export function formatShare(share: number): string {
  return `${(share / 10).toFixed(1)}%`;
}
