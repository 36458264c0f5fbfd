import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { signPath } from '@/lib/domain/stats/chart/signs';
import type { Verdict } from '@/lib/domain/stats/periods/bars';
import { TONE_COLORS, useTheme } from '@/theme';

interface GoalMarkProps {
  tone: Verdict;
  size?: number;
  /** Gives it a broken edge. */
  isEstimate?: boolean;
}

/** A disc with a tick, an approximately-equal sign, a dash or a plane. The text or label beside it must name the tone. */
export function GoalMark({ tone, size = 20, isEstimate }: GoalMarkProps): ReactNode {
  const { colors } = useTheme();
  const { fill, edge, ink } = TONE_COLORS[tone];
  const middle = size / 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle
          cx={middle}
          cy={middle}
          r={middle - 1}
          fill={colors[fill]}
          stroke={colors[isEstimate ? 'ink' : edge]}
          strokeWidth={1.2}
          strokeDasharray={isEstimate ? '3 3' : undefined}
        />
        <Path
          d={signPath(tone, middle, middle, 4 + size / 4)}
          fill="none"
          stroke={colors[ink]}
          strokeWidth={0.8 + size / 36}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
