import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePicture, useUploadState } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { type Phrase, t } from '@/lib/domain/language';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import type { UploadState } from '@/lib/domain/records/photos';
import { isDeviceOnly, useTracker } from '@/lib/store/state';
import { type ColorName, radius, space, themedStyles } from '@/theme';

import { OBSTACLES, PhotoImage } from './PhotoImage';

interface UploadMark {
  icon: IconName;
  label: Phrase;
  color: ColorName;
}

const NO_ACCOUNT: UploadMark = { icon: 'smartphone', label: () => t('On this device'), color: 'inkMuted' };
const NO_PASSPHRASE: UploadMark = { icon: 'warning-amber', label: () => t('Needs a passphrase'), color: 'clayText' };
const UPLOAD_MARKS: Record<UploadState, UploadMark> = {
  local: { icon: 'schedule', label: () => t('Waiting to upload'), color: 'inkMuted' },
  uploading: { icon: 'file-upload', label: () => t('Uploading', { context: 'a photo' }), color: 'inkMuted' },
  synced: { icon: 'cloud-done', label: () => t('Synced', { context: 'a photo' }), color: 'sageText' },
  failed: { icon: 'error-outline', label: () => t('Upload failed'), color: 'danger' },
};

/** A photo is not called synced until the server also has its wrapped key, without which no other device can open it. */
export function useUploadMark({ id, data: { keyId } }: GalleryPhoto): UploadMark {
  const state = useUploadState(id);
  const hasNoAccount = useTracker(isDeviceOnly);
  const hasPassphrase = Boolean(useTable('PhotoKey').get(keyId ?? ''));
  const isKeyPending = useTracker(
    ({ account }) => state === 'synced' && account?.pending.some((record) => record.id === keyId),
  );
  if (hasNoAccount) return NO_ACCOUNT;
  if (!hasPassphrase) return NO_PASSPHRASE;
  return UPLOAD_MARKS[isKeyPending ? 'local' : state];
}

/** A browser tells the list when a line changes size but not when it moves, as after a notice above it has gone. */
function useSeenByBrowser(view: RefObject<View | null>): boolean | undefined {
  const [isSeen, setSeen] = useState<boolean>();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const observer = new IntersectionObserver((changes) => setSeen(changes.at(-1)!.isIntersecting));
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
  return isSeen;
}

interface PhotoTileProps {
  photo: GalleryPhoto;
  /** Left out unless photos are being chosen. */
  chosen?: boolean;
  inView: boolean;
  onPress(id: string): void;
}

export function PhotoTile({ photo, chosen, inView: saidByList, onPress }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const inView = useSeenByBrowser(frame) ?? saidByList;
  const { dateName, name } = photo;
  const { picture, obstacle } = usePicture(photo, inView);
  const mark = useUploadMark(photo);
  // Only a photo that has opened is known to be on this device or the server.
  const status = obstacle ? OBSTACLES[obstacle].label() : picture && mark.label();
  return (
    <Tappable
      {...(chosen !== undefined && { role: 'checkbox', 'aria-checked': chosen })}
      aria-label={status ? `${name}, ${status}` : name}
      onPress={() => onPress(photo.id)}
      style={styles.tile}
      testID="photo-tile"
    >
      <View ref={frame} style={styles.frame}>
        <PhotoImage photo={photo} fit="tile" inView={inView} />
        {chosen !== undefined && (
          <View style={[styles.tick, chosen && styles.ticked]}>
            {chosen && <Icon name="check" size={18} color="onPrimary" />}
          </View>
        )}
      </View>
      <Row justify="space-between" gap="xs">
        <Text variant="caption">{dateName}</Text>
        {picture && <Icon name={mark.icon} size={16} color={mark.color} />}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, gap: space.xs, borderRadius: radius.control },
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.track },
  tick: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  ticked: { borderColor: colors.surface, backgroundColor: colors.primary },
}));
