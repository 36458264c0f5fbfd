import { keyValue } from '@/lib/device/key-value';
import { photoFiles } from '@/lib/device/photo-files';
import { secrets } from '@/lib/device/secrets';
import { forgetSharedFiles } from '@/lib/device/share-file';

import { SECRET_NAMES, STORAGE_KEYS } from './keys';

/** Removes all that this device holds for one wearer. A part that fails does not spare the others. */
export async function wipeWearer(userId: string): Promise<void> {
  const outcomes = await Promise.allSettled([
    secrets.remove(SECRET_NAMES.photoKeys(userId)),
    photoFiles.removeAll(userId),
    keyValue.removePrefix(STORAGE_KEYS.wearerPrefix(userId)),
    Promise.resolve().then(forgetSharedFiles),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
