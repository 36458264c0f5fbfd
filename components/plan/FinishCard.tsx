// Today and Treatment load this module with `import()`, so that the photo code stays out of the web app's first download.
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { SharePicture } from '@/components/photos/SharePicture';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Sentence } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useTable, useWearView, useWholeHistory } from '@/hooks/useRecords';
import { jpegOfView } from '@/lib/device/images/picture-of-view';
import { hideFromRecentApps } from '@/lib/device/images/screen-privacy';
import { sentences, t } from '@/lib/domain/language';
import { type GalleryPhoto, inTreatmentOrder } from '@/lib/domain/photos/gallery';
import { finishFacts } from '@/lib/domain/plan/aligner-facts';
import { finishedOn } from '@/lib/domain/treatment/progress';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';
import { radius, space, themedStyles } from '@/theme';

function FirstAndLast({ photos }: { photos: GalleryPhoto[] }): ReactNode {
  useFocusEffect(hideFromRecentApps);
  const styles = useStyles();
  return (
    <Row align="flex-start">
      {photos.map((photo) => (
        <Stack key={photo.id} gap="xs" grow>
          <View style={styles.photo}>
            <PhotoImage photo={photo} fit="tile" />
          </View>
          <Text variant="caption">{photo.name}</Text>
        </Stack>
      ))}
    </Row>
  );
}

export interface FinishCardProps {
  series: TreatmentSeries;
  /** Buttons that go beside Share. They are not in the shared picture. */
  actions?: ButtonProps[];
  testID?: string;
}

/** A finished series' days and average, with its first and last photo. */
export function FinishCard({ series, actions, testID = 'finish-card' }: FinishCardProps): ReactNode {
  const styles = useStyles();
  const picture = useRef<View>(null);
  const view = useWearView();
  const isWhole = useWholeHistory();
  const rows = useTable('Photo').rows();
  const conventions = useConventions();
  const end = view && finishedOn(view.treatment, series);
  if (!view || !end) return null;

  const { title, lines } = finishFacts(view.treatment, series, end, isWhole ? view : null);
  // A photo from the day on which the next series began still shows how this one ended.
  const photos = inTreatmentOrder(rows, view.treatment, conventions)
    .filter(({ place, date }) => place.series.id === series.id || date === series.until)
    .filter((_, index, all) => index === 0 || index === all.length - 1);
  return (
    <Card flush gap="none" tone="sage" style={styles.card} testID={testID}>
      <View ref={picture} collapsable={false} style={styles.picture}>
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Sentence variant="body">{sentences(...lines)}</Sentence>
        {photos.length > 0 && <FirstAndLast photos={photos} />}
      </View>
      <Row wrap style={styles.buttons}>
        {actions?.map((action) => (
          <Button key={action.testID} grow variant="secondary" {...action} />
        ))}
        <SharePicture
          name={`finished-${end}`}
          label={t('Share this card')}
          readJpeg={() => jpegOfView(picture.current!)}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // Opaque, since a JPEG shows what is see-through as black.
  card: { overflow: 'hidden', backgroundColor: colors.sheet },
  picture: { gap: space.sm, padding: space.lg, backgroundColor: colors.sheet },
  photo: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.track },
  buttons: { justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
