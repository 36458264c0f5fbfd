import { eachDate, type LocalDate } from '../time/dates';
import { formatDate, formatDuration } from '../time/format';
import { wholeMinutes } from '../time/units';
import { percentOfGoal } from '../wear/goal';
import { dayTotals } from '../wear/totals';
import { alignerSpans } from './aligners';
import { dayBar } from './bars';
import { breakHabits } from './breaks';
import type { ReportSource } from './report';
import { STANDING_NAMES } from './wording';

type Cell = string | number | null;

const HEADINGS = [
  'Date',
  'Day',
  'Worn',
  'Worn minutes',
  'Goal minutes',
  'Percent of goal',
  'Status',
  'Breaks',
  'Breaks over limit',
  'Aligner',
  'Brand',
];

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_LIKE_FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

function written(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = STARTS_LIKE_FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** One row a day. Numbers are whole and dates are ISO, so no locale can misread them. */
export function reportCsv({ view, range, schedule, brand, limits, conventions }: ReportSource): string {
  const aligners = new Map<LocalDate, number>(
    alignerSpans(schedule, range).flatMap(({ first, last, number }) =>
      eachDate(first, last).map((date) => [date, number] as const),
    ),
  );
  const rows = dayTotals(view, range.first, range.last).map((day): Cell[] => {
    const { date, wornMs, goalMs } = day;
    const breaks = wornMs > 0 ? breakHabits(view, [day], limits) : null;
    return [
      date,
      formatDate(date, 'weekday', conventions),
      formatDuration(wornMs),
      wholeMinutes(wornMs),
      wholeMinutes(goalMs),
      percentOfGoal(wornMs, goalMs),
      STANDING_NAMES[dayBar(view, day).standing],
      breaks && breaks.count,
      breaks && breaks.overLimit,
      aligners.get(date) ?? null,
      brand,
    ];
  });
  // Where the comma is the decimal mark, Excel splits columns at semicolons.
  const separator = conventions.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + [HEADINGS, ...rows].map((row) => `${row.map(written).join(separator)}\r\n`).join('');
}
