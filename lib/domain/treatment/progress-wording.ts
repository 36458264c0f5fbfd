import type { TimeOff } from '../records/time-off';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import { type Conventions, formatDate, formatNearDate } from '../time/format';
import { countOf } from '../wording';
import type { ListedAligner } from './aligner-list';
import { currentSeries } from './day';
import { unpausedDays } from './pauses';
import { type AlignerProgress, alignerProgress, currentPause, seriesAfter, waitsOutPause } from './progress';
import type { Treatment, TreatmentSeries } from './treatment';
import { daysAheadInWords, whatIsWorn } from './wording';

/** The few words beside the current aligner. While its change is unanswered, they say that its number is the plan's. */
export function standingInWords(
  treatment: Treatment,
  progress: AlignerProgress | null,
  conventions: Conventions,
): string {
  const { today } = treatment;
  const pause = currentPause(treatment);
  if (pause) return pause.to ? `Paused until ${formatNearDate(pause.to, today, conventions)}` : 'Paused';
  if (today < treatment.startDate) return `Starts ${daysAheadInWords(today, treatment.startDate)}`;
  if (!progress) return `Day ${unpausedDays(treatment, currentSeries(treatment).startDate, today) + 1}`;
  const { phase, current, due, currentDays, currentDaysDone } = progress;
  if (!current.confirmed) return 'By the plan';
  if (phase === 'finished') return 'On the last aligner';
  return due ? 'Change due' : `Day ${currentDaysDone + 1} of ${currentDays}`;
}

/** Today's headline on the day of a change, until it is answered. */
export function changeDayHeadline(treatment: Treatment): string | null {
  const due = alignerProgress(treatment)?.due;
  return due?.date === treatment.today ? `Time for aligner ${due.to.number}.` : null;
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
  const { series, current, next, phase, due } = progress;
  const on = (date: LocalDate): string =>
    date === treatment.today ? 'today' : `on ${formatDate(date, 'long', conventions)}`;
  if (phase === 'upcoming') return `Aligner ${current.number} starts ${on(current.startDate)}.`;
  const isIn = `${whatIsWorn({ series, aligner: current })} is in${passedOver(progress)}.`;
  if (due) {
    const isDue = `Aligner ${due.to.number} ${due.date < treatment.today ? 'was' : 'is'} due ${on(due.date)}.`;
    return due.to === current ? isDue : `${isIn} ${isDue}`;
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

/** A row's dates. One that nobody marked is named as the plan's. */
export function listedInWords(
  { stint, status, days }: ListedAligner,
  today: LocalDate,
  conventions: Conventions,
): string {
  if (!stint) return status === 'skipped' ? 'Skipped' : 'No days';
  const { startDate, until, endDate, estimated, startMarked, number } = stint;
  if (status === 'ahead') return `From ${formatNearDate(startDate, today, conventions)}`;
  const end = status === 'done' ? until : endDate > today ? endDate : null;
  const dates = datesInWords({ from: startDate, to: end && addDays(end, -1) }, today, conventions);
  const basis = estimated ? 'estimated' : !startMarked && number > 1 && 'by the plan';
  return [dates, countOf(days, 'day'), basis].filter(Boolean).join(' · ');
}

/** For a row that stands for several aligners. */
export function foldedInWords(run: ListedAligner[], today: LocalDate, conventions: Conventions): string {
  const last = run.findLast(({ stint }) => stint);
  if (!last?.stint) return 'No days';
  if (last.status !== 'done') return `Until ${formatNearDate(last.stint.endDate, today, conventions)}`;
  return last.stint.confirmed || last.stint.estimated ? 'Done' : 'Done, by the plan';
}
