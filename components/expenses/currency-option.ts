import type { PickerOption } from '@/components/ui/PickerField';
import { currencyOf } from '@/lib/domain/money/currencies';

export function currencyOption(code: string): PickerOption {
  return { value: code, label: code, detail: currencyOf(code).name };
}
