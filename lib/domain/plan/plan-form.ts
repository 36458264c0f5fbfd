import { z } from 'zod';

import { dateField, textField, zoneField } from '../records/fields';
import { alignerNumberField, goalField, MAX_BRAND_LENGTH, outLimitField, wearDaysField } from '../records/plan';
import type { Conventions } from '../time/format';
import type { Zone } from '../time/zones';
import { readHoursAsMinutes, typedNumber } from '../typed-numbers';
import { type PlanDetails, PRESET_BRANDS } from './setup';

export const OTHER_BRAND = 'Other';
export const BRAND_CHOICES = [...PRESET_BRANDS, OTHER_BRAND] as const;

export const planFormSchema = z
  .object({
    brandChoice: z.enum(BRAND_CHOICES),
    otherBrand: textField(MAX_BRAND_LENGTH).trim(),
    startDate: dateField,
    alignerCount: typedNumber(alignerNumberField),
    defaultDays: typedNumber(wearDaysField),
    dailyGoalMin: typedNumber(goalField, readHoursAsMinutes),
    outLimitMin: typedNumber(outLimitField),
    tzMode: z.enum(['device', 'fixed']),
    fixedTz: zoneField,
  })
  .transform(({ brandChoice, otherBrand, fixedTz, ...rest }): PlanDetails => ({
    ...rest,
    brand: (brandChoice === OTHER_BRAND && otherBrand) || brandChoice,
    fixedTz: rest.tzMode === 'fixed' ? fixedTz : null,
  }));

export type PlanFormValues = z.input<typeof planFormSchema>;

export function planFormValues(plan: PlanDetails, deviceZone: Zone, conventions: Conventions): PlanFormValues {
  const choice = BRAND_CHOICES.find((brand) => brand === plan.brand);
  // Two decimals of an hour are enough to read back as the same minute.
  const hours = String(Number((plan.dailyGoalMin / 60).toFixed(2)));
  return {
    brandChoice: choice ?? OTHER_BRAND,
    otherBrand: choice ? '' : plan.brand,
    startDate: plan.startDate,
    alignerCount: String(plan.alignerCount),
    defaultDays: String(plan.defaultDays),
    dailyGoalMin: conventions.decimalSeparator === ',' ? hours.replace('.', ',') : hours,
    outLimitMin: String(plan.outLimitMin),
    tzMode: plan.tzMode === 'fixed' ? 'fixed' : 'device',
    fixedTz: plan.fixedTz ?? deviceZone,
  };
}

/** The fields that differ from what the form opened with. The zone and its mode only make sense together. */
export function touchedFields(opened: PlanFormValues, details: PlanDetails): (keyof PlanDetails)[] {
  const before = planFormSchema.parse(opened);
  const touched = (Object.keys(details) as (keyof PlanDetails)[]).filter((key) => details[key] !== before[key]);
  return touched.includes('fixedTz') ? [...touched, 'tzMode'] : touched;
}
