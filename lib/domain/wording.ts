import { t } from './language';

export const NO_BREAK_SPACE = '\u00a0';

/** Of the font size. It errs on the wide side. */
const LETTER_WIDTH = 0.56;

/** About how wide a line is drawn, for a layout that must know beforehand. */
export function textWidth(text: string, fontSize: number): number {
  // A Chinese character takes the room of about two letters.
  return (text.length + (text.match(/[\u3000-\u9fff]/g)?.length ?? 0)) * LETTER_WIDTH * fontSize;
}

export const notMedicalAdvice = (): string =>
  t(
    'Aligner Tracker is for personal tracking only and is not medical advice. Follow the instructions of your orthodontist or dentist.',
  );
