import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Choice, SegmentedControl } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePicture } from '@/hooks/usePhotos';
import { jpegOfView } from '@/lib/device/images/picture-of-view';
import { t } from '@/lib/domain/language';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import type { Size } from '@/lib/domain/photos/limits';
import { daysBetween } from '@/lib/domain/time/dates';
import { radius, size, space, themedStyles } from '@/theme';

import { LineUpButton } from './LineUp';
import { PhotoImage } from './PhotoImage';
import { RangeSlider } from './RangeSlider';
import { SharePicture } from './SharePicture';
import { squareIn, StageFrame } from './StageFrame';

interface Pair {
  before: GalleryPhoto;
  after: GalleryPhoto;
}

const PERCENT = { min: 0, max: 100 };

type Layout = 'stacked' | 'beside' | 'slider';
const layouts = (): Choice<Layout>[] => [
  { value: 'stacked', label: t('Stacked', { context: 'layout of two photos' }) },
  { value: 'beside', label: t('Side by side') },
  { value: 'slider', label: t('Slider', { context: 'layout of two photos' }) },
];

const GAP = space.xs;

interface WipeProps extends Pair {
  square: Size;
  percent: number;
  onChange(to: number): void;
}

/** The earlier photo lies on top, cut off at `percent` of the width. */
function Wipe({ before, after, square, percent, onChange }: WipeProps): ReactNode {
  const styles = useStyles();
  const { width } = square;
  const share = useSharedValue(percent / 100);
  useEffect(() => share.set(percent / 100), [percent, share]);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ x }) => share.set(Math.max(0, Math.min(1, x / width))))
    .onFinalize(() => scheduleOnRN(onChange, Math.round(share.get() * 100)));
  const cutAt = useAnimatedStyle(() => ({ width: share.get() * width }));
  const dividerAt = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));
  return (
    <GestureDetector gesture={drag}>
      <View style={[styles.wipe, square]} testID="wipe">
        <PhotoImage photo={after} fit="frame" />
        <Animated.View style={[styles.cut, cutAt]} testID="wipe-before">
          <View style={square}>
            <PhotoImage photo={before} fit="frame" />
          </View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerAt]}>
          <View style={styles.handle}>
            <Icon name="swap-horiz" color="onPrimary" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export function Comparison({ before, after, onClose }: Pair & { onClose(): void }): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  // Two photos side by side leave most of an upright screen empty.
  const [layout, setLayout] = useState<Layout>(window.height > window.width ? 'stacked' : 'beside');
  const [percent, setPercent] = useState(50);
  const pair = useRef<View>(null);
  const areOpen = [usePicture(before), usePicture(after)].every(({ picture }) => picture);
  const days = Math.abs(daysBetween(before.date, after.date));
  const isStacked = layout === 'stacked';
  const halfOf = ({ width, height }: Size): Size =>
    isStacked ? { width, height: Math.max(0, height - GAP) / 2 } : { width: Math.max(0, width - GAP) / 2, height };

  const caption = (photo: GalleryPhoto, align: 'left' | 'right', whenStacked: string): ReactNode => (
    <Stack gap="none" grow>
      <Text variant="label" align={align}>
        {photo.placeName}
      </Text>
      <Text variant="caption" align={align}>
        {isStacked ? `${photo.dateName} · ${whenStacked}` : photo.dateName}
      </Text>
    </Stack>
  );
  const share = areOpen && layout !== 'slider' && (
    <SharePicture
      name={`smile-${before.date}-and-${after.date}`}
      label={t('Share this comparison')}
      readJpeg={() => jpegOfView(pair.current!)}
    />
  );
  const controls = (
    <>
      <Row align="flex-start">
        {caption(before, 'left', t('above', { context: 'where a photo is' }))}
        {caption(after, 'right', t('below', { context: 'where a photo is' }))}
      </Row>
      {layout === 'slider' && (
        <RangeSlider
          label={t('How much of the earlier photo shows')}
          range={PERCENT}
          value={percent}
          onChange={setPercent}
        />
      )}
      <SegmentedControl<Layout> label={t('Layout')} options={layouts()} value={layout} onChange={setLayout} />
      <LineUpButton photo={after} over={before} />
    </>
  );

  return (
    <StageFrame
      eyebrow={
        days === 0 ? t('The same day') : t('{count, plural, one {# day apart} other {# days apart}}', { count: days })
      }
      title={t('Before and after')}
      action={share}
      controls={controls}
      onClose={onClose}
    >
      {(room) =>
        layout === 'slider' ? (
          <Wipe before={before} after={after} square={squareIn(room)} percent={percent} onChange={setPercent} />
        ) : (
          <View
            ref={pair}
            collapsable={false}
            style={[styles.pair, !isStacked && styles.beside]}
            testID="compared-pair"
          >
            {[before, after].map((photo) => (
              <View key={photo.id} style={squareIn(halfOf(room))}>
                <PhotoImage photo={photo} fit="frame" />
              </View>
            ))}
          </View>
        )
      }
    </StageFrame>
  );
}

const DIVIDER = 2;

const useStyles = themedStyles((colors) => ({
  pair: { gap: GAP, backgroundColor: colors.canvas },
  beside: { flexDirection: 'row' },
  wipe: { overflow: 'hidden' },
  cut: { height: '100%', overflow: 'hidden', backgroundColor: colors.canvas },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: DIVIDER,
    marginLeft: -DIVIDER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.knob,
  },
  handle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
