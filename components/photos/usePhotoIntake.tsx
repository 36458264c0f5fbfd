import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { useUnloadWarning } from '@/components/ui/browser-back';
import { confirm } from '@/components/ui/confirm';
import { useKeyring, useRecordStore } from '@/hooks/usePhotos';
import { useMutation } from '@/hooks/useServerCall';
import { type PhotoSource, pickPhotos } from '@/lib/device/photo-picker';
import { UNREADABLE_HINT } from '@/lib/device/picked-image';
import { countOf } from '@/lib/domain/wording';
import { forgetUnsaved, holdUnsaved, useUnsaved } from '@/lib/photos/unsaved';
import { saveUnsaved } from '@/lib/photos/vault';
import { useTracker } from '@/lib/store/state';

import { NewPassphraseSheet, UnlockSheet } from './PassphraseSheets';
import { reportFailure } from './report-failure';

const NOT_PICKED = 'The camera or the photo library gave no photo. Try again.';
const NOT_SAVED = 'The photo could not be saved on this device. Free some storage and try again.';

/** On iOS the picker answers as it starts to slide away, and a sheet that is refused meanwhile is not tried again. */
const PICKER_EXIT_MS = 700;

export interface PhotoIntake {
  add(source: PhotoSource): void;
  /** The source that is being read, if any. */
  busyWith: PhotoSource | null;
  /** Photos that are only in memory, with nothing under way to save them. */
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
  const waitingCount = useUnsaved(({ photos }) => photos.length);
  useUnloadWarning(waitingCount > 0);
  const [asking, setAsking] = useState<'new' | 'unlock' | null>(null);

  const saving = useMutation({
    async mutationFn() {
      if (await saveUnsaved(store!)) return;
      if (Platform.OS === 'ios') await new Promise<void>((resolve) => setTimeout(resolve, PICKER_EXIT_MS));
      setAsking(store!.snapshot.records.PhotoKey.rows().length > 0 ? 'unlock' : 'new');
    },
    onError: (error) => reportFailure(error, NOT_SAVED),
  });

  const picking = useMutation({
    mutationFn: pickPhotos,
    onSuccess(picked) {
      // A long import can outlast the sign-in.
      if (useTracker.getState().account?.store !== store) return;
      const photos = picked.filter((photo) => photo !== null);
      const skipped = picked.length - photos.length;
      holdUnsaved(photos);
      if (photos.length > 0) saving.mutate();
      if (skipped === 0) return;
      const text1 = `${picked.length > 1 ? countOf(skipped, 'file') : 'That'} could not be opened as a photo.`;
      Toast.show({ type: 'error', text1, text2: UNREADABLE_HINT });
    },
    onError: (error) => reportFailure(error, NOT_PICKED),
  });

  const sheetProps = {
    hasWaitingPhotos: waitingCount > 0,
    async onKeyReady(): Promise<void> {
      await rereadKeyring();
      saving.mutate();
      setAsking(null);
    },
    onClose(): void {
      setAsking(null);
      forgetUnsaved();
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
    unsavedCount: isBusy || asking ? 0 : waitingCount,
    retrySaving: () => saving.mutate(),
    askToUnlock: () => setAsking('unlock'),
    sheet:
      asking === 'new' ? (
        <NewPassphraseSheet {...sheetProps} />
      ) : (
        asking === 'unlock' && <UnlockSheet {...sheetProps} onForgotten={startAfresh} />
      ),
  };
}
