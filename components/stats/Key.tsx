import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { type PathProps } from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { roundedBox } from '@/lib/domain/stats/chart/shapes';
import { signPath } from '@/lib/domain/stats/chart/signs';
import { space } from '@/theme';

import { Shape } from './chart-look';

const MARK_SIZE = 13;

/** Shapes for an entry's mark. */
const KEY_MARKS = {
  line: 'M0 6.5h13',
  swatch: roundedBox(0.5, 0.5, 12, 12, 3),
  met: signPath('met', 6.5, 6.5, 7),
  close: signPath('close', 6.5, 6.5, 8),
  under: signPath('under', 6.5, 6.5, 7),
  travel: signPath('travel', 6.5, 6.5, 8),
  stripes: 'M1 6l7-5M3 11l8-6',
  flag: 'M3 12V1l7 3l-7 3Z',
};

export interface KeyEntry {
  label: string;
  /** Drawn one over the other. */
  marks: [shape: keyof typeof KEY_MARKS, paint: PathProps][];
}

/** Says what a drawing's marks mean. A screen reader skips it, as each bar and row says all that in words. */
export function Key({ entries }: { entries: (KeyEntry | false)[] }): ReactNode {
  return (
    <View aria-hidden style={styles.key}>
      {entries.map(
        (entry) =>
          entry && (
            <Row key={entry.label} gap="xs">
              {entry.marks.length > 0 && (
                <Svg width={MARK_SIZE} height={MARK_SIZE}>
                  {entry.marks.map(([shape, paint]) => (
                    <Shape key={shape} d={KEY_MARKS[shape]} paint={paint} />
                  ))}
                </Svg>
              )}
              <Text variant="small">{entry.label}</Text>
            </Row>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
