import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useUnloadWarning } from '@/components/ui/browser-back';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { sentences, t } from '@/lib/domain/language';
import { lockedPhotos, photosTiedToADevice, photosWithoutPassphrase } from '@/lib/domain/photos/keys';
import { useUnsaved } from '@/lib/photos/intake';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { useUploads } from '@/lib/photos/uploads';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

import type { PhotoIntake } from './usePhotoIntake';
import { useAbsentPhotoCount } from './usePhotoQuestion';

interface GalleryNoticesProps {
  intake: PhotoIntake;
  askForPassphrase(): void;
}

export function GalleryNotices({ intake, askForPassphrase }: GalleryNoticesProps): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  const { data: keyring = {}, isSuccess, isError: keysUnreadable, refetch } = useKeyring();
  const uploadProblem = useUploads(({ problem }) => problem);
  const notUploaded = useUploads(({ states }) => Object.keys(states).length);
  const held = useUnsaved(({ photos }) => photos.length);
  useUnloadWarning(held > 0);
  const unsaved = intake.busyWith ? 0 : held;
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
          title={t('Your photo key could not be read')}
          message={t('Nothing has been changed or removed. Unlock the device and try again.')}
          actions={[{ label: t('Try again'), onPress: refetch }]}
        />
      )}
      {unsaved > 0 && (
        <Banner
          tone="danger"
          title={t('{count, plural, one {# photo not saved} other {# photos not saved}}', { count: unsaved })}
          message={t('Unsaved photos are lost when the app closes. If storage is short, free some first.')}
          actions={[{ label: t('Save now'), onPress: () => intake.add('unsaved') }]}
        />
      )}
      {locked > 0 && (
        <Banner
          icon="lock-outline"
          title={t('{count, plural, one {# photo is locked} other {# photos are locked}}', { count: locked })}
          message={t('This device needs your recovery passphrase once.')}
          actions={[{ label: t('Enter passphrase'), variant: 'primary', onPress: askForPassphrase }]}
          testID="photos-locked"
        />
      )}
      {unprotected > 0 && (
        <Banner
          tone="warning"
          title={t('{count, plural, one {# photo has} other {# photos have}} no recovery passphrase', {
            count: unprotected,
          })}
          message={t('Without one, a photo opens on no other device, not even from a backup.')}
          actions={[{ label: t('Add passphrase'), onPress: askForPassphrase }]}
          testID="photos-unprotected"
        />
      )}
      {absent > 0 && (
        <Banner
          tone="warning"
          title={t('{count, plural, one {# photo is} other {# photos are}} not on this device', { count: absent })}
          message={t('Make a backup on the device that has your photos, and restore it here, under Account.')}
          testID="photos-absent"
        />
      )}
      {stranded > 0 && absent === 0 && (
        <Banner
          tone="warning"
          title={t(
            '{count, plural, one {# photo opens only on the device that took it} other {# photos open only on the device that took them}}',
            { count: stranded },
          )}
          message={
            hasNoAccount
              ? t(
                  'On that device, make a backup, which asks for a passphrase. Restore it here, and enter that passphrase.',
                )
              : t('On that device, open the gallery and tap Add passphrase. Then enter it here.')
          }
          testID="photos-stranded"
        />
      )}
      {uploadProblem && (
        <Banner
          tone="warning"
          title={t('{count, plural, one {# photo not uploaded} other {# photos not uploaded}}', { count: notUploaded })}
          message={sentences(uploadProblem, t('Nothing is lost, and the app keeps trying.'))}
          actions={[{ label: t('Try now'), onPress: flushPhotoUploads }]}
          testID="upload-problem"
        />
      )}
    </>
  );
}
