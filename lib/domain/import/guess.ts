// Guesses which columns of a sheet hold the wear. Where two guesses would fit, it makes none, and the wearer is asked.
import { t } from '../language';
import { Refusal } from '../records/records';
import { DAY, MINUTE } from '../time/units';
import type { Column } from './columns';
import { type Clue, unitNamedBy } from './headings';
import { LEAST_LIKELY_WEAR, readLength } from './lengths';
import { mayBeNumber, readMoment } from './moments';
import { type Reading, readingWith } from './reading';
import type { HistorySheet } from './sheet';

const ALIGNERS = /align|invisalign|tray|retainer|schiene/i;

const says = ({ clues }: Column, ...any: Clue[]): boolean => any.some((clue) => clues.has(clue));
const isNamedAsLength = (column: Column): boolean =>
  says(column, 'wear', 'total', 'length') || unitNamedBy(column.clues) !== undefined;

function likeliestDates({ columns }: HistorySheet): Column | undefined {
  const doubt = (column: Column): number =>
    [
      !says(column, 'date'),
      says(column, 'other', 'end'),
      mayBeNumber(column.samples[0]),
      readMoment(column.samples[0])?.lacksYear,
    ].filter(Boolean).length;
  // The date on which the plan or an aligner began is the same in many rows.
  const variety = ({ samples }: Column): number => new Set(samples).size / samples.length;
  return columns
    .filter(({ hasDates }) => hasDates)
    .map((column) => ({ column, rank: doubt(column) - variety(column) / 2 }))
    .sort((a, b) => a.rank - b.rank)[0]?.column;
}

/** The one column that gives a whole day. There is none with a column for each meal, or for each jaw. */
function likeliestTotal(lengths: Column[]): Column | undefined {
  const isWear = (column: Column): boolean => says(column, 'wear', 'in') && !says(column, 'out');
  const [best, rival] =
    [
      lengths.filter((column) => isWear(column) && (unitNamedBy(column.clues) || says(column, 'time', 'total'))),
      lengths.filter((column) => isNamedAsLength(column) && column.isLikeWear && !says(column, 'out')),
      lengths.filter((column) => says(column, 'total')),
      lengths,
    ].find((candidates) => candidates.length > 0) ?? [];
  return rival ? undefined : best;
}

/** Some sheets give 21 h 30 m as 21 under “Hours” and 30 in the next column, under “Minutes”. */
function withItsMinutes(hours: Column, lengths: Column[]): Column[] {
  const minutes = lengths.find(({ index, unit }) => index === hours.index + 1 && unit === 'minutes');
  if (!minutes || !says(hours, 'hours') || says(hours, 'out') !== says(minutes, 'out')) return [hours];
  return [...hours.samples, ...minutes.samples].every((cell) => /^[0-5]?\d$/.test(cell)) ? [hours, minutes] : [hours];
}

function startAndEnd(timed: Column[], total: Column | undefined): Column[] {
  const [start, end] = (['start', 'end'] as const).map((clue) => timed.find((column) => says(column, clue)));
  const clocks = timed.filter((column) => !column.hasDates && !isNamedAsLength(column));
  const dated = timed.filter(({ hasDates }) => hasDates);
  const pair = start && end && start !== end ? [start, end] : dated.length > 1 ? dated : clocks;
  if (pair.length < 2) return [];
  const [first, second] = pair;

  // A sheet that works out each day's wear from its times has already done the sum that the wearer trusts.
  const isSummed = total && says(total, 'wear', 'out') && (pair === clocks ? says(total, 'wear') : isDaily(first));
  // `21:30` under “Time in” and `2:30` under “Time out” are lengths. So are `0:30` and `1:00` under two meals.
  const [ones, others] = [first, second].map(({ samples }) => samples.map((cell) => readLength(cell, 'hours')));
  const fillDays = ones.filter((one, at) => Math.abs(one + others[at] - DAY) <= MINUTE).length * 2 > ones.length;
  const areMeals = [...ones, ...others].every((length) => length < LEAST_LIKELY_WEAR);
  return isSummed || (pair === clocks && (fillDays || areMeals)) ? [] : pair;
}

/** Some trackers give each day's own start and end beside its wear. It then starts at the same time in every row. */
function isDaily({ samples }: Column): boolean {
  // In UTC, summer time makes it two.
  const times = new Set(samples.map((cell) => readMoment(cell)?.timeMs));
  return times.size === 1 || (times.size === 2 && samples.length > 6);
}

/** The column that tells rows apart: In from Out, or the aligners from Work. */
function likeliestKinds(columns: Column[]): Column | undefined {
  const varied = columns.filter(({ labels }) => labels.length > 1);
  const named = varied.filter((column) => says(column, 'kind') || (says(column, 'wear') && !column.hasLengths));
  return (
    varied.find(({ hasSides }) => hasSides) ??
    varied.find((column) => !says(column, 'note') && column.labels.some((label) => ALIGNERS.test(label))) ??
    named[0]
  );
}

export function guessReading(sheet: HistorySheet): Reading {
  const date = likeliestDates(sheet);
  if (!date) throw new Refusal(t('This file has no column of dates, such as 2026-06-01.'));
  const relevant = sheet.columns.filter((column) => !says(column, 'other'));
  const timed = relevant.filter(({ hasTimes }) => hasTimes);
  const clock = [...timed, ...relevant.filter((column) => says(column, 'time'))].find(
    (column) => !isNamedAsLength(column),
  );
  // With several rows to a date, `19:00` under “Time” is a time of day, and must not be added up.
  const firstDates = sheet.rows.slice(0, 20).map(({ cells }) => cells[date.index]);
  const datesRepeat = firstDates.some((cell, at) => !cell || cell === firstDates[at - 1]);
  const isTimeOfDay = (column: Column): boolean => column === clock && datesRepeat && !says(column, 'in', 'out');
  const lengths = relevant.filter((column) => column.hasLengths && column !== date && !isTimeOfDay(column));
  const total = likeliestTotal(lengths);
  const [start, end] = startAndEnd(timed, total);
  const kinds = likeliestKinds(relevant.filter((column) => datesRepeat || clock || says(column, 'kind')));
  const choice = { date: date.index, totals: [], start: null, end: null, kind: null };

  const sides = kinds ?? relevant.find(({ labels }) => labels.filter(Boolean).length === 2);
  if (clock && sides && (sides.hasSides ? !says(clock, 'start', 'end', 'in', 'out') : !start && lengths.length === 0)) {
    return readingWith(sheet, { ...choice, shape: 'taps', start: clock.index, kind: sides.index });
  }
  if (!start && !sheet.columns.some((column) => column.hasLengths && column !== date)) {
    throw new Refusal(t('This file has dates, but no column with the time worn, a start and an end, or In and Out.'));
  }
  // A heading such as “Out” or “Hours worn” speaks for every row, whatever its activity.
  const telling = start ?? total;
  return readingWith(sheet, {
    ...choice,
    shape: start ? 'times' : 'totals',
    totals: total ? withItsMinutes(total, lengths).map(({ index }) => index) : [],
    start: start?.index ?? null,
    end: end?.index ?? null,
    kind: kinds && !(telling && says(telling, 'wear', 'in', 'out')) ? kinds.index : null,
  });
}
