import { type Phrase, t } from '../language';
import type { NotCounted, TreatmentDay } from './day';
import type { TreatmentSeries } from './treatment';

export const NOT_COUNTED_LABELS: Record<NotCounted, Phrase> = {
  'before-start': () => t('Before your plan'),
  'before-first-log': () => t('Before you began logging'),
  switch: () => t('Changeover day, not counted'),
  'night-off': () => t('A night off'),
  pause: () => t('Paused'),
  untracked: () => t('Not counted'),
};

/** `Aligner 3`, `Refinement aligner 3`. */
export function alignerName(series: TreatmentSeries, number: number): string {
  return series.isPlan ? t('Aligner {number}', { number }) : t('Refinement aligner {number}', { number });
}

/** `Aligners 1 to 5`, or the one aligner's name. */
export function alignersName(series: TreatmentSeries, first: number, last: number): string {
  if (first === last) return alignerName(series, first);
  return series.isPlan
    ? t('Aligners {first} to {last}', { first, last })
    : t('Refinement aligners {first} to {last}', { first, last });
}

/** `Aligner 14 of 36`, `Refinement aligner 3 of 18`. */
export function numberInSeries({ isPlan, alignerCount: count }: TreatmentSeries, number: number | string): string {
  return isPlan
    ? t('Aligner {number} of {count}', { number, count })
    : t('Refinement aligner {number} of {count}', { number, count });
}

/** `Aligner 14 of 36`, `Night retainers`. */
export function whatIsWorn({ series, aligner }: Pick<TreatmentDay, 'series' | 'aligner'>): string {
  return aligner ? numberInSeries(series, aligner.number) : series.name;
}

/** As `whatIsWorn`, but it says so where the aligner of that day is only a guess. */
export function wornOnDay(day: Pick<TreatmentDay, 'series' | 'aligner'>): string {
  if (day.aligner?.estimated) return `${whatIsWorn(day)} · ${t('estimated')}`;
  return day.aligner?.confirmed === false ? `${whatIsWorn(day)} · ${t('by the plan')}` : whatIsWorn(day);
}

/** The key that chooses between whole sentences such as "Your aligners are out". It is never printed. */
export function wornNoun({ kind }: TreatmentSeries): 'aligners' | 'retainers' {
  return kind === 'aligners' ? 'aligners' : 'retainers';
}
