import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoWords, usePicture } from '@/hooks/usePhotos';
import type { PhotoRow } from '@/lib/domain/photos/gallery';
import { type Obstacle, OBSTACLE_MESSAGES } from '@/lib/photos/vault';
import { space, useTheme } from '@/theme';

export const OBSTACLES: Record<Obstacle, { icon: IconName; label: string }> = {
  locked: { icon: 'lock-outline', label: 'Locked' },
  'not-uploaded': { icon: 'hourglass-empty', label: 'Not uploaded yet' },
  offline: { icon: 'cloud-off', label: 'Not downloaded' },
  damaged: { icon: 'broken-image', label: 'Damaged' },
};

export interface PhotoImageProps {
  photo: PhotoRow;
  /** `cover` is for small frames, so it also gives the short reason when there is no picture. */
  fit: 'cover' | 'contain';
}

/** Fills its parent. */
export function PhotoImage({ photo, fit }: PhotoImageProps): ReactNode {
  const { colors } = useTheme();
  const { address, obstacle } = usePicture(photo);
  const { name } = usePhotoWords(photo);
  if (address) {
    return (
      <Image
        source={{ uri: address }}
        // Any other policy would let the decrypted picture outlive this view.
        cachePolicy="none"
        contentFit={fit}
        accessibilityLabel={name}
        draggable={false}
        style={StyleSheet.absoluteFill}
        testID="photo-image"
      />
    );
  }
  return (
    <View style={styles.blank}>
      {obstacle ? (
        <>
          <Icon name={OBSTACLES[obstacle].icon} color="inkMuted" />
          <Text variant={fit === 'cover' ? 'small' : 'body'} color="inkMuted" align="center">
            {fit === 'cover' ? OBSTACLES[obstacle].label : OBSTACLE_MESSAGES[obstacle]}
          </Text>
        </>
      ) : (
        fit === 'contain' && <ActivityIndicator aria-label="Opening the photo" color={colors.sageText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
