import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import { type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GalleryPhoto } from '@/lib/domain/photos/gallery';

import { PhotoImage } from './PhotoImage';
import { squareIn } from './StageFrame';

/** How far a flick would carry on, in seconds of its speed. */
const FLICK = 0.2;

interface PhotoSwiperProps {
  photos: GalleryPhoto[];
  index: number;
  /** The part of the screen that the bars leave clear. */
  room: LayoutRectangle;
  /** Takes the current photo's frame, if it has been lined up. */
  frameRef: Ref<View>;
  onIndexChange(index: number): void;
}

interface PageProps extends Pick<PhotoSwiperProps, 'room' | 'frameRef'> {
  photo: GalleryPhoto;
  isCurrent: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** The zoom library centres correctly only when it fills the screen, so the picture is inset within it. */
function Page({ photo, isCurrent, room, frameRef, onZoomChange }: PageProps): ReactNode {
  const zoomable = useRef<ZoomableRef>(null);
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (wasZoomed !== null && isZoomed !== wasZoomed) scheduleOnRN(onZoomChange, isZoomed);
    },
  );
  useEffect(() => {
    if (!isCurrent) zoomable.current?.reset();
  }, [isCurrent]);
  return (
    <Zoomable ref={zoomable} scale={scale} isDoubleTapEnabled>
      <View
        style={[{ top: room.y, height: room.height }, styles.centred]}
        testID={isCurrent ? 'current-photo' : undefined}
      >
        {photo.data.framing ? (
          <View ref={isCurrent ? frameRef : undefined} collapsable={false} style={squareIn(room)}>
            <PhotoImage photo={photo} fit="frame" />
          </View>
        ) : (
          <PhotoImage photo={photo} fit="whole" />
        )}
      </View>
    </Zoomable>
  );
}

/** Mounts, and so decrypts, only the current photo and its two neighbours. */
export function PhotoSwiper({ photos, index, room, frameRef, onIndexChange }: PhotoSwiperProps): ReactNode {
  const { width } = useWindowDimensions();
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const position = useSharedValue(index);
  const lastIndex = photos.length - 1;

  useEffect(() => {
    position.set(Math.abs(position.get() - index) > 1.5 ? index : withTiming(index));
  }, [index, position]);

  const swipe = Gesture.Pan()
    .withTestId('photo-swipe')
    .enabled(zoomedIndex !== index)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) =>
      position.set(Math.max(-0.1, Math.min(lastIndex + 0.1, index - translationX / width))),
    )
    .onEnd(({ translationX, velocityX }, completed) => {
      const pages = completed ? -(translationX + velocityX * FLICK) / width : 0;
      const target = Math.max(0, Math.min(lastIndex, index + (Math.abs(pages) > 0.35 ? Math.sign(pages) : 0)));
      position.set(withTiming(target));
      scheduleOnRN(onIndexChange, target);
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  const first = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={swipe}>
      <View style={StyleSheet.absoluteFill}>
        {photos.slice(first, index + 2).map((photo, offset) => (
          <Animated.View
            key={photo.id}
            aria-hidden={first + offset !== index}
            style={[styles.page, { width, left: (first + offset) * width }, slide]}
          >
            <Page
              photo={photo}
              isCurrent={first + offset === index}
              room={room}
              frameRef={frameRef}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? first + offset : null)}
            />
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
