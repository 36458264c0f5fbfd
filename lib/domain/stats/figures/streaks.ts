import { countedDays } from '../../wear/days/averages';
import { type DayTotal, dayTotalOn } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { dayBar } from '../periods/bars';
import { runsOf } from '../periods/periods';

/** Each is a run of counted days with the goal met, and is empty when there is none. */
interface Streaks {
  current: DayTotal[];
  /** The latest of the longest. */
  best: DayTotal[];
}

/** A day that does not count, or that travel made too short, neither extends a streak nor breaks one. */
export function streaksIn(counted: DayTotal[]): Streaks {
  const fair = counted.filter(({ isCutShort }) => !isCutShort);
  const runs = runsOf(fair, ({ met }) => met).filter(([{ met }]) => met);
  return {
    current: fair.at(-1)?.met ? runs[runs.length - 1] : [],
    best: runs.reduce((best, run) => (run.length >= best.length ? run : best), []),
  };
}

/** Today adds to a streak once it is met, and cannot end one while it is running. */
export function streaksOf(view: WearView): Streaks {
  const counted = countedDays(view, view.countedFrom, view.today);
  const running = dayTotalOn(view, view.currentDate);
  return streaksIn(running.met && !dayBar(view, running).leftOut ? [...counted, running] : counted);
}
