/**
 * Marking the day on which an aligner was started.
 *
 * The stage being left holds the mark: "15 went in on the 10th" is `changedOn` in stage 14. That has room for one date.
 * So if the wearer goes back to 14 on the 12th, and on to 15 again on the 19th, each of those two dates is kept in its
 * own aligner's `restartedOn`.
 */
import { t } from '../../language';
import { type Edit, Refusal } from '../../records/records';
import { addDays, type LocalDate } from '../../time/dates';
import { toIso } from '../../time/units';
import { offerPhoto } from '../invitations';
import { type Move, type MoveContext, saveMove, type StagePatch } from './stage-patches';
import { leftOn, type Stint, stintOn } from '../stints';
import type { TreatmentSeries } from '../treatment';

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
  if (number > series.alignerCount)
    return t('Aligner {number} is not in your plan, which has {count}.', { number, count: series.alignerCount });
  if (date > today) return t('A change cannot be marked before it has happened.');
  if (date < series.startDate) return t('That day is before the first of these aligners.');
  return series.until && date >= series.until ? t('By that day the next part of your treatment had begun.') : null;
}

function isRestart({ stages }: TreatmentSeries, { number, startDate }: Stint): boolean {
  return stages.get(number)?.restartedOn?.includes(startDate) ?? false;
}

function orderProblem(series: TreatmentSeries, number: number, date: LocalDate): string | null {
  const starts = fixedStarts(series);
  const before = stintOn(starts, date);
  if (before && (before.number >= number || before.startDate === date)) {
    return before.number < number
      ? t('Aligner {number} must start after aligner {other}.', { number, other: before.number })
      : t('Aligner {number} had already been started by then.', { number: before.number });
  }
  const after = starts.find(({ startDate }) => startDate > date);
  return after && after.number <= number && !isRestart(series, after)
    ? t('You marked a later day for aligner {number}. Move or undo that first.', { number: after.number })
    : null;
}

export function restartPatch({ stages }: TreatmentSeries, number: number, date: LocalDate): StagePatch {
  return { number, restartedOn: [...new Set([...(stages.get(number)?.restartedOn ?? []), date])].sort() };
}

/** One date for each stint is enough: the latest. */
export function confirmPatch({ stages }: TreatmentSeries, { number, startDate }: Stint, date: LocalDate): StagePatch {
  const earlier = stages.get(number)?.confirmedOn?.filter((said) => said < startDate) ?? [];
  return { number, confirmedOn: [...earlier, date] };
}

function startPatch({ series, treatment, now }: MoveContext, number: number, date: LocalDate): StagePatch {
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

/** The start that a joiner gave is all that places them in the plan, so it can be moved but not removed. */
export function isJoiningStart({ stints, joinedNumber }: TreatmentSeries, { number, startDate }: Stint): boolean {
  return (
    number === joinedNumber &&
    stints.find((stint) => stint.number === number && stint.startMarked)?.startDate === startDate
  );
}

export function unmarkStarted(stint: Stint): Move {
  const { number, startDate } = stint;
  return ({ series }) => {
    if (isJoiningStart(series, stint)) refuse(t('This is where you joined, so it can be moved but not removed.'));
    return [
      isRestart(series, stint)
        ? { number, restartedOn: series.stages.get(number)?.restartedOn?.filter((date) => date !== startDate) }
        : { number: number - 1, changedAt: null, changedOn: null },
    ];
  };
}

/** A marked start can move anywhere between the fixed starts on either side of it. */
export function moveStart(stint: Stint, date: LocalDate): Move {
  const { number, startDate } = stint;
  return ({ series, treatment, now }) => {
    refuse(startProblem(series, number, date, treatment.today));
    const before = fixedStarts(series).findLast((start) => start.startDate < startDate);
    const after = fixedStarts(series).find((start) => start.startDate > startDate);
    if (before && date <= before.startDate)
      refuse(t('Aligner {number} must start after aligner {other}.', { number, other: before.number }));
    if (after && date >= after.startDate)
      refuse(t('Aligner {number} must start before aligner {other}.', { number, other: after.number }));
    if (!isRestart(series, stint)) return [{ number: number - 1, changedAt: toIso(now), changedOn: date }];
    const restartedOn = series.stages.get(number)?.restartedOn?.map((old) => (old === startDate ? date : old));
    // Going back says which aligner was in on the day before, so that moves too.
    const left = series.stints.find(({ endDate }) => endDate === startDate)!;
    const wentBack = left.number > number && !left.startMarked && left.startDate < date;
    return [{ number, restartedOn }, ...(wentBack ? [confirmPatch(series, left, addDays(date, -1))] : [])];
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

/** For the due alert's button. It does nothing if the wearer has already said which aligner is in. */
export function confirmChange({ seriesId, number, date }: PlannedChange, startedOn: LocalDate): Edit {
  const mark = saveMove(seriesId, (context) => {
    const latest = fixedStarts(context.series).at(-1);
    const isAnswered = !latest || latest.number >= number || latest.startDate >= date;
    return isAnswered ? [] : markStarted(number, startedOn)(context);
  });
  return (records, occasion) => {
    const changes = mark(records, occasion);
    return changes.length > 0 ? [...changes, ...offerPhoto(records, occasion)] : [];
  };
}
