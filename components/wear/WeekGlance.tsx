import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { addDays } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { trailingAverage } from '@/lib/domain/wear/averages';
import { percentOfGoal } from '@/lib/domain/wear/goal';
import { type DayTotal, dayTotals } from '@/lib/domain/wear/totals';
import type { WearView } from '@/lib/domain/wear/view';
import { countOf } from '@/lib/domain/wording';
import { radius, themedStyles } from '@/theme';

const DAYS = 7;
const MARK_SCALE = 1.2;

function DayMark({ date, wornMs, goalMs, met }: DayTotal): ReactNode {
  const styles = useStyles();
  const weekday = formatDate(date, 'weekday', useConventions());
  const spoken = `${weekday}: ${formatDuration(wornMs)}${met ? ', goal met' : ''}`;
  return (
    <Stack gap="xs" align="center" grow role="img" aria-label={spoken}>
      <View style={[styles.mark, wornMs > 0 && styles.short, met && styles.met]}>
        {met ? (
          <Icon name="check" size={18} color="onSage" />
        ) : (
          <Text variant="small" strong color={wornMs > 0 ? 'clayText' : 'inkMuted'} maxFontSizeMultiplier={1}>
            {wornMs > 0 ? `${percentOfGoal(wornMs, goalMs)}%` : '–'}
          </Text>
        )}
      </View>
      <Text variant="small" maxFontSizeMultiplier={MARK_SCALE}>
        {weekday}
      </Text>
    </Stack>
  );
}

export function WeekGlance({ view }: { view: WearView }): ReactNode {
  const { days, averageMs, metDays, loggedDays } = trailingAverage(view, DAYS);
  return (
    <Card onPress={() => router.navigate('/stats')} testID="week-glance">
      <Row justify="space-between" wrap>
        <Text variant="label">Last 7 days</Text>
        <Text variant="caption">Stats ›</Text>
      </Row>
      <Row gap="none">
        {dayTotals(view, addDays(view.today, -DAYS), addDays(view.today, -1)).map((day) => (
          <DayMark key={day.date} {...day} />
        ))}
      </Row>
      <Text variant="caption">
        {averageMs === null || loggedDays === 0
          ? 'Each day appears here once it is over.'
          : `${formatDuration(averageMs)} a day · goal met on ${metDays} of ${countOf(days.length, 'day')}`}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    width: '86%',
    maxWidth: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  short: { backgroundColor: colors.clayTint, borderWidth: 1.5, borderColor: colors.claySoft },
  met: { backgroundColor: colors.sage, borderWidth: 0 },
}));
