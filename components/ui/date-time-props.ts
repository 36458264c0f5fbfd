import type { LocalDate } from '@/lib/domain/time/dates';

import type { FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps {
  value: LocalDate;
  /** Always a real date. `min` and `max` guide the picker, but a browser lets one outside them be typed. */
  onChange(value: LocalDate): void;
  min?: LocalDate;
  max?: LocalDate;
}

export interface TimeFieldProps extends FieldProps {
  /** Minutes after 00:00. */
  value: number;
  onChange(minuteOfDay: number): void;
}
