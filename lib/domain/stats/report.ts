import { z } from 'zod';

import type { Schedule } from '../plan/schedule';
import { dateField } from '../records/fields';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import type { Conventions } from '../time/format';
import type { LimitOfBreak } from '../alerts/out-limits';
import type { WearView } from '../wear/view';
import { trackedRange } from './paging';
import { type DateRange, earlierOf, laterOf } from './periods';

/** All that the spreadsheet and the printable page are made from. */
export interface ReportSource {
  view: WearView;
  range: DateRange;
  schedule: Schedule;
  /** The wearer's own text. */
  brand: string;
  limits: LimitOfBreak;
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

/** The last so many complete days, as on the cards. On the first day of all there is only today. */
export function recentRange(view: WearView, length: number): DateRange {
  const first = earlierOf(trackedRange(view).first, view.today);
  const last = laterOf(first, addDays(view.today, -1));
  return { first: daysBetween(first, last) < length ? first : addDays(last, 1 - length), last };
}
