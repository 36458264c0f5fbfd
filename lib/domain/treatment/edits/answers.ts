/** The answers to "Which aligner is in?". Each names its aligner, so that none can be mistaken for another. */
import { z } from 'zod';

import { t } from '../../language';
import type { Edit } from '../../records/records';
import { dateField } from '../../records/fields';
import { alignerNumberField } from '../../records/plan';
import { addDays, laterOf, type LocalDate } from '../../time/dates';
import { readShown } from '../../typed-numbers';
import { markStarted } from './marks';
import { chained, goBack, keepUntil, nowOn, setSkipped, unbrokenStint } from './moves';
import { type AlignerProgress, progressIfStillOn } from '../progress';
import { type Move, moveContext, saveMove, stageChanges } from './stage-patches';

const ANSWER_KINDS = ['start', 'keep', 'back', 'skip', 'other'] as const;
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
      label: t('I’ve switched to {number}', { number: coming.number, context: 'aligner number' }),
      dateLabel: t('Switched on', { context: 'date of changing to an aligner' }),
      suggestedDate: () => today,
      move: (date) => markStarted(coming.number, date ?? today),
    },
    {
      kind: 'keep',
      label: t('Keep {number} longer', { number: worn.number, context: 'aligner number' }),
      dateLabel: t('Keep it until', { context: 'an aligner; label of a date' }),
      suggestedDate: () => keptUntil,
      move: (date) => keepUntil(worn, date ?? keptUntil),
    },
    earlier && {
      kind: 'back',
      label: t('Back to {number}', { number: earlier.number, context: 'aligner number' }),
      dateLabel: t('Went back on', { context: 'date of returning to an aligner' }),
      suggestedDate: () => today,
      move: (date) => goBack(worn, earlier.number, date ?? today),
    },
    coming && {
      kind: 'skip',
      label: t('Skip {number}', { number: coming.number, context: 'aligner number' }),
      dateLabel: null,
      suggestedDate: () => today,
      move: () => setSkipped(coming.number, true),
    },
    {
      kind: 'other',
      label: t('I am on number…', { context: 'aligner number' }),
      dateLabel: t('Since', { context: 'label of a date' }),
      suggestedDate: (number) => unbrokenStint(series, number, today)?.startDate ?? today,
      move: (date, number) => nowOn(number, date),
    },
  ];
  return answers.filter((answer) => answer !== null && answer !== undefined);
}

/** The last aligner has no change to put off, so only a hold keeps the next series waiting once its days have run out. */
const holdLastIfRunOut: Move = (context) => {
  const [last, { today }] = [context.series.stints.at(-1)!, context.treatment];
  return last.endDate <= today ? keepUntil(last, addDays(today, SUGGESTED_EXTRA_DAYS))(context) : [];
};

/**
 * Saves an answer about which aligner is in today. That outranks a series that began only because its date came.
 *
 * Night retainers were added ahead for the 22nd, and the changes went unanswered. "I am on 2" on the 25th gives the days
 * since the 22nd back to the aligners, with their alerts, and the retainers again wait for the last one.
 */
export function saveAnswer(seriesId: string, move: Move): Edit {
  return (records, occasion) => {
    const context = moveContext(records, occasion, seriesId);
    const series = progressIfStillOn(context.treatment, context.series)?.series;
    if (!series) return saveMove(seriesId, move)(records, occasion);
    const stillOn = { ...context, series };
    return stageChanges(stillOn, chained(move, holdLastIfRunOut)(stillOn));
  };
}

export const answerFormSchema = z
  .object({ kind: z.enum(ANSWER_KINDS), date: dateField.nullable(), number: z.string() })
  .transform(({ kind, date, number }, context) => ({
    kind,
    date,
    number: kind === 'other' ? readShown(alignerNumberField, 'number', number, context) : NaN,
  }));
