import { HOUR } from '../time/units';
import type { Bar } from './bars';

export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Column {
  bar: Bar;
  centre: number;
  top: number;
  height: number;
}

/** Where everything goes. The screen and the printed report both draw from this. */
export interface ChartLayout {
  slotWidth: number;
  barWidth: number;
  baseline: number;
  columns: Column[];
  ticks: { hours: number; y: number }[];
  goalPath: string;
  averagePath: string;
  /** The last point of the average line, which also shows a line of one point. */
  averageEnd: { x: number; y: number } | null;
}

const FULL_DAY_HOURS = 24;
const TICK_HOURS = 6;
const BAR_SHARE_OF_SLOT = 0.68;
const WIDEST_BAR = 34;
/** A few minutes of wear must not look like none. */
const SHORTEST_BAR = 3;

function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Bars start at zero, and the axis grows past 24 hours for a day that travel or a clock change made longer. */
export function layOutChart(bars: Bar[], averages: (number | null)[], plot: Plot): ChartLayout {
  const longestMs = Math.max(...bars.map(({ wornMs }) => wornMs ?? 0), ...averages.map((ms) => ms ?? 0));
  const topHours = Math.max(FULL_DAY_HOURS, Math.ceil(longestMs / HOUR));
  const baseline = plot.top + plot.height;
  const slotWidth = plot.width / bars.length;
  const xAt = (slots: number): number => rounded(plot.left + slots * slotWidth);
  const yAt = (ms: number): number => rounded(baseline - (ms / (topHours * HOUR)) * plot.height);

  const columns = bars.map((bar, index) => {
    const height = bar.wornMs ? Math.max(SHORTEST_BAR, rounded(baseline - yAt(bar.wornMs))) : 0;
    return { bar, centre: xAt(index + 0.5), top: rounded(baseline - height), height };
  });
  const ticks = Array.from({ length: Math.floor(topHours / TICK_HOURS) + 1 }, (_, index) => ({
    hours: index * TICK_HOURS,
    y: yAt(index * TICK_HOURS * HOUR),
  }));

  const steps = bars.map(({ goalMs }, index) =>
    index > 0 && goalMs !== bars[index - 1].goalMs ? `H${xAt(index)}V${yAt(goalMs)}` : '',
  );
  const goalPath = `M${xAt(0)} ${yAt(bars[0].goalMs)}${steps.join('')}H${xAt(bars.length)}`;

  const points = averages.map((ms, index) => (ms === null ? null : { x: xAt(index + 0.5), y: yAt(ms) }));
  const averagePath = points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
  const averageEnd = points.filter((point) => point !== null).at(-1) ?? null;

  const barWidth = rounded(Math.min(WIDEST_BAR, slotWidth * BAR_SHARE_OF_SLOT));
  return { slotWidth, barWidth, baseline, columns, ticks, goalPath, averagePath, averageEnd };
}

/** The tick that marks a met goal by shape as well as colour, near the foot of its bar. */
export function tickMarkPath({ centre }: Column, { baseline, barWidth }: ChartLayout): string {
  const unit = Math.min(1, barWidth / 13);
  const [dip, rise] = [rounded(2.4 * unit), rounded(4.8 * unit)];
  return `M${rounded(centre - 3.6 * unit)} ${baseline - 10}l${dip} ${dip}l${rise} -${rise}`;
}
