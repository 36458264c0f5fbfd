import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { radius, space, themedStyles } from '@/theme';

/** `done` runs from 0 to 1. */
export function WorkProgress({ label, done }: { label: string; done: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="work-progress"
    >
      <Row justify="space-between">
        <Text grow>{label}</Text>
        <Text tabular>{t('{percent}%', { percent })}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.track },
  done: { height: '100%', backgroundColor: colors.sage },
}));
