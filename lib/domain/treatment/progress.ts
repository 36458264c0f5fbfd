/** Where the wearer stands today in their series of aligners, and what Today has to ask them about it. */
import { daysBetween, earlierOf, type LocalDate } from '../time/dates';
import { covers, currentSeries, treatmentOn } from './day';
import { unpausedDays } from './pauses';
import { endingOn, type Stint } from './stints';
import type { TimeOffEntry, Treatment, TreatmentSeries } from './treatment';

/** After "Still waiting", Today asks again when this many days have passed. */
const WAITING_QUIET_DAYS = 14;
/** How long Today shows the finish of a series that another has followed. */
const FINISH_SHOWN_DAYS = 7;
/** The same for a finish that is only the plan's guess, which the wearer may need to take back. */
const GUESSED_FINISH_SHOWN_DAYS = 30;

/** A change that has come due, and that the wearer has not answered. */
export interface DueChange {
  from: Stint;
  to: Stint;
  date: LocalDate;
}

/** Its counts of days leave out the paused ones. */
export interface AlignerProgress {
  series: TreatmentSeries;
  /** The first aligner before the plan starts, and the last after the series is complete. */
  current: Stint;
  previous: Stint | null;
  next: Stint | null;
  phase: 'upcoming' | 'under-way' | 'finished';
  /** To `current` or, for a joiner whose days had run out, to `next`. Null during a pause. */
  due: DueChange | null;
  currentDays: number;
  currentDaysDone: number;
  daysCompleted: number;
  daysRemaining: number;
  /** Rounded down, so that 100 always means finished. */
  percent: number;
  completion: LocalDate;
}

function dueChange(previous: Stint | null, current: Stint, next: Stint | null): DueChange | null {
  if (previous && !current.confirmed) return { from: previous, to: current, date: current.startDate };
  return next && current.overdueSince ? { from: current, to: next, date: current.overdueSince } : null;
}

/** Null with retainers, which have no end. */
export function alignerProgress(treatment: Treatment): AlignerProgress | null {
  const { today } = treatment;
  const { series, aligner, paused } = treatmentOn(treatment, today);
  const { stints, startDate } = series;
  if (stints.length === 0) return null;

  const current = aligner ?? stints[0];
  const index = stints.indexOf(current);
  const [previous, next] = [stints[index - 1] ?? null, stints[index + 1] ?? null];
  const completion = stints[stints.length - 1].endDate;
  const totalDays = unpausedDays(treatment, startDate, completion);
  const daysCompleted = unpausedDays(treatment, startDate, earlierOf(today, completion));
  const phase = today < startDate ? 'upcoming' : today < completion ? 'under-way' : 'finished';
  return {
    series,
    current,
    previous,
    next,
    phase,
    due: phase === 'under-way' && !paused ? dueChange(previous, current, next) : null,
    currentDays: unpausedDays(treatment, current.startDate, current.endDate),
    currentDaysDone: unpausedDays(treatment, current.startDate, earlierOf(today, current.endDate)),
    daysCompleted,
    daysRemaining: totalDays - daysCompleted,
    percent: Math.floor((daysCompleted * 100) / Math.max(1, totalDays)),
    completion,
  };
}

/** The last aligner that the wearer has said was in. */
export function lastConfirmed({ series, current }: AlignerProgress): Stint {
  return series.stints.findLast(({ confirmed, startDate }) => confirmed && startDate <= current.startDate) ?? current;
}

export function seriesAfter({ series }: Treatment, { id }: TreatmentSeries): TreatmentSeries | null {
  return series[series.findIndex((other) => other.id === id) + 1] ?? null;
}

/** It has slipped behind a pause with no end, so it has no real start date yet. */
export function waitsOutPause(treatment: Treatment, { startCanSlip, startDate }: TreatmentSeries): boolean {
  return startCanSlip && treatmentOn(treatment, startDate).paused;
}

/** Of the pauses that cover today, the one that lasts longest. */
export function currentPause({ timeOff, today }: Treatment): TimeOffEntry | null {
  const pauses = timeOff.filter((entry) => entry.kind === 'pause' && covers(entry, today));
  return pauses.find(({ to }) => !to || pauses.every((other) => other.to && other.to <= to)) ?? null;
}

/** The last aligner has had its days, nothing follows it, and the wearer has not lately said that they are waiting. */
export function asksWhatIsNext(treatment: Treatment, { series, current, phase }: AlignerProgress): boolean {
  if (phase !== 'finished' || series.until || currentPause(treatment)) return false;
  const answeredOn = series.stages.get(current.number)?.stillWaitingOn;
  return !answeredOn || daysBetween(answeredOn, treatment.today) >= WAITING_QUIET_DAYS;
}

/** The day on which a series was complete or gave way to the next. Null until then, and for one that had no days. */
export function finishedOn({ today }: Treatment, { stints, startDate, until }: TreatmentSeries): LocalDate | null {
  const end = stints.at(-1)?.endDate ?? until;
  return end && end <= today && end > startDate ? end : null;
}

/**
 * Where the wearer would stand in these aligners had the next series not begun. Null unless that series is today's,
 * and began only because its date came.
 */
export function progressIfStillOn(treatment: Treatment, series: TreatmentSeries): AlignerProgress | null {
  const next = seriesAfter(treatment, series);
  if (!next?.startCanSlip || next !== currentSeries(treatment)) return null;
  return alignerProgress({ ...treatment, series: [{ ...series, until: null, stints: endingOn(null, series.stints) }] });
}

export function justFinished(treatment: Treatment): TreatmentSeries | undefined {
  return treatment.series.findLast((series) => {
    const end = series.until && finishedOn(treatment, series);
    const isGuess = progressIfStillOn(treatment, series)?.current.confirmed === false;
    return end && daysBetween(end, treatment.today) < (isGuess ? GUESSED_FINISH_SHOWN_DAYS : FINISH_SHOWN_DAYS);
  });
}
