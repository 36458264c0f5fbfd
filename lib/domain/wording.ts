import { t } from './language';

/** `1 day`, `2 days`. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const NO_BREAK_SPACE = '\u00a0';

export const notMedicalAdvice = (): string =>
  t(
    'Aligner Tracker is for personal tracking only and is not medical advice. Follow the instructions of your orthodontist or dentist.',
  );
