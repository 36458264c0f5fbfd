/**
 * Works out when each aligner of one series is worn.
 *
 * The starts that the wearer marked are facts. After each of them the aligners follow in order, each for its days,
 * until the next fact. Going back is one more such fact, which is how an aligner comes to have a second stint.
 */
import type { Stage } from '../records/plan';
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { fromIso } from '../time/units';
import { dateAt, type Zone } from '../time/zones';
import { afterWearing, type PausedDays } from './pauses';

/** One unbroken run of days on one aligner. It has at least one day. */
export interface Stint {
  number: number;
  startDate: LocalDate;
  /** The day of the next change or, for the last aligner, the day on which the series is complete. */
  endDate: LocalDate;
  /** The first day on something else. That is `endDate`, but the last aligner stays in until a next series, if any. */
  until: LocalDate | null;
  /** As planned. Marks, holds and pauses can make the stint itself longer or shorter. */
  wearDays: number;
  /** The wearer marked this start, so it no longer moves. */
  startMarked: boolean;
  /** The wearer chose a date to keep it until, which takes the place of its days. */
  held: boolean;
  /** The day on which its change came due, if the wearer joined on or after it with this one still in. */
  overdueSince: LocalDate | null;
  /** It lies before the wearer joined, so its dates are a guess. */
  estimated: boolean;
}

export interface StintSources {
  startDate: LocalDate;
  alignerCount: number;
  defaultDays: number;
  joinedNumber: number;
  stages: ReadonlyMap<number, Stage>;
}

interface KnownStart {
  number: number;
  day: DayNumber;
  by: 'series' | 'mark' | 'restart';
}

/** The date marked for leaving a stage. The zone dates a mark that holds only an instant. */
export function leftOn(stage: Stage | undefined, zone: Zone): LocalDate | null {
  return stage?.changedAt ? (stage.changedOn ?? dateAt(fromIso(stage.changedAt), zone)) : null;
}

/** In date order. Sync can bring marks that contradict each other, and then the one with the earlier date stands. */
function knownStarts({ startDate, alignerCount, stages }: StintSources, zone: Zone): KnownStart[] {
  const claimed: KnownStart[] = [];
  for (const [number, stage] of stages) {
    const left = leftOn(stage, zone);
    if (left) claimed.push({ number: number + 1, day: toDayNumber(left), by: 'mark' });
    for (const date of stage.restartedOn ?? []) claimed.push({ number, day: toDayNumber(date), by: 'restart' });
  }
  claimed.sort((a, b) => a.day - b.day || Number(a.by === 'mark') - Number(b.by === 'mark') || a.number - b.number);

  const starts: KnownStart[] = [{ number: 1, day: toDayNumber(startDate), by: 'series' }];
  for (const start of claimed) {
    const last = starts[starts.length - 1];
    const isInOrder = start.day > last.day && (start.by === 'restart' || start.number > last.number);
    if (isInOrder && start.number <= alignerCount) starts.push(start);
  }
  return starts;
}

/** The aligners worn from a known start up to `last`. One that was marked as started is worn, even if also skipped. */
function numbersFrom({ number: first, by }: KnownStart, last: number, { stages }: StintSources): number[] {
  const numbers: number[] = [];
  for (let number = first; number <= last; number += 1) {
    if (!stages.get(number)?.skipped || (number === first && by !== 'series')) numbers.push(number);
  }
  return numbers.length > 0 ? numbers : [first];
}

function stintsFrom(
  known: KnownStart,
  next: KnownStart | undefined,
  sources: StintSources,
  pauses: readonly PausedDays[],
): Stint[] {
  const numbers = numbersFrom(known, next ? next.number - 1 : sources.alignerCount, sources);
  const estimated = next !== undefined && known.by === 'series' && next.number <= sources.joinedNumber;
  const stints: Stint[] = [];
  let start = known.day;
  numbers.forEach((number, index) => {
    const stage = sources.stages.get(number);
    const startDate = fromDayNumber(start);
    const wearDays = stage?.wearDays ?? sources.defaultDays;
    const keptUntil = stage?.keptUntil?.find((date) => date > startDate);
    const following = numbers.length - 1 - index;

    let end = keptUntil ? afterWearing(toDayNumber(keptUntil), 0, pauses) : afterWearing(start, wearDays, pauses);
    const stillIn = !keptUntil && stage?.stillInOn ? toDayNumber(stage.stillInOn) : -Infinity;
    const overdueSince = end <= stillIn ? fromDayNumber(end) : null;
    if (overdueSince) end = afterWearing(stillIn + 1, 0, pauses);
    if (estimated && !stage?.daysEdited) end = start + Math.round((next.day - start) / (following + 1));
    // The next known start cannot move: the aligner before it takes any spare days, and the others leave a day each.
    if (next) end = following === 0 ? next.day : Math.min(end, next.day - following);
    if (end <= start) return;

    const endDate = fromDayNumber(end);
    const startMarked = index === 0 && known.by !== 'series';
    const held = keptUntil !== undefined;
    stints.push({
      number,
      startDate,
      endDate,
      until: endDate,
      wearDays,
      startMarked,
      held,
      overdueSince,
      estimated,
    });
    start = end;
  });
  return stints;
}

/** Null before the first. */
export function stintOn(stints: readonly Stint[], date: LocalDate): Stint | null {
  return stints.findLast(({ startDate }) => startDate <= date) ?? null;
}

/** In order and with no gap, from the series' start until its last aligner has had its days. */
export function stintsOf(sources: StintSources, pauses: readonly PausedDays[], zone: Zone): Stint[] {
  return knownStarts(sources, zone).flatMap((known, index, starts) =>
    stintsFrom(known, starts[index + 1], sources, pauses),
  );
}

/** Leaves out those that the next series replaces, and keeps the last one in until that series begins. */
export function endingOn(until: LocalDate | null, planned: readonly Stint[]): Stint[] {
  const stints = planned.filter(({ startDate }) => until === null || startDate < until);
  const last = stints.pop();
  return last ? [...stints, { ...last, until, endDate: until && until < last.endDate ? until : last.endDate }] : [];
}
