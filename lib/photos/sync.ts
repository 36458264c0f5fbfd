// Decides when photos are uploaded: after each change to them, on reconnecting, and after a growing wait if one fails.
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { onReconnect } from '@/lib/device/network/network';
import { coalescing } from '@/lib/domain/serial-queue';
import { MINUTE, SECOND } from '@/lib/domain/time/units';
import { type TrackerState, useTracker, whenChanged } from '@/lib/store/state';

import { runPhotoRescue, useUnsaved } from './intake';
import { NO_UPLOADS, photosToUpload, removeDeletedPhotos, uploadPhotos, useUploads } from './uploads';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 10 * MINUTE;

let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Answers whether anything failed. It works on the account that is open as it starts, and on no later one. */
async function pass(): Promise<boolean> {
  const { account } = useTracker.getState();
  if (!account) return false;
  const { store } = account;
  await removeDeletedPhotos(store);
  await uploadPhotos(store, useUploads.getState(), (uploads) => {
    if (useTracker.getState().account?.store === store) useUploads.setState(uploads);
  });
  return useUploads.getState().problem !== null;
}

/** Tries each waiting photo once, after any attempt that is under way. It never rejects. */
export const flushPhotoUploads: () => Promise<void> = coalescing(async () => {
  clearTimeout(retry);
  failures = (await pass().catch(() => true)) ? failures + 1 : 0;
  const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY);
  if (failures > 0) retry = setTimeout(flushPhotoUploads, delay);
});

/** The photos that a sign-out would lose, because the server is not known to hold them. */
export async function countPhotosNotUploaded(store = useTracker.getState().account?.store): Promise<number> {
  if (!store) return 0;
  return (await photosToUpload(store)).length + useUnsaved.getState().photos.length;
}

/** A pass is due when any of these changes. */
function triggersOf({ account, connection }: TrackerState): unknown[] {
  const unacknowledged = account?.pending.filter(({ entity }) => entity === 'Photo').length;
  return [account?.records.Photo, account?.sync.epoch, unacknowledged, connection];
}

/** Keeps photos' bytes in step with their records: uploads what the server lacks, and removes what was deleted. */
export function runPhotoSync(): () => void {
  const stops = [
    runPhotoRescue(),
    whenChanged(
      ({ account }) => [account?.store],
      () => useUploads.setState(NO_UPLOADS),
    ),
    whenChanged(triggersOf, flushPhotoUploads),
    onReconnect(flushPhotoUploads),
    onForeground(flushPhotoUploads),
  ];
  void flushPhotoUploads();
  return () => {
    for (const stop of stops) stop();
    clearTimeout(retry);
  };
}
