import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { useConventions } from '@/hooks/useClock';
import type { AlignerSpan } from '@/lib/domain/stats/aligners';
import { axisLabels } from '@/lib/domain/stats/axis';
import { barPath, type ChartLayout, type Column, type Plot, tickMarkPath } from '@/lib/domain/stats/chart-layout';
import type { Grain } from '@/lib/domain/stats/periods';
import { daysBetween } from '@/lib/domain/time/dates';
import { fonts, typography, useTheme } from '@/theme';

import { AVERAGE_INK, BAR_LOOKS, type BarLook, GOAL_DASHES } from './chart-look';

/** A bar needs this much height to hold its tick. */
const TICK_ROOM = 16;

/** The bands under the plot. */
export function footHeights(textScale: number): { labels: number; aligners: number } {
  return { labels: 34 * textScale, aligners: 22 * textScale };
}

interface DrawingProps {
  layout: ChartLayout;
  plot: Plot;
  width: number;
  height: number;
  grain: Grain;
  aligners: AlignerSpan[] | null;
  textScale: number;
}

/** A component of its own, so that a label which has not changed is not drawn again. */
function Label({ x, y, fill, textAnchor, children }: TextProps): ReactNode {
  return (
    <SvgText x={x} y={y} fill={fill} textAnchor={textAnchor}>
      {children}
    </SvgText>
  );
}

/** A band that names the aligner under its days, with a line up through the plot at each change. */
function AlignerBand({ layout, plot, aligners, textScale }: DrawingProps): ReactNode {
  const { colors } = useTheme();
  const { slotWidth, baseline, columns } = layout;
  const foot = footHeights(textScale);
  const [top, height] = [baseline + foot.labels + 3, foot.aligners - 3];
  return aligners?.map(({ number, first, last, startsHere }, index) => {
    const x = plot.left + daysBetween(columns[0].bar.first, first) * slotWidth;
    const width = (daysBetween(first, last) + 1) * slotWidth;
    const fits = (label: string): boolean => label.length * 6.4 * textScale + 4 <= width;
    return (
      <Fragment key={index}>
        {startsHere && <Path d={`M${x} ${plot.top}V${top + height}`} stroke={colors.outline} strokeWidth={1} />}
        <Rect x={x + 2} y={top} width={width - 4} height={height} rx={6} fill={colors.track} />
        <Label x={x + width / 2} y={top + height * 0.71} fill={colors.ink}>
          {[`Aligner ${number}`, String(number)].find(fits)}
        </Label>
      </Fragment>
    );
  });
}

/** Bars of one standing share a path, which keeps a page turn to a handful of shapes. */
export function ChartDrawing(props: DrawingProps): ReactNode {
  const { layout, plot, width, height, grain, textScale } = props;
  const { colors } = useTheme();
  const conventions = useConventions();
  const { columns, ticks, baseline, slotWidth, averageEnd } = layout;
  const fontSize = typography.small.fontSize * textScale;
  const pathOf = (standing: string, shape: (column: Column) => string): string =>
    columns.map((column) => (column.bar.standing === standing ? shape(column) : '')).join('');
  const tickOf = (column: Column): string =>
    column.bar.met && column.height >= TICK_ROOM ? tickMarkPath(column, layout) : '';

  return (
    <Svg width={width} height={height} style={styles.drawing}>
      <Path d={ticks.map(({ y }) => `M${plot.left} ${y}h${plot.width}`).join('')} stroke={colors.border} />
      <G fontFamily={fonts.regular} fontSize={fontSize} fill={colors.inkMuted} textAnchor="middle">
        <AlignerBand {...props} />
        {ticks.map(({ hours, y }, index) => (
          <Label key={index} x={plot.left - 4} y={y + fontSize * 0.35} textAnchor="end">
            {`${hours} h`}
          </Label>
        ))}
        {axisLabels(columns, grain, slotWidth / fontSize, conventions).map(({ x, upper, lower }, index) => (
          <Fragment key={index}>
            <Label x={x} y={baseline + 15 * textScale} fill={colors.ink}>
              {upper}
            </Label>
            {lower !== '' && (
              <Label x={Math.min(x, width - lower.length * fontSize * 0.32)} y={baseline + 29 * textScale}>
                {lower}
              </Label>
            )}
          </Fragment>
        ))}
      </G>
      {Object.entries<BarLook>(BAR_LOOKS).map(([standing, { fill, stroke, dashes }]) => (
        <Path
          key={standing}
          d={pathOf(standing, (column) => barPath(column, layout))}
          fill={colors[fill]}
          stroke={colors[stroke]}
          strokeDasharray={dashes}
        />
      ))}
      <G fill="none" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={pathOf('met', tickOf)} stroke={colors.onSage} />
        <Path d={pathOf('running', tickOf)} stroke={colors.sageText} />
        <Path d={pathOf('unlogged', ({ centre }) => `M${centre - 2} ${baseline - 3}h4`)} stroke={colors.outline} />
        <Path d={layout.averagePath} stroke={colors.surface} strokeWidth={3.6} strokeOpacity={0.7} />
        <Path d={layout.averagePath} stroke={colors[AVERAGE_INK]} strokeWidth={2.2} />
        <Path
          d={layout.goalPath}
          stroke={colors.ink}
          strokeWidth={1.2}
          strokeLinecap="butt"
          strokeDasharray={GOAL_DASHES}
        />

        {averageEnd && (
          <Circle cx={averageEnd.x} cy={averageEnd.y} r={4} fill={colors[AVERAGE_INK]} stroke={colors.surface} />
        )}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
