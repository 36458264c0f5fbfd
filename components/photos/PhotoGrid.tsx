import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  type ScaledSize,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewabilityConfigCallbackPairs,
  type ViewStyle,
} from 'react-native';

import { Divider, Row, Stack } from '@/components/ui/Layout';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { galleryLines, type GalleryPhoto, type GalleryRun } from '@/lib/domain/photos/gallery';
import { placeKey } from '@/lib/domain/photos/place';
import { size, space } from '@/theme';

import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: GalleryPhoto[];
  /** Null unless photos are being chosen. */
  chosenIds: readonly string[] | null;
  header: ReactElement;
  empty: ReactElement;
  onPress(id: string): void;
}

/** At the usual text size, the least width in which three dates fit on a line. */
const THREE_COLUMNS = 360;

/** The lines that even a small phone shows, so that decrypting need not wait until the list has measured them. */
const FIRST_LINES = [0, 1];

function columnsIn({ width, fontScale }: ScaledSize): number {
  if (width < THREE_COLUMNS * fontScale) return 2;
  return width >= size.column ? 4 : 3;
}

/** As wide as this many tiles, with the gaps between them. */
function spanning(tiles: number): ViewStyle {
  return { flexGrow: tiles, flexBasis: (tiles - 1) * space.sm, minWidth: 0 };
}

/** The line under the name shows how far along the row the place's photos go. */
function RunHeading({ title, isFirst }: GalleryRun): ReactNode {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text variant={isFirst ? 'label' : 'caption'} level={isFirst ? 2 : undefined}>
        {title}
      </Text>
      <Divider />
    </Stack>
  );
}

export function PhotoGrid({ photos, chosenIds, header, empty, onPress }: PhotoGridProps): ReactNode {
  const columns = columnsIn(useWindowDimensions());
  const column = useScreenColumn();
  const [linesInView, setLinesInView] = useState(FIRST_LINES);
  // FlatList throws if this array changes after it has mounted.
  const [watchers] = useState<ViewabilityConfigCallbackPairs>([
    {
      viewabilityConfig: { itemVisiblePercentThreshold: 0 },
      onViewableItemsChanged: ({ viewableItems }) => setLinesInView(viewableItems.map(({ index }) => index!)),
    },
  ]);

  const drawLine = ({ item: runs, index }: ListRenderItemInfo<GalleryRun[]>): ReactElement => {
    const spare = runs.reduce((left, run) => left - run.photos.length, columns);
    const hasHeadings = runs.some(({ isFirst }) => isFirst);
    return (
      <Row align="flex-end" style={styles.line}>
        {runs.map((run) => (
          <Stack key={placeKey(run.photos[0].place)} gap="sm" style={spanning(run.photos.length)}>
            {hasHeadings && <RunHeading {...run} />}
            <Row align="flex-start">
              {run.photos.map((photo) => (
                <PhotoTile
                  key={photo.id}
                  photo={photo}
                  chosen={chosenIds?.includes(photo.id)}
                  inView={linesInView.includes(index)}
                  onPress={onPress}
                />
              ))}
            </Row>
          </Stack>
        ))}
        {spare > 0 && <View style={spanning(spare)} />}
      </Row>
    );
  };

  return (
    <FlatList
      data={galleryLines(photos, columns)}
      renderItem={drawLine}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      viewabilityConfigCallbackPairs={watchers}
      // As many as a large phone shows. Any further line is drawn only after a pause, and decrypted later still.
      initialNumToRender={5}
      // A tile holds its picture until it unmounts, so the list keeps only the screen and half of one either side.
      windowSize={2}
      contentContainerStyle={[column, chosenIds && styles.aboveBar]}
      testID="photo-grid"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  line: { paddingTop: space.sm },
  aboveBar: { paddingBottom: space.lg },
});
