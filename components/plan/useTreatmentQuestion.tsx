import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useTreatment } from '@/hooks/useTreatment';
import type { SeriesKind } from '@/lib/domain/records/series';
import { formatDate } from '@/lib/domain/time/format';
import { stillWaiting } from '@/lib/domain/treatment/moves';
import { asksToEndPause, keepPause } from '@/lib/domain/treatment/pause-question';
import { type AlignerProgress, alignerProgress, asksWhatIsNext } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { useTracker } from '@/lib/store/state';

import { AlignerSheet } from './AlignerSheet';
import { finishPause, markChange } from './one-tap-edits';
import { SeriesSheet } from './SeriesSheet';
import { useSheetSlot } from './useSheetSlot';

interface QuestionProps {
  treatment: Treatment;
  progress: AlignerProgress;
}

/** After the day itself, the wearer may have changed on time and not said so, or be changing now. */
function ChangeQuestion({ treatment: { today }, progress }: QuestionProps): ReactNode {
  const { sheet, open, close } = useSheetSlot();
  const { number, startDate } = progress.current;
  const dueOn = formatDate(startDate, 'withWeekday', useConventions());
  const isLate = startDate < today;
  const onTime: ButtonProps = {
    label: 'On that day',
    onPress: () => markChange(progress.series.id, number, startDate),
    testID: 'mark-change-on-time',
  };
  return (
    <>
      <Banner
        icon="autorenew"
        title={isLate ? `When did you start aligner ${number}?` : `Aligner ${number} is due today`}
        message={isLate ? `It was due on ${dueOn}.` : undefined}
        actions={[
          ...(isLate ? [onTime] : []),
          {
            label: isLate ? 'Today' : `Started aligner ${number}`,
            variant: isLate ? 'secondary' : 'primary',
            onPress: () => markChange(progress.series.id, number, today),
            testID: 'mark-due-change',
          },
          {
            label: 'Other…',
            onPress: () => open(<AlignerSheet progress={progress} onClose={close} />),
            testID: 'other-change',
          },
        ]}
        testID="change-question"
      />
      {sheet}
    </>
  );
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
  if (progress.changeIsDue) return <ChangeQuestion treatment={treatment} progress={progress} />;
  return asksWhatIsNext(treatment, progress) ? <WhatIsNextQuestion treatment={treatment} progress={progress} /> : null;
}
