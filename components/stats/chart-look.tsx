// The paints of the charts and their keys, and the two SVG parts that take them.
import type { ReactNode } from 'react';
import { Path, type PathProps, Text } from 'react-native-svg';

import type { Caption } from '@/lib/domain/stats/chart/layout';
import type { ShapeName } from '@/lib/domain/stats/chart/shapes';
import type { Verdict } from '@/lib/domain/stats/periods/bars';
import { type ColorName, TONE_COLORS, useTheme } from '@/theme';

type Paint = Omit<PathProps, 'fill' | 'stroke'> & { fill?: ColorName; stroke?: ColorName };

const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const bar = (verdict: Verdict): Paint => ({ fill: TONE_COLORS[verdict].fill, stroke: TONE_COLORS[verdict].edge });
const sign = (verdict: Verdict): Paint => ({ stroke: TONE_COLORS[verdict].ink, strokeWidth: 1.2, ...ROUND });

/** The chart's shapes, and the rhythm's own. */
export type PaintName = ShapeName | 'worn' | 'worn-unconfirmed' | 'break';

/** A hue of its own, since a good habit keeps this line right on top of the goal's. */
export const AVERAGE_INK: ColorName = 'chart5';

/** Each kind of bar has a sign, a question mark or a broken edge too, so that no two differ by colour alone. */
const PAINTS: Record<PaintName, Paint> = {
  rule: { stroke: 'border' },
  change: { stroke: 'borderStrong' },
  band: { fill: 'track' },
  met: bar('met'),
  close: bar('close'),
  under: bar('under'),
  travel: bar('travel'),
  running: { fill: 'surface', stroke: 'sage', strokeDasharray: '3 2.5' },
  unconfirmed: { fill: 'borderStrong', stroke: 'outline' },
  'not-counted': { stroke: 'outline', strokeDasharray: '1 2' },
  stripes: { stroke: 'surface', strokeWidth: 1.6, strokeOpacity: 0.8 },
  'fold-gap': { stroke: 'surface', strokeWidth: 3.5, ...ROUND },
  fold: { stroke: 'outline', strokeWidth: 0.7, ...ROUND },
  'met-sign': { ...sign('met'), strokeWidth: 1.6 },
  'close-sign': sign('close'),
  'under-sign': sign('under'),
  'travel-sign': sign('travel'),
  edge: { stroke: 'surface', strokeWidth: 3.4, strokeOpacity: 0.6, ...ROUND },
  average: { stroke: AVERAGE_INK, strokeWidth: 2.2, ...ROUND },
  goal: { stroke: 'ink', strokeWidth: 1.2, strokeDasharray: '4 3', strokeLinejoin: 'round' },
  flag: { fill: 'ink', stroke: 'ink', ...ROUND },
  worn: { fill: 'sageSoft' },
  'worn-unconfirmed': { fill: 'track', stroke: 'outline', strokeWidth: 0.8, strokeDasharray: '3 2.5' },
  break: { fill: 'clay' },
};

/** Text inside a chart grows this far. Every figure in it is also written out below, at any size. */
export const LARGEST_CHART_TEXT = 1.4;

/** Draws each path in the paint of its name, from back to front. An empty one is left out. */
export function Shapes({ paths }: { paths: Partial<Record<PaintName, string>> }): ReactNode {
  const { colors } = useTheme();
  return Object.entries(paths).map(([name, d]) => {
    const { fill, stroke, ...rest } = PAINTS[name as PaintName];
    return (
      d !== '' && (
        <Path key={name} d={d} fill={fill ? colors[fill] : 'none'} stroke={stroke && colors[stroke]} {...rest} />
      )
    );
  });
}

/** Their font, ink and alignment come from the group around them. */
export function Captions({ captions }: { captions: Caption[] }): ReactNode {
  return captions.map(({ x, y, text }, index) => (
    <Text key={index} x={x} y={y}>
      {text}
    </Text>
  ));
}
