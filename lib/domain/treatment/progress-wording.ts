import { type Phrase, sentences, t } from '../language';
import type { TimeOff } from '../records/time-off';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import { type Conventions, formatDate, formatNearDate } from '../time/format';
import type { ListedAligner } from './aligner-list';
import { currentSeries } from './day';
import { unpausedDays } from './pauses';
import { type AlignerProgress, alignerProgress, currentPause, seriesAfter, waitsOutPause } from './progress';
import type { Treatment, TreatmentSeries } from './treatment';
import { whatIsWorn } from './wording';

/** The few words beside the current aligner. While its change is unanswered, they say that its number is the plan's. */
export function standingInWords(
  treatment: Treatment,
  progress: AlignerProgress | null,
  conventions: Conventions,
): string {
  const { today } = treatment;
  const pause = currentPause(treatment);
  if (pause)
    return pause.to ? t('Paused until {date}', { date: formatNearDate(pause.to, today, conventions) }) : t('Paused');
  if (today < treatment.startDate) {
    const days = daysBetween(today, treatment.startDate);
    return days === 1 ? t('Starts tomorrow') : t('Starts in {days, plural, one {# day} other {# days}}', { days });
  }
  if (!progress) return t('Day {day}', { day: unpausedDays(treatment, currentSeries(treatment).startDate, today) + 1 });
  const { phase, current, due, currentDays, currentDaysDone } = progress;
  if (!current.confirmed) return t('By the plan');
  if (phase === 'finished') return t('On the last aligner');
  return due
    ? t('Change due', { context: 'an aligner change is due' })
    : t('Day {day} of {days}', { day: currentDaysDone + 1, days: currentDays });
}

/** Today's headline on the day of a change, until it is answered. */
export function changeDayHeadline(treatment: Treatment): string | null {
  const due = alignerProgress(treatment)?.due;
  return due?.date === treatment.today ? t('Time for aligner {number}.', { number: due.to.number }) : null;
}

/** The lines under the current series: the whole treatment so far, and the series that has been added ahead. */
export function widerPicture(treatment: Treatment, series: TreatmentSeries, conventions: Conventions): string[] {
  const { startDate, today } = treatment;
  const near = (date: LocalDate): string => formatNearDate(date, today, conventions);
  const next = seriesAfter(treatment, series);
  const whole = t('Whole treatment: {days, plural, one {# day} other {# days}} since {date}', {
    days: daysBetween(startDate, today),
    date: near(startDate),
  });
  const lines = series.isPlan ? [] : [treatment.plan.startEstimated ? `${whole} · ${t('estimated')}` : whole];
  if (!next) return lines;
  return [
    ...lines,
    waitsOutPause(treatment, next)
      ? t('{series} start after the pause', { series: next.name })
      : t('{series} start on {date}', { series: next.name, date: near(next.startDate) }),
  ];
}

/** It also names the aligners that were passed over on the way to the current one. */
function isInSentence({ series, previous, current }: AlignerProgress): string {
  const aligner = whatIsWorn({ series, aligner: current });
  const [first, last] = [(previous?.number ?? 0) + 1, current.number - 1];
  if (first > last) return t('{aligner} is in.', { aligner });
  return first === last
    ? t('{aligner} is in, with {number} skipped.', { aligner, number: first })
    : t('{aligner} is in, with {first} to {last} skipped.', { aligner, first, last });
}

function dueSentence(number: number, dueDate: LocalDate, today: LocalDate, conventions: Conventions): string {
  if (dueDate === today) return t('Aligner {number} is due today.', { number });
  const date = formatDate(dueDate, 'long', conventions);
  return dueDate < today
    ? t('Aligner {number} was due on {date}.', { number, date })
    : t('Aligner {number} is due on {date}.', { number, date });
}

/** What a form shows before it saves: `Aligner 14 of 36 is in. Aligner 15 is due on Sunday 10 January.` */
export function nextChangeSentence(treatment: Treatment, conventions: Conventions): string | null {
  const progress = alignerProgress(treatment);
  if (!progress) return null;
  const { today } = treatment;
  const { current, next, phase, due } = progress;
  if (phase === 'upcoming') {
    const { number, startDate } = current;
    return startDate === today
      ? t('Aligner {number} starts today.', { number })
      : t('Aligner {number} starts on {date}.', { number, date: formatDate(startDate, 'long', conventions) });
  }
  const isIn = isInSentence(progress);
  if (due) return sentences(due.to !== current && isIn, dueSentence(due.to.number, due.date, today, conventions));
  if (!next) return sentences(isIn, t('It is the last one.', { context: 'aligner' }));
  const pause = currentPause(treatment);
  if (pause && !pause.to)
    return sentences(isIn, t('Aligner {number} is due after the pause.', { number: next.number }));
  return sentences(isIn, dueSentence(next.number, next.startDate, today, conventions));
}

const noDays: Phrase = () => t('No days', { context: 'an aligner or period that has none' });

/** `3 Jan to 9 Jan`, `From 3 Jan`. */
export function datesInWords(
  { from, to }: Pick<TimeOff, 'from' | 'to'>,
  today: LocalDate,
  conventions: Conventions,
): string {
  const first = formatNearDate(from, today, conventions);
  if (!to) return t('From {date}', { date: first });
  if (to < from) return noDays();
  return to === from ? first : t('{from} to {to}', { from: first, to: formatNearDate(to, today, conventions) });
}

export function seriesDates({ startDate, until }: TreatmentSeries, today: LocalDate, conventions: Conventions): string {
  return datesInWords({ from: startDate, to: until && addDays(until, -1) }, today, conventions);
}

/** A row's dates. One that nobody marked is named as the plan's. */
export function listedInWords(
  { stint, status, days }: ListedAligner,
  today: LocalDate,
  conventions: Conventions,
): string {
  if (!stint) return status === 'skipped' ? t('Skipped', { context: 'an aligner' }) : noDays();
  const { startDate, until, endDate, estimated, startMarked, number } = stint;
  if (status === 'ahead') return t('From {date}', { date: formatNearDate(startDate, today, conventions) });
  const end = status === 'done' ? until : endDate > today ? endDate : null;
  const dates = datesInWords({ from: startDate, to: end && addDays(end, -1) }, today, conventions);
  const basis = estimated ? t('estimated') : !startMarked && number > 1 && t('by the plan');
  return [dates, t('{days, plural, one {# day} other {# days}}', { days }), basis].filter(Boolean).join(' · ');
}

/** For a row that stands for several aligners. */
export function foldedInWords(run: ListedAligner[], today: LocalDate, conventions: Conventions): string {
  const last = run.findLast(({ stint }) => stint);
  if (!last?.stint) return noDays();
  if (last.status !== 'done')
    return t('Until {date}', { date: formatNearDate(last.stint.endDate, today, conventions) });
  return last.stint.confirmed || last.stint.estimated
    ? t('Done', { context: 'aligners that have been worn' })
    : t('Done, by the plan', { context: 'aligners that have been worn' });
}
