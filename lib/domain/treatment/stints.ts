/**
 * Works out when each aligner of one series is worn.
 *
 * The starts that the wearer marked are facts. Every other date is the plan's guess, worked out here and never stored:
 * after a marked start the aligners follow in order, each for its days, until the next marked start. That one cannot
 * move, so the aligner before it takes any spare days, and one that there is no room for has none.
 *
 * With 7 days each, and 14 marked on 3 January:
 *   nothing more        14 from the 3rd, 15 from the 10th, 16 from the 17th
 *   16 marked on the 20th   14, then 15 from the 10th to the 19th
 *   16 marked on the 9th    14 until then, and 15 has no days
 *   back to 13 on the 12th  14 until then, since nobody said that 15 went in; then 13, 14 and 15 in order
 */
import type { Stage } from '../records/plan';
import { type DayNumber, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { fromIso } from '../time/units';
import { dateAt, type Zone } from '../time/zones';
import { afterWearing, type PausedDays } from './pauses';

/** One unbroken run of days on one aligner. It has at least one day. */
export interface Stint {
  number: number;
  /** 1 for the aligner's first stint, and 2 after going back to it once. */
  turn: number;
  startDate: LocalDate;
  /** The day of the next change or, for the last aligner, the day on which the series is complete. */
  endDate: LocalDate;
  /** The first day on something else. That is `endDate`, but the last aligner stays in until a next series, if any. */
  until: LocalDate | null;
  /** As planned. Marks, holds and pauses can make the stint itself longer or shorter. */
  wearDays: number;
  /** The wearer marked this start, so it no longer moves. */
  startMarked: boolean;
  /** The wearer has said that it was in: it begins the series, or they marked it, kept it or named it. */
  confirmed: boolean;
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
  date: LocalDate;
  by: 'series' | 'mark' | 'restart';
}

/** From one known start to the next, if there is one. */
interface Run {
  known: KnownStart;
  next: KnownStart | undefined;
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
    if (left) claimed.push({ number: number + 1, date: left, by: 'mark' });
    for (const date of stage.restartedOn ?? []) claimed.push({ number, date, by: 'restart' });
  }
  const restartsFirst = (a: KnownStart, b: KnownStart): number => Number(a.by === 'mark') - Number(b.by === 'mark');
  claimed.sort((a, b) => (a.date === b.date ? restartsFirst(a, b) || a.number - b.number : a.date < b.date ? -1 : 1));

  const starts: KnownStart[] = [{ number: 1, date: startDate, by: 'series' }];
  for (const start of claimed) {
    const last = starts[starts.length - 1];
    const isInOrder = start.date > last.date && (start.by === 'restart' || start.number > last.number);
    if (isInOrder && start.number <= alignerCount) starts.push(start);
  }
  return starts;
}

/** The latest day of the run on which the wearer said that this aligner was in. */
function confirmedIn({ known, next }: Run, stage: Stage | undefined): LocalDate | undefined {
  return stage?.confirmedOn?.findLast((date) => date >= known.date && (!next || date < next.date));
}

/** The aligners of a run. One that the wearer says was in is among them, even if it is also skipped. */
function numbersIn(run: Run, { stages, alignerCount }: StintSources): number[] {
  const { known, next } = run;
  let last = next ? next.number - 1 : alignerCount;
  // Before going back, the wearer had come as far as the aligner that they went back from.
  if (next?.by === 'restart') {
    for (let number = next.number; number <= alignerCount; number += 1) {
      if (confirmedIn(run, stages.get(number))) last = number;
    }
  }
  const numbers: number[] = [];
  for (let number = known.number; number <= last; number += 1) {
    const stage = stages.get(number);
    const isMarked = number === known.number && known.by !== 'series';
    if (!stage?.skipped || isMarked || confirmedIn(run, stage)) numbers.push(number);
  }
  return numbers.length > 0 ? numbers : [known.number];
}

