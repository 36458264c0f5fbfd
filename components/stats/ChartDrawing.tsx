import type { ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { useConventions } from '@/hooks/useClock';
import { axisLabels } from '@/lib/domain/stats/chart/axis';
import { layOutBand } from '@/lib/domain/stats/chart/band';
import { layOutChart } from '@/lib/domain/stats/chart/layout';
import { barCaptions, blankCaptions, chartShapes } from '@/lib/domain/stats/chart/shapes';
import type { PreparedPage } from '@/lib/domain/stats/periods/pages';
import { fonts, typography, useTheme } from '@/theme';

import { chartFrame } from './chart-frame';
import { AVERAGE_INK, Captions, Shapes } from './chart-look';

interface DrawingProps {
  page: PreparedPage;
  width: number;
  plotHeight: number;
  textScale: number;
  closeUp: boolean;
}

export function ChartDrawing({ page, width, plotHeight, textScale, closeUp }: DrawingProps): ReactNode {
  const { colors } = useTheme();
  const conventions = useConventions();
  const { plot, height, foot } = chartFrame(width, plotHeight, textScale, page.spans.length > 0);
  const layout = layOutChart(page.bars, page.averages, plot, closeUp);
  const { columns, ticks, baseline, slotWidth, averageEnd } = layout;
  const fontSize = typography.small.fontSize * textScale;
  const band = layOutBand(page.spans, layout, { top: baseline + foot.labels + 3, height: foot.band - 3, fontSize });
  const overBars = barCaptions(layout, fontSize);

  const labels = axisLabels(columns, page.grain, slotWidth / fontSize, conventions);
  const hourCaptions = ticks.map(({ label, y }) => ({ x: plot.left - 4, y: y + fontSize * 0.35, text: label }));
  const upperCaptions = labels.map(({ x, upper }) => ({ x, y: baseline + 15 * textScale, text: upper }));
  const lowerCaptions = labels.flatMap(({ x, lower: text }) =>
    text ? { x: Math.min(x, width - text.length * fontSize * 0.32), y: baseline + 29 * textScale, text } : [],
  );

  return (
    <Svg width={width} height={height} testID="chart-drawing">
      <Shapes paths={chartShapes(layout, band)} />
      {averageEnd && (
        <Circle
          cx={averageEnd.x}
          cy={averageEnd.y}
          r={4}
          fill={colors[AVERAGE_INK]}
          stroke={colors.surface}
          strokeWidth={1.6}
        />
      )}
      <G fontFamily={fonts.regular} fontSize={fontSize} fill={colors.inkMuted} textAnchor="middle">
        <G textAnchor="end">
          <Captions captions={hourCaptions} />
        </G>
        <Captions captions={[...lowerCaptions, ...blankCaptions(layout, fontSize)]} />
        <G fill={colors.ink}>
          <Captions captions={[...upperCaptions, ...band.captions]} />
        </G>
        <G fill={colors.clayText} fontFamily={fonts.strong}>
          {/* The average dips just where a bar is low, and would run through its figure. */}
          <G stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
            <Captions captions={overBars} />
          </G>
          <Captions captions={overBars} />
        </G>
      </G>
    </Svg>
  );
}
