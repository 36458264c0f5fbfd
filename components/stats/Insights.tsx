import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { doubtLine } from '@/lib/domain/stats/figures/basis';
import { countedRange } from '@/lib/domain/stats/figures/comparison';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { dotted, formatRange, streakLength } from '@/lib/domain/stats/wording';
import { isOfFinishedSeries } from '@/lib/domain/wear/days/averages';
import type { DayTotal } from '@/lib/domain/wear/days/totals';
import type { WearView } from '@/lib/domain/wear/view';

import { AlignerAverages } from './AlignerAverages';
import { BreakInsights } from './BreakInsights';
import { Fact, FactRow, Section } from './Section';

function Streaks({ view }: { view: WearView }): ReactNode {
  const conventions = useConventions();
  const { current, best } = streaksOf(view);
  const isOver = isOfFinishedSeries(view);
  const describe = (days: DayTotal[], without: string): { value: string; detail: string | null } => {
    const range = countedRange({ days });
    if (!range) return { value: 'None', detail: isOver ? null : without };
    return { value: streakLength(days), detail: dotted(formatRange(range, view.today, conventions), doubtLine(days)) };
  };
  return (
    <Section title="Days in a row at your goal">
      <Card>
        <FactRow>
          <Fact
            name={isOver ? 'Final streak' : 'Current streak'}
            testID="streak-current"
            {...describe(current, 'A met goal starts one')}
          />
          <Fact name="Best streak" testID="streak-best" {...describe(best, 'Still to come')} />
        </FactRow>
      </Card>
    </Section>
  );
}

/** What lies behind the trend. It states facts and gives no advice. */
export function Insights({ view, onReport }: { view: WearView; onReport(): void }): ReactNode {
  return (
    <Stack>
      <Streaks view={view} />
      <BreakInsights view={view} />
      <AlignerAverages view={view} />
      <ListGroup title="For your orthodontist">
        <ListRow
          icon="description"
          title="Share a wear report"
          subtitle="A printable page or a spreadsheet"
          onPress={onReport}
        />
      </ListGroup>
    </Stack>
  );
}
