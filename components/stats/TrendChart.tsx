import type { ReactNode } from 'react';
import { Animated, Platform, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { haptic } from '@/lib/device/alerts/haptics';
import type { Bar } from '@/lib/domain/stats/periods/bars';
import type { PreparedPage } from '@/lib/domain/stats/periods/pages';
import { drawnMs } from '@/lib/domain/stats/chart/scale';
import { formatDuration } from '@/lib/domain/time/format';
import { radius, space, themedStyles } from '@/theme';

import { BarButtons } from './BarButtons';
import { chartFrame, useChartWidth } from './chart-frame';
import { LARGEST_CHART_TEXT } from './chart-look';
import { ChartDrawing } from './ChartDrawing';
import { useChartGestures } from './useChartGestures';

/** A browser keeps vertical drags for scrolling, and leaves sideways ones to the chart. */
const SIDEWAYS_DRAGS = Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle });

interface TrendChartProps {
  page: PreparedPage;
  selected: Bar;
  closeUp: boolean;
  plotHeight: number;
  onPress(bar: Bar): void;
  onRead(bar: Bar): void;
  onTurn(pagesBack: 1 | -1): void;
}

/** The one chart, for days, weeks and months. The drawing lies under a row of buttons, one for each bar. */
export function TrendChart({
  page,
  selected,
  closeUp,
  plotHeight,
  onPress,
  onRead,
  onTurn,
}: TrendChartProps): ReactNode {
  const styles = useStyles();
  const { width, textScale, onLayout } = useChartWidth();
  const { bars } = page;
  const { plot, height, foot, readout } = chartFrame(width, plotHeight, textScale, page.spans.length > 0);
  const slotWidth = plot.width / bars.length;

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
  const centre = plot.left + (selectedIndex + 0.5) * slotWidth;
  const highlight = { left: centre - slotWidth / 2, width: slotWidth, height: plot.top + plot.height + foot.labels };
  const readoutLeft = Math.max(0, Math.min(width - readout.width, centre - readout.width / 2));
  const buttons = bars.map(({ standing, first }, index) =>
    standing === 'ahead' ? null : { testID: `bar-${first}`, label: page.spoken[index] },
  );

  return (
    <View {...responder} testID="chart" onLayout={onLayout} style={[styles.frame, SIDEWAYS_DRAGS, { height }]}>
      <Animated.View
        aria-hidden
        testID="chart-picture"
        style={[styles.picture, { transform: [{ translateX: shift }] }]}
      >
        <View style={[styles.highlight, highlight]} />
        <ChartDrawing page={page} width={width} plotHeight={plotHeight} textScale={textScale} closeUp={closeUp} />
        {selected.wornMs !== null && (selected.standing !== 'not-counted' || drawnMs(selected) > 0) && (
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
        style={[styles.buttons, { left: plot.left, top: readout.height + 2 }]}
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
