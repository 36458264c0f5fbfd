import type { Plot } from '@/lib/domain/stats/chart/layout';
import { durationWidth } from '@/lib/domain/time/format';
import { space, typography } from '@/theme';

export interface ChartFrame {
  /** The same for every tab, so that changing tab moves nothing else on the screen. */
  height: number;
  plot: Plot;
  /** The selected bar's figure, above the plot. */
  readout: { width: number; height: number };
  /** The heights of the bands under the plot. */
  foot: { labels: number; band: number };
}

const AXIS_WIDTH = 30;
const READOUT_PADDING = 20;

/** About what the title, the cards, the chart's own labels and the tab bar take of the first screen. */
const TAKEN_HEIGHT = 640;

/** On a phone the plot gives up some height to a notch and a home bar, so that its key stays above the tab bar. */
function fullPlotHeight(width: number, safeHeight: number): number {
  return width > 480 ? 240 : Math.max(124, Math.min(168, safeHeight - TAKEN_HEIGHT));
}

export function chartFrame(width: number, safeHeight: number, textScale: number, hasBand: boolean): ChartFrame {
  const readout = {
    width: (durationWidth(typography.small.fontSize) + READOUT_PADDING) * textScale,
    height: 20 * textScale,
  };
  const foot = { labels: 34 * textScale, band: 22 * textScale };
  const [left, top] = [AXIS_WIDTH * textScale, readout.height + space.md * textScale];
  // Large text needs the whole height for its axis, and scrolls anyway.
  const height = top + fullPlotHeight(width, textScale > 1 ? Infinity : safeHeight) + foot.labels + foot.band;
  const plotHeight = height - top - foot.labels - (hasBand ? foot.band : 0);
  return { height, plot: { left, top, width: width - left - space.xs, height: plotHeight }, readout, foot };
}
