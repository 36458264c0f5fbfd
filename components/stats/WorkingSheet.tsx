import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { OpenQuestions } from '@/components/wear/OpenQuestions';
import { useConventions } from '@/hooks/useClock';
import { sentences, t } from '@/lib/domain/language';
import { dayBar } from '@/lib/domain/stats/periods/bars';
import { coverageLine, divisorOf, loggedDaysLine } from '@/lib/domain/stats/figures/basis';
import { comparisonOf, countedRange, hitRate } from '@/lib/domain/stats/figures/comparison';
import {
  averageName,
  distanceFromGoal,
  dotted,
  DOUBT_NOTES,
  formatFigure,
  formatRange,
  formatRate,
  lengthInWords,
  trailingAverageName,
  unitOf,
} from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { type Average, lastCompleteDate } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';

import { CountFromCard } from './CountFromCard';

export interface Working {
  figure: 'average' | 'hit-rate';
  length: number;
}

const FIGURES = {
  average: {
    sumName: () => t('Total wear'),
    sum: ({ sumMs }: Average) => formatDuration(sumMs),
    resultName: averageName,
    result: ({ averageMs }: Average) => formatFigure(averageMs),
    rule: () => t('If a date counts and has no wear logged, it is taken as zero.'),
  },
  'hit-rate': {
    sumName: () => t('Goal met on', { context: 'followed by a number of days' }),
    sum: (average: Average) => lengthInWords(average.metDays, average),
    resultName: () => t('Hit rate'),
    result: (average: Average) => formatRate(hitRate(average)),
    rule: () => t('Each date is held to the goal that it had at the time.'),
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
  const [counted, earlier] = [countedRange(current), previous && countedRange(previous)];
  const [unit, logged] = [unitOf(current), loggedDaysLine(current)];
  const last = lastCompleteDate(view);
  const leftOut = length - current.days.length;
  const notes = sentences(
    t(
      '{unit, select, night {This looks at the {length} nights up to {date}.} other {This looks at the {length} days up to {date}.}}',
      { unit, length, date: formatDate(last, 'withWeekday', conventions) },
    ),
    leftOut > 0 &&
      t(
        '{unit, select, night {{count, plural, one {One of them is not counted.} other {# of them are not counted.}}} other {{count, plural, one {One of them is not counted.} other {# of them are not counted.}}}}',
        { unit, count: leftOut },
      ),
    current.byNight && t('A sleep counts whole in the night that it began. Nights are never averaged with full days.'),
    rule(),
    t('The result is rounded down.'),
    previous &&
      earlier &&
      t('For {dates} it was {result}.', {
        dates: formatRange(earlier, view.today, conventions),
        result: result(previous),
      }),
  );
  const openLog = (date: LocalDate): void => {
    onClose();
    router.push(`/stats/log/${date}`);
  };
  return (
    <Sheet
      eyebrow={t('How it is worked out')}
      title={figure === 'average' ? trailingAverageName(length, current) : t('Goal hit rate')}
      onClose={onClose}
      testID="working"
    >
      {counted && <OpenQuestions {...counted} />}
      {current.days.length === 0 ? (
        <Text variant="label">{coverageLine(view, current, length, conventions)}</Text>
      ) : (
        <Card>
          <Step name={sumName()} value={sum(current)} />
          <Step name={t('Divided by')} value={divisorOf(current)} />
          <Divider />
          <Step name={resultName(current)} value={result(current)} isResult />
          {figure === 'average' && logged && <Text variant="caption">{logged}</Text>}
        </Card>
      )}
      <Text variant="caption">{notes}</Text>
      <CountFromCard view={view} length={length} result={result} />
      {current.days.length > 0 && (
        <ListGroup title={current.byNight ? t('Nights counted') : t('Days counted')}>
          {[...current.days].reverse().map((day) => (
            <ListRow
              key={day.date}
              title={formatDate(day.date, 'withWeekday', conventions)}
              subtitle={dotted(distanceFromGoal(dayBar(view, day)), DOUBT_NOTES[day.kind]?.() ?? null) ?? undefined}
              value={formatDuration(day.wornMs)}
              onPress={() => openLog(day.date)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
