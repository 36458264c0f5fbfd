import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useKeyring } from '@/hooks/usePhotos';
import type { PhotoRow } from '@/lib/domain/photos/gallery';
import { countOf } from '@/lib/domain/wording';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';

import type { PhotoIntake } from './usePhotoIntake';

export function GalleryNotices({ photos, intake }: { photos: PhotoRow[]; intake: PhotoIntake }): ReactNode {
  const { data: keyring, isError: keysUnreadable, refetch } = useKeyring();
  const uploadProblem = useUploads(({ problem }) => problem);
  const notUploaded = useUploads(({ states }) => Object.keys(states).length);
  const locked = keyring ? photos.filter(({ data }) => !keyring[data.keyId ?? '']).length : 0;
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
          actions={[{ label: 'Enter passphrase', variant: 'primary', onPress: intake.askToUnlock }]}
          testID="photos-locked"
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
