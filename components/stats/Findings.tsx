import type { ReactNode } from 'react';

import { Disclosure } from '@/components/ui/Disclosure';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { doubtLine } from '@/lib/domain/stats/figures/basis';
import { countedRange } from '@/lib/domain/stats/figures/comparison';
import { streaksOf } from '@/lib/domain/stats/figures/streaks';
import { dotted, formatRange, streakLength } from '@/lib/domain/stats/wording';
import { isOfFinishedSeries } from '@/lib/domain/wear/days/averages';
import type { DayTotal } from '@/lib/domain/wear/days/totals';
import type { WearView } from '@/lib/domain/wear/view';

import { AlignerAverages } from './AlignerAverages';
import { BreakInsights } from './BreakInsights';
import { Fact } from './Fact';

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
