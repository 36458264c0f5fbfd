import { z } from 'zod';

import { type Expense, EXPENSE_CATEGORIES, type ExpenseCategory, expenseSchema } from '../records/expenses';
import { wholeNumberField } from '../records/fields';
import type { LocalDate } from '../time/dates';
import type { Conventions } from '../time/format';
import { readShown } from '../typed-numbers';
import { amountAsTyped, readAmount } from './amounts';
import { categoryOf } from './expenses';

const instalmentsField = wholeNumberField({ min: 2, max: 60 }, 'payments');

interface TypedExpense extends Pick<Expense, 'currency' | 'date' | 'note'> {
  refund: boolean;
  amount: string;
  category: ExpenseCategory;
  repeats: boolean;
  instalments: string;
}

export function blankExpense(currency: string, date: LocalDate): TypedExpense {
  return { amount: '', currency, category: 'aligners', date, note: '', refund: false, repeats: false, instalments: '' };
}

export function expenseAsTyped(expense: Expense, conventions: Conventions): TypedExpense {
  const { amountMinor, currency, date, note, refund } = expense;
  return {
    ...blankExpense(currency, date),
    amount: amountAsTyped(amountMinor, currency, conventions),
    category: categoryOf(expense),
    note: note ?? '',
    refund: Boolean(refund),
  };
}

/** The amount is read last, as its meaning depends on the currency. The note is kept exactly as typed. */
export function typedExpenseSchema(
  conventions: Conventions,
): z.ZodType<{ data: Expense; instalments: number }, TypedExpense> {
  return expenseSchema
    .omit({ amountMinor: true })
    .extend({
      amount: z.string(),
      category: z.enum(EXPENSE_CATEGORIES),
      refund: z.boolean(),
      repeats: z.boolean(),
      instalments: z.string(),
    })
    .transform(({ amount, note, refund, repeats, instalments, ...rest }, context) => {
      const reading = readAmount(amount, rest.currency, conventions);
      const count = repeats ? readShown(instalmentsField, 'instalments', instalments, context) : 1;
      if (!reading.ok) context.addIssue({ code: 'custom', path: ['amount'], message: reading.message });
      if (!reading.ok) return z.NEVER;
      const data = { ...rest, amountMinor: reading.amountMinor, note: note || null, refund: refund || undefined };
      return { data, instalments: count };
    });
}
