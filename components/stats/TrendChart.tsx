import { type ReactNode, useState } from 'react';
import { Animated, Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { haptic } from '@/lib/device/haptics';
import type { AlignerSpan } from '@/lib/domain/stats/aligners';
import type { Bar } from '@/lib/domain/stats/bars';
import { layOutChart } from '@/lib/domain/stats/chart-layout';
import type { ChartPage } from '@/lib/domain/stats/paging';
import { spokenBar } from '@/lib/domain/stats/wording';
import { formatDuration } from '@/lib/domain/time/format';
import { radius, size, space, themedStyles } from '@/theme';

import { BarButtons } from './BarButtons';
import { LARGEST_CHART_TEXT } from './chart-look';
import { ChartDrawing, footHeights } from './ChartDrawing';
import { useChartGestures } from './useChartGestures';

const AXIS_WIDTH = 28;
const READOUT = { width: 76, height: 20 };
/** A browser keeps vertical drags for scrolling, and leaves sideways ones to the chart. */
const SIDEWAYS_DRAGS = Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle });

export interface TrendChartProps {
  page: ChartPage;
  bars: Bar[];
  /** The rolling average at each bar, or none. */
  averages: (number | null)[];
  /** Null where bars are too long to show a change of aligner. */
  aligners: AlignerSpan[] | null;
  selected: Bar;
  closeUp: boolean;
  onPress(bar: Bar): void;
  onRead(bar: Bar): void;
  onTurn(pagesBack: 1 | -1): void;
}

/** The one chart, for days, weeks and months. The drawing lies under a row of buttons, one for each bar. */
export function TrendChart({
  page,
  bars,
  averages,
  aligners,
  selected,
  closeUp,
  onPress,
  onRead,
  onTurn,
}: TrendChartProps): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const window = useWindowDimensions();
  // The card's usual width lets the first frame be drawn without waiting for a measurement.
  const [width, setWidth] = useState(Math.min(window.width, size.column) - 2 * (size.gutter + space.lg));
  const textScale = Math.min(window.fontScale, LARGEST_CHART_TEXT);

  const left = AXIS_WIDTH * textScale;
  const readout = { width: READOUT.width * textScale, height: READOUT.height * textScale };
  const foot = footHeights(textScale);
  const plot = {
    left,
    top: readout.height + space.sm,
    width: width - left - space.xs,
    // Without the aligners' band the bars take its room, so that a change of tab moves nothing else on the screen.
    height: (width > 480 ? 220 : 148) + (aligners ? 0 : foot.aligners),
  };
  const layout = layOutChart(bars, averages, plot, closeUp);
  const { slotWidth, baseline } = layout;
  const height = baseline + foot.labels + (aligners ? foot.aligners : 0);

  const { responder, holdBar, shift } = useChartGestures({
    slotWidth,
    hasEarlier: page.hasEarlier,
    hasLater: page.hasLater,
    onTurn,
    onScrub(index) {
      const bar = bars[Math.max(0, Math.min(bars.length - 1, index))];
      if (bar === selected || bar.standing === 'ahead') return;
      haptic('select');
      onRead(bar);
    },
  });

  const selectedIndex = bars.indexOf(selected);
  const { centre } = layout.columns[selectedIndex];
  const highlight = { left: centre - slotWidth / 2, width: slotWidth, height: baseline + foot.labels };
  const readoutLeft = Math.max(0, Math.min(width - readout.width, centre - readout.width / 2));
  const startedOn = new Map(
    aligners?.filter(({ startsHere }) => startsHere).map(({ first, number }) => [first, number]),
  );
  const buttons = bars.map((bar) =>
    bar.standing === 'ahead'
      ? null
      : { testID: `bar-${bar.first}`, label: spokenBar(bar, page.grain, conventions, startedOn.get(bar.first)) },
  );

  return (
    <View
      {...responder}
      testID="chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.frame, SIDEWAYS_DRAGS, { height }]}
    >
      <Animated.View
        aria-hidden
        testID="chart-picture"
        style={[styles.picture, { transform: [{ translateX: shift }] }]}
      >
        <View style={[styles.highlight, highlight]} />
        <ChartDrawing
          layout={layout}
          plot={plot}
          width={width}
          height={height}
          grain={page.grain}
          aligners={aligners}
          textScale={textScale}
        />
        {selected.wornMs !== null && (
          <View style={[styles.readout, readout, { left: readoutLeft }]}>
            <Text variant="small" strong tabular color="onPrimary" maxFontSizeMultiplier={LARGEST_CHART_TEXT}>
              {formatDuration(selected.wornMs)}
            </Text>
          </View>
        )}
      </Animated.View>
      <BarButtons
        buttons={buttons}
        selectedIndex={selectedIndex}
        style={[styles.buttons, { left, top: readout.height + 2 }]}
        onPress={(index) => onPress(bars[index])}
        onHold={holdBar}
        onStep={(index) => onRead(bars[index])}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  highlight: { position: 'absolute', borderRadius: radius.sm, backgroundColor: colors.track },
  readout: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.primary,
  },
  buttons: { position: 'absolute', right: space.xs, bottom: 0, flexDirection: 'row' },
}));
