import { useFocusEffect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BlankState } from '@/components/ui/BlankState';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row, Stack, useShareOfRow } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useConventions } from '@/hooks/useClock';
import { useIsInView } from '@/hooks/useIsInView';
import { useTable } from '@/hooks/useRecords';
import { hideFromRecentApps } from '@/lib/device/images/screen-privacy';
import { t } from '@/lib/domain/language';
import { type Choosing, startChoosing, toggleChosen } from '@/lib/domain/photos/choosing';
import { type GalleryPhoto, inTreatmentOrder } from '@/lib/domain/photos/gallery';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { space } from '@/theme';

import { ChoosingBar } from './ChoosingBar';
import { Comparison } from './Comparison';
import { GalleryNotices } from './GalleryNotices';
import { PassphraseSheet } from './PassphraseSheet';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { Timelapse } from './Timelapse';
import { usePhotoIntake } from './usePhotoIntake';

type Showing = Choosing | { purpose: 'browse'; ids: [first: string] };

interface PhotoStageProps {
  showing: Showing;
  /** Every photo, in treatment order. */
  photos: GalleryPhoto[];
  onClose(): void;
}

/** The three full-screen views. */
function PhotoStage({ showing: { purpose, ids }, photos, onClose }: PhotoStageProps): ReactNode {
  const shown = purpose === 'browse' ? [...photos].reverse() : photos.filter(({ id }) => ids.includes(id));
  const nothingLeft = shown.length < (purpose === 'browse' ? 1 : 2);
  useEffect(() => {
    if (nothingLeft) onClose();
  }, [nothingLeft, onClose]);
  if (nothingLeft) return null;
  if (purpose === 'browse') return <PhotoViewer photos={shown} firstId={ids[0]} onClose={onClose} />;
  if (purpose === 'compare') return <Comparison before={shown[0]} after={shown[1]} onClose={onClose} />;
  return <Timelapse photos={shown} onClose={onClose} />;
}

const NARROWEST_BUTTON = 140;

/** Two to a line and of equal width, unless large text needs more. */
function HalfButton(button: ButtonProps): ReactNode {
  return <Button variant="secondary" {...button} style={[styles.half, useShareOfRow(NARROWEST_BUTTON)]} />;
}

export function Gallery({ title, treatment }: { title: ReactNode; treatment: Treatment }): ReactNode {
  useFocusEffect(hideFromRecentApps);
  const isInView = useIsInView();
  const conventions = useConventions();
  const table = useTable('Photo');
  const photos = inTreatmentOrder(table.rows(), treatment, conventions);
  const [isAsking, setAsking] = useState(false);
  const askForPassphrase = (): void => setAsking(true);
  const intake = usePhotoIntake(askForPassphrase);
  const [choice, setChoosing] = useState<Choosing | null>(null);
  const [showing, setShowing] = useState<Showing | null>(null);
  // Another device may delete a photo while it is chosen.
  const choosing = choice && { ...choice, ids: choice.ids.filter((id) => table.get(id)) };

  const takeButton: ButtonProps = {
    label: t('Take a photo'),
    icon: 'photo-camera',
    variant: 'primary',
    busy: intake.busyWith === 'camera',
    onPress: () => intake.add('camera'),
    testID: 'take-photo',
  };
  const importButton: ButtonProps = {
    label: t('Import', { context: 'verb' }),
    icon: 'photo-library',
    variant: 'secondary',
    busy: intake.busyWith === 'library',
    onPress: () => intake.add('library'),
    testID: 'import-photos',
  };
  const allIds = photos.map(({ id }) => id);
  const choose = (purpose: Choosing['purpose']): void => setChoosing(startChoosing(purpose, allIds));

  const header = (
    <Stack>
      {title}
      <GalleryNotices intake={intake} askForPassphrase={askForPassphrase} />
      {photos.length > 0 && !choosing && (
        <Row wrap align="stretch">
          <HalfButton {...takeButton} />
          <HalfButton {...importButton} />
        </Row>
      )}
      {photos.length > 1 && !choosing && (
        <Row wrap align="stretch">
          <HalfButton icon="compare" label={t('Compare')} onPress={() => choose('compare')} />
          <HalfButton icon="movie" label={t('Time-lapse')} onPress={() => choose('timelapse')} />
        </Row>
      )}
    </Stack>
  );

  const empty = (
    <BlankState
      icon="photo-camera"
      title={t('Take your first smile photo')}
      message={t(
        'One for each aligner shows how far you have come. Photos are encrypted before they leave this device.',
      )}
      testID="gallery-empty"
    >
      <Stack gap="sm" style={styles.firstSteps}>
        <Button {...takeButton} />
        <Button {...importButton} />
      </Stack>
    </BlankState>
  );

  const bar = choosing && (
    <ChoosingBar choosing={choosing} onChange={setChoosing} onDone={() => setShowing(choosing)} />
  );
  return (
    <Screen scroll={false} footer={bar}>
      <PhotoGrid
        photos={[...photos].reverse()}
        chosenIds={choosing?.ids ?? null}
        header={header}
        empty={empty}
        onPress={(id) =>
          choosing ? setChoosing(toggleChosen(choosing, id)) : setShowing({ purpose: 'browse', ids: [id] })
        }
      />
      {isAsking && <PassphraseSheet onClose={() => setAsking(false)} />}
      {showing && isInView && <PhotoStage showing={showing} photos={photos} onClose={() => setShowing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { paddingHorizontal: space.sm },
  firstSteps: { minWidth: 200, maxWidth: '100%', marginTop: space.md },
});
