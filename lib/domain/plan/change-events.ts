import type { LocalDate } from '../time/dates';
import { withTurns } from '../treatment/aligner-list';
import { treatmentOn } from '../treatment/day';
import type { Stretch } from '../treatment/stretches';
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
function keyOf(series: TreatmentSeries, stretch: Stretch, turn: number): string {
  return [stretch.number, turn > 1 && turn, !series.isPlan && series.id.slice(0, 8)].filter(Boolean).join('.');
}

/** Every change of aligner but those whose dates are guesses: from before joining, or behind a pause with no end. */
export function changeEvents(treatment: Treatment): ChangeEvent[] {
  return treatment.series.flatMap((series) =>
    withTurns(series)
      .filter(({ stretch: { startDate, estimated } }) => startDate > treatment.startDate && !estimated)
      .filter(({ stretch: { startDate, startMarked } }) => startMarked || !treatmentOn(treatment, startDate).paused)
      .map(({ stretch, turn }) => ({
        key: keyOf(series, stretch, turn),
        date: stretch.startDate,
        title: `Change to ${alignerName(series, stretch.number).toLowerCase()}`,
      })),
  );
}
