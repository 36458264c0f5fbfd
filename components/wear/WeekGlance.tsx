import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GoalMark } from '@/components/stats/GoalMark';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Sentence } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { doubtLine, loggedCount } from '@/lib/domain/stats/figures/basis';
import { type Bar, barsIn, isBlank, verdictOf } from '@/lib/domain/stats/periods/bars';
import { dotted, perUnit, spokenBar } from '@/lib/domain/stats/wording';
import { addDays } from '@/lib/domain/time/dates';
import { formatWeekdayInitial, formatDuration } from '@/lib/domain/time/format';
import { type Average, lastCompleteDate, trailingAverage } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';
import { radius, themedStyles } from '@/theme';

const DAYS = 7;
const MARK_SIZE = 32;
const WEEKDAY_SCALE = 1.4;

function DayMark({ bar }: { bar: Bar }): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const { first, standing, kind } = bar;
  const verdict = verdictOf(bar);
  return (
    <Stack gap="xs" align="center" role="img" aria-label={spokenBar(bar, 'day', conventions)}>
      {verdict ? (
        <GoalMark tone={verdict} size={MARK_SIZE} isEstimate={kind === 'estimated'} />
      ) : (
        <View style={[styles.empty, standing !== 'not-counted' && styles.counted]}>
          <Text variant="small" strong allowFontScaling={false}>
            {standing === 'not-counted'
              ? ''
              : standing === 'unlogged'
                ? t('0h', { context: 'no hours, in a small circle' })
                : '?'}
          </Text>
        </View>
      )}
      <Text variant="small" maxFontSizeMultiplier={WEEKDAY_SCALE}>
        {formatWeekdayInitial(first)}
      </Text>
    </Stack>
  );
}

/** Null for a week that the marks explain by themselves. */
function noteOn(average: Average, bars: Bar[]): string | null {
  if (bars.every(isBlank)) return t('None of these days is counted.');
  if (average.days.length === 0)
    return bars[bars.length - 1].byNight
      ? t('Each night appears here once it is over.')
      : t('Each day appears here once it is over.');
  return dotted(loggedCount(average), doubtLine(average.days));
}

export function WeekGlance({ view }: { view: WearView }): ReactNode {
  const average = trailingAverage(view, DAYS);
  const last = lastCompleteDate(view);
  const bars = barsIn(view, { first: addDays(last, 1 - DAYS), last }, 'day', 0);
  const note = noteOn(average, bars);
  return (
    <Card onPress={() => router.navigate('/stats')} accessibilityHint={t('Opens Stats')} testID="week-glance">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="label">
          {average.byNight
            ? t('Last {days, plural, one {# night} other {# nights}}', { days: DAYS })
            : t('Last {days, plural, one {# day} other {# days}}', { days: DAYS })}
        </Text>
        {!!average.averageMs && (
          <Text variant="label" tabular>
            {perUnit(formatDuration(average.averageMs), average)}
          </Text>
        )}
      </Row>
      <Row gap="none" justify="space-between">
        {bars.map((bar) => (
          <DayMark key={bar.first} bar={bar} />
        ))}
      </Row>
      {note && <Sentence>{note}</Sentence>}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  counted: { backgroundColor: colors.track },
}));
