import { z } from 'zod';

import { t } from '../language';
import { choiceField, dateField, wholeNumberField } from './fields';
import { alignerNumberField, goalField, goalHistoryField, wearDaysField } from './plan';

export const SERIES_KINDS = ['aligners', 'retainer', 'night-retainer'] as const;
export const EVERY_NIGHT = 7;
export const nightsPerWeekField = wholeNumberField({ min: 1, max: EVERY_NIGHT }, 'nights');

/** What is worn after the Plan's own aligners. It runs from its start until the next series begins. */
export const seriesSchema = z
  .object({
    kind: choiceField(SERIES_KINDS),
    startDate: dateField,
    /** The wearer gave a start that had already come, so it needs no reminder. */
    startMarked: z.boolean().nullish(),
    /** It was added ahead, to follow the series before it. It starts later if that one runs on, or after a pause. */
    startCanSlip: z.boolean().nullish(),
    /** Missing means the Plan's goal, or the usual one for a night. */
    dailyGoalMin: goalField.nullish(),
    goalHistory: goalHistoryField,
    alignerCount: alignerNumberField.nullish(),
    defaultDays: wearDaysField.nullish(),
    /** How many nights a week the wearer was told to wear night retainers. Missing means every night. */
    nightsPerWeek: nightsPerWeekField.nullish(),
  })
  .refine(({ kind, alignerCount, defaultDays }) => kind !== 'aligners' || Boolean(alignerCount && defaultDays), {
    path: ['alignerCount'],
    error: () => t('Enter the number of aligners and the days for each.'),
  });

export type SeriesKind = (typeof SERIES_KINDS)[number];
export type Series = z.output<typeof seriesSchema>;
