import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** The drawing stretches to its card, which on a phone is about this wide. */
const WIDTH = 326;
const THICKNESS = 8;
const GAP = 3;
/** Any more and a bar would be shorter than it is thick. */
const MOST_IN_A_ROW = 30;

interface StageStripProps {
  count: number;
  /** How many aligners are done, with the fraction of the current one. */
  done: number;
}

/** One bar for each aligner, in as many rows as it takes. It is two paths however long the plan. */
export function StageStrip({ count, done }: StageStripProps): ReactNode {
  const { colors } = useTheme();
  const rows = Math.ceil(count / MOST_IN_A_ROW);
  const perRow = Math.ceil(count / rows);
  const slot = (WIDTH + GAP) / perRow;
  const thickness = rows > 2 ? THICKNESS / 2 : THICKNESS;
  const height = rows * (thickness + GAP) - GAP;

  const bars = (total: number): string =>
    Array.from({ length: Math.ceil(total) }, (_, index) => {
      const x = (index % perRow) * slot + thickness / 2;
      const y = Math.floor(index / perRow) * (thickness + GAP) + thickness / 2;
      const length = Math.max(0.01, (slot - GAP) * Math.min(1, total - index) - thickness);
      return `M${x.toFixed(1)} ${y}h${length.toFixed(2)}`;
    }).join('');

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`} preserveAspectRatio="none">
        <G strokeWidth={thickness} strokeLinecap="round">
          <Path d={bars(count)} stroke={colors.borderStrong} />
          {done > 0 && <Path d={bars(done)} stroke={colors.ink} />}
        </G>
      </Svg>
    </View>
  );
}
