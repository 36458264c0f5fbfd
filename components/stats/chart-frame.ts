import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLift } from '@/components/shell/TabBar';
import type { Plot } from '@/lib/domain/stats/chart/layout';
import { durationWidth } from '@/lib/domain/time/format';
import { size, space, typography } from '@/theme';

import { LARGEST_CHART_TEXT } from './chart-look';

interface ChartFrame {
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

/** The figure cards' height when each note takes one line. The first frame is drawn for this, before they are measured. */
export const USUAL_CARDS_HEIGHT = 222;
/** About what the title and the chart's own tabs, labels and key take of the first screen. */
const TAKEN_HEIGHT = 348;
const TABLET_WIDTH = 544;
const PLOT_HEIGHTS = { least: 100, shortPhone: 124, most: 168, tablet: 240 };

/**
 * On a phone the plot gives up height to a notch, a home bar and the cards' longer notes, so that its key stays above
 * the tab bar. Where that cannot be done, as on a short phone or with large text, the screen scrolls anyway.
 */
export function usePlotHeight(cardsHeight: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const covered = useSafeAreaInsets().top + useTabBarLift() + size.tabBar;
  if (width > TABLET_WIDTH) return PLOT_HEIGHTS.tablet;
  if (fontScale > 1) return PLOT_HEIGHTS.most;
  const room = Math.round(height - covered - cardsHeight - TAKEN_HEIGHT);
  return room < PLOT_HEIGHTS.least / 2
    ? PLOT_HEIGHTS.shortPhone
    : Math.max(PLOT_HEIGHTS.least, Math.min(PLOT_HEIGHTS.most, room));
}

interface ChartWidth {
  width: number;
  textScale: number;
  /** For the view that holds the drawing. */
  onLayout(event: LayoutChangeEvent): void;
}

export function useChartWidth(): ChartWidth {
  const window = useWindowDimensions();
  // A card's usual width lets the first frame be drawn without waiting for a measurement.
  const [width, setWidth] = useState(Math.min(window.width, size.column) - 2 * (size.gutter + space.lg));
  return {
    width,
    textScale: Math.min(window.fontScale, LARGEST_CHART_TEXT),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}

export function chartFrame(width: number, plotHeight: number, textScale: number, hasBand: boolean): ChartFrame {
  const readout = {
    width: (durationWidth(typography.small.fontSize) + READOUT_PADDING) * textScale,
    height: 20 * textScale,
  };
  const foot = { labels: 34 * textScale, band: 22 * textScale };
  const [left, top] = [AXIS_WIDTH * textScale, readout.height + space.md * textScale];
  const height = top + plotHeight + foot.labels + foot.band;
  const plot = { left, top, width: width - left - space.xs, height: plotHeight + (hasBand ? 0 : foot.band) };
  return { height, plot, readout, foot };
}
