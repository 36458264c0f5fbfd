import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { OutChart } from '@/lib/domain/stats/break-wording';
import { space, themedStyles } from '@/theme';

import { LARGEST_CHART_TEXT } from './chart-look';
import { Sentence } from './Sentence';

const TALLEST = 64;
const SHORTEST = 2;

interface OutTimeBarsProps {
  title: string;
  chart: OutChart;
  /** For a few wide bars, each with its value above and its name centred below. */
  showsValues?: boolean;
}

/** Small bars under a sentence that says what they show. The tallest is the one that the sentence names. */
export function OutTimeBars({ title, chart: { finding, columns, labels }, showsValues }: OutTimeBarsProps): ReactNode {
  const styles = useStyles();
  const peakMs = Math.max(1, ...columns.map(({ ms }) => ms));
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="label" level={3}>
          {title}
        </Text>
        <Sentence>{finding}</Sentence>
      </Stack>
      <Stack gap="xs">
        <View style={styles.row}>
          {columns.map(({ ms, value, spoken }, index) => (
            <View key={index} accessible role="img" aria-label={spoken} style={styles.column}>
              {showsValues && (
                <Text variant="small" tabular align="center" maxFontSizeMultiplier={LARGEST_CHART_TEXT}>
                  {value}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  ms === 0 ? styles.none : ms === peakMs ? styles.peak : styles.some,
                  { height: Math.max(SHORTEST, (ms / peakMs) * TALLEST) },
                ]}
              />
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.row}>
          {labels.map((label) => (
            <Text
              key={label}
              variant="small"
              grow
              align={showsValues ? 'center' : 'left'}
              maxFontSizeMultiplier={LARGEST_CHART_TEXT}
            >
              {label}
            </Text>
          ))}
        </View>
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '72%', maxWidth: 34, borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  none: { backgroundColor: colors.borderStrong },
  some: { backgroundColor: colors.claySoft, borderWidth: 1, borderColor: colors.clay },
  peak: { backgroundColor: colors.clay },
}));
