import { laterOf, toDayNumber } from '../time/dates';
import { pausedDaysOf, unpausedDays } from './pauses';
import type { Stint } from './stints';
import type { Treatment, TreatmentSeries } from './treatment';

export interface ListedAligner {
  number: number;
  /** Null for an aligner that has no days. */
  stint: Stint | null;
  /** 1 for its first stint, and 2 after going back to it once. */
  turn: number;
  status: 'done' | 'now' | 'ahead' | 'skipped' | 'not worn';
  /** Without paused days. For one that is done, the days that it really had. */
  days: number;
}

export function withTurns({ stints }: TreatmentSeries): { stint: Stint; turn: number }[] {
  const turns = new Map<number, number>();
  return stints.map((stint) => {
    const turn = (turns.get(stint.number) ?? 0) + 1;
    turns.set(stint.number, turn);
    return { stint, turn };
  });
}

/** A series' stints in order, with the aligners that have no days in their places among them. */
export function alignerList({ today, timeOff }: Treatment, series: TreatmentSeries): ListedAligner[] {
  const pauses = pausedDaysOf(timeOff, today);
  const list = withTurns(series).map(({ stint, turn }): ListedAligner => {
    const { number, startDate, endDate, until } = stint;
    const isDone = until !== null && until <= today;
    const end = isDone ? until : laterOf(endDate, today);
    const days = unpausedDays(toDayNumber(startDate), toDayNumber(end), pauses);
    const status = isDone ? 'done' : startDate <= today ? 'now' : 'ahead';
    return { number, stint, turn, status, days };
  });
  const worn = new Set(list.map(({ number }) => number));
  for (let number = 1; number <= series.alignerCount; number += 1) {
    if (worn.has(number)) continue;
    const status = series.stages.get(number)?.skipped ? 'skipped' : 'not worn';
    const place = list.findLastIndex((listed) => listed.number < number) + 1;
    list.splice(place, 0, { number, stint: null, turn: 1, status, days: 0 });
  }
  return list;
}
