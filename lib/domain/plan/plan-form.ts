import { z } from 'zod';

import { t } from '../language';
import { dateField, knownOr, textField, zoneField } from '../records/fields';
import { alignerNumberField, COUNT_FROM, MAX_BRAND_LENGTH, outLimitField, wearDaysField } from '../records/plan';
import { daysBetween, type LocalDate } from '../time/dates';
import type { Conventions } from '../time/format';
import type { Zone } from '../time/zones';
import { currentSeries } from '../treatment/day';
import { goalAsTyped, reachFields, suggestedReach, typedGoal } from '../treatment/edits/series-form';
import type { Treatment } from '../treatment/treatment';
import { readShown, typedNumber } from '../typed-numbers';
import { type PlanEntry, PRESET_BRANDS, suggestedPlan } from './setup';

export const OTHER_BRAND = 'Other';
export const BRAND_CHOICES = [...PRESET_BRANDS, OTHER_BRAND] as const;

const planFields = z.object({
  brandChoice: z.enum(BRAND_CHOICES),
  otherBrand: textField(MAX_BRAND_LENGTH).trim(),
  startDate: dateField,
  alignerCount: typedNumber(alignerNumberField),
  defaultDays: typedNumber(wearDaysField),
  dailyGoalMin: typedGoal,
  outLimitMin: typedNumber(outLimitField),
  tzMode: z.enum(['device', 'fixed']),
  fixedTz: zoneField,
  countFrom: z.enum(COUNT_FROM),
  underWay: z.boolean(),
  currentNumber: z.string(),
  currentSince: dateField,
  knowsStart: z.boolean(),
  ...reachFields,
});

function readJoining(values: z.output<typeof planFields>, context: z.RefinementCtx): PlanEntry['joining'] {
  const { alignerCount, startDate, currentSince: since } = values;
  const number = readShown(alignerNumberField, 'currentNumber', values.currentNumber, context);
  const knowsStart = values.knowsStart && number > 1;
  if (number > alignerCount) {
    const message = t('You are on aligner {number}, so the plan needs at least that many.', { number });
    context.addIssue({ code: 'custom', path: ['alignerCount'], message });
  }
  if (knowsStart && daysBetween(startDate, since) < number - 1) {
    const message = t('That leaves too few days for the aligners before number {number}.', { number });
    context.addIssue({ code: 'custom', path: ['startDate'], message });
  }
  return { number, since, knowsStart };
}

export const planFormSchema = planFields.transform((values, context): PlanEntry => {
  const { brandChoice, startDate, alignerCount, defaultDays, dailyGoalMin, outLimitMin, tzMode, countFrom } = values;
  const brand = (brandChoice === OTHER_BRAND && values.otherBrand) || brandChoice;
  const fixedTz = tzMode === 'fixed' ? values.fixedTz : null;
  return {
    details: { brand, startDate, alignerCount, defaultDays, dailyGoalMin, outLimitMin, tzMode, fixedTz, countFrom },
    joining: values.underWay ? readJoining(values, context) : null,
    daysReach: values.daysReach,
    goalFrom: values.goalFrom,
  };
});

export type PlanFormValues = z.input<typeof planFormSchema>;

/** The saved plan, or the suggested one where there is none. */
export function planFormValues(
  treatment: Treatment | null,
  today: LocalDate,
  deviceZone: Zone,
  conventions: Conventions,
): PlanFormValues {
  const plan = treatment?.plan ?? suggestedPlan(today);
  const choice = BRAND_CHOICES.find((brand) => brand === plan.brand);
  return {
    brandChoice: choice ?? OTHER_BRAND,
    otherBrand: choice ? '' : plan.brand,
    startDate: plan.startDate,
    alignerCount: String(plan.alignerCount),
    defaultDays: String(plan.defaultDays),
    dailyGoalMin: goalAsTyped((treatment ? currentSeries(treatment).goals : plan).dailyGoalMin, conventions),
    outLimitMin: String(plan.outLimitMin),
    tzMode: plan.tzMode === 'fixed' ? 'fixed' : 'device',
    fixedTz: plan.fixedTz ?? deviceZone,
    countFrom: knownOr(COUNT_FROM, plan.countFrom ?? '', 'plan-start'),
    underWay: false,
    currentNumber: '',
    currentSince: today,
    knowsStart: false,
    ...(treatment ? suggestedReach(treatment, treatment.series[0]) : { daysReach: 'correction', goalFrom: today }),
  };
}
