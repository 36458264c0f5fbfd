import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { percentOfGoal } from '@/lib/domain/wear/days/goal';
import type { DayTotal } from '@/lib/domain/wear/days/totals';
import { useTheme } from '@/theme';

const MAX_TEXT_SCALE = 1.3;
/** The ring shrinks on a short screen, so that the toggle and any question are in reach without scrolling. */
const SIZES = {
  usual: { across: 208, stroke: 15, figure: 'hero' },
  short: { across: 176, stroke: 15, figure: 'figure' },
  shortest: { across: 140, stroke: 11, figure: 'heading' },
} as const;

export interface GoalRingProps {
  day: DayTotal;
  isOut: boolean;
  /** A line under the figures, such as the zone that the day belongs to. */
  note?: string;
}

export function GoalRing({ day, isOut, note }: GoalRingProps): ReactNode {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { across, stroke, figure } = SIZES[height < 600 ? 'shortest' : height < 700 ? 'short' : 'usual'];
  const diameter = Math.round(across * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE));
  const centre = diameter / 2;
  const radius = centre - stroke / 2;
  const circumference = 2 * Math.PI * radius;
  const share = Math.min(1, day.wornMs / day.goalMs);
  const percent = percentOfGoal(day.wornMs, day.goalMs);
  const [worn, goal] = [formatDuration(day.wornMs), formatBriefDuration(day.goalMs)];
  const hasRoomForUnit = figure === 'hero';
  const isDayOff = day.notCounted === 'pause' || day.notCounted === 'untracked';
  // Being out is only a break on a day that asks for them to be in.
  const isOnBreak = isOut && !day.byNight && !isDayOff;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={day.byNight ? 'Worn this night' : 'Worn today'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${worn}${isDayOff ? ', not counted' : ` of ${goal}, ${percent}%`}${note ? `, ${note}` : ''}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle cx={centre} cy={centre} r={radius - stroke / 2} fill={colors.card} />
        <Circle cx={centre} cy={centre} r={radius} fill="none" stroke={colors.track} strokeWidth={stroke} />
        {share > 0 && (
          <Circle
            cx={centre}
            cy={centre}
            r={radius}
            fill="none"
            stroke={isOnBreak ? colors.clay : colors.sage}
            strokeWidth={stroke}
            strokeLinecap="round"
            strokeDasharray={[circumference * share, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Text variant={figure} maxFontSizeMultiplier={MAX_TEXT_SCALE} testID="today-worn">
        {worn}
      </Text>
      <Text variant={figure === 'heading' ? 'small' : 'caption'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {isDayOff ? 'Not counted' : `of ${goal}${day.byNight && hasRoomForUnit ? ' a night' : ''} · ${percent}%`}
      </Text>
      {note ? (
        <Text variant="small" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  note: { maxWidth: '60%' },
});
