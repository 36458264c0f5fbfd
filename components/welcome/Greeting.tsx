import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/components/ui/TitleBlock';
import { space, useTheme } from '@/theme';

/** The outline in assets/icon.svg, which is centred on 512, 512. */
const TOOTH =
  'M512 378c-26 0-46-20-80-20-48 0-78 40-78 92 0 44 20 72 30 112 11 44 16 118 56 118 44 0 26-112 72-112s28 112 72 112c40 0 45-74 56-118 10-40 30-68 30-112 0-52-30-92-78-92-34 0-54 20-80 20z';
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MEAL_HOURS = [13, 19];

/** A day as a dial: 22 hours in, and two out for meals. */
function DayDial({ side }: { side: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="-100 -100 200 200">
        {HOURS.map((hour) => (
          <Path
            key={hour}
            d="M0 -94V-79"
            transform={`rotate(${hour * 15})`}
            stroke={MEAL_HOURS.includes(hour) ? colors.claySoft : colors.sage}
            strokeWidth={9}
            strokeLinecap="round"
          />
        ))}
        <Circle r={62} fill={colors.primary} />
        <G transform="scale(0.2) translate(-512 -512)">
          <Path d={TOOTH} fill={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}

export function Greeting(): ReactNode {
  usePageTitle('Welcome');
  // On a short screen the dial gives way, so that the form is in view.
  const side = Math.min(148, useWindowDimensions().height - 600);
  return (
    <Stack align="center" gap="xs" style={styles.greeting}>
      <DayDial side={Math.max(side, 64)} />
      <Text variant="eyebrow" align="center" style={styles.name}>
        Aligner Tracker
      </Text>
      <Text variant="display" level={1} align="center">
        Every hour counts.
      </Text>
      <Text color="inkMuted" align="center">
        One tap in, one tap out. The sums are done for you.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  greeting: { marginBottom: space.sm },
  name: { marginTop: space.lg },
});
