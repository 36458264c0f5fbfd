import type { Plan } from '../records/plan';
import type { Records } from '../records/table';
import { addDays, type LocalDate } from '../time/dates';
import { fixedZoneOf, todayFor } from '../time/today';
import type { Instant } from '../time/units';
import type { Zone } from '../time/zones';
import { treatmentOn } from '../treatment/day';
import { type Treatment, treatmentOf, type TreatmentRecords, type TreatmentSeries } from '../treatment/treatment';
import { type Edges, edgesOf, wearDateAt } from './days/edges';
import { isOutMarker, type WearHistory } from '../records/history/history';

/** A history as seen from one moment and one place: all that a wear calculation needs. */
export interface WearView {
  history: WearHistory;
  treatment: Treatment;
  plan: Plan;
  now: Instant;
  deviceZone: Zone;
  /** Sets the edges of every day in fixed mode. Null in device mode, where each session's own zone does. */
  fixedZone: Zone | null;
  today: LocalDate;
  /** The day or night that is under way. With night retainers it is yesterday until noon. */
  currentDate: LocalDate;
  /** The date of the earliest wear, or null with none. */
  firstLogged: LocalDate | null;
  /** The first date that can count. */
  countedFrom: LocalDate;
  /** The one series that averages, charts and streaks keep to, or null for the whole treatment. */
  onlySeries: TreatmentSeries | null;
}

type Log = Pick<WearView, 'history' | 'treatment' | 'fixedZone'>;

function firstLoggedDate({ history, treatment, fixedZone }: Log): LocalDate | null {
  const session = history.find((candidate) => !isOutMarker(candidate));
  return session ? wearDateAt(treatment, session.start, fixedZone ?? session.zone) : null;
}

/** A first tap in the afternoon says nothing about that morning, so it must not make a missed day. */
function firstFairDate({ history, treatment, fixedZone }: Log, firstLogged: LocalDate): LocalDate {
  const edgesIn = (zone: Zone): Edges => edgesOf(treatment, firstLogged, fixedZone ?? zone);
  const first = history.find(({ start, zone }) => start >= edgesIn(zone).start);
  const isTooLate =
    first?.data.source === 'toggle' &&
    edgesIn(first.zone).end - first.start < treatmentOn(treatment, firstLogged).goalMs;
  return isTooLate ? addDays(firstLogged, 1) : firstLogged;
}

/** `countFrom` is the plan's, unless the caller wants to see what the other choice would give. */
export function buildWearView(
  history: WearHistory,
  treatment: Treatment,
  now: Instant,
  deviceZone: Zone,
  countFrom = treatment.plan.countFrom,
): WearView {
  const { plan, startDate } = treatment;
  const fixedZone = fixedZoneOf(plan);
  const log = { history, treatment, fixedZone };
  const today = todayFor(plan, now, deviceZone);
  const currentDate = wearDateAt(treatment, now, fixedZone ?? deviceZone);
  const firstLogged = firstLoggedDate(log);
  const began = firstLogged ? firstFairDate(log, firstLogged) : currentDate;
  const countedFrom = countFrom === 'first-log' && began > startDate ? began : startDate;
  return { ...log, plan, now, deviceZone, today, currentDate, firstLogged, countedFrom, onlySeries: null };
}

/** Null until there is a plan. */
export function wearViewOf(
  records: TreatmentRecords & Pick<Records, 'history'>,
  now: Instant,
  deviceZone: Zone,
): WearView | null {
  const treatment = treatmentOf(records, { now, deviceZone });
  return treatment && buildWearView(records.history, treatment, now, deviceZone);
}
