import type { IconName } from '@/components/ui/Icon';
import type { PickerOption } from '@/components/ui/PickerField';
import { type Phrase, t } from '@/lib/domain/language';
import { currencyOf } from '@/lib/domain/money/currencies';
import type { ExpenseCategory } from '@/lib/domain/records/expenses';
import type { ColorName } from '@/theme';

export const CATEGORY_LOOKS: Record<ExpenseCategory, { label: Phrase; icon: IconName; color: ColorName }> = {
  aligners: { label: () => t('Aligners', { context: 'expense category' }), icon: 'layers', color: 'chart1' },
  checkup: { label: () => t('Checkup', { context: 'expense category' }), icon: 'medical-services', color: 'chart2' },
  retainer: { label: () => t('Retainer', { context: 'expense category' }), icon: 'nightlight-round', color: 'chart3' },
  elastics: { label: () => t('Elastics', { context: 'expense category' }), icon: 'all-inclusive', color: 'chart4' },
  other: { label: () => t('Other', { context: 'expense category' }), icon: 'receipt-long', color: 'chart5' },
};

export function currencyOption(code: string): PickerOption {
  return { value: code, label: code, detail: currencyOf(code).name() };
}
