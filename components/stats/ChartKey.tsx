import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type Bar, ROLLING_DAYS } from '@/lib/domain/stats/bars';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { space, themedStyles } from '@/theme';

import { AVERAGE_INK, barStyles } from './chart-look';

function Entry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <Text variant="small">{label}</Text>
    </Row>
  );
}

export function ChartKey({ bars, hasAverage }: { bars: Bar[]; hasAverage: boolean }): ReactNode {
  const styles = useStyles();
  const goals = [...new Set([bars[0], bars[bars.length - 1]].map(({ goalMs }) => formatBriefDuration(goalMs)))];
  return (
    <View aria-hidden style={styles.key}>
      <View style={styles.group}>
        <Entry label={`Goal ${goals.join(', then ')}`}>
          <View style={styles.dashes} />
        </Entry>
        {hasAverage && (
          <Entry label={`${ROLLING_DAYS}-day average`}>
            <View style={styles.line} />
          </Entry>
        )}
      </View>
      <View style={styles.group}>
        <Entry label="Met">
          <View style={[styles.swatch, styles.met]}>
            <View style={styles.tick} />
          </View>
        </Entry>
        <Entry label="Under">
          <View style={[styles.swatch, styles.missed]} />
        </Entry>
        <Entry label="In progress">
          <View style={[styles.swatch, styles.running]} />
        </Entry>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  key: { flex: 1, gap: 2 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  dashes: { width: 13, height: 1.5, borderLeftWidth: 5, borderRightWidth: 5, borderColor: colors.ink },
  line: { width: 13, height: 2, borderRadius: 1, backgroundColor: colors[AVERAGE_INK] },
  swatch: { width: 11, height: 11, alignItems: 'center', borderRadius: 3, borderWidth: 1 },
  ...barStyles(colors),
  tick: {
    width: 4,
    height: 7,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.onSage,
    transform: [{ rotate: '45deg' }],
  },
}));
