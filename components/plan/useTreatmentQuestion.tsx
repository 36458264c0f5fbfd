import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useTreatment } from '@/hooks/useTreatment';
import type { SeriesKind } from '@/lib/domain/records/series';
import { stillWaiting } from '@/lib/domain/treatment/moves';
import { asksToEndPause, keepPause } from '@/lib/domain/plan/pause-question';
import { type AlignerProgress, alignerProgress, asksWhatIsNext, dueChange } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { useTracker } from '@/lib/store/state';

import { ChangeQuestion } from './ChangeQuestion';
import { finishPause } from './one-tap-edits';
import { SeriesSheet } from './SeriesSheet';
import { useSheetSlot } from './useSheetSlot';

interface QuestionProps {
  treatment: Treatment;
  progress: AlignerProgress;
}

function WhatIsNextQuestion({ treatment, progress }: QuestionProps): ReactNode {
  const { sheet, open, close } = useSheetSlot();
  const add = (kind: SeriesKind): void => open(<SeriesSheet treatment={treatment} subject={kind} onClose={close} />);
  return (
    <>
      <Banner
        icon="flag"
        title="What comes next?"
        message={`Aligner ${progress.current.number} is your last, and has had its days.`}
        actions={[
          {
            label: 'Still waiting',
            onPress: () => save(saveMove(progress.series.id, stillWaiting)),
            testID: 'still-waiting',
          },
          { label: 'Refinements', onPress: () => add('aligners'), testID: 'next-refinements' },
          { label: 'Retainers', onPress: () => add('retainer'), testID: 'next-retainers' },
        ]}
        testID="next-question"
      />
      {sheet}
    </>
  );
}

function PauseQuestion(): ReactNode {
  return (
    <Banner
      icon="pause-circle-outline"
      title="Is your pause over?"
      message="While it lasts, your wear is not counted and no alerts come."
      actions={[
        { label: 'End the pause', variant: 'primary', onPress: finishPause },
        { label: 'Stay paused', onPress: () => save(keepPause) },
      ]}
      testID="pause-question"
    />
  );
}

/** What Today has to ask about the treatment, if anything. */
export function useTreatmentQuestion(): ReactNode | null {
  const treatment = useTreatment();
  const isInDuringPause = useTracker(({ account }) =>
    Boolean(treatment && account && asksToEndPause(treatment, account.records)),
  );
  if (isInDuringPause) return <PauseQuestion />;
  const progress = treatment && alignerProgress(treatment);
  if (!progress) return null;
  const due = dueChange(treatment, progress);
  if (due) return <ChangeQuestion due={due} today={treatment.today} progress={progress} />;
  return asksWhatIsNext(treatment, progress) ? <WhatIsNextQuestion treatment={treatment} progress={progress} /> : null;
}
