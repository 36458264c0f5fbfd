import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/ui/Choices';
import { Disclosure } from '@/components/ui/Disclosure';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Sentence } from '@/components/ui/Sentence';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useAlerts';
import { t } from '@/lib/domain/language';
import { type BreakHabits, breakHabits } from '@/lib/domain/stats/breaks/breaks';
import { breaksPerDay, habitsBasis, outByPartChart, outByWeekdayChart } from '@/lib/domain/stats/breaks/wording';
import { NO_FIGURE } from '@/lib/domain/stats/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { lastCompleteDate, trailingAverage } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { Fact } from './Fact';
import { OutTimeBars } from './OutTimeBars';

const A_WEEK = 7;
const LENGTHS = [7, 30, 90];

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

export function BreakInsights({ view }: { view: WearView }): ReactNode {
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

const styles = StyleSheet.create({
  facts: { paddingVertical: space.md },
});
