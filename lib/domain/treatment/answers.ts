/** The answers to "Which aligner is in?". Each names its aligner, so that none can be mistaken for another. */
import { addDays, laterOf, type LocalDate } from '../time/dates';
import { markStarted } from './marks';
import { goBack, keepUntil, nowOn, setSkipped, unbrokenStint } from './moves';
import type { AlignerProgress } from './progress';
import type { Move } from './stage-patches';

export const ANSWER_KINDS = ['start', 'keep', 'back', 'skip', 'other'] as const;
export type AnswerKind = (typeof ANSWER_KINDS)[number];
/** Where "Keep it longer" first puts the next change. */
const SUGGESTED_EXTRA_DAYS = 3;

/** Only `other` uses the typed number. */
export interface AlignerAnswer {
  kind: AnswerKind;
  label: string;
  /** Null when the answer needs no date. */
  dateLabel: string | null;
  suggestedDate(typedNumber: number): LocalDate;
  /** The date is null while the wearer has left the suggested one as it is. */
  move(date: LocalDate | null, typedNumber: number): Move;
}

export function alignerAnswers({ current, next, due, series }: AlignerProgress, today: LocalDate): AlignerAnswer[] {
  // Until a change that is due has been answered, the aligner before it may well still be in.
  const [worn, coming] = due ? [due.from, due.to] : [current, next];
  const earlier = series.stints.findLast(({ number, startDate }) => number < worn.number && startDate < worn.startDate);
  const keptUntil = addDays(laterOf(worn.endDate, today), SUGGESTED_EXTRA_DAYS);
  const answers: (AlignerAnswer | null | undefined)[] = [
    coming && {
      kind: 'start',
      label: `I’ve switched to ${coming.number}`,
      dateLabel: 'Switched on',
      suggestedDate: () => today,
      move: (date) => markStarted(coming.number, date ?? today),
    },
    {
      kind: 'keep',
      label: `Keep ${worn.number} longer`,
      dateLabel: 'Keep it until',
      suggestedDate: () => keptUntil,
      move: (date) => keepUntil(worn, date ?? keptUntil),
    },
    earlier && {
      kind: 'back',
      label: `Back to ${earlier.number}`,
      dateLabel: 'Went back on',
      suggestedDate: () => today,
      move: (date) => goBack(worn, earlier.number, date ?? today),
    },
    coming && {
      kind: 'skip',
      label: `Skip ${coming.number}`,
      dateLabel: null,
      suggestedDate: () => today,
      move: () => setSkipped(coming.number, true),
    },
    {
      kind: 'other',
      label: 'I am on number…',
      dateLabel: 'Since',
      suggestedDate: (number) => unbrokenStint(series, number, today)?.startDate ?? today,
      move: (date, number) => nowOn(number, date),
    },
  ];
  return answers.filter((answer) => answer !== null && answer !== undefined);
}
