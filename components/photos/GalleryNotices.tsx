import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { lockedPhotos, photosTiedToADevice, photosWithoutPassphrase } from '@/lib/domain/photos/keys';
import { countOf } from '@/lib/domain/wording';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

import type { PhotoIntake } from './usePhotoIntake';
import { useAbsentPhotoCount } from './usePhotoQuestion';

const FROM_THE_OTHER_DEVICE = {
  bySync: 'On that device, open the gallery and tap Add passphrase. Then enter it here.',
  byBackup: 'On that device, make a backup, which asks for a passphrase. Restore it here, and enter that passphrase.',
};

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
  const isKeyringCurrent = isSuccess && !intake.busyWith;
  const stranded = isKeyringCurrent ? photosTiedToADevice(records).length - unprotected : 0;
  const absent = useAbsentPhotoCount();
  const hasNoAccount = useTracker(isDeviceOnly);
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
      {absent > 0 && (
        <Banner
          tone="warning"
          title={absent === 1 ? '1 photo is not on this device' : `${absent} photos are not on this device`}
          message="Make a backup on the device that has your photos, and restore it here, under Account."
          testID="photos-absent"
        />
      )}
      {stranded > 0 && absent === 0 && (
        <Banner
          tone="warning"
          title={
            stranded === 1
              ? '1 photo opens only on the device that took it'
              : `${stranded} photos open only on the device that took them`
          }
          message={FROM_THE_OTHER_DEVICE[hasNoAccount ? 'byBackup' : 'bySync']}
          testID="photos-stranded"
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
