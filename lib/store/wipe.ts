import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { deviceSecrets, secrets } from '@/lib/device/storage/secrets';
import { forgetSharedFiles } from '@/lib/device/files/share-file';

import { SECRET_NAMES, STORAGE_KEYS } from './keys';

/** Removes all that this device holds for one wearer. A part that fails does not spare the others. */
export async function wipeWearer(userId: string): Promise<void> {
  const outcomes = await Promise.allSettled([
    secrets.remove(SECRET_NAMES.photoKeys(userId)),
    deviceSecrets.remove(SECRET_NAMES.deviceId(userId)),
    photoFiles.removeAll(userId),
    // The header goes first, so that a wipe cut short leaves no cursor that outlives its records.
    keyValue
      .removePrefix(STORAGE_KEYS.header(userId))
      .then(() => keyValue.removePrefix(STORAGE_KEYS.wearerPrefix(userId))),
    Promise.resolve().then(forgetSharedFiles),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
