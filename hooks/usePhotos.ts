import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Picture } from '@/lib/device/images/picture';
import type { PhotoRow } from '@/lib/domain/photos/gallery';
import type { Keyring } from '@/lib/domain/photos/keys';
import { isUploaded } from '@/lib/domain/photos/uploads';
import type { UploadState } from '@/lib/domain/records/photos';
import { SECOND } from '@/lib/domain/time/units';
import { onKeyringChange, readKeyring } from '@/lib/photos/keyring';
import { useUploads } from '@/lib/photos/uploads';
import { type Obstacle, obstacleWithoutKey, openAsPicture, PhotoUnavailable } from '@/lib/photos/vault';
import type { RecordStore } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';

import { useTable, useUserId } from './useRecords';
import { useQuery } from './useServerCall';

/** What a photo that is on its way from another device, or from the server, waits between tries. */
const DOWNLOAD_RETRY = 5 * SECOND;

/** Work that outlasts a tap holds on to this, so that it cannot write to the next account. */
export function useRecordStore(): RecordStore | undefined {
  return useTracker(({ account }) => account?.store);
}

export function useKeyring(): UseQueryResult<Keyring> {
  const userId = useUserId();
  const query = useQuery({ queryKey: ['keyring', userId], queryFn: () => readKeyring(userId), refetchOnMount: false });
  const { refetch } = query;
  useEffect(() => onKeyringChange(() => void refetch({ cancelRefetch: false })), [refetch]);
  return query;
}

/** Neither is set while the photo is being opened. */
interface Opened {
  picture?: Picture;
  obstacle?: Obstacle;
}

/** Decrypts a photo once it is in view, and keeps it for as long as the caller is mounted. */
export function usePicture(photo: PhotoRow, inView = true): Opened {
  const store = useRecordStore();
  const { data: keyring, isError: keysUnreadable } = useKeyring();
  const photoKeys = useTable('PhotoKey');
  const isLocked = !keyring?.[photo.data.keyId ?? ''];
  const { data } = useQuery({
    queryKey: ['picture', useUserId(), photo.id],
    // A failure is a result here, so that it stays on screen during the next try.
    queryFn: (): Promise<Opened> =>
      openAsPicture(store!, keyring!, photo).then(
        (picture) => ({ picture }),
        (error: Error) => ({ obstacle: error instanceof PhotoUnavailable ? error.obstacle : 'damaged' }),
      ),
    enabled: inView && store !== undefined && !isLocked,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      state.data?.obstacle === 'offline' || state.data?.obstacle === 'not-uploaded' ? DOWNLOAD_RETRY : false,
  });
  if (isLocked) return keyring || keysUnreadable ? { obstacle: obstacleWithoutKey(photoKeys, photo) } : {};
  return data ?? {};
}

/** For a photo that has opened. One that the upload queue has yet to reach is waiting, not synced. */
export function useUploadState(photoId: string): UploadState {
  const isSynced = useTracker(({ account }) => account && isUploaded(account.records, photoId, account.sync.epoch));
  return useUploads(({ states }) => (isSynced ? 'synced' : (states[photoId] ?? 'local')));
}
