import { Image } from 'expo-image';
import { type ReactNode, useSyncExternalStore } from 'react';
import { ActivityIndicator, AppState, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePicture } from '@/hooks/usePhotos';
import { useAddressOf } from '@/lib/device/images/picture';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import { CROP_FROM_TOP_PERCENT } from '@/lib/domain/photos/size';
import { type Obstacle, OBSTACLE_MESSAGES } from '@/lib/photos/vault';
import { space, useTheme } from '@/theme';

export const OBSTACLES: Record<Obstacle, { icon: IconName; label: string }> = {
  locked: { icon: 'lock-outline', label: 'Locked' },
  'no-passphrase': { icon: 'lock-outline', label: 'No passphrase yet' },
  'not-uploaded': { icon: 'hourglass-empty', label: 'Not uploaded yet' },
  offline: { icon: 'cloud-off', label: 'Not downloaded' },
  elsewhere: { icon: 'cloud-off', label: 'Not on this device' },
  damaged: { icon: 'broken-image', label: 'Damaged' },
};

export interface PhotoImageProps {
  photo: GalleryPhoto;
  /** `cover` is for small frames, so it also gives the short reason when there is no picture. */
  fit: 'cover' | 'contain';
  /** False puts off decrypting. */
  inView?: boolean;
}

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS writes a picture of the screen to disk for its app switcher, just after the app turns inactive. */
function isLeaving(): boolean {
  return AppState.currentState === 'inactive' || AppState.currentState === 'background';
}

/** Fills its parent. */
export function PhotoImage({ photo, fit, inView }: PhotoImageProps): ReactNode {
  const { colors } = useTheme();
  const { picture, obstacle } = usePicture(photo, inView);
  const address = useAddressOf(picture);
  const hidden = useSyncExternalStore(watchAppState, isLeaving);
  if (address) {
    return (
      <Image
        source={{ uri: address }}
        // Any other policy would let the decrypted picture outlive this view.
        cachePolicy="none"
        contentFit={fit}
        contentPosition={fit === 'cover' ? { left: '50%', top: `${CROP_FROM_TOP_PERCENT}%` } : 'center'}
        accessibilityLabel={photo.name}
        draggable={false}
        style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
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
  hidden: { opacity: 0 },
  blank: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
