import { z } from 'zod';

import { dateField } from '../records/fields';
import { wearDaysField } from '../records/plan';
import { earlierOf, type LocalDate } from '../time/dates';
import { typedNumber } from '../typed-numbers';
import { markStarted, moveStart, unmarkStarted } from './marks';
import { chained, setWearDays } from './moves';
import type { Move } from './stage-patches';
import type { Stint } from './stints';

export const stageFormSchema = z.object({
  wearDays: typedNumber(wearDaysField),
  startMarked: z.boolean(),
  startDate: dateField,
});

export function stageFormValues(
  { wearDays, startMarked, startDate }: Stint,
  today: LocalDate,
): z.input<typeof stageFormSchema> {
  return { wearDays: String(wearDays), startMarked, startDate: earlierOf(startDate, today) };
}

/** Saves only what differs from the stint that the form opened on. */
export function reviseStint(
  opened: Stint,
  { wearDays, startMarked, startDate }: z.output<typeof stageFormSchema>,
): Move {
  const moves = wearDays === opened.wearDays ? [] : [setWearDays(opened, wearDays)];
  if (startMarked !== opened.startMarked)
    moves.push(startMarked ? markStarted(opened.number, startDate) : unmarkStarted(opened));
  else if (startMarked && startDate !== opened.startDate) moves.push(moveStart(opened, startDate));
  return chained(...moves);
}
