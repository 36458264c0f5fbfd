import type { Schedule, ScheduledStage } from '../plan/schedule';
import { addDays } from '../time/dates';
import type { Average } from '../wear/averages';
import type { WearView } from '../wear/view';
import { averageBar, type Bar } from './bars';
import { type DateRange, earlierOf, laterOf } from './periods';

export interface AlignerSpan extends DateRange {
  number: number;
  /** The aligner was started on `first`, and not on some date before the range. */
  startsHere: boolean;
}

export type AlignerWear = Bar & { number: number; average: Average };

function spanOf({ number, startDate, endDate }: ScheduledStage, range: DateRange): AlignerSpan {
  const [first, last] = [laterOf(startDate, range.first), earlierOf(addDays(endDate, -1), range.last)];
  return { number, first, last, startsHere: first === startDate };
}

/** The aligners of a range, in order, each cut to fit it. Days outside the treatment have none. */
export function alignerSpans(schedule: Schedule, range: DateRange): AlignerSpan[] {
  return schedule
    .filter(({ startDate, endDate }) => startDate <= range.last && endDate > range.first && startDate < endDate)
    .map((stage) => spanOf(stage, range));
}

/** Each aligner's daily average within the range, for those with some wear on a complete day. */
export function wearByAligner(view: WearView, schedule: Schedule, range: DateRange): AlignerWear[] {
  return alignerSpans(schedule, range)
    .map((span) => ({ ...averageBar(view, span), number: span.number }))
    .filter(({ average }) => average.loggedDays > 0);
}
