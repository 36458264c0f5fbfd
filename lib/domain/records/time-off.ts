import { z } from 'zod';

import { choiceField, dateField } from './fields';

/** Both take their days out of the figures. A pause also silences alerts and moves later changes. */
export const TIME_OFF_KINDS = ['pause', 'untracked'] as const;

/**
 * Whole dates, with both ends included. Two devices can each move one end, and the merged record must still be
 * accepted, so ends that have crossed are allowed here and cover no date.
 */
export const timeOffSchema = z.object({
  kind: choiceField(TIME_OFF_KINDS),
  from: dateField,
  /** Missing while it has no end. */
  to: dateField.nullish(),
});

export type TimeOffKind = (typeof TIME_OFF_KINDS)[number];
export type TimeOff = z.output<typeof timeOffSchema>;
