/** What the form for a series holds as it is typed, and how that is read. Plan Setup shares its goal and reach. */
import { z } from 'zod';

import { dateField } from '../../records/fields';
import { alignerNumberField, goalField, wearDaysField } from '../../records/plan';
import { nightsPerWeekField, SERIES_KINDS, type SeriesKind } from '../../records/series';
import { addDays, laterOf, type LocalDate } from '../../time/dates';
import type { Conventions } from '../../time/format';
import { readHoursAsMinutes, readShown, typedNumber } from '../../typed-numbers';
import { DEFAULT_NIGHT_GOAL_MIN } from '../goals';
import { DAYS_REACHES, type Reach, type SeriesDetails } from './series-edits';
import type { Treatment, TreatmentSeries } from '../treatment';

export const typedGoal = typedNumber(goalField, readHoursAsMinutes);
export const reachFields = { daysReach: z.enum(DAYS_REACHES), goalFrom: dateField };

/** Two decimals of an hour are enough to read back as the same minute. */
export function goalAsTyped(goalMin: number, { decimalSeparator }: Conventions): string {
  const hours = String(Number((goalMin / 60).toFixed(2)));
  return decimalSeparator === ',' ? hours.replace('.', ',') : hours;
}

/**
 * What the edit form opens with. Until an aligner has been finished, a change of days is most likely a correction. A new
 * goal applies from today at the earliest, so past days keep theirs.
 */
export function suggestedReach({ today }: Treatment, { stints, goals }: TreatmentSeries): Reach {
  const hasFinishedOne = stints.some(({ endDate, estimated }) => endDate <= today && !estimated);
  const goalSince = goals.goalHistory?.at(-1)?.before ?? today;
  return { daysReach: hasFinishedOne ? 'from-now' : 'correction', goalFrom: laterOf(goalSince, today) };
}

export const seriesFormSchema = z
  .object({
    kind: z.enum(SERIES_KINDS),
    startDate: dateField,
    dailyGoalMin: typedGoal,
    alignerCount: z.string(),
    defaultDays: z.string(),
    nightsPerWeek: z.string(),
    ...reachFields,
  })
  .transform(({ alignerCount, defaultDays, nightsPerWeek, daysReach, goalFrom, ...rest }, context) => {
    const details: SeriesDetails = rest;
    if (rest.kind === 'aligners') {
      details.alignerCount = readShown(alignerNumberField, 'alignerCount', alignerCount, context);
      details.defaultDays = readShown(wearDaysField, 'defaultDays', defaultDays, context);
    }
    if (rest.kind === 'night-retainer') {
      details.nightsPerWeek = readShown(nightsPerWeekField, 'nightsPerWeek', nightsPerWeek, context);
    }
    return { kind: rest.kind, details, reach: { daysReach, goalFrom } };
  });

/** The latest goal that the wearer had for whole days, or for nights. */
export function suggestedGoalMin({ series }: Treatment, kind: SeriesKind): number {
  const alike = series.findLast((other) => (other.kind === 'night-retainer') === (kind === 'night-retainer'));
  return alike?.goals.dailyGoalMin ?? DEFAULT_NIGHT_GOAL_MIN;
}

/** Only a start for the date field, which has to hold one. Retainers have no end of their own. */
const SUGGESTED_RETAINER_DAYS = 90;

/** After all that is planned, so that the suggested date cuts nothing short. */
function suggestedStart({ today }: Treatment, { stints, startDate }: TreatmentSeries): LocalDate {
  const end = stints.at(-1)?.endDate ?? (startDate < today ? today : addDays(startDate, SUGGESTED_RETAINER_DAYS));
  return laterOf(end, today);
}

/** For a series that exists, or for a new one of some kind, which takes its days from the last. */
export function seriesFormValues(
  treatment: Treatment,
  subject: TreatmentSeries | SeriesKind,
  conventions: Conventions,
): z.input<typeof seriesFormSchema> {
  const isNew = typeof subject === 'string';
  const series = isNew ? treatment.series[treatment.series.length - 1] : subject;
  return {
    kind: isNew ? subject : series.kind,
    startDate: isNew ? suggestedStart(treatment, series) : series.startDate,
    dailyGoalMin: goalAsTyped(isNew ? suggestedGoalMin(treatment, subject) : series.goals.dailyGoalMin, conventions),
    alignerCount: isNew ? '' : String(series.alignerCount || ''),
    defaultDays: String(series.defaultDays),
    nightsPerWeek: String(series.nightsPerWeek),
    ...suggestedReach(treatment, series),
  };
}
