import { z } from 'zod';

import { dateField, noteField } from './fields';

export const CARE_TYPES = ['elastics', 'toothbrush', 'cleaning', 'checkup', 'other'] as const;

export const careEventSchema = z.object({
  type: z.enum(CARE_TYPES),
  date: dateField,
  note: noteField,
});

export type CareEvent = z.output<typeof careEventSchema>;
