/** Adding, changing and removing a series. The Plan is the first series, so Setup shares the rules for days and goals. */
import { t } from '../../language';
import { changedFields } from '../../records/changed-fields';
import type { Change } from '../../records/entities';
import type { Series } from '../../records/series';
import type { Edit, Occasion, Records } from '../../records/records';
import type { LocalDate } from '../../time/dates';
import { currentSeries } from '../day';
import { type Goals, withGoal } from '../goals';
import { refuse } from './marks';
import { treatmentAfter } from './preview';
import { fixBegunStarts, type MoveContext, moveContext, stageChanges, type StagePatch } from './stage-patches';
import { type Treatment, treatmentOf, type TreatmentSeries } from '../treatment';

/** New default days go to every aligner that is not marked as left, or only to those that have not begun. */
export const DAYS_REACHES = ['correction', 'from-now'] as const;
type DaysReach = (typeof DAYS_REACHES)[number];

/** How far back an edit goes. */
export interface Reach {
  daysReach: DaysReach;
  goalFrom: LocalDate;
}

export type SeriesDetails = Omit<Series, 'goalHistory' | 'startMarked' | 'startCanSlip'>;

/** The stages that a series' new version adds, or gives new days. Days that the wearer set themselves are left alone. */
function defaultDaysPatches(
  { series, treatment }: MoveContext,
  before: TreatmentSeries | undefined,
  reach: DaysReach,
): StagePatch[] {
  const formerDefault = before?.defaultDays ?? series.defaultDays;
  const begun = before?.stints.filter(({ startDate }) => startDate <= treatment.today).map(({ number }) => number);
  return Array.from({ length: series.alignerCount }, (_, index) => index + 1).flatMap((number) => {
    const isAdded = number > (before?.alignerCount ?? 0);
    if (!isAdded && series.defaultDays === formerDefault) return [];
    const stage = series.stages.get(number);
    // A joiner's own start is marked on the aligner before it, whose days are still an estimate.
    const isLeft = Boolean(stage?.changedAt) && number >= series.joinedNumber;
    const keepsDays = isLeft || (reach === 'from-now' && begun?.includes(number));
    if (!stage) return { number, wearDays: keepsDays ? formerDefault : series.defaultDays };
    // A record from a client without the flag shows an edit only by its days.
    const daysEdited = stage.daysEdited ?? stage.wearDays !== formerDefault;
    return daysEdited || keepsDays ? [] : { number, wearDays: series.defaultDays };
  });
}

/** Saves a Plan or a Series, with the stages that its count and default days call for. */
export function withStages(change: Change, reach: DaysReach = 'from-now'): Edit {
  return (records, occasion) => {
    const isChanged = ({ id }: TreatmentSeries): boolean => id === change.id;
    const before = treatmentOf(records, occasion);
    const fixed = before ? fixBegunStarts(before, records).filter(({ id }) => id !== change.id) : [];
    const treatment = treatmentAfter(records, [...fixed, change], occasion)!;
    const context = { treatment, series: treatment.series.find(isChanged)!, now: occasion.now };
    const patches = defaultDaysPatches(context, before?.series.find(isChanged), reach);
    return [...fixed, change, ...stageChanges(context, patches)];
  };
}

/** The fields to save for a new goal, or for the same one reaching further back. Null when neither was asked for. */
function revisedGoals(
  { goals, startDate }: TreatmentSeries,
  newGoalMin: number | null | undefined,
  from: LocalDate,
): Goals | null {
  const heldSince = goals.goalHistory?.at(-1)?.before;
  if (!newGoalMin && (!heldSince || from >= heldSince)) return null;
  const dailyGoalMin = newGoalMin ?? goals.dailyGoalMin;
  return from <= startDate ? { dailyGoalMin, goalHistory: [] } : withGoal(goals, dailyGoalMin, from);
}

/**
 * A goal from Edit plan is the one in force today, whichever series that is. It goes to each series that has days from
 * `from` on, but not to one ahead that was given a different goal. Nights and whole days never share one.
 * During refinements at 22 h, a new goal of 21 h also goes to retainers ahead at 22 h, but not to any at 20 h.
 */
