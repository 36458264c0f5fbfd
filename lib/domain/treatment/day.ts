/** The one place that says what the treatment is on a date. Screens, figures, alerts and mail all ask here. */
import type { TimeOff, TimeOffKind } from '../records/time-off';
import { firstIndexWhere } from '../search';
import type { LocalDate } from '../time/dates';
import { MINUTE } from '../time/units';
import { goalMinOn } from './goals';
import { type Stint, stintOn } from './stints';
import type { Treatment, TreatmentSeries } from './treatment';

/** `switch` is a day on which full days turn to nights, or back. `night-off` is one of the week's nights without wear. */
export type NotCounted = 'before-start' | 'before-first-log' | 'switch' | 'night-off' | TimeOffKind;

export interface TreatmentDay {
  /** The first series for a date before the treatment starts. */
  series: TreatmentSeries;
  /** Null before the treatment starts, and with retainers. */
  aligner: Stint | null;
  /** Why the day is in no figure, or null if it counts. */
  notCounted: NotCounted | null;
  goalMs: number;
  /** Wear goes by the night that runs from this date's noon to the next. */
  byNight: boolean;
  /** 7, unless night retainers are to be worn on fewer nights. Its weeks run from the series' start. */
  nightsPerWeek: number;
  /** No alert, reminder or mail of any kind is given. */
  paused: boolean;
  overrunAlerts: boolean;
}

export function covers({ from, to }: TimeOff, date: LocalDate): boolean {
  return from <= date && date <= (to ?? date);
}

function workOut(treatment: Treatment, date: LocalDate): TreatmentDay {
  const series = treatment.series.findLast(({ startDate }) => startDate <= date) ?? treatment.series[0];
  const timeOff = treatment.timeOff.filter((entry) => covers(entry, date));
  const paused = timeOff.some(({ kind }) => kind === 'pause');
  const byNight = series.kind === 'night-retainer';
  const dayOff = paused ? 'pause' : timeOff.length > 0 ? 'untracked' : null;
  return {
    series,
    aligner: stintOn(series.stints, date),
    notCounted: date < treatment.startDate ? 'before-start' : dayOff,
    goalMs: goalMinOn(series.goals, date) * MINUTE,
    byNight,
    nightsPerWeek: series.nightsPerWeek,
    paused,
    overrunAlerts: !paused && !byNight,
  };
}

/** Charts ask about years of dates, and all those between two turning dates share one answer. */
const answersByTreatment = new WeakMap<Treatment, Map<number, TreatmentDay>>();

/** `countedFrom` is the day on which the wearer's figures begin. It depends on their wear, so the caller gives it. */
export function treatmentOn(treatment: Treatment, date: LocalDate, countedFrom = treatment.startDate): TreatmentDay {
  let answers = answersByTreatment.get(treatment);
  if (!answers) answersByTreatment.set(treatment, (answers = new Map()));
  const turns = firstIndexWhere(treatment.turningDates, (turning) => turning > date);
  let day = answers.get(turns);
  if (!day) answers.set(turns, (day = workOut(treatment, date)));
  return date < countedFrom && !day.notCounted ? { ...day, notCounted: 'before-first-log' } : day;
}

/** Whether any part of the treatment goes by nights. */
export function hasNights({ series }: Treatment): boolean {
  return series.some(({ kind }) => kind === 'night-retainer');
}

export function currentSeries(treatment: Treatment): TreatmentSeries {
  return treatmentOn(treatment, treatment.today).series;
}
