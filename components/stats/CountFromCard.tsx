import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sentence } from '@/components/ui/Sentence';
import { useConventions } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import { unitOf } from '@/lib/domain/stats/wording';
import { formatNearDate } from '@/lib/domain/time/format';
import { setCountFrom } from '@/lib/domain/plan/setup';
import { type Average, trailingAverage } from '@/lib/domain/wear/days/averages';
import { buildWearView, type WearView } from '@/lib/domain/wear/view';

interface CountFromCardProps {
  view: WearView;
  length: number;
  /** Writes the figure that the sheet is about. */
  result(average: Average): string;
}

/** Where the figures begin, what the other choice would give, and a button to change to it. */
export function CountFromCard({ view, length, result }: CountFromCardProps): ReactNode {
  const conventions = useConventions();
  const { save, busy, problem } = useFormSave();
  const { history, treatment, now, deviceZone, today } = view;
  const fromFirstLog = view.plan.countFrom === 'first-log';
  const other = fromFirstLog ? 'plan-start' : 'first-log';
  const { countedFrom } = buildWearView(history, treatment, now, deviceZone, other);
  if (countedFrom === view.countedFrom || view.firstLogged === null) return null;
  const average = trailingAverage({ ...view, countedFrom }, length);
  const [date, otherDate] = [view.countedFrom, countedFrom].map((each) => formatNearDate(each, today, conventions));
  const start = fromFirstLog ? 'plan' : 'log';
  const outcome =
    average.days.length > 0
      ? t(
          '{start, select, plan {From your plan start} other {From your first full day}}, {date}, it would be {result} {unit, select, night {over {count, plural, one {# night} other {# nights}}} other {over {count, plural, one {# day} other {# days}}}}.',
          { start, date: otherDate, result: result(average), unit: unitOf(average), count: average.days.length },
        )
      : t(
          '{start, select, plan {From your plan start} other {From your first full day}}, {date}, no day would count yet.',
          { start, date: otherDate },
        );
  return (
    <Card testID="count-from">
      <Sentence variant="label">
        {fromFirstLog
          ? t('Counting from your first full day, {date}', { date })
          : t('Counting from your plan start, {date}', { date })}
      </Sentence>
      <Sentence>{outcome}</Sentence>
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        variant="secondary"
        label={fromFirstLog ? t('Count from my plan start') : t('Count from my first full day')}
        busy={busy}
        onPress={() => save(setCountFrom(other))}
        testID="switch-count-from"
      />
    </Card>
  );
}
