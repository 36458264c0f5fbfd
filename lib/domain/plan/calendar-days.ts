import type { CareEvent } from '../records/care';
import type { Row } from '../records/entities';
import type { LocalDate } from '../time/dates';
import { percentOfGoal } from '../wear/goal';
import { type DayTotal, dayTotals } from '../wear/totals';
import type { WearView } from '../wear/view';
import { CARE_LABELS } from './care-events';
import type { Schedule, ScheduledStage } from './schedule';

export interface CalendarDay extends DayTotal {
  /** Null for a day still to come, and for one before the plan with no wear. Never over 100. */
  percent: number | null;
  /** The aligner that starts on this day. */
  starts: ScheduledStage | null;
  care: Row<'CareEvent'>[];
}

export function calendarDays(
  view: WearView,
  schedule: Schedule,
  careEvents: readonly Row<'CareEvent'>[],
  first: LocalDate,
  last: LocalDate,
): CalendarDay[] {
  const starts = new Map(schedule.map((stage) => [stage.startDate, stage]));
  const care = careEvents
    .filter(({ data }) => data.date >= first && data.date <= last)
    .sort((a, b) => a.data.type.localeCompare(b.data.type) || a.id.localeCompare(b.id));
  return dayTotals(view, first, last).map((total) => {
    const { date, wornMs, goalMs } = total;
    const counts = wornMs > 0 || (date >= view.plan.startDate && date <= view.today);
    return {
      ...total,
      percent: counts ? Math.min(100, percentOfGoal(wornMs, goalMs)) : null,
      starts: starts.get(date) ?? null,
      care: care.filter(({ data }) => data.date === date),
    };
  });
}

export function careTypesOn({ care }: CalendarDay): CareEvent['type'][] {
  return [...new Set(care.map(({ data }) => data.type))];
}

export function describeStart({ number, startMarked }: ScheduledStage): string {
  return `Aligner ${number} ${startMarked ? 'started' : 'starts'}`;
}

/** All that a day's cell shows, in words. */
export function describeCalendarDay(day: CalendarDay): string[] {
  return [
    ...(day.percent === null ? [] : [`${day.percent}% of goal`]),
    ...(day.starts ? [describeStart(day.starts)] : []),
    ...careTypesOn(day).map((type) => CARE_LABELS[type]),
  ];
}
