/** The time out in the timeline, and the one rule for which of it is a break. */
import { addDays, type LocalDate } from '../../time/dates';
import { clockLength } from '../../time/format';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import type { Treatment } from '../../treatment/treatment';
import { type Spell, spellsAround } from '../timeline/spells';
import type { WearView } from '../view';
import { edgesOf, reachOf, wearDateAt } from './edges';

/**
 * Only a `break` is counted or held to the out limit. The others are:
 * - `fumble`: under a minute, from a stray tap;
 * - `unlogged`: a day or more, which nobody logged and which would swamp every real break;
 * - `off-hours`: it begins or ends during a pause, or while retainers are worn only at night;
 * - `estimated`: at least one of its ends was assumed, answered for or imported;
 * - `untimed`: what an imported total leaves over, which was at no particular time.
 */
type GapKind = 'break' | 'fumble' | 'unlogged' | 'off-hours' | 'estimated' | 'untimed';

/** A spell of time out. One that is still running ends now. */
export interface Break extends Pick<Spell, 'from' | 'to' | 'startIsKnown' | 'endIsKnown'> {
  kind: GapKind;
  isRunning: boolean;
  /** As every screen and report gives it. */
  lengthMs: number;
  /** The day on which it began, which is the only day that counts it. */
  date: LocalDate;
  /** Sets the date and hour of the break: where the aligners went back in, unless the plan fixes a zone. */
  zone: Zone;
  /** When the spell before it began. */
  wornFrom: Instant;
}

export type LimitOfBreak = (gap: Pick<Break, 'from' | 'to' | 'isRunning' | 'wornFrom'>) => number;

const SHORTEST_DAY = 22 * HOUR;

function kindOf(treatment: Treatment, spell: Spell, to: Instant, date: LocalDate, zone: Zone): GapKind {
  const { from, grounds, startIsKnown, endIsKnown } = spell;
  if (to - from < MINUTE) return 'fumble';
  const coversWhole = (day: LocalDate): boolean => {
    const edges = edgesOf(treatment, day, zone);
    return from <= edges.from && to >= edges.to;
  };
  if (to - from >= DAY || (to - from >= SHORTEST_DAY && [date, addDays(date, 1)].some(coversWhole))) {
    return 'unlogged';
  }
  const endDate = wearDateAt(treatment, to - 1, zone);
  if (!treatmentOn(treatment, date).overrunAlerts || !treatmentOn(treatment, endDate).overrunAlerts) return 'off-hours';
  if (grounds === 'imported-total') return 'untimed';
  return startIsKnown && endIsKnown && grounds !== 'imported' ? 'break' : 'estimated';
}

/** Every whole gap, in order, that has some of its time on these dates. Time before the first tap is no gap. */
export function gapsBetween(view: WearView, first: LocalDate, last: LocalDate): Break[] {
  const { treatment, now, fixedZone } = view;
  const reach = reachOf(first, last);
  const gaps: Break[] = [];
  spellsAround(view, reach.from, reach.to).forEach((spell, index, spells) => {
    const { from, startIsKnown, endIsKnown } = spell;
    const to = Math.min(spell.to, now);
    if (spell.side !== 'out' || from >= to || to <= reach.from || from >= reach.to) return;
    const zone = fixedZone ?? spell.zone;
    const date = wearDateAt(treatment, from, zone);
    if (date > last || (date < first && to <= edgesOf(treatment, first, zone).from)) return;
    const kind = kindOf(treatment, spell, to, date, zone);
    const isRunning = spell.to > now;
    const lengthMs = clockLength(from, to);
    const wornFrom = spells[index - 1]?.from ?? from;
    gaps.push({ kind, from, to, isRunning, lengthMs, date, zone, wornFrom, startIsKnown, endIsKnown });
  });
  return gaps;
}

/** Whether the log and the timelines show it as a break. */
export function isListed({ kind }: Break): boolean {
  return kind === 'break' || kind === 'estimated';
}

export function isOverLimit(gap: Break, limitOf: LimitOfBreak): boolean {
  return gap.kind === 'break' && gap.to - gap.from > limitOf(gap) * MINUTE;
}
