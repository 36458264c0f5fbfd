import type { LimitOfBreak } from '../alerts/out-limits';
import { addDays, type LocalDate, weekdayOf } from '../time/dates';
import { DAY, HOUR } from '../time/units';
import { dayBounds, offsetAt } from '../time/zones';
import { type Break, breaksBetween, type DayTotal, isOverLimit, isUnloggedGap } from '../wear/totals';
import type { WearView } from '../wear/view';

/** The breaks of the logged days in a range. Every daily figure is divided by those days alone. */
export interface BreakHabits {
  loggedDays: number;
  /** Each break belongs to the day on which it began. */
  count: number;
  medianMs: number | null;
  overLimit: number;
  /** Stretches with no wear that were left out as missing data. */
  unloggedGaps: number;
  /** Average time out in each hour of the clock, from 0 to 23. */
  outByHour: number[];
  /** Average time out, from Sunday. Null for a weekday with no logged day. */
  outByWeekday: (number | null)[];
}

function medianOf(values: number[]): number | null {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

function addByHour(totals: number[], { start, end, zone }: Pick<Break, 'start' | 'end' | 'zone'>): void {
  for (let from = start; from < end;) {
    const wall = from + offsetAt(from, zone);
    const to = Math.min(end, from + HOUR - (wall % HOUR));
    totals[Math.floor((wall % DAY) / HOUR)] += to - from;
    from = to;
  }
}

export function breakHabits(view: WearView, days: DayTotal[], limits: LimitOfBreak): BreakHabits {
  const outByDate = new Map<LocalDate, number>(days.filter(({ wornMs }) => wornMs > 0).map(({ date }) => [date, 0]));
  const gaps = days.length > 0 ? breaksBetween(view, days[0].date, days[days.length - 1].date) : [];
  const breaks = gaps.filter((gap) => !isUnloggedGap(gap));
  const hourTotals = new Array<number>(24).fill(0);
  const lengths: number[] = [];
  let overLimit = 0;

  for (const gap of breaks) {
    [gap.date, addDays(gap.date, 1)].forEach((date) => {
      const day = dayBounds(date, gap.zone);
      const [start, end] = [Math.max(gap.start, day.start), Math.min(gap.end, day.end)];
      if (start >= end) return;
      const outMs = outByDate.get(date);
      if (outMs === undefined) return;
      outByDate.set(date, outMs + end - start);
      addByHour(hourTotals, { start, end, zone: gap.zone });
      if (start > gap.start) return;
      lengths.push(gap.end - gap.start);
      if (isOverLimit(gap, limits)) overLimit += 1;
    });
  }

  const weekdays = Array.from({ length: 7 }, () => ({ days: 0, outMs: 0 }));
  for (const [date, outMs] of outByDate) {
    const weekday = weekdays[weekdayOf(date)];
    weekday.days += 1;
    weekday.outMs += outMs;
  }
  return {
    loggedDays: outByDate.size,
    count: lengths.length,
    medianMs: medianOf(lengths),
    overLimit,
    unloggedGaps: gaps.length - breaks.length,
    outByHour: hourTotals.map((ms) => ms / Math.max(1, outByDate.size)),
    outByWeekday: weekdays.map((weekday) => (weekday.days > 0 ? weekday.outMs / weekday.days : null)),
  };
}
