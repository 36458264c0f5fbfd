// Takes photos from the camera or the library into the encrypted store, each as soon as it has been read.
import { create } from 'zustand';

import { isInForeground, onForeground } from '@/lib/device/lifecycle/lifecycle';
import { photoFiles } from '@/lib/device/storage/photo-files';
import {
  chooseImages,
  type ChosenImage,
  imagesLeftBehind,
  imagesNeverDelivered,
  type PhotoSource,
  type PickedPhoto,
} from '@/lib/device/images/picked-image';
import { t } from '@/lib/domain/language';
import { MAX_IMPORT } from '@/lib/domain/photos/limits';
import { Refusal } from '@/lib/domain/records/records';
import { serialQueue } from '@/lib/domain/serial-queue';
import type { RecordStore } from '@/lib/store/record-store';
import { useTracker, whenChanged } from '@/lib/store/state';

import { savePhoto } from './vault';

/** Photos that a full disk or an unreadable keystore kept from being saved. They outlast the screen, but not the sign-in. */
export const useUnsaved = create<{ photos: PickedPhoto[] }>(() => ({ photos: [] }));

interface IntakeResult {
  chosen: number;
  saved: number;
  /** Files that are not images. */
  unreadable: number;
}

async function saveOrHold(store: RecordStore, photo: PickedPhoto): Promise<boolean> {
  try {
    await savePhoto(store, photo);
    return true;
  } catch {
    // A long import can outlast the sign-in, and must not reach the next wearer.
    const isStillOpen = useTracker.getState().account?.store === store;
    if (isStillOpen) useUnsaved.setState(({ photos }) => ({ photos: [...photos, photo] }));
    return false;
  }
}

async function saveImages(store: RecordStore, choice: Promise<ChosenImage[]> | ChosenImage[]): Promise<IntakeResult> {
  try {
    const images = await choice;
    if (images.length > MAX_IMPORT) throw new Refusal(t('Choose at most {max} photos at a time.', { max: MAX_IMPORT }));
    const result = { chosen: images.length, saved: 0, unreadable: 0 };
    for (const image of images) {
      const photo = await image.redraw().catch(() => null);
      if (!photo) result.unreadable += 1;
      else if (await saveOrHold(store, photo)) result.saved += 1;
      // If the app is killed now, only the images that are still to be saved are left to be rescued.
      image.discard?.();
    }
    return result;
  } finally {
    // A failure here must not cost the photos. The next pick, or the next start, tries again.
    await photoFiles.removePlainCopies().catch(() => undefined);
  }
}

export function addPhotosFrom(store: RecordStore, source: PhotoSource): Promise<IntakeResult> {
  return saveImages(store, chooseImages(source));
}

const inTurn = serialQueue();

/** Tries the held photos again, and rejects at the first that fails. */
export function saveUnsaved(store: RecordStore): Promise<void> {
  return inTurn(async () => {
    for (const photo of useUnsaved.getState().photos) {
      await savePhoto(store, photo);
      useUnsaved.setState(({ photos }) => ({ photos: photos.filter((other) => other !== photo) }));
    }
  });
}

/** Saves the photos that were on their way in when the system closed the app, as Android does to run the camera. */
export function runPhotoRescue(): () => void {
  let hasSearchedCache = false;
  async function rescue(): Promise<void> {
    const { phase, account } = useTracker.getState();
    // A widget or an alert can start the app while the camera is still open, and its file is not yet written.
    if (!isInForeground() || (!account && phase !== 'signed-out')) return;
    const isFirstLook = !hasSearchedCache;
    hasSearchedCache = true;
    const leftBehind = isFirstLook ? imagesLeftBehind() : [];
    const undelivered = await imagesNeverDelivered().catch(() => []);
    const images = undelivered.length > 0 ? undelivered : leftBehind;
    if (account && images.length > 0) await saveImages(account.store, images);
    else if (isFirstLook || images.length > 0) await photoFiles.removePlainCopies();
  }
  const look = (): void => void inTurn(rescue).catch(() => undefined);
  const stops = [
    onForeground(look),
    whenChanged(
      ({ phase, account }) => [account ? 'open' : phase],
      () => {
        useUnsaved.setState({ photos: [] });
        look();
      },
    ),
  ];
  look();
  return () => stops.forEach((stop) => stop());
}
