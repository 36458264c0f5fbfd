import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type ScaledSize,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewabilityConfigCallbackPairs,
} from 'react-native';

import { Row } from '@/components/ui/Layout';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type GalleryLine, galleryLines, type GalleryPhoto } from '@/lib/domain/photos/gallery';
import { countOf } from '@/lib/domain/wording';
import { size, space } from '@/theme';

import { PhotoTile, TILE_SHAPE } from './PhotoTile';

export interface PhotoGridProps {
  photos: GalleryPhoto[];
  /** Null unless photos are being chosen. */
  chosenIds: readonly string[] | null;
  header: ReactElement;
  empty: ReactElement;
  onPress(id: string): void;
}

/** At the usual text size: the least width in which three dates fit on a line, and the heights of the parts with text. */
const THREE_COLUMNS = 360;
const TEXT_HEIGHTS = { header: 185, heading: 40, photos: 30 } as const;

function columnsIn({ width, fontScale }: ScaledSize): number {
  if (width < THREE_COLUMNS * fontScale) return 2;
  return width >= size.column ? 4 : 3;
}

/** The lines that will be in view, so that decrypting need not wait until the list has measured them. */
function firstScreenOf(lines: GalleryLine[], window: ScaledSize): string[] {
  const columns = columnsIn(window);
  const tileWidth = (Math.min(window.width, size.column) - 2 * size.gutter + space.sm) / columns - space.sm;
  const keys: string[] = [];
  let top = TEXT_HEIGHTS.header * window.fontScale;
  for (const { key, kind } of lines) {
    if (top >= window.height) break;
    keys.push(key);
    top += TEXT_HEIGHTS[kind] * window.fontScale + (kind === 'photos' ? tileWidth / TILE_SHAPE : 0);
  }
  return keys;
}

export function PhotoGrid({ photos, chosenIds, header, empty, onPress }: PhotoGridProps): ReactNode {
  const window = useWindowDimensions();
  const columns = columnsIn(window);
  const lines = galleryLines(photos, columns);
  const column = useScreenColumn();
  const [measured, setMeasured] = useState<string[] | null>(null);
  const linesInView = measured ?? firstScreenOf(lines, window);
  // FlatList throws if this array changes after it has mounted.
  const [watchers] = useState<ViewabilityConfigCallbackPairs>([
    {
      viewabilityConfig: { itemVisiblePercentThreshold: 0 },
      onViewableItemsChanged: ({ viewableItems }) => setMeasured(viewableItems.map(({ key }) => key)),
    },
  ]);

  const drawLine = ({ item: line }: { item: GalleryLine }): ReactElement =>
    line.kind === 'heading' ? (
      <Row justify="space-between" align="baseline" wrap style={styles.heading}>
        <Text variant="heading" level={2}>
          {line.title}
        </Text>
        <Text variant="caption">{countOf(line.count, 'photo')}</Text>
      </Row>
    ) : (
      <Row align="flex-start" style={styles.line}>
        {line.photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            chosen={chosenIds?.includes(photo.id)}
            inView={linesInView.includes(line.key)}
            onPress={onPress}
          />
        ))}
        {Array.from({ length: columns - line.photos.length }, (_, index) => (
          <View key={index} style={styles.gap} />
        ))}
      </Row>
    );

  return (
    <FlatList
      data={lines}
      renderItem={drawLine}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      viewabilityConfigCallbackPairs={watchers}
      // A tile holds its picture until it unmounts, so the list keeps only the screen and half of one either side.
      initialNumToRender={6}
      windowSize={2}
      contentContainerStyle={[column, chosenIds && styles.aboveBar]}
      testID="photo-grid"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingHorizontal: space.xs },
  line: { paddingTop: space.sm },
  gap: { flex: 1 },
  aboveBar: { paddingBottom: space.lg },
});
