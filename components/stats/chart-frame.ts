import type { Plot } from '@/lib/domain/stats/chart/layout';
import { space } from '@/theme';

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

export function chartFrame(width: number, textScale: number, hasBand: boolean): ChartFrame {
  const readout = { width: 76 * textScale, height: 20 * textScale };
  const foot = { labels: 34 * textScale, band: 22 * textScale };
  const [left, top] = [AXIS_WIDTH * textScale, readout.height + space.md * textScale];
  const height = top + (width > 480 ? 240 : 168) + foot.labels + foot.band;
  const plotHeight = height - top - foot.labels - (hasBand ? foot.band : 0);
  return { height, plot: { left, top, width: width - left - space.xs, height: plotHeight }, readout, foot };
}
