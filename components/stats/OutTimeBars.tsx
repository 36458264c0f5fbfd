import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { OutChart } from '@/lib/domain/stats/breaks/wording';
import { space, themedStyles } from '@/theme';

import { LARGEST_CHART_TEXT } from './chart-look';
import { Sentence } from './Sentence';

const WIDTH = { label: 66, value: 58 };

/** A bar for each entry, under a sentence that says what they show. Those that the sentence names are darker. */
export function OutTimeBars({ title, chart: { finding, entries } }: { title: string; chart: OutChart }): ReactNode {
  const styles = useStyles();
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_CHART_TEXT);
  const longestMs = Math.max(1, ...entries.map(({ ms }) => ms));
  const words = { variant: 'caption', maxFontSizeMultiplier: LARGEST_CHART_TEXT } as const;
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="label" level={3}>
          {title}
        </Text>
        <Sentence>{finding}</Sentence>
      </Stack>
      <Stack gap="xs">
        {entries.map(({ label, ms, value, spoken, standsOut }) => (
          <Row key={label} gap="xs" accessible role="img" aria-label={spoken}>
            <Text {...words} style={{ width: WIDTH.label * textScale }}>
              {label}
            </Text>
            <View style={styles.track}>
              {ms > 0 && (
                <View style={[styles.bar, standsOut && styles.peak, { width: `${(ms * 100) / longestMs}%` }]} />
              )}
            </View>
            <Text {...words} tabular color="ink" align="right" style={{ minWidth: WIDTH.value * textScale }}>
              {value}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flex: 1 },
  bar: {
    height: 12,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.clay,
    backgroundColor: colors.claySoft,
  },
  peak: { backgroundColor: colors.clay },
}));
