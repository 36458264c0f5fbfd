/** Where a chart's bars and lines go. The screen and the printed report both draw from this. */
import { t } from '../../language';
import { HOUR } from '../../time/units';
import { textWidth } from '../../wording';
import type { Bar } from '../periods/bars';
import { rounded } from '../numbers';
import { drawnMs, hourScale } from './scale';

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

interface Level {
  hours: number;
  label: string;
  y: number;
}

/** Words centred on `x`, standing on `y`. */
export interface Caption {
  x: number;
  y: number;
  text: string;
}

export interface ChartLayout {
  plot: Plot;
  slotWidth: number;
  barWidth: number;
  baseline: number;
  columns: Column[];
  ticks: Level[];
  lowerFold: Level | null;
  upperFold: Level | null;
  goalPath: string;
  averagePath: string;
  /** The last point of the average line, which also shows a line of one point. */
  averageEnd: { x: number; y: number } | null;
}

const BAR_SHARE_OF_SLOT = 0.68;
const WIDEST_BAR = 34;
/** A few minutes of wear must not look like none. */
const SHORTEST_BAR = 3;
const AXIS_LETTERS = 5;

/** The first of the wordings that has room. */
export function fittingText(wordings: string[], width: number, fontSize: number): string | undefined {
  return wordings.find((text) => textWidth(text, fontSize) <= width);
}

/**
 * No axis of hours suits both a day of 22 h and a night of 8 h. A chart that has both raises every bar until its goal
 * lies on one line, and its axis reads from that line: a day of 21 h and a night of 7 h both reach -1 h.
 */
function sharedGoalHours(bars: Bar[]): number | null {
  const isMixed = bars.some(({ byNight }) => byNight !== bars[0].byNight);
  return isMixed ? Math.ceil(Math.max(...bars.map(({ goalMs }) => goalMs)) / HOUR) : null;
}

/** Where the word for hours is too wide for the axis, as `24小时` is, the one from the bars stands in. */
function hoursOnAxis(hours: number): string {
  const hasRoom = textWidth(t('{hours} h', { hours: 24 }), 1) <= AXIS_LETTERS * textWidth('0', 1);
  return hasRoom ? t('{hours} h', { hours }) : t('{hours}h', { hours, context: 'hours, over a narrow bar' });
}

function axisLabel(hours: number, goalHours: number | null): string {
  if (goalHours === null) return hoursOnAxis(hours);
  return hours === goalHours ? t('Goal') : (hours > goalHours ? '+' : '−') + hoursOnAxis(Math.abs(hours - goalHours));
}

export function layOutChart(own: Bar[], ownAverages: (number | null)[], plot: Plot, closeUp = false): ChartLayout {
  const goalHours = sharedGoalHours(own);
  const lifts = own.map(({ goalMs }) => (goalHours === null ? 0 : goalHours * HOUR - goalMs));
  const lifted = (ms: number | null, index: number): number | null => ms && ms + lifts[index];
  const bars = own.map((bar, i) => ({ ...bar, wornMs: lifted(bar.wornMs, i), goalMs: bar.goalMs + lifts[i] }));
  const averages = ownAverages.map(lifted);
  const scale = hourScale(bars, averages, closeUp);
  const baseline = plot.top + plot.height;
  const slotWidth = plot.width / bars.length;
  const xAt = (slots: number): number => rounded(plot.left + slots * slotWidth);
  const yAt = (ms: number): number => rounded(baseline - scale.shareAt(ms) * plot.height);
  const levelAt = (hours: number): Level => ({ hours, label: axisLabel(hours, goalHours), y: yAt(hours * HOUR) });

  const columns = bars.map((bar, index) => {
    const ms = drawnMs(bar);
    const height = ms > 0 ? Math.max(SHORTEST_BAR, rounded(baseline - yAt(ms))) : 0;
    return { bar: own[index], centre: xAt(index + 0.5), top: rounded(baseline - height), height };
  });

  const steps = bars.map(({ goalMs }, index) =>
    index > 0 && goalMs !== bars[index - 1].goalMs ? `H${xAt(index)}V${yAt(goalMs)}` : '',
  );
  const points = averages.map((ms, index) => (ms === null ? null : { x: xAt(index + 0.5), y: yAt(ms) }));
  // The line steps over nights off. With three nights a week it would otherwise be only dots.
  const joinsLast = (index: number): boolean => {
    const last = bars.slice(0, index).findLastIndex(({ leftOut }) => leftOut !== 'night-off');
    return !!points[last] && bars[last].byNight === bars[index].byNight;
  };

  return {
    plot,
    slotWidth,
    barWidth: rounded(Math.min(WIDEST_BAR, slotWidth * BAR_SHARE_OF_SLOT)),
    baseline,
    columns,
    // Further down, a night would have less than no wear. Further up, the axis has no room for the plus of `+23 h`.
    ticks: scale.ticks
      .filter((hours) => hours * HOUR >= Math.max(...lifts) && hours < (goalHours ?? Infinity) + 10)
      .map(levelAt),
    lowerFold: scale.lowerFold === null ? null : levelAt(scale.lowerFold),
    upperFold: scale.upperFold === null ? null : levelAt(scale.upperFold),
    goalPath: `M${xAt(0)} ${yAt(bars[0].goalMs)}${steps.join('')}H${xAt(bars.length)}`,
    averagePath: points.map((at, index) => (at ? `${joinsLast(index) ? 'L' : 'M'}${at.x} ${at.y}` : '')).join(''),
    averageEnd: points.findLast((point) => point !== null) ?? null,
  };
}
