import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { alignerProgress, currentPause } from '@/lib/domain/treatment/progress';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { space } from '@/theme';

import { AlignerSheet } from './AlignerSheet';
import { finishPause } from './one-tap-edits';
import { SeriesSheet } from './SeriesSheet';
import { useSheetSlot } from './useSheetSlot';

/** The links at the foot of a card that holds the treatment's summary. */
export function TreatmentActions({ treatment }: { treatment: Treatment }): ReactNode {
  const { sheet, open, close } = useSheetSlot();
  const progress = alignerProgress(treatment);
  const hasBegun = progress !== null && progress.phase !== 'upcoming';
  const isPaused = currentPause(treatment) !== null;
  const nothingFollows = hasBegun && !progress.next && !progress.series.until;
  return (
    <>
      {(hasBegun || isPaused) && (
        <Row wrap gap="none" justify="space-between" style={styles.links}>
          {hasBegun && (
            <Button
              variant="link"
              label="Which aligner is in?"
              onPress={() => open(<AlignerSheet progress={progress} onClose={close} />)}
              testID="which-aligner"
            />
          )}
          {isPaused && <Button variant="link" label="End the pause" onPress={finishPause} testID="end-pause" />}
          {nothingFollows && !isPaused && (
            <Button
              variant="link"
              label="What comes next"
              onPress={() => open(<SeriesSheet treatment={treatment} subject="aligners" onClose={close} />)}
              testID="what-comes-next"
            />
          )}
        </Row>
      )}
      {sheet}
    </>
  );
}

// The links' own height pads the card.
const styles = StyleSheet.create({ links: { marginBottom: -space.md } });
