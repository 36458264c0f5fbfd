import { inEnglish } from '../../language';
import { formatDate, formatDuration } from '../../time/format';
import { wholeMinutes } from '../../time/units';
import { treatmentOn } from '../../treatment/day';
import { countedDays } from '../../wear/days/averages';
import { percentOfGoal } from '../../wear/days/goal';
import { type DayKind, dayTotals } from '../../wear/days/totals';
import { dayBar } from '../periods/bars';
import { breakHabits, countOverLimit } from '../breaks/breaks';
import type { ReportSource } from './report';
import { standingName } from '../wording';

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
  'Counted',
  'Logged as',
  'Series',
  'Measured',
];

const LOGGED_AS: Record<DayKind, Cell> = {
  tapped: 'Tapped',
  estimated: 'Estimated',
  unconfirmed: 'Unconfirmed',
  empty: null,
};

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_LIKE_FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

function written(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = STARTS_LIKE_FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function csvOf({ view, range, name, limits, conventions }: ReportSource): string {
  const counted = countedDays(view, range.first, range.last);
  const countedDates = new Set(counted.map(({ date }) => date));
  const breaksByDate = new Map(breakHabits(view, counted).days.map((own) => [own.day.date, own]));
  const rows = dayTotals(view, range.first, range.last).map((day): Cell[] => {
    const { date, wornMs, goalMs, notCounted } = day;
    const { series, aligner } = treatmentOn(view.treatment, date);
    const own = breaksByDate.get(date);
    return [
      date,
      formatDate(date, 'weekday', conventions),
      // A zero would pull down an average that the reader takes of the column.
      ...(notCounted && wornMs === 0 ? [null, null] : [formatDuration(wornMs), wholeMinutes(wornMs)]),
      ...(notCounted ? [null, null] : [wholeMinutes(goalMs), percentOfGoal(wornMs, goalMs)]),
      standingName(dayBar(view, day)),
      own?.breaks.length ?? null,
      own ? countOverLimit(own, limits) : null,
      aligner?.number ?? null,
      view.plan.brand,
      countedDates.has(date) ? 'Counted' : 'Not counted',
      LOGGED_AS[day.kind],
      series.name,
      day.byNight ? 'Noon to noon' : 'Full day',
      ...(name ? [name] : []),
    ];
  });
  // Where the comma is the decimal mark, Excel splits columns at semicolons.
  const separator = conventions.decimalSeparator === ',' ? ';' : ',';
  return (
    BYTE_ORDER_MARK +
    [name ? [...HEADINGS, 'Name'] : HEADINGS, ...rows].map((row) => `${row.map(written).join(separator)}\r\n`).join('')
  );
}

/** One row a day, in English whatever the language. Numbers are whole and dates are ISO, so no locale can misread them. */
export function reportCsv(source: ReportSource): string {
  return inEnglish(() => csvOf(source));
}
