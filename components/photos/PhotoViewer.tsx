import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { usePhotoWords, usePicture, useUploadState } from '@/hooks/usePhotos';
import { usePlan } from '@/hooks/useRecords';
import { deletePhoto, movePhoto } from '@/lib/domain/photos/edits';
import type { PhotoRow } from '@/lib/domain/photos/gallery';

import { PhotoSwiper } from './PhotoSwiper';
import { UPLOAD_MARKS } from './PhotoTile';
import { StageFrame } from './StageFrame';

export interface PhotoViewerProps {
  photos: PhotoRow[];
  firstId: string;
  onClose(): void;
}

async function askAndDelete(id: string): Promise<void> {
  const agreed = await confirm({
    title: 'Delete this photo?',
    message: 'It is removed from all your devices and from the server. This cannot be undone.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (agreed) await save(deletePhoto(id));
}

function StagePicker({ photo: { id, data } }: { photo: PhotoRow }): ReactNode {
  // A photo keeps its aligner when the plan is shortened.
  const count = Math.max(usePlan()?.alignerCount ?? 0, data.stageNumber);
  const options = Array.from({ length: count }, (_, i) => ({ value: String(i + 1), label: `Aligner ${i + 1}` }));
  return (
    <PickerField
      grow
      label="Taken with"
      options={options}
      value={String(data.stageNumber)}
      onChange={(value) => save(movePhoto(id, Number(value)))}
      testID="photo-stage"
    />
  );
}

export function PhotoViewer({ photos, firstId, onClose }: PhotoViewerProps): ReactNode {
  const indexOf = (id: string): number => photos.findIndex((photo) => photo.id === id);
  // The view follows a photo that moves to another aligner, and gives a deleted one's place to the next.
  const [place, setPlace] = useState({ id: firstId, index: Math.max(0, indexOf(firstId)) });
  const index = indexOf(place.id) >= 0 ? indexOf(place.id) : Math.min(place.index, photos.length - 1);
  const photo = photos[index];
  if (photo.id !== place.id || index !== place.index) setPlace({ id: photo.id, index });
  const goTo = (target: number): void => photos[target] && setPlace({ id: photos[target].id, index: target });

  const [clear, setClear] = useState({ top: 0, height: 0 });
  const { date } = usePhotoWords(photo);
  const { picture } = usePicture(photo);
  const upload = UPLOAD_MARKS[useUploadState(photo.id)];

  const controls = (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          repeatable
          disabled={index === 0}
          onPress={() => goTo(index - 1)}
        />
        <Text variant="caption" align="center" grow tabular role="status" testID="photo-position">
          {index + 1} of {photos.length}
          {picture ? ` · ${upload.label}` : ''}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          repeatable
          disabled={index === photos.length - 1}
          onPress={() => goTo(index + 1)}
        />
      </Row>
      <Row wrap align="flex-end">
        <StagePicker photo={photo} />
        <Button variant="secondary" icon="delete-outline" label="Delete" onPress={() => askAndDelete(photo.id)} />
      </Row>
    </>
  );

  return (
    <>
      <PhotoSwiper photos={photos} index={index} clear={clear} onIndexChange={goTo} />
      <StageFrame eyebrow={`Aligner ${photo.data.stageNumber}`} title={date} controls={controls} onClose={onClose}>
        <View
          style={styles.opening}
          onLayout={({ nativeEvent: { layout } }) => setClear({ top: layout.y, height: layout.height })}
        />
      </StageFrame>
    </>
  );
}

const styles = StyleSheet.create({ opening: { flex: 1, pointerEvents: 'none' } });
