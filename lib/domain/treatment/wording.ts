import { daysBetween, type LocalDate } from '../time/dates';
import { countOf } from '../wording';
import type { NotCounted, TreatmentDay } from './day';
import type { TreatmentSeries } from './treatment';

export const NOT_COUNTED_LABELS: Record<NotCounted, string> = {
  'before-start': 'Before your plan',
  'before-first-log': 'Before you began logging',
  switch: 'Changeover day, not counted',
  'night-off': 'A night off',
  pause: 'Paused',
  untracked: 'Not counted',
};

export function alignerNoun({ isPlan }: TreatmentSeries): string {
  return isPlan ? 'Aligner' : 'Refinement aligner';
}

/** `Aligner 3`, `Refinement aligner 3`. */
export function alignerName(series: TreatmentSeries, number: number): string {
  return `${alignerNoun(series)} ${number}`;
}

/** `Aligners 1 to 5`, or the one aligner's name. */
export function alignersName(series: TreatmentSeries, first: number, last: number): string {
  if (first === last) return alignerName(series, first);
  return series.isPlan ? `Aligners ${first} to ${last}` : `Refinement aligners ${first} to ${last}`;
}

/** `Aligner 14 of 36`, `Refinement aligner 3 of 18`, `Night retainers`. */
export function whatIsWorn({ series, aligner }: Pick<TreatmentDay, 'series' | 'aligner'>): string {
  return aligner ? `${alignerName(series, aligner.number)} of ${series.alignerCount}` : series.name;
}

/** As `whatIsWorn`, but it says so where the aligner of that day is only a guess. */
export function wornOnDay(day: Pick<TreatmentDay, 'series' | 'aligner'>): string {
  if (day.aligner?.estimated) return `${whatIsWorn(day)} · estimated`;
  return day.aligner?.confirmed === false ? `${whatIsWorn(day)} · by the plan` : whatIsWorn(day);
}

/** For sentences such as "Your aligners are out". */
export function wornNoun({ kind }: TreatmentSeries): 'aligners' | 'retainers' {
  return kind === 'aligners' ? 'aligners' : 'retainers';
}

/** `today`, `tomorrow`, `in 3 days`. */
export function daysAheadInWords(from: LocalDate, to: LocalDate): string {
  const days = daysBetween(from, to);
  return ['today', 'tomorrow'][days] ?? `in ${countOf(days, 'day')}`;
}
