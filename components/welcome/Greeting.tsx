import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/components/ui/TitleBlock';
import { t } from '@/lib/domain/language';
import { space, useTheme } from '@/theme';

/** The outline in assets/icon.svg, which is centred on 512, 512. */
const TOOTH =
  'M512 378c-26 0-46-20-80-20-48 0-78 40-78 92 0 44 20 72 30 112 11 44 16 118 56 118 44 0 26-112 72-112s28 112 72 112c40 0 45-74 56-118 10-40 30-68 30-112 0-52-30-92-78-92-34 0-54 20-80 20z';
const RADIUS = 90;
const STROKE = 13;
const HOUR = (2 * Math.PI * RADIUS) / 24;
/** Hours of wear and the gaps between them, from midnight. Each gap leaves room for a dot and two round ends. */
const WORN_DASHES = [7.25, 1.5, 3.5, 1.5, 4.5, 1.5, 4.25].map((hours) => hours * HOUR);
const MEAL_HOURS = [8, 13, 19];

/** A day as a ring: worn all round, but for three meals. */
function DayDial({ side }: { side: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="-100 -100 200 200">
        <Circle
          r={RADIUS}
          fill="none"
          stroke={colors.sage}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeDasharray={[...WORN_DASHES, 0]}
          transform="rotate(-90)"
        />
        {MEAL_HOURS.map((hour) => (
          <Circle key={hour} cy={-RADIUS} r={STROKE / 2} fill={colors.claySoft} transform={`rotate(${hour * 15})`} />
        ))}
        <Circle r={68} fill={colors.primary} />
        <G transform="scale(0.21) translate(-512 -512)">
          <Path d={TOOTH} fill={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}

export function Greeting(): ReactNode {
  usePageTitle(t('Welcome', { context: 'page title' }));
  // On a short screen the dial gives way, so that the form is in view.
  const { height, fontScale } = useWindowDimensions();
  const side = Math.min(132, height - 700 * fontScale);
  return (
    <Stack align="center" gap="xs" style={styles.greeting}>
      <DayDial side={Math.max(side, 64)} />
      <Text variant="eyebrow" align="center" style={styles.name}>
        Aligner Tracker
      </Text>
      <Text variant="display" level={1} align="center">
        {t('Every hour counts.')}
      </Text>
      <Text color="inkMuted" align="center">
        {t('One tap in, one tap out. Nothing\u00a0to\u00a0add\u00a0up.')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  greeting: { marginBottom: space.sm },
  name: { marginTop: space.lg },
});
