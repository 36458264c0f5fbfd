/**
 * Builds the whole treatment from its records: the Plan, which is the first series, then each Series and TimeOff.
 * It reads no wear, and the order of the records makes no difference. Ask it about a date with `treatmentOn`.
 */
import { type Phrase, t } from '../language';
import type { Plan, Stage } from '../records/plan';
import { EVERY_NIGHT, type Series, SERIES_KINDS, type SeriesKind } from '../records/series';
import { planOf } from '../records/settings';
import type { Occasion, Records } from '../records/records';
import type { TimeOff } from '../records/time-off';
import { isKnown, knownOr } from '../records/fields';
import { rememberLast } from '../remember-last';
import { addDays, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { fixedZoneOf, todayFor, type Zone } from '../time/zones';
import { DEFAULT_NIGHT_GOAL_MIN, type Goals } from './goals';
import { afterWearing, type PausedDays, pausedDaysOf } from './pauses';
import { endingOn, type Stint, stintsOf, type StintSources } from './stints';

/** A series runs from `startDate` up to but not including `until`, which is null for the last. */
export interface TreatmentSeries extends StintSources {
  /** The Series' id, or the Plan's for the first. */
  id: string;
  kind: SeriesKind;
  until: LocalDate | null;
  startMarked: boolean;
  startCanSlip: boolean;
  /**
   * `Aligners`, `Refinements`, `Refinements 2`, `Retainers`, `Night retainers`. No two share one. It is worded as it
   * is read, since a treatment is remembered across a change of language.
   */
  readonly name: string;
  isPlan: boolean;
  goals: Goals;
  /** How many nights in seven night retainers are to be worn. It is 7 for every other kind. */
  nightsPerWeek: number;
  /** Retainers have none, and an `alignerCount` of 0. */
  stints: readonly Stint[];
}

export type TimeOffEntry = TimeOff & { id: string };

export interface Treatment {
  plan: Plan;
  startDate: LocalDate;
  today: LocalDate;
  /** The zone that `today` is in. */
  zone: Zone;
  /** In order, beginning with the Plan. */
  series: readonly TreatmentSeries[];
  /** In order of their first days. */
  timeOff: readonly TimeOffEntry[];
  pauses: readonly PausedDays[];
  /** In order, the only dates on which the answer of `treatmentOn` can differ from the day before's. */
  turningDates: readonly LocalDate[];
}

interface TreatmentSources {
  planId: string;
  plan: Plan;
  stages?: readonly { data: Stage }[];
  series?: readonly { id: string; data: Series }[];
  timeOff?: readonly { id: string; data: TimeOff }[];
}

export type TreatmentRecords = Pick<Records, 'userId' | 'Plan' | 'Stage' | 'Series' | 'TimeOff'>;
type Moment = Pick<Occasion, 'now' | 'deviceZone'>;

export const SERIES_NAMES: Record<SeriesKind, Phrase> = {
  aligners: () => t('Refinements'),
  retainer: () => t('Retainers'),
  'night-retainer': () => t('Night retainers'),
};

const unknownKindName: Phrase = () => t('Further treatment');

/** Records with the same date go by id, so that every device orders them alike. */
function inDateOrder<Data>(
  rows: readonly { id: string; data: Data }[],
  dateOf: (data: Data) => LocalDate,
): (Data & { id: string })[] {
  return rows.map(({ id, data }) => ({ ...data, id })).sort((a, b) => (dateOf(a) + a.id < dateOf(b) + b.id ? -1 : 1));
}

function namesOf(series: readonly Series[]): Phrase[] {
  return series
    .map(({ kind }) => (isKnown(SERIES_KINDS, kind) ? SERIES_NAMES[kind] : unknownKindName))
    .map((name, index, names) => {
      const earlier = names.slice(0, index).filter((other) => other === name).length;
      return earlier === 0 ? name : () => `${name()} ${earlier + 1}`;
    });
}

function goalsOf({ kind, dailyGoalMin, goalHistory }: Series, plan: Plan): Goals {
  if (dailyGoalMin) return { dailyGoalMin, goalHistory };
  if (kind === 'night-retainer') return { dailyGoalMin: DEFAULT_NIGHT_GOAL_MIN };
  return { dailyGoalMin: plan.dailyGoalMin, goalHistory: plan.goalHistory };
}

function turningDatesOf(series: readonly TreatmentSeries[], timeOff: readonly TimeOff[]): LocalDate[] {
  const dates = new Set<LocalDate>();
  for (const { startDate, stints, goals } of series) {
    dates.add(startDate);
    for (const stint of stints) dates.add(stint.startDate);
    for (const { before } of goals.goalHistory ?? []) dates.add(before);
  }
  for (const { from, to } of timeOff) {
    dates.add(from);
    if (to) dates.add(addDays(to, 1));
  }
  return [...dates].sort();
}

/**
 * When the first of the `following` series begins. One that can slip waits for `ready`, but passes no fixed start.
 * Retainers that were added ahead for the 22nd begin on the 25th if the last aligner turns out to end then.
 */
function nextStart(following: readonly Series[], ready: LocalDate, pauses: readonly PausedDays[]): LocalDate | null {
  const next = following.at(0);
  if (!next?.startCanSlip) return next?.startDate ?? null;
  const slipped = fromDayNumber(afterWearing(Math.max(toDayNumber(next.startDate), toDayNumber(ready)), 0, pauses));
  const fixed = following.find(({ startCanSlip }) => !startCanSlip)?.startDate;
  return fixed && fixed < slipped ? fixed : slipped;
}

export function buildTreatment(sources: TreatmentSources, { now, deviceZone }: Moment): Treatment {
  const { planId, plan, stages = [] } = sources;
  const today = todayFor(plan, now, deviceZone);
  const zone = fixedZoneOf(plan) ?? deviceZone;
  const timeOff = inDateOrder(sources.timeOff ?? [], ({ from }) => from);
  const pauses = pausedDaysOf(timeOff, today);
  // One device can move the plan's start past a series that another added. Nothing begins before the plan.
  const later = inDateOrder(sources.series ?? [], ({ startDate }) => startDate).map((entry) =>
    entry.startDate < plan.startDate ? { ...entry, startDate: plan.startDate } : entry,
  );
  const names = [() => t('Aligners'), ...namesOf(later)];
  const entries: typeof later = [{ ...plan, id: planId, kind: 'aligners' }, ...later];

  const series: TreatmentSeries[] = [];
  for (const [index, entry] of entries.entries()) {
    const { id } = entry;
    const startDate = series.at(-1)?.until ?? entry.startDate;
    const kind = knownOr(SERIES_KINDS, entry.kind, 'retainer');
    const isPlan = index === 0;
    const own = stages.filter(({ data }) => (data.planId ?? planId) === id);
    const outline: StintSources = {
      startDate,
      alignerCount: kind === 'aligners' ? (entry.alignerCount ?? 1) : 0,
      defaultDays: entry.defaultDays ?? plan.defaultDays,
      joinedNumber: (isPlan && plan.joinedNumber) || 1,
      stages: new Map(own.map(({ data }) => [data.number, data])),
    };
    const planned = kind === 'aligners' ? stintsOf(outline, pauses, zone) : [];
    const until = nextStart(later.slice(index), planned.at(-1)?.endDate ?? startDate, pauses);
    series.push({
      ...outline,
      id,
      kind,
      until,
      isPlan,
      get name() {
        return names[index]();
      },
      startMarked: Boolean(entry.startMarked),
      startCanSlip: Boolean(entry.startCanSlip),
      goals: goalsOf(entry, plan),
      nightsPerWeek: (kind === 'night-retainer' && entry.nightsPerWeek) || EVERY_NIGHT,
      stints: endingOn(until, planned),
    });
  }
  const turningDates = turningDatesOf(series, timeOff);
  return { plan, startDate: plan.startDate, today, zone, series, timeOff, pauses, turningDates };
}

/** Null until there is a plan. It remembers nothing, and so suits records that may never be saved. */
export function treatmentFrom(records: TreatmentRecords, moment: Moment): Treatment | null {
  const [plan, stages, series] = [planOf(records), records.Stage.rows(), records.Series.rows()];
  return (
    plan && buildTreatment({ planId: records.userId, plan, stages, series, timeOff: records.TimeOff.rows() }, moment)
  );
}

const remembered = rememberLast<Treatment | null>();

/** Null until there is a plan. It is the same object until one of its records, the date or the zone changes. */
export function treatmentOf(records: TreatmentRecords, moment: Moment): Treatment | null {
  const plan = planOf(records);
  const { now, deviceZone } = moment;
  const inputs = [plan, records.Stage, records.Series, records.TimeOff, deviceZone, todayFor(plan, now, deviceZone)];
  return remembered(inputs, () => treatmentFrom(records, moment));
}
