import { z } from 'zod';

import type { Schedule } from '../plan/schedule';
import { dateField } from '../records/fields';
import type { LocalDate } from '../time/dates';
import type { Conventions } from '../time/format';
import type { WearView } from '../wear/view';
import type { OutLimits } from './breaks';
import type { DateRange } from './periods';

/** All that the spreadsheet and the printable page are made from. */
export interface ReportSource {
  view: WearView;
  range: DateRange;
  schedule: Schedule;
  /** The wearer's own text. */
  brand: string;
  limits: OutLimits;
  conventions: Conventions;
}

export function reportRangeSchema(today: LocalDate): z.ZodType<DateRange, DateRange> {
  return z
    .object({ first: dateField, last: dateField.refine((date) => date <= today, 'Choose today or an earlier date.') })
    .refine(({ first, last }) => first <= last, { path: ['first'], error: 'The first day cannot be after the last.' });
}

export function reportName({ first, last }: DateRange): string {
  return `aligner-wear-${first}-to-${last}`;
}
