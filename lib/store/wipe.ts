import { keyValue } from '@/lib/device/key-value';

import { STORAGE_KEYS } from './keys';

/** Removes all that this device holds for one wearer. */
export async function wipeWearer(userId: string): Promise<void> {
  await keyValue.removePrefix(STORAGE_KEYS.wearerPrefix(userId));
}
