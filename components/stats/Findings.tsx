import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/ui/Choices';
import { Disclosure } from '@/components/ui/Disclosure';
import { Row, Stack, useShareOfRow } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sentence } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';
import { useOutLimits } from '@/hooks/useAlerts';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { type BreakHabits, breakHabits } from '@/lib/domain/stats/breaks/breaks';
import { breaksPerDay, habitsBasis, outByPartChart, outByWeekdayChart } from '@/lib/domain/stats/breaks/wording';
import { doubtLine } from '@/lib/domain/stats/figures/basis';
import { countedRange } from '@/lib/domain/stats/figures/comparison';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { dotted, formatRange, NO_FIGURE, streakLength } from '@/lib/domain/stats/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { isOfFinishedSeries, lastCompleteDate, trailingAverage } from '@/lib/domain/wear/days/averages';
import type { DayTotal } from '@/lib/domain/wear/days/totals';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { AlignerAverages } from './AlignerAverages';
import { OutTimeBars } from './OutTimeBars';

const A_WEEK = 7;
const LENGTHS = [7, 30, 90];
const NARROWEST_FACT = 80;

interface FactProps {
  name: string;
  value: string;
  detail?: string | null;
  testID: string;
}

/** A figure under its name. Facts share a row until larger text stacks them. */
function Fact({ name, value, detail, testID }: FactProps): ReactNode {
  return (
    <Stack gap="none" accessible style={useShareOfRow(NARROWEST_FACT)}>
      <Text variant="caption" color="ink">
        {name}
      </Text>
      <Text variant="figure" testID={testID}>
        {value}
      </Text>
      {detail && <Sentence>{detail}</Sentence>}
    </Stack>
  );
}

function BreakPatterns({ habits }: { habits: BreakHabits }): ReactNode {
  const conventions = useConventions();
  const hasBreaks = habits.breaks.length > 0;
  return (
    <>
      <Sentence testID="breaks-basis">{habitsBasis(habits, useOutLimits())}</Sentence>
      {hasBreaks && <OutTimeBars title={t('By time of day')} chart={outByPartChart(habits)} />}
      {hasBreaks && habits.days.length >= A_WEEK && (
        <OutTimeBars title={t('By weekday')} chart={outByWeekdayChart(habits, conventions)} />
      )}
    </>
  );
}

function BreakInsights({ view }: { view: WearView }): ReactNode {
  const [length, setLength] = useState(30);
  // Night retainers are out all day, which is no break.
  if (treatmentOn(view.treatment, lastCompleteDate(view)).byNight) return null;
  const habits = breakHabits(view, trailingAverage(view, length).days);
  const lengths = LENGTHS.map((days) => ({
    value: days,
    label: t('{days, plural, one {# day} other {# days}}', { days }),
  }));
  const usual = habits.medianMs === null ? NO_FIGURE : formatBriefDuration(habits.medianMs);
  return (
    <ListGroup>
      <Row wrap gap="md" align="flex-start" style={styles.facts}>
        <Fact name={t('Breaks a day')} value={breaksPerDay(habits)} testID="breaks-per-day" />
        <Fact name={t('Usual break')} value={usual} testID="usual-break" />
      </Row>
      <Disclosure title={t('Time out in the last {length} days', { length })} testID="open-breaks">
        <SegmentedControl<number>
          label={t('Breaks over the last', { context: 'followed by 7, 30 or 90 days' })}
          options={lengths}
          value={length}
          onChange={setLength}
        />
        <BreakPatterns habits={habits} />
      </Disclosure>
    </ListGroup>
  );
}

function Streaks({ view }: { view: WearView }): ReactNode {
  const conventions = useConventions();
  const { current, best } = streaksOf(view);
  const isOver = isOfFinishedSeries(view);
  const describe = (days: DayTotal[], without: string): { value: string; detail: string | null } => {
    const range = countedRange({ days });
    if (!range) return { value: t('None', { context: 'no streak' }), detail: isOver ? null : without };
    return { value: streakLength(days), detail: dotted(formatRange(range, view.today, conventions), doubtLine(days)) };
  };
  return (
    <Row wrap gap="md" align="flex-start">
      <Fact
        name={isOver ? t('Final streak') : t('Current streak')}
        testID="streak-current"
        {...describe(current, t('Meet your goal to start one', { context: 'a streak' }))}
      />
      <Fact name={t('Best streak')} testID="streak-best" {...describe(best, t('Still to come'))} />
    </Row>
  );
}

/** What lies behind the trend. Streaks and aligners read the whole history, so they wait until they are opened. */
export function Findings({ view, onReport }: { view: WearView; onReport(): void }): ReactNode {
  return (
    <>
      <BreakInsights view={view} />
      <ListGroup>
        <Disclosure title={t('Days in a row')} testID="open-streaks">
          <Streaks view={view} />
        </Disclosure>
        {(view.onlySeries?.kind ?? 'aligners') === 'aligners' && (
          <Disclosure title={t('Each aligner')} testID="open-aligners">
            <AlignerAverages view={view} />
          </Disclosure>
        )}
        <ListRow title={t('Report for your orthodontist')} onPress={onReport} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: space.md },
});
