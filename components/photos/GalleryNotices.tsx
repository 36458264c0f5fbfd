import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { lockedPhotos, photosWithoutPassphrase } from '@/lib/domain/photos/keys';
import { countOf } from '@/lib/domain/wording';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';

import type { PhotoIntake } from './usePhotoIntake';

interface GalleryNoticesProps {
  intake: PhotoIntake;
  askForPassphrase(): void;
}

export function GalleryNotices({ intake, askForPassphrase }: GalleryNoticesProps): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  const { data: keyring = {}, isSuccess, isError: keysUnreadable, refetch } = useKeyring();
  const uploadProblem = useUploads(({ problem }) => problem);
  const notUploaded = useUploads(({ states }) => Object.keys(states).length);
  const locked = isSuccess ? lockedPhotos(records, keyring).length : 0;
  const unprotected = intake.busyWith ? 0 : photosWithoutPassphrase(records, keyring).length;
  return (
    <>
      {keysUnreadable && (
        <Banner
          tone="danger"
          title="Your photo key could not be read"
          message="Nothing has been changed or removed. Unlock the device and try again."
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      )}
      {intake.unsavedCount > 0 && (
        <Banner
          tone="danger"
          title={`${countOf(intake.unsavedCount, 'photo')} not saved`}
          message="Unsaved photos are lost when the app closes. If storage is short, free some first."
          actions={[{ label: 'Save now', onPress: intake.retrySaving }]}
        />
      )}
      {locked > 0 && (
        <Banner
          icon="lock-outline"
          title={`${countOf(locked, 'photo is', 'photos are')} locked`}
          message="This device needs your recovery passphrase once."
          actions={[{ label: 'Enter passphrase', variant: 'primary', onPress: askForPassphrase }]}
          testID="photos-locked"
        />
      )}
      {unprotected > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(unprotected, 'photo has', 'photos have')} no recovery passphrase`}
          message="Without one, a photo opens on no other device, not even from a backup."
          actions={[{ label: 'Add passphrase', onPress: askForPassphrase }]}
          testID="photos-unprotected"
        />
      )}
      {uploadProblem && (
        <Banner
          tone="warning"
          title={`${countOf(notUploaded, 'photo')} not uploaded`}
          message={`${uploadProblem} Nothing is lost, and the app keeps trying.`}
          actions={[{ label: 'Try now', onPress: flushPhotoUploads }]}
          testID="upload-problem"
        />
      )}
    </>
  );
}
