import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions, useToday } from '@/hooks/useClock';
import { formatAmount } from '@/lib/domain/money/amounts';
import { currencyOf } from '@/lib/domain/money/currencies';
import { type CurrencyTotal, type ExpenseRow, newestFirst } from '@/lib/domain/money/expenses';
import { formatNearDate } from '@/lib/domain/time/format';
import { countOf } from '@/lib/domain/wording';

import { CATEGORY_LOOKS } from './categories';

const PAGE = 50;

export function CurrencyTotals({ totals }: { totals: CurrencyTotal[] }): ReactNode {
  const conventions = useConventions();
  return (
    <ListGroup title="Totals by currency">
      {totals.map(({ currency, totalMinor, count }) => (
        <ListRow
          key={currency}
          testID={`total-${currency}`}
          title={currencyOf(currency).name}
          subtitle={countOf(count, 'expense')}
          value={formatAmount(totalMinor, currency, conventions)}
        />
      ))}
    </ListGroup>
  );
}

interface ExpenseListProps {
  expenses: readonly ExpenseRow[];
  onOpen(expense: ExpenseRow): void;
}

export function ExpenseList({ expenses, onOpen }: ExpenseListProps): ReactNode {
  const conventions = useConventions();
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      <ListGroup title="Itemised">
        {newestFirst(expenses)
          .slice(0, shown)
          .map((expense) => {
            const { category, date, note, amountMinor, currency } = expense.data;
            return (
              <ListRow
                key={expense.id}
                testID="expense-row"
                title={`${CATEGORY_LOOKS[category].label} · ${formatNearDate(date, today, conventions)}`}
                // Alone in its line, so that right-to-left text keeps its direction.
                subtitle={note ?? undefined}
                value={formatAmount(amountMinor, currency, conventions)}
                onPress={() => onOpen(expense)}
              />
            );
          })}
      </ListGroup>
      {expenses.length > shown && (
        <Button variant="secondary" label="Show earlier expenses" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
