import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Stack } from '@/components/ui/Layout';
import { Sentence } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';
import type { OutChart } from '@/lib/domain/stats/breaks/wording';
import { textWidth } from '@/lib/domain/wording';
import { space, themedStyles, typography } from '@/theme';

import { LARGEST_CHART_TEXT } from './chart-look';

const NARROWEST = { label: 66, value: 58 };

/** A bar for each entry, under a sentence that says what they show. Those that the sentence names are darker. */
export function OutTimeBars({ title, chart: { finding, entries } }: { title: string; chart: OutChart }): ReactNode {
  const styles = useStyles();
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_CHART_TEXT);
  const longestMs = Math.max(1, ...entries.map(({ ms }) => ms));
  // Each column is as wide as its longest entry, so that all bars start together and share one scale.
  const widthOf = (column: keyof typeof NARROWEST): number =>
    textScale *
    Math.max(NARROWEST[column], ...entries.map((entry) => textWidth(entry[column], typography.caption.fontSize)));
  const [labelWidth, valueWidth] = [widthOf('label'), widthOf('value')];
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
            <Text {...words} style={{ minWidth: labelWidth }}>
              {label}
            </Text>
            <View style={styles.track}>
              {ms > 0 && (
                <View style={[styles.bar, standsOut && styles.peak, { width: `${(ms * 100) / longestMs}%` }]} />
              )}
            </View>
            <Text {...words} tabular color="ink" align="right" style={{ minWidth: valueWidth }}>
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
