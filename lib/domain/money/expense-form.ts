import { z } from 'zod';

import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory, expenseSchema } from '../records/expenses';
import type { Conventions } from '../time/format';
import { amountAsTyped, readAmount } from './amounts';
import { categoryOf } from './expenses';

export type TypedExpense = Pick<Expense, 'currency' | 'date' | 'note'> & { amount: string; category: ExpenseCategory };

export function expenseAsTyped(expense: Expense, conventions: Conventions): TypedExpense {
  const { amountMinor, currency, date, note } = expense;
  const amount = amountAsTyped(amountMinor, currency, conventions);
  return { amount, currency, category: categoryOf(expense), date, note: note ?? '' };
}

/** The amount is read last, as its meaning depends on the currency. The note is kept exactly as typed. */
export function typedExpenseSchema(conventions: Conventions): z.ZodType<Expense, TypedExpense> {
  return expenseSchema
    .omit({ amountMinor: true })
    .extend({ amount: z.string(), category: z.enum(EXPENSE_CATEGORIES) })
    .transform(({ amount, note, ...rest }, context) => {
      const reading = readAmount(amount, rest.currency, conventions);
      if (reading.ok) return { ...rest, amountMinor: reading.amountMinor, note: note || null };
      context.addIssue({ code: 'custom', path: ['amount'], message: reading.message });
      return z.NEVER;
    });
}
