import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { confirm } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions, useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { formatAmount, readAmount } from '@/lib/domain/money/amounts';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { expenseAsTyped, typedExpenseSchema } from '@/lib/domain/money/expense-form';
import { addExpense, changeExpense, deleteExpense, type ExpenseRow } from '@/lib/domain/money/expenses';
import { EXPENSE_CATEGORIES } from '@/lib/domain/records/expenses';

import { CATEGORY_LOOKS } from './categories';
import { currencyOption } from './currency-option';

const CURRENCY_OPTIONS = CURRENCY_CODES.map(currencyOption);
const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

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
  const { control, handleSubmit, clearErrors, formState } = useForm({
    resolver: zodResolver(typedExpenseSchema(conventions)),
    defaultValues: expense
      ? expenseAsTyped(expense.data, conventions)
      : { amount: '', currency: usualCurrency, category: 'aligners', date: today, note: '' },
  });
  const [amount, currency] = useWatch({ control, name: ['amount', 'currency'] });
  const reading = readAmount(amount, currency, conventions);

  const { save, busy, problem } = useFormSave();
  const submit = handleSubmit(async (data) => {
    if (await save(expense ? changeExpense(expense, data) : addExpense(data))) onSaved(data.currency);
  });
  const askToDelete = async (id: string): Promise<void> => {
    const agreed = await confirm({ title: 'Delete this expense?', confirmLabel: 'Delete', destructive: true });
    if (agreed && (await save(deleteExpense(id)))) onClose();
  };

  return (
    <Sheet
      title={expense ? 'Edit expense' : 'Add expense'}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <SaveFooter problem={problem} busy={busy} onSave={submit}>
          {expense && <Button grow variant="secondary" label="Delete" onPress={() => askToDelete(expense.id)} />}
        </SaveFooter>
      }
    >
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        keypad="decimal"
        autoFocus={!expense}
        hint={reading.ok ? `Saves as ${formatAmount(reading.amountMinor, currency, conventions)}` : 'What you paid.'}
      />
      <Row wrap gap="md">
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <PickerField
              grow
              label="Currency"
              options={CURRENCY_OPTIONS}
              value={field.value}
              onChange={(code) => {
                field.onChange(code);
                clearErrors('amount');
              }}
              testID="currency"
            />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              grow
              label="Date"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Row>
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <ChoiceGroup label="Category" options={CATEGORY_OPTIONS} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
    </Sheet>
  );
}
