import { t } from '../language';
import { withOutLimit } from '../wear/days/out-limits';
import { changedFields } from '../records/changed-fields';
import type { Edit } from '../records/records';
import { type CountFrom, DEFAULT_DAILY_GOAL_MIN, DEFAULT_OUT_LIMIT_MIN, type Plan } from '../records/plan';
import { planOf } from '../records/settings';
import { addDays, type LocalDate } from '../time/dates';
import { markStarted, refuse } from '../treatment/edits/marks';
import { chained, joinOnLatest } from '../treatment/edits/moves';
import { type Reach, goalsBySeries, startDateProblem, withStages } from '../treatment/edits/series-edits';
import { saveMove } from '../treatment/edits/stage-patches';
import { type Treatment, treatmentOf } from '../treatment/treatment';
import { inSequence } from '../records/with-changes';

export const PRESET_BRANDS = [
  'Invisalign',
  'Spark',
  'ClearCorrect',
  'SureSmile',
  'Angel Aligner',
  '3M Clarity',
] as const;

type PlanDetails = Omit<Plan, 'goalHistory' | 'limitHistory' | 'joinedNumber' | 'startEstimated'>;

/** What the form holds as it first opens. */
export function suggestedPlan(today: LocalDate): PlanDetails {
  return {
    brand: PRESET_BRANDS[0],
    startDate: today,
    alignerCount: 20,
    defaultDays: 14,
    dailyGoalMin: DEFAULT_DAILY_GOAL_MIN,
    outLimitMin: DEFAULT_OUT_LIMIT_MIN,
    tzMode: 'device',
    fixedTz: null,
    countFrom: 'first-log',
  };
}

/** Where a wearer who is already under way stands. */
export interface Joining {
  number: number;
  since: LocalDate;
  /** They gave the day on which aligner 1 began. Otherwise it is estimated. */
  knowsStart: boolean;
}

export interface PlanEntry extends Reach {
  details: PlanDetails;
  joining: Joining | null;
}

export function planStartOf({ details, joining }: PlanEntry): LocalDate {
  if (!joining || joining.knowsStart) return details.startDate;
  return addDays(joining.since, (1 - joining.number) * details.defaultDays);
}

function createPlan(id: string, entry: PlanEntry): Edit {
  const { details, joining } = entry;
  if (!joining) return withStages({ entity: 'Plan', id, data: details });
  const { number, since, knowsStart } = joining;
  const data = { ...details, startDate: planStartOf(entry), joinedNumber: number, startEstimated: !knowsStart };
  return inSequence(
    withStages({ entity: 'Plan', id, data }),
    saveMove(id, number > 1 ? chained(markStarted(number, since), joinOnLatest) : joinOnLatest),
  );
}

/** A joiner's start that was worked out from their days is worked out again when those are corrected. */
function reestimatedStart({ plan, series: [first] }: Treatment, defaultDays: number): Partial<Plan> | null {
  const joined = first.stints.find(({ estimated }) => !estimated);
  if (!joined || joined.number === 1) return null;
  const startWith = (days: number): LocalDate => addDays(joined.startDate, (1 - joined.number) * days);
  // A plan that does not say shows it only by its date.
  const isEstimate = plan.startEstimated ?? plan.startDate === startWith(plan.defaultDays);
  return isEstimate && first.stints[0].estimated ? { startDate: startWith(defaultDays), startEstimated: true } : null;
}

function revisePlan(treatment: Treatment, opened: PlanDetails, entry: PlanEntry): Edit {
  const { plan } = treatment;
  const [first] = treatment.series;
  return (records, occasion) => {
    const { details, daysReach, goalFrom } = entry;
    const { dailyGoalMin, ...changed } = changedFields(opened, details);
    const { startDate, alignerCount = plan.alignerCount, defaultDays, outLimitMin } = changed;
    const goals = goalsBySeries(treatment, dailyGoalMin, goalFrom);
    if (startDate) refuse(startDateProblem(first, startDate, alignerCount));
    if (startDate && first.until && startDate > first.until) refuse(t('The plan cannot start after what follows it.'));
    const data: Plan = {
      ...plan,
      ...(defaultDays && daysReach === 'correction' && reestimatedStart(treatment, defaultDays)),
      ...(startDate && plan.joinedNumber && { startEstimated: false }),
      ...changed,
      // The zone and its mode only make sense together.
      ...('fixedTz' in changed && { tzMode: details.tzMode }),
      ...goals.get(first.id),
      ...(outLimitMin && withOutLimit(plan, outLimitMin, occasion.now)),
    };
    const laterGoals: Edit = ({ Series }) =>
      Series.rows()
        .filter(({ id }) => goals.get(id))
        .map(({ id, data: series }) => ({ entity: 'Series', id, data: { ...series, ...goals.get(id) } }));
    return inSequence(withStages({ entity: 'Plan', id: first.id, data }, daysReach), laterGoals)(records, occasion);
  };
}

/** Creates the plan and its stages. Where there is a plan, only what differs from `opened` is saved over it. */
export function savePlan(opened: PlanDetails, entry: PlanEntry): Edit {
  return (records, occasion) => {
    const treatment = treatmentOf(records, occasion);
    return (treatment ? revisePlan(treatment, opened, entry) : createPlan(records.userId, entry))(records, occasion);
  };
}

export function setCountFrom(countFrom: CountFrom): Edit {
  return (records) => {
    const plan = planOf(records);
    return plan ? [{ entity: 'Plan', id: records.userId, data: { ...plan, countFrom } }] : [];
  };
}
