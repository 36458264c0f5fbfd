import { type Phrase, t } from '../language';
import type { CareType } from '../records/care';
import type { Row } from '../records/entities';
import { dayBar, isBlank, type Verdict, verdictOf } from './periods/bars';
import { STANDING_NAMES } from './wording';
import type { LocalDate } from '../time/dates';
import { formatDuration } from '../time/format';
import { type TreatmentDay, treatmentOn } from '../treatment/day';
import { waitsOutPause } from '../treatment/progress';
import { alignerName, NOT_COUNTED_LABELS } from '../treatment/wording';
import { percentOfGoal } from '../wear/days/goal';
import { type DayKind, type DayTotal, dayTotals } from '../wear/days/totals';
import type { WearView } from '../wear/view';
import { byCareTime, CARE_LABELS, careTypeOf } from '../plan/care-events';

export interface CalendarDay extends DayTotal, Pick<TreatmentDay, 'series' | 'aligner'> {
  /** Null for a day still to come, and for one that is not counted. */
  percent: number | null;
  /** Null unless the day is over, counts and has wear that is not in question. */
  verdict: Verdict | null;
  /** Its aligner, or its retainers, start on this day. */
  isStart: boolean;
  care: Row<'CareEvent'>[];
}

export function calendarDays(
  view: WearView,
  careEvents: readonly Row<'CareEvent'>[],
  first: LocalDate,
  last: LocalDate,
): CalendarDay[] {
  const care = careEvents
    .filter(({ data }) => data.date >= first && data.date <= last)
    .sort((a, b) => byCareTime(a.data, b.data) || a.id.localeCompare(b.id));
  return dayTotals(view, first, last).map((total) => {
    const { date, wornMs, goalMs, notCounted } = total;
    const { series, aligner, paused } = treatmentOn(view.treatment, date);
    // At teatime the night ahead is already under way by its date, and 0% would read as a missed one.
    const hasBegun = total.byNight ? date < view.currentDate : date <= view.currentDate;
    const hasFigure = !notCounted && (wornMs > 0 || hasBegun);
    return {
      ...total,
      series,
      aligner,
      percent: hasFigure ? percentOfGoal(wornMs, goalMs) : null,
      verdict: verdictOf(dayBar(view, total)),
      // An unmarked change can only fall in a pause that has no end, and so has no real date yet.
      isStart:
        date === series.startDate
          ? !waitsOutPause(view.treatment, series)
          : date === aligner?.startDate && (aligner.startMarked || !paused),
      care: care.filter(({ data }) => data.date === date),
    };
  });
}

export function careTypesOn({ care }: CalendarDay): CareType[] {
  return [...new Set(care.map(({ data }) => careTypeOf(data)))];
}

export function describeStart({ series, aligner }: CalendarDay): string {
  if (!aligner) return t('{series} start', { series: series.name, context: 'retainers start on this day' });
  const name = alignerName(series, aligner.number);
  if (aligner.estimated) return t('{aligner} started around this day', { aligner: name });
  return aligner.startMarked ? t('{aligner} started', { aligner: name }) : t('{aligner} starts', { aligner: name });
}

const KIND_NOTES: Partial<Record<DayKind, Phrase>> = {
  estimated: () => t('Estimated'),
  unconfirmed: () => t('Unconfirmed'),
};

/** Why the day does not count, or how sure its figure is. */
export function wearNote({ notCounted, kind }: CalendarDay): string | undefined {
  return notCounted ? NOT_COUNTED_LABELS[notCounted]() : KIND_NOTES[kind]?.();
}

/** All that a day's cell shows, in words. */
export function describeCalendarDay(day: CalendarDay): string[] {
  return [
    day.wornMs > 0 && formatDuration(day.wornMs),
    day.percent !== null && t('{percent}% of goal', { percent: day.percent }),
    day.verdict && STANDING_NAMES[day.verdict](),
    (day.wornMs > 0 || isBlank({ leftOut: day.notCounted })) && wearNote(day),
    day.isStart && describeStart(day),
    ...careTypesOn(day).map((type) => CARE_LABELS[type]()),
  ].filter((words) => typeof words === 'string');
}