/**
 * A pause moves the end of a hold as it does any later change, unless the wearer chose the date with it in view.
 * Kept until the 20th, an aligner is changed on the 25th if five days before that are then paused. Had they been paused
 * first, it would still be the 20th. `lastHold` tells the two apart.
 */
function endOfHold({ lastHold }: Stage, start: DayNumber, until: LocalDate, pauses: readonly PausedDays[]): DayNumber {
  const chosen = afterWearing(toDayNumber(until), 0, pauses);
  if (lastHold?.until !== until) return chosen;
  return Math.max(chosen, afterWearing(start, toDayNumber(until) - start - lastHold.pausedDays, pauses));
}

/** Each stint begins where the one before it ends. Its end is decided in four steps, each of which overrules the last. */
function addStintsOf(run: Run, sources: StintSources, pauses: readonly PausedDays[], stints: Stint[]): void {
  const { known, next } = run;
  const numbers = numbersIn(run, sources);
  const limit = next ? toDayNumber(next.date) : Infinity;
  const estimated = next !== undefined && known.by === 'series' && next.number <= sources.joinedNumber;
  let start = toDayNumber(known.date);
  for (const [index, number] of numbers.entries()) {
    const stage = sources.stages.get(number);
    const startDate = fromDayNumber(start);
    const wearDays = stage?.wearDays ?? sources.defaultDays;
    const following = numbers.length - 1 - index;
    const keptUntil = stage?.keptUntil?.find((date) => date > startDate && (!next || date <= next.date));
    const confirmedOn = confirmedIn(run, stage);

    // 1. It has its days, or lasts until the date that the wearer chose.
    let end = keptUntil ? endOfHold(stage!, start, keptUntil, pauses) : afterWearing(start, wearDays, pauses);
    // 2. It covers a day on which the wearer said that it was in, even if its own days had run out.
    const stillIn = confirmedOn ?? (keptUntil ? null : stage?.stillInOn);
    const hasRunOut = following > 0 && stillIn && end <= toDayNumber(stillIn);
    const overdueSince = hasRunOut && !confirmedOn ? fromDayNumber(end) : null;
    if (hasRunOut) end = afterWearing(toDayNumber(stillIn) + 1, 0, pauses);
    // 3. The aligners from before the wearer joined share that time evenly.
    if (estimated && !stage?.daysEdited) end = start + Math.round((limit - start) / (following + 1));
    // 4. None passes the next known start, and the last one reaches it.
    if (end > limit || (next && following === 0)) end = limit;
    if (end <= start) continue;

    const endDate = fromDayNumber(end);
    const held = keptUntil !== undefined;
    stints.push({
      number,
      turn: stints.filter((earlier) => earlier.number === number).length + 1,
      startDate,
      endDate,
      until: endDate,
      wearDays,
      startMarked: index === 0 && known.by !== 'series',
      confirmed: index === 0 || held || (confirmedOn !== undefined && confirmedOn >= startDate),
      held,
      overdueSince,
      estimated,
    });
    start = end;
  }
}

/** Null before the first. */
export function stintOn(stints: readonly Stint[], date: LocalDate): Stint | null {
  return stints.findLast(({ startDate }) => startDate <= date) ?? null;
}

/** In order and with no gap, from the series' start until its last aligner has had its days. */
export function stintsOf(sources: StintSources, pauses: readonly PausedDays[], zone: Zone): Stint[] {
  const stints: Stint[] = [];
  const starts = knownStarts(sources, zone);
  starts.forEach((known, index) => addStintsOf({ known, next: starts[index + 1] }, sources, pauses, stints));
  return stints;
}

/** Leaves out those that the next series replaces, and keeps the last one in until that series begins. */
export function endingOn(until: LocalDate | null, planned: readonly Stint[]): Stint[] {
  const stints = planned.filter(({ startDate }) => until === null || startDate < until);
  const last = stints.pop();
  return last ? [...stints, { ...last, until, endDate: until && until < last.endDate ? until : last.endDate }] : [];
}
