import { type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { confirmDelete } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Layout';
import { Pager } from '@/components/ui/Pager';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { useKeyring, usePicture, useRecordStore } from '@/hooks/usePhotos';
import { useTreatment } from '@/hooks/useRecords';
import { jpegOfView } from '@/lib/device/images/picture-of-view';
import { t } from '@/lib/domain/language';
import { deletePhoto, movePhoto, redatePhoto } from '@/lib/domain/photos/edits';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import { everyPlace, placeKey, placeName } from '@/lib/domain/photos/place';
import { openAsJpeg } from '@/lib/photos/vault';

import { LineUpButton } from './LineUp';
import { PhotoSwiper } from './PhotoSwiper';
import { useUploadMark } from './PhotoTile';
import { SharePicture } from './SharePicture';
import { StageFrame } from './StageFrame';

interface PhotoViewerProps {
  /** The latest first. */
  photos: GalleryPhoto[];
  firstId: string;
  onClose(): void;
}

async function askAndDelete(id: string): Promise<void> {
  const message = t('It is removed wherever it has synced to. This cannot be undone.');
  if (await confirmDelete(t('Delete this photo?'), message)) await save(deletePhoto(id));
}

function PlacePicker({ photo }: { photo: GalleryPhoto }): ReactNode {
  const treatment = useTreatment();
  if (!treatment) return null;
  const places = new Map(everyPlace(treatment, photo.place).map((place) => [placeKey(place), place]));
  return (
    <PickerField
      grow
      label={t('Taken with', { context: 'the aligner worn in a photo' })}
      options={[...places].map(([value, place]) => ({ value, label: placeName(treatment, place) }))}
      value={placeKey(photo.place)}
      onChange={(value) => save(movePhoto(photo.id, places.get(value)!))}
      testID="photo-stage"
    />
  );
}

function DateSheet({ photo, onClose }: { photo: GalleryPhoto; onClose(): void }): ReactNode {
  const [date, setDate] = useState(photo.date);
  const { save, busy, problem } = useFormSave(onClose);
  const today = useToday();
  const isDirty = date !== photo.date;
  const submit = (): unknown => save(isDirty ? redatePhoto(photo.id, date) : null);
  return (
    <FormSheet
      title={t('Change the date')}
      form={{ busy, problem, submit, isDirty }}
      onClose={onClose}
      saveID="save-photo-date"
    >
      <DateField
        label={t('Taken on', { context: 'the date of a photo' })}
        hint={t('The photo moves to the aligner that you wore that day.')}
        value={date}
        max={today}
        onChange={setDate}
        testID="photo-date"
      />
    </FormSheet>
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

  const [redating, setRedating] = useState<GalleryPhoto | null>(null);
  const frame = useRef<View>(null);
  const store = useRecordStore();
  const { data: keyring = {} } = useKeyring();
  const { picture } = usePicture(photo);
  const upload = useUploadMark(photo);

  // What is shared is what is on show. A wearer who has framed only their smile must not send their whole face.
  const share = picture && (
    <SharePicture
      name={`smile-${photo.date}`}
      label={t('Share this photo')}
      readJpeg={() => (photo.data.framing ? jpegOfView(frame.current!) : openAsJpeg(store!, keyring, photo))}
    />
  );
  const controls = (
    <>
      <Pager
        back={{ label: t('Previous photo'), disabled: index === 0, onPress: () => goTo(index - 1) }}
        forward={{ label: t('Next photo'), disabled: index === photos.length - 1, onPress: () => goTo(index + 1) }}
      >
        <Text variant="caption" align="center" tabular testID="photo-position">
          {t('{count} of {total}', { count: index + 1, total: photos.length })}
          {picture ? ` · ${upload.label()}` : ''}
        </Text>
      </Pager>
      <Row wrap align="flex-end">
        <PlacePicker photo={photo} />
        <Row>
          <IconButton
            variant="tile"
            icon="event"
            label={t('Change the date')}
            onPress={() => setRedating(photo)}
            testID="change-photo-date"
          />
          <IconButton variant="tile" icon="delete-outline" label={t('Delete')} onPress={() => askAndDelete(photo.id)} />
        </Row>
      </Row>
      <LineUpButton photo={photo} over={photos.at(index + 1)} />
      {redating && <DateSheet photo={redating} onClose={() => setRedating(null)} />}
    </>
  );

  return (
    <StageFrame
      eyebrow={photo.placeName}
      title={photo.dateName}
      action={share}
      controls={controls}
      behind={(room) => <PhotoSwiper photos={photos} index={index} room={room} frameRef={frame} onIndexChange={goTo} />}
      onClose={onClose}
    />
  );
}
