import { type ReactNode, useDeferredValue, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Divider } from '@/components/ui/Layout';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useOutLimits';
import { breakHabits } from '@/lib/domain/stats/breaks/breaks';
import {
  breaksPerDay,
  closingTheGapLine,
  habitsBasis,
  outByPartChart,
  outByWeekdayChart,
} from '@/lib/domain/stats/breaks/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { lastCompleteDate, trailingAverage } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';

import { OutTimeBars } from './OutTimeBars';
import { Fact, FactRow, Section } from './Section';
import { Sentence } from './Sentence';

const A_WEEK = 7;
const LENGTHS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

export function BreakInsights({ view }: { view: WearView }): ReactNode {
  const conventions = useConventions();
  const limits = useDeferredValue(useOutLimits());
  const [length, setLength] = useState(30);
  // Night retainers are out all day, which is no break.
  if (treatmentOn(view.treatment, lastCompleteDate(view)).byNight) return null;
  const habits = breakHabits(view, trailingAverage(view, length).days, limits);
  const closing = closingTheGapLine(habits);
  return (
    <Section title="Time out">
      <Card gap="md" testID="break-habits">
        <SegmentedControl<number> label="Breaks over the last" options={LENGTHS} value={length} onChange={setLength} />
        {habits.medianMs !== null && (
          <>
            <FactRow>
              <Fact name="Breaks a day" value={breaksPerDay(habits)} testID="breaks-per-day" />
              <Fact name="Usual length" value={formatBriefDuration(habits.medianMs)} testID="usual-break" />
              <Fact name="Over limit" value={String(habits.overLimit)} testID="breaks-over-limit" />
            </FactRow>
            {closing && <Banner message={closing} testID="closing-the-gap" />}
            <Divider />
            <OutTimeBars title="By time of day" chart={outByPartChart(habits)} />
            {habits.days.length >= A_WEEK && (
              <>
                <Divider />
                <OutTimeBars title="By weekday" chart={outByWeekdayChart(habits, conventions)} />
              </>
            )}
          </>
        )}
        <Sentence>{habitsBasis(habits)}</Sentence>
      </Card>
    </Section>
  );
}
