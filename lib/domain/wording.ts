import { t } from './language';

export const NO_BREAK_SPACE = '\u00a0';

export const notMedicalAdvice = (): string =>
  t(
    'Aligner Tracker is for personal tracking only and is not medical advice. Follow the instructions of your orthodontist or dentist.',
  );
