import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { confirm } from '@/components/ui/confirm';
import { useKeyring, useRecordStore } from '@/hooks/usePhotos';
import { useMutation } from '@/hooks/useServerCall';
import { type PhotoSource, type PickedPhoto, pickPhotos } from '@/lib/device/photo-picker';
import { countOf } from '@/lib/domain/wording';
import { readKeyring, sealingKeyId } from '@/lib/photos/keyring';
import { savePhoto } from '@/lib/photos/vault';

import { NewPassphraseSheet, UnlockSheet } from './PassphraseSheets';
import { reportFailure } from './report-failure';

const NOT_PICKED = 'That could not be opened as a photo. Choose a JPEG or PNG image.';
const NOT_SAVED = 'The photo could not be saved on this device. Free some storage and try again.';

export interface PhotoIntake {
  add(source: PhotoSource): void;
  /** The source that is being read, if any. */
  busyWith: PhotoSource | null;
  /** Photos that could not be saved. They are kept in memory for another try. */
  unsavedCount: number;
  retrySaving(): void;
  askToUnlock(): void;
  /** The passphrase sheet, when one is needed. */
  sheet: ReactNode;
}

/** Takes photos from the camera or library to the encrypted store, asking for the passphrase on the way if need be. */
export function usePhotoIntake(): PhotoIntake {
  const store = useRecordStore();
  const { refetch: rereadKeyring } = useKeyring();
  const [waiting, setWaiting] = useState<PickedPhoto[]>([]);
  const [asking, setAsking] = useState<'new' | 'unlock' | null>(null);

  const saving = useMutation({
    async mutationFn(photos: PickedPhoto[]) {
      setWaiting(photos);
      const { userId, PhotoKey } = store!.snapshot.records;
      const keyring = await readKeyring(userId);
      if (!sealingKeyId(PhotoKey, keyring)) return setAsking(PhotoKey.rows().length > 0 ? 'unlock' : 'new');
      for (const [index, photo] of photos.entries()) {
        await savePhoto(store!, keyring, photo);
        setWaiting(photos.slice(index + 1));
      }
    },
    onError: (error) => reportFailure(error, NOT_SAVED),
  });

  const picking = useMutation({
    mutationFn: pickPhotos,
    onSuccess(picked) {
      const photos = picked.filter((photo) => photo !== null);
      const skipped = picked.length - photos.length;
      if (photos.length > 0) saving.mutate([...waiting, ...photos]);
      if (skipped === 0) return;
      const text1 = picked.length > 1 ? `${countOf(skipped, 'file')} could not be opened as a photo.` : NOT_PICKED;
      Toast.show({ type: 'error', text1 });
    },
    onError: (error) => reportFailure(error, NOT_PICKED),
  });

  const sheetProps = {
    hasWaitingPhotos: waiting.length > 0,
    async onKeyReady(): Promise<void> {
      await rereadKeyring();
      setAsking(null);
      if (waiting.length > 0) saving.mutate(waiting);
    },
    onClose(): void {
      setAsking(null);
      setWaiting([]);
    },
  };

  async function startAfresh(): Promise<void> {
    const agreed = await confirm({
      title: 'Set a new passphrase?',
      message:
        'It covers new photos only. The earlier ones are kept, and stay locked until you enter their passphrase.',
      confirmLabel: 'Set a new one',
    });
    if (agreed) setAsking('new');
  }

  const isBusy = picking.isPending || saving.isPending;
  return {
    add: (source) => !isBusy && picking.mutate(source),
    busyWith: isBusy ? (picking.variables ?? null) : null,
    unsavedCount: saving.isError ? waiting.length : 0,
    retrySaving: () => saving.mutate(waiting),
    askToUnlock: () => setAsking('unlock'),
    sheet:
      asking === 'new' ? (
        <NewPassphraseSheet {...sheetProps} />
      ) : (
        asking === 'unlock' && <UnlockSheet {...sheetProps} onForgotten={startAfresh} />
      ),
  };
}
