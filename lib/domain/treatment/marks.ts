/**
 * Marking the day on which an aligner was started. The stage being left holds the mark. It has room for one, so a
 * further start of the same aligner, after going back, is kept in that aligner's own `restartedOn`.
 */
import { type Edit, Refusal } from '../records/context';
import type { LocalDate } from '../time/dates';
import { toIso } from '../time/units';
import { type Move, type MoveContext, saveMove, type StagePatch } from './stage-patches';
import { leftOn, type Stint, stintOn } from './stints';
import type { TreatmentSeries } from './treatment';

/** A change that a reminder speaks of. It is plain JSON, so that a notification can carry it. */
export interface PlannedChange {
  seriesId: string;
  number: number;
  date: LocalDate;
}

/** The stints whose starts do not move: the series' first, and those that were marked. */
export function fixedStarts({ stints }: TreatmentSeries): Stint[] {
  return stints.filter(({ startMarked }, index) => startMarked || index === 0);
}

export function refuse(problem: string | null): void {
  if (problem) throw new Refusal(problem);
}

/** What is wrong with a start, whatever else has been marked. */
export function startProblem(
  series: TreatmentSeries,
  number: number,
  date: LocalDate,
  today: LocalDate,
): string | null {
  if (number > series.alignerCount) return `Aligner ${number} is not in your plan, which has ${series.alignerCount}.`;
  if (date > today) return 'A change cannot be marked before it has happened.';
  if (date < series.startDate) return 'That day is before the first of these aligners.';
  return series.until && date >= series.until ? 'By that day the next part of your treatment had begun.' : null;
}

function isRestart({ stages }: TreatmentSeries, { number, startDate }: Stint): boolean {
  return stages.get(number)?.restartedOn?.includes(startDate) ?? false;
}

function orderProblem(series: TreatmentSeries, number: number, date: LocalDate): string | null {
  const starts = fixedStarts(series);
  const before = stintOn(starts, date);
  if (before && (before.number >= number || before.startDate === date)) {
    return before.number < number
      ? `Aligner ${number} must start after aligner ${before.number}.`
      : `Aligner ${before.number} had already been started by then.`;
  }
  const after = starts.find(({ startDate }) => startDate > date);
  return after && after.number <= number && !isRestart(series, after)
    ? `You marked a later day for aligner ${after.number}. Move or undo that first.`
    : null;
}

export function restartPatch({ stages }: TreatmentSeries, number: number, date: LocalDate): StagePatch {
  return { number, restartedOn: [...new Set([...(stages.get(number)?.restartedOn ?? []), date])].sort() };
}

export function startPatch({ series, treatment, now }: MoveContext, number: number, date: LocalDate): StagePatch {
  const marked = leftOn(series.stages.get(number - 1), treatment.zone);
  const markIsInUse = fixedStarts(series).some((start) => start.number === number && start.startDate === marked);
  return markIsInUse
    ? restartPatch(series, number, date)
    : { number: number - 1, changedAt: toIso(now), changedOn: date };
}

export function markStarted(number: number, date: LocalDate): Move {
  return (context) => {
    const { series, treatment } = context;
    refuse(startProblem(series, number, date, treatment.today) ?? orderProblem(series, number, date));
    return [startPatch(context, number, date)];
  };
}

export function unmarkStarted(stint: Stint): Move {
  const { number, startDate } = stint;
  return ({ series }) => [
    isRestart(series, stint)
      ? { number, restartedOn: series.stages.get(number)?.restartedOn?.filter((date) => date !== startDate) }
      : { number: number - 1, changedAt: null, changedOn: null },
  ];
}

/** A marked start can move anywhere between the fixed starts on either side of it. */
export function moveStart(stint: Stint, date: LocalDate): Move {
  const { number, startDate } = stint;
  return ({ series, treatment, now }) => {
    refuse(startProblem(series, number, date, treatment.today));
    const before = fixedStarts(series).findLast((start) => start.startDate < startDate);
    const after = fixedStarts(series).find((start) => start.startDate > startDate);
    if (before && date <= before.startDate) refuse(`Aligner ${number} must start after aligner ${before.number}.`);
    if (after && date >= after.startDate) refuse(`Aligner ${number} must start before aligner ${after.number}.`);
    const restartedOn = series.stages.get(number)?.restartedOn?.map((old) => (old === startDate ? date : old));
    return [
      isRestart(series, stint)
        ? { number, restartedOn }
        : { number: number - 1, changedAt: toIso(now), changedOn: date },
    ];
  };
}

/** The aligners most likely to have been started on a date: the one planned for it, and its unmarked neighbours. */
export function likelyStartsOn(series: TreatmentSeries, date: LocalDate, today: LocalDate): number[] {
  const index = series.stints.findLastIndex(({ startDate }) => startDate <= date);
  const near = series.stints.slice(Math.max(0, index - 1), index + 2).filter(({ startMarked }) => !startMarked);
  return [...new Set(near.map(({ number }) => number))].filter(
    (number) => !startProblem(series, number, date, today) && !orderProblem(series, number, date),
  );
}

/** For a reminder's "Changed" button. It does nothing if the wearer has already said which aligner is in. */
export function confirmChange({ seriesId, number, date }: PlannedChange, startedOn: LocalDate): Edit {
  return saveMove(seriesId, (context) => {
    const latest = fixedStarts(context.series).at(-1);
    const isAnswered = !latest || latest.number >= number || latest.startDate >= date;
    return isAnswered ? [] : markStarted(number, startedOn)(context);
  });
}
