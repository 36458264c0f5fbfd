import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { dayBar } from '@/lib/domain/stats/periods/bars';
import { coverageLine, divisorOf, loggedDaysLine } from '@/lib/domain/stats/figures/basis';
import { comparisonOf, countedRange, hitRate } from '@/lib/domain/stats/figures/comparison';
import { distanceFromGoal, dotted, formatFigure, formatRange, formatRate, unitOf } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { type Average, lastCompleteDate } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';
import { countOf } from '@/lib/domain/wording';

import { CountFromCard } from './CountFromCard';

export interface Working {
  figure: 'average' | 'hit-rate';
  length: number;
}

const FIGURES = {
  average: {
    sumName: 'Total wear',
    sum: ({ sumMs }: Average) => formatDuration(sumMs),
    resultName: ({ byNight }: Average) => `${byNight ? 'Nightly' : 'Daily'} average`,
    result: ({ averageMs }: Average) => formatFigure(averageMs),
    rule: 'If a date counts and has no wear logged, it is taken as zero.',
  },
  'hit-rate': {
    sumName: 'Goal met on',
    sum: (average: Average) => countOf(average.metDays, unitOf(average)),
    resultName: () => 'Hit rate',
    result: (average: Average) => formatRate(hitRate(average)),
    rule: 'Each date is held to the goal that it had at the time.',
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
  const [unit, logged] = [unitOf(current), loggedDaysLine(current)];
  const last = lastCompleteDate(view);
  const leftOut = length - current.days.length;
  const notes = [
    `This looks at the ${length} ${unit}s up to ${formatDate(last, 'withWeekday', conventions)}.`,
    leftOut === 1 && 'One of them is not counted.',
    leftOut > 1 && `${leftOut} of them are not counted.`,
    current.byNight && 'A sleep counts whole in the night that it began. Nights are never averaged with full days.',
    rule,
    'The result is rounded down.',
    previous && earlier && `For ${formatRange(earlier, view.today, conventions)} it was ${result(previous)}.`,
  ];
  const openLog = (date: LocalDate): void => {
    onClose();
    router.push(`/stats/log/${date}`);
  };
  return (
    <Sheet
      eyebrow="How it is worked out"
      title={figure === 'average' ? `${length}-${unit} average` : 'Goal hit rate'}
      onClose={onClose}
      testID="working"
    >
      {current.days.length === 0 ? (
        <Text variant="label">{coverageLine(view, current, length, conventions)}</Text>
      ) : (
        <Card>
          <Step name={sumName} value={sum(current)} />
          <Step name="Divided by" value={divisorOf(current)} />
          <Divider />
          <Step name={resultName(current)} value={result(current)} isResult />
          {figure === 'average' && logged && <Text variant="caption">{logged}</Text>}
        </Card>
      )}
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
      <CountFromCard view={view} length={length} result={result} />
      {current.days.length > 0 && (
        <ListGroup title={current.byNight ? 'Nights counted' : 'Days counted'}>
          {[...current.days].reverse().map((day) => (
            <ListRow
              key={day.date}
              title={formatDate(day.date, 'withWeekday', conventions)}
              subtitle={
                dotted(
                  distanceFromGoal(dayBar(view, day)),
                  (day.kind === 'estimated' || day.kind === 'unconfirmed') && day.kind,
                ) ?? undefined
              }
              value={formatDuration(day.wornMs)}
              onPress={() => openLog(day.date)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
