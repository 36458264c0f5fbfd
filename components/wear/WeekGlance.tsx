import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sentence } from '@/components/stats/Sentence';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { type Bar, barsIn, isBlank } from '@/lib/domain/stats/periods/bars';
import { doubtLine, goalMetLine, loggedCount } from '@/lib/domain/stats/figures/basis';
import { spokenBar, unitOf } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { type Average, lastCompleteDate, trailingAverage } from '@/lib/domain/wear/days/averages';
import { percentOfGoal } from '@/lib/domain/wear/days/goal';
import type { WearView } from '@/lib/domain/wear/view';
import { radius, themedStyles } from '@/theme';

const DAYS = 7;
const MARK_SCALE = 1.2;

function DayMark({ bar }: { bar: Bar }): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const { first, wornMs, goalMs, standing, kind } = bar;
  const isAsked = standing !== 'not-counted' && kind === 'unconfirmed';
  const [met, missed] = [!isAsked && standing === 'met', !isAsked && standing === 'missed'];
  const sign = isAsked ? '?' : missed ? `${percentOfGoal(wornMs ?? 0, goalMs)}%` : standing === 'unlogged' ? '–' : '';
  const isEstimate = standing !== 'not-counted' && kind === 'estimated';
  const weekday = formatDate(first, 'weekday', conventions);
  return (
    <Stack gap="xs" align="center" grow role="img" aria-label={spokenBar(bar, 'day', conventions)}>
      <View
        style={[
          styles.mark,
          missed && styles.short,
          met && (isEstimate ? styles.metByEstimate : styles.met),
          isEstimate && styles.estimate,
          standing === 'not-counted' && styles.blank,
        ]}
      >
        {met ? (
          <Icon name="check" size={18} color={isEstimate ? 'sageText' : 'onSage'} />
        ) : (
          <Text variant="small" strong color={missed ? 'clayText' : 'inkMuted'} maxFontSizeMultiplier={1}>
            {sign}
          </Text>
        )}
      </View>
      <Text variant="small" maxFontSizeMultiplier={MARK_SCALE}>
        {weekday}
      </Text>
    </Stack>
  );
}

function summaryOf(average: Average, bars: Bar[]): string {
  if (bars.every(isBlank)) return 'None of these days is counted.';
  if (!average.averageMs)
    return loggedCount(average) ?? `Each ${unitOf(bars[bars.length - 1])} appears here once it is over.`;
  const parts = [
    `${formatDuration(average.averageMs)} a ${unitOf(average)}`,
    goalMetLine(average).toLowerCase(),
    doubtLine(average.days),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function WeekGlance({ view }: { view: WearView }): ReactNode {
  const average = trailingAverage(view, DAYS);
  const last = lastCompleteDate(view);
  const bars = barsIn(view, { first: addDays(last, 1 - DAYS), last }, 'day', 0);
  return (
    <Card onPress={() => router.navigate('/stats')} testID="week-glance">
      <Row justify="space-between" wrap>
        <Text variant="label">{`Last ${DAYS} ${unitOf(average)}s`}</Text>
        <Text variant="caption">Stats ›</Text>
      </Row>
      <Row gap="none">
        {bars.map((bar) => (
          <DayMark key={bar.first} bar={bar} />
        ))}
      </Row>
      <Sentence>{summaryOf(average, bars)}</Sentence>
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
  metByEstimate: { backgroundColor: colors.sageTint, borderWidth: 1.5, borderColor: colors.sage },
  estimate: { borderStyle: 'dashed' },
  blank: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.border },
}));
