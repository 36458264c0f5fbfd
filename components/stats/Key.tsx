import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { roundedBox } from '@/lib/domain/stats/chart/shapes';
import { signPath } from '@/lib/domain/stats/chart/signs';
import { space } from '@/theme';

import { type PaintName, Shapes } from './chart-look';

const MARK_SIZE = 13;

const SWATCH = roundedBox(0.5, 0.5, 12, 12, 3);
const LINE = 'M0 6.5h13';

/** Any other paint is shown as a swatch. */
const SAMPLES: Partial<Record<PaintName, string>> = {
  goal: LINE,
  average: LINE,
  'met-sign': signPath('met', 6.5, 6.5, 7),
  'close-sign': signPath('close', 6.5, 6.5, 8),
  'under-sign': signPath('under', 6.5, 6.5, 7),
  'travel-sign': signPath('travel', 6.5, 6.5, 8),
  stripes: 'M1 6l7-5M3 11l8-6',
  flag: 'M3 12V1l7 3l-7 3Z',
};

/** Its marks are drawn one over the other. */
export type KeyEntry = [label: string, ...marks: PaintName[]];

/** Says what a drawing's marks mean. A screen reader skips it, as each bar and row says all that in words. */
export function Key({ entries }: { entries: (KeyEntry | false)[] }): ReactNode {
  return (
    <View aria-hidden style={styles.key}>
      {entries
        .filter((entry) => entry !== false)
        .map(([label, ...marks]) => (
          <Row key={label} gap="xs">
            {marks.length > 0 && (
              <Svg width={MARK_SIZE} height={MARK_SIZE}>
                <Shapes paths={Object.fromEntries(marks.map((name) => [name, SAMPLES[name] ?? SWATCH]))} />
              </Svg>
            )}
            <Text variant="small">{label}</Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
