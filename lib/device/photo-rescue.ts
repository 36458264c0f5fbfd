import { getPendingResultAsync } from 'expo-image-picker';

import { type PickedPhoto, readChosen } from './photo-picker';
import { redrawsOf } from './picked-image';

/** Android may close the app to make room for the camera. The photo then waits in the cache, unencrypted. */
export async function rescuePhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (!result || !('assets' in result)) return [];
  return (await readChosen(Promise.resolve(redrawsOf(result)))).filter((photo) => photo !== null);
}
