import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme';

import { LARGEST_CHART_TEXT } from './chart-look';

interface ChartSize {
  width: number;
  /** The window's, less the notch and the home bar. */
  safeHeight: number;
  textScale: number;
  /** For the view that holds the drawing. */
  onLayout(event: LayoutChangeEvent): void;
}

export function useChartSize(): ChartSize {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // A card's usual width lets the first frame be drawn without waiting for a measurement.
  const [width, setWidth] = useState(Math.min(window.width, size.column) - 2 * (size.gutter + space.lg));
  return {
    width,
    safeHeight: window.height - top - bottom,
    textScale: Math.min(window.fontScale, LARGEST_CHART_TEXT),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}
