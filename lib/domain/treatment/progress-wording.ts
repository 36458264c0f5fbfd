import type { TimeOff } from '../records/time-off';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import { type Conventions, formatDate, formatNearDate } from '../time/format';
import { countOf } from '../wording';
import { type AlignerProgress, alignerProgress, currentPause, dueChange, seriesAfter, waitsOutPause } from './progress';
import type { Stint } from './stints';
import type { Treatment, TreatmentSeries } from './treatment';
import { daysAheadInWords, whatIsWorn } from './wording';

/** The few words beside the current aligner. On a change day they speak of that change, and not of the one after. */
export function whatComesNext(
  treatment: Treatment,
  progress: AlignerProgress | null,
  conventions: Conventions,
): string | null {
  const { today } = treatment;
  const pause = currentPause(treatment);
  if (pause) return pause.to ? `Paused until ${formatNearDate(pause.to, today, conventions)}` : 'Paused';
  if (today < treatment.startDate) return `Starts ${daysAheadInWords(today, treatment.startDate)}`;
  if (!progress) return null;
  const { phase, current, next } = progress;
  if (phase === 'finished') return 'On the last aligner';
  if (next && current.overdueSince) return 'Change due';
  if (dueChange(treatment, progress)?.date === today) return 'Due today';
  return `${next ? 'Next change' : 'Finishes'} ${daysAheadInWords(today, current.endDate)}`;
}

/** The lines under the current series: the whole treatment so far, and the series that has been added ahead. */
export function widerPicture(treatment: Treatment, series: TreatmentSeries, conventions: Conventions): string[] {
  const { startDate, today } = treatment;
  const near = (date: LocalDate): string => formatNearDate(date, today, conventions);
  const next = seriesAfter(treatment, series);
  return [
    ...(series.isPlan
      ? []
      : [`Whole treatment: ${countOf(daysBetween(startDate, today), 'day')} since ${near(startDate)}`]),
    ...(next
      ? [`${next.name} start ${waitsOutPause(treatment, next) ? 'after the pause' : `on ${near(next.startDate)}`}`]
      : []),
  ];
}

/** Names the aligners that were passed over on the way to the current one, or is empty. */
function passedOver({ previous, current }: AlignerProgress): string {
  const [first, last] = [(previous?.number ?? 0) + 1, current.number - 1];
  if (first > last) return '';
  return `, with ${first === last ? first : `${first} to ${last}`} skipped`;
}

/** What a form shows before it saves: `Aligner 14 of 36 is in. Aligner 15 is due on Sunday 10 January.` */
export function nextChangeSentence(treatment: Treatment, conventions: Conventions): string | null {
  const progress = alignerProgress(treatment);
  if (!progress) return null;
  const { series, current, next, phase } = progress;
  const on = (date: LocalDate): string =>
    date === treatment.today ? 'today' : `on ${formatDate(date, 'long', conventions)}`;
  if (phase === 'upcoming') return `Aligner ${current.number} starts ${on(current.startDate)}.`;
  const isIn = `${whatIsWorn({ series, aligner: current })} is in${passedOver(progress)}.`;
  const due = dueChange(treatment, progress);
  if (due) {
    const isDue = `Aligner ${due.number} ${due.date < treatment.today ? 'was' : 'is'} due ${on(due.date)}.`;
    return due.number === current.number ? isDue : `${isIn} ${isDue}`;
  }
  if (!next) return `${isIn} It is the last one.`;
  const pause = currentPause(treatment);
  return `${isIn} Aligner ${next.number} is due ${pause && !pause.to ? 'after the pause' : on(next.startDate)}.`;
}

/** `3 Jan to 9 Jan`, `From 3 Jan`. */
export function datesInWords(
  { from, to }: Pick<TimeOff, 'from' | 'to'>,
  today: LocalDate,
  conventions: Conventions,
): string {
  const first = formatNearDate(from, today, conventions);
  if (!to) return `From ${first}`;
  if (to < from) return 'No days';
  return to === from ? first : `${first} to ${formatNearDate(to, today, conventions)}`;
}

export function seriesDates({ startDate, until }: TreatmentSeries, today: LocalDate, conventions: Conventions): string {
  return datesInWords({ from: startDate, to: until && addDays(until, -1) }, today, conventions);
}

export function startInWords({ startDate, startMarked, estimated }: Stint, conventions: Conventions): string {
  const date = formatDate(startDate, 'withYear', conventions);
  return estimated ? `From ${date}, estimated` : `${startMarked ? 'Started' : 'From'} ${date}`;
}
