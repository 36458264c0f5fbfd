import { z } from 'zod';

import { idField, instantField, zoneField } from './fields';

export const wearSessionSchema = z
  .object({
    startUtc: instantField,
    /** Null while the aligners are in. */
    endUtc: instantField.nullish(),
    startTz: zoneField,
    source: z.enum(['toggle', 'manual']),
    /** The Out tap that gave this end. An end set by hand has none. */
    outEventId: idField.nullish(),
    /** When the times were last set by hand. */
    editedAt: instantField.nullish(),
  })
  .refine((session) => !session.endUtc || session.endUtc >= session.startUtc, {
    path: ['endUtc'],
    error: 'A session cannot end before it starts.',
  });

/**
 * What the wearer did, kept apart from the session so that last write wins cannot lose it.
 * An In takes the id of the session that it opened. A session has at most one `edit`, its latest.
 */
export const wearEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['in', 'out']),
    atUtc: instantField,
    zone: zoneField,
    /** When a back-dated tap was really made. */
    madeAt: instantField.nullish(),
  }),
  z.object({
    kind: z.literal('edit'),
    atUtc: instantField,
    startUtc: instantField,
    endUtc: instantField.nullish(),
  }),
]);

export type WearSession = z.output<typeof wearSessionSchema>;
export type WearEvent = z.output<typeof wearEventSchema>;
