/** The time between sessions, and the one rule for which of it is a break. */
import type { LimitOfBreak } from '../../alerts/out-limits';
import { firstIndexWhere } from '../../search';
import { addDays, type LocalDate, toDayNumber } from '../../time/dates';
import { clockLength } from '../../time/format';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import type { Treatment } from '../../treatment/treatment';
import { edgesOf, reachOf, wearDateAt } from './edges';
import type { Session } from '../../records/history/history';
import { isEstimated } from '../certainty';
import type { WearView } from '../view';

/**
 * Only a `break` is counted or held to the out limit. The others are:
 * - `fumble`: under a minute, from a stray tap;
 * - `unlogged`: a day or more, which nobody logged and which would swamp every real break;
 * - `off-hours`: it begins or ends during a pause, or while retainers are worn only at night;
 * - `estimated`: beside wear that was filled in or imported, so its times are a guess.
 */
export type GapKind = 'break' | 'fumble' | 'unlogged' | 'off-hours' | 'estimated';

/** The time between two sessions. */
export interface Break {
  kind: GapKind;
  start: Instant;
  /** Now, for the break that is still running. */
  end: Instant;
  /** As every screen and report gives it. */
  lengthMs: number;
  /** The day on which it began, which is the only day that counts it. */
  date: LocalDate;
  /** Sets the date and hour of the break: where the aligners went back in, unless the plan fixes a zone. */
  zone: Zone;
  before: Session;
  /** Null while the aligners are still out. */
  after: Session | null;
}

const SHORTEST_DAY = 22 * HOUR;

function kindOf(treatment: Treatment, { start, end, date, zone, before, after }: Omit<Break, 'kind'>): GapKind {
  if (end - start < MINUTE) return 'fumble';
  const coversWhole = (day: LocalDate): boolean => {
    const edges = edgesOf(treatment, day, zone);
    return start <= edges.start && end >= edges.end;
  };
  if (end - start >= DAY || (end - start >= SHORTEST_DAY && [date, addDays(date, 1)].some(coversWhole))) {
    return 'unlogged';
  }
  const endDate = wearDateAt(treatment, end - 1, zone);
  if (!treatmentOn(treatment, date).overrunAlerts || !treatmentOn(treatment, endDate).overrunAlerts) return 'off-hours';
  const hasGuessedStart = isEstimated(before) && !before.data.outEventId;
  return after && (hasGuessedStart || isEstimated(after)) ? 'estimated' : 'break';
}

/** Every whole gap, in order, that has some of its time on these dates. Time before the first session is no gap. */
export function gapsBetween(view: WearView, first: LocalDate, last: LocalDate): Break[] {
  const { history, treatment, now, fixedZone, deviceZone } = view;
  const reach = reachOf(toDayNumber(first), toDayNumber(last));
  const gaps: Break[] = [];
  const add = (before: Session, after: Session | null): void => {
    const start = before.countedTo;
    const end = Math.min(after?.start ?? now, now);
    if (start >= end) return;
    const zone = fixedZone ?? after?.zone ?? deviceZone;
    const date = wearDateAt(treatment, start, zone);
    if (date > last || (date < first && end <= edgesOf(treatment, first, zone).start)) return;
    const gap: Break = { kind: 'break', start, end, lengthMs: clockLength(start, end), date, zone, before, after };
    gap.kind = kindOf(treatment, gap);
    gaps.push(gap);
  };

  let index = Math.max(0, firstIndexWhere(history, ({ countedTo }) => countedTo > reach.start) - 1);
  while (index > 0 && history[index].countedFrom === history[index].countedTo) index -= 1;
  let before: Session | undefined = history[index];
  for (index += 1; before && before.countedTo < reach.end; index += 1) {
    const session: Session | undefined = history[index];
    if (session && session.countedFrom === session.countedTo) continue;
    add(before, session ?? null);
    before = session;
  }
  return gaps;
}

export function isOverLimit(gap: Break, limitOf: LimitOfBreak): boolean {
  return gap.kind === 'break' && gap.end - gap.start > limitOf(gap) * MINUTE;
}
