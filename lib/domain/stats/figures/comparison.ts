import { t } from '../../language';
import { addDays } from '../../time/dates';
import { formatBriefDuration } from '../../time/format';
import { MINUTE, wholeMinutes } from '../../time/units';
import { type Average, lastCompleteDate, trailingAverage } from '../../wear/days/averages';
import type { WearView } from '../../wear/view';
import type { DateRange } from '../periods/periods';

/** The last so many complete days, beside the same number before them. */
export interface Comparison {
  length: number;
  current: Average;
  /** Null unless at least half of those days count and have wear, and are full days or nights as the latest are. */
  previous: Average | null;
}

export function comparisonOf(view: WearView, length: number): Comparison {
  const current = trailingAverage(view, length);
  const before = trailingAverage(view, length, addDays(lastCompleteDate(view), -length));
  const isFair = before.loggedDays * 2 >= length && before.byNight === current.byNight;
  return { length, current, previous: isFair ? before : null };
}

export function countedRange({ days }: Pick<Average, 'days'>): DateRange | null {
  return days.length > 0 ? { first: days[0].date, last: days[days.length - 1].date } : null;
}

/** A whole percentage, rounded down so that 100% means every day. */
export function hitRate({ days, metDays }: Average): number | null {
  return days.length > 0 ? Math.floor((metDays * 100) / days.length) : null;
}

/** The difference between the two averages as they are shown, so that the figures add up. */
export function changeLine({ current, previous }: Comparison): string | null {
  if (current.averageMs === null || !previous?.averageMs) return null;
  const minutes = wholeMinutes(current.averageMs) - wholeMinutes(previous.averageMs);
  const size = formatBriefDuration(Math.abs(minutes) * MINUTE);
  if (minutes === 0) return t('Same as before');
  return minutes > 0
    ? t('{duration} more than before', { duration: size })
    : t('{duration} less than before', { duration: size });
}
