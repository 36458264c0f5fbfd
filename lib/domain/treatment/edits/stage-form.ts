/** What the sheet for one aligner holds, and the move that its changes come to. */
import { z } from 'zod';

import { dateField } from '../../records/fields';
import { wearDaysField } from '../../records/plan';
import { addDays, earlierOf, type LocalDate } from '../../time/dates';
import { typedNumber } from '../../typed-numbers';
import { fixedStarts, markStarted, moveStart, unmarkStarted } from './marks';
import { chained, keepUntil, setSkipped, setWearDays } from './moves';
import type { Move } from './stage-patches';
import type { Stint } from '../stints';
import type { TreatmentSeries } from '../treatment';

export const stageFormSchema = z.object({
  wearDays: typedNumber(wearDaysField),
  kept: z.boolean(),
  skipped: z.boolean(),
  startMarked: z.boolean(),
  startDate: dateField,
});

type StageEntry = z.output<typeof stageFormSchema>;

export function stageFormValues(
  series: TreatmentSeries,
  number: number,
  stint: Stint | null,
  today: LocalDate,
): z.input<typeof stageFormSchema> {
  const starts = fixedStarts(series);
  const following = starts.find((start) => start.number > number);
  const startDate = stint?.startDate ?? (following ? addDays(following.startDate, -1) : today);
  return {
    wearDays: String(stint?.wearDays ?? series.defaultDays),
    kept: Boolean(stint?.held && stint.endDate >= today && starts.every((start) => start.startDate <= startDate)),
    skipped: !stint && Boolean(series.stages.get(number)?.skipped),
    startMarked: stint?.startMarked ?? false,
    startDate: earlierOf(startDate, today),
  };
}

/** Saves only what differs from what the form opened with. */
export function reviseStage(number: number, stint: Stint | null, opened: StageEntry, edited: StageEntry): Move {
  const { wearDays, skipped, startMarked, startDate } = edited;
  const moves: Move[] = [];
  if (skipped !== opened.skipped) moves.push(setSkipped(number, skipped));
  if (stint && opened.kept && !edited.kept) moves.push(keepUntil(stint, null));
  if (stint && wearDays !== opened.wearDays) moves.push(setWearDays(stint, wearDays));
  if (!stint?.startMarked) {
    if (startMarked) moves.push(markStarted(number, startDate));
  } else if (!startMarked) moves.push(unmarkStarted(stint));
  else if (startDate !== opened.startDate) moves.push(moveStart(stint, startDate));
  return chained(...moves);
}
