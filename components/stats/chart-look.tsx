// The paints of the charts and their keys, and the two SVG parts that take them.
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Path, type PathProps, Text } from 'react-native-svg';

import type { Caption } from '@/lib/domain/stats/chart/layout';
import type { BarLook } from '@/lib/domain/stats/chart/shapes';
import type { Share } from '@/lib/domain/stats/figures/verdicts';
import type { Verdict } from '@/lib/domain/stats/periods/bars';
import { type ColorName, type Colors, TONE_COLORS } from '@/theme/tokens';

/** Each has a sign, a question mark or a broken edge too, so that no two differ by colour alone. */
const BAR_INKS: Record<BarLook, { fill: ColorName | null; edge: ColorName; dashes?: string }> = {
  ...TONE_COLORS,
  running: { fill: 'surface', edge: 'sage', dashes: '3 2.5' },
  unconfirmed: { fill: 'borderStrong', edge: 'outline' },
  'not-counted': { fill: null, edge: 'outline', dashes: '1 2' },
};

export const BAR_LOOKS = Object.keys(BAR_INKS) as BarLook[];

export function barPaint(look: BarLook, colors: Colors): PathProps {
  const { fill, edge, dashes } = BAR_INKS[look];
  return { fill: fill ? colors[fill] : 'none', stroke: colors[edge], strokeDasharray: dashes };
}

export function signPaint(verdict: Verdict, colors: Colors): PathProps {
  return { ...linePaint(colors[TONE_COLORS[verdict].ink], verdict === 'met' ? 1.6 : 1.2), strokeLinecap: 'round' };
}

export function shareStyle(standing: Share['standing'], colors: Colors): ViewStyle {
  if (standing === 'unlogged') return { borderColor: colors.outline, borderStyle: 'dashed' };
  const { fill, edge } = TONE_COLORS[standing];
  return { backgroundColor: colors[fill], borderColor: colors[edge] };
}

export function linePaint(stroke: string, strokeWidth = 1): PathProps {
  return { fill: 'none', stroke, strokeWidth };
}

export function goalPaint(colors: Colors): PathProps {
  return { ...linePaint(colors.ink, 1.2), strokeLinecap: 'butt', strokeDasharray: '4 3' };
}

export function stripePaint(colors: Colors): PathProps {
  return { ...linePaint(colors.surface, 1.6), strokeOpacity: 0.8 };
}

/** A hue of its own, since a good habit keeps this line right on top of the goal's. */
export const AVERAGE_INK: ColorName = 'chart5';

/** Text inside a chart grows this far. Every figure in it is also written out below, at any size. */
export const LARGEST_CHART_TEXT = 1.4;

/** A path that is left out when there is nothing to draw. */
export function Shape({ d, paint }: { d: string; paint: PathProps }): ReactNode {
  return d !== '' && <Path d={d} {...paint} />;
}

/** Their font, ink and alignment come from the group around them. */
export function Captions({ captions }: { captions: Caption[] }): ReactNode {
  return captions.map(({ x, y, text }, index) => (
    <Text key={index} x={x} y={y}>
      {text}
    </Text>
  ));
}
