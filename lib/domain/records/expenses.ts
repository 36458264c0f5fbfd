import { z } from 'zod';

import { t } from '../language';
import { choiceField, dateField, noteField } from './fields';

export const EXPENSE_CATEGORIES = ['aligners', 'checkup', 'retainer', 'elastics', 'other'] as const;
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

export const expenseSchema = z.object({
  amountMinor: z
    .number()
    .positive({ error: () => t('The amount must be more than 0.') })
    .max(MAX_AMOUNT_MINOR, { error: () => t('That amount is too large.') })
    .int(),
  currency: z.string().regex(/^[A-Z]{3}$/, { error: () => t('Choose a three-letter currency code.') }),
  category: choiceField(EXPENSE_CATEGORIES),
  date: dateField,
  note: noteField,
  /** Money that came back. The amount is still above 0. */
  refund: z.boolean().nullish(),
});

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type Expense = z.output<typeof expenseSchema>;
