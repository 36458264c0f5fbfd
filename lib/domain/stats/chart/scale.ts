/**
 * The hour axis of a chart. On an even 0 to 24 h axis, 21 h and 22 h look alike. So a close-up gives most of the height
 * to the hours around the goal, and squeezes the rest beyond a marked fold. No bar is ever cut off.
 */
import { HOUR } from '../../time/units';
import { type Bar, isBlank, isVerdict } from '../periods/bars';

interface HourScale {
  /** How far up the plot a duration lies, from 0 to 1. */
  shareAt(ms: number): number;
  ticks: number[];
  /** The hours below and above which the axis is squeezed. */
  lowerFold: number | null;
  upperFold: number | null;
}

const FULL_DAY_HOURS = 24;
/** How far from the goal the close-up reaches. */
const HOURS_FROM_GOAL = { least: 2, most: 6 };
const SQUEEZED_SHARE = { lower: 0.27, upper: 0.12 };
const MOST_STEPS = 6;

export function drawnMs(bar: Bar): number {
  return isBlank(bar) ? 0 : (bar.wornMs ?? 0);
}

function evenTicks(from: number, to: number): number[] {
  const step = [1, 2, 3, 6].find((hours) => (to - from) / hours <= MOST_STEPS) ?? 12;
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);
}

/** The whole hours that hold the goal and the middle half of the finished bars. */
function hoursOfInterest(bars: Bar[]): { low: number; high: number } {
  const goals = bars.map(({ goalMs }) => goalMs / HOUR);
  const [lowestGoal, highestGoal] = [Math.floor(Math.min(...goals)), Math.ceil(Math.max(...goals))];
  const worn = bars
    .filter(({ standing, average, wornMs }) => wornMs && (isVerdict(standing) || average))
    .map((bar) => drawnMs(bar) / HOUR)
    .sort((a, b) => a - b);
  const quantile = (share: number): number => worn[Math.round((worn.length - 1) * share)] ?? lowestGoal;

  const high = Math.min(FULL_DAY_HOURS, Math.max(highestGoal + HOURS_FROM_GOAL.least, Math.ceil(quantile(0.75))));
  const isNear = (hours: number): boolean => hours > lowestGoal - HOURS_FROM_GOAL.most;
  // When most bars are far under the goal, a close-up of the goal would show nothing.
  const lowestUsual = isNear(quantile(0.5))
    ? (worn.find((hours) => hours >= quantile(0.25) && isNear(hours)) ?? high)
    : 0;
  return { low: Math.min(lowestGoal - HOURS_FROM_GOAL.least, Math.ceil(lowestUsual) - 1), high };
}

/** The axis grows past 24 hours for a day that travel or a clock change made longer. */
export function hourScale(bars: Bar[], averages: (number | null)[], closeUp: boolean): HourScale {
  const { low, high } = hoursOfInterest(bars);
  const drawn = [...bars.map((bar) => Math.max(drawnMs(bar), bar.goalMs)), ...averages.map((ms) => ms ?? 0)];
  const top = Math.max(high, Math.ceil(Math.max(...drawn) / HOUR));
  const lowerFold = closeUp && low / high > SQUEEZED_SHARE.lower ? low : null;
  const upperFold = closeUp && top > high + 1 && (lowerFold !== null || top > 1.5 * high) ? high : null;

  const [from, to] = [lowerFold ?? 0, upperFold ?? top];
  const [fromShare, toShare] = [lowerFold ? SQUEEZED_SHARE.lower : 0, upperFold ? 1 - SQUEEZED_SHARE.upper : 1];
  const shareAt = (ms: number): number => {
    const hours = ms / HOUR;
    if (hours < from) return (fromShare * hours) / from;
    if (hours > to) return toShare + ((1 - toShare) * (hours - to)) / (top - to);
    return fromShare + ((toShare - fromShare) * (hours - from)) / (to - from);
  };
  const ticks = [...(lowerFold ? [0] : []), ...evenTicks(from, to), ...(upperFold ? [top] : [])];
  return { shareAt, ticks, lowerFold, upperFold };
}
