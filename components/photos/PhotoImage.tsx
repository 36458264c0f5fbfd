import { Image } from 'expo-image';
import { type ReactNode, useSyncExternalStore } from 'react';
import { ActivityIndicator, AppState, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePicture } from '@/hooks/usePhotos';
import { useAddressOf } from '@/lib/device/images/picture';
import { type Phrase, t } from '@/lib/domain/language';
import { FRAME_BACKGROUND, framingOf, sizeInFrame } from '@/lib/domain/photos/framing';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import type { Framing, Photo } from '@/lib/domain/records/photos';
import { type Obstacle, OBSTACLE_MESSAGES } from '@/lib/photos/vault';
import { space, useTheme } from '@/theme';

export const OBSTACLES: Record<Obstacle, { icon: IconName; label: Phrase }> = {
  locked: { icon: 'lock-outline', label: () => t('Locked', { context: 'a photo' }) },
  'no-passphrase': { icon: 'lock-outline', label: () => t('No passphrase yet') },
  'not-uploaded': { icon: 'hourglass-empty', label: () => t('Not uploaded yet', { context: 'a photo' }) },
  offline: { icon: 'cloud-off', label: () => t('Not downloaded', { context: 'a photo' }) },
  elsewhere: { icon: 'cloud-off', label: () => t('Not on this device') },
  damaged: { icon: 'broken-image', label: () => t('Damaged', { context: 'a photo' }) },
};

interface PhotoImageProps {
  photo: GalleryPhoto;
  /** `frame` and `tile` need a square parent. A tile is small, so it gives the short reason when there is no picture. */
  fit: 'whole' | 'frame' | 'tile';
  /** In place of the saved one, while it is being changed. */
  framing?: Framing;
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

/**
 * Laid out at the saved zoom, since a phone decodes a picture at its view's size. A zoom that is being changed is only
 * a transform, so that a pinch does not decode it again at every step.
 */
function placed(photo: Photo, { x, y, zoom, turn }: Framing): ViewStyle {
  const saved = framingOf(photo).zoom;
  const { width, height } = sizeInFrame(photo, saved);
  return {
    position: 'absolute',
    left: `${100 * (0.5 + x - width / 2)}%`,
    top: `${100 * (0.5 + y - height / 2)}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
    transform: [{ rotate: `${turn}deg` }, { scale: zoom / saved }],
  };
}

/** Fills its parent. */
export function PhotoImage({ photo, fit, framing = framingOf(photo.data), inView }: PhotoImageProps): ReactNode {
  const { colors } = useTheme();
  const { picture, obstacle } = usePicture(photo, inView);
  const address = useAddressOf(picture);
  const hidden = useSyncExternalStore(watchAppState, isLeaving);
  if (address) {
    const image = (
      <Image
        source={{ uri: address }}
        // Any other policy would let the decrypted picture outlive this view.
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={photo.name}
        draggable={false}
        style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
        testID="photo-image"
      />
    );
    if (fit === 'whole') return image;
    return (
      <View style={[styles.frame, fit === 'frame' && styles.backed]}>
        <View style={placed(photo.data, framing)}>{image}</View>
      </View>
    );
  }
  return (
    <View style={styles.blank}>
      {obstacle ? (
        <>
          <Icon name={OBSTACLES[obstacle].icon} color="inkMuted" />
          <Text variant={fit === 'tile' ? 'small' : 'body'} color="inkMuted" align="center">
            {fit === 'tile' ? OBSTACLES[obstacle].label() : OBSTACLE_MESSAGES[obstacle]()}
          </Text>
        </>
      ) : (
        fit !== 'tile' && <ActivityIndicator aria-label={t('Opening the photo')} color={colors.sageText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // Not behind a tile, whose round corners would get a dark fringe.
  backed: { backgroundColor: FRAME_BACKGROUND },
  hidden: { opacity: 0 },
  blank: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
