import { currentLanguage, t } from './language';

export const NO_BREAK_SPACE = '\u00a0';

const UNBREAKABLE_IN_ENGLISH =
  /(\d+ h(?: \d+ m)?\b|\d+ (?:m|days|estimated|unconfirmed)\b|\b\d\d? [A-Z][a-z]{2}\b|[A-Z][a-z]{2} \d\d?\b(?! [A-Z]))/;
/** Hours with their minutes, a number with the short word after it (a unit or a month), or a Chinese figure. */
const UNBREAKABLE = /((?:\d+\sh\s)?\d+\.?\s[A-Za-zÀ-ÿ]{1,4}(?![A-Za-zÀ-ÿ])|(?:\d+(?:小时|分钟|[时分月日天]))+)/;

/** Every second part is a duration, a count or a date, which no line should end inside. */
export function cutAtFigures(text: string): string[] {
  return text.split(currentLanguage() === 'en' ? UNBREAKABLE_IN_ENGLISH : UNBREAKABLE);
}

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
