import Toast from 'react-native-toast-message';

import { useUnloadWarning } from '@/components/ui/browser-back';
import { useRecordStore } from '@/hooks/usePhotos';
import { reportFailure, useMutation } from '@/hooks/useServerCall';
import { type PhotoSource, unreadableHint } from '@/lib/device/images/picked-image';
import { untilPickerHasLeft } from '@/lib/device/files/picker-exit';
import { t } from '@/lib/domain/language';
import { addPhotosFrom, saveUnsaved, useUnsaved } from '@/lib/photos/intake';
import { needsPassphrase } from '@/lib/photos/keyring';

export interface PhotoIntake {
  add(source: PhotoSource): void;
  /** The source that is being read, if any. */
  busyWith: PhotoSource | null;
  /** Photos that are only in memory, with nothing under way to save them. */
  unsavedCount: number;
  retrySaving(): void;
}

/** Adds photos from the camera or library. Once they are stored, it asks for a passphrase if they have none. */
export function usePhotoIntake(askForPassphrase: () => void): PhotoIntake {
  const store = useRecordStore();
  const heldCount = useUnsaved(({ photos }) => photos.length);
  useUnloadWarning(heldCount > 0);

  async function askIfNeeded(): Promise<void> {
    if (!(await needsPassphrase(store!))) return;
    await untilPickerHasLeft();
    askForPassphrase();
  }

  const saving = useMutation({
    mutationFn: () => saveUnsaved(store!).then(askIfNeeded),
    onError: (error) =>
      reportFailure(error, t('The photo could not be saved on this device. Free some storage and try again.')),
  });

  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      const { chosen, saved, unreadable } = await addPhotosFrom(store!, source);
      if (unreadable > 0) {
        const text1 =
          chosen > 1
            ? t('{count, plural, one {# file} other {# files}} could not be opened as a photo.', { count: unreadable })
            : t('That could not be opened as a photo.');
        Toast.show({ type: 'error', text1, text2: unreadableHint() });
      }
      if (saved > 0) await askIfNeeded();
    },
    onError: (error) => reportFailure(error, t('The camera or the photo library gave no photo. Try again.')),
  });

  const isBusy = picking.isPending || saving.isPending;
  return {
    add: (source) => !isBusy && picking.mutate(source),
    busyWith: picking.isPending ? picking.variables : null,
    unsavedCount: isBusy ? 0 : heldCount,
    retrySaving: () => saving.mutate(),
  };
}
