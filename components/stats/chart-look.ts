import type { ViewStyle } from 'react-native';

import type { Standing } from '@/lib/domain/stats/bars';
import type { ColorName, Colors } from '@/theme/tokens';

export interface BarLook {
  fill: ColorName;
  stroke: ColorName;
  dashes?: string;
}

/** Solid, outlined or dashed, so that no two differ by colour alone. The other standings have no height. */
export const BAR_LOOKS = {
  met: { fill: 'sage', stroke: 'sage' },
  missed: { fill: 'claySoft', stroke: 'clay' },
  running: { fill: 'sageTint', stroke: 'sage', dashes: '3 2.5' },
  'before-plan': { fill: 'track', stroke: 'outline' },
} satisfies Partial<Record<Standing, BarLook>>;

/** The same looks, for a bar or a swatch that is a view. */
export function barStyles(colors: Colors): Record<'met' | 'missed' | 'running', ViewStyle> {
  const styleOf = ({ fill, stroke, dashes }: BarLook): ViewStyle => ({
    backgroundColor: colors[fill],
    borderColor: colors[stroke],
    borderStyle: dashes ? 'dashed' : 'solid',
  });
  return { met: styleOf(BAR_LOOKS.met), missed: styleOf(BAR_LOOKS.missed), running: styleOf(BAR_LOOKS.running) };
}

/** A hue of its own, since a good habit keeps this line right on top of the goal's. */
export const AVERAGE_INK: ColorName = 'chart5';
export const GOAL_DASHES = '4 3';

/** Text inside a chart grows this far. Every figure in it is also written out below, at any size. */
export const LARGEST_CHART_TEXT = 1.4;
