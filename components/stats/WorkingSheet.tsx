import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { dayBar } from '@/lib/domain/stats/bars';
import { comparisonOf, countedRange, hitRate } from '@/lib/domain/stats/comparison';
import { coverageLine, distanceFromGoal, formatFigure, formatRange, formatRate } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import type { Average } from '@/lib/domain/wear/averages';
import type { WearView } from '@/lib/domain/wear/view';
import { countOf } from '@/lib/domain/wording';

export interface Working {
  figure: 'average' | 'hit-rate';
  length: number;
}

const FIGURES = {
  average: {
    sumName: 'Total wear',
    sum: ({ sumMs }: Average) => formatDuration(sumMs),
    resultName: 'Daily average',
    result: ({ averageMs }: Average) => formatFigure(averageMs),
    rule: 'A day with no wear logged counts as zero.',
  },
  'hit-rate': {
    sumName: 'Goal met on',
    sum: ({ metDays }: Average) => countOf(metDays, 'day'),
    resultName: 'Hit rate',
    result: (average: Average) => formatRate(hitRate(average)),
    rule: 'Each day is held to the goal that it had at the time.',
  },
};

function Step({ name, value, isResult }: { name: string; value: string; isResult?: boolean }): ReactNode {
  return (
    <Row wrap justify="space-between" accessible>
      <Text strong={isResult}>{name}</Text>
      <Text variant={isResult ? 'figure' : 'label'} tabular>
        {value}
      </Text>
    </Row>
  );
}

/** A figure with its sum, its divisor and every day that went into it. */
export function WorkingSheet({
  view,
  figure,
  length,
  onClose,
}: Working & { view: WearView; onClose(): void }): ReactNode {
  const conventions = useConventions();
  const { current, previous } = comparisonOf(view, length);
  const { sumName, sum, resultName, result, rule } = FIGURES[figure];
  const earlier = previous && countedRange(previous);
  const openLog = (date: LocalDate): void => {
    onClose();
    router.navigate(`/log/${date}`, { withAnchor: true });
  };
  return (
    <Sheet
      eyebrow="How it is worked out"
      title={figure === 'average' ? `${length}-day average` : 'Goal hit rate'}
      onClose={onClose}
      testID="working"
    >
      {current.days.length === 0 ? (
        <Text variant="label">{coverageLine(view, current, length, conventions)}</Text>
      ) : (
        <Card>
          <Step name={sumName} value={sum(current)} />
          <Step name="Divided by" value={countOf(current.days.length, 'day')} />
          <Divider />
          <Step name={resultName} value={result(current)} isResult />
        </Card>
      )}
      <Text variant="caption">
        {`The last ${length} complete days count, up to yesterday, apart from any before your plan started. ${rule} The result is rounded down.`}
        {previous && earlier && ` For ${formatRange(earlier, view.today, conventions)} it was ${result(previous)}.`}
      </Text>
      {current.days.length > 0 && (
        <ListGroup title="Days counted">
          {[...current.days].reverse().map((day) => (
            <ListRow
              key={day.date}
              title={formatDate(day.date, 'withWeekday', conventions)}
              subtitle={distanceFromGoal(dayBar(view, day))}
              value={formatDuration(day.wornMs)}
              onPress={() => openLog(day.date)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
