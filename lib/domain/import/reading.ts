// Guesses how a sheet is meant to be read, from its headings and values. What cannot be told is left null, and asked.
import { Refusal } from '../records/context';
import { DAY, HOUR, MINUTE } from '../time/units';
import { type Clue, unitNamedBy } from './headings';
import { LENGTH_UNITS, type LengthUnit, readLength } from './lengths';
import { type DateOrder, isCountedDate, readMoment } from './moments';
import { wearRowTest } from './row-kinds';
import { type Column, type HistorySheet, minutesBeside } from './sheet';

export type RowMeaning = 'wear' | 'breaks';

/** Columns are named by their index. */
export interface ColumnChoice {
  /** Whether a row gives a length of time, or a start and an end. */
  shape: 'totals' | 'times';
  /** For `times`, it dates the cells that hold only a time of day. */
  date: number;
  total: number | null;
  start: number | null;
  end: number | null;
}

export interface Reading extends ColumnChoice {
  unit: LengthUnit | null;
  meaning: RowMeaning | null;
  dateOrder: DateOrder | null;
  /** An example, when the dates make sense in both orders. */
  twoWayDate: string | null;
}

/** A total under this could as well be a day's breaks. */
export const LEAST_LIKELY_WEAR = 5 * HOUR;
const LONGEST_DAY = 25 * HOUR;

function usualLength({ samples }: Column, unit: LengthUnit): number {
  const lengths = samples.map((cell) => readLength(cell, unit)).filter((length) => length > 0);
  return lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1] ?? 0;
}

const isLikelyWear = (length: number): boolean => length >= LEAST_LIKELY_WEAR && length <= LONGEST_DAY;

function unitOf(column: Column): LengthUnit {
  return (
    unitNamedBy(column.clues) ??
    LENGTH_UNITS.find((unit) => !column.clues.has('out') && isLikelyWear(usualLength(column, unit))) ??
    LENGTH_UNITS.find((unit) => usualLength(column, unit) <= DAY / 2) ??
    'hours'
  );
}

/** Whether plain numbers under a heading with no unit fit several units, or none. */
function isUnitInDoubt(column: Column): boolean {
  const { clues, samples } = column;
  const [named, likeliest] = [unitNamedBy(clues), unitOf(column)];
  const numbers = samples.filter((cell) => /^[\d.,]+$/.test(cell));
  const fractions = numbers.map((cell) => cell.split(/[.,]/)[1] ?? '0');
  const mayBeMinutes =
    fractions.every((part) => /^[0-5]\d?$/.test(part)) && fractions.some((part) => /15|30|45/.test(part));
  if (likeliest === 'hours' && mayBeMinutes) return true;
  if (named || numbers.length * 2 <= samples.length) return false;
  if (clues.has('out')) return isLikelyWear(usualLength(column, 'hours'));
  return clues.has('wear') && !isLikelyWear(usualLength(column, likeliest));
}

function likenessToTotal(column: Column): number {
  const { clues } = column;
  // “In” may also head the time at which they went in.
  const byName = clues.has('wear') ? 6 : clues.has('in') ? 3 : 0;
  const signs = [unitNamedBy(clues), clues.has('length'), isLikelyWear(usualLength(column, unitOf(column)))];
  return (clues.has('out') ? 0 : byName) + signs.filter(Boolean).length;
}

/** Null when two are equally likely, as with hours for the upper and the lower teeth. */
function likeliestTotal(candidates: Column[]): Column | null {
  const [best, ...others] = [...candidates].sort((a, b) => likenessToTotal(b) - likenessToTotal(a));
  return best && others.every((other) => likenessToTotal(best) > likenessToTotal(other)) ? best : null;
}

/** “Aligner worn” beside “Hours” may be its number, and `8.30` under “In” beside “Out” may be a time of day. */
function isTotalInDoubt(total: Column, candidates: Column[]): boolean {
  if (unitNamedBy(total.clues)) return false;
  const isOnlyIn = total.clues.has('in') && !total.clues.has('wear');
  return candidates.some((other) =>
    other.clues.has('out')
      ? isOnlyIn && !addUpToADay(total, other, unitOf(total))
      : !total.clues.has('length') && unitNamedBy(other.clues) && isLikelyWear(usualLength(other, unitOf(other))),
  );
}

/** `21:30` under “Time in” and `2:30` under “Time out” are lengths, and not times of day. */
function addUpToADay(first: Column, second: Column, unit: LengthUnit = 'hours'): boolean {
  const sums = first.samples.map((cell, at) => readLength(cell, unit) + readLength(second.samples[at] ?? '', unit));
  return sums.filter((sum) => Math.abs(sum - DAY) <= MINUTE).length * 2 > sums.length;
}

/** Some trackers give each day's own start and end beside its wear. */
function areWholeDays(start: Column, end: Column): boolean {
  const [starts, ends] = [start, end].map(({ samples }) => samples.map((cell) => readMoment(cell) ?? {}));
  return starts.every(({ dates, timeMs = 0 }, at) => {
    const isSameDate =
      dates?.['day-first'] === ends[at]?.dates?.['day-first'] &&
      dates?.['month-first'] === ends[at]?.dates?.['month-first'];
    const onTheClock = (ends[at]?.timeMs ?? 0) - timeMs;
    return Math.abs(isSameDate ? DAY - onTheClock : onTheClock) <= HOUR;
  });
}

