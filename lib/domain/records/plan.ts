import { v5 as uuidv5 } from 'uuid';
import { z } from 'zod';

import { t } from '../language';
import { choiceField, dateField, idField, instantField, textField, wholeNumberField, zoneField } from './fields';
import { mergeRules } from './merge-rules';

export const ALIGNER_COUNT = { min: 1, max: 200 } as const;
export const WEAR_DAYS = { min: 1, max: 60 } as const;
const DAILY_GOAL_MIN = { min: 60, max: 1440 } as const;
const OUT_LIMIT_MIN = { min: 1, max: 720 } as const;
export const MAX_BRAND_LENGTH = 80;
export const MAX_CALENDAR_FILE_EVENTS = 1000;
export const COUNT_FROM = ['plan-start', 'first-log'] as const;

export const DEFAULT_DAILY_GOAL_MIN = 1320;
export const DEFAULT_OUT_LIMIT_MIN = 60;

const GOAL_RANGE = { error: () => t('Enter a goal from 1 to 24 hours.') };
export const goalField = z
  .number(GOAL_RANGE)
  .int(GOAL_RANGE)
  .min(DAILY_GOAL_MIN.min, GOAL_RANGE)
  .max(DAILY_GOAL_MIN.max, GOAL_RANGE);

export const wearDaysField = wholeNumberField(WEAR_DAYS, 'days');
export const outLimitField = wholeNumberField(OUT_LIMIT_MIN, 'minutes');
export const alignerNumberField = wholeNumberField(ALIGNER_COUNT, 'aligners');

/** Earlier goals, oldest first. Each held on the days before its `before` date. */
export const goalHistoryField = z
  .array(z.object({ before: dateField, goalMin: goalField }))
  .max(1000)
  .nullish();

const datesField = z.array(dateField).max(100).nullish();

export const planSchema = z
  .object({
    brand: textField(MAX_BRAND_LENGTH).min(1, { error: () => t('Enter the brand.') }),
    startDate: dateField,
    alignerCount: alignerNumberField,
    defaultDays: wearDaysField,
    dailyGoalMin: goalField.default(DEFAULT_DAILY_GOAL_MIN),
    outLimitMin: outLimitField.default(DEFAULT_OUT_LIMIT_MIN),
    tzMode: choiceField(['device', 'fixed']),
    fixedTz: zoneField.nullish(),
    goalHistory: goalHistoryField,
    /** Earlier out limits, oldest first. Each held for the breaks that ended by its time. */
    limitHistory: z
      .array(z.object({ until: instantField, limitMin: outLimitField }))
      .max(1000)
      .nullish(),
    /** Where the averages begin. Missing means `plan-start`. */
    countFrom: choiceField(COUNT_FROM).nullish(),
    /** The aligner that a wearer who joined under way was on. The dates of those before it are estimates. */
    joinedNumber: alignerNumberField.nullish(),
    /** That wearer gave no start date, so it was worked out from their days. */
    startEstimated: z.boolean().nullish(),
  })
  .refine((plan) => plan.tzMode !== 'fixed' || Boolean(plan.fixedTz), {
    path: ['fixedTz'],
    error: () => t('Choose a time zone.'),
  });

export const stageSchema = z.object({
  /** The Plan or the Series that it belongs to. Missing means the Plan. */
  planId: idField.nullish(),
  number: alignerNumberField,
  wearDays: wearDaysField,
  /** As it stood when the record was written. Readers work it out afresh, so a shift is never an edit. */
  startDate: dateField.nullish(),
  /** When the wearer marked leaving this stage. */
  changedAt: instantField.nullish(),
  /** The date that they marked, on which the next stage starts. */
  changedOn: dateField.nullish(),
  /** The wearer set this stage's days, so a new default leaves it alone. */
  daysEdited: z.boolean().nullish(),
  /** The wearer passes over this aligner, so it has no days. */
  skipped: z.boolean().nullish(),
  /** The dates that the wearer chose to keep it until: at most one for each time that it was started. */
  keptUntil: datesField,
  /** The latest of those dates, with the paused days that then lay before it. A pause added since moves it. */
  lastHold: z.object({ until: dateField, pausedDays: z.int().min(0) }).nullish(),
  /** The dates on which the wearer said that it was in, without saying since when. */
  confirmedOn: datesField,
  /** The dates on which it was started again, by going back to it or to one before it. */
  restartedOn: datesField,
  /** The day on which the wearer joined with this aligner in. It covers that day, even if its own days had run out. */
  stillInOn: dateField.nullish(),
  /** When the wearer last said that they are still on this, the last aligner, and waiting for what comes next. */
  stillWaitingOn: dateField.nullish(),
  /** Event ids mean something on one device only, which keeps its own. */
  calendarEventId: textField(200).nullish(),
});

stageSchema.register(mergeRules, {
  implied: ({ wearDays, daysEdited, startDate }) => (daysEdited ? null : { wearDays, daysEdited, startDate }),
  // A new default also writes a stage's days, and must not replace days that the wearer set on another device.
  decidedBy: { wearDays: (one, other) => (!one.daysEdited === !other.daysEdited ? 'wearDays' : 'daysEdited') },
});

export const profileSchema = z.object({
  disclaimerAckAt: instantField.nullish(),
  /** Where the app was last used, for the times of reminder mail. */
  zone: zoneField.nullish(),
  /** The language that it was last used in, for mail. None, or one that the server lacks, means English. */
  language: z
    .string()
    .regex(/^[a-z][\w-]{1,34}$/)
    .nullish(),
  /** The events in every calendar file downloaded so far, so that the next file can cancel those that are gone. */
  calendarFileEvents: z
    .array(z.object({ key: z.string().regex(/^[\w.]{1,18}$/), date: dateField }))
    .max(MAX_CALENDAR_FILE_EVENTS)
    .nullish(),
});

export type CountFrom = (typeof COUNT_FROM)[number];
export type Plan = z.output<typeof planSchema>;
export type Stage = z.output<typeof stageSchema>;
export type Profile = z.output<typeof profileSchema>;

/** The same on every device, so that two offline setups describe one stage and not two. */
export function stageId(seriesId: string, stageNumber: number): string {
  return uuidv5(String(stageNumber), seriesId);
}
