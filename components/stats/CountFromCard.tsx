import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConventions } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { divisorOf } from '@/lib/domain/stats/figures/basis';
import { formatNearDate } from '@/lib/domain/time/format';
import { setCountFrom } from '@/lib/domain/treatment/counting-edits';
import { type Average, trailingAverage } from '@/lib/domain/wear/days/averages';
import { buildWearView, type WearView } from '@/lib/domain/wear/view';

import { Sentence } from './Sentence';

const STARTS = { 'first-log': 'first full day', 'plan-start': 'plan start' };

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
  const [chosen, other] =
    view.plan.countFrom === 'first-log'
      ? (['first-log', 'plan-start'] as const)
      : (['plan-start', 'first-log'] as const);
  const { countedFrom } = buildWearView(history, treatment, now, deviceZone, other);
  if (countedFrom === view.countedFrom || view.firstLogged === null) return null;
  const average = trailingAverage({ ...view, countedFrom }, length);
  const outcome =
    average.days.length > 0 ? `it would be ${result(average)} over ${divisorOf(average)}` : 'no day would count yet';
  return (
    <Card testID="count-from">
      <Sentence variant="label">{`Counting from your ${STARTS[chosen]}, ${formatNearDate(view.countedFrom, today, conventions)}`}</Sentence>
      <Sentence>{`From your ${STARTS[other]}, ${formatNearDate(countedFrom, today, conventions)}, ${outcome}.`}</Sentence>
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        variant="secondary"
        label={`Count from my ${STARTS[other]}`}
        busy={busy}
        onPress={() => save(setCountFrom(other))}
        testID="switch-count-from"
      />
    </Card>
  );
}
