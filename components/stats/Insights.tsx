import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { type Streak, streaksOf } from '@/lib/domain/stats/streaks';
import { formatRange } from '@/lib/domain/stats/wording';
import type { WearView } from '@/lib/domain/wear/view';
import { countOf } from '@/lib/domain/wording';

import { AlignerAverages } from './AlignerAverages';
import { BreakInsights } from './BreakInsights';
import { Fact, FactRow, Section } from './Section';

function Streaks({ view }: { view: WearView }): ReactNode {
  const conventions = useConventions();
  const { current, best } = streaksOf(view);
  const describe = (streak: Streak | null, without: string): { value: string; detail: string } =>
    streak
      ? { value: countOf(streak.length, 'day'), detail: formatRange(streak, view.today, conventions) }
      : { value: 'None', detail: without };
  return (
    <Section title="Days in a row at your goal">
      <Card>
        <FactRow>
          <Fact name="Current streak" testID="streak-current" {...describe(current, 'A met goal starts one')} />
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
      <AlignerAverages view={view} />
      <BreakInsights view={view} />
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
