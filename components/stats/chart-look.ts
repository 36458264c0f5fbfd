import type { ViewStyle } from 'react-native';
import type { PathProps } from 'react-native-svg';

import type { BarLook } from '@/lib/domain/stats/chart/shapes';
import type { ColorName, Colors } from '@/theme/tokens';

/** Solid, pale, dashed or empty, so that no two differ by colour alone. */
const BAR_INKS: Record<BarLook, { fill: ColorName | null; stroke: ColorName; dashes?: string }> = {
  met: { fill: 'sage', stroke: 'sage' },
  missed: { fill: 'claySoft', stroke: 'clay' },
  running: { fill: 'sageTint', stroke: 'sage', dashes: '3 2.5' },
  unconfirmed: { fill: 'borderStrong', stroke: 'outline' },
  'not-counted': { fill: null, stroke: 'outline', dashes: '1 2' },
};

export const BAR_LOOKS = Object.keys(BAR_INKS) as BarLook[];

export function barPaint(look: BarLook, colors: Colors): PathProps {
  const { fill, stroke, dashes } = BAR_INKS[look];
  return { fill: fill ? colors[fill] : 'none', stroke: colors[stroke], strokeDasharray: dashes };
}

/** The same, for a bar that is a view. */
export function barStyle(look: BarLook, colors: Colors): ViewStyle {
  const { fill, stroke, dashes } = BAR_INKS[look];
  return {
    backgroundColor: fill ? colors[fill] : undefined,
    borderColor: colors[stroke],
    borderStyle: dashes ? 'dashed' : 'solid',
  };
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
