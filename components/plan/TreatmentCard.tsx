import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { FIGURE, WithFigure } from '@/components/ui/Sentence';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { formatNearDate } from '@/lib/domain/time/format';
import { canEndToday } from '@/lib/domain/plan/time-off';
import { currentSeries } from '@/lib/domain/treatment/day';
import { type AlignerProgress, alignerProgress, currentPause } from '@/lib/domain/treatment/progress';
import { standingInWords, widerPicture } from '@/lib/domain/treatment/progress-wording';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { numberInSeries } from '@/lib/domain/treatment/wording';
import { NO_BREAK_SPACE } from '@/lib/domain/wording';
import { space } from '@/theme';

import { finishTimeOff } from './one-tap-edits';
import { StageStrip } from './StageStrip';

interface SummaryProps {
  treatment: Treatment;
  /** Keeps the figures' test ids apart from Today's, which stays mounted under other screens. */
  idPrefix: string;
}

function SeriesProgress({
  progress,
  treatment: { today },
  idPrefix,
}: SummaryProps & { progress: AlignerProgress }): ReactNode {
  const { series, current, currentDays, currentDaysDone, phase, daysCompleted, daysRemaining, percent, completion } =
    progress;
  const date = formatNearDate(completion, today, useConventions());
  const end =
    phase === 'finished'
      ? t('ended {date}', { date, context: 'a set of aligners' })
      : t('ends {date}', { date, context: 'a set of aligners' });
  const days = t(
    '{percent}% · {done, plural, one {# day done} other {# days done}}, {left, plural, one {{days} left} other {{days} left}}',
    { percent, done: daysCompleted, left: daysRemaining, days: FIGURE },
  );
  return (
    <>
      <StageStrip count={series.alignerCount} done={current.number - 1 + currentDaysDone / Math.max(1, currentDays)} />
      <WithFigure
        variant="caption"
        words={`${days} · ${end.replaceAll(' ', NO_BREAK_SPACE)}`}
        figure={daysRemaining}
        testID={`${idPrefix}days-remaining`}
      />
    </>
  );
}

function Summary({ treatment, idPrefix }: SummaryProps): ReactNode {
  const conventions = useConventions();
  const series = currentSeries(treatment);
  const progress = alignerProgress(treatment);
  return (
    <Stack gap="sm">
      <Row justify="space-between" gap="xs" wrap>
        {progress ? (
          <WithFigure
            variant="label"
            words={numberInSeries(series, FIGURE)}
            figure={progress.current.number}
            testID={`${idPrefix}current-aligner`}
          />
        ) : (
          <Text variant="label">{series.name}</Text>
        )}
        <Text variant="caption">{standingInWords(treatment, progress, conventions)}</Text>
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

/** Where the treatment stands. On Today it opens the Treatment screen, which it also heads. */
export function TreatmentCard({ isHeading }: { isHeading?: boolean }): ReactNode {
  const treatment = useTreatment();
  if (!treatment) return null;
  return (
    <Card gap="none">
      {isHeading ? (
        <Summary treatment={treatment} idPrefix="summary-" />
      ) : (
        <Tappable
          accessibilityHint={t('Opens your whole treatment')}
          onPress={() => router.navigate('/more/stages', { withAnchor: true })}
          testID="treatment-card"
        >
          <Summary treatment={treatment} idPrefix="" />
        </Tappable>
      )}
      {treatment.timeOff.some((entry) => canEndToday(entry, treatment.today)) && (
        <Button
          variant="link"
          label={currentPause(treatment) ? t('End the pause') : t('Count my days again')}
          onPress={finishTimeOff}
          style={styles.link}
          testID="end-pause"
        />
      )}
    </Card>
  );
}

// The link's own height pads the card.
const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginBottom: -space.md } });
