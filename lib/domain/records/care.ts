import { z } from 'zod';

import { choiceField, dateField, noteField } from './fields';

export const CARE_TYPES = ['elastics', 'toothbrush', 'cleaning', 'checkup', 'other'] as const;

export const careEventSchema = z.object({
  type: choiceField(CARE_TYPES),
  date: dateField,
  note: noteField,
});

export type CareType = (typeof CARE_TYPES)[number];
export type CareEvent = z.output<typeof careEventSchema>;
