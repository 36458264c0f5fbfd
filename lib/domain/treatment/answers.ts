/** The answers to "Which aligner is in?". Each names its aligner, so that none can be mistaken for another. */
import { addDays, laterOf, type LocalDate } from '../time/dates';
import { markStarted } from './marks';
import { goBack, keepUntil, nowOn, setSkipped } from './moves';
import type { AlignerProgress } from './progress';
import type { Move } from './stage-patches';

export const ANSWER_KINDS = ['start', 'keep', 'back', 'skip', 'other'] as const;
/** Where "Keep it longer" first puts the next change. */
const SUGGESTED_EXTRA_DAYS = 3;

export interface AlignerAnswer {
  kind: (typeof ANSWER_KINDS)[number];
  label: string;
  /** Null when the answer needs no date. */
  dateLabel: string | null;
  suggestedDate: LocalDate;
  /** Only `other` takes the typed number. */
  move(date: LocalDate, typedNumber: number): Move;
}

export function alignerAnswers(
  { previous, current, next, changeIsDue, series }: AlignerProgress,
  today: LocalDate,
): AlignerAnswer[] {
  // Until a change that is due has been confirmed, the aligner before it may well still be in.
  const [worn, coming] = changeIsDue && previous ? [previous, current] : [current, next];
  const earlier = series.stints.findLast(({ number, startDate }) => number < worn.number && startDate < worn.startDate);
  const answers: AlignerAnswer[] = [];
  const offer = (answer: Omit<AlignerAnswer, 'suggestedDate'>, suggestedDate = today): void => {
    answers.push({ ...answer, suggestedDate });
  };

  if (coming) {
    const { number } = coming;
    offer({
      kind: 'start',
      label: `Started aligner ${number}`,
      dateLabel: 'Started on',
      move: (date) => markStarted(number, date),
    });
  }
  offer(
    {
      kind: 'keep',
      label: `Keep aligner ${worn.number} longer`,
      dateLabel: 'Keep it until',
      move: (date) => keepUntil(worn, date),
    },
    addDays(laterOf(worn.endDate, today), SUGGESTED_EXTRA_DAYS),
  );
  if (earlier) {
    const { number } = earlier;
    offer({
      kind: 'back',
      label: `Back to ${number}`,
      dateLabel: 'Went back on',
      move: (date) => goBack(number, date),
    });
  }
  if (coming) {
    offer({
      kind: 'skip',
      label: `Skip ${coming.number}`,
      dateLabel: null,
      move: () => setSkipped(coming.number, true),
    });
  }
  offer({ kind: 'other', label: 'I am on number…', dateLabel: 'Since', move: (date, number) => nowOn(number, date) });
  return answers;
}
