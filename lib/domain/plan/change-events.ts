import { t } from '../language';
import type { LocalDate } from '../time/dates';
import { treatmentOn } from '../treatment/day';
import { waitsOutPause } from '../treatment/progress';
import type { Stint } from '../treatment/stints';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';

export const CALENDAR_NAME = 'Aligner Tracker';

/** An all-day entry for another calendar. */
export interface ChangeEvent {
  /** Stays the same when the date moves, and in every language. No two changes share one. */
  key: string;
  date: LocalDate;
  title: string;
}

/** The bare number for the Plan's aligners, followed by the turn and the series where they are needed. */
function keyOf(series: TreatmentSeries, { number, turn }: Stint): string {
  return [number, turn > 1 && turn, !series.isPlan && series.id.slice(0, 8)].filter(Boolean).join('.');
}

function alignerEvents(treatment: Treatment, series: TreatmentSeries): ChangeEvent[] {
  return series.stints
    .filter(({ startDate, estimated }) => startDate > treatment.startDate && !estimated)
    .filter(({ startDate, startMarked }) => startMarked || !treatmentOn(treatment, startDate).paused)
    .map((stint) => ({
      key: keyOf(series, stint),
      date: stint.startDate,
      title: series.isPlan
        ? t('Change to aligner {number}', { number: stint.number })
        : t('Change to refinement aligner {number}', { number: stint.number }),
    }));
}

function retainerEvents(treatment: Treatment, series: TreatmentSeries): ChangeEvent[] {
  const { id, kind, startDate, until } = series;
  if (startDate === until || waitsOutPause(treatment, series)) return [];
  const [letter, title] = kind === 'retainer' ? ['r', t('Change to retainers')] : ['n', t('Change to night retainers')];
  return [{ key: `${letter}.${id.slice(0, 8)}`, date: startDate, title }];
}

/** Every change but those that have no real date: from before joining, or behind a pause with no end. */
export function changeEvents(treatment: Treatment): ChangeEvent[] {
  return treatment.series.flatMap((series) =>
    series.kind === 'aligners' ? alignerEvents(treatment, series) : retainerEvents(treatment, series),
  );
}
