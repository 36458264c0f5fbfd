import { t } from '../language';
import { notesWithin, type WearHistory } from '../records/history/history';
import { isOutMarker, sessionsWithin } from '../records/history/sessions';
import type { Plan } from '../records/plan';
import { type Edit, type Occasion, type Records, Refusal } from '../records/records';
import { rememberLast } from '../remember-last';
import { firstIndexWhere } from '../search';
import { addDays, type LocalDate } from '../time/dates';
import { fixedZoneOf, todayFor, type Zone } from '../time/zones';
import { fromIso, type Instant } from '../time/units';
import { hasNights, treatmentOn } from '../treatment/day';
import { type Treatment, treatmentOf, type TreatmentRecords, type TreatmentSeries } from '../treatment/treatment';
import { edgesOf, reachOf, wearDateAt } from './days/edges';
import { type Evidence, LEFT_RUNNING } from './timeline/facts';
import { wearState } from './timeline/state';

/** A history as seen from one moment and one place: all that a wear calculation needs. */
export interface WearView extends Evidence {
  plan: Plan;
  today: LocalDate;
  /** The day or night that is under way. With night retainers it is yesterday until noon, or until that sleep ends. */
  currentDate: LocalDate;
  /** The date of the earliest wear, or null with none. */
  firstLogged: LocalDate | null;
  /** The first date that can count. */
  countedFrom: LocalDate;
  /** The one series that averages, charts and streaks keep to, or null for the whole treatment. */
  onlySeries: TreatmentSeries | null;
}

type Log = Pick<Evidence, 'history' | 'treatment' | 'fixedZone'>;

/** The start of the first wear from a moment on, whatever the evidence for it. */
function nextWear({ history, fixedZone }: Log, after: Instant): { at: Instant; zone: Zone } | undefined {
  const { sessions, imports } = history;
  let index = firstIndexWhere(sessions, ({ countedTo }) => countedTo > after);
  while (index < sessions.length && isOutMarker(sessions[index])) index += 1;
  const starts = sessions.slice(index, index + 1).map(({ from, zone }) => ({ at: from, zone }));
  for (const { from, data } of notesWithin(history, after, starts[0]?.at ?? Infinity)) {
    if (data.kind !== 'confirmed' && data.parts.some(([side]) => side === 'in'))
      starts.push({ at: from, zone: data.zone });
  }
  for (const { data } of imports) {
    if (fromIso(data.toUtc) > after) starts.push({ at: fromIso(data.fromUtc), zone: data.zone });
  }
  const [first] = starts.sort((a, b) => a.at - b.at);
  return first && { at: Math.max(first.at, after), zone: fixedZone ?? first.zone };
}

/**
 * A first tap in the afternoon says nothing about that morning, so that day must not count as a missed one. If the
 * next day has no wear either, the tap was only a try-out, and the search begins again at the next wear.
 */
function firstFairDate(log: Log, currentDate: LocalDate): LocalDate {
  const { treatment } = log;
  for (let wear = nextWear(log, -Infinity); wear;) {
    const { at, zone } = wear;
    const date = wearDateAt(treatment, at, zone);
    const { goalMs, byNight } = treatmentOn(treatment, date);
    if (byNight || edgesOf(treatment, date, zone).to - at >= goalMs) return date;
    const next = addDays(date, 1);
    const { from, to } = edgesOf(treatment, next, zone);
    wear = nextWear(log, from);
    if (next >= currentDate || (wear && wear.at < to)) return next;
  }
  return currentDate;
}

/**
 * A night is not over while its sleep is still running. With an In at 23:00 and no Out, it would read 14 hours at 13:00,
 * and lift the averages until the waking is assumed. A sleep from 08:00 to 16:00 would count as a short night at noon.
 */
function dateUnderWay({ history, treatment, fixedZone }: Log, now: Instant, deviceZone: Zone): LocalDate {
  const dateOf = (at: Instant): LocalDate => wearDateAt(treatment, at, fixedZone ?? deviceZone);
  const state = hasNights(treatment) ? wearState(history) : null;
  const night =
    state?.side === 'in' && state.since < now && now - state.since <= LEFT_RUNNING.night && dateOf(state.since);
  return night && treatmentOn(treatment, night).byNight ? night : dateOf(now);
}

const remembered = rememberLast<{ firstLogged: LocalDate | null; began: LocalDate }>();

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
  const currentDate = dateUnderWay(log, now, deviceZone);
  const { firstLogged, began } = remembered([history, treatment, currentDate], () => {
    const first = nextWear(log, -Infinity);
    const date = first ? wearDateAt(treatment, first.at, first.zone) : null;
    // Wear that reaches into the unread archive shows that logging began before any date that can be asked about.
    const isCutOff = date && sessionsWithin(history, -Infinity, history.loadedFrom + 1).length > 0;
    return { firstLogged: date, began: isCutOff ? date : firstFairDate(log, currentDate) };
  });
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

export function viewForEdit(records: Records, { now, deviceZone }: Occasion): WearView {
  const view = wearViewOf(records, now, deviceZone);
  if (!view) throw new Refusal(t('Set up your plan first.'));
  return view;
}

/** An edit that is chosen by how the wear stands when it runs. */
export function fromView(choose: (view: WearView, records: Records, occasion: Occasion) => Edit): Edit {
  return (records, occasion) => choose(viewForEdit(records, occasion), records, occasion)(records, occasion);
}

/** The app opens on its recent weeks. Asking for the wear of an earlier date fails until the rest has been read. */
export function isLoaded({ history }: Pick<WearView, 'history'>, date: LocalDate): boolean {
  return reachOf(date).from >= history.loadedFrom;
}
