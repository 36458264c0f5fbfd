/** The rows of the Treatment screen. */
import { laterOf } from '../time/dates';
import { unpausedDays } from './pauses';
import type { Stint } from './stints';
import type { Treatment, TreatmentSeries } from './treatment';

/** This many aligners on each side of the current one always have rows of their own. */
const NEIGHBOURS = 2;
const FEWEST_FOLDED = 3;

export interface ListedAligner {
  number: number;
  /** Null for an aligner that has no days. */
  stint: Stint | null;
  status: 'done' | 'now' | 'ahead' | 'skipped' | 'no days';
  /** Without paused days. For one that is done, the days that it really had. */
  days: number;
}

/** A series' stints in order, with the aligners that have no days in their places among them. */
export function alignerList(treatment: Treatment, series: TreatmentSeries): ListedAligner[] {
  const { today } = treatment;
  const list = series.stints.map((stint): ListedAligner => {
    const { number, startDate, endDate, until } = stint;
    const isDone = until !== null && until <= today;
    const days = unpausedDays(treatment, startDate, isDone ? until : laterOf(endDate, today));
    const status = isDone ? 'done' : startDate <= today ? 'now' : 'ahead';
    return { number, stint, status, days };
  });
  const worn = new Set(list.map(({ number }) => number));
  for (let number = 1; number <= series.alignerCount; number += 1) {
    if (worn.has(number)) continue;
    const status = series.stages.get(number)?.skipped ? 'skipped' : 'no days';
    const place = list.findLastIndex((listed) => listed.number < number) + 1;
    list.splice(place, 0, { number, stint: null, status, days: 0 });
  }
  return list;
}

function apart(run: ListedAligner[]): ListedAligner[][] {
  return run.map((aligner) => [aligner]);
}

function fold(run: ListedAligner[]): ListedAligner[][] {
  return run.length >= FEWEST_FOLDED ? [run] : apart(run);
}

/** Splits the list into rows. Those far from today share one on each side, if there are enough to be worth it. */
export function folded(list: ListedAligner[]): ListedAligner[][] {
  const now = list.findIndex(({ status }) => status === 'now');
  const done = list.findLastIndex(({ status }) => status === 'done') + 1;
  // A series that is over has no aligner of its own to show, and one still to come shows its first few.
  const first = now >= 0 ? Math.max(0, now - NEIGHBOURS) : done;
  const end = now < 0 && done > 0 ? done : Math.max(0, now) + NEIGHBOURS + 1;
  return [...fold(list.slice(0, first)), ...apart(list.slice(first, end)), ...fold(list.slice(end))];
}
