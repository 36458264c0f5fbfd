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
const HIGHEST_FLOOR_HOURS = 20;
const BAR_SHARE_OF_SLOT = 0.68;
const WIDEST_BAR = 34;
/** A few minutes of wear must not look like none. */
const SHORTEST_BAR = 3;

function rounded(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A close-up starts a little under the lowest finished bar, since a good habit varies only in the last few hours. */
function closeUpFloorHours(bars: Bar[], averages: (number | null)[]): number {
  const finished = bars.map(({ wornMs, standing, average }) => (standing === 'running' && !average ? null : wornMs));
  const shown = [...finished, ...averages, ...bars.map(({ goalMs }) => goalMs)];
  const lowestMs = Math.min(...shown.map((ms) => ms || Infinity));
  return Math.max(0, Math.min(HIGHEST_FLOOR_HOURS, 2 * Math.floor((lowestMs / HOUR - 1) / 2)));
}

/** The axis grows past 24 hours for a day that travel or a clock change made longer. */
export function layOutChart(bars: Bar[], averages: (number | null)[], plot: Plot, closeUp = false): ChartLayout {
  const longestMs = Math.max(...bars.map(({ wornMs }) => wornMs ?? 0), ...averages.map((ms) => ms ?? 0));
  const topHours = Math.max(FULL_DAY_HOURS, Math.ceil(longestMs / HOUR));
  const floorHours = closeUp ? closeUpFloorHours(bars, averages) : 0;
  const spanHours = topHours - floorHours;
  const baseline = plot.top + plot.height;
  const slotWidth = plot.width / bars.length;
  const xAt = (slots: number): number => rounded(plot.left + slots * slotWidth);
  const yAt = (ms: number): number => rounded(baseline - ((ms / HOUR - floorHours) / spanHours) * plot.height);

  const columns = bars.map((bar, index) => {
    const height = bar.wornMs ? Math.max(SHORTEST_BAR, rounded(baseline - yAt(bar.wornMs))) : 0;
    return { bar, centre: xAt(index + 0.5), top: rounded(baseline - height), height };
  });
  const tickHours = 2 * Math.ceil(spanHours / 10);
  const ticks = Array.from({ length: Math.floor(spanHours / tickHours) + 1 }, (_, index) => {
    const hours = floorHours + index * tickHours;
    return { hours, y: yAt(hours * HOUR) };
  });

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

/** A bar with rounded shoulders, standing on the baseline. */
export function barPath({ centre, top, height }: Column, { baseline, barWidth }: ChartLayout): string {
  if (height === 0) return '';
  const radius = rounded(Math.min(5, barWidth / 2.5, height));
  const [left, right] = [rounded(centre - barWidth / 2), rounded(centre + barWidth / 2)];
  const shoulder = (rise: number): string => `a${radius} ${radius} 0 0 1 ${radius} ${rise}`;
  return `M${left} ${baseline}V${rounded(top + radius)}${shoulder(-radius)}H${rounded(right - radius)}${shoulder(radius)}V${baseline}Z`;
}
