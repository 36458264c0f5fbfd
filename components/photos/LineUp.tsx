import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, IconButton } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { SaveFooter } from '@/components/ui/FormSheet';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormSave } from '@/hooks/useFormSave';
import { usePicture } from '@/hooks/usePhotos';
import { type Phrase, t } from '@/lib/domain/language';
import { framePhoto } from '@/lib/domain/photos/edits';
import { type FramingStep, plainFraming, stepFraming } from '@/lib/domain/photos/framing';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import type { Size } from '@/lib/domain/photos/limits';
import { isSameValue } from '@/lib/domain/records/changed-fields';
import type { Framing } from '@/lib/domain/records/photos';

import { PhotoImage } from './PhotoImage';
import { squareIn, StageFrame } from './StageFrame';

interface Lining {
  photo: GalleryPhoto;
  /** The one before, which shows faintly. The first photo has none. */
  over?: GalleryPhoto;
}

const SHIFT = 0.02;
const ZOOM = 1.04;
const BUTTON_ROWS: { label: Phrase; icon: IconName; step: FramingStep }[][] = [
  [
    { label: () => t('Move left'), icon: 'arrow-back', step: { x: -SHIFT } },
    { label: () => t('Move up'), icon: 'arrow-upward', step: { y: -SHIFT } },
    { label: () => t('Move down'), icon: 'arrow-downward', step: { y: SHIFT } },
    { label: () => t('Move right'), icon: 'arrow-forward', step: { x: SHIFT } },
  ],
  [
    { label: () => t('Turn left', { context: 'rotate a photo' }), icon: 'rotate-left', step: { turn: -1 } },
    { label: () => t('Zoom out'), icon: 'zoom-out', step: { zoom: 1 / ZOOM } },
    { label: () => t('Zoom in'), icon: 'zoom-in', step: { zoom: ZOOM } },
    { label: () => t('Turn right', { context: 'rotate a photo' }), icon: 'rotate-right', step: { turn: 1 } },
  ],
];

/** What a screen reader says after each button. */
function describe({ x, y, zoom, turn }: Framing): string {
  const percent = (share: number): number => Math.round(100 * share);
  return t('Across {x}%, down {y}%, zoom {zoom}%, turned {turn}°', {
    x: percent(x),
    y: percent(y),
    zoom: percent(zoom),
    turn: Math.round(turn),
  });
}

interface OverlayProps extends Lining {
  framing: Framing;
  square: Size;
  onStep(step: FramingStep): void;
}

function Overlay({ photo, over, framing, square, onStep }: OverlayProps): ReactNode {
  const fingers = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('line-up-drag')
      .runOnJS(true)
      .minDistance(0)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => onStep({ x: changeX / square.width, y: changeY / square.height })),
    Gesture.Pinch()
      .withTestId('line-up-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => onStep({ zoom: scaleChange })),
    Gesture.Rotation()
      .withTestId('line-up-turn')
      .runOnJS(true)
      .onChange(({ rotationChange }) => onStep({ turn: (rotationChange * 180) / Math.PI })),
  );
  return (
    <GestureDetector gesture={fingers}>
      <View style={square} testID="line-up-frame">
        <PhotoImage photo={photo} fit="frame" framing={framing} />
        {over && (
          // Android would otherwise fade the photo and the black behind it one by one.
          <View aria-hidden needsOffscreenAlphaCompositing style={styles.faint}>
            <PhotoImage photo={over} fit="frame" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

function LineUp({ photo, over, onClose }: Lining & { onClose(): void }): ReactNode {
  const [opened] = useState(photo.data.framing ?? null);
  const [chosen, setChosen] = useState(opened);
  const plain = plainFraming(photo.data);
  const framing = chosen ?? plain;
  const { save, busy, problem } = useFormSave(onClose);
  const isChanged = !isSameValue(chosen, opened);
  const step = (by: FramingStep): void => setChosen((current) => stepFraming(current ?? plain, photo.data, by));
  const close = async (): Promise<void> => {
    if (!isChanged || (await confirmDiscard())) onClose();
  };

  const controls = (
    <>
      <Text variant="caption" align="center">
        {over
          ? t('Drag, pinch and turn until it matches the faint photo: {name}.', { name: over.name })
          : t('Drag, pinch and turn until your smile is in the middle.')}
      </Text>
      {BUTTON_ROWS.map((buttons, row) => (
        <Row key={row}>
          {buttons.map(({ step: by, icon, label }) => (
            <IconButton
              key={icon}
              icon={icon}
              label={label()}
              variant="tile"
              repeatable
              onPress={() => step(by)}
              style={styles.step}
            />
          ))}
        </Row>
      ))}
      <Text variant="small" color="inkMuted" align="center" tabular role="status" testID="line-up-state">
        {describe(framing)}
      </Text>
      <SaveFooter
        problem={problem}
        busy={busy}
        onSave={() => save(isChanged ? framePhoto(photo.id, chosen) : null)}
        testID="save-framing"
      >
        <Button grow variant="secondary" label={t('Reset')} onPress={() => setChosen(null)} />
      </SaveFooter>
    </>
  );
  return (
    <StageFrame
      eyebrow={photo.name}
      title={t('Line up', { context: 'align a photo with another' })}
      controls={controls}
      onClose={close}
    >
      {(room) => <Overlay photo={photo} over={over} framing={framing} square={squareIn(room)} onStep={step} />}
    </StageFrame>
  );
}

export function LineUpButton({ photo, over }: Lining): ReactNode {
  const [openFor, setOpenFor] = useState<string | null>(null);
  const { picture } = usePicture(photo);
  return (
    <>
      <Button
        variant="secondary"
        icon="crop-rotate"
        label={t('Line up', { context: 'align a photo with another' })}
        disabled={!picture}
        onPress={() => setOpenFor(photo.id)}
        testID="line-up"
      />
      {/* By id, so that a photo deleted on another device does not hand its unsaved framing to the next. */}
      {openFor === photo.id && <LineUp photo={photo} over={over} onClose={() => setOpenFor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  faint: { ...StyleSheet.absoluteFill, opacity: 0.4, pointerEvents: 'none' },
  step: { flexGrow: 1 },
});
