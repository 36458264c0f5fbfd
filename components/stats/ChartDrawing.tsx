import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, type PathProps } from 'react-native-svg';

import { useConventions } from '@/hooks/useClock';
import { layOutBand } from '@/lib/domain/stats/aligner-band';
import { axisLabels } from '@/lib/domain/stats/axis';
import { barPath, type Column, layOutChart, tickMarkPath } from '@/lib/domain/stats/chart-layout';
import type { PreparedPage } from '@/lib/domain/stats/pages';
import { fonts, typography, useTheme } from '@/theme';
import type { Colors } from '@/theme/tokens';

import { chartFrame } from './chart-frame';
import { AVERAGE_INK, BAR_LOOKS, type BarLook, GOAL_DASHES } from './chart-look';
import { ChartLabel } from './ChartLabel';

/** A bar needs this much height to hold its tick. */
const TICK_ROOM = 16;

interface DrawingProps {
  page: PreparedPage;
  width: number;
  textScale: number;
  closeUp: boolean;
}

function Shape({ d, look }: { d: string; look: PathProps }): ReactNode {
  return d !== '' && <Path d={d} {...look} />;
}

type ShapeName = 'grid' | 'change' | 'band' | 'metTick' | 'runningTick' | 'unlogged' | 'paleEdge' | 'average' | 'goal';
type ShapeLooks = Record<ShapeName, PathProps> & { bars: { standing: string; look: PathProps }[] };

function shapeLooks(colors: Colors): ShapeLooks {
  const line = (stroke: string, strokeWidth: number): PathProps => ({ fill: 'none', stroke, strokeWidth });
  const bars = Object.entries<BarLook>(BAR_LOOKS).map(([standing, { fill, stroke, dashes }]) => ({
    standing,
    look: { fill: colors[fill], stroke: colors[stroke], strokeDasharray: dashes },
  }));
  return {
    bars,
    grid: line(colors.border, 1),
    change: line(colors.outline, 1),
    band: { fill: colors.track },
    metTick: line(colors.onSage, 1.6),
    runningTick: line(colors.sageText, 1.6),
    unlogged: line(colors.outline, 1.6),
    /** Keeps both lines clear where they cross a solid bar. */
    paleEdge: { ...line(colors.surface, 3), strokeOpacity: 0.55 },
    average: line(colors[AVERAGE_INK], 2.2),
    goal: { ...line(colors.ink, 1.2), strokeLinecap: 'butt', strokeDasharray: GOAL_DASHES },
  };
}

/** Bars of one standing share a path, which keeps a page turn to a handful of shapes. */
function ChartDrawing({ page, width, textScale, closeUp }: DrawingProps): ReactNode {
  const { bars, averages, grain, aligners } = page;
  const { plot, height, foot } = chartFrame(width, textScale, aligners !== null);
  const layout = layOutChart(bars, averages, plot, closeUp);
  const { colors } = useTheme();
  const conventions = useConventions();
  const looks = shapeLooks(colors);
  const { columns, ticks, baseline, slotWidth, averageEnd } = layout;
  const fontSize = typography.small.fontSize * textScale;
  const bandPlace = { top: baseline + foot.labels + 3, height: foot.aligners - 3, fontSize };
  const band = layOutBand(aligners ?? [], layout, plot, bandPlace);
  const labels = axisLabels(columns, grain, slotWidth / fontSize, conventions);
  const pathOf = (standing: string, shape: (column: Column) => string): string =>
    columns.map((column) => (column.bar.standing === standing ? shape(column) : '')).join('');
  const dashOf = ({ centre }: Column): string => `M${centre - 2} ${baseline - 3}h4`;
  const tickOf = (column: Column): string =>
    column.bar.met && column.height >= TICK_ROOM ? tickMarkPath(column, layout) : '';

  return (
    <Svg width={width} height={height}>
      <Shape d={ticks.map(({ y }) => `M${plot.left} ${y}h${plot.width}`).join('')} look={looks.grid} />
      <Shape d={band.changesPath} look={looks.change} />
      <Shape d={band.path} look={looks.band} />
      <G fontFamily={fonts.regular} fontSize={fontSize} fill={colors.inkMuted} textAnchor="middle">
        <G textAnchor="end">
          {ticks.map(({ hours, y }, index) => (
            <ChartLabel key={index} x={plot.left - 4} y={y + fontSize * 0.35}>
              {`${hours} h`}
            </ChartLabel>
          ))}
        </G>
        {labels.map(
          ({ x, lower }, index) =>
            lower !== '' && (
              <ChartLabel
                key={index}
                x={Math.min(x, width - lower.length * fontSize * 0.32)}
                y={baseline + 29 * textScale}
              >
                {lower}
              </ChartLabel>
            ),
        )}
        <G fill={colors.ink}>
          {labels.map(({ x, upper }, index) => (
            <ChartLabel key={index} x={x} y={baseline + 15 * textScale}>
              {upper}
            </ChartLabel>
          ))}
          {band.names.map(({ x, y, name }, index) => (
            <ChartLabel key={index} x={x} y={y}>
              {name}
            </ChartLabel>
          ))}
        </G>
      </G>
      {looks.bars.map(({ standing, look }) => (
        <Shape key={standing} d={pathOf(standing, (column) => barPath(column, layout))} look={look} />
      ))}
      <G strokeLinecap="round" strokeLinejoin="round">
        <Shape d={pathOf('met', tickOf)} look={looks.metTick} />
        <Shape
          d={pathOf('running', (column) => (column.height > 0 ? tickOf(column) : dashOf(column)))}
          look={looks.runningTick}
        />
        <Shape d={pathOf('unlogged', dashOf)} look={looks.unlogged} />
        <Shape d={layout.averagePath + layout.goalPath} look={looks.paleEdge} />
        <Shape d={layout.averagePath} look={looks.average} />
        <Shape d={layout.goalPath} look={looks.goal} />
      </G>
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
    </Svg>
  );
}

/** A page's drawing. One that is not shown is laid out all the same, so showing it takes only paint. */
export function DrawingLayer({
  isShown,
  page,
  width,
  textScale,
  closeUp,
}: DrawingProps & { isShown: boolean }): ReactNode {
  return (
    <View
      collapsable={false}
      testID={isShown ? 'chart-drawing' : undefined}
      style={isShown ? styles.shown : styles.ready}
    >
      <ChartDrawing page={page} width={width} textScale={textScale} closeUp={closeUp} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { position: 'absolute' },
  ready: { position: 'absolute', opacity: 0 },
});
