import { z } from 'zod';

import { t } from '../language';
import { dateField, instantField, wholeNumberField, zoneField } from './fields';
import { mergeRules } from './merge-rules';
import { DEFAULT_CHEWIE_PLAN } from './settings';

export const CHEWIE_SESSIONS_PER_DAY = { min: 1, max: 10 } as const;
export const CHEWIE_PLAN_SECONDS = { min: 30, max: 1800 } as const;
const CHEWIE_SESSION_SECONDS = { min: 1, max: 7200 } as const;
export const MAX_CHEWIE_RUNS = 100;

const SESSION_LENGTH = {
  error: () => t('Enter a length of more than 0 and at most {max} minutes.', { max: CHEWIE_SESSION_SECONDS.max / 60 }),
};

const chewieTargetSchema = z.object({
  sessionsPerDay: wholeNumberField(CHEWIE_SESSIONS_PER_DAY, 'sessions'),
  secondsPerSession: wholeNumberField(CHEWIE_PLAN_SECONDS, 'seconds'),
});

export const chewiePlanSchema = chewieTargetSchema.extend({
  /** Earlier plans, oldest first. Each held on the days before its `before` date. */
  history: z
    .array(chewieTargetSchema.extend({ before: dateField }))
    .max(1000)
    .nullish(),
});

chewiePlanSchema.register(mergeRules, { implied: () => DEFAULT_CHEWIE_PLAN });

export const chewieSessionSchema = z.object({
  startUtc: instantField,
  durationSec: z
    .number(SESSION_LENGTH)
    .int(SESSION_LENGTH)
    .min(CHEWIE_SESSION_SECONDS.min, SESSION_LENGTH)
    .max(CHEWIE_SESSION_SECONDS.max, SESSION_LENGTH),
  retroactive: z.boolean(),
  startTz: zoneField.nullish(),
  /** For a session that was paused: each start and end of the timer's running. */
  runs: z
    .array(z.tuple([instantField, instantField]))
    .max(MAX_CHEWIE_RUNS)
    .nullish(),
});

export type ChewieTarget = z.output<typeof chewieTargetSchema>;
export type ChewiePlan = z.output<typeof chewiePlanSchema>;
export type ChewieSession = z.output<typeof chewieSessionSchema>;
