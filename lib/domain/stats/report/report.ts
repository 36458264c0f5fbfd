/** What a report is made from, and the ranges that the wearer can pick for one. */
import { z } from 'zod';

import { t } from '../../language';
import type { LimitOfBreak } from '../../wear/days/breaks';
import { byCareTime } from '../../plan/care-events';
import type { CareEvent } from '../../records/care';
import { dateField, textField } from '../../records/fields';
import { localValue } from '../../records/records';
import { addDays, daysBetween, earlierOf, laterOf, type LocalDate } from '../../time/dates';
import type { Conventions } from '../../time/format';
import { lastCompleteDate } from '../../wear/days/averages';
import type { WearView } from '../../wear/view';
import { seriesToChoose, trackedRange } from '../periods/paging';
import type { DateRange } from '../periods/periods';

export interface ReportSource {
  view: WearView;
  range: DateRange;
  /** The wearer's own text. Empty for a report with no name on it. */
  name: string;
  /** The care events whose notes the wearer chose to add to the printable summary. */
  noted?: readonly CareEvent[];
  limits: LimitOfBreak;
  conventions: Conventions;
}

type ReportForm = DateRange & { name: string };

interface ReportPreset {
  value: string;
  label: string;
  range: DateRange;
}

const MAX_NAME_LENGTH = 80;

/** The name that was last put on a report. It stays on this device. */
export const NAME_ON_REPORT = localValue<string>('nameOnReport');

export function reportFormSchema(today: LocalDate): z.ZodType<ReportForm, ReportForm> {
  return z
    .object({
      first: dateField,
      last: dateField.refine((date) => date <= today, { error: () => t('Choose today or an earlier date.') }),
      name: textField(MAX_NAME_LENGTH),
    })
    .refine(({ first, last }) => first <= last, {
      path: ['first'],
      error: () => t('The first day cannot be after the last.'),
    });
}

export function reportFileName({ first, last }: DateRange): string {
  return `aligner-wear-${first}-to-${last}`;
}

/** The last so many complete days, as on the cards. On the first day of all there is only today. */
function recentRange(view: WearView, length: number): DateRange {
  const first = earlierOf(trackedRange(view).first, view.today);
  const last = laterOf(first, lastCompleteDate(view));
  return { first: daysBetween(first, last) < length ? first : addDays(last, 1 - length), last };
}

/** A checkup dated today is the one that the report is for, so the range goes back to the one before. */
function sinceLastCheckup(view: WearView, careEvents: readonly CareEvent[]): ReportPreset[] {
  const dates = careEvents.flatMap(({ type, date }) => (type === 'checkup' && date < view.today ? date : []));
  if (dates.length === 0) return [];
  const first = dates.reduce(laterOf);
  const range = { first, last: laterOf(first, lastCompleteDate(view)) };
  return [{ value: 'checkup', label: t('Since my last checkup'), range }];
}

/** A series goes by its id. */
export function reportPresets(view: WearView, careEvents: readonly CareEvent[]): ReportPreset[] {
  return [
    ...[7, 30, 90].map((length) => ({
      value: `${length}`,
      label: t('{days, plural, one {# day} other {# days}}', { days: length }),
      range: recentRange(view, length),
    })),
    { value: 'all', label: t('All', { context: 'range: all days' }), range: recentRange(view, Infinity) },
    ...sinceLastCheckup(view, careEvents),
    ...seriesToChoose(view).map((onlySeries) => ({
      value: onlySeries.id,
      label: onlySeries.name,
      range: recentRange({ ...view, onlySeries }, Infinity),
    })),
  ];
}

/**
 * The events in a range that have a note, earliest first. The usual ranges stop at yesterday only because today's wear
 * is unfinished, so they take today's notes too: this morning's lost attachment is what the checkup needs to hear of.
 */
export function notedIn(events: readonly CareEvent[], view: WearView, { first, last }: DateRange): CareEvent[] {
  const end = last >= lastCompleteDate(view) ? view.today : last;
  return events.filter(({ date, note }) => date >= first && date <= end && note?.trim()).sort(byCareTime);
}
