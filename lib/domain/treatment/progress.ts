/** Where the wearer stands today in their series of aligners, and what Today has to ask them about it. */
import { daysBetween, type LocalDate } from '../time/dates';
import { covers, treatmentOn } from './day';
import type { Stint } from './stints';
import type { TimeOffEntry, Treatment, TreatmentSeries } from './treatment';

/** After "Still waiting", Today asks again when this many days have passed. */
const WAITING_QUIET_DAYS = 14;

export interface AlignerProgress {
  series: TreatmentSeries;
  /** The first aligner before the plan starts, and the last after the series is complete. */
  current: Stint;
  previous: Stint | null;
  next: Stint | null;
  phase: 'upcoming' | 'under-way' | 'finished';
  /** The change to `current` has come due, and the wearer has not said whether they made it. */
  changeIsDue: boolean;
  totalDays: number;
  daysCompleted: number;
  daysRemaining: number;
  /** Rounded down, so that 100 always means finished. */
  percent: number;
  completion: LocalDate;
}

/** Null with retainers, which have no end. */
export function alignerProgress(treatment: Treatment): AlignerProgress | null {
  const { today } = treatment;
  const { series, aligner, paused } = treatmentOn(treatment, today);
  const { stints, startDate } = series;
  if (stints.length === 0) return null;

  const current = aligner ?? stints[0];
  const index = stints.indexOf(current);
  const completion = stints[stints.length - 1].endDate;
  const totalDays = daysBetween(startDate, completion);
  const daysCompleted = Math.max(0, Math.min(totalDays, daysBetween(startDate, today)));
  const phase = today < startDate ? 'upcoming' : today < completion ? 'under-way' : 'finished';
  return {
    series,
    current,
    previous: stints[index - 1] ?? null,
    next: stints[index + 1] ?? null,
    phase,
    changeIsDue: phase === 'under-way' && index > 0 && !current.startMarked && !current.held && !paused,
    totalDays,
    daysCompleted,
    daysRemaining: totalDays - daysCompleted,
    percent: Math.floor((daysCompleted * 100) / totalDays),
    completion,
  };
}

export interface DueChange {
  number: number;
  date: LocalDate;
}

/** The change that Today asks about: to the current aligner or, for a joiner whose days had run out, to the next. */
export function dueChange(treatment: Treatment, { current, next, changeIsDue }: AlignerProgress): DueChange | null {
  if (changeIsDue) return { number: current.number, date: current.startDate };
  return next && current.overdueSince && !currentPause(treatment)
    ? { number: next.number, date: current.overdueSince }
    : null;
}

/** How many aligners are behind the wearer, with the fraction of the current one. */
export function alignersDone({ number, startDate, endDate }: Stint, today: LocalDate): number {
  return number - 1 + Math.max(0, Math.min(1, daysBetween(startDate, today) / daysBetween(startDate, endDate)));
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
