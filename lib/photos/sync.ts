import { onForeground } from '@/lib/device/lifecycle';
import { onReconnect } from '@/lib/device/network';
import { photoFiles } from '@/lib/device/photo-files';
import { rescuePhotos } from '@/lib/device/photo-rescue';
import { MINUTE, SECOND } from '@/lib/domain/time/units';
import { type TrackerState, useTracker } from '@/lib/store/state';

import { forgetUnsaved, holdUnsaved, useUnsaved } from './unsaved';
import { NO_UPLOADS, photosToUpload, removeDeletedPhotos, uploadPhotos, useUploads } from './uploads';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 10 * MINUTE;

let lastPass: Promise<void> = Promise.resolve();
let nextPass: Promise<void> | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Answers whether anything failed. It works on the account that is open as it starts, and on no later one. */
async function pass(): Promise<boolean> {
  const { account } = useTracker.getState();
  // Without a key there has never been a photo.
  if (!account || account.records.PhotoKey.rows().length === 0) return false;
  const { store } = account;
  await removeDeletedPhotos(store);
  await uploadPhotos(store, useUploads.getState(), (uploads) => {
    if (useTracker.getState().account?.store === store) useUploads.setState(uploads);
  });
  return useUploads.getState().problem !== null;
}

/** Tries each waiting photo once, after any attempt that is under way. It never rejects. */
export function flushPhotoUploads(): Promise<void> {
  nextPass ??= lastPass = lastPass.then(async () => {
    nextPass = null;
    clearTimeout(retry);
    failures = (await pass().catch(() => true)) ? failures + 1 : 0;
    const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY);
    if (failures > 0) retry = setTimeout(flushPhotoUploads, delay);
  });
  return nextPass;
}

/** The photos that a sign-out could lose, because the server is not known to hold them. */
export async function countPhotosNotUploaded(): Promise<number> {
  const { account } = useTracker.getState();
  return account ? (await photosToUpload(account.store)).length + useUnsaved.getState().photos.length : 0;
}

/** A pass is due when any of these changes. */
function triggersOf({ account, connection }: TrackerState): unknown[] {
  const unacknowledged = account?.pending.filter(({ entity }) => entity === 'Photo').length;
  return [account?.records.Photo, account?.sync.epoch, unacknowledged, connection];
}

function holdRescuedPhotos(): Promise<void> {
  return rescuePhotos().then(holdUnsaved, () => undefined);
}

/** Keeps photos' bytes in step with their records: uploads what the server lacks, and removes what was deleted. */
export function runPhotoSync(): () => void {
  // The app may have been closed between picking a photo and encrypting it. The next pick tries again.
  holdRescuedPhotos()
    .then(photoFiles.removePlainCopies)
    .catch(() => undefined);
  let triggers = triggersOf(useTracker.getState());
  const stops = [
    useTracker.subscribe((state, before) => {
      if (state.account?.store !== before.account?.store) useUploads.setState(NO_UPLOADS);
      if (before.account && state.account?.user.id !== before.account.user.id) forgetUnsaved();
      const latest = triggersOf(state);
      if (latest.some((value, index) => value !== triggers[index])) void flushPhotoUploads();
      triggers = latest;
    }),
    onReconnect(flushPhotoUploads),
    onForeground(flushPhotoUploads),
    onForeground(holdRescuedPhotos),
  ];
  void flushPhotoUploads();
  return () => {
    for (const stop of stops) stop();
    clearTimeout(retry);
  };
}
