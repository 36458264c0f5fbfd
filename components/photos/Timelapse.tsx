import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NeedsServer } from '@/components/account/NeedsServer';
import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useReducedMotion } from '@/hooks/useMotion';
import { usePicture } from '@/hooks/usePhotos';
import { t } from '@/lib/domain/language';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import { FRAME_RATE } from '@/lib/domain/photos/limits';
import { SECOND } from '@/lib/domain/time/units';

import { PhotoImage } from './PhotoImage';
import { RangeSlider } from './RangeSlider';
import { squareIn, StageFrame } from './StageFrame';
import { TimelapseExport } from './TimelapseExport';

const USUAL_FRAME_RATE = 3;
/** The frame on show and those after it, which are decrypted out of sight. No more are ever in memory. */
const FRAMES_MOUNTED = 6;

export function Timelapse({ photos, onClose }: { photos: GalleryPhoto[]; onClose(): void }): ReactNode {
  const [frameRate, setFrameRate] = useState(USUAL_FRAME_RATE);
  const [isPlaying, setPlaying] = useState(!useReducedMotion());
  const [step, setStep] = useState(0);
  const frameAt = (ahead: number): GalleryPhoto => photos[(step + ahead) % photos.length];
  const next = usePicture(frameAt(1));
  const isMoving = isPlaying && Boolean(next.picture ?? next.obstacle);

  useEffect(() => {
    if (!isMoving) return;
    const timer = setInterval(() => setStep((current) => current + 1), SECOND / frameRate);
    return () => clearInterval(timer);
  }, [isMoving, frameRate]);

  const upcoming = Array.from({ length: Math.min(FRAMES_MOUNTED, photos.length) }, (_, ahead) => frameAt(ahead));
  const controls = (
    <>
      <Row gap="md">
        <IconButton
          variant="tile"
          icon={isPlaying ? 'pause' : 'play-arrow'}
          label={isPlaying ? t('Pause', { context: 'a video' }) : t('Play', { context: 'a video' })}
          onPress={() => setPlaying(!isPlaying)}
        />
        <Stack gap="none" grow>
          <Text variant="label" tabular>
            {t('{count, plural, one {# frame a second} other {# frames a second}}', { count: frameRate })}
          </Text>
          <Text variant="caption" tabular testID="timelapse-frame">
            {t('{count} of {total}', { count: (step % photos.length) + 1, total: photos.length })} · {frameAt(0).name}
          </Text>
        </Stack>
      </Row>
      <RangeSlider label={t('Frames a second')} range={FRAME_RATE} value={frameRate} onChange={setFrameRate} />
      <NeedsServer reason={t('The MP4 is made by a server.')} onLeave={onClose}>
        <TimelapseExport photos={photos} frameRate={frameRate} onStart={() => setPlaying(false)} />
      </NeedsServer>
    </>
  );

  return (
    <StageFrame
      eyebrow={t('{count, plural, one {# photo} other {# photos}}', { count: photos.length })}
      title={t('Time-lapse')}
      controls={controls}
      onClose={onClose}
    >
      {(room) => (
        <View style={squareIn(room)}>
          {upcoming.map((photo, ahead) => (
            <View key={photo.id} aria-hidden={ahead > 0} style={[StyleSheet.absoluteFill, ahead > 0 && styles.unseen]}>
              <PhotoImage photo={photo} fit="frame" />
            </View>
          ))}
        </View>
      )}
    </StageFrame>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
