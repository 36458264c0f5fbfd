import { type ReactNode, useState } from 'react';

import { CurrencyTotals, ExpenseList } from '@/components/expenses/ExpenseList';
import { ExpenseSheet } from '@/components/expenses/ExpenseSheet';
import { SpendingCard } from '@/components/expenses/SpendingCard';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { BlankState } from '@/components/ui/BlankState';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useToday } from '@/hooks/useClock';
import { useTable } from '@/hooks/useRecords';
import { readCurrency } from '@/lib/device/region/currency';
import { t } from '@/lib/domain/language';
import {
  type ExpenseRow,
  isUpcoming,
  newestFirst,
  sharesByCategory,
  startingCurrency,
  totalsByCurrency,
} from '@/lib/domain/money/expenses';

/** Two years of instalments would otherwise bury what has been paid. */
const NEXT_PAYMENTS = 5;

export default function ExpensesScreen(): ReactNode {
  const expenses = newestFirst(useTable('Expense').rows());
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ expense?: ExpenseRow } | null>(null);

  const today = useToday();
  const spent = expenses.filter(({ data }) => !isUpcoming(data, today));
  const upcoming = expenses.filter(({ data }) => isUpcoming(data, today)).reverse();
  const totals = totalsByCurrency(spent);
  const total = totals.find(({ currency }) => currency === chosenCurrency) ?? totals.at(0);
  const edit = (expense: ExpenseRow): void => setSheet({ expense });
  const add = { icon: 'add', label: t('Add expense'), onPress: () => setSheet({}) } as const;

  return (
    <Screen>
      <TitleBlock
        eyebrow={t('Costs')}
        title={t('Expenses')}
        back="/more"
        trailing={expenses.length > 0 && <IconButton {...add} variant="tile" />}
      />
      <NeedsPlan>
        {expenses.length > 0 ? (
          <>
            {total && (
              <SpendingCard
                total={total}
                shares={sharesByCategory(spent, total.currency)}
                currencies={totals.map(({ currency }) => currency)}
                onChooseCurrency={setChosenCurrency}
              />
            )}
            {totals.length > 1 && <CurrencyTotals totals={totals} />}
            <ExpenseList
              title={t('Still to come')}
              footer={t('Each joins the total on its date.')}
              expenses={upcoming}
              shownAtFirst={NEXT_PAYMENTS}
              moreLabel={t('Show later payments')}
              onOpen={edit}
            />
            <ExpenseList
              title={t('Itemised', { context: 'heads the list of expenses' })}
              expenses={spent}
              moreLabel={t('Show earlier expenses')}
              onOpen={edit}
            />
          </>
        ) : (
          <BlankState
            icon="payments"
            title={t('No expenses yet')}
            message={t('Add what you pay for aligners, checkups and retainers, and see where it goes.')}
            action={add}
          />
        )}
      </NeedsPlan>
      {sheet && (
        <ExpenseSheet
          expense={sheet.expense}
          usualCurrency={total?.currency ?? expenses.at(0)?.data.currency ?? startingCurrency(readCurrency())}
          onSaved={(currency) => {
            setChosenCurrency(currency);
            setSheet(null);
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