export function goalsBySeries(
  treatment: Treatment,
  newGoalMin: number | undefined,
  from: LocalDate,
): Map<string, Goals | null> {
  const current = currentSeries(treatment);
  const reached = treatment.series.filter(
    ({ kind, startDate, until, goals }) =>
      (kind === 'night-retainer') === (current.kind === 'night-retainer') &&
      (until === null || until > from) &&
      (startDate <= current.startDate || goals.dailyGoalMin === current.goals.dailyGoalMin),
  );
  const isBackDated = revisedGoals(current, null, from) !== null;
  const goalMin = newGoalMin ?? (isBackDated ? current.goals.dailyGoalMin : null);
  return new Map(reached.map((series) => [series.id, goalMin ? revisedGoals(series, goalMin, from) : null]));
}

export function startDateProblem(
  { stints }: TreatmentSeries,
  startDate: LocalDate,
  alignerCount: number,
): string | null {
  const marked = stints.find(({ startMarked }) => startMarked);
  return marked && marked.number <= alignerCount && marked.startDate <= startDate
    ? t(
        'The start must be before the day you marked for aligner {number}. Choose an earlier start, or undo that change first.',
        { number: marked.number },
      )
    : null;
}

/** A series may begin with the plan, for a wearer who has only retainers left. */
function clashProblem(treatment: Treatment, id: string, startDate: LocalDate): string | null {
  if (startDate < treatment.startDate) return t('That day is before your plan starts. Move its start date first.');
  const other = treatment.series.slice(1).find((series) => series.id !== id && series.startDate === startDate);
  return other
    ? t('{series} already begin on that day. Choose another day, or edit them instead.', { series: other.name })
    : null;
}

/** A start in the future can slip, unless the wearer chose a day that cuts the aligners short or lies in a pause. */
function withNewStart(id: string, series: Series, records: Records, occasion: Occasion): Series {
  const slipping: Change = { entity: 'Series', id, data: { ...series, startCanSlip: true } };
  const treatment = treatmentAfter(records, [slipping], occasion)!;
  const keepsDate = treatment.series.some((other) => other.id === id && other.startDate === series.startDate);
  const startMarked = series.startDate <= treatment.today;
  return { ...series, startMarked, startCanSlip: keepsDate && !startMarked };
}

export function addSeries(details: SeriesDetails): Edit {
  return (records, occasion) => {
    const id = occasion.newId();
    refuse(clashProblem(moveContext(records, occasion, records.userId).treatment, id, details.startDate));
    const data = withNewStart(id, details, records, occasion);
    return withStages({ entity: 'Series', id, data })(records, occasion);
  };
}

/** Saves only what differs from `opened`. */
export function changeSeries(id: string, opened: SeriesDetails, edited: SeriesDetails, reach: Reach): Edit {
  return (records, occasion) => {
    const { treatment, series } = moveContext(records, occasion, id);
    const changed = changedFields(opened, edited);
    const { startDate, alignerCount, dailyGoalMin } = changed;
    if (startDate) {
      refuse(
        clashProblem(treatment, id, startDate) ??
          startDateProblem(series, startDate, alignerCount ?? series.alignerCount),
      );
    }
    // A goal for whole days says nothing about nights, so the goal of another kind holds from the start.
    const goals = revisedGoals(series, dailyGoalMin, changed.kind ? series.startDate : reach.goalFrom);
    const revised = { ...records.Series.get(id)!.data, ...changed, ...goals };
    const data = startDate ? withNewStart(id, revised, records, occasion) : revised;
    return withStages({ entity: 'Series', id, data }, reach.daysReach)(records, occasion);
  };
}

/** Its days go back to the series before it. No wear is touched. */
export function removeSeries(id: string): Edit {
  return (records) => [
    { entity: 'Series', id, data: null },
    ...records.Stage.rows()
      .filter(({ data }) => data.planId === id)
      .map((stage): Change => ({ entity: 'Stage', id: stage.id, data: null })),
  ];
}