function startAndEnd(columns: Column[], total: Column | null): Column[] {
  const timed = columns.filter(({ hasTimes }) => hasTimes);
  const named = (clue: Clue): Column | undefined => timed.find(({ clues }) => clues.has(clue));
  const [start, end] = [named('start'), named('end')];
  const isSummed = total?.clues.has('wear') || total?.clues.has('out');
  if (start && end && start !== end) return isSummed && areWholeDays(start, end) ? [] : [start, end];
  const dated = timed.filter(({ hasDates }) => hasDates);
  if (dated.length > 1) return dated;
  const clocks = timed.filter(({ hasDates, clues }) => !hasDates && !clues.has('wear') && !unitNamedBy(clues));
  if (clocks.length < 2 || addUpToADay(clocks[0], clocks[1])) return [];
  // A sheet that works out each day's wear from its times has already done the sum that the wearer trusts.
  if (total?.clues.has('wear')) return [];
  // “Lunch” and “Dinner” are lengths too, beside a “Total” or when all of them are short.
  const areShort = clocks.every(
    (column) => usualLength(column, 'hours') > 0 && usualLength(column, 'hours') < LEAST_LIKELY_WEAR,
  );
  return (total?.clues.size || areShort) && clocks[0].clues.size === 0 ? [] : clocks;
}

function meaningOf(sheet: HistorySheet, column: Column | undefined, shape: ColumnChoice['shape']): RowMeaning | null {
  if (!column) return null;
  if (column.clues.has('out')) return column.clues.has('wear') ? null : 'breaks';
  if (column.clues.has('wear') || (column.clues.has('in') && !column.clues.has('start'))) return 'wear';
  if (wearRowTest(sheet, column)) return 'wear';
  return shape === 'totals' && isLikelyWear(usualLength(column, unitOf(column))) ? 'wear' : null;
}

function dateOrderOf({ rows }: HistorySheet, column: Column): Pick<Reading, 'dateOrder' | 'twoWayDate'> {
  let leadOfDayFirst = 0;
  let twoWayDate: string | null = null;
  for (const { cells } of rows) {
    const cell = cells[column.index] ?? '';
    // A date that begins with its year says nothing about the order, and is not worth reading here.
    const dates = /^\d{4}/.test(cell) ? undefined : readMoment(cell)?.dates;
    if (!dates) continue;
    const { 'day-first': dayFirst, 'month-first': monthFirst } = dates;
    leadOfDayFirst += Number(!monthFirst) - Number(!dayFirst);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) twoWayDate ??= cell;
  }
  if (leadOfDayFirst !== 0 || !twoWayDate) {
    return { dateOrder: leadOfDayFirst < 0 ? 'month-first' : 'day-first', twoWayDate: null };
  }
  // The countries that write dates with dots all put the day first.
  const hasDots = column.samples.every((cell) => /\d\. ?\d+\. ?\d/.test(cell));
  return { dateOrder: hasDots ? 'day-first' : null, twoWayDate };
}

/** All that follows from a choice of columns. */
export function readingWith(sheet: HistorySheet, { shape, date, total, start, end }: ColumnChoice): Reading {
  const telling: Column | undefined = sheet.columns[(shape === 'totals' ? total : start) ?? -1];
  const dated = shape === 'times' && telling?.hasDates ? telling : sheet.columns[date];
  return {
    ...{ shape, date, total, start, end },
    unit: shape === 'times' || !telling ? 'hours' : isUnitInDoubt(telling) ? null : unitOf(telling),
    meaning: meaningOf(sheet, telling, shape),
    ...dateOrderOf(sheet, dated),
  };
}

export function guessReading(sheet: HistorySheet): Reading {
  const doubtAsDate = ({ clues, samples }: Column): number =>
    Number(!clues.has('date')) + Number(clues.has('other') || clues.has('end')) + Number(isCountedDate(samples[0]));
  // The date on which the plan or an aligner began is the same in many rows.
  const variety = ({ samples }: Column): number => new Set(samples).size / samples.length;
  const [date] = sheet.columns
    .filter(({ hasDates }) => hasDates)
    .sort((a, b) => doubtAsDate(a) - doubtAsDate(b) || variety(b) - variety(a));
  if (!date) throw new Refusal('This file has no column of dates. Each needs its year, as in 2026-06-01.');
  const relevant = sheet.columns.filter(({ clues }) => !clues.has('other'));
  const lengths = relevant.filter(
    (column) => column.hasLengths && column !== date && column !== minutesBeside(sheet, column.index - 1),
  );
  const total = likeliestTotal(lengths);
  const [start, end] = startAndEnd(relevant, total);
  if (!start && !sheet.columns.some((column) => column.hasLengths && column !== date)) {
    throw new Refusal('This file has dates, but no column with the time worn, and none with a start and an end.');
  }
  return readingWith(sheet, {
    shape: start ? 'times' : 'totals',
    date: date.index,
    total: total && !isTotalInDoubt(total, lengths) ? total.index : null,
    start: start?.index ?? null,
    end: end?.index ?? null,
  });
}
