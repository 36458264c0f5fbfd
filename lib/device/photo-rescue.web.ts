import type { PickedPhoto } from './photo-picker';

/** A browser that reloads the page keeps nothing of a file that was being chosen. */
export async function rescuePhotos(): Promise<PickedPhoto[]> {
  return [];
}
