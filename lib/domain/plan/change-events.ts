import type { LocalDate } from '../time/dates';
import { withTurns } from '../treatment/aligner-list';
import { treatmentOn } from '../treatment/day';
import type { Stint } from '../treatment/stints';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName } from '../treatment/wording';

export const CALENDAR_NAME = 'Aligner Tracker';

/** An all-day entry for another calendar. */
export interface ChangeEvent {
  /** Stays the same when the date moves, and differs when the title does. */
  key: string;
  date: LocalDate;
  title: string;
}

/** The bare number for the Plan's aligners, followed by the turn and the series where they are needed. */
function keyOf(series: TreatmentSeries, stint: Stint, turn: number): string {
  return [stint.number, turn > 1 && turn, !series.isPlan && series.id.slice(0, 8)].filter(Boolean).join('.');
}

/** Every change of aligner but those whose dates are guesses: from before joining, or behind a pause with no end. */
export function changeEvents(treatment: Treatment): ChangeEvent[] {
  return treatment.series.flatMap((series) =>
    withTurns(series)
      .filter(({ stint: { startDate, estimated } }) => startDate > treatment.startDate && !estimated)
      .filter(({ stint: { startDate, startMarked } }) => startMarked || !treatmentOn(treatment, startDate).paused)
      .map(({ stint, turn }) => ({
        key: keyOf(series, stint, turn),
        date: stint.startDate,
        title: `Change to ${alignerName(series, stint.number).toLowerCase()}`,
      })),
  );
}
