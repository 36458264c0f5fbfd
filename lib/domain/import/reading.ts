// How a sheet is to be read: its columns, and what follows from them. What cannot be told is left open, and asked.
import type { Column } from './columns';
import { sideNamedBy, unitNamedBy } from './headings';
import type { LengthUnit } from './lengths';
import { type DateOrder, mayBeNumber, readMoment } from './moments';
import type { HistorySheet } from './sheet';

export type RowMeaning = 'wear' | 'breaks';

/** Columns are named by their index. */
export interface ColumnChoice {
  /** Whether a row gives a length of time, a start and an end, or one tap. */
  shape: 'totals' | 'times' | 'taps';
  /** It also dates the cells that hold only a time of day. */
  date: number;
  /** Several are added up, as with a column for each meal. */
  totals: number[];
  /** For taps, their time. */
  start: number | null;
  end: number | null;
  /** The column that names each row's activity, or each tap's side. */
  kind: number | null;
}

/** Null, or an empty list, is a question that still waits for its answer. */
export interface Reading extends ColumnChoice {
  unit: LengthUnit | null;
  meaning: RowMeaning | null;
  dateOrder: DateOrder | null;
  /** The labels in the `kind` column, and those of them that are the aligners, or an In or an Out. */
  labels: string[];
  activities: string[];
  ins: string[];
  outs: string[];
  /** Of the first date. */
  year: number | null;
  rangeGives: 'each-day' | 'all-days' | null;
  /** Cells that raise a question: a date that reads both ways, a first date without a year, and a range of dates. */
  twoWayDate?: string;
  yearlessDate?: string;
  dateRange?: string;
}

/** `21.50, 22.10, 21.55` may be hours and minutes. One `.75` rules that out, and halves and quarters are decimals. */
function mayBeMinutes({ samples }: Column): boolean {
  const fractions = samples.filter(mayBeNumber).map((cell) => cell.split(/[.,]/)[1] ?? '0');
  return fractions.every((part) => /^[0-5]\d?$/.test(part)) && fractions.some((part) => !/^(0|00|25|5|50)$/.test(part));
}

function unitOf(totals: Column[]): LengthUnit | null {
  const [first] = totals;
  // 20 alone is most likely a day's hours. As one meal among several, it is not.
  const isBySize = first && !unitNamedBy(first.clues) && totals.some(({ samples }) => samples.some(mayBeNumber));
  if (!first || (isBySize && totals.length > 1)) return null;
  return first.unit === 'hours' && mayBeMinutes(first) ? null : first.unit;
}

function meaningOf({ clues }: Column, isLikeWear: boolean): RowMeaning | null {
  if (clues.has('out')) return clues.has('wear') ? null : 'breaks';
  return isLikeWear || clues.has('wear') || (clues.has('in') && !clues.has('start')) ? 'wear' : null;
}

/** A column headed “To” or “End date”, which gives the last day of a row. */
export function endDatesIn({ columns }: HistorySheet): Column | undefined {
  return columns.find(({ hasDates, hasTimes, clues }) => hasDates && !hasTimes && clues.has('end'));
}

function rangeIn(sheet: HistorySheet, { clues, samples, dateRange }: Column): string | undefined {
  const lastDates = (clues.has('start') && endDatesIn(sheet)?.samples) || [];
  const at = lastDates.findIndex((last, position) => samples[position] && last !== samples[position]);
  return at < 0 ? dateRange : `${samples[at]} – ${lastDates[at]}`;
}

function questionsOn({ samples }: Column): Pick<Reading, 'dateOrder' | 'twoWayDate' | 'yearlessDate'> {
  const moments = samples.map((cell) => ({ cell, ...readMoment(cell) }));
  const readings = moments.flatMap(({ cell, dates, last }) =>
    [dates, last?.dates].flatMap((both) =>
      both ? [{ cell, day: both['day-first'], month: both['month-first'] }] : [],
    ),
  );
  const leadOfDayFirst = readings.reduce((lead, { day, month }) => lead + Number(!month) - Number(!day), 0);
  const twoWayDate = leadOfDayFirst === 0 ? readings.find(({ day, month }) => day && month && day !== month)?.cell : '';
  // The countries that write dates with dots all put the day first.
  const isOpen = twoWayDate && !samples.every((cell) => /\d\. ?\d+\./.test(cell));
  const first = moments.find(({ dates }) => dates);
  return {
    dateOrder: isOpen ? null : leadOfDayFirst < 0 ? 'month-first' : 'day-first',
    twoWayDate: twoWayDate || undefined,
    yearlessDate: first?.lacksYear ? first.cell : undefined,
  };
}

/** All that follows from a choice of columns. */
export function readingWith(sheet: HistorySheet, { shape, date, totals, start, end, kind }: ColumnChoice): Reading {
  const { columns } = sheet;
  const telling: Column | undefined = columns[(shape === 'totals' ? totals[0] : start) ?? -1];
  const dated = shape !== 'totals' && telling?.hasDates ? telling : columns[date];
  const unit = shape === 'totals' ? unitOf(totals.map((index) => columns[index])) : 'hours';
  const isLikeWear =
    shape === 'totals' && kind === null && telling?.isLikeWear && (totals.length === 1 || unit !== null);
  const labels = columns[kind ?? -1]?.labels ?? [];
  const sides = shape === 'taps' ? labels.map(sideNamedBy) : [];

  return {
    ...{ shape, date, totals, start, end, kind, unit, labels, ...questionsOn(dated) },
    meaning: shape === 'taps' ? 'wear' : telling ? meaningOf(telling, isLikeWear) : null,
    activities: [],
    ins: labels.filter((_, at) => sides[at] === 'in'),
    outs: labels.filter((_, at) => sides[at] === 'out'),
    year: null,
    rangeGives: null,
    dateRange: shape === 'totals' ? rangeIn(sheet, dated) : undefined,
  };
}

/** The wearer's answers stand while their questions do. What was guessed from the old columns is guessed afresh. */
export function withOtherColumns(sheet: HistorySheet, reading: Reading, choice: Partial<ColumnChoice>): Reading {
  const [guessed, next] = [readingWith(sheet, reading), readingWith(sheet, { ...reading, ...choice })];
  const answer = <Key extends 'meaning' | 'unit'>(key: Key): Reading[Key] | null =>
    reading[key] === guessed[key] ? null : reading[key];
  const { dateOrder, year, rangeGives, activities, ins, outs } = reading;
  return {
    ...next,
    meaning: (next.shape !== 'taps' && answer('meaning')) || next.meaning,
    unit: next.unit ?? answer('unit'),
    ...(next.twoWayDate && next.twoWayDate === reading.twoWayDate && { dateOrder }),
    ...(next.yearlessDate === reading.yearlessDate && { year }),
    ...(next.dateRange === reading.dateRange && { rangeGives }),
    ...(next.kind === reading.kind && next.shape === reading.shape && { activities, ins, outs }),
  };
}

export function isAnswered(reading: Reading): boolean {
  const { shape, totals, unit, start, end, kind, activities, ins, outs } = reading;
  const needed = [
    reading.meaning,
    reading.dateOrder,
    ...{ totals: [totals[0], unit], times: [start, end], taps: [start, ins[0], outs[0]] }[shape],
    ...(kind !== null && shape !== 'taps' ? [activities[0]] : []),
    ...(reading.yearlessDate ? [reading.year] : []),
    ...(reading.dateRange ? [reading.rangeGives] : []),
  ];
  return needed.every((answer) => answer !== null && answer !== undefined);
}
