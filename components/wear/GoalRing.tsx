import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text, type TextProps, useAnnouncement } from '@/components/ui/Text';
import { useMinutesSince, useTickingNow } from '@/hooks/useClock';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { t } from '@/lib/domain/language';
import { durationWidth, formatBriefDuration, formatDuration, formatElapsed } from '@/lib/domain/time/format';
import { HOUR, type Instant, MINUTE } from '@/lib/domain/time/units';
import { percentOfGoal } from '@/lib/domain/wear/days/goal';
import { type DayTotal, reasonForNoGoal } from '@/lib/domain/wear/days/totals';
import { space, typography, useTheme } from '@/theme';

/** The ring grows by as much as its words do, so that they stay inside it. */
const MAX_TEXT_SCALE = 1.3;
/** The ring shrinks on a short screen, so that the toggle and any question are in reach without scrolling. */
const SIZES = {
  usual: { across: 208, stroke: 14, figure: 'hero', line: 'caption' },
  short: { across: 180, stroke: 12, figure: 'figure', line: 'small' },
  shortest: { across: 164, stroke: 10, figure: 'figure', line: 'small' },
} as const;

interface GoalRingProps {
  day: DayTotal;
  /** `Worn today`, or which day or night it is. */
  label: string;
  /** The break whose timer takes the centre. */
  running: RunningBreak | null;
}

function RingText(props: TextProps): ReactNode {
  return <Text align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}

function Timer({ since, ...look }: { since: Instant } & TextProps): ReactNode {
  return (
    <RingText {...look} tabular role="timer" testID="out-timer">
      {formatElapsed(Math.max(0, useTickingNow() - since))}
    </RingText>
  );
}

function Overrun({ minutes, ...look }: { minutes: number } & TextProps): ReactNode {
  useAnnouncement(t('This break has gone past your limit.'));
  return (
    <RingText {...look} strong style={minutes * MINUTE < HOUR ? styles.label : styles.twoLines} testID="overrun-banner">
      {minutes === 0
        ? t('Just over your limit')
        : t('{duration} over your limit', { duration: formatBriefDuration(minutes * MINUTE) })}
    </RingText>
  );
}

/** Today's wear against the goal. Its centre holds the figure that matters now, which during a break is the timer. */
export function GoalRing({ day, label, running }: GoalRingProps): ReactNode {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { across, stroke, figure, line } = SIZES[height < 600 ? 'shortest' : height < 700 ? 'short' : 'usual'];
  const minutesOver = useMinutesSince(running?.limitAt ?? Infinity);
  const isOver = minutesOver >= 0;
  const color = isOver ? 'onClay' : undefined;

  const diameter = Math.round(across * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE));
  const centre = diameter / 2;
  const radius = centre - stroke / 2;
  const circumference = 2 * Math.PI * radius;
  const fitting = (across - 2 * stroke - space.md) / durationWidth(1);
  const figureType = { fontSize: Math.min(typography[figure].fontSize, Math.floor(fitting)) };
  const share = Math.min(1, day.wornMs / day.goalMs);
  const percent = percentOfGoal(day.wornMs, day.goalMs);
  const [worn, goal] = [formatDuration(day.wornMs), formatBriefDuration(day.goalMs)];
  // The figure is an element of its own, wherever the language puts it.
  const [beforeWorn, afterWorn] = t('{worn} worn today', { worn }).split(worn);
  const isDayOff = reasonForNoGoal(day) !== null;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter, padding: stroke }]}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={
          isDayOff ? t('{worn}, not counted', { worn }) : t('{worn} of {goal}, {percent}%', { worn, goal, percent })
        }
        style={StyleSheet.absoluteFill}
      >
        <Svg width={diameter} height={diameter}>
          <Circle cx={centre} cy={centre} r={radius - stroke / 2} fill={isOver ? colors.clay : colors.card} />
          <Circle cx={centre} cy={centre} r={radius} fill="none" stroke={colors.track} strokeWidth={stroke} />
          {share > 0 && (
            <Circle
              cx={centre}
              cy={centre}
              r={radius}
              fill="none"
              stroke={isOver ? colors.claySoft : running ? colors.clay : colors.sage}
              strokeWidth={stroke}
              strokeLinecap="round"
              strokeDasharray={[circumference * share, circumference]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {running ? (
        <>
          {isOver ? (
            <Overrun minutes={minutesOver} variant={line} color={color} />
          ) : (
            <RingText variant={line}>{t('Out for', { context: 'above a running timer' })}</RingText>
          )}
          <Timer since={running.outAt} variant={figure} color={color} style={figureType} />
          <RingText variant={line} color={color} style={styles.foot}>
            {beforeWorn}
            <RingText variant={line} color={color} testID="today-worn">
              {worn}
            </RingText>
            {afterWorn}
          </RingText>
        </>
      ) : (
        <>
          <RingText variant={line} style={styles.label}>
            {label}
          </RingText>
          <RingText variant={figure} style={figureType} testID="today-worn">
            {worn}
          </RingText>
          <RingText variant={line} style={styles.foot}>
            {isDayOff
              ? t('Not counted')
              : day.kind === 'estimated'
                ? t('of {goal} · estimated', { goal, context: 'under the time worn' })
                : t('of {goal} · {percent}%', { goal, percent, context: 'under the time worn' })}
          </RingText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  label: { maxWidth: '78%' },
  foot: { maxWidth: '86%' },
  twoLines: { maxWidth: '58%' },
});
