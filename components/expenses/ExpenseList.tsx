import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatAmount } from '@/lib/domain/money/amounts';
import { currencyOf } from '@/lib/domain/money/currencies';
import { categoryOf, type CurrencyTotal, type ExpenseRow, isUpcoming, signedAmount } from '@/lib/domain/money/expenses';
import type { Expense } from '@/lib/domain/records/expenses';
import { formatNearDate } from '@/lib/domain/time/format';
import { space } from '@/theme';

import { CATEGORY_LOOKS } from './labels';

const PAGE = 50;

export function CurrencyTotals({ totals }: { totals: CurrencyTotal[] }): ReactNode {
  const conventions = useConventions();
  return (
    <ListGroup title={t('Totals by currency')}>
      {totals.map(({ currency, totalMinor, count }) => (
        <ListRow
          key={currency}
          testID={`total-${currency}`}
          title={formatAmount(totalMinor, currency, conventions)}
          subtitle={`${currencyOf(currency).name()} · ${t('{count, plural, one {# expense} other {# expenses}}', { count })}`}
        />
      ))}
    </ListGroup>
  );
}

/** The note has the row's whole width, and a line of its own so that right-to-left text keeps its direction. */
function Item({ expense, onPress }: { expense: Expense; onPress(): void }): ReactNode {
  const { date, note, currency, refund } = expense;
  const conventions = useConventions();
  const today = useToday();
  return (
    <Tappable testID="expense-row" accessibilityHint={t('Edits this expense')} onPress={onPress} style={styles.item}>
      <Stack gap="none" grow>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label">{CATEGORY_LOOKS[categoryOf(expense)].label()}</Text>
          <Text variant="label" tabular>
            {formatAmount(signedAmount(expense), currency, conventions)}
          </Text>
        </Row>
        <Text variant="caption">
          {formatNearDate(date, today, conventions)}
          {refund && ` · ${t('Refund', { context: 'noun' })}`}
          {isUpcoming(expense, today) && ` · ${t('Upcoming', { context: 'a payment' })}`}
        </Text>
        {note ? (
          <Text variant="caption" color="ink" numberOfLines={4}>
            {note}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-right" size={20} color="inkMuted" />
    </Tappable>
  );
}

interface ExpenseListProps {
  title: string;
  footer?: string;
  /** In the order to show them. */
  expenses: readonly ExpenseRow[];
  /** How many show before the button that brings more. */
  shownAtFirst?: number;
  moreLabel: string;
  onOpen(expense: ExpenseRow): void;
}

export function ExpenseList({
  expenses,
  shownAtFirst = PAGE,
  moreLabel,
  onOpen,
  ...group
}: ExpenseListProps): ReactNode {
  const [shown, setShown] = useState(shownAtFirst);
  if (expenses.length === 0) return null;
  return (
    <>
      <ListGroup {...group}>
        {expenses.slice(0, shown).map((expense) => (
          <Item key={expense.id} expense={expense.data} onPress={() => onOpen(expense)} />
        ))}
      </ListGroup>
      {expenses.length > shown && (
        <Button variant="secondary" label={moreLabel} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
});
