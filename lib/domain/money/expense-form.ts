import { z } from 'zod';

import { type Expense, expenseSchema } from '../records/expenses';
import type { Conventions } from '../time/format';
import { amountAsTyped, readAmount } from './amounts';

export type TypedExpense = Omit<Expense, 'amountMinor'> & { amount: string };

export function expenseAsTyped({ amountMinor, note, ...rest }: Expense, conventions: Conventions): TypedExpense {
  return { ...rest, amount: amountAsTyped(amountMinor, rest.currency, conventions), note: note ?? '' };
}

/** The amount is read last, as its meaning depends on the currency. The note is kept exactly as typed. */
export function typedExpenseSchema(conventions: Conventions): z.ZodType<Expense, TypedExpense> {
  return expenseSchema
    .omit({ amountMinor: true })
    .extend({ amount: z.string() })
    .transform(({ amount, note, ...rest }, context) => {
      const reading = readAmount(amount, rest.currency, conventions);
      if (reading.ok) return { ...rest, amountMinor: reading.amountMinor, note: note || null };
      context.addIssue({ code: 'custom', path: ['amount'], message: reading.message });
      return z.NEVER;
    });
}
