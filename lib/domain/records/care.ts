import { z } from 'zod';

import { dateField, instantField, textField, wholeNumberField, zoneField } from './fields';

export const CARE_TYPES = ['elastics', 'toothbrush', 'cleaning', 'checkup', 'other'] as const;
export const EXPENSE_CATEGORIES = ['aligners', 'checkup', 'retainer', 'elastics', 'other'] as const;

export const CHEWIE_SESSIONS_PER_DAY = { min: 1, max: 10 } as const;
export const CHEWIE_PLAN_SECONDS = { min: 30, max: 1800 } as const;
export const CHEWIE_SESSION_SECONDS = { min: 1, max: 7200 } as const;
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;
export const MAX_NOTE_LENGTH = 2000;

const SESSION_LENGTH = `Enter a length of more than 0 and at most ${CHEWIE_SESSION_SECONDS.max / 60} minutes.`;

const noteField = textField(MAX_NOTE_LENGTH).nullish();

export const careEventSchema = z.object({
  type: z.enum(CARE_TYPES),
  date: dateField,
  note: noteField,
});

export const chewiePlanSchema = z.object({
  sessionsPerDay: wholeNumberField(CHEWIE_SESSIONS_PER_DAY, 'sessions'),
  secondsPerSession: wholeNumberField(CHEWIE_PLAN_SECONDS, 'seconds'),
});

export const chewieSessionSchema = z.object({
  startUtc: instantField,
  durationSec: z
    .number(SESSION_LENGTH)
    .int(SESSION_LENGTH)
    .min(CHEWIE_SESSION_SECONDS.min, SESSION_LENGTH)
    .max(CHEWIE_SESSION_SECONDS.max, SESSION_LENGTH),
  retroactive: z.boolean(),
  startTz: zoneField.nullish(),
});

export const expenseSchema = z.object({
  amountMinor: z
    .number()
    .positive('The amount must be more than 0.')
    .max(MAX_AMOUNT_MINOR, 'That amount is too large.')
    .int(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a three-letter currency code.'),
  category: z.enum(EXPENSE_CATEGORIES),
  date: dateField,
  note: noteField,
});

export type CareEvent = z.output<typeof careEventSchema>;
export type ChewiePlan = z.output<typeof chewiePlanSchema>;
export type ChewieSession = z.output<typeof chewieSessionSchema>;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type Expense = z.output<typeof expenseSchema>;
