import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatAmount } from '@/lib/domain/money/amounts';
import { type CategoryShare, type CurrencyTotal, formatShare } from '@/lib/domain/money/expenses';
import { radius, space, useTheme } from '@/theme';

import { CATEGORY_LOOKS, currencyOption } from './labels';
import { CategoryPie } from './CategoryPie';

function KeyRow({ category, share, amount }: CategoryShare & { amount: string }): ReactNode {
  const { label, icon, color } = CATEGORY_LOOKS[category];
  return (
    <Row gap="md" accessible testID={`share-${category}`}>
      <View style={[styles.swatch, { backgroundColor: useTheme().colors[color] }]}>
        <Icon name={icon} size={18} color="surface" />
      </View>
      <Row wrap grow gap="xs" justify="space-between">
        <Stack gap="none" style={styles.name}>
          <Text variant="label">{label()}</Text>
          <Text variant="caption">{amount}</Text>
        </Stack>
        {share !== null && (
          <Text variant="label" tabular>
            {formatShare(share)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

interface SpendingCardProps {
  total: CurrencyTotal;
  shares: CategoryShare[];
  currencies: string[];
  onChooseCurrency(currency: string): void;
}

export function SpendingCard({ total, shares, currencies, onChooseCurrency }: SpendingCardProps): ReactNode {
  const conventions = useConventions();
  const written = (amountMinor: number): string => formatAmount(amountMinor, total.currency, conventions);
  return (
    <Card gap="lg">
      <Stack gap="xs" align="center">
        <Text variant="eyebrow" level={2}>
          {t('Total spent')}
        </Text>
        <Text variant="figure" align="center" testID="expense-total">
          {written(total.totalMinor)}
        </Text>
      </Stack>
      <CategoryPie shares={shares} />
      <Stack gap="sm">
        {shares.map((entry) => (
          <KeyRow key={entry.category} {...entry} amount={written(entry.totalMinor)} />
        ))}
      </Stack>
      {currencies.length > 1 && (
        <PickerField
          label={t('Chart currency')}
          options={currencies.map(currencyOption)}
          value={total.currency}
          onChange={onChooseCurrency}
          testID="pie-currency"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  swatch: { padding: space.sm - 1, borderRadius: radius.pill },
});
