import type { ReactNode } from 'react';

import { ChoiceGroup } from '@/components/ui/Choices';
import { confirmDelete } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { useConventions, useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import { formatAmount, readAmount } from '@/lib/domain/money/amounts';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { blankExpense, expenseAsTyped, typedExpenseSchema } from '@/lib/domain/money/expense-form';
import { addExpense, changeExpense, type ExpenseRow } from '@/lib/domain/money/expenses';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import { EXPENSE_CATEGORIES } from '@/lib/domain/records/expenses';
import { addMonths } from '@/lib/domain/time/dates';
import { formatDate } from '@/lib/domain/time/format';

import { CATEGORY_LOOKS, currencyOption } from './labels';

interface ExpenseSheetProps {
  /** Left out to add one. */
  expense?: ExpenseRow;
  usualCurrency: string;
  onSaved(currency: string): void;
  onClose(): void;
}

export function ExpenseSheet({ expense, usualCurrency, onSaved, onClose }: ExpenseSheetProps): ReactNode {
  const conventions = useConventions();
  const today = useToday();
  const form = useEditForm({
    schema: typedExpenseSchema(conventions),
    opensWith: () => (expense ? expenseAsTyped(expense.data, conventions) : blankExpense(usualCurrency, today)),
    editOf: ({ data, instalments }) => (expense ? changeExpense(expense, data) : addExpense(data, instalments)),
    // A slip in 24 instalments would otherwise take 24 deletions.
    done: ({ instalments }) =>
      instalments > 1
        ? t('{instalments, plural, one {Added # monthly payment} other {Added # monthly payments}}', { instalments })
        : null,
    onSaved: (): void => onSaved(form.typed.currency),
  });
  const { field, text, typed } = form;
  const { amount, currency, date, refund, repeats } = typed;
  const reading = readAmount(amount, currency, conventions);
  const written = (amountMinor: number): string => formatAmount(amountMinor, currency, conventions);
  const count = form.entry?.instalments;

  const askToDelete = async (id: string): Promise<void> => {
    if (await confirmDelete(t('Delete this expense?'))) await form.save(deleteRecord('Expense', id));
  };

  return (
    <FormSheet
      title={expense ? t('Edit expense') : t('Add expense')}
      form={form}
      remove={expense && { label: t('Delete'), onPress: () => askToDelete(expense.id) }}
      onClose={onClose}
    >
      <FormTextField
        {...text('amount')}
        label={t('Amount', { context: 'of money' })}
        keypad="decimal"
        autoFocus={!expense}
        hint={
          reading.ok
            ? t('Saves as {amount}', { amount: written(reading.amountMinor) })
            : refund
              ? t('What you got back.')
              : t('What you paid.')
        }
      />
      <Row wrap gap="md">
        <PickerField
          grow
          {...field('currency')}
          label={t('Currency')}
          options={CURRENCY_CODES.map(currencyOption)}
          testID="currency"
        />
        <DateField grow {...field('date')} label={t('Date')} />
      </Row>
      <ChoiceGroup
        {...field('category')}
        label={t('Category')}
        options={EXPENSE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label() }))}
      />
      <Stack gap="none">
        <SwitchRow
          {...field('refund')}
          title={t('Refund', { context: 'noun' })}
          subtitle={t('Money that came back to you')}
          testID="expense-refund"
        />
        {!expense && <SwitchRow {...field('repeats')} title={t('Repeat monthly')} testID="expense-repeats" />}
      </Stack>
      {repeats && (
        <FormTextField
          {...text('instalments')}
          label={t('Number of payments')}
          keypad="number"
          hint={
            count && reading.ok
              ? t('{amount} in all. The last is on {date}.', {
                  amount: written(count * reading.amountMinor),
                  date: formatDate(addMonths(date, count - 1), 'withYear', conventions),
                })
              : t('Count this one too.', { context: 'a payment' })
          }
          testID="expense-instalments"
        />
      )}
      <FormTextField {...text('note')} label={t('Note (optional)')} multiline />
    </FormSheet>
  );
}
