import Toast from 'react-native-toast-message';

import { useRecordStore } from '@/hooks/usePhotos';
import { reportFailure, useMutation } from '@/hooks/useServerCall';
import { untilPickerHasLeft } from '@/lib/device/files/picker-exit';
import { type PhotoSource, unreadableHint } from '@/lib/device/images/picked-image';
import { t } from '@/lib/domain/language';
import { addPhotosFrom, saveUnsaved } from '@/lib/photos/intake';
import { needsPassphrase } from '@/lib/photos/keyring';
import type { RecordStore } from '@/lib/store/record-store';

/** `unsaved` stands for the photos that are only in memory, as they could not be saved when they were picked. */
type Source = PhotoSource | 'unsaved';

export interface PhotoIntake {
  add(source: Source): void;
  /** The source that is being read, if any. */
  busyWith: Source | null;
}

/** Answers whether any photo was stored. */
async function takeIn(store: RecordStore, source: Source): Promise<boolean> {
  if (source === 'unsaved') return saveUnsaved(store).then(() => true);
  const { chosen, saved, unreadable } = await addPhotosFrom(store, source);
  if (unreadable > 0) {
    const text1 =
      chosen > 1
        ? t('{count, plural, one {# file} other {# files}} could not be opened as a photo.', { count: unreadable })
        : t('That could not be opened as a photo.');
    Toast.show({ type: 'error', text1, text2: unreadableHint() });
  }
  return saved > 0;
}

/** Adds photos from one source at a time. Once they are stored, it asks for a passphrase if they have none. */
export function usePhotoIntake(askForPassphrase: () => void): PhotoIntake {
  const store = useRecordStore();
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(source: Source) {
      if (!(await takeIn(store!, source)) || !(await needsPassphrase(store!))) return;
      await untilPickerHasLeft();
      askForPassphrase();
    },
    onError: (error, source) =>
      reportFailure(
        error,
        source === 'unsaved'
          ? t('The photo could not be saved on this device. Free some storage and try again.')
          : t('The camera or the photo library gave no photo. Try again.'),
      ),
  });
  return { add: mutate, busyWith: isPending ? variables : null };
}
