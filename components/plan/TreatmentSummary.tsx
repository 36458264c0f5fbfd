import type { ReactNode } from 'react';

import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { daysBetween } from '@/lib/domain/time/dates';
import { formatNearDate } from '@/lib/domain/time/format';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { type AlignerProgress, alignerProgress, alignersDone } from '@/lib/domain/treatment/progress';
import { whatComesNext, widerPicture } from '@/lib/domain/treatment/progress-wording';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { alignerNoun } from '@/lib/domain/treatment/wording';
import { countOf, NO_BREAK_SPACE } from '@/lib/domain/wording';

import { StageStrip } from './StageStrip';

interface SummaryProps {
  treatment: Treatment;
  /** Keeps the figures' test ids apart from Today's, which stays mounted under other screens. */
  idPrefix?: string;
}

function SeriesProgress({
  progress,
  treatment: { today },
  idPrefix,
}: SummaryProps & { progress: AlignerProgress }): ReactNode {
  const { series, current, phase, daysCompleted, daysRemaining, percent, completion } = progress;
  const end = `${phase === 'finished' ? 'ended' : 'ends'} ${formatNearDate(completion, today, useConventions())}`;
  return (
    <>
      <StageStrip count={series.alignerCount} done={alignersDone(current, today)} />
      <Text variant="caption">
        {countOf(daysCompleted, 'day')} done ·{' '}
        <Text variant="caption" testID={`${idPrefix}days-remaining`}>
          {daysRemaining}
        </Text>{' '}
        left · {percent}% · {end.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>
    </>
  );
}

/** The current series, with the whole treatment beneath it. */
export function TreatmentSummary({ treatment, idPrefix = '' }: SummaryProps): ReactNode {
  const conventions = useConventions();
  const { today } = treatment;
  const { series } = treatmentOn(treatment, today);
  const progress = alignerProgress(treatment);
  return (
    <Stack gap="sm">
      <Row justify="space-between" gap="xs" wrap>
        {progress ? (
          <Text variant="label">
            {alignerNoun(series)}{' '}
            <Text variant="label" testID={`${idPrefix}current-aligner`}>
              {progress.current.number}
            </Text>{' '}
            of {series.alignerCount}
          </Text>
        ) : (
          <Text variant="label">{series.name}</Text>
        )}
        <Text variant="caption">
          {whatComesNext(treatment, progress, conventions) ?? `Day ${daysBetween(series.startDate, today) + 1}`}
        </Text>
      </Row>
      {progress && <SeriesProgress progress={progress} treatment={treatment} idPrefix={idPrefix} />}
      {widerPicture(treatment, series, conventions).map((line) => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
