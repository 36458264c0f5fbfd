import { z } from 'zod';

import { choiceField, dateField, noteField, wholeNumberField } from './fields';

export const CARE_TYPES = ['elastics', 'toothbrush', 'cleaning', 'checkup', 'other'] as const;

export const careEventSchema = z.object({
  type: choiceField(CARE_TYPES),
  date: dateField,
  /** On the wall clock, so 15:40 stays 15:40 for a wearer who books it from abroad. */
  minuteOfDay: wholeNumberField({ min: 0, max: 24 * 60 - 1 }, 'minutes').nullish(),
  /** It was entered after it had happened, so even on its own date it is no appointment. */
  done: z.boolean().nullish(),
  note: noteField,
});

export type CareType = (typeof CARE_TYPES)[number];
export type CareEvent = z.output<typeof careEventSchema>;
