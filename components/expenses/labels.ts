import type { IconName } from '@/components/ui/Icon';
import type { PickerOption } from '@/components/ui/PickerField';
import { currencyOf } from '@/lib/domain/money/currencies';
import type { ExpenseCategory } from '@/lib/domain/records/expenses';
import type { ColorName } from '@/theme';

export const CATEGORY_LOOKS: Record<ExpenseCategory, { label: string; icon: IconName; color: ColorName }> = {
  aligners: { label: 'Aligners', icon: 'layers', color: 'chart1' },
  checkup: { label: 'Checkup', icon: 'medical-services', color: 'chart2' },
  retainer: { label: 'Retainer', icon: 'nightlight-round', color: 'chart3' },
  elastics: { label: 'Elastics', icon: 'all-inclusive', color: 'chart4' },
  other: { label: 'Other', icon: 'receipt-long', color: 'chart5' },
};

export function currencyOption(code: string): PickerOption {
  return { value: code, label: code, detail: currencyOf(code).name };
}
