import { router } from 'expo-router';
import { lazy, type ReactNode, Suspense } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { type SheetSlot, useSheetSlot } from '@/components/ui/Sheet';
import { save } from '@/hooks/save';
import { useAllRecords, useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { asksToEndPause, keepPause } from '@/lib/domain/plan/time-off';
import type { SeriesKind } from '@/lib/domain/records/series';
import { closeFinish, closePhotoOffer, offersPhoto, unseenFinish } from '@/lib/domain/treatment/invitations';
import { stillWaiting } from '@/lib/domain/treatment/edits/moves';
import {
  type AlignerProgress,
  alignerProgress,
  asksWhatIsNext,
  progressIfStillOn,
} from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import type { Treatment, TreatmentSeries } from '@/lib/domain/treatment/treatment';

import { AlignerSheet } from './AlignerSheet';
import { ChangeQuestion } from './ChangeQuestion';
import type { FinishCardProps } from './FinishCard';
import { finishTimeOff } from './one-tap-edits';
import { SeriesSheet } from './SeriesSheet';

const LoadedFinishCard = lazy(async () => ({ default: (await import('./FinishCard')).FinishCard }));

export function Finish(props: FinishCardProps): ReactNode {
  return (
    <Suspense>
      <LoadedFinishCard {...props} />
    </Suspense>
  );
}

/** A wearer who has answered no change lately may be some aligners behind the plan, and not finished at all. */
function notFinished(progress: AlignerProgress, { open, close }: SheetSlot): ButtonProps {
  const kind = progress.current.confirmed ? 'keep' : 'other';
  return {
    label:
      kind === 'keep'
        ? t('Keep {number} longer', { number: progress.current.number, context: 'aligner number' })
        : t('I am on number…', { context: 'aligner number' }),
    onPress: () => open(<AlignerSheet progress={progress} opensOn={{ kind }} onClose={close} />),
    testID: 'not-finished',
  };
}

function WhatIsNextQuestion({ treatment, progress }: { treatment: Treatment; progress: AlignerProgress }): ReactNode {
  const slot = useSheetSlot();
  const { sheet, open, close } = slot;
  const { series, current } = progress;
  const add = (kind: SeriesKind): void => open(<SeriesSheet treatment={treatment} subject={kind} onClose={close} />);
  const actions: ButtonProps[] = [
    { label: t('Add refinements'), onPress: () => add('aligners'), testID: 'next-refinements' },
    { label: t('Add retainers'), onPress: () => add('retainer'), testID: 'next-retainers' },
    {
      label: t('Still waiting', { context: 'for the next aligners or retainers' }),
      onPress: () => save(saveMove(series.id, stillWaiting)),
      testID: 'still-waiting',
    },
  ];
  if (!current.confirmed) actions.push(notFinished(progress, slot));
  return (
    <>
      <Finish series={series} actions={actions} testID="next-question" />
      {sheet}
    </>
  );
}

function JustFinished({ treatment, series }: { treatment: Treatment; series: TreatmentSeries }): ReactNode {
  const slot = useSheetSlot();
  const progress = progressIfStillOn(treatment, series);
  const close = { label: t('Close'), onPress: () => save(closeFinish(series)), testID: 'close-finish' };
  return (
    <>
      <Finish series={series} actions={progress ? [notFinished(progress, slot), close] : [close]} />
      {slot.sheet}
    </>
  );
}

function PauseQuestion(): ReactNode {
  return (
    <Banner
      icon="pause-circle-outline"
      title={t('Is your pause over?')}
      message={t('While it lasts, your wear is not counted and no alerts come.')}
      actions={[
        { label: t('End the pause'), variant: 'primary', onPress: finishTimeOff },
        { label: t('Stay paused'), onPress: () => save(keepPause) },
      ]}
      testID="pause-question"
    />
  );
}

function PhotoOffer(): ReactNode {
  const openGallery = (): void => router.navigate('/more/gallery', { withAnchor: true });
  return (
    <Banner
      icon="photo-camera"
      title={t('Add a photo of your smile?')}
      actions={[
        { label: t('Add a photo'), onPress: openGallery, testID: 'add-change-photo' },
        { label: t('Not now'), onPress: () => save(closePhotoOffer), testID: 'no-change-photo' },
      ]}
      testID="photo-offer"
    />
  );
}

/** What Today has to ask about the treatment, if anything. */
export function useTreatmentQuestion(): ReactNode | null {
  const treatment = useTreatment();
  const records = useAllRecords();
  if (!treatment || !records) return null;
  if (asksToEndPause(treatment, records)) return <PauseQuestion />;
  const progress = alignerProgress(treatment);
  if (progress?.due) return <ChangeQuestion treatment={treatment} progress={progress} due={progress.due} />;
  if (progress && asksWhatIsNext(treatment, progress)) {
    return <WhatIsNextQuestion treatment={treatment} progress={progress} />;
  }
  if (offersPhoto(treatment, records)) return <PhotoOffer />;
  const finished = unseenFinish(treatment, records);
  return finished && <JustFinished treatment={treatment} series={finished} />;
}
