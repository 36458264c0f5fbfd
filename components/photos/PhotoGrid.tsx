import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type GalleryLine, galleryLines, type PhotoRow } from '@/lib/domain/photos/gallery';
import { countOf } from '@/lib/domain/wording';
import { size, space } from '@/theme';

import { PhotoTile } from './PhotoTile';

export interface PhotoGridProps {
  photos: PhotoRow[];
  /** Null unless photos are being chosen. */
  chosenIds: readonly string[] | null;
  header: ReactElement;
  empty: ReactElement;
  onPress(id: string): void;
}

function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  if (fontScale > 1.4) return 2;
  return width >= size.column ? 4 : 3;
}

export function PhotoGrid({ photos, chosenIds, header, empty, onPress }: PhotoGridProps): ReactNode {
  const columns = useColumns();
  const column = useScreenColumn();

  const drawLine = ({ item: line }: { item: GalleryLine }): ReactElement =>
    line.kind === 'heading' ? (
      <Row justify="space-between" align="baseline" wrap style={styles.heading}>
        <Text variant="heading" level={2}>
          Aligner {line.stageNumber}
        </Text>
        <Text variant="caption">{countOf(line.count, 'photo')}</Text>
      </Row>
    ) : (
      <Row align="flex-start" style={styles.line}>
        {line.photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} chosen={chosenIds?.includes(photo.id)} onPress={onPress} />
        ))}
        {Array.from({ length: columns - line.photos.length }, (_, index) => (
          <View key={index} style={styles.gap} />
        ))}
      </Row>
    );

  return (
    <FlatList
      data={galleryLines(photos, columns)}
      renderItem={drawLine}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // A tile decrypts its photo when it mounts, so the list keeps only the screen and half of one either side.
      initialNumToRender={5}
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
